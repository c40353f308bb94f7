title: Materials, labour and overheads
level: intermediate
aliases:
  - Cost Ascertainment - Elements of Cost
  - Cost ascertainment
  - Elements of cost
units:
  stores: Stores and stock control
  pricing: Material pricing and losses
  employees: Employee time and turnover
  wages: Wage and bonus plans
  expenses: Direct expenses
  overheads: Distribution of overheads
  absorption: Absorption of overheads
families:
  economicOrderQuantity: { unit: stores, section: eoq }
  maximumStockLevel: { unit: stores, section: levels }
  minimumStockLevel: { unit: stores, section: levels }
  materialTurnoverRatio: { unit: stores, section: stock-control }
  valueOfIssue: { unit: pricing, section: issues }
  labourTurnoverRate: { unit: employees, section: turnover }
  premiumBonusEarnings: { unit: wages, section: premium-plans }
  machineHourRate: { unit: absorption, section: rates }
  overheadAbsorption: { unit: absorption, section: under-over }
