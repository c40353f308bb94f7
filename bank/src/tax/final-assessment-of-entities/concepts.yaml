foreign-sportsman:
  unit: non-residents
  section: flat-rates
  source: income-tax 211
  stem: In tax year 2026-27 a non-resident foreign golfer earns ₹30 lakh for playing in India, and spends ₹5 lakh to do so. What is his tax, before surcharge and cess?
  answer: ₹6 lakh
  explanation: 'A non-resident sportsman who is not a citizen pays 20% of the gross sum, with no deduction: 20% of ₹30 lakh.'
  wrong:
    ₹5 lakh: That deducts his expenses, which the flat rate does not allow.
    ₹9 lakh: 30% is the rate for lotteries and betting.
    ₹3 lakh: 10% is half of the rate that applies.

royalty-no-return:
  unit: non-residents
  section: flat-rates
  source: income-tax 207(8)
  stem: A foreign company with no Indian establishment has just one Indian income, a royalty from an unrelated payer. Tax was deducted at the Act's own flat rate. What more must it do?
  answer: Nothing, as no return is required
  explanation: No return is needed where the whole income is such dividend, interest, royalty or technical fees, and tax was deducted at no less than the Act's rate.
  wrong:
    File a return showing its net profit: The royalty is taxed gross, and the deduction has settled the tax.
    Pay minimum alternate tax on the royalty: The flat rate is above the minimum rate, so nothing more is due.
    Pay the balance up to the normal rate: The flat rate is the final rate on this income.

nri-specified-asset:
  unit: non-residents
  section: nri
  source: income-tax 212
  stem: A non-resident Indian buys these with convertible foreign exchange. Which falls outside the special regime for his investment income?
  answer: Debentures of an Indian private company
  explanation: Shares of any Indian company qualify, but debentures and deposits qualify only if the company is not private.
  wrong:
    Equity shares of an Indian private company: Shares qualify whether the company is public or private.
    Deposits with an Indian public company: These are specified assets.
    Securities of the Central Government: These are named among the specified assets.

nri-reinvestment:
  unit: non-residents
  section: nri
  source: income-tax 215(1)
  stem: A non-resident Indian sells a foreign exchange asset for a net ₹40 lakh, with a long-term gain of ₹10 lakh. Four months later he puts ₹30 lakh into specified assets. How much of the gain is exempt?
  answer: ₹7.5 lakh
  explanation: He reinvested three quarters of the net consideration within six months, so three quarters of the gain is exempt.
  wrong:
    ₹10 lakh: Full exemption needs the whole net consideration to be reinvested, not just the gain.
    ₹2.5 lakh: That is the part which stays taxable.
    None of the gain: He has six months to reinvest, and he took four.

head-office-cap:
  unit: non-residents
  section: presumptive
  source: income-tax 60(2)
  stem: A foreign bank's Indian branch has an adjusted total income of ₹400 lakh. Head office expenses of ₹32 lakh are attributable to it. How much of them is deductible?
  answer: ₹20 lakh
  explanation: The deduction is the lower of the attributable expenses and 5% of adjusted total income.
  wrong:
    ₹32 lakh: The attributable sum is cut down to the 5% ceiling.
    ₹12 lakh: That is the part disallowed.
    ₹1.6 lakh: The 5% is taken on income, not on the expenses.

indirect-transfer:
  unit: non-residents
  section: indirect-transfer
  source: income-tax 9(10)
  stem: A foreign company's shares are deemed to be situated in India when its Indian assets exceed ₹10 crore and make up at least what part of all its assets?
  answer: 50%
  explanation: The shares then derive their value substantially from India, so a sale of them abroad can be taxed here.
  wrong:
    26%: That is the voting power which makes enterprises associated.
    75%: Three quarters is the shareholder test for an amalgamation.
    5%: That is the holding up to which a small shareholder is spared.

