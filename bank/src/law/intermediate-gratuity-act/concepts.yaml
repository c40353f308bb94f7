shops-covered:
  unit: coverage
  section: application
  source: gratuity 1(3)
  stem: What is the fewest employees that bring a shop under the Payment of Gratuity Act, 1972?
  answer: 10
  explanation: A shop or establishment is covered if ten or more persons were employed on any day of the preceding twelve months.
  wrong:
    5: Five is the number of years of service that an employee needs.
    20: Twenty is the threshold for provident fund.
    50: The Act reaches much smaller shops than that.

once-covered:
  unit: coverage
  section: application
  source: gratuity 1(3A)
  stem: A shop governed by the Payment of Gratuity Act, 1972 cuts its staff from 14 to 6. What is the effect?
  answer: The Act continues to apply in full
  explanation: Once the Act has become applicable, it goes on applying even though the number employed falls below ten.
  wrong:
    The Act ceases to apply at once: A fall in numbers does not take a shop out of the Act.
    The Act lapses after a year: The twelve-month test matters only for coming under the Act.
    The Act covers no new recruits: It is the shop that stays covered, so later recruits are covered too.

appropriate-government:
  unit: coverage
  section: application
  source: gratuity 2(a)
  stem: A private retailer has branches in three States. Which is its appropriate Government under the Payment of Gratuity Act, 1972?
  answer: The Central Government
  explanation: The Central Government is the appropriate Government for any establishment with branches in more than one State.
  wrong:
    The State of its head office: The place of the head office does not matter once branches cross State borders.
    Each State, for its own branch: The establishment is treated as one, under one Government.
    The State with most staff: The Act has no test of where most employees work.

apprentice-excluded:
  unit: coverage
  section: eligibility
  source: gratuity 2(e)
  stem: Who is NOT an employee under the Payment of Gratuity Act, 1972?
  answer: An apprentice
  explanation: The Act covers anyone employed for wages, at any level of pay or rank, but leaves out apprentices.
  wrong:
    A general manager: Managerial and administrative staff are covered, with no wage ceiling.
    An unskilled labourer: Unskilled and manual work is covered.
    None of these: Apprentices are expressly left out.

qualifying-service:
  unit: coverage
  section: eligibility
  source: gratuity 4(1)
  stem: How much continuous service must an employee who resigns have, under the Payment of Gratuity Act, 1972?
  answer: 5 years
  explanation: Gratuity is due on superannuation, retirement or resignation after at least five years of continuous service.
  wrong:
    1 year: One year's service is when a nomination falls due.
    3 years: Three years falls short of what this Act requires.
    10 years: Ten years is the service needed for a monthly pension under the provident fund law.

death-or-disablement:
  unit: coverage
  section: eligibility
  source: gratuity 4(1)
  stem: Employment ends after only three years. On which ground is gratuity still due under the Payment of Gratuity Act, 1972?
  answer: Disablement by disease
  explanation: The five-year condition is waived where employment ends through death or through disablement by accident or disease.
  wrong:
    Superannuation: Reaching the retiring age does not waive the five years.
    Resignation: An employee who resigns needs the full five years.
    None of these: Death and disablement are exceptions to the five-year rule.

deemed-year:
  unit: coverage
  section: continuous-service
  source: gratuity 2A(2)
  stem: In a non-seasonal factory with a six-day week, how many days' work, at least, is deemed a year's continuous service under the Payment of Gratuity Act, 1972?
  answer: 240
  explanation: An employee is deemed in continuous service for a year if he actually worked at least 240 days in the preceding twelve months.
  wrong:
    190: That applies below ground in a mine, or where the week is shorter than six days.
    120: That is the figure for a period of six months.
    300: The Act does not ask for so many days.

seasonal-continuous-service:
  unit: coverage
  section: continuous-service
  source: gratuity 2A(3)
  stem: On what share of a seasonal establishment's operating days must one work to be deemed in continuous service, under the Payment of Gratuity Act, 1972?
  answer: 75%
  explanation: A seasonal employee must have worked on at least three quarters of the days on which the establishment operated in the period.
  wrong:
    50%: Half of the operating days is too few.
    60%: The Act asks for three quarters, not three fifths.
    90%: That is stricter than the Act.

retirement-defined:
  unit: coverage
  section: eligibility
  source: gratuity 2(q)
  stem: What does "retirement" mean in the Payment of Gratuity Act, 1972?
  answer: Any ending of service except superannuation
  explanation: The Act uses "retirement" for termination of service otherwise than on superannuation, which is reaching the age fixed for leaving.
  wrong:
    Leaving at the age fixed in the contract: The Act calls that superannuation.
    Leaving after twenty years of service: The definition does not depend on length of service.
    Leaving with the right to a pension: The definition has nothing to do with a pension.

