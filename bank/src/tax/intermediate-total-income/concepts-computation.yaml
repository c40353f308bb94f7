income-without-asset:
  unit: clubbing
  section: clubbing-transfers
  source: income-tax 96
  stem: Arun keeps his debentures but assigns their interest to his nephew. Who is taxed on the interest?
  answer: Arun, even if the transfer is irrevocable
  explanation: Income transferred without the asset that yields it stays the transferor's, whether or not the transfer can be revoked.
  wrong:
    The nephew, if it is irrevocable: Irrevocability does not help when the asset is kept.
    The nephew, if he is an adult: The transferee's age does not matter here.
    Arun and the nephew equally: The income is not split.

revocable-transfer:
  unit: clubbing
  section: clubbing-transfers
  source: income-tax 97(1)
  stem: 'Income from an asset transferred under a revocable transfer is taxed in the hands of:'
  answer: The transferor
  explanation: One who can take the asset back is treated as still having its income.
  wrong:
    The transferee: That needs a transfer that cannot be revoked in his lifetime.
    The higher earner: That test is for the parents of a minor child.
    Both parties equally: The whole income is clubbed.

spouse-salary-exception:
  unit: clubbing
  section: clubbing-spouse
  source: income-tax 99(1)(a)
  stem: 'A wife''s salary from a concern in which her husband has a substantial interest escapes clubbing if:'
  answer: It is due to her professional qualifications
  explanation: Pay that is solely due to the spouse's technical or professional knowledge, experience and qualification is her own income.
  wrong:
    It is paid into her own bank account: The mode of payment is irrelevant.
    It is below the basic exemption limit: Clubbing has no minimum amount.
    It is approved by the other shareholders: Approval does not prevent clubbing.

substantial-interest:
  unit: clubbing
  section: clubbing-spouse
  source: income-tax 99(5)
  stem: 'For clubbing, a substantial interest in a company means voting power, with relatives, of at least:'
  answer: 20%
  explanation: Holding 20% of the voting power at any time in the year, alone or with relatives, is a substantial interest.
  wrong:
    10%: That is the holding at which a loan can be a deemed dividend.
    25%: That figure marks related persons under GST.
    51%: Control of the company is not needed.

income-on-clubbed-income:
  unit: clubbing
  section: clubbing-spouse
  basis: Settled case law
  stem: A wife earns ₹60,000 on money gifted by her husband, reinvests that interest and earns ₹5,000 on it. How much is clubbed?
  answer: ₹60,000
  explanation: Income from the gifted asset is clubbed. Income earned on that income is her own.
  wrong:
    ₹65,000: The ₹5,000 does not arise from the asset he gave.
    ₹5,000: That is the part taxed in her own hands.
    ₹58,500: The ₹1,500 exemption is for a minor child's income.

sons-wife:
  unit: clubbing
  section: clubbing-spouse
  source: income-tax 99(1)(b)
  stem: 'A man gifts bonds outright. Their interest is clubbed with his income if the donee is his:'
  answer: Son's wife
  explanation: Income from assets given to a spouse or a son's wife is clubbed with the donor's.
  wrong:
    Adult son: An adult child is taxed on his own income.
    Mother: Gifts to parents do not attract clubbing.
    Son-in-law: The rule covers a son's wife, not a daughter's husband.

minor-which-parent:
  unit: clubbing
  section: clubbing-minor
  source: income-tax 99(5)
  stem: 'While the parents'' marriage lasts, a minor''s interest income is first clubbed with that of:'
  answer: The parent with the higher income
  explanation: The parents' total incomes are compared before the child's income is added.
  wrong:
    The parent with the lower income: The rule picks the greater income.
    The parent who gave the money: The source of the money does not decide it.
    The parent who maintains the child: That test applies when the marriage has ended.

minor-own-income:
  unit: clubbing
  section: clubbing-minor
  source: income-tax 99(1)(c)
  stem: Which income of a minor is taxed in the minor's own hands?
  answer: All of these
  explanation: Income from the child's own work or talent is not clubbed, nor is any income of a child with a specified disability.
  wrong:
    Pay for manual work: It is, but so are the fees and the interest.
    Fees earned as a singer: They are, but so are the pay and the interest.
    Interest, if the minor has a specified disability: It is, but so are the pay and the fees.

