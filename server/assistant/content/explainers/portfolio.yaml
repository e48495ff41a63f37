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
    how is cost basis calculated
    does selling change the average price
    are fees included in average cost
    bought at three prices, how do they get blended into one
    avg price count how one
    what is the baseline that gains are measured from
    does topping up shift the entry price shown
    is brokerage added into the buy average
    weighted purchase price meaning
    why doesn't trimming alter the per share cost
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
    what is a paper loss
    is it a loss if i have not sold
    what does locking in a profit mean
    is the green number real money yet
    never sell means never lose right
    booked versus notional profit
    what's floating p and l
    why are there two kinds of profit listed
    can gains on screen evaporate
    open versus closed pnl
return:
  question: How is a return worked out?
  terms: return, roi, return on investment, total return, rate of return, calculate my return, price return, calculate profit
  answer: A return is the gain as a percentage of what you put in, so 100 that grows to 110 has returned 10%. Total return adds dividends to the change in price. Losses weigh more than gains, as a fall of 50% needs a rise of 100% to recover.
  asked: |
    how do you calculate percent gain
    how is performance measured
    how do i work out my percentage gain
    what's total return
    how do you calculate percentage gain
    what is total return
    what is roi
    put in 200, now 230, how do i turn that into a percent
    why does halving need a doubling to get back
    how to count earn how many percent
    do payouts count toward performance
    formula for gain on outlay
    price only versus with income included
    what's the arithmetic for how well an investment did
annualised:
  question: What is an annualised return?
  terms: annualised return, annualized return, cagr, compound annual growth rate
  answer: An annualised return, or compound annual growth rate (CAGR), is the steady yearly rate that would give the same result. A gain of 21% over two years is 10% a year.
  asked: |
    what's cagr
    what is cagr
    how do i turn a multi year gain into a yearly rate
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
    what is the rule of 72
    how does interest on interest work
    why does starting young matter so much
    money make money then that money make more, is called what
    what's the so called eighth wonder of the world
    why does growth curve upward over decades
    gains on top of gains explained
    quick trick for years to double
    how do small sums become large given time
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
    why not put all eggs in one basket
    how does owning many stocks lower risk
    what's the benefit of a bit of everything
    buy many different counters safer meh
    how does mixing countries and industries help
    does spreading out protect against a general crash
    why do they call variety the only free lunch
    logic behind not betting the farm on one name
    how do people stop a single flop from sinking them
allocation:
  question: What is asset allocation?
  terms: asset allocation, asset class, 60 40, 60/40, allocation
  answer: Asset allocation is how you divide money among stocks, bonds, cash and other kinds of asset. It decides most of how much a portfolio swings. A 60/40 portfolio holds 60% stocks and 40% bonds.
  asked: |
    what is a 60/40 portfolio
    what is a 60 40 portfolio
    what are asset classes
    what's the term for the split between shares, bonds and cash
    portfolio mix means what
    why does the overall recipe matter more than the picks
    what does 80 20 refer to in investing
    equity to debt proportion in a portfolio, concept
    carving savings into buckets by type
    what is meant by an aggressive or conservative mix
rebalancing:
  question: What is rebalancing?
  terms: rebalancing, rebalance, rebalance a portfolio
  answer: Rebalancing brings a portfolio back to its intended mix, by selling some of what has grown or adding to what has lagged. It keeps risk where you chose it, at the cost of some fees.
  asked: |
    how does rebalancing work
    why do people rebalance
    what does it mean to rebalance a portfolio
    why do people trim winners back to target weights
    what do people do when their mix has drifted
    sell the winner top up the loser, for what
    resetting weights once a year, what's that called
    what is portfolio drift and its cure
    why bring proportions back to the original
    does realigning holdings cost anything
    what's the yearly tune up that investors talk about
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
    lump sum versus spreading it out
    why invest the same amount each month
    what's the logic of drip feeding
    every month buy same amount, good in what way
    rupee cost averaging concept
    all at once versus bit by bit
    why keep buying regardless of price
    how does staggering purchases smooth the entry
    does easing in slowly take the sting out of bad timing
