data-and-information:
  unit: nature
  section: data-and-information
  stem: 'Data that has been processed and given a context, so that it has meaning, is called:'
  answer: Information
  explanation: Data is raw facts and figures. Organised for a purpose, as when invoices are totalled by region, it becomes information.
  wrong:
    Metadata: That describes other data, such as a file's author and date.
    A database: That is an organised store of data.
    Primary data: That is data collected first-hand, processed or not.

dikw-order:
  unit: nature
  section: data-and-information
  stem: Which sequence runs from the least refined to the most refined?
  answer: Data, information, knowledge, wisdom
  explanation: Context turns data into information, understanding turns that into knowledge, and sound judgement in using it is wisdom.
  wrong:
    Information, data, knowledge, wisdom: Information is made from data, so it comes later.
    Data, knowledge, information, wisdom: Knowledge is drawn from information, so it comes later.
    Data, information, wisdom, knowledge: Wisdom is the use of knowledge, so it comes at the top.

metadata:
  unit: nature
  section: data-and-information
  stem: "A file's author, size and date of creation are examples of:"
  answer: Metadata
  explanation: Metadata is data about data. It helps people and systems to find, understand and manage records.
  wrong:
    Master data: That is standing data on customers, suppliers and products.
    Big data: That is data too large, fast or varied for ordinary tools.
    Transaction data: That records business events, such as sales.

data-science-fields:
  unit: nature
  section: data-science
  stem: Data science draws on which of these?
  answer: All of these
  explanation: Data science combines statistical method, computing and knowledge of the business, to draw useful conclusions from data.
  wrong:
    Statistics and mathematics: It does, but it also needs computing and knowledge of the business.
    Computer programming: It does, but it also needs statistics and knowledge of the business.
    Knowledge of the business: It does, but it also needs statistics and computing.

big-data-veracity:
  unit: nature
  section: data-science
  stem: Which "V" of big data refers to how accurate and trustworthy the data is?
  answer: Veracity
  explanation: Veracity is the reliability of data, which errors, noise and bias reduce.
  wrong:
    Velocity: That is the speed at which data arrives.
    Variety: That is the range of forms that data takes.
    Volume: That is the quantity of data.

qualitative-data:
  unit: types
  section: kinds-of-data
  stem: Which of these is qualitative data?
  answer: Customers' comments on the service
  explanation: Qualitative data describes qualities in words or categories. Quantitative data is counted or measured.
  wrong:
    Daily closing prices of a share: Prices are measured in numbers, so they are quantitative.
    Machine hours used in a month: Hours are measured, so they are quantitative.
    Units rejected in each batch: Rejects are counted, so they are quantitative.

discrete-data:
  unit: types
  section: kinds-of-data
  stem: Which of these is discrete data?
  answer: The number of invoices raised in a day
  explanation: Discrete data is counted, and takes separate values. Continuous data is measured, and can take any value in a range.
  wrong:
    The weight of material used on a job: Weight is measured on a continuous scale.
    The time taken to assemble a product: Time is measured on a continuous scale.
    All of these: Weight and time are measured, not counted.

time-series-data:
  unit: types
  section: kinds-of-data
  stem: "One company's monthly sales for the past five years form:"
  answer: Time series data
  explanation: A time series follows one subject over successive periods.
  wrong:
    Cross-sectional data: That covers many subjects at one time.
    Panel data: That follows many subjects over time.
    Spatial data: That is arranged by location.

nominal-scale:
  unit: types
  section: scales
  stem: Departments are coded 1 for stores, 2 for sales and 3 for accounts. Which scale of measurement is this?
  answer: Nominal
  explanation: The numbers are mere labels for categories. They have no order, and arithmetic on them means nothing.
  wrong:
    Ordinal: That needs a meaningful order among the categories.
    Interval: That needs equal distances between values.
    Ratio: That needs equal distances and a true zero.

ordinal-scale:
  unit: types
  section: scales
  stem: Credit ratings such as AAA, AA and BBB are measured on which scale?
  answer: Ordinal
  explanation: Ratings have a clear order, but the gaps between them are not known to be equal.
  wrong:
    Nominal: Nominal categories have no order, and ratings do.
    Interval: That needs equal steps between grades.
    Ratio: That needs equal steps and a true zero.

ratio-scale:
  unit: types
  section: scales
  stem: What does a ratio scale have that an interval scale lacks?
  answer: A true zero
  explanation: On a ratio scale zero means none, so ₹200 is twice ₹100. On an interval scale, such as degrees Celsius, zero is arbitrary.
  wrong:
    Ordered values: Each of the two scales has an order.
    Equal steps: Each of the two scales has equal steps.
    Negative values: Interval scales can have these, as temperatures show.

unstructured-data:
  unit: types
  section: structure-and-source
  stem: Which of these is unstructured data?
  answer: Recordings of customers' phone calls
  explanation: Audio, images and free text have no fixed fields, so they do not fit into rows and columns.
  wrong:
    A payroll table in a database: It has fixed rows and columns, so it is structured.
    A sales register in a spreadsheet: It has a fixed set of fields, so it is structured.
    An invoice in a tagged XML file: Tags make it semi-structured.

secondary-data:
  unit: types
  section: structure-and-source
  stem: 'An analyst uses inflation figures published by the government. For her, these are:'
  answer: External secondary data
  explanation: They come from outside her firm, and were collected by someone else for another purpose.
  wrong:
    External primary data: Primary data is what she collects first-hand, as by a survey.
    Internal secondary data: That would be her own firm's existing records.
    Internal primary data: That would be data that she gathers afresh within the firm.

