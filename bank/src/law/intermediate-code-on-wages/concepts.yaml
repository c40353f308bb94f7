acts-repealed:
  unit: definitions
  section: scope
  source: wages 69(1)
  stem: Which Act is NOT repealed by the Code on Wages, 2019?
  answer: Payment of Gratuity Act
  explanation: 'The Code replaces four Acts: those on payment of wages, minimum wages, bonus and equal remuneration. Gratuity went into the Code on Social Security.'
  wrong:
    Payment of Bonus Act: Its rules now form the Code's chapter on bonus.
    Minimum Wages Act: Its rules now form the Code's chapter on minimum wages.
    Equal Remuneration Act: The Code's bar on gender discrimination replaces it.

wages-include:
  unit: definitions
  section: wages
  source: wages 2(y)
  stem: Besides basic pay and dearness allowance, what does the Code on Wages, 2019 name as included in wages?
  answer: Retaining allowance
  explanation: Wages include basic pay, dearness allowance and any retaining allowance.
  wrong:
    All of these: Statutory bonus and commission are both excluded.
    Statutory bonus: Bonus payable under a law is excluded.
    Sales commission: Commission is excluded.

wages-in-kind:
  unit: definitions
  section: wages
  source: wages 2(y)
  stem: Up to what share of total wages does remuneration in kind count as wages under the Code on Wages, 2019?
  answer: 15%
  explanation: Where remuneration in kind is given in place of wages, its value counts up to fifteen per cent of the total wages payable.
  wrong:
    3%: Three per cent is the limit on fines.
    20%: Twenty per cent is the maximum bonus.
    50%: One half is the limit on excluded allowances, and on deductions.

employee-and-worker:
  unit: definitions
  section: scope
  source: wages 2(k) and 2(z)
  stem: Who is an "employee" but not a "worker" under the Code on Wages, 2019?
  answer: A general manager
  explanation: '"Employee" includes managerial and administrative staff, while "worker" leaves them out.'
  wrong:
    A working journalist: Working journalists are expressly counted as workers.
    A clerk in accounts: Clerical staff are both employees and workers.
    An officer in the army: Members of the armed forces are neither.

appropriate-government:
  unit: definitions
  section: scope
  source: wages 2(d)
  stem: For which privately owned establishment is the State the appropriate Government under the Code on Wages, 2019?
  answer: A textile mill
  explanation: The Centre has railways, mines, oilfields, major ports, air transport, telecommunication, banking, insurance and its own undertakings. The State has the rest.
  wrong:
    A banking company: Banking falls to the Central Government.
    A coal mine: Mines fall to the Central Government.
    An airline: Air transport falls to the Central Government.

equal-pay:
  unit: definitions
  section: equal-pay
  source: wages 3
  stem: An employer pays men ₹700 a day and women ₹600 for the same work. How can he comply with the Code on Wages, 2019?
  answer: By raising the women to ₹700
  explanation: Gender discrimination in wages is barred, and no employee's rate may be reduced in order to remove it.
  wrong:
    By lowering the men to ₹600: Nobody's rate may be cut to achieve equality.
    By paying everyone ₹650: That still cuts the men's rate.
    By getting a signed waiver: The right to equal wages cannot be signed away.

floor-wage:
  unit: minimum-wages
  section: floor-wage
  source: wages 9(1)
  stem: Who fixes the floor wage under the Code on Wages, 2019?
  answer: The Central Government
  explanation: The Central Government fixes it with regard to a worker's minimum living standards, and may vary it by geographical area.
  wrong:
    Each State Government: States fix minimum wages, which may not be below the floor.
    The Central Advisory Board: The Board only advises.
    The Finance Commission: It deals with the sharing of revenue, not with wages.

floor-below-minimum:
  unit: minimum-wages
  section: floor-wage
  source: wages 9(2)
  stem: A State's minimum wage is ₹450 a day. A floor wage of ₹400 is then fixed. What does the Code on Wages, 2019 provide?
  answer: The State may not reduce its rate
  explanation: A minimum wage cannot be below the floor wage, and one that is already higher may not be reduced.
  wrong:
    The State must come down to ₹400: The floor is a lower limit, not a uniform rate.
    The State may come down to ₹400: An existing higher rate is protected from reduction.
    Employers may pay either rate: Employers must pay the notified minimum wage of ₹450.

