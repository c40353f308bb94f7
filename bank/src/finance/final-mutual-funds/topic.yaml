title: Mutual funds
level: final
units:
  structure: Structure, types and regulation
  nav: NAV and returns
  listed: ETFs, REITs and InvITs
families:
  valueOfUnit: { unit: nav, section: nav }
  unitHoldersReturn: { unit: nav, section: returns }
  returnFundMustEarn: { unit: nav, section: costs }