wages-defined:
  unit: amount
  section: formula
  source: gratuity 2(s)
  stem: Which payment counts as wages under the Payment of Gratuity Act, 1972?
  answer: Dearness allowance
  explanation: Wages are cash emoluments, including dearness allowance. Bonus, commission, house rent allowance, overtime and other allowances are left out.
  wrong:
    House rent allowance: It is excluded by name.
    Overtime wages: Overtime is excluded by name.
    All of these: House rent allowance and overtime are both excluded.

rate:
  unit: amount
  section: formula
  source: gratuity 4(2)
  stem: How many days' wages does the Payment of Gratuity Act, 1972 ordinarily give for each completed year?
  answer: 15
  explanation: Gratuity is fifteen days' wages, at the rate last drawn, for each completed year and any part year of more than six months.
  wrong:
    7: Seven days' wages is the rate for each season in a seasonal establishment.
    26: Twenty-six is the divisor that turns monthly wages into a day's wages.
    30: A full month's wages for each year is about twice the Act's rate.

part-year:
  unit: amount
  section: formula
  source: gratuity 4(2)
  stem: X serves exactly 12 years and 6 months, and Y 12 years and 7 months. How many years count under the Payment of Gratuity Act, 1972?
  answer: 12 for X and 13 for Y
  explanation: A part year counts as a whole year only if it is in excess of six months. Exactly six months is not enough.
  wrong:
    13 for X and 13 for Y: Exactly six months is not in excess of six months.
    12 for X and 12 for Y: Y's seven months count as a year.
    12½ for X and 13 for Y: A part year is either rounded up or dropped.

seasonal-rate:
  unit: amount
  section: special-rates
  source: gratuity 4(2)
  stem: What does the Payment of Gratuity Act, 1972 give, for each season, to a seasonal employee who does not work all year?
  answer: 7 days' wages
  explanation: An employee of a seasonal establishment who is not employed throughout the year gets seven days' wages for each season.
  wrong:
    15 days' wages: That is the yearly rate for those employed throughout the year.
    10 days' wages: The seasonal rate is a week's wages, not ten days'.
    5 days' wages: That is less than the Act's seasonal rate.

piece-rated:
  unit: amount
  section: special-rates
  source: gratuity 4(2)
  stem: Over what period are a piece-rated employee's wages averaged under the Payment of Gratuity Act, 1972?
  answer: The last 3 months
  explanation: His daily wage is the average of the three months before his employment ends, leaving out overtime.
  wrong:
    The last month: The last rate drawn is used for time-rated employees.
    The last 10 months: A ten-month average belongs to income tax, for employees outside this Act.
    The last 12 months: Twelve months is the period for testing continuous service.

ceiling:
  unit: amount
  section: ceiling
  basis: Notification of March 2018 under the Payment of Gratuity Act, 1972
  stem: What ceiling on gratuity was notified in 2018 under the Payment of Gratuity Act, 1972?
  answer: ₹20 lakh
  explanation: In March 2018 the Central Government fixed the most that the Act itself requires at ₹20 lakh.
  wrong:
    ₹10 lakh: That was the ceiling from 2010 until the change in 2018.
    ₹3.5 lakh: That was the ceiling before 2010.
    ₹25 lakh: That is higher than the figure notified under this Act.

better-terms:
  unit: amount
  section: ceiling
  source: gratuity 4(5)
  stem: A contract promises a month's wages as gratuity for each year. What may the employee claim, given the Payment of Gratuity Act, 1972?
  answer: The amount under the contract
  explanation: The Act sets a floor. It preserves an employee's right to better terms under an award, agreement or contract.
  wrong:
    No more than the Act's amount: The Act overrides worse terms, not better ones.
    Both amounts, added together: The better terms take the place of the statutory sum, and are not paid on top of it.
    The average of the two amounts: Nothing in the Act averages the two.

forfeiture-for-damage:
  unit: amount
  section: forfeiture
  source: gratuity 4(6)
  stem: X is dismissed for negligence that damaged his employer's machine by ₹40,000. His gratuity is ₹3,00,000. How much does the Payment of Gratuity Act, 1972 forfeit?
  answer: ₹40,000
  explanation: Where service is terminated for causing damage to the employer's property, gratuity is forfeited only to the extent of the damage.
  wrong:
    ₹3,00,000: The whole can be forfeited only for violence, riotous conduct or an offence of moral turpitude.
    ₹1,50,000: The Act has no rule of forfeiting one half.
    Nothing: Dismissal for negligent damage does lead to forfeiture, up to the loss.

forfeiture-in-full:
  unit: amount
  section: forfeiture
  source: gratuity 4(6)
  stem: Dismissal on which ground allows the whole gratuity to be forfeited under the Payment of Gratuity Act, 1972?
  answer: Riotous conduct
  explanation: Gratuity may be wholly or partly forfeited on dismissal for riotous or disorderly conduct, violence, or an offence of moral turpitude committed in the course of employment.
  wrong:
    Habitual lateness: It may justify dismissal, but is no ground of forfeiture.
    Inefficiency: Poor work does not cost an employee the gratuity that he has earned.
    All of these: Lateness and inefficiency are not among the Act's grounds.

