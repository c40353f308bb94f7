first-step:
  unit: analytics
  section: process
  stem: What should come first in a data analysis project?
  answer: Defining the question to be answered
  explanation: The business question decides which data is needed and which method will suit it.
  wrong:
    Collecting all the available data: Without a question, there is no telling which data is relevant.
    Choosing the statistical model: The model depends on the question and the data.
    Designing the final dashboard: Presentation comes after the analysis.

benefits:
  unit: analytics
  section: process
  stem: Data analytics can help a business to do which of these?
  answer: All of these
  explanation: Analytics improves decisions across a business, in its operations, its marketing and its control of risk.
  wrong:
    Detect fraud: It can, but it also helps with waste and with customers.
    Reduce waste in operations: It can, but it also helps with fraud and with customers.
    Understand its customers: It can, but it also helps with fraud and with waste.

descriptive:
  unit: analytics
  section: four-types
  stem: A report summarises last quarter's sales by region. Which type of analytics is this?
  answer: Descriptive
  explanation: Descriptive analytics summarises past data to show what happened.
  wrong:
    Diagnostic: That would explain why the sales were as they were.
    Predictive: That would forecast next quarter's sales.
    Prescriptive: That would recommend what to do about them.

diagnostic:
  unit: analytics
  section: four-types
  stem: Which question does diagnostic analytics answer?
  answer: Why did it happen?
  explanation: Diagnostic analytics looks for causes, by drilling down into data and studying correlations.
  wrong:
    What happened?: That is descriptive analytics.
    What is likely to happen?: That is predictive analytics.
    What should we do?: That is prescriptive analytics.

predictive:
  unit: analytics
  section: four-types
  stem: A bank uses past records to estimate each applicant's chance of default. Which type of analytics is this?
  answer: Predictive
  explanation: Predictive analytics applies patterns in past data to estimate what is likely to happen.
  wrong:
    Descriptive: That would report how many past loans went bad.
    Diagnostic: That would explain why past loans went bad.
    Prescriptive: That would go on to recommend the best terms to offer.

prescriptive:
  unit: analytics
  section: four-types
  stem: Which type of analytics uses optimisation to recommend the best course of action?
  answer: Prescriptive
  explanation: Prescriptive analytics weighs the likely results of different actions, as in finding the most profitable product mix.
  wrong:
    Predictive: That forecasts outcomes but does not choose an action.
    Diagnostic: That explains past outcomes.
    Descriptive: That summarises past outcomes.

model-driven:
  unit: analytics
  section: model-or-data
  stem: How does a model-driven approach to decisions differ from a data-driven one?
  answer: It starts from assumed relationships among variables
  explanation: A model-driven approach applies theory, such as the EOQ formula. A data-driven one lets patterns emerge from large amounts of data.
  wrong:
    It needs a far larger volume of past records: It is the data-driven approach that needs much data.
    It relies on a manager's intuition instead of logic: A model is explicit logic, not intuition.
    It discovers its rules by searching data for patterns: That describes the data-driven approach.

mining-meaning:
  unit: mining
  section: data-mining
  stem: 'Discovering previously unknown, useful patterns in large sets of data is:'
  answer: Data mining
  explanation: Data mining applies statistics and machine learning to find patterns. It is the core step of knowledge discovery in databases.
  wrong:
    Data entry: That records data in a system.
    Data migration: That moves data from one system to another.
    Data cleaning: That corrects errors before the search for patterns.

crisp-dm:
  unit: mining
  section: data-mining
  stem: In the CRISP-DM process for data mining, which phase comes between modelling and deployment?
  answer: Evaluation
  explanation: Before a model is put to use, its results are tested against the objectives of the business.
  wrong:
    Data preparation: That comes before modelling.
    Data understanding: That comes before the data is prepared.
    Business understanding: That opens the process.

association:
  unit: mining
  section: mining-techniques
  stem: A shop finds that customers who buy bread often buy butter too. Which data mining technique reveals this?
  answer: Association rules
  explanation: Association, or market basket, analysis finds items that tend to occur together.
  wrong:
    Regression: That predicts a numerical value.
    Classification: That assigns records to known classes.
    Outlier detection: That finds records which differ from the rest.

clustering:
  unit: mining
  section: mining-techniques
  stem: Which technique groups similar customers together when no categories have been defined in advance?
  answer: Clustering
  explanation: Clustering lets the groups emerge from similarities in the data, as in market segmentation.
  wrong:
    Classification: That needs classes which are already defined.
    Regression: That estimates a numerical value.
    Forecasting: That projects a series into the future.

