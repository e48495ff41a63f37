what_trades:
  question: What can I trade on Aliquot?
  terms: what can i trade, aliquot, which markets can i trade, markets are supported, markets do you offer, products do you offer, markets are available, what can i buy here, can i trade crypto, can i buy bitcoin, can i buy crypto, can i trade futures, can i buy bonds, can i trade forex, markets do you support, offer crypto, support crypto
  answer: Aliquot trades stocks and ETFs listed in the US, Singapore and Hong Kong, US options, and Hong Kong's grey market. It does not offer crypto, futures, CFDs, single bonds or mutual funds.
demo:
  question: What is the demo account?
  terms: demo account, paper trading, practice account, demo, demo and live, demo versus live, practice money, virtual money, fake money, demo money real, withdraw demo money, keep demo profits, simulator, practise without real money
  answer: The demo account has USD 100,000 of practice money, with the same rules and fees as a live account. Its fills are simulated, so nothing real is gained or lost, and its money cannot be withdrawn. A live account uses real money and needs an identity check.
minimum:
  question: What is the least that I can invest?
  terms: minimum investment, least i can invest, minimum amount, money do i need to start, minimum order, smallest amount, minimum balance, minimum to start, start with little money, minimum to invest, minimum trade, much do i need to start, smallest order
  answer: You can start from USD 1, in US stocks and ETFs that are sold in fractions, with the fee on top. In Singapore and Hong Kong the minimum is one lot, and for options one contract. There is no minimum balance.
fractions:
  question: What are fractional shares?
  terms: fractional shares, fraction of a share, fractions, partial shares, fractional, part of a share, half a share, whole share, slice of a share
  answer: A fractional share is a part of one share, so you can invest an amount rather than pay for a whole one. It gains, loses and earns dividends in proportion. Here many US stocks and ETFs trade in fractions from USD 1, to six decimals, in regular hours only.
lots:
  question: What is a board lot?
  terms: board lot, lot size, lot, round lot, trade in lots, multiples of 100
  answer: A board lot is the standard number of shares in which a stock trades. Singapore and Hong Kong orders must be whole lots, and each stock has its own lot size, shown on its page and ticket. US stocks trade in single shares, and many in fractions.
odd_lot:
  question: What is an odd lot?
  terms: odd lot, odd shares, less than a lot, less than 1 lot, leftover shares
  answer: An odd lot is fewer shares than one board lot, often left by a split. You cannot buy one here in Singapore or Hong Kong, but a sale may include the whole odd remainder of your position.
tick:
  question: What is a tick size?
  terms: tick size, tick, price increment, price step, spread table
  answer: The tick size is the smallest step by which a price can move, and an order's price must be a multiple of it. It is one cent for most US stocks, and in Singapore and Hong Kong it grows with the price. The ticket offers the nearest valid prices.
buying_power:
  question: What does buying power mean?
  terms: buying power, available cash, purchasing power
  answer: Buying power is the cash available for new orders, in the currency that the stock trades in. It is your cash less what is held for open orders, written puts and withdrawals. There is no borrowing here, so it never exceeds your cash.
held_cash:
  question: What is held cash?
  terms: held cash, cash on hold, reserved cash, frozen funds, cash set aside
  answer: An open buy order holds its estimated cost and fee, so that the same cash cannot be spent twice. Written puts and pending withdrawals hold cash too. What is not used is released when the order fills, expires or is cancelled.
insufficient_funds:
  question: What does "Insufficient funds" mean?
  terms: insufficient funds, not enough cash, order gets rejected, orders be rejected, rejected order, rejected status
  answer: A buy is rejected for insufficient funds when its cost and fee exceed your available cash in the stock's own currency. Nothing is bought or charged. Lower the size, cancel an open order that holds cash, or convert or deposit more.
settlement:
  question: What is settlement?
  terms: settlement, t+1, t+2, settled cash, settle, unsettled, settlement date, withdraw after selling, use the money after selling, proceeds available, reinvest proceeds
  answer: Settlement is when the shares and cash of a trade actually change hands. It takes one trading day in the US (T+1), and two in Singapore and Hong Kong (T+2). You can reinvest a sale's proceeds at once, but can withdraw them only when they have settled.
