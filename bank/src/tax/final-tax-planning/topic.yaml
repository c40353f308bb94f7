title: Tax planning
level: final
aliases:
  - Different Aspects of Tax Planning
  - Tax planning and management decisions
units:
  concepts: Planning, avoidance and evasion
  setting-up: Setting up a business
  decisions: Financial and operating decisions
families:
  cheaperCompanyRegime: { unit: setting-up, section: regime-choice, source: income-tax 200(1) and 205(1) }
  newEmployeeDeduction: { unit: setting-up, section: new-employees, source: income-tax 146 }
  financingCostAfterTax: { unit: decisions, section: capital-structure, source: income-tax 32(b) }
  taxSavedByOwning: { unit: decisions, section: own-or-lease, source: income-tax 32(b) and 33 }
