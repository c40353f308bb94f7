overall-turnover-counts:
  unit: records
  section: who-keeps
  basis: Companies (Cost Records and Audit) Rules, 2014
  stem: In 2023-24 a large company's turnover was ₹600 crore, of which ₹10 crore came from a product notified in the cost records rules. Did it have to keep cost records for that product in 2024-25?
  answer: Yes, as its overall turnover was at least ₹35 crore
  explanation: The test for records looks at turnover from all products and services. There is no separate limit for the notified product.
  wrong:
    No, as the product's turnover was under ₹35 crore: Product turnover matters for audit, not for records.
    No, as the product was under a tenth of its sales: The rules have no such percentage test.
    Yes, as every company must keep cost records: The duty depends on notified products and on turnover.

small-enterprise:
  unit: records
  section: who-keeps
  basis: Companies (Cost Records and Audit) Rules, 2014
  stem: A company makes a notified product and had a turnover of ₹40 crore last year. It is classified as a small enterprise under the MSMED Act. What do the cost records rules require of it?
  answer: Neither cost records nor cost audit
  explanation: Micro and small enterprises are exempt from keeping cost records, and so from their audit.
  wrong:
    Cost records, but no cost audit: That would follow for a company of this size without the exemption.
    Both cost records and cost audit: It is exempt, and is below the audit limits in any case.
    A yearly compliance report instead: The 2014 rules have no such report.

regulated-sector:
  unit: records
  section: sectors
  basis: Companies (Cost Records and Audit) Rules, 2014
  stem: Which of these is a regulated sector under the cost records rules?
  answer: Fertilisers
  explanation: The regulated sectors are telecommunications, electricity, petroleum products, drugs, fertilisers, and sugar and industrial alcohol.
  wrong:
    Cement: It is listed among the non-regulated sectors.
    Tyres and tubes: They are covered, but as a non-regulated sector.
    All of these: Cement and tyres are in the non-regulated list.

foreign-company:
  unit: records
  section: sectors
  basis: Companies (Cost Records and Audit) Rules, 2014
  stem: A foreign company makes steel at its own plant in India, with a turnover of ₹900 crore last year. Do the cost records rules reach it?
  answer: Yes, as they would an Indian company
  explanation: The rules expressly include foreign companies that produce notified goods or provide notified services.
  wrong:
    Yes, if most of its owners are Indian: Ownership is not a condition.
    No, as it was incorporated outside India: Foreign companies are expressly covered.
    No, as steel is not a regulated sector: Notified non-regulated sectors are covered too.

test-year:
  unit: records
  section: who-keeps
  basis: Companies (Cost Records and Audit) Rules, 2014
  stem: Which period's turnover decides whether a company comes under the cost records rules for a year?
  answer: The immediately preceding financial year
  explanation: Last year's figure is known at the start, so records can be kept from the first day.
  wrong:
    The current financial year, as budgeted: The rules use actual turnover.
    The average of the three preceding years: A three-year average is used for CSR spending.
    The best of the five preceding years: The rules look at a single year.

regulated-audit-case:
  unit: audit
  section: audit-limits
  basis: Companies (Cost Records and Audit) Rules, 2014
  stem: A drug company with no exemption had a turnover of ₹140 crore in 2023-24, with ₹28 crore from notified drugs. What did it need for 2024-25?
  answer: Both cost records and cost audit
  explanation: In a regulated sector, audit starts at ₹50 crore overall and ₹25 crore from the notified products.
  wrong:
    Cost records, but no cost audit: The ₹35 crore product limit is for non-regulated sectors.
    Neither cost records nor cost audit: It is well over the ₹35 crore overall limit for records.
    A cost audit if a special order is made: Audit follows from the rules, with no order for each company.

non-regulated-audit-case:
  unit: audit
  section: audit-limits
  basis: Companies (Cost Records and Audit) Rules, 2014
  stem: A large company's turnover in 2023-24 was ₹400 crore. Its one notified product, cement, brought in ₹30 crore. What did it need for cement in 2024-25?
  answer: Cost records, but no cost audit
  explanation: In a non-regulated sector, audit needs ₹100 crore overall and also ₹35 crore from the notified products.
  wrong:
    Cost audit, as cement exceeds ₹25 crore: That product limit is for regulated sectors.
    Cost audit, as the total exceeds ₹100 crore: The product limit must be met as well.
    Neither records nor audit: Records depend on overall turnover, which is over ₹35 crore.

