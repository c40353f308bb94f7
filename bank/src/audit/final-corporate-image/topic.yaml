title: Evaluation of Corporate Image
level: final
units:
  image: Corporate image
  checks: Checks of functions and departments
  esg: ESG audit