regression:
  unit: mining
  section: mining-techniques
  stem: Which technique estimates a numerical value, such as overhead cost, from other variables?
  answer: Regression
  explanation: Regression fits an equation that links a dependent variable to one or more independent variables.
  wrong:
    Classification: That predicts a category, not a number.
    Clustering: That forms groups, and predicts no value.
    Association: That finds items which occur together.

anomaly-detection:
  unit: mining
  section: mining-techniques
  stem: "A card issuer flags payments that are very unlike a customer's usual spending. This technique is:"
  answer: Anomaly detection
  explanation: Anomaly, or outlier, detection finds records that depart from the normal pattern, and is widely used against fraud.
  wrong:
    Basket analysis: That finds products which are bought together.
    Text mining: That draws meaning from documents.
    Data reduction: That shrinks a data set while keeping its main features.

xml-purpose:
  unit: reporting-standards
  section: xml
  stem: What is XML designed to do?
  answer: Store and carry data, using custom tags
  explanation: Extensible Markup Language describes what data is, in plain text that different systems can exchange.
  wrong:
    Display web pages, using a fixed set of tags: That is the purpose of HTML.
    Query and update the tables of a database: That is the purpose of SQL.
    Encrypt data before it is sent over a network: XML is readable text, and gives no secrecy.

xbrl-name:
  unit: reporting-standards
  section: xbrl
  stem: What does XBRL stand for?
  answer: Extensible Business Reporting Language
  explanation: XBRL is an open standard, built on XML, for tagging business and financial reports so that computers can read them.
  wrong:
    Extended Business Recording Language: The standard is extensible, and is for reporting rather than recording.
    Extensible Balance Reconciliation Language: It covers whole business reports, not reconciliations.
    External Business Regulation Language: Regulators use it, but it is a language for reporting.

xbrl-taxonomy:
  unit: reporting-standards
  section: xbrl
  stem: 'In XBRL, the dictionary that defines the reporting elements and their relationships is the:'
  answer: Taxonomy
  explanation: A taxonomy defines a tag for each concept, such as revenue, under a given reporting framework.
  wrong:
    Instance document: That holds one entity's actual figures, tagged with those elements.
    Context: That identifies the entity and period of a figure.
    Style sheet: That controls how a document is displayed.

xbrl-benefit:
  unit: reporting-standards
  section: xbrl
  stem: What is the main benefit of filing financial statements in XBRL?
  answer: Software can read and compare them without re-keying
  explanation: Each figure carries a standard tag, so it can be extracted, checked and compared automatically.
  wrong:
    They no longer need to be examined by an auditor: Tagging gives no assurance that the figures are true.
    They no longer need to follow accounting standards: XBRL changes how figures are sent, not how they are measured.
    Their contents are kept secret from competitors: Tagging makes the figures easier for everyone to use.

xbrl-in-india:
  unit: reporting-standards
  section: xbrl
  basis: Companies (Filing of Documents and Forms in XBRL) Rules, 2015
  stem: 'Specified Indian companies file their annual financial statements in Form AOC-4 XBRL with the:'
  answer: Registrar of Companies
  explanation: The Ministry of Corporate Affairs requires listed and certain large companies to file with the Registrar in XBRL.
  wrong:
    Reserve Bank of India: It collects its own returns from banks, not this form.
    Income Tax Department: It receives tax returns, not this form.
    Competition Commission: It reviews combinations, and takes no annual accounts.

cloud-meaning:
  unit: technologies
  section: cloud
  stem: 'Using servers, storage and software over the internet, on demand and paying for what is used, is:'
  answer: Cloud computing
  explanation: The cloud replaces owned equipment with a service that can be scaled up or down as needed.
  wrong:
    Edge computing: That processes data near the device which produces it.
    Batch processing: That runs accumulated transactions as a group.
    On-premises hosting: That runs systems on the firm's own equipment.

saas:
  unit: technologies
  section: cloud
  stem: A firm subscribes to a ready-made accounting application that it uses through a browser. Which cloud model is this?
  answer: Software as a service
  explanation: Under SaaS the provider runs the whole application, and the customer simply uses it.
  wrong:
    Platform as a service: That supplies tools on which customers build their own applications.
    Infrastructure as a service: That supplies bare servers, storage and networks.
    None of these: A ready-made application on subscription is software as a service.

