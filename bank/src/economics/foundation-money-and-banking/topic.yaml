title: Money and banking
level: foundation
units:
  general: General
families:
  creditCreation: {unit: general, section: general}
