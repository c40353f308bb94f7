salary-due-or-receipt:
  unit: salaries
  section: salary-charge
  source: income-tax 15(1)
  stem: 'Salary is taxable:'
  answer: When due or received, whichever is earlier
  explanation: Salary that is due is taxed even if unpaid, and salary paid in advance is taxed when paid.
  wrong:
    When due or received, whichever is later: Neither unpaid nor advance salary can be put off.
    When received, even if due earlier: Salary that has fallen due is taxed though unpaid.
    As the employee's accounts show it: The method of accounting has no bearing on salary.

partner-salary-head:
  unit: salaries
  section: salary-charge
  source: income-tax 15(4) and 26(2)(g)
  stem: Under which head is a partner's salary from his firm taxed?
  answer: Business or profession
  explanation: A partner is not the firm's employee. His remuneration is business income, so far as the firm could deduct it.
  wrong:
    Salaries: That head needs an employer and an employee.
    Other sources: The residual head does not apply where a specific head does.
    None of these: It is his share of profit that is exempt, not his salary.

monthly-pension:
  unit: salaries
  section: salary-charge
  source: income-tax 15(2) and 16(b)
  stem: 'A retired government clerk''s monthly pension is:'
  answer: Taxable as salary
  explanation: Salary includes a pension from a former employer. An uncommuted pension is taxable for government and private employees alike.
  wrong:
    Exempt in full: It is his commuted pension that is free of tax.
    Taxable as other income: It is family pension that falls under other sources.
    One-third exempt: One-third is a limit for commuted pension.

profits-in-lieu:
  unit: salaries
  section: salary-charge
  source: income-tax 18(1)
  stem: 'Compensation from an employer for changing the terms of employment is taxed as:'
  answer: Profits in lieu of salary
  explanation: Compensation for ending a job or modifying its terms is profit in lieu of salary.
  wrong:
    A perquisite: That is a benefit or amenity that comes with the job.
    A capital gain: No capital asset is transferred.
    A special allowance: That is a regular sum given to meet particular expenses.

standard-deduction:
  unit: salaries
  section: salary-deductions
  source: income-tax 19(1)
  stem: For tax year 2026-27, what is the standard deduction from salary under the default (new) regime?
  answer: ₹75,000
  explanation: It is ₹75,000 or the salary, whichever is less.
  wrong:
    ₹50,000: That is the figure under the optional (old) regime.
    ₹25,000: That is the ceiling on the deduction from family pension.
    ₹60,000: That is the ceiling on the rebate of tax.

professional-tax:
  unit: salaries
  section: salary-deductions
  source: income-tax 19(1) and 202(2)
  stem: 'Professional tax paid by an employee is deductible from salary under:'
  answer: The optional (old) regime
  explanation: The tax on employment that he actually pays is deducted in full, but the default regime withdraws the deduction.
  wrong:
    The default (new) regime: That regime does not allow it.
    Both regimes: It is the standard deduction that both allow.
    Neither regime: The old regime still allows it.

fully-taxable-allowance:
  unit: salaries
  section: allowances
  source: income-tax 2(49)(f), 16 and Schedule III
  stem: Which allowance is fully taxable under both regimes?
  answer: Dearness allowance
  explanation: Dearness allowance is simply extra pay, and no exemption covers it.
  wrong:
    House rent allowance: Part of it can be exempt under the old regime.
    Allowance spent on official tours: It is exempt so far as it is spent on duty.
    Uniform allowance: Under the old regime it is exempt so far as it is spent.

hra-own-house:
  unit: salaries
  section: house-rent
  source: income-tax Schedule III, entry 11
  stem: An employee on the old regime gets house rent allowance but lives in her own flat. How much is exempt?
  answer: None of it
  explanation: The exemption needs rent actually paid for a home that she does not own.
  wrong:
    40% of her salary: That is one of the ceilings for an employee who pays rent.
    10% of her salary: That is what is taken off the rent paid.
    All of it: With no rent paid, the whole allowance is taxable.

foreign-allowance:
  unit: salaries
  section: allowances
  source: income-tax Schedule III, entry 9
  stem: 'Allowances paid abroad by the Government to an Indian citizen for serving abroad are:'
  answer: Fully exempt
  explanation: His salary is taxable in India, but the allowances and perquisites given abroad are exempt.
  wrong:
    Fully taxable: That is true of his basic salary.
    Half exempt: The exemption has no fraction.
    Exempt if spent: The exemption does not depend on spending.

leave-travel-concession:
  unit: salaries
  section: allowances
  basis: Income-tax Rules
  stem: 'Under the old regime, leave travel concession is exempt for:'
  answer: Two journeys in a block of four calendar years
  explanation: The fare for two journeys within India in each block of four calendar years is exempt.
  wrong:
    One journey in each financial year: The exemption is not yearly.
    Two journeys in each calendar year: The two journeys are spread over a four-year block.
    Four journeys in a block of five years: Neither the number nor the block is right.

