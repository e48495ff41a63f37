open_account:
  question: How do I open a live account?
  terms: open a live account, trade with real money, verify my identity, open a real account, open an account, apply for an account, documents needed, documents do i need, upload my id, go live, account opening, sign up, register, complete kyc, how old to open, minimum age, real money
  answer: Choose Live in the switch at the top of the screen, or tap Open live account in Me. You give your legal name, date of birth, country, tax ID and a photo of your ID, and answer a few questions on risk. You must be 18 or older, and live trading unlocks once the application is approved.
  opens: { label: Open a live account, screen: AccountOpening }
review_time:
  question: How long does account approval take?
  terms: get my application approved, apply again after rejection, how long does approval take, how long does verification take, how long does kyc take, how long does the review take, reapply
  answer: A person reviews each application, so there is no fixed time, and you get a notification as soon as it is decided. If it is not approved, you see the reason and can apply again. The demo account works meanwhile.
  opens: { label: See your application, screen: AccountOpening }
switch_account:
  question: How do I switch between demo and live?
  terms: switch between demo and live, switch to live, switch to demo, change account, switch account, switch from demo to live, go back to demo, change to live, demo to real
  answer: Tap Live or Demo in the switch at the top of the screen. A banner shows whenever you are in demo. The two accounts share no cash, orders or positions, and Live needs an approved application first.
reset_demo:
  question: How do I reset my demo account?
  terms: reset my demo account, start over in demo, get more practice money, top up my demo, reset, restart demo, more demo money, refill demo, reset paper account, start over, wipe demo
  answer: Open Me and tap Reset demo account. Its orders, positions and plans are erased, and it starts again with USD 100,000 of practice money. Your live account is not touched.
  opens: { label: Open Me, tab: Me }
switch_mode:
  question: How do I switch between Lite and Pro?
  terms: switch to pro, switch to lite, turn on pro mode, change the mode, pro mode, lite mode, lite and pro, lite versus pro, pro and lite, lite, advanced mode, simple mode, upgrade to pro
  answer: Open Me and choose Lite or Pro under Mode, free and at any time. Lite has plain words and a simple ticket. Pro adds options, iceberg orders, the grey market, market depth and advanced charts, with the same fees.
  opens: { label: Open Me, tab: Me }
deposit:
  question: How do I deposit money?
  terms: deposit money, add money, fund my account, top up, deposit, add funds, put money in, transfer money in, pay by card, bank transfer, minimum deposit, credit card, debit card, paynow, add cash, payment methods
  answer: In your live account, open Trade, then Funding, and tap Deposit. Choose USD, SGD or HKD and how to pay. A bank transfer needs the reference shown and is ready once it arrives, and a card payment, where offered, as soon as you have paid. Deposits are free, and must come from your own name.
  opens: { label: Deposit, screen: Deposit }
withdraw:
  question: How do I withdraw money?
  terms: withdraw money, take money out, cash out, send money to my bank, withdraw, withdrawal, get my money out, get my money back, transfer to my bank, move money to bank
  answer: In your live account, open Trade, then Funding, tap Withdraw and choose a bank account in your own name. Only settled cash can be withdrawn, and there is no fee. The money is set aside while the request is checked, and you are told when it is sent.
  opens: { label: Withdraw, screen: Withdraw }
bank_account:
  question: How do I add a bank account?
  terms: add a bank account, link my bank, change my bank account, remove a bank account, bank details, bank account
  answer: Open Me, then Bank accounts, and tap Add bank account. Give the bank, its SWIFT code and your account number or IBAN. It must be in your name, as it is on your ID.
  opens: { label: Bank accounts, screen: BankAccounts }
convert:
  question: How do I convert currency?
  terms: convert currency, exchange money, convert usd to hkd, convert usd to sgd, get hkd, get sgd, change currency, convert, currency conversion, exchange currency, change usd to, exchange usd, swap currencies, change money
  answer: Open Trade, then Funding, and tap Convert. Choose two of USD, SGD and HKD and an amount, and you see the rate and what you get before you confirm. There is no fee or spread, and it works in demo too.
  opens: { label: Convert currency, screen: Convert }
