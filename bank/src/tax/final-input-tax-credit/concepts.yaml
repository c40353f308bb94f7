debit-note-year:
  unit: eligibility
  section: conditions
  source: cgst 16(4)
  stem: A debit note of June 2025 raises the price on an invoice of February 2025. Annual returns are filed each December. What is the last day to take credit on the debit note?
  answer: 30 November 2026
  explanation: A debit note is timed by its own financial year, here 2025-26.
  wrong:
    30 November 2025: That is the limit for the original invoice.
    31 December 2026: The annual return counts when it is filed before 30 November.
    31 March 2026: Credit does not lapse at the year's end.

re-availing-after-payment:
  unit: eligibility
  section: conditions
  basis: CGST Rules, 2017, rule 37
  stem: 'A buyer reverses credit because he has not paid his supplier in 180 days. He pays in full two years later. The credit:'
  answer: May be taken again in full
  explanation: Credit is restored on payment, and the time limit for fresh claims does not apply to it.
  wrong:
    Is barred by the November limit: That limit does not govern credit that is taken again.
    Must be claimed as a cash refund: It returns to the credit ledger, not in cash.
    Passes to the supplier instead: Credit belongs to the recipient.

vehicle-exceptions:
  unit: eligibility
  section: blocked
  source: cgst 17(5)(a)
  stem: On which of these vehicles, each bought for a taxable business, is input tax credit available?
  answer: All of these
  explanation: The block covers passenger vehicles of up to 13 seats, and even those escape it when used for resale or driving lessons.
  wrong:
    A factory's 30-seat staff bus: True, as it seats over 13, but the cars qualify too.
    A driving school's training car: True, but so do the bus and the dealer's stock.
    A dealer's car held for resale: True, but so do the bus and the training car.

sub-contractor-credit:
  unit: eligibility
  section: blocked
  source: cgst 17(5)(c)
  stem: A sub-contractor bills a main contractor, who bills a trader, for works contracts to build the trader's office. The trader capitalises it. Who gets credit for the tax charged to him?
  answer: The main contractor
  explanation: Credit on a works contract for a building is allowed just where it is an input to a further works contract.
  wrong:
    The trader: His credit is blocked, as the office is immovable property.
    Both the contractor and the trader: The trader supplies no further works contract.
    Neither of them: The main contractor falls within the exception.

csr-purchases:
  unit: eligibility
  section: blocked
  source: cgst 17(5)(fa)
  stem: 'In 2025-26, a company buys desks for a village school to meet its corporate social responsibility obligation. The GST on them is:'
  answer: Blocked as credit
  explanation: Credit is denied on goods and services used for obligations of corporate social responsibility.
  wrong:
    Creditable, as the law compels the spending: That exception is for benefits that an employer must give its staff.
    Creditable up to 2% of profit: The 2% measures the obligation, not any credit.
    Refundable in cash: No refund is given for blocked credit.

plant-and-machinery-meaning:
  unit: eligibility
  section: blocked
  source: cgst 17
  stem: For input tax credit, which of these is excluded from "plant and machinery"?
  answer: A pipeline laid outside the factory
  explanation: The definition leaves out land, buildings, telecom towers and pipelines outside the factory premises.
  wrong:
    A boiler fixed to the factory floor: Equipment fixed to earth is within the definition.
    The steel supports that hold a reactor: Structural supports are expressly included.
    A pipeline within the factory: Just the pipelines outside the premises are excluded.

securities-as-exempt:
  unit: special
  section: apportionment
  basis: CGST Rules, 2017, Explanation to Chapter V
  stem: A manufacturer sells for ₹200 lakh shares that had cost ₹150 lakh. How much enters its exempt turnover when it apportions common credit?
  answer: ₹2 lakh
  explanation: A dealing in securities counts as an exempt supply, valued at 1% of the sale value.
  wrong:
    ₹200 lakh: The whole sale value is not taken.
    ₹50 lakh: The gain is not the measure.
    Nothing: Securities are neither goods nor services, but are counted for this purpose.

leaving-composition:
  unit: special
  section: changes
  source: cgst 18(1)(c) and 18(2)
  stem: A trader moves from composition to the regular scheme. On which of these, all still held, can he take some credit?
  answer: A machine invoiced 8 months ago
  explanation: Credit is allowed on stock and, at a reduced amount, on capital goods, if the invoice is not over a year old.
  wrong:
    Stock invoiced 14 months ago: The invoice is more than a year old.
    A lathe invoiced 20 months ago: The limit of one year covers capital goods too.
    All of these: Invoices over a year old give no credit.

demerger-ratio:
  unit: special
  section: changes
  basis: CGST Rules, 2017, rule 41
  stem: 'On a demerger, unused input tax credit is divided between the units in the ratio of their:'
  answer: Value of assets
  explanation: Credit is apportioned by the value of the assets of the new units under the scheme.
  wrong:
    Turnover: Turnover is the basis for an input service distributor.
    Paid-up capital: Share capital plays no part.
    Output tax payable: The tax payable plays no part.

inputs-not-returned:
  unit: job-work
  section: job-work
  source: cgst 19(3)
  stem: 'Inputs sent from a factory to a job worker on 1 August 2024 are neither back nor sold a year later, and no extension is given. They are deemed supplied on:'
  answer: 1 August 2024
  explanation: Inputs that overstay one year are deemed supplied on the day when they were sent out.
  wrong:
    1 August 2025: The year ends then, but the supply dates back to the despatch.
    31 March 2025: The end of the financial year plays no part.
    1 August 2027: Three years is the period for capital goods.

dies-with-job-worker:
  unit: job-work
  section: job-work
  source: cgst 19(6) and 19(7)
  stem: A principal's goods have lain with a job worker for four years, with no extension. Which are not deemed to have been supplied to him?
  answer: Moulds and dies
  explanation: The time limits do not apply to moulds, dies, jigs, fixtures or tools.
  wrong:
    Lathe machines: Capital goods must return within three years.
    Steel sheets: Inputs must return within one year.
    Half-finished castings: Intermediate goods count as inputs, with one year.

sale-from-job-worker:
  unit: job-work
  section: job-work
  source: cgst 143(1)
  stem: A principal wants to sell ordinary finished goods straight from an unregistered job worker's shed. What must he first do?
  answer: Declare it as his additional place of business
  explanation: The declaration is needed unless the job worker is registered or the goods are notified.
  wrong:
    Reverse the credit on the inputs sent there: Credit is kept when goods are supplied in time.
    Register there as a casual taxable person: That is for occasional business where one has no fixed place.
    Invoice the goods to the job worker: The goods remain the principal's until he sells them.

excess-distribution:
  unit: job-work
  section: distributor
  source: cgst 21
  stem: An input service distributor wrongly gives its Nagpur unit ₹60,000 too much credit. From whom is it recovered, with interest?
  answer: The Nagpur unit
  explanation: Excess credit is recovered from the recipient to which it was distributed.
  wrong:
    The distributor: It may face a penalty, but the credit is recovered from the recipient.
    The service provider: The provider had no part in the distribution.
    All units, by turnover: The other units received no excess.
