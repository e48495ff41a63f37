etf:
  question: What is an ETF?
  terms: etf, exchange traded fund, etf and a stock, etf versus stock, etf different from a stock
  answer: An exchange-traded fund (ETF) holds a basket of investments, often all the stocks of an index, and trades on an exchange like a single stock. One purchase spreads your money over many companies. The fund takes a small yearly fee from its assets.
  asked: |
    what do i own when i buy an etf
    why are etfs popular
    are etfs safer than single stocks
    pros and cons of etfs
    how is a fund different from one company's shares
    etfs, what are they
    why do people like etfs so much
    how is an etf different to buying one company
    etf simi
    could someone explain exchange traded funds to a complete novice
    whats the point of an etf
    how is an etf different from a single stock
    what do i own when i hold an etf
    why do people like etfs
    is it like a hamper of lots of companies
    one counter inside got hundreds of stocks, is what
    what are those baskets that trade like a share
    explain the ready made bundle thing
    my daughter keeps saying etf and i just nod
    how can a single ticker hold a whole lot of businesses
    what do the letters e t f stand for
index_fund:
  question: What is an index fund?
  terms: index fund, tracker, index investing, index etf
  answer: An index fund holds the stocks of an index in the same proportions, to match a market rather than beat it. With no stock picking to pay for, its fees are low. It can be an ETF or a mutual fund.
  asked: |
    how can i own the whole market at once
    how does a fund track an index
    how does an index tracker work
    what is a tracker fund
    index fund versus etf
    how does a fund copy an index
    what's the fund that simply copies the market
    what does buying the haystack mean
    no manager picking, just follow the index, is what fund
    why are trackers so cheap to run
    what do bogleheads buy
    how does a fund mirror a benchmark
    a fund that aims to be average, what's the idea
mutual_fund:
  question: What is a mutual fund?
  terms: mutual fund, unit trust, managed fund, what is a fund
  answer: A mutual fund, or unit trust, pools investors' money under a manager. You buy from the fund itself, once a day at its net asset value, whereas an ETF trades on an exchange all day and usually costs less. Aliquot offers ETFs only.
  asked: |
    how is a unit trust different from an etf
    etf or unit trust whats the difference
    how do mutual funds work
    unit trust versus etf
    how are mutual funds priced
    what are those pooled products that my bank keeps pushing
    unit trust is what ah
    why do some funds only price once a day
    how is an mf scheme unlike an etf
    handing money to a manager along with other people, what's that
    what does buying units from the fund house mean
    traditional funds versus the exchange traded sort
active_passive:
  question: What are active and passive investing?
  terms: passive investing, active investing, active and passive, actively managed, active versus passive, beat the market, active fund, passive fund
  answer: Active investing picks stocks in the hope of beating the market, and passive investing holds the whole market through index funds. Over long periods, most active funds have trailed their index after fees.
  asked: |
    do fund managers beat the index
    what is passive investing
    what does actively managed mean
expense_ratio:
  question: What is an expense ratio?
  terms: expense ratio, management fee, ter, fund fees, etf fees deducted, etf providers make money
  answer: The expense ratio is a fund's yearly cost, as a percentage of what you hold. At 0.2%, USD 1,000 costs USD 2 a year. It comes out of the fund's price bit by bit, so you never see a separate charge.
  asked: |
    how do i pay an etf's annual fee
    what does a fund cost to hold
    how are etf fees actually charged
    ter meaning
    how is an etf's management fee collected
    what is ter
    will the fund send me a yearly bill
    etf got hidden annual charge or not
    what does 0.03 percent a year come to
    how does the fund house get paid if i never see a deduction
    ongoing charges figure meaning
    is the running cost skimmed from the price
    what's the drag for just holding a fund
nav:
  question: What is net asset value?
  terms: nav, net asset value, premium to nav, discount to nav, etf price determined, creation and redemption
  answer: Net asset value (NAV) is what a fund owns, less what it owes, for each of its shares. An ETF can trade at a premium or a discount to it, but stays close, because large dealers can swap ETF shares for the holdings whenever the two drift apart.
  asked: |
    why would an etf trade above its nav
    why can an etf trade at a premium or discount
    what keeps an etf price close to its holdings
    what's a fund's stuff worth per unit called
    nav means what ah
    how is a unit's underlying worth figured
    why doesn't an etf drift away from its basket
    market price versus what's inside the fund
    can i overpay relative to a fund's contents
    what do authorised participants do
