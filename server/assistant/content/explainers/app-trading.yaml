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
    talk me through making my first purchase
    what do i press to get some shares
    i've picked a company, now what
    money inside already, then how to get the shares
    hold my hand through acquiring some stock
    kindly explain the procedure for purchase of scrips
    how do i ape in
    i'd like to become a shareholder in something, what are the steps
    open a long how
    where's the checkout for shares
    how do i pick up a few units of a fund
    idiot's guide to putting a trade on
    why is it so hard to work out how to just get a stock
    um so how do i actually like get hold of some shares
    how to add more to something i already hold
    what is the way for take a share in this application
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
    how do i cash in my shares
    what do i tap to get out of a holding
    i want out, what do i tap
    how to let go my counter
    procedure to square off a holding
    how do i dump the lot
    liquidate a position how
    i'd like to dispose of my shares, would you show me the steps
    time to unload these bags, where
    flatten a position in one tap
    how do i redeem my etf units
    want to throw already, press where
    how do i part with an investment
    i no longer wish to own this company, what is the process
    how to encash shares
    what's the way to bail on a stock
sell_part:
  question: How do I sell part of a holding?
  terms: sell part of my position, sell fractional shares, sell some of my shares, sell a fraction, partial sale
  answer: Tap Sell on the stock's page, and enter the shares or the amount in the ticket, then review and confirm. US stocks that trade in fractions can be sold in fractions too. Hong Kong and Singapore stocks are sold in whole lots.
  asked: |
    can i sell only half of what i own
    i do not want to sell everything, only a bit
    can i sell only some of my shares
    how do i take half off
    how do i trim without exiting
    sell a bit keep a bit can or not
    scale out in stages how
    i'd like to skim off a hundred dollars and leave the rest invested
    how to book partial profit
    is it all or nothing when i lighten up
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
    can i type in dollars instead of shares
    how do i invest exactly 20 dollars in a stock
    i have fifty bucks and don't care how many shares that makes
    can just key in how much money i want to spend or not
    let the app work out the quantity from my budget
    order by value rather than units
    one share is beyond my means, what do i tap to get a piece
    where's the cash amount box in pro
    how do i spend a round hundred on a fund
    it keeps asking for quantity but i think in money
    how to purchase on amount basis
    size a ticket in usd
    i'd like to specify the sum and not do the arithmetic
    chuck a fiver at a pricey stock how
    steps for getting a sliver of a share
    how i write the money and not the number of pieces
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
    how do i name my own price when buying
    where do i choose limit on the ticket
    i want to lowball and wait, what do i tap
    how to park a bid below the market
    where do i say the most i'm willing to pay
    want to queue sell higher, key in where
    how to punch an order at my desired rate
    i don't like today's price, can i leave an offer
    cap my entry price how
    there's no price box on my ticket
    how would i instruct you to sell for no less than a figure
    rest an order on the book
    steps to haggle rather than pay the going rate
    how do i tell it to wait for my number
    enter a lmt in lite
    how i put the price which i want myself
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
    how do i make it sell automatically if the price drops
    how do i protect a position with a stop loss
    how do i put a safety net under my shares
    cut loss order set where ah
    i want it to bail me out while i'm asleep if things go south
    how to punch sl
    where does the trigger go on a sell ticket
    going on holiday, how do i arrange an exit in case it tumbles
    set a floor where it dumps my position
    steps to cap my downside with an order
    i can't find the stop choice in lite
    how do i get out automatically ten percent down
    make my protective exit last beyond today
    would you show me how to leave an instruction to sell on a fall
    add an emergency exit to a holding
    how i make it sell alone when price go under
place_gtc:
  question: How do I keep an order open for more than a day?
  terms: place a gtc order, keep an order open, order last longer, set time in force, until cancelled
  answer: In the ticket, set Time in force to Until cancelled (GTC). In Lite it is under More options. The order then works for up to 90 days, but a market order lasts only for the day.
  asked: |
    how do i stop my order from expiring at the close
    can my limit order stay for a week
    how do i keep an order alive for more than a day
    make my order last until i cancel it
    sick of re-entering the same order every morning
    how to make my queue last whole month
    where do i extend the validity
    leave a bid standing while i'm travelling, which setting
    switch from today only to open ended
    where's the duration choice hiding in lite
    how to make an order stay beyond one day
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
    how do i pull an order that has not filled
    i placed an order by mistake and it is still waiting, how do i stop it
    got cold feet and it hasn't gone through yet
    don't want to queue already, how to take out
    kill a working order
    how do i call off a purchase that's still waiting
    kindly advise how to revoke an unexecuted order
    yank my bid
    abort abort, where do i stop the buy
    i queued the same thing twice, how do i scrap one
    may i retract an instruction before the market opens
    half has filled, can i drop the remainder
    how to void a resting sell
    back out before it executes
    take my stop off
    how i annul the order which is waiting
    i placed an order by accident and want to take it back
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
    can i move my limit without cancelling
    how do i edit the quantity of a pending order
    the market ran away from my bid, how do i chase it
    queue too low, can bump up or not
    reprice a working order
    put an extra zero in the size and it's still waiting, can i correct it
    how to revise the rate on a pending order
    nudge my stop higher
    tweak an order that's already in
    if my alteration is refused do i lose the original
    may i add a few more shares to a waiting instruction
    turn an existing day order into a longer one
    which fields can be altered after sending
    lower my asking price without starting over
    resize a resting bid
    how i correct the number in order not finished yet
