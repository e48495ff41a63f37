key_figures:
  reading: key figures
  offer: What are the key figures of STOCK?
  instrument: needed
  examples: |
    STOCK pe
    STOCK pe ratio
    what is the p/e of STOCK
    price to earnings for STOCK
    what multiple does STOCK trade on
    how many times earnings is STOCK
    STOCK earnings multiple
    STOCK market cap
    what is the market capitalisation of STOCK
    market value of STOCK
    how big is STOCK
    how large a company is STOCK
    how much is STOCK worth as a company
    what is the whole of STOCK valued at
    STOCK valuation
    STOCK eps
    earnings per share of STOCK
    what is STOCK's earnings per share
    how much does STOCK earn per share
    is STOCK profitable
    how many shares does STOCK have outstanding
    STOCK shares outstanding
    STOCK share count
    number of STOCK shares in issue
    STOCK key figures
    key stats for STOCK
    STOCK fundamentals
    STOCK ratios
    give me the numbers on STOCK
    basic metrics for STOCK
    STOCK pe how much ah
    STOCK mkt cap
    STOCK pe and eps
    which has the higher pe STOCK or STOCK
    which is bigger STOCK or STOCK
    compare the pe of STOCK and STOCK
    STOCK vs STOCK market cap
    is STOCK larger than STOCK by market value
    which is cheaper on earnings STOCK or STOCK
    is STOCK a trillion dollar company
    kindly state the trailing price earnings ratio of STOCK
    STOCK fundementals
    what is the pe
    what is the market cap
    financial snapshot of STOCK
    STOCK statistics
    profit per share at STOCK
    is STOCK a large cap
    what pe is STOCK trading at
    size of STOCK
    how much is STOCK worth in total
    what's STOCK's mkt cap
    eps for STOCK
    how expensive is STOCK relative to earnings
    key stats on STOCK
    is STOCK bigger than STOCK
    what's the earnings multiple here
    what's STOCK valued at
    total value of STOCK as a company
    does STOCK make money
    what does STOCK earn a share
    how large is STOCK
    is STOCK's pe high
    whose pe is lower, STOCK or STOCK
    market value
    what's its eps
    price earnings ratio of STOCK
    STOCK, only the main stats
    main figures for STOCK
    STOCK vitals and stats

technicals:
  reading: indicators
  offer: What do the indicators show for STOCK?
  instrument: needed
  examples: |
    STOCK rsi
    what is the rsi of STOCK
    rsi on STOCK right now
    14 day rsi for STOCK
    relative strength index STOCK
    is STOCK oversold
    is STOCK overbought or oversold
    does STOCK look overbought
    STOCK oversold already or not
    is STOCK overextended
    is the rsi of STOCK above 70
    STOCK moving average
    STOCK 50 day moving average
    what is the 200-day average of STOCK
    STOCK 20 day sma
    STOCK ma50
    STOCK 200 dma
    STOCK 12 day ema
    exponential moving average for STOCK
    is STOCK above its 200 day
    is STOCK trading below its 50 day moving average
    where is STOCK against its moving averages
    has STOCK had a golden cross
    death cross on STOCK
    average closing price of STOCK over 20 days
    STOCK macd
    what does the macd say for STOCK
    is the STOCK macd bullish
    has the macd crossed on STOCK
    macd signal line STOCK
    STOCK macd histogram
    STOCK bollinger bands
    is STOCK near its upper band
    STOCK technicals
    technical analysis of STOCK
    technical indicators for STOCK
    what do the indicators show for STOCK
    how does STOCK look technically
    STOCK momentum
    is STOCK in an uptrend
    ta on STOCK
    kindly report the momentum oscillators for STOCK
    STOCK moveing avrage
    which has the higher rsi STOCK or STOCK
    how volatile is STOCK
    STOCK volatility
    how much does STOCK swing in a normal day
    is STOCK more volatile than STOCK
    historical volatility of STOCK
    how jumpy is STOCK
    what does the rsi of STOCK mean
    how do i read STOCK's rsi
    is STOCK oversold yet
    where's the 200 day on STOCK
    is STOCK above its 50dma
    STOCK rsi reading
    what's the momentum on STOCK like
    has STOCK's macd turned
    is STOCK stretched on the technicals
    moving averages for STOCK
    STOCK 20 day average
    is STOCK overheated on rsi
    macd signal for STOCK
    technical picture for STOCK
    is STOCK under its 200 day
    rsi
    has STOCK had a death cross
    how volatile has STOCK been
    what do the charts say about STOCK
    a video said STOCK is oversold, is that what the indicator shows
    does the indicator really say that STOCK is overbought

