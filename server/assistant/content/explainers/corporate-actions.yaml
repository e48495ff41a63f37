dividend:
  question: What is a dividend?
  terms: dividend, companies pay dividends, special dividend, interim dividend, final dividend, often are dividends paid, dividends guaranteed, stop paying dividends, dividend cut
  answer: A dividend is a share of a company's profit, paid in cash for each share that you hold. US companies mostly pay each quarter, and Asian ones often twice a year. The board can raise, cut or stop it, and a special dividend is a one-off.
  asked: |
    why would a company give cash to shareholders
    do all stocks pay out
    can a dividend be taken away
    how do dividends work
    why do firms hand out dividends
    can a company cancel its dividend
    what's a special dividend
    are dividends guaranteed
    dividends 101
    why do companies hand cash to shareholders
    how often are dividends paid
    what is a special dividend
    is it true some companies pay you just for holding
    what are divvies
    company share profit with us is called what
    is the yearly payout a promise or a favour
    who decides whether owners get a cash distribution
    interim and final payouts, what are they
    is it like interest but from a business
dividend_yield:
  question: What is dividend yield?
  terms: dividend yield, yield, high dividend yield, yield trap, distribution yield
  illustratedBy: dividends
  answer: Dividend yield is a year's dividends per share divided by the share price, as a percentage. A stock at 50 that pays 2 a year yields 4%. A very high yield often means that the price has fallen because a cut is feared.
  asked: |
    is a 10% yield too good to be true
    why does yield go up when the price falls
    what does a 5% yield mean
    how is yield calculated
    what does a 5 percent yield mean
    what is a yield trap
    what's the payout expressed as a percent of the price called
    six percent yield means every hundred get six ah
    is a double digit payout rate a red flag
    can i read that percentage like a bank rate
    div yield formula
    is the yield figure per year or per payment
    why would a sinking share show a fatter income percent
ex_dividend:
  question: What is an ex-dividend date?
  terms: ex dividend date, ex dividend, ex date, record date, pay date, payment date, xd, cum dividend, hold to get the dividend, qualify for a dividend, eligible for a dividend, buy to get the dividend, sell still get the dividend
  illustratedBy: dividends
  answer: The ex-dividend date is the first day on which a stock trades without its next dividend. To get the dividend you must buy before that date, and you can sell on it and still be paid. The record date is when holders are listed, and the cash comes on the pay date.
  asked: |
    by when must i own a stock to be paid
    if i sell on the ex date am i still paid
    i bought on the ex date, do i qualify
    how long do i have to hold for the dividend
    if i buy the day before ex date do i get paid
    record date vs ex date
    how long do i need to hold a share to receive the dividend
    what is ex div
    do i still get paid if i sell the day after the ex date
    how long must i hold to qualify for a dividend
    record date versus payment date
    if i sell on the ex date do i still get paid
    what's the cutoff for getting in on a payout
    the counter show cd and xd, means what
    how late can i buy and still be on the list
    what is book closure
    can someone who already sold still collect
    why are there three or four dates for one payout
    is owning it for a single night enough to be entitled
dividend_drop:
  question: Why does a price drop on the ex-dividend date?
  terms: price drop on the ex dividend date, price fall after a dividend, dividend capture, dividends free money, drop after dividend, fall on the ex dividend date, drop on the ex date
  answer: Buyers from that day on do not get the dividend, so the price tends to open lower by about its amount. Buying just before and selling just after therefore gains nothing on average, and costs fees.
  asked: |
    can i buy just before the dividend and sell right after
    why do shares open lower when they go ex
    why did the stock fall on its ex div day
    are dividends free money
    why does the price dip when it goes ex
    infinite money glitch, grab the payout and dump next morning
    why after xd always drop one
    is the payout just knocked off the share price
    what's the flaw in hopping from one payout to the next
    does dividend stripping work
    so they give with one hand and the price takes with the other
    why does the quote adjust downward by the distribution
