fourth-p:
  unit: sustainability
  section: bottom-lines
  stem: What does quadruple bottom line reporting add to people, planet and profit?
  answer: Purpose
  explanation: The fourth P asks why the business exists, and covers its values and culture.
  wrong:
    Product: That belongs to the marketing mix.
    Process: That is a view in the balanced scorecard, not a bottom line.
    Productivity: That is part of economic performance.

triple-line-author:
  unit: sustainability
  section: bottom-lines
  stem: Who coined the term "triple bottom line"?
  answer: John Elkington
  explanation: He proposed in the 1990s that firms account for social and environmental results beside profit.
  wrong:
    Robert Kaplan: He is known for the balanced scorecard.
    Archie Carroll: He is known for the pyramid of social responsibility.
    Edward Freeman: He is known for stakeholder theory.

gri-series:
  unit: sustainability
  section: gri
  basis: GRI Standards
  stem: A coal miner reporting under the GRI Standards wants the detailed disclosures on emissions that apply in any industry. In which series are they?
  answer: Topic Standards
  explanation: Each Topic Standard gives the disclosures for one subject, such as emissions, waste or safety.
  wrong:
    Sector Standards: They point to the topics likely to be material in one industry.
    Universal Standards: They cover principles, general disclosures and how to find material topics.
    None of these: Emissions have a Topic Standard of their own.

esg-pillar:
  unit: sustainability
  section: esg
  stem: An analyst marks a company down for having few independent directors and no check on executive pay. Which ESG pillar is affected?
  answer: Governance
  explanation: Board structure, pay, ethics and shareholder rights are matters of governance.
  wrong:
    Social: That covers workers, customers and communities.
    Environmental: That covers emissions, energy, water and waste.
    Sustainability: That is the overall aim. The S in ESG stands for social.

brsr-applicability:
  unit: sustainability
  section: brsr
  basis: SEBI listing regulations
  stem: For 2023-24, a listed company ranked 640th by market capitalisation, and 1,300th by turnover. Did it have to give a Business Responsibility and Sustainability Report?
  answer: Yes, as it was within the top 1,000 by market value
  explanation: From 2022-23, SEBI required the report of the top 1,000 listed entities by market capitalisation.
  wrong:
    No, as it was outside the top 500 by market value: The top 500 was an earlier limit, for the older business responsibility report.
    No, as it was outside the top 1,000 by turnover: The ranking is by market capitalisation.
    Yes, as every listed company had to give one: It was voluntary outside the top 1,000.

brsr-principles:
  unit: sustainability
  section: brsr
  basis: SEBI format for the BRSR
  stem: On how many principles of responsible business conduct does a company report in the BRSR?
  answer: Nine
  explanation: They come from the National Guidelines on Responsible Business Conduct.
  wrong:
    Six: That is the number of capitals in integrated reporting.
    Ten: That is the number of principles in the UN Global Compact.
    Seventeen: That is the number of Sustainable Development Goals.

leadership-indicators:
  unit: sustainability
  section: brsr
  basis: SEBI format for the BRSR
  stem: A company filing its first BRSR wants to give just what is compulsory. What may it leave out?
  answer: Leadership indicators
  explanation: Under each principle, essential indicators are compulsory and leadership indicators are voluntary.
  wrong:
    Essential indicators: They are compulsory for each principle.
    General disclosures: They form the compulsory opening section.
    Management and process disclosures: They form a compulsory section on policies and oversight.

six-capitals:
  unit: integrated
  section: capitals
  basis: International Integrated Reporting Framework
  stem: An integrated report describes a company's patents, software and in-house procedures. Which capital are these?
  answer: Intellectual capital
  explanation: It covers the organisation's knowledge-based intangibles.
  wrong:
    Human capital: That is people's own skills, experience and motivation.
    Manufactured capital: That is physical things, such as buildings and equipment.
    Social and relationship capital: That is ties with communities and other stakeholders.

integrated-audience:
  unit: integrated
  section: integrated-report
  basis: International Integrated Reporting Framework
  stem: An integrated report primarily explains value creation to whom?
  answer: Providers of financial capital
  explanation: Its primary purpose is to tell investors and lenders how value is created, preserved or eroded over time.
  wrong:
    Regulators and tax authorities: They may read it, but it is not a compliance filing.
    Employees and their trade unions: They benefit from it, but are not its primary audience.
    Communities near its operations: Impacts on them are the focus of a sustainability report.

