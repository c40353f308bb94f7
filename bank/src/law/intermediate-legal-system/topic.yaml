title: Law and Legal System in India
level: intermediate
aliases:
  - Introduction to Law and Legal System in India
  - Indian Legal System
  - Constitution of India
statute: true
units:
  constitution: The Constitution
  rights: Fundamental rights
  sources: Sources and subordinate legislation
  process: Legislative process
  adr: Courts and dispute resolution
  maxims: Legal terms and maxims
