threshold:
  unit: coverage
  section: application
  source: epf 1(3)
  stem: From how many employees does the EPF Act, 1952 apply to a factory in a scheduled industry?
  answer: 20
  explanation: The Act applies to factories in the industries of Schedule I, and to notified establishments, that employ twenty or more persons.
  wrong:
    10: Ten is the threshold for gratuity in shops and for State insurance.
    50: Fifty matters only for co-operative societies that work without power.
    100: The Act reaches far smaller factories than that.

branches:
  unit: coverage
  section: application
  source: epf 2A
  stem: A business of a notified class has 12 employees in Pune and 11 at its branch in Surat. How does the EPF Act, 1952 apply?
  answer: To both places, as one establishment
  explanation: Departments and branches are parts of one establishment, wherever they are. Together these have 23 employees, which passes the threshold.
  wrong:
    To neither, as each has under twenty staff: Branches are not counted separately.
    To Pune alone, as it is the main office: A branch is covered along with the rest of the establishment.
    To neither, as they are in different States: It makes no difference that the branches are in different places.

voluntary-coverage:
  unit: coverage
  section: application
  source: epf 1(4)
  stem: Whose agreement is needed to bring a small establishment under the EPF Act, 1952 voluntarily?
  answer: The employer and a majority of employees
  explanation: If the employer and most of the employees agree, the Central Provident Fund Commissioner may apply the Act by notification.
  wrong:
    The employer and all the employees: A majority of the employees is enough.
    The employer and the State Government: The State Government has no part in it, and the employees do.
    A majority of employees, by themselves: The employer must agree as well.

co-operatives:
  unit: coverage
  section: exclusions
  source: epf 16(1)
  stem: Which co-operative society is outside the EPF Act, 1952?
  answer: One with 40 employees, working without power
  explanation: A co-operative society is excluded if it both employs fewer than fifty persons and works without the aid of power.
  wrong:
    One with 40 employees, working with power: The use of power takes it out of the exclusion.
    One with 60 employees, working without power: The exclusion needs fewer than fifty employees.
    All of these: A society must meet both conditions to be excluded.

employee-defined:
  unit: coverage
  section: exclusions
  source: epf 2(f)
  stem: Whom does the EPF Act, 1952 leave out of its definition of an employee?
  answer: An apprentice under the Apprentices Act
  explanation: The definition covers anyone employed for wages in connection with the work, but not apprentices engaged under the Apprentices Act or the standing orders.
  wrong:
    A loader employed through a contractor: Those employed by or through a contractor are expressly included.
    A clerk who does no manual work at all: The work may be manual or otherwise.
    A packer who is paid indirectly: Wages may come directly or indirectly from the employer.

wage-ceiling:
  unit: coverage
  section: exclusions
  basis: Employees' Provident Funds Scheme, 1952
  stem: What monthly wage ceiling was set in 2014 for compulsory membership under the EPF Act, 1952?
  answer: ₹15,000
  explanation: From September 2014, a new employee had to join if his pay was up to ₹15,000 a month.
  wrong:
    ₹6,500: That was the ceiling until 2014.
    ₹21,000: That is the ceiling set for State insurance in 2017.
    ₹10,000: The provident fund ceiling went straight from ₹6,500 to a higher figure.

basic-wages:
  unit: contributions
  section: wages
  source: epf 2(b)
  stem: Which payment forms part of "basic wages" under the EPF Act, 1952?
  answer: Pay for days of paid leave
  explanation: Basic wages are the cash emoluments earned on duty, on paid leave or on paid holidays. Allowances, bonus, commission and presents are left out.
  wrong:
    House rent allowance: It is excluded by name.
    Overtime allowance: Overtime allowance is excluded by name.
    All of these: Allowances for house rent and overtime are both excluded.

retaining-allowance:
  unit: contributions
  section: wages
  source: epf 6
  stem: What is a retaining allowance under the EPF Act, 1952?
  answer: Pay to keep an employee while the establishment is not working
  explanation: It is paid for a period in which the establishment is not working, such as a sugar mill's off-season, to retain the employee's services.
  wrong:
    Pay held back from an employee as security for good conduct: It is a payment to the employee, not a sum withheld from him.
    Pay to make up for a rise in the employee's cost of living: That is dearness allowance.
    Pay to an employee who stays on after the age of retirement: It has nothing to do with age.

