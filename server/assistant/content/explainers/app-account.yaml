open_account:
  question: How do I open a live account?
  terms: open a live account, trade with real money, verify my identity, open a real account, open an account, apply for an account, documents needed, documents do i need, upload my id, go live, account opening, sign up, register, complete kyc, how old to open, minimum age, real money
  answer: Choose Live in the switch at the top of the screen, or tap Open live account in Me. You give your legal name, date of birth, country, tax ID and a photo of your passport or identity card, and answer a few questions on risk. You must be 18 or older, and live trading unlocks once the application is approved.
  opens: { label: Open a live account, screen: AccountOpening }
  asked: |
    what is required to get a real account
    how do i apply for live trading
    what id do you accept
    can a 16 year old sign up
    how do i get verified
    who can open an account
    what details do you ask for at sign up
    ready to move on from demo to real money
    what do i need to sign up for real trading
    how do i go live
    what documents are needed to open an account
    how to upgrade from demo to real
    i have been playing with pretend money and want the real thing, how do i open a proper account
    ready for real money, how to start
    how do i get a proper account
    what documents are needed to sign up for real trading
    how do i apply to trade with actual money
    how old must i be to get an account
    i'm done rehearsing, how do i become a proper customer
    want to open real one need to prepare what
    what paperwork should i have to hand for onboarding
    kindly guide on the procedure for opening a trading account
    my grandson is seventeen, is he eligible yet
    where's the application form
    how do i enrol for actual trading
    is passport enough to join
    what hoops do i jump through to trade for keeps
    eligibility criteria for new clients
    time to put skin in the game, where do i register
    i am new client and want make the true account
    what particulars go on the form
    where do i submit my ic to get started for real
review_time:
  question: How long does account approval take?
  terms: get my application approved, apply again after rejection, how long does approval take, how long does verification take, how long does kyc take, how long does the review take, reapply
  illustratedBy: account_status
  answer: A person reviews each application, so there is no fixed time, and you get a notification as soon as it is decided. If it is not approved, you see the reason and can apply again. The demo account works meanwhile.
  opens: { label: See your application, screen: AccountOpening }
  asked: |
    when will my application be done
    how many days does the identity check take
    how fast is approval
    my application was turned down, can i try again
    how long until my account is approved
    how many days does verification take
    my application was rejected, what now
    typical turnaround on a new application
    submit already must wait how long
    is approval same day
    in how many working days will activation be done
    does a human vet the forms or is it instant
    any eta for vetting new customers
    roughly when might one expect to hear back after applying
    why is the sign off on new accounts so slow
    if i apply tonight could i be trading by monday
    is there a backlog on id checks
    how will i hear the verdict and how soon
    are we talking hours or weeks to get cleared
    processing time for account opening
    is there a deadline by which you must decide on an applicant
switch_account:
  question: How do I switch between demo and live?
  terms: switch between demo and live, switch to live, switch to demo, change account, switch account, switch from demo to live, go back to demo, change to live, demo to real
  answer: Tap Live or Demo in the switch at the top of the screen. A banner shows whenever you are in demo. The two accounts share no cash, orders or positions, and Live needs an approved application first.
  asked: |
    how do i get back to practice mode
    where is the demo live toggle
    how do i move over to my real account
    how can i tell whether i am in demo or live
    how to toggle to the real account
    how to go to demo mode
    how do i go from practice to real money
    why is there a coloured strip at the top of every page
    what is the orange bar for
    where is the toggle for my real account
    how do i get back to paper trading
    press where to jump to the real money side
    how do i flip between pretend and proper
    i'm scared of using actual cash by accident, how do i know which side i'm on
    can i hop back to the sandbox after going live
    do my practice holdings carry over when i flip to live
    swap to sim
    do i need a separate login for each of the two accounts
    already approved but the screen still shows play money
    how to shift from virtual to actual
    how do i make that demo banner go away
    may i alternate between the two as i please
    how do i leave training mode
    stuck on the fake side, get me across
    is there a slider for paper versus real
    how can i tell if i am using real money
