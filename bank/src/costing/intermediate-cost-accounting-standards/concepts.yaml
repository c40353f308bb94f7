issuing-body:
  unit: framework
  section: purpose
  basis: Preface to the Cost Accounting Standards
  stem: Which body issues the Cost Accounting Standards in India?
  answer: The Institute of Cost Accountants of India
  explanation: Its Cost Accounting Standards Board frames them, and its Council issues them.
  wrong:
    The Institute of Chartered Accountants of India: It frames the standards for financial statements and their audit.
    The National Financial Reporting Authority: It oversees financial reporting and auditors.
    The Securities and Exchange Board of India: It regulates the securities market.

purpose-of-standards:
  unit: framework
  section: purpose
  basis: Preface to the Cost Accounting Standards
  stem: What is the main aim of the Cost Accounting Standards?
  answer: Uniform and consistent measurement of cost
  explanation: They settle how costs are classified, measured, assigned and shown, so that cost statements can be compared.
  wrong:
    Fixing the selling prices of products: They guide the finding of cost and set no prices.
    Setting targets for variance analysis: Those targets are standard costs, a different idea.
    Computing the taxable income of a firm: Tax law governs that.

common-exclusions:
  unit: framework
  section: purpose
  basis: CAS 6, CAS 7 and CAS 10
  stem: Which of these do the Cost Accounting Standards keep out of material cost, employee cost and direct expenses?
  answer: All of these
  explanation: The standards count normal costs really incurred. Abnormal costs, penalties and imputed costs are left out.
  wrong:
    Abnormal costs: True, but penalties and imputed costs are left out too.
    Statutory penalties: True, but abnormal and imputed costs are left out too.
    Imputed costs: True, but abnormal costs and penalties are left out too.

cas-1:
  unit: framework
  section: cas-1-2
  basis: CAS 1
  stem: 'CAS 1 deals with:'
  answer: Classification of cost
  explanation: CAS 1 groups costs by nature, traceability, function, behaviour and the kind of production.
  wrong:
    Capacity determination: That is CAS 2.
    Material cost: That is CAS 6.
    Manufacturing cost: That is CAS 22.

cas-2:
  unit: framework
  section: cas-1-2
  basis: CAS 2
  stem: Which standard governs the determination of capacity?
  answer: CAS 2
  explanation: CAS 2 defines installed, normal and actual capacity, and idle capacity.
  wrong:
    CAS 3: It covers production and operation overheads.
    CAS 5: It covers the average cost of transportation.
    CAS 8: It covers the cost of utilities.

normal-capacity:
  unit: framework
  section: cas-1-2
  basis: CAS 2
  stem: 'Under CAS 2, the output achievable on average over several periods, after planned maintenance, is:'
  answer: Normal capacity
  explanation: Normal capacity averages out good and bad periods under normal conditions.
  wrong:
    Installed capacity: That is the most that the plant is built to produce.
    Licensed capacity: That is the output which an authority has permitted.
    Actual capacity: That is the output really achieved in one period.

abnormal-idle-capacity:
  unit: framework
  section: cas-1-2
  basis: CAS 2
  stem: 'Installed capacity is 50,000 units, normal capacity 44,000 and actual output 35,000. Under CAS 2, abnormal idle capacity is:'
  answer: 9,000 units
  explanation: 'Abnormal idle capacity is normal capacity less actual output: 44,000 − 35,000.'
  wrong:
    15,000 units: This is all the idle capacity, normal as well as abnormal.
    6,000 units: This gap between installed and normal capacity is normal idle capacity.
    3,000 units: Normal idle capacity has been taken off a second time.

cas-6:
  unit: elements
  section: materials
  basis: CAS 6
  stem: 'Material cost is the subject of:'
  answer: CAS 6
  explanation: CAS 6 covers the valuation of receipts and issues of material, and their assignment.
  wrong:
    CAS 7: It covers employee cost.
    CAS 9: It covers packing material alone.
    CAS 10: It covers direct expenses.

exchange-difference:
  unit: elements
  section: materials
  basis: CAS 6
  stem: 'Under CAS 6, imported material is converted into rupees at the exchange rate on the date of:'
  answer: The transaction
  explanation: Later changes in the exchange rate do not form part of material cost.
  wrong:
    The payment: A gain or loss up to payment is kept out of material cost.
    The year end: The closing rate restates the amount owed, not the material.
    The issue to production: The cost is settled before the material is issued.

cas-9:
  unit: elements
  section: materials
  basis: CAS 9
  stem: 'CAS 9 deals with:'
  answer: Packing material cost
  explanation: CAS 9 puts primary packing in the cost of production, and secondary packing in distribution overhead.
  wrong:
    Pollution control cost: That is CAS 14.
    Repairs and maintenance cost: That is CAS 12.
    Cost of service cost centre: That is CAS 13.

