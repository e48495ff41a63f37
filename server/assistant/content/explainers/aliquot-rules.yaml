what_trades:
  question: What can I trade on Aliquot?
  terms: what can i trade, aliquot, which markets can i trade, markets are supported, markets do you offer, products do you offer, markets are available, what can i buy here, can i trade crypto, can i buy bitcoin, can i buy crypto, can i trade futures, can i buy bonds, can i trade forex, markets do you support, offer crypto, support crypto
  answer: Aliquot trades stocks and ETFs listed in the US, Singapore and Hong Kong, US options, and Hong Kong's grey market. It does not offer crypto, futures, CFDs, single bonds or mutual funds.
  asked: |
    which countries' stocks do you have
    do you sell bonds or unit trusts
    is crypto available here
    what exchanges are covered
    can i trade japanese or uk shares
    what is this app
    what kinds of investments are on offer
    do you have futures
    do you have crypto
    what can i invest in here
    can i buy uk stocks here
    which products and countries does this broker cover
    are mutual funds available on this platform
    what asset classes do you support
    which exchanges can i access
    got malaysia bursa counters or not
    is it only american companies on here or asia as well
    kindly let me know whether nse and bse scrips are dealt in
    what's on the menu besides ordinary shares
    any london or frankfurt coverage
    before i bother joining, what do you people actually carry
    does your range extend to australia
    no coins on this thing right, just equities
    list of tradable instruments
    i am wanting to know in which all countries i may invest
    do you deal in currency pairs and cfds like my other platform
    how far around the world does this service reach
    full product lineup please
demo:
  question: What is the demo account?
  terms: demo account, paper trading, practice account, demo, demo and live, demo versus live, practice money, virtual money, fake money, demo money real, withdraw demo money, keep demo profits, simulator, practise without real money
  answer: The demo account has USD 100,000 of practice money, with the same prices, rules and fees as a live account. Its fills are simulated, so nothing real is gained or lost, and its money cannot be withdrawn. A live account uses real money and needs an identity check.
  asked: |
    is the 100k real
    can i lose real money in practice mode
    are demo fills realistic
    do demo trades have fees
    can i withdraw what i make in demo
    how much play money do i get
    can i try without depositing
    is demo the same as real trading
    can i cash out my demo gains
    how does the demo account work
    is paper trading available
    are the demo prices and fills real
    is the practice balance actual money
    does paper trading behave like the real thing
    can i cash out my demo winnings
    will i lose real money while practising
    how much virtual cash do i start with
    that hundred thousand sitting there when i joined, surely it isn't mine to keep
    is there a sandbox where mistakes cost nothing
    the play play account lose already need to pay back or not
    i would like a dry run before risking my pension
    how true to life is the mock trading
    so it's basically monopoly money
    does the trial version use the same quotes as the proper one
    made a killing on the sim, do i get to pocket any of it
    can i learn the ropes with nothing at stake
    dummy portfolio facility is there or not
    if my pretend trades go badly will i be sent a bill
    are test purchases really sent to an exchange
    i want only to train, not use the true money, is possible
    what's the catch with the imaginary funds
minimum:
  question: What is the least that I can invest?
  terms: minimum investment, least i can invest, minimum amount, money do i need to start, minimum order, smallest amount, minimum balance, minimum to start, start with little money, minimum to invest, minimum trade, much do i need to start, smallest order
  answer: You can start from USD 1, in US stocks and ETFs that are sold in fractions, with the fee on top. In Singapore and Hong Kong the minimum is one lot, and for options one contract. There is no minimum balance.
  asked: |
    is one dollar really enough
    i only have $20, can i still invest
    do i need a lot of money to begin
    what is the lowest i can put in
    how little can i start with
    can i invest just 5 dollars
    what's the minimum to invest
    whats the smallest amount to get started
    do i need a lot of money to begin investing
    is there a minimum deposit or balance
    i'm a broke student, is pocket change enough
    ten bucks can start or not
    is this only for rich people
    how much capital is required at the very outset
    cheapest possible entry ticket
    must i maintain a certain sum in there at all times
    my budget is tiny, would you even accept it
    what's the floor on a single purchase
    i should like to dip a toe in with as little as possible, what is allowed
    can coffee money get me in the door
    do i have to save up a few thousand first
    at least how much must put to play
    is there a threshold for small timers
    bare bones amount to get going
