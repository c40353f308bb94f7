which-to-buy-in:
  unit: choices
  section: make-or-buy
  stem: Machine time is short. Parts P, Q, R and S cost ₹12, ₹20, ₹18 and ₹8 more to buy than to make, and take 2, 5, 3 and 1 machine hours each. Which should be bought in first?
  answer: Part Q
  explanation: Buying it costs ₹4 extra for each hour freed, against ₹6, ₹6 and ₹8 for the others.
  wrong:
    Part S: It has the least extra cost a unit, but the most for each hour freed.
    Part P: It costs ₹6 for each hour freed, which is more than ₹4.
    Part R: It frees three hours, but at ₹6 each.

overtime-ceiling:
  unit: choices
  section: scarce-resources
  stem: Labour, paid ₹100 an hour, is scarce. The product with unmet demand takes 2 hours and contributes ₹120 after wages. What is the most worth paying for an extra hour?
  answer: ₹160
  explanation: An extra hour earns ₹60 beyond the normal wage, so the ceiling is ₹100 + ₹60.
  wrong:
    ₹60: That is the greatest premium over the normal rate.
    ₹220: This adds the contribution of a unit, which takes two hours.
    ₹100: A scarce hour is worth more than its normal rate.

drop-with-side-effect:
  unit: choices
  section: closing
  stem: A store's café contributes ₹4 lakh and has avoidable fixed costs of ₹5 lakh. Closing it would cut other sales by ₹10 lakh, at a P/V ratio of 25%. What would closing do to profit?
  answer: Reduce it by ₹1.5 lakh
  explanation: It saves a net ₹1 lakh in the café, but loses contribution of ₹2.5 lakh elsewhere.
  wrong:
    Increase it by ₹1 lakh: This ignores the effect on other sales.
    Reduce it by ₹9 lakh: This counts the lost sales instead of their contribution.
    Reduce it by ₹6.5 lakh: This forgets the fixed costs that are saved.

choice-of-process:
  unit: choices
  section: indifference
  stem: Three processes have fixed costs of ₹1, ₹3 and ₹7 lakh, and variable costs of ₹50, ₹30 and ₹20 a unit respectively. Over what range of output is the middle one cheapest?
  answer: 10,000 to 40,000 units
  explanation: It overtakes the smallest at ₹2 lakh ÷ ₹20, and is overtaken by the largest at ₹4 lakh ÷ ₹10.
  wrong:
    10,000 to 20,000 units: At 20,000 the other two cost the same, but both cost more than it does.
    20,000 to 40,000 units: It is already the cheapest from 10,000 units.
    10,000 to 35,000 units: This divides fixed costs by variable costs, instead of using the differences.

substitute-material:
  unit: relevant
  section: relevant-materials
  stem: Obsolete material cost ₹80,000. It can be sold for ₹20,000, or adapted for ₹6,000 to replace material that would cost ₹35,000. What is its relevant cost to a new job?
  answer: ₹29,000
  explanation: The best use given up is as a substitute, which saves ₹35,000 − ₹6,000.
  wrong:
    ₹20,000: Sale is not the best alternative.
    ₹35,000: This ignores the cost of adapting it.
    ₹49,000: It cannot be both sold and used as a substitute.

disposal-saved:
  unit: relevant
  section: relevant-materials
  stem: A job would use up a chemical that cost ₹40,000, has no other use, and would otherwise cost ₹7,000 to dispose of. How does the chemical enter the job's relevant cost?
  answer: As a saving of ₹7,000
  explanation: Using it avoids a payment, so its relevant cost is negative.
  wrong:
    As a charge of ₹7,000: The disposal cost is avoided by the job, not caused by it.
    As a charge of ₹33,000: The purchase price is sunk.
    At nil, as it is sunk: The price is sunk, but the disposal lies in the future.

idle-labour:
  unit: relevant
  section: relevant-labour
  stem: A job needs 500 hours. Workers on a guaranteed wage of ₹120 an hour have 300 idle hours. The rest can be overtime at time and a half, or agency labour at ₹160. What is the relevant cost?
  answer: ₹32,000
  explanation: The idle hours cost nothing extra, and the other 200 are cheapest from the agency.
  wrong:
    ₹36,000: Overtime at ₹180 is dearer than the agency.
    ₹68,000: This charges for idle hours that are paid for anyway.
    ₹60,000: This charges all the hours at the normal wage.

machine-use:
  unit: relevant
  section: relevant-assets
  stem: An idle machine with a book value of ₹5 lakh would be sold now for ₹3 lakh. If kept for a contract, it will be depreciated by ₹1 lakh and then sold for ₹2.4 lakh. Ignoring interest, what should the contract bear?
  answer: ₹0.6 lakh
  explanation: The cash given up is the fall in resale value, from ₹3 lakh to ₹2.4 lakh.
  wrong:
    ₹1.0 lakh: Book depreciation is not a cash flow.
    ₹3.0 lakh: Most of that is still recovered by the later sale.
    ₹2.6 lakh: This measures the fall from book value, which is sunk.

