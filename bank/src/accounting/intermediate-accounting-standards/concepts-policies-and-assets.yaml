standards-main-aim:
  unit: introduction
  section: standard-setting
  stem: What is the main aim of accounting standards?
  answer: To make financial statements comparable
  explanation: They narrow the choice of treatments, and set rules for recognition, measurement and disclosure.
  wrong:
    To reduce the tax that businesses pay: Tax is fixed by tax law.
    To guarantee the absence of fraud: No standard can guarantee that.
    To widen the choice of treatments: They narrow it.
standards-board:
  unit: introduction
  section: standard-setting
  stem: Which body drafts India's Accounting Standards?
  answer: ICAI's Accounting Standards Board
  explanation: The Institute of Chartered Accountants of India set up this board in 1977.
  wrong:
    ICMAI's Cost Accounting Standards Board: That drafts the Cost Accounting Standards.
    The Central Board of Direct Taxes: That administers income tax.
    The Reserve Bank of India: That regulates banks.
who-prescribes-standards:
  unit: introduction
  section: standard-setting
  source: companies 133
  stem: Who prescribes accounting standards for companies under the Companies Act, 2013?
  answer: The Central Government
  explanation: It prescribes them on ICAI's recommendation, in consultation with the National Financial Reporting Authority.
  wrong:
    The Registrar of Companies: The Registrar receives filings.
    The stock exchanges: They set conditions for listing.
    The State Governments: Section 133 gives them no such power.
law-prevails-over-standard:
  unit: introduction
  section: standard-setting
  basis: Preface to the Accounting Standards
  stem: An Accounting Standard issued by ICAI conflicts with a statute. Which prevails?
  answer: The statute
  explanation: Standards are framed within the law, and cannot override it.
  wrong:
    The standard: A professional standard does not override a law.
    The later of the two: Their dates do not matter.
    The auditor's view: An auditor has no power to choose.
ind-as-converged-with:
  unit: introduction
  section: ind-as
  stem: With which standards are the Indian Accounting Standards (Ind AS) converged?
  answer: IFRS
  explanation: Ind AS follow the International Financial Reporting Standards, with some changes for Indian conditions.
  wrong:
    US GAAP: Those are the rules of the United States.
    ICDS: Those are standards for computing taxable income.
    CAS: Those are the Cost Accounting Standards.
carve-out-meaning:
  unit: introduction
  section: ind-as
  stem: What is a carve-out in Ind AS?
  answer: A departure from the international standard
  explanation: It changes an IFRS requirement to suit Indian law or conditions.
  wrong:
    A standard that has been wholly withdrawn: Withdrawal is a different matter.
    A draft issued for public comment: That is an exposure draft.
    A division reported separately: That is a segment.
fundamental-assumptions:
  unit: as-1
  section: assumptions
  basis: AS 1
  stem: Which is not a fundamental accounting assumption under AS 1?
  answer: Prudence
  explanation: The three assumptions are going concern, consistency and accrual. Prudence guides the choice of policies.
  wrong:
    Going concern: That is one of the three.
    Consistency: That is one of the three assumptions.
    Accrual: That is assumed along with going concern and consistency.
assumption-disclosure:
  unit: as-1
  section: assumptions
  basis: AS 1
  stem: When does AS 1 require a disclosure about the fundamental accounting assumptions?
  answer: When one of them is not followed
  explanation: Readers assume that they are followed unless told otherwise.
  wrong:
    When all of them are followed: No disclosure is needed then.
    When the enterprise makes a loss: A loss does not by itself displace them.
    When a new auditor is appointed: The auditor has no bearing on it.
policy-selection-considerations:
  unit: as-1
  section: policies
  basis: AS 1
  stem: Which of these governs the selection of accounting policies under AS 1?
  answer: All of these
  explanation: The three major considerations serve the primary aim of a true and fair view.
  wrong:
    Prudence: That is one of three major considerations.
    Substance over form: That is a consideration, along with the others.
    Materiality: That counts, but it is not the sole consideration.
