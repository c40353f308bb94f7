title: Companies Act
level: final
aliases:
  - Companies Act, 2013
  - Company Law
statute: true
units:
  formation: Formation and conversion
  loans: Investments and loans
  dividends: Declaring and paying dividends
  accounts: Accounts and audit
  directors: Directors and managerial personnel
  meetings: Board meetings and procedures
  investigation: Inspection and investigation
  schemes: Compromises and amalgamations
  oppression: Oppression and mismanagement
families:
  lendingHeadroom: { unit: loans, section: lending-limit, source: companies 186(2) and 186(3) }
  dividendFromReserves:
    { unit: dividends, section: dividend-from-reserves, basis: 'Companies (Declaration and Payment of Dividend) Rules, 2014' }
  managingDirectorCeiling: { unit: directors, section: remuneration, source: companies 197(1) and 198 }
  lossOfOfficeCompensation: { unit: directors, section: managerial-office, source: companies 202(3) }