concessional-option-final:
  unit: companies
  section: concessional
  source: income-tax 200(5) and (6)
  stem: Kaveri Ltd opted for the 22% company regime last year. It now finds that the normal regime would cost less. May it withdraw the option?
  answer: No, the option binds it for later years
  explanation: Once exercised, the option applies to every later year and cannot be withdrawn.
  wrong:
    Yes, by the due date of any year's return: A yearly choice is for individuals without business income.
    Yes, but just once in its life: One switch back is the rule for individuals with business income.
    Yes, after five years have passed: The option has no such term.

concessional-surviving-deduction:
  unit: companies
  section: concessional
  source: income-tax 200(1) and 205(1)
  stem: Which deduction may a domestic company still claim after opting for the 22% rate?
  answer: Cost of additional employees
  explanation: The deductions for additional employee cost and for inter-corporate dividends survive. Most other incentives are given up.
  wrong:
    Additional depreciation: It is given up, though normal depreciation continues.
    Donations to charities: This deduction is given up with the option.
    None of these: The deduction for new employees is expressly kept.

mat-not-applicable:
  unit: companies
  section: mat
  source: income-tax 206(1)(l) and (q)
  stem: Which company is outside minimum alternate tax?
  answer: All of these
  explanation: The tax spares life insurance business, companies in the 22% or 15% regimes, and treaty residents with no permanent establishment in India.
  wrong:
    One that opted for the 22% regime: It is outside the tax, but so are the others.
    One carrying on life insurance business: It is spared, and it is not alone.
    A treaty resident with no Indian establishment: Such a foreign company is spared, as are the others.

inter-corporate-dividend:
  unit: companies
  section: special-incomes
  source: income-tax 148
  stem: A domestic company receives dividends of ₹18 lakh. Two months before its return is due, it distributes ₹11 lakh as dividend. How much of the dividend received stays in its total income?
  answer: ₹7 lakh
  explanation: It deducts the dividend received, up to what it distributes at least a month before the return is due.
  wrong:
    ₹18 lakh: That ignores the deduction for dividend passed on.
    ₹11 lakh: That is the deduction, not what remains.
    None of it: Dividends are not exempt. Just the part passed on is deducted.

carbon-credits:
  unit: companies
  section: special-incomes
  source: income-tax 194(1)
  stem: 'In tax year 2026-27 a power company sells carbon credits. Before surcharge and cess, the income is taxed at:'
  answer: 10%, with no deduction for expenses
  explanation: Income from transferring carbon credits bears a flat 10% on the gross amount.
  wrong:
    10%, after deducting its expenses: No expenditure or allowance is deductible from it.
    30%, after deducting cost alone: That is the rule for virtual digital assets.
    12.5%, as a long-term gain: Carbon credits have a rate of their own.

corpus-donation:
  unit: trusts
  section: donations
  source: income-tax 338 and 339
  stem: 'A donor gives a registered trust ₹25 lakh, directing that it form part of the corpus. The trust invests it separately in permitted modes. The sum is:'
  answer: Left out of the trust's income
  explanation: A corpus donation that is kept in permitted investments is not regular income, so none of it has to be applied.
  wrong:
    Exempt if 85% of it is applied in the year: That test is for ordinary donations and other regular income.
    Taxed at 30% as specified income: That rate is for anonymous donations and breaches.
    Taxed in five equal yearly parts: Five years is the limit for accumulating income.

accumulation-period:
  unit: trusts
  section: accumulation
  source: income-tax 342(1)
  stem: A registered trust wants to set aside income, beyond its free 15%, to build a hospital. It files the statement in time. For how long at most may it accumulate?
  answer: Five years
  explanation: Income may be accumulated for a stated purpose for up to five years, if it is kept in permitted modes.
  wrong:
    Three years: That is the life of a provisional registration.
    Eight years: That is the period for carrying forward business losses.
    Ten years: The Act allows half as long.

trust-depreciation:
  unit: trusts
  section: application
  source: income-tax 341(3)
  stem: 'A registered trust counted the whole cost of an ambulance as application of income last year. This year, depreciation on it is:'
  answer: Not allowed as application
  explanation: Once an asset's cost has counted as application, depreciation on it would count the same outlay twice.
  wrong:
    Allowed at the normal rate: That would be a double deduction.
    Allowed at half of the normal rate: The half rate concerns business assets used for under 180 days.
    Allowed up to 15% of its income: 15% is the share of income that it may keep unspent.

