start-date:
  unit: introduction
  section: nature
  basis: Commencement notifications of 2017
  stem: From which date has GST been levied in India?
  answer: 1 July 2017
  explanation: GST replaced most central and State indirect taxes from 1 July 2017.
  wrong:
    1 April 2017: That was an earlier target, which was missed.
    8 September 2016: That is when the constitutional amendment received assent.
    12 April 2017: That is when the CGST Act received assent.

destination-based:
  unit: introduction
  section: nature
  basis: Settled principle of GST
  stem: 'GST revenue on a supply between States goes to the State where the goods are:'
  answer: Consumed
  explanation: GST is a destination-based tax on consumption.
  wrong:
    Produced: That is the origin principle, which GST gave up.
    Invoiced: The place of billing does not decide who gets the tax.
    Despatched: The despatching State kept the old central sales tax.

dual-model:
  unit: introduction
  section: nature
  source: constitution 246A
  stem: 'The Centre and a State both tax the same supply at the same time. This model of GST is called:'
  answer: Dual GST
  explanation: 'India''s GST is dual: a supply within a State bears central tax and State tax on the same value.'
  wrong:
    National GST: In that model the Centre alone levies the tax.
    State GST: In that model the States alone levy the tax.
    Compound levy: That is a lump-sum method of charging a single tax.

intra-state-taxes:
  unit: introduction
  section: components
  source: cgst 9(1)
  stem: A dealer in Pune sells and delivers goods to a shop in Nagpur, in the same State. Which tax applies?
  answer: Both CGST and SGST
  explanation: An intra-State supply bears central tax and State tax, each at half the combined rate.
  wrong:
    IGST alone: Integrated tax is for inter-State supplies.
    SGST alone: The Centre taxes the same supply too.
    Both IGST and SGST: Integrated tax is never charged together with State tax.

utgst:
  unit: introduction
  section: components
  source: cgst 2(103) and 2(114)
  stem: In which of these is UTGST charged in place of SGST?
  answer: Chandigarh
  explanation: UTGST applies in Union territories that have no legislature.
  wrong:
    Delhi: It has a legislature, so it counts as a State for GST.
    Puducherry: It has a legislature and its own SGST Act.
    All of these: Union territories with legislatures levy SGST.

main-rates:
  unit: introduction
  section: components
  basis: Notification 9/2025-Central Tax (Rate)
  stem: From 22 September 2025, what are the two main rates of GST on goods?
  answer: 5% and 18%
  explanation: Most taxable goods now bear 5% or 18%, with 40% for a few luxury and harmful goods.
  wrong:
    5% and 12%: Most goods at 12% moved down to 5%.
    12% and 18%: The 12% slab ceased to be a main rate.
    18% and 28%: Most goods at 28% moved down to 18%.

gstn-role:
  unit: introduction
  section: portal
  basis: Notification of the common portal
  stem: What is the role of the Goods and Services Tax Network (GSTN)?
  answer: Running the common online portal
  explanation: GSTN provides the IT system for registration, returns and payments.
  wrong:
    Recommending the rates of tax: The GST Council does that.
    Hearing appeals against demands: Appellate authorities and the Tribunal do that.
    Notifying exemptions from the tax: The Government does that, on the Council's advice.

hsn:
  unit: introduction
  section: portal
  basis: GST rate notifications
  stem: 'Goods are classified for GST by their:'
  answer: HSN code
  explanation: The Harmonised System of Nomenclature gives each kind of goods a code, to which a rate is attached.
  wrong:
    SAC code: Service accounting codes classify services.
    GSTIN: That identifies a registered person.
    IRN: That identifies an electronic invoice.

goods-definition:
  unit: introduction
  section: goods-and-services
  source: cgst 2(52)
  stem: Which of these is "goods" under the CGST Act?
  answer: A crop agreed to be cut before supply
  explanation: Goods are movable property, including growing crops that are to be severed, but not money or securities.
  wrong:
    An equity share in a listed company: Securities are neither goods nor services.
    Currency used to settle a trade debt: Money is neither goods nor services.
    None of these: Things to be severed from land are expressly included.

