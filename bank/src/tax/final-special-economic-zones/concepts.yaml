who-may-establish:
  unit: setting-up
  section: zone
  source: sez 3(1)
  stem: Who may establish a Special Economic Zone?
  answer: All of these
  explanation: A zone may be established, jointly or severally, by the Central Government, a State Government or any person.
  wrong:
    The Centre: True, but States and private persons may too.
    A State: True, but the Centre and private persons may too.
    A private company: True, but governments may too.

direct-proposal:
  unit: setting-up
  section: zone
  source: sez 3(3)
  stem: A company takes its proposal for an SEZ straight to the Board of Approval, which approves it. What must it then obtain?
  answer: The State Government's concurrence
  explanation: A person who applies directly to the Board must get the State's concurrence within the prescribed time.
  wrong:
    The GST Council's recommendation: The Council has no part in approving zones.
    The Approval Committee's permission: That committee approves units, not zones.
    A private bonded warehouse licence: A zone is not a customs warehouse.

least-land:
  unit: setting-up
  section: zone
  basis: SEZ Rules, 2006, rule 5, as amended in 2019
  stem: After the 2019 amendment of the SEZ Rules, how much land does a multi-sector zone need in most States?
  answer: 50 hectares
  explanation: The minimum contiguous area was brought down to 50 hectares.
  wrong:
    500 hectares: That was the minimum for a multi-product zone before the amendment.
    100 hectares: The present minimum is half of that.
    5 hectares: The general minimum is ten times as much.

trading-zone:
  unit: setting-up
  section: kinds
  source: sez 2(n)
  stem: 'A developer plans an SEZ where goods will mainly be stored, traded and shipped out again. It will be:'
  answer: A Free Trade and Warehousing Zone
  explanation: That is an SEZ in which mainly trading, warehousing and related activities are carried on.
  wrong:
    An International Financial Services Centre: That is a centre for financial services.
    An Electronics Hardware Technology Park: That is a scheme for manufacturers under the trade policy.
    A Domestic Tariff Area: That is the part of India outside the zones.

staff-housing:
  unit: setting-up
  section: kinds
  source: sez 6
  stem: 'A developer wants to build staff housing and a school inside its SEZ. They belong in:'
  answer: The non-processing area
  explanation: Activities other than manufacture, services by units, trading and warehousing go in the non-processing area.
  wrong:
    The processing area: That is for units that make goods or provide services.
    The warehousing area: That is kept for trading and warehousing.
    The Domestic Tariff Area: That lies outside the zone.

committee-chair:
  unit: units
  section: approval
  source: sez 13(2)
  stem: Who chairs the Approval Committee of a Special Economic Zone?
  answer: The Development Commissioner
  explanation: He is its chairperson by virtue of his office.
  wrong:
    The Commissioner of Customs: Revenue officers sit as members.
    The developer's nominee: He attends as a special invitee.
    The State's Chief Secretary: The State just nominates two members.

unit-proposal-rejected:
  unit: units
  section: approval
  source: sez 15(4)
  stem: The Approval Committee rejects a company's proposal for a unit in an SEZ. To whom may it appeal?
  answer: The Board of Approval
  explanation: An appeal from the Approval Committee lies to the Board.
  wrong:
    The Development Commissioner: He chairs the committee that rejected it.
    The State Government: The State hears no such appeals.
    The customs Tribunal: That hears appeals on duty.

approval-cancelled:
  unit: units
  section: approval
  source: sez 16(3)
  stem: An SEZ unit's letter of approval is cancelled for persistent breaches. On which of these does it keep the duty concessions already taken?
  answer: Inputs in goods already exported
  explanation: It must pay back the benefits on capital goods, finished stock and unused raw materials, but not on past exports.
  wrong:
    Machinery still installed in the unit: Benefits on capital goods must be paid back.
    Finished goods still lying in stock: Benefits on finished stock must be paid back.
    Raw materials that are not yet used: Benefits on unused materials must be paid back.

one-bad-year:
  unit: units
  section: nfe
  basis: SEZ Rules, 2006, rule 53
  stem: 'An SEZ unit''s net foreign exchange is −₹3 crore in its first year, and +₹1 crore in each of the next four. It has:'
  answer: Met its obligation, as the total is positive
  explanation: Net foreign exchange is judged cumulatively over five years, and here comes to ₹1 crore.
  wrong:
    Met its obligation, as most years are good: It is the total that counts, not the number of good years.
    Failed, as one of the years is negative: Single years are not judged alone.
    Failed, as the total is under ₹5 crore: Any positive total is enough.

outside-customs-territory:
  unit: tax
  section: duties
  source: sez 53(1)
  stem: 'For its authorised operations, a Special Economic Zone is deemed to be:'
  answer: Outside India's customs territory
  explanation: The Act deems the zone to be a territory outside the customs territory of India for those operations.
  wrong:
    Outside the reach of Indian law: Indian law applies in the zone.
    A Union territory of its own: It remains part of its State.
    A public bonded warehouse: A zone is not governed by the warehousing chapter.

supply-into-zone:
  unit: tax
  section: duties
  source: sez 2(m)
  stem: 'A Pune factory sells components to a unit in an SEZ in Gujarat. Under the SEZ Act, the sale is:'
  answer: An export
  explanation: Supplying goods from the Domestic Tariff Area to a unit or developer is within the Act's meaning of export.
  wrong:
    An import: A unit imports when it gets goods from abroad or from another unit.
    A domestic clearance: That is a removal from the zone into the rest of India.
    Coastal trade: That is carriage by sea between Indian ports.

sale-into-india:
  unit: tax
  section: duties
  source: sez 30
  stem: 'An SEZ unit sells tiles to a buyer in Jaipur. Such tiles, if imported, would bear basic duty and anti-dumping duty. Under the SEZ Act, the removal bears:'
  answer: Both basic and anti-dumping duty
  explanation: Goods removed to the Domestic Tariff Area bear the customs duties leviable on such goods when imported.
  wrong:
    Basic duty, but no anti-dumping duty: The Act expressly includes anti-dumping duty where it applies.
    Just the duty saved on the inputs: That is the rule for manufacture in bond.
    Neither basic nor anti-dumping duty: The zone is treated as outside the customs territory.

removal-date-rate:
  unit: tax
  section: duties
  source: sez 30
  stem: An SEZ unit imports parts in April, makes pumps in May, takes an Indian buyer's order in June and removes the pumps to him in July. Which month's rate of duty applies?
  answer: July
  explanation: The rate is that in force on the date of removal to the Domestic Tariff Area.
  wrong:
    April: The import of the parts was free of duty.
    May: Manufacture does not fix the rate.
    June: The order does not fix the rate.

separate-registration:
  unit: tax
  section: duties
  source: cgst 25(1)
  stem: 'A company registered under GST for its Chennai factory opens a unit in an SEZ in the same State. For the unit, it must:'
  answer: Apply for a separate registration
  explanation: An SEZ unit must be registered apart from places of business outside the zone in the same State.
  wrong:
    Add a place to its registration: The unit cannot share the factory's registration.
    Register as a non-resident: The company has a fixed place of business in India.
    Stay outside GST altogether: SEZ units are within GST.
