title: Data processing and cleaning
level: intermediate
aliases:
  - Data Processing, Organisation, Cleaning and Validation
  - Data Processing
units:
  processing: Development and functions
  organisation: Organisation and distribution
  cleaning: Cleaning and validation
