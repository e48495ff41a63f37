stock:
  question: What is a stock?
  terms: stock, share, equities, equity, stocks work, shares work, owning a share, own a share, shareholder, stocks and shares, stock and a share, owning a stock, part of the company, stock versus share
  answer: A stock, or share, is a small piece of ownership in a company. Its owner gains if the price rises, may receive part of the profits as dividends, and loses if the price falls. Stocks, shares and equities all mean the same thing.
  asked: |
    what am i really getting when i purchase a share
    does one share make me an owner
    what does it mean to hold equity in a company
    why do shares have value
    what exactly is a share
    what does owning stock actually give me
    stocks vs shares, any difference
    when i buy a stock what am i buying
    if i hold a single share, do i really own part of the business
    wat is equity
    what's the difference between a share and a stock
    what are equities in plain terms
    what do shareholders actually own
    is it just a number on a screen or a real stake in something
    so i become small boss of the company ah
    explain a share as you would to a child
    what is this thing that everyone buys and sells all day
    does having equity mean a bit of the firm belongs to me
    what does a unit of a company represent
    pardon my ignorance, but what are shares
stock_market:
  question: How does the stock market work?
  terms: stock market work, what is the stock market, stock exchange, what is an exchange, secondary market, primary market, company get my money, company get money when i buy, nyse and nasdaq, what is nyse, what is sgx, what is hkex
  answer: A stock market is a set of exchanges, such as the NYSE, Nasdaq, SGX and HKEX, that match buyers and sellers of shares. A company raises money only when it issues shares, in the primary market. After that investors trade with each other, in the secondary market.
  asked: |
    why do companies issue shares
    where does my money go when i buy a stock
    what do exchanges do
    stock market basics
    does the company receive anything when its shares are traded
    what's a stock exchange
    primary vs secondary market
    how are buyers and sellers brought together
    how is the nyse different from the nasdaq
    does a company earn anything when its share price rises
    is it like a giant auction house for companies
    what actually goes on at wall street
    share market is functioning how
    does the firm see a cent of what i pay for second hand shares
    big picture, how does the whole system fit together
    what is a bourse
    why do we have marketplaces for shares at all
broker:
  question: What does a broker do?
  terms: broker, brokerage, brokerage account, stockbroker
  answer: A broker takes your orders to the exchanges, settles the trades and keeps the record of your cash and shares. Only members can trade on an exchange, so investors go through a broker, which charges a fee.
  asked: |
    why do i need a middleman to trade
    what is a brokerage account
    can i buy shares without a broker
    what role does a stockbroker play
    why can't i go straight to the exchange myself
    remisier is do what one
    what job does a firm like yours perform
    why not buy directly and cut out the go between
    how is a trading account unlike a bank account
    what is the function of an intermediary in share dealing
    who carries my order to the market
price_moves:
  question: Why do share prices go up and down?
  terms: prices go up and down, determines a stock price, sets the price, supply and demand, prices move, prices change, decides the price, price determined, makes a stock go up, prices fluctuate, drives stock prices, stocks go up and down, prices rise and fall, affects share prices
  answer: A share's price is simply where a buyer and a seller last agreed, so it moves with supply and demand. Those follow what investors expect of the company's profits, of interest rates and of the economy. News moves a price when it differs from what was expected.
  asked: |
    what causes a stock to rise
    why does the price change all the time
    who decides what a share costs
    how are share prices set
    who sets stock prices
    what makes a share go up
    why do prices keep changing every second
    what determines the price of a stock at any moment
    why do stocks move
    why do quotes change every second
    how does news get into the price
    what makes shares gain or lose value
    is somebody sitting there typing in the prices
    why the number keep jumping up down one
    what forces push a share around
    the business is the same as yesterday so why is the quote different
    on what basis do rates fluctuate in the share market
    does more people wanting it make it dearer
    what's behind all the wiggling
