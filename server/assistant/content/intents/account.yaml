account_value:
  reading: account value
  offer: What is my account worth?
  with: position
  family: totals
  examples: |
    what is my account worth
    what is my portfolio worth
    portfolio value
    account value
    total value of my account
    my net worth
    how much am i worth
    how much is my portfolio
    how much do i have in total
    how much is everything worth
    how much is in my account altogether
    total assets
    my total equity
    net liquidation value
    nav of my account
    what is my total balance including stocks
    cash plus stocks total
    what are my investments worth
    what are my holdings worth right now
    market value of my positions
    value of all my shares
    how much do i have invested
    how much money is in stocks
    how much have i put into the market
    how big is my portfolio
    my account total how much
    all in i got how much ah
    account summary
    summarise my account
    give me an overview of my portfolio
    where does my account stand
    what does it all add up to
    if i sold everything how much would i have
    kindly state the aggregate valuation of my account
    portfolo value
    what is my portfolio worth in sgd
    current worth of my investments
    how rich am i
    total account size
    my equity
    whats my total
    how much is my demo account worth
    what is my live account value
    sum of my holdings and cash
    grand total in my account
    how much are my stocks worth
    overall balance of my portfolio
    what is the value of everything i own
    account snapshot
    how much have i got all together
    what's everything worth right now
    net worth in here
    how much is my whole account
    total assets pls
    what do my stocks come to in total
    how big is my pot now
    how much have i got in total
    what's my account at
    total portfolio size
    what would i have if i cashed everything in
    value of my stocks only
    how much is invested right now
    what are my holdings worth without the cash
    how much is invested, not counting cash
    value of my stocks alone
    how much of my money is in the market
    total in shares excluding cash
    add it all up for me, what do i have
    grand total of cash plus stocks
    what would the statement say i am worth
    add up my cash and shares for me
    what does it all come to in usd
    how much have i got with you altogether
    current size of my account
    if i count everything, what am i worth here
    value of all my investments combined
    portfolio value now
    how much is my nest egg
    what is the grand total of my holdings and cash
    what is my brokerage balance
    what figure do i give as my total balance
    sorry if this is silly but what is the whole thing worth at the moment
    i am scared to look, what is my account down to in total
    what is the big number for me, shares and money together
    can i get one figure covering everything i keep here
    how do my cash and shares tally up as a single sum
    where is my total sitting this evening
    will you tell me what the entire account amounts to
    i only started last week and want to know what my little portfolio is valued at
    is my account above 50k in total
    has my total crossed six figures yet
    net liq
    acct equity now
    mark my whole book to market
    nlv pls
    gross market value of my longs
    my aum
    total equity incl cash, usd terms
    current book size
    mtm value whole account
    liquidation value if i flatten everything
    my whole account now worth how much sia
    everything add together got how much leh
    share plus cash total is how much ah boss
    all my barang inside here worth how much
    eh my portfolio got reach 100k or not
    count all in lah, what is my total
    please do the needful and share my total portfolio valuation
    what is my total corpus as on date
    my entire holding is coming to how much
    may i know my total asset value in hong kong dollars
    help me check the whole account worth how much now
    is my overall corpus more than 1 lakh dollars
    would you be so good as to tot up everything i hold with you
    my wife asked what our savings here stand at, all told
    i should like a valuation of the entire portfolio please
    what do my life savings with you presently amount to
    i am updating my records. what is the combined worth of my securities and cash
    could you read me the bottom line of my account, investments included
    what sum have i under your custody in all
    good morning, what are my assets valued at today
    how much is value of all my account
    all my money and stocks together is how many dollars
    i want know total of my portfolio
    what is the amount complete of my investments
    my capital total now how much it is
    tell to me the worth from all my shares
    how fat is my stack in total
    whats my port sitting at rn
    am i a millionaire yet lol
    yo whats the whole bag worth
    net worth check
    gimme my total, stonks and cash
    ngl i lost track of what this account is worth
    okay so um what does the whole lot come out to
    hey can you just tell me the overall value of the account right now thanks
    so with the shares and the cash and everything what am i at
    right i need the total worth of my portfolio in singapore dollars please
    uh how much is in there altogether counting the investments
    just one number, what is all my stuff worth
    stop listing stocks and give me the overall value
    why is it so hard to get a total, what is my account worth
    i do not want the profit, i want the full value of the account
    third time asking, total worth of my portfolio
    i should not need a calculator, sum up my assets
    consolidated balance all markets
    my net asset value today
    portfolio valuation hkd equivalent
    combined holdings value
    total wealth this account
    securities value plus cash
    invested assets total
    the bank wants my total assets for a mortgage form, what do i write
    i have been away for a month. what is the account valued at now
    doing my yearly budget, how much is parked with you in all
    what is my portfolio's price tag at current quotes
    how much would the lot fetch at today's prices
    what is my paper account valued at in all
    ballpark worth of my entire account
    lump the three markets together and give me my total
    how large has my portfolio become in dollar terms

cash:
  reading: cash and buying power
  offer: What is my buying power?
  examples: |
    cash
    my cash
    cash balance
    what is my balance
    what is my cash balance
    available cash
    how much cash is left
    how much money do i have
    how much money is left to invest
    how much can i spend
    how much do i have available to trade
    buying power
    what is my buying power
    how much buying power do i have left
    remaining funds
    free cash in my account
    uninvested cash
    how much dry powder have i got
    do i have any money left
    i still got how much money ah
    left how much cash
    how much hkd do i have
    my sgd balance
    do i have any hong kong dollars
    usd available
    cash in each currency
    what happened to my buying power
    why is my buying power so low
    why did my buying power drop
    why is my available cash less than my balance
    where is my money
    where has my cash gone
    why is some of my cash held
    how much cash is on hold
    how much is held for orders
    what is holding my cash
    what is tying up my money
    how much money is locked in open orders
    why are my funds frozen
    why can i not use all my cash
    my money kena lock why
    reserved cash
    some of my money is missing
    kindly confirm the funds available in my account
    buyng power
    how much can i withdraw
    how much settled cash do i have
    what is eating my buying power
    am i out of cash
    account balance
    what can i spend right now
    how much can i still spend
    spare cash
    got how much sgd left
    why can't i use some of my hkd
    what's reserving my usd
    where'd my cash go
    how much is tied up in orders
    my available balance seems low, why is that
    how much money do i have sitting idle
    what's locking up my singapore dollars
    what's left to trade with
    hkd balance
    how much usd is free
    part of my cash is frozen, what for
    what's using up my buying power
    why is available less than total
    how much spending money do i have
    i had more cash yesterday, where is it
    which order is holding my money
    what's blocking my hkd
    cash by currency
    list my cash in each currency
    all my cash balances
    show every currency balance i have
    available hkd
    available sgd left
    free usd
    my buying power dropped and i do not know why
    buying power went down, why
    why is there less to spend than before
    spendable amount got smaller
    how much ammo do i have left to deploy
    why is available lower than total cash
    some of my cash shows as held, what is it held for
    i had 10 thousand in cash and now only 6 thousand is usable, where is the rest
    the app lets me use less than i have, where did the rest go
    free cash
    spare usd
    what is sitting idle in my account
    i thought i had more available, where is the rest
    why is available less than my total cash
    how many singapore dollars have i got
    any hkd left
    what is eating up my funds
    how much ammo do i have left
    part of my balance seems frozen, what for
    how much could i take out right now
    i am worried, some of my money is greyed out and i cannot use it
    what is the amount i can actually use today
    how do i stand for cash at the moment
    where did my spendable balance disappear to
    can i see how much money is not invested yet
    will you check what is left in my wallet
    i have not bought anything, so why has my usable money shrunk
    did somebody take my cash, the available figure is smaller
    is there anything left over after my purchases
    sorry, which part of my balance is free to use
    why are there two different cash numbers on my account
    what is this on hold amount next to my dollars
    i am new here. how much of the practice money remains unspent
    is any of my money set aside for something
    bp left
    avail funds hkd
    usd bp now
    cash on hand
    undeployed capital
    purchasing power remaining
    withdrawable amt
    cash net of working orders
    held vs free cash
    unencumbered cash
    earmarked funds total
    liquid balance per ccy
    how much is committed to my bids
    my wallet left how much ah
    still got bullet or not
    why my sing dollar cannot use one
    wah my buying power become so little, why sia
    money inside but cannot touch, how come
    my hkd stuck where leh
    aiyo balance only left so little meh
    who chope my cash
    can draw out how much now ah
    my usd finish already is it
    boss my duit left how much
    how come available and balance not same one
    kindly intimate the unutilised balance in my account
    how much fund is lying in my account
    why is my amount showing blocked
    please tell the clear balance available for trading
    what is my ledger balance as on today
    some amount is under lien it seems, for what
    my funds are not reflecting fully in available, why so
    may i know how many hong kong dollar i still can use
    help me check the cash remain
    why my purchasing power suddenly less so much
    how much balance is there for fresh buying
    only 2000 is showing usable whereas i am having 9000, why
    would you kindly tell me how much ready money i have
    what remains in the kitty
    i should like to know the sum that is at my disposal
    my pension went in last month. how much of it is still uninvested
    might i ask why a portion of my funds is unavailable
    how much is lying about in cash doing nothing
    what is the most i could draw out today without selling shares
    i have a dental bill to settle. how much cash is free for withdrawal
    could you read out my balances in each of the three currencies
    what have i left in the way of american dollars
    is all of my cash accessible at present
    how much of my money is already spoken for
    how many money i have for buy
    why i cannot to use all my dollars
    my cash is how much remaining
    money is in account but is not disposable, why
    how much rests in my balance of sgd
    why my money is retained
    please say me the free money
    there is how much dollars for spending
    where is gone my power of buying
    my balance it is blocked one part, which reason
    how much dough is left
    any cash left for tendies
    bruh where did my bp go
    war chest size
    how much firepower do i have rn
    is my cash at zero lol
    whats left in the tank to buy with
    how much moolah can i throw around
    why tf is half my cash locked
    how much am i keeping on the sidelines
    um how much money have i got to play with today
    okay tell me what's available to spend in hong kong dollars
    so i put in five thousand and it only lets me use three why is that
    hey what's my remaining cash not the stocks just the cash
    i was wondering how much is free after all those orders i put in
    read me my us dollar balance please
    so like how much of my cash is usable and how much is not
    right what have i got left to buy things with
    it is my money, why can't i touch it
    who told you to reserve 3000 of my cash
    why are you sitting on my funds
    this is ridiculous, i have 8000 and it shows 500 available
    explain the hold on my balance
    i do not care about the portfolio, how much actual cash is there
    my buying power is wrong, account for it
    why on earth is my available zero
    what exactly are you withholding my hkd for
    the cash figures do not add up, what is being kept back
    wallet balance
    unspent funds
    usable sgd
    frozen amount reason my account
    cash position
    idle usd balance
    my tradable balance
    leftover money hkd
    funds on hold breakdown
    cash available to withdraw today
    what is the reserved amount in my account for
    can i check whether any singapore dollars are left
    where is the other 4000 of my balance
    how do my three cash balances look
    what is keeping my funds from being released
    will i find any spare usd in there
    i sold some shares this morning. what is my cash now
    payday is next week. how much is left to invest until then
    i just cancelled two orders, what is my buying power now
    am i running low on funds
    have i used up my hong kong dollars
    how much liquidity have i got
    what is my cash cushion at
    is my usd wallet empty
    which of my orders are hogging the cash
    how much cash would free up if my open orders went away
    my buying power halved overnight, what took it
    am i tapped out
    how much of my balance is not yet put to work

