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
    STOCK spread now
    STOCK last
    where is STOCK at
    how much is one STOCK
    STOCK now how much
    best offer on STOCK
    my son mentioned STOCK, what does a share go for
    level of STOCK
    STOCK live price
    what was STOCK at the opening bell
    i'm scared to look, is STOCK in the minus today
    sorry if this is basic but what does a single STOCK share sell for
    i only started yesterday. which number is the actual price of STOCK now
    has STOCK slipped at all since this morning
    just tell me gently how far STOCK has dipped today
    is STOCK still somewhere around 180
    um what's the price tag on STOCK
    did STOCK lose much ground today
    is STOCK flat so far or has it budged
    STOCK mid
    STOCK bid offer pls
    inside market on STOCK
    STOCK last print
    mark on STOCK
    STOCK net chg
    top of book STOCK
    STOCK premarket px
    STOCK after hours quote
    two way price in STOCK
    STOCK 220c mark right now
    eh STOCK today how many dollar already
    STOCK now selling how much sia
    boss, STOCK what price liao
    STOCK today got go up anot
    walao STOCK still below 30 meh
    help me see STOCK price can
    STOCK buyer queue at what price now
    on the mrt cannot load chart. STOCK now how much leh
    STOCK naik or turun today
    this counter STOCK up how many cents today
    STOCK cmp
    what is the ltp of STOCK
    STOCK is running at what rate today
    kindly tell today's rate of STOCK scrip
    STOCK is quoting at how much only
    please do the needful and share live rate of STOCK
    may i know the nominal price of STOCK now
    STOCK rise how many percent this afternoon
    pls help to check STOCK latest price, thx
    STOCK now is how many hk dollars
    good morning, might i trouble you for the present price of STOCK
    would you be so kind as to look up what STOCK is fetching this afternoon
    my eyes are not what they were. please read me the STOCK price
    i wonder whether STOCK has edged up or eased today
    how are STOCK shares faring this morning, if you please
    i used to get this from teletext. what is STOCK quoted at
    will you tell me the price of STOCK
    could you let me know the asking price for STOCK at present
    i should like to know where STOCK sits today
    how much it costs one action of STOCK
    what is actual price of STOCK in this moment
    STOCK today is more high or more low
    please say me price of STOCK
    which price has STOCK now
    today STOCK is increase or decrease
    i want know STOCK how much money now
    STOCK is in plus today?
    how many cost STOCK share
    yo what's STOCK sitting at rn
    STOCK price check fam
    is STOCK pumping or dumping today
    how cooked is STOCK today, percent wise
    STOCK bleeding or nah
    lemme see the STOCK price real quick
    what's the damage on STOCK today
    STOCK still hovering near 95 lol?
    did STOCK crack 300 yet
    okay so can you tell me what STOCK is trading at right now please
    hey what's the share price for STOCK question mark
    i'm driving so just say the STOCK price
    uh STOCK how much is it like at this minute
    right let's see where STOCK has got to this afternoon
    read out the bid and the ask for STOCK
    so STOCK is it higher or lower on the day
    go ahead and fetch the latest STOCK quote
    just the STOCK price, no essay
    for the third time, what is STOCK trading at
    the ticker on my screen is frozen. what's STOCK really at
    how hard is it to give me a live number for STOCK
    i don't want an opinion, i want the price of STOCK
    stop waffling and quote STOCK
    ugh how much has STOCK shed today
    not last week's, the price of STOCK this second
    what is the real-time price of STOCK?
    how big is the gap between bid and ask on STOCK currently?
    where did STOCK kick off today's session?
    what is STOCK's intraday gain in dollar terms?
    is STOCK trading above or below its opening price?
    what premium is the STOCK 150 put quoted at now?
    how much has STOCK added since the bell?
    did STOCK gap up this morning?
    STOCK realtime quote
    STOCK share rate today live
    STOCK spot price
    STOCK unit price sgd
    STOCK extended hours price
    STOCK overnight price now
    STOCK gain loss percent today
    STOCK stock value this instant
    is STOCK having a good day
    has STOCK picked up at all since lunch
    what price do you have for STOCK
    what's the best bid you can see on STOCK
    what will the screen show for STOCK if i look now
    just landed after a long flight. where's STOCK hovering
    a colleague says STOCK is at 412 now, can you verify
    stuck in a meeting, need a quick read of the STOCK price
    refresh the STOCK quote
    is STOCK unchanged on the session
    did STOCK tick up in the last hour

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
    how many STOCK shares traded so far
    STOCK average daily volume
    unusual activity in STOCK today
    is hardly anyone trading STOCK today
    i'm new and worried about getting stuck. do many STOCK shares trade each day
    does STOCK get bought and sold a lot
    is it normal for this many STOCK shares to be traded
    how much dealing has there been in STOCK
    STOCK rvol
    STOCK adtv
    STOCK vol vs 20d avg
    dollar volume STOCK
    STOCK notional traded so far
    tape thin in STOCK?
    STOCK today got people trade meh
    STOCK how many lots done already
    this counter STOCK very illiquid one is it
    wah STOCK volume so big, normal anot
    STOCK volume dry up liao ah
    total traded quantity of STOCK
    how many lakh shares of STOCK got traded today
    kindly share the volumes in STOCK counter
    may i know STOCK turnover before lunch break
    STOCK transaction amount today is how many billion
    is STOCK seeing good volumes
    has dealing in STOCK been brisk or sluggish today
    would you kindly tell me how many STOCK shares were transacted
    my old remisier always checked turnover first. what is it for STOCK
    is business in STOCK shares rather subdued this session
    i should be grateful for the customary daily turnover of STOCK
    how many pieces of STOCK was exchanged today
    STOCK have big volume or small volume
    today the quantity traded of STOCK is more than normal?
    how much is amount of trading for STOCK
    many person buy sell STOCK today?
    STOCK volume popping off or nah
    is STOCK a ghost town today volume wise
    how insane is the volume on STOCK rn
    anyone even trading STOCK lol
    STOCK volume dead?
    okay so how many million shares has STOCK done so far
    tell me the volume for STOCK and whether that's a lot
    um is trading in STOCK kind of slow today
    read me today's share turnover for STOCK please
    i asked for volume, not price. STOCK
    the bars under the chart are unreadable, how many STOCK shares traded
    just say whether STOCK volume is double the usual
    can't find the traded quantity for STOCK anywhere
    is today's STOCK volume elevated relative to its norm?
    how many shares of STOCK trade in an ordinary session?
    has trading activity in STOCK tapered off?
    what multiple of average volume has STOCK done?
    was today's STOCK move backed by volume?
    STOCK value traded today
    STOCK 30 day average volume
    STOCK abnormal volume
    STOCK cumulative session volume
    STOCK volume surge check
    has volume picked up in STOCK
    is liquidity good in STOCK
    will you check how heavily STOCK is being traded
    do you see a burst of volume in STOCK
    my group chat says STOCK turnover exploded. did it
    i trade in size. how much does STOCK turn over daily
    is participation in STOCK weak today
    how much stock has crossed the tape in STOCK
    is STOCK volume muted ahead of the holiday
    tally of STOCK shares bought and sold today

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
    how much has STOCK gained since january
    STOCK over five years
    has STOCK gone up this month
    how far has STOCK fallen this quarter
    STOCK past week
    track record of STOCK over 3 years
    has STOCK been sinking all year or only lately
    i'm afraid i missed it. how much has STOCK climbed since april
    has STOCK mostly gone up over the years
    did STOCK really halve in twelve months
    how rough was the last quarter for STOCK shares
    STOCK mtd
    STOCK qtd pct
    STOCK trailing 12m return
    STOCK 3y cagr
    STOCK yoy price move
    STOCK since cny go up how much already
    STOCK whole year never move is it
    STOCK these few months got climb anot
    STOCK from january until now lao sai how many percent
    past two years STOCK steady or not, show the return
    how much returns has STOCK given in 3 years
    STOCK has appreciated by how much since diwali
    STOCK has corrected how much in last one month
    may i know the accumulated rise of STOCK this year
    STOCK recent half year trend please
    how have STOCK shares got on over the past fortnight
    i retired in 2024. how has STOCK fared since then
    would you trace the course of STOCK over the last eighteen months
    has STOCK made up any ground since the summer
    might i see how STOCK has behaved since easter
    how was the evolution of STOCK in last 6 months
    STOCK is grow how much from begin of year
    since one year STOCK make how many percent
    how much STOCK lose of value in the autumn
    show me development of STOCK price for 2 years
    how hard has STOCK ripped this year
    has STOCK just been crabbing since may
    zoom out on STOCK, 5 years
    how rekt did STOCK get last month
    did STOCK actually 2x since 2025
    okay plot STOCK for me going back ninety days
    so over the last like six weeks what has STOCK done
    tell me the percentage STOCK gained year to date full stop
    draw the one year line for STOCK please
    not today, i said STOCK over the whole month
    has STOCK done anything at all in 4 years or is it just flat
    your chart won't load. give me the STOCK six month change
    sick of the hype, what did STOCK really return last year
    what is STOCK's cumulative return over three years?
    by what percentage has STOCK depreciated since july?
    what annualised gain has STOCK delivered?
    how did STOCK shares do in the first half?
    did STOCK end 2026 with a gain or a loss?
    STOCK historical returns
    STOCK price trajectory 12 months
    STOCK month to date gain
    STOCK calendar year return 2025
    STOCK long run price graph
    was last month any good for STOCK
    has STOCK picked up over the past few weeks
    will you work out the two year return on STOCK
    how good has the run in STOCK been since october
    i was at sea for four months. how did STOCK do in that time
    doing a school project, need the percent change in STOCK over 2026
    has STOCK rebounded over the last 10 sessions
    how steep has the slide in STOCK been since august
    how much value has STOCK wiped out this year in percent
    STOCK scorecard for the past year
    has STOCK drifted sideways this quarter
    at what rate has STOCK compounded over five years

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
    STOCK close last friday
    what was STOCK a year ago
    STOCK price on 3 march
    where did STOCK finish 2025
    how much was STOCK at the start of the year
    i forgot to write it down. what was STOCK on 9 june
    sorry, can you look back and see what STOCK cost last monday
    was STOCK really only 90 dollars in january
    what did STOCK used to cost two years back
    before the weekend, what had STOCK closed at
    STOCK settle 14 nov
    STOCK px as at 30 sep
    STOCK q3 end close
    STOCK close 5 sessions ago
    STOCK month end mark for august
    STOCK last wednesday close how much ah
    that time in april STOCK what price one
    STOCK before cny was how much hor
    day before yesterday STOCK close at what leh
    STOCK on national day eve how much sia
    what was STOCK rate as on 31 march
    STOCK was at what level two months back
    kindly revert with closing rate of STOCK dated 18 august
    may i know STOCK closing price on the day before mid autumn
    STOCK last to last friday closing
    i am updating my ledger. what did STOCK close at on 28 february
    would you recall for me the price of STOCK a fortnight ago
    what were STOCK shares fetching on new year's eve
    my solicitor needs the STOCK closing price for 7 may
    might you look up where STOCK stood last easter
    how much costed STOCK before one year
    which price had STOCK in 5 of october
    STOCK in day 20 july was how much
    before 3 weeks STOCK price is what
    what was value of STOCK at last day of june
    what was STOCK chilling at back in feb
    rewind to 1 sept, STOCK price?
    throwback, what was STOCK going for in 2025
    wtf was STOCK at on halloween
    STOCK price like 8 months ago
    what did STOCK close at on the twenty third of november
    go back to last thursday and tell me the STOCK price
    um the price of STOCK exactly one year ago today
    STOCK on march the fifth what was it
    not now, i want what STOCK was on 2 december
    i can't scrub the chart to the right day. STOCK on 16 april
    just dig out the STOCK close for 11 january
    i said the old price, STOCK ten days ago
    what was STOCK's closing price on the final session of 2026?
    at what level did STOCK wrap up last quarter?
    where was STOCK priced on the first trading day of the year?
    what was the recorded close of STOCK on 2026-06-30?
    how much did a STOCK share fetch 18 months ago?
    STOCK archived close 22 may
    STOCK price lookup by date 3 feb 2026
    STOCK end of day value 19 oct
    STOCK dated price 15/08/2026
    STOCK old price july 2025
    will you find what STOCK closed at on 6 march
    what was STOCK the day before good friday
    pick out the STOCK close for 27 september
    do you have the STOCK price from three fridays ago
    my daughter was born on 4 august. what was STOCK that day
    my shares vested on 15 november, what did STOCK close at then
    filling in a spreadsheet, need STOCK as at 31 october
    where did STOCK leave off last tuesday
    what was STOCK quoted at in mid december
    retrieve the STOCK close from 100 days ago
    what had STOCK been selling for on boxing day
    STOCK price the same day last month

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
    how far is STOCK off its peak
    STOCK low of the day
    is STOCK near its yearly bottom
    highest STOCK has been this year
    STOCK day range
    is this the lowest STOCK has ever sunk
    i'm nervous about buying the top. how near is STOCK to its high
    what's the worst price STOCK fell to this year
    has STOCK ever been higher than this
    how far down from its best is STOCK
    STOCK hod lod
    STOCK ath
    STOCK pct off highs
    STOCK ytd hi/lo
    STOCK peak to trough 1y
    fresh 52w low in STOCK?
    STOCK today highest touch how much
    STOCK this year most low go until where ah
    STOCK break new high already meh
    STOCK from the top drop how much liao
    STOCK last time peak is what price sia
    lifetime high of STOCK
    STOCK has touched what low in last one year
    kindly tell 52 weeks high low of STOCK scrip
    may i know the historical highest of STOCK
    STOCK today fluctuate between which prices
    what was the high water mark for STOCK this past year
    would you tell me the dearest STOCK has been since january
    i keep a little notebook of highs and lows. what are they for STOCK
    within what band has STOCK moved these six months
    on what date did STOCK reach its lowest ebb
    what is maximum and minimum of STOCK in one year
    STOCK most expensive price in history is how much
    how much far is STOCK from the maximum
    until where STOCK fell down at lowest in june
    which was the most small price of STOCK this month
    STOCK at ath rn?
    how deep did STOCK wick today
    what was the pico top on STOCK
    is STOCK scraping the yearly lows lol
    rock bottom price STOCK hit this year
    give me the fifty two week high and low for STOCK
    okay what's the highest STOCK got to this morning
    so where did STOCK max out last quarter
    tell me the top and bottom price for STOCK this week
    i don't need the current price, i need the STOCK yearly low
    the little range bar makes no sense. STOCK high and low please
    just tell me if STOCK set a record today
    how many times must i ask for the STOCK session high
    where does STOCK sit within its 52-week band?
    how far has STOCK retreated from its record?
    when was STOCK's most recent all-time high?
    how wide has STOCK's price span been this year?
    how much has STOCK bounced off its trough?
    STOCK min max 6 months
    STOCK record low date
    STOCK intraday peak
    STOCK distance from yearly high
    STOCK price extremes 2026
    will you show me the lowest point for STOCK since may
    pick out the highest close of STOCK this year
    how good did the STOCK price get at its peak
    do you know if STOCK took out its old high
    my uncle swears STOCK touched 500 this year. what was the actual top
    i sold in march and wonder how high STOCK went afterwards
    is STOCK nearer the top or the bottom of its yearly range
    has STOCK undercut last month's low
    what was the summit for STOCK in the past 12 months
    did STOCK surpass its previous record
    size of the pullback in STOCK from its high
    how low did STOCK trade in this session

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
    STOCK versus STOCK ytd
    has STOCK beaten the market this year
    which is bigger, STOCK or STOCK
    STOCK against STOCK on pe
    who yields more, STOCK or STOCK
    put STOCK and STOCK side by side
    which fell harder today, STOCK or STOCK
    i can't read two charts at once. did STOCK or STOCK rise more
    sorry, which one dropped less this year, STOCK or STOCK
    have STOCK and STOCK gone up by about the same
    is STOCK doing as badly as STOCK this month
    could you show STOCK beside STOCK so i can see the difference
    which got hurt more last quarter, STOCK or STOCK
    am i right that STOCK has climbed faster than STOCK
    did STOCK fall behind STOCK since june
    which held its value better in 2026, STOCK or STOCK
    STOCK/STOCK rel perf 6m
    STOCK STOCK h2h 1y
    overlay STOCK on STOCK
    STOCK minus STOCK return 3m
    comp STOCK STOCK mtd
    STOCK excess return over STOCK
    STOCK leading or trailing STOCK qtd
    sort STOCK STOCK STOCK by 1y gain
    benchmark STOCK to STOCK
    STOCK fight STOCK this year who win
    STOCK and STOCK who chiong more ah
    STOCK lose to STOCK is it, past 6 months
    STOCK or STOCK which one drop more jialat
    STOCK got catch up with STOCK anot
    kopitiam uncle say STOCK run faster than STOCK. true meh
    STOCK and STOCK same same or not this year
    last month STOCK more power or STOCK more power
    STOCK vis-a-vis STOCK in last one year
    which has given more returns, STOCK or STOCK
    kindly do a comparative of STOCK and STOCK
    as compared to STOCK how has STOCK performed
    out of STOCK and STOCK who is the topper this year
    STOCK run win STOCK or not since january
    may i know STOCK and STOCK which one rise more
    pls help to compare STOCK and STOCK recent 3 months
    STOCK has appreciated more or STOCK, tell me
    would you set STOCK alongside STOCK for the past year
    my wife holds STOCK and i hold STOCK. whose has fared better
    how has STOCK measured up to STOCK since christmas
    i should like a little table of STOCK and STOCK
    has STOCK kept pace with STOCK over the years
    which of STOCK and STOCK has been the poorer performer, please
    might i see the records of STOCK and STOCK together
    did STOCK fare any worse than STOCK in the autumn
    be so good as to weigh STOCK's return against STOCK's
    STOCK or STOCK, who is grow more in this year
    make comparation between STOCK and STOCK
    STOCK was more better than STOCK last month?
    which one go more down, STOCK or STOCK
    i want see STOCK and STOCK in same graphic
    confront STOCK with STOCK for 2 years
    between STOCK and STOCK who make more percent
    how different is result of STOCK from STOCK since march
    did STOCK smoke STOCK this year
    STOCK 1v1 STOCK past month
    who got rekt harder, STOCK or STOCK
    STOCK STOCK face off ytd
    is STOCK getting lapped by STOCK lol
    who took the bigger l last week STOCK or STOCK
    STOCK or STOCK who pumped harder since april
    has STOCK left STOCK in the dust
    tale of the tape STOCK and STOCK
    okay line up STOCK and STOCK for the last six months
    so between STOCK and uh STOCK which came out on top
    plot STOCK and STOCK on one chart please
    take STOCK and STOCK and tell me who gained the most since may
    hey how does STOCK match up with STOCK year to date
    STOCK comma STOCK comma STOCK compare them
    tell me who's in front this quarter STOCK or STOCK
    run STOCK against STOCK for the past ninety days
    i'm not asking which to buy, just which rose more, STOCK or STOCK
    both of them, STOCK and STOCK, one table
    tired of flipping between pages. STOCK next to STOCK please
    simple question, did STOCK trail STOCK or not
    you only gave me STOCK, i wanted it against STOCK
    is STOCK seriously losing to STOCK again this year
    no disclaimers, STOCK return versus STOCK return
    quit dodging, who finished 2026 higher in percent, STOCK or STOCK
    by how many points has STOCK outstripped STOCK this year?
    have STOCK and STOCK diverged since july?
    STOCK or STOCK: which delivered the larger five-year gain?
    did STOCK overtake STOCK in the second half?
    which rebounded more strongly this quarter, STOCK or STOCK?
    how wide is the performance gap between STOCK and STOCK?
    has STOCK outdone its rival STOCK over 12 months?
    STOCK STOCK return comparison chart
    STOCK relative to STOCK 2026
    STOCK STOCK matchup
    STOCK outperformance over STOCK
    STOCK STOCK STOCK league table
    STOCK STOCK winner last 30 days
    STOCK STOCK showdown 3 years
    will you compare STOCK and STOCK since february
    was STOCK's year as good as STOCK's
    pick out the bigger gainer of STOCK and STOCK
    which do you show as ahead this month, STOCK or STOCK
    in hindsight did STOCK or STOCK return more in 2025
    best and worst of STOCK STOCK STOCK over a year
    i switched from STOCK to STOCK in may. which has done more since
    we have a lunch bet on this. did STOCK edge out STOCK last week
    writing a class report, need STOCK contrasted with STOCK
    my adviser moved me into STOCK. has it bettered STOCK
    are STOCK and STOCK neck and neck this year
    did STOCK eclipse STOCK last quarter
    which weathered october better, STOCK or STOCK
    order STOCK STOCK and STOCK from strongest to weakest this year
    has STOCK closed the gap on STOCK
    who is the laggard, STOCK or STOCK
    did STOCK hold its own against STOCK
    how do the two differ on returns, STOCK and STOCK
    add STOCK to that comparison
    throw STOCK in as well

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
    explain the drop in STOCK like i am five
    explain STOCK jump today
    what spooked STOCK
    catalyst for STOCK
    STOCK is flying, what did i miss
    reason for STOCK selloff
    what is the story on STOCK today
    woke up and STOCK is deep red, what gives
    is STOCK falling alone or with the market
    who lit a fire under STOCK
    what caused STOCK to spike
    STOCK just plunged and i'm panicking, what happened
    did something bad happen to STOCK, it's all red
    i don't understand why STOCK keeps sliding
    bought my first shares yesterday. why is STOCK sinking already
    is there something scary behind the STOCK dip
    why would STOCK shoot up out of nowhere
    can someone explain what knocked STOCK down
    the results looked fine so why did STOCK tumble
    what frightened people out of STOCK today
    STOCK gap down, cause?
    driver for STOCK today
    STOCK bid up on what
    STOCK offered hard, why
    color on the STOCK move
    what's weighing on STOCK
    STOCK reversal trigger
    STOCK squeeze reason
    STOCK fading, what's the read
    STOCK moving in sympathy or own story
    STOCK why suddenly chiong
    aiyo STOCK drop until like that, what happen
    STOCK kena whack for what
    how come STOCK lao sai today
    STOCK fly so high got what thing ah
    alamak STOCK red again why leh
    STOCK simi taiji today
    went for lunch only. come back STOCK longkang already, why
    kenapa STOCK jatuh so teruk
    why STOCK is falling like anything
    what is the reason behind STOCK zooming today
    STOCK has cracked badly, what is the matter
    kindly explain why STOCK is under pressure
    why STOCK is not going up when market is up
    STOCK suddenly dive in the afternoon, what is the cause
    may i know why STOCK rise so crazy today
    STOCK big drop is because of what
    what for STOCK is tanking yaar
    could you shed some light on the slump in STOCK
    whatever has happened to STOCK this morning
    i noticed STOCK has taken rather a knock. do we know why
    what has prompted the sudden enthusiasm for STOCK
    i have held STOCK for twenty years. what has unsettled it today
    might there be an explanation for STOCK's sharp rise
    what lies behind the softness in STOCK, please
    would you put me in the picture regarding STOCK today
    what has buoyed STOCK this week
    for which reason STOCK go down
    why STOCK is so much decrease today
    what is motive of STOCK rising
    STOCK fall very strong, what is problem
    what passed with STOCK this morning
    because of what STOCK become cheap today
    please explain me why STOCK jumped
    STOCK why it make big movement
    from where comes this drop of STOCK
    wtf is STOCK doing, why
    bruh who nuked STOCK
    why is STOCK drilling
    STOCK going parabolic for what
    why did STOCK just get rugged
    eli5 the STOCK faceplant
    what's the tea on STOCK today
    STOCK fell off a cliff lmao what did they do
    ootl, why's STOCK sending it
    so i just saw STOCK nosedive and i'm wondering what that's about
    hey walk me through what's happening with STOCK today
    okay why on earth is STOCK soaring
    um STOCK is way down any clue what set it off
    talk me through the STOCK swing this afternoon
    tell me what sparked the run in STOCK question mark
    break down today's action in STOCK for me
    what's all the fuss about with STOCK
    why the hell is STOCK cratering again
    everything is green except STOCK. why
    what is it this time with STOCK
    i can see it's down, i'm asking why STOCK is down
    STOCK drops the second i buy, what's the excuse today
    make the STOCK selloff make sense
    seriously what broke at STOCK
    fed up with STOCK, what's to blame for this dive
    why did STOCK fall despite good news?
    what triggered the late-session reversal in STOCK?
    what factors contributed to STOCK's decline today?
    is the STOCK rally tied to a headline?
    what is fuelling the surge in STOCK?
    why is STOCK bucking the wider market?
    is the drop in STOCK due to going ex-dividend?
    what led to STOCK opening sharply lower?
    STOCK plunge reason today
    STOCK rally explained
    STOCK sudden fall cause
    STOCK skyrocketing why
    STOCK crash explanation
    STOCK rout background
    STOCK price jump context
    STOCK slump culprit
    will you explain what hit STOCK
    why has STOCK picked up all of a sudden
    is there a good reason for STOCK being down 6%
    do you know what lifted STOCK
    why are investors piling into STOCK today
    my price alert went off three times. what's rattling STOCK
    dad just phoned in a state about STOCK. what's the commotion
    did tariffs have anything to do with STOCK sagging
    what took the wind out of STOCK
    what is the market reacting to in STOCK
    why is STOCK being punished
    what gave STOCK that boost
    what's the backstory to STOCK wobbling today
    why are holders fleeing STOCK
    my STOCK is all red, did something happen
    something bad happen to STOCK
    daily brief on STOCK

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
    latest stories from hong kong
    any STOCK articles today
    top market news
    has anything worrying been published about STOCK
    i don't follow the press much. any STOCK stories i missed
    is there something i can read about STOCK from this week
    has STOCK been mentioned in any reports lately
    any scary headlines about the companies i own
    STOCK newsflow
    STOCK wires last 24h
    STOCK overnight headlines
    news feed hk
    anything crossing on STOCK
    STOCK pr today
    STOCK got come out in newspaper anot
    sg market got what news ah
    eh any fresh story on STOCK
    my counters got any news or not
    STOCK latest khabar
    any news is there on STOCK
    kindly share today's business bulletins
    what all news has come for STOCK
    may i have the recent press release of STOCK
    any hong kong finance news this morning pls
    what do the financial pages have on STOCK today
    my newspaper was not delivered. what are the business headlines
    would you gather any recent clippings on STOCK
    have the journalists had anything to say about STOCK
    i should like to hear the morning's news items
    there is some new notice about STOCK in the media?
    give me last news of STOCK
    what write the newspapers about STOCK
    have any informations in press for STOCK today
    i want read articles of the us market
    drop the STOCK headlines
    any juicy STOCK stories
    STOCK news dump pls
    what's the media yapping about STOCK
    hit me with today's market headlines
    read me the three newest stories about STOCK
    hey has anything come out on STOCK since friday
    okay scan the news for anything on my holdings
    um what's making headlines in singapore
    these stories are stale, anything newer on STOCK
    no analysis, only the STOCK headlines
    the news tab is blank. what's been published on STOCK
    skip the price and show me STOCK coverage
    what are the most recent news reports on STOCK?
    has the media covered STOCK in the past week?
    which stories are leading the financial news today?
    are there any reports of a STOCK takeover?
    what was the last headline to mention STOCK?
    STOCK press coverage
    STOCK news digest
    STOCK newsflash
    STOCK merger headlines
    wall street front page stories
    will you pull the newest articles on STOCK
    did the press pick up anything on STOCK
    got any good reads on STOCK from today
    have you heard any news about STOCK
    i caught the end of something on the radio about STOCK. find the story
    been offline all weekend, any STOCK headlines
    any write-ups on STOCK's layoffs
    has a story broken on STOCK
    headline roundup for the names i follow
    anything hot off the press on STOCK
    what are reporters writing on STOCK today
