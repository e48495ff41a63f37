movers:
  reading: today's movers
  offer: What are today's top movers?
  family: market
  examples: |
    top gainers
    top losers
    top movers today
    biggest movers
    movers in hk
    us gainers today
    sg losers
    biggest losers in hong kong today
    top 5 gainers in the us
    what is up the most today
    what is down the most
    which stocks are up the most today
    which stock fell the most today
    which us stock gained the most
    which shares are rising in singapore
    what stocks are falling
    what is moving today
    what is moving in the market
    what is hot today
    what is tanking today
    what is ripping right now
    best performing stocks today
    worst performing stocks today
    best performer in the us market
    worst stock on sgx today
    today's winners and losers
    who are the leaders today
    who is lagging today
    biggest decliners
    largest percentage advances this session
    most active stocks
    most traded stocks today
    which stock has the highest volume
    volume leaders in hk
    what is everyone trading today
    trending stocks
    today which counter chiong the most
    sg which stock drop the most ah
    show me the big swings today
    any big moves today
    which stocks got hit hardest
    top gainrs us
    kindly list the leading risers on the hong kong market
    biggest drop today
    biggest jump on wall street
    which names are deepest in the red
    strongest stocks this morning
    who is the top gainer
    heaviest traded counters in singapore
    which etf is up the most today
    best performing stocks this year
    what's flying today
    who got wrecked in hk today
    top 3 losers us
    biggest percentage gainer in singapore
    what's trading the most in hong kong
    today's worst stocks
    hot stocks rn
    what's getting crushed today
    leaders in hong kong
    sgx laggards today
    which us stock is up the most right now
    most actives
    what's popping
    five biggest drops in the us
    who's winning today in singapore
    what about the losers
    and the gainers
    and the most traded
    biggest fallers today
    what is ripping in hong kong
    who is getting crushed today
    top risers on sgx
    which stock is up the most
    hottest tickers right now
    heaviest volume names today
    worst performers in the us today
    leaders and laggards
    which shares are having an awful day
    i'm just curious. what went up a lot today
    is anything plunging right now
    which companies are people trading like crazy today
    what fell hardest while i was asleep
    us pct gainers
    hk decliners top 10
    gappers today
    sg actives by turnover
    biggest downside movers
    session outperformers
    today who kena hammer the worst ah
    which counter fly today sia
    sgx top volume today is what
    hk side what stock lao sai most
    today which one naik paling banyak
    which scrips are buzzing today
    today's toppers in us market
    which all shares have zoomed today
    may i know the ten biggest risers in hong kong
    which hk stock dive the most this afternoon
    which shares have advanced furthest today, please
    i always read the risers and fallers column. may i have it
    who took the heaviest tumble in singapore
    which were the most briskly dealt shares today
    would you name the day's standout performers
    which stocks is growing most today
    who lose more percent today in america
    show me actions with biggest change of the day
    what is most buyed and selled stock today
    which company go most up in hong kong
    what's mooning rn
    who's getting bodied today
    biggest dumpster fires of the session
    what's pumping in the us
    today's biggest rockets
    okay read me the five biggest climbers today
    hey what's sinking the fastest right now
    so who's leading the pack in singapore today
    tell me which stocks are swinging the most this morning
    not the index, the individual stocks that jumped most
    is anything at all going up today, name them
    the movers tab is stuck. top losers please
    just list what cratered today
    which stocks posted the steepest losses today?
    what are the session's sharpest gainers?
    which shares top the turnover table?
    which stock had the largest one-day swing?
    who is at the bottom of the board in hong kong?
    daily gainers leaderboard
    stocks soaring today
    sharpest falls sgx
    heavily traded us shares now
    notable movers premarket
    will you list today's biggest winners
    pick out the three worst fallers in hk
    which stocks are having a really good day
    what do you show as most active
    i have five minutes before work. what's surging
    writing a market column, need today's top advancers
    which names are nosediving
    who stole the show on wall street today
    which etfs slumped most this session
    which tickers are on a tear today
    today's biggest casualties in hong kong

