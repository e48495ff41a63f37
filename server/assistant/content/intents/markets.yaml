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
