open_orders:
  reading: your working orders
  offer: What orders do I have open?
  instrument: optional
  family: orders
  examples: |
    my orders
    open orders
    my open orders
    pending orders
    working orders
    show my orders
    list my open orders
    what orders do i have
    what orders are open
    do i have any open orders
    any pending orders
    any orders still working
    how many open orders do i have
    how many orders are waiting
    what is still unfilled
    anything pending
    what is in the queue
    outstanding orders
    active orders on my account
    do i have an order for STOCK
    any open orders on STOCK
    my STOCK orders
    my limit orders
    do i have any stop orders
    do i have a stop loss on STOCK
    my gtc orders
    what buy orders do i have
    any sell orders open
    what am i trying to buy
    i got any order pending or not
    still got order queuing ah
    kindly list my unexecuted instructions
    my opne orders
    which orders have not filled
    what resting orders do i have
    did i leave any orders open
    orders waiting to execute
    what bids do i have in
    are there live orders in my account
    what have i got queued for the open
    orders in hong kong
    what is my limit price on STOCK
    what price is my STOCK order at
    where is my stop on STOCK
    how many shares is my STOCK order for
    what orders did i place today
    remind me what orders are out
    current orders
    is anything waiting to fill
    which of my orders are still live
    what's still pending
    anything in the queue
    show working orders
    do i have a stop on STOCK
    how many orders are live
    what orders have i got out
    any unfilled buys
    is my STOCK order still there
    which orders are waiting
    got any hk orders pending
    anything still working
    my pending orders
    do i have any stops set
    live orders list
    have i got an order in for STOCK
    any gtc orders outstanding
    what limit did i put on STOCK
    i am afraid i left something switched on to buy, is any order active
    what is still waiting to be bought or sold for me
    how do my outstanding orders look
    where are my limits set at the moment
    can i see the orders that have not finished
    will you list whatever i have queued
    did i put the same order in twice
    is there any order that could still go through while i sleep
    what is my stop price on STOCK
    have i got a sell waiting on STOCK
    resting bids
    my offers out
    working stops
    live gtcs
    STOCK working qty
    unexecuted orders hk
    my day orders still up
    open sells with limits
    anything of mine on the book
    active icebergs
    i still queue for what ah
    got any order hanging there anot
    my STOCK i queue at what price
    how many order i put haven't done yet
    sg side still got queue or not
    i got set cut loss order for STOCK meh
    kindly show my pending order book
    which all orders are yet to be executed
    any order is pending from my side
    what rate have i kept for my STOCK order
    may i know which orders are still queuing
    help me list out the not yet matched orders
    would you tell me which of my instructions are still standing
    have i any bids lodged at present
    i am off on a cruise tomorrow. are any orders left in force
    which purchases are awaiting execution
    at what figure did i offer my STOCK for sale
    is there a protective stop in place on my STOCK
    i should like to review my uncompleted orders
    do any of my orders carry over to tomorrow
    which orders is not finish
    i have some order in waiting
    show orders what are still valid
    how many order i have active now
    there is order of me for STOCK
    i want see my orders in course
    any lowball bids of mine still up
    what orders do i have chilling
    got any stink bids out
    whats sitting in my order queue rn
    any zombie orders i forgot about
    my stops, where they at
    um what have i got lined up for when the market opens
    okay read me all the orders that are still going
    hey do i have anything in to sell at the moment
    so which limit orders did i leave on
    tell me if there's a buy order out on STOCK
    just show me every order that is still alive
    i thought i cancelled everything, is anything left
    not the filled ones, the waiting ones
    how many of these orders are still hanging around
    i cannot keep track, list my unfilled stuff
    queued orders list
    unfilled sell orders
    my standing bids
    orders in progress
    untriggered stops
    pending option orders
    about to board a flight. which orders are live
    tidying up before the weekend. what is still open on my order list
    which of my holdings have a stop attached
    do i have a take profit order on STOCK
    what orders are parked for the us session
    any leftover orders from last week
    what quantity am i bidding for in STOCK
    is my order list clear
    what have i submitted that is yet to trade
    which stocks am i in line to buy
    are any of my orders good till cancelled
    what exits have i got set up

