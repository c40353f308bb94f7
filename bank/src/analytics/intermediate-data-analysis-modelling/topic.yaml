title: Data analysis and modelling
level: intermediate
aliases:
  - Data Analytics
  - Data Analysis and Modeling
units:
  analytics: Analytics and its types
  mining: Data mining
  reporting-standards: XML and XBRL
  technologies: Cloud, AI and automation
