market_cap:
  question: What is market cap?
  terms: market cap, market capitalisation, market value, large cap, small cap, mid cap, mega cap
  illustratedBy: key_figures
  answer: Market capitalisation is the total value of a company's shares, which is the share price times the number of shares outstanding. By a common rule, a large cap is worth over USD 10 billion and a small cap, whose price tends to swing more, under USD 2 billion.
  asked: |
    how is the size of a company measured
    what does it mean that a company is worth a trillion
    what does market cap tell me
    how do you work out a company's market capitalization
    small cap vs large cap
    market capitalisation in plain words
    what is a mega cap
    how is a company's size measured
    small cap versus large cap
    how do you work out market value
    what's the price tag on an entire company called
    mcap means what
    how do they decide which firm is the world's biggest
    price times number of shares gives what
    where's the line between big and small companies
    what does joining the trillion dollar club mean
    what are midcaps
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
    why do some stocks have no pe
    is a low pe always better
    what do people mean by trading at twenty times
    how many years of profit am i paying for, which number is that
    pe high means expensive ah
    what's a rich multiple
    price over profit, what does it reveal
    why n/a in the pe box for loss makers
    can i compare the multiple of a bank with a tech firm's
forward_pe:
  question: How do trailing and forward P/E differ?
  terms: forward pe, trailing pe, trailing and forward, forward versus trailing
  answer: A trailing P/E divides the price by the earnings a share of the past twelve months. A forward P/E divides it by the earnings that analysts expect in the next twelve, so it is only as good as those estimates.
  asked: |
    trailing versus forward pe
    what does ttm pe mean
    why do sites show two different pe ratios
eps:
  question: What is EPS?
  terms: eps, earnings per share, diluted eps
  illustratedBy: key_figures
  answer: Earnings per share (EPS) is a company's net profit divided by its number of shares. Diluted EPS also counts the shares that options and convertible bonds could add.
  asked: |
    what's earnings per share
    eps meaning
    how is eps calculated
    how is profit per share calculated
    what does negative eps mean
    basic versus diluted eps
    how much of the profit belongs to each share, what's that called
    eps is the money they give me ah
    net income over share count gives what
    what does earned two dollars a share mean
    why is there a diluted version of per share profit
    per share earning concept
    what does a minus in the eps row signify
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
    what does beating estimates mean
    what is guidance
    what happens on an earnings call
    what's this report card that companies put out
    results announcement inside got what
    what does topped the street mean
    why is everyone nervous before quarterly numbers
    what is a raised outlook
    came in below consensus, meaning
    what do firms reveal every three months
earnings_season:
  question: What is earnings season?
  terms: earnings season, reporting season, results season
  answer: Earnings season is the few weeks after each quarter ends in which most listed companies publish their results. In the US it begins around the middle of January, April, July and October. Prices of single stocks tend to move more than usual then.
  asked: |
    why do so many companies report at the same time
    what is reporting season
    which months do most companies publish results
good_news_fall:
  question: Why can a stock fall after good earnings?
  terms: fall after good earnings, drop after good earnings, drop after beating earnings, fall on good news, down after good earnings, drop on good news, fall after beating, earnings move, move after earnings
  answer: The price already reflects what investors expected, so good results can still disappoint. Weak guidance for the coming quarters often matters more than the quarter just reported. Some holders also sell once awaited news is out.
  asked: |
    record profits but the shares dropped, how come
    why do stocks sink when results beat estimates
    company beat estimates but the stock fell, why does that happen
    why would a stock drop after record profits
    how can shares fall on an earnings beat
    blowout quarter and it tanks, make it make sense
    results so good why still drop
    why would the market punish a strong report
    how can great numbers disappoint
    profit is up but scrip is down, what is the logic
    why do people dump right after a beat
    can a weak outlook outweigh a bumper quarter
revenue_profit:
  question: How do revenue and profit differ?
  terms: revenue, net income, revenue and profit, top line, bottom line, net profit, revenue versus profit, revenue and earnings
  answer: Revenue, the top line, is all that a company takes in from sales. Profit, also called earnings, net income or the bottom line, is what is left after all its costs, interest and tax.
  asked: |
    what's the top line
    is revenue the same as earnings
    top line versus bottom line
    is sales the same as earnings
    what is net income
    how can a firm sell billions and still lose money
    takings versus what's left over
    sales big means earn a lot ah
    is turnover of a business the same as its income
    money in the till versus money kept
    what is pat compared with sales
    which figure comes before costs and which after
