title: Total income and tax liability
level: intermediate
aliases:
  - Total Income and Tax Liability of Individuals & HUF
  - Clubbing of income
  - Set off and carry forward of losses
  - Advance tax and TDS
statute: true
units:
  clubbing: Clubbing of income
  losses: Set-off and carry forward
  deductions: Deductions, rebate and relief
  liability: Tax on individuals and HUFs
  advance: Advance tax
  source: TDS and TCS
  returns: Filing of returns
  assessment: PAN, self-assessment and intimation
families:
  minorsIncomeClubbed: { unit: clubbing, section: clubbing-minor, source: income-tax 99(1)(c) and Schedule III }
  incomeAfterSetOff: { unit: losses, section: set-off, source: income-tax 109 }
  healthPremiumDeduction: { unit: deductions, section: health, source: income-tax 126 }
  rentPaidDeduction: { unit: deductions, section: rent-paid, source: income-tax 134 }
  defaultRegimeTax: { unit: liability, section: regimes, source: income-tax 156 and 202(1) }
  advanceTaxInstalment: { unit: advance, section: advance-tax, source: income-tax 408(1) }
  lateReturnInterest: { unit: assessment, section: interest, source: income-tax 266(4) and 423 }