averaging_down:
  question: What is averaging down?
  terms: averaging down, buy the dip, buying the dip, average up
  answer: Averaging down, or buying the dip, is buying more after a price has fallen, which lowers your average cost. It also puts more money into the same stock, which may go on falling.
  asked: |
    what happens when you buy more of a loser
    what does buy the dip mean
    how does buying lower change the average
    what's doubling down on a fallen stock called
    drop already buy some more to lower cost, is what
    what does btd mean
    what's the danger in adding to a sinking position
    is topping up after a fall throwing good money after bad
    how does averaging a loss making scrip work
    why do people cheer a discount on something that they already hold
buy_and_hold:
  question: What are buy-and-hold and market timing?
  terms: buy and hold, market timing, time the market, long term investing, time in the market, hodl
  answer: Buy-and-hold keeps investments for years, through rises and falls. Market timing tries to sell before falls and buy before rises, which needs two right guesses each time. The best days often come close to the worst, so they are easy to miss.
  asked: |
    why do people say not to time the market
    what is time in the market
    what does time in the market mean
    why is market timing hard
    what's the thinking behind never selling
    buy and forget really works meh
    why is hopping out before crashes so difficult
    what's the cost of missing the best few days
    sitting tight versus dodging downturns
    what does stay the course mean
    coffee can investing meaning
time_horizon:
  question: What is a time horizon?
  terms: time horizon, investment horizon, holding period
  answer: Your time horizon is how long you can leave money invested until you need it. A longer one leaves more time to recover from a fall. Over a short one, you may have to sell while prices are down.
  asked: |
    what counts as long term
    what is an investment horizon
emergency_fund:
  question: What is an emergency fund?
  terms: emergency fund, rainy day fund, cash buffer, emergency savings
  answer: An emergency fund is cash set aside for surprises such as a lost job or a large bill, often a few months of expenses. It is kept out of the market, so that you never have to sell investments at a bad moment.
  asked: |
    what is a rainy day fund
    why keep cash aside before investing
risk_return:
  question: How are risk and return related?
  terms: risk and return, risk reward, market risk, systematic risk, risk premium, risks of investing, investment risk, what is risk, risks of stocks
  answer: Investments with higher expected returns swing more and can lose more, since that return is the reward for bearing risk. A single company's risk can be diversified away, and the whole market's cannot. A promise of high returns with no risk is a sign of fraud.
  asked: |
    why does higher return mean higher risk
    how risky is the stock market
    why do higher returns come with higher risk
    what is systematic risk
    what is a risk premium
    why can't i have big gains with no danger
    high return no risk got such thing or not
    no pain no gain, does it apply to money
    what am i being compensated for as a shareholder
    why do safe things pay so little
    what kinds of danger come with owning shares
    which risk can't be spread away
risk_tolerance:
  question: What is risk tolerance?
  terms: risk tolerance, risk appetite, risk profile, risk averse
  answer: Risk tolerance is how large a loss you can bear, in money and in nerves, without having to sell. It depends on when you need the money, how secure your income is and how you react to falls.
  asked: |
    what's risk appetite
    what is a risk profile
    what does risk appetite mean
    what's meant by how much loss one can stomach
    kiasi type investor is called what
    what's the sleep at night test
    what makes someone conservative or aggressive as an investor
    risk taking capacity depends on what
    why does temperament matter in investing
    ability versus willingness to bear losses
volatility:
  question: What is volatility?
  terms: volatility, volatile, standard deviation, historical volatility
  illustratedBy: technicals
  answer: Volatility is how much a price swings, up or down, measured as the standard deviation of its returns. The higher it is, the wider the range of likely gains and losses.
  asked: |
    why do some stocks swing so much
    what does it mean that a stock is volatile
    define volatility
    what makes a stock volatile
    what is standard deviation in investing
    what's the word for a rollercoaster share
    price swing very jialat is called what
    how is choppiness measured
    does a bumpy ride mean both ways or only down
    what does 40 percent annual vol imply
    calm stocks versus jumpy ones
    what do they mean by turbulent markets