order_story:
  reading: what happened to your order
  offer: What is the status of my latest order?
  instrument: optional
  family: orders
  examples: |
    why is my order still open
    why is my order not filled
    why has my STOCK order not filled
    why is my STOCK order pending
    why did my order not go through
    why did my limit order not execute
    why is my buy still waiting
    why is my sell not going through
    why have i not got my STOCK shares yet
    why has my stop not triggered
    why did my stop loss not fire
    what is my order waiting for
    what is holding up my order
    my order is stuck
    order not filling
    my STOCK order still pending why ah
    how come my order never fill
    order so long still not done
    what is taking so long with my STOCK buy
    when will my order fill
    when will my STOCK order go through
    how far is my limit from the market
    how close is my order to filling
    why was my order rejected
    why was my STOCK order rejected
    why did my order fail
    why did my trade get refused
    my order kena reject why
    reason for the rejection
    why does my order say insufficient funds
    why was my order cancelled
    why did my order expire
    my order disappeared
    where did my STOCK order go
    what happened to my order
    what happened to my STOCK order
    status of my order
    order status
    status of my last order
    did my order fill
    did my STOCK order go through
    has my STOCK buy been executed
    is my order done
    what price did my order fill at
    what was my fill price on STOCK
    why did only part of my order fill
    how much of my order has filled
    why is my order partially filled
    when does my order expire
    how long will my STOCK order stay open
    kindly explain why my instruction remains unexecuted
    why my oder not filed
    what is going on with my STOCK order
    i placed an order and nothing happened
    why is my iceberg so slow
    were any of my orders rejected
    STOCK order why not filled
    what happened with my STOCK buy
    why only 13 shares of STOCK
    when will my STOCK order go
    why hasn't my stop triggered
    why was i rejected
    did the STOCK order ever fill
    my STOCK buy is just sitting there
    how far off is my STOCK limit
    only part of my STOCK went through
    why didn't it go through
    why's my STOCK pending
    my STOCK buy hasn't happened
    how come the STOCK order failed
    what became of my STOCK order
    is my STOCK order complete
    why is the rest of my STOCK unfilled
    when does my STOCK stop expire
    order rejected why
    why am i still waiting on STOCK
    did i cancel the STOCK order
    my limit's been sitting all day
    why hasn't anything executed
    what does STOCK need to hit for my order to fill
    why did i only get some of my STOCK
    tell me about my last order
    i ordered 50 STOCK but only got part
    wanted 20 STOCK and only got a few, why
    i tried to buy STOCK and it bounced, what went wrong
    the app refused my STOCK buy this morning
    i tried buying STOCK earlier and it did not work
    never received my STOCK shares from yesterday
    where are the STOCK shares i ordered on monday
    i never got the STOCK i ordered
    why is my STOCK limit not in the open list any more
    my STOCK order is no longer there
    did my STOCK buy from last week ever go through
    did the STOCK sell ever fill
    is my order still in the queue
    my order still waiting?
    STOCK fill price
    STOCK execution price
    STOCK buy got thrown out, reason
    what became of the STOCK order i placed
    why no fill
    no fill on STOCK why
    i set it up to sell STOCK if it drops but i still have the shares
    my stop has not fired, is it broken
    i pressed buy on STOCK and nothing happened
    STOCK order still sitting there
    why was my purchase refused
    my order vanished overnight
    i ordered STOCK this morning but it is not in my portfolio
    how far is STOCK from my limit
    why did only some of my shares get bought
    STOCK rejected reason
    i never cancelled that order, why is it gone
    what is holding up my sale
    did my STOCK order execute
    why did it expire
    when will it go through then
    when will my order go in
    i asked for 50 STOCK but got fewer
    i pressed confirm and i still have no shares, did i do something wrong
    what is the hold up with my STOCK purchase
    how do things stand with the order i sent this morning
    where has my STOCK buy got to
    can i find out why my order was turned down
    will my STOCK order fill today or is the limit too far off
    it is my first order and it just says working, is something the matter
    my order went red, what went wrong
    did my purchase actually happen
    what is wrong with my order
    i meant to buy 10 and only 4 showed up
    is it normal that my STOCK order has taken an hour
    i got a message that my order lapsed, why
    what is the reason my sell was declined
    i am confused, was my STOCK order accepted or not
    STOCK order state
    reject reason last order
    STOCK partial, why
    leaves qty on my STOCK order
    price touched my limit, no fill
    STOCK traded through my bid and i got nothing
    gtc dropped, reason
    my STOCK order killed why
    distance to fill on my STOCK bid
    did my STOCK bid get hit
    stop triggered but no execution
    fill progress STOCK
    queue whole day still never get, why ah
    my STOCK order kena cancel for what
    why my order cannot go through one
    eh my STOCK buy done already or not
    price reach already why never sell
    how come only get half my STOCK
    my order suddenly gone liao
    wait until neck long, my STOCK order still not filled
    my cut loss never trigger leh
    alamak my STOCK order fail, what happen
    my sell order stuck there for what sia
    just now i submit STOCK, got match anot
    my order is not getting executed, what is the issue
    kindly tell why my STOCK order got rejected
    order was placed in the morning itself but still pending
    why my stoploss did not get hit
    please look into my STOCK order and revert
    only partial quantity got executed, why so
    my order is showing lapsed, what is the reason
    may i know why my STOCK order not yet deal
    help me check my order success or not
    why my order cannot match for so long
    my STOCK order is being void, why
    i already queue at the ask price, why no done
    would you find out what has become of my instruction to sell STOCK
    i placed an order on tuesday and have heard nothing since
    might i ask why my purchase was not carried out
    has my sale of STOCK been concluded
    it appears my order was withdrawn, though not by me
    i am not good with these things. did my STOCK order take
    why were only 200 of my 500 shares obtained
    could you explain the delay in buying my STOCK
    on what grounds was my order refused
    was my bid for STOCK successful in the end
    i left an order overnight and it seems to have come to nothing
    until what date does my STOCK order remain good
    why my order is not execute
    my buy of STOCK no work, what is problem
    order is denied, for which motive
    i make order but stock not come
    why is annulled my order
    my selling is completed or still no
    how long more i must wait my STOCK order
    why system not accept my buy
    the price arrived to my limit but nothing bought
    why only a piece of my order is done
    bruh my order is just vibing there unfilled
    why did my STOCK order get yeeted
    wen fill on my STOCK
    my order ghosted me
    did my STOCK buy go thru or nah
    app said nope to my order, why
    my limit got skipped wtf
    why did my stop not save me on STOCK
    my STOCK order is in limbo
    order flopped, what gives
    rip my STOCK order, what killed it
    um i put in for some STOCK earlier and i don't think it went anywhere
    okay so why does it still say pending on my sell
    hey check whether that last order of mine went in properly
    so the price came down to my number but i didn't get any why is that
    i tried to sell twice and both times it got knocked back
    tell me what's happening with the STOCK order from last night
    uh how many shares have been filled so far on that order
    so is that buy finished or is it still going
    two hours and still nothing, what is my order doing
    who cancelled my STOCK order
    i had the money, so why did you block my buy
    your app sat on my order and i missed the move, why
    it is a market order, why is it not instant
    why do my orders keep getting kicked back
    explain why STOCK fell past my stop and nothing sold
    i want to know exactly why that trade failed
    is my order frozen or what
    for the last time, did the STOCK sale go through
    why did you fill just 3 shares
    STOCK order delay reason
    last order outcome
    my order expired unfilled
    sell order declined cause
    STOCK buy unsuccessful
    order timeline STOCK
    incomplete fill my order
    my order auto cancelled
    what is stopping my STOCK sell from executing
    where is the remainder of my STOCK order
    can i get an update on the sell i placed at 10
    will the rest of my order still be filled
    what is the error on my rejected STOCK order
    i was in a meeting all afternoon. did my STOCK limit get taken
    i ordered during the hong kong lunch break. why has it not moved
    placed it on sunday night. why is it still queued
    did my STOCK stop go off
    was i stopped out of STOCK
    why did my order time out
    how many cents away is my STOCK order from trading
    why was my option order not accepted
    my amended order still has not traded, why
    did the cancellation of my STOCK order succeed
    why is my order filling in dribs and drabs
    why did my premarket order not trade
    walk me through what happened to that buy
    the market is open now so why is my order idle

