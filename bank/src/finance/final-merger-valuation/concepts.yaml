reverse-merger:
  unit: deals
  section: kinds
  stem: A large unlisted company merges into a tiny listed one, and its owners take 95% of the listed company's shares. What is this deal called?
  answer: A reverse merger
  explanation: The unlisted business gains a listing, and its owners control the company that legally survives.
  wrong:
    A leveraged buy-out: That is a purchase funded mostly by debt.
    An initial public offer: No shares are being offered to the public.
    A merger of equals: One side is far larger, and takes control.

buy-out-candidate:
  unit: deals
  section: kinds
  stem: A fund plans a leveraged buy-out. Which target suits it best?
  answer: A mature firm with steady cash flow and little debt
  explanation: The target's own cash must service heavy new borrowing.
  wrong:
    A start-up that is growing fast and burning cash: It has no cash with which to pay interest.
    A cyclical firm that is already heavily borrowed: It has no room for more debt, and may fail in a slump.
    A profitable firm that must soon rebuild all its plants: Its cash is needed for investment.

equity-carve-out:
  unit: deals
  section: kinds
  stem: A parent sells 20% of its subsidiary to the public for cash, and keeps control. What is this called?
  answer: An equity carve-out
  explanation: Part of a subsidiary is floated, and cash comes in.
  wrong:
    A spin-off: That gives the shares to the parent's own shareholders, for no cash.
    A reverse merger: That gains a listing by merging into a listed company.
    A management buy-out: That sells the business to its own managers.

white-knight:
  unit: deals
  section: defences
  stem: Facing a hostile bid, a company's board persuades a friendly group to make a better offer for it. Which defence is this?
  answer: White knight
  explanation: A preferred buyer is brought in to defeat the hostile one.
  wrong:
    Pac-Man: There the target bids for the bidder.
    Greenmail: There the target buys back the bidder's shares at a premium.
    Crown jewel: There the target sells its best asset.

poison-pill:
  unit: deals
  section: defences
  stem: Which takeover defence lets all shareholders but the bidder buy new shares at a deep discount?
  answer: Poison pill
  explanation: The cheap shares dilute the bidder's stake and raise the cost of control.
  wrong:
    Golden parachute: That pays managers who lose office after a takeover.
    Staggered board: That slows the replacement of directors.
    Standstill agreement: That is the bidder's promise to buy no more shares.

cash-offer-gain:
  unit: pricing
  section: synergy
  stem: A company worth ₹800 crore pays ₹260 crore in cash for one worth ₹200 crore. Together, before the payment, they are worth ₹1,100 crore. What do the acquirer's shareholders gain?
  answer: ₹40 crore
  explanation: The synergy is ₹100 crore, of which the premium hands ₹60 crore to the sellers.
  wrong:
    ₹100 crore: That is the whole synergy, before the premium.
    ₹60 crore: That is the sellers' gain.
    ₹300 crore: That ignores the price paid.

financial-synergy:
  unit: pricing
  section: synergy
  stem: Which benefit of a merger is a financial synergy, rather than an operating one?
  answer: A lower cost of borrowing
  explanation: Financial synergies come from funding and tax, not from running the business.
  wrong:
    Closing duplicate warehouses: That is an operating saving in cost.
    Selling to each other's customers: That is an operating gain in revenue.
    All of these: Savings in cost and gains in revenue are operating synergies.

ratio-with-premium:
  unit: pricing
  section: exchange-ratio
  stem: An acquirer's shares trade at ₹250 and a target's at ₹80. The acquirer offers a 25% premium, payable in shares. How many of its shares does it give for 100 of the target's?
  answer: 40
  explanation: The offer is ₹100 a share, and 100 ÷ 250 = 0.4.
  wrong:
    32: That leaves out the premium.
    250: That turns the ratio upside down.
    24: That takes 25% off the target's price.