basis-of-minimum:
  unit: minimum-wages
  section: minimum-wages
  source: wages 6(6)
  stem: What may be taken into account in fixing minimum wages under the Code on Wages, 2019?
  answer: Both skill and geographical area
  explanation: The Government looks primarily at the skill required, the geographical area, or both. It may also allow for arduous work.
  wrong:
    Skill, but not geographical area: Rates may differ by area as well.
    Geographical area, but not skill: Rates may differ by four grades of skill as well.
    The profits of each individual employer: A minimum wage does not depend on what an employer can afford.

revision:
  unit: minimum-wages
  section: minimum-wages
  source: wages 8(4)
  stem: What is ordinarily the longest interval between reviews of minimum wages under the Code on Wages, 2019?
  answer: 5 years
  explanation: The appropriate Government must review or revise the rates, ordinarily at intervals of not more than five years.
  wrong:
    2 years: Two years is the outer limit for paying bonus.
    3 years: Three years is the time for filing a claim.
    10 years: That is twice the interval allowed.

short-day:
  unit: minimum-wages
  section: working-day
  source: wages 10
  stem: A willing employee on a daily minimum wage is given only four hours' work. What does the Code on Wages, 2019 give him?
  answer: A full day's wages
  explanation: He is paid for a full normal day, since the shortfall came from the employer's failure to give work and not from his own unwillingness.
  wrong:
    Wages for four hours: He is paid less only if he was unwilling to work.
    Double pay for four hours: Twice the rate is for overtime.
    No wages for that day: He worked, and is protected against the shortfall.

overtime:
  unit: minimum-wages
  section: working-day
  source: wages 14
  stem: What is the lowest overtime rate that the Code on Wages, 2019 allows, as a share of the normal rate?
  answer: 200%
  explanation: Each hour, or part of an hour, beyond the normal working day is paid at not less than twice the normal rate.
  wrong:
    125%: A quarter extra falls short of the Code's rate.
    150%: Time and a half falls short of the Code's rate.
    300%: An employer may pay that, but the Code does not require it.

wage-period:
  unit: payment
  section: time-of-payment
  source: wages 16
  stem: What is the longest wage period allowed by the Code on Wages, 2019?
  answer: One month
  explanation: A wage period may be daily, weekly, fortnightly or monthly, and never longer than a month.
  wrong:
    One week: A weekly period is allowed, but so are longer ones.
    One fortnight: A fortnightly period is allowed, but it is not the longest.
    One quarter: Wages cannot be left to build up for three months.

monthly-wages:
  unit: payment
  section: time-of-payment
  source: wages 17(1)
  stem: By which day of the next month must monthly wages be paid under the Code on Wages, 2019?
  answer: The 7th
  explanation: Monthly wages must be paid before the seventh day of the following month expires, whatever the size of the establishment.
  wrong:
    The 2nd: Two days is the time allowed after a fortnight.
    The 10th: The old law gave large establishments ten days, but the Code does not.
    The 15th: That is more than a week too late.

wages-on-leaving:
  unit: payment
  section: time-of-payment
  source: wages 17(2)
  stem: How soon after an employee resigns or is dismissed must his wages be paid, under the Code on Wages, 2019?
  answer: Within two working days
  explanation: On removal, dismissal, retrenchment, resignation or closure, wages are due within two working days.
  wrong:
    Within seven working days: Seven days applies to ordinary monthly wages.
    Within thirty calendar days: Thirty days is the time for paying gratuity.
    On the next regular pay day: The employer may not wait for the usual pay day.

deductions-limit:
  unit: payment
  section: deductions
  source: wages 18(3)
  stem: What share of a period's wages may all deductions together take, at most, under the Code on Wages, 2019?
  answer: 50%
  explanation: Total deductions in a wage period may not exceed half of the wages. Any excess is recovered in the prescribed manner.
  wrong:
    25%: The Code allows twice as much.
    40%: The Code's limit is one half.
    75%: The old law allowed that for dues to co-operative societies, but the Code does not.

