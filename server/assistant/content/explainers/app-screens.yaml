under_review:
  question: What does "Account under review" mean?
  terms: account under review, under review, live account locked, live trading locked, application pending, application not approved
  illustratedBy: account_status
  answer: It means that we are checking the identity details in your application. Live trading stays locked until it is approved, and you get a notification when the review ends. If it is not approved, you see why and can apply again. The demo account works meanwhile.
  opens: { label: See your application, screen: AccountOpening }
  asked: |
    why is live locked
    why does the app say my account is being reviewed
    it says pending verification, what now
    why can i not use my live account yet
    my application was rejected, can i try again
    can i reapply after being turned down
    my account was not approved, what next
    am i allowed to resubmit my application
    what can i do while my application is being checked
    sent my documents and there's still a padlock on live
    status say checking, means what
    have i done something wrong, it says i'm being reviewed
    verification in process is showing, what does it imply
    am i being investigated or is this routine
    why am i barred from real trading after filling in everything
    can i keep practising while you vet me
    what exactly are you looking at during the review
    awaiting approval banner meaning
    is anything needed from me while it says in review
    form submitted yet the real side is still off limits
    what does it mean that my details are with your team
    account in limbo after signing up, what is this state
    does being reviewed mean i've been refused
cannot_confirm:
  question: Why can I not confirm an order?
  terms: confirm button disabled, can not confirm, confirm greyed out, review order disabled, minimum usd 1, button greyed out, ticket error
  answer: The ticket names what is wrong beside the field. The usual causes are an amount under the minimum of USD 1, a quantity that is not whole lots, a price off the tick size, or more shares than you have free. Confirm is also disabled while you are offline.
  asked: |
    the review button does nothing
    why will it not let me submit my order
    it will not accept 50 cents
    why is confirm grey
    why does it say minimum usd 1
    why is the confirm button greyed out
    the review button will not let me press it
    press and press the button also no reaction
    the final step is dimmed out
    submit is not getting enabled
    there's red writing under the quantity box and i can't proceed
    filled in everything and it still won't let me continue
    stupid thing won't send my order
    what's blocking me from finishing the ticket
    i can't get beyond the amount screen
    why is the last button unclickable
    dead button on the order form
    the form keeps complaining about my number of shares
    i tap to go ahead and it just sits there faded
    checklist for when the ticket won't go
    why the place order is not possible to push
price_warning:
  question: Why was my limit or stop price refused?
  terms: price refused, invalid price, price warning, stop price refused, price too far from the market, stop already reached
  answer: A price must be a multiple of the tick size, and a stop must not have been reached already. A limit more than 5% through the market gets a warning, and Hong Kong refuses one of five times the last price, or a fifth of it. Nor can a limit cross your own order on the other side.
  asked: |
    it says my price is not valid
    why will it not take my stop price
    why is there a warning about my limit
    why does it say my price is invalid
    why was i warned that my limit is far from the market
    it moans that my price is way off the market
    key in 10.003 why cannot
    it says my trigger has been passed already
    hong kong threw out my lowball bid as out of range
    what's this about crossing my own order
    are you sure message about my limit, why
reserved_shares:
  question: Why can I not sell all my shares?
  terms: reserved shares, shares locked, shares free to sell, can not sell my shares
  answer: An open sell order reserves its shares, and a covered call reserves 100 for each contract, so that they cannot be sold twice. Cancel the order or close the call to free them.
  opens: { label: See your orders, tab: Trade, section: orders }
  asked: |
    it says some shares are reserved
    why are fewer shares available to sell than i own
    why does it say some shares are reserved
    i own the shares but it says none are free to sell
    they're my shares so why are they tied up
    have 200 but only let me sell 100, why like that
    sellable quantity is showing zero despite holding
    does a waiting stop loss block me from selling the same stock
    wrote a call and now the stock is untouchable
    how do i free up earmarked shares
trade_feed:
  question: What does the trade feed show?
  terms: trade feed, feed markers, feed tags
  answer: The trade feed, under Trade, lists each of your fills as it happens, with its quantity, price and value. A marker shows a partial fill, which is only part of its order, or an iceberg slice. Tap a fill to open its order.
  opens: { label: Open the trade feed, tab: Trade, section: feed }
  asked: |
    what are the labels on my fills
    what are the badges in the feed
    how is the feed different from orders
    where do i see executions as they come in
    what's that running list of executions under trade
    is there a blotter
    the little slice tag beside a fill means what
    why does one purchase take up several rows in the feed
    personal tape of my prints, where
    what happens if i tap a line in the fills stream
earnings_card:
  question: What does the earnings moves card show?
  terms: earnings moves card, earnings card, earnings move, average move
  answer: On a stock's page, it shows how far the price moved after each past earnings report, the average size of those moves and the next report date. Past moves do not tell the next one.
  asked: |
    what are the bars in the earnings section
    how do i read the earnings move panel
    what are the bars on the earnings card
    what's the box showing jumps after past results
    the plus minus percent beside past report dates means what
    how is the typical post results swing on the stock page meant to be read
    does that results reaction panel predict anything
    explain the widget with reactions to previous quarters
    what is the history of results day moves there for
