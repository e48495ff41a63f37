quote:
  reading: price today
  offer: Show me the price of STOCK
  instrument: needed
  family: price
  examples: |
    STOCK
    STOCK price
    price STOCK
    STOCK stock price now
    STOCK quote
    quote for STOCK
    get me a quote on STOCK
    how much is STOCK
    how much is STOCK right now
    how much is one share of STOCK
    STOCK how much now
    STOCK now what price ah
    what is STOCK at
    where is STOCK trading
    where's STOCK at right now
    what does STOCK go for these days
    what is STOCK going for
    what is a STOCK share worth
    current share price of STOCK
    latest price for STOCK
    last traded price STOCK
    STOCK last done
    at what price are STOCK shares currently changing hands
    kindly provide the prevailing quotation for STOCK
    STOCK prce
    check STOCK
    show me STOCK
    pull up STOCK
    is STOCK up or down today
    is STOCK green or red
    did STOCK go up today
    by how much has STOCK fallen today
    how much did STOCK drop today
    STOCK percent change today
    STOCK day change
    how far has STOCK moved since the open
    how is STOCK doing today
    how is STOCK doing
    STOCK today
    STOCK down how much
    what is the daily move on STOCK
    STOCK bid ask
    what is the bid on STOCK
    what is the ask for STOCK
    how wide is the spread on STOCK
    best offer for STOCK
    what are buyers bidding for STOCK
    STOCK previous close
    what did STOCK open at
    what was the opening price of STOCK today
    what level is STOCK at
    what is STOCK selling for at the moment
    how much does STOCK cost per share
    what is STOCK worth in usd
    is STOCK above $200
    price of the STOCK 200 call
    how much is the STOCK 15 Jan 180 put trading for
    i have not looked in a while, where does STOCK stand
    what is the value of STOCK stock
    how many percent is STOCK up
    STOCK px
    STOCK how much one share
    what is the going rate for a share of STOCK
    gimme the latest on STOCK price
    is STOCK in the green
    current level of the STOCK
    where is the STOCK right now
    how's STOCK looking today
    STOCK ask
    STOCK closing price
    what did STOCK close at
    how many points is the STOCK up
    STOCK nav price now
    i have not checked in a while, so could you tell me where STOCK stands at the moment
    STOCK still falling
    best bid on STOCK
    price
    how much is this one
    STOCK % today
    STOCK share prise
    what's STOCK fetching
    how much is STOCK in usd
    previous close for STOCK
    STOCK opening price
    what's one share of STOCK going for these days
    latest tick on STOCK
    how much per share for STOCK
    is STOCK red
    is STOCK green today
    STOCK level
    STOCK now
    STOCK up or down
    how did the STOCK close
    STOCK's current market price please
    wats STOCK at
    how much did STOCK gain today
    how's STOCK holding up this morning
    did STOCK finish higher
    current price
    what's it at
    today's change
    spread on STOCK
    buy and sell price of STOCK
    what are sellers asking for STOCK
    how much is a piece of STOCK stock
    is STOCK up today
    STOCK share price today
    STOCK percent move today
    has STOCK moved today
    check STOCK for me
    how many dollars is STOCK down today
    STOCK last traded
    STOCK last trade
    STOCK last traded at
    last transacted for STOCK
    where did STOCK start the day
    what did STOCK begin the session at

