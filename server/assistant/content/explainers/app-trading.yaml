buy:
  question: How do I buy a stock?
  terms: buy a stock, place an order, make my first trade, buy shares, buy an etf, buy, place a trade, make a trade, purchase shares, first share, first stock, put in an order, submit an order, start trading, buy us stocks
  answer: Find the stock with Search at the top of the screen, and tap Buy. Enter an amount or a number of shares, tap Review order to see the cost and every fee, then tap Confirm. Many US stocks and ETFs start from USD 1.
  opens: { label: Find a stock, screen: Search }
  asked: |
    steps to get my first shares
    how do i invest in a company on this app
    never bought anything before, where do i begin
    how does buying work here
    where is the buy button
    how do i get started
    how do i make my first purchase
    how to buy shares on this app
    i want to start, how do i place a trade
    how do i go about purchasing shares
    first time, how to buy ah
sell:
  question: How do I sell my shares?
  terms: sell my shares, close a position, sell a stock, exit a position, sell, close my position, sell everything
  answer: Open Trade, then Portfolio, and tap Close position on the holding, or tap Sell on the stock's page to sell a part. Review the proceeds and fees, and confirm. Shares that an open sell order or a covered call has reserved cannot be sold again.
  opens: { label: Open your portfolio, tab: Trade, section: portfolio }
  asked: |
    how do i get out of a holding
    how can i offload what i own
    how do i turn my shares back into cash
    where do i go to sell
    can i sell just some of my shares
    how do i take my profit
    how do i get rid of a stock i own
    where's the sell button
    how do i close a position
    how to sell
sell_part:
  question: How do I sell part of a holding?
  terms: sell part of my position, sell fractional shares, sell some of my shares, sell a fraction, partial sale
  answer: Tap Sell on the stock's page, and enter the shares or the amount in the ticket. US stocks that trade in fractions can be sold in fractions too. Hong Kong and Singapore stocks are sold in whole lots.
  asked: |
    can i sell only half of what i own
    i do not want to sell everything, only a bit
buy_by_amount:
  question: How do I buy by dollar amount?
  terms: buy by amount, buy a dollar amount, buy fractional shares, buy a fraction of a share, order by amount, buy part of a share, buy half a share, dollar amount, by dollars, buy less than 1 share, notional order
  answer: Tap Buy on a US stock or ETF that is sold in fractions, and enter the amount in USD, from USD 1. In Pro mode, set Order by to By amount first. The ticket shows the fraction of a share that it buys, and the fee comes on top.
  opens: { label: Find a stock, screen: Search }
  asked: |
    can i type in dollars instead of a number of shares
    how do i buy $10 worth
    how to put a fixed sum into a stock
    switch the ticket from shares to amount
    how do i buy a slice of an expensive stock
    how to buy $20 worth instead of whole shares
place_limit:
  question: How do I place a limit order?
  terms: place a limit order, set a limit price, buy at my own price, choose the order type, set a limit order, change the order type, buy at a certain price, sell at a certain price, buy at a specific price, set my own price
  answer: On the ticket, set Order type to Limit and enter your limit price and quantity. In Lite mode, tap More options to see the order types. The order then fills only at your price or better.
  opens: { label: Find a stock, screen: Search }
  asked: |
    how do i only buy if it drops to a price i choose
    where do i enter the price i want to pay
    the ticket only shows market, how do i get limit
    how to queue at a lower price
    how do i name my own price
place_stop:
  question: How do I set a stop loss?
  terms: set a stop loss, place a stop order, sell automatically if the price drops, put a stop loss, add a stop loss, place a stop loss, set up a stop loss, set a stop
  answer: Tap Sell on the stock's page, set Order type to Stop or Stop-limit, and enter a stop price below the last price. In Lite mode, tap More options first. Set Time in force to Until cancelled if the stop should last beyond today.
  opens: { label: Open your portfolio, tab: Trade, section: portfolio }
  asked: |
    how do i protect a position from a big fall
    where do i enter a stop price
    how to auto sell if it drops
    how do i set up a stop limit
    how to put in a stop loss
place_gtc:
  question: How do I keep an order open for more than a day?
  terms: place a gtc order, keep an order open, order last longer, set time in force, until cancelled
  answer: In the ticket, set Time in force to Until cancelled (GTC). In Lite it is under More options. The order then works for up to 90 days, but a market order lasts only for the day.
  asked: |
    how do i stop my order from expiring at the close
    can my limit order stay for a week
