hours:
  reading: market hours
  offer: Which markets are open now?
  instrument: optional
  family: calendar
  examples: |
    is the market open
    is the market open now
    is the us market open
    is hk open
    is singapore trading right now
    are markets closed
    which markets are open
    market hours
    us trading hours
    what are the hong kong market hours
    sgx opening hours
    what time does the market open
    what time does the us market close
    what time does hk start trading
    when does singapore close
    when does the market reopen
    when is the next session in hong kong
    when is the opening bell
    how long until the close
    how long till new york opens
    how much time is left in the session
    when is the lunch break in hong kong
    does sgx close for lunch
    sg market what time open ah
    hk close already or not
    what time does the us open in singapore time
    when does premarket start
    what time does after hours end
    what are the extended hours in the us
    when is overnight trading
    what time is the grey market
    when can i trade STOCK
    is STOCK trading now
    what time does STOCK open
    is the market for STOCK open
    is the market open tomorrow
    is hong kong open on Monday
    is sgx open on 9 August
    can i trade on 25 December
    is wall street closed on 5 July
    will the us market be open next Friday
    is 26 March a trading day
    is the market open on saturday
    can i trade at the weekend
    is today a trading day
    is tomorrow a holiday in hk
    is the us market open on good friday
    does hong kong trade on christmas eve
    what time does the market close on 26 November
    why is the market closed today
    kindly advise the trading hours of the singapore exchange
    when dose the market opne
    is sgx open now
    when's the closing bell
    can i still trade hk today
    how long till new york closes
    hk lunch break timing
    is STOCK trading at the moment
    when do us options stop trading for the day
    after hours until what time
    market open on saturday
    can i buy STOCK right now or is it closed
    is the exchange still open for STOCK
    when does trading begin in hong kong
    what are the us options hours
    us market timing
    is new york trading
    when does sgx reopen
    what time is pre market in the us
    what time does overnight trading start
    when can i next trade STOCK
    what time do things close today
    is hk open this friday
    grey market hours
    what hours do options trade in
    when during the day can options be traded
    option trading hours
    what hours does hong kong trade

holidays:
  reading: market holidays
  offer: When is the next market holiday?
  instrument: optional
  family: calendar
  examples: |
    market holidays
    next market holiday
    when is the next holiday
    when is the next us market holiday
    next hk holiday
    upcoming holidays in singapore
    list the us holidays this year
    hong kong trading holidays 2027
    sgx holiday calendar
    what days is the market closed
    which days is hk closed in February
    any holidays this month
    any market holidays next week
    are there any closures coming up
    when is the market next closed
    when is the next day off for wall street
    how many holidays does the us market have
    is there a holiday soon
    what holidays does nyse observe
    public holidays for the singapore market
    when is chinese new year closure in hong kong
    which days does sgx close for cny
    when is thanksgiving
    when is good friday
    lunar new year market closure
    easter trading days in hk
    half days this year
    when is the next half day
    any early closes coming
    which days does the us close early
    sg next holiday when ah
    next month got holiday or not
    kindly provide the schedule of exchange holidays
    market holdays
    trading calendar
    non trading days in March
    when will the exchange be shut
    days the hk market does not trade
    holiday schedule
    what is the next holiday for STOCK
    is there a long weekend for the us market
    remaining holidays this year
    what closures are there in December
    next non trading day
    does the market take any days off in April
    christmas closing dates
    when is the next break in trading days
    which holiday is next in singapore
    are there shortened sessions ahead
    exchange closures in hong kong
    next day off for nyse
    is hk shut for buddha's birthday
    any sg holidays in may
    is the us closed on memorial day
    any market closures next month
    is sgx open on labour day
    when's the next hk public holiday

lot_size:
  reading: lot size
  offer: What is the lot size of STOCK?
  instrument: needed
  examples: |
    STOCK lot size
    lot size of STOCK
    what is the lot size for STOCK
    what is the board lot of STOCK
    STOCK board lot
    how many shares in a lot of STOCK
    how many shares is one lot of STOCK
    how many shares per lot for STOCK
    one lot STOCK how many shares
    STOCK 1 lot is how many
    how big is a lot of STOCK
    shares per lot STOCK
    minimum number of shares for STOCK
    minimum quantity for STOCK
    what is the minimum order size for STOCK
    smallest number of STOCK shares i can buy
    fewest STOCK shares i can trade
    what multiples does STOCK trade in
    does STOCK trade in lots
    do i have to buy STOCK in lots
    must i buy a whole lot of STOCK
    can i buy just 1 share of STOCK
    can i buy 50 shares of STOCK or is that an odd lot
    is 750 shares a valid quantity for STOCK
    why can i not buy 30 shares of STOCK
    trading unit of STOCK
    STOCK round lot
    kindly confirm the standard trading unit for STOCK
    STOCK lot sise
    STOCK lot
    what is the lot size
    how many shares make up 3 lots of STOCK
    5 lots of STOCK is how many shares
    STOCK minimum how many share
    what quantity step does STOCK use
    is the STOCK lot 100 shares
    in what size blocks is STOCK sold
    least amount of shares for STOCK
    STOCK min qty
    what counts as a full lot in STOCK
    units in one board lot of STOCK
    order multiple for STOCK
    what is a lot for STOCK
    how is STOCK lotted
    STOCK minimum lot
    standard lot of STOCK
    smallest order in STOCK
    how many STOCK do i have to buy at once
    lot sizes of STOCK and STOCK
    tell me the STOCK lot
    what's the least i can buy of STOCK
    board lot for STOCK
    how many STOCK shares minimum
    smallest quantity of STOCK
    lot size