vix:
  question: What is the VIX?
  terms: vix, fear index, volatility index, fear gauge
  answer: The VIX is the volatility that S&P 500 options imply for the next 30 days. It jumps when investors are afraid, so it is called the fear index.
  asked: |
    what's the fear index
    what is the fear gauge
    what does a high vix mean
beta:
  question: What are beta and alpha?
  terms: beta, alpha
  answer: Beta is how much a stock tends to move with the market. At 1.5 it has moved about 1.5% for each 1% of the market's, and below 1 it has moved less. Alpha is any return beyond what that exposure explains.
  asked: |
    beta of 1.5 meaning
    what does beta measure
    what does a beta above 1 mean
    what is alpha
    which number says how much a share amplifies the market
    beta less than one means steady ah
    what's a high beta name
    sensitivity to the index, what's it called
    what do managers mean by generating alpha
    can beta be negative
    moves twice as hard as the market, what figure shows that
sharpe:
  question: What is the Sharpe ratio?
  terms: sharpe ratio, sharpe, risk adjusted return
  answer: The Sharpe ratio is an investment's return above the risk-free rate, divided by its volatility. A higher one means more return for each unit of risk.
  asked: |
    what is risk adjusted return
    what does the sharpe ratio measure
drawdown:
  question: What is a drawdown?
  terms: drawdown, maximum drawdown
  answer: A drawdown is the fall from a peak to a later low, as a percentage. The largest on record shows the worst loss that a holder has had to sit through.
  asked: |
    max drawdown meaning
    what is peak to trough loss
    what does max drawdown mean
correlation:
  question: What is correlation?
  terms: correlation, correlated
  answer: Correlation measures how closely two investments move together, from 1 (in step) to -1 (opposite). Holdings with low correlation diversify best, though correlations tend to rise in a crisis.
  asked: |
    what does it mean when two stocks move together
    what does it mean for assets to move together
    what is negative correlation
hedging:
  question: What is hedging?
  terms: hedging, hedge
  answer: A hedge is a position that gains when another of yours loses, such as a put on shares that you own. Like insurance, it limits a loss and has a cost.
  asked: |
    what does it mean to hedge
    how do investors insure a portfolio
    what does hedged mean
    how do the pros cushion against a fall without selling
    hedge means buy both sides ah
    taking an offsetting bet, what's that
    why does downside protection have a price
    what is meant by covering one's exposure
    is there such a thing as insurance for investments
    one position to cancel out another, explain
position_sizing:
  question: What is position sizing?
  terms: position sizing, position size, risk management, portfolio weight
  answer: Position sizing is deciding how much of an account goes into one holding. It sets the harm that one mistake can do. If a stock that is 5% of an account halves, the account loses 2.5%.
  asked: |
    what is the 2 percent rule
    how do traders decide the size of a position
currency_risk:
  question: What is currency risk?
  terms: currency risk, fx risk, exchange rate risk, exchange rates affect, foreign exchange, forex, currency exposure, exchange rate
  answer: Currency risk is the chance that exchange rates change what a foreign holding is worth to you. If a Singapore stock stands still while the SGD falls 5% against your own currency, you lose 5%. The HKD is pegged between 7.75 and 7.85 to the USD, so it moves little against it.
  asked: |
    can i lose money on the currency even if the stock rises
    what does a weaker dollar do to my holdings
    what is the hkd peg
    how do exchange rates affect my foreign shares
    how do exchange rates affect foreign stocks
    share went up but in my home money i'm down, how can that be
    usd drop then my us stocks worth less in sing dollar ah
    what extra danger comes with holding things priced abroad
    why does the hong kong dollar barely budge against the greenback
    effect of rupee depreciation on overseas holdings
    what's fx drag
    does a strong home currency eat foreign gains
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
    can i borrow to invest here
    what does leverage do
    cash account versus margin account
    can you front me some funds to size up
    got financing to buy shares or not
    is mtf available
    can i get 5x on here
    what does trading on credit involve
    can i pledge my holdings for a loan
    how does borrowed money amplify losses
