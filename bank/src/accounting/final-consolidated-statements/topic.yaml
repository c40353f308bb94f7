title: Consolidated and Separate Financial Statements
level: final
aliases:
  - Consolidation
  - Group Accounts
  - Ind AS 110
units:
  control: Control and scope
  acquisition: Consolidating at acquisition
  later: Consolidating in later years
  associates: Associates and equity method
  joint: Joint arrangements
  separate: Separate statements and disclosures
families:
  closingNonControllingInterest: { unit: later, section: nci, basis: Ind AS 110 }
  groupRetainedEarnings: { unit: later, section: group-reserves, basis: Ind AS 110 }
  groupInventory: { unit: later, section: unrealised-profit, basis: Ind AS 110 }
  outsideShareOfProfit: { unit: later, section: unrealised-profit, basis: Ind AS 110 }
  associateCarryingAmount: { unit: associates, section: equity-method, basis: Ind AS 28 }
  plantOfMixedGroup: { unit: joint, section: joint-accounting, basis: Ind AS 110 and Ind AS 111 }
