tax-year:
  unit: concepts
  section: charge
  source: income-tax 3
  stem: 'Under the Income-tax Act, 2025, income is charged for a period called the:'
  answer: Tax year
  explanation: The tax year is the financial year that begins on 1 April. It replaces the 1961 Act's previous year and assessment year.
  wrong:
    Assessment year: That was the 1961 Act's name for the year after the income was earned.
    Previous year: That was the 1961 Act's name for the year of earning.
    Calendar year: The period runs from April to March, not January to December.

new-business-first-year:
  unit: concepts
  section: charge
  source: income-tax 3(2)
  stem: A business is set up on 10 November 2026. When does its first tax year end?
  answer: 31 March 2027
  explanation: A new business's first tax year runs from the day it is set up to the end of that financial year, so it can be under twelve months.
  wrong:
    9 November 2027: The year is not counted as twelve months from the start.
    31 December 2026: The calendar year plays no part.
    31 March 2028: A tax year cannot be longer than twelve months.

charge-on-total-income:
  unit: concepts
  section: charge
  source: income-tax 4
  stem: On what amount is income tax charged?
  answer: Total income
  explanation: Tax is charged on each person's total income of the tax year, which is what remains after all deductions.
  wrong:
    Gross total income: Deductions such as those for savings and donations have still to come off.
    Gross receipts: Receipts become income only after allowable expenses are taken off.
    Net wealth: Income tax falls on what is earned, not on what is owned.

administered-by-cbdt:
  unit: concepts
  section: charge
  source: income-tax 2(18)
  stem: Which body heads the administration of income tax in India?
  answer: Central Board of Direct Taxes
  explanation: The CBDT is "the Board" of the Income-tax Act. It makes the rules and issues circulars.
  wrong:
    GST Council: It makes recommendations on GST, not on income tax.
    Finance Commission: It recommends how taxes are shared with the States.
    Reserve Bank of India: It is the central bank, not a tax authority.

person-includes:
  unit: concepts
  section: person
  source: income-tax 2(77)
  stem: Which of these is a "person" for income tax?
  answer: All of these
  explanation: A person is an individual, an HUF, a company, a firm, an AOP or BOI, a local authority, or any other artificial juridical person.
  wrong:
    A Hindu undivided family: It is a person, but so are a local authority and a body of individuals.
    A local authority: It is a person, but so are an HUF and a body of individuals.
    A body of individuals: It is a person, but so are an HUF and a local authority.

deity-status:
  unit: concepts
  section: person
  source: income-tax 2(77)(g)
  stem: In which class of person is a temple deity assessed?
  answer: Artificial juridical person
  explanation: An entity that the law recognises, but that fits no other class, is an artificial juridical person. A deity is the usual example.
  wrong:
    Association of persons: That needs two or more persons who join for a common purpose.
    Local authority: That means a body such as a municipality or a panchayat.
    Hindu undivided family: That is a family descended from a common ancestor.

assessee-meaning:
  unit: concepts
  section: person
  source: income-tax 2(11)
  stem: 'A person by whom any tax or other sum is payable under the Income-tax Act is called:'
  answer: An assessee
  explanation: The term also covers a person against whom proceedings have been taken, a deemed assessee and an assessee in default.
  wrong:
    A resident: Residence decides which income is taxed. Non-residents pay tax too.
    A deductee: That is a payee from whose income tax is deducted at source.
    A principal officer: That is the officer who acts for a company or other body.

number-of-heads:
  unit: concepts
  section: total-income
  source: income-tax 13
  stem: Under how many heads is income classified?
  answer: Five
  explanation: The heads are salaries, house property, business or profession, capital gains and other sources.
  wrong:
    Four: The residual head, other sources, counts as well.
    Six: Business and profession form a single head.
    Seven: Seven is the number of classes of person.

gross-total-income:
  unit: concepts
  section: total-income
  source: income-tax 122(10)
  stem: 'Income under all heads, after set-off of losses but before deductions for savings and donations, is:'
  answer: Gross total income
  explanation: Gross total income less the deductions gives total income.
  wrong:
    Total income: That is the figure after the deductions.
    Adjusted total income: That is the base for alternate minimum tax.
    Book profit: That is a business profit figure, used for limits such as partners' pay.

rounding-total-income:
  unit: concepts
  section: total-income
  source: income-tax 516
  stem: 'A total income of ₹8,46,274.80 is rounded off to:'
  answer: ₹8,46,270
  explanation: Paise are ignored, and the rest is rounded to the nearest ₹10. A last digit of 4 goes down.
  wrong:
    ₹8,46,280: The paise are dropped, not rounded up to make the last digit 5.
    ₹8,46,275: Rounding is to the nearest ₹10, not the nearest rupee.
    ₹8,46,300: Rounding is to the nearest ₹10, not ₹100.