margins:
  question: What is a profit margin?
  terms: profit margin, gross margin, operating margin, net margin, gross profit
  answer: A margin is profit as a percentage of revenue. Gross margin counts only the cost of the goods sold, operating margin adds the cost of running the business, and net margin counts everything.
  asked: |
    gross margin vs net margin
    gross versus net margin
    what does operating margin show
    what is a profit margin
    how many cents of each sales dollar does a firm keep, what's that called
    what do fat or razor thin margins mean
    margin squeeze on a business means what
    profit as a share of sales
    why are there three different margin percentages
    opm meaning in results
    what does a 70 percent gross figure say about a business
ebitda:
  question: What is EBITDA?
  terms: ebitda, ebit, operating income
  answer: EBITDA is earnings before interest, tax, depreciation and amortisation. It helps to compare businesses with different debts and taxes, but it leaves out real costs, such as replacing equipment.
  asked: |
    wtf is ebitda
    why do companies quote ebitda
    ebitda versus net income
cash_flow:
  question: What is free cash flow?
  terms: free cash flow, cash flow, fcf, capex, capital expenditure
  answer: Free cash flow is the cash that a business brings in from operations, less what it spends on equipment and buildings. It is what can pay for dividends, buybacks and debt, and is harder to flatter than profit.
  asked: |
    how does cash flow differ from profit
    why do investors care about free cash flow
    why can a profitable firm run out of cash
    what is fcf
    what's the real spare money that a business throws off
    fcf positive means what
    why do they say cash is harder to fake than profit
    what's left after a firm pays for its equipment
    what does cash generative mean
    which pot funds the payouts and buybacks
    what is meant by burning cash
statements:
  question: What are financial statements?
  terms: balance sheet, financial statements, income statement, assets and liabilities, shareholders equity, cash flow statement, liabilities
  answer: The income statement shows revenue, costs and profit over a period. The balance sheet shows assets, liabilities and the equity between them on one day. The cash flow statement shows where cash came from and went.
  asked: |
    how do i read a company's accounts
    what goes on a balance sheet
    what is on a balance sheet
    what are the three financial statements
    how do i read an income statement
    i'm no accountant, what are the main tables in the books
    balance sheet is show what one
    which report lists what a firm owns and owes
    how do the three sets of accounts fit together
    snapshot versus over a period in company accounts
    what do people mean by the financials
    beginner's map of a company's books
book_value:
  question: What are book value and price-to-book?
  terms: book value, price to book, pb ratio, p b, p b ratio, par value
  answer: Book value is a company's assets less its liabilities, as its accounts state them. Price-to-book divides the market cap by that. It says most about banks and property firms, and little about companies whose worth lies in brands or ideas.
  asked: |
    what is p/b
    price to book explained
    what does book value represent
    what does trading below book mean
    what is the pb ratio
    book value versus market value
    what's a firm worth on paper after debts
    bank counter below book means what
    why is p/b used for lenders
    net assets per share versus the price
    what does 0.7 times book imply
    why is accounting net worth useless for software firms
    nta meaning
roe:
  question: What is return on equity?
  terms: return on equity, roe, return on assets, roa, roic
  answer: Return on equity (ROE) is a year's profit as a percentage of shareholders' equity. It shows how well a company uses its owners' money, though debt can inflate it. Return on assets divides by all its assets instead.
  asked: |
    what does roe measure
    what does a high roe tell you
    what does a high roe show
    what is return on assets
    which ratio shows how hard the owners' money works
    roe fifteen percent means what
    can borrowing flatter the return on equity
    profit against shareholders' funds
    return on net worth meaning
    roe versus roa
    how is a firm's efficiency with capital measured
debt_ratio:
  question: What is the debt-to-equity ratio?
  terms: debt to equity, gearing, debt ratio, gearing ratio
  answer: Debt-to-equity, or gearing, compares what a company has borrowed with its shareholders' equity. More debt magnifies both profits and losses. Usual levels differ widely between industries.
  asked: |
    what does gearing mean
    how is a company's leverage measured
    what is gearing
    how do i tell if a company has too much debt
peg:
  question: What are the PEG and price-to-sales ratios?
  terms: peg ratio, peg, price to sales, p s ratio
  answer: The PEG ratio divides the P/E by the yearly growth in earnings, to allow for growth. Price-to-sales divides market cap by revenue, and is used for companies that have no profit yet.
  asked: |
    how is peg different from pe
    what is price to sales
    how do you value a company with no profit
enterprise_value:
  question: What is enterprise value?
  terms: enterprise value, ev ebitda
  answer: Enterprise value is market cap plus debt, less cash. It is roughly what buying the whole business would cost, so it compares companies with different amounts of debt.
  asked: |
    ev versus market cap
    why add debt to market value
    what does ev mean in valuation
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
    how do analysts work out fair value
    what is a dcf
    what does undervalued mean
    how does anyone know what a business ought to cost
    how to see a counter is worth the price or not
    methods for putting a number on a company
    what does it mean to say that a share is overpriced
    how do future profits get turned into today's worth
    what does stretched valuation mean
    how do the pros judge a bargain
