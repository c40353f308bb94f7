investment-value:
  unit: premise
  section: purpose
  stem: Typical buyers would pay ₹80 crore for a dairy. It is worth ₹105 crore to one food group, which alone can combine it with its own cold chain. What is the ₹105 crore?
  answer: Investment value
  explanation: It is the worth to a particular buyer, including benefits that others cannot get.
  wrong:
    Fair market value: That is the ₹80 crore which typical buyers would pay.
    Liquidation value: That assumes that the dairy is closed and its assets sold.
    Book value: That is the figure in the dairy's accounts.

valuation-date:
  unit: premise
  section: purpose
  stem: In July, a valuer is valuing a company as at 31 March. An unforeseeable fire destroyed its main plant in May. How should the fire be treated?
  answer: It may be disclosed, but it does not alter the value
  explanation: A valuation rests on what was known or knowable at the valuation date.
  wrong:
    The whole loss is deducted from the value: That uses hindsight which no buyer had on 31 March.
    The uninsured part of the loss is deducted: Insured or not, the loss arose after the valuation date.
    The discount rate is raised to allow for it: That brings in the same hindsight by another route.

orderly-liquidation:
  unit: premise
  section: premise
  stem: The owners of a mill decide to close it. Under no pressure from lenders, they allow a year to find the best buyer for each asset. Which premise of value applies?
  answer: Orderly liquidation
  explanation: The assets are sold separately, with a reasonable period for marketing.
  wrong:
    Forced sale: That assumes compulsion, with too little time to market the assets.
    Going concern: The mill will not continue to operate.
    Current use: That assumes that the assets go on being used as they are now.

highest-and-best-use:
  unit: premise
  section: premise
  stem: To be an asset's highest and best use, what must a use be?
  answer: All of these
  explanation: It is the most valuable use among those that are possible, lawful and feasible.
  wrong:
    Physically possible: True, but it must also be lawful and financially feasible.
    Legally permissible: True, but it must also be possible and financially feasible.
    Financially feasible: True, but it must also be possible and lawful.

income-approach-fit:
  unit: approaches
  section: approaches
  stem: A profitable consultancy has few assets and long contracts with predictable fees. No similar firm is listed or has lately been sold. Which basis suits its valuation best?
  answer: Its discounted future cash flows
  explanation: Its value lies in income that can be forecast, and there are no comparables or large assets to go by.
  wrong:
    The replacement cost of its assets: Its few assets say little about its earning power.
    The multiples of listed peers: It has no listed peers.
    Its net assets on a break-up: It is a profitable going concern.

substitution-principle:
  unit: approaches
  section: approaches
  stem: A buyer will pay no more for an asset than the cost of obtaining another of equal utility. Which principle of valuation is this?
  answer: Substitution
  explanation: This principle underlies the cost approach.
  wrong:
    Anticipation: That says that value comes from expected future benefits.
    Contribution: That values a part by what it adds to the whole.
    Prudence: That is an accounting convention.

size-premium:
  unit: approaches
  section: risk-and-return
  stem: The risk-free rate is 7%, the equity risk premium 6% and a small company's beta 1.5. Its valuer adds a size premium of 2% to the CAPM rate. What is its cost of equity?
  answer: 18%
  explanation: It is 7% + 1.5 × 6% + 2%.
  wrong:
    19%: That multiplies the size premium by beta too.
    16%: That leaves out the size premium.
    15%: That leaves out beta.

normalised-profit:
  unit: statements
  section: normalising
  stem: A company's pre-tax profit of ₹90 lakh includes a one-off gain of ₹15 lakh. It is after paying the owner ₹50 lakh for work that a hired manager would do for ₹20 lakh. What is its normalised pre-tax profit?
  answer: ₹105 lakh
  explanation: 'Remove the gain and add back the excess pay: 90 − 15 + 30.'
  wrong:
    ₹125 lakh: That adds back all the owner's pay, but a manager must still be paid.
    ₹120 lakh: That leaves the one-off gain in.
    ₹75 lakh: That makes no adjustment for the excess pay.

surplus-land:
  unit: statements
  section: normalising
  stem: A valuer has discounted a company's operating cash flows. The company also owns idle land that it will never need. How should the land be treated?
  answer: Added at its realisable market value
  explanation: It produces none of the cash flows that were discounted, so its worth is additional.
  wrong:
    Added at its original cost: Old cost does not show what the land would fetch.
    Ignored, as it is already counted: The operating cash flows owe nothing to it.
    Deducted, as it earns nothing: It can be sold, so it adds to value.

borrowing-held-as-cash:
  unit: statements
  section: enterprise-value
  stem: A company borrows ₹100 crore and keeps it in the bank. Its share price does not move. What happens to its enterprise value?
  answer: It stays the same
  explanation: Debt and cash rise equally, so net debt is unchanged.
  wrong:
    It rises by ₹100 crore: That counts the debt and forgets the cash.
    It falls by ₹100 crore: That counts the cash and forgets the debt.
    It rises by ₹200 crore: Cash is deducted, not added.