place_iceberg:
  question: How do I place an iceberg order?
  terms: place an iceberg order, set the display quantity, use an iceberg
  answer: In Pro mode, open a stock's ticket and set Order type to Iceberg. Enter a limit price, the total quantity and the display quantity, which is the slice that the market sees at a time.
  asked: |
    where is the iceberg option
    how do i split a big order into hidden slices
    steps for an iceberg
    how do i enter an iceberg order here
    how do i hide the size of a big order
    where is the display quantity field
    want to show only 100 at a time out of 5000, what do i tap
    iceberg press where
    how to enter disclosed quantity
    which fields do i fill in for a reserve order
    set up a stealth order on the ticket
    iceberg is missing from my order type list
place_extended:
  question: How do I trade outside regular hours?
  terms: place an extended hours order, choose the trading session, enable extended hours, turn on 24 hour trading, place an overnight order
  answer: On the ticket of a US stock or ETF, choose a limit order for whole shares, then set Trading hours to the extended session (pre-market and after-hours) or the 24-hour one (overnight too). In Lite mode, tap More options first.
  asked: |
    how do i buy in premarket
    how do i make my order work after hours
    how to place a 24 hour order
    where do i pick the overnight session
    how do i trade after hours on this app
    how do i trade before the bell
    how do i make my order work overnight
    place a premarket order how
    results come out after the bell, what do i tap to deal right then
    want to buy us stock in singapore afternoon, set what
    where's the outside rth toggle
    my order just waits for the open, how do i make it go in the early session
    which setting lets an order run through the night
    how to punch a post market order
    i can't find the session picker in lite
    steps to sell in the evening session
    enable eth on a ticket
    what do i select to catch the 4am start
    the trading hours choice isn't showing on my ticket
    how might i opt in to late dealing
    make my limit valid for all sessions
    how i put order for before market is open, to trade at once
place_grey:
  question: How do I trade in the grey market?
  terms: trade in the grey market, buy in the grey market, find the grey market, access the grey market
  answer: Switch to Pro mode, open Markets and choose Hong Kong. A new listing shows under Grey market today on the trading day before it lists. Its ticket takes limit and enhanced limit orders, in whole lots and in HKD.
  opens: { label: Open Markets, tab: Markets }
  asked: |
    how do i buy a hk ipo the night before it lists
    where are grey market stocks in the app
    how can i trade the grey market
    how do i buy a new hong kong listing the night before
    where's tonight's dark market list
    want to grab the new hk share before debut, press where
    which tab has pre listing dealing
    i can't see tomorrow's listing anywhere in lite
    steps to bid in the eve of ipo session
    what do i need switched on for hk pre debut orders
background_answers:
  question: Do I have to wait for the assistant's answer?
  terms: wait for the answer, leave the chat, generating, question history, past questions, answer failed, retry a question
  answer: No. Answers are worked out in the background, so you can leave the screen. You get a notification and a badge when one is ready, and the chat keeps your history. If a question fails, tap Retry.
  asked: |
    can i do something else while you think
    will i be told when you have replied
    where are my earlier chats
    why does it say generating
    what if i close the app before you answer
    must i stay on this screen while you think
    where are my earlier questions
    can i wander off while you work on it
    you still loading, i go other page can or not
    will the reply be lost if i lock my phone
    is our conversation saved anywhere
    your reply errored out, how do i make you have another go
    do i have to babysit the spinner
assistant_limits:
  question: Can the assistant trade or give advice?
  terms: assistant trade, assistant place orders, you place trades, assistant give advice, you give advice, robo advisor
  answer: No. I can only read, so I cannot place or change an order, or move money. I can open a prefilled ticket for you to review and confirm. I give facts and explanations, and not advice or forecasts.
  asked: |
    are you allowed to buy things for me
    can you execute orders by yourself
    why will you not recommend stocks
    can the ai manage my money
    could you trade without my permission
    can you give me financial advice
    are you able to place trades on my behalf or not
    could you buy things for me if i asked
    do you have the power to trade in my account
    are you able to place orders for me
    could the assistant move my money
    i'm afraid i'll type something here and accidentally buy it
    you this bot can touch my money or not
    is this chat read only
    what's the use of you if you won't give tips
    could you run my portfolio while i'm on holiday
    are you authorised to act on my instructions
    can the ai go rogue and sell my stuff
    why do you always dodge predictions
    do you count as a financial planner
    will i always get the final say on a ticket that you prepare
    where do your powers stop
    is the chatbot permitted to cancel things
    are you like a remisier who can key in for me
    is discretionary management something you do