long-term-loss:
  unit: losses
  section: set-off
  source: income-tax 108(2) and 109(2)
  stem: 'A long-term capital loss can be set off against:'
  answer: Long-term capital gains
  explanation: A long-term loss meets long-term gains and nothing else. A short-term loss can meet either kind of gain.
  wrong:
    Short-term capital gains: These can absorb a short-term loss, but not a long-term one.
    Both kinds of capital gain: That is the rule for a short-term loss.
    Business profits: No capital loss goes against another head.

business-loss-not-salary:
  unit: losses
  section: set-off
  source: income-tax 109(1)
  stem: 'The year''s ordinary business loss cannot be set off against:'
  answer: Salary income
  explanation: A business loss may be set off against other heads in the same year, but not against salaries.
  wrong:
    Rental income: Income from house property can absorb it.
    Capital gains: Capital gains can absorb it.
    Bank interest: Interest under other sources can absorb it.

race-horse-loss:
  unit: losses
  section: set-off
  source: income-tax 115
  stem: 'A loss from owning and maintaining race horses can be set off against:'
  answer: Income from the same activity
  explanation: It meets income from owning and maintaining race horses, and is carried forward for four years.
  wrong:
    Winnings from betting: No loss can be set against winnings.
    Profit from speculation: Speculation is a separate compartment.
    Income under any head: It is confined to its own activity.

business-loss-years:
  unit: losses
  section: carry-forward
  source: income-tax 112
  stem: For how many years can an ordinary business loss be carried forward?
  answer: 8 years
  explanation: It is carried forward for eight years after the year of the loss, against business income.
  wrong:
    4 years: That is the limit for speculation and race-horse losses.
    5 years: That is the period for writing off preliminary expenses.
    15 years: That is the limit for alternate minimum tax credit.

speculation-loss:
  unit: losses
  section: carry-forward
  source: income-tax 113
  stem: 'A speculation loss is carried forward for:'
  answer: 4 years, against speculation profit
  explanation: It can meet speculation profit and nothing else, in the year of loss and the next four years.
  wrong:
    4 years, against any business profit: Ordinary business profit cannot absorb it.
    8 years, against speculation profit: Eight years is for ordinary business losses.
    8 years, against any business profit: That is the rule for an ordinary business loss.

unabsorbed-depreciation:
  unit: losses
  section: carry-forward
  source: income-tax 33(11)
  stem: Which of these can be carried forward without any time limit?
  answer: Unabsorbed depreciation
  explanation: It is added to the next year's depreciation, and so on without end.
  wrong:
    House property loss: It lapses after eight years.
    Short-term capital loss: A capital loss lapses after eight years.
    None of these: Depreciation never lapses.

late-return-loss:
  unit: losses
  section: carry-forward
  source: income-tax 110 and 121
  stem: Which loss can be carried forward even though the return was filed late?
  answer: House property loss
  explanation: A timely return is needed to carry forward business, speculation, capital and race-horse losses, but not a house property loss.
  wrong:
    Ordinary business loss: It lapses unless the return is filed by the due date.
    Long-term capital loss: A capital loss needs a timely return.
    Speculation loss: It too needs a timely return.

deductions-ceiling:
  unit: deductions
  section: deduction-rules
  source: income-tax 122(2)
  stem: 'The deductions for savings, donations and the like cannot together exceed:'
  answer: Gross total income
  explanation: Deductions can bring total income down to nil, but cannot create a loss.
  wrong:
    Half of total income: There is no such fraction.
    The tax payable: That is the limit on a rebate.
    Salary income: Deductions are not tied to one head.

deduction-in-default-regime:
  unit: deductions
  section: deduction-rules
  source: income-tax 202(2) and 124
  stem: Which deduction is still available under the default (new) regime?
  answer: Employer's contribution to NPS
  explanation: The default regime withdraws most deductions, but keeps the one for an employer's contribution to the National Pension System.
  wrong:
    Premium paid for health insurance: It needs the old regime.
    Deposit in the Public Provident Fund: The savings deduction needs the old regime.
    Interest paid on an education loan: It too is confined to the old regime.