money-changing-fee:
  unit: introduction
  section: goods-and-services
  source: cgst 2(102)
  stem: 'A dealer charges a separate fee for changing dollars into rupees. For GST, the activity is:'
  answer: A supply of services
  explanation: Money itself is outside GST, but converting it for a separate consideration is a service.
  wrong:
    A supply of goods: Money is not goods.
    A mere transaction in money: The fee is paid for an activity, and is taxable.
    A zero-rated supply: Nothing is exported.

taxable-event:
  unit: supply
  section: scope-of-supply
  source: cgst 7(1) and 9(1)
  stem: What is the taxable event under GST?
  answer: Supply
  explanation: One event, the supply of goods or services, replaced manufacture, sale and provision of service.
  wrong:
    Sale: Sale is just one form of supply.
    Manufacture: That was the event for excise duty.
    Removal: Removal fixes when the invoice for goods is due.

barter-is-supply:
  unit: supply
  section: scope-of-supply
  source: cgst 7(1)(a)
  stem: 'A baker gives bread to a printer in return for posters, and no money passes. For GST, this is:'
  answer: A supply by each of them
  explanation: Supply includes barter and exchange. Consideration need not be money, so each party makes a supply.
  wrong:
    A supply by the baker alone: The printer also gives something for a consideration.
    A supply by the printer alone: The baker also gives something for a consideration.
    No supply, as no money passes: Consideration can be in kind.

import-of-service:
  unit: supply
  section: scope-of-supply
  source: cgst 7(1)(b)
  stem: Which of these is a supply even when it is not in the course of business?
  answer: Import of services for a consideration
  explanation: A paid import of services is a supply whether or not it is for business.
  wrong:
    Sale of one's old household furniture: A private sale lacks the link with business.
    Free personal advice from abroad: A free import counts when it is from a related person and for business.
    Gift of jewellery to a friend: It has neither consideration nor a business purpose.

branch-transfer:
  unit: supply
  section: without-consideration
  source: cgst-schedules Schedule I, paragraph 2
  stem: 'A company sends stock, free of charge, from its Gujarat factory to its own registered depot in Bihar. This is:'
  answer: A taxable inter-State supply
  explanation: Registrations in different States are distinct persons, and business supplies between them are taxed without consideration.
  wrong:
    No supply, as no price is paid: Schedule I dispenses with consideration here.
    No supply, as the owner is the same: Each registration is treated as a separate person.
    An exempt supply: No exemption covers stock transfers.

gifts-to-employee:
  unit: supply
  section: without-consideration
  source: cgst-schedules Schedule I, paragraph 2
  stem: 'In 2025-26, an employer''s gifts to an employee are not a supply if their value in the year is within:'
  answer: ₹50,000
  explanation: Employer and employee are related persons, but gifts of up to ₹50,000 in a financial year are left out.
  wrong:
    ₹5,000: The limit is ten times as much.
    ₹25,000: The limit is twice as much.
    ₹2,50,000: That is the contract value above which GST is deducted at source.

business-asset-given-away:
  unit: supply
  section: without-consideration
  source: cgst-schedules Schedule I, paragraph 1
  stem: 'A firm permanently gives its old computers, free, to an unrelated school. This is a supply if:'
  answer: Input tax credit was taken on them
  explanation: Permanent disposal of business assets is a supply without consideration where credit was availed on them.
  wrong:
    The school is registered under GST: The recipient's status does not matter.
    They are less than five years old: Their age is not the test.
    Depreciation was claimed on them: Depreciation is an income tax matter.

works-contract:
  unit: supply
  section: schedule-two
  source: cgst-schedules Schedule II, paragraph 6
  stem: How does GST treat a works contract for a building?
  answer: As a supply of services
  explanation: Schedule II treats a works contract as a service, though materials pass under it.
  wrong:
    As a supply of goods: The materials are not taxed separately as goods.
    As a mixed supply: It is a composite supply.
    As partly goods, partly services: That split belonged to VAT and service tax.