tracking_error:
  question: What is tracking error?
  terms: tracking error, tracking difference
  answer: Tracking error is how far a fund's return strays from that of its index. Fees, taxes, cash and holding only a sample of the index all add to it.
  asked: |
    why does my etf lag its index
    what is tracking difference
leveraged_etf:
  question: What are leveraged and inverse ETFs?
  terms: leveraged etf, inverse etf, 3x etf, 2x etf, volatility decay, leveraged fund
  answer: A leveraged ETF aims at a multiple of an index's move each day, and an inverse ETF at the opposite of it. They reset daily, so over longer periods they can lose money even when the index ends flat. They are built for very short holding.
  asked: |
    why are triple leveraged funds bad to hold long term
    what is a fund that goes up when the market falls
    what's an inverse etf
    why do 3x etfs decay
    how does a 3x fund work
    what is an inverse fund
    why do leveraged funds decay
    index went nowhere yet the triple fund lost, how
    2x fund means double profit ah
    what does daily reset do
    what are the ultra and bear funds
    why are geared trackers only for quick trades
    etfs on steroids, what's the catch
    how does a fund deliver the opposite of the market
etf_dividends:
  question: Do ETFs pay dividends?
  terms: etfs pay dividends, accumulating, distributing, etf dividends, etf distribution
  answer: Many do. A distributing ETF collects the dividends of its holdings and pays them out, often each quarter. An accumulating ETF reinvests them, which shows in its price instead.
  asked: |
    do i get dividends from an etf
    what happens to the dividends inside a fund
    accumulating versus distributing
    what happens to the dividends of stocks inside a fund
    does the fund keep the payouts from its companies
    etf also got give dividend meh
    acc or dist in a fund name, meaning
    is income passed through to basket holders
    why does one tracker pay cash and its twin doesn't
    how often do funds hand out what they collect
    can a tracker provide me with income
reit:
  question: What is a REIT?
  terms: reit, real estate investment trust, property trust
  answer: A real estate investment trust (REIT) owns property, such as malls, offices or warehouses, and trades like a stock. It pays out most of its rental income, typically 90% or more. REITs borrow heavily, so their prices are sensitive to interest rates.
  asked: |
    how can i invest in property through the stock market
    why do reits yield so much
    what's a reit
    how do reits make money
    s-reit what is it
    explain real estate investment trusts
    why do reits pay so much
    can i be a landlord without buying a flat
    those shopping mall counters that pay rent, is what
    how do listed property trusts work
    why must they hand out ninety percent
    owning a bit of warehouses and offices through shares
    why do singapore retirees love these trusts
    where does a property trust's distribution come from
bond:
  question: What is a bond?
  terms: bond, fixed income, coupon, stock and a bond, stocks versus bonds, corporate bond, maturity, face value
  answer: A bond is a loan to a government or company, which pays interest (the coupon) and repays its face value at maturity. A stock is ownership, with no promised payment, so bonds usually swing less and earn less. Here you can hold bonds through ETFs.
  asked: |
    are bonds less risky than shares
    how do bonds pay interest
    how do bonds work
    are bonds safer than stocks
    what is fixed income
    what's a coupon
    stocks versus bonds
    what is a coupon
    what happens at maturity
    is it basically an iou
    lend money to company and collect interest, is what
    what are debentures
    being a lender versus being an owner
    do i get the principal back at the end of the term
    why is debt paper considered steadier than equity
    what are fixed interest securities
bond_yield:
  question: Why do bond prices fall when interest rates rise?
  terms: bond prices fall when rates rise, bond yield, yield to maturity, duration, bonds and interest rates, bond prices
  answer: A bond's payments are fixed, so when new bonds pay more, an old one must get cheaper to offer the same yield. Price and yield therefore move in opposite directions. Duration measures that sensitivity, which is greater for longer bonds.
  asked: |
    why do yields and prices move opposite ways
    why do bonds lose value when rates go up
    why do bonds drop when interest rates go up
    why do bonds fall when rates rise
    what is duration
    what is yield to maturity
    how can safe government paper lose value
    yield up price down, why opposite one
    explain the seesaw in fixed income
    why are long dated bonds hit harder by hikes
    who would want an old low coupon when new ones pay more
    ytm meaning
    what measures a bond's rate sensitivity
    why does a rate hike make an old bond worth less