capital-receipt:
  unit: concepts
  section: receipts
  basis: Settled case law
  stem: Which of these is a capital receipt for a cloth trader?
  answer: Sale proceeds of his shop building
  explanation: A receipt for a fixed asset is capital. Receipts that come from, or stand in place of, stock are revenue.
  wrong:
    Insurance money for stock lost in a fire: It replaces trading stock, so it is revenue.
    All of these: Receipts that replace stock or trading profit are revenue.
    Damages for a cancelled sales order: They replace trading profit, so they are revenue.

diversion-of-income:
  unit: concepts
  section: receipts
  basis: Settled case law
  stem: 'An overriding title takes income away before it reaches the assessee. This is called:'
  answer: Diversion of income
  explanation: Income diverted at source never becomes the assessee's, so it is not taxed in his hands.
  wrong:
    Application of income: That is spending income after it has reached him, and it stays taxable.
    Clubbing of income: That adds another person's income to his.
    Accrual of income: That is the arising of a right to receive it.

illegal-income:
  unit: concepts
  section: receipts
  basis: Settled case law
  stem: How are the profits of an illegal business treated?
  answer: Taxed as business income
  explanation: The Act taxes income whether or not it was lawfully earned.
  wrong:
    Left out of total income: Illegality gives no exemption.
    Taxed as capital gains: No capital asset is transferred.
    Taxed after a conviction: Tax does not wait on a criminal court.

basic-condition-days:
  unit: residence
  section: residence-individual
  source: income-tax 6(2)
  stem: What is the shortest stay in India in a tax year that, by itself, makes an individual resident?
  answer: 182 days
  explanation: A stay of 182 days or more in the year is enough, whatever happened in earlier years.
  wrong:
    60 days: That also needs 365 days in the four preceding years.
    120 days: That applies to certain visitors, and also needs 365 days in four years.
    180 days: That is the limit for half-rate depreciation.

second-basic-condition:
  unit: residence
  section: residence-individual
  source: income-tax 6(2)(b)
  stem: A foreigner, not of Indian origin, spends 70 days in India this year. What earlier stay makes him resident?
  answer: 365 days in the 4 preceding years
  explanation: The alternative test is 60 days or more in the year, with 365 days or more in the four years before it.
  wrong:
    182 days in the year before: The 182-day test looks at the current year.
    365 days in the 7 preceding years: The 365 days must fall within four years.
    120 days in the 4 preceding years: 120 days is a current-year test for certain visitors.

leaving-for-employment:
  unit: residence
  section: residence-individual
  source: income-tax 6(3)
  stem: 'An Indian citizen leaves India for the first time, for a job abroad, after 150 days of the year. His Indian income is ₹6 lakh. He is:'
  answer: Non-resident
  explanation: The 60-day test does not apply to a citizen who leaves for employment abroad, so he needs 182 days.
  wrong:
    Resident and ordinarily resident: That uses the 60-day test, from which he is excused.
    Resident but not ordinarily resident: He must first be resident, and he is not.
    Deemed resident: That needs Indian income above ₹15 lakh.

not-ordinarily-resident-test:
  unit: residence
  section: not-ordinarily-resident
  source: income-tax 6(13)
  stem: 'What is the longest stay in India in the 7 preceding years that, by itself, makes a resident "not ordinarily resident"?'
  answer: 729 days
  explanation: He is not ordinarily resident if he was here for 729 days or less in seven years, or was non-resident in nine of the ten preceding years.
  wrong:
    730 days: A stay of 730 days satisfies this test of ordinary residence.
    365 days: That figure belongs to the four-year test of residence.
    182 days: That figure belongs to the current-year test of residence.

deemed-resident:
  unit: residence
  section: not-ordinarily-resident
  source: income-tax 6(7) and 6(13)
  stem: 'In tax year 2026-27 an Indian citizen never visits India, is liable to tax in no other country and has Indian income of ₹20 lakh. He is:'
  answer: Resident but not ordinarily resident
  explanation: A citizen with Indian income above ₹15 lakh, who is not liable to tax elsewhere, is deemed resident and is classed as not ordinarily resident.
  wrong:
    Resident and ordinarily resident: A deemed resident is not taxed on his world income.
    Non-resident, taxed on Indian income: The deeming rule applies even with no stay in India.
    Non-resident, with nothing taxed in India: Indian income is taxed whatever the status.

huf-residence:
  unit: residence
  section: residence-others
  source: income-tax 6(9)
  stem: 'An HUF or a firm is non-resident when the control and management of its affairs is:'
  answer: Wholly outside India
  explanation: Even a small part of the control in India makes it resident.
  wrong:
    Partly outside India: The rest is then in India, which makes it resident.
    Mainly outside India: Any control in India is enough for residence.
    Wholly in India: That makes it resident.

