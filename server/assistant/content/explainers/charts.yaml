technical_analysis:
  question: What is technical analysis?
  terms: technical analysis, technical indicator, indicators, chart patterns, head and shoulders, technicals, double top
  answer: Technical analysis studies past prices and volume, with charts and indicators, for trends and patterns. Fundamental analysis studies the business instead. Evidence that patterns predict prices is weak, so they are best read as description.
  asked: |
    does reading charts work
    technical versus fundamental
    do chart patterns really work
    technical versus fundamental analysis
    what do chartists do
    is drawing lines on graphs just astrology
    see chart can really predict meh
    what's ta
    studying price history instead of the business, what's that called
    is there evidence behind cup and handle stuff
    what is price action trading
    what do people get from staring at squiggles
candlestick:
  question: How do I read a candlestick chart?
  terms: candlestick, candle, wick, ohlc, read a chart, read a stock chart, doji, red and green, candlestick chart
  answer: Each candle covers one period. Its body runs from the open to the close, and its thin wicks reach the high and the low. Here green means that the price rose and red that it fell.
  asked: |
    what do the coloured bars on a chart show
    what are the lines sticking out of the candles
    what do the red and green bars on the chart mean
    what are the thin lines on candles
    how do candlesticks work
    what are the thin lines sticking out of the bars
    how do i read red and green candles
    what are the little boxes with whiskers
    k line how to read
    what does a long tail under the block mean
    fat part versus skinny part of the bar
    which end is the open and which the close
    why does the graph look like birthday cake decorations
    what four prices does each bar pack in
volume:
  question: What is trading volume?
  terms: volume, trading volume, average volume, turnover
  illustratedBy: volume
  answer: Volume is the number of shares traded in a period, and turnover is their value. Volume well above average shows unusual interest, often around news. Every trade has a buyer and a seller, so it does not tell direction.
  asked: |
    what does heavy volume signal
    what does the number of shares traded tell me
    what is volume
    why does heavy trading matter
    what does turnover tell me
    what does low volume signify
    what are the columns along the bottom of the graph
    vol 3m means what
    does a busy day mean more buyers than sellers
    how much changed hands, why does it matter
    what does unusual activity versus the average suggest
    traded quantity versus traded value
    why do people distrust a move on light trade
year_range:
  question: What is the 52-week range?
  terms: 52 week range, 52 week high, 52 week low, all time high, day range
  illustratedBy: range
  answer: The 52-week range is the lowest and highest price at which a stock has traded in the past year. It shows where today's price stands in its recent history, and not whether it is cheap or dear.
  asked: |
    does a new yearly high mean anything
    what does 52 week range mean
    what does 52w high mean
    why do people care about yearly highs and lows
    what's the slider with a low at one end and a high at the other
    near one year low means cheap ah
    what do the twelve month extremes tell me
    52wk hi lo meaning
    is being at the top of its yearly band significant
    why show the past year's peak and trough
    what does off its highs for the year refer to
day_change:
  question: How is the day's change worked out?
  terms: percent change, daily change, closing price, opening price, day change, percentage change
  answer: The day's change is the last price less the previous close, which is the final regular-hours price of the trading day before. The percentage divides that change by the previous close.
  asked: |
    what is the percentage next to the price measured from
    what is prev close
    what does prev close mean
    how is the daily change calculated
    up two percent compared with when
    the green plus number count from where
    it's risen since the open yet shows red, why
    what is the baseline for today's move
    chg and chg% meaning
    does the daily figure reset each morning
    how do you get the little percent beside a quote
previous_close:
  question: What is the previous close?
  terms: previous close, prior close
  illustratedBy: quote
  answer: The previous close is the last price in regular hours on the previous trading day. Today's change is measured from it.
  asked: |
    what is prev close
    what does the closing price refer to
adjusted_price:
  question: What is an adjusted price?
  terms: adjusted close, adjusted price, split adjusted
  answer: An adjusted price restates history so that a split does not look like a crash. Charts here are adjusted for splits, and not for dividends.
  asked: |
    what is an adjusted close
    why does the chart not show a drop on the split date
    are old prices restated after splits
moving_average:
  question: What is a moving average?
  terms: moving average, sma, ema, ma, exponential moving average, simple moving average, 200 day moving average, 50 day moving average
  illustratedBy: technicals
  answer: A moving average is the average closing price over the latest days, commonly 20, 50 or 200, and smooths a chart to show its trend. A price above it is read as an uptrend. A simple average (SMA) weights the days equally, and an exponential one (EMA) favours recent days.
  asked: |
    what is the 50 day line
    what does it mean to trade above the average
    what's the 200 day moving average for
    sma vs ema
    ema versus sma
    what does trading above the 200 day line signify
    what's the smooth curve running through the price
    ma20 ma50 is what
    what does 200 dma signify
    why average the last so many closes
    which kind of average reacts faster
    what does losing the fifty day mean
    how do people iron out the noise on a graph
