stages-of-development:
  unit: processing
  section: development
  stem: In what order did the methods of data processing develop?
  answer: Manual, mechanical, electronic
  explanation: Work by hand gave way to machines such as punched-card tabulators, and then to computers.
  wrong:
    Mechanical, manual, electronic: Processing by hand came before any machine.
    Manual, electronic, mechanical: Tabulating machines came decades before computers.
    Electronic, mechanical, manual: This is the reverse of the order.

punched-cards:
  unit: processing
  section: development
  stem: Hollerith's punched-card tabulators, used in the US census of 1890, belong to which phase of data processing?
  answer: Mechanical
  explanation: Machines counted and sorted the cards, far faster than clerks could, long before there were computers.
  wrong:
    Manual: Manual processing uses no machines.
    Electronic: That phase began with computers, in the middle of the twentieth century.
    Distributed: That shares work among networked computers.

batch-processing:
  unit: processing
  section: development
  stem: 'Time sheets are gathered through the month and processed together on pay day. This is:'
  answer: Batch processing
  explanation: Batch processing collects transactions and runs them as a group. It suits large, routine jobs that can wait.
  wrong:
    Real-time processing: That handles each transaction as it occurs, as an ATM does.
    Distributed processing: That spreads the work over several computers.
    Time-sharing: That lets many users work on one computer at once.

functions-of-processing:
  unit: processing
  section: functions
  stem: Which function of data processing separates records into groups that share a characteristic?
  answer: Classification
  explanation: Classification puts like with like, as when expenses are grouped into production, administration and selling.
  wrong:
    Validation: That checks that data obeys set rules.
    Reporting: That presents the results to their users.
    Summarisation: That reduces detailed records to totals or main points.

sorting:
  unit: processing
  section: functions
  stem: 'Arranging invoices from the highest value to the lowest is:'
  answer: Sorting
  explanation: Sorting puts records in a sequence, ascending or descending, without changing or combining them.
  wrong:
    Filtering: That keeps only the records that meet a condition.
    Aggregation: That combines records into totals or averages.
    Validation: That checks records against rules.

aggregation:
  unit: processing
  section: functions
  stem: 'Combining daily sales records into monthly totals for each region is:'
  answer: Aggregation
  explanation: Aggregation gathers detailed data into a summary, such as a total, count or average.
  wrong:
    Imputation: That fills in missing values.
    Deduplication: That removes repeated copies of a record.
    Verification: That checks entries against their source.

primary-key:
  unit: organisation
  section: organising-data
  stem: 'The field that uniquely identifies each record in a table is its:'
  answer: Primary key
  explanation: A primary key, such as an invoice number, is never blank and never repeated.
  wrong:
    Foreign key: That points to a record in another table, and may repeat.
    Data type: That is the kind of value a field holds, such as a date.
    Schema: That is the design of the whole database.

context-based-classification:
  unit: organisation
  section: organising-data
  stem: 'Files are marked as sensitive according to their creator, location or application, without being read. This classification is:'
  answer: Context-based
  explanation: Context-based classification uses indirect signs, such as where a file came from, to judge its sensitivity.
  wrong:
    Content-based: That inspects what the file itself contains.
    User-based: That relies on a person's judgement of each document.
    Chronological: That groups records by time.

public-data:
  unit: organisation
  section: organising-data
  stem: In a scheme that classifies data by sensitivity, which item would be marked "public"?
  answer: A published annual report
  explanation: Public data can be disclosed without harm. Internal, confidential and restricted data need rising levels of protection.
  wrong:
    Employees' bank details: These are personal and need strong protection.
    Next year's pricing plan: Competitors could exploit it, so it is confidential.
    None of these: A report that is already published needs no protection.

discrete-distribution:
  unit: organisation
  section: discrete-distributions
  stem: Which of these is a discrete probability distribution?
  answer: Binomial
  explanation: The binomial distribution counts the successes in a fixed number of trials, so it takes whole-number values.
  wrong:
    Normal: It is continuous, and can take any value.
    Exponential: It is continuous, and models waiting times.
    Chi-square: It is continuous, and is used in tests of fit.

poisson:
  unit: organisation
  section: discrete-distributions
  stem: Which distribution best models the number of complaints arriving in an hour, independently and at a steady average rate?
  answer: Poisson
  explanation: The Poisson distribution gives the chance of each count of events in a fixed interval of time or space.
  wrong:
    Bernoulli: That describes a single trial with two outcomes.
    Uniform: That makes every value equally likely.
    Lognormal: That is continuous, and does not model counts.

normal-distribution:
  unit: organisation
  section: continuous-distributions
  stem: Which distribution is bell-shaped and symmetrical, with its mean, median and mode equal?
  answer: Normal
  explanation: Normal data clusters evenly about the mean, with about 68% of values within one standard deviation of it.
  wrong:
    Lognormal: It is skewed to the right.
    Exponential: It is highest at zero and falls away steadily.
    Chi-square: It takes no negative values and is skewed to the right.

