search:
  question: How do I find a stock?
  terms: find a stock, search for a company, look up a ticker, search, find an etf, look up a stock
  answer: Tap Search at the top of the screen and type a name or a symbol, such as Apple, 700 or D05. Each result shows its market, and opens the stock's page.
  opens: { label: Search, screen: Search }
  asked: |
    where is the search bar
    how do i find a hong kong code
    how can i look for a company by name
    how do i look up a company
    i do not know the ticker, how do i find the stock
    i know the brand but not its code, how do i get to it
    where to type the company name ah
    is there a magnifying glass somewhere
    how do i pull up a particular counter
    how to locate a scrip
    can i enter just the number for a hong kong share
    quickest way to jump to a symbol
    my friend mentioned a firm, how do i check if it's on here
    i've been scrolling forever trying to spot one company
    how do i tell which exchange a result belongs to
    would you show me how to reach a company's page
    symbol lookup
    where i write name of the fund for see it
    does typing a name work or must it be the abbreviation
watch:
  question: How do I add a stock to my watchlist?
  terms: add to my watchlist, save a stock, favourite a stock, track a stock without buying, watchlist, star a stock, bookmark a stock, keep an eye on a stock
  answer: Tap the star on the stock's page, or Add a stock in the Watchlist tab. The watchlist shows live prices of what you follow, and sorts by recent, gainers or losers. Watching a stock does not buy it.
  opens: { label: Open your watchlist, tab: Watchlist }
  asked: |
    how do i keep track of stocks i like
    what is the star for
    how do i make a list of stocks to follow
    what is a watchlist for
    how do i favourite a stock
    how to add to watchlist
    how do i save a stock to look at later
    what does the star do
    how to favourite a counter
    how do i sort my watchlist
    i'm not ready to buy, just want to keep tabs on it
    how to pin a counter so easy to see
    can i build a shortlist
    is there a wishlist for shares
    will tapping the star cost me money
    put a company on my radar how
    i'm tired of searching for the same five names every day
    how to add scrip in market watch
    somewhere to park ideas and monitor them
    can i heart a stock
    window shopping list for stocks
    order my saved names by biggest riser
    i'd like my favourite companies together on one page
    how i can observe a share without purchase
unwatch:
  question: How do I remove a stock from my watchlist?
  terms: remove from my watchlist, edit my watchlist, delete from my watchlist, take off my watchlist, unwatch
  answer: Open Watchlist, tap Edit and remove the stock, or tap the star on its page again.
  opens: { label: Open your watchlist, tab: Watchlist }
  asked: |
    how do i unstar something
    how do i clear my watchlist
    stop watching a stock
    how to unstar a stock
    how do i take a stock off my list
    unstar a stock
    lost interest in a company, how do i drop it from my saved ones
    my list too messy, how to throw some out
    unpin a symbol
    prune my favourites
    starred something by accident
    how do i tidy away names that i no longer monitor
screener:
  question: How do I screen for stocks?
  terms: use the screener, screen for stocks, filter stocks, find the screener, screener, stock filter
  answer: Open Markets and tap Screener. Filter by market, day change, size, P/E and dividend yield, and choose how to sort. You can also ask me, as in "US stocks with a P/E under 20".
  opens: { label: Open the screener, screen: Screener }
  asked: |
    is there a tool to find stocks by yield or pe
    how do i narrow down stocks by criteria
    how does the screener work
    can i scan for stocks
    can i filter stocks by pe in the app
    where's the screener
    where do i filter stocks by yield
    does the app have a stock scanner
    is there a way to sift the whole market by my own conditions
    where can i sieve out the high payout counters myself
    tool for weeding out small companies
    can i set parameters and get a list of matches
    how to shortlist scrips basis valuation in the app
    i don't have a name in mind, only requirements, where do i go
    got function to filter by size or not
    which criteria can the scanner take
    where do i rank everything by a ratio
    run a custom scan how
    is there an advanced finder with number ranges
    how would i go about hunting for income shares using the app
    can several filters be stacked
    stock discovery by metrics, which screen
