title: Productivity and quality management
level: intermediate
aliases:
  - Productivity Management and Quality Management
  - Productivity Management
  - Quality Management
units:
  productivity: Measuring and improving productivity
  tqm: Total quality management
  tools: Basic quality tools
  iso: ISO standards
families:
  labourProductivity: { unit: productivity, section: measures }
  totalProductivity: { unit: productivity, section: measures }