reset_demo:
  question: How do I reset my demo account?
  terms: reset my demo account, start over in demo, get more practice money, top up my demo, reset, restart demo, more demo money, refill demo, reset paper account, start over, wipe demo
  answer: Open Me and tap Reset demo account. Its orders, positions and plans are erased, and it starts again with USD 100,000 of practice money. Your live account is not touched.
  opens: { label: Open Me, tab: Me }
  asked: |
    i lost all my practice money
    can i get a fresh 100k
    how do i clear my paper trades and begin again
    what does resetting the demo do
    blew up my demo, how do i get the 100k back
    restart paper trading
    can i reset my practice balance
    i blew up my practice account, how do i start over
    how to get the 100k back in demo
    can i wipe my paper trades
    made a total mess of the pretend portfolio, clean slate please
    play money finish already how to get some more
    can the simulator go back to day one
    rekt on paper, need a respawn
    how to replenish virtual funds
    is there a do over for the trial account
    will wiping the sandbox harm my real holdings
    i would like to scrap my practice attempts and begin afresh
    factory settings for the mock account
    reload the fake bankroll
    how do i zero out all my test trades
    my training money is finish, how i get again
    restore the original pretend balance
    new game button for the sim
switch_mode:
  question: How do I switch between Lite and Pro?
  terms: switch to pro, switch to lite, turn on pro mode, change the mode, pro mode, lite mode, lite and pro, lite versus pro, pro and lite, lite, advanced mode, simple mode, upgrade to pro
  answer: Open Me and choose Lite or Pro under Mode, free and at any time. Lite has plain words and a simple ticket. Pro adds options, iceberg orders, the grey market, market depth and advanced charts, with the same fees.
  opens: { label: Open Me, tab: Me }
  asked: |
    what extra does pro have
    does pro cost anything
    how do i get the advanced features
    the app is too complicated, is there a simpler view
    what is the difference between the two modes
    can i go back to lite
    what do i get with pro
    how to change to lite
    lite vs pro
    how do i turn on pro
    what do i gain by going pro
    is pro a paid upgrade
    how do i get the simple interface back
    lite versus pro
    too much jargon on screen, can it be toned down
    where's the expert layout
    so cheem, got easier version or not
    how do i take the training wheels off
    are charges higher on the professional interface
    i'd prefer the beginner friendly screens again
    give me the full fat version
    is there a subscription for the power user tools
    can i downgrade later if the advanced view overwhelms me
    how to shift from basic view to detailed view
    what am i missing by staying on the stripped down one
    declutter the interface how
    is there a setting for experienced traders
    which tier unlocks the serious tools
deposit:
  question: How do I deposit money?
  terms: deposit money, add money, fund my account, top up, deposit, add funds, put money in, transfer money in, pay by card, bank transfer, minimum deposit, credit card, debit card, paynow, add cash, payment methods
  answer: In your live account, open Trade, then Funding, and tap Deposit. Choose USD, SGD or HKD and how to pay. A bank transfer needs the reference shown and is ready once it arrives, and a card payment, where offered, at once. Deposits are free, and must come from your own name.
  opens: { label: Deposit, screen: Deposit }
  asked: |
    how can i send money to my account
    how do i load cash
    what ways can i pay in
    when will a deposit show up
    can i use my visa card
    can someone else deposit for me
    which currencies can i deposit
    how do i get money into the app
    ways to fund
    how long does a bank transfer take
    how do i top up
    how to add funds
    how do i put money into the account
    can i top up with a debit card
    what are the ways to fund it
    what reference goes on my bank transfer
    how long does a deposit take
    how do i move money from my bank into the app
    how to pump money in ah
    where do i wire funds to
    my wallet is empty, how do i fill it
    kindly share the procedure to remit funds to you
    can my son pay in on my behalf
    how do i recharge the account
    what do i write in the remarks when sending from my bank
    need to load up some ammo, where
    any charge for paying in
    i have savings ready, how do i get them across to you
    can i inject hong kong dollars directly
    do you take mastercard
    is a card payment usable straight away
    how i can charge money to here from my bank