fractions:
  question: What are fractional shares?
  terms: fractional shares, fraction of a share, fractions, partial shares, fractional, part of a share, half a share, whole share, slice of a share
  illustratedBy: listing
  answer: A fractional share is a part of one share, so you can invest an amount rather than pay for a whole one. It gains, loses and earns dividends in proportion. Here many US stocks and ETFs trade in fractions from USD 1, to six decimals, in regular hours only.
  asked: |
    can i buy 0.1 of a share
    a share costs too much, can i buy a piece
    do i really own a fraction
    how can i buy a stock with just $1
    why do i have decimals in my share count
    can i own less than one share
    how do fractional shares work
    how can you own half a share
    what's fractional investing
    how can anybody own half a share
    how is owning part of one share possible
    what does 0.25 of a share mean
    how can someone own half a share
    do partial shares still get dividends
    what does owning 0.3 of a share mean
    how can a sliver of a share be a thing
    what does it mean to have zero point something of a company
    if i own a crumb of a share does it still rise like the full one
    not even one full share also counted as owning meh
    why would a quantity have six digits after the dot
    are bite sized portions of pricey stocks genuine shares
    i always thought shares could not be cut up
    the idea of owning a tenth of a share puzzles me
    is a quarter share worth exactly a quarter
    what is the concept of buying shares in pieces
    quantity is coming in decimal, is that normal
    do mini portions of a stock gain and lose the same percent
    non whole share counts, how do they behave
    how finely can one share be chopped
lots:
  question: What is a board lot?
  terms: board lot, lot size, lot, round lot, trade in lots, multiples of 100
  illustratedBy: lot_size
  answer: A board lot is the standard number of shares in which a stock trades. Singapore and Hong Kong orders must be whole lots, and each stock has its own lot size, shown on its page and ticket. A Hong Kong order can have up to 3,000 lots. US stocks trade in single shares, and many in fractions.
  asked: |
    why can i not buy a single share in hong kong
    why does quantity have to be a multiple
    what does one lot mean
    why do hk stocks have different minimum quantities
    why must i buy 100 shares at a time in hong kong
    whats a board lot
    what's a lot
    why do hong kong stocks trade in lots
    why must i buy in multiples of 100
    what is meant by one lot
    why do asian stocks come in bundles
    why so troublesome must buy 500 at one go
    what is one hand of shares in hong kong
    why are sgx shares sold in packs
    one counter comes in hundreds and another in two thousands, why
    i only wanted seven shares but hong kong makes me take a whole batch
    what's the standard trading unit about
    the quantity jumps by a hundred each time i press plus
    is the block of shares the same size for every hk company
    why is it wholesale only in asia when america lets you have singles
    ceiling on how many lots go in one hk order
    what is meant by market lot
    do american shares come in fixed batches too
    it seems they are sold by the carton like eggs, is that right
    who came up with buying only in sets of a hundred
odd_lot:
  question: What is an odd lot?
  terms: odd lot, odd shares, less than a lot, less than 1 lot, leftover shares
  answer: An odd lot is fewer shares than one board lot, often left by a split. You cannot buy one here in Singapore or Hong Kong, but a sale may include the whole odd remainder of your position.
  asked: |
    how do i sell shares that do not make a full lot
    can i buy under a lot in singapore
    can i trade odd lots here
    how do i get rid of shares that are less than a full lot
    i have a leftover that is not a whole lot, can it be sold
    what are odd shares
    stuck with 37 stray shares on sgx, any way to clear them
    what do i do with a broken lot
    a split left me with an awkward remainder in hong kong
    the loose bits below one hand can sell or not
    is there a unit share market for buying below the standard block
    what do you call the scraps that don't add up to a round hundred
tick:
  question: What is a tick size?
  terms: tick size, tick, price increment, price step, spread table
  illustratedBy: tick_size
  answer: The tick size is the smallest step by which a price can move, and an order's price must be a multiple of it. It is one cent for most US stocks, and in Singapore and Hong Kong it grows with the price. The ticket offers the nearest valid prices.
  asked: |
    why can prices only move in certain steps
    what is a minimum price movement
    what's a tick
    what is a minimum price increment
    what is one tick
    why does the quote hop by five cents and never by one
    what's one pip on an sgx counter
    how fine can the pricing get, half a cent
    dearer hong kong shares seem to move in bigger notches, why
    smallest jump a quote can make
    is there nothing in between 10.01 and 10.02