payout_ratio:
  question: What is a payout ratio?
  terms: payout ratio, dividend cover, dividend payout ratio
  answer: The payout ratio is the share of profit that a company pays as dividends. Above 100% it pays more than it earns, which seldom lasts.
  asked: |
    payout ratio meaning
    how can i tell whether a dividend is sustainable
    what does paying out more than earnings mean
no_dividend:
  question: Why do some companies pay no dividend?
  terms: no dividend, not pay dividends, retained earnings, without dividends
  answer: They keep their profits to grow the business or buy back shares. Shareholders still own those profits, and gain if they make the company worth more.
  asked: |
    how come a profitable company pays nothing out
    why does a company not pay dividends
    why own a stock that never pays out
    why do growth companies skip dividends
    what gives a non paying share any value
    rich company but so stingy never give anything, why
    what do firms that pay nothing do for their owners
    is zero payout a sign of trouble
    why would a board hoard its profits
    what's in it for me if they never distribute
    why do tech firms plough it all back
    are companies allowed to give shareholders nothing
reinvesting:
  question: What is dividend reinvestment?
  terms: dividend reinvestment, drip, reinvest dividends, scrip dividend, dividends reinvested
  answer: Reinvesting uses each dividend to buy more shares, which then earn dividends of their own. A scrip dividend is paid in new shares instead of cash. Here dividends arrive as cash and are not reinvested automatically, but you can invest them yourself from USD 1.
  asked: |
    can my dividends buy more shares automatically
    do you have drip
    are dividends automatically reinvested
    what is a drip
    can dividends buy more shares automatically
    what is a scrip dividend
    can payouts be rolled back into the same stock
    dividend can auto become more shares or not
    i'd rather have extra units than the cash, possible
    is there a plough back setting for income
    what does it mean to recycle distributions
    do i have to put each payout back to work by hand
    how does using payouts to buy more build up
split:
  question: What is a stock split?
  terms: stock split, split, share split, bonus issue, bonus shares, shares in a split, orders after a split
  answer: A split divides each share into several, and the price falls in proportion, so the value of your holding does not change. After a 2-for-1 split you have twice the shares at half the price. Companies do it to make a single share more affordable. Here your quantity and average cost adjust automatically, and open orders in the stock are cancelled.
  asked: |
    do i gain anything when shares split
    what does 10 for 1 mean
    why do companies split their shares
    does a split change what my shares are worth
    4 for 1 split means what
    why would a company do a stock split
    will my limit order survive a split
    does a split make me richer
    what happens to my holding in a 4 for 1
    do i lose anything when a stock splits
    why would a share count double while the price halves
    one become five, i earn or not
    is it just cutting the pizza into more slices
    what is a share subdivision
    will my purchase price be restated when they divide the shares
    what's the point of making each share cheaper by multiplying them
    do waiting orders get wiped when shares are subdivided
reverse_split:
  question: What is a reverse split?
  terms: reverse split, share consolidation, reverse stock split
  answer: A reverse split merges several shares into one, and the price rises in proportion, so your holding's value does not change. Companies often do it to keep a fallen price above an exchange's minimum.
  asked: |
    is a reverse split bad
    what is a share consolidation
    why would a company merge ten shares into one
    why would someone end up with fewer shares at a higher price overnight
    ten become one, lose money or not
    what does 1 for 20 mean
    why do struggling firms bundle their shares together
    is combining shares a trick to stay listed
    does shrinking the share count that way change what a holding is worth
    share rollback meaning