making_money:
  question: How do investors make money from shares?
  terms: make money from stocks, make money from shares, capital gain, capital appreciation, investors make money, capital loss, profit from stocks, earn from stocks
  answer: In two ways. A capital gain comes from selling for more than you paid, and dividends are profits that the company pays out while you hold. Neither is guaranteed, and selling for less than you paid is a capital loss.
  asked: |
    how do i actually earn anything from owning shares
    what is the point of buying stocks
    if a stock doesn't pay dividends, why is it worth anything
    how do people earn from shares
    what is a capital gain
    where do stock returns come from
    where does the profit come from exactly
    buy low sell high, that's all ah
    how does holding a piece of a company put cash in my pocket
    in what ways can shares pay off
    how do folks build wealth with this stuff
    is selling the only way to see any benefit
    what are the sources of income from equity
lost_value:
  question: Where does the money go when prices fall?
  terms: money go when stocks fall, money go when the market crashes, zero sum, money go when a stock drops
  answer: Nowhere. A holding's value is only the latest price times the shares, so it shrinks when buyers offer less, with no cash changing hands. Shares are not a zero-sum game, since companies' profits can make all their owners richer over time.
  asked: |
    when my stock drops who gets the money
    does someone win when i lose
    when the market crashes who gets the money
    is investing a zero sum game
    does someone win whenever i lose
worst_loss:
  question: Can I lose more than I invest?
  terms: lose more than i invest, go below zero, lose all my money, goes to zero, go to 0, goes to 0, lose more than i put in, negative balance, owe money, go negative, below 0
  answer: With shares bought for cash, you cannot lose more than you put in. A price can fall to zero, and no further. Aliquot has no margin or short selling, and written options must be covered, so your cash never goes negative.
  asked: |
    what is the worst that can happen if i buy a stock
    can i go into debt from shares
    what if a stock falls to nothing
    will i ever owe you anything
    could i end up owing money
    what's the most i can lose on a stock
    can a share price go below zero
    what is the most i could lose on a stock
    could they come after my house if it goes wrong
    worst case only lose my capital right
    is my downside capped at what i paid
    might i wake up to a bill because a share collapsed
    i've read horror stories of minus balances, possible here
    can a bad pick bankrupt me beyond my stake
    is my liability limited to the amount invested
investing_or_trading:
  question: How does investing differ from trading?
  terms: investing and trading, investing versus trading, trading versus investing, investor and a trader, speculation, gambling, investing different from trading, swing trading, what is investing
  answer: Investing is holding assets for years, to share in their profits and growth. Trading tries to gain from short-term price moves, over minutes, days or weeks. It costs more in fees and time, and studies find that most frequent traders do worse than the market.
  asked: |
    is the stock market just a casino
    trader or investor, what is the difference
    trader versus investor
    is trading the same as investing
    how is speculation different from investing
    flipping versus holding for years, what's the distinction
    punting and investing same or not
    what separates a speculator from a long haul owner
    do people who jump in and out do better than those who sit
    am i a trader if i keep things a few weeks
    are those two words for one activity, trading and investing
    short term play versus long term ownership
saving_or_investing:
  question: How does investing differ from saving?
  terms: saving and investing, saving versus investing, emergency fund, savings account, fixed deposit, rainy day fund
  answer: Savings keep their face value and are there when needed, but may not keep up with inflation. Investments can grow faster, and can fall just when you need the money. That is why people commonly keep an emergency fund of some months' spending in cash.
  asked: |
    why invest instead of leaving it in the bank
    why not just leave money in the bank
    how does saving differ from investing
    how is this unlike my bank deposit
    fd and shares what is the difference
    isn't stashing cash the same as putting it to work
    what does a piggy bank lack that investing has
    i've always kept a passbook, what changes when one invests
    trade off between a safe deposit and the market
    is principal guaranteed in investing as it is with savings
ticker:
  question: What is a ticker symbol?
  terms: ticker, ticker symbol, stock code, stock symbol, symbol, counter, isin
  answer: A ticker is the short code that identifies a listing. US symbols are letters, such as AAPL. Hong Kong uses numbers, such as 00700.HK, and Singapore short codes, such as D05.SI.
  asked: |
    why are hong kong stocks numbers
    what do the letters for a company mean
    what is the .si suffix
    what are the letters next to a company name
    what does the si suffix mean
    what's that abbreviation in capitals
    why singapore counters got funny codes
    what do the five digits before .hk signify
    is the short name unique to one company
    what is a scrip code
    why not just use full company names
    what are the leading zeros for on hong kong listings
