goods-without-movement:
  unit: forward
  section: goods
  source: cgst 12(2) and 31(1)
  stem: A press is sold where it stands, and is not to be moved. It is ordered on 2 May, handed over on 9 May, invoiced on 20 May and paid for on 28 May. What is the time of supply?
  answer: 9 May
  explanation: Where goods do not move, the invoice is due when they are made available. That last date is earlier than the actual invoice.
  wrong:
    2 May: An order does not fix the time of supply.
    20 May: A late invoice cannot put off the tax.
    28 May: Payment came after the invoice was due.

approval-accepted:
  unit: forward
  section: goods
  source: cgst 12(2) and 31(7)
  stem: Goods go out on approval on 10 January. The customer accepts them on 5 March, and is invoiced on 18 March. He pays in August. What is the time of supply?
  answer: 5 March
  explanation: The invoice was due on acceptance, which came before six months had run from removal.
  wrong:
    10 January: Removal on approval is not yet a supply.
    18 March: The invoice was late, so its due date counts.
    10 July: The six-month limit applies when there is no earlier acceptance.

piped-oxygen:
  unit: forward
  section: goods
  source: cgst 12(2) and 31(4)
  stem: Oxygen is piped to a factory under a continuous contract. June's statement of account is issued on 5 July, the invoice on 12 July, and payment comes on 25 July. What is the time of supply?
  answer: 5 July
  explanation: In a continuous supply of goods, the invoice is due by the time that each statement is issued.
  wrong:
    30 June: The end of the month of supply is not a test.
    12 July: The invoice was already due with the statement.
    25 July: Payment came after the invoice was due.

advance-book-or-bank:
  unit: forward
  section: services
  source: cgst 13(2)
  stem: A designer's whole fee is credited to her bank on 29 June and entered in her books on 2 July. She finishes the work on 20 July and invoices on 25 July. What is the time of supply?
  answer: 29 June
  explanation: Payment came before the invoice, and it is dated by the earlier of the bank credit and the book entry.
  wrong:
    2 July: The book entry counts when it precedes the bank credit.
    20 July: Completion matters when the invoice is late and nothing was paid earlier.
    25 July: The payment came before the invoice.

small-excess-receipt:
  unit: forward
  section: services
  source: cgst 13(2)
  stem: 'A subscriber pays ₹5,000 against a telephone bill of ₹4,400. For the extra ₹600, the company may take the time of supply as the date of:'
  answer: The invoice that covers the excess
  explanation: For an excess of up to ₹1,000, the supplier may choose the date of the invoice for that amount.
  wrong:
    The bill that was overpaid: That bill did not cover the excess.
    The annual return for that year: The annual return fixes no time of supply.
    The closing of the account: The tax cannot wait beyond the invoice for the excess.

contract-ends-midway:
  unit: forward
  section: services
  source: cgst 31(6)
  stem: A year's consultancy, begun on 1 April and payable at its end, is called off on 31 August. When must the work done be invoiced?
  answer: On 31 August
  explanation: When a supply of services ceases before completion, the invoice is issued at that time, for the part supplied.
  wrong:
    By 30 September: The usual 30 days do not apply when a contract ceases.
    By 31 March: The original due date fell away with the contract.
    On payment: The invoice cannot wait for the money.

reverse-goods-delayed:
  unit: reverse
  section: reverse
  source: cgst 12(3)
  stem: A registered supplier invoices goods under reverse charge on 10 April. They reach the buyer on 25 May, and he pays on 20 June. When does his liability arise?
  answer: 11 May
  explanation: The day after 30 days from the invoice comes before both receipt and payment.
  wrong:
    10 April: The invoice date itself is not a test under reverse charge.
    25 May: The 30 days ran out before the goods arrived.
    10 June: That counts 60 days, which is the period for services.

