average_cost:
  question: What is average cost?
  terms: average cost, cost basis, average price, cost price, fifo, average cost calculated, average cost include fees
  illustratedBy: position
  answer: Average cost is the total paid for the shares that you hold, divided by their number. Here it leaves out fees, each purchase updates it, and a sale does not change it. Your gain or loss is measured from it.
  asked: |
    why did my cost change after i bought more
    why is my average not what i paid
    how is my average price calculated
    does cost basis include fees
    what's cost basis
    how does avg cost change when i sell some
realised:
  question: What are realised and unrealised gains?
  terms: unrealised, realised, paper loss, paper gain, pnl, profit and loss, realised and unrealised, unrealised gain, realised gain, unrealised pnl, paper profit, loss if i do not sell
  illustratedBy: pnl
  answer: An unrealised gain or loss is on shares that you still hold, and is their value now less what they cost, so it changes with the price. It becomes realised when you sell. Here both leave out fees, which are shown apart.
  asked: |
    is it really a loss before i sell
    when does a profit become real
    what does p&l stand for
    what's a paper loss
    what does unrealized p&l mean
    what's unrealised p/l
    what is the difference between paper gains and real gains
return:
  question: How is a return worked out?
  terms: return, roi, return on investment, total return, rate of return, calculate my return, price return, calculate profit
  answer: A return is the gain as a percentage of what you put in, so 100 that grows to 110 has returned 10%. Total return adds dividends to the change in price. Losses weigh more than gains, as a fall of 50% needs a rise of 100% to recover.
  asked: |
    how do you calculate percent gain
    how is performance measured
    how do i work out my percentage gain
    what's total return
annualised:
  question: What is an annualised return?
  terms: annualised return, annualized return, cagr, compound annual growth rate
  answer: An annualised return, or compound annual growth rate (CAGR), is the steady yearly rate that would give the same result. A gain of 21% over two years is 10% a year.
  asked: |
    what's cagr
compounding:
  question: What is compounding?
  terms: compounding, compound interest, rule of 72, compound growth, time value of money
  answer: Compounding is earning returns on earlier returns, so growth speeds up with time. At 7% a year, 100 becomes about 197 in ten years and 387 in twenty. Dividing 72 by the yearly rate gives roughly the years needed to double.
  asked: |
    how does money snowball over time
    how long does it take to double at a given rate
    how does compound interest work
    rule of 72
    what's the power of compounding
diversification:
  question: What is diversification?
  terms: diversification, diversify, diversified, concentration risk, eggs in one basket, diversified portfolio, spread risk
  answer: Diversification is spreading money over many companies, sectors and countries, so that no single failure does great harm. It lowers risk, but cannot remove that of a whole market falling. A broad ETF diversifies in one purchase.
  asked: |
    why not put it all in a single company
    why own many different stocks
    how many stocks make a portfolio diversified
    why shouldn't i put everything in one stock
    what does it mean to diversify
    whats the big deal about diversification
    how does spreading my money reduce risk
allocation:
  question: What is asset allocation?
  terms: asset allocation, asset class, 60 40, 60/40, allocation
  answer: Asset allocation is how you divide money among stocks, bonds, cash and other kinds of asset. It decides most of how much a portfolio swings. A 60/40 portfolio holds 60% stocks and 40% bonds.
  asked: |
    what is a 60/40 portfolio
rebalancing:
  question: What is rebalancing?
  terms: rebalancing, rebalance, rebalance a portfolio
  answer: Rebalancing brings a portfolio back to its intended mix, by selling some of what has grown or adding to what has lagged. It keeps risk where you chose it, at the cost of some fees.
  asked: |
    how does rebalancing work
    why do people rebalance
    what does it mean to rebalance a portfolio
dca:
  question: What is dollar-cost averaging?
  terms: dollar cost averaging, dca, cost averaging, lump sum, lump sum versus dca
  answer: Dollar-cost averaging is investing a fixed amount at regular intervals, whatever the price, so you buy more shares when they are cheap and fewer when they are dear. It lessens the risk of bad timing, though a lump sum does better in a rising market. Auto-invest does it for you.
  asked: |
    why invest a fixed sum every month
    does buying regularly reduce risk
    explain dca
    whats the idea behind investing the same amount every month
    dollar cost averaging, how does it help
    what's dca stand for
averaging_down:
  question: What is averaging down?
  terms: averaging down, buy the dip, buying the dip, average up
  answer: Averaging down, or buying the dip, is buying more after a price has fallen, which lowers your average cost. It also puts more money into the same stock, which may go on falling.
  asked: |
    what happens when you buy more of a loser
