order_types:
  question: What order types are there?
  terms: order types, types of order, kinds of order, different orders
  answer: A market order trades now at the best price available, and a limit order only at your price or better. Stop and stop-limit orders wait until a trigger price is reached. Pro mode adds iceberg orders, and enhanced limit orders in the grey market.
  asked: |
    which kinds of orders do you support
    what are all the options under order type
    what kinds of order can i place
    run me through the different orders
    the dropdown has several choices and i understand none
    so many kind of order, each one for what
    cheat sheet of ways to enter a trade
    what varieties of instruction can i give
    market, limit, stop, give me the tour
    which all order categories are provided
    overview of execution choices
market_order:
  question: What is a market order?
  terms: market order, at market, market buy, market sell
  answer: A market order buys or sells at once at the best price available, which is the ask for a buy and the bid for a sale. It all but guarantees a fill while the market is open, but not the price. Placed outside regular hours, it waits for the open.
  asked: |
    will a market order execute straight away
    what is the risk of buying at market
    is a market order instant
    what price do i get with a market order
    what's a market order and is it safe
    what's the just get it done now kind of order
    buy at whatever price is called what
    do i have any say on price if i choose market
    what does taking the going rate involve
    what does at best mean
    what is hitting the bid or lifting the offer
    is the immediate kind certain to go through
limit_order:
  question: How does a limit order work?
  terms: limit order, limit price, limit, buy limit, sell limit
  answer: A limit order trades only at the price that you set or better, so it is the most that you will pay or the least that you will accept. You control the price, but the order may never fill if the market does not reach it.
  asked: |
    could i get a better price than my limit
    what if i set my limit above the current price
    will i ever pay more than my limit
    what kind of order lets me choose the price
    limit order how does it work ah
    can a limit order fill at a better price
    explain limit orders pls
    what's a buy limit
    if i set a limit of 100 can it fill at 99
    can a limit fill at a better price than i set
    what does limit price mean
    is the figure i type a ceiling or an exact price
    i put my price then it wait there, like that ah
    what's the order that says this much and not a cent more
    could my sale go for less than the number i named
    what does or better mean
    lmt meaning
    what is the drawback of naming a price
market_or_limit:
  question: How do market and limit orders differ?
  terms: market and limit order, market versus limit, limit versus market, market or limit, limit or market, limit and market order
  answer: A market order fills at once at the best price available, so the fill is all but certain and the price is not. A limit order fills only at your price or better, so the price is certain and the fill is not.
  asked: |
    when is limit better than market
    what changes if i pick limit instead of market
    market vs limit
    difference between a limit order and a market order
    how does a limit differ from a market order
    speed versus price control, how do the two orders trade off
    mkt and lmt different where
    taking the going rate versus naming my own
    what do i give up with each of the two basic orders
    instant buy compared with queueing
    which one guarantees the fill and which the price
    i muddle up the first two choices on the ticket
stop_order:
  question: What is a stop order?
  terms: stop order, stop loss, stop price, stop, stop market, trigger price, stopped out, stoploss, buy stop, stop loss order
  answer: A stop order waits until the last price reaches your stop price, which triggers a market order. A sell stop below the market, or stop loss, is used to limit a loss. It does not guarantee the stop price, since after a gap it fills at whatever the market then offers.
  asked: |
    does a stop guarantee the price
    why might a stop fill below the stop price
    what sets off a stop loss
    how does cutting losses automatically work
    how does a stop loss protect me
    will a stop always sell at my price
    what triggers a stop
    stop loss how it works
    what's a stop price
    can my stop loss get skipped over
    does a stop loss guarantee my price
    what is a buy stop
    what is a trigger price
    what does getting stopped out involve
    sl means what ah
    an order that sleeps until a level breaks, what is it
    is an automatic exit watertight if it plunges overnight
    what does my order turn into once it's tripped
    how could an exit set at 50 sell at 45
    is it the last trade or the bid that trips the trigger
