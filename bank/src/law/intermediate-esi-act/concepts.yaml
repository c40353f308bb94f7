factory-threshold:
  unit: coverage
  section: application
  source: esi 2(12)
  stem: How many persons must manufacturing premises employ, at least, to be a factory under the ESI Act, 1948?
  answer: 10, with or without power
  explanation: Ten or more persons on any day of the preceding twelve months is enough. This Act's definition does not mention power.
  wrong:
    10 with power, or 20 without: That is the test in the Factories Act.
    20, with or without power: Twenty is the threshold for provident fund.
    20 with power, or 40 without: That is the test in the labour code on safety and working conditions.

seasonal-factories:
  unit: coverage
  section: application
  source: esi 1(4)
  stem: To which factories does the ESI Act, 1948 NOT apply in the first instance?
  answer: Seasonal factories
  explanation: The Act applies to all factories other than seasonal ones, such as those engaged only in cotton ginning or in making sugar or tea.
  wrong:
    Factories that use no power: The use of power makes no difference under this Act.
    Foreign-owned factories: The owner's nationality makes no difference.
    Export-oriented factories: Making goods for export gives no exemption.

wage-ceiling:
  unit: coverage
  section: application
  basis: Employees' State Insurance (Central) Rules, 1950
  stem: What general monthly wage limit for coverage took effect in 2017 under the ESI Act, 1948?
  answer: ₹21,000
  explanation: From January 2017, employees with wages of up to ₹21,000 a month, leaving out overtime, were covered.
  wrong:
    ₹15,000: That was the earlier limit, and is the figure set for provident fund in 2014.
    ₹25,000: That higher limit is for persons with a disability.
    ₹10,000: That limit was left behind in 2010.

crossing-the-ceiling:
  unit: coverage
  section: application
  source: esi 2(9)
  stem: An employee's wages rise above the limit in the middle of a contribution period. When does he cease to be an employee under the ESI Act, 1948?
  answer: At the end of that period
  explanation: One whose wages cross the limit after a contribution period has begun remains an employee until that period ends.
  wrong:
    On the day of the rise: Cover is not cut off in the middle of a contribution period.
    At the end of that month: The unit is the contribution period, not the month.
    When he leaves the job: An establishment stays covered for good, but an employee does not.

wages-defined:
  unit: coverage
  section: definitions
  source: esi 2(22)
  stem: Which payment is NOT wages under the ESI Act, 1948?
  answer: Gratuity on discharge
  explanation: Wages leave out gratuity, travelling allowance, sums for special expenses and the employer's contributions to funds.
  wrong:
    None of these: Gratuity payable on discharge is expressly excluded.
    Pay during a lay-off: Pay for a period of lay-off is expressly included.
    A monthly incentive: Extra remuneration counts if it is paid at intervals of up to two months.

immediate-employer:
  unit: coverage
  section: definitions
  source: esi 2(13)
  stem: A contractor's men do part of a factory's ordinary work on its premises. What does the ESI Act, 1948 call the contractor?
  answer: The immediate employer
  explanation: One who undertakes part of the ordinary work on the premises, or under the principal employer's supervision, is the immediate employer.
  wrong:
    The principal employer: That is the factory's owner, occupier or named manager.
    The factory's occupier: The occupier has ultimate control of the factory itself.
    The owner's managing agent: A managing agent carries on another person's business as his representative.

employment-injury:
  unit: coverage
  section: injury
  source: esi 2(8)
  stem: Each of these arises out of and in the course of insurable employment. Which is an employment injury under the ESI Act, 1948?
  answer: All of these
  explanation: The term covers personal injury by accident or occupational disease, whether it happens within or outside India.
  wrong:
    An accidental injury in India: It counts, but so do an injury abroad and an occupational disease.
    An accidental injury abroad: It counts, but so do an injury in India and an occupational disease.
    An occupational disease: It counts, but so do accidental injuries, in India or abroad.

rates:
  unit: contributions
  section: rates
  basis: Employees' State Insurance (Central) Rules, 1950
  stem: What rates of contribution took effect in July 2019 under the ESI Act, 1948?
  answer: Employer 3.25%, employee 0.75%
  explanation: The total was cut to 4% of wages, of which the employer pays 3.25% and the employee 0.75%.
  wrong:
    Employer 4.75%, employee 1.75%: Those were the rates before July 2019.
    Employer 0.75%, employee 3.25%: 'That reverses the shares: the employer pays more.'
    Employer 12%, employee 12%: Those are the usual rates for provident fund.