trade_cost:
  reading: what a trade would come to
  offer: What would it cost to buy STOCK with fees?
  instrument: needed
  without: fee_schedule
  family: sizing
  examples: |
    cost of 10 shares of STOCK
    cost to buy 100 STOCK
    how much would 5 shares of STOCK cost
    how much for 20 STOCK
    how much is 50 shares of STOCK
    how much to buy 2 lots of STOCK
    how much is one lot of STOCK
    one lot STOCK how much
    STOCK 1 lot need how much money
    price of a board lot of STOCK including charges
    what would i pay for 30 STOCK
    what will 15 STOCK set me back
    total for 200 shares of STOCK with commission
    all in cost of 3 lots STOCK
    10 STOCK with fees
    100 shares STOCK total
    if i buy 25 STOCK what is the total
    if i bought 40 shares of STOCK now how much would it be
    how much do i need to buy 500 shares of STOCK
    how much cash would i need for 8 STOCK
    what is the minimum i need to buy STOCK
    minimum investment for STOCK
    estimate buying 10 STOCK at $150
    cost of 100 STOCK at a limit of 42.5
    what are the fees on 100 shares of STOCK
    fee to buy 10 STOCK
    commission for 1000 shares of STOCK
    what would the fee be on $50 of STOCK
    fees if i buy $500 worth of STOCK
    how much stamp duty on 2 lots of STOCK
    what would i be charged to buy 300 STOCK
    what would i get if i sold 10 STOCK
    how much would i get for selling my STOCK
    if i sell all my STOCK how much do i get
    proceeds from selling 5 shares of STOCK
    net proceeds on 1 lot of STOCK after fees
    what do i receive if i sell half my STOCK
    sell 100 STOCK get back how much
    what would selling STOCK bring in
    fees to sell 50 STOCK
    what would it cost to sell my STOCK
    how much profit if i sell my STOCK now
    what would i pocket if i closed my STOCK position
    what would i make selling my STOCK at $250
    and to sell
    kindly quote the total consideration for 400 shares of STOCK
    how much wud 12 STOCK cost
    what is the damage for 7 STOCK
    how much cash would be left after buying 10 STOCK
    preview a buy of 60 STOCK
    cost of 2 contracts of the STOCK 200 call with fees
    how much would 0.5 shares of STOCK cost
    20 STOCK all in
    what would i shell out for a lot of STOCK
    total to buy 5 STOCK inc fees
    what do i net from dumping 40 STOCK
    if i offload all my STOCK what do i get
    how much for 200 STOCK
    price of 3 lots of STOCK with charges
    12 x STOCK cost
    sell 50 STOCK, what's the take home
    buy 8 STOCK, how much total
    stamp duty on one lot of STOCK
    what's the commission if i buy 30 STOCK
    how much to get into STOCK
    what would closing this position give me
    cost of one STOCK june 230 call
    what's the bill for 6 STOCK
    25 STOCK comes to how much
    all-in price for 2 lots of STOCK
    how much cash do i need for a lot of STOCK
    get rid of 20 STOCK, how much comes back
    if i close my STOCK what will i receive
    net proceeds on 100 STOCK
    what would i walk away with selling all my STOCK
    buy 3 STOCK, what do i pay
    sell 100 STOCK, how much do i get
    charges on buying $40 of STOCK
    how much would 1000 STOCK set me back
    5 STOCK plus fees
    cheapest way in to STOCK, how much for one lot
    what's the outlay for 300 STOCK
    what would 2 STOCK may 320 calls cost
    fee to buy one share of STOCK
    how much would i get if i dumped this
    selling everything here gives me what
    quote me 40 STOCK including commission
    STOCK times 4 total
    what would i make if i sold my STOCK now
    least money needed to get into STOCK
    smallest amount to buy into STOCK
    minimum outlay for STOCK
    300 units of STOCK all in
    500 shares STOCK all in
    1000 STOCK including fees
    sell half of my STOCK, how much reaches my account
    what ends up in my account after selling my STOCK
    and if i sold the same number
    what if i sell those instead
    and selling that many
    i am not after advice, only the exact total for 6 shares of STOCK with fees
    thinking about 12 shares of STOCK, what is the full bill with charges
    exact amount debited for 4 shares of STOCK
    how much of that is fees
    and what part is commission
    3 lots of STOCK including levies
    all in price for 20 STOCK
    what do i walk away with if i sell my STOCK
    cash needed for one lot of STOCK
    commission on a 50 dollar buy of STOCK
    stamp duty on 200 STOCK
    quote me 15 STOCK with charges
    minimum outlay to get into STOCK
    net proceeds selling half my STOCK
    i am thinking of 8 STOCK, what is the bill
    fee to buy 100 STOCK
    10 STOCK total
    what fee if i sell all my STOCK
    throw all my STOCK how much can i get
    before i press anything, what would 3 shares of STOCK take out of my balance
    what is the full amount for 15 STOCK once everything is added
    how do the numbers work out on 40 shares of STOCK
    where would the total land for 2 lots of STOCK
    can i get an estimate for 25 STOCK
    will i pay much in fees on 6 shares of STOCK
    what will i be left with after selling 10 STOCK
    i have never bought before. what would a single share of STOCK cost with the extras
    i do not want surprises, final price for 12 STOCK please
    if i let go of my 5 STOCK how much money comes to me
    what is the cheapest possible purchase of STOCK in dollars
    how much will be deducted if i go for 20 STOCK
    what is my payout if i sell every STOCK share today
    can i see the charges before buying 100 STOCK
    how much should i have ready for one lot of STOCK
    200 STOCK landed cost
    net credit selling 75 STOCK
    debit for 30 STOCK at 182.50
    notional plus comms 400 STOCK
    STOCK 5 lots gross and net
    est proceeds 150 STOCK at market
    price up 60 STOCK
    exit cost on my STOCK
    ticket total 80 STOCK limit 44
    flatten STOCK, net cash?
    3 STOCK 250 calls total debit
    consideration on 2000 STOCK
    comms on 35 STOCK
    settlement amount buy 500 STOCK
    trim 20 STOCK nets what
    buy 2 lot STOCK must pay how much ah
    STOCK 100 share all in how much sia
    if i let go my STOCK can take back how much
    one lot STOCK plus all the fee how much leh
    whack 500 STOCK need how much
    sell 300 STOCK kena charge how much
    want to buy 10 STOCK, must standby how much money
    STOCK minimum must come out how much
    after minus fee, sell 1 lot STOCK left how much
    boss 50 STOCK total berapa
    i cabut from STOCK now get how much
    take 200 STOCK damage how much ah
    cash out my STOCK got how much come back
    what will be the total outgo for 50 shares of STOCK
    kindly work out the amount payable for 100 STOCK
    how much brokerage will be cut on selling 25 STOCK
    if i square off STOCK how much will i get in hand
    20 STOCK will come to how much including all charges
    give breakup of charges for buying 75 STOCK
    net receivable on sale of 40 STOCK
    what is the entry fee for one lot of STOCK
    buy one hand of STOCK need how much money
    help me calculate 3 lots STOCK with levy and stamp duty
    sell out all my STOCK can receive how much
    may i know the handling charge for 400 shares of STOCK
    would you reckon up the cost of 150 STOCK for me
    what sum would i realise on disposing of my STOCK
    i would like to give my grandson 5 shares of STOCK. what would that come to
    how much would i be out of pocket for 200 STOCK, charges and all
    what might 80 of my STOCK shares raise after your commission
    were i to purchase 2 lots of STOCK, what would be owing
    the roof needs mending. what would my STOCK fetch net if sold today
    please cost out a purchase of 45 STOCK
    what dealing charges would 300 STOCK attract
    what would be credited to me on parting with 100 STOCK
    could you prepare a quotation for 1000 STOCK
    what expense is involved in acquiring 70 STOCK
    how much i must pay for 10 pieces of STOCK
    if i sell 20 STOCK how many money return to me
    what is price final of 30 STOCK with the commission
    for buy 100 STOCK how much is necessary
    i want know cost total for 2 lot STOCK
    how much it costs me 7 STOCK all included
    selling my STOCK how much i receive clean
    5 STOCK with taxes and fees makes how much
    how much commission you take if i buy 60 STOCK
    whats 15 STOCK gonna run me
    if i ape into 100 STOCK whats the tab
    how much do i bag if i sell all my STOCK rn
    cost to cop 3 STOCK
    paper handing 50 STOCK gets me what after fees
    how much to yolo 4 lots of STOCK
    price tag on 25 STOCK fees and all
    if i bail on STOCK how much cash do i get back
    what do i cough up for 9 STOCK
    scooping 40 STOCK costs what
    um say i get twenty shares of STOCK what's that altogether
    okay work out a hundred STOCK with the commission on top
    hey if i sold a third of my STOCK what would i clear
    so two lots of STOCK plus stamp duty and all that is how much
    do the maths on fifty STOCK for me
    what am i looking at for a dozen shares of STOCK
    right if i unload thirty STOCK at 210 what lands in my cash
    run the numbers on buying 18 STOCK
    i want the real total for 10 STOCK, not just the share price
    how much are you going to skim if i sell 200 STOCK
    no hidden extras, what do 50 STOCK really cost
    i am done with STOCK, what do i get for the lot
    just give me the bottom line on buying 300 STOCK
    after you take your cut what is left from selling 15 STOCK
    stop quoting rates and calculate the fee on 120 STOCK
    what exactly leaves my account for 1 lot of STOCK
    STOCK 100 shares cost calculator
    STOCK sale proceeds estimate 250 shares
    STOCK one lot capital required
    purchase total 35 STOCK incl charges
    STOCK 600 shares transaction cost
    liquidate STOCK net amount
    clearing fee on 1000 STOCK
    STOCK half share cost with fee
    bonus just came in. what would 55 STOCK total
    i need cash for school fees. how much would selling 400 STOCK free up
    comparing brokers. what is your all in figure for 100 STOCK
    what would adding another 10 STOCK cost me
    how much would i recoup by exiting STOCK now
    what is the upfront cost of 4 STOCK 180 puts with contract fees
    what gain would i lock in after charges selling my STOCK today
    how much hkd does it take to buy 500 STOCK
    what does a 750 dollar order of STOCK cost once commission is on
    how pricey is a full board lot of STOCK
    what would the invoice be for 90 STOCK
    how much gets shaved off if i sell 60 STOCK
    what will 22 STOCK amount to at today's ask
    how much do i have to budget for 3 lots of STOCK
    what is the checkout total on 14 STOCK
    tally 250 STOCK at 6.80 with the levies
    how much would cashing in 45 STOCK yield
    what funds are required to pick up 800 STOCK
    what is the cost of getting out of my 120 STOCK
    if i sell 2 lots of STOCK at 38.20 what is the net
    what would 12 STOCK run me
    what do i receive for 20 of my STOCK