compare_tool:
  question: How do I compare stocks on one chart?
  terms: compare stocks, compare 2 stocks, put stocks on one chart, overlay charts, compare tool, compare side by side, compare feature, compare companies
  answer: Tap Compare in Markets or on a stock's page, and add up to four stocks, funds or indices. The chart shows each one's percentage change over the period that you choose, without dividends.
  opens: { label: Open Compare, screen: Compare }
  asked: |
    can i chart two companies together
    how do i see stocks next to each other
    how many can i compare at once
    is there a compare feature
    how do i put two stocks on one chart
    can i overlay several tickers
    can i race a few companies against each other on a graph
    want to see two counters together press where
    how do i plot a share against an index
    head to head view
    superimpose one line on another
    is there a relative performance chart
    i keep flipping between two pages, is there a better way
    why can't i add a fifth line
    does the versus graph count payouts
    how to do peer comparison in the app
    where can i line up rival funds
    add a second symbol to the graph
    i'd like to see three firms drawn in the same picture
    how do i stack tickers up against one another
chart_tools:
  question: How do I add indicators to a chart?
  terms: add indicators to a chart, show candles on the chart, see rsi on the chart, chart tools, macd on the chart, moving average on the chart, turn on indicators, switch to candlestick, add rsi, add macd
  answer: A stock's page has its chart, with ranges from one day to five years. In Pro mode, the chart tools beside it turn on candles, volume and three indicators, which are moving averages, RSI and MACD.
  asked: |
    how do i change from a line to candles
    where do i turn on moving averages
    why can i not see indicators
    how do i display volume bars
    which indicators does the app have
    how do i get candlesticks
    where's the rsi indicator
    how do i add a moving average to the chart
    how do i change the chart to 5 years
    how do i switch the line to candles
    how to add indicators to the graph
    add bollinger bands to the chart how
    how do i get rsi to show on the chart
    i only get a plain squiggle, where are the proper bars
    how to on the k line
    where are the studies
    can i overlay the 50 day on the graph
    put a momentum pane underneath the price
    how to apply technicals on the chart
    ta tools where
    my graph has no settings icon in lite
    how do i take those extra lines off the picture
    i want the little columns showing how much was traded
    enable ohlc view
    which overlays come built in
    how can i dress the graph up with oscillators
    how i make appear the macd below
chart_range:
  question: How do I change a chart's time range?
  terms: change the chart range, chart timeframe, see the chart, price history chart, chart period
  answer: Open the stock's page and tap 1D, 5D, 1M, 1Y or 5Y above the chart. Touch the chart and drag to read the price at any point.
  asked: |
    how do i get the chart to go back a year
    can the graph show more than today
    where is the 5 year view
    how do i see five years on the graph
    how do i zoom the chart out to five years
    how do i read the price at a point on the graph
    i want the long view, not just this morning
    graph can pull back further or not
    how do i scrub along the line to a certain date
    what do the 1d 5d 1m buttons do
    furthest back the history goes on the graph
    narrow the picture to the past week
see_depth:
  question: How do I see market depth?
  terms: see market depth, see the order book, see level 2, show depth
  answer: In Pro mode, open a ticket and tap Show depth. It lists the best bids and asks with their sizes, where the market's data has them.
  asked: |
    where can i view the queue of bids and asks
    do you have level 2 data
    where is the order book shown
    how do i view the bids and asks queue
    where is level 2 in the app
    how do i view the queue of bids and asks
    where's the ladder
    want to see how many people queueing, press where
    how do i open the dom
    can i view more than the top bid and offer
    which screen has the waiting buyers and sellers
    turn on l2
see_chain:
  question: Where is the options chain?
  terms: find the options chain, open the options chain, see the options chain, where is the options chain
  answer: In Pro mode, open a US stock or ETF and tap Options chain. Choose an expiry, then tap a contract to trade it or hold it for its payoff and Greeks.
  asked: |
    where do i see strikes and expiries
    how do i browse option contracts
    where do i see the greeks
    where are the strikes and expiries listed
    i can not find the options chain
    where's the table of calls and puts
    option board press where
    how do i flip to a different expiry month
    how do i bring up a contract's payoff picture
    which page lists every contract on a stock
    navigate to the strike ladder
