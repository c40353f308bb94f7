secondary-data:
  unit: data
  section: data
  stem: A researcher studies bank lending by using tables already published by the Reserve Bank of India. For the researcher, what kind of data are these?
  answer: Secondary data
  explanation: Data that someone else has already collected are secondary in the hands of a later user.
  wrong:
    Primary data: Primary data are collected afresh by the investigator for the enquiry in hand.
    Experimental data: These come from trials that an investigator controls. No trial was run here.
    Raw data: Raw data have not yet been classified. These are already in tables.
taking-figures-trade-journal:
  unit: data
  section: data
  stem: Which of these is NOT a way of collecting primary data?
  answer: Taking figures from a trade journal
  explanation: Figures in a journal were collected by someone else, so they are secondary data.
  wrong:
    Interviewing customers in person: Direct interviews give the investigator original data.
    Posting a questionnaire to dealers: Replies to the investigator's own questionnaire are primary data.
    Watching and counting shoppers at a stall: Direct observation gives primary data.
weight-parcel:
  unit: data
  section: data
  stem: Which of these is a continuous variable?
  answer: The weight of a parcel
  explanation: Weight is measured and can take any value within a range. A discrete variable moves in separate steps, as counts do.
  wrong:
    The number of staff in a shop: This is a count, so it is discrete.
    The errors on a page: Errors are counted in whole numbers, so the variable is discrete.
    The colour of a car: Colour is a quality that is classified, not measured. It is an attribute.
attribute:
  unit: data
  section: data
  stem: Which of these is an attribute, and not a variable that can be measured or counted?
  answer: A worker's mother tongue
  explanation: An attribute is a quality by which people or things are classified.
  wrong:
    A worker's monthly wage: A wage is a number, so it is a variable.
    A worker's age in years: Age is measured, so it is a variable.
    None of these: Mother tongue is a quality, and so an attribute.
geographical:
  unit: data
  section: tables
  stem: A report arranges one year's rice output state by state. What is the basis of this classification?
  answer: Geographical
  explanation: Data arranged by place are classified geographically, or spatially.
  wrong:
    Chronological: That arranges data by time. Only one year is covered here.
    Qualitative: That groups data by an attribute such as literacy or occupation, not by place.
    Quantitative: That groups data by the size of a variable, as in class intervals.
stub:
  unit: data
  section: tables
  stem: In a statistical table, what is the part that holds the headings of the rows called?
  answer: Stub
  explanation: The stub is the left-hand part of a table, and describes its rows.
  wrong:
    Caption: The caption holds the headings of the columns.
    Body: The body holds the figures themselves.
    Headnote: A headnote sits under the title and explains the whole table, such as its units.
class-20-30-only:
  unit: frequency
  section: classes
  stem: Marks are grouped by the usual exclusive method into the classes 10–20, 20–30 and 30–40. Where is a mark of exactly 20 counted?
  answer: In the class 20–30 only
  explanation: In the exclusive method, a class includes its lower limit and excludes its upper limit.
  wrong:
    In the class 10–20 only: That class excludes its upper limit, 20.
    In both of those classes: Each observation is counted once, or the total frequency would be wrong.
    In neither class: Classes must cover every observation, so none is left out.
distribution-has-inclusive-classes:
  unit: frequency
  section: classes
  stem: A distribution has the inclusive classes 10–19, 20–29 and 30–39. What are the class boundaries of 20–29?
  answer: 19.5 and 29.5
  explanation: The gap between one class and the next is 1. Take half of it from the lower limit and add half to the upper limit.
  wrong:
    20 and 29: These are the class limits. Boundaries close the gaps between classes.
    20.5 and 28.5: You moved the limits inwards. Boundaries lie outside the limits.
    19 and 30: You moved each limit by the whole gap, so the classes would overlap.
class-mark:
  unit: frequency
  section: classes
  stem: What is the class mark of the class 30–50?
  answer: 40
  explanation: The class mark, or mid-value, is the average of the two limits.
  wrong:
    20: That is the width of the class.
    30: That is its lower limit.
    80: That is the sum of the limits. Halve it.
frequency-divided-total-frequency:
  unit: frequency
  section: frequencies
  stem: What is the relative frequency of a class?
  answer: Its frequency divided by the total frequency
  explanation: Relative frequency is the share of all observations that fall in the class. The shares add up to 1.
  wrong:
    Its frequency divided by its width: That is the frequency density.
    Its frequency plus those of earlier classes: That is the 'less than' cumulative frequency.
    Its frequency multiplied by its mid-value: That product is used in finding the mean.