buying_power:
  question: What does buying power mean?
  terms: buying power, available cash, purchasing power
  illustratedBy: cash
  answer: Buying power is the cash available for new orders, in the currency that the stock trades in. It is your cash less what is held for open orders, written puts and withdrawals. There is no borrowing here, so it never exceeds your cash.
  asked: |
    how is buying power worked out
    is buying power the same as cash
    explain buying power
    what does available to trade mean
    what is that spendable figure on the ticket supposed to represent
    how do you arrive at the amount someone is allowed to spend
    does the usable amount include any credit from you
    buying power means what ah
    do shares i hold count towards what can be spent
    is spending capacity counted separately for each currency
    what gets subtracted to reach the investable figure
    in layman's terms what is free to invest
    formula for deployable funds
    why have two labels, cash and available
    is the purchase limit a loan or just my own money
    could the amount available ever be higher than the balance
    kindly clarify the term funds available for trading
    what feeds into the dry powder number
held_cash:
  question: What is held cash?
  terms: held cash, cash on hold, reserved cash, frozen funds, cash set aside
  illustratedBy: cash
  answer: An open buy order holds its estimated cost and fee, so that the same cash cannot be spent twice. Written puts and pending withdrawals hold cash too. What is not used is released when the order fills, expires or is cancelled.
  asked: |
    why does an open order lock up money
    when is reserved money released
    available versus held
    what does held mean next to cash
    why does an unfilled order lock up money
    what does cash on hold refer to
    when is reserved cash released
    what are frozen funds
    why is money earmarked when nothing has been bought yet
    haven't fill yet why you chope my money
    amount is showing as blocked, what does that signify
    is the ring fenced portion gone for good
    does tied up money come back if the order lapses
    is it like a hotel putting a hold on my card
    what sorts of things put a lien on a balance
    when do blocked funds get unblocked
    annoying that a waiting order hogs cash, why does it
    does a queued buy take the money upfront
    what's the reason for putting part of a balance off limits
    if the fill is cheaper than estimated does the surplus get freed
    money in limbo while an order waits, is that normal
    what does committed cash mean
insufficient_funds:
  question: What does "Insufficient funds" mean?
  terms: insufficient funds, not enough cash, order gets rejected, orders be rejected, rejected order, rejected status
  answer: A buy is rejected for insufficient funds when its cost and fee exceed your available cash in the stock's own currency. Nothing is bought or charged. Lower the size, cancel an open order that holds cash, or convert or deposit more.
  asked: |
    why would an order be refused
    it says insufficient funds but i have money in another currency
    what are reasons for a rejection
    what does insufficient funds mean
    what does the not enough funds error mean
    what happens if i order more than i can pay for
    what makes a purchase bounce for lack of money
    i typed my exact balance and it says i'm short, do fees count too
    got usd inside but still say no money for hk stock
    low balance error is coming while buying, what to do
    was anything deducted when it declined me for lack of cash
    how do i get past the can't afford this message
    what's the fix for a shortfall error on a buy
    the app claims i'm too broke for the order, meaning what
    buy kicked back as underfunded, what now
    what does it mean that the cost exceeds what is available
    if i overshoot my balance does it buy fewer or just fail
    a few cents short and the whole purchase gets thrown out, really
    is a declined for funds notice anything to worry about
    why do buys get knocked back when the account total looks big enough
settlement:
  question: What is settlement?
  terms: settlement, t+1, t+2, settled cash, settle, unsettled, settlement date, withdraw after selling, use the money after selling, proceeds available, reinvest proceeds
  answer: Settlement is when the shares and cash of a trade actually change hands. It takes one trading day in the US (T+1), and two in Singapore and Hong Kong (T+2). You can reinvest a sale's proceeds at once, but can withdraw them only when they have settled.
  asked: |
    when does cash from a sale become withdrawable
    why can i not withdraw right after selling
    how many days to settle in hong kong
    can i buy with unsettled funds
    when do i get my money after i sell
    settlement cycle for us stocks
    how long until i can withdraw after a sale
    what is t+2
    when does my money settle
    what's t+1
    how long does settlement take in singapore
    why is my cash unsettled
    hong kong settlement is t plus how many days
    what is the settlement cycle in singapore
    us settlement t what
    how many days for hk trades to settle
    how long until sale proceeds clear
    what is unsettled cash
    when does money from a sale become withdrawable
    sold already why the money still cannot take out
    what's this waiting period between selling and banking the money
    when do the shares legally change hands
    can i plough sale money straight into something else
    pay out after selling comes in how many working days
    if i sell on friday which day is the cash truly mine
    why is there a cooling period on proceeds
    do weekends count in the two days after a sale
    trade date versus value date
    everything's electronic so why does a sale take days to finalise
    must sale money clear before i use it again
    is america quicker than asia at finalising trades
    what does it mean that proceeds are still in transit
    lag between offloading shares and being able to cash out