pnl:
  reading: profit and loss
  offer: How is my portfolio doing?
  with: position
  family: totals
  examples: |
    pnl
    my p&l
    what is my profit
    what is my total profit and loss
    how am i doing
    how is my portfolio doing
    how are my investments doing
    how is my portfolio doing today
    how did i do today
    am i up or down
    am i making money
    am i losing money
    am i in the green
    am i in profit overall
    how much have i made
    how much money have i made so far
    how much have i lost
    how much did i make today
    how much did i lose today
    how much am i up
    how much am i down today
    today's pnl
    day gain
    daily profit
    my total return
    what is my return so far
    my gains
    unrealised pnl
    what are my unrealised gains
    how much paper profit do i have
    open profit on my positions
    realised pnl
    how much profit have i realised
    what gains have i locked in
    how much did i make from sales
    realised gains this year
    i earn or lose ah
    today i lugi how much
    got make money or not
    portfolio performance
    how has my account performed this month
    how much has my portfolio changed today
    what percent is my portfolio up
    kindly report my overall gain or loss
    my proffit
    is my account up since i started
    have i broken even
    what is the damage to my portfolio today
    how much have i earned overall
    are my stocks up
    net result of my trading
    am i winning
    how much am i down overall
    how did my account do today
    what's my total gain
    have i made anything so far
    paper gains
    how much have i banked from selling
    so far profit or loss ah
    how's my day going
    what's my return in percent
    up or down overall
    what's my p&l looking like
    total unrealized
    how much profit have i taken
    am i beating my starting 100k
    how is my portfolio performing
    did i make money today
    what's my score so far
    how much have i gained in total after fees
    realized losses
    give me both realised and unrealised
    my realised plus unrealised
    realised and unrealised figures for my account
    am i richer or poorer than yesterday
    did my account gain since yesterday
    net net am i winning
    paper gains and locked in gains so far
    am i in the green overall
    what gains have i banked so far
    total realised profit
    how much have i locked in from things i sold
    paper gains on everything
    have i made or lost money since starting
    my day pnl
    how badly am i bleeding today
    is my money growing
    net result of all my trading
    what did my closed trades earn in total
    unrealised total
    am i winning or losing
    i put in my first savings last month and cannot sleep. am i down
    what is the total that i have gained or lost
    how do i compare with where i began
    where has my profit got to by now
    can i find out how much my trading has netted
    will you add my wins and losses together
    is my loss only on paper or have i really lost some, how much of each
    has my account gone backwards
    did my money go up even a tiny bit
    what is my percentage loss across everything
    book p/l since open
    closed pnl this week
    net gain vs cost, all positions
    overnight pnl
    up how many bps today on the account
    wah today my account drop how much ah
    my capital still intact or kena makan already
    all together i earn got 1k anot
    this year my shares overall how, win or lose
    sell already those one total earn how much
    what returns has my portfolio generated so far
    kindly confirm my net profit for this financial year
    am i running in loss overall
    may i know my book profit for the whole account
    my accumulated gain or loss is how much
    has it been a profitable year for me
    what have my sales yielded over and above what i paid
    i have not looked since christmas. have i gained ground or lost it
    was today kind to my investments
    by what margin are my holdings above their cost
    since i start how much money i am losing
    all my stocks together give profit or no
    my result of today is positive or negative
    i want know my earning total from investing
    how many tendies have i made in total
    am i in the money overall or just coping
    how much did i torch this week
    did my port eat today or get eaten
    uh what am i up by if you count every stock
    okay give me today's gain and then the overall one
    so did i end the week in profit or not
    read out how much i've lost on paper
    six months of this and have i got anything to show for it
    i feel like i only ever lose, what is the actual figure
    quit dodging, what is my total loss
    account gain loss summary
    my year to date return
    net trading profit after charges
    my wife thinks i am gambling it away. what is my real result
    am i profitable as a trader so far
    i hardly dare ask, have i lost a lot
    is my money okay, am i ahead or behind
    what is my gain since i opened the account
    how do my returns look so far
    where do i stand on profit overall
    can i see how much i am ahead by
    will you tell me if today was a losing day for me
    everything looks red. how much of my money have i lost
    do i have more than i started with
    is the minus number my total loss, how big is it
    upl
    rpl ytd
    session p/l
    mtd pnl whole book
    open vs closed pnl
    roi on the account
    intraday gain loss my account
    am i flat on the day
    floating p/l
    net pnl in percent
    overall i untung or rugi
    today kena burn how much
    my account huat or not
    play so long got earn anything meh
    total lose how much already sia
    so i still above water anot
    how much profit have i booked till date
    what is my notional loss as on today
    kindly tell whether my portfolio is in plus or minus
    overall i am win money or lose money
    help me see today earn how much
    how much appreciation has my capital seen
    have my savings grown at all since i joined
    would you tell me whether i am out of pocket on the whole
    how have my investments fared, taken together
    my son set this up for me. has it turned a profit
    am i any better off than when i began
    i should like to know my overall surplus or shortfall
    has my capital been eroded, and by how much
    what have i to show for all this investing
    how much i won in total
    i am in loss or in benefit
    my account is gaining or no
    today how many dollars i lost
    what is the rentability of my portfolio
    how many percent my money increased
    how rekt am i
    am i cooked today
    total gainz so far
    are we printing today or nah, my account
    how big is my l overall
    is my port green rn
    down bad or up good overall
    okay so all in all have i come out on top
    um what's the change in my account since this morning
    hey how much did i make or lose this week altogether
    so counting the stuff i sold and the stuff i kept what's my profit
    tell me in dollars how far ahead i am
    just tell me how much money i have burned here
    have i made a single cent on this app
    don't sugarcoat it, how deep in the hole am i
    all this trading and what is the net outcome
    not the value, the profit, how much
    how much did today wipe off my account
    cumulative return my account
    all time gain loss
    crystallised gains total
    my earnings from trading
    portfolio daily change percent
    lifetime profit
    rough night on wall street. what did it do to my account
    my friend is up 12%. what is my own return
    have i clawed back my losses yet
    am i in the black
    how much has my account shrunk today
    what is my unrealised loss at the moment
    did i finish yesterday ahead
    has investing paid off for me so far
    what is the running tally of my wins minus losses
    what kind of hit did my portfolio take this morning

