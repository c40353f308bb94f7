title: Transportation problems
level: final
aliases:
  - Transportation
units:
  setting-up: Setting up the table
  starting: Initial solutions
  improving: Testing and improving
families:
  savingFromNewRoute: { unit: improving, section: loops }