margin_call:
  question: What is a margin call?
  terms: margin call, forced liquidation, maintenance margin
  answer: A margin call is a broker's demand for more money when investments bought with a loan have fallen, failing which it sells them. Aliquot does not lend, so you cannot get one here.
  asked: |
    what's a margin call
    what is forced liquidation
    can i get margin called here
    what's that dreaded demand to top up
    will you force sell my shares one or not
    what does getting liquidated mean
    why do brokers dump people's holdings in a crash
    margin shortfall notice meaning
    could i ever get a phone call demanding more collateral
    what happens when a leveraged account dips below the requirement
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
    can i bet against a stock here
    how can anyone sell what they haven't got
    no stock also can sell first or not
    borrowing shares to dump and rebuy, explain
    why are losses unlimited for bears
    can i take a negative position in this app
    what do short sellers actually do
    is there a way here to sell a share that i don't hold
short_squeeze:
  question: What is a short squeeze?
  terms: short squeeze, squeeze, gamma squeeze
  answer: A short squeeze happens when a rising price forces short sellers to buy shares back, and their buying drives it higher still. Such spikes often reverse as fast as they came.
  asked: |
    what happened in a short squeeze
    why do shorts get squeezed
    what is short covering
    why do bears rushing for the exit send a price up
    shortist kena squeeze means what
    what's the moass thing
    how did forum traders burn the hedge funds
    forced buying by people who bet against it, what's that
    why do heavily shorted names sometimes rocket
    do those covering spikes last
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
    can i buy and sell on the same day
    what is swing trading versus day trading
    what is scalping
    in at ten and out by lunch, allowed
    morning buy afternoon sell can or not
    will i be flagged for too many round trips
    is btst permitted
    do i need 25k to flip stocks here
    is there a lock in before i may resell
    do quick in and out traders usually come out ahead
arbitrage:
  question: What is arbitrage?
  terms: arbitrage, high frequency trading, hft, algorithmic trading
  answer: Arbitrage is buying something in one place and selling it at once for more in another. High-frequency firms do it by computer in fractions of a second, which keeps prices in line and leaves little for anyone else.
  asked: |
    what is high frequency trading
    how do people profit from price differences between exchanges
biases:
  question: What are FOMO and panic selling?
  terms: fomo, panic selling, loss aversion, herd mentality, emotional investing, sunk cost, behavioural bias
  answer: FOMO, the fear of missing out, is buying because a price has already soared, and panic selling is its mirror. Both come from following the crowd, and from feeling losses more than gains. Together they lead people to buy high and sell low.
  asked: |
    what is fomo
    why do investors panic sell
    what is loss aversion
    what is herd behaviour
    why do people always pile in at the top and bail at the bottom
    see everyone buy i also itchy, what's this called
    why does losing hurt more than winning feels good
    how do emotions sabotage investors
    what's the name for chasing something because it already ran
    psychology of following the crowd
    what mental traps do beginners fall into
meme_stock:
  question: What is a meme stock?
  terms: meme stock, diamond hands, paper hands, bag holder, bagholder
  answer: A meme stock is one driven by attention on social media rather than by its business. In that slang, diamond hands hold on, paper hands sell early, and a bag holder is left with the loss.
  asked: |
    what's a meme stock
    what are diamond hands
    what is a bagholder
    what does hodl mean
scams:
  question: What is a pump and dump?
  terms: pump and dump, ponzi scheme, investment scam, market manipulation, spot a scam, scam
  answer: In a pump and dump, promoters hype a thinly traded stock that they own, then sell to those who believed them. A Ponzi scheme pays old investors with new ones' money. Guaranteed returns, urgency and tips from strangers are the usual signs of both.
  asked: |
    how do i recognise investment fraud
    what's a pump and dump
    how do i spot an investment scam
    what is a ponzi scheme
    a stranger on whatsapp promises thirty percent a month, is that a known trick
    those stock tip group chats is bluff people one ah
    what are the red flags of a con
    how do operators rig a small stock and leave others holding it
    paying old members with new members' money, what's that
    what's a rug pull in shares
    how do fraudsters target pensioners with sure things