rate:
  unit: contributions
  section: contributions
  source: epf 6
  stem: The EPF Act, 1952 sets the employer's contribution at 10%. To what rate may a notification raise it?
  answer: 12%
  explanation: The Central Government may substitute 12% for notified establishments, and has done so for most. The employee pays an equal sum.
  wrong:
    12.5%: The Act names twelve per cent, with no fraction.
    15%: The Act allows no compulsory rate as high as that.
    20%: Twenty per cent is the maximum bonus, not a rate of contribution.

higher-contribution:
  unit: contributions
  section: contributions
  source: epf 6
  stem: The statutory rate is 12%, but an employee chooses to contribute 18%. What must the employer contribute under the EPF Act, 1952?
  answer: 12%
  explanation: An employee may pay more than the statutory rate, but the employer is not bound to go beyond his own statutory share.
  wrong:
    18%: The employer need not match a voluntary excess.
    15%: The excess is not shared between them.
    6%: The employee's extra payment does not reduce the employer's share.

contractor-recovery:
  unit: contributions
  section: contractors
  source: epf 8A
  stem: Under the EPF Act, 1952, what may a contractor deduct from the wages of his worker?
  answer: The employee's contribution
  explanation: The contractor may deduct the employee's own share. He cannot pass on the employer's share or the administrative charges, whatever the contract says.
  wrong:
    The employer's contribution: That can never be recovered from the employee.
    The fund's administrative charges: The charges fall on the employer's side.
    All of these: The employer's share and the charges cannot be deducted, even by agreement.

no-wage-cut:
  unit: contributions
  section: contractors
  source: epf 12
  stem: An employer newly covered by the EPF Act, 1952 wants to cut wages to meet the cost of his contribution. May he?
  answer: No, neither directly nor indirectly
  explanation: An employer may not reduce wages, or the total of existing retirement benefits, merely because he has to contribute.
  wrong:
    Yes, after a month's written notice: Notice does not make the cut lawful.
    Yes, by up to half of his contribution: No part of his contribution may be met by a cut.
    No, unless the business is making a loss: The bar has no exception for losses.

three-schemes:
  unit: schemes
  section: schemes
  source: epf 5, 6A and 6C
  stem: Which scheme is NOT framed under the EPF Act, 1952?
  answer: Employees' State Insurance Scheme
  explanation: 'The Act has three schemes: provident fund, pension and deposit-linked insurance. State insurance has its own Act of 1948.'
  wrong:
    Employees' Pension Scheme: It is framed under section 6A.
    Employees' Deposit-linked Insurance Scheme: It is framed under section 6C.
    Employees' Provident Fund Scheme: It is framed under section 5.

pension-funding:
  unit: schemes
  section: pension
  source: epf 6A(2)
  stem: What is ordinarily paid into the Pension Fund for each member under the EPF Act, 1952?
  answer: Up to 8⅓% of wages, from the employer's share
  explanation: The Pension Fund takes a part of the employer's contribution, not exceeding 8⅓% of wages. The employee's share stays in the provident fund.
  wrong:
    Up to 8⅓% of wages, from the employee's share: The rate is right, but it comes out of the employer's share.
    Up to 1% of wages, from the employer's pocket: That is the limit for deposit-linked insurance.
    Up to 12% of wages, shared equally by the two: Twelve per cent is each side's whole contribution.

kinds-of-pension:
  unit: schemes
  section: pension
  source: epf 6A(1)
  stem: Which benefit does the Pension Scheme under the EPF Act, 1952 provide?
  answer: All of these
  explanation: The scheme gives members superannuation, retiring and permanent total disablement pensions, and gives pensions to a widow or widower, children and orphans.
  wrong:
    Superannuation pension: It is provided, but so are pensions for widows and orphans.
    Widow's pension: It is provided, but so are superannuation and orphan pensions.
    Orphan's pension: It is provided, but so are superannuation and widow's pensions.

pension-conditions:
  unit: schemes
  section: pension
  basis: Employees' Pension Scheme, 1995
  stem: What age and eligible service earn a superannuation pension under the Employees' Pension Scheme, 1995?
  answer: Age 58, with 10 years
  explanation: A member with at least ten years of eligible service earns a superannuation pension on reaching 58.
  wrong:
    Age 58, with 5 years: Five years qualifies for gratuity, not for a pension.
    Age 50, with 10 years: From 50, a member can draw only a reduced early pension.
    Age 55, with 20 years: Longer service does not bring the age of superannuation forward.