pnl_drivers:
  reading: what drove your gains and losses
  offer: Which of my holdings did best?
  with: position
  family: totals
  examples: |
    what is my best stock
    what is my worst stock
    my best performer
    my worst performing holding
    my biggest winner
    my biggest loser
    which of my stocks is up the most
    which of my holdings is down the most
    which position made me the most money
    which position is losing the most
    which of my stocks are losing money
    which of mine are in the red
    which of my positions are profitable
    what am i losing money on
    where am i making money
    what drove my pnl today
    what is driving my gains
    what is dragging my portfolio down
    what hurt my portfolio today
    what contributed most to my return
    why is my portfolio down
    why is my portfolio up today
    why did my account drop
    why am i losing money
    why did i lose money today
    what moved my portfolio
    where did my profit come from
    where are my losses coming from
    break down my pnl by stock
    profit by position
    rank my holdings by gain
    my winners and losers
    top gainer in my portfolio
    top loser in my account today
    my which stock lose the most ah
    which one earn me the most
    which holding did best today
    which investment has done worst for me
    kindly attribute today's change in my account to its holdings
    my bigest looser
    what is my most profitable position
    which stock cost me the most
    what is carrying my portfolio
    any of my stocks down today
    how did each of my stocks do
    biggest mover among my holdings
    what explains my loss
    which of my shares has the highest return
    weakest thing i own
    what is killing my returns
    which holding is hurting me most
    my top performer
    what's making me money
    why's my account red today
    which of my stocks sucks the most
    what's my biggest loss
    what helped me most today
    who's my best earner
    which position is bleeding the most
    what pulled me down today
    which of mine gained the most today
    where am i losing
    best and worst in my portfolio
    what's responsible for my losses
    which of my stocks are in profit
    what's been my best investment
    which holding is carrying me
    what is my worst pick so far
    where did most of my profit come from
    what is sinking my account today
    rank my stocks by gain
    my top contributor
    which position lost me the most
    best thing i ever bought here
    who is the laggard in my portfolio
    which of my counters are making money
    my account fell and i do not understand which stock did it
    what is the one that keeps losing me money
    where is all this red coming from in my portfolio
    can i see which holdings are behind my gain
    how do my stocks rank from best to worst
    will you point out the ones that are below what i paid
    is it one stock or all of them pulling me down
    i woke up to a loss. which of my shares caused it
    which of my picks actually worked out
    what is the reason my balance jumped overnight
    pnl attribution
    top detractors in my book
    p/l by name
    contribution by ticker today
    worst line in the book
    sort positions by return
    biggest drag ytd my holdings
    my leaders and laggards
    per holding gain loss
    which longs are underwater
    which counter make me rugi the most
    who sabo my portfolio today
    my which one huat the most
    why my account so jialat today
    which of my share cannot make it one
    wah suddenly i up so much, because of which stock
    which scrip is giving me maximum loss
    kindly tell which of my shares are fetching good returns
    due to which stock my portfolio has come down
    which one in my account drop the most today
    help me see which holding earn the most money
    which of my investments has let me down
    would you tell me which shares have served me best
    to which holding do i owe most of my gains
    what accounts for the dip in my savings this week
    i hold a dozen companies. which has been the greatest disappointment
    which of my shares are not pulling their weight
    might you single out my star performer
    which holdings have fallen beneath their purchase price
    which my stock is most bad
    because of what my portfolio go down
    who from my shares give more profit
    what stock make me lose so many money
    i want know which of mine is winning and which losing
    from where comes my loss of today
    which bag is wrecking me
    who is the mvp of my portfolio
    what nuked my account today
    which of my stonks is mooning hardest
    biggest dud i own
    whats the goat in my port
    show me my hall of shame, worst positions first
    okay so which of the things i own went up the most this morning
    um why is my total lower than it was last night
    hey go through my stocks and say which are winning and which are losing
    so what's the main thing behind my profit
    which one of mine took the biggest beating today
    which piece of junk is costing me all this money
    the market is up so why am i down
    name the culprit behind my losses
    i lost 800 today, on what exactly
    what the hell tanked my portfolio
    which of my so called blue chips is doing worst
    my losing positions list
    source of my gains
    portfolio underperformers
    my holdings sorted by loss
    gain contributors my account
    my green positions
    what lifted my account this afternoon
    what is weighing on my returns
    which holding is propping up my portfolio
    what ate my profits
    which of my stocks wiped out the gains of the others
    who did the heavy lifting in my account this month
    reviewing my year. which bets paid off and which flopped
    where am i leaking money among my stocks
    which position swung my day the most
    what is the weak link in my portfolio by return
    which of my etfs has gained the least

holdings:
  reading: your holdings
  offer: What are my positions?
  with: position
  family: holdings
  examples: |
    my positions
    my holdings
    my stocks
    my portfolio
    positions
    holdings
    show my portfolio
    show me my positions
    list my holdings
    list everything i own
    what are my positions
    what stocks do i own
    what stocks do i have
    which shares do i hold
    what am i holding
    what am i invested in
    what is in my portfolio
    what is in my account
    what have i got
    which companies do i own
    how many positions do i have
    how many stocks do i own
    how many different holdings have i got
    do i own anything
    do i have any positions
    do i hold any etfs
    do i have any options
    what options do i hold
    my option positions
    what hong kong stocks do i own
    do i have any singapore shares
    my us holdings
    i got what stock ah
    i holding what now
    open positions
    current investments
    what bags am i holding
    where is my money invested
    run through my holdings
    kindly enumerate the securities in my account
    my postions
    what does my portfolio consist of
    what counters do i have
    remind me what i own
    everything i am long
    give me a list of my shares
    what tickers am i in
    which assets are in my account
    what do i currently hold
    show what i have bought and still hold
    what am i holding atm
    list my stocks
    which hk shares have i got
    do i hold any options
    what's in my account
    how many counters i have
    what us stocks are in my portfolio
    what have i bought and kept
    show everything i hold
    which etfs are in my account
    do i own any singapore counters
    what's my portfolio made of
    which options do i have open
    list my positions
    what is in my bag
    which companies am i invested in
    remind me what i have bought and still keep
    how many different stocks do i have
    my hong kong holdings
    any etfs in my account
    inventory of my shares
    what do i own in singapore
    i am not sure what i actually ended up owning
    what is it that i own at the moment
    can i see all the shares under my name
    where have i put my money, which companies
    how do my holdings look as a list
    will you name every stock i have
    did i end up with any shares at all
    i tapped a few things last week. what do i own now
    am i a shareholder of anything yet
    is my portfolio empty
    my book
    current longs
    posns
    position blotter
    all lines held with qty
    open option legs
    hk names held
    dump my positions
    am i flat or holding anything
    what am i carrying overnight
    i now holding what counter ah
    inside my account got what shares
    my sg side got which stocks leh
    still got keep any us share or not
    show me all my barang
    i buy until forget already, what i have now
    which all scrips am i holding
    kindly share the list of shares lying in my account
    what all stocks i am having presently
    may i know which stocks i have on hand
    help me list out the shares in hand
    am i having any hong kong counters
    would you read out the companies in which i have shares
    i should like a rundown of the securities you keep for me
    my memory is not what it was. which shares are mine
    in which firms do i have a stake
    what is held in custody on my behalf
    could you itemise my shareholdings
    which funds and shares remain in my possession
    my daughter wants a list of what i am invested in
    which stocks is mine
    i want see all my buyed shares that i still have
    of which companies i am owner
    tell me stocks what i possess
    how many kind of stock i have
    show me the bags
    what stonks do i got
    what am i hodling
    port check, list everything
    whats in my stash
    what plays am i in rn
    lemme see my lineup of stocks
    um can you go through everything that i own one by one
    okay what shares are sitting in my account right now
    hey pull up my positions please
    so which american companies have i got
    read me the names of my investments
    i just want a plain list of what i own
    never mind the totals, which stocks are in there
    how hard is it to show my shares
    not my watchlist, the ones i really own
    i sold a bunch, so what is still left in the portfolio
    quit the charts and name my holdings
    shares owned list
    my equities
    portfolio contents
    owned etfs
    securities held singapore
    my fractional holdings
    option contracts held
    what is on my books at present
    do i own any reits
    have i any calls or puts on
    which stocks am i still sitting on
    roll call of my positions
    count the companies i own a piece of
    moving house and sorting paperwork. what investments do i have here
    what is in my collection of shares
    which tickers does my demo account contain
    what have i accumulated across all three markets

