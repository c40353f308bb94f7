when-rules-apply:
  unit: scope
  section: scope
  basis: Concessional import (IGCR) Rules of 2017 and 2022
  stem: 'A maker imports parts at a reduced rate under a notification. He must follow the concessional import (IGCR) rules if:'
  answer: The notification makes them a condition
  explanation: The rules apply where an exemption notification provides for their observance.
  wrong:
    The duty saved exceeds ₹1 crore: There is no threshold of value.
    The parts come from a related supplier: Relationship is a matter for valuation.
    He means to export the finished goods: The rules turn on end use, not on export.

uses-covered:
  unit: scope
  section: scope
  basis: Concessional import (IGCR) Rules of 2017 and 2022
  stem: For which use of imported goods can the concessional import (IGCR) procedure be followed?
  answer: Both manufacture and output services
  explanation: The rules cover goods used to make a commodity or to provide an output service.
  wrong:
    Manufacture, but not output services: Providers of services are covered too.
    Output services, but not manufacture: Manufacture is the main case.
    Neither manufacture nor output services: These are the very uses that the rules cover.

conditional-exemption-lapses:
  unit: scope
  section: scope
  source: customs 25(4A)
  stem: 'An ordinary customs exemption, conditional on end use, is granted on 1 July 2023. It names no end date and is never varied. It is valid up to:'
  answer: 31 March 2026
  explanation: A conditional exemption runs to the 31 March that falls immediately after two years from its grant.
  wrong:
    30 June 2025: It continues past the two years, to the next 31 March.
    31 March 2025: Two years had not yet passed by then.
    31 March 2024: It does not lapse with the year of its grant.

bond-given-where:
  unit: scope
  section: before
  basis: Concessional import (IGCR) Rules of 2017 and 2022
  stem: 'A firm with its head office in Delhi will import through Chennai, at a concessional rate, for its factory in Mysuru. Its bond goes to the customs officer for:'
  answer: Mysuru
  explanation: The bond is given to the officer with jurisdiction over the premises where the goods will be used.
  wrong:
    Chennai: The port's officer just allows the concession on the bill of entry.
    Delhi: The head office does not decide jurisdiction.
    Both Chennai and Delhi: Neither has jurisdiction over the factory.

what-bond-secures:
  unit: scope
  section: before
  basis: Concessional import (IGCR) Rules of 2017 and 2022
  stem: What does an importer undertake in the continuity bond for concessional imports?
  answer: To pay the duty forgone, with interest, on default
  explanation: The bond secures the difference between the full and the concessional duty, with interest.
  wrong:
    To export goods worth six times the duty saved: That is the obligation under the EPCG scheme.
    To earn more foreign exchange than he spends: That is required of export oriented and SEZ units.
    To keep the goods under a customs officer's lock: That is a feature of a special warehouse.

no-factory-of-its-own:
  unit: use
  section: job-work
  basis: Concessional import (IGCR) Rules of 2017 and 2022
  stem: 'In 2025, an importer of electronic parts at a concessional rate wants all the manufacture done by declared job workers. This is:'
  answer: Allowed under the rules
  explanation: Since 2021 an importer may outsource even the whole of the manufacture.
  wrong:
    Allowed for up to half the parts: The rules set no such share.
    Allowed on paying full duty: Job work does not forfeit the concession.
    Barred altogether by the rules: Job work has been expressly allowed since 2021.

job-work-exclusion:
  unit: use
  section: job-work
  basis: Concessional import (IGCR) Amendment Rules, 2021
  stem: Which goods were left out when job work was allowed for concessional imports in 2021?
  answer: Gold and precious stones
  explanation: Gold, jewellery and other precious metals and stones were excluded from job work.
  wrong:
    Parts of mobile phones: These may be sent for job work.
    Bulk drugs and chemicals: These were not excluded.
    Textile yarn and fabrics: Textiles were not excluded.

job-worker-diverts:
  unit: use
  section: job-work
  basis: Concessional import (IGCR) Rules of 2017 and 2022
  stem: A job worker sells off parts that were imported at a concessional rate and sent to him. From whom does customs recover the duty forgone?
  answer: The importer
  explanation: The importer gave the bond, and answers for the proper use of the goods.
  wrong:
    The job worker: He may be penalised, but the duty is recovered under the importer's bond.
    The buyer: The buyer gave no undertaking to customs.
    The customs broker: The broker does not answer for end use.

account-contents:
  unit: use
  section: records
  basis: Concessional import (IGCR) Rules of 2017 and 2022
  stem: What must an importer's account of goods imported at a concessional rate show?
  answer: All of these
  explanation: The account traces the goods from import through consumption, job work and re-export to closing stock.
  wrong:
    Goods consumed: True, but re-exports and stock are shown too.
    Goods re-exported: True, but consumption and stock are shown too.
    Stock left: True, but consumption and re-exports are shown too.

how-use-is-watched:
  unit: use
  section: records
  basis: Concessional import (IGCR) Rules of 2017 and 2022
  stem: How does customs ordinarily keep watch on the end use of concessional imports?
  answer: Through the importer's accounts and statements
  explanation: The scheme relies on the importer's own records and periodic statements, backed by his bond.
  wrong:
    Through an officer who is posted at the factory: There is no physical control of the factory.
    Through a permit for each issue from the stores: Issues to production need no permit.
    Through certificates from the foreign supplier: The supplier knows nothing of the use.

re-export-value:
  unit: default
  section: unused
  basis: Concessional import (IGCR) Rules of 2017 and 2022
  stem: Parts imported at a concessional rate for ₹8 lakh prove defective, and would now fetch ₹5 lakh. The duty saved was ₹1 lakh. What is the least value at which the rules allow their re-export?
  answer: ₹8 lakh
  explanation: The value for re-export may not be less than the value at the time of import.
  wrong:
    ₹5 lakh: Their present worth is not the test.
    ₹9 lakh: The duty saved is not added to the value.
    ₹7 lakh: The duty saved is not deducted from the value.

interest-runs-from:
  unit: default
  section: unused
  basis: Concessional import (IGCR) Rules of 2017 and 2022
  stem: 'A firm gives its bond in January, imports at a concessional rate in March and drops the product in May. It clears the unused goods in July. Interest runs from:'
  answer: March
  explanation: Interest on the differential duty runs from the date of import until payment.
  wrong:
    January: No duty was forgone until the goods were imported.
    May: The change of plan does not start the interest.
    July: That is when the interest stops.

used-capital-goods:
  unit: default
  section: unused
  basis: Concessional import (IGCR) Rules of 2017 and 2022
  stem: 'A machine imported at a concessional rate is used as specified for three years, and then sold in India. The differential duty is worked out on its:'
  answer: Depreciated value
  explanation: Used capital goods are cleared on their value after straight-line depreciation at the rates in the rules.
  wrong:
    Original import value: That ignores the depreciation that the rules allow.
    Actual sale price: The sale price is the base for GST, not for this duty.
    Scrap value: The rules prescribe their own scale of depreciation.
