cost-audit-meaning:
  unit: nature
  section: meaning
  stem: A professional verifies a cement maker's records of materials, power and output, and checks that its cost a tonne follows accepted costing principles. What kind of audit is this?
  answer: Cost audit
  explanation: Cost audit verifies the cost records, and checks adherence to cost accounting principles and plans.
  wrong:
    Financial audit: That gives an opinion on the financial statements as a whole.
    Management audit: That appraises how well managers plan, organise and control.
    Energy audit: That looks for ways to save energy, not at the whole product cost.

not-an-objective:
  unit: nature
  section: meaning
  stem: Which of these is not an objective of cost audit?
  answer: Reporting on the balance sheet
  explanation: That opinion belongs to the financial audit. Cost audit is concerned with the cost and margin of products and services.
  wrong:
    Verifying the cost of each product: This is its central purpose.
    Detecting errors in the cost records: This is one of its protective aims.
    Bringing waste and idle capacity to light: This is one of its constructive aims.

efficiency-aspect:
  unit: nature
  section: aspects
  stem: A cost auditor finds the records accurate, but notes that one plant uses 12% more steam a unit than its twin. Which aspect of cost audit does this show?
  answer: Efficiency
  explanation: The efficiency aspect asks whether resources yield as much as they should.
  wrong:
    Propriety: That asks whether spending was prudent and free from favour.
    Compliance: That asks whether the law and the rules were followed.
    Verification: That concerns the accuracy of the records, which is not in doubt.

two-sets-of-standards:
  unit: nature
  section: standards
  stem: A cost auditor doubts the way in which a company has measured and assigned its overheads. Against which standards does she judge the treatment?
  answer: Cost Accounting Standards
  explanation: They lay down how costs are measured, assigned, presented and disclosed.
  wrong:
    Standards on Cost Auditing: They govern how she does her own work.
    Indian Accounting Standards: They govern the financial statements.
    Secretarial Standards: They govern matters such as Board and general meetings.

genesis-year:
  unit: genesis
  section: genesis
  basis: Companies (Amendment) Act, 1965
  stem: In which year was statutory cost audit written into Indian company law?
  answer: 1965
  explanation: An amendment of that year let the government order cost records and their audit.
  wrong:
    1944: That is when the Institute was first formed, as a company.
    1959: That is when the Institute became a statutory body.
    2013: The present Act carried on a much older requirement.

old-section:
  unit: genesis
  section: genesis
  basis: Companies Act, 1956
  stem: Which section of the Companies Act, 1956 provided for the audit of cost accounts?
  answer: Section 233B
  explanation: It was the forerunner of the cost audit provisions in the present Act.
  wrong:
    Section 209(1)(d): That required cost records to be kept.
    Section 233A: That provided for a special audit.
    Section 227: That gave the powers and duties of the financial auditor.

additional-audit:
  unit: genesis
  section: legal-basis
  source: companies 148(4)
  stem: A company covered by cost audit argues that its financial auditor has already checked inventory costs and given a clean report. What is the position?
  answer: A separate cost audit is still required by law
  explanation: Cost audit is in addition to the audit of the financial statements.
  wrong:
    The Board may waive the cost audit: The Board has no such power.
    The members may waive the cost audit: No resolution can set aside the requirement.
    The cost audit may leave out inventory costs: The financial audit does not narrow its scope.

consulting-regulator:
  unit: genesis
  section: legal-basis
  source: companies 148(1)
  stem: The Central Government plans to order cost records for a class of companies regulated under a special Act. Whom must it consult first?
  answer: That Act's regulatory body
  explanation: The Companies Act, 2013 requires this consultation before the order is issued.
  wrong:
    The Institute of Cost Accountants of India: It issues the cost auditing standards, but need not be consulted on the order.
    The Comptroller and Auditor-General: That office has no part in such an order.
    The National Company Law Tribunal: The Tribunal decides cases, and does not advise on orders.

anti-dumping-use:
  unit: uses
  section: uses
  stem: Indian makers of a chemical complain of injury from unfairly cheap imports. How do their audited cost records chiefly help the government?
  answer: In working out a non-injurious price
  explanation: An anti-dumping inquiry needs the domestic industry's reliable cost of production.
  wrong:
    In finding the exporters' home prices: Those come from the foreign producers' own data.
    In measuring the volume of the imports: That comes from customs data.
    In fixing the rate of exchange: Cost records have no bearing on that.

cross-subsidy:
  unit: uses
  section: uses
  stem: A company is profitable overall, but one of its five products sells below cost. Why is a cost audit more likely than a financial audit to show this?
  answer: It examines cost and margin product by product
  explanation: Financial statements report totals, in which one product's loss can hide behind the others' profits.
  wrong:
    It checks every voucher, without sampling: Cost auditors use samples too.
    It restates the assets at market prices: Cost audit does not revalue assets.
    It covers several years in each report: Each cost audit covers one financial year.

cost-plus-customer:
  unit: uses
  section: on-whose-behalf
  stem: A buyer has agreed to pay a contractor's cost plus 12%, and sends an accountant to verify that cost. What kind of cost audit is this?
  answer: One on behalf of a customer
  explanation: Under a cost-plus contract the buyer's price depends on cost, so the contract often allows an audit.
  wrong:
    One on behalf of management: That is commissioned by the business itself, for control.
    One on behalf of a trade body: That compares members' costs, or supports an industry's case.
    One required by statute: This audit arises from a contract.

beneficiaries:
  unit: uses
  section: uses
  stem: Who can benefit from a statutory cost audit?
  answer: All of these
  explanation: Reliable cost data serve the business, its owners and the public.
  wrong:
    Managers, through control of waste: They benefit, but so do the others.
    Shareholders, through sound inventory values: They benefit, as do managers and consumers.
    Consumers, through fairer regulated prices: They benefit, along with managers and owners.