index:
  question: What is a stock index?
  terms: index, stock index, indices, market index, cap weighted, price weighted, index points, buy an index
  answer: An index tracks a basket of stocks, to measure a market as one number. Most weight each company by its market value, and serve as a benchmark against which to compare a fund or portfolio. You cannot buy an index itself, but an index fund or ETF follows one.
  asked: |
    how is an index calculated
    what does it mean when people say the market is up
    what's the s&p 500
    what is an index
    can an index be bought directly
    what does cap weighted mean
    what are index points
    how can one number sum up a whole market
    the news says up 200 points, points of what
    why do giant firms sway the gauge more than small ones
    index is a basket or what
    what is a market barometer
    is an index something that you can own
    how are the members weighted in a market average
benchmark:
  question: What is a benchmark?
  terms: benchmark, benchmark index, beat the benchmark, beat the market
  answer: A benchmark is the index that a fund or portfolio is compared against, such as the S&P 500 for US shares. To beat the market is to return more than that index over the same time.
  asked: |
    what does beating the market mean
    what do funds get measured against
    what is outperformance
us_indices:
  question: What are the S&P 500, the Dow and the Nasdaq?
  terms: sp 500, dow jones, the dow, nasdaq, nasdaq 100, nasdaq composite
  answer: They are indices of US stocks. The S&P 500 tracks about 500 large companies, weighted by market value. The Dow tracks 30, weighted by share price, and the Nasdaq Composite tracks those on the Nasdaq exchange, which leans to technology.
  asked: |
    what is the dow made of
    which companies are in the sp 500
    what does the nasdaq composite track
    how do the dow and the sp 500 differ
    what kind of companies make up the nasdaq composite
    what does the sp 500 actually measure
    what are those three american numbers on the evening news
    dow and nasdaq different how ah
    why does one wall street gauge have only thirty firms
    which us benchmark is the tech heavy one
    what does the 500 refer to
    spx in plain english
    what is meant by the industrial average
asian_indices:
  question: What are the Hang Seng and the Straits Times Index?
  terms: hang seng, hang seng index, straits times index, sti, hsi
  answer: The Hang Seng Index tracks the largest companies listed in Hong Kong, many of them from mainland China. The Straits Times Index (STI) tracks 30 of the largest listed in Singapore, where banks weigh most.
  asked: |
    what is the hang seng index made of
    what does sti stand for
    what does STI stand for
    what does HSI stand for
    news keeps mentioning the STI, what is that
    what kind of index is the hang seng
    what does the sti consist of
    what does the hsi measure
    what's singapore's equivalent of the dow
    sti inside got what kind of company
    what is hong kong's main gauge called
    why is the singapore benchmark so bank heavy
    are mainland firms counted in the hang seng
    isn't straits times a newspaper
    which yardsticks cover the two asian markets
sector:
  question: What is a sector?
  terms: sector, industry, sector rotation
  illustratedBy: listing
  answer: A sector is a group of companies in a similar line of business, such as technology, finance or health care. Its stocks tend to move together, so several from one sector diversify less than they seem to.
  asked: |
    what are sectors
    what does sector mean for a stock
    how are companies grouped into industries
    what are market sectors
bull_bear:
  question: What are bull and bear markets?
  terms: bull market, bear market, bullish, bearish, bull and bear, bull run, bull, bear
  answer: A bull market is a long rise in prices, and a bear market is a fall of 20% or more from a peak. Someone bullish expects prices to rise, and someone bearish expects them to fall.
  asked: |
    how far must stocks fall for a bear market
    bull vs bear
    what does bearish mean
    when is it officially a bear market
    somebody said they are bearish, what does that mean
    a comment says bullish, meaning
    what does it mean to be bullish on something
    why is it called a bear market
    what does being bullish mean
    how far must prices fall to be a bear market
    what's with the animals in finance talk
    people say bear coming, means what
    what do they call a long stretch of rising prices
    who are the bulls
    why is down twenty percent a special line
    what does entering bear territory signify
    permabear meaning
