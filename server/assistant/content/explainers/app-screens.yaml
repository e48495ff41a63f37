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
price_warning:
  question: Why was my limit or stop price refused?
  terms: price refused, invalid price, price warning, stop price refused, price too far from the market, stop already reached
  answer: A price must be a multiple of the tick size, and a stop must not have been reached already. A limit more than 5% through the market gets a warning, and Hong Kong refuses one of five times the last price, or a fifth of it. Nor can a limit cross your own order on the other side.
  asked: |
    it says my price is not valid
    why will it not take my stop price
    why is there a warning about my limit
reserved_shares:
  question: Why can I not sell all my shares?
  terms: reserved shares, shares locked, shares free to sell, can not sell my shares
  answer: An open sell order reserves its shares, and a covered call reserves 100 for each contract, so that they cannot be sold twice. Cancel the order or close the call to free them.
  opens: { label: See your orders, tab: Trade, section: orders }
  asked: |
    it says some shares are reserved
    why are fewer shares available to sell than i own
trade_feed:
  question: What does the trade feed show?
  terms: trade feed, feed markers, feed tags
  answer: The trade feed, under Trade, lists each of your fills as it happens, with its quantity, price and value. A marker shows a partial fill, which is only part of its order, or an iceberg slice. Tap a fill to open its order.
  opens: { label: Open the trade feed, tab: Trade, section: feed }
  asked: |
    what are the labels on my fills
    what are the badges in the feed
    how is the feed different from orders
earnings_card:
  question: What does the earnings moves card show?
  terms: earnings moves card, earnings card, earnings move, average move
  answer: On a stock's page, it shows how far the price moved after each past earnings report, the average size of those moves and the next report date. Past moves do not tell the next one.
  asked: |
    what are the bars in the earnings section
    how do i read the earnings move panel
place_iceberg:
  question: How do I place an iceberg order?
  terms: place an iceberg order, set the display quantity, use an iceberg
  answer: In Pro mode, open a stock's ticket and set Order type to Iceberg. Enter a limit price, the total quantity and the display quantity, which is the slice that the market sees at a time.
  asked: |
    where is the iceberg option
    how do i split a big order into hidden slices
    steps for an iceberg
    how do i enter an iceberg order here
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
place_grey:
  question: How do I trade in the grey market?
  terms: trade in the grey market, buy in the grey market, find the grey market, access the grey market
  answer: Switch to Pro mode, open Markets and choose Hong Kong. A new listing shows under Grey market today on the trading day before it lists. Its ticket takes limit and enhanced limit orders, in whole lots and in HKD.
  opens: { label: Open Markets, tab: Markets }
  asked: |
    how do i buy a hk ipo the night before it lists
    where are grey market stocks in the app
    how can i trade the grey market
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
cash_interest:
  question: Does my cash earn interest?
  terms: interest on cash, cash earn interest, interest on idle cash, cash sweep, interest on my balance
  answer: No. Aliquot does not pay interest on cash, and does not lend out your shares.
  asked: |
    do you pay anything on uninvested money
    what yield do i get on idle cash
    do i earn interest on my cash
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
biometrics:
  question: Can I sign in with my face or fingerprint?
  terms: face id, fingerprint, biometric, touch id, passkey, singpass
  answer: No, that is not offered. You sign in with your e-mail address and password, or with a code texted to your linked phone.
  asked: |
    can i unlock with my thumb
    does the app support face unlock
social_limits:
  question: Can I message or copy other members?
  terms: copy trading, direct message, private message, copy trades, leaderboard
  answer: No. The community has public posts, comments, likes and follows, and does not offer private messages, copy trading or leaderboards. Other members see your display name and posts, and never your positions or cash.
  asked: |
    can i dm someone
    can i mirror another trader
    is my balance visible in the community
promotions:
  question: Are there referral bonuses or free shares?
  terms: referral, promo code, sign up bonus, free shares, promotion, voucher, rewards, invite a friend
  answer: No. The app does not have referral bonuses, vouchers or free shares.
  asked: |
    do i get anything for inviting friends
    any welcome gift for new users