cancel_order:
  question: How do I cancel an order?
  terms: cancel an order, delete an order, withdraw an order, remove a pending order, cancel my order, cancel a limit order, cancel a trade, cancel, cancellation, pull an order
  answer: Open Trade, then Orders, and tap Cancel on the open order. Cancelling is free and releases the cash or shares that it held. Any part that has already filled stands.
  opens: { label: See your orders, tab: Trade, section: orders }
  asked: |
    i changed my mind about an order
    how do i get rid of an open order
    can an unfilled order be cancelled
    how do i stop an order from going through
    can i swipe to cancel
    how do i take back an order
    can i cancel an order that hasn't filled
    how do i cancel a pending order
amend_order:
  question: How do I change an order?
  terms: change an order, amend an order, edit an order, modify an order, amend, change my limit price, change the price of an order, change the quantity, adjust my order, update an order, edit limit price
  answer: Open Trade, then Orders, and tap Amend on the open order. You can change its prices, quantity and time in force, and you review the new fee before you confirm. If the change is refused, the original order keeps working.
  opens: { label: See your orders, tab: Trade, section: orders }
  asked: |
    i typed the wrong limit, can i fix it
    how do i raise the price on my open order
    can i make an order smaller after sending it
    do i need to cancel to change the price
    can i edit my limit price after submitting
    how to modify order
    how to change the qty on an open order
    can i amend an order
undo_trade:
  question: Can I undo a trade that has filled?
  terms: undo a trade, reverse a trade, cancel a filled order, get a refund on a trade, bought by mistake, bought the wrong stock, cancel after it filled, accidentally bought, refund
  answer: No. A filled order is a completed trade, and cannot be cancelled or reversed. You can place an opposite order, at the price of that moment and with its own fee.
  asked: |
    i bought the wrong thing, can you reverse it
    can a completed trade be cancelled
    i fat fingered a trade
find_orders:
  question: Where do I see my orders and trades?
  terms: see my orders, find my order history, see my trade history, check the status of an order, trade feed, past orders, order history, find my orders, view my trades, trade confirmation, see open orders
  answer: Open Trade. Orders lists your open, filled and cancelled orders, and Trade feed lists each fill as it happens. Tap an order for its timeline, its fees and the reason that it is waiting.
  opens: { label: See your orders, tab: Trade, section: orders }
  asked: |
    where are my pending orders listed
    how do i know if my order went through
    where do cancelled orders show
    how can i check what i traded before
    where do i see my order history
    which tab has my past orders
    where are my old orders kept
find_portfolio:
  question: Where do I see my portfolio?
  terms: see my portfolio, find my positions, see my holdings, check my profit, find my portfolio, see my pnl, see my balance, see my positions
  answer: Open Trade, then Portfolio. It shows the account's value over time, cash in each currency, and each position with its average cost and its gain or loss.
  opens: { label: Open your portfolio, tab: Trade, section: portfolio }
  asked: |
    where are the stocks i bought
    which tab shows my gains
    how do i check how my investments are doing
    where do i see my average cost
export:
  question: How do I export my activity?
  terms: export my activity, download a statement, export my trades, download my transaction history, statement, csv, export, download my trade history, spreadsheet, activity list
  answer: Open Trade, then Activity, and tap Export CSV. The file lists every movement of cash, with each trade, fee, dividend and transfer, and opens in any spreadsheet.
  opens: { label: See your activity, tab: Trade, section: activity }
  asked: |
    can i get my transactions in excel
    where is the record of my fees and dividends
    i need a monthly statement
    how do i download a report for my accountant
    can i get a csv of my trades
    where are my statements
    how can i download my transactions
trade_asia:
  question: How do I buy Hong Kong or Singapore stocks?
  terms: buy hong kong stocks, buy singapore stocks, trade hk stocks, trade sg stocks, buy hk stocks, buy hk shares, buy sg shares, buy hong kong shares, buy singapore shares, trade hong kong, trade singapore, need hkd to buy, need sgd to buy, buy foreign stocks, buy hk with usd, buy hong kong with usd
  answer: Hong Kong stocks are paid for in HKD and Singapore stocks in SGD, in whole lots. Convert cash under Trade, then Funding, or open the ticket, which offers to convert what you are short of. Nothing is converted unless you confirm it.
  opens: { label: Convert currency, screen: Convert }
  asked: |
    can i pay for hk shares with us dollars
    must i change money first to trade on sgx
    does the app convert automatically when i buy
    which currency do i need for hong kong shares
    can i use usd for singapore stocks
    how do i buy hong kong shares with usd