correction:
  question: What are a correction and a crash?
  terms: correction, market correction, market crash, pullback, selloff, sell off, crash, rally
  answer: A correction is a fall of 10% or more from a recent high, and a pullback is a smaller one. A crash is a sudden, steep fall over days, and a rally is a quick rise. Corrections are common, and nobody can time them reliably.
  asked: |
    how is a correction different from a bear market
    what's a market correction
    how is a pullback different from a crash
    when does a dip count as a correction
    what is a rally
    how big a tumble earns the word crash
    why call it correcting, was the price wrong before
    what's a healthy retracement
    dip, slump, meltdown, is there a scale
    market drop ten percent is called what
    are sharp setbacks a regular occurrence
    what do newsreaders mean by stocks rallied
bubble:
  question: What is a bubble?
  terms: bubble, market bubble, mania
  answer: A bubble is a rise in prices far beyond what the assets can earn, driven by people buying because prices are rising. It usually ends in a steep fall, and is obvious only afterwards.
  asked: |
    how do bubbles form
    people say the market is in a bubble, meaning
    how do asset bubbles form
    what does it mean when a bubble bursts
    what do people mean by frothy
    how does hype carry prices miles past reality
    what was the tulip craze an example of
    bubble pop means what ah
    can a mania be recognised from the inside
    irrational exuberance meaning
    what's the term for everyone buying only because it keeps rising
blue_chip:
  question: What is a blue chip?
  terms: blue chip, bluechip, blue chip stock
  answer: A blue chip is a large, long-established company with a record of steady profits, and often of dividends. Its shares tend to swing less than small companies' do, but they can still fall a long way.
  asked: |
    what counts as blue chip
    why are some stocks called blue chips
    what makes a company a blue chip
    are blue chips risk free
    what's the name for big old dependable companies
    blue chip means confirm steady ah
    why blue, is it from poker
    what are household name stalwarts called
    can a long established giant still lose a lot
    what is a bellwether grade company
    my father only held so called quality names, what did he mean
penny_stock:
  question: What is a penny stock?
  terms: penny stock, otc, over the counter, pink sheets, micro cap
  answer: A penny stock is a very low-priced share of a small company, in the US usually one under USD 5, often traded over the counter rather than on an exchange. Thin trading and scant information make it risky and easy to manipulate.
  asked: |
    why are penny stocks risky
    why are very cheap stocks risky
    what are otc or pink sheet stocks
    what's the catch with shares that cost a few cents
    those two three cent counters why people say dangerous
    why do tiny unknown companies get manipulated
    what are sub dollar stocks called
    how low must a price be to get the penny label
    microcaps explained
    what's the deal with lottery ticket stocks off the main exchanges
growth_value:
  question: What are growth and value stocks?
  terms: growth stock, value stock, value investing, growth investing, growth and value, growth versus value, income stock
  answer: A growth stock is priced for fast-rising profits, so it has a high P/E and seldom pays much dividend. A value stock is priced low against its earnings or assets. Each style has had long spells of beating the other.
  asked: |
    growth or value, what's the difference
    how does value investing differ from growth investing
    what counts as a value stock
    what makes something a growth company
    high flyers versus bargain bin companies, what are the styles called
    what school of investing hunts for unloved firms
    growth counter means what
    why are fast expanding firms put in their own camp
    what does a value tilt mean
    paying up for expansion versus buying cheap earnings
    do the two investing styles take turns winning
cyclical:
  question: What are cyclical and defensive stocks?
  terms: cyclical, defensive stock, defensive, consumer staples
  answer: A cyclical company's profits rise and fall with the economy, as those of airlines and carmakers do. A defensive one sells what people need in any year, such as food, power or medicine, so its shares tend to move less.
  asked: |
    what makes a stock defensive
    why are some stocks called cyclical
    what are defensive shares
    why do some stocks follow the economy
