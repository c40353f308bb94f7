title: Business Ethics and Emotional Intelligence
level: intermediate
aliases:
  - Business Ethics
  - Ethics
  - Emotional Intelligence
units:
  nature: Meaning and theories
  public-life: Principles of public life
  law: Ethics and law
  business: Business ethics and codes
  accountants: Ethics for accountants
  dealings: Ethics in business dealings
  emotional-intelligence: Emotional intelligence
