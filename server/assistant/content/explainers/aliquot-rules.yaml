what_trades:
  question: What can I trade on Aliquot?
  terms: what can i trade, aliquot, which markets can i trade, markets are supported, markets do you offer, products do you offer, markets are available, what can i buy here, can i trade crypto, can i buy bitcoin, can i buy crypto, can i trade futures, can i buy bonds, can i trade forex, markets do you support, offer crypto, support crypto
  answer: Aliquot trades stocks and ETFs listed in the US, Singapore and Hong Kong, US options, and Hong Kong's grey market. It does not offer crypto, futures, CFDs, single bonds or mutual funds.
  asked: |
    which countries' stocks do you have
    do you sell bonds or unit trusts
    is crypto available here
    what exchanges are covered
    can i trade japanese or uk shares
    what is this app
    what kinds of investments are on offer
    do you have futures
    do you have crypto
    what can i invest in here
    can i buy uk stocks here
demo:
  question: What is the demo account?
  terms: demo account, paper trading, practice account, demo, demo and live, demo versus live, practice money, virtual money, fake money, demo money real, withdraw demo money, keep demo profits, simulator, practise without real money
  answer: The demo account has USD 100,000 of practice money, with the same rules and fees as a live account. Its fills are simulated, so nothing real is gained or lost, and its money cannot be withdrawn. A live account uses real money and needs an identity check.
  asked: |
    is the 100k real
    can i lose real money in practice mode
    are demo fills realistic
    do demo trades have fees
    can i withdraw what i make in demo
    how much play money do i get
    can i try without depositing
    is demo the same as real trading
    can i cash out my demo gains
    how does the demo account work
    is paper trading available
minimum:
  question: What is the least that I can invest?
  terms: minimum investment, least i can invest, minimum amount, money do i need to start, minimum order, smallest amount, minimum balance, minimum to start, start with little money, minimum to invest, minimum trade, much do i need to start, smallest order
  answer: You can start from USD 1, in US stocks and ETFs that are sold in fractions, with the fee on top. In Singapore and Hong Kong the minimum is one lot, and for options one contract. There is no minimum balance.
  asked: |
    is one dollar really enough
    i only have $20, can i still invest
    do i need a lot of money to begin
    what is the lowest i can put in
    how little can i start with
    can i invest just 5 dollars
    what's the minimum to invest
fractions:
  question: What are fractional shares?
  terms: fractional shares, fraction of a share, fractions, partial shares, fractional, part of a share, half a share, whole share, slice of a share
  illustratedBy: listing
  answer: A fractional share is a part of one share, so you can invest an amount rather than pay for a whole one. It gains, loses and earns dividends in proportion. Here many US stocks and ETFs trade in fractions from USD 1, to six decimals, in regular hours only.
  asked: |
    can i buy 0.1 of a share
    a share costs too much, can i buy a piece
    do i really own a fraction
    how can i buy a stock with just $1
    why do i have decimals in my share count
    can i own less than one share
    how do fractional shares work
    how can you own half a share
    what's fractional investing
    how can anybody own half a share
    how is owning part of one share possible
    what does 0.25 of a share mean
lots:
  question: What is a board lot?
  terms: board lot, lot size, lot, round lot, trade in lots, multiples of 100
  illustratedBy: lot_size
  answer: A board lot is the standard number of shares in which a stock trades. Singapore and Hong Kong orders must be whole lots, and each stock has its own lot size, shown on its page and ticket. US stocks trade in single shares, and many in fractions.
  asked: |
    why can i not buy a single share in hong kong
    why does quantity have to be a multiple
    what does one lot mean
    why do hk stocks have different minimum quantities
    why must i buy 100 shares at a time in hong kong
    whats a board lot
    what's a lot
    why do hong kong stocks trade in lots
odd_lot:
  question: What is an odd lot?
  terms: odd lot, odd shares, less than a lot, less than 1 lot, leftover shares
  answer: An odd lot is fewer shares than one board lot, often left by a split. You cannot buy one here in Singapore or Hong Kong, but a sale may include the whole odd remainder of your position.
  asked: |
    how do i sell shares that do not make a full lot
    can i buy under a lot in singapore
    can i trade odd lots here
tick:
  question: What is a tick size?
  terms: tick size, tick, price increment, price step, spread table
  illustratedBy: tick_size
  answer: The tick size is the smallest step by which a price can move, and an order's price must be a multiple of it. It is one cent for most US stocks, and in Singapore and Hong Kong it grows with the price. The ticket offers the nearest valid prices.
  asked: |
    why can prices only move in certain steps
    what is a minimum price movement
    what's a tick
buying_power:
  question: What does buying power mean?
  terms: buying power, available cash, purchasing power
  illustratedBy: cash
  answer: Buying power is the cash available for new orders, in the currency that the stock trades in. It is your cash less what is held for open orders, written puts and withdrawals. There is no borrowing here, so it never exceeds your cash.
  asked: |
    how is buying power worked out
    is buying power the same as cash
    explain buying power
