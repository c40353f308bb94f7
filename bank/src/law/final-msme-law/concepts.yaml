composite-test:
  unit: classification
  section: limits
  basis: MSME classification notified from 1 April 2025
  stem: In 2025-26, a newly registered unit has plant and machinery of ₹2 crore and domestic turnover of ₹30 crore. How is it classified?
  answer: A small enterprise
  explanation: It must meet both limits of a class. Its turnover is over the micro limit of ₹10 crore, and within the small limit of ₹100 crore.
  wrong:
    A micro enterprise: Its investment fits, but its turnover is too high.
    A medium enterprise: It is within both limits for a small enterprise.
    None of these: It is well within the limits for a small enterprise.

medium-limits:
  unit: classification
  section: limits
  basis: MSME classification notified from 1 April 2025
  stem: From 1 April 2025, what are the ceilings on investment and turnover for a medium enterprise?
  answer: ₹125 crore and ₹500 crore
  explanation: The revision multiplied the investment limits by 2.5 and doubled the turnover limits.
  wrong:
    ₹50 crore and ₹250 crore: Those applied from July 2020 to March 2025.
    ₹25 crore and ₹100 crore: Those are the limits for a small enterprise.
    ₹250 crore and ₹1,000 crore: Those are twice the ceilings.

exports-excluded:
  unit: classification
  section: measuring
  basis: MSME classification notified from 1 April 2025
  stem: In 2025-26, a new unit has machinery of ₹20 crore and turnover of ₹160 crore, of which ₹70 crore is exports. What is its class?
  answer: Small, as ₹90 crore of turnover counts
  explanation: Exports are left out of turnover, so it is within the small limits of ₹25 crore and ₹100 crore.
  wrong:
    Small, as turnover is ignored for exporters: Domestic turnover still counts.
    Medium, as ₹160 crore of turnover counts: Exports are left out.
    Medium, as its machinery exceeds ₹10 crore: That limit rose to ₹25 crore in April 2025.

units-under-one-pan:
  unit: classification
  section: measuring
  basis: MSME classification notified in June 2020
  stem: A company runs three factories, with separate GST registrations under one PAN. How are the MSME limits applied?
  answer: To the three factories taken together
  explanation: All units under one Permanent Account Number form one enterprise, and their investment and turnover are added.
  wrong:
    To each factory separately: Separate GST registrations do not make separate enterprises.
    To the largest factory alone: The others are counted too.
    To the average of the three factories: The figures are added, not averaged.

registration-portal:
  unit: classification
  section: measuring
  basis: MSME classification notified in June 2020
  stem: On which portal does an enterprise register as micro, small or medium?
  answer: Udyam
  explanation: Udyam registration is online and rests on the enterprise's own declaration.
  wrong:
    Samadhaan: That was set up for complaints of delayed payment.
    TReDS: That is for discounting trade receivables.
    GeM: That is the government's marketplace for purchases.

longest-credit:
  unit: rights
  section: payment
  source: msme 15
  stem: A buyer and a registered small enterprise agree in writing on 90 days' credit. Within what time of accepting the goods must the buyer pay?
  answer: 45 days
  explanation: An agreed period cannot exceed 45 days from acceptance or deemed acceptance.
  wrong:
    15 days: That applies where there is no written agreement.
    60 days: The statutory ceiling is lower.
    90 days: The agreement cannot override the ceiling.

day-of-acceptance:
  unit: rights
  section: payment
  source: msme 2(b)
  stem: A micro enterprise delivers goods on 1 July. The buyer objects in writing on 10 July, and the defect is removed on 20 July. What is the day of acceptance?
  answer: 20 July
  explanation: Where the buyer objects in writing within 15 days, acceptance dates from the removal of the objection.
  wrong:
    1 July: Delivery counts where no timely written objection is made.
    10 July: The objection postpones acceptance.
    16 July: That is just the last day for objecting.

delayed-payment-interest:
  unit: rights
  section: interest
  source: msme 16
  stem: A buyer pays a registered micro enterprise late. The contract sets interest at 10%, and the bank rate is 6%. What interest is due?
  answer: 18%, compounded monthly
  explanation: The buyer owes compound interest with monthly rests at three times the bank rate, whatever the contract says.
  wrong:
    18%, as simple interest: The interest is compounded with monthly rests.
    12%, compounded monthly: The multiple is three, not two.
    10%, as the contract says: The Act overrides the contract.

protected-supplier:
  unit: rights
  section: payment
  source: msme 2(n) and 15
  stem: 'A buyer has overdue bills from three registered manufacturers: one micro, one small and one medium. Who can claim the Act''s interest for delay?'
  answer: Both the micro and the small enterprise
  explanation: The rules on delayed payment protect a "supplier", which means a micro or small enterprise.
  wrong:
    The micro enterprise alone: Small enterprises are protected too.
    The small and medium enterprises: A micro enterprise is protected, and a medium one is not.
    Each of the three enterprises: A medium enterprise is not a supplier for this purpose.

facilitation-council:
  unit: rights
  section: council
  source: msme 18(1) and 18(4)
  stem: A registered small enterprise in Gujarat is not paid by a buyer in Assam. Where can it refer the dispute under the MSMED Act, 2006?
  answer: To the Facilitation Council in Gujarat
  explanation: The Council where the supplier is located has jurisdiction over a buyer anywhere in India.
  wrong:
    To the Facilitation Council in Assam: Jurisdiction follows the supplier's location.
    To the National Board in Delhi: The Board advises on policy, and decides no disputes.
    To the Debts Recovery Tribunal: That hears claims by banks and financial institutions.

challenge-deposit:
  unit: rights
  section: council
  source: msme 19
  stem: A Facilitation Council awards a supplier ₹40 lakh. What must the buyer deposit before a court will hear its challenge?
  answer: ₹30 lakh
  explanation: The buyer must deposit 75% of the amount awarded.
  wrong:
    ₹10 lakh: That is 25% of the award.
    ₹20 lakh: Half is the deposit for a borrower's appeal under the SARFAESI Act.
    ₹40 lakh: The whole award need not be deposited.

procurement-target:
  unit: rights
  section: promotion
  basis: Public Procurement Policy for Micro and Small Enterprises Order, 2012, as amended in 2018
  stem: What least share of their yearly purchases must central ministries and public enterprises make from micro and small enterprises?
  answer: 25%
  explanation: The procurement policy made under section 11 sets a target of 25%.
  wrong:
    3%: That is the part reserved for enterprises owned by women.
    4%: That is the part for Scheduled Caste and Scheduled Tribe owners.
    20%: That was the target until 2018.

national-board-chair:
  unit: rights
  section: promotion
  source: msme 3(3)
  stem: Who chairs the National Board for Micro, Small and Medium Enterprises?
  answer: The Union Minister in charge of the sector
  explanation: The Minister with administrative control of these enterprises is its ex officio Chairperson.
  wrong:
    The Governor of the Reserve Bank: The Bank is represented on the Board, but does not chair it.
    The Union Finance Minister: The chair goes to the sector's own Minister.
    The Secretary of the sector's ministry: The Secretary is an ordinary ex officio member.
