# Lists are separated by commas. See docs/assistant.md.

# The plain form, then the ways that people type it.
shorthand:
  what is: what's, whats, wats, wat's, wuts, whts, whatis
  what: wat, wht, wut, waht, wad, simi, hwat
  what are: what're
  what did: what'd, whatd
  what will: what'll, whatll
  what have: what've, whatve
  what do you mean: wdym
  enable: activate
  people: ppl
  named: called
  performance: perf
  difference: distinction, diff
  through: thru
  them: em
  limit: lmt
  current price: cmp, ltp
  net liquidation value: net liq, nlv
  capital gains tax: ltcg, stcg
  hold: tahan
  mean: indicate
  yay or nay: y n
  day low: lod
  day high: hod
  bid ask: b a
  including: incl, inc of
  capital gains: cap gains, cap gain
  what is up: wassup, whassup, sup
  how is: how's, hows, howz, hws
  how are: how're, howre
  how did: how'd, howd
  how: hw, hwo, hoe
  how much: howmuch, hm, hmuch
  why is: why's, whys
  why did: why'd, whyd
  why: y, wy, how come
  when is: when's, whens
  when: wen, whn
  where is: where's, wheres
  where did: where'd, whered
  who is: who's, whos
  it is: it's
  that is: that's, thats
  there is: there's, theres
  i am: i'm, im
  i have: i've, ive
  i would: i'd
  i will: i'll
  you are: you're, youre
  you would: you'd
  do not: don't, dont, dun
  does not: doesn't, doesnt
  did not: didn't, didnt
  is not: isn't, isnt, ain't, aint
  are not: aren't, arent
  was not: wasn't, wasnt
  has not: hasn't, hasnt
  have not: haven't, havent
  can not: can't, cant, cannot, couldn't, couldnt
  will not: won't, wont
  should not: shouldn't, shouldnt
  should: shud, shld, shd, shoud
  would: wld, wud
  will: wil
  scam: scammy
  atm card: atm card
  going to: gonna, gon
  want to: wanna
  give me: gimme
  you: u, ya
  your: ur
  are: r
  and: '&, adn, nd'
  the: teh, da, hte
  much: mch, muc
  many: mny
  have: hv, hav, hve
  about: abt, bout
  today: tdy, 2day, tday, today's, todays
  tomorrow: tmr, tmrw, tml, tmw
  yesterday: yday, yest, ystd
  now: rn, atm
  week: wk
  weeks: wks
  month: mth, mo, mnth
  months: mths, mos
  year: yr
  years: yrs
  hours: hrs, timings
  next: nxt
  previous: prev
  account: acct, acc, a c
  balance: bal
  available: avail, avbl
  portfolio: port, porto, folio, pf
  position: pos
  average: avg, ave
  quantity: qty
  amount: amt
  minimum: min
  maximum: max
  price: px, prc
  change: chg
  volume: vol
  percent: 'pct, per cent, %'
  dividend: div, divs, divvy, divi, divvies, divy, dps, dpu
  commission: comm, comms, commish
  shares: shs, shrs, sh
  money: dough, moolah, $$, $$$
  my buying power: my bp
  market cap: mcap, marketcap, mktcap
  market: mkt, mrkt
  markets: mkts
  pe: p e, p.e, price earnings, price to earnings
  pnl: p l, p&l, p & l, pl, p.l
  sp: s&p, s & p, snp
  sp 500: s&p500, sp500, snp500
  versus: vs, v.s
  breakeven: break even, breaks even, breaking even, b e
  autoinvest: sip, auto buy, auto invest, auto investing, auto investment, auto investments, auto invests, auto invested, autoinvesting, autoinvested
  watchlist: watch list, watchlists
  premarket: pre market
  realised: realized
  unrealised: unrealized
  grey: gray
  cancelled: canceled
  capitalisation: capitalization
  ytd: year to date
  mtd: month to date
  all time high: ath
  usa: the states, u.s, u.s.a, united states
  hong kong: hongkong, h.k
  singapore: s'pore, spore
  email: e mail
  login: log in, sign in, signin
  logout: log out, sign out, signout
  with: w
  the sgx: the singapore exchange, the singapore stock exchange
  day trading: day trader, day traders, daytrading
  password: pw, pwd
  pay: shell out, fork out, cough up
  paid: shelled out, forked out
  implied volatility: implied vol
  t+2: t 2
  that stands for: that short for
  it stands for: it short for
  one lot: one hand, 1 hand
  takeover: taken over
  figures: headline stats, headline numbers, headline figures
  ex dividend: ex div, exdiv

