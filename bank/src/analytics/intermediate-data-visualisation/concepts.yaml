visualisation-meaning:
  unit: purpose
  section: why-visualise
  stem: 'Representing data by charts, graphs and maps is known as:'
  answer: Data visualisation
  explanation: Visualisation turns figures into pictures, so that patterns, trends and outliers can be seen quickly.
  wrong:
    Data validation: That checks entries against rules.
    Data virtualisation: That gives access to data in several systems without copying it.
    Data modelling: That defines how data is structured and related.

objectives:
  unit: purpose
  section: why-visualise
  stem: Which of these is not an objective of data presentation?
  answer: Correcting source errors
  explanation: Errors are mended in data cleaning, beforehand. Presentation aims to make the findings easy to grasp and act on.
  wrong:
    Making comparisons easier: This is a main objective.
    Revealing trends and exceptions: This is a main objective.
    Helping managers to decide quickly: This is the final purpose of presenting data.

non-financial-data:
  unit: purpose
  section: why-visualise
  stem: Which of these dashboard measures is non-financial?
  answer: Share of orders delivered on time
  explanation: Non-financial measures track operations, customers and staff. They often give early warning of financial results.
  wrong:
    Gross profit as a share of sales: It is a percentage, but is drawn from the accounts.
    Return on the capital employed: It relates profit to capital, so it is financial.
    None of these: On-time delivery is measured from operations, not from the accounts.

dpa-meaning:
  unit: purpose
  section: architecture
  stem: 'Finding the right data and delivering it in a form that conveys its meaning to decision-makers is the skill of:'
  answer: Data presentation architecture
  explanation: 'DPA joins business understanding with visualisation: it settles what to show, to whom, when and in what form.'
  wrong:
    Database administration: That keeps databases secure and running.
    Network architecture: That designs the links between computers.
    Master data management: That keeps core records, such as customers, consistent.

first-step-in-design:
  unit: purpose
  section: architecture
  stem: What should be settled first when designing a report or visualisation?
  answer: Its audience and purpose
  explanation: Who will use it, and for what decision, determines the data, the detail and the kind of chart.
  wrong:
    Its colours and typefaces: Styling comes after the content is chosen.
    The kinds of chart to use: The chart follows from the message.
    The number of its pages: Length follows from what the readers need.

line-chart:
  unit: charts
  section: comparisons-and-trends
  stem: Which chart best shows the trend in monthly revenue over three years?
  answer: Line chart
  explanation: A line joins values in time order, so that the direction and pace of change are easy to see.
  wrong:
    Pie chart: That shows parts of a whole at one time.
    Histogram: That shows how often values fall in each class.
    Tree map: That shows parts of a hierarchy by area.

bar-chart:
  unit: charts
  section: comparisons-and-trends
  stem: Which chart best compares this year's profit or loss at eight branches?
  answer: Bar chart
  explanation: Bars on a common baseline make separate categories easy to compare, and can run below zero for losses.
  wrong:
    Pie chart: It cannot show negative values.
    Line chart: A line suggests a sequence, and branches have none.
    Gantt chart: That shows the timing of tasks.

gantt-chart:
  unit: charts
  section: comparisons-and-trends
  stem: Which chart shows a project's tasks as horizontal bars against a calendar?
  answer: Gantt chart
  explanation: Each bar's position and length give a task's start, finish and duration.
  wrong:
    Flow chart: That shows the order of steps, without a time scale.
    Funnel chart: That shows numbers shrinking through the stages of a process.
    Radar chart: That compares several measures on spokes from a centre.

pie-chart:
  unit: charts
  section: parts-of-a-whole
  stem: Which chart best shows the shares of materials, labour and overheads in one year's total cost?
  answer: Pie chart
  explanation: A pie shows how a single whole divides among a few parts.
  wrong:
    Scatter plot: That shows the relationship between two variables.
    Line chart: That shows change over time.
    Box plot: That shows the spread of a set of values.

waterfall-chart:
  unit: charts
  section: parts-of-a-whole
  stem: Which chart shows how a series of increases and decreases leads from budgeted profit to actual profit?
  answer: Waterfall chart
  explanation: A waterfall, or bridge, chart uses floating bars for the steps between an opening and a closing figure.
  wrong:
    Doughnut chart: That shows shares of a whole, and cannot show decreases.
    Bubble chart: That relates three variables.
    Candlestick chart: That shows a security's opening, high, low and closing prices.

tree-map:
  unit: charts
  section: parts-of-a-whole
  stem: Which visual shows a hierarchy as nested rectangles, each sized by its value?
  answer: Tree map
  explanation: Each group's rectangle is divided among its members, such as product lines and their products.
  wrong:
    Heat map: That shows values by colour, in cells of equal size.
    Decision tree: That shows choices and outcomes as branches.
    Pictogram: That shows quantities by repeated symbols.

pareto-chart:
  unit: charts
  section: parts-of-a-whole
  stem: Which chart ranks the causes of defects in descending bars, with a line for their cumulative percentage?
  answer: Pareto chart
  explanation: It picks out the vital few causes that account for most of a problem.
  wrong:
    Control chart: That plots a process over time between limits.
    Area chart: That is a line chart with the space beneath it filled.
    Gantt chart: That schedules tasks over time.

scatter-plot:
  unit: charts
  section: relationships
  stem: Which chart best shows whether power cost is related to machine hours?
  answer: Scatter plot
  explanation: Each observation is a point placed by its two values, so any correlation shows in the pattern of points.
  wrong:
    Histogram: That shows the distribution of one variable.
    Pie chart: That shows shares of one total.
    Funnel chart: That shows the fall in numbers from stage to stage.

