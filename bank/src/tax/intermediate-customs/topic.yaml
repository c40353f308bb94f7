title: Customs Act and Rules
level: intermediate
aliases:
  - Customs Act & Rules
  - Customs duty
statute: true
units:
  basics: Concepts and definitions
  duties: Types of duties
  valuation: Valuation rules
  computation: Computing value and duty
families:
  assessableValueBySea:
    { unit: computation, section: additions, basis: 'Customs Valuation (Imported Goods) Rules, 2007' }
  assessableValueByAir:
    { unit: computation, section: additions, basis: 'Customs Valuation (Imported Goods) Rules, 2007' }
  integratedTaxOnImport: { unit: computation, section: computing-duty, source: customs-tariff 3(7) and 3(8) }
  dutyOnRelevantDates: { unit: computation, section: relevant-dates, source: customs 14(1) and 15(1) }