buy_and_hold:
  question: What are buy-and-hold and market timing?
  terms: buy and hold, market timing, time the market, long term investing, time in the market, hodl
  answer: Buy-and-hold keeps investments for years, through rises and falls. Market timing tries to sell before falls and buy before rises, which needs two right guesses each time. The best days often come close to the worst, so they are easy to miss.
  asked: |
    why do people say not to time the market
    what is time in the market
time_horizon:
  question: What is a time horizon?
  terms: time horizon, investment horizon, holding period
  answer: Your time horizon is how long you can leave money invested until you need it. A longer one leaves more time to recover from a fall. Over a short one, you may have to sell while prices are down.
emergency_fund:
  question: What is an emergency fund?
  terms: emergency fund, rainy day fund, cash buffer, emergency savings
  answer: An emergency fund is cash set aside for surprises such as a lost job or a large bill, often a few months of expenses. It is kept out of the market, so that you never have to sell investments at a bad moment.
risk_return:
  question: How are risk and return related?
  terms: risk and return, risk reward, market risk, systematic risk, risk premium, risks of investing, investment risk, what is risk, risks of stocks
  answer: Investments with higher expected returns swing more and can lose more, since that return is the reward for bearing risk. A single company's risk can be diversified away, and the whole market's cannot. A promise of high returns with no risk is a sign of fraud.
  asked: |
    why does higher return mean higher risk
    how risky is the stock market
risk_tolerance:
  question: What is risk tolerance?
  terms: risk tolerance, risk appetite, risk profile, risk averse
  answer: Risk tolerance is how large a loss you can bear, in money and in nerves, without having to sell. It depends on when you need the money, how secure your income is and how you react to falls.
  asked: |
    what's risk appetite
volatility:
  question: What is volatility?
  terms: volatility, volatile, standard deviation, historical volatility
  illustratedBy: technicals
  answer: Volatility is how much a price swings, up or down, measured as the standard deviation of its returns. The higher it is, the wider the range of likely gains and losses.
  asked: |
    why do some stocks swing so much
    what does it mean that a stock is volatile
    define volatility
vix:
  question: What is the VIX?
  terms: vix, fear index, volatility index, fear gauge
  answer: The VIX is the volatility that S&P 500 options imply for the next 30 days. It jumps when investors are afraid, so it is called the fear index.
  asked: |
    what's the fear index
beta:
  question: What are beta and alpha?
  terms: beta, alpha
  answer: Beta is how much a stock tends to move with the market. At 1.5 it has moved about 1.5% for each 1% of the market's, and below 1 it has moved less. Alpha is any return beyond what that exposure explains.
  asked: |
    beta of 1.5 meaning
    what does beta measure
sharpe:
  question: What is the Sharpe ratio?
  terms: sharpe ratio, sharpe, risk adjusted return
  answer: The Sharpe ratio is an investment's return above the risk-free rate, divided by its volatility. A higher one means more return for each unit of risk.
drawdown:
  question: What is a drawdown?
  terms: drawdown, maximum drawdown
  answer: A drawdown is the fall from a peak to a later low, as a percentage. The largest on record shows the worst loss that a holder has had to sit through.
  asked: |
    max drawdown meaning
correlation:
  question: What is correlation?
  terms: correlation, correlated
  answer: Correlation measures how closely two investments move together, from 1 (in step) to -1 (opposite). Holdings with low correlation diversify best, though correlations tend to rise in a crisis.
  asked: |
    what does it mean when two stocks move together
hedging:
  question: What is hedging?
  terms: hedging, hedge
  answer: A hedge is a position that gains when another of yours loses, such as a put on shares that you own. Like insurance, it limits a loss and has a cost.
  asked: |
    what does it mean to hedge
position_sizing:
  question: What is position sizing?
  terms: position sizing, position size, risk management, portfolio weight
  answer: Position sizing is deciding how much of an account goes into one holding. It sets the harm that one mistake can do. If a stock that is 5% of an account halves, the account loses 2.5%.
currency_risk:
  question: What is currency risk?
  terms: currency risk, fx risk, exchange rate risk, exchange rates affect, foreign exchange, forex, currency exposure, exchange rate
  answer: Currency risk is the chance that exchange rates change what a foreign holding is worth to you. If a Singapore stock stands still while the SGD falls 5% against your own currency, you lose 5%. The HKD is pegged between 7.75 and 7.85 to the USD, so it moves little against it.
  asked: |
    can i lose money on the currency even if the stock rises
    what does a weaker dollar do to my holdings
    what is the hkd peg
    how do exchange rates affect my foreign shares