title-passing-later:
  unit: supply
  section: schedule-two
  source: cgst-schedules Schedule II, paragraph 1
  stem: Which of these is treated as a supply of goods?
  answer: A sale in which title passes on the last instalment
  explanation: An agreement that title will pass at a future date, on full payment, is a supply of goods.
  wrong:
    A hiring of machinery with no transfer of title: A right to use goods without title is a service.
    A process carried out on another person's goods: Job work is a service.
    A temporary transfer of the right to use a trade mark: Permitting the use of intellectual property is a service.

neither-goods-nor-services:
  unit: supply
  section: schedule-three
  source: cgst-schedules Schedule III
  stem: Which of these is neither a supply of goods nor a supply of services?
  answer: An employee's work for his employer
  explanation: Schedule III puts services in the course of employment outside GST.
  wrong:
    A consultant's advice to a client: An independent professional supplies a service.
    A landlord's letting of a shop: Renting immovable property is a service.
    All of these: Independent professional work and renting are services.

completed-flat:
  unit: supply
  section: schedule-three
  source: cgst-schedules Schedule II, paragraph 5, and Schedule III
  stem: Which of these sales attracts GST?
  answer: A flat booked and partly paid for during construction
  explanation: Construction for a buyer is a service, unless the whole price is received after the completion certificate or first occupation.
  wrong:
    A flat paid for wholly after certified completion: That is the sale of a building, which is outside GST.
    A plot of bare land sold by a property dealer: The sale of land is outside GST.
    An old house sold by the family that lived in it: A completed building is outside GST.

composite-supply:
  unit: supply
  section: bundles
  source: cgst 2(30)
  stem: 'A machine is sold with packing, transport and transit insurance, as is usual in the trade. This is a:'
  answer: Composite supply
  explanation: The supplies are naturally bundled, and the machine is the principal supply.
  wrong:
    Mixed supply: That is a bundle of independent items at one price.
    Continuous supply: That is made recurrently under a contract.
    Non-taxable supply: That is one on which GST cannot be levied.

composite-rate:
  unit: supply
  section: bundles
  source: cgst 8(a)
  stem: 'A composite supply is taxed at the rate of:'
  answer: The principal supply
  explanation: The whole bundle is treated as a supply of its main element.
  wrong:
    The highest-rated item: That is the rule for a mixed supply.
    The lowest-rated item: No rule picks the lowest rate.
    Each item separately: The bundle is not split.

mixed-supply:
  unit: supply
  section: bundles
  source: cgst 2(74)
  stem: Which of these is a mixed supply?
  answer: A hamper of sweets and juices at one price
  explanation: The items are independent of each other, and are bundled for a single price.
  wrong:
    A hotel room with breakfast included: These are naturally bundled, so the supply is composite.
    A laptop sold with its own charger: The charger is ancillary, so the supply is composite.
    Soap and rice, each priced separately: Without a single price, they are separate supplies.

cgst-ceiling:
  unit: levy
  section: charge
  source: cgst 9(1)
  stem: What is the highest rate of central tax that the CGST Act, as it stood in 2025, permits?
  answer: 20%
  explanation: Central tax may be notified at up to 20%, so central and State tax together can reach 40%.
  wrong:
    40%: That is the ceiling for integrated tax.
    18%: That is a combined rate in use, not the ceiling.
    14%: That is the central half of a 28% rate.

petroleum-deferred:
  unit: levy
  section: charge
  source: cgst 9(2)
  stem: On which of these is GST deferred until a date that the GST Council recommends?
  answer: Aviation turbine fuel
  explanation: The five deferred products are crude oil, petrol, high speed diesel, natural gas and aviation turbine fuel.
  wrong:
    Liquefied petroleum gas: LPG is already within GST.
    Lubricating oil: Lubricants are already within GST.
    All of these: The deferral covers just five named products.