fine-limit:
  unit: payment
  section: fines
  source: wages 19(4)
  stem: An employee's wages for a month are ₹20,000. What is the most that he may be fined in it under the Code on Wages, 2019?
  answer: ₹600
  explanation: Fines in one wage period may not exceed 3% of that period's wages, and ₹20,000 × 3% = ₹600.
  wrong:
    ₹200: That is 1%. The Code allows 3%.
    ₹1,000: That is 5%, which is over the limit.
    ₹10,000: One half is the limit on all deductions together, not on fines.

fine-recovery:
  unit: payment
  section: fines
  source: wages 19(6) and 19(7)
  stem: How must a fine be recovered under the Code on Wages, 2019?
  answer: In one sum, within 90 days
  explanation: A fine may not be recovered by instalments, or after ninety days from the act or omission for which it was imposed.
  wrong:
    In one sum, within 60 days: The Code allows thirty days more.
    By instalments, within 90 days: Recovery by instalments is barred.
    By instalments, within a year: Instalments are barred, and a year is too long.

fine-age:
  unit: payment
  section: fines
  source: wages 19(5)
  stem: Below what age can no employee be fined under the Code on Wages, 2019?
  answer: 15 years
  explanation: No fine may be imposed on an employee who is under fifteen.
  wrong:
    14 years: Fourteen is the age below which factory work is barred.
    18 years: An employee of fifteen to eighteen can be fined.
    21 years: The protection ends six years earlier.

concerted-absence:
  unit: payment
  section: deductions
  source: wages 20(2)
  stem: Twelve employees stay away in concert, without notice or cause. Up to how many days' wages may be deducted in lieu of notice under the Code on Wages, 2019?
  answer: 8
  explanation: Where ten or more act in concert in this way, the deduction may include up to eight days' wages due under their terms in lieu of notice.
  wrong:
    3: The Code allows a larger deduction than that.
    10: Ten is the fewest employees who must be acting together.
    15: That is nearly twice the limit.

bonus-establishments:
  unit: bonus
  section: bonus-eligibility
  source: wages 41(2)
  stem: How many persons must an establishment employ for the bonus chapter of the Code on Wages, 2019 to apply?
  answer: 20 or more
  explanation: The chapter applies where twenty or more persons are employed, or were on any day of the accounting year.
  wrong:
    10 or more: Ten is the threshold for gratuity in shops.
    50 or more: Smaller establishments than that must pay bonus.
    Any number: Minimum wages have no threshold, but bonus has one.

bonus-days:
  unit: bonus
  section: bonus-eligibility
  source: wages 26(1)
  stem: What is the fewest days' work in an accounting year that makes an employee eligible for bonus under the Code on Wages, 2019?
  answer: 30
  explanation: An employee within the notified wage limit earns bonus once he has worked thirty days in the accounting year.
  wrong:
    90: A month's work is enough.
    180: Half a year is not required.
    240: That is the test of a year's continuous service for gratuity.

bonus-range:
  unit: bonus
  section: bonus-rates
  source: wages 26(1) and 26(3)
  stem: What are the minimum and maximum rates of bonus under the Code on Wages, 2019?
  answer: 8⅓% and 20%
  explanation: Bonus is at least 8⅓% of the wages earned, or ₹100 if that is higher, even with no surplus. It is at most 20%.
  wrong:
    8⅓% and 12%: Twelve per cent is the usual rate for provident fund.
    10% and 20%: The minimum is one twelfth of the year's wages, not one tenth.
    Nil and 20%: The minimum is due even when there is no allocable surplus.

bonus-disqualification:
  unit: bonus
  section: bonus-eligibility
  source: wages 29
  stem: Dismissal on which ground does NOT disqualify an employee from bonus under the Code on Wages, 2019?
  answer: Habitual absence from work
  explanation: The grounds are fraud, riotous or violent behaviour on the premises, theft, misappropriation or sabotage, and conviction for sexual harassment.
  wrong:
    Conviction for sexual harassment: The Code added this ground to those of the old law.
    Theft of the employer's goods: Theft of the establishment's property disqualifies.
    Violent conduct on the premises: Riotous or violent behaviour on the premises disqualifies.