stop_limit:
  question: What is a stop-limit order?
  terms: stop limit order, stop limit, stop with a limit
  answer: A stop-limit order has two prices. When the last price reaches the stop, it triggers a limit order at your limit price. Unlike a plain stop it cannot fill worse than the limit, but it may not fill at all if the price jumps past it.
  asked: |
    what is the limit for on a stop limit
    can a stop limit fail to execute
    why are there two prices on a stop limit
    how does stop limit work
    why does a stop limit need two prices
    can a stop limit fail to sell
    trigger and limit, why must i give both
    stop and stop limit different where
    what if it blows straight through both of my numbers
    an exit that refuses to sell below a floor, what's that
    it tripped but never sold, how can that be
    stp lmt meaning
    what does the second price box on a stop do
trailing_stop:
  question: What is a trailing stop?
  terms: trailing stop, trailing stop loss, trailing order, trailing stop order
  answer: A trailing stop follows a rising price at a set distance, and sells if the price falls back by that much. Aliquot does not offer it, but you can amend an ordinary stop order's price at any time.
  asked: |
    is there a stop that moves up with the price
    is there a stop that follows the price up
    do you support trailing stops
    can my exit ratchet higher by itself
    got the kind of cut loss that follow the price or not
    sell if it slips five percent from its peak, possible
    tsl facility is available
    what's a dynamic stop
    an order that locks in gains as it climbs
    does the stop creep up automatically or must i move it
bracket:
  question: What are take-profit and bracket orders?
  terms: take profit order, bracket order, oco, one cancels the other, oco order
  answer: A take-profit order is a limit order to sell above the current price. A bracket, or one-cancels-the-other (OCO) pair, joins it to a stop loss so that a fill of one cancels the other. Aliquot has no linked orders, and each sell order reserves its own shares.
  asked: |
    can i have a stop loss and a profit target at once
    can i attach a take profit
    what is oco
    can i set a take profit and a stop together
    can i set an upper and a lower exit on the same shares
    tp and sl together can or not
    whichever hits first cancels the other, do you have that
    attach exits to my entry
    are linked or conditional pairs supported
    what's a target order with a stop leg
    why can't my profit target and safety exit share one holding
iceberg:
  question: How does an iceberg order work?
  terms: iceberg order, iceberg, display quantity, hidden order, hide order size, iceberg slice
  answer: An iceberg is a large limit order that shows the market only a small slice, the display quantity, and keeps the rest hidden. As each slice fills, the next appears, so the order's size moves the price less. It needs Pro mode, and slices are whole lots.
  asked: |
    why show only part of an order
    what is the visible quantity for
    how do big traders hide their size
    why would i hide my order size
    what's display quantity
    iceberg orders
    what are the slices in an iceberg
    why would someone hide most of an order
    what is display quantity
    what's the order where only the tip shows
    why the queue keep refilling at same price
    what is a disclosed quantity order
    how do whales buy without spooking everyone
    does the next chunk appear by itself
    reserve order meaning
    what's gained by concealing the bulk of a bid
enhanced_limit:
  question: What is an enhanced limit order?
  terms: enhanced limit order, enhanced limit, elo
  answer: An enhanced limit order is a Hong Kong type that can trade through up to ten price levels at once, so its limit may be up to nine ticks beyond the best opposite price. What is left rests as a limit order. Here it is used in the grey market.
  asked: |
    how is enhanced limit different from a normal limit
    elo in hk, what is it
    what's an enhanced limit order in hong kong
    what is an elo in hong kong
time_in_force:
  question: What is time in force?
  terms: time in force, tif, order validity, long does an order last, long do orders stay open, order duration, orders expire, day and gtc, day or gtc, day versus gtc, gtc versus day, limit order never fills, order is not filled by the close
  answer: Time in force is how long an order keeps working. A day order expires at the close of its trading day, and a good-till-cancelled (GTC) order lasts up to 90 days. An order that expires unfilled costs nothing, and its cash is released.
  asked: |
    how long is an order good for
    what happens to an unfilled order at the end of the day
    do orders carry over to tomorrow
    day versus gtc
    what does tif mean
    how long does an order stay valid
    what's the shelf life of an order
    validity field means what
    does an unfilled bid hang around or disappear
    today only versus until cancelled
    what are my choices for an order's lifespan
    if nobody takes my price when does it lapse
    what does the duration setting control
