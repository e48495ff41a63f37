account_value:
  reading: account value
  offer: What is my account worth?
  with: position
  family: totals
  examples: |
    what is my account worth
    what is my portfolio worth
    portfolio value
    account value
    total value of my account
    my net worth
    how much am i worth
    how much is my portfolio
    how much do i have in total
    how much is everything worth
    how much is in my account altogether
    total assets
    my total equity
    net liquidation value
    nav of my account
    what is my total balance including stocks
    cash plus stocks total
    what are my investments worth
    what are my holdings worth right now
    market value of my positions
    value of all my shares
    how much do i have invested
    how much money is in stocks
    how much have i put into the market
    how big is my portfolio
    my account total how much
    all in i got how much ah
    account summary
    summarise my account
    give me an overview of my portfolio
    where does my account stand
    what does it all add up to
    if i sold everything how much would i have
    kindly state the aggregate valuation of my account
    portfolo value
    what is my portfolio worth in sgd
    current worth of my investments
    how rich am i
    total account size
    my equity
    whats my total
    how much is my demo account worth
    what is my live account value
    sum of my holdings and cash
    grand total in my account
    how much are my stocks worth
    overall balance of my portfolio
    what is the value of everything i own
    account snapshot
    how much have i got all together
    what's everything worth right now
    net worth in here
    how much is my whole account
    total assets pls
    what do my stocks come to in total
    how big is my pot now
    how much have i got in total
    what's my account at
    total portfolio size
    what would i have if i cashed everything in
    value of my stocks only
    how much is invested right now
    what are my holdings worth without the cash
    how much is invested, not counting cash
    value of my stocks alone
    how much of my money is in the market
    total in shares excluding cash
    add it all up for me, what do i have
    grand total of cash plus stocks
    what would the statement say i am worth

cash:
  reading: cash and buying power
  offer: What is my buying power?
  examples: |
    cash
    my cash
    cash balance
    what is my balance
    what is my cash balance
    available cash
    how much cash is left
    how much money do i have
    how much money is left to invest
    how much can i spend
    how much do i have available to trade
    buying power
    what is my buying power
    how much buying power do i have left
    remaining funds
    free cash in my account
    uninvested cash
    how much dry powder have i got
    do i have any money left
    i still got how much money ah
    left how much cash
    how much hkd do i have
    my sgd balance
    do i have any hong kong dollars
    usd available
    cash in each currency
    what happened to my buying power
    why is my buying power so low
    why did my buying power drop
    why is my available cash less than my balance
    where is my money
    where has my cash gone
    why is some of my cash held
    how much cash is on hold
    how much is held for orders
    what is holding my cash
    what is tying up my money
    how much money is locked in open orders
    why are my funds frozen
    why can i not use all my cash
    my money kena lock why
    reserved cash
    some of my money is missing
    kindly confirm the funds available in my account
    buyng power
    how much can i withdraw
    how much settled cash do i have
    what is eating my buying power
    am i out of cash
    account balance
    what can i spend right now
    how much can i still spend
    spare cash
    got how much sgd left
    why can't i use some of my hkd
    what's reserving my usd
    where'd my cash go
    how much is tied up in orders
    my available balance seems low, why is that
    how much money do i have sitting idle
    what's locking up my singapore dollars
    what's left to trade with
    hkd balance
    how much usd is free
    part of my cash is frozen, what for
    what's using up my buying power
    why is available less than total
    how much spending money do i have
    i had more cash yesterday, where is it
    which order is holding my money
    what's blocking my hkd
    cash by currency
    list my cash in each currency
    all my cash balances
    show every currency balance i have
    available hkd
    available sgd left
    free usd
    my buying power dropped and i do not know why
    buying power went down, why
    why is there less to spend than before
    spendable amount got smaller
    how much ammo do i have left to deploy
    why is available lower than total cash
    some of my cash shows as held, what is it held for
    i had 10 thousand in cash and now only 6 thousand is usable, where is the rest
    the app lets me use less than i have, where did the rest go