policy-or-estimate:
  unit: as-1
  section: policies
  basis: AS 1
  stem: Which of these is an accounting policy, and not an estimate?
  answer: Costing stock by first in, first out
  explanation: A policy is a principle, or a method of applying it.
  wrong:
    Expecting a van to last six years: A useful life is an estimate.
    Judging that 4% of debts will go bad: That is an estimate of a loss.
    Putting a machine's scrap value at ₹5,000: A residual value is an estimate.
policies-in-one-place:
  unit: as-1
  section: policies
  basis: AS 1
  stem: Where does AS 1 say that significant accounting policies should normally be disclosed?
  answer: In one place, within the financial statements
  explanation: They form part of the statements, and are easier to use when kept together.
  wrong:
    In the chairman's speech to the members: That is not a part of the financial statements.
    In the report of the statutory auditor: The enterprise, not its auditor, makes the disclosure.
    In a register kept at the head office: Readers of the statements would not see it.
policy-change-unquantified:
  unit: as-1
  section: policies
  basis: AS 1
  stem: A change of accounting policy has a material effect this year, but the amount cannot be found. What does AS 1 require?
  answer: Disclose the change, and say that the amount is unknown
  explanation: The amount is given so far as it can be ascertained. Otherwise that fact is stated.
  wrong:
    Put off the change until the amount can be worked out: AS 1 does not bar the change.
    Make the change, and leave the disclosure until next year: It is disclosed in the year in which it is made.
    Make the change without any disclosure: A material change must be disclosed.
disclosure-no-remedy:
  unit: as-1
  section: policies
  basis: AS 1
  stem: A firm capitalises routine repairs, and explains this fully in a note. What is the position under AS 1?
  answer: The treatment is still wrong
  explanation: Disclosure cannot remedy a wrong or inappropriate treatment.
  wrong:
    The note makes it acceptable: A note explains a treatment, but cannot correct it.
    It is right if done every year: Consistency does not justify an error.
    It is right if the owners agree: Owners cannot make a wrong treatment right.
ppe-definition:
  unit: as-10
  section: ppe-scope
  basis: AS 10
  stem: Which of these is property, plant and equipment for a car dealer?
  answer: Its own breakdown van
  explanation: It is tangible, held for use in the business, and expected to serve for over twelve months.
  wrong:
    A new car displayed for sale: That is inventory.
    A licence for its billing software: That is an intangible asset.
    None of these: The van is held for use, and so qualifies.
bearer-plant:
  unit: as-10
  section: ppe-scope
  basis: AS 10
  stem: Which of these falls within AS 10?
  answer: Mature tea bushes
  explanation: They are bearer plants, which yield produce for many years and are not themselves sold as produce.
  wrong:
    Trees grown for timber: They are themselves harvested, so they are not bearer plants.
    A standing crop of wheat: An annual crop is not a bearer plant.
    Cattle in a dairy herd: Living animals are outside AS 10.
ppe-cost-exclusion:
  unit: as-10
  section: ppe-cost
  basis: AS 10
  stem: Which cost is not included in the cost of a new plant?
  answer: The inauguration ceremony
  explanation: It is not needed to bring the plant to its working location and condition.
  wrong:
    Preparing the site: That is directly attributable to the plant.
    Testing that it works properly: Testing is a directly attributable cost.
    The installing engineer's fees: Professional fees of this kind are included.
dismantling-estimate:
  unit: as-10
  section: ppe-cost
  basis: AS 10
  stem: Installing a rig obliges a firm to dismantle it after ten years. How is the estimated cost of that treated?
  answer: Added to the cost of the rig
  explanation: The initial estimate of dismantling and restoration is an element of cost, and is depreciated with it.
  wrong:
    Charged to profit when paid: The obligation arises on installation, not on payment.
    Charged to profit on installation: It is spread over the rig's life through depreciation.
    Shown as a contingent liability: The obligation is present, not merely possible.