cas-7:
  unit: elements
  section: employees-expenses
  basis: CAS 7
  stem: 'CAS 7 deals with:'
  answer: Employee cost
  explanation: CAS 7 covers all that is paid or payable for employees' services, including benefits.
  wrong:
    Material cost: That is CAS 6.
    Cost of utilities: That is CAS 8.
    Direct expenses: That is CAS 10.

separation-costs:
  unit: elements
  section: employees-expenses
  basis: CAS 7
  stem: How does CAS 7 treat compensation paid under a voluntary retirement scheme in a continuing business?
  answer: It is amortised over the periods that benefit
  explanation: Separation costs are spread over the period that gains from the smaller workforce.
  wrong:
    It is added to the direct wages of that month: That would distort the cost of one month's output.
    It is charged back to past years' output: Past cost statements are not reopened.
    It is added to the cost of the plant: The payment creates no fixed asset.

cas-10:
  unit: elements
  section: employees-expenses
  basis: CAS 10
  stem: Which standard deals with direct expenses?
  answer: CAS 10
  explanation: CAS 10 covers traceable expenses other than direct material and direct employee cost.
  wrong:
    CAS 11: It covers administrative overheads.
    CAS 12: It covers repairs and maintenance cost.
    CAS 7: It covers employee cost.

cas-8:
  unit: elements
  section: utilities
  basis: CAS 8
  stem: Which standard covers the cost of steam, power and compressed air?
  answer: CAS 8
  explanation: These are utilities, and CAS 8 is the standard on the cost of utilities.
  wrong:
    CAS 6: It covers material cost.
    CAS 12: It covers repairs and maintenance cost.
    CAS 14: It covers pollution control cost.

cas-3:
  unit: overheads
  section: overheads
  basis: CAS 3
  stem: 'CAS 3 deals with:'
  answer: Production and operation overheads
  explanation: CAS 3 covers the collection, assignment and absorption of the indirect costs of making goods or giving services.
  wrong:
    Selling and distribution overheads: That is CAS 15.
    Administrative overheads: That is CAS 11.
    Depreciation and amortisation: That is CAS 16.

fixed-overhead-capacity:
  unit: overheads
  section: overheads
  basis: CAS 3
  stem: 'A plant is running well below its usual level. Under CAS 3, its fixed production overhead is absorbed on:'
  answer: Normal capacity
  explanation: Using normal capacity keeps the cost of abnormal idleness out of the product.
  wrong:
    Actual output: That is the basis for variable overhead.
    Installed capacity: This level is not reached even in a normal period.
    Licensed capacity: A permit says nothing about the expected level of work.

cas-11:
  unit: overheads
  section: overheads
  basis: CAS 11
  stem: 'Administrative overheads are the subject of:'
  answer: CAS 11
  explanation: CAS 11 covers the cost of the general management and administration of an entity.
  wrong:
    CAS 3: It covers production and operation overheads.
    CAS 13: It covers the cost of a service cost centre.
    CAS 15: It covers selling and distribution overheads.

cas-15:
  unit: overheads
  section: overheads
  basis: CAS 15
  stem: Which standard covers advertising, sales commission and the warehousing of finished goods?
  answer: CAS 15
  explanation: These are selling and distribution overheads, the subject of CAS 15.
  wrong:
    CAS 11: It covers administrative overheads.
    CAS 24: It covers revenue in cost statements.
    CAS 9: It covers packing material cost.

cas-12:
  unit: overheads
  section: support-costs
  basis: CAS 12
  stem: 'CAS 12 deals with:'
  answer: Repairs and maintenance cost
  explanation: CAS 12 covers the cost of keeping an asset in, or restoring it to, working condition.
  wrong:
    Cost of service cost centre: That is CAS 13.
    Administrative overheads: That is CAS 11.
    Quality control: That is CAS 21.

cas-13:
  unit: overheads
  section: support-costs
  basis: CAS 13
  stem: Which standard deals with the cost of a service cost centre?
  answer: CAS 13
  explanation: CAS 13 covers centres that mainly give support services to other parts of the entity.
  wrong:
    CAS 16: It covers depreciation and amortisation.
    CAS 18: It covers research and development costs.
    CAS 21: It covers quality control.

cas-14:
  unit: overheads
  section: support-costs
  basis: CAS 14
  stem: 'The cost of treating a factory''s effluent falls under:'
  answer: CAS 14
  explanation: Treating waste water is pollution control, the subject of CAS 14.
  wrong:
    CAS 17: It covers interest and financing charges.
    CAS 21: It covers the quality control of products.
    CAS 23: It covers the removal of overburden in mines.

cas-16:
  unit: overheads
  section: support-costs
  basis: CAS 16
  stem: 'CAS 16 deals with:'
  answer: Depreciation and amortisation
  explanation: CAS 16 covers the spreading of the cost of tangible and intangible assets over their useful lives.
  wrong:
    Interest and financing charges: That is CAS 17; it is AS 16 that covers borrowing costs.
    Research and development costs: That is CAS 18.
    Royalty and technical know-how fee: That is CAS 20.