tick_size:
  reading: tick size
  offer: What is the tick size of STOCK?
  instrument: optional
  examples: |
    STOCK tick size
    tick size of STOCK
    what is the tick for STOCK
    what is the minimum tick on STOCK
    minimum price increment for STOCK
    price step of STOCK
    smallest price move in STOCK
    what increments does the STOCK price move in
    by how little can the price of STOCK change
    minimum bid size for STOCK
    STOCK one tick is how much
    STOCK one bid how much ah
    how much is a tick in STOCK
    what is the next valid price for STOCK
    is 420.1 a valid price for STOCK
    can i set a limit of 45.123 on STOCK
    why is my price invalid for STOCK
    what prices can i enter for STOCK
    how many decimals can a STOCK price have
    STOCK spread table
    minimum fluctuation of STOCK
    kindly state the minimum price variation for STOCK
    STOCK tik size
    STOCK tick
    what is the tick size
    tick size in hong kong at $25
    hk tick size for a stock at 150
    tick for a singapore stock priced at 0.5
    what is the tick size for us stocks
    sgx tick sizes
    hong kong tick table
    price increments in singapore
    minimum price step in the us
    what is the tick at hkd 600
    tick size of STOCK at 510
    price granularity for STOCK
    what step must my limit on STOCK follow
    does STOCK move in cents
    one tick above the STOCK price
    one tick below STOCK
    limit price increments STOCK
    how fine can i price STOCK
    STOCK min price change
    tick value for STOCK
    what is the price unit of STOCK
    tick on the STOCK 200 call
    valid price steps for hk shares
    smallest increment on sgx
    STOCK pip size
    what tick does STOCK use
    what steps does STOCK's price move in
    min tick STOCK
    price increment for STOCK
    smallest move on STOCK

fx:
  reading: exchange rate
  offer: What are today's exchange rates?
  examples: |
    exchange rates
    fx rates
    what is the exchange rate
    today's rates
    usd to sgd
    usd hkd
    usd/sgd rate
    sgd to hkd rate
    hkd to usd
    what is the usd to hkd exchange rate
    what is the rate for singapore dollars
    hkd rate
    how many hkd per usd
    how many singapore dollars to the us dollar
    how much is 1 usd in sgd
    how much is $100 in hkd
    what is 1000 usd in sgd
    500 sgd to usd
    hkd 10000 in usd
    convert 250 usd to hkd
    convert sgd 2000 into hong kong dollars
    if i convert $1000 to sgd how much do i get
    how much hkd would i get for 500 usd
    what would 5000 hkd give me in us dollars
    how many usd do i need for hkd 50000
    how much usd to get 1000 sgd
    what is s$300 worth in usd
    change 100 usd get how much sing dollar
    now usd sgd how much ah
    what rate do you convert at
    what rate will i get for hkd
    current conversion rate
    what is the hong kong dollar at
    how strong is the sgd against the usd
    kindly quote the prevailing rate between usd and sgd
    exhange rate usd hkd
    forex rates
    what is a us dollar worth in hong kong
    dollar to sing rate
    2k usd in hkd
    value of hk$780 in usd
    rate between sgd and hkd
    what is your fx rate
    currency rates now
    swap 50 usd for sgd gives what
    how much sgd is 10000 hkd
    exchange 300 dollars to hkd how much
    usdsgd
    latest usdhkd
    what does one sgd buy in usd
    1000 usd to sing
    how much is 5000 hkd in us dollars
    sgd rate today
    what's your conversion rate to hkd
    what's a sing dollar worth
    convert 2000 hkd to sgd
    us to hk dollar
    how many hkd for 100 bucks

fee_schedule:
  reading: the fee schedule
  offer: What are your fees?
  instrument: optional
  examples: |
    fees
    fee schedule
    what are your fees
    what are the fees
    how much do you charge
    what do you charge per trade
    how much is commission
    what is the commission rate
    what does it cost to trade
    pricing
    is trading free
    is there a commission
    are there any hidden fees
    us stock fees
    what is the commission on us stocks
    how much does it cost to trade us shares
    fees for hong kong stocks
    what are the charges in hk
    singapore trading fees
    sg commission how much ah
    what do you charge for sgx trades
    what is the minimum commission
    minimum fee in hong kong
    is there a maximum commission
    options fees
    how much per option contract
    what is the commission for options
    etf fees
    do etfs pay stamp duty in hong kong
    how much is stamp duty
    what is the hk stamp duty rate
    how much is the sec fee
    what is the clearing fee in singapore
    fees for fractional shares
    what is the fee on small orders
    fee for an order under $100
    what is the fee on a $50 order
    how much would a $5000 us trade cost in fees
    fees on a hkd 20000 trade
    are there fees for selling
    do i pay to sell
    is there a fee to deposit
    do you charge for withdrawals
    any fee for currency conversion
    is there a monthly or inactivity fee
    any platform or custody fee
    does autoinvest cost anything
    what fees apply to STOCK
    what is the commission on STOCK
    kindly furnish your schedule of charges
    comission rates
    what will i be charged for trading
    what's your cut on us trades
    hk charges
    is there an inactivity fee
    how much to trade options
    do you charge to convert currency
    minimum fee for singapore
    is auto invest free
    any custody charges
    how much is brokerage in singapore
    what do us trades cost
    commission on a $20 order
    do you charge for deposits
    what are all the hk fees
    options pricing per contract
    is it free to trade etfs
    what's the most you charge on a us order
    is there a monthly fee
    sec fee rate