aggregate-products:
  unit: audit
  section: audit-limits
  basis: Companies (Cost Records and Audit) Rules, 2014
  stem: A company with no exemption had a turnover of ₹300 crore in 2023-24. Two notified non-regulated products brought in ₹22 crore and ₹18 crore. Which were subject to cost audit for 2024-25?
  answer: Both of them, as together they reach ₹35 crore
  explanation: The product limit applies to the aggregate turnover of the products for which records are required.
  wrong:
    Neither, as each is under ₹35 crore: The products are added together.
    The larger, as it is the main product: Once the limits are met, every notified product is audited.
    Neither, as they are under half of its sales: Their share of sales is irrelevant.

export-exemption:
  unit: audit
  section: exemptions
  basis: Companies (Cost Records and Audit) Rules, 2014
  stem: A steel company is over every turnover limit for cost audit. Its exports, paid for in foreign exchange, are 80% of its tonnage and 70% of its total revenue. Do they exempt it from the audit?
  answer: No, as they do not exceed 75% of revenue
  explanation: The exemption needs export revenue in foreign exchange of more than 75% of total revenue.
  wrong:
    Yes, as they exceed 75% of its tonnage: The test looks at revenue, not quantity.
    Yes, as they exceed 50% of its revenue: A majority is not enough. The limit is 75%.
    No, as exports are no ground of exemption: They are one, but this company's share is too low.

sez-exemption:
  unit: audit
  section: exemptions
  basis: Companies (Cost Records and Audit) Rules, 2014
  stem: A large steel company operates wholly from a special economic zone, and exports 55% of its output. It is over every turnover limit. What do the cost rules require?
  answer: Cost records without a cost audit
  explanation: Operating from a special economic zone exempts a company from cost audit, but not from keeping records.
  wrong:
    A cost audit, as its exports are too low: The zone is a separate ground of exemption from the export test.
    A cost audit of its domestic sales: The exemption is not split by market.
    Neither cost records nor an audit: The exemption does not extend to records.

captive-power:
  unit: audit
  section: exemptions
  basis: Companies (Cost Records and Audit) Rules, 2014
  stem: A large company's one notified activity is generating electricity in a captive plant, wholly for its own use. Is that activity subject to cost audit?
  answer: No, captive generation is exempt
  explanation: The rules exempt from audit the generation of electricity for captive consumption through a captive generating plant.
  wrong:
    No, electricity is not a notified sector: Electricity is one of the regulated sectors.
    Yes, at the limits for regulated sectors: Those limits apply to power that is generated for sale.
    Yes, at the non-regulated limits: Captive power is exempt, not moved to the other list.

records-form:
  unit: contents
  section: forms
  basis: Companies (Cost Records and Audit) Rules, 2014
  stem: Which form sets out the particulars that a company's cost records must contain?
  answer: CRA-1
  explanation: It gives the principles for each element of cost. It is followed, not filed.
  wrong:
    CRA-2: That is the notice of the cost auditor's appointment.
    CRA-3: That is the cost audit report.
    CRA-4: That is used to file the report.

regular-records:
  unit: contents
  section: keeping
  basis: Companies (Cost Records and Audit) Rules, 2014
  stem: A company keeps no cost data during the year, and estimates its product costs from the annual accounts afterwards. Does this meet the cost records rules?
  answer: No, the records must be kept on a regular basis
  explanation: They must allow cost, sales and margin for each product to be worked out for periods within the year, and so help in control.
  wrong:
    No, the records must be filed every quarter: Cost records are kept by the company, not filed.
    Yes, if the totals agree with the accounts: Agreement of totals does not make estimates into records.
    Yes, if its cost auditor accepts the estimates: An auditor cannot waive the rules.