withdraw:
  question: How do I withdraw money?
  terms: withdraw money, take money out, cash out, send money to my bank, withdraw, withdrawal, get my money out, get my money back, transfer to my bank, move money to bank
  answer: In your live account, open Trade, then Funding, tap Withdraw and choose a bank account in your own name. Only settled cash can be withdrawn, and there is no fee. The money is set aside while the request is checked, and you are told when it is sent.
  opens: { label: Withdraw, screen: Withdraw }
  asked: |
    how do i move cash back to my bank
    how long until a withdrawal arrives
    can i take my money out any time
    how do i get paid out
    how to cash out to my bank
    how do i take my money out
    how do i send money back to my bank
    is there a charge for taking money out
    can i withdraw to my wife's bank account
    i need the money for a hospital bill, how do i get at it
    want to draw out press where
    procedure for payout to savings account
    how do i pull my funds off this platform
    give me my money back, where's the button
    can proceeds be wired to my daughter instead of me
    is my cash locked in or can i have it whenever
    how do i bank my winnings
    where do i request a remittance to myself
    off ramp to bank how
    i'd like to bring some of the balance home to my current account
    do you penalise people for drawing down cash
    how will i know the outgoing transfer has been sent
    how to empty the wallet into my bank
cancel_transfer:
  question: Can I cancel a deposit or a withdrawal?
  terms: cancel a withdrawal, cancel a deposit, cancel a transfer, undo a withdrawal, reverse a withdrawal
  answer: A withdrawal cannot be cancelled once you have confirmed it. A deposit can be cancelled until it arrives, from its row under Trade, then Funding.
  opens: { label: Open Funding, tab: Trade, section: funding }
  asked: |
    i entered the wrong deposit amount, can it be called off
    how do i cancel a pending deposit
    can a withdrawal be stopped after confirming
    undo a withdrawal request
    i changed my mind about a top up
    asked for a payout and now regret it, can it be recalled
    top up key in wrong, can void or not
    abort an incoming transfer that i never actually sent
    can you intercept money on its way to my bank
    how to revoke a fund transfer request
    set up the same pay in twice, how do i scrap one
bank_account:
  question: How do I add a bank account?
  terms: add a bank account, link my bank, change my bank account, remove a bank account, bank details, bank account
  answer: Open Me, then Bank accounts, and tap Add bank account. Give the bank, its SWIFT code and your account number or IBAN. It must be in your name, as it is on your ID.
  opens: { label: Bank accounts, screen: BankAccounts }
  asked: |
    where do i enter my iban
    how do i connect my bank
    can i withdraw to another person's bank
    how to link bank
    how do i link my bank
    where do i enter my bank details
    change the bank that withdrawals go to
    i've moved to a new bank, how do i tell you
    where to key in swift code
    how to add a beneficiary for payouts
    register my savings account as the destination
    my old bank is closed, how do i take it off
    must the holder's name match my id when i save a bank
    where do i bind my bank
    got a digit wrong in my saved account number
    which details of my bank do you require
    set up a payee for my own withdrawals
    how do i nominate where my money gets sent
    the payout screen has no bank to pick
    manage saved banks
    hook up my checking account
convert:
  question: How do I convert currency?
  terms: convert currency, exchange money, convert usd to hkd, convert usd to sgd, get hkd, get sgd, change currency, convert, currency conversion, exchange currency, change usd to, exchange usd, swap currencies, change money
  answer: Open Trade, then Funding, and tap Convert. Choose two of USD, SGD and HKD and an amount, and you see the rate and what you get before you confirm. There is no fee or spread, and it works in demo too.
  opens: { label: Convert currency, screen: Convert }
  asked: |
    how do i turn us dollars into hong kong dollars
    where is the fx screen
    how can i buy sgd
    how do i change my hkd back
    can i convert in demo
    where do i swap usd for hkd
    how do i get hong kong dollars
    how to convert usd to sgd in the app
    how do i get hong kong dollars in the app
    where do i swap currencies
    is changing currency free here
    got money changer inside the app or not
    how do i make my greenbacks into sing dollars
    leftover hong kong cash, how do i get it into usd
    do you mark up the rate when i switch currencies
    will i be shown the rate before the swap goes ahead
    move funds between currency wallets
    my cash is in the wrong denomination, how to fix
    sgd to usd press where
    is there a bureau de change in here
    how to do forex conversion of my balance
    i paid in singapore money but need american
    any hidden margin on fx
    flip hkd into sgd directly
    where i can make exchange of my dollars