indian-company-residence:
  unit: residence
  section: residence-others
  source: income-tax 6(10)
  stem: An Indian company is managed entirely from Singapore. What is its status in India?
  answer: Resident
  explanation: An Indian company is resident wherever it is managed.
  wrong:
    Non-resident: The place of management matters for foreign companies.
    Not ordinarily resident: That status is for individuals and HUFs.
    Foreign company: A company formed in India stays an Indian company.

foreign-company-poem:
  unit: residence
  section: residence-others
  source: income-tax 6(10)
  stem: 'A foreign company is resident in India if India is its:'
  answer: Place of effective management
  explanation: The place of effective management (POEM) is where the key management and commercial decisions for the whole business are in substance made.
  wrong:
    Largest market for its goods: Sales may give it Indian income, but not residence.
    Main source of share capital: Where the shareholders live is not the test.
    Place of a branch office: A branch does not make the whole company resident.

foreign-income-ordinary-resident:
  unit: residence
  section: scope
  source: income-tax 5
  stem: 'Rent from a house in London, received there, is taxable in India for:'
  answer: An ordinarily resident person
  explanation: Income that both arises and is received abroad is taxed for a resident and ordinarily resident person, who pays on world income.
  wrong:
    A not ordinarily resident person: His foreign income is taxed if it is from a business controlled, or a profession set up, in India.
    A non-resident Indian citizen: Citizenship does not bring foreign rent into tax.
    All of these: Income has to arise or be received in India to be taxed for every status.

remittance-not-receipt:
  unit: residence
  section: scope
  basis: Settled case law
  stem: 'A resident brings to India profits that he earned and received abroad in earlier years. This year they are:'
  answer: Not taxable
  explanation: Receipt means the first receipt. Moving money that one has already received is a remittance, not income of this year.
  wrong:
    Taxable as received in India: They were first received abroad.
    Taxable as accruing in India: They accrued abroad, in earlier years.
    Half taxable: No part of a remittance is income.

deemed-accrual:
  unit: residence
  section: scope
  source: income-tax 9
  stem: Which income of a non-resident, paid to him abroad, is not deemed to accrue in India?
  answer: Rent from a house situated in Dubai
  explanation: Income from property abroad has no link with India. Income from assets, companies or work in India does, wherever it is paid.
  wrong:
    Dividend from an Indian company: It is deemed to accrue in India, even when paid abroad.
    Gain on selling land situated in India: A gain on a capital asset in India is deemed to accrue here.
    Salary for services rendered in India: Salary accrues where the work is done.

nursery-income:
  unit: agriculture
  section: agricultural-income
  source: income-tax 2(5)(d)
  stem: Which of these is agricultural income?
  answer: Sale of saplings grown in a nursery
  explanation: Income from saplings or seedlings grown in a nursery is agricultural income by definition.
  wrong:
    Sale of eggs from a poultry farm: No land is cultivated, so it is business income.
    Sale of fish reared in a pond: Fishery is not agriculture.
    Sale of timber from wild trees: Trees that grow by themselves involve no basic operations on the land.

foreign-farm-income:
  unit: agriculture
  section: agricultural-income
  source: income-tax 2(5) and 5(1)
  stem: 'An ordinarily resident individual earns income from farmland in Nepal. In India it is:'
  answer: Fully taxable
  explanation: Agricultural income must come from land situated in India. Income from a foreign farm is ordinary taxable income.
  wrong:
    Fully exempt: The exemption is for land in India.
    Counted just to fix the rate: That is how Indian agricultural income is used.
    Exempt up to ₹5,000: ₹5,000 is the threshold for partial integration, not an exemption.

dividend-from-farm-company:
  unit: agriculture
  section: agricultural-income
  basis: Settled case law
  stem: 'A shareholder gets a dividend from a company whose whole income is agricultural. The dividend is:'
  answer: Taxable as income from other sources
  explanation: Its immediate source is the shares, not the land, so it is not agricultural income.
  wrong:
    Exempt as agricultural income: The income changes character when it is paid out as dividend.
    60% exempt and 40% taxable: That split is for growing and manufacturing tea.
    Taxable as a capital gain: No share has been transferred.

marketing-process:
  unit: agriculture
  section: agricultural-income
  source: income-tax 2(5)(b)
  stem: 'A farmer threshes and dries his paddy, as growers ordinarily do, and sells it. The income is:'
  answer: Wholly agricultural income
  explanation: A process that cultivators ordinarily use to make produce fit for market does not change the nature of the income.
  wrong:
    Wholly business income: He has neither traded nor manufactured.
    Partly business income: A split arises when produce is processed beyond making it marketable.
    Income from other sources: The income is derived from land by agriculture.