share_classes:
  question: What are share classes?
  terms: share classes, class a, class b, dual class, classes of shares
  answer: Some companies issue more than one class of share, such as A and B. Each owns part of the same business, but with different votes or claims, often so that founders keep control. Each class has its own symbol and price.
  asked: |
    why does one company have two tickers
    class a versus class b
    what are dual class shares
preferred:
  question: What are preferred shares?
  terms: preferred stock, preferred shares, preference shares, common stock, ordinary shares, common and preferred
  answer: Preferred shares get a fixed dividend, and are paid ahead of common shares if the company is wound up, but seldom vote or share in growth. Common, or ordinary, shares vote and own whatever is left.
  asked: |
    common vs preferred stock
    how do preference shares differ from ordinary ones
    what is common stock
voting:
  question: What rights does a shareholder have?
  terms: voting rights, shareholder rights, agm, annual general meeting, proxy vote, shareholders vote, get to vote
  answer: Ordinary shareholders can vote on directors and major decisions, usually at the annual general meeting, and receive any dividend that is declared. Fractions may carry no vote, and the app has no voting feature.
  asked: |
    do i get a say in the company
    can i attend the shareholder meeting
    can i vote with my shares
    what happens at an agm
    what rights come with a share
    what is a proxy vote
adr:
  question: What is an ADR?
  terms: adr, american depositary receipt, depositary receipt, dual listing, dual listed, secondary listing, listed on 2 exchanges
  answer: An American depositary receipt (ADR) is a US-traded certificate, priced in USD, that stands for a set number of a foreign company's shares. Where a company is listed in two places, the prices stay close once that ratio and the exchange rate are allowed for.
  asked: |
    why is a company listed in both new york and hong kong
    what's an adr
    why is one company listed in two places
    how can a chinese company trade in new york
    why is one company listed in two countries
    what is a depositary receipt
    how does an overseas firm end up with a us ticker
    is the new york version the same thing as the hong kong one
    same company two markets why price not same
    what's an ads ratio
    am i holding the real share or a certificate for it
    what does cross listed mean
    us wrapper for foreign shares explained
china_shares:
  question: What are H-shares and A-shares?
  terms: h shares, red chip, stock connect, a shares and h shares
  answer: H-shares are shares of mainland Chinese companies listed in Hong Kong, in HKD. A-shares are listed in Shanghai or Shenzhen, in yuan, and do not trade here. One company can have both, at different prices.
  asked: |
    a shares versus h shares
    what are mainland shares listed in hong kong called
    what is a red chip
share_price_level:
  question: Is a low share price the same as cheap?
  terms: low share price cheap, high share price expensive, share price matter, lower price cheaper, higher share price bigger company, price per share matter
  answer: No. The price of one share depends on the number of shares that the company is divided into. Market cap tells its size, and ratios such as P/E tell how much you pay for its profits.
  asked: |
    is a $5 stock cheaper than a $500 one
    why do some shares cost so much more than others
    is a low priced share better value than a high priced one
    does a high share price mean a bigger company
    is a 2 dollar stock more of a bargain than a 200 dollar one
    does the number of shares i get matter
    surely a thousand cheap shares beat two expensive ones
    one dollar counter means more worth it right
    does a four figure price tag mean overpriced
    is sticker price any guide to value
    why is a smaller firm's share dearer than a giant's
    don't low priced ones have more room to grow
    can two companies be compared by the cost of one share
priced_in:
  question: What does "priced in" mean?
  terms: priced in, efficient market, efficient market hypothesis, buy the rumour, sell the news, random walk
  answer: Something is priced in when investors already expect it, so the price does not move when it happens. The efficient market idea holds that prices reflect public information so quickly that it is hard to beat them with it.
  asked: |
    people say the news is already priced in, meaning
    what does already in the price mean
    what is the efficient market hypothesis
    buy the rumour sell the news meaning
    what does baked in mean
    everyone knew the announcement was coming and nothing moved, why
    market has already discounted it, meaning what
    is it too late once it's in the newspaper
    do prices really reflect all that's public
    why does expected news land with a shrug
    factored in already means what ah