day_order:
  question: What is a day order?
  terms: day order, good for day, gfd
  answer: A day order works for one trading day, and whatever has not filled expires at that day's close. Placed while the market is shut, it works on the next trading day. Market orders are always day orders.
  asked: |
    what does day mean on the ticket
    what happens to a day order at the close
    day vs gtc
    what happens to an unfilled order at the close
    today only means gone after closing ah
    does good for day mean twenty four hours
    if i enter a one day order at night which day counts
    why do single session orders vanish by evening
    is day validity the same as intraday trading
    why is a market order stuck on day
    does a day order roll over
gtc:
  question: What is a GTC order?
  terms: gtc, good till cancelled, good til cancelled, good until cancelled, gtc order, long does a gtc order last, gtc order expire
  answer: A good-till-cancelled (GTC) order keeps working from day to day until it fills or you cancel it. Here it expires after 90 calendar days at most, or on the instrument's last trading day. A buy holds its cash all that time. A market order cannot be GTC.
  asked: |
    what does until cancelled mean
    does a gtc last forever
    can an order stay open for weeks
    how long will my order stay open
    does good till cancelled last forever
    what is the maximum life of a gtc order
    will a standing bid sit there for eternity if i forget it
    gtc can last how many days ah
    is it like a good till triggered order
    why would an until cancelled order lapse after three months
    is money tied up the whole time on a long lived order
    are the ninety days calendar or trading days
    open ended order meaning
fill_or_kill:
  question: What are fill-or-kill and immediate-or-cancel orders?
  terms: fill or kill, immediate or cancel, fok, ioc, all or none
  answer: A fill-or-kill order must fill entirely at once or be cancelled. An immediate-or-cancel order takes what it can at once and cancels the rest. Aliquot offers neither, only day and GTC orders.
  asked: |
    what is ioc
    what does all or none mean
    what is fok
order_status:
  question: What do the order statuses mean?
  terms: order status, pending, pending order, open order, working order, pending and open, expired order, statuses
  answer: Pending means that an order is accepted and waits for its market to open, and open that it is working in the market. Partly filled and filled tell how much has traded. Cancelled, expired and rejected orders have ended, and keep any fills.
  asked: |
    what is the difference between pending and open
    what does expired mean on an order
    what does working mean
    what does pending mean
    what does pending mean on my order
    my order status says pending, meaning
    what is the difference between open and pending status
    pending versus open
    what do the little labels on orders stand for
    it says open, so bought or not yet
    glossary of order states
    lapsed versus refused versus cancelled
    does accepted mean that it's done
    what stages does an order pass through
    which statuses mean that it's over
fill:
  question: What is a fill?
  terms: fill, execution, order filled, order executed, orders get matched, order matching, happens when i place an order, price time priority
  answer: A fill is a trade that completes all or part of your order. The market matches buyers with sellers by best price, and then by who came first. A buy fills against the ask, and a sale against the bid.
  asked: |
    what does filled mean
    what happens after i press confirm
    who gets served first at the same price
    what does executed mean
    how are orders matched
    what is price time priority
    why do traders say they got filled
    order done means the shares are mine already ah
    how does my bid get paired with a seller
    is it first come first served in the queue
    journey of an order from tap to trade
    what is meant by execution of an order
    who jumps ahead when several people want the same share
partial_fill:
  question: What is a partial fill?
  terms: partial fill, partially filled, partly filled, filled in parts, part of an order fills
  answer: A partial fill means that only some of your quantity has traded, because no more was on offer at your price. The rest keeps working until it fills, expires or is cancelled. You pay fees only on what fills.
  asked: |
    why would i get only some of the shares
    what happens to the rest when part executes
    why does one order become several trades
    why would only some of an order get filled
    partly filled meaning
    what's a partial fill
    why would only part of an order trade
    what happens to the remainder of a partly filled order
    asked for a thousand and got three hundred, is that normal
    why only give me half ah
    why do shares arrive in dribs and drabs
    is the balance quantity still in the queue
    what does 40 of 100 mean on an order
    can an order complete in instalments
    part executed meaning
