secondary-data:
  unit: general
  section: general
  stem: A researcher studies bank lending by using tables already published by the Reserve Bank of India. For the researcher, what kind of data are these?
  answer: Secondary data
  explanation: Data that someone else has already collected are secondary in the hands of a later user.
  wrong:
    Primary data: Primary data are collected afresh by the investigator for the enquiry in hand.
    Experimental data: These come from trials that an investigator controls. No trial was run here.
    Raw data: Raw data have not yet been classified. These are already in tables.
weight-parcel:
  unit: general
  section: general
  stem: Which of these is a continuous variable?
  answer: The weight of a parcel
  explanation: Weight is measured and can take any value within a range. A discrete variable moves in separate steps, as counts do.
  wrong:
    The number of staff in a shop: This is a count, so it is discrete.
    The errors on a page: Errors are counted in whole numbers, so the variable is discrete.
    The colour of a car: Colour is a quality that is classified, not measured. It is an attribute.
stub:
  unit: general
  section: general
  stem: In a statistical table, what is the part that holds the headings of the rows called?
  answer: Stub
  explanation: The stub is the left-hand part of a table, and describes its rows.
  wrong:
    Caption: The caption holds the headings of the columns.
    Body: The body holds the figures themselves.
    Headnote: A headnote sits under the title and explains the whole table, such as its units.
graph-cumulative-frequencies:
  unit: general
  section: general
  stem: What is an ogive?
  answer: A graph of cumulative frequencies
  explanation: An ogive plots 'less than' or 'more than' cumulative frequencies against class boundaries.
  wrong:
    A circle divided into sectors: That is a pie chart.
    A graph of frequencies at class mid-values: That is a frequency polygon.
    A set of adjoining rectangles: That is a histogram.
median:
  unit: general
  section: general
  stem: The 'less than' ogive and the 'more than' ogive of a distribution are drawn on the same axes. What does the x-coordinate of their meeting point give?
  answer: The median
  explanation: Where the curves meet, as many observations lie below the value as above it. That value is the median.
  wrong:
    The mode: The mode is located from a histogram.
    The arithmetic mean: The mean depends on the size of every value, and is not read from where ogives meet.
    The upper quartile: Three-quarters of the observations lie below it, so the two curves are apart there.
mode:
  unit: general
  section: general
  stem: Which average is located graphically from the tallest rectangle of a histogram and its two neighbours?
  answer: Mode
  explanation: Lines drawn crosswise from the top corners of the tallest rectangle to its neighbours meet above the mode.
  wrong:
    Median: The median is located from an ogive.
    Arithmetic mean: The mean needs every class, not only the three around the peak.
    Geometric mean: It is calculated from all the values, and is not located from a peak.
area-rectangle:
  unit: general
  section: general
  stem: In a histogram with classes of unequal width, what is proportional to the frequency of a class?
  answer: The area of its rectangle
  explanation: Area stands for frequency. With unequal widths, the height is the frequency density, so that height times width gives the frequency.
  wrong:
    The height of its rectangle: Height follows frequency only when all the classes have the same width.
    The width of its rectangle: The width shows the class interval.
    The perimeter of its rectangle: The perimeter stands for nothing in a histogram.
line-chart:
  unit: general
  section: general
  stem: A company wants to show how its monthly sales have risen and fallen over five years. Which presentation suits this best?
  answer: A line chart
  explanation: A line chart puts time along the horizontal axis, so movements from month to month are easy to follow.
  wrong:
    A pie chart: It shows the parts of one total, and hides movement over time.
    An ogive: It shows cumulative frequencies of a distribution, not values in time order.
    A frequency polygon: It shows how often values occur, and loses the order of the months.
geographical:
  unit: general
  section: general
  stem: A report arranges one year's rice output state by state. What is the basis of this classification?
  answer: Geographical
  explanation: Data arranged by place are classified geographically, or spatially.
  wrong:
    Chronological: That arranges data by time. Only one year is covered here.
    Qualitative: That groups data by an attribute such as literacy or occupation, not by place.
    Quantitative: That groups data by the size of a variable, as in class intervals.
class-20-30-only:
  unit: general
  section: general
  stem: Marks are grouped by the usual exclusive method into the classes 10–20, 20–30 and 30–40. Where is a mark of exactly 20 counted?
  answer: In the class 20–30 only
  explanation: In the exclusive method, a class includes its lower limit and excludes its upper limit.
  wrong:
    In the class 10–20 only: That class excludes its upper limit, 20.
    In both of those classes: Each observation is counted once, or the total frequency would be wrong.
    In neither class: Classes must cover every observation, so none is left out.
distribution-has-inclusive-classes:
  unit: general
  section: general
  stem: A distribution has the inclusive classes 10–19, 20–29 and 30–39. What are the class boundaries of 20–29?
  answer: 19.5 and 29.5
  explanation: The gap between one class and the next is 1. Take half of it from the lower limit and add half to the upper limit.
  wrong:
    20 and 29: These are the class limits. Boundaries close the gaps between classes.
    20.5 and 28.5: You moved the limits inwards. Boundaries lie outside the limits.
    19 and 30: You moved each limit by the whole gap, so the classes would overlap.
both-width-height-rectangles:
  unit: general
  section: general
  stem: How does a histogram differ from a simple bar diagram?
  answer: Both the width and the height of its rectangles carry meaning
  explanation: A histogram is an area diagram on a continuous scale. In a bar diagram only the length of a bar matters.
  wrong:
    Its rectangles are separated from one another by equal gaps: That describes a bar diagram. The rectangles of a histogram adjoin.
    It is meant for attributes rather than for variables: Attributes are shown by bars. A histogram needs a numerical scale.
    Its rectangles always show cumulative frequencies: Cumulative frequencies are shown by an ogive.
taking-figures-trade-journal:
  unit: general
  section: general
  stem: Which of these is NOT a way of collecting primary data?
  answer: Taking figures from a trade journal
  explanation: Figures in a journal were collected by someone else, so they are secondary data.
  wrong:
    Interviewing customers in person: Direct interviews give the investigator original data.
    Posting a questionnaire to dealers: Replies to the investigator's own questionnaire are primary data.
    Watching and counting shoppers at a stall: Direct observation gives primary data.
frequency-divided-total-frequency:
  unit: general
  section: general
  stem: What is the relative frequency of a class?
  answer: Its frequency divided by the total frequency
  explanation: Relative frequency is the share of all observations that fall in the class. The shares add up to 1.
  wrong:
    Its frequency divided by its width: That is the frequency density.
    Its frequency plus those of earlier classes: That is the 'less than' cumulative frequency.
    Its frequency multiplied by its mid-value: That product is used in finding the mean.
