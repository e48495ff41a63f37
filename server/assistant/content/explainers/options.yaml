option:
  question: What is an option?
  terms: option, options trading, stock option, option contract, options and stocks, underlying
  answer: An option is a contract that gives the right, but not the obligation, to buy (a call) or sell (a put) 100 shares at a set strike price until it expires. The buyer pays a premium for that right, and can lose all of it.
  asked: |
    options for beginners
    how are options different from owning shares
    why do people use options
    options explained simply
    how do options differ from shares
    calls versus puts
    is it like paying a booking fee to lock a price
    options is what thing ah
    right but not obligation, what does that even mean
    eli5 calls and puts
    what are these contracts that people on forums gamble with
    my nephew trades options and i haven't the faintest idea what they are
    what do i actually hold when i hold a contract
call:
  question: What is a call option?
  terms: call option, call, long call, buying a call
  answer: A call gives you the right to buy 100 shares at the strike price until it expires. It gains as the stock rises, and at expiry it breaks even at the strike plus the premium. The most that a buyer can lose is the premium.
  asked: |
    how do i profit from a call
    what right does a call give
    what's a call
    explain call options with an example
    why would someone buy a call
    how does a call make money
    which contract is the bet on going up
    buy call means i think it will rise ah
    what does loading up on calls mean
    paying now to lock in a purchase price for later, what's that
    ce option meaning
    what does the owner of a call get to do
    upside contract in simple words
put:
  question: What is a put option?
  terms: put option, put, long put, protective put, buying a put
  answer: A put gives you the right to sell 100 shares at the strike price until it expires. It gains as the stock falls, so it can insure shares that you own. It breaks even at the strike less the premium, which is the most that a buyer can lose.
  asked: |
    how do puts make money when a stock drops
    how can a put protect my shares
    how does a put work
    how do puts profit from a fall
    what is a protective put
    which contract pays off when things tank
    buy put is like buy insurance ah
    locking in a selling price ahead of time, what's that called
    what do people mean by grabbing puts
    what is the holder of a put entitled to
    downside contract in simple words
    how can the right to sell be worth money
strike:
  question: What is a strike price?
  terms: strike price, strike, exercise price
  answer: The strike is the fixed price at which an option lets its holder buy the stock, for a call, or sell it, for a put. Where the stock stands against it decides what the option is worth at expiry.
  asked: |
    what's the strike
    what does the strike mean on an option
    what is the exercise price
    what is the exercise price of an option
    what's the dollar figure in a contract's name
    strike is the price i pay for the shares ah
    what is the agreed level in an option called
    what does the 150 in 150c refer to
    does the locked in price move over a contract's life
    why does one stock have contracts at so many levels
    striking price definition
premium:
  question: What is an option's premium?
  terms: premium, option premium, options priced, option price, black scholes
  answer: The premium is an option's price, which the buyer pays to the writer. It is quoted for one share and a contract covers 100 shares, so a premium of 2.50 costs USD 250. It depends on the stock price against the strike, the time left and the expected volatility.
  asked: |
    why are some options so expensive
    what decides the cost of an option
    why does a 2.50 option cost 250
    what's option premium
    what determines how much an option costs
    why are some contracts dearer than others
    what's the upfront money for a contract called
    the premium go to who ah
    what ingredients go into pricing a contract
    why do far dated contracts cost more
    is the sum paid for an option a deposit or a price
    what am i paying the seller for
    how is the going rate for a call arrived at
contract_size:
  question: How many shares does an option contract cover?
  terms: contract size, multiplier, shares in a contract, shares does 1 option contract, shares per contract, option cost 100 times, shares is 1 contract, many shares option contract
  answer: One US option contract covers 100 shares. Prices are quoted for one share, so a contract costs 100 times the price shown, plus fees.
  asked: |
    why was i charged 100 times the option price
    why does a 1.20 option cost 120
    how many shares in one options contract
    why did a 2 dollar option cost 200
    what is the multiplier on an option
    the contract shows 1.20 so why is the cost 120
    it looked like three dollars and the total says three hundred
    one contract control how many shares ah
    is the option quote per share or for the whole thing
    what is the lot size in us options
    why two extra zeros on the option ticket
    how much stock do five contracts represent
    sticker shock on a cheap looking call, why so much more