held_cash:
  question: What is held cash?
  terms: held cash, cash on hold, reserved cash, frozen funds, cash set aside
  illustratedBy: cash
  answer: An open buy order holds its estimated cost and fee, so that the same cash cannot be spent twice. Written puts and pending withdrawals hold cash too. What is not used is released when the order fills, expires or is cancelled.
  asked: |
    why does an open order lock up money
    when is reserved money released
    available versus held
    what does held mean next to cash
insufficient_funds:
  question: What does "Insufficient funds" mean?
  terms: insufficient funds, not enough cash, order gets rejected, orders be rejected, rejected order, rejected status
  answer: A buy is rejected for insufficient funds when its cost and fee exceed your available cash in the stock's own currency. Nothing is bought or charged. Lower the size, cancel an open order that holds cash, or convert or deposit more.
  asked: |
    why would an order be refused
    it says insufficient funds but i have money in another currency
    what are reasons for a rejection
    what does insufficient funds mean
settlement:
  question: What is settlement?
  terms: settlement, t+1, t+2, settled cash, settle, unsettled, settlement date, withdraw after selling, use the money after selling, proceeds available, reinvest proceeds
  answer: Settlement is when the shares and cash of a trade actually change hands. It takes one trading day in the US (T+1), and two in Singapore and Hong Kong (T+2). You can reinvest a sale's proceeds at once, but can withdraw them only when they have settled.
  asked: |
    when does cash from a sale become withdrawable
    why can i not withdraw right after selling
    how many days to settle in hong kong
    can i buy with unsettled funds
    when do i get my money after i sell
    settlement cycle for us stocks
    how long until i can withdraw after a sale
    what is t+2
    when does my money settle
    what's t+1
    how long does settlement take in singapore
    why is my cash unsettled
    hong kong settlement is t plus how many days
    what is the settlement cycle in singapore
    us settlement t what
    how many days for hk trades to settle
fee_fixed:
  question: Can the fee change after I confirm?
  terms: fee change after i confirm, fee fixed, fee different from the preview, fee on partial fills, fee charged twice, fee if my order does not fill, charged if i cancel, fee to cancel, pay for cancelling, cancellation fee, fee for cancelled order, when are fees charged
  answer: No. The fee is fixed when you confirm, even if the price then moves. It is charged only on what fills, so cancelling is free, and an order that fills in parts pays any minimum once.
  asked: |
    do i pay if my order never executes
    is the previewed fee final
    am i charged for each partial fill
    does amending or cancelling cost anything
    could i be charged more than the preview
    do i get charged if i cancel an order
    will the fee be different after the order fills
commission:
  question: What is a commission?
  terms: commission, brokerage fee, transaction costs, brokers make money
  fees: commission
  answer: A commission is the broker's own fee for carrying out a buy or a sell.
  asked: |
    why do brokers charge per trade
stamp_duty:
  question: What is stamp duty?
  terms: stamp duty, stamp tax
  fees: stamp
  answer: Stamp duty is a Hong Kong government tax on both buying and selling shares. It is a line of your order's fees.
  asked: |
    why is there a stamp charge on hong kong trades
    what's stamp duty
    why is there stamp duty on hong kong trades
    who gets the stamp duty
regulatory_fees:
  question: What are the SEC and FINRA fees?
  terms: sec fee, finra fee, regulatory fee, finra activity fee, taf
  fees: sec |finra
  answer: They are small charges by US regulators on sales, which brokers pass on.
  asked: |
    what are the tiny extra charges on a us sale
levies:
  question: What are the levies and clearing fees?
  terms: sfc levy, afrc levy, clearing fee, settlement fee, levy, occ fee, exchange fee
  fees: levy|clearing|settlement
  answer: They are charges by regulators and clearing houses on each trade, which brokers pass on.
  asked: |
    what is the sfc charge for
    what is clearing
auto_invest:
  question: How does auto-invest work?
  terms: autoinvest, recurring investment, regular savings plan, rsp, recurring buy, investment plan, time does autoinvest run, autoinvest on a holiday, plan on a holiday, plan on a weekend
  answer: Auto-invest buys a fixed amount of a US stock or ETF for you each trading day, week or month, from USD 1. Each run is a market order at the New York open, with the usual fee on top. A run due on a weekend or holiday moves to the next open.
  asked: |
    when in the day does a plan buy
    what price does a recurring buy get
    what if the plan date is not a trading day
    what are recurring investments
    what if my monthly date falls on a weekend
    what time do recurring buys happen
    what if my plan falls on a public holiday
    tell me about auto invest
    does auto-invest run on holidays
    what happens to a recurring buy that lands on a holiday
    my plan date falls on a market holiday
    what if the run date is a public holiday
