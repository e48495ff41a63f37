open_account:
  question: How do I open a live account?
  terms: open a live account, trade with real money, verify my identity, open a real account, open an account, apply for an account, documents needed, documents do i need, upload my id, go live, account opening, sign up, register, complete kyc, how old to open, minimum age, real money
  answer: Choose Live in the switch at the top of the screen, or tap Open live account in Me. You give your legal name, date of birth, country, tax ID and a photo of your ID, and answer a few questions on risk. You must be 18 or older, and live trading unlocks once the application is approved.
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
deposit:
  question: How do I deposit money?
  terms: deposit money, add money, fund my account, top up, deposit, add funds, put money in, transfer money in, pay by card, bank transfer, minimum deposit, credit card, debit card, paynow, add cash, payment methods
  answer: In your live account, open Trade, then Funding, and tap Deposit. Choose USD, SGD or HKD and how to pay. A bank transfer needs the reference shown and is ready once it arrives, and a card payment, where offered, as soon as you have paid. Deposits are free, and must come from your own name.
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
cancel_transfer:
  question: Can I cancel a deposit or a withdrawal?
  terms: cancel a withdrawal, cancel a deposit, cancel a transfer, undo a withdrawal, reverse a withdrawal
  answer: A withdrawal cannot be cancelled once you have confirmed it. A deposit can be cancelled until it arrives, from its row under Trade, then Funding.
  opens: { label: Open Funding, tab: Trade, section: funding }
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
transfer_shares:
  question: Can I move shares from another broker?
  terms: transfer shares from another broker, move my shares to another broker, transfer my portfolio, transfer stocks in, another broker, acats, transfer from cdp, gift shares
  answer: No, the app cannot transfer shares in or out. You can move cash, with Deposit and Withdraw under Funding.
  asked: |
    can i bring my holdings over from my old broker
    how do i move stocks out to a different brokerage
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
phone_sign_in:
  question: How do I sign in with my phone number?
  terms: login with my phone, change my phone number, link my phone, login with a code, phone number, sms code, otp, mobile number, 2 factor authentication, 2fa, login
  answer: Link or change your number under Me, then Phone number. After that, tap Use a phone code on the sign-in screen, and we text you a code. The code takes the place of your password, and is not a second factor.
  opens: { label: Phone number, screen: PhoneNumber }
  asked: |
    can i log in by sms
    the text code never came
    i have a new mobile number
    is there two step verification
    can i sign in with my mobile number
email:
  question: How do I verify or change my e-mail address?
  terms: change my email, verify my email, update my email address, confirm my email, email address
  answer: Open Me and tap your e-mail address under Sign-in and security. We mail a code to the address, and you enter it to confirm. It must be verified before real money can move.
  opens: { label: E-mail address, screen: EmailAddress }
  asked: |
    i did not get the verification mail
    i have a new email
    how to verify email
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
disclosures:
  question: Where are the risk disclosures?
  terms: read the risk disclosures, find the risk warnings, risk disclosure, capital at risk
  answer: Open Me, then Risk disclosures. Capital at risk means that prices fall as well as rise, so you may get back less than you put in.
  opens: { label: Risk disclosures, screen: Disclosures }
  asked: |
    what does the capital at risk warning mean
    why does it say not investment advice
offline:
  question: Can I use the app offline?
  terms: use the app offline, trade without internet, offline, lose connection, close the app, app is closed, no internet
  answer: Offline, the app shows the last data that it received, with its time, and you cannot confirm an order. Orders and plans that you have already placed work on our servers, whether or not the app is open.
  asked: |
    does my order still work if my phone is off
    why is there an offline banner
    what happens with no signal
    do plans run when the app is shut
    can i trade offline