exchange-of-assets:
  unit: as-10
  section: ppe-cost
  basis: AS 10
  stem: A machine is acquired for another asset, in an exchange that lacks commercial substance. How is its cost measured?
  answer: At the carrying amount of the asset given up
  explanation: Fair value is used only when the exchange has commercial substance and can be measured reliably.
  wrong:
    At the fair value of the asset given up: That applies when the exchange has commercial substance.
    At the list price of the machine received: A list price is not the measure in an exchange.
    At nil, since no cash has been paid: An asset was given up, so there is a cost.
replaced-part:
  unit: as-10
  section: ppe-cost
  basis: AS 10
  stem: The lining of a furnace is replaced, and the new lining is capitalised. What happens to the old lining's carrying amount?
  answer: It is derecognised
  explanation: A part that has been replaced is taken out of the books.
  wrong:
    It goes on being depreciated: The old lining no longer exists.
    It is added to the new lining: That would count two linings.
    It is moved to goodwill: It has nothing to do with goodwill.
depreciation-starts:
  unit: as-10
  section: ppe-depreciation
  basis: AS 10
  stem: When does depreciation of an asset begin under AS 10?
  answer: When it is available for use
  explanation: It begins once the asset is in the place and condition needed to operate as intended.
  wrong:
    When it is ordered: The firm has no asset yet.
    When it has been fully paid for: The timing of payment is irrelevant.
    When it first earns a profit: Depreciation does not depend on profit.
method-change-is-estimate:
  unit: as-10
  section: ppe-depreciation
  basis: AS 10
  stem: How does AS 10 treat a change in the method of depreciation?
  answer: As a change of estimate, applied prospectively
  explanation: The new method applies to the carrying amount from then on.
  wrong:
    As a change of policy, applied retrospectively: That was the rule under the withdrawn AS 6.
    As a prior period error: The old method was not a mistake.
    As an extraordinary item: It is part of ordinary activities.
component-depreciation:
  unit: as-10
  section: ppe-depreciation
  basis: AS 10
  stem: An aircraft's engines are costly, and wear out sooner than its body. What does AS 10 require?
  answer: Depreciating the engines separately
  explanation: Each part with a significant cost is depreciated over its own useful life.
  wrong:
    Using the body's life for the whole aircraft: That would under-depreciate the engines.
    Using the engines' life for the whole aircraft: That would over-depreciate the body.
    Writing off the engines when bought: They serve for years, so they are capitalised.
first-upward-revaluation:
  unit: as-10
  section: ppe-revaluation
  basis: AS 10
  stem: Land that has always been carried at cost is revalued upwards. Where is the increase credited?
  answer: Revaluation surplus
  explanation: The gain is unrealised, and goes directly to owners' interests.
  wrong:
    Profit and loss: An increase goes there only to reverse an earlier decrease charged there.
    General reserve: That holds realised profits.
    Deferred income: That is used for grants, not for revaluations.
revalue-whole-class:
  unit: as-10
  section: ppe-revaluation
  basis: AS 10
  stem: A firm revalues one of its office buildings. What else must it revalue?
  answer: The other assets of that class
  explanation: The whole class is revalued, so that a firm cannot pick only the assets that have risen.
  wrong:
    Every fixed asset that it owns: Other classes may stay at cost.
    The assets bought in the same year: The date of purchase is irrelevant.
    Nothing else: Selective revaluation is not allowed.
retired-asset-value:
  unit: as-10
  section: ppe-revaluation
  basis: AS 10
  stem: Under AS 10, how is plant that is retired from use and held for disposal stated?
  answer: At the lower of carrying amount and net realisable value
  explanation: An expected loss is recognised at once, and an expected gain is not.
  wrong:
    At the higher of carrying amount and net realisable value: That would anticipate a gain.
    At its original cost: That ignores past depreciation.
    At its replacement cost: The plant is being sold, not replaced in use.