unaffected-price:
  unit: pricing
  section: exchange-ratio
  stem: A share stood at ₹200 until rumours of a bid lifted it to ₹240. The bid then comes at ₹300. What premium is being paid over the target's stand-alone market value?
  answer: 50%
  explanation: 'The premium is measured from the unaffected price: 100 ÷ 200.'
  wrong:
    25%: The ₹240 already includes part of the expected premium.
    20%: That is the rise on the rumours.
    33.3%: That divides the premium by the offer price.

earn-out:
  unit: pricing
  section: payment
  stem: A founder expects her company's profit to triple, but the buyer doubts it. Which term best bridges their gap on price?
  answer: An earn-out
  explanation: Part of the price is paid later, if the promised results arrive.
  wrong:
    A break fee: That compensates one side if the deal is called off.
    A no-shop clause: That stops the seller from seeking other bids.
    A non-compete clause: That stops the seller from starting a rival business.

cash-or-shares:
  unit: pricing
  section: payment
  stem: An acquirer with ample funds is confident of large synergies, and believes that its own shares are undervalued. Which payment serves its present shareholders best?
  answer: Cash for the whole of the price
  explanation: Cash fixes the sellers' gain, and avoids issuing shares for less than they are worth.
  wrong:
    Shares at a fixed ratio: That gives away cheap shares and part of the synergy.
    Half cash and half shares: The share half still gives value away.
    Convertible debentures: These hand the sellers part of the rise in the shares.

dilution-by-price-paid:
  unit: outcome
  section: earnings
  stem: An acquirer on a P/E of 15 buys, for shares, a target that traded on a P/E of 12. It pays a 50% premium, and there is no synergy. What happens to its earnings per share?
  answer: They fall, as the P/E paid is above its own
  explanation: With the premium it pays 18 times earnings, using shares valued at 15 times.
  wrong:
    They rise, as the target's P/E is below its own: The P/E that counts is the one paid, including the premium.
    They rise, as its total earnings are larger: The number of shares grows faster than the earnings.
    They stay level, as there is no synergy: That needs the P/E paid to equal its own.

bootstrapping:
  unit: outcome
  section: earnings
  stem: A company lifts its earnings per share just by issuing highly rated shares to buy firms on low P/E ratios, with no economic gain. What is this called?
  answer: Bootstrapping
  explanation: Earnings per share rise through arithmetic alone, and total value does not.
  wrong:
    Asset stripping: That is buying a company to sell its assets.
    Greenmail: That is buying off a hostile bidder.
    Operating synergy: That is a real gain in revenue or cost.

equivalent-earnings:
  unit: outcome
  section: earnings
  stem: A target earned ₹6 a share. Its holders receive 2 shares of the acquirer for every 5 held, and the merged company earns ₹18 a share. How do they fare, for each old share?
  answer: Earnings rise by ₹1.20
  explanation: Each old share becomes 0.4 of a share that earns ₹18, which is ₹7.20.
  wrong:
    Earnings rise by ₹12: That ignores their holding fewer shares.
    Earnings fall by ₹3.60: That applies the ratio to the old earnings.
    Earnings rise by ₹39: That turns the ratio upside down.

promoter-stake-after:
  unit: outcome
  section: earnings
  stem: Promoters hold 60% of an acquirer's 100 lakh shares. It issues one share for every two of a target's 50 lakh shares, of which they hold none. What is their stake afterwards?
  answer: 48%
  explanation: They hold 60 lakh of 125 lakh shares.
  wrong:
    40%: That issues a share for each of the target's.
    30%: That issues two shares for each of the target's.
    35%: That takes 25 points off, where the total should be enlarged.

winners-curse:
  unit: outcome
  section: failure
  stem: Six similar bidders value one target from the same uncertain data. The highest estimate wins, and later proves far too high. What is this pattern called?
  answer: The winner's curse
  explanation: When estimates scatter around the true value, the highest is likely to be an overestimate.
  wrong:
    The free-rider problem: That is shareholders holding out for the gains of a bid.
    The bootstrap effect: That is a rise in earnings per share with no real gain.
    A bear hug: That is an offer so generous that a board can hardly refuse.