connectivity:
  unit: integrated
  section: integrated-report
  basis: International Integrated Reporting Framework
  stem: A draft integrated report covers strategy, risks and results in separate chapters, and does not show how they affect one another. Which guiding principle does it miss?
  answer: Connectivity
  explanation: The report should show the links and dependencies among the factors that create value.
  wrong:
    Consistency and comparability: That concerns comparison over time and with others.
    Stakeholder relationships: That concerns how stakeholders' needs are understood and met.
    Conciseness of reporting: That concerns length.

lev-schwartz:
  unit: integrated
  section: human-resources
  stem: A company values its staff at the present value of their expected earnings until retirement. Whose model is it using?
  answer: Lev and Schwartz
  explanation: Their model discounts the future pay of each group of employees.
  wrong:
    Hekimian and Jones: They use opportunity cost, found by bids for scarce staff.
    Kaplan and Norton: They devised the balanced scorecard.
    Brummet and Pyle: They are linked with capitalising the historical cost of hiring and training.

replacement-cost-staff:
  unit: integrated
  section: human-resources
  stem: A firm values its engineers at what it would now spend to recruit and train others as good. Which approach is this?
  answer: Replacement cost
  explanation: It uses the present cost of building an equivalent team.
  wrong:
    Historical cost: That uses what was actually spent in the past.
    Opportunity cost: That uses the value of staff in their best other use.
    Discounted earnings: That uses the present value of future pay.

csr-trigger:
  unit: csr
  section: csr-duty
  source: companies 135(1)
  stem: In 2023-24 a company had a net worth of ₹200 crore, turnover of ₹700 crore and net profit of ₹8 crore. Did the CSR provisions apply to it in 2024-25?
  answer: Yes, because of its net profit
  explanation: 'Any one limit is enough: net worth of ₹500 crore, turnover of ₹1,000 crore or net profit of ₹5 crore.'
  wrong:
    Yes, because of its turnover: The turnover limit is ₹1,000 crore.
    No, as it meets just one limit: The limits are alternatives.
    No, as its net worth is too low: Net worth is one of three separate tests.

csr-ongoing:
  unit: csr
  section: csr-unspent
  source: companies 135(6)
  stem: At 31 March 2025, ₹30 lakh of a company's CSR obligation is unspent on an ongoing project. Where must the money go?
  answer: To a special bank account, within 30 days
  explanation: It goes to the Unspent Corporate Social Responsibility Account, to be spent within three financial years.
  wrong:
    To a Schedule VII fund, within six months: That is for amounts not tied to an ongoing project.
    To a special bank account, within six months: The time allowed for this transfer is 30 days.
    To a reserve in the books, within 30 days: The money must actually move to a scheduled bank.

csr-not-ongoing:
  unit: csr
  section: csr-unspent
  source: companies 135(5)
  stem: A company underspends on CSR in the year to 31 March, and has no ongoing project. By when must it pay the shortfall to a Schedule VII fund?
  answer: 30 September
  explanation: The transfer is due within six months of the end of the financial year.
  wrong:
    30 April: Thirty days is the time for ongoing projects.
    30 June: The period is six months, not three.
    The next 31 March: The shortfall cannot be held for a full year.

csr-expense:
  unit: csr
  section: csr-reporting
  basis: Schedule III to the Companies Act, 2013
  stem: A company spends its required ₹45 lakh on village health camps. How does this appear in its financial statements?
  answer: As an expense, with details in the notes
  explanation: CSR spending is charged in the statement of profit and loss, and the amounts required, spent and unspent are disclosed.
  wrong:
    As an appropriation of retained earnings: It is a charge against profit, not a distribution to owners.
    As an intangible asset, to be amortised: The company controls no resource as a result.
    As an item of other comprehensive income: No standard puts it there.

csr-eligible:
  unit: csr
  section: csr-duty
  basis: Companies (CSR Policy) Rules, 2014
  stem: Which of these counts as CSR spending?
  answer: None of these
  explanation: The rules exclude political contributions, benefits for the company's own employees and sponsorship for marketing gain.
  wrong:
    A gift to a political party: Political contributions are excluded.
    A clinic for its own staff: Activities that benefit the company's employees are excluded.
    Sponsorship to market a brand: Sponsorship for marketing benefit is excluded.