enable_options:
  question: How do I start trading options?
  terms: enable options, trade options, turn on options, apply for options trading, unlock options, buy an option, buy a call, buy a put, options approval, activate options, get approved for options, start trading options, options access
  answer: Switch to Pro mode in Me, open a US stock and tap Options chain. Accept the risk notice there, which enables options at once in demo and sends a request for review in a live account. Then tap a contract's price to open its ticket.
  opens: { label: Set up options, screen: EnableOptions }
  asked: |
    options are locked for me
    i do not see options anywhere
    what is required before trading options
    how do i get permission for options
    how do i purchase a call
    can i trade options in demo
    how do i unlock options
    why can't i trade options
    how to get options enabled
    i want to trade options, what do i need
write_option:
  question: How do I write a covered call or a put?
  terms: write a covered call, sell a covered call, sell a put, write an option, sell a cash secured put, write a put
  answer: Open the stock's Options chain in Pro mode, tap the contract and choose Sell. A call needs 100 shares that you own for each contract, and a put needs cash of 100 times the strike. They stay reserved until you close the position or it expires.
  asked: |
    how do i sell calls against my shares
    what do i need to sell a put here
    steps to write a call
close_option:
  question: How do I close an option before it expires?
  terms: close an option, sell an option before expiry, buy back an option, exercise an option early, exercise my option, exercise my call, sell my call before it expires, sell to close, buy to close
  answer: Tap Close position on the contract in your portfolio, during regular US hours. That sells an option that you hold, or buys back one that you wrote. There is no early exercise here, as contracts in the money are exercised automatically at expiry.
  opens: { label: Open your portfolio, tab: Trade, section: portfolio }
  asked: |
    can i exercise before expiry
    how do i get out of a call i bought
    do i have to hold an option until it expires
new_plan:
  question: How do I set up auto-invest?
  terms: set up autoinvest, start a recurring investment, invest automatically every month, create a plan, set up a recurring buy, start autoinvest, set up a plan, set up dca, invest every week, invest monthly, automatic investing, buy automatically, set up a regular savings plan, schedule a buy
  answer: Open Trade, then Auto-invest, and tap New plan. Choose a US stock or ETF, an amount from USD 1, a daily, weekly or monthly schedule and a start date. You see the fee and the next three runs before you tap Start plan.
  opens: { label: Start a plan, screen: PlanEditor }
  asked: |
    how can i buy a little every month without thinking about it
    how do i schedule a weekly purchase
    where do i create a recurring order
    can the app invest for me regularly
    how do i automate my investing
    how do i invest automatically each week
    set up dca how
    how do i start auto invest
    i want to put $50 in every month automatically, how
change_plan:
  question: How do I pause, change or stop a plan?
  terms: pause a plan, stop autoinvest, edit my plan, delete a plan, pause autoinvest, cancel autoinvest, change autoinvest, resume a plan, cancel my plan, stop a recurring investment, cancel a recurring buy, change my plan, turn off autoinvest, pause recurring, stop my plan
  answer: Open Trade, then Auto-invest. Each plan has Pause or Resume, and Edit, where you can change its amount and frequency or tap Delete plan. All of these are free, and the shares that it has bought stay yours.
  opens: { label: Open your plans, tab: Trade, section: plans }
  asked: |
    how do i skip my plan for a while
    how do i alter the amount or frequency of my plan
    where do i restart a paused plan
    how to end my weekly buy
    does deleting a plan sell my shares
    how to stop my recurring investment
    can i change the amount of my auto invest
    how do i pause auto-invest
    how do i change the amount of my monthly plan
    i want my weekly buy to be smaller
    make my plan run less often
plan_history:
  question: Where do I see what a plan has bought?
  terms: plan history, autoinvest history, past runs, see what my plan bought
  answer: Open Trade, then Auto-invest, where each plan shows its next run and the history of its past runs. Each purchase is also in your orders and your trade feed.
  opens: { label: Open your plans, tab: Trade, section: plans }
  asked: |
    where are the past purchases of my recurring buy listed
    how do i check whether my plan ran
    which screen shows what autoinvest has bought for me
find_fees:
  question: Where do I see the fees before I trade?
  terms: see the fees before i trade, find the fee schedule, preview an order, see the fee schedule, order preview, review screen
  answer: Tap Review order on any ticket to see each fee and the total before you confirm. The whole fee schedule is under Me, then Fee schedule.
  opens: { label: See the fee schedule, screen: FeeSchedule }
  asked: |
    will i know the cost before i confirm
    where is your price list
    where are the charges listed in the app
    where can i find the fee schedule