hybrid-cloud:
  unit: technologies
  section: cloud
  stem: "A bank keeps customer data on its own cloud, linked to a shared provider's cloud for peak loads. This is a:"
  answer: Hybrid cloud
  explanation: A hybrid cloud joins private and public clouds, so that work can move between them.
  wrong:
    Private cloud: That serves one organisation, with no shared part.
    Public cloud: That is run wholly on a provider's shared systems.
    Community cloud: That is shared by a group of organisations with common needs.

business-intelligence:
  unit: technologies
  section: business-intelligence
  stem: "The tools and processes that turn a firm's data into reports and dashboards for managers are called:"
  answer: Business intelligence
  explanation: BI gathers, stores and analyses business data, mainly to show past and present performance.
  wrong:
    Artificial intelligence: That is machines performing tasks which need human intelligence.
    Transaction processing: That records day-to-day events, and supplies the raw data.
    Process automation: That carries out routine tasks without people.

data-warehouse:
  unit: technologies
  section: business-intelligence
  stem: 'A central store of cleaned, integrated historical data, kept for analysis, is a:'
  answer: Data warehouse
  explanation: Data is extracted from the systems that record daily transactions, transformed and loaded into the warehouse, where it is queried.
  wrong:
    Data lake: That holds raw data in its original form.
    Data dictionary: That holds the definitions of fields, not the data.
    Cache: That holds temporary copies for quick access.

rpa:
  unit: technologies
  section: ai-and-rpa
  stem: Which task is best suited to robotic process automation?
  answer: Copying invoice details into the ledger
  explanation: RPA uses software robots for repetitive, high-volume, rule-based work on a computer.
  wrong:
    Negotiating the terms of a contract with a supplier: That needs judgement and persuasion.
    Lifting cartons on to lorries in the warehouse: That needs a physical robot, and RPA is software.
    Deciding whether to enter a new overseas market: That is a one-off decision with no fixed rules.

nlp:
  unit: technologies
  section: ai-and-rpa
  stem: Which branch of artificial intelligence lets a chatbot understand customers' typed questions?
  answer: Natural language processing
  explanation: NLP enables computers to interpret and produce human language.
  wrong:
    Computer vision: That interprets images and video.
    Robotics: That controls machines which act in the physical world.
    Speech synthesis: That turns text into spoken sound.

narrow-ai:
  unit: technologies
  section: ai-and-rpa
  stem: 'An AI system that performs one specific task, such as filtering spam, is an example of:'
  answer: Narrow AI
  explanation: Narrow, or weak, AI works within the limited task for which it was built.
  wrong:
    General AI: That would match human ability across all kinds of task.
    Strong AI: That is another name for general AI.
    Super AI: That would surpass human ability in every field.

supervised-learning:
  unit: technologies
  section: machine-learning
  stem: 'A model is trained on past claims, each labelled as fraudulent or genuine. This is:'
  answer: Supervised learning
  explanation: Supervised learning uses examples with known outcomes to predict the outcome of new cases.
  wrong:
    Unsupervised learning: That finds structure in data which has no labels.
    Reinforcement learning: That learns from rewards for its own actions.
    Rule-based automation: That follows rules written by people, and is not trained.

reinforcement-learning:
  unit: technologies
  section: machine-learning
  stem: Which kind of machine learning improves by trial and error, through rewards and penalties?
  answer: Reinforcement learning
  explanation: An agent tries actions, and learns to prefer those that bring the greatest reward over time.
  wrong:
    Supervised learning: That learns from labelled examples.
    Unsupervised learning: That finds patterns without labels or rewards.
    Transfer learning: That reuses a model trained for another task.

deep-learning:
  unit: technologies
  section: machine-learning
  stem: 'Deep learning is the branch of machine learning that uses:'
  answer: Neural networks with many layers
  explanation: Each layer learns more abstract features, which suits images, speech and text.
  wrong:
    Rules written by human experts: That describes an expert system.
    A single straight-line equation: That is simple linear regression.
    A ledger shared among computers: That describes a blockchain.

overfitting:
  unit: technologies
  section: machine-learning
  stem: 'A model is very accurate on its training data but poor on new data. This is called:'
  answer: Overfitting
  explanation: The model has learnt the noise in its examples as well as the pattern. Testing on separate data reveals it.
  wrong:
    Underfitting: An underfitted model is poor even on its training data.
    Generalisation: That is performing well on new data.
    Sampling: That is choosing a part of the data to study.