# Politeness and particles, which say nothing of what is wanted.
fillers: >-
  please, pls, plz, plse, kindly, lah, la, leh, lor, liao, sia, ah, ar, hor, meh, bro, bruh, bruv, dude, mate, boss, sis, buddy,
  fam, yo, eh, oi, wah, walao, aiyo, aiya, alamak, uh, um, umm, hmm, lol, lmao, lowkey, ngl, fr, ga, omg, wtf, btw, tbh, so, just, actually, basically,
  exactly, roughly, approximately, really, honestly, quickly, anyway, hey, hi, hello, thanks, thx, thank you, cheers, sorry,
  excuse me, quick question, quick one, can you tell me, can someone tell me, can anyone tell me, remind me, like i am five, like i am 5, at the moment, could you tell me, would you tell me, can you please tell me,
  could you please tell me, could you kindly tell me, can you let me know, could you let me know, let me know, i would like to know,
  i want to know, i need to know, i was wondering, i am wondering, i wonder, may i know, may i ask, can i ask, can i know,
  can i check, can you check, could you check, do you know, i am curious, out of curiosity, by the way, the hell, the heck,
  on earth, dear assistant, good morning, good afternoon, good evening, i would be grateful if you could, in simple terms, in simple words,
  in plain english, in layman terms, or not, anot

# Words that mean much the same. The classifier sees each sense beside the word itself.
senses:
  mine: my, mine, our
  self: i, we
  price: price, priced, quote, quoted, level
  rise: up, rise, rose, risen, climb, jump, surge, soar, rally, pop, spike, moon, rip, pump, green, higher, advance, chiong, fly, rocket, increase, appreciate
  fall: down, fall, fell, fallen, drop, sink, sank, slide, slump, tank, dump, crash, plunge, dip, tumble, red, lower, decline, bleed, selloff, decrease, plummet, hammered, crater, slip
  gain: gain, profit, made, earned, profitable, huat, ahead, pnl
  loss: loss, lose, lost, losing, underwater, lugi, pnl
  perform: perform, performance, return, fare, fared, done, doing, change, move, growth, grown
  extreme: best, worst, top, biggest, largest, most, greatest, smallest, least, strongest, weakest, highest, lowest, heaviest
  peak: high, low, highest, lowest, peak, bottom, trough, range
  compare: compare, comparison, versus, better, worse, outperform, underperform, beat, beaten, against, than, bigger, cheaper, larger
  own: own, hold, holding, position, stake, exposure, bag
  account: account, portfolio, investments, assets, equity, wealth
  cash: cash, money, funds, balance, spend, spendable, uninvested, powder
  locked: held, locked, reserved, frozen, tied, blocked, unavailable, missing
  fee: fee, commission, charge, levy, duty, brokerage
  cost: cost, pay, damage, outlay, total, proceeds
  paid: paid, spent, charged, incurred, received, collected, credited
  buy: buy, purchase, acquire, accumulate, add, grab, enter
  sell: sell, offload, exit, liquidate, unload, dispose, trim, sale
  bought: bought, sold, purchased, traded, invested
  order: order, gtc, iceberg
  fill: fill, execute, execution, match, trigger, through, complete
  waiting: pending, waiting, stuck, unfilled, outstanding, working, queued, resting, still, yet
  ended: reject, rejection, refused, declined, denied, cancelled, expired, fail, bounced
  news: news, headline, story, article, press, coverage
  earnings: earnings, results, quarterly, er
  filing: filing, file, filed, announcement, disclosure, sec, 10k, 10q, 8k
  dividend: dividend, payout, distribution, yield
  valuation: pe, eps, cap, capitalisation, valuation, multiple, fundamentals, outstanding
  signal: rsi, overbought, oversold, macd, sma, ema, ma, dma, bollinger, technical, indicator, momentum, crossover
  option: option, call, contract, strike, premium, expiry, expiration, CONTRACT
  hours: open, close, closed, shut, reopen, hours, session, bell, lunch, holiday
  recurring: autoinvest, recurring, dca, rsp, plan, automatic, scheduled, EVERY
  should: should, ought, shall, advise, advice, advisable, recommend, recommendation, suggest, suggestion, wise, smart, sensible, prudent, worthwhile, tip, pick
  opinion: think, reckon, opinion, thoughts, believe, feel, guess, view, verdict, bullish, bearish
  good: good, great, bad, safe, solid, decent, attractive, bargain, undervalued, overvalued, overpriced, suitable, promising
  predict: predict, prediction, forecast, outlook, projection, project, expect, likely, odds, chance, probability, headed, heading, future, prospects, soon, eventually, upside
  recover: recover, rebound, bounce, reach, hit, double, triple
  tax: tax, taxes, taxed, taxable, taxation, iras, irs, ird, hmrc, deduct, deductible, deduction, withholding, roth, 401k, ira, cgt, declare
  law: legal, legally, illegal, law, lawful, sue, lawsuit, lawyer, court, crime, liable, divorce, inherit, inheritance, jail, prosecute
  explain: explain, explanation, mean, meaning, meant, define, definition, understand, eli5, concept, difference, describe
  place: find, see, view, screen, page, tab, button, menu, app, settings
  suppose: if, suppose, supposing, assume, imagine, hypothetically, had
  convert: convert, conversion, fx, forex, rate, swap
  spread: diversified, diversification, concentrated, concentration, allocation, weight, weighting, breakdown, split, proportion, mix, overweight
  outside: ceo, cfo, founder, founded, headquarters, employees, analyst, rating, revenue, debt, insider, institutional, esg, competitor, ebitda, sales, chairman
  elsewhere: bitcoin, btc, ethereum, eth, crypto, cryptocurrency, dogecoin, doge, solana, gold, silver, oil, crude, futures, mortgage, nikkei, ftse, dax, london, tokyo, japan, japanese, shanghai, india, australia, malaysia, europe, uk, euro, eur, yen, jpy, gbp, ringgit, myr, yuan, rmb, cny, aud, pounds, korea, germany, canada, asx, lse