affordable:
  reading: how much an amount buys
  offer: How many shares of STOCK can I afford?
  instrument: needed
  family: sizing
  examples: |
    how many shares of STOCK can i afford
    how many STOCK can i buy
    how much STOCK can i buy
    how many STOCK can i buy with $1000
    how many shares of STOCK for $500
    how much STOCK does $100 get me
    what does $50 buy of STOCK
    what would $1 get me in STOCK
    $200 of STOCK is how many shares
    $20 in STOCK how many shares
    how many shares is $300 worth of STOCK
    if i put $250 into STOCK how many shares do i get
    if i invest 1000 dollars in STOCK how much do i get
    what fraction of STOCK can i get for $10
    what fraction of a share is $5 of STOCK
    with 5k how many STOCK
    i have $2000, how many shares of STOCK is that
    how many lots of STOCK can i afford
    how many lots of STOCK for hkd 100000
    sgd 5000 can buy how many STOCK
    my money can buy how many lot STOCK
    max STOCK i can buy
    maximum shares of STOCK with my cash
    most STOCK i could get with my buying power
    how many STOCK could i get if i used all my cash
    can i afford STOCK
    can i afford 100 shares of STOCK
    can i afford one lot of STOCK
    do i have enough for 10 STOCK
    do i have enough cash to buy 2 lots of STOCK
    is my balance enough for 50 STOCK
    is $500 enough for a share of STOCK
    enough money to buy STOCK or not
    how far does $75 go in STOCK
    kindly calculate the quantity of STOCK obtainable for usd 2500
    how many STOCK can i aford
    number of STOCK shares for 150 bucks
    how many units of STOCK will $40 purchase
    shares of STOCK per $1000
    how much of STOCK would i own for $15
    what size can i take in STOCK
    how many whole shares of STOCK does $900 cover
    will my cash cover 30 STOCK
    how many can i buy
    how many could i get for $600
    $100 gets how much STOCK
    convert $350 into STOCK shares
    how big a STOCK position can my cash buy
    how many STOCK 200 calls can i afford
    how many more STOCK can i buy
    how many STOCK can i get for 2k
    can i afford a lot of STOCK
    $75 gets me how much STOCK
    what's 10 bucks of STOCK in shares
    enough cash for 100 STOCK
    how many lots of STOCK with my hkd
    sgd 3000 can buy how many STOCK
    how much STOCK does a grand buy
    with all my cash how many STOCK
    what can $5 get me of STOCK
    how many whole shares of STOCK for 3000
    can my hkd cover 2 lots of STOCK
    how far does $250 go on STOCK
    do i have enough sgd for 100 STOCK
    how much STOCK can i get for hkd 20000
    what does sgd 3000 get me in STOCK
    how far does 200 dollars go in STOCK
    how many STOCK does 1000 dollars get
    max STOCK with my cash
    is my hkd enough for a lot of STOCK
    what fraction of STOCK is 25 bucks
    can my balance stretch to 100 STOCK
    i have 300 to spend, how much STOCK is that
    how many lots of STOCK can i take
    going all in on STOCK gives how many shares
    i only have 30 dollars, does that get me any STOCK
    what is the most STOCK my money allows
    how do 400 dollars translate into STOCK shares
    where does 1500 get me in STOCK, how many shares
    can i manage a whole share of STOCK with what i have
    will 800 be sufficient for 5 STOCK
    will my balance be enough for a lot of STOCK
    i am a student with 60 bucks. how much of STOCK is that
    am i too short of cash for 10 STOCK
    what is the number of STOCK shares that 2500 pays for
    max qty STOCK
    STOCK size for 10k
    full bp into STOCK, qty?
    5k notional STOCK in shares
    max lots STOCK on current hkd
    STOCK units per 750 usd
    buyable quantity STOCK
    half my cash in STOCK is how many shares
    max clip in STOCK after fees
    how many STOCK at 95 limit with 3k
    my money enough for one lot STOCK anot
    2k can get how many STOCK ah
    i all in STOCK can take how many
    got 500 only, can buy STOCK meh
    left this bit of cash can still buy how many STOCK
    10k sing can whack how many lot STOCK
    cukup or not my balance for 200 STOCK
    how many STOCK will come in 1000 dollars
    with my available funds how much quantity of STOCK i can take
    is my balance sufficient for purchasing 25 STOCK
    my budget is 1 lakh hkd, how many STOCK shares
    50000 hkd can buy how many hands of STOCK
    help me count how many STOCK my cash can buy
    how many STOCK shares would 5000 dollars secure
    have i the means to buy 100 STOCK
    a fixed deposit of 20000 has matured. how many STOCK would it purchase
    would my funds run to two lots of STOCK
    is a board lot of STOCK within my reach
    what quantity of STOCK might i obtain with my spare cash
    would 3000 suffice for 15 shares of STOCK
    with 200 dollars how many STOCK i can to buy
    my money is enough for 3 STOCK or no
    how many pieces of STOCK for 900 usd
    it reaches my balance for one lot STOCK
    i have 450, is possible how many STOCK
    until how many STOCK i can buy
    how many STOCK can i cop with 300
    am i too broke for one STOCK
    if i yolo my whole balance how many STOCK
    how much STOCK for a hundo
    2 grand in STOCK is how many shares fam
    can i swing 20 STOCK
    how many STOCK can i stack with whats left
    um if i spend about six hundred dollars how many STOCK is that
    okay with the cash i've got now how many STOCK could i pick up
    hey have i got enough in there for fifty STOCK
    so a thousand bucks divided into STOCK shares is what
    work out how many STOCK fit in a budget of 4000
    just tell me the largest STOCK order my cash permits
    i keep guessing quantities, how many STOCK can i really pay for
    fees included, how many STOCK does 1200 cover
    do i or do i not have the funds for 40 STOCK
    STOCK shares for 250 usd
    STOCK affordability my balance
    STOCK quantity budget 7000 sgd
    maximum purchasable STOCK
    got 888 in red packets. how much STOCK does that buy
    my bonus is 6000. how many lots of STOCK is that good for
    how many STOCK can i squeeze out of 350
    is 100 STOCK beyond my budget
    what sliver of STOCK does 2 dollars buy
    how much STOCK could my leftover sgd pay for
    does my wallet cover three lots of STOCK
    how many STOCK before i run out of cash
    can i fund 60 STOCK without topping up
    how many STOCK 150 puts does 2000 pay for
    what is my ceiling on STOCK shares with today's buying power
    how many extra STOCK would another 500 add
    is there room in my balance for 12 STOCK
    how many STOCK would 125 dollars work out to

