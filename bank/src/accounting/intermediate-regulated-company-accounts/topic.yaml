title: Bank, electricity and insurance accounts
level: intermediate
aliases:
  - Accounts of Banking, Electricity and Insurance Companies
  - Accounts of Banking Companies
  - Accounts of Electricity Companies
  - Accounts of Insurance Companies
units:
  bank-statements: Bank financial statements
  bank-advances: Bank advances and provisions
  electricity: Electricity companies
  life: Life insurance
  general: General insurance
families:
  rebateOnBills: { unit: bank-statements, section: rebate }
  doubtfulAdvanceProvision: { unit: bank-advances, section: provisions, basis: RBI prudential norms on advances }
  tariffReturnOnEquity: { unit: electricity, section: tariff-capital, basis: CERC tariff regulations }
  netClaimsIncurred: { unit: general, section: claims }
  netPremiumEarned: { unit: general, section: unexpired-risk }