pnl:
  reading: profit and loss
  offer: How is my portfolio doing?
  with: position
  family: totals
  examples: |
    pnl
    my p&l
    what is my profit
    what is my total profit and loss
    how am i doing
    how is my portfolio doing
    how are my investments doing
    how is my portfolio doing today
    how did i do today
    am i up or down
    am i making money
    am i losing money
    am i in the green
    am i in profit overall
    how much have i made
    how much money have i made so far
    how much have i lost
    how much did i make today
    how much did i lose today
    how much am i up
    how much am i down today
    today's pnl
    day gain
    daily profit
    my total return
    what is my return so far
    my gains
    unrealised pnl
    what are my unrealised gains
    how much paper profit do i have
    open profit on my positions
    realised pnl
    how much profit have i realised
    what gains have i locked in
    how much did i make from sales
    realised gains this year
    i earn or lose ah
    today i lugi how much
    got make money or not
    portfolio performance
    how has my account performed this month
    how much has my portfolio changed today
    what percent is my portfolio up
    kindly report my overall gain or loss
    my proffit
    is my account up since i started
    have i broken even
    what is the damage to my portfolio today
    how much have i earned overall
    are my stocks up
    net result of my trading
    am i winning
    how much am i down overall
    how did my account do today
    what's my total gain
    have i made anything so far
    paper gains
    how much have i banked from selling
    so far profit or loss ah
    how's my day going
    what's my return in percent
    up or down overall
    what's my p&l looking like
    total unrealized
    how much profit have i taken
    am i beating my starting 100k
    how is my portfolio performing
    did i make money today
    what's my score so far
    how much have i gained in total after fees
    realized losses
    give me both realised and unrealised
    my realised plus unrealised
    realised and unrealised figures for my account
    am i richer or poorer than yesterday
    did my account gain since yesterday
    net net am i winning
    paper gains and locked in gains so far

pnl_drivers:
  reading: what drove your gains and losses
  offer: Which of my holdings did best?
  with: position
  family: totals
  examples: |
    what is my best stock
    what is my worst stock
    my best performer
    my worst performing holding
    my biggest winner
    my biggest loser
    which of my stocks is up the most
    which of my holdings is down the most
    which position made me the most money
    which position is losing the most
    which of my stocks are losing money
    which of mine are in the red
    which of my positions are profitable
    what am i losing money on
    where am i making money
    what drove my pnl today
    what is driving my gains
    what is dragging my portfolio down
    what hurt my portfolio today
    what contributed most to my return
    why is my portfolio down
    why is my portfolio up today
    why did my account drop
    why am i losing money
    why did i lose money today
    what moved my portfolio
    where did my profit come from
    where are my losses coming from
    break down my pnl by stock
    profit by position
    rank my holdings by gain
    my winners and losers
    top gainer in my portfolio
    top loser in my account today
    my which stock lose the most ah
    which one earn me the most
    which holding did best today
    which investment has done worst for me
    kindly attribute today's change in my account to its holdings
    my bigest looser
    what is my most profitable position
    which stock cost me the most
    what is carrying my portfolio
    any of my stocks down today
    how did each of my stocks do
    biggest mover among my holdings
    what explains my loss
    which of my shares has the highest return
    weakest thing i own
    what is killing my returns
    which holding is hurting me most
    my top performer
    what's making me money
    why's my account red today
    which of my stocks sucks the most
    what's my biggest loss
    what helped me most today
    who's my best earner
    which position is bleeding the most
    what pulled me down today
    which of mine gained the most today
    where am i losing
    best and worst in my portfolio
    what's responsible for my losses
    which of my stocks are in profit
    what's been my best investment

holdings:
  reading: your holdings
  offer: What are my positions?
  with: position
  family: holdings
  examples: |
    my positions
    my holdings
    my stocks
    my portfolio
    positions
    holdings
    show my portfolio
    show me my positions
    list my holdings
    list everything i own
    what are my positions
    what stocks do i own
    what stocks do i have
    which shares do i hold
    what am i holding
    what am i invested in
    what is in my portfolio
    what is in my account
    what have i got
    which companies do i own
    how many positions do i have
    how many stocks do i own
    how many different holdings have i got
    do i own anything
    do i have any positions
    do i hold any etfs
    do i have any options
    what options do i hold
    my option positions
    what hong kong stocks do i own
    do i have any singapore shares
    my us holdings
    i got what stock ah
    i holding what now
    open positions
    current investments
    what bags am i holding
    where is my money invested
    run through my holdings
    kindly enumerate the securities in my account
    my postions
    what does my portfolio consist of
    what counters do i have
    remind me what i own
    everything i am long
    give me a list of my shares
    what tickers am i in
    which assets are in my account
    what do i currently hold
    show what i have bought and still hold
    what am i holding atm
    list my stocks
    which hk shares have i got
    do i hold any options
    what's in my account
    how many counters i have
    what us stocks are in my portfolio
    what have i bought and kept
    show everything i hold
    which etfs are in my account
    do i own any singapore counters
    what's my portfolio made of
    which options do i have open