sez-supply-inter-state:
  unit: levy
  section: charge
  source: igst 7(5)
  stem: 'A Chennai firm supplies goods to a unit in a Special Economic Zone, also in Chennai. The supply is:'
  answer: Inter-State
  explanation: A supply to or by an SEZ unit or developer is inter-State, wherever the two parties are.
  wrong:
    Intra-State: SEZ supplies are expressly taken out of intra-State supplies.
    Non-taxable: It is within GST, though it may be zero-rated.
    An import: The supplier brings nothing into India.

imports-bear-igst:
  unit: levy
  section: charge
  source: igst 5(1) and 7(2)
  stem: Which GST is charged on goods imported into India?
  answer: IGST
  explanation: Imports are inter-State supplies. Integrated tax is collected along with customs duty.
  wrong:
    CGST: Central tax is for intra-State supplies.
    SGST: The State of the port does not tax the import.
    None of these: GST is charged on top of customs duty.

reverse-charge-meaning:
  unit: levy
  section: reverse-charge
  source: cgst 2(98)
  stem: Under reverse charge, who is liable to pay the tax to the Government?
  answer: The recipient
  explanation: For notified supplies, the liability moves from the supplier to the recipient.
  wrong:
    The supplier: That is the ordinary, forward charge.
    The transporter: Carrying goods does not make one liable for the tax on them.
    Both parties equally: The whole liability moves.

reverse-charge-service:
  unit: levy
  section: reverse-charge
  basis: Notification 13/2017-Central Tax (Rate)
  stem: Which service to a large company is taxed under reverse charge?
  answer: An advocate's legal advice
  explanation: Legal services by an advocate or a firm of advocates to a business entity are notified for reverse charge.
  wrong:
    A cost accountant's audit: The accountant charges and pays the tax.
    An architect's design: The architect pays under forward charge.
    All of these: Reverse charge covers notified services, not every profession.

ecommerce-operator-pays:
  unit: levy
  section: reverse-charge
  source: cgst 9(5)
  stem: A notified service, such as a taxi ride, is supplied through an app. Who pays the GST?
  answer: The e-commerce operator
  explanation: For notified services, the operator is liable as if it were the supplier.
  wrong:
    The driver of the vehicle: The liability is moved from the actual supplier.
    The passenger, by reverse charge: The passenger bears the tax but does not remit it.
    The payment gateway: It merely moves the money.

exempt-supply-meaning:
  unit: levy
  section: exempt-and-zero
  source: cgst 2(47)
  stem: 'Under the CGST Act, "exempt supply" covers:'
  answer: All of these
  explanation: It means nil-rated and wholly exempted supplies, and includes non-taxable supplies.
  wrong:
    Nil-rated supplies: It does, but it covers wholly exempted and non-taxable supplies too.
    Wholly exempted supplies: It does, but it covers nil-rated and non-taxable supplies too.
    Non-taxable supplies: It does, but it covers nil-rated and wholly exempted supplies too.

zero-rated:
  unit: levy
  section: exempt-and-zero
  source: igst 16(1)
  stem: Which of these is a zero-rated supply?
  answer: Export of cotton garments
  explanation: Exports, and supplies to SEZ units or developers for authorised operations, are zero-rated.
  wrong:
    Local sale of fresh milk: That is exempt, which is different.
    Local sale of liquor: That is a non-taxable supply.
    All of these: A supply that bears no tax is not for that reason zero-rated.

zero-rated-credit:
  unit: levy
  section: exempt-and-zero
  source: igst 16(2)
  stem: How does a zero-rated supply differ from an exempt supply?
  answer: Input tax credit is kept
  explanation: Zero rating frees the whole chain of tax, because credit on inputs can be used or refunded.
  wrong:
    Input tax credit is lost: That is what happens with an exempt supply.
    The buyer pays the tax: That is reverse charge.
    It needs no invoice or return: Exports are invoiced and reported like other supplies.

