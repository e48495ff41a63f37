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
chart_tools:
  question: How do I add indicators to a chart?
  terms: add indicators to a chart, show candles on the chart, see rsi on the chart, chart tools, macd on the chart, moving average on the chart, turn on indicators, switch to candlestick, add rsi, add macd
  answer: A stock's page has its chart, with ranges from one day to five years. In Pro mode, the chart tools beside it turn on candles, moving averages, volume, RSI and MACD.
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
chart_range:
  question: How do I change a chart's time range?
  terms: change the chart range, chart timeframe, see the chart, price history chart, chart period
  answer: Open the stock's page and tap 1D, 5D, 1M, 1Y or 5Y above the chart. Touch the chart and drag to read the price at any point.
  asked: |
    how do i get the chart to go back a year
    can the graph show more than today
    where is the 5 year view
    how do i see five years on the graph
see_depth:
  question: How do I see market depth?
  terms: see market depth, see the order book, see level 2, show depth
  answer: In Pro mode, open a ticket and tap Show depth. It lists the best bids and asks with their sizes, where the market's data has them.
  asked: |
    where can i view the queue of bids and asks
    do you have level 2 data
    where is the order book shown
    how do i view the bids and asks queue
see_chain:
  question: Where is the options chain?
  terms: find the options chain, open the options chain, see the options chain, where is the options chain
  answer: In Pro mode, open a US stock or ETF and tap Options chain. Choose an expiry, then tap a contract to trade it or hold it for its payoff and Greeks.
  asked: |
    where do i see strikes and expiries
    how do i browse option contracts
    where do i see the greeks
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
brief:
  question: What is the AI Focus card?
  terms: find the daily brief, read ai focus, ai focus, no brief today, ai brief
  answer: AI Focus is a stock's daily brief, with up to five points ranked by what is unusual today, such as its move, volume, news and coming dates. Each market has one too. With nothing from the last 24 hours, it says "No brief today".
  asked: |
    why is the brief empty
    why does the card say no brief
    what are the bullet points on a stock page
    how is the daily brief made
    how often does the brief update
    what's ai focus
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
cashtag:
  question: How do I tag a stock in a post?
  terms: tag a stock, mention a stock in a post, use a cashtag, cashtag, tag a ticker
  answer: Type a cashtag, which is a dollar sign and the symbol, such as $AAPL or $00700.HK. It links to the stock, and your post shows on that stock's page and to those who follow it.
  asked: |
    how do i link a ticker in my post
    what is the dollar sign before a symbol
    what's a cashtag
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
delete_post:
  question: How do I delete my post?
  terms: delete my post, edit my post, delete a comment, remove my post
  answer: Open the menu on your post and tap Delete post, which also removes its pictures and comments. A post cannot be edited. Your own comments have a delete button beside them.
  asked: |
    how do i take down something i posted
    i made a typo in my post
    can i delete my comment
community_privacy:
  question: Can other members see my portfolio?
  terms: people see what i own, others see my portfolio, others see my trades, portfolio private, portfolio public, public profile
  answer: No. Other members see only your display name and what you post in the community. Your holdings, trades, balances and contact details are private.
  asked: |
    are my holdings visible to other users
    who can see my trades
    can other people see what i own
    can people see my holdings
    does the community know how much money i have
    is my email shown on my profile