option_payoff:
  reading: an option's payoff
  offer: What is the break-even of a STOCK call?
  instrument: needed
  examples: |
    breakeven on the STOCK 200 call
    STOCK 150 put breakeven
    what is the break-even for the STOCK 15 Jan 210 call
    where does the STOCK Feb 180 put break even
    break even price of my STOCK call
    what is the breakeven on my option
    what does STOCK need to reach for the 220 call to profit
    at what price do i make money on the STOCK 190 put
    max loss on the STOCK 200 call
    what is the most i can lose on the STOCK 205 call
    maximum profit of the STOCK 170 put
    how much can i make on a STOCK 230 call
    risk and reward of buying the STOCK 195 call
    payoff of the STOCK 200 call
    STOCK 200c payoff
    payoff at expiry for 2 STOCK 210 calls
    what is the STOCK 200 call worth if STOCK is at 220 at expiry
    profit on the STOCK 200 call if it goes to $230
    if STOCK ends at 180 what does the 190 put pay
    what do i lose if STOCK closes at 195 with the 200 call
    what happens to my call if STOCK hits 250
    if i buy the STOCK 210 call what is my breakeven
    if i sell the STOCK 180 put what is my max loss
    what do i collect for writing a STOCK 220 covered call
    breakeven if i write the STOCK 170 put
    is the STOCK 200 call in the money
    is my STOCK put in the money
    is my call itm
    intrinsic value of the STOCK 190 call
    time value in the STOCK 200 put
    STOCK 200 call must go to what price then earn
    kindly compute the expiry breakeven of the STOCK 215 strike call
    STOCK 200 call brekeven
    delta of the STOCK 200 call
    greeks for the STOCK 180 put
    implied volatility of the STOCK 210 call
    theta on my STOCK call
    analyse the STOCK 19 Feb 200 call
    tell me about the STOCK 200 put
    STOCK 200 call
    when does my STOCK call expire
    how far must STOCK rise for my call to pay off
    downside on a STOCK 185 put
    worst case for the STOCK 200 call
    upside of the STOCK 240 call
    what is the premium on the STOCK 200 call
    a call with strike 100 and premium 5, what is the breakeven
    breakeven for a 50 put bought for $2
    and the max loss
    what if it expires at 215
    breakeven STOCK may 300 put
    most i can lose on my STOCK call
    what if STOCK is 220 at expiry with the june 190 call
    delta of the STOCK may 230 call
    is my call in the money
    where does STOCK need to be for my call to pay off
    at what price does the STOCK june 200 call break even
    max loss on one STOCK may 280 put
    payoff of my STOCK call if it ends at 260
    how much could i make selling the STOCK may 220 put
    iv on the STOCK may 190 call
    breakeven STOCK may 230 call
    max loss on the STOCK 200 put
    what does my call pay if STOCK ends at 250
    delta of the STOCK june 150 call
    is my STOCK call in the money
    where must STOCK be for the 220 call to profit
    worst case on my covered call
    payoff of STOCK 100 put at expiry
    i bought my first call on STOCK, what is the worst that can happen to me
    what is my breakeven on the STOCK 240 call
    how do i come out on the STOCK 200 put if it finishes at 185
    where does the STOCK 175 call start making money
    can i lose more than the premium on my STOCK 210 call
    will my STOCK 190 call be worthless if the stock ends at 188
    what is the most at stake on one STOCK 160 put
    i am nervous about my STOCK put. is it out of the money
    what will the STOCK 220 call pay at 245
    how low must STOCK go before my put earns anything
    STOCK 250c b/e
    STOCK 180p max risk
    gamma on STOCK june 200 call
    vega STOCK 150p
    extrinsic on my STOCK call
    STOCK 300c p/l at 320
    short STOCK 170p max gain
    moneyness STOCK 215 call
    STOCK 190c otm?
    risk reward STOCK july 140 put
    my STOCK call must reach how much then break even ah
    STOCK 200 put most i can lose how much
    if STOCK close 230 my 210 call earn how much leh
    my STOCK call now inside the money anot
    sell STOCK 180 put worst case kena how much
    my STOCK call every day decay how much sia
    kindly explain the payoff of STOCK 260 call at expiry
    at what level will my STOCK put be no profit no loss
    what is the maximum downside in writing STOCK 150 put
    STOCK 220 call will give how much if expiry is at 235
    may i know the break even point of STOCK 195 call
    help me calculate STOCK 170 put can win how much at most
    would you set out what i stand to gain or lose on the STOCK 205 call
    i wrote a covered call on STOCK at 230. what is my profit capped at
    above what price does the STOCK 185 call repay its premium
    what should i forfeit if my STOCK call lapses unexercised
    how much protection does the STOCK 160 put give at 140
    might i see the outcomes at expiry for the STOCK 210 put
    how much of my STOCK call's price is merely time value
    from which price the STOCK 200 call give profit
    how much maximum i lose with put 150 of STOCK
    if STOCK finish in 270 how much pay the call 250
    my call of STOCK is in money or out
    what is point of equilibrium for STOCK 180 call
    where does my STOCK 300 call start printing
    how cooked is my STOCK 250 call if it ends at 240
    how much is theta eating my STOCK call per day
    max tendies on the STOCK 120 put
    STOCK 400c lotto, what does it pay at 450
    how far otm is my STOCK call
    um if i get the STOCK two hundred call where do i break even
    okay say STOCK is at 165 on expiry day what's my 175 put worth
    hey what's the best case on the STOCK 190 put
    so if i write the STOCK 240 call how much premium do i keep
    run the payoff on three STOCK 215 calls
    skip the theory, what can i lose on the STOCK 225 call
    just give me the price where my STOCK put turns a profit
    STOCK is above my strike, so how much further until the call breaks even
    i want the actual delta of my STOCK call, not a definition
    STOCK 210 call profit diagram
    STOCK 165 put expiry value at 150
    STOCK covered call 220 max profit
    STOCK 200 call time decay
    cash secured put STOCK 145 breakeven
    STOCK 235 call risk profile
    earnings are next week. how big a move does the STOCK 200 call need to pay
    i paid 4.20 for the STOCK 180 call. where am i whole
    what is my effective purchase price if assigned on the STOCK 170 put
    how many days are left on my STOCK put
    what percent must STOCK climb for the 260 call to cover its cost
    what do i net on the STOCK 190 call if it settles right at the strike
    is the loss limited on the STOCK 155 put
    how deep in the money is the STOCK 100 call
    how much does the STOCK 200 call move per dollar in the stock
    what is the profit zone for the STOCK 185 put
    table of gains and losses for the STOCK 230 call
    at what point do i start losing on a short STOCK 160 put
    what would exercising my STOCK 150 call be worth at 172
    how much am i risking with five STOCK 210 calls
    what is the ceiling on my gain from the STOCK 140 put

