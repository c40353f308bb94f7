nostro:
  unit: structure
  section: structure
  stem: 'A Mumbai bank keeps a dollar account with a bank in New York. To the Mumbai bank, this is its:'
  answer: Nostro account
  explanation: Nostro means "our account with you", held abroad in the foreign currency.
  wrong:
    Vostro account: That is what the New York bank calls the same account.
    Loro account: That is how a third bank would refer to it.
    Escrow account: That holds money until a condition is met.

spot-date:
  unit: structure
  section: structure
  stem: Two banks agree a spot deal in dollars and rupees on a Thursday. There are no holidays but the weekend. When is it settled?
  answer: On Monday
  explanation: A spot deal settles on the second working day after it is made.
  wrong:
    On Thursday: Settlement on the same day is a cash, or ready, deal.
    On Friday: Settlement on the next working day is a tom deal.
    On Saturday: The two days counted are working days.

ndf:
  unit: structure
  section: derivatives
  stem: 'Two parties in Singapore fix a rupee-dollar rate for three months ahead. At maturity they will settle just the difference from the spot rate, in dollars. This is a:'
  answer: Non-deliverable forward
  explanation: An NDF is settled in cash in a convertible currency, and no rupees change hands.
  wrong:
    Foreign exchange swap: That pairs a purchase for one date with a sale for another.
    Currency option: That would bind just one of the parties.
    Deliverable forward: That would exchange the full sums in both currencies.

fx-swap:
  unit: structure
  section: derivatives
  stem: 'A bank buys $5 million spot and, in the same deal, sells $5 million three months forward. This is:'
  answer: A foreign exchange swap
  explanation: It exchanges currencies for a period and reverses the exchange, leaving no open position.
  wrong:
    An outright forward: That has a single leg, on one future date.
    Triangular arbitrage: That needs three currencies.
    A long position in dollars: The purchase and sale cancel out.

inverse-quote:
  unit: rates
  section: quotes
  stem: A bank quotes the dollar at ₹80.00 bid and ₹80.50 ask. What are its bid and ask for ₹100, in dollars?
  answer: $1.2422 and $1.2500
  explanation: Buying rupees is selling dollars, so the bid is 100 ÷ 80.50 and the ask is 100 ÷ 80.00.
  wrong:
    $1.2500 and $1.2422: This inverts each side without swapping them. A bid cannot exceed the ask.
    $0.8000 and $0.8050: This divides the quote by 100 instead of inverting it.
    $1.2461 and $1.2461: That is the middle rate, with no spread.

swap-points:
  unit: rates
  section: forward-rates
  stem: The spot dollar is ₹83.20/83.30, and the three-month swap points are 40/30 paise. At what rate can an exporter sell dollars three months forward?
  answer: ₹82.80
  explanation: 'Falling points mean a discount, so deduct them. The bank buys at its bid: 83.20 − 0.40.'
  wrong:
    ₹83.60: Points are added when they rise from bid to ask.
    ₹83.00: That is the forward ask, which an importer pays.
    ₹82.90: This takes the ask's points from the bid.

rupee-depreciation:
  unit: rates
  section: quotes
  stem: The dollar rises from ₹80 to ₹100. By how much has the rupee depreciated?
  answer: 20%
  explanation: A rupee was worth $0.0125 and is now worth $0.01, a fall of one fifth.
  wrong:
    25%: That is the dollar's appreciation.
    80%: That is the share of its value that the rupee keeps.
    22%: That measures the change on the average of the two rates.

ppp-forecast:
  unit: parity
  section: ppp
  stem: A dollar costs ₹85. Over the next year, prices are expected to rise by 8% in India and 2% in the United States. What spot rate would leave the real exchange rate unchanged?
  answer: ₹90.00
  explanation: Under purchasing power parity the rate becomes 85 × 1.08 ÷ 1.02.
  wrong:
    ₹80.28: This inverts the ratio. The currency with more inflation weakens.
    ₹91.80: This ignores inflation in the United States.
    ₹86.70: This applies American inflation alone.

higher-interest-currency:
  unit: parity
  section: interest-parity
  stem: 'One-year interest is 7% in India and 1% in Japan, and capital moves freely. Against the rupee, the forward yen should be at:'
  answer: A premium of about 6%
  explanation: The currency with the lower interest rate stands at a forward premium, which cancels the interest gap.
  wrong:
    A discount of about 6%: It is the rupee, with the higher rate, that is at a discount.
    A premium of about 8%: The premium reflects the gap between the rates, not their sum.
    Par with the spot yen: Borrowing yen to invest in rupees would then be a riskless gain.

international-fisher:
  unit: parity
  section: ppp
  stem: Which relationship links the gap between two countries' nominal interest rates to the expected change in the spot rate?
  answer: The international Fisher effect
  explanation: With equal real rates, the currency with the higher nominal rate is expected to fall by about the gap.
  wrong:
    Covered interest rate parity: That links the gap to the forward rate.
    Relative purchasing power parity: That uses the gap in inflation.
    The law of one price: That compares one good's price in two countries.
