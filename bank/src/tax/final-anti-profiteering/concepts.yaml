benefits-covered:
  unit: duty
  section: duty
  source: cgst 171(1)
  stem: Which benefit must a supplier pass on under the anti-profiteering provision?
  answer: Both a GST rate cut and input tax credit
  explanation: The section covers any reduction in the rate of tax and the benefit of input tax credit.
  wrong:
    A GST rate cut, but not input tax credit: The benefit of credit is covered too.
    Input tax credit, but not a GST rate cut: A cut in the rate is covered too.
    Both a GST rate cut and an income tax cut: Income tax is outside the section.

price-rise-without-tax-change:
  unit: duty
  section: duty
  source: cgst 171(1)
  stem: 'A cement maker raises prices by 20% in a shortage. Neither its GST rate nor its credit has changed. Under the CGST Act, this is:'
  answer: Not profiteering at all
  explanation: The section applies just where a rate cut or a benefit of credit is not passed on.
  wrong:
    Profiteering of the whole rise: There was no tax benefit to pass on.
    Profiteering above its cost rise: The section does not control margins.
    An evasion of tax on the rise: Tax is paid on the higher price, so none is evaded.

builder-gains-credit:
  unit: duty
  section: duty
  source: cgst 171(1)
  stem: A builder sold flats before GST, and gained extra input tax credit on the work done after it began. What did the Act require of him?
  answer: To cut the buyers' remaining instalments
  explanation: The benefit of credit must reach the recipients through a commensurate reduction in price.
  wrong:
    To reverse the extra credit: The credit is validly his. It is the price that must fall.
    To spend the gain on better amenities: The benefit must be passed on in the price.
    To cut the prices in his next project: The benefit belongs to these buyers.

base-price-raised:
  unit: duty
  section: measure
  source: cgst 171(1)
  stem: 'On the day that GST on its shampoo is cut, a firm raises the base price so that the shelf price stays the same. Its costs are unchanged. It has:'
  answer: Profiteered, by keeping the benefit
  explanation: The rate cut had to reach buyers as a commensurately lower price.
  wrong:
    Complied, by charging tax at the new rate: Charging the right rate does not pass on the benefit.
    Complied, as buyers pay no more than before: Buyers were entitled to pay less.
    Evaded tax, by understating the value: The value went up, and tax was paid on it.

present-forum:
  unit: machinery
  section: authority
  source: cgst 109(5)
  stem: Which body has adjudicated anti-profiteering cases since October 2024?
  answer: The GST Appellate Tribunal's Principal Bench
  explanation: These matters are examined by the Principal Bench alone.
  wrong:
    The National Anti-profiteering Authority: It was wound up in 2022.
    The Competition Commission of India: It had the task from December 2022 until then.
    The GST Appellate Tribunal's State Benches: State Benches cannot hear these cases.

sunset-date:
  unit: machinery
  section: authority
  source: cgst 171(2)
  stem: 'The CGST Act lets the Government notify a sunset date for anti-profiteering. From that date, the Authority:'
  answer: Accepts no new request for examination
  explanation: The notified date bars fresh requests for examination. It does not touch those made earlier.
  wrong:
    Drops every case that is still pending: The bar is on accepting requests, so pending cases go on.
    Can no longer impose any penalty: The penalty remains for the cases that it examines.
    Refunds the sums that suppliers deposited: Earlier orders are not undone.

local-complaint:
  unit: machinery
  section: procedure
  basis: CGST Rules, 2017, rule 128
  stem: In 2023, a diner complained that one local restaurant had not passed on a GST cut. Which body examined the complaint first?
  answer: The State Screening Committee
  explanation: Applications on local issues went first to the State's Screening Committee.
  wrong:
    The national Standing Committee: It received local complaints after screening.
    The GST Council's Secretariat: The Council examines no complaints.
    The Authority for Advance Ruling: That body answers suppliers' questions on their own tax.

who-investigates:
  unit: machinery
  section: procedure
  basis: CGST Rules, 2017, rule 129
  stem: The Standing Committee finds prima facie evidence that a supplier has profiteered. To whom does it refer the case for investigation?
  answer: The Director General of Anti-profiteering
  explanation: The Director General investigates in detail and reports to the Authority.
  wrong:
    The Serious Fraud Investigation Office: That office investigates company frauds.
    The Comptroller and Auditor-General: He audits the Government's accounts.
    The Director General of Foreign Trade: He administers the Foreign Trade Policy.

who-could-complain:
  unit: machinery
  section: procedure
  basis: CGST Rules, 2017, rule 128
  stem: Who could apply under the CGST Rules to have a supplier examined for profiteering?
  answer: All of these
  explanation: An application could come from an interested party, a Commissioner or any other person.
  wrong:
    A recipient: True, but the right was not confined to recipients.
    A Commissioner: True, but private persons could apply too.
    A consumer body: True, but so could recipients and Commissioners.

penalty-when-late:
  unit: orders
  section: orders
  source: cgst 171(3A)
  stem: A firm is found to have profiteered ₹50 lakh in 2022. It deposits the amount 45 days after the order. What is the penalty?
  answer: ₹5 lakh
  explanation: The penalty is 10% of the amount profiteered, since it was not deposited within 30 days.
  wrong:
    Nothing: The penalty is waived for a deposit within 30 days.
    ₹12.5 lakh: 25% is a reduced penalty on demands for fraud.
    ₹50 lakh: The penalty is a tenth of the amount, not all of it.

buyers-untraceable:
  unit: orders
  section: orders
  basis: CGST Rules, 2017, rule 133
  stem: 'A cinema profiteered on tickets sold for cash to people who cannot be traced. The amount is:'
  answer: Paid into the Consumer Welfare Funds
  explanation: Where recipients cannot be identified, the amount goes to the central and State welfare funds.
  wrong:
    Set against the cinema's future GST: It is not a payment of the cinema's own tax.
    Left with the cinema until it is claimed: The supplier may not keep it.
    Awarded in full to the person who complained: A complainant gets back just his own overpayment.

interest-on-profiteering:
  unit: orders
  section: orders
  basis: CGST Rules, 2017, rule 133
  stem: At what yearly rate of interest may a profiteered amount be ordered to be returned to buyers?
  answer: 18%
  explanation: Interest runs at 18% from the collection of the higher amount until its return.
  wrong:
    6%: That is the rate on a delayed refund.
    10%: That is the rate of the penalty.
    24%: That is the Act's ceiling on interest for wrongly used credit.

validity-upheld:
  unit: orders
  section: rulings
  basis: Reckitt Benckiser v Union of India (Delhi High Court, 2024)
  stem: What did the Delhi High Court hold about the anti-profiteering provision in Reckitt Benckiser (2024)?
  answer: It is valid, even with no fixed formula
  explanation: The Court upheld the section and rules, and said that no uniform method could suit every industry.
  wrong:
    It is void, for want of a fixed formula: The Court rejected that argument.
    It is void, as a form of price control: The Court held that it is not price fixing.
    It is valid for goods, but not for services: The Court drew no such line.

registration-cancelled:
  unit: orders
  section: orders
  basis: CGST Rules, 2017, rule 133
  stem: Besides a price cut, repayment and a penalty, what do the CGST Rules let the Authority order against a profiteer?
  answer: Cancellation of his registration
  explanation: Cancelling the supplier's registration is among the orders that the rules list.
  wrong:
    Imprisonment for up to a year: Imprisonment needs a court's conviction, and profiteering is not a listed crime.
    Confiscation of his unsold stock: Confiscation is for evasion, and is not among the Authority's powers.
    A higher rate of GST on his supplies: Rates are notified by the Government, and are not a sanction.
