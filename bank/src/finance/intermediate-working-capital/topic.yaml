title: Working capital management
level: intermediate
aliases:
  - Working Capital
  - Management of Working Capital
units:
  introduction: Concepts and operating cycle
  receivables: Receivables management
  payables: Payables management
  inventory: Inventory management
  cash: Cash management
  financing: Financing working capital
families:
  cycleFromPeriods: { unit: introduction, section: operating-cycle }
  netOperatingCycle: { unit: introduction, section: operating-cycle }
  workingCapitalRequirement: { unit: introduction, section: estimating }
  costOfCarryingDebtors: { unit: receivables, section: changing-credit-terms }
  longerCreditGain: { unit: receivables, section: changing-credit-terms }
  costOfForgoingDiscount: { unit: payables, section: cash-discount }
  economicOrderQuantity: { unit: inventory, section: order-quantity }
  baumolCashTransfer: { unit: cash, section: baumol }
  permissibleBankFinance: { unit: financing, section: tandon }