position:
  reading: your position
  offer: How is my STOCK position doing?
  instrument: needed
  without: holdings
  examples: |
    my STOCK
    my STOCK position
    how is my STOCK doing
    how are my STOCK shares doing
    how many STOCK shares do i have
    how many shares of STOCK do i own
    how much STOCK do i hold
    do i own STOCK
    do i have any STOCK
    am i holding STOCK
    STOCK i got how many
    size of my STOCK holding
    how many lots of STOCK do i have
    what is my STOCK worth
    value of my STOCK shares
    how much is my stake in STOCK worth
    how much do i have in STOCK
    how much have i invested in STOCK
    what is my average cost for STOCK
    my STOCK avg price
    STOCK cost basis
    what did i pay for STOCK
    what price did i buy STOCK at
    my entry on STOCK
    what is my breakeven on STOCK
    what is my profit on STOCK
    my STOCK pnl
    STOCK unrealised gain
    how much am i up on STOCK
    how much am i down on STOCK
    how much have i lost on STOCK
    am i making money on STOCK
    am i in profit on STOCK
    am i underwater on STOCK
    how much did STOCK make me today
    what is my return on STOCK
    my STOCK earn how much already
    STOCK i lugi how much
    how much have i earned from STOCK
    realised profit on STOCK
    what percent of my portfolio is STOCK
    how much of my account is in STOCK
    weight of STOCK in my portfolio
    what is my exposure to STOCK
    kindly report the gain on my holding in STOCK
    my STOCK postion
    how many do i have
    how many shares do i own
    what is my average cost
    how many STOCK can i sell
    has STOCK been good to me
    how has my investment in STOCK turned out
    how's my STOCK
    my avg on STOCK
    am i up on STOCK
    how many STOCK do i own
    what's my STOCK stake worth
    did i lose money on STOCK
    what's my cost for this
    do i own this
    how much did i make on STOCK
    what share of my money is in STOCK
    my STOCK how ah
    how is my STOCK call doing
    how much have i got in STOCK
    what did my STOCK shares cost me
    profit on my STOCK
    is my STOCK underwater
    number of STOCK shares i have
    how much STOCK have i accumulated
    am i down on this one
    how's my position
    what's my buy price for STOCK
    how big is my STOCK position
    what percent of my account is STOCK
    how much has STOCK made me
    value of my call
    the STOCK i bought last month, how much profit until now
    my STOCK from january, made how much
    how large a part of my account is STOCK
    STOCK is what percent of my portfolio
    what slice of my money sits in STOCK
    how is the STOCK that i bought holding up for me
    what did my STOCK cost me on average
    STOCK quantity held
    quantity of STOCK held
    units of STOCK in my account
    what is my STOCK holding worth at the close
    average cost STOCK
    my STOCK entry price
    STOCK unrealised
    STOCK pnl
    how many STOCK have i got
    what did my STOCK cost per share
    is STOCK in my portfolio
    worth of my STOCK stake
    STOCK position size
    i forget whether i own any STOCK
    what weight is STOCK in my account
    breakeven on my STOCK shares
    as a percent of my account
    are my STOCK calls in profit
    how are my STOCK options doing
    what has STOCK made me today
    what price did i get in at on STOCK
    STOCK as percent of my book
    is my STOCK put up or down
    i am nervous about my STOCK, is it below what i paid
    what is my stake in STOCK at right now
    how do i stand on STOCK
    where am i at with my STOCK shares
    can i see my gain on STOCK
    will you check whether i still have STOCK
    STOCK was my first ever stock. has it made me anything
    is my little bit of STOCK worth more than i put in
    what is my cost price for STOCK
    sorry, how many STOCK belong to me
    have i lost much on the STOCK i own
    is my money in STOCK okay, up or down
    am i a STOCK shareholder
    what is the fraction of STOCK that i own
    what is my unrealised loss on STOCK
    STOCK upl
    my basis in STOCK
    am i long STOCK
    net STOCK exposure
    STOCK mtm on my line
    blended entry STOCK
    my STOCK day p/l
    sellable qty STOCK
    my STOCK vs cost
    my roi on STOCK
    how far offside am i on STOCK
    my STOCK now untung or rugi
    i still got STOCK anot
    my STOCK kena stuck at what average
    STOCK i holding how many lot ah
    my STOCK got huat or not
    wah my STOCK lose until how much already
    that STOCK i keep one, now worth how much
    my STOCK above water already meh
    STOCK i average how much ah
    i put how much inside STOCK sia
    my STOCK recover back my capital already or not
    eh check my STOCK got earn anot
    left how many STOCK after i sell some
    how many STOCK shares am i having
    kindly tell my average buying rate for STOCK
    my STOCK holding is in plus or minus
    what is the present value of my STOCK investment as on date
    how much profit i have booked in STOCK
    STOCK is lying in my account or not
    what is my notional gain in STOCK
    may i know how many STOCK i have on hand
    help me check my STOCK win or lose
    my STOCK buy in price is how much
    how many board lots of STOCK are under my name
    my STOCK has given how much return till now
    would you tell me how my STOCK shares have fared
    i have held STOCK for some time. am i out of pocket
    what is my modest holding of STOCK valued at
    might i ask the number of STOCK shares registered to me
    has my STOCK appreciated since i acquired it
    how much of my savings is tied up in STOCK
    i should like the particulars of my STOCK shareholding
    my grandson talked me into STOCK. how has that gone for me
    what was my total outlay on the STOCK that i hold
    do i still possess any STOCK
    is my STOCK showing a surplus
    what proportion of my nest egg does STOCK represent
    how many STOCK i am owning
    in STOCK how much i lost until today
    what is my medium price of STOCK
    i have or not have STOCK
    how much values my STOCK now
    i want know my quantity from STOCK
    my STOCK how many percent it grow from my buying
    how many pieces of STOCK are in my account
    how heavy is my STOCK bag
    am i bagholding STOCK
    how rekt am i on STOCK
    my STOCK gainz
    is my STOCK printing
    how deep am i in STOCK
    whats my STOCK stack worth rn
    am i green on STOCK yet
    how is my STOCK yolo going
    down bad on STOCK, how bad exactly
    how much skin do i have in STOCK
    um how are those STOCK shares of mine getting on
    okay so what did i pay on average for STOCK and where is that now
    hey do i still have that STOCK or is it all gone
    so i bought STOCK a few times what does it average out to
    tell me how many STOCK i've got and what they're worth
    uh am i ahead or behind on STOCK
    check my STOCK holding for me would you
    right what's my running profit on STOCK in dollars
    i do not want the quote, i want my own STOCK profit
    how much has this stupid STOCK lost me
    just tell me my STOCK share count
    STOCK again, how far in the hole am i
    not the whole portfolio, only my STOCK
    is my STOCK still in the red after all this time
    how much have i sunk into STOCK
    i asked for my average on STOCK, not the market price
    how much of my money has STOCK burned
    my STOCK purchase average
    STOCK paper loss
    STOCK allocation in my account
    STOCK amount invested
    STOCK gain since purchase
    my STOCK balance
    what is my break even price for the STOCK shares i hold
    where does my STOCK sit against my entry
    how do my STOCK shares compare with what they cost me
    can i know what chunk of my portfolio STOCK takes up
    will you work out my percentage gain on STOCK
    what is STOCK doing for my account today
    i averaged down yesterday. what is my new STOCK cost
    i trimmed STOCK last week. how many remain
    saw STOCK in the news. do i have any of it
    STOCK jumped this morning, what did that earn me
    has my STOCK doubled yet
    am i back to even on STOCK
    how much cushion do i have above my STOCK cost
    am i sitting on a gain in STOCK
    how many of my STOCK are free to sell
    what are my STOCK puts worth against what i paid
    is STOCK among my holdings
    what has my 2000 in STOCK turned into
    how much did my STOCK shed today
    do i have a full lot of STOCK or less
    am i in the black with STOCK
    my husband thinks we hold 300 STOCK, is that right
    how large is my bet on STOCK
    what is the tally on my STOCK so far
    is more than 20% of my money in STOCK

concentration:
  reading: how your account is spread
  offer: How concentrated is my portfolio?
  with: position
  family: holdings
  examples: |
    how concentrated is my portfolio
    am i diversified
    how diversified am i
    is my portfolio concentrated
    am i too concentrated
    portfolio concentration
    my allocation
    asset allocation of my account
    portfolio breakdown
    break down my portfolio by weight
    portfolio weights
    what is my biggest position
    my largest holding
    what is my smallest position
    which stock do i have the most of
    where is most of my money
    what do i own the most of
    my top 3 holdings
    top holdings by value
    what share of my account is my top holding
    what percent is in my largest stock
    how is my portfolio split
    how is my money spread out
    what percent of my account is cash
    how much of my portfolio is in cash
    cash versus stocks split
    what proportion is invested
    sector breakdown of my portfolio
    what sectors am i in
    how much of my portfolio is tech
    my sector exposure
    am i overweight technology
    are all my eggs in one basket
    is one stock dominating my account
    my portfolio too heavy on one stock or not
    which one is my biggest ah
    kindly set out the composition of my portfolio
    my diversfication
    what makes up most of my portfolio
    how balanced is my portfolio
    weight of each holding
    what is my portfolio mix
    how much is in etfs versus stocks
    concentration risk in my account
    heaviest weighting i have
    what is my main holding
    how lopsided is my account
    percentage in each stock
    which position takes up the most room
    my most valuable holding
    what's my largest holding
    am i too heavy in one name
    portfolio by sector
    how much of my account is just cash
    what are my top three positions
    is my money spread out enough
    is my portfolio top heavy
    which stock dominates my account
    how much am i in tech
    sector split of my holdings
    what's my cash percentage
    biggest position by weight
    what is my largest holding by weight
    are my eggs all in one basket
    sector breakdown of my account
    how much of my money is in tech
    top three positions as a percent
    how spread out is my portfolio
    allocation by holding
    i read that one should spread out. how spread is mine
    what is my split across industries
    how do my holdings divide up by size
    where is the bulk of my money parked
    can i see each stock as a slice of the whole
    will you show what fraction is uninvested versus invested
    does one company make up most of what i have
    am i relying on just a couple of stocks
    is nearly everything i own in the same industry
    what is my allocation at the moment
    top 5 weights
    single name risk in my book
    sector tilt
    cash weighting
    largest line as pct of nav
    position sizing breakdown
    my weight in financials
    equity to cash ratio
    book skew by sector
    max position weight
    my money all dump in one counter is it
    i too many bank stock or not
    which counter i whack the most money in
    my portfolio rojak enough anot
    tech take up how many percent of mine ah
    my cash portion how many percent leh
    kindly give sector wise bifurcation of my portfolio
    which scrip is having highest weightage in my account
    stock wise weightage please
    is my corpus properly spread across sectors
    may i know which stock occupy the most of my account
    my holding is too focus on one industry or not
    how are my savings apportioned among the companies
    would you tell me which holding forms the lion's share
    i am 68 and cautious. how much of my account rests on a single share
    are my investments evenly distributed
    what proportion have i in property and banks
    might i see my holdings in order of size
    which industry am i most heavily committed to
    is any one share more than a quarter of my savings
    how is the repartition of my portfolio
    which stock is the most big in my account
    my money is divided how between the stocks
    how many percent i have in each company
    i have too much of one sector or no
    what part of my account is only cash in percent
    am i basically all in on one ticker
    whats my fattest bag
    is my port just tech lol
    my portfolio pie
    how degen is my allocation
    which stock is hogging my portfolio
    tiniest position i have
    um what percentage does each of my stocks take up
    okay so how much of the account is the top two put together
    hey which industries is my money in
    so is it mostly funds or mostly single stocks that i've got
    give me the weights biggest to smallest
    i asked for percentages, how is my account carved up
    why does one stock look like half my account, show the weights
    just say whether i am diversified or not
    forget profit, which holding is the largest
    don't lecture me, show my sector mix
    holdings distribution
    industry exposure my account
    portfolio composition percent
    diversification check
    largest stake
    asset mix stocks etfs cash
    healthcare share of my portfolio
    how bunched up are my investments
    is my portfolio skewed toward any one industry
    what is the core holding in my account by value
    how thinly is my money spread
    how dependent is my account on its biggest stock
    my colleague says i only own chip makers. what is my sector split
    which sectors am i light on
    what percent of me is fully invested
    how clustered are my positions by sector
    what takes the biggest chunk of my capital

