title: Maintenance and spares management
level: intermediate
aliases:
  - Economics of Maintenance and Spares Management
  - Maintenance Management
units:
  types: Types of maintenance
  reliability: Reliability and breakdown cost
  replacement: Replacement of machines
  spares: Spare parts management
families:
  expectedBreakdownCost: { unit: reliability, section: breakdown-cost }
  averageAnnualCost: { unit: replacement, section: replacement }