tax-free-perquisite:
  unit: salaries
  section: perquisites
  source: income-tax 17(2)
  stem: Which benefit from an employer is not taxed as a perquisite?
  answer: Treatment in the employer's own hospital
  explanation: Medical treatment of an employee or his family in a hospital that the employer maintains is left out of perquisites.
  wrong:
    A flat provided free of rent: Its value, worked out under the Rules, is taxable.
    Shares allotted at a discount: The concession is a taxable perquisite.
    Payment of the employee's personal debt: Meeting an employee's obligation is a taxable perquisite.

specified-employee:
  unit: salaries
  section: perquisites
  source: income-tax 17(1)(c)
  stem: For perquisites, who is a "specified employee" whatever his salary?
  answer: An employee who is a director
  explanation: A director of the employer company, or an employee with a substantial interest in it, is specified at any salary.
  wrong:
    An employee posted abroad: The place of posting is not a test.
    An employee aged over 60: Age is not a test.
    An employee with 20 years' service: Length of service is not a test.

employer-fund-ceiling:
  unit: salaries
  section: perquisites
  source: income-tax 17(1)(h)
  stem: 'For tax year 2026-27, an employer''s total contribution to recognised provident fund, NPS and superannuation fund is a perquisite above:'
  answer: ₹7,50,000
  explanation: The three contributions are added, and the excess over ₹7,50,000 in the year is a perquisite.
  wrong:
    ₹1,50,000: That is the ceiling on the employee's deduction for savings.
    ₹2,50,000: That limit concerns interest on the employee's own contributions.
    ₹5,00,000: That is the limit for voluntary retirement compensation.

government-gratuity:
  unit: salaries
  section: gratuity
  source: income-tax 19(1)
  stem: How much of a Central Government employee's death-cum-retirement gratuity is free of tax?
  answer: The whole amount
  explanation: The formula limits apply to other employees. A government employee's retirement gratuity bears no tax.
  wrong:
    15 days' pay a year: That limit is for gratuity under the Payment of Gratuity Act.
    10 months' pay: That is a limit for leave encashment.
    One-third: That is a limit for commuted pension.

leave-encashed-in-service:
  unit: salaries
  section: leave-and-vrs
  source: income-tax 16(h) and 19(1)
  stem: 'Leave encashed while an employee is still in service is:'
  answer: Fully taxable for every employee
  explanation: Relief is given for leave encashed at retirement. Encashment during service is ordinary salary.
  wrong:
    Tax-free for government employees: That is true of encashment at retirement.
    Tax-free up to ten months' salary: That is a limit for private employees at retirement.
    Taxable under other sources: It comes from the employer, so it is salary.

vrs-limit:
  unit: salaries
  section: leave-and-vrs
  source: income-tax 19(1)
  stem: 'For tax year 2026-27, compensation under a qualifying voluntary retirement scheme is free of tax up to:'
  answer: ₹5 lakh
  explanation: Up to ₹5,00,000 is relieved, and the relief is given once in a lifetime.
  wrong:
    ₹3 lakh: That was once the ceiling for leave encashment.
    ₹10 lakh: That was once the ceiling for gratuity.
    ₹20 lakh: That figure is linked with gratuity, not voluntary retirement.

property-basis-of-charge:
  unit: property
  section: property-charge
  source: income-tax 20(1)
  stem: What is the basis of charge for income from house property?
  answer: Annual value
  explanation: The owner is taxed on the property's annual value, which is its capacity to earn rent.
  wrong:
    Rent received: Rent is one factor. A house can be taxed with no rent at all.
    Market value: The sale price of the house is not taxed each year.
    Capital cost: Cost matters for capital gains.

subletting-income:
  unit: property
  section: property-charge
  source: income-tax 20(1) and 92(1)
  stem: A salaried tenant sublets a room of his flat. Under which head is the rent taxed?
  answer: Other sources
  explanation: The house property head applies to an owner. A tenant's income from subletting falls under the residual head.
  wrong:
    House property: He does not own the flat.
    Capital gains: He has transferred no capital asset.
    Salaries: The rent does not come from his employer.

own-business-premises:
  unit: property
  section: property-charge
  source: income-tax 20(2)
  stem: 'A trader runs his taxable business from a shop that he owns. Its annual value is:'
  answer: Not charged to tax
  explanation: Property that the owner occupies for his own business is outside the house property head. He cannot deduct a notional rent either.
  wrong:
    Taxed as house property: Premises used for one's own business are excluded.
    Taxed as business income: No notional rent is added to profit.
    Deducted from profit: He cannot pay rent to himself.

