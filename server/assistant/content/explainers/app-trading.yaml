buy:
  question: How do I buy a stock?
  terms: buy a stock, place an order, make my first trade, buy shares, buy an etf, buy, place a trade, make a trade, purchase shares, first share, first stock, put in an order, submit an order, start trading, buy us stocks
  answer: Find the stock with Search at the top of the screen, and tap Buy. Enter an amount or a number of shares, tap Review order to see the cost and every fee, then tap Confirm. Many US stocks and ETFs start from USD 1.
  opens: { label: Find a stock, screen: Search }
sell:
  question: How do I sell my shares?
  terms: sell my shares, close a position, sell a stock, exit a position, sell, close my position, sell everything, sell part of my position, sell fractional shares
  answer: Open Trade, then Portfolio, and tap Close position on the holding, or tap Sell on the stock's page to sell a part. Review the proceeds and fees, and confirm. Shares that an open sell order or a covered call has reserved cannot be sold again.
  opens: { label: Open your portfolio, tab: Trade, section: portfolio }
buy_by_amount:
  question: How do I buy by dollar amount?
  terms: buy by amount, buy a dollar amount, buy fractional shares, buy a fraction of a share, order by amount, buy part of a share, buy half a share, dollar amount, by dollars, buy less than 1 share, notional order
  answer: Tap Buy on a US stock or ETF that is sold in fractions, and enter the amount in USD, from USD 1. In Pro mode, set Order by to By amount first. The ticket shows the fraction of a share that it buys, and the fee comes on top.
  opens: { label: Find a stock, screen: Search }
place_limit:
  question: How do I place a limit order?
  terms: place a limit order, set a limit price, buy at my own price, choose the order type, set a limit order, change the order type, buy at a certain price, sell at a certain price, buy at a specific price, set my own price
  answer: On the ticket, set Order type to Limit and enter your limit price and quantity. In Lite mode, tap More options to see the order types. The order then fills only at your price or better.
  opens: { label: Find a stock, screen: Search }
place_stop:
  question: How do I set a stop loss?
  terms: set a stop loss, place a stop order, sell automatically if the price drops, put a stop loss, add a stop loss, place a stop loss, set up a stop loss, set a stop
  answer: Tap Sell on the stock's page, set Order type to Stop or Stop-limit, and enter a stop price below the last price. In Lite mode, tap More options first. Set Time in force to Until cancelled if the stop should last beyond today.
  opens: { label: Open your portfolio, tab: Trade, section: portfolio }
cancel_order:
  question: How do I cancel an order?
  terms: cancel an order, delete an order, withdraw an order, remove a pending order, cancel my order, cancel a limit order, cancel a trade, cancel, cancellation, pull an order
  answer: Open Trade, then Orders, and tap Cancel on the open order. Cancelling is free and releases the cash or shares that it held. Any part that has already filled stands.
  opens: { label: See your orders, tab: Trade, section: orders }
amend_order:
  question: How do I change an order?
  terms: change an order, amend an order, edit an order, modify an order, amend, change my limit price, change the price of an order, change the quantity, adjust my order, update an order, edit limit price
  answer: Open Trade, then Orders, and tap Amend on the open order. You can change its prices, quantity and time in force, and you review the new fee before you confirm. If the change is refused, the original order keeps working.
  opens: { label: See your orders, tab: Trade, section: orders }
undo_trade:
  question: Can I undo a trade that has filled?
  terms: undo a trade, reverse a trade, cancel a filled order, get a refund on a trade, bought by mistake, bought the wrong stock, cancel after it filled, accidentally bought, refund
  answer: No. A filled order is a completed trade, and cannot be cancelled or reversed. You can place an opposite order, at the price of that moment and with its own fee.
find_orders:
  question: Where do I see my orders and trades?
  terms: see my orders, find my order history, see my trade history, check the status of an order, trade feed, past orders, order history, find my orders, view my trades, trade confirmation, see open orders
  answer: Open Trade. Orders lists your open, filled and cancelled orders, and Trade feed lists each fill as it happens. Tap an order for its timeline, its fees and the reason that it is waiting.
  opens: { label: See your orders, tab: Trade, section: orders }