bubble-chart:
  unit: charts
  section: relationships
  stem: How does a bubble chart show a third numerical variable?
  answer: By the size of each marker
  explanation: A bubble chart is a scatter plot in which the area of each circle stands for a third value.
  wrong:
    By a line joining the markers: The bubbles are not joined.
    By the angle of each sector: Angles are used in a pie chart.
    By a second vertical axis: That is a feature of a combination chart.

heat-map:
  unit: charts
  section: relationships
  stem: 'A grid of stores and months is shaded darker where sales are higher. This is a:'
  answer: Heat map
  explanation: A heat map shows values by intensity of colour, so that highs and lows stand out in a large table.
  wrong:
    Tree map: That shows values by the area of nested rectangles.
    Word cloud: That sizes words by how often they occur.
    Sparkline: That is a tiny line chart within a cell.

histogram:
  unit: charts
  section: distributions
  stem: Which chart shows the frequency distribution of a continuous variable with adjoining bars?
  answer: Histogram
  explanation: Its bars touch because each covers a class interval on a continuous scale.
  wrong:
    Bar chart: Its bars stand apart, for separate categories.
    Ogive: That is a curve of cumulative frequencies.
    Dot map: That shows where things occur geographically.

box-plot:
  unit: charts
  section: distributions
  stem: Which chart displays the median, the quartiles and the outliers of a set of data?
  answer: Box plot
  explanation: The box spans the middle half of the values, a line marks the median, and points beyond the whiskers are outliers.
  wrong:
    Area chart: That shows totals over time.
    Radar chart: That compares several measures on spokes.
    Stacked bar chart: That shows the parts of several totals.

dashboard-meaning:
  unit: dashboards
  section: dashboards
  stem: 'A single screen that brings together key performance indicators, to be read at a glance, is a:'
  answer: Dashboard
  explanation: A dashboard gathers a few important measures, often from several sources, and is usually interactive and refreshed automatically.
  wrong:
    Data mart: That is a store of data for one department.
    Data dictionary: That defines the fields of a database.
    Flow chart: That shows the steps of a process.

operational-dashboard:
  unit: dashboards
  section: dashboards
  stem: Which kind of dashboard lets a supervisor watch today's output and stoppages as they happen?
  answer: Operational
  explanation: Operational dashboards track current activity, in or near real time, so that staff can act at once.
  wrong:
    Strategic: That shows top management the progress towards long-term goals.
    Analytical: That explores past data for trends and causes.
    Executive: That is another name for a strategic dashboard.

drill-down:
  unit: dashboards
  section: dashboards
  stem: "A user clicks a year's sales to see its quarters, and then its months. This feature is:"
  answer: Drill-down
  explanation: Drilling down moves from a summary to the detail beneath it.
  wrong:
    Roll-up: That moves from the detail up to a summary.
    Pivoting: That swaps rows and columns to give another view.
    Refreshing: That loads the latest data.

table-or-chart:
  unit: dashboards
  section: design
  stem: When is a table better than a chart?
  answer: When readers must look up exact values
  explanation: Tables give precise figures. Charts are better for shapes, trends and comparisons at a glance.
  wrong:
    When a trend must be seen at a glance: A line chart shows a trend faster.
    When a correlation is to be shown: A scatter plot shows it better.
    When the shape of a distribution matters: A histogram shows it better.

truncated-axis:
  unit: dashboards
  section: design
  stem: A column chart's value axis starts at 90 instead of zero. What is the effect?
  answer: Small differences look much larger than they are
  explanation: Readers compare the lengths of bars. From a base of 90, a value of 100 looks twice as large as 95.
  wrong:
    Large differences look much smaller than they are: Cutting the axis magnifies differences.
    The ranking of the columns is reversed: The tallest column is still the tallest.
    The columns stay in their true proportions: They are in proportion only when the axis starts at zero.

good-design:
  unit: dashboards
  section: design
  stem: Which practice makes a chart easier to read correctly?
  answer: Labelling the axes with their units
  explanation: Clear titles, labels and units tell the reader what is shown. Decoration that carries no data gets in the way.
  wrong:
    Adding three-dimensional effects: Perspective distorts lengths and areas.
    Using as many colours as possible: Too many colours hide what matters.
    All of these: Three-dimensional effects and needless colours are clutter.

visualisation-tools:
  unit: dashboards
  section: tools
  stem: Which of these is chiefly a tool for data visualisation?
  answer: Tableau
  explanation: Tableau builds interactive charts and dashboards, as Power BI and QlikView do.
  wrong:
    MySQL: It is a database management system.
    Hadoop: It stores and processes very large data sets across many computers.
    Linux: It is an operating system.

power-bi:
  unit: dashboards
  section: tools
  stem: Which business intelligence and dashboard tool is made by Microsoft?
  answer: Power BI
  explanation: Power BI connects to Excel and many other sources, and publishes interactive reports.
  wrong:
    Tableau: It belongs to Salesforce.
    QlikView: It is made by Qlik.
    Looker Studio: It is Google's tool, also known as Data Studio.

pivot-table:
  unit: dashboards
  section: tools
  stem: Which spreadsheet feature summarises a long list of sales by product and region, without formulas?
  answer: Pivot table
  explanation: A pivot table groups and totals records by the fields placed in its rows and columns.
  wrong:
    Goal seek: That finds the input which gives a desired result.
    Conditional formatting: That colours cells according to their values.
    Freeze panes: That keeps headings in view while scrolling.
