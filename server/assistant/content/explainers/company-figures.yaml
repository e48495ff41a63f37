market_cap:
  question: What is market cap?
  terms: market cap, market capitalisation, market value, large cap, small cap, mid cap, mega cap
  illustratedBy: key_figures
  answer: Market capitalisation is the total value of a company's shares, which is the share price times the number of shares outstanding. By a common rule, a large cap is worth over USD 10 billion and a small cap under USD 2 billion.
  asked: |
    how is the size of a company measured
    what does it mean that a company is worth a trillion
    what does market cap tell me
    how do you work out a company's market capitalization
    small cap vs large cap
    market capitalisation in plain words
    what is a mega cap
pe_ratio:
  question: What is a P/E ratio?
  terms: pe ratio, pe, earnings multiple, high pe, low pe, negative pe, good pe, earnings yield
  illustratedBy: key_figures
  answer: The price-to-earnings (P/E) ratio is the share price divided by a year's earnings per share, so it tells what you pay for each dollar of profit. A high one implies hopes of growth, and a company with a loss has none. No level is good in itself, so it is compared within an industry. Forward P/E uses estimated earnings.
  asked: |
    why do some companies have no pe
    what does 30 times earnings mean
    is a lower pe better
    is a high p/e bad
    price to earnings for dummies
    what's a normal pe
    what does a p/e of 40 imply
    why is pe blank for some stocks
    trailing vs forward pe
    pe ratio explain leh
forward_pe:
  question: How do trailing and forward P/E differ?
  terms: forward pe, trailing pe, trailing and forward, forward versus trailing
  answer: A trailing P/E divides the price by the earnings a share of the past twelve months. A forward P/E divides it by the earnings that analysts expect in the next twelve, so it is only as good as those estimates.
eps:
  question: What is EPS?
  terms: eps, earnings per share, diluted eps
  illustratedBy: key_figures
  answer: Earnings per share (EPS) is a company's net profit divided by its number of shares. Diluted EPS also counts the shares that options and convertible bonds could add.
  asked: |
    what's earnings per share
    eps meaning
    how is eps calculated
earnings_report:
  question: What is an earnings report?
  terms: earnings report, earnings, quarterly results, earnings call, guidance, earnings beat, earnings miss, earnings surprise, beat earnings
  answer: An earnings report gives a company's revenue and profit for a quarter or half year, often with guidance on what it expects next. It beats or misses by comparison with analysts' estimates, and the price can move sharply either way.
  asked: |
    what does it mean to beat expectations
    how often do companies report
    what's guidance
    what happens during earnings season
    what's an earnings call
    what does it mean when a company misses
earnings_season:
  question: What is earnings season?
  terms: earnings season, reporting season, results season
  answer: Earnings season is the few weeks after each quarter ends in which most listed companies publish their results. In the US it begins around the middle of January, April, July and October. Prices of single stocks tend to move more than usual then.
  asked: |
    why do so many companies report at the same time
good_news_fall:
  question: Why can a stock fall after good earnings?
  terms: fall after good earnings, drop after good earnings, drop after beating earnings, fall on good news, down after good earnings, drop on good news, fall after beating, earnings move, move after earnings
  answer: The price already reflects what investors expected, so good results can still disappoint. Weak guidance for the coming quarters often matters more than the quarter just reported. Some holders also sell once awaited news is out.
  asked: |
    record profits but the shares dropped, how come
    why do stocks sink when results beat estimates
    company beat estimates but the stock fell, why does that happen
revenue_profit:
  question: How do revenue and profit differ?
  terms: revenue, net income, revenue and profit, top line, bottom line, net profit, revenue versus profit, revenue and earnings
  answer: Revenue, the top line, is all that a company takes in from sales. Profit, also called earnings, net income or the bottom line, is what is left after all its costs, interest and tax.
  asked: |
    what's the top line
    is revenue the same as earnings
margins:
  question: What is a profit margin?
  terms: profit margin, gross margin, operating margin, net margin, gross profit
  answer: A margin is profit as a percentage of revenue. Gross margin counts only the cost of the goods sold, operating margin adds the cost of running the business, and net margin counts everything.
  asked: |
    gross margin vs net margin
ebitda:
  question: What is EBITDA?
  terms: ebitda, ebit, operating income
  answer: EBITDA is earnings before interest, tax, depreciation and amortisation. It helps to compare businesses with different debts and taxes, but it leaves out real costs, such as replacing equipment.
  asked: |
    wtf is ebitda
cash_flow:
  question: What is free cash flow?
  terms: free cash flow, cash flow, fcf, capex, capital expenditure
  answer: Free cash flow is the cash that a business brings in from operations, less what it spends on equipment and buildings. It is what can pay for dividends, buybacks and debt, and is harder to flatter than profit.
  asked: |
    how does cash flow differ from profit
    why do investors care about free cash flow
statements:
  question: What are financial statements?
  terms: balance sheet, financial statements, income statement, assets and liabilities, shareholders equity, cash flow statement, liabilities
  answer: The income statement shows revenue, costs and profit over a period. The balance sheet shows assets, liabilities and the equity between them on one day. The cash flow statement shows where cash came from and went.
  asked: |
    how do i read a company's accounts
    what goes on a balance sheet