treasury:
  question: What are Treasury bills and bonds?
  terms: treasury, t bill, treasury bill, government bond, risk free rate, savings bond, treasury bond
  answer: Treasuries are loans to the US government. Bills last up to a year, notes up to ten, and bonds longer. Default is thought very unlikely, so their yield serves as the risk-free rate against which other investments are judged.
  asked: |
    what are t-bills
    what are t bills
    what is the risk free rate
    what are government bonds
    how does lending to uncle sam work
    everybody queue for t bill, what is it
    bills, notes and bonds, what separates them
    what is the ten year that everyone quotes
    why is american government debt treated as riskless
    what are g secs
    sovereign paper in simple terms
credit_rating:
  question: What is a credit rating?
  terms: credit rating, junk bond, investment grade, high yield bond, default risk, credit risk
  answer: A credit rating is an agency's opinion of how likely a borrower is to repay, from AAA downward. BBB- and above is investment grade. Lower-rated, or junk, bonds pay more because more of them default.
  asked: |
    what is a junk bond
    what does investment grade mean
    what does aaa mean
money_market:
  question: What is a money market fund?
  terms: money market fund, money market, cash fund
  answer: A money market fund holds very short-term, high-quality debt, to earn interest while keeping its value steady. Its risk is low, but it is not a bank deposit and is not guaranteed.
  asked: |
    how safe is a money market fund
    what is a cash fund
hedge_fund:
  question: What are hedge funds and private equity?
  terms: hedge fund, private equity, venture capital
  answer: They are private funds for institutions and wealthy investors, with high fees. Hedge funds trade with borrowing and short selling, private equity buys whole companies, and venture capital backs young ones.
  asked: |
    what do hedge funds do
    private equity versus venture capital
commodities:
  question: What are commodities?
  terms: commodities, commodity, gold etf, safe haven
  answer: Commodities are raw materials, such as gold, oil and wheat. They pay no income, so any return comes from price alone, and gold is often bought as a haven in a crisis. Some ETFs track them.
  asked: |
    why is gold called a safe haven
    what counts as a commodity
crypto:
  question: What is a cryptocurrency?
  terms: cryptocurrency, crypto, what is bitcoin, blockchain
  answer: A cryptocurrency, such as bitcoin, is a digital token recorded on a shared ledger called a blockchain. It has no profits behind it, and its price swings far more than most stocks do. Aliquot does not trade or quote it.
  asked: |
    what is a blockchain
    how is crypto different from stocks
convertible:
  question: What is a convertible bond?
  terms: convertible bond, convertible notes
  answer: A convertible bond is a loan to a company that its holder can swap for shares, at a set ratio. It pays less interest in return, and dilutes shareholders if it is converted.
  asked: |
    what is a convertible note
    how can a bond turn into shares
etf_kinds:
  question: What are sector, thematic and bond ETFs?
  terms: sector etf, thematic etf, bond etf, bond fund, types of etf, synthetic etf
  answer: A broad ETF holds a whole market, a sector ETF one industry, and a thematic ETF companies tied to one trend, so those two are less diversified. A bond ETF holds many bonds and pays out their interest. A synthetic one follows its index through swaps.
  asked: |
    what is a thematic fund
    what is a bond etf
    synthetic versus physical etf
    what types of etf are there
etf_closure:
  question: What happens if an ETF closes?
  terms: etf closes, etf shuts down, etf provider goes bankrupt, fund liquidated
  answer: A fund's holdings are kept apart from its manager's own assets. If it closes, they are sold and each holder is paid their share in cash.
  asked: |
    what if an etf shuts down
    what if the fund provider goes bankrupt
closed_end:
  question: What is a closed-end fund?
  terms: closed end fund, open end fund, investment trust
  answer: A closed-end fund issues a fixed number of shares, which then trade on an exchange. Unlike an ETF or an open-end fund, it does not create or redeem them, so its price can stay well above or below its net asset value.
  asked: |
    open ended versus closed ended funds