undo_trade:
  question: Can I undo a trade that has filled?
  terms: undo a trade, reverse a trade, cancel a filled order, get a refund on a trade, bought by mistake, bought the wrong stock, cancel after it filled, accidentally bought, refund
  answer: No. A filled order is a completed trade, and cannot be cancelled or reversed. You can place an opposite order, at the price of that moment and with its own fee.
  asked: |
    i bought the wrong thing, can you reverse it
    can a completed trade be cancelled
    i fat fingered a trade
    i bought the wrong stock, can it be reversed
    can i get a refund on a completed trade
    oops it already went through, any take backs
    is there a cooling off period on share purchases
    done already then realise wrong counter, how
    my toddler pressed confirm and it executed
    hit sell when i meant buy and it's filled
    can you bust a trade
    can i return shares like returning a shirt
    kindly roll back the executed transaction
    ctrl z on a fill
    i regret selling, can i have them back at the same price
    bought ten times too many and it completed instantly
    are all sales final
    buyer's remorse, can the deal be voided
    is there a grace window after execution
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
    where is my order history
    how can i tell whether an order went through
    where can i look through past transactions
    where are older orders kept
    i pressed confirm and now can't see it anywhere
    check my queue at where
    which screen tells me whether it's done or still waiting
    where is the log of instructions that i've given
    how do i look up the timeline of one order
    working orders tab location
    where would i find last month's dealings
    how to track an order after placing
    where do lapsed and refused orders end up
    is there a receipt page for each purchase
    where does the app explain what an order is waiting for
    audit trail of my buys and sells, which menu
    how do i get to the list of outstanding orders
    where i can look the orders i did before
    where can i see all the trades i have made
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
    which screen shows what i own
    where do i see my profit and loss
    i bought something, where did it go
    see my counters press where
    which page has everything i own in one place
    where's the dashboard with my net worth
    how do i get to the screen that says if i'm up or down
    where do i view my bags
    is there a graph of my account over time
    kindly guide me to the holdings section
    would you point me to my nest egg in the app
    positions tab location
    where is the breakdown of cash by currency shown
    how to navigate to my investments
    which menu shows what i paid for each thing
    where i can look all my shares together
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
    how do i download my transactions
    can i get a statement for my accountant
    get my trades into excel
    my tax agent wants a full record, how do i produce one
    can save all my transactions into a file or not
    how to get the ledger
    i like to keep a printed copy of my dealings
    dump my history to google sheets
    the bank wants proof of my investment activity
    raw data download
    how do i feed my trades into my own tracker
    year end paperwork, where do i get it
    is there a passbook of every cash movement
    i need to reconcile my books against yours
    back up my records before i leave
    pull a file of all charges and payouts
    how i take out the list of operations to my computer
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
    do i need hkd before buying in hong kong
    can i pay for singapore stocks with us dollars
    only got us dollars, can buy local counter or not
    what's different about purchasing on hkex compared with america
    will you swap my money behind my back for a singapore purchase
    steps for getting into an sgx name
    the ticket is offering to convert my shortfall, what's that about
    what money are hong kong purchases settled in
    i've only done american shares, how do i branch into asia
    how to take position in singapore listed scrips
    can sing dollars pay for a hong kong share
    do i need local currency on hand for asian names
    i should like to own a hong kong company, what must i do first
    is fx automatic on an hk ticket
    anything to prepare before my first sgx order
    how i buy the share of hong kong if my money is american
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
    why are options locked for me
    how to switch on options
    how do i get cleared for calls and puts
    want to play options must apply where
    how to activate the f and o segment
    is there a waiver to accept before trading contracts
    what's the gate on derivatives here
    let me yolo some calls, what do i switch on
    does someone have to approve me for puts
    i can only see shares, how do i add contracts to my account
    steps to my very first option purchase
    is options permission instant on the practice side
    request options privileges
    i'd like to be allowed to buy protective puts, how do i arrange that
    prerequisites for dealing in contracts
    how i open the function of options