deemed-owner:
  unit: property
  section: property-charge
  source: income-tax 25
  stem: Who is deemed to be the owner of a house property?
  answer: All of these
  explanation: Each enjoys or controls the property without a full title in his own name, so the Act taxes him as its owner.
  wrong:
    One who gifts it to his spouse: He is, but so are the estate holder and the allottee.
    The holder of an impartible estate: He is, but so are the donor and the allottee.
    A housing society's allottee member: He is, but so are the donor and the estate holder.

co-owners:
  unit: property
  section: property-charge
  source: income-tax 24
  stem: Two sisters own a let house in definite shares. How is its income assessed?
  answer: In each one's hands, by her share
  explanation: Co-owners with definite and ascertainable shares are assessed separately.
  wrong:
    As an association of persons: The Act rules this out where the shares are definite.
    Wholly on the higher earner: That resembles the rule for a minor child's income.
    As a partnership firm: Owning property together does not create a firm.

municipal-tax-deduction:
  unit: property
  section: annual-value
  source: income-tax 21(3)
  stem: 'Municipal tax on a let house is deducted in the year in which it is:'
  answer: Paid by the owner
  explanation: The deduction is for tax that the owner actually pays in the year, whichever year it relates to.
  wrong:
    Paid by the tenant: Tax borne by the tenant is not deducted.
    Billed to the owner: A bill that is unpaid gives no deduction.
    Due for payment: The deduction follows payment, not accrual.

vacancy:
  unit: property
  section: annual-value
  source: income-tax 21(2)
  stem: A flat's expected rent is ₹2,40,000 a year. Let at ₹22,000 a month, it lay vacant for three months. What is its gross annual value?
  answer: ₹1,98,000
  explanation: Rent for nine months is ₹1,98,000. It falls below the expected rent because of the vacancy, so it is the annual value.
  wrong:
    ₹2,40,000: Expected rent gives way when vacancy causes the shortfall.
    ₹2,64,000: That counts rent for the three vacant months.
    ₹1,80,000: That is nine months of expected rent, not of actual rent.

self-occupied-number:
  unit: property
  section: self-occupied
  source: income-tax 21(6) and 21(7)
  stem: For how many self-occupied houses may an owner take the annual value as nil?
  answer: Two
  explanation: He may choose any two. Any further house is treated as let out.
  wrong:
    One: That was the rule before 2019.
    Three: A third house is deemed to be let out.
    Any number: The relief is capped.

self-occupied-interest:
  unit: property
  section: self-occupied
  source: income-tax 22(2)
  stem: For tax year 2026-27 (old regime), what is the most interest deductible on a loan to buy a self-occupied house?
  answer: ₹2,00,000
  explanation: The ceiling is ₹2,00,000 if the house is bought or built within five years from the end of the year of borrowing.
  wrong:
    ₹1,50,000: That is the ceiling on the savings deduction, which covers principal repaid.
    ₹30,000: That ceiling applies to repair loans and to late completion.
    ₹2,50,000: That is the old regime's basic exemption limit.

repair-loan-interest:
  unit: property
  section: self-occupied
  source: income-tax 22(2)
  stem: In tax year 2026-27 (old regime), ₹48,000 of interest is due on a loan to repair a self-occupied house. What is deductible?
  answer: ₹30,000
  explanation: The higher ceiling is for buying or building. Interest on a repair loan for a self-occupied house is limited to ₹30,000.
  wrong:
    ₹48,000: The whole would be allowed for a let house.
    ₹14,400: The 30% deduction is on annual value, not on interest.
    ₹9,600: One-fifth is the yearly share of pre-construction interest.

repairs-not-deductible:
  unit: property
  section: property-deductions
  source: income-tax 22(1)
  stem: Which actual expense on a let house is deducted from its net annual value?
  answer: None of these
  explanation: The flat 30% covers all running costs. Interest on borrowed capital is the one other deduction.
  wrong:
    Repairs: Repairs are covered by the standard deduction.
    Fire insurance: Insurance is covered by the standard deduction.
    Collection charges: The cost of collecting rent is covered by the standard deduction.

pre-construction-interest:
  unit: property
  section: property-deductions
  source: income-tax 22(1)(c)
  stem: 'Interest for the years before a house is completed is deducted in:'
  answer: Five equal yearly instalments
  explanation: One-fifth is allowed in the year of completion, and one-fifth in each of the next four years.
  wrong:
    Ten equal yearly instalments: The spread is over five years.
    The year of completion, in full: Just the first fifth is allowed then.
    The years in which it is paid: There is no house to be taxed in those years.

arrears-of-rent:
  unit: property
  section: property-deductions
  source: income-tax 23
  stem: After selling a house, its former owner recovers arrears of rent of ₹50,000. What is taxable?
  answer: ₹35,000, as house property income
  explanation: Arrears are taxed in the year of receipt after a 30% deduction, even if he no longer owns the house.
  wrong:
    ₹50,000, as house property income: That leaves out the 30% deduction.
    ₹35,000, as income from other sources: The head stays the same after the sale.
    ₹50,000, as a capital gain: Rent is not part of the sale price.