book_value:
  question: What are book value and price-to-book?
  terms: book value, price to book, pb ratio, p b, p b ratio, par value
  answer: Book value is a company's assets less its liabilities, as its accounts state them. Price-to-book divides the market cap by that. It says most about banks and property firms, and little about companies whose worth lies in brands or ideas.
  asked: |
    what is p/b
    price to book explained
    what does book value represent
roe:
  question: What is return on equity?
  terms: return on equity, roe, return on assets, roa, roic
  answer: Return on equity (ROE) is a year's profit as a percentage of shareholders' equity. It shows how well a company uses its owners' money, though debt can inflate it. Return on assets divides by all its assets instead.
  asked: |
    what does roe measure
    what does a high roe tell you
debt_ratio:
  question: What is the debt-to-equity ratio?
  terms: debt to equity, gearing, debt ratio, gearing ratio
  answer: Debt-to-equity, or gearing, compares what a company has borrowed with its shareholders' equity. More debt magnifies both profits and losses. Usual levels differ widely between industries.
  asked: |
    what does gearing mean
    how is a company's leverage measured
peg:
  question: What are the PEG and price-to-sales ratios?
  terms: peg ratio, peg, price to sales, p s ratio
  answer: The PEG ratio divides the P/E by the yearly growth in earnings, to allow for growth. Price-to-sales divides market cap by revenue, and is used for companies that have no profit yet.
enterprise_value:
  question: What is enterprise value?
  terms: enterprise value, ev ebitda
  answer: Enterprise value is market cap plus debt, less cash. It is roughly what buying the whole business would cost, so it compares companies with different amounts of debt.
valuation:
  question: How are companies valued?
  terms: valuation, value a company, value a stock, fundamental analysis, fair value, discounted cash flow, dcf, undervalued, overvalued, fundamentals, margin of safety, analyse a stock
  answer: Fundamental analysis values a company from its business. It compares ratios such as P/E with those of similar companies, or discounts the cash expected in future years to today. A stock is called undervalued or overvalued against such an estimate, which is only as good as its assumptions.
  asked: |
    how can you tell if a stock is cheap or expensive
    how do i work out what a company is worth
    what do people look at before buying a stock
    what's a dcf
    what is fundamental analysis
shares_outstanding:
  question: What are shares outstanding and the float?
  terms: shares outstanding, outstanding shares, float, free float
  illustratedBy: key_figures
  answer: Shares outstanding are all the shares that investors hold in a company. The float is the part that trades freely, without insiders' and controlling stakes. A small float makes a price easier to move.
  asked: |
    how many shares does a company have
    what is a low float stock
filing:
  question: What are 10-K, 10-Q and 8-K filings?
  terms: 10 k, 10k, 10 q, 10q, 8 k, 8k, filing, annual report, sec filing, prospectus
  answer: Filings are the reports that a listed company must publish. In the US, the 10-K is the audited annual report, the 10-Q the quarterly one, and an 8-K announces a major event. A prospectus describes a new offer of shares.
  asked: |
    what's a 10-k
    8-k meaning
    what's in a 10-q
fiscal_year:
  question: What do fiscal year, TTM and YTD mean?
  terms: fiscal year, ttm, trailing 12 months, ytd, yoy, year over year, financial year
  answer: A fiscal year is a company's own twelve-month accounting period, which need not start in January. TTM is the trailing twelve months, YTD is the year to date, since 1 January, and year over year compares with the same period a year before.
analysts:
  question: What are analyst ratings and price targets?
  terms: analyst rating, price target, upgrade, downgrade, consensus estimate, overweight rating, target price
  answer: Analysts at banks and research firms rate stocks buy, hold or sell, and give a target for the price in about a year. These are opinions, often wrong and mostly optimistic. Aliquot does not carry them.
  asked: |
    what's a price target
    what does overweight rating mean
moat:
  question: What is an economic moat?
  terms: moat, economic moat, competitive advantage
  answer: A moat is a lasting advantage that protects a company's profits from rivals, such as a brand, patents, low costs or a network that customers find hard to leave.
esg:
  question: What is ESG investing?
  terms: esg, sustainable investing, ethical investing
  answer: ESG investing weighs a company's environmental, social and governance conduct beside its finances. Agencies score these differently, so one company can have very different ratings.
current_ratio:
  question: What are working capital and the current ratio?
  terms: current ratio, working capital, quick ratio, interest cover, solvency
  answer: Working capital is a company's short-term assets less its short-term liabilities, and the current ratio divides one by the other. They show whether it can pay the bills due within a year. The quick ratio leaves out inventory.
goodwill:
  question: What are goodwill and depreciation?
  terms: goodwill, depreciation, amortisation, amortization, impairment, write down, intangible assets
  answer: Goodwill is what a company paid for another business beyond the value of its net assets, and is written down if the purchase disappoints. Depreciation and amortisation spread the cost of an asset over its useful life. They lower profit without using cash.
adjusted_earnings:
  question: What are GAAP and adjusted earnings?
  terms: gaap, non gaap, adjusted earnings, ifrs
  answer: GAAP and IFRS are the accounting rules that reported profit must follow. Adjusted, or non-GAAP, earnings leave out costs that the company calls unusual, so they are nearly always higher.