fee_fixed:
  question: Can the fee change after I confirm?
  terms: fee change after i confirm, fee fixed, fee different from the preview, fee on partial fills, fee charged twice, fee if my order does not fill, charged if i cancel, fee to cancel, pay for cancelling, cancellation fee, fee for cancelled order, when are fees charged
  answer: No. The fee is fixed when you confirm, even if the price then moves. It is charged only on what fills, so cancelling is free, and an order that fills in parts pays any minimum once.
  asked: |
    do i pay if my order never executes
    is the previewed fee final
    am i charged for each partial fill
    does amending or cancelling cost anything
    could i be charged more than the preview
    do i get charged if i cancel an order
    will the fee be different after the order fills
    am i charged if the order never executes
    do i pay commission twice when an order fills in pieces
    is there a cancellation fee
    can the fee change after i confirm
    will you sneak something extra on after i've agreed
    queue whole day never get, still must pay ah
    is the quoted charge locked in
    if the stock jumps before it executes does your cut jump too
    three separate fills, three minimum charges
    any penalty for backing out of an unfilled order
    brokerage is levied on unexecuted orders also or what
    can i rely on the figure at review being honoured
    only half went through, am i billed for the whole lot
    no nasty surprises on the bill afterwards i hope
    does a lapsed order cost me anything
    is that charge an estimate or a promise
    at which moment is the fee actually taken, placing or filling
    do i get dinged for pulling orders all day
    is the minimum commission charged on each piece of a fill
commission:
  question: What is a commission?
  terms: commission, brokerage fee, transaction costs, brokers make money
  fees: commission
  answer: A commission is the broker's own fee for carrying out a buy or a sell.
  asked: |
    why do brokers charge per trade
    what does commission mean in trading
    what is a brokerage fee for
    why do brokers take a cut
    what is the broker's cut actually paying for
    comm means what ah
    why should i pay you just for pressing a button
    which part of the charges goes into your own pocket
    what's in it for you when i trade
    is the middleman paid on the way in and on the way out
    what is meant by brokerage on a contract note
    is commission a tax or your own charge
    i have never dealt in shares, what is a dealing charge
    how does a firm like yours earn its keep
    the handling charge for executing a trade, what is that called
    what service am i getting in return for the commission
    definition of a broker's service charge
    why is there a toll on every buy and sell
stamp_duty:
  question: What is stamp duty?
  terms: stamp duty, stamp tax
  fees: stamp
  answer: Stamp duty is a Hong Kong government tax on both buying and selling shares. It is a line of your order's fees.
  asked: |
    why is there a stamp charge on hong kong trades
    what's stamp duty
    why is there stamp duty on hong kong trades
    who gets the stamp duty
    who collects stamp duty on shares
    why does the hong kong government take a slice of a share trade
    i thought stamping was only for buying flats
    stamp duty buy also kena sell also kena ah
    is the stamp line your charge or the taxman's
    what's this duty item on a hk order
    is there something like securities transaction tax in hong kong
    do sellers pay the stamp as well as buyers
    what on earth do stamps have to do with shares
    is the hk duty payable even when selling at a loss
    purpose of the government charge on hkex deals
    do i pay the stamp separately or is it bundled with the order
    hong kong transfer tax on shares explained
    why the hk receipt have a tax row
    is stamp just a hong kong thing