tally-marks:
  unit: frequency
  section: frequencies
  stem: What are tally marks used to find?
  answer: The frequency of each class
  explanation: One stroke is made for each observation, in bundles of five, and the strokes are counted.
  wrong:
    The width of each class: The width comes from the class boundaries.
    The mid-value of each class: The mid-value comes from the class limits.
    The boundaries of each class: These are fixed before the tallying begins.
line-chart:
  unit: graphs
  section: diagrams
  stem: A company wants to show how its monthly sales have risen and fallen over five years. Which presentation suits this best?
  answer: A line chart
  explanation: A line chart puts time along the horizontal axis, so movements from month to month are easy to follow.
  wrong:
    A pie chart: It shows the parts of one total, and hides movement over time.
    An ogive: It shows cumulative frequencies of a distribution, not values in time order.
    A frequency polygon: It shows how often values occur, and loses the order of the months.
subdivided-bar:
  unit: graphs
  section: diagrams
  stem: Which diagram shows each year's total cost as one bar, split into its parts?
  answer: A component bar diagram
  explanation: A component, or sub-divided, bar shows a total and its parts together.
  wrong:
    A multiple bar diagram: That sets separate bars side by side.
    A simple bar diagram: That shows the totals without their parts.
    A frequency histogram: That shows a frequency distribution over class intervals.
one-dimensional:
  unit: graphs
  section: diagrams
  stem: Which of these is a one-dimensional diagram?
  answer: A bar diagram
  explanation: In a bar diagram, the length alone stands for the value.
  wrong:
    A pie chart: Its sectors show values by area, so it has two dimensions.
    A cube diagram: It shows values by volume, so it has three dimensions.
    All of these: Pie charts use area, and cubes use volume.
both-width-height-rectangles:
  unit: graphs
  section: histogram
  stem: How does a histogram differ from a simple bar diagram?
  answer: Both the width and the height of its rectangles carry meaning
  explanation: A histogram is an area diagram on a continuous scale. In a bar diagram only the length of a bar matters.
  wrong:
    Its rectangles are separated from one another by equal gaps: That describes a bar diagram. The rectangles of a histogram adjoin.
    It is meant for attributes rather than for variables: Attributes are shown by bars. A histogram needs a numerical scale.
    Its rectangles always show cumulative frequencies: Cumulative frequencies are shown by an ogive.
area-rectangle:
  unit: graphs
  section: histogram
  stem: In a histogram with classes of unequal width, what is proportional to the frequency of a class?
  answer: The area of its rectangle
  explanation: Area stands for frequency. With unequal widths, the height is the frequency density, so that height times width gives the frequency.
  wrong:
    The height of its rectangle: Height follows frequency only when all the classes have the same width.
    The width of its rectangle: The width shows the class interval.
    The perimeter of its rectangle: The perimeter stands for nothing in a histogram.
mode:
  unit: graphs
  section: histogram
  stem: Which average is located graphically from the tallest rectangle of a histogram and its two neighbours?
  answer: Mode
  explanation: Lines drawn crosswise from the top corners of the tallest rectangle to its neighbours meet above the mode.
  wrong:
    Median: The median is located from an ogive.
    Arithmetic mean: The mean needs every class, not only the three around the peak.
    Geometric mean: It is calculated from all the values, and is not located from a peak.
frequency-polygon:
  unit: graphs
  section: histogram
  stem: Against what are class frequencies plotted in a frequency polygon?
  answer: The mid-values of the classes
  explanation: The points are joined by straight lines, as if joining the middles of the tops of a histogram's rectangles.
  wrong:
    The upper boundaries of the classes: These are used for a 'less than' ogive.
    The lower boundaries of the classes: These are used for a 'more than' ogive.
    The widths of the classes: Widths do not show where a class lies on the scale.
graph-cumulative-frequencies:
  unit: graphs
  section: ogive
  stem: What is an ogive?
  answer: A graph of cumulative frequencies
  explanation: An ogive plots 'less than' or 'more than' cumulative frequencies against class boundaries.
  wrong:
    A circle divided into sectors: That is a pie chart.
    A graph of frequencies at class mid-values: That is a frequency polygon.
    A set of adjoining rectangles: That is a histogram.
median:
  unit: graphs
  section: ogive
  stem: The 'less than' ogive and the 'more than' ogive of a distribution are drawn on the same axes. What does the x-coordinate of their meeting point give?
  answer: The median
  explanation: Where the curves meet, as many observations lie below the value as above it. That value is the median.
  wrong:
    The mode: The mode is located from a histogram.
    The arithmetic mean: The mean depends on the size of every value, and is not read from where ogives meet.
    The upper quartile: Three-quarters of the observations lie below it, so the two curves are apart there.
