title: Concept of indirect taxes
level: intermediate
aliases:
  - Direct and indirect taxes
  - Constitutional validity of GST
units:
  features: Concept and features
  comparison: Direct and indirect taxes
  earlier: Taxes before GST
  constitution: GST and the Constitution
