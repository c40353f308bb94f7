title: Insolvency and Bankruptcy Code
level: final
aliases:
  - Insolvency and Bankruptcy Code, 2016
  - IBC
statute: true
units:
  definitions: Definitions and institutions
  resolution: Corporate insolvency resolution
  liquidation: Liquidation of corporate persons
  personal: Personal insolvency
families:
  workmenShare: { unit: liquidation, section: waterfall, source: ibc 53(1) }