write_option:
  question: How do I write a covered call or a put?
  terms: write a covered call, sell a covered call, sell a put, write an option, sell a cash secured put, write a put
  answer: Open the stock's Options chain in Pro mode, tap the contract and choose Sell. A call needs 100 shares that you own for each contract, and a put needs cash of 100 times the strike. They stay reserved until you close the position or it expires.
  asked: |
    how do i sell calls against my shares
    what do i need to sell a put here
    steps to write a call
    what are the steps to sell a covered call here
    how do i sell to open a put
    i have 100 shares and want to rent them out for premium, what do i tap
    how to be the seller of a contract in this app
    sto a csp, steps
    want to collect premium press where
    how do i start wheeling on here
    what collateral must be in place before i enter a short call ticket
close_option:
  question: How do I close an option before it expires?
  terms: close an option, sell an option before expiry, buy back an option, sell my call before it expires, sell to close, buy to close
  answer: Tap Close position on the contract in your portfolio, during regular US hours. That sells an option that you hold, or buys back one that you wrote. You cannot exercise it early.
  opens: { label: Open your portfolio, tab: Trade, section: portfolio }
  asked: |
    how do i get out of a call i bought
    do i have to hold an option until it expires
    how do i exit a contract before expiry
    how do i buy back a call that i wrote
    my contract is up, how do i bank it before friday
    don't want to wait until expiry, how to let go the put
    unwind a short call
    how to square off an option position
    how do i get off the hook on a put that i sold
    stc where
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
    how do i schedule a monthly purchase
    how to make it buy for me every payday
    how to start a sip
    i lack discipline, can the app do the buying on a timetable
    want every month auto buy, set where
    put my investing on autopilot
    how do i arrange a standing order into a fund
    drip feed twenty a week, what do i tap
    make this purchase repeat
    i'd like a little of my pension to go in on the first of each month
    set and forget setup steps
    how do i stack a few dollars daily without opening the app
    can i subscribe to a stock like a monthly bill
    add a second scheduled purchase
    where do i pick the start date for regular instalments
    how i make the app buy alone each week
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
    how do i put my recurring buy on hold
    how do i raise the amount of my plan
    how to end a savings plan
    can i suspend autoinvest without deleting it
    how do i restart a paused plan
    money's tight, how do i take a break from the monthly buys
    don't want auto deduct already, off where
    how to step up my sip
    got a raise and want bigger instalments
    switch my schedule from weekly to monthly
    it keeps buying every week, make it quit
    snooze my dca
    discontinue the standing purchase
    i'm ready to pick my regular buys back up
    is there an exit penalty for ending the schedule
    if i scrap the arrangement do i keep what it accumulated
    dial down the automatic amount
    freeze the instalments while i'm between jobs
    how i finish the automatic buying for always
    how do i start a paused plan again
plan_history:
  question: Where do I see what a plan has bought?
  terms: plan history, autoinvest history, past runs, see what my plan bought
  answer: Open Trade, then Auto-invest, where each plan shows its next run and the history of its past runs. Each purchase is also in your orders and your trade feed.
  opens: { label: Open your plans, tab: Trade, section: plans }
  asked: |
    where are the past purchases of my recurring buy listed
    how do i check whether my plan ran
    which screen shows what autoinvest has bought for me
    where do i see what my plan has bought
    where is the next run date shown
    where's the log of my instalments
    check last month auto buy got go through, see where
    which page lists sip executions
    how do i look back over the scheduled purchases
    where can i see when the next instalment is due
    track record of a plan, which screen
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
    how do i see the charges before i confirm
    i hate surprises, where's the all in total shown
    rate card at where
    is there an itemised breakdown before i commit
    where is your tariff published
    can i do a dry run of a ticket just to see the charges
    which menu has the pricing table
    brokerage calculator is there in the app
    where do you bury the list of costs
    i'd like to read your scale of charges, where is it
    at which step do the extras get displayed
    does tapping review commit me or just show the damage
    how do i check the bill ahead of sending an order
    point me to the page of charges
    where i can look how much is cost before i say yes
early_exercise:
  question: Can I exercise an option early?
  terms: exercise early, early exercise, exercise before expiry, exercise my option, exercise my call
  answer: No, you cannot exercise early here. Contracts in the money are exercised automatically at expiry. Until then you can close the position, by selling the contract in regular US hours.
  asked: |
    is there a button to exercise a contract now
    can an option be exercised here ahead of its expiry date
    how do i exercise my put
    i want the shares from my call today, not on friday
    can convert my contract to stock now or must wait
    how do i submit an exercise notice
    deep itm, can i take delivery ahead of time
    can i invoke my put before its date
    why is there no way to use my option right away