expiry:
  question: What happens when an option expires?
  terms: option expires, expiry, expiration, expiration date, expire worthless, call expires, put expires, expires in the money, expires out of the money, option at expiry, automatic exercise
  answer: An option that ends 0.01 or more in the money is exercised or assigned automatically at its strike, by 17:00 New York time on its expiry date. If a holder lacks the cash or shares for that, it is closed at its intrinsic value. Any other option expires worthless. You are notified either way.
  asked: |
    what if i do nothing until expiration
    are options exercised automatically
    what if i can not afford the shares when my call expires
    what if i forget about my option and it expires
    do you auto exercise
    what happens to an otm option at expiry
    what does expiration date mean
    what if i hold a contract until it expires
    what happens to an out of the money option on the last day
    what if i just let the clock run out on a contract
    option reach the date i never do anything then how
    will shares suddenly appear after friday if my call finishes ahead
    does a losing contract simply vanish
    what goes down on opex day for my contracts
    finishing a cent above the strike, what do you do
    what happens when a contract matures and i have no funds for delivery
moneyness:
  question: What do in, at and out of the money mean?
  terms: in the money, out of the money, at the money, itm, otm, moneyness
  answer: A call is in the money when the stock is above its strike, and a put when the stock is below it, so exercising would be worth something. Otherwise it is out of the money, and has only time value. At the money means that the stock is at the strike.
  asked: |
    itm vs otm
    what does in the money mean
    itm versus otm
    what does at the money mean
    when is a put in the money
    what does deep itm mean
    my friend say his call out of money, means no money ah
    what's the term for when the stock has passed the strike
    atm in options, not the cash machine
    what makes a contract far out
    does being in the money mean that i've profited
    labels for where the strike sits against spot
intrinsic_value:
  question: What are intrinsic value and time value?
  terms: intrinsic value, time value, extrinsic value
  answer: An option's intrinsic value is what exercising it now would gain, which is how far it is in the money. The rest of its price is time value, which shrinks to nothing by expiry. Of a company, intrinsic value means an estimate of what the business is truly worth.
  asked: |
    extrinsic value meaning
    what is extrinsic value
    what is the time value of an option
    why does a contract cost more than exercising it would bring
    what are the two parts of an option's price
    strike not reached yet why still got value
    how do i separate real worth from hope in a premium
    which part of the premium melts to zero
    what's the exercise now worth of a contract called
    intrinsic versus extrinsic
break_even:
  question: What is an option's break-even?
  terms: breakeven, breakeven price, breakeven of an option, breakeven of a call, breakeven of a put, payoff, payoff diagram
  answer: The break-even is the stock price at expiry at which an option neither gains nor loses. It is the strike plus the premium for a call, and the strike less the premium for a put, before fees.
  asked: |
    how is the breakeven of a call worked out
    at what price does an option start to make money
    how do you calculate an option's breakeven
    how far must the stock move for a call to pay
    where must the stock finish for me to get my premium back
    call must go until where then no lose
    past the strike yet still not in profit at expiry, why
    no profit no loss point of a put
    what's the crossover point on the payoff graph
    why add the premium to the strike
    what level makes an option trade a wash
assignment:
  question: What are exercise and assignment?
  terms: exercise, assignment, assigned, exercise an option, called away, early assignment
  answer: To exercise is to use an option's right to buy or sell the shares at the strike. Assignment is the other side, where the writer is obliged to deliver or buy them. Here both happen automatically at expiry, and are free.
  asked: |
    can my shares be taken if i sold a call
    what does it mean to exercise
    what does getting assigned mean
    what does exercising an option do
    what's it called when the buyer makes me deliver
    kena assigned means what
    what does having stock put to you mean
    who is on the hook when a holder uses the contract
    exercising versus being assigned
    is there a charge when a written contract gets invoked
    what does taking delivery on an option involve
writing:
  question: What does writing an option mean?
  terms: writing an option, option writer, selling options, sell to open, short call, buy to open
  answer: To write an option is to sell one that you do not hold. You collect the premium, and take on the duty to sell or buy the shares at the strike. Aliquot allows only covered calls and cash-secured puts, and refuses naked, or uncovered, ones.
  asked: |
    can i sell a call without owning the shares
    what is the difference between buying and selling an option
    can i sell naked calls
    what does sell to open mean
    what does an option seller take on
    how can i sell a contract that i never bought
    option seller got what obligation
    what does being the house in options mean
    why is it called writing
    what do premium sellers owe in return
    which kinds of option selling are permitted here
    being short a contract, explained
naked_option:
  question: What is a naked option?
  terms: naked option, naked call, naked put, uncovered, uncovered call
  answer: A naked, or uncovered, option is written without the shares or cash to honour it. A naked call's loss has no limit, because the stock can rise without end. Aliquot does not allow them.
  asked: |
    why are uncovered calls dangerous
    can i sell a call without owning the shares
    what is a naked put
