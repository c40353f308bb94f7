bank-forms:
  unit: bank-statements
  section: bank-law
  source: banking 29(1)
  stem: Where are the forms of a bank's balance sheet and profit and loss account laid down?
  answer: Third Schedule to the Banking Regulation Act
  explanation: Section 29 of the Banking Regulation Act, 1949 requires the forms set out in its Third Schedule.
  wrong:
    Schedule III to the Companies Act: Banks are excepted from this, as their own Act gives the forms.
    Second Schedule to the Reserve Bank of India Act: This is the list of scheduled banks.
    Schedule II to the Companies Act: This gives useful lives for depreciation.

statutory-reserve:
  unit: bank-statements
  section: bank-law
  source: banking 17(1)
  stem: What least share of yearly profit does section 17 of the Banking Regulation Act, 1949 itself require to go to the reserve fund?
  answer: 20%
  explanation: The Act requires at least 20% of profit before any dividend. The Reserve Bank has asked commercial banks for more.
  wrong:
    25%: This higher rate comes from the Reserve Bank's directions, not from section 17.
    10%: The Act requires twice this.
    40%: This is the ceiling on the statutory liquidity ratio.

liquidity-ratio:
  unit: bank-statements
  section: bank-law
  source: banking 24(2A)
  stem: On what is a bank's statutory liquidity ratio calculated?
  answer: Demand and time liabilities
  explanation: A bank must hold liquid assets equal to a notified percentage of its demand and time liabilities in India.
  wrong:
    Risk-weighted assets: These are the base of the capital adequacy ratio.
    Capital and reserves: The ratio protects depositors, so it is based on what the bank owes.
    Total loans and advances: These are the base for provisions, not for liquidity.

advances-schedule:
  unit: bank-statements
  section: bank-schedules
  basis: Banking Regulation Act, 1949, Third Schedule
  stem: Which schedule of a bank's balance sheet shows bills purchased and discounted?
  answer: Schedule 9, Advances
  explanation: Discounting a bill is a way of lending, so it is shown with cash credits, overdrafts and term loans.
  wrong:
    Schedule 8, Investments: This holds securities such as government bonds and shares.
    Schedule 4, Borrowings: This shows what the bank has borrowed, not lent.
    Schedule 11, Other assets: This holds items such as accrued interest and stationery.

contingent-schedule:
  unit: bank-statements
  section: bank-schedules
  basis: Banking Regulation Act, 1949, Third Schedule
  stem: How does a bank show acceptances and endorsements made for its customers?
  answer: As contingent liabilities, in Schedule 12
  explanation: The bank bears the cost only if the customer fails to pay, so the obligation is contingent.
  wrong:
    As other liabilities, in Schedule 5: That is for actual liabilities, such as bills payable.
    As borrowings, in Schedule 4: The bank has lent its name, not borrowed money.
    As advances, in Schedule 9: No money has been paid out yet.

bank-other-income:
  unit: bank-statements
  section: bank-schedules
  basis: Banking Regulation Act, 1949, Third Schedule
  stem: Which item does a bank show under Other income (Schedule 14)?
  answer: Commission and brokerage
  explanation: Fees for services are other income. Returns on lending and on investments are Interest earned (Schedule 13).
  wrong:
    Discount on bills: This is part of Interest earned.
    Interest on government securities: Income on investments is part of Interest earned.
    All of these: Discount and interest belong to Schedule 13.

rebate-nature:
  unit: bank-statements
  section: rebate
  stem: What is rebate on bills discounted, in a bank's books?
  answer: Income received in advance
  explanation: It is the part of the discount that relates to the period after the year end, so it is carried forward as a liability.
  wrong:
    Income accrued but not received: The discount was collected in full when the bill was discounted.
    An expense paid in advance: The bank earns discount, and does not pay it.
    A provision for bad debts: It concerns the timing of income, not the risk of default.

npa-overdue-days:
  unit: bank-advances
  section: asset-classes
  basis: RBI prudential norms on advances
  stem: A bank's term loan becomes non-performing when interest or an instalment is overdue for more than how long?
  answer: 90 days
  explanation: A term loan is a non-performing asset (NPA) once interest or principal stays overdue for more than 90 days.
  wrong:
    30 days: At this stage it is just a special mention account.
    60 days: The account is under watch, but is still standard.
    180 days: This was the norm for banks before 2004.

doubtful-after:
  unit: bank-advances
  section: asset-classes
  basis: RBI prudential norms on advances
  stem: A well-secured loan has been non-performing for 18 months. How does the bank classify it?
  answer: Doubtful asset
  explanation: An advance is sub-standard for its first twelve months as an NPA, and doubtful after that.
  wrong:
    Sub-standard asset: That class covers an NPA of up to twelve months.
    Loss asset: That needs the loan to be identified as uncollectible.
    Special mention account: That is an overdue account which is not yet an NPA.