earnings_next:
  reading: next earnings date
  offer: When are the next earnings of STOCK?
  instrument: needed
  without: earnings_calendar
  family: earnings
  examples: |
    STOCK earnings
    STOCK earnings date
    STOCK next earnings
    when are STOCK earnings
    when is the next earnings report for STOCK
    when will STOCK report
    when is STOCK reporting
    when does STOCK announce results
    when will STOCK release its quarterly results
    what date are STOCK results
    what day does STOCK report
    STOCK results when ah
    STOCK when announce result
    STOCK er date
    next report from STOCK
    how many days until STOCK earnings
    how long till STOCK reports
    is STOCK reporting this week
    does STOCK report next week
    does STOCK have earnings coming up
    are STOCK earnings soon
    upcoming earnings for STOCK
    STOCK earnings call date
    when is the STOCK q4 report
    when do STOCK numbers come out
    when are results due from STOCK
    on what date is STOCK scheduled to publish its financial results
    STOCK earnigs date
    will STOCK report this month
    has STOCK set a date for earnings
    when do we hear from STOCK on the quarter
    next results day STOCK
    STOCK reporting date
    is STOCK earnings tomorrow
    who reports first STOCK or STOCK
    when is the next one
    countdown to STOCK earnings
    when is earnings
    when should i expect STOCK results
    when is STOCK expected to report
    STOCK quarterly report when
    what is the next earnings date of STOCK
    any earnings ahead for STOCK
    when is STOCK's next quarter out
    has STOCK reported yet
    when STOCK earnings come out
    date of the coming STOCK results announcement
    STOCK earnings schedule
    is there an earnings release for STOCK before 1 March
    when do STOCK post earnings
    when's STOCK's next print
    STOCK results when
    is STOCK reporting soon
    what date are STOCK's q1 numbers out
    er date STOCK
    next report
    when are STOCK's results due
    has STOCK got earnings coming
    how soon does STOCK report
    STOCK q1 date
    when will STOCK announce results
    is there an earnings date for STOCK
    when's the next quarterly update from STOCK

earnings_moves:
  reading: moves after earnings
  offer: How has STOCK moved after earnings?
  instrument: needed
  family: earnings
  examples: |
    how did STOCK move after earnings
    how did STOCK react to its last earnings
    how did STOCK do after the last report
    what happened to STOCK after its last results
    what did STOCK do on earnings last quarter
    STOCK earnings move
    STOCK earnings reaction
    STOCK post earnings move
    STOCK past earnings moves
    STOCK earnings history
    how much does STOCK usually move on earnings
    average earnings move for STOCK
    typical swing in STOCK after results
    does STOCK usually go up after earnings
    does STOCK tend to drop on results
    did STOCK fall after earnings
    did STOCK jump on its last report
    how big was the last earnings move in STOCK
    biggest earnings move for STOCK
    how volatile is STOCK around earnings
    STOCK last results up or down
    last time STOCK result come out drop how much
    when did STOCK last report
    when were the previous STOCK earnings
    STOCK last earnings
    what was the reaction last time
    what happened last time
    and the previous report
    how did the stock take it last time
    how much did it swing the time before
    how has STOCK traded after its past four reports
    show the earnings day moves of STOCK
    kindly summarise the historical price response of STOCK to results
    STOCK earnigns reaction
    how did the market take STOCK's results
    did STOCK gap on earnings
    what is the usual results day move in STOCK
    STOCK move on the previous earnings
    how often does STOCK rise after reporting
    worst earnings drop for STOCK
    was the last STOCK report well received
    percent change in STOCK following earnings
    how did STOCK shares respond to the October report
    STOCK after earnings
    record of STOCK on earnings days
    how much did STOCK tank after the last earnings
    does STOCK move much on results
    STOCK price reaction to results
    how were STOCK's last earnings
    how did STOCK go last earnings season
    how does STOCK usually react to earnings
    did STOCK rise after its last results
    average earnings swing STOCK
    how wild is STOCK on earnings day
    STOCK's last four earnings reactions
    what did STOCK do the day after it last reported
    does STOCK usually go up on results
    how big are STOCK's earnings moves
    how did the market react to STOCK's last quarter
    STOCK earnings track record
    and how did the stock take the last one
    how did the shares take the previous report
    how was the previous one received by the market
    how did STOCK take its last results