find_research:
  question: Where do I find news, earnings and filings?
  terms: find news, see earnings dates, find company filings, see key figures, read the news, research a stock, stock page, find financial statements, find the earnings date
  answer: A stock's page has its chart, daily brief, key figures, earnings dates with past moves, filings and news. The Markets tab has each market's news.
  opens: { label: Find a stock, screen: Search }
  asked: |
    where can i read about a company
    where is the pe shown
    where do i see when a company reports
    where are the annual reports in the app
    where can i see a company's filings
    where do i read news on a company
    where do i find company filings in the app
    where do i do my homework on a firm
    want to read up before buying, go where
    which part of the app has headlines
    where's the dd material
    is there a results calendar on each company's page
    where are corporate announcements kept
    i should like to browse the official reports, where are they
    fundamentals section location
    where can i dig into the numbers behind a business
    is there a fact sheet for each share
    how do i catch up on stories about a company in the app
    where to check quarterly results of a scrip
    which screen has the vital statistics of a stock
    where i can find informations of the company
find_movers:
  question: Where do I see indices and top movers?
  terms: see the top movers, find the top gainers, see the indices, switch market, markets tab
  answer: Open Markets and choose the US, Singapore or Hong Kong. Each shows its hours, indices, daily brief and news, and Top movers lists its gainers, losers and most traded.
  opens: { label: Open Markets, tab: Markets }
  asked: |
    where is the list of biggest risers
    how do i see the hong kong market page
    where is the list of gainers and losers
    which tab shows the indices
    where is the list of gainers in the app
    how do i switch the market tab to hong kong
    which screen shows what's hot
    top volume list at where
    is there an overview page for each country
    where do i browse the day's winners and laggards
    how do i get to the most actives
    where would i look for a bird's eye view of singapore
brief:
  question: What is the AI Focus card?
  terms: find the daily brief, read ai focus, ai focus, no brief today, ai brief
  answer: AI Focus, on a stock's page, is its daily brief, with up to five points ranked by what is unusual today, such as its move, volume, news and coming dates. Each market has one too, in the Markets tab. With nothing from the last 24 hours, it says "No brief today".
  asked: |
    why is the brief empty
    why does the card say no brief
    what are the bullet points on a stock page
    how is the daily brief made
    how often does the brief update
    what's ai focus
    what is the ai focus card
    why does it say no brief today
    who writes the little summary on each company
    the five highlights are picked how
    why some counters got digest some don't have
    what decides the order of the talking points
    the daily rundown box is blank, is it faulty
    what's the tldr panel on a stock
post:
  question: How do I post in the community?
  terms: post in the community, write a post, share a picture, comment on a post, community, post, like a post, make a post
  answer: Open Community and tap Write a post. Add up to four pictures, and tag a stock with a cashtag such as $AAPL. Every member can read, like and comment on it, so keep your account details out.
  opens: { label: Open Community, tab: Community }
  asked: |
    how do i share my view with other users
    can i attach images
    how many pictures can a post have
    how do i reply to someone
    is there a forum
    what is the trending feed
    how do i add photos to a post
    how to write a post
    where do i write something for other users
    i want to share a thought with other members
    how do i share my view with everyone
    where can i publish an idea
    how do i share my thoughts with other members
    can i attach a screenshot to a post
    i've got a hot take, where do i drop it
    want to ask other people's opinion, write where
    how do i start a thread
    is there a message board where i can chip in
    can i upload a chart for others to see
    how do i join the discussion
    may i leave a remark under someone's piece
    how to give a thumbs up
    who gets to read what i publish
    where's the compose button
    how to put up my analysis for fellow investors
    is there a place to chat with other shareholders publicly
    how do i show off a screenshot to the crowd
    i want say something to all users, how
