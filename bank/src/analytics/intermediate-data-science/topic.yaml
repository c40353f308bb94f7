title: Data science for business decisions
level: intermediate
aliases:
  - Introduction to Data Science for Business Decision-making
  - Introduction to Data Science
units:
  nature: Nature of data
  types: Types of data
  digitisation: Digitising and using data
  ethics: Scepticism and ethics