regulatory_fees:
  question: What are the SEC and FINRA fees?
  terms: sec fee, finra fee, regulatory fee, finra activity fee, taf
  fees: sec |finra
  answer: They are small charges by US regulators on sales, which brokers pass on.
  asked: |
    what are the tiny extra charges on a us sale
    what is the sec fee on a sale
    what is the trading activity fee
    what is taf
    why is there a tiny extra charge when selling us shares
    who is finra and why are they getting my pennies
    why does the american watchdog bill sellers
    sell us stock got a few cents extra, for what one
    what's the section 31 charge
    reg fees only on the way out, why
    do you keep the sec pennies or hand them over
levies:
  question: What are the levies and clearing fees?
  terms: sfc levy, afrc levy, clearing fee, settlement fee, levy, occ fee, exchange fee
  fees: levy|clearing|settlement
  answer: They are charges by regulators and clearing houses on each trade, which brokers pass on.
  asked: |
    what is the sfc charge for
    what is clearing
    what is the sfc levy
    what is a clearing fee
    what is the afrc charge
    what are all these little acronym charges on a hk trade
    why does the clearing house need paying
    sgx clearing charge is go to who
    transaction levy meaning
    are the pass through items from the exchange or from you
    why am i funding hong kong's accounting council
auto_invest:
  question: How does auto-invest work?
  terms: autoinvest, recurring investment, regular savings plan, rsp, recurring buy, investment plan, time does autoinvest run, autoinvest on a holiday, plan on a holiday, plan on a weekend
  answer: Auto-invest buys a fixed amount of a US stock or ETF for you each trading day, week or month, from USD 1. Each run is a market order at the New York open, with the usual fee on top. A run due on a weekend or holiday moves to the next open.
  asked: |
    when in the day does a plan buy
    what price does a recurring buy get
    what if the plan date is not a trading day
    what are recurring investments
    what if my monthly date falls on a weekend
    what time do recurring buys happen
    what if my plan falls on a public holiday
    tell me about auto invest
    does auto-invest run on holidays
    what happens to a recurring buy that lands on a holiday
    my plan date falls on a market holiday
    what if the run date is a public holiday
    what time of day does a recurring buy happen
    what if my plan date lands on a holiday
    what is a recurring investment plan
    what goes on behind the scenes when a scheduled buy fires
    is it like a standing order but for shares
    the monthly auto thing how it work ah
    does the sip go through at the opening bell or the close
    my instalment date is christmas day, what then
    do the automatic purchases carry the normal charges
    explain the set and forget feature
    does the scheduler hunt for a good price or take whatever is there
    is a repeating purchase sent as market or limit
    if wall street is shut that day does the instalment roll forward
    i'd like to understand autopilot investing before committing
    does daily include saturday and sunday for a plan
    is the fee taken out of the instalment or added on
    mechanics of the regular savings thing
plan_skipped:
  question: What happens if I lack the cash for an auto-invest run?
  terms: autoinvest not enough cash, autoinvest not enough money, skipped run, plan not enough money, plan not enough cash, autoinvest insufficient funds, autoinvest no money, missed run, autoinvest skip
  answer: That run is skipped, and you get a notification. Nothing is borrowed or charged, and the plan tries again on its next date. Skipped runs are not made up later.
  asked: |
    what if my balance is too low when the plan is due
    will a recurring buy overdraw me
    does a missed purchase get made up
    is there a penalty if my plan can not be funded
    what if i have no money when my recurring buy is due
    what if there is no cash on the day of my recurring buy
    is a missed run bought later
    salary late this month, will the scheduled buy bounce
    wallet empty on plan day then how
    is there a bounce charge if my sip fails
    does one unfunded instalment kill the whole plan
    will you double up next time to catch up
    i forgot to top up before the automatic purchase, am i in trouble
    would you front the money if i'm short on the scheduled day
    do i get told when an instalment can't be paid
    if i add cash a day late does the missed one go through
    what if the account runs dry while a plan is active
    underfunded dca run, retry or skip
    could a standing purchase push me into the red
    a few dollars short for the weekly buy, does it buy less
    do arrears build up on unpaid instalments