transfer_shares:
  question: Can I move shares from another broker?
  terms: transfer shares from another broker, move my shares to another broker, transfer my portfolio, transfer stocks in, another broker, acats, transfer from cdp, gift shares
  answer: No, the app cannot transfer shares in or out. You can move cash, with Deposit and Withdraw under Funding.
  asked: |
    can i bring my holdings over from my old broker
    how do i move stocks out to a different brokerage
    can i bring my stocks over from another broker
    how to move holdings to cdp
    do you accept an acats transfer
    can i port my positions over without selling
    my counters at other place can shift here or not
    do you do in specie transfers
    i have old paper certificates, can i lodge them with you
    migrate holdings from my demat
    can i hand some of my stock to my niece's account
change_password:
  question: How do I change or reset my password?
  terms: change my password, reset my password, recover my account, update my password, forgot password, password, can not login, locked out
  answer: Open Me and tap Change password, which also signs out your other devices. If you have forgotten it, tap Forgot password on the sign-in screen, and we mail you a code with which to choose a new one.
  opens: { label: Change password, screen: ChangePassword }
  asked: |
    i do not remember my password
    i can not get into my account
    someone may know my password
    my account was hacked
    forgot my pw
    how do i change my password
    i can not remember my password
    locked out, how to reset my login
    someone may know my password, what do i do
    my mind has gone blank on my login secret
    password cannot remember already how
    it keeps saying wrong credentials
    i want a stronger passphrase
    my ex knows my login, how do i shut them out
    kindly help to regenerate my password
    my details were in a data leak, what should i change here
    where do i get a recovery code mailed to me
    i think a stranger has been in my account
    rotate my pw
    i wrote it on a slip of paper and lost it, now i can't sign in
    typed my login into a phishing site, help
    how do i regain access
    pick a new secret word for signing in
phone_sign_in:
  question: How do I sign in with my phone number?
  terms: login with my phone, change my phone number, link my phone, login with a code, phone number, sms code, otp, mobile number, 2 factor authentication, 2fa, login
  answer: Link or change your number under Me, then Phone number. After that, tap Use a phone code on the sign-in screen, and we text you a code. The code lasts 10 minutes, takes the place of your password, and is not a second factor.
  opens: { label: Phone number, screen: PhoneNumber }
  asked: |
    can i log in by sms
    the text code never came
    i have a new mobile number
    is there two step verification
    can i sign in with my mobile number
    can i log in with an sms code
    i have a new mobile number, how do i update it
    changed handphone number, update where
    can you just text me a code instead of making me type a password
    new sim card, what do i need to do here
    how to attach my cell to the account
    otp based login is available or not
    is the texted code an extra layer or a replacement
    moving abroad and giving up my old line
    where do i bind a mobile
    the digits are going to a number i no longer have
    passwordless entry by text message
    how to update registered mobile
    i'd rather get in with my telephone than my email
    where do i type the one time pin
    can my contact number be my login
