sez-unauthorised-use:
  unit: meaning
  section: zero-rating
  source: igst 7(5) and 16(1)
  stem: 'In 2025-26, a firm supplies taxable services to an SEZ unit in its own State. They are not for the unit''s authorised operations. The supply is:'
  answer: Liable to IGST
  explanation: Every supply to an SEZ unit is inter-State, but it is zero-rated only if it is for authorised operations.
  wrong:
    Zero-rated: Zero rating needs the supply to be for authorised operations.
    Liable to CGST and SGST: A supply to an SEZ unit is never intra-State.
    A deemed export: Deemed exports are notified supplies of goods.

exempt-goods-exported:
  unit: meaning
  section: zero-rating
  source: igst 16(2)
  stem: A registered firm exports goods that are exempt when sold in India. What happens to the GST on their packing material?
  answer: It is allowed as input tax credit
  explanation: Credit may be taken for a zero-rated supply even though the supply is otherwise exempt.
  wrong:
    It must be wholly reversed: Reversal applies to exempt sales at home.
    Half of it is allowed: The 50% scheme is for banks.
    It is a blocked credit: Packing material is not on the blocked list.

service-to-own-branch:
  unit: meaning
  section: services
  source: igst 2(6) and 8
  stem: An Indian company does accounting for its own branch in London, and is paid in pounds. Why is this not an export of services?
  answer: They are establishments of one person
  explanation: An export needs a supplier and recipient who are not merely establishments of the same person.
  wrong:
    The work is physically carried out in India: Accounting is supplied at the recipient's location, wherever it is done.
    The payment is not made in US dollars: Any convertible foreign exchange will do.
    No shipping bill is filed for it: Services need no shipping bill.

indian-site-foreign-client:
  unit: meaning
  section: services
  source: igst 2(6) and 13(4)
  stem: A Chennai architect designs a factory to be built in Hosur for a Japanese company, which pays in yen. Which condition for an export of services fails?
  answer: Place of supply outside India
  explanation: A service on immovable property is supplied where the property is, and Hosur is in India.
  wrong:
    Recipient outside India: The client is in Japan.
    Payment in foreign exchange: Yen is convertible foreign exchange.
    None of these: The place of supply is in India, so there is no export.

lut-refund-kind:
  unit: undertaking
  section: lut
  source: igst 16(3)
  stem: A garment maker exports under a letter of undertaking. Which refund can it claim?
  answer: Unused credit on inputs and services
  explanation: Under an undertaking no IGST is paid on the export, so the refund is of the credit that builds up.
  wrong:
    IGST on the export invoice: No IGST is paid under an undertaking.
    Both the credit and the IGST: The two routes are alternatives.
    Customs duty on its inputs: That comes back as drawback, not as a GST refund.

lut-validity:
  unit: undertaking
  section: lut
  basis: Circular 8/8/2017-GST
  stem: 'An exporter furnishes a letter of undertaking on 10 July 2025 and keeps its conditions. It is valid until:'
  answer: 31 March 2026
  explanation: A letter of undertaking is valid for the financial year in which it is given.
  wrong:
    9 July 2026: It does not run for twelve months from filing.
    31 December 2025: It follows the financial year, not the calendar year.
    9 October 2025: Three months is the time to export goods after an invoice.

lut-barred:
  unit: undertaking
  section: lut
  basis: Notification 37/2017-Central Tax
  stem: Which exporter must give a bond, and cannot use a letter of undertaking?
  answer: One prosecuted for evading ₹3 crore of tax
  explanation: The facility is denied to a person prosecuted for evasion of more than ₹2.5 crore.
  wrong:
    One whose exports last year were under ₹1 crore: There is no minimum of exports.
    One who is in his first year of registration: New exporters may use an undertaking.
    One who supplies services to units in an SEZ: An undertaking covers supplies to SEZs too.

goods-not-shipped:
  unit: undertaking
  section: lut-limits
  basis: CGST Rules, 2017, rule 96A
  stem: 'Goods are invoiced for export under a letter of undertaking. Unless time is extended, tax falls due if they are not exported within:'
  answer: Three months
  explanation: The tax and interest must be paid within 15 days after three months from the invoice.
  wrong:
    Thirty days: The rule allows longer.
    Six months: Six months is the limit for goods on approval.
    Eighteen months: That is the export period under an Advance Authorisation.

proceeds-not-realised:
  unit: undertaking
  section: lut-limits
  source: igst 16(3)
  stem: 'An exporter of goods got a refund of unused credit. The buyer fails to pay within the time that foreign exchange law allows, and no write-off is approved. The exporter must:'
  answer: Repay the refund with interest
  explanation: The refund is deposited back, with interest, within 30 days after the time for realisation ends.
  wrong:
    Repay the refund without interest: Interest is expressly payable too.
    Pay customs duty on the exported goods: The default does not create a customs duty.
    Do nothing, as the goods left India: Keeping the refund depends on realising the proceeds.

deemed-export-condition:
  unit: deemed
  section: deemed
  source: cgst 147
  stem: Which is a condition for notifying a supply as a deemed export under GST?
  answer: The goods are manufactured in India
  explanation: Deemed exports are goods made in India that do not leave it, paid for in rupees or foreign exchange.
  wrong:
    The price is received in foreign exchange: Payment in rupees is allowed too.
    The goods leave India within 90 days: The goods supplied do not leave India.
    All of these: Neither foreign exchange nor shipment abroad is needed.

notified-deemed-export:
  unit: deemed
  section: deemed
  basis: Notification 48/2017-Central Tax
  stem: Which of these is a deemed export under GST?
  answer: Goods sold to an export oriented unit
  explanation: Supplies of goods to an EOU are notified as deemed exports.
  wrong:
    Goods sold to a unit in an SEZ: That is a zero-rated supply.
    Services given to an export oriented unit: Deemed exports are confined to goods.
    Goods sent to a buyer in Nepal: That is an actual export.

deemed-export-tax-first:
  unit: deemed
  section: deemed
  basis: CGST Rules, 2017, rule 89, with Notification 48/2017-Central Tax
  stem: A maker supplies a machine as a deemed export against the buyer's EPCG authorisation. How is GST handled?
  answer: It is paid, and then refunded
  explanation: Deemed exports are taxed when made, and the tax is claimed back afterwards.
  wrong:
    It is waived under an undertaking: A letter of undertaking is for zero-rated supplies.
    It is not due, as the sale is exempt: A deemed export is a taxable supply.
    It is charged at a concessional 0.1%: That rate is for supplies to merchant exporters.

supplier-claims-deemed-refund:
  unit: deemed
  section: deemed
  basis: CGST Rules, 2017, rule 89
  stem: 'A supplier wants to claim the refund on a deemed export himself. The recipient must:'
  answer: Take no credit and disclaim the refund
  explanation: The supplier may claim where the recipient does not take the credit and undertakes that the supplier may claim.
  wrong:
    Export the goods within three months: Deemed exports need not leave India.
    Pay the price in foreign exchange: The currency does not matter.
    File a matching claim of his own: Just one of the two may claim.

merchant-exporter-period:
  unit: deemed
  section: merchant
  basis: Notification 40/2017-Central Tax (Rate)
  stem: 'A mill charges a merchant exporter the concessional GST of 0.1%. To keep that rate, the goods must be exported within:'
  answer: 90 days of the mill's invoice
  explanation: The concession depends on export within 90 days from the supplier's tax invoice.
  wrong:
    30 days of the mill's invoice: The notification allows longer.
    90 days of paying the mill: Time runs from the invoice, not from payment.
    180 days of receiving the goods: The period is shorter, and runs from the invoice.