currency_exposure:
  reading: currency exposure
  offer: What is my currency exposure?
  examples: |
    currency exposure
    what is my currency exposure
    my fx exposure
    my fx risk
    how exposed am i to hkd
    what is my sgd exposure
    how much of my portfolio is in usd
    what percent of my account is in hong kong dollars
    how much of my money is in foreign currency
    portfolio by currency
    break down my account by currency
    currency split of my holdings
    currency mix
    which currencies am i exposed to
    what currencies do i hold
    what currencies are my assets in
    how much is not in usd
    how much do i have in hong kong
    how much of my portfolio is in singapore
    what share of my account is in us stocks
    my exposure to the hk market
    exposure by market
    portfolio by country
    geographic breakdown of my holdings
    split between us hk and sg
    how much have i invested in hong kong stocks
    how much am i exposed to asia
    my money how many percent in sgd ah
    am i mostly in usd
    kindly analyse my holdings by denomination
    my curency exposure
    do i have currency risk
    value of my hkd assets
    total in sgd including stocks
    which market am i most exposed to
    which currency do i have the most in
    regional allocation of my account
    how is my portfolio spread across markets
    how is my money split across currencies
    usd share of my portfolio
    my hk exposure
    us exposure
    weight of singapore in my account
    how much of my account moves with the exchange rate
    foreign holdings as a share of my account
    what are my singapore holdings worth
    my overseas exposure
    allocation by currency
    what part of my wealth is hkd
    how much rides on the us market for me
    how much of me is in hkd
    breakdown by market
    how exposed am i to the sing dollar
    what percentage is in us assets
    how much have i got outside the us
    how are my assets divided between currencies
    what portion is in hong kong
    usd vs sgd vs hkd in my account
    how much singapore exposure do i have
    portfolio by region
    split of my assets by currency
    how much do i have riding on hong kong
    what share of my account is outside the us
    sgd exposure
    my money by country
    percent of portfolio in hkd
    how much is in us versus asia
    how do my assets divide between america and asia
    where in the world is my money invested, by share
    can i see my portfolio grouped by exchange
    will you show how much of my wealth is in sing dollars
    is most of what i own priced in us dollars
    how much of my stuff depends on the hong kong dollar
    does the exchange rate touch much of my account
    what is my exposure to currencies other than usd
    ccy split of nav
    non usd weight
    hkd pct of book
    net sgd exposure incl stocks
    weights by venue us hk sg
    fx breakdown positions plus cash
    asia weight in my book
    my money more in us side or sg side ah
    how many percent in hong kong one
    i got too much in usd or not, show the split
    local versus overseas i got how much leh
    my sing dollar portion with shares is how big
    kindly give currency wise breakup of my portfolio
    country wise allocation of my holdings please
    how much of my corpus is dollar denominated
    market wise bifurcation of my investments
    may i know my hk stocks occupy how many percent
    my asset is mainly hkd or usd
    what proportion of my savings is held abroad
    i shall retire in singapore. how much of my account is in the local currency
    would you set out my assets country by country
    how much of my wealth is denominated in american dollars
    to what extent am i invested in the far east
    how are my funds apportioned among the three markets
    which currency predominates in my portfolio
    might i know the worth of my hong kong assets taken together
    in which moneys is my portfolio divided
    how many percent of my account is in america
    my investments are in what countries, how much each
    which currency is most big in my assets
    i want know my part in foreign currency
    how much from my capital is in singapore market
    how usd heavy is my port
    hk bags as a percent of everything
    currency pie for my account
    how much of my stack is offshore
    is my portfolio basically just us stuff
    um how much of everything i have is in hong kong dollars counting the shares
    okay split my account into us singapore and hong kong
    hey what percent of my investments are overseas
    so which country has most of my money
    tell me the share of each currency in my total
    not the rate, how much of my portfolio is in hkd
    i want cash and stocks together per currency, is that so hard
    just show which market holds most of my money
    the us dollar keeps sliding and i need to know how much of mine is in it
    stop converting everything, show my assets in each currency as a share
    assets by denomination
    my country weights
    foreign currency share portfolio
    domestic versus international my holdings
    hkd denominated assets total
    my regional mix
    sgx share of my account
    how sensitive is my account to currency swings
    how international is my portfolio
    am i diversified across countries
    how reliant am i on the american market
    what slice of my account is listed in hong kong
    my salary is in sgd. how much of my portfolio is not
    does my portfolio lean toward the us or asia
    how much of my net worth is tied to the us dollar
    is over half of my account in hkd
    how much of my portfolio trades on wall street
    what is the ratio of my usd assets to my sgd assets
    moving to hong kong next year. what share of my assets is already in hkd
    how many currencies is my wealth spread over
    where does my currency risk sit
    which of the three markets do i have least in
    unhedged foreign exposure in my account
    how is my account distributed geographically
    what do my american holdings add up to as a share

fees_paid:
  reading: fees paid
  offer: How much have I paid in fees?
  instrument: optional
  examples: |
    fees paid
    my fees
    total fees
    how much have i paid in fees
    how much did i pay in fees this month
    how much commission have i paid
    what have fees cost me
    what have i spent on fees so far
    fees paid this year
    fees today
    my commissions last month
    total charges on my account
    how much have you charged me
    how much did you guys take from me in fees
    what fees have i been charged
    sum of all my fees
    my trading costs so far
    how much has trading cost me
    how much went to fees
    how much have i lost to commissions
    fees on my STOCK trades
    how much fees did i pay for STOCK
    what was the fee on my STOCK purchase
    what commission did i pay when i bought STOCK
    what was the fee on my last trade
    what was i charged for my last order
    why was i charged a fee
    what was that $1 charge for
    i kena how much fees already
    so far pay how much commission ah
    kindly total the brokerage charges i have incurred
    fees payed
    how much stamp duty have i paid
    breakdown of fees i paid
    cumulative commission
    lifetime fees
    fees to date
    did i pay any fees today
    have i been charged anything
    my fee total this week
    what did i pay in charges yesterday
    add up my commissions
    how much of my money went on charges
    what have my trades cost in fees
    show the fees i have paid
    fee history
    amount paid in brokerage since June
    how much were the fees on that trade
    ytd fees
    what fees did i rack up
    total commission so far
    what have i forked out in fees
    fees i paid in march
    how much did my us trades cost me in charges
    what was i charged on the STOCK buy
    why was the fee on my STOCK order so high
    how much stamp duty did i pay
    charges i have paid on sg trades
    how much have fees eaten so far
    commission paid on us trades
    what did you charge me for the STOCK buy
    break down the fees on my STOCK trade
    fees i've been charged this month
    what were the charges on my last trade
    why did my STOCK buy cost extra
    total brokerage i paid in hkd
    break down the charges on my STOCK purchase
    itemise the fees of yesterday's STOCK trade
    what fees came with the STOCK i bought on monday
    fee breakdown for my STOCK buy yesterday
    how much have you taken from me in commission
    total commissions so far
    how much have you taken from me in charges
    what did trading cost me this month
    stamp duty i have paid
    fee on my last STOCK trade
    what was i charged when i bought STOCK
    fees ytd
    how much went on brokerage since i joined
    i noticed a small amount taken after i bought, what was it
    what is the total i have handed over in commission
    how do my fees add up so far
    where did that extra 2 dollars on my purchase go
    can i see what i have been billed
    will you total the charges on my past trades
    did it cost me anything when i sold yesterday
    i am new and was surprised by a deduction. what fees did i pay
    was any commission taken on my first trade
    what is this levy on my STOCK purchase
    comms paid mtd
    fee drag to date
    my commish ytd
    all in costs on last fill
    STOCK fees incurred
    stamp paid on hk fills
    total friction on my trades so far
    sec fees debited
    avg fee per trade i paid
    charges on today's executions
    you all makan how much fee from me already
    just now that trade kena charge how much
    wah why deduct so much commission from my STOCK buy
    this month i pay you all how much ah
    total kena stamp duty how much sia
    my last sell got charge or not
    how much brokerage has been deducted till date
    kindly provide breakup of charges levied on my last transaction
    what all charges were cut from my account
    why was 25 dollars debited as brokerage
    may i know the handling fee i paid last month
    help me count how much levy i have paid
    would you tot up what i have paid you in commission this year
    what did your firm take on my sale of STOCK
    i keep a ledger of expenses. what were my dealing charges in april
    how much have i parted with in brokerage since opening the account
    might i have an account of the fees deducted so far
    i was debited a little more than the share price, what were the extras
    what have your services cost me to date
    were any duties collected on my hong kong purchase
    how much commission i already paid to you in total
    why you took from me 1.99 dollars
    how many fees was in my last buy
    i want know all costs that i paid until now
    for my STOCK how much was the commission taken
    in this year how much you discounted me in fees
    how much have yall skimmed off me
    fee damage so far
    how much have i donated to you in commissions lol
    how hard did fees rinse me this month
    bruh what was that charge on my STOCK fill
    how much did i blow on fees
    um how much did i end up paying in charges last week
    okay add together every fee since january
    hey what did you knock off when i sold STOCK
    so on that trade this morning what was the commission
    tell me what i've coughed up in fees altogether
    you have been nickel and diming me, what is the total
    how much have you people milked from my account in charges
    i was overcharged on STOCK, show me the fees
    explain the charge you slapped on yesterday's order
    why were my sale proceeds short by 12 dollars
    i want every cent of commission you took listed
    commission deducted this quarter
    my transaction costs 2026
    clearing fees paid
    charges incurred last 30 days
    brokerage spend to date
    levies paid my trades
    option contract fees i paid
    how much of my profit was swallowed by commission
    what is my fee bill for the year
    i traded a lot in may. what did that run me in charges
    what was your cut of my last sale
    how much have you earned off my trades
    did i get hit with the minimum commission on that buy
    have my fees passed 100 dollars yet
    what got tacked on to my STOCK order in charges
    which fees came out of my account on tuesday
    what did i shell out in commission on singapore shares

