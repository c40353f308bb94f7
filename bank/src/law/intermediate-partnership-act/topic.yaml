title: Partnership Act
level: intermediate
aliases:
  - Indian Partnership Act, 1932
  - Partnership Law
statute: true
units:
  nature: Nature of partnership
  rights: Rights and liabilities
  reconstitution: Registration and reconstitution
  dissolution: Dissolution of a firm
