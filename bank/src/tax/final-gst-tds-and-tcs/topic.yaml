title: TDS and TCS under GST
level: final
aliases:
  - TDS & TCS under GST
statute: true
units:
  deduction: When tax is deducted
  compliance: The deductor's duties
  collection: Collection at source
families:
  taxDeductedOnContracts: { unit: deduction, section: deduction, source: cgst 51(1) }
  taxCollectedByOperator: { unit: collection, section: collection, source: cgst 52(1) }