transfer_shares:
  question: Can I move shares from another broker?
  terms: transfer shares from another broker, move my shares to another broker, transfer my portfolio, transfer stocks in, another broker, acats, transfer from cdp, gift shares
  answer: No, the app cannot transfer shares in or out. You can move cash, with Deposit and Withdraw under Funding.
change_password:
  question: How do I change or reset my password?
  terms: change my password, reset my password, recover my account, update my password, forgot password, password, can not login, locked out
  answer: Open Me and tap Change password, which also signs out your other devices. If you have forgotten it, tap Forgot password on the sign-in screen, and we mail you a code with which to choose a new one.
  opens: { label: Change password, screen: ChangePassword }
phone_sign_in:
  question: How do I sign in with my phone number?
  terms: login with my phone, change my phone number, link my phone, login with a code, phone number, sms code, otp, mobile number, 2 factor authentication, 2fa, login
  answer: Link or change your number under Me, then Phone number. After that, tap Use a phone code on the sign-in screen, and we text you a code. The code takes the place of your password, and is not a second factor.
  opens: { label: Phone number, screen: PhoneNumber }
email:
  question: How do I verify or change my e-mail address?
  terms: change my email, verify my email, update my email address, confirm my email, email address
  answer: Open Me and tap your e-mail address under Sign-in and security. We mail a code to the address, and you enter it to confirm. It must be verified before real money can move.
  opens: { label: E-mail address, screen: EmailAddress }
display_name:
  question: How do I change my display name?
  terms: change my name, edit my profile, change my username, change my nickname, display name
  answer: Open Me and tap your name at the top. That is the name shown on your posts, and it does not change the legal name on a live account.
  opens: { label: Change your name, screen: DisplayName }
sign_out:
  question: How do I sign out?
  terms: logout, log off, logout of other devices
  answer: Open Me and tap Sign out, near the bottom. Your open orders and plans keep working. Changing your password signs out every other device.
  opens: { label: Open Me, tab: Me }
close_account:
  question: How do I close my account?
  terms: close my account, delete my account, delete my data, deactivate my account, cancel my account, terminate my account
  answer: Open Me and tap Close your account. A live account must first have no orders, positions, cash or transfers. Your sign-in, posts, plans and demo trades are erased, and your identity check and the record of live trades are kept.
  opens: { label: Open Me, tab: Me }
notifications:
  question: How do I change my notifications?
  terms: turn off notifications, turn on notifications, get notified when my order fills, change notification settings, notifications, inbox, push alerts, mute alerts, notified, alerts
  answer: Open Me, then Notification settings, and choose which alerts you get, such as fills, final-day reminders, auto-invest and assistant answers. The inbox, behind the bell at the top of the screen, keeps them all whichever you turn off.
  opens: { label: Notification settings, screen: NotificationSettings }
price_alerts:
  question: Can I set a price alert?
  terms: set a price alert, get an alert when a stock hits a price, price alert, alert when price, price notification, notify me when price
  answer: No, there are no price alerts. The watchlist shows live prices of the stocks that you follow, and a limit or stop order acts at your price and notifies you when it fills.
  opens: { label: Open your watchlist, tab: Watchlist }
disclosures:
  question: Where are the risk disclosures?
  terms: read the risk disclosures, find the risk warnings, risk disclosure, capital at risk
  answer: Open Me, then Risk disclosures. Capital at risk means that prices fall as well as rise, so you may get back less than you put in.
  opens: { label: Risk disclosures, screen: Disclosures }
offline:
  question: Can I use the app offline?
  terms: use the app offline, trade without internet, offline, lose connection, close the app, app is closed, no internet
  answer: Offline, the app shows the last data that it received, with its time, and you cannot confirm an order. Orders and plans that you have already placed work on our servers, whether or not the app is open.