who-gains:
  unit: outcome
  section: failure
  stem: According to most studies of takeovers of listed companies, who earns the largest percentage gain when a bid is announced?
  answer: The target's shareholders
  explanation: The premium hands them most of the expected synergy.
  wrong:
    The acquirer's shareholders: On average they gain little or lose.
    The acquirer's lenders: Their claims are fixed, and more debt may harm them.
    The target's lenders: Their claims are fixed, and they get no premium.

why-mergers-fail:
  unit: outcome
  section: failure
  stem: Which of these is a common reason for an acquisition to destroy the buyer's value?
  answer: All of these
  explanation: Deals fail both through paying too much and through poor execution.
  wrong:
    Overestimated synergy: True, but culture and due diligence are common causes too.
    A clash of cultures: True, but inflated synergy and weak due diligence are too.
    Weak due diligence: True, but inflated synergy and culture are too.

depreciation-through-model:
  unit: modelling
  section: model
  stem: In a linked model of a profitable company, tax-deductible depreciation is raised by ₹40 lakh. Tax is 25%, paid in the same year. What happens to closing cash?
  answer: It rises by ₹10 lakh
  explanation: Depreciation uses no cash, and saves tax of 25% of ₹40 lakh.
  wrong:
    It falls by ₹30 lakh: That is the fall in profit, before depreciation is added back.
    It rises by ₹40 lakh: That adds depreciation back without reducing profit.
    It does not change: The tax paid is lower.

circular-interest:
  unit: modelling
  section: model
  stem: In a model, interest depends on average debt, closing debt on the year's cash flow, and cash flow on interest. Which change removes the circular reference?
  answer: Charging interest on opening debt
  explanation: Opening debt is already known, so it does not depend on this year's interest.
  wrong:
    Charging interest on closing debt: Closing debt still depends on the interest.
    Moving interest to another sheet: The loop is the same wherever its cells are.
    Rounding the rate of interest: The chain of dependence remains.

model-inputs-once:
  unit: modelling
  section: model
  stem: Which is good practice in building a financial model?
  answer: Entering each assumption once, in an input area
  explanation: One change then flows through the whole model, and is easy to review.
  wrong:
    Typing growth rates directly into formulas: Buried figures are easily missed when assumptions change.
    Forcing a balance with a typed-in figure: That hides the error which the check should reveal.
    Varying the formula along a row of years: Inconsistent formulas are a common source of errors.

target-discount-rate:
  unit: modelling
  section: testing
  stem: A low-risk utility will buy a risky software firm with a cheap bank loan. At which rate should its model discount the software firm's free cash flows?
  answer: A cost of capital that fits software businesses
  explanation: The rate follows the risk of the cash flows being valued.
  wrong:
    The utility's own average cost of capital: That overvalues a business which is riskier than the utility.
    The after-tax rate on the bank loan: The loan is cheap because the utility stands behind it.
    The yield on government bonds: That allows nothing for risk.

receivables-driver:
  unit: modelling
  section: model
  stem: A model forecasts receivables at 60 days' sales, in a 360-day year. Sales rise from ₹600 crore to ₹780 crore. How does the change in receivables affect that year's free cash flow?
  answer: It is an outflow of ₹30 crore
  explanation: Receivables rise from ₹100 crore to ₹130 crore, and the increase is cash not yet collected.
  wrong:
    It is an inflow of ₹30 crore: A rise in an asset uses cash.
    It is an outflow of ₹130 crore: The flow is the change in the balance, not the balance itself.
    It has no effect: Free cash flow is after investment in working capital.

downside-scenario:
  unit: modelling
  section: testing
  stem: An analyst reruns a deal model once for a recession, lowering sales and margins and delaying the synergies all together. Which technique is this?
  answer: Scenario analysis
  explanation: Several inputs are changed at once to describe one consistent future.
  wrong:
    Sensitivity analysis: That changes one input at a time.
    Monte Carlo simulation: That makes many runs with inputs drawn at random.
    Variance analysis: That compares actual results with a plan.
