title: Audit of different undertakings
level: intermediate
aliases:
  - Auditing of Different Types of Undertakings
  - Audit of Banks and Co-operative Societies
units:
  education: Educational institutions
  healthcare: Healthcare organisations
  hospitality: Hotels and restaurants
  banks: Audit of banks
  cooperatives: Co-operative societies
  local: Local self-government