public-utility-trade:
  unit: trusts
  section: accumulation
  source: income-tax 346
  stem: A registered trust for an object of general public utility has total receipts of ₹150 lakh. At most how much of that may come from trade carried on in pursuing the object?
  answer: ₹30 lakh
  explanation: Such a trust's commercial receipts must not exceed 20% of its total receipts for the year.
  wrong:
    ₹22.5 lakh: 15% is the share of income that may be left unapplied.
    ₹7.5 lakh: 5% belongs to the rule on anonymous donations.
    ₹75 lakh: The ceiling is a fifth of receipts, not a half.

accreted-income:
  unit: trusts
  section: exit-tax
  source: income-tax 352(1) and (2)
  stem: A charitable trust's registration is finally cancelled. On what does it pay additional tax at the maximum marginal rate?
  answer: Fair market value of assets less liabilities
  explanation: This is its accreted income. The charge takes back the benefit of wealth that was built up free of tax.
  wrong:
    Book value of assets less liabilities: Assets are taken at fair market value.
    Income exempted in the last six years: The charge looks at net assets, not at past income.
    Corpus donations received to date: The charge is on its net assets, not just the corpus.

mutuality-test:
  unit: mutual
  section: mutuality
  basis: Settled case law
  stem: 'The principle of mutuality requires complete identity between:'
  answer: Contributors and participators
  explanation: Those who pay into the common fund must, as a class, be those entitled to its surplus. No one can profit from himself.
  wrong:
    Members and office bearers: Who manages the association is not the test.
    Subscriptions and yearly expenses: A mutual body may have a surplus.
    Settlors and trustees of the fund: These are parties to a trust, not the test of mutuality.

club-surplus:
  unit: mutual
  section: mutuality
  basis: Settled case law
  stem: 'A members'' social club charges its members for meals and rooms, and ends the year with a surplus from them. The surplus is:'
  answer: Not taxable, being mutual
  explanation: A surplus from dealings with members, held for their common benefit, is not income.
  wrong:
    Taxable as business income: The club is not trading when it serves its own members.
    Taxable under other sources: It is not income under any head.
    Exempt if 85% is spent: That condition is for charitable trusts.

club-bank-interest:
  unit: mutual
  section: mutuality
  basis: Settled case law
  stem: A members' club has these receipts. Which is taxable?
  answer: Interest on its bank deposits
  explanation: The bank uses the money in its own trade with outsiders, so the interest does not arise from mutual dealings.
  wrong:
    Yearly subscriptions of members: They are contributions to the common fund.
    Members' fees for using its pool: A charge to members for the club's amenities is mutual.
    None of these: Mutuality does not cover income from outside the membership.

association-specific-services:
  unit: mutual
  section: trade-associations
  source: income-tax 26(2)(d)
  stem: 'A trade association earns a surplus by testing individual members'' products for a fee. The surplus is:'
  answer: Taxed as business income
  explanation: The Act overrides mutuality for a trade or professional association's income from specific services to members.
  wrong:
    Free of tax under mutuality: Specific services are a statutory exception to mutuality.
    Taxed under other sources: The Act places it under business or profession.
    Taxed in the members' hands: It is the association's own income.

association-deficiency:
  unit: mutual
  section: trade-associations
  source: income-tax 50
  stem: A trade association's subscriptions fall ₹7 lakh short of its spending on members' common interests. It distributes no income, and its total income is otherwise ₹10 lakh. What may it deduct for the shortfall?
  answer: ₹5 lakh
  explanation: The shortfall is deductible up to half of the total income computed before this deduction.
  wrong:
    ₹7 lakh: The whole shortfall exceeds the ceiling.
    ₹3.5 lakh: The 50% is taken on total income, not on the shortfall.
    Nothing: The Act expressly allows such a shortfall.
