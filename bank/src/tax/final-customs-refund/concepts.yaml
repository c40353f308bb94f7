ordinary-time-limit:
  unit: claim
  section: claim
  source: customs 27(1)
  stem: 'An importer overpays duty on 10 May 2025, neither provisionally nor under protest, and notices it on 1 September 2025. The Customs Act allows a claim within:'
  answer: One year from 10 May 2025
  explanation: A refund is claimed within one year from the date of payment.
  wrong:
    Two years from 10 May 2025: Two years is the limit under GST.
    Six months from 10 May 2025: Six months is the limit for some special refunds.
    One year from 1 September 2025: Time runs from payment, not from discovery.

paid-under-protest:
  unit: claim
  section: claim
  source: customs 27(1)
  stem: 'The limit of one year from payment does not apply to a refund of customs duty that was paid:'
  answer: Under protest
  explanation: The Act lifts the limitation where duty or interest was paid under protest.
  wrong:
    By a public company: The kind of importer makes no difference.
    On self-assessment: Self-assessed duty has the usual limit.
    Electronically: The mode of payment makes no difference.

provisional-duty-refund:
  unit: claim
  section: claim
  source: customs 27(1B)
  stem: 'Duty is paid provisionally in January, and the goods are sold in March. A test report comes in June, and the duty is adjusted on final assessment in October. The year for a refund claim runs from:'
  answer: October
  explanation: For provisional duty, time runs from the adjustment of duty after final assessment.
  wrong:
    January: The date of payment does not govern provisional duty.
    March: The date of purchase governs a claim by the buyer.
    June: The report does not itself settle the duty.

assessment-must-be-modified:
  unit: claim
  section: claim
  basis: ITC Ltd v Commissioner (Supreme Court, 2019)
  stem: An importer self-assessed at too high a rate and cleared the goods. On the Supreme Court's ruling in ITC Ltd, what must come before a refund?
  answer: Getting the assessment modified
  explanation: A self-assessment is an order of assessment, and the refund officer cannot go behind it.
  wrong:
    Exporting the goods out of India again: Re-export is a condition of drawback, not of this refund.
    Getting an advance ruling on the rate: An advance ruling is sought before import.
    Filing a suit in the civil court: Refunds are pursued under the Act, not by suit.

least-refund:
  unit: claim
  section: claim
  source: customs 27(1)
  stem: 'A claim for refund of customs duty is not paid if it is for less than:'
  answer: ₹100
  explanation: A refund claim below ₹100 is not paid.
  wrong:
    ₹500: Claims between ₹100 and ₹500 are paid.
    ₹1,000: That figure comes from GST law.
    ₹5,000: The floor is far lower.

burden-on-claimant:
  unit: enrichment
  section: enrichment
  source: customs 28D
  stem: 'In a customs refund claim with no evidence either way, the duty is taken to have been:'
  answer: Passed on to the buyer in full
  explanation: The person who paid is deemed to have passed on the full incidence, unless he proves the contrary.
  wrong:
    Borne by the importer in full: That is what the importer has to prove.
    Shared equally with the buyer: The presumption covers the whole duty.
    Absorbed by the supplier: The Act presumes nothing about the supplier.

captive-consumption:
  unit: enrichment
  section: enrichment
  basis: Union of India v Solar Pesticides (Supreme Court, 2000)
  stem: A maker overpaid duty on a chemical, used it in its own factory, and built the duty into its product's price. Does unjust enrichment bar its refund?
  answer: Yes, as the duty was passed on indirectly
  explanation: The bar covers captive consumption, where the duty enters the price of the finished goods.
  wrong:
    Yes, as used goods can never earn a refund: A refund is due if the maker shows that it bore the duty.
    No, as the chemical itself was never resold: Passing on through another product counts.
    No, as the bar is confined to traders in goods: It applies to manufacturers too.

outside-the-bar:
  unit: enrichment
  section: exceptions
  source: customs 27(2)
  stem: Which of these is paid to the claimant without proof that he did not pass the duty on?
  answer: All of these
  explanation: The Act lists each of them as payable to the applicant, with no test of passing on.
  wrong:
    Drawback: True, but the two refunds are outside the bar too.
    Duty on a personal import: True, but so are drawback and export duty on returned goods.
    Export duty on returned goods: True, but so are drawback and personal imports.

buyer-claims:
  unit: enrichment
  section: exceptions
  source: customs 27(1) and 27(2)
  stem: An importer recovered excess duty in his price from a hospital, which bore it and passed none on. The duty is found refundable. Who can be paid it?
  answer: The hospital
  explanation: A buyer who bore the duty, and did not pass it on, may claim and receive the refund.
  wrong:
    The importer: He passed the duty on, and would be unjustly enriched.
    Both, in equal shares: The refund follows the burden, which was all the hospital's.
    Neither: The Act lets a buyer claim.

defective-goods-action:
  unit: special
  section: special
  source: customs 26A(1)
  stem: Ten days after clearance, unused imported valves are found not to match the order. Which step does not lead to a refund of the duty?
  answer: Selling them in India as seconds
  explanation: The goods must be exported, abandoned to customs or destroyed before an officer.
  wrong:
    Exporting them back to the supplier: Export is one of the three permitted courses.
    Abandoning them to the customs authorities: Relinquishing title is a permitted course.
    Destroying them before an officer: Destruction in the officer's presence is a permitted course.

defective-goods-period:
  unit: special
  section: special
  source: customs 26A(1)
  stem: For a refund on defective imports, and without an extension, they must be exported, abandoned or destroyed within how long of the clearance order?
  answer: 30 days
  explanation: The step must be taken within thirty days, which the Commissioner may extend.
  wrong:
    15 days: The Act allows longer.
    6 months: That is the time for then filing the claim.
    2 years: That is the time for re-export under drawback.

perishables-excluded:
  unit: special
  section: special
  source: customs 26A(1) and 26A(3)
  stem: Four duty-paid imports prove defective and are sent back within a week. Which is denied the refund for defective goods?
  answer: Fresh cherries, never unpacked
  explanation: Perishable goods are excluded from this refund.
  wrong:
    A motor, run once to find the fault: Use that is needed to discover the defect is allowed.
    Steel bolts of the wrong size: Goods that do not meet the specification qualify.
    Glass panels of the wrong tint: These too fail the specification, and qualify.

export-duty-on-return:
  unit: special
  section: special
  source: customs 26
  stem: Goods that bore export duty come back to the exporter, who applies at once. In which case is that duty refunded?
  answer: Rejected, and back in 8 months
  explanation: The goods must return otherwise than by resale, and within one year of export.
  wrong:
    Rejected, and back in 15 months: They came back after more than a year.
    Bought back, within 8 months: A return by way of resale does not qualify.
    All of these: A resale, or a return after a year, does not qualify.