find_portfolio:
  question: Where do I see my portfolio?
  terms: see my portfolio, find my positions, see my holdings, check my profit, find my portfolio, see my pnl, see my balance, see my positions
  answer: Open Trade, then Portfolio. It shows the account's value over time, cash in each currency, and each position with its average cost and its gain or loss.
  opens: { label: Open your portfolio, tab: Trade, section: portfolio }
export:
  question: How do I export my activity?
  terms: export my activity, download a statement, export my trades, download my transaction history, statement, csv, export, download my trade history, spreadsheet, activity list
  answer: Open Trade, then Activity, and tap Export CSV. The file lists every movement of cash, with each trade, fee, dividend and transfer, and opens in any spreadsheet.
  opens: { label: See your activity, tab: Trade, section: activity }
trade_asia:
  question: How do I buy Hong Kong or Singapore stocks?
  terms: buy hong kong stocks, buy singapore stocks, trade hk stocks, trade sg stocks, buy hk stocks, buy hk shares, buy sg shares, buy hong kong shares, buy singapore shares, trade hong kong, trade singapore, need hkd to buy, need sgd to buy, buy foreign stocks, buy hk with usd, buy hong kong with usd
  answer: Hong Kong stocks are paid for in HKD and Singapore stocks in SGD, in whole lots. Convert cash under Trade, then Funding, or open the ticket, which offers to convert what you are short of. Nothing is converted unless you confirm it.
  opens: { label: Convert currency, screen: Convert }
enable_options:
  question: How do I start trading options?
  terms: enable options, trade options, turn on options, apply for options trading, unlock options, buy an option, buy a call, buy a put, options approval, activate options, get approved for options, start trading options, options access
  answer: Switch to Pro mode in Me, open a US stock and tap Options chain. Accept the risk notice there, which enables options at once in demo and sends a request for review in a live account. Then tap a contract's price to open its ticket.
  opens: { label: Set up options, screen: EnableOptions }
write_option:
  question: How do I write a covered call or a put?
  terms: write a covered call, sell a covered call, sell a put, write an option, sell a cash secured put, write a put
  answer: Open the stock's Options chain in Pro mode, tap the contract and choose Sell. A call needs 100 free shares for each contract, and a put needs cash of 100 times the strike. They stay reserved until you close the position or it expires.
close_option:
  question: How do I close an option before it expires?
  terms: close an option, sell an option before expiry, buy back an option, exercise an option early, exercise my option, exercise my call, sell my call before it expires, sell to close, buy to close
  answer: Tap Close position on the contract in your portfolio, during regular US hours. That sells an option that you hold, or buys back one that you wrote. There is no early exercise here, as contracts in the money are exercised automatically at expiry.
  opens: { label: Open your portfolio, tab: Trade, section: portfolio }
new_plan:
  question: How do I set up auto-invest?
  terms: set up autoinvest, start a recurring investment, invest automatically every month, create a plan, set up a recurring buy, start autoinvest, set up a plan, set up dca, invest every week, invest monthly, automatic investing, buy automatically, set up a regular savings plan, schedule a buy
  answer: Open Trade, then Auto-invest, and tap New plan. Choose a US stock or ETF, an amount from USD 1, a daily, weekly or monthly schedule and a start date. You see the fee and the next three runs before you tap Start plan.
  opens: { label: Start a plan, screen: PlanEditor }
change_plan:
  question: How do I pause, change or stop a plan?
  terms: pause a plan, stop autoinvest, edit my plan, delete a plan, pause autoinvest, cancel autoinvest, change autoinvest, resume a plan, cancel my plan, stop a recurring investment, cancel a recurring buy, change my plan, turn off autoinvest, pause recurring, stop my plan
  answer: Open Trade, then Auto-invest. Each plan has Pause or Resume, and Edit, where you can change it or tap Delete plan. All of these are free, and the shares that it has bought stay yours.
  opens: { label: Open your plans, tab: Trade, section: plans }
find_fees:
  question: Where do I see the fees before I trade?
  terms: see the fees before i trade, find the fee schedule, preview an order, see the fee schedule, order preview, review screen
  answer: Tap Review order on any ticket to see each fee and the total before you confirm. The whole fee schedule is under Me, then Fee schedule.
  opens: { label: See the fee schedule, screen: FeeSchedule }