option_chain:
  reading: listed options
  offer: Which options are listed on STOCK?
  instrument: needed
  examples: |
    STOCK options
    STOCK option chain
    show the options chain for STOCK
    does STOCK have options
    are there options on STOCK
    can i trade options on STOCK
    what options are available for STOCK
    which expiries does STOCK have
    STOCK option expiry dates
    next options expiration for STOCK
    when do STOCK options expire
    nearest expiry on STOCK
    what strikes are there for STOCK
    STOCK strikes for 15 Jan
    list STOCK calls
    list STOCK puts
    STOCK calls expiring in February
    what puts can i buy on STOCK
    at the money options for STOCK
    STOCK weekly options
    STOCK got options or not
    kindly list the option series on STOCK
    STOCK optoins
    how many contracts are listed on STOCK
    furthest expiry for STOCK
    STOCK chain
    which calls are listed for STOCK
    is STOCK optionable
    what expirations can i choose for STOCK
    range of strikes on STOCK
    pull up STOCK contracts
    any STOCK options for next month
    STOCK leaps
    what contracts trade on STOCK
    open the chain on STOCK
    option dates STOCK
    do you list puts on STOCK
    highest strike for STOCK
    lowest strike on STOCK options
    STOCK monthly expiries
    browse STOCK options
    what derivatives are there on STOCK
    STOCK call options available
    show me puts for STOCK
    expiry list for STOCK
    are STOCK calls offered here
    which strike is closest to the STOCK price
    STOCK options this week
    strikes and expiries of STOCK
    see STOCK options
    what expiries does STOCK have
    STOCK strikes
    which dates can i get STOCK options for
    are there puts on STOCK
    STOCK strikes near the money
    nearest expiry for STOCK calls
    list STOCK puts for may
    i am just looking, which calls and puts exist for STOCK
    what is the earliest expiry i could pick on STOCK
    how do the STOCK strikes run
    where do the STOCK strikes start and end
    can i see the menu of STOCK options
    will i find any december contracts on STOCK
    is there such a thing as a put on STOCK
    i just got options enabled. what is on offer for STOCK
    what is listed on STOCK for june
    which expiry dates can i choose between for STOCK puts
    STOCK front month chain
    STOCK weeklies
    STOCK 0dte available?
    STOCK atm strikes
    STOCK otm calls list
    STOCK exps
    STOCK strike ladder
    STOCK back month series
    STOCK puts 30 dte
    STOCK opt board
    STOCK got put to buy anot
    STOCK option got which month ah
    STOCK call got what strike leh
    STOCK can play option meh
    STOCK option longest until when
    show me STOCK all the call and put lah
    which all strikes are available in STOCK
    kindly display the option chain of STOCK for current expiry
    is STOCK having weekly contracts
    what are the far month options on STOCK
    may i know STOCK has which exercise prices
    help me list out STOCK option months
    would you show me the range of contracts written on STOCK
    are traded options offered on STOCK shares
    i own STOCK and am curious about covered calls. which calls are there
    how far into the future do STOCK options extend
    which maturities are quoted for STOCK options
    might i peruse the puts on STOCK
    what exercise prices may one choose for STOCK in march
    STOCK have options or no
    which dates of expiration exist for STOCK
    i want see table of options from STOCK
    what strikes there is for STOCK call
    exist puts of STOCK for next week
    show list contracts option STOCK
    gimme the STOCK chain
    any far out STOCK calls listed
    what STOCK lottos are on the board this friday
    does STOCK even have weeklies
    lemme browse STOCK puts
    how high do STOCK strikes go lol
    um bring up the calls and puts for STOCK
    okay what dates do the STOCK options run to
    hey are there any STOCK contracts expiring this month
    so what strikes have you got around 200 for STOCK
    read me the next few expirations on STOCK
    i cannot find any STOCK options, do they exist
    not the share price, the list of STOCK contracts
    just show every strike on STOCK for friday
    are those really the only expiries on STOCK
    STOCK options table
    STOCK long dated calls
    STOCK expiration calendar
    STOCK put strikes september
    STOCK option matrix
    STOCK quarterly options
    STOCK listed contracts 2028
    results come out on the 20th. which STOCK expiries fall after that
    i want to look at hedges. what puts are listed on STOCK
    how widely spaced are the STOCK strikes
    is there a 250 strike on STOCK
    how many expirations does STOCK carry
    what is the shortest dated option on STOCK
    in the money calls available on STOCK
    does STOCK have an options market here
    which STOCK puts sit just below the current price
    what comes after the may expiry for STOCK
    selection of STOCK calls three months out
    are january contracts up yet for STOCK
    what choices of strike do i get on STOCK