digitisation-meaning:
  unit: digitisation
  section: digitisation
  stem: 'Converting paper vouchers into computer files, with no change in the business process, is:'
  answer: Digitisation
  explanation: Digitisation changes information from analogue into digital form, and does nothing more.
  wrong:
    Digital transformation: That reshapes the whole business around technology.
    Data mining: That searches large sets of data for patterns.
    Encryption: That scrambles data so that outsiders cannot read it.

digitisation-benefits:
  unit: digitisation
  section: digitisation
  stem: Which of these is not a benefit of digitising records?
  answer: Freedom from the risk of data theft
  explanation: Digital records can be hacked or copied in bulk, so they need access controls and encryption.
  wrong:
    Access by many users at one time: Wide access is a main aim of digitisation.
    Preservation of fragile originals: Preservation is a main aim of digitisation.
    Less need for storage space: Files replace shelves of paper.

ocr:
  unit: digitisation
  section: digitisation
  stem: Which technology turns the scanned image of a printed invoice into searchable text?
  answer: Optical character recognition
  explanation: OCR recognises the letters and figures in an image, so that they can be searched, edited and analysed.
  wrong:
    Optical mark recognition: That detects ticks or shaded bubbles on a form.
    Radio frequency identification: That reads electronic tags on goods.
    Electronic data interchange: That passes documents which are already digital between firms.

transformation-order:
  unit: digitisation
  section: data-to-decision
  stem: Which order of steps turns raw data into information for a decision?
  answer: Collect, clean, analyse, report
  explanation: Data must be gathered and freed of errors before it is analysed, and the findings are then communicated.
  wrong:
    Collect, analyse, clean, report: Analysing uncleaned data gives unreliable results.
    Clean, collect, analyse, report: Data cannot be cleaned before it has been collected.
    Collect, clean, report, analyse: The report presents the results of the analysis.

timeliness:
  unit: digitisation
  section: data-to-decision
  stem: An accurate and complete cost report reaches a manager after the tender has closed. Which quality does it lack?
  answer: Timeliness
  explanation: Information has value for a decision only if it arrives before the decision is made.
  wrong:
    Reliability: The report is accurate, so it can be relied on.
    Comparability: Nothing suggests that it cannot be compared with others.
    Clarity: Nothing suggests that it is hard to understand.

communicating-to-the-board:
  unit: digitisation
  section: data-to-decision
  stem: How should an analyst best present her findings to a board of directors?
  answer: As key insights with a recommended action
  explanation: Communication should suit its audience. Directors need the conclusion, its significance and the decision required.
  wrong:
    As the complete set of raw records: Raw data overloads the reader and hides the message.
    As a detailed account of the algorithms used: Technical detail suits specialists, and belongs in an appendix.
    As the results that favour her own proposal: Leaving out contrary findings misleads the board.

professional-scepticism:
  unit: ethics
  section: scepticism
  stem: 'Professional scepticism about data means:'
  answer: Questioning it and testing the evidence for it
  explanation: A sceptical professional asks where data came from, how it was processed and whether other evidence agrees.
  wrong:
    Assuming that whoever supplied it is dishonest: Scepticism assumes neither honesty nor dishonesty.
    Accepting it if a computer system produced it: Systems repeat the errors in their inputs and logic.
    Rejecting it whenever it includes an estimate: Estimates are to be evaluated, not thrown out.

confirmation-bias:
  unit: ethics
  section: scepticism
  stem: 'An analyst notices only the figures that support what he already believes. This is:'
  answer: Confirmation bias
  explanation: Confirmation bias is favouring evidence that fits an existing belief. The remedy is to search for evidence against it.
  wrong:
    Anchoring bias: That is relying too much on an initial figure.
    Automation bias: That is trusting a system's output without question.
    Survivorship bias: That is studying only the cases that lasted.

ownership-and-consent:
  unit: ethics
  section: data-ethics
  stem: 'The ethical principle that individuals own their personal data requires a business to:'
  answer: Obtain their consent to collect it
  explanation: Since personal data belongs to the person, taking it without permission is unethical.
  wrong:
    Publish it so that anyone can check it: Publishing it would breach their privacy.
    Keep a copy of it for an unlimited time: Data should be deleted once its purpose is served.
    Collect as much of it as the systems can hold: Only what the purpose needs should be collected.

transparency:
  unit: ethics
  section: data-ethics
  stem: 'Telling customers how their data will be collected, stored and used follows the principle of:'
  answer: Transparency
  explanation: People have a right to know what is done with their data, in words that they can understand.
  wrong:
    Data minimisation: That is collecting no more than is needed.
    Confidentiality: That is keeping data from those with no right to see it.
    Accuracy: That is keeping data correct and up to date.

anonymisation:
  unit: ethics
  section: data-ethics
  stem: 'Removing names and other identifying details from a data set before analysis chiefly protects:'
  answer: Privacy
  explanation: Anonymising strips out personally identifiable information, so that records cannot be traced to individuals.
  wrong:
    Accuracy: The remaining values are no more correct than before.
    Completeness: Removing fields makes the data less complete.
    Availability: That depends on systems and backups.

unfair-outcomes:
  unit: ethics
  section: data-ethics
  stem: A loan model, built in good faith on data given with consent, unfairly rejects one community. Which concern of data ethics arises?
  answer: Outcomes
  explanation: Even a well-meant analysis can harm a group. This is called disparate impact, and results must be checked for it.
  wrong:
    Intention: The model was built in good faith.
    Ownership: The data was given with consent.
    Privacy: No personal data has been exposed.