covered_call:
  question: What is a covered call?
  terms: covered call, buy write
  answer: A covered call is a call that you sell against 100 shares that you own. You keep the premium, but must sell the shares at the strike if the stock ends above it, so you give up any further rise. You still bear a fall in the shares.
  asked: |
    how do people earn income from shares they hold with options
    what is the catch with covered calls
    how do covered calls make money
    covered call in simple terms
    how do people earn income by selling calls on their shares
    what does called away mean
    what do people mean by renting out their shares
    sell call on my own stock, got what downside
    why does collecting premium on a holding cap the upside
    what if it moons after i sold a call against my stock
    call overwriting explained
    does the premium cushion me if my hundred shares sink
    what makes a call covered
secured_put:
  question: What is a cash-secured put?
  terms: cash secured put, secured put, short put, selling a put, wheel strategy
  answer: A cash-secured put is a put that you sell while setting aside the cash to buy 100 shares at the strike. You keep the premium, and must buy the shares if the stock ends below the strike, however far it has fallen.
  asked: |
    how much cash is held when i sell a put
    what does cash secured mean
    how does selling a put with cash set aside work
    what is a csp
    what is the wheel strategy
    getting paid to wait for a lower entry, how does that work
    sell put and standby the money, is what strategy
    what's the downside of promising to buy at a strike
    why is the full purchase sum locked as collateral for a put
    what if it craters far below the put that i sold
    wheeling explained
    how does a fully funded short put earn
greeks:
  question: What are the Greeks?
  terms: greeks, option greeks, rho
  answer: The Greeks estimate how an option's price responds to change. Delta is for the stock's price, gamma for delta itself, theta for time, vega for volatility and rho for interest rates. Each contract's page shows them.
  asked: |
    what are the greeks
    what do the greek letters on a contract mean
    what is rho
    why is there a fraternity's worth of letters on each contract
    delta gamma theta all these is what
    overview of option sensitivities
    which letter measures what
    cheat sheet for the risk numbers on a contract
    i never studied greek, what are those figures for
    what are the five measures listed under an option
delta:
  question: What is delta?
  terms: delta, option delta
  answer: Delta is how much an option's price moves when the stock rises by 1. It runs from 0 to 1 for a call and from 0 to -1 for a put. It is also a rough guide to the chance of ending in the money.
  asked: |
    what does a delta of 0.5 mean
    what does delta measure
    what does a 0.30 delta tell me
    why is put delta negative
    if the stock gains a dollar how much does the contract gain
    which number hints at the odds of finishing in the money
    thirty delta means what ah
    why does a call move only half as much as the share
    contract's sensitivity to the underlying
    what does it mean when delta nears one
    how stock like is an option, which figure says so
gamma:
  question: What is gamma?
  terms: gamma, option gamma
  answer: Gamma is how much an option's delta changes when the stock rises by 1. It is greatest at the money and near expiry, when an option's price is at its jumpiest.
  asked: |
    explain gamma
    why does delta change
    what is gamma risk
theta:
  question: What is theta?
  terms: theta, time decay, theta decay, options lose value, option theta
  answer: Theta, or time decay, is how much value an option loses as one day passes, with all else unchanged. It speeds up as expiry nears. It works against buyers and for writers.
  asked: |
    why does my call drop while the stock is flat
    why do options get cheaper near expiry
    why is my option losing value when the stock hasn't moved
    why do options lose value every day
    what is time decay
    why do contracts bleed a little each morning
    option every day melt, why ah
    what's the daily rent on holding a call
    who benefits as the clock ticks
    does erosion accelerate in the final week
    what is theta gang harvesting
    why are options called wasting assets
option_loss_on_rise:
  question: Why can an option lose value when the stock moves my way?
  terms: call lost value, call lost money, call down stock up, put down stock down, option lost money
  answer: An option's price also depends on time and on implied volatility. Time decay lowers it each day, and a fall in implied volatility, common after earnings, lowers it too. A small move in the stock may not make up for them.
  asked: |
    stock rose but my call fell, how
    why is my put losing although the shares dropped
    i was right about the direction and my option still went down
    can a call go down when the stock goes up a little
    the stock rose but the call lost money, how
vega:
  question: What is vega?
  terms: vega, option vega
  answer: Vega is how much an option's price changes when implied volatility rises by one percentage point. It is greatest at the money and with a long time to expiry.
  asked: |
    how does volatility change an option's price
    what does high vega mean