replay:
  reading: a replay on past prices
  offer: What if I had put USD 100 a month into STOCK for a year?
  instrument: needed
  examples: |
    what if i had invested $100 a month in STOCK for the past year
    if i had put $50 a week into STOCK since June what would i have
    $10 a day in STOCK for 6 months
    $200 monthly into STOCK over the last year
    backtest $100 weekly in STOCK
    backtest a monthly plan on STOCK
    simulate $25 every week into STOCK for 3 months
    replay a $100 monthly autoinvest in STOCK
    how would a weekly $20 plan in STOCK have done
    how would dca into STOCK have worked out this year
    dca $500 per month STOCK last 2 years
    what would $100 every month in STOCK be worth now
    had i auto invested $30 weekly in STOCK last year how much would i have
    if i had been buying $10 of STOCK daily since October
    result of investing 100 dollars each month in STOCK since 2025
    if every month i put $100 in STOCK one year already got how much
    suppose i had saved $75 a week in STOCK for the past 12 months
    kindly model a monthly contribution of usd 300 to STOCK over the past year
    what would a recurring buy of STOCK have returned
    historical outcome of $40 weekly in STOCK
    how many shares would $50 a month in STOCK have bought
    would a $100 monthly plan in STOCK have made money
    what if i had bought $1000 of STOCK a year ago
    if i had invested $5000 in STOCK last year what would it be worth
    $1000 in STOCK 6 months ago is worth what now
    what would $500 put into STOCK at the start of the year be today
    had i put 10k in STOCK in June how much would i have
    if i bought STOCK a year ago how much would i have made
    if i had bought 10 shares of STOCK 3 months ago
    how much would i have made buying $2000 of STOCK on 3 August
    what would 100 shares of STOCK bought last month be worth
    growth of $10000 in STOCK over 5 years
    value today of $100 invested in STOCK in 2025
    if last year i buy $1000 STOCK now how much
    imagine i invested $250 in STOCK two years ago
    how much would i have lost putting $3000 in STOCK a week ago
    what if id invsted $100 in STOCK a month ago
    lump sum of $1200 in STOCK a year ago
    what did i miss by not buying $1000 of STOCK last year
    where would i be with $15 a day in STOCK
    test a plan of $60 weekly on STOCK history
    run $100 a month through STOCK's past prices
    how much would a daily $5 STOCK habit be worth
    STOCK dca backtest
    if i started a $50 weekly plan on STOCK in March
    return on $100 a month in STOCK
    what if i had dollar cost averaged into STOCK
    $1 a day in STOCK since last year
    what would i have now from $80 monthly in STOCK
    what if i had held $700 of STOCK since July
    what if i'd put 5k in STOCK two years ago
    $100 monthly into STOCK since 2024
    if i had dca'd 50 a week in STOCK for a year
    1000 in STOCK at the start of the year would be what now
    had i bought 2000 of STOCK in january where would i be
    $25 a week into STOCK for two years would be worth
    backtest 200 monthly STOCK 3 years
    if i'd stuck 10k in STOCK five years ago
    had i put 100 a month into STOCK for three years
    backtest weekly 50 in STOCK
    what would 1000 in STOCK five years ago be now
    dca STOCK since 2024 result
    if i had started a monthly plan in STOCK last year
    how would 20 a week in STOCK have turned out
    i was too scared to start last year. what would 50 a month in STOCK have become
    what is 1000 put in STOCK three years back worth today
    how do 12 monthly buys of 100 in STOCK look in hindsight
    where would 200 a month in STOCK since 2024 have got me
    can i see how a weekly 25 in STOCK would have gone
    will you work out what 3000 in STOCK last january would have grown to
    would i have lost money putting 20 a week in STOCK this past year
    if only i had bought 500 of STOCK in march, what would it be
    pretend i began 40 a week in STOCK two years ago
    what would a tiny 5 dollars a day in STOCK have added up to
    STOCK dca 250/mo 3y
    backtest STOCK lump 10k 2y
    STOCK 100 weekly lookback 18 months
    hypothetical 5k STOCK entry jan 2025 to date
    historical sim STOCK 500 monthly
    buy and hold STOCK 1k since 2023
    STOCK dca avg cost if 100 a month last year
    retro run STOCK 50 weekly
    10k STOCK 5y ago, value now
    STOCK monthly accumulation backtest
    if last time i buy 5k STOCK now how much already
    early know i put 200 every month in STOCK, two years got how much
    if i start rsp STOCK last year 300 a month, huat or not
    three years ago whack 10k STOCK today become what
    if that time never sell and keep 2000 of STOCK since 2024 how much now
    every week 50 in STOCK since january would earn anot
    had i done a sip of 100 in STOCK for 3 years what would be the corpus
    sip returns on STOCK for 200 monthly over the last 2 years
    if i would have invested 1 lakh in STOCK one year back
    kindly back calculate 500 per month in STOCK from 2024
    if i did monthly contribution 2000 hkd to STOCK last year, now have how much
    suppose 2 years before i bought 10000 of STOCK, today is how much
    had i placed 20000 in STOCK when i retired three years ago, what would it stand at
    what would have come of setting aside 150 a month in STOCK since 2023
    my late brother urged me to buy STOCK in 2022. what would 5000 have become
    supposing i had tucked away 100 each month in STOCK these past five years
    would a steady 75 a week in STOCK have rewarded me over the last year
    with hindsight, how would 8000 in STOCK last april have fared
    please illustrate a past investment of 250 monthly in STOCK over two years
    if i was buying STOCK 100 each month since one year how much i have
    if before two years i put 3000 in STOCK what is today
    how much i would won with 500 in STOCK from january
    make simulation of 50 per week in STOCK for last year
    if i invested in the past year 1000 on STOCK, now is how many
    if i had aped 1k into STOCK last summer
    how rich would i be if i dropped 5k on STOCK in 2023
    fomo check, 2000 in STOCK a year ago
    if i diamond handed 500 of STOCK since 2024
    hurt me, what would 10k in STOCK three years ago be
    stacking 20 a week of STOCK since last may would be what
    um say i'd been putting a hundred a month into STOCK since last spring
    okay rewind two years and put five thousand in STOCK what have i got
    hey what would fifty a week in STOCK have turned into by now
    so if i'd gone with STOCK back in february with 1500 where would that be
    go back a year and buy 30 dollars of STOCK every monday
    i left 4000 in the bank for two years like a fool, what would STOCK have made of it
    not a prediction, what would 100 a month in STOCK have done in the past
    how much did i lose out on by skipping 3000 of STOCK in january
    just run the history on 60 a week in STOCK
    my adviser talked me out of 10000 in STOCK last year, what would it be now
    STOCK past investment calculator 1000
    STOCK monthly 100 historical result
    STOCK dca simulation 24 months
    STOCK 5000 invested 2023 worth today
    STOCK weekly savings plan past outcome
    i spend 6 a day on coffee. what if that had gone into STOCK all last year
    if my 2025 bonus of 8000 had gone into STOCK
    how would drip feeding 120 a month into STOCK have panned out
    what pile would 35 a week in STOCK have built since 2024
    time machine, 1000 into STOCK four years ago
    how many STOCK would i have amassed at 200 a month over the last two years
    would 2500 in STOCK six months ago be up or down
    what would i be sitting on had i bought 20 STOCK last october
    how would a year of daily 10 dollar buys in STOCK have ended
    had i kept up 90 a month in STOCK since june, what would it total
    what return would regular 300 buys of STOCK have produced last year
    reconstruct 150 monthly in STOCK from march 2024 to now
    if i had got into STOCK with 700 at new year
    what would 400 a month in STOCK have snowballed into over the past 4 years
    assuming i had invested 600 in STOCK eighteen months ago

