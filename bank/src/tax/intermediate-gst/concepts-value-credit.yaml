time-goods-late-invoice:
  unit: time-value
  section: time-goods
  source: cgst 12(2) and 31(1)
  stem: 'Goods are removed on 5 June, delivered on 8 June, invoiced on 12 June and paid for on 30 June. Under forward charge, the time of supply is:'
  answer: 5 June
  explanation: It is the earlier of the invoice date and the last date for issuing the invoice, which is the day of removal.
  wrong:
    8 June: Delivery counts where the goods do not move.
    12 June: A late invoice does not postpone the tax.
    30 June: The tax does not wait for payment.

advance-for-goods:
  unit: time-value
  section: time-goods
  basis: Notification 66/2017-Central Tax
  stem: 'A regular taxpayer must pay GST on receiving an advance for:'
  answer: Services, but not ordinary goods
  explanation: An advance fixes the time of supply of services. Suppliers of goods pay by reference to the invoice.
  wrong:
    Ordinary goods, but not services: It is the other way round.
    Both goods and services: A notification relieves advances for goods.
    Neither goods nor services: Advances for services are still taxed on receipt.

time-services-timely-invoice:
  unit: time-value
  section: time-services
  source: cgst 13(2)
  stem: 'A service is completed on 4 May and invoiced in time on 20 May. Payment is booked on 10 June and reaches the bank on 12 June. The time of supply is:'
  answer: 20 May
  explanation: Where the invoice is issued in time, the earlier of the invoice and the payment applies.
  wrong:
    4 May: The date of service counts when the invoice is late.
    10 June: Payment came after the invoice.
    12 June: The bank credit is the latest of these events.

time-services-late-invoice:
  unit: time-value
  section: time-services
  source: cgst 13(2)
  stem: 'A repair is completed on 1 July. The invoice, due by 31 July, is issued on 20 August and paid on 5 September. The time of supply is:'
  answer: 1 July
  explanation: Where the invoice is late, the earlier of the date of service and the payment applies.
  wrong:
    31 July: The last date for the invoice is used for goods, not services.
    20 August: The invoice date counts when the invoice is in time.
    5 September: Payment came after the service.

time-reverse-goods:
  unit: time-value
  section: time-special
  source: cgst 12(3)
  stem: 'Goods under reverse charge are invoiced on 1 March, received on 12 March and paid for on 20 April. The time of supply is:'
  answer: 12 March
  explanation: It is the earliest of receipt of the goods, payment, and the day after 30 days from the invoice.
  wrong:
    1 March: The invoice date itself is not a test under reverse charge.
    1 April: The day after 30 days is later than the receipt.
    20 April: Payment is the latest of the three tests.

time-reverse-services:
  unit: time-value
  section: time-special
  source: cgst 13(3)
  stem: 'A registered supplier''s service under reverse charge stays unpaid for months. The time of supply is the day after:'
  answer: 60 days from the invoice
  explanation: It is the earlier of the payment and the day following 60 days from the supplier's invoice.
  wrong:
    30 days from the invoice: Thirty days is the period for goods.
    180 days from the invoice: That is the time to pay a supplier so as to keep credit.
    45 days from the service: That is a bank's time for issuing an invoice.

time-of-interest:
  unit: time-value
  section: time-special
  source: cgst 12(6)
  stem: A buyer is charged interest for paying late. What is the time of supply for that interest?
  answer: When the supplier receives it
  explanation: Interest, late fees and penalties for delay are taxed on receipt.
  wrong:
    When the goods were first invoiced: The interest was not known then.
    When the price fell overdue: Accrual does not trigger the tax.
    When the financial year ends: The year end plays no part.

change-in-rate:
  unit: time-value
  section: time-special
  source: cgst 14
  stem: 'A service is supplied before a change in the GST rate. The new rate applies if:'
  answer: Both invoice and payment come after the change
  explanation: The rate follows the side of the change on which two of the three events fall.
  wrong:
    The invoice comes after, but payment came before: Supply and payment both came before, so the old rate applies.
    Payment comes after, but the invoice came before: Supply and invoice both came before, so the old rate applies.
    The return for the month is filed after the change: The date of the return is irrelevant.

transaction-value-conditions:
  unit: time-value
  section: value
  source: cgst 15(1)
  stem: 'The price charged is accepted as the value of a supply when:'
  answer: The parties are unrelated and price is the sole consideration
  explanation: If either condition fails, the value is found under the valuation rules.
  wrong:
    The parties are registered and the price is paid by bank: Neither registration nor the mode of payment is a condition.
    The price is at least the supplier's cost plus ten per cent: Cost plus 10% is a fallback method in the rules.
    The price equals the maximum retail price on the pack: GST is not ordinarily based on the retail price.