fee_fixed:
  question: Can the fee change after I confirm?
  terms: fee change after i confirm, fee fixed, fee different from the preview, fee on partial fills, fee charged twice, fee if my order does not fill, charged if i cancel, fee to cancel, pay for cancelling, cancellation fee, fee for cancelled order, when are fees charged
  answer: No. The fee is fixed when you confirm, even if the price then moves. It is charged only on what fills, so cancelling is free, and an order that fills in parts pays any minimum once.
commission:
  question: What is a commission?
  terms: commission, brokerage fee, transaction costs, brokers make money
  fees: commission
  answer: A commission is the broker's own fee for carrying out a buy or a sell.
stamp_duty:
  question: What is stamp duty?
  terms: stamp duty, stamp tax
  fees: stamp
  answer: Stamp duty is a Hong Kong government tax on both buying and selling shares. It is a line of your order's fees.
regulatory_fees:
  question: What are the SEC and FINRA fees?
  terms: sec fee, finra fee, regulatory fee, finra activity fee, taf
  fees: sec |finra
  answer: They are small charges by US regulators on sales, which brokers pass on.
levies:
  question: What are the levies and clearing fees?
  terms: sfc levy, afrc levy, clearing fee, settlement fee, levy, occ fee, exchange fee
  fees: levy|clearing|settlement
  answer: They are charges by regulators and clearing houses on each trade, which brokers pass on.
auto_invest:
  question: How does auto-invest work?
  terms: autoinvest, recurring investment, regular savings plan, rsp, recurring buy, investment plan, time does autoinvest run, autoinvest on a holiday, plan on a holiday, plan on a weekend
  answer: Auto-invest buys a fixed amount of a US stock or ETF for you each trading day, week or month, from USD 1. Each run is a market order at the New York open, with the usual fee on top. A run due on a weekend or holiday moves to the next open.
plan_skipped:
  question: What happens if I lack the cash for an auto-invest run?
  terms: autoinvest not enough cash, autoinvest not enough money, skipped run, plan not enough money, plan not enough cash, autoinvest insufficient funds, autoinvest no money, missed run, autoinvest skip
  answer: That run is skipped, and you get a notification. Nothing is borrowed or charged, and the plan tries again on its next date. Skipped runs are not made up later.
grey_market:
  question: What is the grey market?
  terms: grey market, pre ipo trading, trade before listing, grey market trading, listing is cancelled
  answer: Hong Kong's grey market trades a new listing's shares off the exchange, in one short session on the trading day before its IPO lists. It needs Pro mode, and takes limit and enhanced limit orders in whole lots. Prices can swing sharply, and trades are reversed if the listing is cancelled.
last_trading_day:
  question: What is a final-day reminder?
  terms: final day reminder, last trading day, last trading date, final trading day
  answer: An option or a delisting stock has a last trading day, after which it cannot be traded. At 09:00 market time on that day you get a reminder of each open order in it. Those orders expire at the close.
delayed:
  question: Why does a price say "Delayed"?
  terms: delayed price, delayed quote, stale quote, delayed, price is grey, real time prices, prices live, price not updating, real time quotes, real time data
  answer: Prices stream live while a market is open. One turns grey and says Delayed when no new quote has come for 15 seconds, because the stock trades rarely or a connection has dropped. The next trade may be at another price.
dividends_paid:
  question: How are dividends paid to me?
  terms: dividends paid, receive dividends, get dividends, dividends credited, dividends on fractional shares, fractional shares get dividends, collect dividends, claim dividends, dividends go
  answer: A cash dividend is credited to your account automatically on its pay date, in the stock's currency, with a notification. You get it on the shares that you held going into the ex-dividend date, fractions included.
kyc:
  question: Why do you need my ID?
  terms: kyc, know your customer, need my id, identity check, identity verification, need my tax id, risk questionnaire, anti money laundering, aml
  answer: Brokers must confirm each customer's identity before handling real money, to prevent fraud and money laundering. This is called know your customer, or KYC. The demo account needs no ID.
custody:
  question: What happens to shares if a broker fails?
  terms: broker fails, custodian, broker goes bankrupt, sipc, custody, street name, nominee account, broker goes bust, investor protection, cdp, segregated account
  answer: Brokers generally hold customers' shares with a custodian, apart from their own assets, so that they can be returned if the broker fails. Some countries add a compensation scheme, such as SIPC in the US, and none covers a fall in prices. Your customer agreement says what applies to you.