implied_volatility:
  question: What is implied volatility?
  terms: implied volatility, iv, iv crush, volatility crush
  answer: Implied volatility is the yearly swing in a stock that its options' prices expect. The higher it is, the more options cost. It often rises before earnings and drops just after, an IV crush, which can lose a buyer money even when the stock moves their way.
  asked: |
    why did my call lose money after earnings although the stock rose
    what does high iv mean
    what's iv crush
    implied vol meaning
    what is iv
    what is an iv crush
    why do contracts get pumped up ahead of results
    iv eighty percent means what
    how do option prices reveal the expected swing
    what does it mean that vol is rich
    why do premiums deflate the morning after an announcement
    what's getting vol crushed
    the market's guess at future choppiness, what's it called
open_interest:
  question: What is open interest?
  terms: open interest, oi
  answer: Open interest is the number of an option's contracts that are still open, whereas volume counts those traded today. More of either usually means a narrower spread.
  asked: |
    open interest vs volume
    how does open interest differ from volume
    what does oi show
    what does oi show on the chain
    open interest versus volume
option_chain:
  question: How do I read an options chain?
  terms: options chain, read an options chain, option symbol
  answer: A chain lists a stock's options for one expiry, a row for each strike, with calls on one side and puts on the other. Each shows its bid and ask for one share, with its volume and open interest. Contracts in the money are shaded.
  asked: |
    how do i read an options chain
    what do the columns of a chain mean
    why are some strikes shaded
    this wall of numbers with calls and puts makes no sense
    left side right side of the option table is what
    what does each row on the options board stand for
    why is half the grid tinted
    decode the strike table for me
    how to interpret option chain data
    what am i looking at in the contract list
option_styles:
  question: How do American and European options differ?
  terms: american and european options, european option, american option, american style
  answer: An American-style option can be exercised on any day up to expiry, and a European-style one only at expiry. US stock options are American-style, though here they are exercised only at expiry, and can be sold before it.
  asked: |
    american versus european options
option_spreads:
  question: What are spreads, straddles and other option strategies?
  terms: straddle, strangle, iron condor, vertical spread, call spread, put spread, credit spread, debit spread, butterfly spread, option spread, multi leg, collar, option strategies
  answer: They combine several options. A vertical spread buys one strike and sells another, to cap both gain and loss, and condors and butterflies join two spreads. A straddle or strangle buys a call and a put, to gain from a large move either way, and a collar adds a put to a covered call. Aliquot takes one contract type an order, with no uncovered leg.
  asked: |
    what's an iron condor
    what is an iron condor
    straddle versus strangle
    what is a bull call spread
option_terms:
  question: What are weekly, 0DTE and LEAPS options?
  terms: leaps, 0dte, weekly options, 0 day options
  answer: They are named for the time left. Weeklies expire at the end of a week, 0DTE options expire today, and LEAPS are listed with more than a year to run. The shorter the time, the cheaper the option and the faster it decays.
  asked: |
    what are 0dte options
    what are leaps
    what does 0dte mean
    what are weekly options
option_risk:
  question: What are the risks of options?
  terms: risks of options, options risky, lose on an option, maximum loss on a call, lose more than the premium, options dangerous, lose buying a call, lose with options
  answer: A buyer can lose the whole premium, quickly, since an option decays and may expire worthless. A writer can be made to buy or sell shares at a far worse price than the market's. Spreads are also wider than for stocks.
  asked: |
    how much can i lose buying options
    can options wipe me out
    how much can an option buyer lose
    why are options riskier than shares
    why does everyone warn me off contracts
    play options can lose until how much
    how do people blow up their accounts on calls
    what can go wrong for a novice in options
    can a contract really go to nothing in days
    dangers of f and o for a small investor
    is the buyer or the seller of a contract more exposed
derivatives:
  question: What are derivatives?
  terms: derivative, futures, cfd, futures contract, contract for difference, futures and options
  answer: A derivative is a contract whose value depends on something else. An option gives a right to trade, a future is an obligation to trade on a set date, and a CFD pays the change in a price. Aliquot offers only US options.
  asked: |
    what is a futures contract
    options versus futures
    what is a cfd
warrants:
  question: What are warrants and CBBCs?
  terms: warrant, cbbc, callable bull bear
  answer: A warrant is like an option, but issued by a company or a bank and listed as a security. A callable bull/bear contract (CBBC) is a leveraged Hong Kong product that ends at once if a set price is touched. Neither trades here.
  asked: |
    what is a cbbc
    how is a warrant different from an option