# What people call a company, then words of its listed name.
nicknames:
  alphabet: google, goog
  meta platforms: facebook, fb
  coca cola: coke
  walt disney: disney
  berkshire hathaway: brk, brkb
  jpmorgan: jp morgan, chase
  johnson and johnson: j&j, jnj
  procter and gamble: p&g
  bank of america: bofa
  mcdonald: mcd, macs, maccas
  taiwan semiconductor: tsmc
  singapore telecommunications: singtel
  singapore airlines: sia, sq, singapore air
  singapore technologies engineering: st engineering, st eng
  singapore exchange: sgx stock, sgx share
  oversea chinese banking: ocbc
  united overseas bank: uob
  capitaland integrated commercial: cict
  industrial and commercial bank: icbc
  china construction bank: ccb
  bank of china: boc
  hong kong exchanges: hkex stock, hkex share
  alibaba: baba, ali
  tracker fund: trahk
  hang seng index: hsi, hang seng
  straits times index: sti, straits times
  dow jones: dow, djia
  nasdaq composite: nasdaq
  sp 500: sp, spx

# Words that make a longer name another company: Apple Hospitality is not Apple.
nameEndings: >-
  hospitality, music, health, pictures, reit, electronic, electronics, energy, pharma, pharmaceuticals, therapeutics, airlines,
  airways, telecom, unicom, insurance, realty, properties, logistics, mining, consolidated, europacific, engineering, biotech

# Well-known names that a dictionary or the spelling check would pass as ordinary words.
wordlikeNames: >-
  apple, alphabet, amazon, ford, shell, visa, oracle, zoom, snap, uber, lyft, nike, sony, intel, meta, roku, nio, coke, boeing, dell,
  ebay, etsy, sofi, lucid, carnival, caterpillar, chevron, adobe, micron, snowflake, unity, affirm, peloton, moderna, tesla,
  toyota, honda, arm, sea, genting, keppel, baidu, coinbase, costco, chipotle, gamestop, twitter, reddit, stripe, palantir, rivian,
  nestle, starbucks, pepsi, walmart, samsung, disney, netflix, google, facebook, ferrari, hermes, marvell, fortinet, spy,
  spotify, shopify, airbnb, dis

# Words that no example happens to use, and that are neither typos nor companies.
otherWords: >-
  january, february, march, april, may, june, july, august, september, october, november, december, jan, feb, mar, apr, jun, jul,
  aug, sep, sept, oct, nov, dec, monday, tuesday, wednesday, thursday, friday, saturday, sunday, mon, tue, tues, wed, thu, thur,
  thurs, fri, sat, saturdays, sundays, weekends, usa, america, american, ny, nasdaq, hkse, sehk, singaporean, st, sgt, hkt, et, est,
  utc, gmt, pm, mtd, wtd, qtd, mlk, martin, luther, king, juneteenth, presidents, washington, memorial, labor, labour, independence,
  national, deepavali, diwali, vesak, hari, raya, puasa, haji, ching, ming, buddha, xmas, aliquot, app, apps, online, otm, iv, oi,
  roi, yoy, eod, asap, fyi, imo, idk, lately, stonk, stonks, hodl, fomo, noob, newbie, newb, kinda, sorta, gotta, dunno, yeah, yep,
  nah, ish, ha, haha, shiok, sian, jialat, paiseh, siao, kiasu, hah, anyhow, info, stats, etc, greenback, hundred, thousand, million