skewed-data:
  unit: organisation
  section: continuous-distributions
  stem: "Most of a firm's invoices are small, but a few are very large. The distribution of their values is:"
  answer: Positively skewed
  explanation: The few large values form a long tail on the right, and pull the mean above the median.
  wrong:
    Negatively skewed: That has its long tail among the low values.
    Symmetrical: That has equal tails on both sides.
    Uniform: That has values spread evenly over the range.

cleaning-meaning:
  unit: cleaning
  section: cleaning
  stem: 'Correcting or removing wrong, incomplete and duplicate records is called:'
  answer: Data cleaning
  explanation: Cleaning, also called cleansing or scrubbing, mends the faults in a data set before it is analysed.
  wrong:
    Data transformation: That changes data from one format or structure to another.
    Data mining: That searches data for patterns.
    Data warehousing: That stores data from many systems for analysis.

structural-errors:
  unit: cleaning
  section: cleaning
  stem: One column holds "N/A", "n.a." and "Not applicable" for the same thing. Which cleaning step deals with this?
  answer: Fixing structural errors
  explanation: Structural errors are inconsistent names, spellings and capitals, which split one category into several.
  wrong:
    Filtering unwanted outliers: Outliers are extreme values, not variant spellings.
    Removing duplicate records: The records differ. It is their labels that disagree.
    Dropping irrelevant rows: The rows may well be relevant to the analysis.

merging-duplicates:
  unit: cleaning
  section: cleaning
  stem: After two branches' customer lists are merged, the count of customers is overstated. What is the likeliest cause?
  answer: Duplicate records
  explanation: Customers of both branches now appear twice. Combining sources is the commonest cause of duplicates.
  wrong:
    Missing values: Blank fields do not add records.
    Extreme values: Outliers distort averages, not the count of records.
    Unsorted records: The order of records does not change their number.

outliers:
  unit: cleaning
  section: outliers-and-gaps
  stem: One payment in a data set is a hundred times as large as any other. What should the analyst do first?
  answer: Find out whether it is an error or is genuine
  explanation: An outlier may be a typing slip, a fraud or a real event. It should be changed or removed only for a good reason.
  wrong:
    Delete it so that the average is not distorted: It may be genuine, and the most important record of all.
    Replace it with the average of the others: That would hide a possible fraud or real event.
    Discard the whole data set as unreliable: One odd value does not discredit the rest.

imputation:
  unit: cleaning
  section: outliers-and-gaps
  stem: 'Filling in missing values with estimates, such as the median of the other values, is:'
  answer: Imputation
  explanation: Imputation keeps the record in use, at the risk of adding an assumption to the data.
  wrong:
    Normalisation: That rescales values to a common range.
    Truncation: That cuts off part of a value.
    Masking: That hides sensitive values from view.

consistency:
  unit: cleaning
  section: data-quality
  stem: A customer's credit limit differs between the sales system and the accounts system. Which quality of data is most directly lacking?
  answer: Consistency
  explanation: Data is consistent when the same fact has the same value wherever it is held.
  wrong:
    Completeness: A value is present in each system.
    Validity: Each value may well obey the rules for the field.
    Accessibility: Each value can be retrieved.

gigo:
  unit: cleaning
  section: data-quality
  stem: What does "garbage in, garbage out" mean?
  answer: Faulty input gives faulty results
  explanation: However good the model or program, its output can be no more reliable than the data fed to it.
  wrong:
    Old records should be deleted often: That is a matter of retention policy.
    Processing removes errors from data: The saying warns that errors pass straight through.
    More data gives more accurate results: More data does not help if it is wrong.

range-check:
  unit: cleaning
  section: validation
  stem: A system rejects an entry of 26 for the hours worked in a day. Which validation check is this?
  answer: Range check
  explanation: A range check tests that a value lies between set limits, here 0 and 24.
  wrong:
    Data type check: 26 is a number, so it passes that check.
    Presence check: A value has been entered, so it passes that check.
    Uniqueness check: That guards against repeated values.

format-check:
  unit: cleaning
  section: validation
  stem: A PAN must be five letters, four digits and a letter, in that order. Which check enforces this?
  answer: Format check
  explanation: A format check tests that an entry follows a set pattern.
  wrong:
    Length check: Any ten characters would pass that check.
    Range check: That tests a value against upper and lower limits.
    Uniqueness check: That tests that the value has not been used before.

consistency-check:
  unit: cleaning
  section: validation
  stem: A system refuses a delivery date that is earlier than the order date. Which check is this?
  answer: Consistency check
  explanation: A consistency check tests that related fields agree logically with each other.
  wrong:
    Format check: Each date may be written in the correct pattern.
    Data type check: Each entry is a proper date.
    Code check: That compares an entry with a list of allowed values.

limits-of-validation:
  unit: cleaning
  section: validation
  stem: A clerk types ₹5,400 for an invoice of ₹4,500. Any amount up to ₹50,000 is allowed. Which check will catch the error?
  answer: None of these
  explanation: Validation shows that an entry is plausible, not that it is true. This slip needs verification against the invoice.
  wrong:
    A range check: ₹5,400 is within the limit.
    A data type check: The entry is a proper number.
    A presence check: The field has been filled in.