volume:
  reading: trading volume
  offer: How heavy is the volume in STOCK?
  instrument: needed
  family: price
  examples: |
    STOCK volume
    volume on STOCK today
    what is the volume of STOCK
    STOCK trading volume
    how many shares of STOCK traded today
    how many STOCK shares have changed hands
    how much STOCK has been traded so far today
    is STOCK volume high
    is volume in STOCK unusual
    is STOCK busier than normal
    average volume of STOCK
    STOCK avg daily vol
    STOCK volume versus average
    how actively is STOCK trading
    how liquid is STOCK
    STOCK turnover today
    is there much activity in STOCK
    STOCK got volume or not
    what is today's traded volume for STOCK
    how heavy is trading in STOCK
    number of shares traded in STOCK
    is STOCK thinly traded
    typical daily volume for STOCK
    STOCK relative volume
    how many shares does STOCK normally trade in a day
    any volume spike on STOCK
    STOCK volumn
    please state the turnover in STOCK this session
    are lots of people trading STOCK today
    is STOCK trading on light volume
    how does the volume in STOCK compare with usual
    what was STOCK volume yesterday
    shares traded STOCK
    how active is STOCK
    STOCK vol so far
    is it a quiet day for STOCK volume
    has STOCK done more volume than usual
    what sort of volume is STOCK seeing
    give me the share volume for STOCK
    STOCK adv
    how much volume did STOCK do on 5 January
    STOCK today many people trade ah
    total units of STOCK dealt today
    is STOCK above its normal volume
    how big is the turnover in STOCK
    show STOCK volume
    what is the usual volume for STOCK
    heavy selling volume in STOCK
    how many shares went through in STOCK this morning
    STOCK liquidity
    how many STOCK shares changed hands
    is trading in STOCK heavier than normal
    STOCK vol
    how busy is STOCK today
    how active is STOCK today
    STOCK turnover
    how much trading has there been in STOCK
    is STOCK's volume above average
    how many shares of STOCK were traded
    volume today
    busy session for STOCK?
    is it a busy day for STOCK
    quiet day for STOCK?
    heavy trading in STOCK?

performance:
  reading: return
  offer: How has STOCK done this year?
  instrument: needed
  family: price
  examples: |
    how has STOCK done this year
    how did STOCK do last year
    STOCK ytd
    STOCK ytd return
    STOCK 1 year return
    STOCK performance
    STOCK performance over the past 6 months
    STOCK past month
    STOCK this week
    how much has STOCK gained this month
    how much is STOCK up over the last year
    how much has STOCK lost since June
    how far has STOCK fallen in 3 months
    is STOCK up this year
    is STOCK down over the past week
    did STOCK go up last month
    what is the return on STOCK over 5 years
    what has STOCK returned since 1 March
    percent change in STOCK over 30 days
    STOCK change since the start of the year
    how has STOCK been performing lately
    how has STOCK been doing recently
    how did STOCK fare in 2026
    how did STOCK perform in December
    STOCK this year up how many percent
    STOCK last 3 months how ah
    STOCK drop how much since last week
    show me a chart of STOCK
    STOCK 1y chart
    graph STOCK for the past quarter
    STOCK price history
    what is the trend in STOCK over the last 2 weeks
    please state the price appreciation of STOCK over the past twelve months
    STOCK growth in the last two years
    has STOCK risen or fallen since October
    how has the price of STOCK changed in the past 90 days
    STOCK preformance this year
    what did STOCK do last week
    how much did STOCK move this month
    track record of STOCK
    STOCK returns
    STOCK now versus a year ago
    is STOCK higher than it was 6 months ago
    has STOCK had a good year
    annual return of STOCK
    how much did STOCK rally between 1 June and 1 September
    STOCK gain over one month
    how bad has this year been for STOCK
    what kind of run has STOCK had since 2025
    how is STOCK doing this year
    how's STOCK done since christmas
    STOCK 5 yr gain
    has STOCK made any progress in the last half year
    STOCK up how much this year
    how far has STOCK slid in the last three months
    what would the one year return on STOCK be
    STOCK performance in march
    how did STOCK do last week
    is STOCK up on the year
    how has STOCK held up over the past quarter
    what's STOCK returned since january
    STOCK over 6 months
    how much has the STOCK gained this year
    has STOCK gone anywhere in five years
    STOCK 3m
    STOCK growth over the last 12 months
    how badly has STOCK done this month
    was 2026 a good year for STOCK
    STOCK five day change
    since march how much has STOCK lost
    how's it done long term
    STOCK this month
    a friend says STOCK has gone nowhere in three years, what is the real change
    what is the actual 5 year change in STOCK
    actual one year change of STOCK
    settle an argument, how much has STOCK moved in 2 years