when-to-nominate:
  unit: payment
  section: nomination
  source: gratuity 6(1)
  stem: After how much service must an employee make a nomination under the Payment of Gratuity Act, 1972?
  answer: One year
  explanation: Every employee who has completed a year of service must nominate someone to receive the gratuity on his death.
  wrong:
    30 days: The duty arises only after a full year's service.
    Six months: Six months matters in rounding a part year, not in nominating.
    Five years: Gratuity can fall due on death before five years, so the nomination comes earlier.

nominee-outside-family:
  unit: payment
  section: nomination
  source: gratuity 6(3)
  stem: A married employee nominates a friend to receive his gratuity. What is the nomination's status under the Payment of Gratuity Act, 1972?
  answer: It is void
  explanation: An employee who has a family must nominate one or more of its members. A nomination of anyone else is void.
  wrong:
    It is valid in full: An outsider can be nominated only by an employee who has no family.
    It is valid for half: No share at all may go to an outsider.
    It is valid if the employer agrees: The employer only keeps the nomination, and cannot validate it.

minor-nominee:
  unit: payment
  section: nomination
  source: gratuity 4(1)
  stem: A dead employee's nominee is a minor. Where does the Payment of Gratuity Act, 1972 require the employer to put the minor's share?
  answer: With the controlling authority
  explanation: The share is deposited with the controlling authority, who invests it for the minor until he attains majority.
  wrong:
    In the employer's own fund: The employer may not keep the money.
    With the District Collector: The Collector only recovers gratuity that is unpaid.
    With the nearest civil court: The Act gives this task to its own authority, not to a court.

time-to-pay:
  unit: payment
  section: payment
  source: gratuity 7(3)
  stem: Within what time of falling due must gratuity be paid, under the Payment of Gratuity Act, 1972?
  answer: 30 days
  explanation: The employer must arrange payment within thirty days of the date on which the gratuity becomes payable.
  wrong:
    15 days: Fifteen is the number of days' wages given for each year.
    60 days: Sixty days is the time for an appeal.
    90 days: Interest would be running long before then.

no-application:
  unit: payment
  section: payment
  source: gratuity 7(2)
  stem: A retired employee has not applied for his gratuity. What does the Payment of Gratuity Act, 1972 require of the employer?
  answer: To work it out and give notice of the amount
  explanation: Whether or not an application is made, the employer must determine the amount, and notify both the employee and the controlling authority.
  wrong:
    To do nothing until an application comes: The employer's duty does not wait for an application.
    To treat the claim as having lapsed: Gratuity is not lost by failing to apply.
    To pay the amount over to the Collector: The Collector acts only on a certificate of recovery.

interest-on-delay:
  unit: payment
  section: payment
  source: gratuity 7(3A)
  stem: An employer pays gratuity four months late, by his own fault but before any recovery proceedings. What does the Payment of Gratuity Act, 1972 add?
  answer: Simple interest from the day it fell due
  explanation: Once the thirty days are missed, simple interest runs from the date on which the gratuity became payable until it is paid.
  wrong:
    Compound interest from the day it fell due: Compound interest arises only when the Collector recovers the sum.
    Simple interest from the day of a written demand: Interest does not wait for a demand.
    A fixed penalty equal to one month's wages: The Act compensates delay by interest, not by a fixed sum.

appeal:
  unit: payment
  section: disputes
  source: gratuity 7(7)
  stem: Without any extension, how long does the Payment of Gratuity Act, 1972 allow for an appeal from the controlling authority?
  answer: 60 days
  explanation: An appeal lies within sixty days of receiving the order. Sufficient cause can earn a further sixty days.
  wrong:
    30 days: Thirty days is the time for paying gratuity.
    90 days: Ninety days is the time for an appeal under the Code on Wages.
    120 days: That includes the extension of sixty days.

recovery:
  unit: payment
  section: disputes
  source: gratuity 8
  stem: Who recovers unpaid gratuity as arrears of land revenue under the Payment of Gratuity Act, 1972?
  answer: The Collector
  explanation: On the employee's application, the controlling authority issues a certificate, and the Collector recovers the sum with compound interest.
  wrong:
    The Labour Court: The Act has its own machinery, and gives the Labour Court no part in it.
    The appellate authority: It hears appeals, and does not collect money.
    A civil judge: No suit or decree is needed.

no-attachment:
  unit: payment
  section: disputes
  source: gratuity 13
  stem: Which court's order can attach gratuity payable under the Payment of Gratuity Act, 1972?
  answer: None of these
  explanation: Gratuity payable under the Act cannot be attached in execution of any decree or order of a civil, revenue or criminal court.
  wrong:
    A civil court's: A civil decree cannot reach gratuity.
    A revenue court's: Revenue courts are named in the bar.
    A criminal court's: Criminal courts are named in the bar.