position:
  reading: your position
  offer: How is my STOCK position doing?
  instrument: needed
  without: holdings
  examples: |
    my STOCK
    my STOCK position
    how is my STOCK doing
    how are my STOCK shares doing
    how many STOCK shares do i have
    how many shares of STOCK do i own
    how much STOCK do i hold
    do i own STOCK
    do i have any STOCK
    am i holding STOCK
    STOCK i got how many
    size of my STOCK holding
    how many lots of STOCK do i have
    what is my STOCK worth
    value of my STOCK shares
    how much is my stake in STOCK worth
    how much do i have in STOCK
    how much have i invested in STOCK
    what is my average cost for STOCK
    my STOCK avg price
    STOCK cost basis
    what did i pay for STOCK
    what price did i buy STOCK at
    my entry on STOCK
    what is my breakeven on STOCK
    what is my profit on STOCK
    my STOCK pnl
    STOCK unrealised gain
    how much am i up on STOCK
    how much am i down on STOCK
    how much have i lost on STOCK
    am i making money on STOCK
    am i in profit on STOCK
    am i underwater on STOCK
    how much did STOCK make me today
    what is my return on STOCK
    my STOCK earn how much already
    STOCK i lugi how much
    how much have i earned from STOCK
    realised profit on STOCK
    what percent of my portfolio is STOCK
    how much of my account is in STOCK
    weight of STOCK in my portfolio
    what is my exposure to STOCK
    kindly report the gain on my holding in STOCK
    my STOCK postion
    how many do i have
    how many shares do i own
    what is my average cost
    how many STOCK can i sell
    has STOCK been good to me
    how has my investment in STOCK turned out
    how's my STOCK
    my avg on STOCK
    am i up on STOCK
    how many STOCK do i own
    what's my STOCK stake worth
    did i lose money on STOCK
    what's my cost for this
    do i own this
    how much did i make on STOCK
    what share of my money is in STOCK
    my STOCK how ah
    how is my STOCK call doing
    how much have i got in STOCK
    what did my STOCK shares cost me
    profit on my STOCK
    is my STOCK underwater
    number of STOCK shares i have
    how much STOCK have i accumulated
    am i down on this one
    how's my position
    what's my buy price for STOCK
    how big is my STOCK position
    what percent of my account is STOCK
    how much has STOCK made me
    value of my call
    the STOCK i bought last month, how much profit until now
    my STOCK from january, made how much
    how large a part of my account is STOCK
    STOCK is what percent of my portfolio
    what slice of my money sits in STOCK
    how is the STOCK that i bought holding up for me
    what did my STOCK cost me on average
    STOCK quantity held
    quantity of STOCK held
    units of STOCK in my account
    what is my STOCK holding worth at the close

concentration:
  reading: how your account is spread
  offer: How concentrated is my portfolio?
  with: position
  family: holdings
  examples: |
    how concentrated is my portfolio
    am i diversified
    how diversified am i
    is my portfolio concentrated
    am i too concentrated
    portfolio concentration
    my allocation
    asset allocation of my account
    portfolio breakdown
    break down my portfolio by weight
    portfolio weights
    what is my biggest position
    my largest holding
    what is my smallest position
    which stock do i have the most of
    where is most of my money
    what do i own the most of
    my top 3 holdings
    top holdings by value
    what share of my account is my top holding
    what percent is in my largest stock
    how is my portfolio split
    how is my money spread out
    what percent of my account is cash
    how much of my portfolio is in cash
    cash versus stocks split
    what proportion is invested
    sector breakdown of my portfolio
    what sectors am i in
    how much of my portfolio is tech
    my sector exposure
    am i overweight technology
    are all my eggs in one basket
    is one stock dominating my account
    my portfolio too heavy on one stock or not
    which one is my biggest ah
    kindly set out the composition of my portfolio
    my diversfication
    what makes up most of my portfolio
    how balanced is my portfolio
    weight of each holding
    what is my portfolio mix
    how much is in etfs versus stocks
    concentration risk in my account
    heaviest weighting i have
    what is my main holding
    how lopsided is my account
    percentage in each stock
    which position takes up the most room
    my most valuable holding
    what's my largest holding
    am i too heavy in one name
    portfolio by sector
    how much of my account is just cash
    what are my top three positions
    is my money spread out enough
    is my portfolio top heavy
    which stock dominates my account
    how much am i in tech
    sector split of my holdings
    what's my cash percentage
    biggest position by weight