cashtag:
  question: How do I tag a stock in a post?
  terms: tag a stock, mention a stock in a post, use a cashtag, cashtag, tag a ticker
  answer: Type a cashtag, which is a dollar sign and the symbol, such as $AAPL or $00700.HK. It links to the stock, and your post shows on that stock's page and to those who follow it.
  asked: |
    how do i link a ticker in my post
    what is the dollar sign before a symbol
    what's a cashtag
    how do i mention a ticker in my post
    what does the dollar sign before a symbol do
    how do i make the company name clickable in what i write
    how to get my post to appear under that counter
    is there a hashtag for stocks
    why do people stick a $ in front of codes
    format for referencing a hong kong share in a post
    those tappable symbols in people's posts, how are they made
follow:
  question: How do I follow people and tickers?
  terms: follow someone, follow people, follow other investors, unfollow, follow a user, following feed, follow a ticker, follow traders, followers
  answer: Tap a name in Community, then Follow on the profile, or tap Follow beside the posts on a stock's page. Their posts then show in your Following feed. Tap Following to stop.
  opens: { label: Open Community, tab: Community }
  asked: |
    how do i see posts only from people i like
    how do i subscribe to a member
    how do i stop following
    how to follow another trader
    how do i subscribe to someone's posts
    how do i unfollow a member
    this person writes sense, how do i see more from her
    how to keep up with one sifu's posts
    can i curate my feed to a few authors
    how do i add someone as a favourite poster
    get the chatter about one company into my feed
    i've gone off a writer that i subscribed to, how do i drop him
report_post:
  question: How do I report a post or block someone?
  terms: report a post, block someone, report spam, unblock someone, block a user, report a user, report abuse, report a scam, post hidden, flag a post
  answer: Open the menu on the post and tap Report post or Block. The author is not told who did it, and a post with three reports is hidden until it is reviewed. Me, then Blocked people, lets you unblock.
  asked: |
    a user is harassing me
    how do i mute a person
    why was my post hidden
    how do i flag something abusive
    what happens after i report a post
    someone's posting scams, what do i do
    how do i report a post
    i blocked someone by mistake, how do i undo it
    how do i undo a block
    how to report a scam post
    a post looks like a scam, what do i do
    how do i stop seeing a person's posts
    someone is spamming, how do i flag it
    how do i stop seeing a rude member
    how do i unblock a person
    some guy keeps shilling his telegram group
    this fellow very rude, how to complain
    how do i alert the moderators
    will he know it was me who flagged him
    make a troll disappear from my feed
    where's my blacklist
    there is offensive language on the forum, whom do i tell
    how many complaints before something gets taken down
    a member is impersonating your staff in the comments
    i'm being bullied under my posts
    put someone on ignore
    my post vanished after people ganged up on it
    i've forgiven someone, how do i see their posts again
    bots are flooding the discussion, what can i do
    a member leaves rude comments, how can i block them
delete_post:
  question: How do I delete my post?
  terms: delete my post, edit my post, delete a comment, remove my post
  answer: Open the menu on your post and tap Delete post, which also removes its pictures and comments. A post cannot be edited. Your own comments have a delete button beside them.
  asked: |
    how do i take down something i posted
    i made a typo in my post
    can i delete my comment
    how do i take my post down
    can i fix a typo in something i posted
    remove a comment that i wrote
    wrote something embarrassing, how do i make it vanish
    post already can take back or not
    can i reword what i published
    retract my reply
    if i bin my post do the replies go too
    uploaded the wrong screenshot to the forum, help
community_privacy:
  question: Can other members see my portfolio?
  terms: people see what i own, others see my portfolio, others see my trades, portfolio private, portfolio public, public profile
  answer: No. Other members cannot see your holdings, trades, balances or contact details, which are private. They see only your display name and what you post in the community.
  asked: |
    are my holdings visible to other users
    who can see my trades
    can other people see what i own
    can people see my holdings
    does the community know how much money i have
    is my email shown on my profile
    can other users see what i own
    is my balance visible to followers
    if i comment will strangers learn how rich i am
    other people can kaypoh my portfolio or not
    could my colleague snoop on my losses
    what does a visitor to my profile get to see
    are my purchases broadcast to anyone
    is my phone number exposed on the forum
    can people in the community see the things i own