first-instance:
  unit: contributions
  section: who-pays
  source: esi 40(1)
  stem: Who must first pay the contributions for a contractor's employees under the ESI Act, 1948?
  answer: The principal employer
  explanation: The principal employer pays both shares for every employee, and may then recover them from the contractor.
  wrong:
    The immediate employer: He reimburses the principal employer afterwards.
    The employees themselves: Their share is deducted from wages, and they remit nothing.
    The State Government: The State does not pay contributions for an employer's workers.

employer-share:
  unit: contributions
  section: who-pays
  source: esi 40(3)
  stem: A worker's contract lets the employer deduct the employer's own contribution from wages. What is the clause's effect under the ESI Act, 1948?
  answer: It cannot be enforced at all
  explanation: Despite any contract to the contrary, the employer's contribution may not be deducted from wages or otherwise recovered from the employee.
  wrong:
    It binds, as he agreed: The Act overrides such an agreement.
    It binds for half the sum: No part of the employer's share can be passed on.
    It binds if approved: Nobody has power to approve such a clause.

exempted-employee:
  unit: contributions
  section: rates
  source: esi 2(10) and 42(1)
  stem: Who is an "exempted employee" under the ESI Act, 1948?
  answer: One who need not pay his own contribution
  explanation: An employee whose average daily wage is below the prescribed figure pays no contribution himself, but remains insured.
  wrong:
    One whose wages are above the coverage limit: Such a person is not an employee under the Act at all.
    One for whom the employer need not contribute: The employer's share remains payable for him.
    One who already holds private health insurance: Private cover gives an employee no exemption.

due-date:
  unit: contributions
  section: who-pays
  source: esi 39(4)
  stem: On which day does the ESI Act, 1948 say that contributions ordinarily fall due?
  answer: The last day of the wage period
  explanation: The wage period is the unit for contributions, and they ordinarily fall due on its last day. Regulations then allow some days for remitting them.
  wrong:
    The first day of the wage period: Contributions are not payable in advance.
    The last day of each quarter: They follow the wage period, not the quarter.
    The last day of the financial year: They fall due for every wage period, not once a year.

benefits-listed:
  unit: benefits
  section: benefits
  source: esi 46(1)
  stem: Which is NOT a benefit listed in the ESI Act, 1948?
  answer: Retirement pension
  explanation: The six benefits are sickness, maternity, disablement, dependants' and medical benefit, and funeral expenses.
  wrong:
    Maternity benefit: It is paid to an insured woman for confinement or miscarriage.
    Funeral expenses: They are paid on an insured person's death.
    Sickness benefit: It is paid for a period of certified sickness.

dependants-benefit:
  unit: benefits
  section: benefits
  source: esi 52(1)
  stem: On which event is dependants' benefit payable under the ESI Act, 1948?
  answer: The insured dies of an employment injury
  explanation: It is a periodical payment to the dependants of an insured person who dies as a result of an employment injury.
  wrong:
    The insured dies of any cause at all: The death must result from an employment injury.
    The insured is disabled for life: That earns disablement benefit, paid to the insured himself.
    A dependant of the insured falls ill: A family member's illness is met by medical benefit.

funeral-claim:
  unit: benefits
  section: benefits
  source: esi 46(1)
  stem: Unless time is extended, how soon after the death must funeral expenses be claimed under the ESI Act, 1948?
  answer: 3 months
  explanation: The claim must be made within three months of the insured person's death, or any longer time that the Corporation allows.
  wrong:
    1 month: The Act allows three times as long.
    6 months: A claim that late needs an extension.
    12 months: Twelve months is far beyond the time for this benefit.

temporary-disablement:
  unit: benefits
  section: injury
  source: esi 51
  stem: Not counting the day of the accident, how long must temporary disablement last to earn benefit under the ESI Act, 1948?
  answer: At least 3 days
  explanation: Periodical payments are due for temporary disablement of not less than three days, excluding the day of the accident.
  wrong:
    At least 1 day: Disablement for only a day or two earns no periodical payment.
    At least 7 days: Benefit is earned well before a week has passed.
    At least 14 days: The Act does not require a fortnight.

commuting-accident:
  unit: benefits
  section: injury
  source: esi 51E
  stem: An insured employee is hurt on his way from home to work. When is it an employment injury under the ESI Act, 1948?
  answer: If its link with the employment is shown
  explanation: A commuting accident is deemed to arise out of and in the course of employment if its circumstances, time and place are linked to the employment.
  wrong:
    If he draws a travelling allowance: Such an allowance does not make the journey part of the employment.
    If another road user was at fault: The scheme does not depend on anyone's fault.
    If he has served for at least one year: Length of service has no bearing on it.