npa-income:
  unit: bank-advances
  section: npa-income
  basis: RBI prudential norms on advances
  stem: A bank earns interest of ₹90 lakh on performing loans (₹70 lakh received) and ₹30 lakh on NPAs (₹4 lakh received). What income does it recognise?
  answer: ₹94 lakh
  explanation: "Interest on performing loans is taken as it accrues, and interest on NPAs when received: ₹90 lakh + ₹4 lakh."
  wrong:
    ₹120 lakh: This accrues interest on the NPAs too.
    ₹74 lakh: This puts the performing loans on a cash basis too.
    ₹90 lakh: This leaves out the interest actually received on NPAs.

substandard-provision:
  unit: bank-advances
  section: provisions
  basis: RBI prudential norms on advances
  stem: Under the RBI norms in force in 2025, what provision does a commercial bank make on a secured sub-standard advance?
  answer: 15%
  explanation: A sub-standard advance needs 15% of the whole balance. An unsecured exposure needs 25%.
  wrong:
    25%: This is for unsecured sub-standard exposures, or the secured part in the first doubtful year.
    40%: This is for the secured part of an advance doubtful for one to three years.
    0.40%: This is the general rate for standard assets.

full-provision:
  unit: bank-advances
  section: provisions
  basis: RBI prudential norms on advances
  stem: Under the RBI norms in force in 2025, which advance needs a 100% provision?
  answer: All of these
  explanation: Full provision is made for loss assets, for the unsecured part of any doubtful asset, and after three years as doubtful.
  wrong:
    A loss asset still in the books: This needs 100%, but so do the rest.
    The unsecured part of a doubtful asset: This is one of three cases that need 100%.
    An asset doubtful for over three years: This needs 100% even if secured, as do the other cases.

tariff-regulator:
  unit: electricity
  section: electricity-law
  basis: Electricity Act, 2003
  stem: Who fixes the tariff for the retail supply of electricity within a State?
  answer: The State Electricity Regulatory Commission
  explanation: Under the Electricity Act, 2003, each State Commission determines the tariffs for supply within its State.
  wrong:
    The Central Electricity Regulatory Commission: It regulates central generating companies and inter-State transmission.
    The Central Electricity Authority: It advises on policy and sets technical standards.
    The Appellate Tribunal for Electricity: It hears appeals against the Commissions' orders.

consumer-deposit:
  unit: electricity
  section: electricity-law
  basis: Electricity Act, 2003
  stem: How does an electricity distributor treat a security deposit taken from a consumer?
  answer: As a liability that bears interest
  explanation: The deposit is refundable, and the distributor must pay the consumer interest on it.
  wrong:
    As an interest-free liability: The Electricity Act requires interest to be paid on it.
    As revenue of the year of receipt: The money still belongs to the consumer.
    As a capital reserve: A refundable sum cannot be a reserve.

normative-debt-equity:
  unit: electricity
  section: tariff-capital
  basis: CERC tariff regulations
  stem: What debt-equity ratio do the CERC tariff regulations assume for a new power project?
  answer: 70:30
  explanation: Equity is recognised up to 30% of the capital cost, and the rest is treated as debt.
  wrong:
    30:70: This reverses the shares of debt and equity.
    50:50: Equity above 30% is treated as a loan.
    60:40: This allows ten points more equity than the norm.

depreciable-limit:
  unit: electricity
  section: tariff-depreciation
  basis: CERC tariff regulations
  stem: For tariff purposes, a power plant is generally depreciated up to what part of its capital cost?
  answer: 90%
  explanation: The regulations take salvage value as 10%, which leaves 90% to be depreciated.
  wrong:
    95%: This follows the 5% residual value in Schedule II to the Companies Act.
    100%: This ignores the salvage value.
    70%: This is the normative share of debt.

tariff-depreciation-method:
  unit: electricity
  section: tariff-depreciation
  basis: CERC tariff regulations
  stem: Which method of depreciation do the CERC tariff regulations use?
  answer: Straight line method
  explanation: Depreciation is worked out each year on the straight line method, at the rates in the regulations.
  wrong:
    Written down value method: This would load the tariff in the early years, and is not used.
    Sinking fund method: The regulations do not link depreciation with outside investments.
    Units of production method: The charge depends on time, not on the power generated.

double-account:
  unit: electricity
  section: double-account
  stem: Under the double account system once used by electricity companies, which statement is split into two parts?
  answer: The balance sheet
  explanation: It is divided into a capital account, for fixed capital raised and spent, and a general balance sheet.
  wrong:
    The cash book: The system changes how final accounts are presented, not the books of entry.
    The trial balance: This is drawn up as in any double entry system.
    The cash flow statement: The system has no such statement.

valuation-balance-sheet:
  unit: life
  section: life-surplus
  source: insurance 49
  stem: Which statement reveals the surplus of a life insurance business that may be distributed?
  answer: Valuation balance sheet
  explanation: It compares the life fund with the net liability found by the actuary. Bonuses and dividends come from this surplus.
  wrong:
    Receipts and payments account: This shows cash movements and ignores future claims.
    Premium schedule: This shows just the premium income.
    Statement of affairs: This is used in insolvency and for incomplete records.

