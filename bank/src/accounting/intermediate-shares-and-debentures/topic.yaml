title: Shares and debentures
level: intermediate
aliases:
  - Accounting for Shares and Debentures
  - Issue and Forfeiture of Shares
  - Redemption of Preference Shares and Debentures
units:
  issue: Issue and forfeiture
  rights-bonus: Rights and bonus issues
  employees: Sweat equity and options
  buy-back: Buy-back of shares
  preference: Redeeming preference shares
  debentures: Issuing and redeeming debentures
  underwriting: Underwriting of securities
families:
  gainOnReissue: { unit: issue, section: reissue }
  valueOfRight: { unit: rights-bonus, section: rights-issue }
  yearlyOptionExpense: { unit: employees, section: stock-options }
  buyBackCeiling: { unit: buy-back, section: buy-back-limits, source: companies 68(2)(c) and 2(43) }
  redemptionReserveTransfer: { unit: preference, section: redemption-reserve, source: companies 55(2) }
  underwriterLiability: { unit: underwriting, section: underwriter-liability }
