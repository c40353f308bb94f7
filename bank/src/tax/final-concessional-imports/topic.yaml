title: Imports at a concessional rate of duty
level: final
aliases:
  - Customs (Import of Goods at Concessional Rate of Duty) Rules, 2017
  - IGCR Rules
statute: true
units:
  scope: Scope and entry
  use: Use and records
  default: Unused goods and recovery
families:
  dutyOnUnusedImports: { unit: default, section: unused, basis: Concessional import (IGCR) Rules of 2017 and 2022 }