currency_exposure:
  reading: currency exposure
  offer: What is my currency exposure?
  examples: |
    currency exposure
    what is my currency exposure
    my fx exposure
    my fx risk
    how exposed am i to hkd
    what is my sgd exposure
    how much of my portfolio is in usd
    what percent of my account is in hong kong dollars
    how much of my money is in foreign currency
    portfolio by currency
    break down my account by currency
    currency split of my holdings
    currency mix
    which currencies am i exposed to
    what currencies do i hold
    what currencies are my assets in
    how much is not in usd
    how much do i have in hong kong
    how much of my portfolio is in singapore
    what share of my account is in us stocks
    my exposure to the hk market
    exposure by market
    portfolio by country
    geographic breakdown of my holdings
    split between us hk and sg
    how much have i invested in hong kong stocks
    how much am i exposed to asia
    my money how many percent in sgd ah
    am i mostly in usd
    kindly analyse my holdings by denomination
    my curency exposure
    do i have currency risk
    value of my hkd assets
    total in sgd including stocks
    which market am i most exposed to
    which currency do i have the most in
    regional allocation of my account
    how is my portfolio spread across markets
    how is my money split across currencies
    usd share of my portfolio
    my hk exposure
    us exposure
    weight of singapore in my account
    how much of my account moves with the exchange rate
    foreign holdings as a share of my account
    what are my singapore holdings worth
    my overseas exposure
    allocation by currency
    what part of my wealth is hkd
    how much rides on the us market for me
    how much of me is in hkd
    breakdown by market
    how exposed am i to the sing dollar
    what percentage is in us assets
    how much have i got outside the us
    how are my assets divided between currencies
    what portion is in hong kong
    usd vs sgd vs hkd in my account
    how much singapore exposure do i have
    portfolio by region

fees_paid:
  reading: fees paid
  offer: How much have I paid in fees?
  instrument: optional
  examples: |
    fees paid
    my fees
    total fees
    how much have i paid in fees
    how much did i pay in fees this month
    how much commission have i paid
    what have fees cost me
    what have i spent on fees so far
    fees paid this year
    fees today
    my commissions last month
    total charges on my account
    how much have you charged me
    how much did you guys take from me in fees
    what fees have i been charged
    sum of all my fees
    my trading costs so far
    how much has trading cost me
    how much went to fees
    how much have i lost to commissions
    fees on my STOCK trades
    how much fees did i pay for STOCK
    what was the fee on my STOCK purchase
    what commission did i pay when i bought STOCK
    what was the fee on my last trade
    what was i charged for my last order
    why was i charged a fee
    what was that $1 charge for
    i kena how much fees already
    so far pay how much commission ah
    kindly total the brokerage charges i have incurred
    fees payed
    how much stamp duty have i paid
    breakdown of fees i paid
    cumulative commission
    lifetime fees
    fees to date
    did i pay any fees today
    have i been charged anything
    my fee total this week
    what did i pay in charges yesterday
    add up my commissions
    how much of my money went on charges
    what have my trades cost in fees
    show the fees i have paid
    fee history
    amount paid in brokerage since June
    how much were the fees on that trade
    ytd fees
    what fees did i rack up
    total commission so far
    what have i forked out in fees
    fees i paid in march
    how much did my us trades cost me in charges
    what was i charged on the STOCK buy
    why was the fee on my STOCK order so high
    how much stamp duty did i pay
    charges i have paid on sg trades
    how much have fees eaten so far
    commission paid on us trades
    what did you charge me for the STOCK buy
    break down the fees on my STOCK trade
    fees i've been charged this month
    what were the charges on my last trade
    why did my STOCK buy cost extra
    total brokerage i paid in hkd
    break down the charges on my STOCK purchase
    itemise the fees of yesterday's STOCK trade
    what fees came with the STOCK i bought on monday
    fee breakdown for my STOCK buy yesterday
    how much have you taken from me in commission