benefits-not-combined:
  unit: benefits
  section: safeguards
  source: esi 65(1)
  stem: Which two benefits cannot be drawn for the same period under the ESI Act, 1948?
  answer: Sickness and maternity
  explanation: No two of sickness benefit, maternity benefit and temporary disablement benefit may be drawn together. The insured chooses between them.
  wrong:
    Sickness and medical: Medical treatment goes along with the cash paid in sickness.
    Maternity and medical: Medical treatment goes along with maternity benefit.
    Temporary disablement and medical: An injured employee gets both treatment and cash.

no-double-compensation:
  unit: benefits
  section: safeguards
  source: esi 53
  stem: An insured person suffers an employment injury. What does the ESI Act, 1948 let him claim from his employer, besides its benefits?
  answer: None of these
  explanation: The Act's benefits replace other claims. The insured cannot recover compensation or damages from the employer under any other law for that injury.
  wrong:
    Workmen's compensation: Claims under the workmen's compensation law are expressly barred.
    Damages in tort: Damages under any other law are barred too.
    Damages in contract: The bar covers damages of every kind for the injury.

no-dismissal:
  unit: benefits
  section: safeguards
  source: esi 73
  stem: An employee is given notice of dismissal while drawing sickness benefit. What is its effect under the ESI Act, 1948?
  answer: It is invalid and inoperative
  explanation: An employer may not dismiss or punish an employee who is receiving sickness or maternity benefit, and a notice given in that time has no effect.
  wrong:
    It takes effect when he recovers: The notice is not merely suspended. A fresh one would be needed.
    It is valid with a month's pay: Pay in place of notice does not cure it.
    It is valid if given in writing: The fault lies in its timing, not its form.

corporation:
  unit: authorities
  section: bodies
  source: esi 3 and 26
  stem: Who holds and administers the fund into which contributions under the ESI Act, 1948 are paid?
  answer: The ESI Corporation
  explanation: The Employees' State Insurance Corporation, a body corporate with perpetual succession, holds and administers the Employees' State Insurance Fund.
  wrong:
    The State Government: States help to provide medical care, but do not hold the fund.
    The Central Board of Trustees: That Board administers the provident fund.
    The Reserve Bank of India: The fund's account may be kept there, but the bank does not administer it.

standing-committee:
  unit: authorities
  section: bodies
  source: esi 8 and 18
  stem: Which body, drawn from the Corporation's members, administers its affairs under the ESI Act, 1948?
  answer: The Standing Committee
  explanation: The Standing Committee runs the Corporation's affairs, subject to the Corporation's general superintendence and control.
  wrong:
    The Medical Benefit Council: The Council advises on medical benefit.
    The Advisory Board: Advisory Boards belong to the Code on Wages.
    The Safety Committee: A Safety Committee is set up within a hazardous factory.

medical-benefit-council:
  unit: authorities
  section: bodies
  source: esi 22
  stem: What is the main duty of the Medical Benefit Council under the ESI Act, 1948?
  answer: To advise on how treatment is administered
  explanation: The Council advises the Corporation and the Standing Committee on medical benefit and certification, and may look into complaints against doctors.
  wrong:
    To fix the rates of contribution: The Central Government prescribes the rates.
    To decide disputes over benefits: Those go to the Employees' Insurance Court.
    To recover arrears from employers: Recovery is the work of the Corporation's officers.

insurance-court:
  unit: authorities
  section: court
  source: esi 74(1)
  stem: Who constitutes an Employees' Insurance Court under the ESI Act, 1948?
  answer: The State Government
  explanation: The State Government constitutes the Court for a local area. It decides disputes on coverage, contributions and benefits.
  wrong:
    The Central Government: It sets up the Corporation, but not these courts.
    The High Court: The High Court hears appeals from it.
    The Corporation: The Corporation is often a party before the Court.

limitation:
  unit: authorities
  section: court
  source: esi 77(1A)
  stem: Under the ESI Act, 1948, how long after the cause of action may one apply to the Employees' Insurance Court?
  answer: 3 years
  explanation: An application must be made within three years of the date on which the cause of action arose.
  wrong:
    60 days: Sixty days is the time for an appeal to the High Court.
    1 year: Twelve months is the time for first claiming a benefit.
    5 years: Five years is how far back the Corporation may claim contributions.

appeal:
  unit: authorities
  section: court
  source: esi 82
  stem: On what ground does the ESI Act, 1948 allow an appeal from the Employees' Insurance Court to the High Court?
  answer: A substantial question of law
  explanation: An appeal lies within sixty days, and only if the order involves a substantial question of law.
  wrong:
    A disputed finding of fact: The Insurance Court has the last word on the facts.
    A claim of over ₹1,00,000: The size of the claim gives no right of appeal.
    All of these: Neither a dispute of fact nor the size of the claim allows an appeal.
