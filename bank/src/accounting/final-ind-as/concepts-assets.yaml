deferred-payment:
  unit: plant
  section: plant-cost
  basis: Ind AS 16
  stem: A ready-to-use machine with a cash price of ₹50 lakh is bought for ₹59 lakh, payable after two years. How is the extra ₹9 lakh treated?
  answer: As interest expense over the two years
  explanation: Cost is the cash price equivalent. The excess is the price of credit, and the machine is not a qualifying asset.
  wrong:
    As part of the cost of the machine: Cost is limited to the cash price equivalent.
    As an expense on the date of purchase: Interest accrues over the period of credit.
    As an expense on the date of payment: That is cash accounting.

major-inspection:
  unit: plant
  section: plant-cost
  basis: Ind AS 16
  stem: A ship must pass a costly inspection every four years to keep sailing. How is the cost of each inspection treated?
  answer: Capitalised, and depreciated until the next inspection
  explanation: A major inspection is a component of the asset. Any carrying amount left from the previous one is derecognised.
  wrong:
    Provided for over the four years before it: There is no present obligation before the work is done.
    Capitalised, and depreciated over the ship's life: Its benefit ends at the next inspection.
    Expensed as repairs and maintenance when incurred: That is the treatment of day-to-day servicing.

revaluation-fall:
  unit: plant
  section: revaluation
  basis: Ind AS 16
  stem: Land bought for ₹100 lakh was revalued to ₹130 lakh. It is now revalued to ₹85 lakh. Ignoring tax, what is charged to profit or loss?
  answer: ₹15 lakh
  explanation: Of the ₹45 lakh fall, ₹30 lakh uses up the land's revaluation surplus through other comprehensive income.
  wrong:
    ₹45 lakh: The earlier surplus on the same asset absorbs part of the fall.
    ₹30 lakh: That part goes to other comprehensive income.
    Nil: The fall below cost has no surplus to absorb it.

surplus-on-sale:
  unit: plant
  section: revaluation
  basis: Ind AS 16
  stem: A revalued building is sold, with ₹12 lakh still in its revaluation surplus. What may the company do with that sum?
  answer: Transfer it directly to retained earnings
  explanation: The surplus may move within equity on derecognition. It does not pass through profit or loss.
  wrong:
    Add it to the profit on sale of the building: A revaluation surplus is not recycled to profit or loss.
    Include it in revenue from operations: Nothing from the disposal of such a building is revenue.
    Set it against falls in other buildings' values: A surplus absorbs falls in the same asset alone.

capitalisation-start:
  unit: plant
  section: borrowing-period
  basis: Ind AS 23
  stem: For a new plant, a company draws a loan on 1 May, begins technical design on 1 June, first incurs expenditure on 1 July and starts building on 1 September. When does capitalisation of interest begin?
  answer: 1 July
  explanation: Borrowing costs, preparatory activities and expenditure must all have begun. Design work counts as an activity.
  wrong:
    1 May: Interest alone is not enough.
    1 June: No expenditure had yet been incurred.
    1 September: Technical work before building counts, so there is no need to wait.

expected-delay:
  unit: plant
  section: borrowing-period
  basis: Ind AS 23
  stem: Work on a bridge halts for three months of high water, which is usual there every monsoon. What happens to the interest for those months?
  answer: It continues to be capitalised
  explanation: Capitalisation is not suspended for a temporary delay that is a necessary part of getting the asset ready.
  wrong:
    It is charged to profit or loss: That applies to extended halts that are not a necessary part of the work.
    It goes to other comprehensive income: Borrowing costs are either capitalised or expensed.
    It is held as a prepaid expense: Interest for time that has passed is not a prepayment.

exchange-as-interest:
  unit: plant
  section: borrowing-amount
  basis: Ind AS 23
  stem: A dollar loan for a qualifying asset bears interest of ₹4 lakh and an exchange loss of ₹7 lakh. A like rupee loan would have cost ₹9 lakh. What is the borrowing cost?
  answer: ₹9 lakh
  explanation: The exchange loss counts as interest up to the ₹5 lakh gap between the two interest costs. The other ₹2 lakh falls under Ind AS 21.
  wrong:
    ₹11 lakh: The exchange loss counts no further than the interest saved.
    ₹4 lakh: Part of the exchange loss is an adjustment to interest.
    ₹5 lakh: That is the eligible exchange loss, without the interest paid.

substitution-right:
  unit: leases
  section: identifying-leases
  basis: Ind AS 116
  stem: A firm pays for kiosk space in a mall for three years. The owner can move it to another spot at any time, and gains by doing so. Is this a lease?
  answer: No, as the contract has no identified asset
  explanation: A substantive right of substitution means that the customer does not control any particular space.
  wrong:
    Yes, as the term exceeds twelve months: Length matters for the short-term exemption, not for whether a lease exists.
    Yes, as the payments are for use of space: The space must also be an identified asset.
    No, as ownership does not pass: A lease need not transfer ownership.