trades:
  reading: your trades
  offer: What were my latest trades?
  instrument: optional
  family: orders
  examples: |
    my trades
    recent trades
    trade history
    my last trade
    what was my last trade
    what was my most recent purchase
    show my last 5 trades
    what did i buy today
    what did i buy last week
    what did i sell this month
    what have i traded recently
    what have i bought
    did i sell anything yesterday
    did i trade today
    how many trades have i made
    how many trades did i make this week
    how many times have i traded
    my fills
    list my executions
    today's fills
    what filled today
    transaction history
    my recent transactions
    my trading activity
    when did i buy STOCK
    when did i last trade STOCK
    when did i sell STOCK
    my STOCK trades
    history of my trades in STOCK
    what price did i sell STOCK at
    how many STOCK did i sell
    how many shares of STOCK did i buy today
    did i buy STOCK this week
    have i ever traded STOCK
    how much did i get when i sold STOCK
    just now i buy what ah
    last thing i bought
    last thing i sold
    kindly list the transactions executed on my account
    my trade histroy
    what was my first trade
    how much have i traded this month
    how much did i spend on stocks today
    my buys and sells
    recap my trading this week
    past purchases
    which trades went through
    show my completed trades
    what deals did i do on Monday
    latest activity on my account
    what did i buy this morning
    last 5 trades
    when did i get into STOCK
    what did i sell in march
    have i traded this week
    my most recent fill
    how many trades have i done
    what did my STOCK buy fill at
    what have i sold
    did i buy anything yesterday
    show my trades from last week
    when did i purchase STOCK
    what did i get for my STOCK shares
    how many times did i buy STOCK
    list today's executions
    what was the last thing i traded
    what price did i get when i exited STOCK
    when i sold STOCK what did each share go for
    i got out of STOCK at how much
    what did my STOCK sale fetch
    at what level did i get into STOCK
    remind me when i picked up STOCK
    at what price did i sell those 5 STOCK shares
    what price did i buy the 10 STOCK at
    have i sold anything yet
    have i ever sold any shares since i joined

plans:
  reading: your auto-invest plans
  offer: When does my next auto-invest run?
  instrument: optional
  examples: |
    my plans
    my autoinvest
    my auto-invest plans
    show my recurring investments
    list my plans
    what plans do i have
    do i have any autoinvest plans
    do i have a recurring buy set up
    how many plans do i have
    what am i auto investing in
    when is my next autoinvest
    when does my plan run next
    when is the next recurring buy
    next run of my STOCK plan
    when will my STOCK plan buy again
    next scheduled investment
    my dca when ah
    my rsp next deduction when
    how much am i auto investing
    how much is my STOCK plan
    how much do my plans invest each month
    how much goes into STOCK every week
    how often does my plan run
    is my plan active
    is my STOCK autoinvest paused
    is my recurring buy still on
    status of my plans
    did my plan run
    did my autoinvest go through today
    why did my plan not run
    why was my autoinvest skipped
    why did my recurring buy fail
    what happened on the last run of my plan
    do i have a plan for STOCK
    my weekly plan
    my monthly investment
    what is my savings plan buying
    kindly detail my standing investment instructions
    my autoinvst plan
    which plans are paused
    what is scheduled to be bought
    my regular savings plan
    what automatic purchases are coming
    am i dca ing into anything
    details of my recurring order
    what day does my autoinvest buy
    my dca schedule
    is anything set to buy automatically
    amount and frequency of my plan
    upcoming plan runs
    when does my STOCK plan run next
    is my STOCK plan paused
    what recurring buys do i have
    how much goes into STOCK each month
    did my dca run
    next auto buy
    what are my auto invests
    is the STOCK weekly still on
    when's the next STOCK purchase
    why didn't my STOCK plan buy
    how much do i auto invest per week
    was my last recurring buy successful
    are any of my plans paused
    which plan is on pause

income:
  reading: dividends received
  offer: How much have I received in dividends?
  instrument: optional
  examples: |
    my dividends
    dividends received
    how much have i received in dividends
    how much dividend income have i had
    have i received any dividends
    did i get any dividends this month
    what dividends have i been paid
    total dividends this year
    my dividend income
    how much have i earned from dividends
    dividends i collected last year
    did i get the STOCK dividend
    how much dividend did i get from STOCK
    has my STOCK dividend been paid
    has STOCK paid me
    what did STOCK pay me
    my last dividend
    when did i last get a dividend
    any dividends credited to my account
    list my dividend payments
    my dividend history
    i got receive dividend or not
    dividend come in already ah
    kindly total the distributions credited to me
    my dividents
    income from my holdings so far
    how much passive income have i made
    payouts i have had
    which stocks have paid me dividends
    sum of my payouts
    dividends paid to me since June
    did a dividend land today
    how much cash came from dividends
    where is my dividend
    show dividends in my account
    what income has my portfolio produced
    have my shares paid anything
    was i paid a dividend yesterday
    my ytd dividends
    how much did i collect from STOCK in dividends
    dividends earned
    have any payouts arrived
    dividend credits
    what have i been paid by my stocks
    my distributions to date
    how many dividends have i had
    latest payout i received
    tally my dividend income
    did my dividend arrive
    what was my biggest dividend
    dividends received so far
    have i gotten any payouts
    did STOCK's dividend land
    how much income have my stocks paid me
    how much have i collected in dividends
    did i get paid by STOCK
    total payouts to me this year