camera:
  question: What if the camera will not open for my ID photo?
  terms: camera permission, photo access, id photo, camera, take a photo of my id
  answer: Allow camera or photo access for Aliquot in your phone's settings, which the app offers to open. You can take the photo with Camera or choose one from Gallery. Show the side with your face and all four corners, without glare.
  asked: |
    i denied camera access
    my id picture will not upload
    can i use a photo from my gallery
    the camera does not open when i upload my id
    can not take the photo of my passport
    my id photo will not upload
    the app can not open the camera
    black screen when i try to snap my ic
    tapped don't allow by accident and now can't scan my passport
    can i use a scan that i already have saved
    my card picture keeps coming out shiny, any tips
    which side of the hkid should i shoot
    the viewfinder never appears at the document step
account_kinds:
  question: Can I open a joint, child's or retirement account?
  terms: joint account, corporate account, business account, account for my child, custodial account, retirement account, cpf, srs, ira account, second account, trust account, multiple accounts, mpf
  answer: No. Aliquot does not offer joint, company, children's or retirement accounts, and cannot take CPF, SRS or MPF money. Each adult can have one individual live account and one demo account.
  asked: |
    can my spouse and i share an account
    can i open one for my kid
    can i invest my cpf here
    can my company open an account
    do you have roth ira accounts
    can i use srs money
    can i open one for my child
    can my husband be named on it too
    i'd like to put something aside in my granddaughter's name
    can use my ordinary account savings from cpf or not
    do you onboard a private limited
    is there a tax sheltered pension wrapper
    may i keep two separate live portfolios
    minor account with guardian is possible
    can i roll my 401k into this
    sub accounts for different goals
    can a family trust be the holder
    either or survivor holding available
    can my provident fund be linked
    our investment club wants one login in the club's name
    is it strictly one person per account
cash_interest:
  question: Does my cash earn interest?
  terms: interest on cash, cash earn interest, interest on idle cash, cash sweep, interest on my balance
  answer: No. Aliquot does not pay interest on cash, and does not lend out your shares.
  asked: |
    do you pay anything on uninvested money
    what yield do i get on idle cash
    do i earn interest on my cash
    does idle cash earn anything here
    do you lend my shares out
    money park here got interest or not
    does my spare balance grow while it sits
    any apy on the wallet
    is undeployed money swept into something overnight
    do you pay a savings rate like a bank
    is there a stock lending programme that i'm opted into
appearance:
  question: Is there a dark mode or another language?
  terms: dark mode, dark theme, change the language, chinese language, night mode, base currency, change the colours, widget
  answer: No. The app does not have a dark mode, widgets or other languages, and always shows totals in USD, with green for a rise and red for a fall. It follows your phone's text size.
  asked: |
    can i make the app black
    is the app available in mandarin
    can i show totals in sgd
    can i make red mean up
    got dark mode
    is there a night theme
    can the app be in chinese
    can i make the text bigger
    can i flip red and green
    the white background burns my eyes at night
    got chinese version or not
    the print is too small for my old eyes
    in hong kong we like traditional characters, possible
    can the overall value be displayed in my home currency
    is there a home screen tile for my phone
    amoled theme when
    hindi or tamil interface is there
    back home rising prices are red, can i match that
    can i customise the colour scheme
    my mother reads no english, can the menus be translated
    any skins
    i'm colour blind, can gains be shown in blue
    enlarge the font how
biometrics:
  question: Can I sign in with my face or fingerprint?
  terms: face id, fingerprint, biometric, touch id, passkey, singpass
  answer: No, that is not offered. You sign in with your e-mail address and password, or with a code texted to your linked phone.
  asked: |
    can i unlock with my thumb
    does the app support face unlock
    can i unlock with my fingerprint
    is there two factor authentication
    does face id work
    can it just recognise me when i look at it
    scan thumb to go in can or not
    my bank app opens with a touch, does yours
    login via national digital id
    any support for hardware keys or passkeys
    where do i enrol my face
social_limits:
  question: Can I message or copy other members?
  terms: copy trading, direct message, private message, copy trades, leaderboard
  answer: No. The community has public posts, comments, likes and follows, and does not offer private messages, copy trading or leaderboards. Other members see your display name and posts, and never your positions or cash.
  asked: |
    can i dm someone
    can i mirror another trader
    is my balance visible in the community
    can i dm another member
    can i copy someone's trades
    can i whisper to one member without everyone reading
    can auto follow the guru's buys or not
    is there a ranking of top performers
    slide into someone's dms how
    piggyback on a successful investor automatically
    one to one chat with another user
promotions:
  question: Are there referral bonuses or free shares?
  terms: referral, promo code, sign up bonus, free shares, promotion, voucher, rewards, invite a friend
  answer: No. The app does not have referral bonuses, vouchers or free shares.
  asked: |
    do i get anything for inviting friends
    any welcome gift for new users
    do i get anything for inviting a friend
    is there a welcome bonus
    new user got lobang or freebies or not
    where do i key in a coupon
    other apps hand out a stock for joining, do you
    refer and earn scheme is there
    my neighbour recommended you, does she get a thank you
    any cashback or loyalty points