email:
  question: How do I verify or change my e-mail address?
  terms: change my email, verify my email, update my email address, confirm my email, email address
  answer: Open Me and tap your e-mail address under Sign-in and security. We mail a code to the address, and you enter it to confirm. It must be verified before you can deposit or withdraw.
  opens: { label: E-mail address, screen: EmailAddress }
  asked: |
    i did not get the verification mail
    i have a new email
    how to verify email
    how do i confirm my email address
    the verification mail, where do i enter its code
    i'm leaving my job and signed up with the work address
    spelt my email wrong when i joined
    how to update registered mail id
    why must the address be confirmed before i can fund
    old mailbox cannot open already, change where
    it keeps nagging that my email is unverified
    send your letters to a different mailbox please
    resend the confirmation code to my mail
    where does the number you emailed me go
    switching mail providers, how do i tell you
    how do i prove the email is mine
    swap the address that i sign in with
    activate my e-mail how
    can the email on file be replaced
display_name:
  question: How do I change my display name?
  terms: change my name, edit my profile, change my username, change my nickname, display name
  answer: Open Me and tap your name at the top. That is the name shown on your posts, and it does not change the legal name on a live account.
  opens: { label: Change your name, screen: DisplayName }
  asked: |
    how do i rename myself in the community
    can i use an alias
    how do i rename myself
    change the name that others see
    how do i pick another nickname for the community
    edit my username
    i don't want my real name on my comments
    my handle is cringe, can i swap it
    screen name change where ah
    may i post under a pen name
    will a new nickname affect my legal details
    how do i alter what i'm called on my profile
sign_out:
  question: How do I sign out?
  terms: logout, log off, logout of other devices
  answer: Open Me and tap Sign out, near the bottom. Your open orders and plans keep working. Changing your password signs out every other device.
  opens: { label: Open Me, tab: Me }
  asked: |
    how do i leave my account on this phone
    where is sign out
    where's log out
    how do i log off
    get me out of this account on this phone
    where is the logout button
    how do i sign off on other devices
    lending my phone to my son, how do i exit my account first
    how to end my session
    will my queued orders survive if i log out
    left myself signed in on a borrowed tablet
    want to come out and let my wife log in, press where
    disconnect this device from my login
close_account:
  question: How do I close my account?
  terms: close my account, delete my account, delete my data, deactivate my account, cancel my account, terminate my account
  answer: Open Me and tap Close your account. A live account must first have no orders, positions, cash or transfers. Your sign-in, posts, plans and demo trades are erased, and your identity check and the record of live trades are kept.
  opens: { label: Open Me, tab: Me }
  asked: |
    i want to leave aliquot for good
    how do i remove my account permanently
    how do i erase my personal data
    i want to delete my account
    how can i close my account
    how do i delete my account for good
    i want to leave and have my data erased
    i'm done with you lot, how do i quit permanently
    don't want to use already, how to terminate
    procedure for account closure
    what records do you retain after i leave
    must i sell up before shutting everything down
    right to be forgotten request
    nuke my profile
    i wish to end my relationship with your firm
    is uninstalling enough to stop being a customer
    how do i deregister
    why won't it let me shut the account while there's cash in it
    cancel my membership entirely
    scrub me from your system
    i'm winding up my affairs and no longer need this account
notifications:
  question: How do I change my notifications?
  terms: turn off notifications, turn on notifications, get notified when my order fills, change notification settings, notifications, push alerts, mute alerts, notified, alerts
  answer: Open Me, then Notification settings, and choose which alerts you get, such as fills, final-day reminders, auto-invest and assistant answers. The inbox, behind the bell at the top of the screen, keeps them all whichever you turn off.
  opens: { label: Notification settings, screen: NotificationSettings }
  asked: |
    how do i stop the app pinging me
    will you tell me when a trade completes
    i am not getting alerts
    where are my old notifications
    what is the bell icon
    what if i deny notification permission
    too many notifications, how to stop them
    will i be told when my order fills
    how do i turn off order alerts
    how do i mute the pings
    get an alert when an order fills
    too many push messages, how to stop them
    my phone buzzes all night because of you
    so noisy, how to off the pop ups
    can i keep fill messages but silence the rest
    i want intimation whenever a trade is executed
    nothing shows on my lock screen when orders complete
    quit spamming me with banners
    where do i opt out of plan reminders
    pick and choose what you bother me about
    is there a do not disturb setting
    how do i get a heads up when my purchase is done
    enable push
    the chiming disturbs my wife, can it be stopped
    unsubscribe from the assistant's reply alerts
    switched the pings off and now want them back