market_summary:
  reading: market summary
  offer: How is the market today?
  family: market
  examples: |
    how is the market
    how is the market today
    how are markets doing
    how is the us market doing
    how did hong kong do today
    how is singapore doing today
    market summary
    market update
    market overview
    market recap for hk
    daily brief
    give me today's brief
    morning briefing
    what is happening in the market
    what is going on in the markets today
    what happened on wall street
    is the market up or down
    is the market up today
    are stocks down today
    is it a red day
    why is the market down
    why are stocks falling today
    why is everything red
    why is the hk market up
    how are the indices
    where are the major indexes
    index levels
    how are us stocks
    today market how
    sg market today good or not
    market got crash ah
    summarise the session in singapore
    what is the mood in the market
    state of the market
    how are things looking out there
    catch me up on the market
    what did i miss today
    kindly provide an overview of today's trading in hong kong
    markt summary
    how did the market close
    how is asia doing
    how is wall street looking
    give me the big picture today
    how are shares performing overall
    is the market rallying
    how bad is the selloff
    snapshot of the us market
    what is the market doing
    anything i should know about the market today
    rundown of the markets
    how's wall street this morning
    is it a bloodbath out there
    how did asia close
    what's the overall market like
    sg market how today
    give me a rundown of us stocks today
    are markets green
    how are stocks doing in general
    is today a good day for the market
    what's the tone on wall street
    recap singapore for me
    why's the whole market down
    how did hk do
    market check
    how are the three markets today
    quick wrap of the markets
    market recap
    what is the mood out there
    are stocks up or down today
    overview of the singapore market
    state of the indices
    round up of today's trading
    is everything crashing or is it just a normal day
    my feed is full of panic. how are stocks overall
    is the market okay today
    why does the whole screen look red this morning
    are things calm in the markets right now
    tape check
    risk on or risk off today
    us breadth
    hk wrap
    index snapshot all three
    broad market tone
    today market jialat or steady
    wah why whole market drop ah
    hk market today how leh
    last night us market got up anot
    pasar today ok or not
    how is the market behaving today
    kindly brief on overall market position
    why markets are bleeding today
    may i know the big market rise or fall today
    hong kong market atmosphere this morning is how
    how did new york fare overnight
    i missed the evening bulletin. how did shares finish generally
    has it been a quiet session on the whole
    would you sum up the day's trading for me
    are the markets in good spirits this morning
    how is going the bourse today
    all market is up or is down
    make me resume of the market of today
    what is situation of american market now
    why all the stocks fall together today
    market vibe check
    are stonks up
    how cooked is the market today
    sea of red or nah
    bulls or bears winning today
    okay give me the thirty second version of the markets
    hey how did things open on wall street
    so generally speaking how are equities today
    walk me through the session in asia
    what on earth is wrong with the market today
    no single stocks, just the overall picture
    the home page won't load. where are the benchmarks
    is the entire market tanking again
    how did the main benchmarks end the session?
    is today's decline broad-based?
    what is driving the wider market today?
    are more stocks rising than falling?
    which way are equities leaning at midday?
    stock market today
    closing bell recap
    asia midday report
    overnight wall street summary
    market pulse singapore
    will you sum up how the markets did
    has the market picked up since the open
    was it a good session in hong kong
    can you take the temperature of the market
    just off a night shift. how did stocks do overall
    client lunch in ten minutes, give me the gist of the markets
    lay of the land in us equities
    did the market steady after the morning wobble
    are the indices mixed today
    is it carnage across the board today
    how did the week's first session go for equities