margin:
  question: What are margin and leverage?
  terms: margin, leverage, margin trading, margin account, borrow to invest, cash account, borrow money, buying on margin
  answer: Margin is money borrowed from a broker to invest. That leverage magnifies gains and losses, and can lose more than you put in. Aliquot has cash accounts only, so there is no margin here.
  asked: |
    will you lend me money to trade
    can i trade with more than i have
    how do i get a margin account
    can i borrow to buy more
    what's leverage
    do you offer leverage
    what does leverage mean for an investor
margin_call:
  question: What is a margin call?
  terms: margin call, forced liquidation, maintenance margin
  answer: A margin call is a broker's demand for more money when investments bought with a loan have fallen, failing which it sells them. Aliquot does not lend, so you cannot get one here.
  asked: |
    what's a margin call
short_selling:
  question: What is short selling?
  terms: short selling, shorting, short a stock, short sell, sell short, short position, short, bet against a stock, short interest, sell shares i do not own
  answer: Short selling is borrowing shares and selling them, in the hope of buying them back cheaper. The loss has no limit, because a price can rise without end. Aliquot does not allow it, so you can sell only shares that you own.
  asked: |
    how do traders gain from a falling price
    can i sell first and buy later
    how do i short
    how does shorting work
    can i short stocks here
    how do people profit when a stock falls
    explain short selling like im 5
    is shorting supported
short_squeeze:
  question: What is a short squeeze?
  terms: short squeeze, squeeze, gamma squeeze
  answer: A short squeeze happens when a rising price forces short sellers to buy shares back, and their buying drives it higher still. Such spikes often reverse as fast as they came.
  asked: |
    what happened in a short squeeze
day_trading:
  question: What is day trading?
  terms: day trading, pattern day trader, pdt, scalping, buy and sell on the same day, intraday, day trade, sell the same day, contra trading, soon can i sell after buying
  answer: Day trading is buying and selling within one day. Here you can sell shares as soon as your purchase has filled, and reinvest the proceeds at once, always with your own cash. Fees and spreads add up quickly, and most day traders lose money.
  asked: |
    is there a limit on trades a day
    must i hold for a minimum time
    can i sell right after i buy
    does the pdt rule apply
    what makes somebody a day trader
    who counts as a day trader
arbitrage:
  question: What is arbitrage?
  terms: arbitrage, high frequency trading, hft, algorithmic trading
  answer: Arbitrage is buying something in one place and selling it at once for more in another. High-frequency firms do it by computer in fractions of a second, which keeps prices in line and leaves little for anyone else.
biases:
  question: What are FOMO and panic selling?
  terms: fomo, panic selling, loss aversion, herd mentality, emotional investing, sunk cost, behavioural bias
  answer: FOMO, the fear of missing out, is buying because a price has already soared, and panic selling is its mirror. Both come from following the crowd, and from feeling losses more than gains. Together they lead people to buy high and sell low.
meme_stock:
  question: What is a meme stock?
  terms: meme stock, diamond hands, paper hands, bag holder, bagholder
  answer: A meme stock is one driven by attention on social media rather than by its business. In that slang, diamond hands hold on, paper hands sell early, and a bag holder is left with the loss.
  asked: |
    what's a meme stock
scams:
  question: What is a pump and dump?
  terms: pump and dump, ponzi scheme, investment scam, market manipulation, spot a scam, scam
  answer: In a pump and dump, promoters hype a thinly traded stock that they own, then sell to those who believed them. A Ponzi scheme pays old investors with new ones' money. Guaranteed returns, urgency and tips from strangers are the usual signs of both.
  asked: |
    how do i recognise investment fraud
    what's a pump and dump
insider_trading:
  question: What is insider trading?
  terms: insider trading, insider, inside information
  answer: Insider trading is dealing on important information about a company that is not yet public. It is an offence in the US, Singapore and Hong Kong. Whether a given case counts is a question for a lawyer.
  asked: |
    what counts as insider trading
withholding:
  question: What is withholding tax?
  terms: withholding tax, w 8ben, w8ben
  answer: Withholding tax is tax that a country takes from a payment, such as a dividend, before it reaches a foreign investor. Form W-8BEN tells US payers that you are not a US person. What applies to you is a question for a tax adviser.
  asked: |
    what's a w-8ben