inbox:
  question: Where do I find past notifications?
  terms: inbox, past notifications, old notifications, notification history, missed notification, dismissed notification, bell icon
  answer: Tap the bell at the top of the screen to open your inbox. It keeps your notifications, including those that you dismissed or turned off.
  opens: { label: Open your inbox, screen: Inbox }
  asked: |
    i cleared an alert before reading it, can i get it back
    where did that notification go
    how do i read earlier alerts
    i swiped a notification away by mistake
    is there a list of all my notifications
    where are my old notifications
    what is the bell icon for
    something flashed up and vanished before i found my glasses
    is there a message centre
    just now got pop up i never see, find where
    archive of everything you've pinged me about
    do muted alerts still get stored somewhere
    catch up on notices from while i was away
price_alerts:
  question: Can I set a price alert?
  terms: set a price alert, get an alert when a stock hits a price, price alert, alert when price, price notification, notify me when price
  answer: No, there are no price alerts. The watchlist shows live prices of the stocks that you follow, and a limit or stop order acts at your price and notifies you when it fills.
  opens: { label: Open your watchlist, tab: Watchlist }
  asked: |
    alert me when STOCK hits 200
    can you notify me if STOCK drops below a level
    is there a way to be told when a price is reached
    let me know when STOCK gets to 150
    can you ping me when STOCK hits 250
    can the app ping me when a stock reaches a level
    set an alarm for a price
    wake me up if it crosses my number
    can buzz me when the counter reach my target or not
    i don't want to stare at the screen all day, can it shout at a level
    any threshold alarms
    i only want a heads up at a price, not an actual order
    intimation facility when a scrip touches a rate
    could you text me if something tanks five percent
    is there a reminder for when a share gets cheap enough
    push on breakout possible
    where do i put a tripwire on a quote
    will the watchlist warn me about big moves
    my old broker rang a bell at my chosen price, do you
    flag it to me when a new high prints
    i want that phone tell me when price is arrive
disclosures:
  question: Where are the risk disclosures?
  terms: read the risk disclosures, find the risk warnings, risk disclosure, capital at risk
  answer: Open Me, then Risk disclosures. Capital at risk means that prices fall as well as rise, so you may get back less than you put in.
  opens: { label: Risk disclosures, screen: Disclosures }
  asked: |
    what does the capital at risk warning mean
    why does it say not investment advice
    where are the risk warnings
    what does capital at risk mean
    where's the small print
    i'd like to reread the warnings that i agreed to
    legal disclaimer page at where
    why do you keep telling me i may get back less than i put in
    copy of the risk statement
    where is the cautionary wording kept
offline:
  question: Can I use the app offline?
  terms: use the app offline, trade without internet, offline, lose connection, close the app, app is closed, no internet
  answer: Offline, the app shows the last data that it received, with its time, and you cannot confirm an order. Nothing is queued to be sent later. Orders and plans that you have already placed work on our servers, whether or not the app is open.
  asked: |
    does my order still work if my phone is off
    why is there an offline banner
    what happens with no signal
    do plans run when the app is shut
    can i trade offline
    do my orders keep working when my phone is off
    what if i lose signal mid trade
    does the app work without internet
    will my order be sent later if i am offline
    i'll be on a plane for twelve hours, do my orders carry on
    inside mrt tunnel no line, still can buy or not
    battery died right after i confirmed, is the order alive
    must the app stay running for my stop to trigger
    what can i still see in airplane mode
    net is down, are these figures old
    going on a cruise with no wifi, will the monthly purchase still happen
    do orders live on my handset or on your side
    ran out of mobile data, what still works
    if i force quit does my limit vanish
    patchy reception where i live, is that a problem
    can i check holdings with no network
    does switching off the tablet at night stop anything
    it says no connection and shows a time, what does that mean