records-retention:
  unit: contents
  section: keeping
  source: companies 2(13) and 128(5)
  stem: For at least how many preceding financial years must cost records be kept in good order?
  answer: Eight
  explanation: Cost records are part of the books of account, and are kept for the same period.
  wrong:
    Five: That is the period for transaction records under the money-laundering law.
    Seven: That is how long a financial auditor keeps working papers.
    Three: That is too short for any books of account.

abnormal-cost:
  unit: contents
  section: principles
  basis: Companies (Cost Records and Audit) Rules, 2014
  stem: A flood spoils materials worth ₹14 lakh in a company's store. How is the loss dealt with in its statutory cost records?
  answer: Kept out of product cost, and shown in the reconciliation
  explanation: Abnormal losses form no part of cost. They explain a difference between costing and financial profit.
  wrong:
    Added to the issue price of the materials that remain: That is how a normal loss is absorbed.
    Included in the production overheads of the year: That would still load it on to products.
    Deferred, and spread over the next five years' output: An abnormal loss is not carried forward as cost.

related-party-records:
  unit: contents
  section: principles
  basis: Companies (Cost Records and Audit) Rules, 2014
  stem: A company sells a notified product to its subsidiary. Besides the transfer price, what must its cost records show for comparison?
  answer: The normal price
  explanation: This is the price for comparable goods between unrelated parties, in the ordinary course of trade.
  wrong:
    The maximum retail price: That is a ceiling for consumers, not an arm's length benchmark.
    The budgeted price: A budget is the company's own target.
    Last year's price: That too may have been affected by the relationship.

appointment-notice-date:
  unit: procedure
  section: appointment-notice
  basis: Companies (Cost Records and Audit) Rules, 2014
  stem: A Board appoints the cost auditor on 10 May, for the year that began on 1 April. By when must the Central Government be notified?
  answer: 9 June
  explanation: The limit is 30 days from the Board meeting or 180 days from the start of the year, whichever is earlier.
  wrong:
    25 May: Fifteen days is the limit for a financial auditor's appointment.
    27 September: The 180-day limit applies when it is the earlier date.
    9 July: The rules allow 30 days, not 60.

appointment-form:
  unit: procedure
  section: forms
  basis: Companies (Cost Records and Audit) Rules, 2014
  stem: In which form is the Central Government told of a cost auditor's appointment?
  answer: CRA-2
  explanation: The company files it electronically, for a yearly appointment or on filling a casual vacancy.
  wrong:
    ADT-1: That is for the financial auditor's appointment.
    CRA-4: That carries the cost audit report.
    AOC-4: That carries the financial statements.

report-deadline:
  unit: procedure
  section: report-dates
  basis: Companies (Cost Records and Audit) Rules, 2014
  stem: A company's year ended on 31 March. Within what time must its cost auditor forward the signed report to the Board?
  answer: 180 days from the year end
  explanation: The company then has 30 days from receiving it to file it with the Central Government.
  wrong:
    90 days from the year end: The rules allow twice as long.
    30 days from the annual general meeting: That is the limit for filing the financial statements.
    180 days from the appointment: The period runs from the close of the year.

approving-statements:
  unit: procedure
  section: report-dates
  basis: Companies (Cost Records and Audit) Rules, 2014
  stem: A company's cost statements are ready to go to the cost auditor for the report. Who must approve them first?
  answer: The Board of Directors
  explanation: The Board approves them, and a director whom it authorises signs them on its behalf.
  wrong:
    The members in general meeting: Members ratify the auditor's fee, but do not approve the statements.
    The financial auditor: The financial auditor has no part in them.
    The Registrar: Nothing is filed until the audit is complete.

company-default:
  unit: procedure
  section: default
  source: companies 148(8) and 147(1)
  stem: In 2024-25 a company failed to have its cost records audited as required. To what fine was the company itself liable?
  answer: ₹25,000 to ₹5 lakh
  explanation: A company's default under section 148 is punished in the manner set out in section 147(1).
  wrong:
    ₹10,000 to ₹1 lakh: That is the fine for each officer in default.
    ₹50,000 to ₹25 lakh: That range is for an auditor who acts with intent to deceive.
    ₹1,000 for each day: The fine does not run by the day.