value-added-application:
  unit: value
  section: value-added
  stem: An accountant is preparing a value added statement. Which item should she show as an application of value added?
  answer: Wages and salaries
  explanation: Value added is shared among employees, government, providers of capital and the business itself.
  wrong:
    Raw materials used: They are bought in, and deducted in arriving at value added.
    Electricity bought: It is a bought-in service.
    All of these: Bought-in goods and services are deducted before value added is struck.

negative-eva:
  unit: value
  section: eva-mva
  stem: A company reports a healthy profit after tax, but its economic value added is negative. What does this show?
  answer: Its return is below its cost of capital
  explanation: Accounting profit makes no charge for equity. A negative EVA means that operating profit after tax does not cover the cost of all capital.
  wrong:
    Its operating cash flow is negative: EVA is not a measure of cash flow.
    Its interest exceeds operating profit: Then it would hardly report a healthy profit.
    Its dividends exceed its earnings: Dividends do not enter EVA.

mva-eva-link:
  unit: value
  section: eva-mva
  stem: In theory, market value added equals the present value of what?
  answer: Future economic value added
  explanation: Investors pay more than the capital invested to the extent that they expect returns above its cost.
  wrong:
    Future dividends to shareholders: That gives the whole value of the equity.
    Future free cash flows to the firm: That gives the whole value of the firm.
    Future gross value added: Most of that goes to employees and government.

instance-document:
  unit: digital
  section: xbrl
  stem: An accountant has tagged a company's figures for the year, and generates the XBRL file that will be filed. What is this file called?
  answer: An instance document
  explanation: It holds one entity's facts, each tagged with an element, a context and a unit.
  wrong:
    A taxonomy schema: That defines the elements, and holds no company's figures.
    A presentation linkbase: That sets the order in which elements are shown.
    A style sheet: That controls how a file is displayed.

calculation-linkbase:
  unit: digital
  section: xbrl
  stem: XBRL validation reports that current and non-current assets do not add up to total assets. Which linkbase holds that relationship?
  answer: Calculation
  explanation: It records which elements sum to which.
  wrong:
    Presentation: It sets the order and nesting of elements.
    Reference: It links elements to the law or standard behind them.
    Label: It gives elements their readable names.

xbrl-applicability:
  unit: digital
  section: xbrl-filing
  basis: Companies (Filing of Documents and Forms in XBRL) Rules, 2015
  stem: An unlisted manufacturer outside Ind AS has paid-up capital of ₹6 crore and turnover of ₹60 crore. Must it file its financial statements in XBRL?
  answer: Yes, because of its paid-up capital
  explanation: Paid-up capital of ₹5 crore or turnover of ₹100 crore is enough.
  wrong:
    Yes, because of its turnover: The turnover limit is ₹100 crore.
    No, because it is not listed: Unlisted companies are covered by size.
    No, as it must meet both limits: Either limit is enough.

earnings-call-upsi:
  unit: digital
  section: earnings-calls
  basis: SEBI insider trading regulations
  stem: After an earnings call, an analyst privately asks the finance chief about a large, unannounced acquisition. What should the finance chief do?
  answer: Decline to share anything that is not public
  explanation: Unpublished price-sensitive information must not be disclosed selectively.
  wrong:
    Share it if the analyst agrees not to name the source: Anonymity does not cure selective disclosure.
    Share it, and mention it on next quarter's call: The analyst would have an advantage in the meantime.
    Share the outline, but withhold the price: The existence of the deal is itself price-sensitive.

safe-harbour:
  unit: digital
  section: earnings-calls
  stem: What does the safe harbour statement at the start of an earnings call do?
  answer: Warns that actual results may differ from the forecasts
  explanation: It cautions listeners that forward-looking statements carry risks and uncertainties.
  wrong:
    Confirms that the results have been audited: That is for the auditor's report to say.
    Binds the listeners to keep the call confidential: The call is public, and its transcript is published.
    Frees management from liability for false figures: No disclaimer excuses misreporting past results.