plan_skipped:
  question: What happens if I lack the cash for an auto-invest run?
  terms: autoinvest not enough cash, autoinvest not enough money, skipped run, plan not enough money, plan not enough cash, autoinvest insufficient funds, autoinvest no money, missed run, autoinvest skip
  answer: That run is skipped, and you get a notification. Nothing is borrowed or charged, and the plan tries again on its next date. Skipped runs are not made up later.
  asked: |
    what if my balance is too low when the plan is due
    will a recurring buy overdraw me
    does a missed purchase get made up
    is there a penalty if my plan can not be funded
    what if i have no money when my recurring buy is due
grey_market:
  question: What is the grey market?
  terms: grey market, pre ipo trading, trade before listing, grey market trading, listing is cancelled
  answer: Hong Kong's grey market trades a new listing's shares off the exchange, in one short session on the trading day before its IPO lists. It needs Pro mode, and takes limit and enhanced limit orders in whole lots. Prices can swing sharply, and trades are reversed if the listing is cancelled.
  asked: |
    how can shares trade before the ipo
    is the grey market risky
    what happens to grey market trades if the ipo is pulled
    what is dark trading for hk new listings
    what's this grey market thing
    can i trade a hk ipo before it lists
    gray market meaning
    how does hk pre-ipo trading work
    what is this thing called the grey market in hong kong
    how can a stock trade before it lists
last_trading_day:
  question: What is a final-day reminder?
  terms: final day reminder, last trading day, last trading date, final trading day
  answer: An option or a delisting stock has a last trading day, after which it cannot be traded. At 09:00 market time on that day you get a reminder of each open order in it. Those orders expire at the close.
  asked: |
    why did i get a last day notification
    what happens to orders on the final day
    what's the final day reminder for
delayed:
  question: Why does a price say "Delayed"?
  terms: delayed price, delayed quote, stale quote, delayed, price is grey, real time prices, prices live, price not updating, real time quotes, real time data
  answer: Prices stream live while a market is open. One turns grey and says Delayed when no new quote has come for 15 seconds, because the stock trades rarely or a connection has dropped. The next trade may be at another price.
  asked: |
    why is the price greyed out
    are your quotes lagging
    how fresh are the prices
    the price seems frozen
    is the data live or 15 minutes behind
    why has the price gone grey
    are quotes live
    what does delayed mean on the price
dividends_paid:
  question: How are dividends paid to me?
  terms: dividends paid, receive dividends, get dividends, dividends credited, dividends on fractional shares, fractional shares get dividends, collect dividends, claim dividends, dividends go
  answer: A cash dividend is credited to your account automatically on its pay date, in the stock's currency, with a notification. You get it on the shares that you held going into the ex-dividend date, fractions included.
  asked: |
    do i need to do anything to get a dividend
    where does dividend money end up
    will half a share pay me a dividend
    what currency do dividends come in
    do i get dividends on a fraction of a share
    how will i receive my dividends
kyc:
  question: Why do you need my ID?
  terms: kyc, know your customer, need my id, identity check, identity verification, need my tax id, risk questionnaire, anti money laundering, aml
  answer: Brokers must confirm each customer's identity before handling real money, to prevent fraud and money laundering. This is called know your customer, or KYC. The demo account needs no ID.
  asked: |
    why must i upload a passport
    why all the personal questions
    why do you ask for my nric
    why do you want my passport
    what is kyc
custody:
  question: What happens to shares if a broker fails?
  terms: broker fails, custodian, broker goes bankrupt, sipc, custody, street name, nominee account, broker goes bust, investor protection, cdp, segregated account
  answer: Brokers generally hold customers' shares with a custodian, apart from their own assets, so that they can be returned if the broker fails. Some countries add a compensation scheme, such as SIPC in the US, and none covers a fall in prices. Your customer agreement says what applies to you.
  asked: |
    is my money safe here
    what if aliquot shuts down
    who actually holds my shares
    are my funds insured
    are the shares in my name
    is my money safe with you
    what if aliquot goes bust
fraction_rules:
  question: Which orders can be for fractions?
  terms: fractional limit order, fractional after hours, fractional hong kong, fractional singapore, fractional hk, fractional sg, fractional extended hours, fractional options, fractional stop
  answer: Fractions are only for eligible US stocks and ETFs, and only in regular hours. An order by amount can be market or limit, and one by quantity can also be a stop or stop-limit. Singapore and Hong Kong trade in whole lots, and options in whole contracts.
  asked: |
    can i buy part of a share in hong kong
    do fractions work in premarket
    can i use a limit on a fractional order
    why can some stocks not be bought in fractions
    do fractional orders work outside regular hours
    can i buy fractional shares of singapore stocks
plan_or_dca:
  question: What can auto-invest buy?
  terms: autoinvest eligible, autoinvest hong kong, autoinvest singapore, autoinvest hk, autoinvest minimum, autoinvest frequency
  answer: Auto-invest buys eligible US stocks and ETFs only, from a minimum of USD 1, daily, weekly or monthly. Singapore and Hong Kong stocks trade in whole lots, so they cannot be in a plan.
  asked: |
    can i set a recurring buy on singapore stocks
    how small can a plan be
    how often can a plan run
    can i auto invest in hk stocks