savings-ceiling:
  unit: deductions
  section: savings
  source: income-tax 123
  stem: For tax year 2026-27 (old regime), what is the ceiling on the deduction for life insurance premium, provident fund and similar savings?
  answer: ₹1,50,000
  explanation: All the listed savings together are deductible up to ₹1,50,000.
  wrong:
    ₹2,00,000: That is reached by adding the separate ₹50,000 for NPS.
    ₹1,00,000: That was the ceiling before 2014.
    ₹1,25,000: That is the deduction for severe disability.

savings-eligible:
  unit: deductions
  section: savings
  source: income-tax 123 and Schedule XV
  stem: Which payment to a school in India counts towards the old regime's deduction for savings?
  answer: Tuition fees for one's child
  explanation: Tuition fees for the full-time education of up to two children qualify.
  wrong:
    Development fees for one's child: Development fees are expressly excluded.
    A donation for a child's admission: Donations to the school are expressly excluded.
    Tuition fees for one's nephew: The student must be one's own child.

severe-disability:
  unit: deductions
  section: health
  source: income-tax 154
  stem: For tax year 2026-27 (old regime), what does a resident with a certified severe disability deduct?
  answer: A flat ₹1,25,000
  explanation: 'The deduction is fixed, whatever he spends: ₹75,000 for disability and ₹1,25,000 for severe disability.'
  wrong:
    A flat ₹75,000: That is for a disability that is not severe.
    Costs up to ₹40,000: That is for treating specified diseases.
    Costs up to ₹1,00,000: That is for treating a senior citizen's specified disease.

education-loan:
  unit: deductions
  section: other-deductions
  source: income-tax 129
  stem: Under the old regime, what is deductible on a loan for higher education?
  answer: Interest, for up to 8 years
  explanation: All the interest paid is deductible, in the year repayment of interest starts and the next seven years.
  wrong:
    Principal, for up to 8 years: Repayment of principal earns no deduction.
    Interest, for up to 5 years: The deduction runs for eight years.
    Both interest and principal: The principal is not deductible.

donation-in-full:
  unit: deductions
  section: other-deductions
  source: income-tax 133
  stem: Under the old regime, a donation to which of these is deductible in full, with no qualifying limit?
  answer: The National Defence Fund
  explanation: Gifts of money to listed national funds, such as this one and PM CARES, are 100% deductible without limit.
  wrong:
    An approved charitable trust: That earns 50%, within a qualifying limit.
    A notified temple's repair fund: That too earns 50%, within a qualifying limit.
    All of these: Most donations earn just 50%.

cash-donation-limit:
  unit: deductions
  section: other-deductions
  source: income-tax 133(5)
  stem: In tax year 2026-27, what is the largest charitable donation in cash that can earn a deduction?
  answer: ₹2,000
  explanation: A donation above ₹2,000 must be paid by some mode other than cash.
  wrong:
    ₹5,000: That is the limit for preventive health check-ups.
    ₹10,000: That is the cash limit for business expenses.
    ₹1,500: That is the exemption for a minor child's clubbed income.

savings-interest:
  unit: deductions
  section: other-deductions
  source: income-tax 153
  stem: In tax year 2026-27 (old regime), a woman of 40 earns savings bank interest of ₹7,000 and fixed deposit interest of ₹20,000. What is deductible?
  answer: ₹7,000
  explanation: Below age 60, the deduction is for savings account interest, up to ₹10,000. Time deposits do not count.
  wrong:
    ₹10,000: The deduction cannot exceed the savings interest earned.
    ₹27,000: A senior citizen could deduct both, up to ₹50,000.
    ₹20,000: Fixed deposit interest does not qualify at her age.

rebate-income-limit:
  unit: deductions
  section: rebate
  source: income-tax 156(2)
  stem: 'For tax year 2026-27, the default regime''s rebate cancels a resident individual''s slab tax on a total income of up to:'
  answer: ₹12 lakh
  explanation: The rebate is the tax or ₹60,000, whichever is less, where total income is within ₹12 lakh.
  wrong:
    ₹5 lakh: That is the limit under the old regime.
    ₹7 lakh: That was the default regime's limit until March 2025.
    ₹15 lakh: That figure belongs to the rules on residence.