trades:
  reading: your trades
  offer: What were my latest trades?
  instrument: optional
  family: orders
  examples: |
    my trades
    recent trades
    trade history
    my last trade
    what was my last trade
    what was my most recent purchase
    show my last 5 trades
    what did i buy today
    what did i buy last week
    what did i sell this month
    what have i traded recently
    what have i bought
    did i sell anything yesterday
    did i trade today
    how many trades have i made
    how many trades did i make this week
    how many times have i traded
    my fills
    list my executions
    today's fills
    what filled today
    transaction history
    my recent transactions
    my trading activity
    when did i buy STOCK
    when did i last trade STOCK
    when did i sell STOCK
    my STOCK trades
    history of my trades in STOCK
    what price did i sell STOCK at
    how many STOCK did i sell
    how many shares of STOCK did i buy today
    did i buy STOCK this week
    have i ever traded STOCK
    how much did i get when i sold STOCK
    just now i buy what ah
    last thing i bought
    last thing i sold
    kindly list the transactions executed on my account
    my trade histroy
    what was my first trade
    how much have i traded this month
    how much did i spend on stocks today
    my buys and sells
    recap my trading this week
    past purchases
    which trades went through
    show my completed trades
    what deals did i do on Monday
    latest activity on my account
    what did i buy this morning
    last 5 trades
    when did i get into STOCK
    what did i sell in march
    have i traded this week
    my most recent fill
    how many trades have i done
    what did my STOCK buy fill at
    what have i sold
    did i buy anything yesterday
    show my trades from last week
    when did i purchase STOCK
    what did i get for my STOCK shares
    how many times did i buy STOCK
    list today's executions
    what was the last thing i traded
    what price did i get when i exited STOCK
    when i sold STOCK what did each share go for
    i got out of STOCK at how much
    what did my STOCK sale fetch
    at what level did i get into STOCK
    remind me when i picked up STOCK
    at what price did i sell those 5 STOCK shares
    what price did i buy the 10 STOCK at
    have i sold anything yet
    have i ever sold any shares since i joined
    when did i pick up my STOCK
    on which day did i get STOCK
    recent transactions
    what did i get for the STOCK that i sold
    date of my STOCK purchase
    did i trade anything yesterday
    what was my first ever trade
    list my sales
    at what price did i get into STOCK last time
    which of my orders filled today
    what executed this morning
    i cannot remember what i bought on friday
    what is the last thing that i sold
    how do my trades from this week read
    where did i sell STOCK, at what price
    can i see everything i bought in june
    will you list the deals i have done
    did i accidentally buy something last night
    my toddler had my phone. were any trades made today
    what is the date that i first bought STOCK
    was STOCK the first share i ever purchased
    blotter today
    last 10 fills
    execs this week
    STOCK fills ytd
    trade log
    my prints in STOCK
    closed trades march
    trade count mtd
    sells only, last month
    my turnover this week
    yesterday i sell what ah
    last week i got buy anything anot
    i when buy the STOCK one
    this month i trade how many time already
    that time i let go STOCK at what price
    what i whack this morning leh
    kindly share my trade book for last week
    which all shares did i purchase in august
    on which date i had sold STOCK
    what transactions were done from my side today
    may i have my dealing record for this month
    help me check what i bought in the day before yesterday
    would you remind me what i disposed of last spring
    when was it that i acquired my STOCK shares
    i should like a record of my purchases and sales this year
    my accountant has asked for my dealings since january
    have i parted with any shares lately
    on what date did i last do any buying
    could you recount my three most recent dealings
    how long ago did i buy into STOCK
    what i have buyed yesterday
    when i sold the STOCK, which day
    i want see my operations of last month
    how many operations i did this week
    show the historic of my buys and sells
    which stocks i was selling in july
    what did i ape into last week
    when did i paper hand STOCK
    receipts for my last few trades
    what did i panic sell on monday
    how many times did i flip STOCK
    what did i cop today
    um what did i end up buying the other day
    okay read back my last three trades
    hey when did i offload STOCK
    so what have i bought and sold since the start of the month
    go back to february and tell me what i traded
    i do not remember selling anything, show me what was sold
    not the pending ones, the trades that actually happened
    just list what i bought, in date order
    who bought STOCK on my account and when
    i want every single trade since 1 march
    purchase log STOCK
    executed buys this year
    my sale dates
    done deals hong kong
    past option trades
    shares sold last quarter
    what was my biggest trade
    how often have i been trading lately
    when did i last add to STOCK
    what did i unload before the holidays
    back from two weeks away. what got bought or sold meanwhile
    timeline of my STOCK buys
    how active was i in the market last month
    which stocks did i exit this year
    did i trim anything on thursday
    what did i snap up during the dip last week
    when did i open my STOCK position
    how many buys versus sells have i made
    my STOCK yesterday got done at which price

