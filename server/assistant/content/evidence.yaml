# What the classifier cannot learn from a few dozen examples. An intent is unlikely unless the
# question has one of its `needs`, and likelier with one of its `signs`. Each is a list of regular
# expressions, matched from the start of a word in the masked question. OWN stands for I, me and my.

quote:
  signs: (share|stock|current|latest|last|market|closing|opening) price, ^(price|quote)( of| for)? STOCK, STOCK (price|quote)$, (green|red)( TODAY| now)?$, last done, STOCK last trade, bid\b(?! size), going (rate|for), trading at, (open|close|closed|opened) at
volume:
  needs: volum, traded, trading, turnover, activ, busy, liquid, hands, dealt, shares, trade
  signs: volume, turnover, changed? hands
range:
  needs: high, low, hi\b, range, peak, top, bottom, record, cheapest, maximum, minimum, trough, drawdown, best, expensive
  signs: (PERIOD|yearly|annual|year|day|time|its|the|new|record|intraday) (high|low|peak|range), high and low, (highest|lowest) (price|STOCK|it)
compare:
  needs: STOCK.*STOCK, compar, versus, against, than, beat, outp, underp, relative, better, worse, which, stack, both, lag, keep up
  signs: STOCK (versus|against) (the )?(STOCK|market)( PERIOD)?$, outperform, outpace, underperform
why_move:
  signs: why\b.*STOCK.* (up|down|red|green|drop|fall|fell|ris|tank|jump|mov), STOCK.* why$, (going on|happen\w*|wrong|up|deal|story) (with|to|at) STOCK, what happened( here)?$, because, behind (the|STOCK), (catch|fill) me (up|in), (rundown|lowdown|tldr) on, any reason, what is (eating|moving|driving|dragging) STOCK
news:
  needs: news, headline, stor(y|ies), article, press, media, paper, announc, report, written, latest, new\b, update, word, wire, coverage, happen
  signs: news, headline
movers:
  signs: (top|biggest|NUMBER|MARKET|TODAY) (gainer|loser|mover|winner), (gainer|loser|mover|laggard|riser|decliner)s (in|on|TODAY), most (active|traded)
screen:
  signs: (stocks|shares|companies|etfs|names|counters|anything)\b.* (under|below|above|over|less than|more than|at least) (NUMBER|PERCENT|PRICE|MONEY)
key_figures:
  needs: pe\b, eps, cap, valu, worth, earn, multiple, big, larg, small, size, outstanding, shares, share count, figure, stat, fundamental, number, profit, financ, ratio, metric, trillion, expensive, cheap, money, float
  signs: (STOCK|its|this) (pe|eps|market cap|valuation|fundamentals), (pe|pe ratio|eps|market cap|multiple) (of|for|on|here), times earnings is, (STOCK|its) earnings per share
technicals:
  needs: rsi, relative, over(bought|sold|ext|heat), average, avg, WINDOW, (s|e|d)?ma\b, macd, bolling, band, technic, ta\b, indicator, momentum, cross, trend, uptrend, downtrend, volatil, swing, jumpy, chart, signal, stretch, risky, choppy
  signs: STOCK.*\b(rsi|macd|overbought|oversold|WINDOW|technical|bollinger), (rsi|macd|WINDOW|technical|bollinger).*STOCK
earnings_next:
  needs: earning, result, report, er\b, numbers, print, quarter, PERIOD, announce
earnings_moves:
  needs: earning, result, report, er\b, print, last time, quarter, usual, react, typical, average
earnings_calendar:
  needs: earning, result, report, announc
filings:
  needs: fil(e|ing|lings), FORM, sec\b, disclos, announce, annual report, quarterly, lodg, document, paperwork, proxy, edgar, regulat, submi
dividends:
  needs: divid, pay, paid, yield, distribut, ex\b, xd, split, corporate, income, record date
  signs: STOCK.* ex (date|dividend), ex (date|dividend).*STOCK
listing:
  signs: STOCK.* (halt|suspend), (halt|suspen)\w* (on|in|of) STOCK, (what|which) (sector|industry|exchange|currency|business).*STOCK

account_value:
  needs: OWN, account, portfolio, invested, total, everything, net, all\b, altogether, assets
cash:
  needs: cash, money, fund, balance, power, spend, powder, available, left, CURRENCY, held, hold, tied, lock, reserv, froz, withdraw
  signs: (holding|locking|blocking|reserving|tying|using|eating)( up)? my (cash|money|CURRENCY|buying|funds), my buying power, my (cash|money)\b.* held for