value-excludes-gst:
  unit: time-value
  section: value
  source: cgst 15(2)
  stem: Which amount on a supplier's invoice is not part of the value of supply?
  answer: CGST and SGST
  explanation: Value includes other taxes and incidental charges, but not GST itself.
  wrong:
    Packing charges: Incidental expenses are included.
    A municipal levy: Taxes under other laws are included.
    Commission: Commission charged to the buyer is included.

subsidy-in-value:
  unit: time-value
  section: value
  source: cgst 15(2)(e)
  stem: Which subsidy is added to the value of a supply?
  answer: A price-linked subsidy from a private trust
  explanation: Subsidies directly linked to the price are included, unless the Central or a State Government gives them.
  wrong:
    A price-linked subsidy from a State Government: State Government subsidies are excluded.
    A price-linked subsidy from the Central Government: Central Government subsidies are excluded.
    A general grant from a private trust: It is not directly linked to the price.

related-persons:
  unit: time-value
  section: value
  source: cgst 15
  stem: Which of these are deemed to be related persons under GST?
  answer: An employer and his employee
  explanation: The list also covers partners, members of a family, a sole agent and persons under common control.
  wrong:
    A banker and its borrower: Lending alone creates no such relation.
    A seller and his main buyer: The volume of trade is not a test.
    All of these: Ordinary commercial dealings do not make persons related.

credit-conditions:
  unit: credit
  section: credit-conditions
  source: cgst 16(2)
  stem: Which of these is a condition for taking input tax credit?
  answer: All of these
  explanation: The buyer needs a tax invoice that the supplier has reported, receipt of the supply, payment of the tax to the Government, and his own return.
  wrong:
    Holding a tax invoice: It is, but so are receipt and the return.
    Receiving the supply: It is, but so are the invoice and the return.
    Filing the return: It is, but so are the invoice and receipt.

goods-in-lots:
  unit: credit
  section: credit-conditions
  source: cgst 16(2)
  stem: Goods under one invoice arrive in three lots. When can the credit be taken?
  answer: On receiving the last lot
  explanation: The whole credit waits until the last lot or instalment arrives.
  wrong:
    On receiving the first lot: The goods have not all been received.
    In proportion, with each lot: The credit is not split.
    On the invoice date: An invoice alone is not enough.

pay-supplier-in-time:
  unit: credit
  section: credit-conditions
  source: cgst 16(2)
  stem: To keep input tax credit, a buyer must pay the supplier within how long of the invoice?
  answer: 180 days
  explanation: Otherwise he pays back the credit with interest, and can take it again when he pays the supplier.
  wrong:
    90 days: That is the life of a casual registration.
    60 days: That belongs to the time of supply under reverse charge.
    One year: That is the age limit of invoices for credit on opening stock.

credit-time-limit:
  unit: credit
  section: credit-conditions
  source: cgst 16(4)
  stem: An invoice is dated 10 January 2026, and that year's annual return is filed on 20 December 2026. What is the last day to take the credit?
  answer: 30 November 2026
  explanation: The limit is 30 November after the financial year, or the filing of the annual return if that is earlier.
  wrong:
    20 December 2026: The earlier of the two dates applies.
    31 March 2026: Credit does not lapse with the financial year.
    9 January 2027: The limit is not one year from the invoice.

capital-goods-meaning:
  unit: credit
  section: capital-goods
  source: cgst 2(19)
  stem: 'For GST, business goods are "capital goods" if:'
  answer: Their value is capitalised in the books
  explanation: The test is capitalisation in the books of the person claiming credit. Other business goods are inputs.
  wrong:
    They cost more than a notified amount: There is no test of cost.
    They will last for over five years: The definition sets no minimum life.
    They are fixed to the factory floor: Movable equipment can be capital goods too.

depreciation-on-tax:
  unit: credit
  section: capital-goods
  source: cgst 16(3)
  stem: A firm claims income tax depreciation on a machine's cost including GST. What credit does it get for that GST?
  answer: None of it
  explanation: It may have depreciation on the tax or credit for it, but not both.
  wrong:
    All of it: That would be a double benefit.
    Half of it: The 50% option is for banks.
    A fifth each year: Credit on capital goods is not spread over years.

blocked-car:
  unit: credit
  section: blocked-credit
  source: cgst 17(5)(a)
  stem: On which purchase is input tax credit blocked?
  answer: A five-seat car for a factory's manager
  explanation: Credit is blocked on passenger vehicles with up to 13 seats, unless they are for resale, passenger transport or driving lessons.
  wrong:
    A lorry for delivering a factory's goods: The block is on vehicles for carrying persons.
    A 40-seat bus for carrying a factory's staff: Vehicles with more than 13 seats are not blocked.
    A five-seat car for a driving school's lessons: Driving instruction is an exception.