own-produce-as-raw-material:
  unit: agriculture
  section: composite-income
  basis: Income-tax Rules
  stem: 'A sugar mill crushes cane that it grew itself. In computing business income it deducts the cane''s:'
  answer: Market value
  explanation: The market value of the produce is the mill's cost. Market value less the cost of growing is its agricultural income.
  wrong:
    Cost of cultivation: That is deducted in computing the agricultural income.
    Market value plus growing cost: No further deduction is given for cultivation.
    Land revenue: That is a cost of the farm, not of the mill.

integration-threshold:
  unit: agriculture
  section: partial-integration
  basis: Annual Finance Act
  stem: 'For tax year 2026-27, agricultural income is counted in fixing an individual''s rate of tax once it exceeds:'
  answer: ₹5,000
  explanation: Partial integration applies when net agricultural income exceeds ₹5,000 and other income exceeds the basic exemption limit.
  wrong:
    ₹1,500: That is the exemption for a minor child's clubbed income.
    ₹10,000: That is the threshold for advance tax.
    ₹50,000: That is the threshold for taxing gifts.

partner-share-of-profit:
  unit: exempt
  section: exempt-incomes
  source: income-tax Schedule III, entry 2
  stem: Which receipt of a partner from a firm that is assessed as such is exempt?
  answer: Share of profit
  explanation: The firm has paid tax on its profit, so the partner's share is not taxed again.
  wrong:
    Interest on capital: It is his business income, so far as the firm could deduct it.
    Remuneration: It is his business income, so far as it was allowed to the firm.
    All of these: Interest and remuneration are taxable.

member-share-from-huf:
  unit: exempt
  section: exempt-incomes
  source: income-tax Schedule III, entry 1
  stem: 'A member receives ₹2 lakh out of the income of his Hindu undivided family. In his hands it is:'
  answer: Fully exempt
  explanation: The family is a separate taxpayer, so a sum paid to a member out of its income is exempt.
  wrong:
    Taxable as a gift: A member's receipt out of family income is not a taxable gift.
    Taxable as salary: He is not the family's employee.
    Half exempt: The exemption has no ceiling or fraction.

scholarship:
  unit: exempt
  section: exempt-incomes
  source: income-tax Schedule II, entry 9
  stem: 'A scholarship granted to meet the cost of education is exempt:'
  answer: Without any limit
  explanation: The whole scholarship is exempt, whoever grants it.
  wrong:
    Up to ₹50,000: That is the threshold for gifts.
    Up to ₹1,50,000: That is the ceiling on the deduction for savings and tuition fees.
    Up to half its amount: No fraction applies.

gallantry-pension:
  unit: exempt
  section: exempt-incomes
  source: income-tax Schedule III, entry 14
  stem: Whose monthly pension from the Government is fully exempt?
  answer: A Vir Chakra winner's
  explanation: The pension of a government servant who won a notified gallantry award is exempt, and so is the family pension.
  wrong:
    A retired judge's: It is taxed as salary, like other monthly pensions.
    Any pensioner's, after age 80: Age may change the slabs, but does not exempt a pension.
    None of these: Gallantry award winners do have an exemption.

expenses-on-exempt-income:
  unit: exempt
  section: exempt-incomes
  source: income-tax 14
  stem: 'Expenditure incurred to earn exempt income is:'
  answer: Not deductible
  explanation: No deduction is given for expenditure that relates to income outside total income, even in a year when no such income arises.
  wrong:
    Deductible from other income: That would give relief twice.
    Half deductible: No part is allowed.
    Carried forward: It is not allowed in later years either.

keyman-policy-not-exempt:
  unit: exempt
  section: exempt-savings
  source: income-tax Schedule II, entries 2, 5 and 10
  stem: Which of these receipts is taxable?
  answer: Proceeds of a Keyman insurance policy
  explanation: The exemption for life insurance money leaves out Keyman policies.
  wrong:
    Life insurance money paid on a father's death: A death claim under an ordinary policy is exempt.
    Payment from a Sukanya Samriddhi account: It is exempt in full.
    A Government award in the public interest: Such an award is exempt, in cash or in kind.

nps-closure:
  unit: exempt
  section: exempt-savings
  source: income-tax Schedule II, entry 6
  stem: In tax year 2026-27, how much of the amount payable on closing a National Pension System account is exempt?
  answer: Up to 60%
  explanation: A payment on closure or opting out is exempt up to 60% of the total amount payable.
  wrong:
    Up to 25%: That is the limit for a partial withdrawal, measured on one's own contributions.
    Up to 40%: That is the part left after the exempt lump sum.
    Up to 100%: The whole fund cannot be drawn free of tax.