golden_cross:
  question: What are a golden cross and a death cross?
  terms: golden cross, death cross, crossover
  answer: A golden cross is the 50-day moving average rising above the 200-day, which is read as bullish. A death cross is its fall below it, which is read as bearish. Both lag the price, and often give false signals.
  asked: |
    what's a death cross
    what happens when the 50 day crosses the 200 day
    is a death cross bad
    what is a moving average crossover
rsi:
  question: How do I read the RSI?
  terms: rsi, relative strength index, overbought, oversold
  illustratedBy: technicals
  answer: The relative strength index (RSI) measures momentum from 0 to 100, by comparing recent gains with recent losses, usually over 14 days. Above 70 is called overbought and below 30 oversold. A stock can stay at either extreme for a long time.
  asked: |
    what does an rsi of 80 say
    does oversold mean it will bounce
    what does overbought mean
    rsi above 70 means what
    how is rsi calculated
    oversold meaning
    what does an rsi of 80 tell you
    what does oversold mean
    what's the wiggly line between 0 and 100
    rsi below 30 means what ah
    why are seventy and thirty the magic levels
    can something stay overbought for weeks
    which gauge says that a stock has run too hot
    what's the 14 in rsi
    relative strength reading in layman terms
macd:
  question: What is the MACD?
  terms: macd, moving average convergence divergence, signal line, histogram
  illustratedBy: technicals
  answer: The MACD is a momentum indicator, the 12-day exponential moving average less the 26-day. Its own 9-day average is the signal line, and the histogram is the gap between them. Crossing above the signal line is read as strengthening, and below as weakening.
  asked: |
    how do you read macd
    what does the macd measure
    what is the macd measuring
    how do i read the macd signal line
    what does the macd histogram show
    how do i interpret the signal line and histogram
    two lines crossing with little bars beneath, what is that
    macd cut up means what
    what do 12 26 9 stand for
    convergence divergence thing in simple words
    why do the macd bars flip below zero
    what is a bearish macd cross
    which indicator subtracts one average from another
bollinger:
  question: What are Bollinger bands?
  terms: bollinger bands, bollinger
  illustratedBy: technicals
  answer: Bollinger bands lie two standard deviations above and below a 20-day moving average. They widen as volatility rises, and show whether a price is high or low against its recent range.
  asked: |
    what do the bollinger bands measure
    price touched the upper band, meaning
    what does touching the upper band mean
    what is a band squeeze
support_resistance:
  question: What are support and resistance?
  terms: support and resistance, resistance, support level, breakout, resistance level
  answer: Support is a price at which a stock has tended to stop falling, and resistance one at which it has tended to stop rising. A move through either is called a breakout. They are habits of the past, and often fail.
  asked: |
    what's a support level
    what does a support level mean
    what is meant by resistance on a chart
    what is a price floor or ceiling on a chart
    what does breaking out mean
    why does a price keep bouncing off the same spot
    always cannot break that level, is called what
    what do chartists mean by a key level
    what does testing the lows mean
    overhead supply zone meaning
    do those horizontal lines actually hold
    what's it called when it finally punches through a ceiling
momentum:
  question: What are trend and momentum?
  terms: momentum, trend, uptrend, downtrend, mean reversion, trend line, sideways
  answer: A trend is the general direction of a price, and momentum is how strongly it has been moving. Momentum traders expect a move to go on, while mean reversion is the idea that it will return toward its average.
  asked: |
    what is an uptrend
    what is mean reversion
    how does momentum investing work
    what is trend following
vwap:
  question: What is VWAP?
  terms: vwap, volume weighted average price
  answer: The volume-weighted average price (VWAP) is the day's traded value divided by its volume. Traders compare their fills with it, to judge whether they got a fair price.
  asked: |
    what's vwap
    why do traders watch vwap
    what is volume weighted price
dead_cat:
  question: What is a dead cat bounce?
  terms: dead cat bounce, bull trap, falling knife, bear trap
  answer: A dead cat bounce, or bull trap, is a brief recovery in a falling price before the fall resumes. Buying during a steep fall is called catching a falling knife. Both can be recognised only afterwards.
  asked: |
    what is a falling knife
    what is a bull trap
    what do you call a short bounce in a downtrend
other_indicators:
  question: What are the stochastic oscillator, ATR and Fibonacci levels?
  terms: stochastic, atr, average true range, fibonacci, fibonacci retracement
  answer: The stochastic oscillator places the close within its recent range, from 0 to 100. Average true range (ATR) measures the size of a usual day's move. Fibonacci retracements mark 38.2%, 50% and 61.8% of a past move as possible support. The charts here do not draw them.
  asked: |
    what is atr
    how do fibonacci levels work
    what does the stochastic show