earnings_calendar:
  reading: coming earnings
  offer: Which companies report earnings soon?
  with: earnings_next
  family: earnings
  examples: |
    earnings calendar
    upcoming earnings
    who reports this week
    who reports earnings next week
    who is reporting tomorrow
    which companies report soon
    any earnings today
    any earnings coming up
    what earnings are due this month
    which stocks have results next month
    earnings this week
    next earnings in the us
    hk results calendar
    which singapore companies announce results soon
    do any of my stocks report soon
    which of my holdings have earnings coming
    when do my stocks report
    earnings dates for my portfolio
    are any of my positions reporting this month
    which of my stocks reports next
    my stocks got earnings soon or not
    upcoming results for what i own
    earnings for my watchlist
    who is next to report
    list the coming earnings dates
    what is on the earnings schedule
    any big reports ahead
    whose results are due
    kindly list forthcoming results announcements
    earnigs calender
    is anyone reporting on Friday
    which companies have earnings in the next 30 days
    what reports should i watch for
    anything i hold reporting next week
    next results among my shares
    who has earnings on 28 January
    show results dates
    when is the next earnings in my portfolio
    companies reporting before the end of the month
    what earnings are ahead
    who announces next
    any results out this week in hong kong
    do i have earnings risk this week
    schedule of quarterly reports
    which names report in February
    reporting dates for my investments
    who else is reporting
    are there earnings tomorrow
    coming up in earnings
    this week who announce results ah
    who's got results next week
    any of my holdings reporting soon
    what earnings are on deck

filings:
  reading: filings
  offer: What has STOCK filed lately?
  instrument: needed
  examples: |
    STOCK filings
    latest filing from STOCK
    recent filings for STOCK
    what has STOCK filed
    has STOCK filed anything lately
    any new sec filings by STOCK
    STOCK 10-K
    STOCK 10-Q
    any 8-K from STOCK
    when did STOCK file its last 10-Q
    when was the STOCK annual report filed
    STOCK annual report
    show me the latest quarterly filing of STOCK
    STOCK regulatory filings
    STOCK exchange announcements
    company announcements from STOCK
    any disclosures from STOCK
    what did STOCK disclose this month
    what was in the last STOCK filing
    summarise the newest filing by STOCK
    STOCK got file anything or not
    STOCK sgx announcement
    hkex filings for STOCK
    STOCK interim report
    official documents from STOCK
    kindly list the statutory submissions of STOCK
    STOCK fillings
    what forms has STOCK submitted
    did STOCK file this week
    most recent document STOCK lodged
    STOCK proxy statement
    what did STOCK tell the sec
    date of the last STOCK filing
    list STOCK's filings
    is there a new 10k for STOCK
    STOCK sec docs
    what paperwork has STOCK put out
    STOCK circulars
    has STOCK published its annual report
    pull up filings on STOCK
    last thing STOCK filed
    anything filed by STOCK since October
    STOCK edgar
    what reports has STOCK lodged with the exchange
    any filings
    STOCK current report
    newest regulatory disclosure for STOCK
    did STOCK put out an 8k
    STOCK filing history
    where is the STOCK 10q
    latest 10-q STOCK
    has STOCK lodged anything with the sec
    STOCK announcements on hkex
    new disclosures from STOCK
    newest STOCK sec document