limit_not_filled:
  question: Why can a limit order stay unfilled at its price?
  terms: limit order not fill, price touched limit, limit order unfilled, limit order guaranteed, limit order not execute
  answer: The price on a chart is the last trade, while a buy needs the ask to come down to your limit and a sale needs the bid to come up to it. Earlier orders at the same price also go first, and nothing fills outside the order's hours.
  asked: |
    the chart hit my price but nothing happened, how is that possible
    why might a limit not go through even at its price
    the price touched my limit, so why no fill in general
    how can the price touch a limit without filling it
    it traded right at my number and skipped me, is that rigged
    price reach already why never get
    how can others deal at the level where i'm still waiting
    the day's low equals my bid yet nothing, how does that happen
    does a print at my level guarantee me anything
    wick tagged my limit, no fill, explain
    what keeps a resting bid from executing when the chart got there
slippage:
  question: What is slippage?
  terms: slippage, fill price different, filled at a different price, price improvement, market impact
  answer: Slippage is the difference between the price that you expected and the price at which an order fills. It comes from prices moving, or from too few shares at the best price. It is greatest for market orders in fast or thin trading, and a limit order caps it.
  asked: |
    why is the executed price not the one i saw
    why do market orders cost more than the quote
    why did i get a worse price than shown
    why did i pay more than the price on screen
    why can the fill differ from the quote on screen
    screen said one thing and the receipt another, why
    see 10.00 but get 10.05, why like that
    what's the name for the price running away as you click
    why does a large order get a worse average
    executed rate differs from displayed rate, reason
    what does getting slipped mean
    why are fills sloppy in a fast market
bid_ask:
  question: What are the bid and the ask?
  terms: bid and ask, bid, ask price, bid price, offer price, bid ask, bid and the ask, bid versus ask, the ask, buy price higher than the sell price, buy and sell prices different
  answer: The bid is the highest price that a buyer is offering now, and the ask is the lowest that a seller will accept. You buy at the ask and sell at the bid. The gap between them is the spread.
  asked: |
    why does a stock show two prices
    which price do i pay when buying
    why is what i pay not the last price
    bid ask explained
    what's the offer price
    why are there two prices
    what is the offer price
    which one do i pay, bid or ask
    is it like the money changer's we buy and we sell
    buy price sell price why not same
    which of the pair do i receive when selling
    what are the two figures either side of the quote
    best buyer and best seller meaning
    who is bidding and who is asking
    what does offered at mean
spread:
  question: What is the spread?
  terms: spread, bid ask spread, wide spread, tight spread, bid offer spread, loss right after buying, down immediately after buying
  answer: The spread is the gap between the bid, at which you can sell, and the ask, at which you can buy. It is a cost of trading, and is why a new position can show a small loss at once. It is narrow in busy stocks, and wider in thin ones and outside regular hours.
  asked: |
    why am i losing as soon as i buy
    why is the gap between bid and ask so big
    why does the spread matter
    what's the bid-ask spread
    why is a position down the moment it is bought
    why are some spreads wide
    just bought and instantly red though nothing moved
    buy sell gap so wide means what
    what's the hidden cost in a round trip besides fees
    why is it a penny apart on big names and miles apart on small
    what does crossing the spread cost
    why do the two quotes drift apart at night
    what do traders mean by a tight market
last_price:
  question: What is the last price?
  terms: last price, last traded price, stock quote, quote, mid price, read a quote
  answer: The last price is that of the most recent trade, and is the one that charts show. A quote adds the bid and ask, at which you could trade now, and the mid price lies halfway between them.
  asked: |
    what does last done mean
    why is the last price not the price i pay
    why did i pay more than the last price shown
    what does last mean on a quote
    what is the mid price
    is the big number what i'd really pay
    ltp meaning
    last done is the latest deal ah
    which price does the graph plot
    what's halfway between bid and offer called
    is the headline figure just the most recent transaction
    what makes up a quote
order_book:
  question: What is the order book?
  terms: order book, market depth, level 2, depth, bid size, ask size
  answer: The order book lists the limit orders waiting to buy and to sell at each price. Its depth shows how many shares you could trade before moving the price. Pro mode shows it on the ticket.
  asked: |
    what are the rows of prices and sizes
    what is the buy queue and sell queue
    how do i read market depth
    what's level 2
    what is level 2 data
    what does market depth show
    what is bid size
    what does the ladder tell you
    so many numbers queueing both sides, is what
    what's a buy wall
    how do i interpret stacked bids
    what does a thick or thin book mean
    what are the quantities beside each price level
    list of everyone waiting to deal, what's it called
