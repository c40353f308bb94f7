title: Tools for data analytics
level: final
aliases:
  - Introduction to Tools for Data Analytics
units:
  spreadsheets: Spreadsheet tools
  languages: Languages and databases
  platforms: BI and big data