past_price:
  reading: past closing price
  offer: Where did STOCK close yesterday?
  instrument: needed
  family: price
  examples: |
    where did STOCK close yesterday
    what did STOCK close at yesterday
    STOCK close on 3 August
    what was STOCK on 31 December
    what was the price of STOCK a year ago
    STOCK price a month ago
    how much was STOCK last Friday
    how much was STOCK 6 months ago
    what was STOCK trading at on 1 June
    closing price of STOCK on 2026-10-15
    STOCK yesterday close
    STOCK closing price yesterday
    where was STOCK a week ago
    where did STOCK end last year
    what did STOCK finish 2026 at
    what was STOCK worth at the start of the year
    STOCK price at the end of November
    what did STOCK cost back in March
    historical price of STOCK for 15 September
    STOCK on 4 Jan how much
    last time STOCK 2 years ago what price
    what was one share of STOCK going for on 10 October
    kindly confirm the official close of STOCK on 30 June
    at what price did STOCK settle on Monday
    STOCK price on 24 December
    what did STOCK open at on 5 January
    where did STOCK begin this year
    where was STOCK on 2 November
    how much did STOCK sell for 3 months ago
    STOCK closng price last Tuesday
    look up STOCK for 12 May
    what was the STOCK share price 30 days ago
    yesterday's closing level of STOCK
    what price was STOCK at two weeks ago
    STOCK year end close
    what did STOCK end the day at on 9 July
    price of STOCK as of 1 December
    how much was a share of STOCK in June
    what was STOCK at yesterday
    tell me where STOCK finished on 20 November
    STOCK close last week
    where did STOCK stand five years ago
    what was the quote for STOCK on 8 April
    STOCK price back on 14 February
    remind me what STOCK cost a month ago
    what did STOCK go out at last Friday
    STOCK eod price 6 Jan
    the close for STOCK on 29 October
    what level was STOCK a year ago
    how much was STOCK at the end of 2025
    what was STOCK worth on 1 feb
    STOCK price last christmas
    STOCK a month ago
    where did the STOCK end last year
    what did STOCK close at on march 3
    STOCK's price at the end of 2025
    how much was STOCK this time last year
    yesterday's close for STOCK

range:
  reading: high and low
  offer: What is the 52-week range of STOCK?
  instrument: needed
  examples: |
    STOCK 52 week high
    STOCK 52 week low
    52w range STOCK
    STOCK 52wk hi lo
    what is the 52-week range of STOCK
    highest price of STOCK in the past year
    lowest STOCK has been this year
    what is the lowest STOCK traded in the last 6 months
    how high did STOCK get last year
    how low did STOCK go last month
    STOCK yearly high
    STOCK high and low
    STOCK trading range this month
    what range has STOCK been in over 3 months
    how far is STOCK from its high
    how far off its peak is STOCK
    how much is STOCK below its 52 week high
    how far above its low is STOCK
    is STOCK near its highs
    is STOCK at a 52 week low
    is STOCK at a record
    STOCK all time high
    what was the peak for STOCK
    when did STOCK peak
    when did STOCK hit its low
    where did STOCK bottom in 2026
    STOCK day high
    today's high and low for STOCK
    STOCK intraday range
    low of the day on STOCK
    STOCK highest ever how much
    STOCK one year lowest is what price
    maximum price STOCK reached over the past twelve months
    minimum price of STOCK since June
    the cheapest STOCK has been in a year
    the most STOCK has cost this year
    STOCK drawdown from the top
    did STOCK make a new high
    annual high and low of STOCK
    STOCK higest price
    top price for STOCK in the last 30 days
    kindly give the upper and lower extremes of STOCK for the past year
    STOCK range
    what is the high for STOCK
    and the low
    what did STOCK top out at
    how close is STOCK to its yearly low
    best price STOCK hit last quarter
    STOCK 12 month peak
    between what prices has STOCK traded this week
    STOCK yearly peak
    whats the lowest STOCK has gone in 12 months
    is STOCK anywhere near its all time high
    52wk hi lo STOCK
    how far has STOCK come off its top
    has STOCK made a new low
    highest price for STOCK in march
    today's range on STOCK
    how high has STOCK been this year
    STOCK's 1 year low
    is STOCK close to its peak
    how much below its high is STOCK
    what's the trading range of STOCK over the last month
    record high for STOCK
    day high and low for STOCK
    is STOCK at all time highs