dividends:
  reading: dividends
  offer: Does STOCK pay a dividend?
  instrument: needed
  examples: |
    STOCK dividend
    STOCK dividend yield
    STOCK yield
    does STOCK pay a dividend
    does STOCK pay dividends
    how much dividend does STOCK pay
    what is the dividend on STOCK
    what does STOCK yield
    dividend per share for STOCK
    annual dividend of STOCK
    when is the next STOCK dividend
    when does STOCK pay its dividend
    when does STOCK go ex dividend
    STOCK ex date
    STOCK ex-div date
    STOCK xd when
    STOCK dividend pay date
    what was the last dividend from STOCK
    STOCK dividend history
    how much did STOCK pay out last year
    STOCK payout
    STOCK distribution per unit
    STOCK got dividend or not
    STOCK dividend how much ah
    is STOCK a dividend stock
    any dividend coming from STOCK
    how much will the next STOCK dividend be
    when will STOCK pay out
    by when must i own STOCK to get the dividend
    how much dividend will i get from STOCK
    what will my STOCK shares pay me in dividends
    when do i get my STOCK dividend
    which yields more STOCK or STOCK
    compare the dividend yield of STOCK and STOCK
    kindly advise the declared distribution of STOCK
    STOCK divident
    how often does STOCK pay
    what income does STOCK give
    has STOCK declared a dividend
    what is the yield
    what is the dividend
    STOCK div
    what percent does STOCK pay shareholders
    upcoming payout for STOCK
    latest distribution by STOCK
    did STOCK pay a dividend in November
    how big is the STOCK dividend
    has STOCK had a stock split
    when did STOCK split
    is STOCK going to split
    any corporate actions on STOCK
    how much does STOCK pay out
    does STOCK give dividends
    when's STOCK paying its next dividend
    last day to buy STOCK for the dividend
    what income does STOCK pay
    does STOCK pay anything to shareholders
    what's the payout on STOCK
    when do i get the STOCK dividend
    next ex date for STOCK
    how much dividend per lot of STOCK
    yield
    does STOCK distribute
    when is STOCK's dividend paid
    STOCK dpu
    and when is it paid
    when does STOCK actually pay it
    and when is the payment date

listing:
  reading: about the listing
  offer: Tell me about STOCK
  instrument: needed
  examples: |
    tell me about STOCK
    what is STOCK
    who is STOCK
    what does STOCK do
    what business is STOCK in
    what kind of company is STOCK
    what sector is STOCK in
    STOCK industry
    STOCK company profile
    describe STOCK
    info on STOCK
    overview of STOCK
    what company is STOCK
    what is the ticker for STOCK
    STOCK stock code
    symbol of STOCK
    where is STOCK listed
    which exchange is STOCK on
    what market does STOCK trade in
    what currency does STOCK trade in
    is STOCK an etf
    is STOCK a stock or a fund
    can i trade STOCK here
    can i buy STOCK on this app
    is STOCK available
    do you offer STOCK
    can i buy fractions of STOCK
    is STOCK fractionable
    does STOCK support fractional shares
    can i buy half a share of STOCK
    STOCK can buy fractional or not
    is STOCK eligible for autoinvest
    can i autoinvest in STOCK
    can i set up a recurring buy for STOCK
    is STOCK halted
    is STOCK suspended
    is trading in STOCK stopped
    has STOCK been delisted
    when is the last trading day of STOCK
    when does STOCK stop trading for good
    when does STOCK list
    STOCK listing date
    when is the grey market for STOCK
    is STOCK in the grey market
    STOCK is what company ah
    kindly outline the activities of STOCK
    background on STOCK
    details of STOCK
    what is the full name of STOCK
    is STOCK tradable
    is STOCK a fund or a stock
    can i get a fraction of STOCK
    whats the ticker for STOCK
    what line of business is STOCK in
    is STOCK eligible for auto invest
    is STOCK on STOCK or hkex
    what currency is STOCK priced in
    can STOCK be bought fractionally
    is there a halt on STOCK
    why can't STOCK trade
    what's STOCK
    which sector does STOCK belong to
    can i set auto invest for STOCK
    STOCK falls under what sector
    STOCK comes under which industry
    STOCK is classified as what
    which category does STOCK fall in
    STOCK is grouped under which sector