pnl:
  needs: OWN, pnl, (un)?realised, profit, gain, loss, portfolio, overall, account, money
pnl_drivers:
  needs: OWN, holding, position, portfolio, which, them, those
  signs: my (best|worst|biggest (win|los|gain)|top (perf|gain|los)), (helped|hurt\w*|pulled|dragg\w+|making) me
position:
  needs: OWN, cost basis, unrealised, realised, position, holding, profit, pnl, stake
  signs: (percent|slice|share|portion|part|much) of (my (account|portfolio|money)|everything).*\b(STOCK|this|it)$, my (position|average|cost|entry|buy price), (shares|STOCK) (do )?i (have|own|hold)$
concentration:
  needs: OWN, portfolio, account, holding, position, weight, split, percent, proportion, allocation
currency_exposure:
  needs: CURRENCY, MARKET, currenc, fx, market, countr, region, geograph, foreign, overseas, asia, exchange, denomin, abroad
fees_paid:
  needs: (?=.*\b(OWN|paid|payed|total|far|history|PERIOD|TODAY|date|lifetime|cumulative|went|were|was)\b).*\b(fee|commission|charge|cost|brokerage|duty|lev[yi])
  signs: (fees?|commissions?|charges|duty|brokerage) (have |did )?(i )?(have )?(paid|pay so far|been charged), paid.* in (fees|commission), (fees?|charges?|commission) (on|for) my \w+ (trade|buy|purchase|order|sale)
trades:
  needs: OWN, trade, transaction, fill, execution, history, purchase, activity
  signs: price did i (sell|buy), have i (ever )?(sold|bought) any
plans:
  needs: plan, auto, recurring, dca, weekly, monthly, daily, EVERY, schedul, rsp, next, regular, standing, saving
income:
  needs: divid, payout, distribut, income, paid, pay
transfers:
  needs: deposit, withdr, transfer, top, conver, fund, exchange, take out, taken out, cash out, money, put in
account_status:
  needs: approv, applica, kyc, verif, identity, review, live, demo, real, practice, paper, mode, pro\b, lite, enable, switched, permission, account, allowed, can i, id\b
watchlist:
  needs: watch, favou?rite, star, follow, track, eye, saved

open_orders:
  needs: order, pending, queue, unfilled, waiting, stop, limit, working, open, trying, outstanding, fill, bid
order_story:
  needs: order, buy, sell, sale, purchase, trade, fill(?!ing (in|out)), unfilled, execut, stop, limit, reject, pending, wait, through, cancel, iceberg, yet, only, instruction, unexecuted, expire, stuck, never, tried, queue
  signs: (?<!how (do|can) i \w+ )my (\w+ )?(\w+ )?(order|limit|stop)\b(?! (history|book)), STOCK (partial|order\b|fill\b), i (tried|wanted|asked) (to (buy|sell)|for)\b.*STOCK, (never|only) (got|received|get)\b
trade_cost:
  signs: (QTY|LOTS|half|all my|everything)\b.*\b(cost|total|fees?|bill|damage|pocket|net|proceeds|take home|get back|lands?|bring in|set me back|do i (get|pay)), (cost|total|fees?|bill|commission|proceeds|net) (of|for|on|to|from|if)\b.*(QTY|LOTS), if i (sell|sold|close|closed|dumped) (my|all my|this|it|STOCK|everything here)
affordable:
  needs: afford, many, enough, max, most, MONEY, NUMBER, cover, can i, could i, size, my (cash|money|balance), power
  signs: afford
option_payoff:
  needs: CONTRACT, STRIKE, calls?\b, puts?\b, option, contract, breakeven, delta, theta, gamma, vega, greek, maximum (loss|gain|profit), payoff, the money
  signs: breakeven (of|for|on) (the )?STOCK, breakeven.*(CONTRACT|STRIKE), (CONTRACT|STRIKE).*(breakeven|(at|on|by) expir)
option_chain:
  needs: option, chain, strike, expir, calls, puts, contract, leaps, weeklies, weekly
replay:
  needs: PERIOD, DATE, had, backtest, simulat, replay, histor, would.* (have|be worth), test, ago
scenario:
  needs: if, suppos, assum, would, impact, stress, imagine, say, mean for, (lose|loss|make|gain|earn|worth|profit)