grey_market:
  question: What is the grey market?
  terms: grey market, pre ipo trading, trade before listing, grey market trading, listing is cancelled
  answer: Hong Kong's grey market trades a new listing's shares off the exchange, in one short session on the trading day before its IPO lists. It needs Pro mode, and takes limit and enhanced limit orders in whole lots. Prices can swing sharply, and trades are reversed if the listing is cancelled.
  asked: |
    how can shares trade before the ipo
    is the grey market risky
    what happens to grey market trades if the ipo is pulled
    what is dark trading for hk new listings
    what's this grey market thing
    can i trade a hk ipo before it lists
    gray market meaning
    how does hk pre-ipo trading work
    what is this thing called the grey market in hong kong
    how can a stock trade before it lists
    how can shares trade before they list
    what is pre ipo dark trading in hong kong
    how come a new hk share has a price the evening before its debut
    what is the dark market session people in hong kong talk about
    not listed yet also can trade, how can
    are eve of listing deals binding if the float is scrapped
    unofficial dealing ahead of a debut, what is it
    is the pre debut session on the exchange itself
    why are prices so wild the night before a listing
    what is when issued trading in hk
    is the grey market legit, the name sounds dodgy
    how long does that pre listing window last
    do my early trades get unwound if the debut is called off
    could you explain the shadow market for new issues
    what's the point of a session one day ahead of the ipo
    grey market versus first day of proper trading
last_trading_day:
  question: What is a final-day reminder?
  terms: final day reminder, last trading day, last trading date, final trading day
  answer: An option or a delisting stock has a last trading day, after which it cannot be traded. At 09:00 market time on that day you get a reminder of each open order in it. Those orders expire at the close.
  asked: |
    why did i get a last day notification
    what happens to orders on the final day
    what's the final day reminder for
    what is the final trading day reminder
    what does final day mean on an order
    got a morning warning that today is the last chance to trade something, what is it
    what's the cutoff date after which a contract can't be dealt
    will you nudge me before a contract stops trading
    last day alert means i must do what
    at what hour does the heads up for dying contracts go out
    why am i being warned that my order dies tonight along with the instrument
delayed:
  question: Why does a price say "Delayed"?
  terms: delayed price, delayed quote, stale quote, delayed, price is grey, real time prices, prices live, price not updating, real time quotes, real time data
  answer: Prices stream live while a market is open. One turns grey and says Delayed when no new quote has come for 15 seconds, because the stock trades rarely or a connection has dropped. The next trade may be at another price.
  asked: |
    why is the price greyed out
    are your quotes lagging
    how fresh are the prices
    the price seems frozen
    is the data live or 15 minutes behind
    why has the price gone grey
    are quotes live
    what does delayed mean on the price
    why has the price turned grey
    are your quotes real time
    what does the delayed label mean
    the number has faded and stopped ticking
    price stuck there never move, hang already ah
    am i looking at up to the second figures
    rates are not refreshing on my screen
    is there latency on your feed
    why does the quote look washed out
    do you stream or is it a snapshot
    can i trust a dimmed price
    your figures trail the ones on television
    how many seconds of silence before a quote is marked old
    is the ticker behind or is nobody trading
    the prices is not moving but market is open, why
    are these numbers current or from a while ago
    quote went pale, is it broken
dividends_paid:
  question: How are dividends paid to me?
  terms: dividends paid, receive dividends, get dividends, dividends credited, dividends on fractional shares, fractional shares get dividends, collect dividends, claim dividends, dividends go
  answer: A cash dividend is credited to your account automatically on its pay date, in the stock's currency, with a notification. You get it on the shares that you held going into the ex-dividend date, fractions included.
  asked: |
    do i need to do anything to get a dividend
    where does dividend money end up
    will half a share pay me a dividend
    what currency do dividends come in
    do i get dividends on a fraction of a share
    how will i receive my dividends
    how will a dividend reach me
    do i need to claim my dividends
    where does dividend money land
    will the company post me a cheque
    dividend auto come in or must apply
    is the payout sent to my bank or kept in the app
    is there a form to fill in to collect my entitlement
    how would i know a payout has landed
    do hong kong payouts arrive as hkd or get changed to usd
    divvies just show up by themselves right
    dividend gets credited in which account
    by what route does the company's cash get to a small holder like me
    is the payout pro rated for a tiny slice
    must i be logged in on the day to be paid
    do you pass company payouts on to customers
    is there a redeem button for dividends
    who hands me the income from my shares, you or the company