liquidity:
  question: What is liquidity?
  terms: liquidity, liquid, illiquid, thinly traded, nobody wants to buy, no buyers
  answer: Liquidity is how easily you can buy or sell something without moving its price. A liquid stock has high volume and a narrow spread. In an illiquid one an order may wait, fill in parts or get a worse price.
  asked: |
    can i always find a buyer
    why is it hard to sell small stocks
    what does illiquid mean
    why does liquidity matter
    what is meant by calling a stock liquid
    what does thinly traded mean
    why is an illiquid stock hard to sell
    could i be stuck with shares that nobody wants
    counter no people trade, hard to run ah
    what's the word for how easy it is to get in and out
    is there always a taker when i want to leave
    what does it mean when a market dries up
    why are sleepy stocks costly to exit
    how readily can shares be turned to cash without moving the price
market_maker:
  question: What is a market maker?
  terms: market maker, liquidity provider, who buys when i sell, other side of a trade, who am i buying from, who buys my shares
  answer: A market maker is a firm that always stands ready to buy at its bid and sell at its ask, which provides liquidity, and earns the spread between them. When you trade, the other side is a market maker or another investor, and not the company itself.
  asked: |
    who takes the other side of my order
    who is selling when i buy
    who are market makers
    who is on the other side of my trade
    who buys when everyone is selling
    who is it that's always willing to deal with me
    i sell then who take ah
    what do the mms actually do
    who is my counterparty
    how do firms that quote both sides earn
    is there a dealer standing in the middle
    whose shares am i getting when i buy
extended_hours:
  question: What is extended-hours trading?
  terms: extended hours, premarket, after hours, post market, after hours trading, outside regular hours, trading sessions, premarket trading, extended session, regular hours, trade after the close, trade before the open
  answer: US stocks also trade before the open (pre-market, from 04:00 New York time) and after the close (after-hours, until 20:00). Set Trading hours to Extended on a limit, stop-limit or iceberg order for whole shares. Fewer people trade then, so spreads are wider and prices jump more.
  asked: |
    can i trade once the us market has closed
    is premarket risky
    why do prices move after the bell
    can i use a market order after hours
    can i trade before the market opens
    is after hours trading risky
    what's pre-market
    how does after hours work
    how can prices move after the close
    what are the risks of premarket trading
    the bell rang hours ago so why is it still ticking
    us market close already still got people trading meh
    what are the early and late sessions
    why are evening prices so jumpy
    who is dealing at five in the morning new york time
    what's the catch with trading outside rth
    what does ah price mean on a us stock
overnight:
  question: What is 24-hour trading?
  terms: 24 hour trading, overnight trading, overnight session, 24 hour order, overnight, trade at night, 24 hours, 24h, round the clock
  answer: A 24-hour order in a US stock or ETF works from 20:00 New York time on the eve of a trading day, through the overnight session, until 20:00 on that day. It must be a limit or iceberg order for whole shares. Overnight trading is thin, so spreads are wider.
  asked: |
    can i trade us stocks during asian daytime
    which orders work all night
    how does 24 hour trading work
    what's the overnight session
    how does round the clock trading work
    must i stay up till midnight to deal in american shares
    our lunchtime also can trade us stock meh
    is there a session between the evening close and premarket
    does wall street ever sleep now
    how thin is the graveyard session
    when does an all day order begin and end
    nonstop us trading, what are the rules
closed_market_order:
  question: What happens to an order placed while the market is closed?
  terms: order while the market is closed, buy when the market is closed, order on the weekend, trade when the market is closed, order outside market hours, order outside trading hours, order after the market closes, order during lunch
  answer: An order placed at night, at a weekend or on a holiday is accepted, and waits as pending until its market next opens. The ticket tells you when that is. A market order then fills at the opening prices, which can differ from the last close, and you can cancel it until then.
  asked: |
    can i queue an order at night for the next day
    what if i buy on a saturday
    what if i order on a holiday
    will my order be rejected if the exchange is shut
    what happens if i buy on a sunday
    can i put in an order when the market's shut
    can i place an order on the weekend
    what happens to an order entered at night
    i only have time on sundays, will my order keep
    market haven't open, can put first or not
    is amo facility there
    what price would i get if i send it while everything's shut
    does an off hours purchase just sit until morning
    may i leave an instruction over the long weekend
    sent a buy after the close, what becomes of it