deprival-value:
  unit: relevant
  section: relevant-assets
  stem: A machine would cost ₹9 lakh to replace. It could be sold for ₹4 lakh, or kept to earn a present value of ₹7 lakh. What would the firm lose if a contract used it up?
  answer: ₹7 lakh
  explanation: It would not pay ₹9 lakh to replace earnings of ₹7 lakh, so it loses those earnings. This is the deprival value.
  wrong:
    ₹9 lakh: Replacement is not worthwhile.
    ₹4 lakh: Keeping the machine is better than selling it.
    ₹11 lakh: It cannot be both kept and sold.

committed-cost:
  unit: relevant
  section: relevant-labour
  stem: A firm is deciding whether to take a six-month contract. Which of these future payments is relevant?
  answer: A bonus to the present supervisor for running it
  explanation: It is paid only if the contract is taken.
  wrong:
    Rent of spare, unlettable space under a binding lease: It is committed, and will be paid either way.
    The unpaid bill for preparing the tender: The work is done, so the debt is owed either way.
    All of these: A future payment is irrelevant if the decision cannot change it.

chance-of-break-even:
  unit: probability
  section: expected-values
  stem: A product contributes ₹40 a unit and has fixed costs of ₹4,40,000. Demand will be 8,000, 10,000, 12,000 or 14,000 units, with probabilities 0.1, 0.3, 0.4 and 0.2. What is the chance of a profit?
  answer: 0.6
  explanation: 'Break-even is 11,000 units, which the two highest levels exceed: 0.4 + 0.2.'
  wrong:
    0.4: That is the chance of a loss.
    0.9: At 10,000 units there is still a loss.
    1.0: Expected demand is above break-even, but actual demand may not be.

marginal-stocking:
  unit: probability
  section: stocking
  stem: 'A florist pays ₹60 for a bouquet, sells it for ₹100, and gets ₹50 for it if it is unsold. One more is worth stocking if its chance of selling exceeds:'
  answer: 0.20
  explanation: A sale gains ₹40 and a leftover loses ₹10, so the break-even chance is 10 ÷ (40 + 10).
  wrong:
    0.60: This ignores the ₹50 recovered on a leftover.
    0.80: That is the greatest acceptable chance of its not selling.
    0.25: This divides the loss by the profit, not by their sum.

expected-contribution:
  unit: probability
  section: expected-values
  stem: Sales will be 1,000 units (probability 0.6) or 2,000. Independently, contribution will be ₹50 a unit (probability 0.8) or ₹100. What is the expected total contribution?
  answer: ₹84,000
  explanation: 'With independence, multiply the expected values: 1,400 units × ₹60.'
  wrong:
    ₹50,000: That is the single most likely outcome.
    ₹1,12,500: This uses simple averages and ignores the probabilities.
    ₹70,000: This uses the likeliest contribution instead of the expected one.

indifference-probability:
  unit: probability
  section: expected-values
  stem: A launch will gain ₹50 lakh if it succeeds and lose ₹30 lakh if it fails. The design could instead be sold for a sure ₹18 lakh. Above what chance of success should a risk-neutral firm launch?
  answer: 0.600
  explanation: Set 50p − 30(1 − p) equal to 18, which gives 80p = 48.
  wrong:
    0.375: That makes the launch break even, but it must beat the sale.
    0.360: This ignores the loss on failure.
    0.400: That is the chance of failure at the point of indifference.

imperfect-survey:
  unit: probability
  section: information
  stem: A firm's best expected profit is ₹12 lakh with no research, ₹15 lakh with a survey (before its fee), and ₹20 lakh with perfect foresight. What is the most that it should pay for the survey?
  answer: ₹3 lakh
  explanation: 'Information is worth the rise in expected profit that it brings: 15 − 12.'
  wrong:
    ₹8 lakh: That is the value of perfect information, which the survey is not.
    ₹5 lakh: That is what the survey's errors still cost.
    ₹15 lakh: ₹12 lakh of that can be had without the survey.

joint-cost-irrelevant:
  unit: choices
  section: further-processing
  stem: Which of these is relevant in deciding whether to sell a joint product at split-off or refine it?
  answer: None of these
  explanation: Everything up to split-off is the same either way. The extra revenue and extra cost of refining decide the matter.
  wrong:
    Its share of the joint costs: The joint costs are incurred whichever course is taken.
    The basis of apportionment: It moves cost between products, but changes no cash flow.
    The price of the common input: That is part of the joint cost.