kyc:
  question: Why do you need my ID?
  terms: kyc, know your customer, need my id, identity check, identity verification, need my tax id, risk questionnaire, anti money laundering, aml
  answer: Brokers must confirm each customer's identity before handling real money, to prevent fraud and money laundering. This is called know your customer, or KYC. The demo account needs no ID.
  asked: |
    why must i upload a passport
    why all the personal questions
    why do you ask for my nric
    why do you want my passport
    what is kyc
    why do you need my passport
    what is the identity check for
    why must i give personal details to trade
    why so kaypoh need my ic
    i'm uneasy handing my documents to an app, what is the reason
    what business is it of yours where i pay tax
    why is hkid compulsory
    can't i just invest anonymously
    what is the purpose of proving who i am
    why the interrogation just to buy some shares
    is it a legal requirement to collect my particulars
    what has my birthday got to do with trading
    why pan card type proof is being demanded
    do i have to dox myself even for the practice account
    what do dirty money rules have to do with little me
    why does a broker vet its customers
    justify asking for a picture of my identity card
custody:
  question: What happens to shares if a broker fails?
  terms: broker fails, custodian, broker goes bankrupt, sipc, custody, street name, nominee account, broker goes bust, investor protection, cdp, segregated account
  answer: Brokers generally hold customers' shares with a custodian, on their behalf and apart from the broker's own assets, so that they can be returned if the broker fails. Some countries add a compensation scheme, such as SIPC in the US, and none covers a fall in prices. Your customer agreement says what applies to you.
  asked: |
    is my money safe here
    what if aliquot shuts down
    who actually holds my shares
    are my funds insured
    are the shares in my name
    is my money safe with you
    what if aliquot goes bust
    what happens to my shares if the broker goes bust
    who actually keeps my shares
    is my money protected here
    if you people fold do i lose everything
    your company close shop then my shares how
    are client assets kept apart from the firm's own
    what stops you running off with my life savings
    is there a compensation scheme like banks have
    could your creditors seize my holdings
    where are the shares physically kept
    is it held in my own demat or pooled with others
    what if this app rugs
    am i the registered owner or just the beneficial one
    who looks after the stock once i've paid for it
    what safeguards exist should the platform become insolvent
    would i get my investments back if you were wound up
    is there any government guarantee behind a brokerage
fraction_rules:
  question: Which orders can be for fractions?
  terms: fractional limit order, fractional after hours, fractional hong kong, fractional singapore, fractional hk, fractional sg, fractional extended hours, fractional options, fractional stop
  answer: Fractions are only for eligible US stocks and ETFs, and only in regular hours. An order by amount can be market or limit, and one by quantity can also be a stop or stop-limit. Singapore and Hong Kong trade in whole lots, and options in whole contracts.
  asked: |
    can i buy part of a share in hong kong
    do fractions work in premarket
    can i use a limit on a fractional order
    why can some stocks not be bought in fractions
    do fractional orders work outside regular hours
    can i buy fractional shares of singapore stocks
    can i buy part of a share in singapore
    do fractional orders work after hours
    can fractions use a limit price
    can buy half a share of a hong kong stock
    decimal quantity with a stop trigger, allowed
    why must it be whole shares once the bell has gone
    sgx counter can buy zero point five or not
    can an option contract be split into pieces
    which order types go with a dollar sum
    what restrictions come with trading slices
plan_or_dca:
  question: What can auto-invest buy?
  terms: autoinvest eligible, autoinvest hong kong, autoinvest singapore, autoinvest hk, autoinvest minimum, autoinvest frequency
  answer: Auto-invest buys eligible US stocks and ETFs only, from a minimum of USD 1, daily, weekly or monthly. Singapore and Hong Kong stocks trade in whole lots, so they cannot be in a plan.
  asked: |
    can i set a recurring buy on singapore stocks
    how small can a plan be
    how often can a plan run
    can i auto invest in hk stocks
    can i set a recurring buy on a hong kong stock
    which stocks qualify for autoinvest
    monthly plan can do local counters or not
    are funds allowed in a scheduled purchase or only companies
    is fortnightly or quarterly one of the choices
    lowest instalment for a sip
    why don't asian shares show up when i pick something for a plan
    which securities are permitted in a standing purchase
order_limit:
  question: How many orders can be open at once?
  terms: maximum working orders, maximum open orders, limit on open orders, maximum number of orders
  answer: An account can have up to 2,000 working orders at a time.
  asked: |
    is there a cap on how many orders an account can have waiting
    most open orders allowed for one account
    how many pending orders am i allowed