screen:
  reading: screen
  offer: Which stocks have the highest dividend yield?
  examples: |
    stocks with pe under 15
    which stocks have a pe below 20
    us stocks with pe over 30
    low pe stocks
    lowest pe in hong kong
    which stock has the highest pe
    stocks with dividend yield above 4%
    which singapore stocks yield more than 5%
    high dividend stocks
    highest yielding stocks in sg
    which stock pays the biggest dividend
    which stocks pay dividends
    find stocks yielding at least 3%
    show me hk stocks with pe below 10 and yield above 5%
    screen for pe between 10 and 20
    screen us stocks up more than 2% today
    which stocks are down more than 5%
    stocks that gained over 3% today
    largest companies by market cap
    biggest stocks in the us
    what is the most valuable company here
    smallest companies in singapore
    stocks with market cap over 1 trillion
    companies worth more than $500 billion
    top 3 by market cap in hk
    large caps in hong kong
    stocks under $50
    shares priced below $10
    which us stocks cost less than $100
    cheapest stocks by price
    most expensive share
    stocks above $500
    list etfs
    what etfs do you have
    which etfs are available in singapore
    show me us etfs
    what hong kong stocks can i trade
    list singapore stocks
    show technology stocks
    which bank stocks are listed
    find healthcare companies
    filter stocks by dividend yield
    sg got which counter yield more than 4%
    any stocks with a pe less than 12
    kindly identify equities whose yield exceeds 6%
    rank us stocks by pe
    search for companies with low valuations
    which stocks can i autoinvest in
    which stocks can be bought as fractions
    what is trading in the grey market today
    any ipos in the grey market
    which stocks are halted
    cheap hk stocks by pe
    which sg stocks pay the most
    us names with pe less than 25
    any stocks below 30 dollars
    biggest company in hong kong
    show etfs in hk
    which banks can i buy
    what yields over 4 percent in the us
    stocks down over 3% today
    top yielders in singapore
    hk shares with single digit pe
    us stocks with market cap above 2 trillion
    which is the biggest us company
    lowest pe stocks in the us
    what etfs can i buy here
    which tech stocks are available
    smallest company listed in hong kong
    which sg counter gives highest dividend
    anything trading under 10 times earnings
    stocks paying over 5%
    largest company in hong kong by market value
    highest yielding singapore stocks
    cheapest us stocks by pe
    companies worth over a trillion
    show shares paying more than 5 percent
    low pe high dividend names
    which listed stock has the biggest market cap
    rank singapore stocks by size
    stocks priced under 50 dollars
    which has the highest pe in the us
    who is the biggest company on sgx
    largest us company
    i only have a little money. which shares cost under $20
    is there a list of companies that pay dividends
    which funds are on this app, just the names
    what are the really huge companies here
    show me shares that don't cost much per piece
    scan us pe<15
    hk yield 6%+
    mcap > 200bn list
    sg reits by yield desc
    sub $5 names
    filter frac eligible us
    sg got what counter below 2 dollar
    which counter dividend more than 5 percent ah
    hk got what bank stock leh
    show all the reit can
    got any etf for singapore one
    which all stocks are having pe below 12
    kindly list largecap scrips in us market
    pharma shares list please
    may i have hk high dividend shares above 7%
    which hong kong stocks are under hkd 10
    would you compile the singapore shares yielding upwards of 4 percent
    i spent my career in energy. which oil companies are listed here
    might i see the property firms arranged by size
    which companies stand on fewer than fifteen times earnings
    please sift out those that pay no dividend
    which stocks have price less of 30 dollars
    i want list of companies of technology
    give me the most big companies of hong kong
    what stocks have dividend more high than 3%
    search me shares between 50 and 100 dollars
    gimme every stock yielding north of 5
    fattest yields on the app
    all the megacaps pls
    what chip stocks y'all got
    stocks under ten bucks
    okay find me us companies with a p e below eighteen
    sort the singapore stocks from largest to smallest
    narrow it down to hong kong names paying over four percent
    hey which consumer stocks do you list
    i don't want tips, just every stock with pe under 10
    the filter page is useless. us stocks above 3% yield
    just list all the etfs already
    only hk, only banks, sorted by yield
    which stocks combine a pe under 15 with a yield over 4%?
    what are the ten largest listings by capitalisation?
    which companies belong to the utilities sector?
    how many stocks yield more than 6%?
    which shares trade above 50 times earnings?
    stock screener low pe singapore
    telecom stocks list
    small cap hk shares
    dividend payers under $40
    bond etfs available
    pick out the stocks with a pe below 14
    which stocks will pass a 5% yield filter
    what do you have in healthcare
    good, now only those worth over 100 billion
    my rule is nothing above 20 times earnings. what qualifies
    building a shortlist, need us shares priced from 10 to 25
    which names meet a 1 trillion cutoff
    catalogue of stocks eligible for recurring buys
    anything matching yield over 3 and price under 100
    weed out anything with a pe above 25
    round up the insurers listed in hong kong
