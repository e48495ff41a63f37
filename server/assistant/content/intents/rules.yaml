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
    is wall street open now
    when is the closing bell
    sgx lunch break timing
    how long until hong kong opens
    us open in singapore time
    can STOCK be traded right now
    has hong kong come back from its break yet
    i do not want to miss it, what time can i start buying us shares
    what is the closing time for hong kong today
    how do the singapore sessions run through the day
    where are we in the us session right now
    can i still get a trade in before the close
    will sgx be trading at 4.30 pm
    prices are not moving, is the market shut
    am i too late for today's session
    is it too early to trade STOCK
    what is the cutoff time for trading today
    rth hours
    mins to close
    hkex pm session start
    us premarket live?
    sgx session status
    post market ends when
    STOCK in session?
    time to the bell
    nyse open hkt
    closing auction time hk
    us market tonight what time start ah
    sgx makan break until what time
    now still can trade anot
    hk side open liao or not
    market tutup already ah
    must stay up until what time for us close
    what are the market timings for singapore
    till what time can we trade in us market
    is today a working day for the exchange
    us market opens at what time in ist
    hong kong afternoon session is start from when
    may i know the morning session finish at what time
    at what hour does dealing commence in new york
    i retire to bed at ten. will america have opened by then
    has the singapore exchange finished for the day
    when does hong kong resume after luncheon
    would you tell me the hours of business of the exchange
    until what o'clock may i deal in STOCK
    is the exchange conducting business this afternoon
    at which hour opens the bourse of hong kong
    market is working now or no
    when finish the trading today
    how many hours more the market is open
    from what time to what time i can trade STOCK
    in sunday the market works
    wen market open
    is the casino open yet, us stocks
    is wall street awake
    how long till the bell rings
    market still going or did i miss it
    when does the us session kick off
    um what time does hong kong wrap up today
    okay how many minutes before singapore starts
    hey is the american market up and running yet
    so when's the next time i can trade us stocks
    tell me when the night session begins
    why does it say closed, when does it open then
    it is 9.30 already, has trading started or not
    closed again, what are the actual hours
    how much longer is this lunch break in hong kong
    i just need the time that new york shuts
    nasdaq opening time
    hkex session times
    sgx midday break
    extended trading window us
    STOCK trading timetable
    us open time daylight saving
    i work until 6 pm. which markets are still trading then
    i am in london this week. when does hong kong open
    is anything trading at this hour
    which exchange opens next
    are we in regular hours or after hours
    how early does the us day begin
    when does trading pick up again after the weekend
    has the bell gone in new york
    what time does STOCK stop trading tonight
    do singapore and hong kong open at the same time
    how long is the hong kong trading day
    is the overnight session on right now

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
    next us market holiday
    is hkex shut on 1 may
    does sgx trade on good friday
    any half days coming up
    which days is the market closed this month
    are there days coming up when i will not be able to trade
    what is the next date the us exchange takes off
    how do the holidays fall for hong kong this year
    where are the gaps in the singapore trading calendar
    can i get the list of closure dates
    will there be any market holidays in october
    i am new to us stocks. which public holidays shut the market
    what is the holiday that is coming next for sgx
    will any exchange be taking a break next month
    which festivals close the hong kong market
    hkex hols
    us closures q4
    next early close nyse
    sgx half days list
    dark days remaining this year
    short weeks ahead
    holiday sched all three markets
    next full day closure us
    year end closures
    abbreviated sessions 2027
    sgx next ph is when
    cny market close how many days ah
    hari raya sgx off which day
    deepavali which day market rest
    this year still got how many market holiday leh
    hk got any long holiday coming anot
    kindly share the list of trading holidays for this year
    on which date is the diwali holiday for sgx
    which all days is the us market on leave
    any exchange offs in the coming month
    which red days does hkex have in april
    when is the mid autumn festival market holiday
    ching ming closure date for hong kong stocks
    would you list the bank holidays that the exchanges observe
    on which dates is the exchange closed over the festive season
    i am planning a trip around quiet days. when are the next closures
    which statutory holidays affect dealing in hong kong
    how many days does the market rest at easter
    might i have the dates of the shortened trading days
    when does wall street next observe a federal holiday
    which are the days of fest when market not work
    when is next vacation of the stock market
    in may how many days the exchange is closed for holiday
    i want calendar of free days for hong kong market
    what holidays has the market of america
    which is next day without trading because holiday
    when does wall street get its next day off lol
    any three day weekends coming for stocks
    next forced break from trading, which holiday
    what days is the market ghosting us this month
    turkey day market closure date
    um what holidays are coming up for the singapore exchange
    okay list the days hong kong is off between now and december
    hey is there a market holiday any time soon
    so which days around new year are the markets shut
    read me the us closures for the rest of the year
    i got caught out by a holiday again, when is the next one
    how many more days off does hong kong take this year
    just give me every date the exchanges are closed
    nobody warned me last time, any closures ahead
    nasdaq holiday list
    vesak day sgx closure
    dragon boat festival hkex date
    juneteenth market holiday date
    golden week hong kong closures
    national day exchange holiday singapore
    independence day observed date nyse
    chung yeung market holiday
    setting up my diary for next year. which dates are exchange holidays
    my plan buys on mondays. which mondays are market holidays
    do the us and hong kong share any holidays
    which market has a holiday soonest
    what is the first exchange holiday of 2028
    are there any holidays in lieu on sgx
    when is presidents day for the market
    is next week a full trading week or is there a holiday
    which holidays stop STOCK from trading
    which eves are half days in singapore
    how long is the lunar new year shutdown
    what is the last market holiday of the year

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
    STOCK trades in lots of how many
    board lot STOCK
    minimum shares for STOCK
    how many shares make one lot of STOCK
    can i buy just 10 STOCK or must it be more
    smallest order size in STOCK
    i only want a few STOCK, is there a minimum number
    what is the smallest bundle of STOCK i am allowed
    how do lots work out for STOCK, how many shares each
    where does the quantity start for STOCK
    can i order 150 STOCK or does it need to be a round number
    will 20 shares of STOCK be accepted as a quantity
    the ticket jumps by hundreds for STOCK, what is the unit
    what is one lot in the case of STOCK
    is STOCK sold singly or in batches
    i am new to hong kong shares. how many STOCK come in a lot
    STOCK min clip
    STOCK qty increment
    STOCK shs per lot
    STOCK lot 500 or 1000
    STOCK odd lot threshold
    min tradable size STOCK
    STOCK dealing unit
    STOCK size step
    10 lots STOCK in shares
    STOCK moq
    STOCK one lot is 100 or 1000 ah
    STOCK must buy how many at one go
    can buy STOCK 10 share only anot
    STOCK least must take how many leh
    STOCK die die must buy full lot meh
    STOCK satu lot how many unit
    what is the market lot of STOCK
    minimum how many shares of STOCK one has to take
    STOCK is traded in multiples of what
    kindly tell the marketable lot for STOCK
    one hand of STOCK is how many shares
    STOCK each hand have how many
    may i know the shares per board lot for STOCK
    in what parcels are STOCK shares dealt
    would you tell me the fewest STOCK shares one may purchase
    in my day a lot was 1000 shares. what is it for STOCK now
    am i obliged to take STOCK by the hundred
    does 300 shares constitute a whole lot of STOCK
    how many shares comprise a standard parcel of STOCK
    may one buy a solitary share of STOCK
    how many pieces has one lot of STOCK
    what is quantity minimal for STOCK
    STOCK i can buy one by one or no
    one packet of STOCK contains how many shares
    lot of STOCK is of how much shares
    which is the less number of STOCK for order
    do i really gotta buy 100 STOCK at a time
    whats the tiniest STOCK order in shares
    STOCK comes in packs of what
    can i grab like 7 STOCK or is it lots only
    how chunky is a STOCK lot
    um how many shares do i get in one lot of STOCK
    okay what number does my STOCK quantity have to be a multiple of
    hey is two hundred a full lot for STOCK
    so if i say one lot of STOCK how many is that
    tell me the minimum share count on STOCK
    it keeps saying invalid quantity, what multiple does STOCK need
    why am i forced to take 500 STOCK
    just tell me how many shares a STOCK lot is
    why won't the quantity box take 25 for STOCK
    not the cost, the number of shares in a STOCK lot
    STOCK board lot quantity
    STOCK minimum units
    STOCK share multiple
    STOCK lot denomination
    STOCK standard block shares
    hkex lot for STOCK
    i have 250 STOCK in mind. does that divide into whole lots
    my old broker let me buy single shares. what is the unit for STOCK here
    how many lots is 2000 shares of STOCK
    what is the next valid quantity above 100 for STOCK
    is there a floor on how many STOCK i order
    which quantities are permitted for STOCK
    would 40 STOCK count as an odd lot
    does STOCK go by tens or hundreds
    what do i round my STOCK quantity to
    is the STOCK lot bigger than 100 shares
    half a lot of STOCK is how many shares
    what is the base quantity for trading STOCK
    does a lot rule apply to STOCK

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
    price step for STOCK
    minimum increment in hong kong at 50
    what bid size applies on sgx above 1 dollar
    it will not take my price for STOCK, what steps are allowed
    what is the smallest amount i can raise my STOCK bid by
    how do the price steps go for STOCK
    where is the next price level above 52.30 for STOCK
    can i bid half a cent more on STOCK
    will 18.37 be accepted as a limit on STOCK
    why does the STOCK price jump by 0.20 each time
    what is the gap between allowed prices on STOCK
    the plus button adds 5 cents on STOCK, is that the minimum
    i am new to limit orders. how precise can my STOCK price be
    STOCK mpv
    STOCK min increment
    tick at 9.99 hk
    STOCK price grid
    sub penny ok on STOCK?
    STOCK uptick size
    sgx tick under 0.20
    STOCK options penny or nickel increments
    tick bands hkex
    two ticks on STOCK is how much
    STOCK one jump is how many cents ah
    STOCK can queue at 3.455 anot
    why my price 12.34 cannot key in for STOCK
    sgx one pip how much leh
    STOCK each bid go up how much sia
    STOCK price can put three decimal meh
    STOCK price should be in multiples of what
    kindly tell the minimum price movement for STOCK
    up to how many decimal places can i quote for STOCK
    what is the least count of the STOCK price
    one spread of STOCK is how much per step
    may i know the price interval for hk stocks above 100
    STOCK jump one price level is how many
    by what fraction may i vary my offer for STOCK
    would you tell me the finest gradation in the price of STOCK
    i recall prices moving in eighths. what is the step for STOCK now
    must my limit on STOCK be a round five cents
    is 27.125 a permissible price for STOCK
    in what intervals are singapore shares quoted
    what is the least by which i may outbid someone on STOCK
    what is step minimum of price for STOCK
    price of STOCK can change by how little cents
    why my price is not multiple correct for STOCK
    how many numbers after the point for STOCK price
    which prices are permit near 45 for STOCK
    whats the tiniest bump i can give my STOCK limit
    can i penny jump on STOCK or is the step bigger
    why does STOCK skip prices lol
    STOCK moves in nickels or what
    one notch on STOCK is how much
    um what does the STOCK price go up in like cents or what
    okay what's the nearest allowed price to 88.88 for STOCK
    hey how small a price change can i make on a hong kong order
    so for a two dollar singapore stock what's the step
    tell me the increment for limit prices on STOCK
    it keeps rounding my STOCK price, to what step
    what is wrong with 301.15 as a price for STOCK
    invalid increment again, what does STOCK want
    just tell me which decimals STOCK accepts
    not the lot, the price step on STOCK
    hkex minimum spread schedule
    STOCK quote increment
    us stocks under 1 dollar tick
    sgx minimum bid table
    STOCK limit price precision
    option premium increments
    i want to undercut the best offer. what is one step down on STOCK
    STOCK just crossed 200. does its tick change
    how far apart are the rungs on the STOCK price ladder
    at what price does the hong kong tick get bigger
    is the STOCK tick 0.01 or 0.005
    what must i round my STOCK limit to
    are fractions of a cent allowed in us limit prices
    how coarse is the pricing on STOCK
    what is the smallest nudge to a STOCK price
    is 6.83 on tick for STOCK
    what spacing do STOCK bids have to follow
    which tick band is STOCK in
    what are the valid prices either side of 74 for STOCK
    do etfs in singapore use a 0.001 step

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
    how many hkd is 100 us dollars
    rate for hong kong dollars today
    5000 hkd in usd
    what is your conversion rate for singapore dollars
    i want to change 800 us dollars into singapore dollars, what will i receive
    how much do i get for converting 300 usd to hkd
    i have never changed money here. what would 100 usd become in sgd
    what is the going rate for hong kong dollars
    how do 500 us dollars come out in hkd
    where is the sing dollar against the greenback
    can i see today's rate before i convert
    will 1000 usd get me 7800 hkd
    what will i receive for 350 sgd in us money
    sorry, is 2000 hkd a lot in us dollars
    what is my 600 usd in singapore money
    how many us cents is one hong kong dollar
    usdhkd spot
    sgdhkd cross
    spot sgd
    25k hkd to usd
    usd sgd mid
    fx quote hkd
    inverse of usdsgd
    10k sgd in hkd terms
    indicative rate usd to sing
    hkd per sgd
    one us dollar now how much sing ah
    today rate how much, i want change hkd
    1k sing can change how many hong kong dollar
    your rate for usd how much leh
    tukar 500 usd to sgd dapat how much
    sing dollar now one point what
    what is the dollar rate today against sgd
    kindly tell the equivalent of 3000 hkd in usd
    1 lakh hkd is how many us dollars
    at what rate will you convert my usd
    us dollar exchange to hong kong dollar is how much now
    help me calculate 8000 hkd equal how many sgd
    may i know the tt rate for usd to hkd
    what would 2500 american dollars fetch in singapore currency
    would you quote me the rate of exchange for hong kong dollars
    my pension comes in sgd. what does 1800 make in usd
    how does the singapore dollar stand against the american today
    how many us dollars must i part with to obtain 20000 hkd
    what is the equivalent of hk$450 in singapore dollars
    might i have your present rates for all three currencies
    how much is the change of dollar to sgd
    100 dollar america is how many dollar hong kong
    what is course of usd to hkd today
    if i give 700 sgd how many usd you give
    which is the type of change for singapore dollar
    one hkd it values how much usd
    whats 50 bucks in hk money
    5 grand usd in sing
    usd to sgd rn
    how many honkie dollars for a hundred us
    whats the greenback going for in sgd
    um what's three thousand hong kong dollars in us
    okay turn twelve hundred singapore dollars into american for me, how much is it
    hey what's the rate like between us and singapore dollars
    so if i switch 900 usd over to hkd what do i end up with
    tell me what a us dollar buys in hong kong today
    just the number, usd to hkd
    my bank quoted 1.34, what is your usd sgd rate
    what rate are you people actually giving on hkd
    i do not want to convert yet, only the rate for sgd
    how much is that 15000 hkd in real us dollars
    currency converter usd sgd
    hkd sgd conversion today
    live forex usd hkd
    us$75 in s$
    exchange rate board
    sgd usd equivalent 4200
    eyeing a hong kong stock. what is 42000 hkd in usd
    i think in sing dollars. how much is 260 usd
    is the hkd still at 7.8 to the dollar
    what does 1 sgd come to in hong kong money
    what do i multiply by to go from usd to sgd
    how much sgd does it take to make 5000 usd
    what is the buy and sell rate for hkd
    express 12500 hkd in singapore dollars
    is a sing dollar worth more than 75 us cents
    what would 40 usd translate to in hkd
    price of one us dollar in sgd
    what rate applies if i move sgd into hkd now
    how much would 9999 hkd be back in usd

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
    lay out what you charge on american shares
    is it really zero commission
    hong kong trading charges
    per contract fee for options
    minimum commission in singapore
    any hidden costs
    what is the stamp duty rate
    do you have a platform or custody fee
    how much do you take on small orders
    what does it cost to sell us stocks
    i am worried about surprise costs, what would i be paying for
    how do you charge for hong kong trades
    where do your fees start for us shares
    can i trade without paying anything
    will i be charged just for having an account
    will it cost me to take my money out
    does it cost anything to open an account
    i only have small amounts. is there a minimum charge
    if i do nothing for months do you bill me
    do i pay both when buying and when selling
    is there a penalty for cancelling an order
    what is the charge on a tiny 5 dollar purchase
    am i charged if my order never fills
    is the fee a flat amount or a percentage
    rate card
    comms us equities
    per share or per order pricing
    min ticket charge sgx
    options per leg cost
    sell side reg fees
    commission cap
    fx markup
    exercise and assignment fees
    hk levy rates
    extended hours surcharge?
    round trip cost us stocks
    tiered or flat commission
    you all charge how much one
    buy us stock got fee anot
    sg share minimum kena how much
    withdraw money need pay or not
    really free meh, no commission
    hk side the charges expensive or not, how much
    never trade also must pay ah
    got any hidden charge one or not
    option one contract charge how much leh
    your platform makan how many percent
    change currency got extra charge ah
    small small order also same fee is it
    what is the brokerage per trade
    kindly share your tariff sheet
    is there any annual maintenance charge
    what all charges are applicable on us shares
    are there any account opening charges
    how much brokerage do you levy on selling
    what are the statutory charges for hong kong
    may i know your handling fee for hk stocks
    do you have custodian fee for keeping the shares
    is there any charge for collecting dividend
    the commission is count by each order or each share
    monthly stock plan need handling charge or not
    would you outline your dealing charges
    what does your firm ask for executing a trade
    my former broker took 25 dollars a time. what do you take
    is there a charge for the safekeeping of my shares
    i deal only twice a year. is there a dormancy charge
    might i see your scale of commissions
    are exchange levies passed on to the customer, and at what rates
    is there an annual subscription to pay
    what duty is payable on hong kong purchases
    does one pay extra for dealing in american shares
    are your rates lower for larger orders
    is anything deducted when i send money to my bank
    how much is the commission for one operation
    you take some percent when i buy
    what are the tariffs of this broker
    is gratis to buy etf or no
    how much cost to make a trade in singapore
    which costs there are for sell stocks
    for put money there is commission
    what is the price of your service
    how many fee for market of hong kong
    yall take a cut or nah
    how bad are the fees here
    is this app free free
    whats the rake on options
    any sneaky charges i should know about
    how much do you skim per trade
    do fees wreck small orders, whats the minimum
    fee tldr
    do i get dinged for cashing out
    um what do you guys charge if i buy american stocks
    okay run me through the costs for singapore trades
    hey is there a fee every time i sell something
    so on a thousand dollar order what would the commission be
    tell me all the different charges for trading in hong kong
    do i have to pay anything extra for buying part of a share
    uh does the recurring buy thing have its own fee
    what's it cost per trade roughly
    spare me the marketing, what are the real charges
    you advertise low fees, give me the numbers
    what else are you going to bill me for
    do you seriously charge to withdraw my own money
    list every fee, including the small print
    why can nobody tell me the commission for singapore
    not what i paid, what your standard rates are
    how steep is your minimum on hong kong orders
    brokerage rates
    sgx access fee rate
    hk settlement fee
    withdrawal charge amount
    card top up fee
    etf commission singapore
    account upkeep cost
    transaction levy percent
    penny stock commission
    thinking of moving my portfolio over. what would trading cost me here
    i plan to buy 100 dollars a week. what fee applies each time
    i trade about 30 times a month. what is the rate per order
    what is the cheapest of your three markets to trade in
    how do your us and hong kong commissions differ
    can i deposit for free
    what is the fee for a 10000 sgd trade
    does pro mode cost extra
    do you charge for live prices
    is amending an order chargeable
    if my order fills in pieces do i pay commission on each
    is the commission waived under a certain amount
    what percentage goes to you on a singapore purchase
    what gets added on top of the share price in hong kong
    are there third party fees on us sales
    is there a fee for closing my account
    what is the lowest fee i could pay on a us order
    how expensive is it to trade here
    does buying an etf carry the same commission as a stock
    what are the overheads on an options trade
    is there a service charge on conversions
    what will you bill on a 300 dollar us purchase
    is there a ceiling on what one order can cost in fees
    do you levy anything on idle accounts