plans:
  reading: your auto-invest plans
  offer: When does my next auto-invest run?
  instrument: optional
  examples: |
    my plans
    my autoinvest
    my auto-invest plans
    show my recurring investments
    list my plans
    what plans do i have
    do i have any autoinvest plans
    do i have a recurring buy set up
    how many plans do i have
    what am i auto investing in
    when is my next autoinvest
    when does my plan run next
    when is the next recurring buy
    next run of my STOCK plan
    when will my STOCK plan buy again
    next scheduled investment
    my dca when ah
    my rsp next deduction when
    how much am i auto investing
    how much is my STOCK plan
    how much do my plans invest each month
    how much goes into STOCK every week
    how often does my plan run
    is my plan active
    is my STOCK autoinvest paused
    is my recurring buy still on
    status of my plans
    did my plan run
    did my autoinvest go through today
    why did my plan not run
    why was my autoinvest skipped
    why did my recurring buy fail
    what happened on the last run of my plan
    do i have a plan for STOCK
    my weekly plan
    my monthly investment
    what is my savings plan buying
    kindly detail my standing investment instructions
    my autoinvst plan
    which plans are paused
    what is scheduled to be bought
    my regular savings plan
    what automatic purchases are coming
    am i dca ing into anything
    details of my recurring order
    what day does my autoinvest buy
    my dca schedule
    is anything set to buy automatically
    amount and frequency of my plan
    upcoming plan runs
    when does my STOCK plan run next
    is my STOCK plan paused
    what recurring buys do i have
    how much goes into STOCK each month
    did my dca run
    next auto buy
    what are my auto invests
    is the STOCK weekly still on
    when's the next STOCK purchase
    why didn't my STOCK plan buy
    how much do i auto invest per week
    was my last recurring buy successful
    are any of my plans paused
    which plan is on pause
    when does my next recurring buy run
    how much goes into my plans every month
    status of my regular savings
    did my weekly buy happen
    my dca schedules
    how much has my STOCK plan invested so far
    which regular investments have i got set up
    what automatic buys are running
    i think i set up something automatic, what is it buying
    what is the date of my next automatic purchase
    how do my recurring buys stand
    where is my monthly plan at, still running
    can i see the schedule of my auto investments
    will my plan buy anything this week
    will money be taken for my plan tomorrow
    i am worried i left a repeating buy switched on
    what is my autoinvest amount
    did the automatic thing buy my STOCK this month
    dca status
    next dca date STOCK
    active recurring buys
    plan cadence and size
    rsp amt
    last plan run result
    skipped runs on my plans
    monthly dca outlay total
    STOCK auto buy on or off
    scheduled buys next 7 days
    my monthly auto buy got run or not
    next deduct is when ah
    how come this week my plan never buy
    my rsp still jalan or stop already
    every month i auto put how much leh
    my STOCK plan kena skip why
    when is my next sip date
    kindly list my running sips
    my sip instalment did not get debited, why
    how much is my monthly sip in STOCK
    may i know my monthly stock savings plan debit day
    help me check my monthly contribution plan is still valid
    when does my standing order for STOCK next fall due
    would you confirm my regular contribution is still in force
    i put a little by for my granddaughter each month. when is the next instalment
    what sum have i arranged to invest each week
    was this month's instalment duly invested
    might i review the periodic purchases i arranged
    on which day of the month does my plan draw the money
    have any of my regular investments lapsed
    when is next time of my automatic buying
    my plan of every month is working or no
    why the automatic buy not happened
    how much money my plan take each week
    which programmed purchases i have
    i have some periodic investment active
    whats on autopilot in my account
    is my auto stack of STOCK still going
    wen next dca
    did my set and forget buy fire
    my weekly drip into STOCK still alive
    what am i auto yeeting money into each month
    um when's that weekly thing going to buy again
    okay tell me which repeating investments i've got going
    hey did my scheduled purchase go ahead on monday
    so how much am i putting away automatically all together
    remind me how often the STOCK one buys
    my plan missed again, what is the excuse
    i thought i paused that plan, is it paused or not
    why did you skip my monthly STOCK purchase
    something keeps buying every friday, which plan is that
    i set up autoinvest weeks ago, has it ever run
    recurring investment overview
    next instalment date
    my automatic contributions
    suspended plans my account
    autoinvest run history
    daily plan amount STOCK
    how many times has my plan bought so far
    is my STOCK plan weekly or monthly
    money is tight this month. what are my plans due to take
    how many days until my next auto purchase
    which of my plans comes up first
    did my plan resume after the holiday
    what have i committed to invest on repeat
    is there a recurring top up of STOCK on my account
    was my last scheduled buy short of funds
    when does my new plan kick in
    what frequency did i pick for STOCK
    am i still drip feeding into STOCK

income:
  reading: dividends received
  offer: How much have I received in dividends?
  instrument: optional
  examples: |
    my dividends
    dividends received
    how much have i received in dividends
    how much dividend income have i had
    have i received any dividends
    did i get any dividends this month
    what dividends have i been paid
    total dividends this year
    my dividend income
    how much have i earned from dividends
    dividends i collected last year
    did i get the STOCK dividend
    how much dividend did i get from STOCK
    has my STOCK dividend been paid
    has STOCK paid me
    what did STOCK pay me
    my last dividend
    when did i last get a dividend
    any dividends credited to my account
    list my dividend payments
    my dividend history
    i got receive dividend or not
    dividend come in already ah
    kindly total the distributions credited to me
    my dividents
    income from my holdings so far
    how much passive income have i made
    payouts i have had
    which stocks have paid me dividends
    sum of my payouts
    dividends paid to me since June
    did a dividend land today
    how much cash came from dividends
    where is my dividend
    show dividends in my account
    what income has my portfolio produced
    have my shares paid anything
    was i paid a dividend yesterday
    my ytd dividends
    how much did i collect from STOCK in dividends
    dividends earned
    have any payouts arrived
    dividend credits
    what have i been paid by my stocks
    my distributions to date
    how many dividends have i had
    latest payout i received
    tally my dividend income
    did my dividend arrive
    what was my biggest dividend
    dividends received so far
    have i gotten any payouts
    did STOCK's dividend land
    how much income have my stocks paid me
    how much have i collected in dividends
    did i get paid by STOCK
    total payouts to me this year
    has STOCK paid me yet
    how much passive income did i collect this year
    last dividend that i got
    which of my stocks have paid me
    total payouts credited to me
    any dividends coming my way
    a little money appeared from STOCK, was that my dividend
    what is my dividend total so far
    how do my dividends add up for this year
    where is the payout that STOCK owed me
    can i see the dividends that reached my account
    will you check if any dividend was paid to me
    have i ever been paid just for holding shares
    this is my first dividend stock. has anything been paid in yet
    what is the amount that companies have paid out to me
    did i miss my dividend or did it come
    divs received ytd
    div credits STOCK
    my div income mtd
    last div booked
    distributions banked this quarter
    cash divs by holding, received
    STOCK div hit my account yet
    dividend ledger
    total divs collected hkd
    trailing 12 month income received
    my dividend masuk already or not
    this year collect how much dividend liao
    STOCK got give me dividend anot
    my reit payout come already meh
    so far makan how much dividend ah
    how come my dividend still never come in
    has the dividend got credited in my account
    kindly tell total dividend received till date
    dividend of STOCK is not reflecting, was it paid to me
    which all companies have given me dividend
    may i know how much dividend i have received from hk stocks
    help me check the interim dividend arrive or not
    i live on my dividends. how much came in last quarter
    would you confirm that STOCK has remitted my dividend
    what have my shares brought in by way of income
    has the final dividend been paid into my account
    i should like a list of dividend receipts for the year
    what did my dividend cheques amount to in 2026
    when was i last sent a distribution
    how much income have i drawn from my reits
    how much dividends they paid to me
    i received already the dividend of STOCK or no
    which day entered my last dividend
    i want know all dividends that arrived
    the company has send me dividend money
    how many dividend i gained in this year
    how much divvy have i raked in
    did my divvies drop yet
    free money from my stocks so far, the dividends
    STOCK paid me my divs or nah
    my dividend haul this year
    how much mailbox money have my shares sent me
    um did any dividend money show up this week
    okay total up all the payouts i've ever had
    hey how much was that dividend i got from STOCK
    so which of my shares have actually sent me cash
    read me the dividends that came in since march
    i held STOCK for months, where is my payout
    still no dividend in my account, was it credited or not
    not the yield, what i was actually paid
    show me proof that you passed on my dividend
    is that all the dividend i got
    dividend receipts
    distribution income my account
    dividends credited june
    my payout record STOCK
    special dividend received
    investment income received 2026
    filling in a form. what was my dividend income last year
    my friend got her STOCK dividend today. did mine come
    how much cash has my portfolio thrown off in dividends
    which holding has paid me the most in dividends
    what have i pocketed in distributions
    has a payout posted to my balance
    what was the first dividend i ever received
    how many times has STOCK paid me a dividend
    did my fractional shares get their dividend
    have my etfs distributed anything to me
    what did i reap in dividends from singapore shares
    has my dividend income reached 500 dollars yet

transfers:
  reading: your deposits, withdrawals and conversions
  offer: What were my latest transfers?
  examples: |
    my deposits
    my withdrawals
    my transfers
    transfer history
    how much have i deposited
    how much have i withdrawn
    total deposits this year
    when was my last deposit
    did my deposit arrive
    has my deposit gone through
    where is my deposit
    why is my deposit pending
    status of my withdrawal
    where is my withdrawal
    has my withdrawal been paid
    why did my deposit fail
    is my transfer complete
    any pending transfers
    my top up come in already or not
    how much money did i put in
    how much did i take out last month
    my currency conversions
    what was my last conversion
    how much did i convert to hkd
    what rate did i get on my conversion
    when did i convert to sgd
    kindly list funds transferred to my account
    my depsoits
    funding history
    did my bank transfer land
    have i withdrawn anything
    show money in and out
    latest top up
    what deposits have i made
    was my card deposit successful
    net deposits
    how many withdrawals have i made
    i sent money yesterday, is it there
    my withdrawal still not in
    list my fx conversions
    how much usd did i exchange
    did my conversion go through
    recent funding activity
    what did i deposit in December
    is my money still on its way
    track my withdrawal
    sum of my top ups
    last time i funded my account
    did my cash out succeed
    record of my transfers
    did my top up arrive
    how much usd have i converted
    is my withdrawal done
    has my deposit landed
    how much have i put in altogether
    my last top up
    when did i convert to hkd
    list my deposits and withdrawals
    i sent my first 200 dollars and i am anxious, did you get it
    what is the status of the money i wired
    how do my deposits and withdrawals net out
    where has my bank transfer got to
    can i see all the money i have paid in
    will you check whether my withdrawal has left
    the money left my bank but i cannot see it here
    what is the total i have funded so far
    did my card top up work or was it declined
    what is the rate that i was given on tuesday's exchange
    wire status
    last funding amt
    net inflows ytd
    fx conversions log
    pending withdrawals
    deposit cleared?
    cash movements this month
    outgoing transfers march
    last usd hkd swap i did
    ach landed yet
    my paynow go in already anot
    i transfer 2k this morning, got receive or not
    withdraw so long still haven't reach my bank leh
    total i pump in how much already
    that day i change how much to hkd ah
    my top up kena bounce is it
    amount is debited from bank but not reflecting here
    kindly confirm receipt of my remittance
    what is the status of my payout request to bank
    how much funds have i added till date
    i did fps transfer last night, arrive or not
    help me check my fund in and fund out record
    would you confirm that the 5000 i sent on monday has been received
    how much have i drawn out since the new year
    i asked for some money to go to my bank. has it been dispatched
    might i have a list of the sums i have paid in
    on what date did i last add to the account from my bank
    what did i receive when i changed my dollars last week
    how much of my own capital have i contributed in all
    has my remittance cleared
    my money sended yesterday is arrived
    when i did the last recharge of account
    how much i have retired to my bank in total
    why my deposit is still in process
    i want see my changes of currency
    the withdraw of 300 is finish or no
    did my reload hit
    how much have i fed this account
    wheres my cashout at
    is my deposit stuck in limbo
    how much have i yanked out so far
    did the 1k i loaded show up
    um i moved some money over on friday has that come through
    okay list every time i put money in or took it out
    hey how much did i swap into singapore dollars last month
    so that withdrawal i asked for is it on its way
    tell me the date and amount of my first deposit
    three days and my withdrawal is nowhere, what is its status
    you took my deposit and it is not showing, where is it
    why was my withdrawal turned down
    my bank says it was sent, so have you credited it
    was i debited twice for that top up
    deposit record 2026
    withdrawal tracking
    past currency exchanges my account
    failed top ups
    incoming funds status
    remittance history
    rent is due tomorrow. has my withdrawal been processed
    reconciling with my bank statement. what did i transfer in april
    what was my largest deposit
    how many times have i topped up
    is any of my money in transit
    did the exchange into hkd that i made complete
    have i taken out more than i put in
    when did i last pull money out
    which of my transfers are still processing
    was my deposit reversed
    how much fresh money did i inject this quarter
    did i fund by card or by bank last time