cas-17:
  unit: special
  section: finance-research
  basis: CAS 17
  stem: 'Interest and financing charges are the subject of:'
  answer: CAS 17
  explanation: CAS 17 covers the costs of borrowing funds, which are shown separately in the cost statement.
  wrong:
    CAS 16: It covers depreciation and amortisation.
    CAS 19: It covers joint costs.
    CAS 23: It covers overburden removal; it is Ind AS 23 that covers borrowing costs.

cas-18:
  unit: special
  section: finance-research
  basis: CAS 18
  stem: 'CAS 18 deals with:'
  answer: Research and development costs
  explanation: CAS 18 covers the cost of seeking new knowledge and of applying it to products and processes.
  wrong:
    Treatment of revenue: That is CAS 24.
    Pollution control cost: That is CAS 14.
    Overburden removal cost: That is CAS 23.

cas-20:
  unit: special
  section: finance-research
  basis: CAS 20
  stem: Which standard is devoted to royalty and technical know-how fees?
  answer: CAS 20
  explanation: CAS 20 covers payments for the use of another's assets, rights or technical knowledge.
  wrong:
    CAS 17: It covers interest and financing charges.
    CAS 18: It covers the entity's research and development.
    CAS 22: It covers manufacturing cost.

cas-21:
  unit: special
  section: finance-research
  basis: CAS 21
  stem: 'CAS 21 deals with:'
  answer: Quality control
  explanation: CAS 21 covers the cost of the procedures that make sure a product meets its quality criteria.
  wrong:
    Manufacturing cost: That is CAS 22.
    Pollution control cost: That is CAS 14.
    Capacity determination: That is CAS 2.

cas-19:
  unit: special
  section: joint-mining
  basis: CAS 19
  stem: Which standard governs the sharing of costs incurred up to the split-off point?
  answer: CAS 19
  explanation: Costs up to split-off are joint costs, the subject of CAS 19.
  wrong:
    CAS 13: It covers the cost of a service cost centre.
    CAS 20: It covers royalty and technical know-how fees.
    CAS 24: It covers revenue in cost statements.

cas-23:
  unit: special
  section: joint-mining
  basis: CAS 23
  stem: CAS 23 is written for which industry?
  answer: Mining
  explanation: CAS 23 covers the cost of removing overburden, the soil and rock that lie above a mineral deposit.
  wrong:
    Banking: No standard in the series is written for banks.
    Shipping: Transport cost falls under CAS 5.
    Farming: Overburden is removed to reach minerals, not to grow crops.

cas-4:
  unit: statements
  section: production-cost
  basis: CAS 4
  stem: Which standard is used to find the cost of production of goods that a maker consumes itself?
  answer: CAS 4
  explanation: CAS 4 began as the standard on captive consumption, and was later revised for cost-based valuation under GST.
  wrong:
    CAS 2: It covers capacity determination.
    CAS 5: It covers the average cost of transportation.
    CAS 24: It covers revenue in cost statements.

cas-22:
  unit: statements
  section: production-cost
  basis: CAS 22
  stem: 'CAS 22 deals with:'
  answer: Manufacturing cost
  explanation: CAS 22 sets out how the manufacturing cost of excisable goods is found.
  wrong:
    Joint costs: That is CAS 19.
    Quality control: That is CAS 21.
    Cost of utilities: That is CAS 8.

cost-of-production-exclusion:
  unit: statements
  section: production-cost
  basis: CAS 4
  stem: Which of these is not part of the cost of production under CAS 4?
  answer: Advertising of the product
  explanation: Selling and distribution costs arise after production and are left out.
  wrong:
    Quality control cost: Testing the output is part of producing it.
    Research and development cost: The product's share of it is included.
    None of these: Advertising is a selling cost, so one of them is left out.

cas-5:
  unit: statements
  section: transport-revenue
  basis: CAS 5
  stem: 'CAS 5 deals with the average (equalised) cost of:'
  answer: Transportation
  explanation: CAS 5 covers inward and outward transport cost, and how it is averaged.
  wrong:
    Utilities: That is CAS 8.
    Packing material: That is CAS 9.
    Borrowing: Financing charges fall under CAS 17.

cas-24:
  unit: statements
  section: transport-revenue
  basis: CAS 24
  stem: 'The treatment of revenue in cost statements is the subject of:'
  answer: CAS 24
  explanation: CAS 24 covers how revenue is classified, measured and assigned, so that margins can be shown by product.
  wrong:
    CAS 9: It covers packing material; it is AS 9 that covers revenue.
    CAS 15: It covers selling and distribution overheads.
    CAS 22: It covers manufacturing cost.