rebate-who:
  unit: deductions
  section: rebate
  source: income-tax 156
  stem: Who can claim the rebate of tax for small incomes?
  answer: A resident individual
  explanation: The rebate is for individuals who are resident in India.
  wrong:
    A non-resident individual: Residence is a condition.
    A resident HUF: An HUF gets the slabs, but not the rebate.
    All of these: It is not open to every small taxpayer.

arrears-relief:
  unit: deductions
  section: rebate
  source: income-tax 157
  stem: Arrears of salary push an employee into a higher slab. What can she claim?
  answer: Relief for the extra tax
  explanation: The arrears stay in this year's income, but relief is given for the higher rate that the bunching causes.
  wrong:
    Exemption of the arrears: Arrears remain taxable.
    A 30% deduction: That is for arrears of rent.
    A second standard deduction: There is one standard deduction a year.

default-exemption-limit:
  unit: liability
  section: regimes
  source: income-tax 202(1)
  stem: For tax year 2026-27, up to what income is the rate nil for a resident aged 70 under the default regime?
  answer: ₹4,00,000
  explanation: The default regime has one set of slabs for all ages, and the nil slab ends at ₹4,00,000.
  wrong:
    ₹3,00,000: That is a senior citizen's limit under the old regime.
    ₹2,50,000: That is the old regime's limit below age 60.
    ₹5,00,000: That is the old regime's limit from age 80.

switching-regimes:
  unit: liability
  section: regimes
  source: income-tax 202(4)
  stem: Who may choose afresh between the old and the new regime every year?
  answer: A person with no business or professional income
  explanation: He chooses with each year's return. One with business income who opts out may come back once, and then cannot opt out again.
  wrong:
    A person with business income that is audited: His option carries on into later years.
    A professional with presumptive income: Professional income brings the same restriction.
    A partnership firm with no business income: The two regimes do not apply to firms.

cess-base:
  unit: liability
  section: regimes
  basis: Annual Finance Act
  stem: 'Health and education cess is calculated on:'
  answer: Income tax plus surcharge
  explanation: The cess comes last. It is charged on the tax after any rebate, together with any surcharge.
  wrong:
    Income tax before the rebate: The rebate is taken off first.
    Total income: The cess is a share of the tax, not of income.
    Surcharge alone: It is due even where there is no surcharge.

amt-rate:
  unit: liability
  section: amt
  source: income-tax 206(2)
  stem: For tax year 2026-27, what is the rate of alternate minimum tax on an individual's adjusted total income?
  answer: 18.5%
  explanation: He pays the higher of his regular tax and 18.5% of adjusted total income.
  wrong:
    15%: That is the rate for a co-operative society.
    9%: That is the rate for a unit in an International Financial Services Centre.
    12.5%: That is the rate on long-term capital gains.

amt-threshold:
  unit: liability
  section: amt
  source: income-tax 206(2)
  stem: For tax year 2026-27, above what adjusted total income does alternate minimum tax begin to apply to an individual?
  answer: ₹20 lakh
  explanation: AMT does not apply to an individual or HUF whose adjusted total income is ₹20 lakh or less.
  wrong:
    ₹12 lakh: That is the income limit for the default regime's rebate.
    ₹50 lakh: That is where surcharge begins.
    ₹1 crore: That is the ordinary turnover limit for tax audit.

huf-converted-property:
  unit: liability
  section: huf
  source: income-tax 99(3)
  stem: A member puts his own house into his HUF's common stock, without payment. Who is taxed on its rent?
  answer: That member
  explanation: Income from a member's property converted into family property remains his for tax.
  wrong:
    The HUF: The rent is excluded from the family's income.
    The karta: The karta is not taxed merely for managing the family.
    All members equally: Members are not taxed on shares of family income.

dayabhaga-school:
  unit: liability
  section: huf
  basis: Settled Hindu law
  stem: Under which school of Hindu law does a son get no right in ancestral property while his father lives?
  answer: Dayabhaga
  explanation: Under Dayabhaga, followed in West Bengal and Assam, the right arises on the father's death.
  wrong:
    Mitakshara: Under Mitakshara the right arises at birth.
    Both schools: They differ on exactly this point.
    Neither school: One of them does postpone the right.
