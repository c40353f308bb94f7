facilitation-agreement:
  unit: framework
  section: framework
  basis: WTO Trade Facilitation Agreement
  stem: Under which body was the Trade Facilitation Agreement, in force from 2017, concluded?
  answer: World Trade Organization
  explanation: It is a WTO agreement on speeding the movement, release and clearance of goods.
  wrong:
    World Customs Organization: That body framed the SAFE standards and the Harmonised System.
    International Monetary Fund: The Fund deals with monetary stability.
    International Chamber of Commerce: That private body publishes the Incoterms rules.

time-release-study:
  unit: framework
  section: framework
  basis: Settled customs practice
  stem: What does a Time Release Study measure?
  answer: How long cargo takes from arrival to clearance
  explanation: It finds the average release time, and shows where delays arise.
  wrong:
    How long exporters take to be paid: That is watched under foreign exchange law.
    How long goods may stay in a warehouse: That period is fixed by the Act.
    How long appeals take to be decided: The study is about cargo, not disputes.

logistics-operator-tier:
  unit: framework
  section: aeo
  basis: Circular 33/2016-Customs
  stem: A warehouse operator, which neither imports nor exports, wants to be an Authorised Economic Operator. Which certificate should it seek?
  answer: AEO-LO
  explanation: Logistics providers, custodians, brokers and warehouse operators have their own single category.
  wrong:
    AEO-T1: That is the entry tier for importers and exporters.
    AEO-T2: That is the middle tier for importers and exporters.
    AEO-T3: That is the top tier for importers and exporters.

deferred-duty-tier:
  unit: framework
  section: aeo
  basis: Circular 33/2016-Customs
  stem: An importer moves up from AEO-T1 to AEO-T2. Which benefit does the higher status bring?
  answer: Paying duty after clearance
  explanation: Deferred payment of import duty is a benefit of tiers two and three.
  wrong:
    A lower rate of basic duty: The status eases procedure, and does not change rates.
    Freedom from bills of entry: Every import must still be entered.
    Importing prohibited goods: Prohibitions apply to everyone.

safe-framework:
  unit: framework
  section: aeo
  basis: Circular 33/2016-Customs
  stem: On which international instrument is the Authorised Economic Operator programme based?
  answer: The SAFE Framework
  explanation: The World Customs Organization's SAFE Framework of Standards provides for trusted operators.
  wrong:
    The Harmonised System: That classifies goods.
    The TRIPS Agreement: That deals with intellectual property.
    The Incoterms rules: Those divide costs and risks between buyer and seller.

single-window:
  unit: digital
  section: portals
  basis: Settled customs practice
  stem: An importer of almonds needs clearance from customs, food safety and plant quarantine. Which facility lets one declaration serve all three?
  answer: SWIFT
  explanation: The single window routes one integrated declaration to every agency concerned.
  wrong:
    RMS: That system selects consignments for checking.
    RoDTEP: That scheme remits taxes on exports.
    MOOWR: That scheme is for manufacture in a warehouse.

paperless-documents:
  unit: digital
  section: portals
  basis: Settled customs practice
  stem: A broker must give customs an invoice, a packing list and a certificate of origin without any paper. Which facility is meant for this?
  answer: e-Sanchit
  explanation: Supporting documents are signed digitally and uploaded through e-Sanchit.
  wrong:
    E-way bill: That covers the movement of goods under GST.
    e-BRC: That certifies the realisation of export proceeds.
    E-scrip: That is a transferable credit of duty.

icegate:
  unit: digital
  section: portals
  basis: Notification of the common customs portal
  stem: What is ICEGATE?
  answer: The portal for customs filings and payments
  explanation: It is the common customs portal, where bills of entry and shipping bills are filed and duty is paid.
  wrong:
    The gate at a port for refrigerated containers: It is an electronic gateway, not a physical one.
    The portal that issues import authorisations: Those are issued by the Director General of Foreign Trade.
    The scanner used on baggage at international airports: It is not a piece of equipment.

faceless-assessment:
  unit: digital
  section: assessment
  basis: Circular 28/2020-Customs
  stem: 'A bill of entry for goods at Chennai is assigned by the system to an officer in Delhi, whom the importer never meets. This is:'
  answer: Faceless assessment
  explanation: Under Turant Customs, assessment is separated from the port where the goods lie.
  wrong:
    Provisional assessment: That is a temporary assessment against security.
    Post-clearance audit: That takes place after the goods are released.
    Transhipment: The goods themselves do not move to Delhi.

selection-by-risk:
  unit: digital
  section: assessment
  source: customs 17(2)
  stem: On what basis are self-assessed bills of entry primarily picked for verification?
  answer: Evaluation of risk
  explanation: The Act requires selection to rest primarily on risk evaluation through suitable criteria.
  wrong:
    The order of their filing: The time of filing does not decide it.
    The importer's request: Importers do not choose to be verified.
    A fixed quota for each port: The Act sets no quota.

earliest-bill-of-entry:
  unit: clearance
  section: early
  source: customs 46(3)
  stem: How long before a ship's expected arrival may a bill of entry be presented, at the earliest?
  answer: 30 days
  explanation: A bill of entry may be presented up to thirty days before the expected arrival.
  wrong:
    7 days: It may be filed much earlier.
    1 day: The day before arrival is the usual last date, not the first.
    90 days: The Act does not allow it so early.

direct-port-delivery:
  unit: clearance
  section: early
  basis: Settled customs practice
  stem: 'An importer takes its cleared containers straight from the terminal, without their going to a container freight station. It is using:'
  answer: Direct Port Delivery
  explanation: This facility saves the time and cost of moving imports through a freight station.
  wrong:
    Direct Port Entry: That is the matching facility for exports.
    Deferred duty payment: That concerns when duty is paid, not where goods go.
    Bonded warehousing: That stores goods before duty is paid.

customs-ruling-subjects:
  unit: clearance
  section: rulings
  source: customs 28H(2)
  stem: On which question may a customs advance ruling be sought?
  answer: All of these
  explanation: Rulings cover classification, notifications, the principles of valuation and the origin of goods.
  wrong:
    Classification: True, but origin and valuation are covered too.
    Origin: True, but classification and valuation are covered too.
    Principles of valuation: True, but classification and origin are covered too.

foreign-exporter-applies:
  unit: clearance
  section: rulings
  source: customs 28E
  stem: 'A Korean company that exports to India, with no office here, wants certainty on a new product''s classification before shipping it. It:'
  answer: May seek an advance ruling itself
  explanation: A person exporting goods to India is an eligible applicant.
  wrong:
    Must first form an Indian subsidiary: No Indian presence is required.
    Must first get an Importer-exporter Code: That is just one of the ways to qualify.
    Must ship the goods first and then appeal: A ruling is meant to come before import.

customs-ruling-time:
  unit: clearance
  section: rulings
  source: customs 28-I(6)
  stem: 'The Customs Authority for Advance Rulings receives an application on 10 January and allows it on 10 February. Its ruling is due by:'
  answer: 10 April
  explanation: The ruling must be pronounced within three months of receiving the application.
  wrong:
    10 May: Time runs from receipt, not from admission.
    10 March: The period is three months, not two.
    10 July: The period is three months, not six.
