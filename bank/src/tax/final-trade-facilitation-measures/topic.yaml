title: Trade facilitation measures
level: final
aliases:
  - Authorised Economic Operator
  - Customs trade facilitation
statute: true
units:
  framework: Framework and trusted traders
  digital: Digital customs
  clearance: Faster clearance and rulings