institutions:
  question: What are retail and institutional investors?
  terms: retail investor, institutional investor, smart money, whale
  answer: A retail investor is a person investing their own money. Institutions, such as pension funds, insurers and asset managers, invest other people's, and account for most of the trading.
  asked: |
    who counts as an institutional investor
    what does retail mean in markets
    who is the smart money
basis_point:
  question: What is a basis point?
  terms: basis point, bps, percentage point
  answer: A basis point is one hundredth of a percentage point. A rate that goes from 4.00% to 4.25% has risen by 25 basis points.
  asked: |
    whats a bp in rates, basis points
    how much is 50 bps
    what does a 25 basis point cut mean
long_position:
  question: What is a position?
  terms: position, long position, going long, go long, what is a portfolio, what is a holding, long and short
  answer: A position is the amount of one investment that you hold, and a portfolio is all your positions together. You are long when you own something and gain if it rises, and short when you gain if it falls.
  asked: |
    what does it mean to be long a stock
    what does going long mean
    long versus short
    what is a portfolio
    what is meant by a position
    why do traders say they're long when they just bought
    position means my shares ah
    does long refer to how much time you hold
    holding versus portfolio, which is which
    what's an open position in plain speak
    what is the word for all of one's investments together
    what do people mean by being in a name
public_private:
  question: How do public and private companies differ?
  terms: public company, private company, listed company, unlisted company, publicly traded
  answer: A public, or listed, company's shares trade on an exchange, where anyone can buy them, and it must publish its results. A private company's shares are held by founders, staff and funds, and cannot be bought here.
  asked: |
    what makes a company publicly traded
    can anyone buy into a private company
    listed versus unlisted
employee_shares:
  question: What are RSUs and vesting?
  terms: rsu, vesting, restricted stock, employee stock options, espp
  answer: Restricted stock units (RSUs) are shares that an employer promises as pay. They vest, or become yours, over time. Employee stock options instead give the right to buy shares at a set price.
  asked: |
    what does vesting mean
    how do rsus work
    how do employee stock options differ from rsus
index_changes:
  question: How does a stock get into an index?
  terms: added to an index, index inclusion, removed from an index, index rebalancing, constituent
  answer: The provider of an index reviews its members, or constituents, on a schedule, by rules on size, trading and listing. Funds that track it must then buy what is added and sell what is removed, which can move those prices.
  asked: |
    what happens when a company joins the sp 500
    who chooses the stocks in an index
par_value:
  question: What is par value?
  terms: par value, face value, nominal value
  answer: Par, or face, value is the amount that a bond repays at maturity. For a share it is only a token figure in the accounts, and says nothing of the market price.
  asked: |
    why is face value different from market price
company_cares:
  question: Why does a company care about its share price?
  terms: company care about its share price, companies care about stock price
  answer: It gets no cash when its shares change hands, but a higher price lets it raise money or buy other firms with fewer new shares. Its managers are often paid in shares, and a low price invites a takeover.
  asked: |
    how does a falling share price hurt the business
    does a company benefit when its stock goes up
securities:
  question: What is a security?
  terms: what is a security, securities, financial instrument, what is an asset
  answer: A security is a financial asset that can be traded, such as a share, a bond, a fund unit or an option. An asset is anything of value that you own.
  asked: |
    what are securities in finance
regulators:
  question: Who regulates stock markets?
  terms: what is the sec, what is finra, what is mas, what is the sfc, market regulator
  answer: In the US it is the Securities and Exchange Commission (SEC), with FINRA overseeing brokers. In Singapore it is the Monetary Authority (MAS), and in Hong Kong the Securities and Futures Commission (SFC). They set the rules on disclosure and fair dealing, to protect investors.
  asked: |
    what does the sec do
    who polices the exchanges
sentiment:
  question: What is market sentiment?
  terms: market sentiment, risk on, risk off, sell off, sector rotation
  answer: Sentiment is the overall mood of investors. When they are confident, or risk-on, they buy riskier assets, and when fearful they sell them for safer ones, which can become a sell-off. Money moving from one sector to another is called rotation.
  asked: |
    what does a risk off day mean
