title: Cost accounting basics
level: foundation
aliases:
  - Fundamentals of Cost Accounting
  - Cost Accounting
  - Basics of Cost Accounting
units:
  meaning: Meaning and purpose
  methods: Methods and techniques
  decisions: Costs for decisions
  cost-terms: Centres, units and drivers
  elements: Elements and functions
  behaviour: Behaviour and other classes
  cost-sheet: The cost sheet
families:
  gainFromSpecialOrder: { unit: decisions, section: using-costs }
  totalCostAtNewOutput: { unit: behaviour, section: cost-and-output }
  unitCostAtNewOutput: { unit: behaviour, section: cost-and-output }
  fixedPartOfCost: { unit: behaviour, section: cost-and-output }
  materialsConsumed: { unit: cost-sheet, section: stocks }
  primeCostFromLedger: { unit: cost-sheet, section: stages }
  conversionCostOfOutput: { unit: cost-sheet, section: stages }
  worksCostOfOutput: { unit: cost-sheet, section: stocks }
  costOfUnitsSold: { unit: cost-sheet, section: stocks }
  profitInPrice: { unit: cost-sheet, section: pricing }
  worksCostFromRate: { unit: cost-sheet, section: pricing }
  priceOfOrder: { unit: cost-sheet, section: pricing }