blocked-club:
  unit: credit
  section: blocked-credit
  source: cgst 17(5)(b)
  stem: 'A manufacturer gets no input tax credit on:'
  answer: Its directors' club membership
  explanation: Membership of a club or a health and fitness centre is a blocked credit.
  wrong:
    Its statutory auditor's fees: Audit is an ordinary input service.
    Fire insurance of its factory building: The block covers life and health insurance and the insurance of blocked vehicles, not fire insurance.
    Advertising of its products: Advertising is an ordinary input service.

blocked-lost-goods:
  unit: credit
  section: blocked-credit
  source: cgst 17(5)(h)
  stem: On which goods may a trader keep his input tax credit?
  answer: None of these
  explanation: Credit is denied on goods lost, stolen, destroyed, written off, or given as gifts or free samples.
  wrong:
    Goods stolen: Credit on stolen goods is blocked.
    Free samples: Credit on samples given away is blocked.
    Goods destroyed by fire: Credit on destroyed goods is blocked.

blocked-construction:
  unit: credit
  section: blocked-credit
  source: cgst 17(5)(c) and 17(5)(d)
  stem: On which capitalised construction may a manufacturer take input tax credit?
  answer: The foundation for a factory machine
  explanation: '"Plant and machinery" includes its foundation and structural supports, and escapes the block on immovable property.'
  wrong:
    A new office building: Buildings and other civil structures are blocked.
    A pipeline outside the factory: Such pipelines are excluded from plant and machinery.
    A boundary wall for the factory: It is a civil structure.

bank-option:
  unit: credit
  section: apportionment
  source: cgst 17(4)
  stem: In place of apportioning credit to its exempt supplies, a bank may each month take what share of its eligible credit?
  answer: 50%
  explanation: It takes half, and the rest lapses. The option binds it for the rest of the financial year.
  wrong:
    25%: The share is twice this.
    75%: The share is smaller.
    100%: Full credit is for supplies from its own registrations under the same PAN.

credit-on-registration:
  unit: credit
  section: special-credit
  source: cgst 18(1)(a)
  stem: A trader applies for registration within 30 days of becoming liable. On what can he take credit for earlier purchases?
  answer: Inputs in stock
  explanation: He gets credit on inputs held, as such or within goods, on the day before he became liable.
  wrong:
    Capital goods in use: Credit on these is given on leaving composition, not on first registering.
    Services received: Earlier input services earn no credit.
    Goods already sold: The inputs must still be in stock.

switch-to-composition:
  unit: credit
  section: special-credit
  source: cgst 18(4)
  stem: 'A regular taxpayer moves to composition, and pays back the credit on his stock and capital goods. Any credit still left:'
  answer: Lapses
  explanation: The remaining balance in the electronic credit ledger lapses.
  wrong:
    Is refunded: The Act gives no refund of it.
    Pays composition tax: Composition tax is paid in cash.
    Is frozen for later use: It does not revive if he leaves the scheme.

input-service-distributor:
  unit: credit
  section: special-credit
  source: cgst 2(61)
  stem: 'A head office receives invoices for services used by its branches, and passes the credit to them. It acts as:'
  answer: An input service distributor
  explanation: An ISD distributes credit on input services to registrations under the same PAN.
  wrong:
    An electronic commerce operator: That runs a digital platform for supplies.
    A casual taxable person: That trades occasionally where it has no fixed place.
    A pure agent: That pays a third party on a client's behalf.

igst-credit-first:
  unit: computation
  section: set-off
  source: cgst 49A
  stem: Which input tax credit must be used up before any other?
  answer: IGST credit
  explanation: Credit of central or State tax can be used after the credit of integrated tax is exhausted.
  wrong:
    CGST credit: It waits until the IGST credit is used up.
    SGST credit: It too waits for the IGST credit.
    The oldest credit: The order goes by kind of tax, not by age.

no-cross-use:
  unit: computation
  section: set-off
  source: cgst 49(5)
  stem: Which use of input tax credit is not allowed?
  answer: CGST credit against SGST
  explanation: Central and State credits can never be set against each other's tax.
  wrong:
    CGST credit against IGST: That is allowed once CGST is paid.
    SGST credit against IGST: That is allowed once SGST is paid and CGST credit is used up.
    IGST credit against SGST: That is allowed once IGST is paid.

credit-pays-output-tax:
  unit: computation
  section: set-off
  source: cgst 49(3) and 49(4)
  stem: 'The electronic credit ledger can be used to pay:'
  answer: Output tax
  explanation: Credit pays output tax alone. Everything else is paid from the cash ledger.
  wrong:
    Interest: Interest must be paid in cash.
    Late fees: Fees must be paid in cash.
    Reverse charge tax: That is not output tax, so it must be paid in cash.