buyback:
  question: What is a share buyback?
  terms: buyback, buy back, share repurchase, repurchase, buy its own shares, buy their own shares, buy back shares
  answer: In a buyback, a company purchases its own shares. Fewer remain, so each owns a larger part of the profits. It is a way of returning cash to shareholders, as a dividend is.
  asked: |
    why would a company purchase its own shares
    do repurchases help the price
    why do companies repurchase their own stock
    are buybacks good for shareholders
    share buyback meaning
    why would a firm repurchase its stock
    how do repurchases help holders
    why would a company buy its own stock
    what is the purpose of firms purchasing their own shares
    what's the sense in a firm shopping for itself
    company ownself buy ownself for what
    how does retiring stock benefit those who remain
    what's a repurchase authorisation
    returning cash without a dividend, how
    why does the share count shrink year after year at some firms
    does my slice get bigger when they mop up shares
dilution:
  question: What is dilution?
  terms: dilution, secondary offering, issue new shares, share placement, diluted, issues more shares
  answer: Dilution happens when a company issues new shares, so that each existing one owns a smaller part of it. It harms holders unless the money raised adds at least as much value.
  asked: |
    is it bad when a company sells more shares
    what happens to my stake when a company issues more shares
    what happens to my stake when new shares are issued
    what is a secondary offering
    what is a share placement
    can a company just print more shares
    why do holders groan at a capital raise
    placement come out my portion become smaller ah
    what does watering down ownership mean
    same pie, more slices for newcomers, what's that called
    why is an at the market offering seen as bad
    how does fresh equity hurt existing owners
rights_issue:
  question: What is a rights issue?
  terms: rights issue, rights offering
  answer: A rights issue offers existing shareholders new shares, in proportion to their holding and usually at a discount. Those who do not take it up are diluted. The app has no way to subscribe to one.
  asked: |
    what's a rights issue
    what are nil paid rights
    what if i ignore a rights offer
    the firm is inviting holders to buy extra at a discount, what is that
    rights call don't subscribe then how
    what does a 1 for 4 entitlement offer mean
    what's a cash call on shareholders
    can i take up my rights through the app
    why would a company ask its owners for more money
    renounceable offer meaning
ipo:
  question: What is an IPO?
  terms: ipo, initial public offering, go public, going public, lock up period, lockup, direct listing, subscribe to an ipo
  answer: An initial public offering (IPO) is a company's first sale of shares to the public, to raise money, after which they are listed on an exchange. Early prices often swing widely, and insiders are usually locked up from selling for some months. Here you can trade from the listing, or in Hong Kong's grey market just before it.
  asked: |
    how does a company get listed
    can i apply for new listings here
    what does going public mean
    what's a lock-up period
    what does going public involve
    what is a lock up period
    how is an offer price set
    what's a stock market debut
    new share can ballot here or not
    what does it mean when a firm floats
    how does a startup end up on the exchange
    why are first days of trading so wild
    why can't founders sell straight after listing
    how soon can ordinary folk get a freshly listed company
    why would a company sell shares to the public
    what is the reason for going public
oversubscription:
  question: What does oversubscribed mean?
  terms: oversubscribed, oversubscription, undersubscribed, ipo allotment, ipo allocation
  answer: An offer of new shares is oversubscribed when investors apply for more shares than are available. Each applicant then gets fewer than they asked for, or none. Strong demand does not guarantee that the price rises after listing.
  asked: |
    an ipo was 50 times subscribed, meaning
    what happens when more people want new shares than there are
    what does 100 times subscribed mean
    why did applicants get fewer ipo shares than they asked for
prospectus:
  question: What is a prospectus?
  terms: prospectus, offer document, fund factsheet
  answer: A prospectus is the legal document that a company or fund publishes when it offers shares. It sets out the business or strategy, the finances, the costs and the risks.
  asked: |
    what is an offer document
    what is in a prospectus
spac:
  question: What is a SPAC?
  terms: spac, blank cheque company, special purpose acquisition company
  answer: A special purpose acquisition company (SPAC) lists with only cash, then looks for a private business to merge with. If it finds none in time, it returns the money.
  asked: |
    what is a blank cheque company
    how does a spac merger work