reverse-service-paid:
  unit: reverse
  section: reverse
  source: cgst 13(3)
  stem: A registered supplier bills a reverse charge service on 1 August. The client records its payment on 10 September, and its bank is debited on 14 September. What is the time of supply?
  answer: 10 September
  explanation: Payment was within 60 days, and is dated by the earlier of the book entry and the bank debit.
  wrong:
    1 September: That counts 30 days, which is the period for goods.
    14 September: The book entry came before the bank debit.
    1 October: The 60-day test yields to an earlier payment.

self-invoice-date:
  unit: reverse
  section: reverse
  source: cgst 13(3)
  stem: In 2025, an unregistered advocate advises a company on 3 June and sends a fee note on 6 June. The company raises its self-invoice on 20 June and pays on 30 August. What is the time of supply?
  answer: 20 June
  explanation: Where the recipient must issue the invoice, the time is the earlier of that invoice and payment.
  wrong:
    3 June: The date of the service is not a test under reverse charge.
    6 August: The 60-day test applies where the supplier must issue the invoice.
    30 August: The self-invoice came before the payment.

associated-enterprise:
  unit: reverse
  section: imports
  source: cgst 13(3)
  stem: An Indian company books a fee for services from its foreign holding company on 31 March. It is billed on 30 April and pays on 15 September. What is the time of supply?
  answer: 31 March
  explanation: For services from an associated enterprise abroad, the time is the earlier of the book entry and payment.
  wrong:
    30 April: The supplier's bill is ignored between associated enterprises.
    30 June: The 60-day test does not apply to a foreign associate.
    15 September: The book entry came before the payment.

imported-goods-point:
  unit: reverse
  section: imports
  source: igst 5(1)
  stem: At what point is IGST levied on machinery imported into India?
  answer: When customs duty is levied on it
  explanation: IGST on imported goods is levied and collected along with customs duty, under the Customs Tariff Act.
  wrong:
    When the foreign seller is paid for it: Payment is a test for imported services, not goods.
    When it reaches the importer's factory: Receipt is a test for domestic goods under reverse charge.
    When the foreign seller invoices it: The foreign invoice fixes no tax point.

invoice-before-change:
  unit: change
  section: rate-change
  source: cgst 14(b)
  stem: A rate changes on 1 October. A service is invoiced on 25 September, performed on 6 October and paid for on 18 October. What is the time of supply?
  answer: 18 October
  explanation: Supply and payment both follow the change, so the date of payment governs and the new rate applies.
  wrong:
    25 September: The invoice alone came before the change, which is not enough.
    1 October: The date of the change is not itself a time of supply.
    6 October: The date of performance just decides which rule applies.

prepaid-before-change:
  unit: change
  section: rate-change
  source: cgst 14(b)
  stem: A hall is paid for on 10 September and invoiced on 14 September, for use on 5 October. The rate falls on 22 September. Which rate and time of supply apply?
  answer: Old rate, 10 September
  explanation: Invoice and payment both precede the change, so the earlier of them governs.
  wrong:
    Old rate, 14 September: The payment was earlier than the invoice.
    New rate, 22 September: The date of the change is not a time of supply.
    New rate, 5 October: The supply alone came after the change, which is not enough.

four-working-days:
  unit: change
  section: rate-change
  source: cgst 14
  stem: 'After a change of rate, a payment booked earlier is dated by its bank credit if that credit is later than:'
  answer: Four working days from the change
  explanation: The rule stops suppliers from back-dating receipts in their books.
  wrong:
    Two working days from the change: The Act allows longer for the money to clear.
    Seven working days from the change: The Act's period is shorter.
    Thirty days from the invoice: That period belongs to goods under reverse charge.

residual-time:
  unit: change
  section: residual
  source: cgst 12(5)
  stem: No ordinary rule can fix the time of a supply of goods by a person who must file periodical returns. Which date is taken?
  answer: The due date of the return
  explanation: The residual rule takes the date on which the periodical return is to be filed.
  wrong:
    The date of paying the tax: That applies to a person who need not file returns.
    The date of the officer's notice: A notice fixes no time of supply.
    The last day of the year: The year's end is not a test.
