title: Financing decisions
level: intermediate
aliases:
  - Financing Decisions of a Firm
  - Capital Structure
  - Leverage
  - Dividend Decisions
units:
  capital-structure: Capital structure
  leverage: Leverage and EBIT-EPS analysis
  dividends: Dividend decisions
families:
  valueByNetIncome: { unit: capital-structure, section: ni-and-noi }
  leveredFirmValue: { unit: capital-structure, section: modigliani-miller }
  operatingLeverage: { unit: leverage, section: operating-leverage }
  financialLeverage: { unit: leverage, section: financial-leverage }
  changeInEps: { unit: leverage, section: combined-leverage }
  financialBreakEven: { unit: leverage, section: ebit-eps }
  walterPrice: { unit: dividends, section: walter }
  gordonPrice: { unit: dividends, section: gordon }