exempt-service:
  unit: levy
  section: exempt-and-zero
  basis: Notification 12/2017-Central Tax (Rate)
  stem: Which of these services is exempt from GST?
  answer: A hospital's treatment of an illness
  explanation: Health care by a clinical establishment or an authorised practitioner is exempt.
  wrong:
    A private coaching centre's classes: Coaching is not exempt education.
    A clinic's purely cosmetic surgery: Cosmetic surgery is taxable unless it repairs an injury or defect.
    A builder's letting of office space: Renting commercial property is taxable.

composition-limit:
  unit: levy
  section: composition
  basis: Notification 14/2019-Central Tax
  stem: 'In 2025-26, a trader in Maharashtra may opt for composition if last year''s aggregate turnover was within:'
  answer: ₹1.5 crore
  explanation: The general limit for the composition levy is ₹1.5 crore.
  wrong:
    ₹75 lakh: That is the limit in certain hill and north-eastern States.
    ₹50 lakh: That is the limit of the scheme for service providers.
    ₹5 crore: That is the limit for quarterly returns.

composition-service-providers:
  unit: levy
  section: composition
  source: cgst 10(2A)
  stem: 'In 2025-26, a salon that supplies only services may pay composition tax if last year''s turnover was within:'
  answer: ₹50 lakh
  explanation: Those who cannot use the main scheme have their own, with a limit of ₹50 lakh.
  wrong:
    ₹20 lakh: That is the threshold for registration.
    ₹75 lakh: That is the main scheme's limit in certain States.
    ₹1.5 crore: That limit is for suppliers of goods and for restaurants.

composition-restaurant-rate:
  unit: levy
  section: composition
  basis: CGST Rules, 2017, rule 7
  stem: In 2025-26, what combined rate of CGST and SGST does a restaurant pay under composition?
  answer: 5%
  explanation: A restaurant pays 2.5% central tax and 2.5% State tax on its turnover.
  wrong:
    1%: That is for manufacturers and traders.
    6%: That is for other service providers.
    2.5%: That is the central half alone.

composition-bar:
  unit: levy
  section: composition-conditions
  source: cgst 10(2)
  stem: Which activity bars a trader from the composition scheme?
  answer: Selling goods to buyers in another State
  explanation: A composition taxpayer cannot make inter-State outward supplies.
  wrong:
    Buying goods from another State: Inter-State purchases are allowed.
    Selling to registered dealers: He may, though they get no credit.
    Paying tax under reverse charge: He pays it at normal rates and stays in the scheme.

composition-no-tax-no-credit:
  unit: levy
  section: composition-conditions
  source: cgst 10(4)
  stem: Which of these may a composition taxpayer do?
  answer: None of these
  explanation: He pays tax out of his own pocket, takes no credit and issues a bill of supply.
  wrong:
    Collect GST from buyers: He is forbidden to collect tax.
    Take input tax credit: The low rate comes without credit.
    Pass on credit to buyers: His buyers get no credit.

composition-same-pan:
  unit: levy
  section: composition-conditions
  source: cgst 10(2)
  stem: 'A trader has three GST registrations under one PAN. He may opt for composition:'
  answer: For all three together, or for none
  explanation: All registered persons with the same PAN must opt together.
  wrong:
    For whichever of them he chooses: The option cannot be split.
    For the smallest of the three: Turnover is added up across the PAN.
    For those in his home State: The condition applies across India.

composition-lapse:
  unit: levy
  section: composition-conditions
  source: cgst 10(3)
  stem: 'A composition dealer''s turnover crosses the limit on 10 December. His option lapses from:'
  answer: That same day
  explanation: The option lapses on the day on which aggregate turnover exceeds the limit.
  wrong:
    The next month: There is no grace until the month's end.
    The next quarter: The quarter matters for payment, not eligibility.
    The next 1 April: He cannot finish the year in the scheme.
