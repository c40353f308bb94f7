title: Insurance Laws
level: final
aliases:
  - Insurance Act, 1938
  - IRDA Act, 1999
statute: true
units:
  insurance-act: Insurance Act
  authority: The insurance regulator