insurance-funding:
  unit: schemes
  section: schemes
  source: epf 6C(2)
  stem: Who contributes to the Deposit-linked Insurance Fund under the EPF Act, 1952?
  answer: The employer
  explanation: The employer alone pays, at a notified rate of not more than 1% of wages. The scheme gives employees life insurance.
  wrong:
    The employee: The cover costs the employee nothing.
    Both employer and employee: Both pay into the provident fund, but not into this one.
    The State Government: The Act puts this contribution on the employer.

central-board:
  unit: schemes
  section: administration
  source: epf 5(1A) and 5A
  stem: In whom does the provident fund vest under the EPF Act, 1952?
  answer: The Central Board of Trustees
  explanation: The fund vests in, and is administered by, the Central Board, on which governments, employers and employees are represented.
  wrong:
    The Executive Committee: That committee only assists the Central Board.
    The Reserve Bank of India: The Reserve Bank is not a trustee of the fund.
    The Central Provident Fund Commissioner: He is an officer and member of the Board, and does not hold the fund.

board-representatives:
  unit: schemes
  section: administration
  source: epf 5A(1)
  stem: How many representatives of employees sit on the Central Board under the EPF Act, 1952?
  answer: 10
  explanation: Employers and employees have ten representatives each, appointed by the Central Government.
  wrong:
    3: Three is their number on the Executive Committee.
    5: Five is the limit for Central Government officials.
    15: Fifteen is the limit for representatives of the States.

determination-of-dues:
  unit: enforcement
  section: dues
  source: epf 7A(1)
  stem: An employer denies that the EPF Act, 1952 applies to his establishment. Who decides in the first instance?
  answer: A Provident Fund Commissioner
  explanation: A Commissioner, from the Assistant's rank upwards, decides whether the Act applies and what is due, after giving the employer a hearing.
  wrong:
    The Industrial Tribunal: The Tribunal hears the appeal from that decision.
    The district's civil court: The Act gives the question to its own officers.
    The Inspector of Factories: He enforces the Factories Act, not this one.

appeal-deposit:
  unit: enforcement
  section: dues
  source: epf 7-O
  stem: Unless it is waived or reduced, what share of the assessed dues must an employer deposit to appeal under the EPF Act, 1952?
  answer: 75%
  explanation: The Tribunal entertains an employer's appeal only on a deposit of three quarters of the amount determined.
  wrong:
    25%: That is the deposit under the later Code on Social Security.
    50%: Half is the deposit for a dispute before the Employees' Insurance Court.
    100%: The Act does not ask for the whole sum.

interest:
  unit: enforcement
  section: default
  source: epf 7Q
  stem: What yearly interest does the EPF Act, 1952 name for an employer's late payments?
  answer: 12%, simple
  explanation: The employer owes simple interest at 12% a year, or any higher rate in the Scheme, from the due date until payment.
  wrong:
    12%, compound: The rate is right, but the interest is simple.
    6%, simple: Six per cent is the rate on a partner's loan to his firm.
    18%, compound: The Act names neither that rate nor compounding.

damages:
  unit: enforcement
  section: default
  source: epf 14B
  stem: What is the most that may be levied as damages for default under the EPF Act, 1952?
  answer: The amount of the arrears
  explanation: After a hearing, damages may be recovered as a penalty, up to the amount in arrears. They are in addition to interest.
  wrong:
    A quarter of the amount of the arrears: The Act's cap is four times that.
    Half the amount of the arrears: The Act's cap is twice that.
    Twice the amount of the arrears: Damages cannot exceed the arrears themselves.

no-attachment:
  unit: enforcement
  section: protection
  source: epf 10(1)
  stem: A lender holds a decree against a member. How much of his provident fund balance can be attached, under the EPF Act, 1952?
  answer: No part of the balance
  explanation: A member's balance cannot be assigned, charged or attached for his debts, and even a receiver in insolvency has no claim on it.
  wrong:
    The member's own share: His own contributions are protected like the rest.
    The interest earned: The protection covers the whole amount to his credit.
    The whole balance: A court's decree cannot reach the fund.

transfer-of-establishment:
  unit: enforcement
  section: protection
  source: epf 17B
  stem: X sells his factory to Y with contributions in arrears. Who is liable for them under the EPF Act, 1952?
  answer: Both, Y up to the value of the assets
  explanation: Transferor and transferee are jointly and severally liable for dues up to the transfer, but the transferee only up to the value of the assets that he obtained.
  wrong:
    X alone, as the employer at the time: The buyer shares the liability.
    Y alone, as the present employer: Selling the factory does not free the seller.
    Both, each for one half of the arrears: Their liability is joint and several, not split in halves.