lease-term:
  unit: leases
  section: identifying-leases
  basis: Ind AS 116
  stem: A lease cannot be cancelled for five years. The lessee is reasonably certain to extend it by three years, but unlikely to take a further two. What is the lease term?
  answer: Eight years
  explanation: The term is the non-cancellable period plus extensions that the lessee is reasonably certain to take.
  wrong:
    Five years: This leaves out an extension that is reasonably certain.
    Ten years: An unlikely extension is not counted.
    Nine years: An extension is counted in full or not at all, not weighted by its chance.

short-term-exemption:
  unit: leases
  section: exemptions-lessor
  basis: Ind AS 116
  stem: For which lease may a lessee choose to recognise no right-of-use asset?
  answer: A ten-month lease of a crane, with no right to buy
  explanation: A lease of twelve months or less is short-term if it has no purchase option.
  wrong:
    A ten-month lease of a lorry, with a right to buy it: A purchase option stops a lease from being short-term.
    A three-year lease of an old car, now worth very little: Low value is judged by the asset's value when new.
    None of these: Short-term leases are exempt if the lessee so elects.

lessor-classification:
  unit: leases
  section: exemptions-lessor
  basis: Ind AS 116
  stem: Under Ind AS 116, who classifies a lease as finance or operating?
  answer: The lessor
  explanation: Lessors keep the test of risks and rewards. Lessees use a single model.
  wrong:
    The lessee: A lessee recognises an asset and a liability without classifying the lease.
    Both lessor and lessee: That was so under Ind AS 17, and still is under AS 19.
    Neither party: The distinction survives in the lessor's books.

sales-linked-rent:
  unit: leases
  section: lessee
  basis: Ind AS 116
  stem: A shop's ten-year lease has a fixed rent plus 2% of its sales. How does the lessee treat the part linked to sales?
  answer: As an expense when the sales occur
  explanation: Variable payments enter the lease liability if they depend on an index or a rate. Those that depend on sales or use do not.
  wrong:
    In the lease liability, at its expected value: Payments that depend on sales are left out, however predictable.
    As an addition to the right-of-use asset: They are not a cost of the asset.
    As a modification of the lease each year: The terms of the lease have not changed.

right-of-use-life:
  unit: leases
  section: lessee
  basis: Ind AS 116
  stem: A machine with a useful life of nine years is leased for six. The lessee is reasonably certain to use its right to buy it. Over what period is the right-of-use asset depreciated?
  answer: Nine years
  explanation: Where the lessee is expected to end up as owner, depreciation runs over the asset's useful life.
  wrong:
    Six years: The shorter period applies when the asset will go back to the lessor.
    Three years: Depreciation starts when the lease commences, not on purchase.
    Seven and a half years: The lease term and the useful life are not averaged.

lessee-discount-rate:
  unit: leases
  section: lessee
  basis: Ind AS 116
  stem: Which rate does a lessee use when the rate implicit in a lease cannot readily be found?
  answer: Its incremental borrowing rate
  explanation: This is what it would pay to borrow for a similar asset, term and security.
  wrong:
    Its weighted average cost of capital: That includes equity, while a lease is a form of borrowing.
    The yield on government bonds: That ignores the lessee's credit risk.
    The lessor's cost of funds: The fallback is the lessee's own rate.

yearly-impairment-test:
  unit: impairment
  section: impairment-tests
  basis: Ind AS 36
  stem: Which asset must be tested for impairment every year, even with no sign of impairment?
  answer: All of these
  explanation: These three are not amortised, so Ind AS 36 has each tested yearly. Other assets are tested when there is an indication.
  wrong:
    Goodwill from a business combination: It is tested yearly, but so are the other assets listed.
    A brand with an indefinite life: It is tested yearly, but it is not alone in that.
    Software not yet available for use: It is tested yearly, as are goodwill and indefinite-life intangibles.

value-in-use-flows:
  unit: impairment
  section: recoverable-amount
  basis: Ind AS 36
  stem: An accountant is forecasting cash flows to find a plant's value in use. Which item belongs in the forecast?
  answer: Day-to-day servicing of the plant
  explanation: Value in use takes the asset in its present condition, with the outflows needed to keep it running.
  wrong:
    Interest on the loan that financed it: Financing is reflected in the discount rate.
    Income tax on the plant's profits: Both the flows and the rate are before tax.
    Savings from a planned upgrade: Future enhancements are left out.