scenario:
  reading: a what-if on your holdings
  offer: What if my holdings fell 10%?
  instrument: optional
  examples: |
    what if STOCK drops 10%
    what if STOCK goes up 5%
    if STOCK falls 20% how much do i lose
    if STOCK rises 15% how much do i make
    how much would i lose if STOCK dropped 8%
    how much would i gain if STOCK went up 25%
    what happens to my account if STOCK crashes 30%
    what would my STOCK be worth at $250
    what is my position worth if STOCK hits 300
    if STOCK goes to $180 what is my loss
    if STOCK reaches 220 how much profit do i have
    my pnl if STOCK is at $150
    suppose STOCK climbs to 240
    what if STOCK doubles
    what if STOCK halves
    what if STOCK goes to zero
    STOCK drop 10% i lose how much
    if STOCK go up to $210 i earn how much ah
    impact of a 5% fall in STOCK on my portfolio
    effect on my account of STOCK gaining 12%
    what if the market drops 10%
    what if my portfolio falls 20%
    if everything fell 5% what would i lose
    how much would a 15% crash cost me
    if all my stocks rose 10% what would i have
    what would a 3% drop do to my account
    stress test my portfolio by 25%
    kindly estimate my loss were STOCK to decline by 7%
    what if STOCK dorps 10%
    say STOCK tanks 40% where am i
    assume STOCK trades at $175, what is my gain
    how much do i make for a 1% move in STOCK
    what would my profit be with STOCK at 260
    if my holdings lose 30% what is left
    value of my shares if STOCK gains 50%
    imagine STOCK slides 6%
    if STOCK moves up $10 what do i make
    if STOCK falls by $5 how much do i lose
    what does a 10% correction mean for my money
    my account after a 20% rally
    where would i stand if STOCK sank to $100
    would i be in profit if STOCK hit $205
    what if it falls 10%
    and if it rises 20%
    how bad would a 50% drop be for me
    scenario STOCK down 15%
    what if my stocks go up 8%
    loss if STOCK dips 2%
    gain if STOCK jumps 9%
    how much is at stake if STOCK loses 35%
    if STOCK drops 15% what do i lose
    what's my STOCK worth at 300
    what would a 20% crash do to my portfolio
    STOCK falls to 250, what's my loss
    how much do i gain if STOCK rises 10%
    if the market tanks 30% where am i
    what do i lose if STOCK drops 10 percent
    my account if everything falls 20 percent
    if STOCK reaches 300 what is my profit
    how much would a 5 percent rise in STOCK make me
    impact on me of STOCK halving
    i keep worrying about a crash. what would 30% off do to my savings
    what is my loss if STOCK slips 12%
    how do i fare if STOCK sheds a fifth
    where does my account end up if everything dips 7%
    can i see my total with STOCK at 140
    will i still be in profit if STOCK falls 10%
    what will my shares be worth if STOCK gets to 275
    how much of my money disappears if STOCK goes bust
    if my stocks all lose a quarter what do i have
    would i be below my cost if STOCK went to 160
    shock STOCK -8%
    book at -15%
    STOCK +20% my pnl
    mark my STOCK at 310
    portfolio sensitivity to a 5% selloff
    STOCK gaps down 12, my hit
    haircut all positions 10%
    my downside at STOCK 90
    reprice my holdings up 6%
    bear case minus 25% on my account
    if STOCK crash 40% i die how much
    STOCK chiong 20% i huat how much
    market drop 15% my account left how much ah
    let's say STOCK go 50 dollars, i rugi how much
    if all my counter up 10% i get how much sia
    touch wood STOCK drop half, then i left what
    suppose STOCK corrects by 10% what will be my loss
    if STOCK touches 500 how much profit i will be having
    in case market falls 20% what happens to my corpus
    kindly compute my gain if STOCK appreciates 18%
    if STOCK rise to 420 i can earn how much
    in case STOCK dive 25% my account become how much
    how would my savings bear a fall of one third
    were STOCK to recover to 200, where should i stand
    i lived through 2008. what would a 45% slump leave me with
    should STOCK weaken by 6%, what would it cost me
    what would a 10% downturn take from my nest egg
    supposing my shares advanced 5% across the board
    in the event that STOCK retreats to 120, what is my holding worth
    if STOCK go down 10 percent how much i am losing
    if STOCK arrive to 350 how much is my gain
    what happen with my money if all fall 20%
    in case STOCK grow 30% my account is how much
    if price of STOCK become 80 what i lose
    if STOCK moons 100% how rich am i
    how rekt am i if STOCK dumps 35%
    STOCK rips to 400, whats my bag worth
    if the market nukes 50% whats left of my port
    STOCK 3x from here, my gains?
    if STOCK craters to 20 how cooked am i
    um let's say STOCK comes off ten percent what does that do to me
    okay pretend everything i own goes up by fifteen percent
    hey if STOCK lost twenty dollars a share how much am i out
    so with STOCK at three hundred what would my profit be
    knock five percent off all my stocks and tell me the total
    i am not asking if it will, just what i lose if STOCK drops 20%
    if this thing sinks another 10% how much more am i down on STOCK
    give it to me straight, my account after a 40% meltdown
    simple maths, STOCK at 95, what is my loss
    portfolio stress test minus 30
    STOCK 15% decline impact my holding
    my position value at STOCK 225
    what if calculator STOCK up 12%
    simulate 20% drawdown my account
    results are tonight. what does a 9% plunge in STOCK mean for my money
    my target for STOCK is 280. what would i be up at that price
    how hard would a 12% pullback hit me
    what dent would STOCK tumbling 18% make in my total
    how much does each 1 dollar move in STOCK change my balance
    if STOCK rebounds 14% am i back to even
    what would a 25% surge in STOCK add to my account
    how much would evaporate if my holdings slid 8%
    model a 35% bear market on what i own
    if STOCK triples what is my stake
    what is left of my STOCK after a 60% collapse
    picture STOCK at 500, what do i have
    how much better off am i if STOCK edges up 3%
    what does my portfolio look like with stocks 10% lower
    if STOCK gives back 5% tomorrow what is my loss in dollars
    i need 20000 for a wedding. what is my account worth after a 15% fall
