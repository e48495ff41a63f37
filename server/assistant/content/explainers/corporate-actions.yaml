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
dividend_yield:
  question: What is dividend yield?
  terms: dividend yield, yield, high dividend yield, yield trap, distribution yield
  illustratedBy: dividends
  answer: Dividend yield is a year's dividends per share divided by the share price, as a percentage. A stock at 50 that pays 2 a year yields 4%. A very high yield often means that the price has fallen because a cut is feared.
  asked: |
    is a 10% yield too good to be true
    why does yield go up when the price falls
    what does a 5% yield mean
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
dividend_drop:
  question: Why does a price drop on the ex-dividend date?
  terms: price drop on the ex dividend date, price fall after a dividend, dividend capture, dividends free money, drop after dividend, fall on the ex dividend date, drop on the ex date
  answer: Buyers from that day on do not get the dividend, so the price tends to open lower by about its amount. Buying just before and selling just after therefore gains nothing on average, and costs fees.
  asked: |
    can i buy just before the dividend and sell right after
    why do shares open lower when they go ex
    why did the stock fall on its ex div day
payout_ratio:
  question: What is a payout ratio?
  terms: payout ratio, dividend cover, dividend payout ratio
  answer: The payout ratio is the share of profit that a company pays as dividends. Above 100% it pays more than it earns, which seldom lasts.
  asked: |
    payout ratio meaning
no_dividend:
  question: Why do some companies pay no dividend?
  terms: no dividend, not pay dividends, retained earnings, without dividends
  answer: They keep their profits to grow the business or buy back shares. Shareholders still own those profits, and gain if they make the company worth more.
  asked: |
    how come a profitable company pays nothing out
    why does a company not pay dividends
reinvesting:
  question: What is dividend reinvestment?
  terms: dividend reinvestment, drip, reinvest dividends, scrip dividend, dividends reinvested
  answer: Reinvesting uses each dividend to buy more shares, which then earn dividends of their own. Here dividends arrive as cash and are not reinvested automatically, but you can invest them yourself from USD 1.
  asked: |
    can my dividends buy more shares automatically
    do you have drip
    are dividends automatically reinvested
split:
  question: What is a stock split?
  terms: stock split, split, share split, bonus issue, bonus shares, shares in a split, orders after a split
  answer: A split divides each share into several, and the price falls in proportion, so the value of your holding does not change. After a 2-for-1 split you have twice the shares at half the price. Here your quantity and average cost adjust automatically, and open orders in the stock are cancelled.
  asked: |
    do i gain anything when shares split
    what does 10 for 1 mean
    why do companies split their shares
    does a split change what my shares are worth
    4 for 1 split means what
    why would a company do a stock split
    will my limit order survive a split
reverse_split:
  question: What is a reverse split?
  terms: reverse split, share consolidation, reverse stock split
  answer: A reverse split merges several shares into one, and the price rises in proportion, so your holding's value does not change. Companies often do it to keep a fallen price above an exchange's minimum.
  asked: |
    is a reverse split bad
buyback:
  question: What is a share buyback?
  terms: buyback, buy back, share repurchase, repurchase, treasury shares, buy back shares
  answer: In a buyback, a company purchases its own shares. Fewer remain, so each owns a larger part of the profits. It is a way of returning cash to shareholders, as a dividend is.
  asked: |
    why would a company purchase its own shares
    do repurchases help the price
    why do companies repurchase their own stock
    are buybacks good for shareholders
    share buyback meaning
dilution:
  question: What is dilution?
  terms: dilution, secondary offering, issue new shares, share placement, diluted, issues more shares
  answer: Dilution happens when a company issues new shares, so that each existing one owns a smaller part of it. It harms holders unless the money raised adds at least as much value.
  asked: |
    is it bad when a company sells more shares
    what happens to my stake when a company issues more shares
rights_issue:
  question: What is a rights issue?
  terms: rights issue, rights offering
  answer: A rights issue offers existing shareholders new shares, in proportion to their holding and usually at a discount. Those who do not take it up are diluted. The app has no way to subscribe to one.
  asked: |
    what's a rights issue
ipo:
  question: What is an IPO?
  terms: ipo, initial public offering, go public, going public, lock up period, lockup, direct listing, subscribe to an ipo
  answer: An initial public offering (IPO) is a company's first sale of shares to the public, after which they are listed on an exchange. Early prices often swing widely, and insiders are usually locked up from selling for some months. Here you can trade from the listing, or in Hong Kong's grey market just before it.
  asked: |
    how does a company get listed
    can i apply for new listings here
    what does going public mean
    what's a lock-up period
oversubscription:
  question: What does oversubscribed mean?
  terms: oversubscribed, oversubscription, undersubscribed, ipo allotment, ipo allocation
  answer: An offer of new shares is oversubscribed when investors apply for more shares than are available. Each applicant then gets fewer than they asked for, or none. Strong demand does not guarantee that the price rises after listing.
  asked: |
    an ipo was 50 times subscribed, meaning
    what happens when more people want new shares than there are
prospectus:
  question: What is a prospectus?
  terms: prospectus, offer document, fund factsheet
  answer: A prospectus is the legal document that a company or fund publishes when it offers shares. It sets out the business or strategy, the finances, the costs and the risks.
spac:
  question: What is a SPAC?
  terms: spac, blank cheque company, special purpose acquisition company
  answer: A special purpose acquisition company (SPAC) lists with only cash, then looks for a private business to merge with. If it finds none in time, it returns the money.
takeover:
  question: What happens to shares in a takeover?
  terms: takeover, merger, acquisition, acquired, bought out, buyout, tender offer
  answer: The buyer pays cash, its own shares or both for each share, usually above the market price, and the old shares are then delisted. Until the deal closes they trade a little below the offer, because it might fail.
  asked: |
    what if another company buys one that i own
    what happens to shareholders when two firms merge
    company i own is being bought, what happens to me
    what happens to shareholders in a takeover
going_private:
  question: What does it mean when a company goes private?
  terms: goes private, going private, taken private, privatisation
  answer: A company goes private when a buyer acquires all its public shares and it is delisted from the exchange. Shareholders are bought out, usually for cash above the market price.
spin_off:
  question: What is a spin-off?
  terms: spin off, spinoff, demerger
  answer: In a spin-off, a company makes one of its businesses a separate listed company and gives its shareholders the new shares. The parent's price falls by about the value that has left it.
  asked: |
    what happens in a spinoff
delisting:
  question: What happens when a stock is delisted?
  terms: delisting, delisted
  answer: A delisted stock is removed from its exchange, after a takeover, a failure or a breach of the rules. Here its open orders are cancelled, its plans are paused, and positions are closed at the amount set for each share, which can be nothing.
  asked: |
    what if a stock is removed from the exchange
    delisted means what
bankruptcy:
  question: What happens to shares if a company goes bankrupt?
  terms: company goes bankrupt, bankruptcy, bankrupt, chapter 11, goes bust, liquidation, company fails, goes out of business
  answer: Lenders and other creditors are paid first, and shareholders get only what is left, which is usually nothing. You can lose all that you invested, but you are not liable for the company's debts.
  asked: |
    what if a company i own goes under
    do shareholders get anything when a firm collapses
    what happens to my stock if the company goes under
corporate_action:
  question: What is a corporate action?
  terms: corporate action
  answer: A corporate action is a company's decision that changes its shares or pays their holders, such as a dividend, a split or a delisting. Aliquot applies those three to your account automatically, and notifies you.
