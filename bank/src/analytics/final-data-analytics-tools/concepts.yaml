solver:
  unit: spreadsheets
  section: spreadsheets
  stem: A cost accountant wants a spreadsheet to find the most profitable mix of six products, within limits on three resources. Which Excel tool does this?
  answer: Solver
  explanation: It changes many cells to optimise an objective, subject to constraints.
  wrong:
    Goal Seek: It changes one cell to reach one stated value, with no constraints.
    PivotTable: It summarises existing data.
    Scenario Manager: It stores sets of inputs, but does not search for the best.

goal-seek:
  unit: spreadsheets
  section: spreadsheets
  stem: A profit model is ready in a spreadsheet. The manager wants the one selling price at which profit is exactly ₹10 lakh. Which feature is designed for this?
  answer: Goal Seek
  explanation: It works backwards from a desired result to the value of a single input.
  wrong:
    VLOOKUP: It fetches a value from a table.
    Data Validation: It restricts what may be typed in a cell.
    Conditional Formatting: It colours cells by their values.

data-table:
  unit: spreadsheets
  section: spreadsheets
  stem: An analyst wants a grid that recalculates a model's profit for each of five prices and six volumes. Which Excel feature builds it?
  answer: A two-variable data table
  explanation: It runs a formula for every pair of values of two inputs.
  wrong:
    A PivotTable with two fields: It summarises recorded data, and does not rerun a model.
    A filter on two columns: It hides the rows that do not match.
    A chart's trendline: It fits a line to plotted points.

sql:
  unit: languages
  section: sql
  stem: Ten crore invoice lines sit in a relational database. Which language is designed to fetch the total sales of each region from it?
  answer: SQL
  explanation: Structured Query Language filters, joins and totals tables inside the database.
  wrong:
    HTML: It marks up web pages.
    XBRL: It tags financial statements for exchange.
    CSS: It sets the appearance of web pages.

join:
  unit: languages
  section: sql
  stem: One table lists invoices with customer codes, and another lists each code's region. Which operation brings the region alongside each invoice?
  answer: A join
  explanation: A join matches the rows of two tables on a common key.
  wrong:
    A union: That stacks the rows of tables with the same columns.
    A sort: That changes the order of one table's rows.
    A filter: That keeps the rows that meet a condition.

r-language:
  unit: languages
  section: languages
  stem: Which of these is a free, open-source language built chiefly for statistics and graphics?
  answer: R
  explanation: R was designed for statistical computing, and is extended by free packages.
  wrong:
    SAS: It is a commercial suite.
    SPSS: It is a commercial package, sold by IBM.
    VBA: It is Microsoft's language for automating Office.

pandas:
  unit: languages
  section: languages
  stem: An analyst using Python must clean, merge and group tables of cost data. Which library is built for this?
  answer: pandas
  explanation: Its data frames hold tables, and offer merging, grouping and cleaning.
  wrong:
    Matplotlib: It draws charts.
    scikit-learn: It fits machine learning models.
    ggplot2: It is a charting package for R.

bi-tool:
  unit: platforms
  section: platforms
  stem: Directors want interactive dashboards of margins, refreshed daily from the ERP system, which they can explore without code. Which kind of tool fits?
  answer: A business intelligence tool, such as Power BI
  explanation: BI tools connect to data sources and publish dashboards that users can filter and drill into.
  wrong:
    A distributed processing engine, such as Spark: It processes large data, and needs code.
    A programming notebook, such as Jupyter: It is meant for those who write code.
    A version control system, such as Git: It tracks changes to files.

distributed:
  unit: platforms
  section: platforms
  stem: A telecom firm must process many terabytes of call records a day, too much for any one of its computers. Which tool is designed for this?
  answer: Apache Spark
  explanation: It divides the data and the work among a cluster of machines.
  wrong:
    Microsoft Excel: A worksheet holds about ten lakh rows.
    Microsoft Access: It is a small desktop database.
    Google Sheets: It is a spreadsheet for modest amounts of data.

etl:
  unit: platforms
  section: etl
  stem: "Each night, a tool copies cost data from three plants' systems, converts it to common codes and units, and stores it in a warehouse. This process is:"
  answer: ETL
  explanation: It extracts the data, transforms it to one form, and loads it.
  wrong:
    OLTP: That is the recording of day-to-day transactions.
    OCR: That reads text from images.
    OLAP: That analyses the data once it is in the warehouse.

open-source:
  unit: languages
  section: languages
  stem: Which of these analytics tools is open source?
  answer: KNIME
  explanation: Its Analytics Platform, which builds analyses as visual workflows, is free and open source.
  wrong:
    Tableau: It is a commercial product.
    Qlik Sense: It is sold under a commercial licence.
    All of these: Tableau and Qlik Sense are proprietary.