insider_trading:
  question: What is insider trading?
  terms: insider trading, insider, inside information
  answer: Insider trading is dealing on important information about a company that is not yet public. It is an offence in the US, Singapore and Hong Kong. Whether a given case counts is a question for a lawyer.
  asked: |
    what counts as insider trading
    what counts as inside information
withholding:
  question: What is withholding tax?
  terms: withholding tax, w 8ben, w8ben
  answer: Withholding tax is tax that a country takes from a payment, such as a dividend, before it reaches a foreign investor. Form W-8BEN tells US payers that you are not a US person. What applies to you is a question for a tax adviser.
  asked: |
    what's a w-8ben
    what is a w8ben form for
    why does america keep a chunk of foreigners' payouts
    us dividend kena cut thirty percent, is what
    is it like tds on dividends
    what's the form declaring that i'm not american
    tax taken at source, meaning
    why would a payout arrive smaller than announced for someone overseas
    gross versus net dividend for non residents
concentration_risk:
  question: What is concentration risk?
  terms: concentration risk, concentrated portfolio, single stock risk, overexposed
  answer: Concentration risk is the danger of having much of your money in one company, sector or country, so that a single setback does great harm. Diversifying, or spreading money over many holdings, lowers it.
  asked: |
    why is it risky to hold only one stock
    what does being too concentrated mean
gambling:
  question: Is investing the same as gambling?
  terms: gambling, casino, like betting
  answer: Both can lose money, but a bet is built to lose on average, while a share owns part of a business that can earn profits over time. The shorter the holding and the fewer the stocks, the more the result depends on luck.
  asked: |
    is the stock market just a casino
    how is buying shares different from betting
past_returns:
  question: What have stocks returned over the long run?
  terms: average stock market return, historical return, long run return, typical return
  answer: Over the past century, US stocks have returned about 10% a year on average with dividends, or about 7% after inflation. Single years have ranged from a loss of over 40% to a gain of over 50%, and past returns do not guarantee future ones.
  asked: |
    what does the market make in an average year historically
    what is a normal yearly return for shares
cost_methods:
  question: What are FIFO and LIFO?
  terms: fifo, lifo, first in first out, tax lots
  answer: They decide which shares count as sold when you bought at several prices. First in, first out (FIFO) sells the oldest, and last in, first out (LIFO) the newest. Aliquot measures gains from the average cost of them all.
  asked: |
    which shares get sold first when i bought at different times
time_weighted:
  question: What is a time-weighted return?
  terms: time weighted return, money weighted return, internal rate of return, irr, xirr
  answer: A time-weighted return leaves out the effect of deposits and withdrawals, so it measures the investments alone. A money-weighted return, or internal rate of return (IRR), counts when you added money, so it measures your own result.
  asked: |
    how do you measure performance when money is added along the way
present_value:
  question: What is the time value of money?
  terms: time value of money, present value, discount rate, npv, opportunity cost
  answer: Money today is worth more than the same sum later, because it can earn a return meanwhile. Present value discounts a future sum by that rate. The return that you give up by choosing one use over another is its opportunity cost.
  asked: |
    why is a dollar now worth more than a dollar next year
profit_taking:
  question: What is profit taking?
  terms: profit taking, taking profit, cutting losses, cut loss
  answer: Taking profit is selling after a rise, which turns a gain on paper into a realised one. Cutting a loss is selling after a fall, so that it cannot grow. When many holders take profit at once, the price can dip with no news.
  asked: |
    what do reporters mean by profit taking
short_interest:
  question: What is short interest?
  terms: what is short interest, days to cover, short ratio
  answer: Short interest is the number of shares that have been borrowed and sold short, and not yet bought back, often given as a percentage of the float. Days to cover divides it by daily volume. Aliquot does not carry these figures.
  asked: |
    what does heavily shorted mean
