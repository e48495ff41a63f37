technical_analysis:
  question: What is technical analysis?
  terms: technical analysis, technical indicator, indicators, chart patterns, head and shoulders, technicals, double top
  answer: Technical analysis studies past prices and volume, with charts and indicators, for trends and patterns. Fundamental analysis studies the business instead. Evidence that patterns predict prices is weak, so they are best read as description.
  asked: |
    does reading charts work
    technical versus fundamental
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
volume:
  question: What is trading volume?
  terms: volume, trading volume, average volume, turnover
  illustratedBy: volume
  answer: Volume is the number of shares traded in a period, and turnover is their value. Volume well above average shows unusual interest, often around news. Every trade has a buyer and a seller, so it does not tell direction.
  asked: |
    what does heavy volume signal
    what does the number of shares traded tell me
    what is volume
year_range:
  question: What is the 52-week range?
  terms: 52 week range, 52 week high, 52 week low, all time high, day range
  illustratedBy: range
  answer: The 52-week range is the lowest and highest price at which a stock has traded in the past year. It shows where today's price stands in its recent history, and not whether it is cheap or dear.
  asked: |
    does a new yearly high mean anything
    what does 52 week range mean
day_change:
  question: How is the day's change worked out?
  terms: percent change, daily change, closing price, opening price, day change, percentage change
  answer: The day's change is the last price less the previous close, which is the final regular-hours price of the trading day before. The percentage divides that change by the previous close.
  asked: |
    what is the percentage next to the price measured from
    what is prev close
    what does prev close mean
previous_close:
  question: What is the previous close?
  terms: previous close, prior close
  illustratedBy: quote
  answer: The previous close is the last price in regular hours on the previous trading day. Today's change is measured from it.
adjusted_price:
  question: What is an adjusted price?
  terms: adjusted close, adjusted price, split adjusted
  answer: An adjusted price restates history so that a split does not look like a crash. Charts here are adjusted for splits, and not for dividends.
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
golden_cross:
  question: What are a golden cross and a death cross?
  terms: golden cross, death cross, crossover
  answer: A golden cross is the 50-day moving average rising above the 200-day, which is read as bullish. A death cross is the opposite. Both lag the price, and often give false signals.
  asked: |
    what's a death cross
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
bollinger:
  question: What are Bollinger bands?
  terms: bollinger bands, bollinger
  illustratedBy: technicals
  answer: Bollinger bands lie two standard deviations above and below a 20-day moving average. They widen as volatility rises, and show whether a price is high or low against its recent range.
  asked: |
    what do the bollinger bands measure
    price touched the upper band, meaning
support_resistance:
  question: What are support and resistance?
  terms: support and resistance, resistance, support level, breakout, resistance level
  answer: Support is a price at which a stock has tended to stop falling, and resistance one at which it has tended to stop rising. A move through either is called a breakout. They are habits of the past, and often fail.
  asked: |
    what's a support level
    what does a support level mean
    what is meant by resistance on a chart
momentum:
  question: What are trend and momentum?
  terms: momentum, trend, uptrend, downtrend, mean reversion, trend line, sideways
  answer: A trend is the general direction of a price, and momentum is how strongly it has been moving. Momentum traders expect a move to go on, while mean reversion is the idea that it will return toward its average.
vwap:
  question: What is VWAP?
  terms: vwap, volume weighted average price
  answer: The volume-weighted average price (VWAP) is the day's traded value divided by its volume. Traders compare their fills with it, to judge whether they got a fair price.
  asked: |
    what's vwap
dead_cat:
  question: What is a dead cat bounce?
  terms: dead cat bounce, bull trap, falling knife, bear trap
  answer: A dead cat bounce, or bull trap, is a brief recovery in a falling price before the fall resumes. Buying during a steep fall is called catching a falling knife. Both can be recognised only afterwards.
other_indicators:
  question: What are the stochastic oscillator, ATR and Fibonacci levels?
  terms: stochastic, atr, average true range, fibonacci, fibonacci retracement
  answer: The stochastic oscillator places the close within its recent range, from 0 to 100. Average true range (ATR) measures the size of a usual day's move. Fibonacci retracements mark 38.2%, 50% and 61.8% of a past move as possible support. The charts here do not draw them.
