bid-rotation:
  unit: conduct
  section: agreements
  source: competition 3(3)
  stem: Four cable makers secretly take turns to submit the lowest tender. How does the Competition Act, 2002 treat their arrangement?
  answer: It is presumed to harm competition appreciably
  explanation: Bid rigging among rivals is presumed to have an appreciable adverse effect on competition, as are price fixing and market sharing.
  wrong:
    It is lawful until actual harm has been proved: Proof of effect is needed for vertical agreements, not for bid rigging.
    It is outside the Act, being unwritten: An informal understanding is an agreement too.
    It is lawful unless one of them is dominant: Dominance matters under section 4, not section 3.

resale-price:
  unit: conduct
  section: agreements
  source: competition 3(4)
  stem: A manufacturer forbids its dealers to sell below the price that it sets. What is this restraint called?
  answer: Resale price maintenance
  explanation: It fixes the buyer's resale price without making clear that lower prices may be charged.
  wrong:
    A tie-in arrangement: That makes the buyer take a second product.
    Exclusive distribution: That limits supply or allots a territory.
    Predatory pricing: That is a dominant firm's selling below cost.

leveraging-dominance:
  unit: conduct
  section: dominance
  source: competition 4
  stem: A company is dominant in port services. Which of these contravenes section 4?
  answer: Using that power to capture the trucking market
  explanation: Dominance is lawful, but using it in one market to enter or protect another is an abuse.
  wrong:
    Holding over 70% of the market for port services: A large share is not itself an abuse.
    Cutting its charges just to match a rival's: A price adopted to meet competition is excepted.
    All of these: Neither size nor meeting competition is an abuse.

sovereign-functions:
  unit: conduct
  section: scope
  source: competition 2(h)
  stem: Which government activity falls outside the meaning of "enterprise" in the Competition Act, 2002?
  answer: Issuing currency
  explanation: Sovereign functions are excluded, including those of the departments of atomic energy, currency, defence and space.
  wrong:
    Mining and selling coal: That is a commercial activity, whoever owns the mine.
    Carrying rail freight: A department's commercial services are covered.
    Selling insurance: A State-owned insurer is an enterprise.

foreign-cartel:
  unit: conduct
  section: scope
  source: competition 32
  stem: Foreign producers agree abroad to fix the price of a chemical that they sell to India. Can the Competition Commission inquire?
  answer: Yes, if it appreciably harms competition in India
  explanation: The Commission may inquire into conduct abroad that has, or is likely to have, an appreciable adverse effect in India.
  wrong:
    Yes, if their home regulator gives its consent: No foreign consent is needed.
    No, because the agreement was made abroad: The test is where its effect is felt.
    No, because none of the parties is Indian: The parties' location does not matter.

deal-value:
  unit: commission
  section: combinations
  source: competition 5(d)
  stem: In 2025, an acquirer buys a start-up with substantial operations in India. The asset and turnover thresholds are not met. Above what deal value is it still a combination?
  answer: ₹2,000 crore
  explanation: The amendment of 2023 added a test of transaction value, at over ₹2,000 crore.
  wrong:
    ₹500 crore: That is a quarter of the threshold.
    ₹1,000 crore: That was the original test of the parties' assets in India.
    ₹5,000 crore: The test catches much smaller deals.

standstill-period:
  unit: commission
  section: combinations
  source: competition 6(2A)
  stem: In 2025, two companies notify a merger to the Competition Commission, which passes no order. What is the longest that section 6 makes them wait?
  answer: 150 days
  explanation: A combination cannot take effect until the Commission's order or 150 days from the notice, whichever is earlier.
  wrong:
    90 days: The standstill can last longer.
    180 days: The standstill ends sooner.
    210 days: That was the period before the amendment of 2023.

commission-size:
  unit: commission
  section: commission
  source: competition 8(1)
  stem: Besides its Chairperson, how many members does the Competition Commission of India have?
  answer: Two to six
  explanation: The Central Government appoints a Chairperson and from two to six other whole-time members.
  wrong:
    Two to ten: That was the range before 2007.
    Three to five: The range is wider at both ends.
    Five to nine: There can be no more than six.

prima-facie-case:
  unit: commission
  section: commission
  source: competition 26(1)
  stem: On a trader's information, the Competition Commission finds a prima facie case. Whom does it direct to investigate?
  answer: The Director General
  explanation: The Director General is the Commission's investigating arm, and reports back to it.
  wrong:
    The Registrar of Companies: The Registrar inquires under company law.
    The Director of Enforcement: That officer investigates foreign exchange and laundering cases.
    The State's police chief: The police have no part in these inquiries.

abuse-penalty:
  unit: commission
  section: penalties
  source: competition 27(b)
  stem: An enterprise abused its dominance. Its turnover in the last three years was ₹400 crore, ₹500 crore and, most recently, ₹900 crore. What is the highest penalty?
  answer: ₹60 crore
  explanation: The cap is 10% of the average turnover of the three preceding years, which is ₹600 crore.
  wrong:
    ₹30 crore: That is 5% of the average, and the cap is 10%.
    ₹90 crore: That uses the latest year instead of the average.
    ₹180 crore: That uses the three years' total.

leniency:
  unit: commission
  section: penalties
  source: competition 46
  stem: Before the investigation report is received, a cartel member makes a full, true and vital disclosure, and goes on co-operating. What may it be given?
  answer: A lesser penalty
  explanation: The Commission may reduce the penalty of a cartel member that discloses in time and co-operates to the end.
  wrong:
    A share of the others' fines: The Act offers no such reward.
    Leave to continue the agreement: The agreement remains void.
    None of these: Its penalty may be reduced.

competition-appeal:
  unit: commission
  section: commission
  source: competition 53A and 53B
  stem: Who hears an appeal against a penalty imposed by the Competition Commission?
  answer: The National Company Law Appellate Tribunal
  explanation: It has been the appellate tribunal since 2017, and the appeal is filed within 60 days.
  wrong:
    The Competition Appellate Tribunal: That body was merged away in 2017.
    The Securities Appellate Tribunal: That hears appeals from the financial regulators.
    The National Company Law Tribunal: That hears company and insolvency cases at first instance.