cash-generating-unit:
  unit: impairment
  section: impairment-tests
  basis: Ind AS 36
  stem: A quarry's conveyor earns no cash inflows of its own, and would sell as scrap for less than its carrying amount. At what level is it tested for impairment?
  answer: The quarry, as its cash-generating unit
  explanation: An asset without independent inflows is tested within the smallest group of assets that has them.
  wrong:
    The conveyor alone, at its scrap value: This ignores the value that it has in use within the quarry.
    The company, as the reporting entity: The unit is the smallest group with independent inflows.
    The class of all conveyors owned: Assets are grouped by the inflows that they earn together, not by type.

goodwill-reversal:
  unit: impairment
  section: units-and-reversals
  basis: Ind AS 36
  stem: Goodwill was impaired by ₹20 lakh last year. The business has since fully recovered. What happens to that loss?
  answer: It is not reversed
  explanation: A later rise is regarded as internally generated goodwill, which cannot be recognised.
  wrong:
    It is reversed in profit or loss: That is possible for other assets, but not for goodwill.
    It is reversed in other comprehensive income: That route is for revalued assets, and goodwill cannot be revalued.
    It is reversed by restating last year: Last year's estimate was not an error.

reversal-ceiling:
  unit: impairment
  section: units-and-reversals
  basis: Ind AS 36
  stem: An impaired machine under the cost model is carried at ₹48 lakh. Without the impairment it would stand at ₹60 lakh. Its recoverable amount rises to ₹67 lakh. How much is reversed?
  answer: ₹12 lakh
  explanation: A reversal cannot lift the asset above the depreciated amount that it would have had without the impairment.
  wrong:
    ₹19 lakh: Going above ₹60 lakh would be a revaluation.
    ₹7 lakh: That is the part of the rise that cannot be recognised.
    Nothing: The ban on reversals applies to goodwill, not to machines.

development-cost:
  unit: intangibles
  section: internal-intangibles
  basis: Ind AS 38
  stem: In one year a project costs ₹10 lakh in research, ₹6 lakh in development before the recognition criteria are met, and ₹14 lakh after. What is capitalised?
  answer: ₹14 lakh
  explanation: Cost accumulates from the date on which the criteria are met. Earlier spending remains an expense.
  wrong:
    ₹20 lakh: Development spending before the criteria were met cannot be brought back.
    ₹30 lakh: Research is an expense, and so is the early development.
    ₹24 lakh: Research is not capitalised, even when the project succeeds.

own-brand:
  unit: intangibles
  section: internal-intangibles
  basis: Ind AS 38
  stem: A company spends ₹3 crore building its own brand, which a valuer puts at ₹10 crore. What asset does it recognise?
  answer: No asset
  explanation: Spending on an internally generated brand cannot be told apart from the cost of developing the business as a whole.
  wrong:
    A brand of ₹3 crore: Cost is recognised for a purchased brand, not a home-grown one.
    A brand of ₹10 crore: A valuation cannot bring in an item that fails recognition.
    Goodwill of ₹7 crore: Internally generated goodwill is not recognised either.

trained-staff:
  unit: intangibles
  section: internal-intangibles
  basis: Ind AS 38
  stem: A software firm spends heavily on training engineers who are free to resign. Why are their new skills not an intangible asset?
  answer: The firm lacks control over the benefits
  explanation: An asset needs control, and the firm cannot stop its staff from taking their skills elsewhere.
  wrong:
    The skills have no physical substance: That is true of every intangible asset.
    The cost of training cannot be measured: The cost is known. It is control that is missing.
    The skills will bring no benefit: They may well bring benefits, but the firm cannot secure them.

indefinite-life:
  unit: intangibles
  section: intangible-measurement
  basis: Ind AS 38
  stem: A purchased licence can be renewed every five years at trivial cost. The holder will keep renewing, and sees no limit to its cash flows. How is it accounted for?
  answer: Tested yearly for impairment, and not amortised
  explanation: With no foreseeable limit to the inflows, its useful life is indefinite.
  wrong:
    Amortised over the five years to the next renewal: Renewals at little cost are counted in the useful life.
    Amortised over a presumed useful life of ten years: That presumption belongs to AS 26.
    Kept at cost, with no amortisation or yearly testing: An indefinite life brings a yearly impairment test.

intangible-revaluation:
  unit: intangibles
  section: intangible-measurement
  basis: Ind AS 38
  stem: What does an intangible asset need before the revaluation model can be used for it?
  answer: An active market
  explanation: Fair value for this purpose must come from an active market, which is rare for intangibles.
  wrong:
    A registered valuer's report: A valuation cannot take the place of an active market.
    An indefinite life: The kind of life decides amortisation, not revaluation.
    Legal registration: Patents and trade marks are registered, but being unique they have no active market.