allocable-surplus:
  unit: bonus
  section: surplus
  source: wages 31(1)
  stem: What share of a banking company's available surplus is its allocable surplus under the Code on Wages, 2019?
  answer: 60%
  explanation: The allocable surplus is 60% of the available surplus for a banking company, and 67% for other establishments.
  wrong:
    67%: That is the share for establishments other than banks.
    50%: One half is the limit on deductions from wages.
    20%: Twenty per cent of wages is the maximum bonus.

set-on:
  unit: bonus
  section: surplus
  source: wages 36(1)
  stem: For how many accounting years may excess allocable surplus be carried forward and set on under the Code on Wages, 2019?
  answer: 4
  explanation: The excess, up to 20% of that year's wages, is carried forward up to and including the fourth accounting year.
  wrong:
    2: Two years is the outer limit for paying bonus.
    5: Five years is the period in which a new establishment pays only out of profit.
    8: Eight years belongs to business losses in income tax.

bonus-time:
  unit: bonus
  section: surplus
  source: wages 39(1)
  stem: Without an extension, how soon after the accounting year must bonus be paid under the Code on Wages, 2019?
  answer: 8 months
  explanation: Bonus is credited to the employee's bank account within eight months of the year's close. Extensions cannot take the total beyond two years.
  wrong:
    1 month: One month applies after an award or settlement in a dispute.
    6 months: The Code allows two months more.
    12 months: A full year needs an extension.

advisory-board-women:
  unit: enforcement
  section: boards
  source: wages 42(2)
  stem: What share of the Central Advisory Board must be women under the Code on Wages, 2019?
  answer: One-third
  explanation: One-third of the members of the Central Advisory Board must be women, as must one-third of each State Board.
  wrong:
    One-half: It is employers and employees who must be equal in number.
    One-fourth: The Code requires a larger share.
    Two-thirds: That is twice the share required.

inspector:
  unit: enforcement
  section: boards
  source: wages 51(5)
  stem: Which officer both inspects establishments and advises on compliance under the Code on Wages, 2019?
  answer: Inspector-cum-Facilitator
  explanation: 'The Code gives one officer both roles: advising employers and workers, and inspecting the establishments assigned to him.'
  wrong:
    Inspector of Factories: That office belongs to the Factories Act.
    Controlling authority: That office belongs to the law of gratuity.
    Conciliation officer: That officer helps to settle industrial disputes.

claim-period:
  unit: enforcement
  section: claims
  source: wages 45(6)
  stem: Within what period should a claim for unpaid dues be filed under the Code on Wages, 2019?
  answer: 3 years
  explanation: A claim may be filed within three years of arising, or later on sufficient cause.
  wrong:
    90 days: Ninety days is the time for an appeal.
    6 months: That was the limit under the old law on minimum wages.
    1 year: That was the limit under the old law on payment of wages.

compensation:
  unit: enforcement
  section: claims
  source: wages 45(2)
  stem: How much compensation may be added to a successful claim under the Code on Wages, 2019?
  answer: Up to ten times the claim
  explanation: The authority may order compensation of up to ten times the claim determined, on top of the claim itself.
  wrong:
    Up to twice the claim: The Code's cap is five times as high.
    Up to five times the claim: The Code's cap is twice as high.
    Up to the amount of the claim: That resembles the cap on damages for provident fund arrears.

burden-of-proof:
  unit: enforcement
  section: claims
  source: wages 59
  stem: An employee claims that his bonus was never paid. Who bears the burden of proof under the Code on Wages, 2019?
  answer: The employer
  explanation: In a claim for unpaid wages or bonus, or for unauthorised deductions, the employer must prove that the dues were paid.
  wrong:
    The employee: The Code reverses the usual rule that a claimant proves his case.
    The trade union: A union may file the claim, but need not prove non-payment.
    Both sides equally: The burden is placed on one side alone.

underpayment-penalty:
  unit: enforcement
  section: penalties
  source: wages 54(1)
  stem: What is the highest fine for a first offence of underpaying an employee, under the Code on Wages, 2019?
  answer: ₹50,000
  explanation: Paying less than is due carries a fine of up to ₹50,000. A repeat within five years can bring imprisonment.
  wrong:
    ₹10,000: That is the fine for failing to keep proper records.
    ₹20,000: That is the fine for other contraventions.
    ₹1,00,000: That applies when the offence is repeated within five years.
