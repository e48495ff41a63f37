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
    STOCK market value
    key stats STOCK
    does STOCK make a profit per share
    why is no pe shown for STOCK
    does STOCK actually make money
    i just learned what pe means. what is it for STOCK
    is STOCK a tiny company or a huge one
    sorry, is STOCK earning anything or losing money
    what are the basic numbers a beginner looks at for STOCK
    is STOCK loss making, i'm a bit worried
    how many years of earnings does the STOCK price equal
    what do all the STOCK shares add up to
    the eps for STOCK has a minus sign, is that right
    does STOCK count as a small cap
    STOCK ttm pe
    STOCK mcap
    STOCK trailing eps
    STOCK shs out
    STOCK p/e, cap, eps
    STOCK tear sheet
    STOCK multiple now
    STOCK cap in bn
    STOCK pe how many times ah
    STOCK company got earn money anot
    STOCK whole company worth how much sia
    STOCK one share earn how many cents
    STOCK big cap or small cap one
    STOCK total got how many shares leh
    STOCK and STOCK whose pe more low
    my kaki say STOCK pe only 8. real or not
    STOCK untung per share berapa
    kindly share fundamentals of STOCK scrip
    STOCK market cap is how many crores
    what is the pe multiple STOCK is commanding
    STOCK is midcap or largecap
    is STOCK a profit making company
    may i know the issued shares of STOCK
    STOCK market value is how many hundred million
    pls advise STOCK pe ratio, thx
    STOCK is having what eps
    would you kindly give me the capitalisation of STOCK
    on what multiple of profits do STOCK shares stand
    i was an accountant for forty years. let me see STOCK's per share earnings
    how sizeable a concern is STOCK these days
    might i have the principal ratios for STOCK
    how many STOCK shares are there in existence
    what value does the market place on the whole of STOCK
    is STOCK in the black on a per share basis
    i should like the vital statistics of STOCK
    how much is capitalization of STOCK
    STOCK is how much big company
    what is benefit per share of STOCK
    STOCK company is gaining money or losing
    how many shares exist of STOCK in total
    give me fundamental datas of STOCK
    which is the ratio price earning for STOCK
    who is more big company, STOCK or STOCK
    is STOCK in the trillion club
    how nosebleed is the STOCK pe
    STOCK stat sheet pls
    does STOCK even turn a profit lol
    how chonky is STOCK's market cap
    STOCK pe triple digits fr?
    gimme STOCK fundies
    is STOCK a megacap or what
    what's the p e ratio on STOCK
    okay tell me the e p s for STOCK
    how many billions is STOCK worth altogether
    read out the headline ratios for STOCK
    so price divided by earnings for STOCK what's that come to
    hey what's the market capitalization for STOCK right now
    run through the core stats on STOCK
    um how much profit per share does STOCK make
    not the share price, the value of the entire STOCK company
    the pe box for STOCK shows a dash. what is it
    just the STOCK multiple, spare me the lecture
    i know what eps is, give me STOCK's
    why must i dig for STOCK's market cap
    three sites give three different pe numbers for STOCK. what's yours
    enough charts, show STOCK fundamentals
    one number please, STOCK shares outstanding
    what is STOCK's trailing twelve-month eps?
    how much do investors pay per dollar of STOCK earnings?
    is STOCK's market capitalisation above $100 billion?
    does STOCK have positive earnings?
    is STOCK more valuable than STOCK as a company?
    does STOCK trade at a richer multiple than STOCK?
    what is the total equity market value of STOCK?
    into how many shares is STOCK divided?
    STOCK valuation metrics
    STOCK pe ttm today
    STOCK outstanding share total
    STOCK fundamental data
    STOCK company size usd
    STOCK STOCK eps side by side
    STOCK key ratios table
    STOCK quick stats
    will you look up the pe on STOCK
    pick out the main metrics for STOCK
    what eps do you have on file for STOCK
    a good summary of STOCK's ratios please
    my investing club meets tonight. i need STOCK's pe and market cap
    homework asks for STOCK's earnings per share
    i'm building a valuation sheet, share count for STOCK please
    a podcast called STOCK a giant. how big is it in dollars
    is STOCK under 20 times earnings
    has STOCK got a single digit pe
    who earns more per share, STOCK or STOCK
    does STOCK dwarf STOCK in market value
    is STOCK unprofitable at the moment
    what's STOCK capitalised at
    STOCK by the numbers
    how steep is the earnings multiple on STOCK
    what pe does today's price put STOCK on
    is STOCK a heavyweight or a minnow by market value
    at how many times earnings does STOCK sell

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
    STOCK macd signal
    STOCK 50 day average
    someone said STOCK is below its average line. is it
    does STOCK bounce around a lot, i get anxious
    what is that rsi number saying about STOCK
    is STOCK a calm stock or a wild one day to day
    the two lines on the STOCK macd just touched, what's the reading
    STOCK rsi14
    STOCK 50/200 cross status
    STOCK bb width
    STOCK realised vol 30d
    STOCK dist from 200sma
    STOCK ema26
    STOCK rsi how much now ah
    STOCK cut below 50 day line already anot
    STOCK macd got cross up meh
    STOCK very choppy one is it
    STOCK indicator all say what leh
    STOCK is in overbought zone or what
    kindly share technical parameters of STOCK
    is STOCK sustaining above 200 dma
    may i know STOCK 20 days line is at where
    STOCK has touched bollinger bottom or not
    would you tell me whether STOCK lies above its long term average
    i attended a charting seminar. what is the relative strength reading on STOCK
    how erratic are STOCK's daily movements as a rule
    has the shorter average on STOCK passed the longer one
    might i have the oscillator readings for STOCK
    how much is mobile average of STOCK 50 days
    STOCK is too much bought according rsi?
    what say the technical indicator of STOCK
    STOCK have big volatility or small
    STOCK tendency by moving average is up or down
    is STOCK rsi maxed out rn
    what are the squiggly lines saying on STOCK
    STOCK lost the 200 day?
    how much of a rollercoaster is STOCK
    STOCK macd flipped green yet
    what's the r s i on STOCK
    give me the fifty day and two hundred day for STOCK
    okay is the mac d positive on STOCK
    so is STOCK hugging its lower band or what
    the indicator panel won't open. STOCK rsi please
    don't predict anything, just read me STOCK's macd
    i know what a moving average is, where is STOCK's
    is STOCK technically in a downtrend or not
    what is the annualised standard deviation of STOCK?
    are STOCK's bollinger bands narrowing?
    has STOCK reclaimed its 50-day average?
    is STOCK's rsi in neutral territory?
    is momentum in STOCK fading according to macd?
    STOCK sma crossover
    STOCK overbought signal
    STOCK daily indicator readout
    STOCK bollinger squeeze
    STOCK trend gauge
    has momentum picked up on the STOCK indicators
    will you calculate the 100 day average of STOCK
    do you show STOCK as oversold
    is STOCK a good way above its 200 day line
    my system only trades under rsi 30. is STOCK there
    i swing trade and need the upper and lower bands on STOCK
    which whipsaws more, STOCK or STOCK
    is the 50 day on STOCK sloping up
    how turbulent has STOCK been day to day
    is STOCK's macd under the zero line
    has STOCK cooled off on the rsi
    is the macd on STOCK bullish or bearish now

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
    when are STOCK results out
    how many days until STOCK reports
    next quarterly numbers from STOCK
    i don't want to be caught off guard. when does STOCK report
    when do we find out how much STOCK made this quarter
    is the STOCK results thing happening soon
    have i missed STOCK earnings or are they still to come
    when does STOCK tell everyone its profits
    STOCK er when
    STOCK reports bmo or amc
    days to STOCK print
    STOCK fy results date
    STOCK next q release
    STOCK earnings before the 19 march expiry?
    STOCK result which day come out ah
    STOCK report card when leh
    STOCK still got how long to results
    STOCK this month announce result anot
    bila STOCK next quarter result
    when are STOCK q3 numbers getting declared
    kindly intimate the result date of STOCK
    STOCK results are on which date
    may i know when STOCK will announce interim results
    STOCK annual result is which day pls
    when might we expect the half year figures from STOCK
    i like to mark my diary. what day are STOCK's results
    are STOCK's full year results imminent
    would you remind me when STOCK next presents its accounts
    how many weeks remain before STOCK reports, please
    in which day STOCK publish the results
    when is coming next earning of STOCK
    how much time is missing for STOCK earnings
    STOCK will say quarter result when
    what date have STOCK for the trimester report
    wen STOCK earnings
    when do STOCK numbers drop
    STOCK earnings tonight or nah
    how many sleeps till STOCK reports
    eta on STOCK earnings
    hey when's STOCK slated to report
    okay so what day does STOCK come out with earnings
    tell me when STOCK is up next for results
    is STOCK due to report before the end of february question mark
    just the date, STOCK earnings
    every site shows a different day. when does STOCK actually report
    not the last one, the upcoming STOCK results
    how much longer do i wait for STOCK's quarter
    when is STOCK's next earnings release scheduled?
    has STOCK confirmed its reporting day?
    does STOCK report before or after the bell?
    in which month do STOCK's next results fall?
    when does STOCK unveil fourth-quarter figures?
    STOCK upcoming results day
    STOCK q2 earnings timing
    STOCK earnings countdown days
    STOCK results announcement 2027
    STOCK forthcoming quarterly date
    will STOCK have reported by 10 may
    which day did STOCK pick for its results
    do you know when STOCK's earnings land
    good to know in advance, when's STOCK reporting
    i'm travelling from the 12th. do STOCK earnings fall that week
    my call expires friday, does STOCK report before then
    are STOCK results around the corner
    what date is pencilled in for STOCK earnings
    how far away is STOCK's next quarterly release
    when is it STOCK's turn this earnings season
    is STOCK's quarterly report looming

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
    how much does STOCK swing on results
    STOCK reaction to its last report
    typical post earnings move STOCK
    does STOCK usually rise after reporting
    does STOCK normally crash when results come out
    first time holding through earnings. how much has STOCK moved on them before
    was it scary the last time STOCK reported
    is a 7% drop after results normal for STOCK
    has STOCK ever plunged on a report
    STOCK avg abs er move
    STOCK last 8 prints reaction
    STOCK post er gap history
    STOCK t+1 after results
    STOCK er up/down count
    STOCK median earnings gap
    STOCK every time result sure drop one is it
    last round STOCK announce result got chiong anot
    STOCK after result usually how ah
    previous quarter report STOCK kena whack how much
    STOCK result day normally swing big or small
    how STOCK behaved post results last time
    STOCK generally falls after quarterly numbers or what
    kindly share result day movement of STOCK for past quarters
    after last interim result STOCK rise or drop
    may i know STOCK reaction on previous result announcements
    how have STOCK shares tended to greet the results
    i seem to recall STOCK tumbling after its figures. did it
    were investors pleased the last time STOCK reported, going by the price
    has results day customarily been kind to STOCK
    would you list how STOCK fared following each report
    after the last results STOCK went up or went down
    how STOCK is reacting normally to the earnings
    how much moved STOCK when published the quarter
    in the past STOCK fall after report how many times
    what made the price of STOCK next day of results
    does STOCK always dump on earnings lol
    how hard did STOCK rip last er
    is STOCK usually a sell the news name on earnings
    did STOCK get nuked last print
    craziest STOCK earnings candle
    so the last time STOCK reported what did the shares do
    tell me how STOCK traded the morning after earnings
    okay on average how far does STOCK jump or drop on results
    um did STOCK pop or flop on its previous report
    not a prediction, just how STOCK moved on past earnings
    i asked for the reaction to STOCK's results, not the date
    feels like STOCK sinks on every single report. does it
    just list STOCK's old earnings day swings
    how large is STOCK's historical earnings-day move?
    how many of STOCK's last four reports sent the shares up?
    what was STOCK's sharpest post-results rally?
    is there a pattern in how STOCK trades after reporting?
    did STOCK sell off after its q2 release?
    STOCK earnings aftermath
    STOCK results day percent history
    STOCK earnings reaction table
    STOCK prior quarter report price impact
    STOCK historical er swings
    will you show how STOCK moved on earlier results
    was the last earnings day a good one for STOCK shares
    did STOCK pick up after it last reported
    do you have STOCK's past post-earnings returns
    i'm pricing a straddle. what has STOCK done on previous reports
    i was away for the last STOCK results, how did the price respond
    how violent have STOCK's earnings reactions been
    what was the fallout in the shares from STOCK's last quarter
    did the market shrug off STOCK's previous results
    how choppy was STOCK the session after its last release
    did STOCK get rewarded or punished for its previous quarter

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
    do any of my holdings report soon
    results due in hong kong
    earnings next week
    are any of the companies i bought about to report
    i hate surprises. which of my shares have results soon
    is there a list of who announces profits when
    which companies tell their results in the coming days
    is anything i own due to report, i'm new to this
    er lineup this wk
    prints tomorrow
    earnings docket next 5 days
    my book, upcoming reports
    who's after the bell today
    us reporters thursday
    next week which counter got result ah
    my counters who report first leh
    sg side any results coming anot
    tomorrow got company announce earnings meh
    this month who and who reporting
    which all companies are declaring results this week
    kindly share the result calendar for my holdings
    today whose results are there
    may i know which hk companies announce interim results soon
    any blue chips result in coming week pls
    which firms are to present their figures in the next fortnight
    i keep a wall calendar. when do my companies report
    would you draw up a timetable of forthcoming results
    are there any results of note before easter
    whose accounts are expected on monday, please
    which companies publish results in next days
    i want agenda of the earnings
    who will make report this week from my stocks
    there are some earnings for tomorrow?
    give me dates of results for all my actions
    who's dropping earnings this week
    any of my bags reporting soon
    earnings szn lineup pls
    what's on tap for earnings
    who's up next for er
    okay run through who's reporting over the next two weeks
    hey do any of the stocks i follow have earnings on wednesday
    read out the upcoming results dates
    so who's slated to report between now and friday
    i got blindsided last quarter. list every earnings date for my positions
    not one company, all the upcoming reports
    i'm not checking them one by one, who reports this month
    just show the results timetable
    which companies are scheduled to release earnings next week?
    what does the reporting calendar look like for april?
    which listed firms have yet to report this season?
    are any banks reporting in the coming fortnight?
    who kicks off earnings season?
    earnings diary singapore
    q1 reporting season dates
    results roster hk march
    portfolio earnings timeline
    week ahead earnings
    who will report on tuesday
    will any of my holdings announce results before june
    pick out the earnings due this week
    do you have a good list of coming results
    i'm on leave next week. any of my stocks reporting then
    planning my trades, which reports land in the next 10 days
    is it a busy week for results
    what's in the pipeline for earnings
    which starred stocks have results approaching
    who opens their books this week
    whose turn is it to report tomorrow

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
    latest STOCK 10k
    most recent 8k from STOCK
    has STOCK sent any official forms to the regulator
    my course says read the annual report first. where is STOCK's
    is there an official document from STOCK i can look at
    i got an alert about a STOCK filing, what was it
    what's that 8-k thing STOCK just put in
    STOCK 20-f
    STOCK 6-k latest
    STOCK def 14a
    STOCK 8k feed
    STOCK filed today?
    STOCK s-3 or prospectus on file
    STOCK got post anything on sgxnet anot
    STOCK annual report out already ah
    STOCK submit what to the exchange leh
    eh STOCK new circular say what
    STOCK got lodge any document meh
    what all has STOCK filed with the exchange
    kindly share latest exchange intimation by STOCK
    any corporate disclosure is there from STOCK
    may i have STOCK latest announcements and notices
    STOCK issue any voluntary announcement on the exchange pls
    they no longer post me the annual report. has STOCK filed it
    would you find the most recent circular to STOCK shareholders
    has STOCK notified the exchange of anything lately
    i should like to peruse STOCK's statutory reports
    what has STOCK formally submitted since june, please
    which documents STOCK sended to sec
    i search the official report of STOCK
    STOCK has deposit some new filing?
    where is last declaration of STOCK to regulator
    when STOCK presented the form 10-q
    did STOCK drop a new 8k
    tldr the latest STOCK filing
    any sneaky friday filings from STOCK
    STOCK sec paperwork pls
    doing dd, link me STOCK's 10k
    find the ten k for STOCK
    has STOCK filed an eight k this month
    okay what's the newest thing STOCK lodged with the regulator
    read me the titles of STOCK's recent filings
    not news articles, the actual STOCK filings
    i want the source document STOCK filed, not a rumour
    can't find STOCK's 10-q anywhere in this app
    has STOCK bothered to file anything this quarter
    what regulatory documents has STOCK submitted this year?
    when did STOCK last make an exchange disclosure?
    has STOCK filed an amended annual report?
    what type of form was STOCK's latest submission?
    did STOCK disclose a material event recently?
    STOCK form 10-k 2026
    STOCK bourse filing
    STOCK disclosure log
    STOCK statutory notices
    STOCK annual report pdf
    will you list what STOCK has lodged lately
    pick out the newest STOCK filing
    do you carry STOCK's sec submissions
    good morning, any fresh STOCK disclosures
    i'm writing a thesis and need STOCK's latest filed report
    my auditor friend mentioned a STOCK filing. which one came last
    anything new on record with the sec for STOCK
    index of STOCK's exchange notices
    how recent is STOCK's last 10-q
    has STOCK handed in its quarterly paperwork
    what's the gist of the notice STOCK lodged yesterday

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
    when does STOCK go ex
    does STOCK pay shareholders
    STOCK dividend per share
    by when must i own STOCK to get its payout
    STOCK next pay date
    has STOCK ever split
    STOCK or STOCK which has the higher yield
    when does the STOCK dividend money arrive
    when is it paid out
    STOCK STOCK STOCK highest dividend yield
    what about its yield
    do i get any money just for holding STOCK
    i bought STOCK on monday. am i in time for the dividend
    sorry, does STOCK send cash to its owners
    have i missed the cutoff for the STOCK payout
    is STOCK one of those that pays you every quarter
    how much would a single STOCK share pay me a year
    if i buy STOCK today do i still qualify for the dividend
    i'm confused by the dates, which day does STOCK actually pay
    does STOCK pay monthly or yearly
    STOCK ttm yield
    STOCK ex, record, pay dates
    STOCK dps
    STOCK cum div till when
    STOCK div freq
    STOCK special div?
    STOCK split ratio
    STOCK last 4 payouts
    STOCK annualised payout
    STOCK goes ex this wk?
    STOCK give how many cents this round
    STOCK dividend when come in ah
    STOCK xd already or not
    STOCK one year pay how many time leh
    now buy STOCK still got dividend meh
    STOCK still cd anot
    STOCK dividen bila masuk
    my mother only want dividend one. STOCK yield how much
    STOCK book closure when sia
    what is the record date for STOCK dividend
    STOCK has declared interim dividend or not
    when will STOCK dividend get credited
    kindly tell dividend track record of STOCK
    any bonus issue or split is there in STOCK
    may i know STOCK final dividend per share
    STOCK pay how much dividend for one board lot
    STOCK which day ex-dividend pls
    i hold STOCK for collect dividend, next one is when
    i live on my dividends. when is the next from STOCK
    would you tell me what STOCK distributes per annum
    in which months does STOCK make its payments
    by what date must i be on the register for STOCK's dividend
    has STOCK maintained its dividend this year
    when may i expect the STOCK dividend cheque
    what running yield do STOCK shares offer at present
    does STOCK pay half yearly, if you please
    what is my entitlement under the coming STOCK distribution
    STOCK give dividend how many times in year
    when STOCK is paying the dividends to actionists
    how much percent is dividend of STOCK
    until which day i must buy STOCK for take dividend
    STOCK share the profit with holders or no
    last dividend of STOCK was how much money
    STOCK has divided its shares sometime?
    which is date of payment for STOCK dividend
    i can receive dividend from STOCK?
    STOCK divvy when
    how fat is the STOCK yield
    does STOCK pay divs or nah
    wen STOCK dividend
    how much passive income does STOCK throw off
    STOCK divi per share?
    when's payday for STOCK holders
    what's STOCK kicking back to shareholders
    did STOCK do a 10 for 1
    okay when is the ex dividend date for STOCK
    so how much does STOCK hand out each quarter
    hey tell me what STOCK yields at today's price
    read me the last few dividends from STOCK
    um is there a payout on the way from STOCK
    what would two hundred shares of STOCK bring in dividends
    tell me when the STOCK dividend is payable
    does STOCK like pay anything at all to hold it
    when is STOCK finally coughing up its dividend
    i don't need yield explained, i need STOCK's
    amount and date of the STOCK dividend, that's all
    missed it by a day last time. exact STOCK ex date please
    does STOCK pay a single cent or not
    is the 6% yield shown for STOCK correct
    still waiting, what's the official STOCK pay date
    you gave me the yield, i want STOCK's dividend in dollars
    what is STOCK's dividend payment schedule?
    has STOCK raised its dividend in the past year?
    did STOCK skip its last distribution?
    in what currency is the STOCK dividend declared?
    when do STOCK shares begin trading without the dividend?
    has STOCK ever done a reverse split?
    who is eligible for STOCK's upcoming dividend?
    was STOCK's latest payout smaller than the one before?
    STOCK dividend calendar 2027
    STOCK quarterly payout amount
    STOCK entitlement date
    STOCK distribution yield
    STOCK share consolidation date
    STOCK interim final dividend
    STOCK cash dividend record
    STOCK split effective date
    will i get the dividend if i buy STOCK on 8 may
    what day will STOCK go ex
    if i pick up STOCK tomorrow am i entitled to the payout
    do you know what STOCK pays per unit
    is thursday still good for catching the STOCK dividend
    who is the more generous payer, STOCK or STOCK
    school fees are due in june. does STOCK pay out before that
    i'm budgeting for the year, list STOCK's payment dates
    grandpa left me STOCK shares. do they pay anything
    how many days until STOCK trades ex
    did STOCK trim its payout last time
    what did STOCK dish out per share in 2026
    does STOCK reward holders with a regular cheque
    how far apart are the STOCK payouts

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
    what exchange is STOCK on
    ticker for STOCK
    which sector is STOCK in
    can STOCK be bought in fractions
    i keep seeing STOCK mentioned. what even is it
    is STOCK one company or a basket of them
    can i own just a tiny slice of STOCK
    the STOCK page says suspended, is it really
    what does STOCK actually sell
    STOCK primary venue
    STOCK ccy
    STOCK sector tag
    STOCK halt status
    STOCK frac eligible?
    STOCK instrument type
    STOCK do what business one
    STOCK is sg counter or us counter ah
    your app got STOCK anot
    STOCK kena suspend is it
    STOCK counter code what ah
    STOCK is into which business
    what is the scrip code of STOCK
    STOCK is listed on which bourse
    may i know the stock number of STOCK
    STOCK resume trading already or not yet
    would you acquaint me with what STOCK does
    my grandson works at STOCK. what trade are they in
    is STOCK still quoted on the exchange
    under what symbol might i find STOCK
    are STOCK shares denominated in hong kong dollars
    what is activity of company STOCK
    in which stock market is STOCK
    is possible to trade STOCK with you
    STOCK is fund or normal share
    the letters STOCK is which company
    wtf is STOCK anyway
    y'all got STOCK on here?
    STOCK in one sentence, what do they do
    did STOCK get delisted lol
    is STOCK a reit or what
    give me a quick intro to the company STOCK
    hey what industry would STOCK be part of
    okay so is STOCK something i can trade on this platform
    spell out the official name of STOCK
    is STOCK frozen for everyone or just me
    simple question, do you carry STOCK
    not the price, what the company STOCK does
    search shows nothing useful. what's the code for STOCK
    what type of security is STOCK?
    when does STOCK make its market debut?
    has the trading suspension on STOCK been lifted?
    does STOCK qualify for recurring investment plans?
    is STOCK being removed from the exchange?
    STOCK business description
    STOCK first day of dealings
    STOCK partial shares supported
    STOCK trading status
    STOCK asset class
    will STOCK let me buy 0.1 of a share
    can i pick STOCK for an autoinvest plan
    is STOCK good to trade again or still halted
    what can you tell me about the firm STOCK
    a stranger at a wedding went on about STOCK. who are they
    i only have sgd. what currency is STOCK dealt in
    what field does STOCK operate in
    which board is home to STOCK
    when will STOCK be taken off the exchange
    what does STOCK do for a living
    is STOCK among the shares you support
