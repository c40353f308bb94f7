title: Assignment problems
level: final
aliases:
  - Assignment
units:
  model: The assignment model
  hungarian: The Hungarian method
  variants: Special cases
families:
  cheapestAllotment: { unit: hungarian, section: hungarian }