compare:
  reading: comparison
  offer: Compare STOCK this year
  instrument: needed
  family: price
  examples: |
    STOCK vs STOCK
    STOCK versus STOCK this year
    compare STOCK and STOCK
    compare STOCK with STOCK over the past year
    compare STOCK STOCK and STOCK
    compare STOCK to STOCK
    comparison of STOCK and STOCK
    STOCK or STOCK which went up more
    which has gained more over 6 months STOCK or STOCK
    which performed better last year STOCK or STOCK
    which fell further this week STOCK or STOCK
    which is up more today STOCK or STOCK
    who did worse last month STOCK or STOCK
    who won in 2026 STOCK or STOCK
    has STOCK outperformed STOCK
    has STOCK beaten STOCK this year
    did STOCK do better than STOCK over 3 months
    is STOCK lagging STOCK
    is STOCK doing better than STOCK
    how does STOCK stack up against STOCK
    how does STOCK compare with STOCK
    STOCK against STOCK ytd
    STOCK and STOCK side by side
    STOCK STOCK head to head
    between STOCK and STOCK which had the higher return
    of STOCK STOCK and STOCK which did best this month
    rank STOCK STOCK STOCK by return
    STOCK and STOCK which one go up more ah
    STOCK or STOCK who perform better this year
    relative performance of STOCK and STOCK since June
    please contrast the returns of STOCK and STOCK over five years
    difference in performance between STOCK and STOCK
    what is the difference between STOCK and STOCK
    compair STOCK and STOCK
    which was the stronger performer STOCK or STOCK
    which lost less STOCK or STOCK
    STOCK v STOCK 1 year
    has STOCK kept up with STOCK
    which grew faster in the past 2 years STOCK or STOCK
    is STOCK ahead of STOCK this year
    STOCK compared to STOCK
    who is winning this year STOCK or STOCK
    which had the better month STOCK or STOCK
    how have STOCK and STOCK done against each other
    did STOCK underperform STOCK last quarter
    put STOCK next to STOCK
    which of the two did better
    compare it with STOCK
    which one has risen more
    better performer over the past week STOCK or STOCK
    STOCK or STOCK, who won this year
    STOCK against STOCK last 3 months
    has STOCK beaten STOCK lately
    did STOCK keep up with STOCK
    stack STOCK up against STOCK over a year
    rank STOCK STOCK and STOCK by ytd
    who's done better lately, STOCK or STOCK
    STOCK vs STOCK vs STOCK
    how does STOCK stack up to the STOCK
    which lost more this month STOCK or STOCK
    STOCK versus the market
    STOCK against STOCK over 5 years
    has STOCK outpaced the STOCK
    over the past 3 years would STOCK or STOCK have grown more
    which would have made more last year, STOCK or STOCK
    my brother claims STOCK has done better than STOCK over 6 months, who is right
    is it true that STOCK beat STOCK in the past year
    would STOCK have returned more than STOCK since january
    she says STOCK outran STOCK this year, is she right