# Companies whose names are made of ordinary words. Unless they are listed, we say that we lack them.
otherNames: >-
  china life, ping an, bank of america, bank of china, general motors, general electric, home depot, best buy, american express,
  american airlines, delta air, united airlines, united health, wells fargo, morgan stanley, goldman sachs, beyond meat, dollar general,
  texas instruments, city developments, great eastern, top glove, thai beverage, li auto, pop mart, china construction bank,
  china telecom, china unicom, china tower, singapore post, st engineering, link reit, hang seng bank, new world,
  cathay pacific, sun hung kai, trade desk, super micro, rocket lab, first solar, plug power, realty income, capital one, trump media,
  sheng siong, russell 2000, hang seng tech, taiwan semiconductor

# For finding explainers: a word, then others that people use for it.
synonyms:
  stock: share, counter, equities
  company: firm, business, corporation
  money: cash
  buy: purchase, bought
  sell: sold, sale, offload, unload, dump
  change: edit, modify, amend, update, adjust, alter, tweak, revise
  delete: remove, erase, rid, scrap
  see: find, view, show, check, locate, display, browse
  switch: flip, toggle
  enable: unlock
  reset: restart, refill, replenish
  create: setup
  fall: drop, fell, fallen, decline, sink, sank, tank, plunge, dip, slump, down
  rise: rose, risen, climb, increase, raise, hike, soar
  lose: loss, lost
  gain: profit
  fee: charge
  pay: paid
  picture: photo, image, pic, screenshot
  chart: graph
  candle: candlestick
  fill: execute, execution
  notify: notification, ping
  closed: shut
  weekend: saturday, sunday
  demo: practice, practise, virtual
  user: member, person, someone, somebody
  autoinvest: recurring
  id: passport, nric, hkid, identity
  convert: conversion
  withdraw: withdrawal
  settle: settlement
  expire: expiry, expiration
  diversify: diversification
  calculate: compute, formula
  risk: risky, riskier, dangerous
  safe: safer, safety
  grey: greyed

# Words that say nothing of a question's subject.
plainWords: >-
  a, an, the, this, that, these, those, it, its, they, them, their, there, here, i, me, my, mine, we, our, you, your, he, she, his, her,
  one, ones, is, are, am, was, were, be, been, being, do, does, did, done, doing, have, has, had, can, could, will, would, shall, should,
  may, might, must, not, no, yes, what, which, who, when, where, why, how, whether, if, then, than, as, and, or, but, because, of, in, on,
  at, to, for, from, by, with, without, about, into, over, out, up, off, between, versus, before, after, while, some, any, all, each, every,
  more, most, much, many, very, too, also, only, even, still, ever, never, always, often, usually, sometimes, again, now, already, yet,
  like, such, other, same, own, well, way, ways, thing, things, stuff, something, anything, kind, sort, bit, whole, lot, get, got, go, goes,
  going, make, makes, take, give, use, used, want, need, know, think, say, says, said, tell, ask, keep, keeps, see, seeing, seen, hear,
  hearing, heard, read, talk, talking, try, trying, come, came, across, seem, seems, look, help, learn, teach, walk, through, understand,
  explain, explanation, explained, describe, define, definition, mean, means, meaning, meant, term, word, phrase, concept, idea, point,
  purpose, significance, matter, matters, important, useful, work, works, happen, happens, difference, different, differ, compare,
  compared, stand, stands, refer, simple, simply, plain, english, basic, basics, brief, briefly, quick, easy, example,
  eli5, tldr, dummies, layman, beginner, beginners, newbie, noob, new, confused, confusing, curious, wondering, sure, mix, clue,
  appreciate, question, dumb, stupid, silly, people, everyone, everybody, anyone, friend, guys, folks, good, bad, better, big, small, little,
  high, low, possible, able, allowed, steps, app, aliquot, platform, feature, button, page, investing, investor, investors, invest,
  investment, trading, trade, traders, finance, financial, stock, stocks, share, shares, market, markets, company, companies, general,
  generally, right, deal, regarding, context, lately, though, else, liddat, normal, typical, usual, actual, main, another, everything, until,
  behind, gone, told, back, time, first, why, really, exactly, remind, supposed, along, myself, via, using, calculated, available, allow, made, require, required, ok, okay, signify, involve, measure, measures, catch, downside, downsides, drawback, cons, sounds, scary, mentioned, days, moment, far, currently, current