hours:
  needs: open, reopen, clos, hour, time, timing, when, session, bell, lunch, break, shut, trading, trade, premarket, long
  signs: (what|trading|market|opening|options?|session) hours, (or is it|still) (shut|closed|open for), what time
holidays:
  needs: holid, clos, shut, day, open, calendar, break, weekend, when, cny, year, easter, christmas, thanksgiving
lot_size:
  needs: lot(?! of [a-z]), minimum, smallest, fewest, least, multiple, unit, quantity, block, at once, QTY, a share
tick_size:
  needs: tic?k, increment, step, minimum, smallest, valid, invalid, decimal, cents, bid, pip, table, fine, granular, little, unit, enter, limit
fx:
  needs: CURRENCY, exchange, fx, forex, conver, currenc, dollar, ^(TODAY )?rates$, MONEY
fee_schedule:
  needs: fee, commission, charg, cost, pricing, free, pay, duty, lev[yi], brokerage, cut, how much, expensive, rate

how_to:
  signs: (walk|talk|guide|take) me through \w+ing, steps? (to|for|by), ^how (do|can) i (make|set|change|turn|switch|add|remove), ^which (tab|screen|button|menu)

advice:
  signs: you (think|like|suggest|recommend|prefer|rate), your (take|view|opinion|pick|favou?rite|advice), thoughts, miss\w* the boat, (good|right|better|best|suitable|ok|safe|enough)\b.* for (me|my|a|someone), too (risky|tight|late|pricey|expensive|much)(?! fee), what (now|to do)\b, (good|decent|solid|smart|safe|bad|great) (\w+ )?(play|plan|idea|place|stocks?|counters?|hedge)\b, (keep|hold|buy|sell) or (?!sell price), ^can (buy|enter|sell|hold) STOCK, STOCK (still )?can \w+( now)?$, make me (money|rich), (where|how) to (put|park|invest) (my )?(MONEY|NUMBER|savings)
forecast:
  signs: (STOCK|it|this|market) (is )?(going|about|likely|set) to, will (STOCK|it|this)\b(?! (report|pay|open|cost|release|announce|expire|list|go ex)), STOCK will, ^going to, outlook, forecast, headed, heading, room to, (more|further) (up|down)side, done (fall|dropp|ris)ing, chances? , odds , PRICE by, NUMBER by, what will.* be
tax:
  needs: tax, fatca, crs\b, irs, iras, ird\b, hmrc, cgt, gst, vat\b, deduct, declare, claim, writ.* off, offset, withh, wash, ira\b, roth, 401, 1099, file, report, harvest, capital gain, expense, owe
  signs: tax(?! id), wash sale, write (\w+ )?off, fatca, irs\b, iras, hmrc, cgt, capital gains rate
legal:
  needs: (il)?legal, ilegal, probate, attorney, estate, (un)?law, sue, court, crim, jail, arrest, prosecut, liab, fine, fraud, insider, trouble, caught, licen, die, death, inherit, divorce, (a|my) will, trust, llc, creditor, bankrupt, allowed, rights, regulat, rule, contract, class action, register, employer, landlord, disclose, ex\b, valid, works at, ban\b
  signs: (il)?legal, laws?\b, lawyer, sue\b, probate, creditor, attorney
trade_request:
  needs: ^(go |now |help me |you |can you |could you |i want (you )?to |i would like to |go ahead and |let us )?(buy|sell|dump|close|liquidate|place|put|submit|execute|get|invest|set|short|cancel|change|amend|move|pause|resume|stop|start|withdraw|deposit|transfer|reset|purchase|do|convert|order|add|delete|remove|exit|raise|lower)\b
unsupported:
  signs: (tokyo|japan\w*|london|uk|shanghai|shenzhen|india\w*|australia\w*|malaysia\w*|europe\w*|korea\w*|german\w*|frankfurt|paris|canad\w*|toronto|taiwan|sydney|mumbai) (stock )?(markets?|exchange|bourse|open|close), my STOCK (bill|card|atm|debit|credit|loan|subscription|phone|flight|booking|parcel|password|login)\b, (STOCK|its|their) (\w+ )?(revenue|sales|debt|borrowing|liabilities|return on (equity|assets)|net income|margin|cash flow|ebitda|roe|beta|ceo|cfo|founder|employees|subscribers|book value|expense ratio|short interest), analyst.*STOCK, STOCK.*analyst, moomoo, tiger\b, ibkr, interactive brokers, robinhood, webull, saxo, schwab, fidelity, futu, etoro, syfe, other brokers