actuarial-valuation:
  unit: life
  section: life-surplus
  source: insurance 13(1)
  stem: Who values a life insurer's liabilities under its policies each year?
  answer: An actuary
  explanation: The Insurance Act requires a yearly investigation by an actuary, including a valuation of the liabilities.
  wrong:
    A surveyor: A surveyor assesses losses under general insurance policies.
    The statutory auditor: The auditor relies on the valuation, and does not make it.
    A registered valuer: Such a valuer values assets and shares under company law.

life-fund-surplus:
  unit: life
  section: life-surplus
  stem: A life fund stands at ₹860 crore and the actuary puts the net liability at ₹790 crore. Interim bonus of ₹10 crore was paid in the period. What is the surplus before that bonus?
  answer: ₹80 crore
  explanation: The valuation shows ₹860 crore − ₹790 crore = ₹70 crore. The interim bonus has already left the fund, so adding it back gives ₹80 crore.
  wrong:
    ₹70 crore: This is the surplus after the interim bonus.
    ₹60 crore: This deducts the interim bonus a second time.
    ₹870 crore: This ignores the liability to policyholders.

surrender-value:
  unit: life
  section: life-terms
  stem: What is the sum paid to a policyholder who gives up a life policy before it matures?
  answer: Surrender value
  explanation: It is the cash that the insurer pays when the holder ends the policy early.
  wrong:
    Paid-up value: This is the reduced sum assured of a policy kept alive without more premiums.
    Reversionary bonus: This is a share of surplus paid along with the sum assured.
    Annuity: This is a regular payment, usually for life.

bonus-reducing-premium:
  unit: life
  section: life-terms
  stem: How is an unrecorded bonus in reduction of premium brought into a life insurer's revenue account?
  answer: Both as an expense and as premium income
  explanation: The policyholder's bonus has settled part of the premium, so the bonus and the premium are each recorded in full.
  wrong:
    As an expense, with no other effect: The premium that it settled must be recorded too.
    As a deduction from the premium income shown: The cash premium is already net of it, so it is added.
    As a deduction from claims paid: It has nothing to do with claims.

premium-schedule:
  unit: general
  section: insurer-statements
  basis: IRDAI regulations on financial statements
  stem: What does Schedule 1 to an insurer's revenue account show?
  answer: Premium
  explanation: The schedules begin with premium, the insurer's main income. Claims, commission and operating expenses follow.
  wrong:
    Claims: These come in a later schedule, after the income.
    Commission: This expense has a later schedule of its own.
    Share capital: This is Schedule 1 for a bank, not for an insurer.

separate-class-accounts:
  unit: general
  section: insurer-statements
  basis: IRDAI regulations on financial statements
  stem: In a general insurer's accounts, motor and health policies fall under which class of business?
  answer: Miscellaneous insurance
  explanation: General insurance is reported as fire, marine and miscellaneous. Whatever is not fire or marine is miscellaneous.
  wrong:
    Fire insurance: This covers loss of property by fire and allied perils.
    Marine cargo insurance: This covers goods in transit.
    Life insurance: This is a separate business, not a class of general insurance.

unexpired-risk-reserve:
  unit: general
  section: unexpired-risk
  stem: Why does a general insurer keep a reserve for unexpired risks?
  answer: Some policies run on past the year end
  explanation: Part of the year's premium pays for cover in the next year, so that part is carried forward.
  wrong:
    Some reported claims are still unpaid: These are provided for as outstanding claims.
    Some agents may not pay over the premiums: That calls for a provision for doubtful debts.
    Some investments may fall in market value: That concerns the valuation of investments.

marine-hull-reserve:
  unit: general
  section: unexpired-risk
  basis: Long-standing percentage method for unexpired risks
  stem: Under the percentage method, which business carries a reserve for unexpired risks of 100% of net premium?
  answer: Marine hull
  explanation: The customary reserve is 100% of net premium for marine hull, and 50% for other general insurance.
  wrong:
    Motor: Motor is miscellaneous business, which carries 50%.
    Fire: Fire business carries 50%.
    Health: Health business carries 50%.

reinsurance-meaning:
  unit: general
  section: reinsurance
  stem: An insurer passes part of a risk that it has accepted to another insurer. What is this called?
  answer: Reinsurance
  explanation: The original insurer cedes part of the risk and premium, and recovers the same part of any claim.
  wrong:
    Double insurance: Here the insured takes two policies on the same risk.
    Subrogation: This is the insurer's right to the insured's remedies after paying a claim.
    Under-insurance: This is cover for less than the property's value.

commission-on-ceded:
  unit: general
  section: reinsurance
  stem: How does the ceding insurer treat commission on reinsurance ceded?
  answer: Deducts it from commission expense
  explanation: The reinsurer pays this commission for the business passed to it, so it reduces the ceding insurer's net commission.
  wrong:
    Adds it to commission expense: That is the treatment of commission on reinsurance accepted.
    Deducts it from claims incurred: Claims are reduced by recoveries from the reinsurer.
    Adds it to premium earned: Premium is adjusted for reinsurance premiums, not commission.