lunch_break:
  question: Why do some markets pause for lunch?
  terms: lunch break, midday break, close for lunch
  answer: The Hong Kong and Singapore exchanges have a morning and an afternoon session, with a break from 12:00 to 13:00 local time. Orders are accepted during the break, and nothing fills until it ends.
  asked: |
    why does hong kong stop at noon
    why does hong kong stop trading at noon
    what is the midday break for
    why does trading stop at noon in asia
    nothing moves in hong kong at half past twelve, why
    sgx also go makan ah
    do exchanges really take an hour off to eat
    can i submit between the morning and afternoon sessions
    why is there a flat hour in the middle of asian charts
    noon recess meaning
auction:
  question: What are the opening and closing auctions?
  terms: closing auction, opening auction, auction, pre open, market on close, opening price determined, closing price determined
  answer: An exchange gathers orders before the open and at the close, and matches them all at the one price that trades the most shares. That sets the opening and closing prices. Orders here fill only in continuous trading, and not in auctions.
  asked: |
    how is the closing price set
    what happens in the pre opening session
    what is the pre open session
halt:
  question: What is a trading halt?
  terms: trading halt, halted, suspended, suspension, halt
  illustratedBy: listing
  answer: A halt is a pause that an exchange puts on trading in a stock, usually for important news or after a very fast move. Orders are still accepted here, and wait until trading resumes. The price can reopen far from where it stopped.
  asked: |
    why would trading in a stock be paused
    can i sell during a suspension
    what happens to my order in a halt
    why do stocks get halted
    why would an exchange suspend a stock
    what happens to orders during a suspension
    why would one stock be frozen while the rest trade
    counter kena suspend means what
    what does pending announcement, no dealing mean
    am i trapped while the exchange has it on ice
    can it reopen at a totally different level after a pause
    who pulls the plug on trading in a company
    temporary stoppage in a scrip, meaning
circuit_breaker:
  question: What is a circuit breaker?
  terms: circuit breaker, limit up, limit down
  answer: A circuit breaker halts trading after an extreme move, to let the market take stock. In the US, all trading pauses for 15 minutes if the S&P 500 falls 7% or 13% in a day, and ends for the day at 20%. Single stocks have their own bands.
  asked: |
    does the whole market stop if it crashes
    what stops the market when it falls too fast
    can the whole market be paused in a crash
    what is limit down
    is there an emergency brake for the entire market
    what is lower circuit
    drop too much they will shut the whole exchange ah
    what happens at minus seven percent on wall street
    market wide timeout rules
    how bad must a day be for them to send everyone home
    is there a kill switch in a panic
gap:
  question: What is a price gap?
  terms: gap, gap up, gap down, open different from the previous close, price change overnight, price change when the market is closed, open higher than it closed
  answer: A gap is a jump from one price to another with no trading between, most often from the previous close to the open. News and orders pile up while the market is shut. A stop order caught by a gap fills at the new price.
  asked: |
    why does a stock open at a different price from where it closed
    what does gap down mean
    why is the open different from yesterday's close
    what does gapping up mean
    went to bed at 50 and it opened at 44, how is that possible
    why the chart got a hole
    how can a price leap without trading in between
    what does gap up opening mean
    why doesn't the morning start where the evening ended
    empty space between two candles
    what makes monday's first price jump from friday's last
dark_pool:
  question: What is a dark pool?
  terms: dark pool, off exchange trading
  answer: A dark pool is a private venue that does not show its orders before they trade. Institutions use it to trade large blocks without moving the price.
  asked: |
    what are off exchange trades
    what is a block trade
order_flow:
  question: What is payment for order flow?
  terms: payment for order flow, pfof, zero commission brokers, commission free brokers
  answer: Payment for order flow is money that a market maker pays a broker for sending it customers' orders. It is one way in which commission-free brokers earn, and critics say that it can conflict with getting the best price.
  asked: |
    how do zero commission brokers make money
    what is pfof
