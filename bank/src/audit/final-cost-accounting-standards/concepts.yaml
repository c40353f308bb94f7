standby-utility:
  unit: inputs
  section: utilities
  basis: CAS 8
  stem: A factory keeps a standby generator, which was not needed at all this year. How does CAS 8 treat the fixed cost of keeping it ready?
  answer: As part of the cost of the power utility
  explanation: The committed cost of a standby utility is a normal cost of securing supply.
  wrong:
    As an abnormal cost, outside product cost: Standing ready is the generator's normal function.
    As an administrative overhead of the year: It relates to the supply of power, not to general management.
    As a cost deferred until it is run: The cost belongs to the period of readiness.

utility-transfer:
  unit: inputs
  section: utilities
  basis: CAS 8
  stem: A company's boiler house pipes steam to another of the same company's units. What does CAS 8 add to the cost of generating it, for this transfer?
  answer: Distribution cost
  explanation: A utility for inter-unit transfer bears the cost of generation and of distribution.
  wrong:
    Marketing cost: That is added for sales to outside parties.
    A normal profit margin: Cost statements carry transfers at cost.
    Interest on the boiler loan: Finance costs form no part of the cost of a utility.

primary-packing:
  unit: inputs
  section: materials
  basis: CAS 9
  stem: A syrup is filled into bottles, which are then put in cartons for transport. How are the two packing costs classified?
  answer: Bottles as production cost, cartons as distribution cost
  explanation: Primary packing is needed to hold the product. Secondary packing serves to store and move it.
  wrong:
    Bottles as distribution cost, cartons as production cost: This reverses primary and secondary packing.
    Both bottles and cartons as production cost: Packing for transport is a distribution overhead.
    Both bottles and cartons as distribution cost: The syrup is not complete without its bottle.

revalued-depreciation:
  unit: other-costs
  section: depreciation
  basis: CAS 16
  stem: A machine's depreciation in the financial accounts is ₹13 lakh, of which ₹3 lakh is due to an upward revaluation. It also suffers an impairment loss of ₹2 lakh. What enters product cost?
  answer: ₹10 lakh
  explanation: Neither depreciation on a revaluation nor an impairment loss is assigned to products.
  wrong:
    ₹13 lakh: Depreciation on the amount written up is left out.
    ₹15 lakh: This includes two items that are not product costs.
    ₹12 lakh: The impairment loss is left out too.

by-product-credit:
  unit: other-costs
  section: credits
  basis: CAS 19
  stem: A process costs ₹50 lakh. Its by-product sells for ₹5 lakh, after further costs of ₹1 lakh. What joint cost is left for the main products?
  answer: ₹46 lakh
  explanation: The by-product's net realisable value of ₹4 lakh is deducted from the joint cost.
  wrong:
    ₹45 lakh: The credit is the net realisable value, not the gross sales.
    ₹50 lakh: The by-product reduces cost, and is not treated as other income.
    ₹51 lakh: The further cost is set against the by-product's own sales.

subsidy-credit:
  unit: other-costs
  section: credits
  basis: CAS 8
  stem: A State reimburses part of a mill's power bill, at a fixed sum for each unit used. How is this shown in the cost statements?
  answer: As a deduction from the cost of power
  explanation: A subsidy or grant that relates to a cost reduces that cost.
  wrong:
    As part of the revenue from the product: It arises from using power, not from a sale.
    As a credit to capital reserve: It relates to a running cost.
    As a deduction from selling overheads: It is set against the cost to which it relates.

pollution-penalty:
  unit: other-costs
  section: pollution
  basis: CAS 14
  stem: A dye works pays for running its effluent plant, for testing its discharge, and a penalty for one unlawful discharge. Which is left out of its pollution control cost?
  answer: The penalty
  explanation: Penalties and damages paid to authorities or others form no part of cost.
  wrong:
    The testing: Monitoring is a normal cost of controlling pollution.
    The running cost: Treating effluent is the main pollution control cost.
    None of these: One of the three payments is not a cost of operations.

imputed-rent:
  unit: principles
  section: gacap
  basis: GACAP
  stem: A company owns its factory, and wants to include a notional market rent for it in its statutory cost statements. What do the accepted principles say?
  answer: Leave it out, as an imputed cost
  explanation: Cost statements record costs that were incurred. Notional costs may be used for decisions, but not here.
  wrong:
    Include it in production overheads: No rent has been incurred.
    Include it if a valuer certifies the rate: A certificate does not turn it into an actual cost.
    Include it in place of depreciation: Depreciation is the actual cost of using the building.

change-of-principle:
  unit: principles
  section: gacap
  basis: GACAP
  stem: A company proposes to change its basis for apportioning overheads. Which reason justifies the change?
  answer: It presents cost more appropriately
  explanation: A change is made if the law or a standard requires it, or if it gives more appropriate cost statements.
  wrong:
    It evens out the margins of different products: Smoothing results hides the true cost.
    It raises the cost of a price-controlled product: A basis cannot be chosen for the price that it yields.
    It loads cost on the products that can best bear it: Assignment follows cause and effect or benefit received.

gacap-nature:
  unit: principles
  section: gacap
  basis: GACAP
  stem: What is the document known as GACAP?
  answer: A compilation of the costing principles accepted in India
  explanation: The Institute drew the Generally Accepted Cost Accounting Principles from the standards, the rules and settled practice.
  wrong:
    A schedule of the industries that must keep cost records: Those are listed in the cost records rules.
    A code of procedures for carrying out a cost audit: Procedures are in the Standards on Cost Auditing.
    A taxonomy for filing cost audit reports: The costing taxonomy is issued for XBRL filing.

guidance-notes:
  unit: principles
  section: guidance
  stem: What is the role of a guidance note on a Cost Accounting Standard?
  answer: To explain and illustrate its use
  explanation: Guidance notes help preparers and auditors with explanations and examples.
  wrong:
    To override it for particular industries: A guidance note cannot override its standard.
    To invite comments before it is issued: That is the role of an exposure draft.
    To lay down the penalties for breaking it: Penalties come from the law.