why_move:
  reading: what is going on
  offer: What is going on with STOCK?
  instrument: needed
  without: market_summary
  family: story
  examples: |
    why is STOCK up
    why is STOCK falling today
    why did STOCK drop
    why did STOCK jump this morning
    why is STOCK tanking
    why is STOCK moving
    why STOCK red
    why STOCK drop so much ah
    how come STOCK went up
    why has STOCK sold off this week
    why is STOCK down so much today
    why the spike in STOCK
    what is going on with STOCK
    what is happening with STOCK
    what happened to STOCK
    what happened to STOCK today
    what is up with STOCK
    what is wrong with STOCK
    what is driving STOCK
    what is behind the move in STOCK
    what is pushing STOCK higher
    what is dragging STOCK lower
    what caused STOCK to fall
    what made STOCK rally
    reason for the STOCK drop
    any reason STOCK is surging
    explain the move in STOCK
    explain why STOCK is lower
    STOCK is crashing what gives
    STOCK dumping why
    STOCK mooning why
    STOCK what happen
    STOCK kena what today
    STOCK is getting hammered, any idea why
    catch me up on STOCK
    give me the rundown on STOCK
    brief me on STOCK
    daily brief for STOCK
    summarise STOCK today
    update on STOCK
    anything i should know about STOCK today
    anything unusual in STOCK
    what is the story with STOCK
    what is the deal with STOCK
    is there a catalyst for STOCK
    to what may the decline in STOCK be attributed
    what accounts for the weakness in STOCK
    did something happen at STOCK
    why is everyone selling STOCK
    y STOCK droping
    what's wrong with STOCK
    STOCK why liddat
    whats behind the STOCK pop
    any idea why STOCK got smashed
    STOCK is getting killed today what happened
    what's gotten into STOCK
    fill me in on STOCK
    give me the lowdown on STOCK
    why the drop
    what's causing this
    is there a reason STOCK is higher
    tldr on STOCK today
    is the chip news why STOCK fell
    what's eating STOCK
    why's everyone dumping STOCK
    explain STOCK today
    what sent STOCK flying
    STOCK's up big, what did i miss
    how come STOCK dropped
    what's the deal with STOCK today
    STOCK down again why
    anything going on with STOCK
    why so red
    what happened here
    summarise today for STOCK
    did the earnings news push STOCK up
    is STOCK down because of the market
    was it the export ban that hit STOCK
    quick rundown on STOCK
    reason STOCK spiked
    what's moving STOCK
    bring me up to speed on STOCK
    is STOCK falling alone or is the whole market down
    is it only STOCK dropping or everything
    is STOCK up on its own or with the market
    is this STOCK move company specific or market wide
    why is STOCK up and STOCK down

news:
  reading: news
  offer: Any news on STOCK?
  instrument: optional
  family: story
  examples: |
    STOCK news
    news on STOCK
    any news about STOCK
    latest news for STOCK
    STOCK headlines
    recent headlines on STOCK
    what is the latest on STOCK
    is STOCK in the news
    show me STOCK stories
    any articles about STOCK
    what is the press saying about STOCK
    has there been any news on STOCK this week
    STOCK got news or not
    STOCK any news today
    anything new on STOCK
    what is new with STOCK
    top story for STOCK
    summarise the news on STOCK
    any bad news for STOCK
    good news for STOCK lately
    breaking news STOCK
    STOCK newz
    kindly share recent media coverage of STOCK
    what has been reported about STOCK
    what did STOCK announce
    any developments at STOCK
    read me the last headline on STOCK
    what are the papers saying on STOCK
    STOCK news yesterday
    did STOCK make the news
    news
    market news
    latest headlines
    any news today
    what is in the news
    top stories this morning
    hong kong market news
    us stock news
    singapore business headlines
    any big news in the market
    what is the news in hk today
    give me today's financial news
    any news on my stocks
    news about my holdings
    headlines for my portfolio
    is there news on anything i own
    what are the main stories on wall street
    show recent market headlines
    anything on the wires
    news for my watchlist
    headlines STOCK
    anything in the papers about STOCK
    latest stories on STOCK
    what's new with STOCK
    any market moving news
    has there been any word from STOCK
    sg market news
    what are the headlines on STOCK
    anything reported about STOCK lately
    recent articles on STOCK
    any updates from STOCK
    what's been written about STOCK
    today's top stories
    hk news
