title: Cyber Security and Data Privacy Laws
level: final
aliases:
  - Information Technology Act, 2000
  - Cyber Law
units:
  act: Information Technology Act
  privacy: Data privacy
  crime: Cyber crimes and frauds
