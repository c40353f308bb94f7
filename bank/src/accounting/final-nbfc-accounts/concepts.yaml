principal-business:
  unit: nature
  section: meaning
  basis: RBI principal business test
  stem: Financial assets are 62% of a company's total assets, net of intangibles, and yield 41% of its gross income. Is it an NBFC by the RBI's principal business test?
  answer: No, as both shares must exceed 50%
  explanation: The test needs more than half of assets to be financial, and more than half of gross income to come from them.
  wrong:
    Yes, as one of the shares exceeds 50%: Passing one limb is not enough.
    Yes, as the shares average over 50%: Each limb is tested separately.
    No, as both shares must reach 75%: The threshold is 50%.

demand-deposits:
  unit: nature
  section: meaning
  basis: RBI directions for NBFCs
  stem: Which of these may a bank do, but not a deposit-taking NBFC?
  answer: Accept demand deposits
  explanation: An NBFC may take term deposits if authorised, but not deposits repayable on demand.
  wrong:
    Accept fixed deposits: A deposit-taking NBFC may accept term deposits.
    Lend against gold jewellery: Gold loans are a common NBFC business.
    Invest in government bonds: NBFCs may hold securities, and deposit takers must hold some.

scale-layer:
  unit: nature
  section: layers
  basis: RBI scale-based regulation
  stem: A deposit-taking NBFC has assets of ₹400 crore, and the RBI has not singled it out for stricter regulation. In which layer of scale-based regulation is it?
  answer: Middle Layer
  explanation: Deposit-taking NBFCs are in at least the Middle Layer, whatever their size.
  wrong:
    Base Layer: That is for smaller NBFCs that take no deposits.
    Upper Layer: That holds the NBFCs that the RBI identifies for stricter regulation.
    Top Layer: That stays empty unless an Upper Layer NBFC poses extreme risk.

sub-standard-case:
  unit: provisioning
  section: classification
  basis: RBI prudential norms for NBFCs
  stem: An instalment on a Middle Layer NBFC's secured term loan has been overdue for seven months. Recovery is still expected. How is the loan classified?
  answer: Sub-standard
  explanation: It became non-performing after 90 days, and has been so for less than twelve months.
  wrong:
    Doubtful: That follows twelve months as a sub-standard asset in this layer.
    Special mention: That covers overdues of up to 90 days.
    Loss: That needs the loan to be identified as unrecoverable.

unrealised-interest:
  unit: provisioning
  section: income
  basis: RBI prudential norms for NBFCs
  stem: A loan turns non-performing with ₹3 lakh of interest already taken to income but not collected. What do the RBI's prudential norms require of the NBFC?
  answer: Reverse it, and recognise it when realised
  explanation: Income on a non-performing asset is recognised on receipt, and unrealised income booked earlier is reversed.
  wrong:
    Keep it, but accrue no interest from now on: Interest accrued earlier must be reversed too.
    Keep it, and provide 10% against the amount: A provision on the loan does not replace the reversal.
    Add it to the principal, and go on accruing it: That would report income that may not be collected.

borrower-wise:
  unit: provisioning
  section: classification
  basis: RBI prudential norms for NBFCs
  stem: A borrower has three term loans from an NBFC. One becomes non-performing, while the others are paid on time. What does the NBFC class as non-performing?
  answer: The balances of all three loans
  explanation: Loans are classified by borrower, not facility by facility.
  wrong:
    The balance of the defaulted loan: The default affects the borrower's other loans as well.
    The instalments that are overdue: The whole balance is classified, not just the arrears.
    The unsecured part of each loan: Security affects the provision, not whether a loan is performing.

doubtful-secured-rate:
  unit: provisioning
  section: provisions
  basis: RBI prudential norms for NBFCs
  stem: An NBFC that is not a housing finance company has a term loan that has been doubtful for two years. What provision do the RBI's norms of 2025 require on its secured part?
  answer: 30%
  explanation: The secured part carries 20% for up to one year as doubtful, 30% for one to three years and 50% after that.
  wrong:
    20%: That is for up to one year as doubtful.
    40%: That is the rate for commercial banks.
    50%: That is for more than three years as doubtful.

reserve-fund:
  unit: reporting
  section: capital
  source: rbi 45-IC(1)
  stem: An NBFC makes a net profit of ₹60 crore and plans a dividend of ₹10 crore. What is the least that it must transfer to its statutory reserve fund?
  answer: ₹12 crore
  explanation: At least 20% of net profit goes to the reserve fund before any dividend is declared.
  wrong:
    ₹10 crore: The 20% is worked out before the dividend, not after it.
    ₹15 crore: The rate of 25% is what the RBI asks of commercial banks.
    ₹6 crore: The rate is 20%, not 10%.

capital-ratio:
  unit: reporting
  section: capital
  basis: RBI prudential norms for NBFCs
  stem: A Middle Layer lending NBFC has total assets of ₹2,400 crore and risk-weighted assets of ₹2,000 crore. Under the norms in force in 2025, what total capital must it hold?
  answer: ₹300 crore
  explanation: Tier 1 and Tier 2 capital together must be at least 15% of risk-weighted assets.
  wrong:
    ₹360 crore: The ratio is applied to risk-weighted assets, not total assets.
    ₹180 crore: The ratio of 9% is for commercial banks.
    ₹200 crore: That is the 10% minimum for Tier 1 capital alone.

impairment-reserve:
  unit: reporting
  section: ind-as-reporting
  basis: RBI guidance on Ind AS for NBFCs
  stem: An NBFC's Ind AS 109 loss allowance is ₹42 crore, while the RBI's norms require ₹50 crore. What does it do about the ₹8 crore gap?
  answer: Appropriates it from profit after tax to an Impairment Reserve
  explanation: The books keep the Ind AS allowance, and the shortfall is set aside in a reserve that does not count as regulatory capital.
  wrong:
    Charges it to profit or loss as a further impairment expense: The expense follows Ind AS 109. The gap is an appropriation.
    Draws it from the statutory reserve fund built in past years: That fund is separate, and is not used for this.
    Discloses it as a contingent liability, with no entry: Disclosure is not enough.

schedule-division:
  unit: reporting
  section: ind-as-reporting
  basis: Schedule III to the Companies Act, 2013
  stem: Which part of Schedule III gives the format of financial statements for an NBFC that follows Ind AS?
  answer: Division III
  explanation: Division III was added for NBFCs that apply Ind AS.
  wrong:
    Division II: That is for other companies that apply Ind AS.
    Division I: That is for companies that apply the older Accounting Standards.
    None of these: Unlike banks, NBFCs take their format from Schedule III.

balance-sheet-classes:
  unit: reporting
  section: ind-as-reporting
  basis: Schedule III to the Companies Act, 2013
  stem: How are assets grouped on the face of an Ind AS NBFC's balance sheet?
  answer: Financial and non-financial
  explanation: A lender has no clear operating cycle, so its format separates financial from non-financial items.
  wrong:
    Current and non-current: That is the grouping for other companies.
    Performing and non-performing: Asset quality is shown in the notes.
    Secured and unsecured: That split of loans is given in the notes.