transfers:
  reading: your deposits, withdrawals and conversions
  offer: What were my latest transfers?
  examples: |
    my deposits
    my withdrawals
    my transfers
    transfer history
    how much have i deposited
    how much have i withdrawn
    total deposits this year
    when was my last deposit
    did my deposit arrive
    has my deposit gone through
    where is my deposit
    why is my deposit pending
    status of my withdrawal
    where is my withdrawal
    has my withdrawal been paid
    why did my deposit fail
    is my transfer complete
    any pending transfers
    my top up come in already or not
    how much money did i put in
    how much did i take out last month
    my currency conversions
    what was my last conversion
    how much did i convert to hkd
    what rate did i get on my conversion
    when did i convert to sgd
    kindly list funds transferred to my account
    my depsoits
    funding history
    did my bank transfer land
    have i withdrawn anything
    show money in and out
    latest top up
    what deposits have i made
    was my card deposit successful
    net deposits
    how many withdrawals have i made
    i sent money yesterday, is it there
    my withdrawal still not in
    list my fx conversions
    how much usd did i exchange
    did my conversion go through
    recent funding activity
    what did i deposit in December
    is my money still on its way
    track my withdrawal
    sum of my top ups
    last time i funded my account
    did my cash out succeed
    record of my transfers
    did my top up arrive
    how much usd have i converted
    is my withdrawal done

account_status:
  reading: your account's status
  offer: Is my live account approved?
  examples: |
    is my account approved
    is my live account open yet
    has my application been approved
    my kyc status
    status of my application
    am i verified
    is my identity check done
    why is my account under review
    why was my application rejected
    why is my live account locked
    can i trade live yet
    am i allowed to trade real money
    my account approve already or not
    is my verification still pending
    did i pass kyc
    am i in demo or live
    which account am i using
    is this my demo account
    am i using real money
    is this real money
    what type of account is this
    am i in lite or pro
    which mode am i in
    am i on pro mode
    what is my current mode
    are options enabled on my account
    am i approved for options
    do i have options access
    is options trading switched on for me
    account status
    kindly confirm the standing of my account application
    my acount status
    has compliance reviewed me
    is my account active
    is my account ready
    do i have a live account
    am i still under review
    was my id accepted
    what can my account do
    is my account restricted
    am i paper trading right now
    check my verification
    any update on my application
    have you approved me
    what permissions do i have
    am i a pro user
    is this the practice account
    did my account opening go through
    where is my application at
    am i cleared to trade
    am i on demo or live
    is my kyc through
    do i have options enabled
    am i in pro mode

watchlist:
  reading: your watchlist
  offer: How is my watchlist doing?
  instrument: optional
  examples: |
    my watchlist
    show my watchlist
    what is on my watchlist
    how is my watchlist doing
    how is my watchlist today
    watchlist prices
    watchlist movers
    what am i watching
    which stocks am i watching
    list the stocks i am tracking
    anything moving on my watchlist
    best performer on my watchlist
    worst on my watchlist today
    what is up on my watchlist
    what is down in my watch list
    how many stocks are on my watchlist
    is STOCK on my watchlist
    am i watching STOCK
    did i add STOCK to my watchlist
    my watchlist got what ah
    watchlist update
    summarise my watchlist
    kindly review the securities on my watchlist
    my wachlist
    my favourites
    how are my favourite stocks doing
    my starred stocks
    stocks i saved
    quotes for my watchlist
    is my watchlist empty
    run through the names i watch
    top gainer in my watchlist
    biggest loser on my watchlist
    check my watchlist
    how are the stocks i track
    anything red on my watchlist
    what have i starred
    watchlist summary
    prices of what i am watching
    did anything on my watchlist jump
    give me my watchlist
    what did i put on my watchlist
    status of my watched stocks
    my watched tickers
    how did my watchlist do
    read out my watchlist
    which watchlist stock moved most
    is my watchlist green
    what names am i keeping an eye on
    contents of my watchlist
    how are my watched stocks
    what's up on my watchlist
    list what i'm following
    anything big on my watchlist