account_status:
  reading: your account's status
  offer: Is my live account approved?
  examples: |
    is my account approved
    is my live account open yet
    has my application been approved
    my kyc status
    status of my application
    am i verified
    is my identity check done
    why is my account under review
    why was my application rejected
    why is my live account locked
    can i trade live yet
    am i allowed to trade real money
    my account approve already or not
    is my verification still pending
    did i pass kyc
    am i in demo or live
    which account am i using
    is this my demo account
    am i using real money
    is this real money
    what type of account is this
    am i in lite or pro
    which mode am i in
    am i on pro mode
    what is my current mode
    are options enabled on my account
    am i approved for options
    do i have options access
    is options trading switched on for me
    account status
    kindly confirm the standing of my account application
    my acount status
    has compliance reviewed me
    is my account active
    is my account ready
    do i have a live account
    am i still under review
    was my id accepted
    what can my account do
    is my account restricted
    am i paper trading right now
    check my verification
    any update on my application
    have you approved me
    what permissions do i have
    am i a pro user
    is this the practice account
    did my account opening go through
    where is my application at
    am i cleared to trade
    am i on demo or live
    is my kyc through
    do i have options enabled
    am i in pro mode
    is this my real or my practice account
    am i on lite or pro
    are options turned on for me
    am i verified yet
    am i using actual money right now
    i sent my passport photo, was it okay
    what is the state of my sign up
    how do things stand with my verification
    where am i in the approval process
    can i trade for real now or am i still waiting
    will you check whether i have been accepted
    i am scared of losing actual money. am i in the pretend account
    did i finish all the sign up checks
    what is my account type
    is the account i have open now the simulated one
    kyc cleared?
    options perms on?
    live enabled yet
    acct standing
    sim or live right now
    onboarding status
    my trading permissions
    any restrictions on my acct
    pro active?
    id check result
    my account can use already or not
    kyc pass liao anot
    now i playing real money or fake one
    apply so long still pending ah
    my application kena reject is it
    my options open already meh
    has my account got activated
    kindly update on my account opening request
    my kyc is done or still pending
    i have submitted documents last week, any progress
    may i know my account opening is success or not
    help me check i am using the simulation account or not
    would you tell me whether my papers were found in order
    has a decision been reached on my application
    my nephew signed me up. is the account fully opened
    am i presently in the practice version
    have i been granted permission to deal in options
    is my account in good standing
    might i ask whether my identity has been confirmed
    am i using the simple version or the advanced one
    my account is already validate
    you accepted my documents or no
    i am in account real or account of test
    why my account still not approve
    i have authorisation for options or not
    my verification is in which step
    am i legit yet or still unverified
    is this monopoly money i am on rn
    did i get the green light for live
    options unlocked for me yet
    am i still stuck in kyc jail
    did yall let me in yet
    um has my real account been opened yet
    okay which mode is my app in at the moment
    hey did my selfie and id get through
    so am i good to go for live trading
    tell me if my account is fully set up
    it has been a week, am i approved or not
    why is my application still sitting in review
    have you suspended my account
    i uploaded everything twice, is it verified now
    on what grounds was my application declined
    application progress
    verification outcome my account
    live access status
    options eligibility my account
    current account mode
    identity review pending
    about to place a big order. confirm that i am on demo
    i applied on 3 march. has anyone looked at it
    is anything outstanding on my application
    has my proof of address been accepted
    is my profile flagged or blocked
    have i been vetted
    did my upgrade to pro take effect
    am i signed off for real trading
    is my registration complete
    what is my options approval at the moment
    are the trades i make now with virtual funds
    is my live account up and running

watchlist:
  reading: your watchlist
  offer: How is my watchlist doing?
  instrument: optional
  examples: |
    my watchlist
    show my watchlist
    what is on my watchlist
    how is my watchlist doing
    how is my watchlist today
    watchlist prices
    watchlist movers
    what am i watching
    which stocks am i watching
    list the stocks i am tracking
    anything moving on my watchlist
    best performer on my watchlist
    worst on my watchlist today
    what is up on my watchlist
    what is down in my watch list
    how many stocks are on my watchlist
    is STOCK on my watchlist
    am i watching STOCK
    did i add STOCK to my watchlist
    my watchlist got what ah
    watchlist update
    summarise my watchlist
    kindly review the securities on my watchlist
    my wachlist
    my favourites
    how are my favourite stocks doing
    my starred stocks
    stocks i saved
    quotes for my watchlist
    is my watchlist empty
    run through the names i watch
    top gainer in my watchlist
    biggest loser on my watchlist
    check my watchlist
    how are the stocks i track
    anything red on my watchlist
    what have i starred
    watchlist summary
    prices of what i am watching
    did anything on my watchlist jump
    give me my watchlist
    what did i put on my watchlist
    status of my watched stocks
    my watched tickers
    how did my watchlist do
    read out my watchlist
    which watchlist stock moved most
    is my watchlist green
    what names am i keeping an eye on
    contents of my watchlist
    how are my watched stocks
    what's up on my watchlist
    list what i'm following
    anything big on my watchlist
    how are my starred stocks
    biggest mover among my favourites
    prices of everything i track
    how are the ones i tapped the star on
    what is happening with the stocks i bookmarked
    how do my saved stocks look today
    where are my watched names trading
    can i see the shares i marked to follow
    will you run down my watchlist for me
    i have not bought yet, only saved a few. how are they doing
    did i remember to star STOCK
    what is the biggest faller among those i follow
    are the companies i shortlisted up or down
    wl
    wl movers
    watchlist pct change
    my radar names
    tracked tickers last px
    STOCK on my wl?
    watchlist sorted by change
    faves quotes
    hk names on my watch list
    my monitor list
    my watchlist today how ah
    those i eyeing one got move or not
    i got star STOCK anot
    my favourite list which one drop most leh
    the counters i monitor all red is it
    watchlist got anything chiong today
    kindly show the scrips in my market watch
    which all stocks have i shortlisted
    how are my wishlist stocks performing today
    may i see my self selected stocks
    help me check the stocks i pay attention to
    is STOCK there in my tracking list
    would you read me the prices of the shares i follow
    how are the companies on my little list getting along
    i keep tabs on a few banks. how is that list today
    have i included STOCK among my favourites
    which shares did i earmark to watch
    has anything stirred on my watchlist
    i should like an update on the shares i have been observing
    how many companies am i following at present
    what stocks i have in list of favourites
    my list of observation how it goes
    show the stocks what i am follow
    STOCK is inside my watching list or no
    which of my preferred list go up today
    i want see prices of my saved list
    anything popping on my watchlist
    watchlist vibe check
    how are the stonks im stalking
    my faves pumping or dumping
    whats cooking on my radar list
    any of my pinned tickers tanking
    um what's going on with the stocks i've been keeping track of
    okay go down my favourites and give me the prices
    hey is STOCK one of the ones i saved
    so which of my starred ones moved the most
    tell me what i've got on that watch list thing
    not my holdings, the ones i am only watching
    i starred STOCK yesterday, is it on the list or not
    just give me my saved tickers and their moves
    why is my whole watchlist red, show me
    i do not want the market's movers, only those on my list
    bookmarked stocks
    followed shares prices
    watchlist decliners
    favourites daily change
    my shortlist
    pinned stocks today
    on my lunch break. quick look at my watchlist please
    just woke up. how did my followed stocks close
    which stocks have i got my eye on
    any big swings among the names i flagged
    is anything i follow down more than 3%
    what did i favourite
    who leads my watchlist this morning
    are there any etfs among my starred items
    have i hearted any singapore stocks
    catch me up on my tracked stocks
    what is on my stock wish list
    am i already following STOCK
