title: Data visualisation
level: intermediate
aliases:
  - 'Data Presentation: Visualisation and Graphical Presentation'
  - Data Visualization
units:
  purpose: Purpose of data presentation
  charts: Choosing a chart
  dashboards: Dashboards, design and tools
