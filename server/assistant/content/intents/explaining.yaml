# Each explainer's question and terms are examples too. These add the ways in which people ask.
explain:
  reading: an explanation of a term or a rule
  family: explaining
  examples: |
    what does it mean when a stock is overbought
    what does it mean if a company has a negative pe
    what does a high pe tell you
    what is considered a good pe ratio
    is a high dividend yield always good
    is a low share price the same as cheap
    how is market cap calculated
    how do you calculate dividend yield
    how is average cost worked out
    how do i read the rsi
    how do i interpret macd
    how should i read a candlestick
    how to read a balance sheet
    how do i calculate my return on an investment
    how do people value a company
    why do stock prices go up and down
    why do companies pay dividends
    why would a company split its stock
    why would anyone buy a stock with no dividend
    why does a share price drop on the ex dividend date
    why do stocks fall after good earnings
    why do bond prices fall when rates rise
    why do options lose value over time
    why does diversification matter
    why is volume important
    why should i care about the spread
    why would i use a limit order
    when would someone use a stop limit
    what is the point of an index fund
    what is the purpose of a stock exchange
    what are the risks of options
    what are the pros and cons of etfs
    what are the benefits of dollar cost averaging
    what is the downside of a market order
    what happens when a company is acquired
    what happens to my shares if a company goes bankrupt
    what happens to my shares in a split
    what happens to my open orders after a split
    what happens if my option expires in the money
    what happens if my limit order never fills
    what happens if i place an order on a sunday
    what happens if i do not have enough cash for my plan
    what if nobody wants to buy my shares
    what is the difference between a stock and a bond
    difference between realised and unrealised
    etf versus mutual fund
    calls versus puts
    stop versus stop limit
    how is an etf different from a stock
    is a stop loss the same as a limit order
    are etfs and index funds the same thing
    can i lose more than i invest
    can a stock go below zero
    can a company stop paying dividends
    do etfs pay dividends
    do fractional shares earn dividends
    do i get the dividend if i sell on the ex date
    how long must i hold a stock to get its dividend
    does a stop loss guarantee my price
    does a split make me richer
    does the company get my money when i buy its shares
    who decides the price of a share
    who is on the other side of my trade
    where does the money go when stocks fall
    how do interest rates affect stocks
    how does inflation affect my investments
    how do investors make money from shares
    how long does a trade take to settle
    how long does a gtc order last
    how many shares does one option contract cover
    i keep hearing about short squeezes, what are they
    i do not understand what a strike price is
    i am new to this and confused by bid and ask
    i see pending on an order, what is that supposed to mean
    people keep saying bear market
    never heard of a reit
    no idea what eps is
    help me understand implied volatility
    walk me through how a covered call works
    teach me about compounding
    break down theta for a beginner
    explain like i am five what a dividend is
    give me an example of a put option
    in simple terms what is liquidity
    meaning of ex date
    definition of beta
    define blue chip
    what does gtc stand for
    etf is what ah
    board lot means what
    what is this grey market thing
    what is the deal with leveraged etfs
    what do people mean by priced in
    what is meant by time in force
    what counts as a penny stock
    what makes a stock volatile
    what causes a recession
    what determines an option's premium
    what does the rsi measure
    what is a moving average used for
    kindly explain the concept of settlement
    is the demo money real
    are the prices real time
    is short selling allowed here
    do you offer margin
    do you support trailing stops
    can i trade after hours
    can i buy when the market is closed
    which markets can i trade here
    what is the minimum to start investing
    how much money do i need to start
    what does pending mean on an order
    my order shows pending, what does that status mean
    what does STI stand for
    the news keeps saying HSI, stand for what
    why is the price i pay not the last price

how_to:
  reading: how to do something in the app
  family: explaining
  examples: |
    how do i buy STOCK
    how can i sell my STOCK
    how to buy $10 of STOCK
    how do i set a stop loss on STOCK
    how do i cancel my STOCK order
    how do i add STOCK to my watchlist
    how do i set up a monthly plan for STOCK
    how do i buy options on STOCK
    how do i get started in this app
    how do i put money into my account
    how do i get my money out
    how do i change usd into hkd
    how would i go about amending an order
    how does one open a real account
    how to top up ah
    how to use the screener
    where do i tap to sell
    where do i go to convert currency
    where is the button to cancel
    where is the setting for notifications
    where is the reset option
    where in the app are my statements
    where can i see my past orders
    where to find the fee schedule
    which screen shows my positions
    which tab has the watchlist
    what are the steps to withdraw
    what do i press to switch to pro
    what do i need to open an account
    what is the process for closing my account
    steps to enable options
    show me how to place a limit order
    guide me through making a deposit
    teach me how to set up autoinvest
    i can not find where to change my password
    i can not figure out how to sell
    i want to change my email address
    i want to start over with my demo
    i want to turn off notifications
    i need to update my phone number
    i forgot my password
    i would like to download my trade history
    is it possible to pause my plan
    is there an option to export to csv
    can i edit an order after placing it
    can i fund with a credit card
    can i set price alerts
    does the app have a screener
    want to withdraw how ah
    demo can reset or not
    kindly advise the procedure for linking a bank account
    how long does a withdrawal take
    how long do deposits take
    someone is spamming, how do i report them
    change password
    delete account
    switch to pro mode
    i have been practising with the demo and feel ready for real money, how do i get a proper account
    my application got rejected, can i apply again
    am i allowed to reapply after being turned down
    are you able to trade for me
    where can i check what my plan bought