takeover:
  question: What happens to shares in a takeover?
  terms: takeover, merger, acquisition, acquired, bought out, buyout, tender offer
  answer: The buyer pays cash, its own shares or both for each share, usually above the market price, and the old shares are then delisted. Until the deal closes they trade a little below the offer, because it might fail.
  asked: |
    what if another company buys one that i own
    what happens to shareholders when two firms merge
    company i own is being bought, what happens to me
    what happens to shareholders in a takeover
    what becomes of my shares in a merger
    what is a tender offer
    why does a target trade below the bid price
    a bigger rival is swallowing a firm i hold, what now
    company kena bought over, shares go where
    do holders get cash or the acquirer's stock
    why does the target jump when a deal is announced
    what if the deal falls through
    amalgamation effect on small shareholders
    m and a, what does it mean for the little guy
going_private:
  question: What does it mean when a company goes private?
  terms: goes private, going private, taken private, privatisation
  answer: A company goes private when a buyer acquires all its public shares and it is delisted from the exchange. Shareholders are bought out, usually for cash above the market price.
  asked: |
    what does privatisation mean for shareholders
    what is a buyout that takes a company off the market
spin_off:
  question: What is a spin-off?
  terms: spin off, spinoff, demerger
  answer: In a spin-off, a company makes one of its businesses a separate listed company and gives its shareholders the new shares. The parent's price falls by about the value that has left it.
  asked: |
    what happens in a spinoff
    what is involved when a company spins off a unit
    what is a demerger
    a firm is splitting off a division, what do holders get
delisting:
  question: What happens when a stock is delisted?
  terms: delisting, delisted
  answer: A delisted stock is removed from its exchange, after a takeover, a failure or a breach of the rules. Here its open orders are cancelled, its plans are paused, and positions are closed at the amount set for each share, which can be nothing.
  asked: |
    what if a stock is removed from the exchange
    delisted means what
    what if a stock gets kicked off the exchange
    why do companies get delisted
    what if a company gets booted from the board
    counter no more on sgx then how
    do i get anything when a listing is struck off
    what becomes of my orders and plan when a ticker ceases to exist
    can an exchange expel a company
    it's leaving the exchange for good, what happens to holders
    consequences of losing a listing
bankruptcy:
  question: What happens to shares if a company goes bankrupt?
  terms: company goes bankrupt, bankruptcy, bankrupt, chapter 11, goes bust, liquidation, company fails, goes out of business
  answer: Lenders and other creditors are paid first, and shareholders get only what is left, which is usually nothing. You can lose all that you invested, but you are not liable for the company's debts.
  asked: |
    what if a company i own goes under
    do shareholders get anything when a firm collapses
    what happens to my stock if the company goes under
    do shareholders get anything when a firm goes under
    what does chapter 11 mean for the stock
    if the business folds where do owners stand in the queue
    company close down, shareholder get back anything or not
    would i be chased for a failed firm's debts
    who gets paid first in a winding up
    are the shares toast once it files for protection
    insolvency proceedings effect on equity holders
    what's left for us after the receivers come in
corporate_action:
  question: What is a corporate action?
  terms: corporate action
  answer: A corporate action is a company's decision that changes its shares or pays their holders, such as a dividend, a split or a delisting. Aliquot applies those three to your account automatically, and notifies you.
  asked: |
    what counts as a corporate action
    do i have to do anything when there is a corporate event
bonus_issue:
  question: What is a bonus issue?
  terms: bonus issue, bonus shares, stock dividend
  answer: A bonus issue, or stock dividend, gives shareholders extra shares for free, in proportion to what they hold. As in a split, the price falls to match, so the value of a holding does not change.
  asked: |
    why would a company pay in shares instead of cash
treasury_shares:
  question: What are treasury shares?
  terms: treasury shares, treasury stock
  answer: Treasury shares are those that a company has bought back and kept. They get no vote or dividend, and do not count as outstanding.
  asked: |
    what happens to shares after a company repurchases them
