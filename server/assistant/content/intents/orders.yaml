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