shares_outstanding:
  question: What are shares outstanding and the float?
  terms: shares outstanding, outstanding shares, float, free float
  illustratedBy: key_figures
  answer: Shares outstanding are all the shares that investors hold in a company. The float is the part that trades freely, without insiders' and controlling stakes. A small float makes a price easier to move.
  asked: |
    how many shares does a company have
    what is a low float stock
    what is free float
    what does low float mean
    how many shares does a company have and who decides
filing:
  question: What are 10-K, 10-Q and 8-K filings?
  terms: 10 k, 10k, 10 q, 10q, 8 k, 8k, filing, annual report, sec filing, prospectus
  answer: Filings are the reports that a listed company must publish. In the US, the 10-K is the audited annual report, the 10-Q the quarterly one, and an 8-K announces a major event. A prospectus describes a new offer of shares.
  asked: |
    what's a 10-k
    8-k meaning
    what's in a 10-q
    what goes in an annual report
    10k versus 10q
    when does a company file an 8k
    what paperwork must listed firms publish
    which document is the audited yearly one
    those forms with number and letter, is what
    what do companies lodge with the sec
    what's the form for sudden big events
    quarterly versus yearly regulatory report
    what are statutory disclosures by a company
fiscal_year:
  question: What do fiscal year, TTM and YTD mean?
  terms: fiscal year, ttm, trailing 12 months, ytd, yoy, year over year, financial year
  answer: A fiscal year is a company's own twelve-month accounting period, which need not start in January. TTM is the trailing twelve months, YTD is the year to date, since 1 January, and year over year compares with the same period a year before.
  asked: |
    what does ytd stand for
    what is ttm
    what does yoy mean
    why does a financial year not match the calendar
analysts:
  question: What are analyst ratings and price targets?
  terms: analyst rating, price target, upgrade, downgrade, consensus estimate, overweight rating, target price
  answer: Analysts at banks and research firms rate stocks buy, hold or sell, and give a target for the price in about a year. These are opinions, often wrong and mostly optimistic. Aliquot does not carry them.
  asked: |
    what's a price target
    what does overweight rating mean
    what does an overweight rating mean
    what is a price target
    what does a downgrade mean
    who are these people issuing buy and hold calls
    broker tp can trust or not
    what does cut to neutral mean
    how reliable are wall street's targets
    outperform rating in plain english
    what does initiating coverage mean
    why do research houses hardly ever say sell
moat:
  question: What is an economic moat?
  terms: moat, economic moat, competitive advantage
  answer: A moat is a lasting advantage that protects a company's profits from rivals, such as a brand, patents, low costs or a network that customers find hard to leave.
  asked: |
    what is an economic moat
    what is a durable competitive advantage
esg:
  question: What is ESG investing?
  terms: esg, sustainable investing, ethical investing
  answer: ESG investing weighs a company's environmental, social and governance conduct beside its finances. Agencies score these differently, so one company can have very different ratings.
  asked: |
    what is sustainable investing
    what do esg scores measure
    what is ethical investing
current_ratio:
  question: What are working capital and the current ratio?
  terms: current ratio, working capital, quick ratio, interest cover, solvency
  answer: Working capital is a company's short-term assets less its short-term liabilities, and the current ratio divides one by the other. They show whether it can pay the bills due within a year. The quick ratio leaves out inventory.
  asked: |
    what is working capital
    quick ratio versus current ratio
goodwill:
  question: What are goodwill and depreciation?
  terms: goodwill, depreciation, amortisation, amortization, impairment, write down, intangible assets
  answer: Goodwill is what a company paid for another business beyond the value of its net assets, and is written down if the purchase disappoints. Depreciation and amortisation spread the cost of an asset over its useful life. They lower profit without using cash.
  asked: |
    what is a write down
    what is depreciation
    what is an impairment
adjusted_earnings:
  question: What are GAAP and adjusted earnings?
  terms: gaap, non gaap, adjusted earnings, ifrs
  answer: GAAP and IFRS are the accounting rules that reported profit must follow. Adjusted, or non-GAAP, earnings leave out costs that the company calls unusual, so they are nearly always higher.
  asked: |
    gaap versus non gaap
    why do companies report adjusted profit
retained_earnings:
  question: What are retained earnings?
  terms: retained earnings, capital expenditure, capex
  answer: Retained earnings are the profits that a company has kept rather than paid as dividends. They often fund capital expenditure (capex), which is spending on long-lived assets such as factories and equipment.
  asked: |
    what does a company do with profit that it does not pay out
