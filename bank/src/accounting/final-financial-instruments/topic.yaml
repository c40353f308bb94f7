title: Accounting of Financial Instruments
level: final
aliases:
  - Financial Instruments
  - Ind AS 32, 107 and 109
units:
  presentation: Liability or equity
  measurement: Classification and measurement
  risk: Impairment, transfers and hedges
families:
  convertibleEquityPart: { unit: presentation, section: compound, basis: Ind AS 32 }
  bondHeldToCollect: { unit: measurement, section: measurement, basis: Ind AS 109 }
