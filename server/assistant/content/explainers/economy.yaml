inflation:
  question: What is inflation?
  terms: inflation, cpi, real return, deflation, consumer price index, inflation affect stocks, stagflation
  answer: Inflation is the general rise in prices, which makes money buy less, and is measured by the consumer price index (CPI). A real return is what is left after it. High inflation tends to bring higher interest rates, which weigh on stocks and bonds.
  asked: |
    why does cash lose value over time
    how does inflation eat my returns
    what's cpi
    how do rising prices affect investments
    what is cpi
    real versus nominal return
    why does my hundred dollars buy less each year
    everything getting more expensive, what has it to do with shares
    what's the cost of living figure that markets fuss about
    what is meant by erosion of purchasing power
    gain after allowing for dearer groceries, what's that called
    why does a hot consumer prices print spook people
    how does money under the mattress shrink
interest_rates:
  question: How do interest rates affect stocks?
  terms: interest rates, rate hike, rate cut, rates affect stocks, rates rise
  answer: Higher interest rates raise companies' borrowing costs, make bonds and deposits more attractive, and lower what future profits are worth today. So rises tend to weigh on share prices, most of all on growth stocks and REITs, and cuts tend to lift them.
  asked: |
    why do shares fall when the fed hikes
    why do markets care about rates
    why do stocks drop when the fed raises rates
    why do rate hikes hurt tech stocks
    why do markets cheer rate cuts
    why does dearer borrowing drag equities down
    rate go up why my kind of property counters usually suffer
    what links the cost of loans to share prices
    why is cheap money good for stocks
    how does repo rate type tightening hit the market
    why are fast growing firms so touchy about rates
    what does higher for longer do to valuations
central_bank:
  question: What does the Federal Reserve do?
  terms: federal reserve, the fed, central bank, fomc, monetary policy, quantitative easing, hawkish, dovish
  answer: The Federal Reserve is the US central bank. It sets short-term interest rates, and buys or sells bonds, to keep inflation low and employment high. Hawkish means leaning to higher rates, and dovish to lower ones.
  asked: |
    what does the fed do
    hawkish versus dovish
    what is quantitative easing
    what is the fomc
    who are these people in washington that set rates
    why does everyone hang on the fed chair's words
    hawks and doves, what's that about
    money printer go brrr, what does it refer to
    fed is government bank ah
    what is america's equivalent of the rbi
    what gets decided at a policy meeting
recession:
  question: What is a recession?
  terms: recession, gdp, gross domestic product, business cycle, economic cycle
  answer: A recession is a broad fall in economic activity, often defined as two quarters of shrinking gross domestic product (GDP), the value of all that an economy produces. Share prices look ahead, so they tend to fall before one and recover before it ends.
  asked: |
    what counts as a recession
    what is gdp
    what happens to shares in a downturn
    what defines a recession
    what does it mean when the economy shrinks
    technical recession means what
    how bad must a slump be to get the r word
    do shares bottom before the economy does
    what is national output
    two negative quarters, why does that matter
    boom and bust cycle explained
yield_curve:
  question: What is the yield curve?
  terms: yield curve, inverted yield curve
  answer: The yield curve plots government bond yields from short terms to long. It usually slopes upward. When short yields exceed long ones it is inverted, which has often come before a US recession.
  asked: |
    inverted yield curve explained
    what does an inverted curve signal
    why would short rates be above long rates
emerging_markets:
  question: What are emerging markets?
  terms: emerging markets, developed markets
  answer: Emerging markets are economies that are still developing, such as China, India and Brazil. They may grow faster than developed ones, with more political, currency and liquidity risk.
  asked: |
    developed versus emerging markets
    which countries count as emerging
