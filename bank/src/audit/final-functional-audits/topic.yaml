title: Management Audit in Different Functions
level: final
units:
  corporate: Corporate and personnel audits
  resources: Environment, energy and efficiency
  society: Propriety and social audits
