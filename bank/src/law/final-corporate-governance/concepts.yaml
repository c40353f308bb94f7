cadbury-definition:
  unit: concepts
  section: meaning
  stem: Which report described corporate governance as the system by which companies are directed and controlled?
  answer: The Cadbury Report
  explanation: The Cadbury Committee gave this definition in the United Kingdom in 1992.
  wrong:
    The Greenbury Report: That dealt with directors' pay.
    The Turnbull Report: That dealt with internal control.
    The Brundtland Report: That defined sustainable development.

transparency-breach:
  unit: concepts
  section: meaning
  stem: A Board hides the loss of its largest customer from all its investors alike. Which principle of governance is most directly breached?
  answer: Transparency
  explanation: Transparency calls for timely and accurate disclosure of material facts.
  wrong:
    Fairness: That concerns equal treatment, and no investor was favoured over another.
    Independence: That concerns freedom from conflicts of interest.
    Sustainability: That concerns long-term social and environmental effects.

two-tier-board:
  unit: concepts
  section: models
  stem: A company is run by a management board, overseen by a supervisory board on which employees sit. Which model of governance is this?
  answer: The German model
  explanation: Two tiers, with employees represented on the upper one, mark the German model.
  wrong:
    The Anglo-American model: That has a single board elected by shareholders.
    The Japanese model: That is marked by a main bank and cross-holdings.
    The Indian model: Indian companies have a single Board.

stakeholder-theory:
  unit: concepts
  section: models
  stem: Before closing a plant, a Board treats the claims of workers, suppliers and the town as counting alongside those of shareholders. Which theory is it following?
  answer: Stakeholder theory
  explanation: It holds that a company answers to everyone whom its decisions affect.
  wrong:
    Agency theory: That centres on making managers serve shareholders.
    Stewardship theory: That concerns trusting managers to serve the owners.
    Transaction cost theory: That explains which activities a firm keeps in-house.

sarbanes-oxley:
  unit: concepts
  section: landmarks
  basis: Sarbanes-Oxley Act of 2002 (United States)
  stem: Which American law tightened corporate governance after the Enron and WorldCom scandals?
  answer: The Sarbanes-Oxley Act
  explanation: Passed in 2002, it made chief executives and finance chiefs certify the accounts, and created an overseer of auditors.
  wrong:
    The Dodd-Frank Act: That followed the financial crisis of 2008.
    The Glass-Steagall Act: That separated commercial from investment banking in 1933.
    The Sherman Act: That is the antitrust law of 1890.

clause-49-origin:
  unit: india
  section: landmarks
  stem: Which committee's recommendations first brought Clause 49 into the listing agreement?
  answer: The Kumar Mangalam Birla Committee
  explanation: SEBI appointed it in 1999, and introduced Clause 49 in 2000.
  wrong:
    The Narayana Murthy Committee: Its report of 2003 led to the clause's revision.
    The Naresh Chandra Committee: It reported in 2002 on audit and governance.
    The Uday Kotak Committee: It reported in 2017, after the clause had been replaced.

executive-chair-board:
  unit: india
  section: listed-board
  basis: SEBI (LODR) Regulations, 2015
  stem: A listed company has twelve directors and an executive chairperson. How many, at least, must be independent under SEBI's listing regulations?
  answer: Six
  explanation: Without a regular non-executive chairperson, at least half the Board must be independent.
  wrong:
    Three: One-fourth is not a test under the regulations.
    Four: One-third suffices with a non-executive chairperson unconnected to the promoters or top management.
    Eight: Two-thirds is the share for the Audit Committee.

listed-audit-committee:
  unit: india
  section: listed-board
  basis: SEBI (LODR) Regulations, 2015
  stem: A listed company's Audit Committee has nine members. How many, at least, must ordinarily be independent under SEBI's listing regulations?
  answer: Six
  explanation: At least two-thirds of the members, including the chairperson, must be independent directors.
  wrong:
    Three: Three is the committee's least size.
    Five: A bare majority meets the Companies Act, but not the regulations.
    Nine: Not every member need be independent.

nomination-committee-chair:
  unit: india
  section: committees
  source: companies 178(1)
  stem: A listed company's executive chairperson wants a place on its Nomination and Remuneration Committee. What does the Companies Act, 2013 allow?
  answer: She may be a member, but may not chair it
  explanation: The company's chairperson, executive or not, may sit on the committee but cannot chair it.
  wrong:
    She may be a member, and may also chair it: She cannot chair the committee.
    She may not be a member, being an executive: The company's chairperson is an exception to that rule.
    She chairs it by virtue of her office: Her office bars her from chairing it.

independent-director-liability:
  unit: india
  section: independent-directors
  source: companies 149(12)
  stem: Managers commit a fraud that never comes before the Board. An independent director knew nothing of it and acted diligently. Is she liable under the Companies Act, 2013?
  answer: No, given her diligence and lack of knowledge
  explanation: She answers for acts done with her knowledge, through Board processes, and her consent or connivance, or where she was not diligent.
  wrong:
    No, independent directors have full immunity: They are liable where they connive or lack diligence.
    Yes, equally with the managing director: Her liability is narrower than an executive's.
    Yes, up to the sitting fees she received: The Act has no such measure of liability.

independent-directors-code:
  unit: india
  section: independent-directors
  source: companies 149(8)
  stem: Which Schedule to the Companies Act, 2013 holds the code for independent directors?
  answer: Schedule IV
  explanation: Both the company and its independent directors must abide by Schedule IV.
  wrong:
    Schedule III: That gives the form of financial statements.
    Schedule V: That governs managerial appointments and pay.
    Schedule VII: That lists activities for corporate social responsibility.

omnibus-approval:
  unit: india
  section: committees
  source: companies 177(4)
  stem: A listed company expects many small, repetitive transactions with a related party next year. Who may give them an omnibus approval?
  answer: The Audit Committee
  explanation: It approves related party transactions, and may approve repetitive ones in advance on prescribed conditions.
  wrong:
    The Stakeholders Relationship Committee: That resolves security holders' grievances.
    The Risk Management Committee: That oversees the risk policy.
    The statutory auditor: An auditor reports on transactions, and cannot approve them.

three-circles:
  unit: family
  section: family-issues
  stem: What are the three overlapping circles in the three-circle model of a family business?
  answer: Family, ownership and business
  explanation: The model shows that one person may be a relative, an owner and a manager, with different interests in each role.
  wrong:
    Founder, siblings and cousins: Those are stages through which ownership passes.
    Board, auditors and regulators: Those are overseers of any company.
    People, planet and profit: Those make up the triple bottom line.

family-constitution:
  unit: family
  section: family-bodies
  stem: A business family writes down its values and its rules on employing relatives, selling shares and settling disputes. What is the document called?
  answer: A family constitution
  explanation: A family constitution, or charter, sets out how the family relates to its business.
  wrong:
    Articles of association: Those are the company's own statutory regulations.
    A Board charter: That sets out the Board's role.
    A vigil policy: That protects those who report wrongdoing.

family-council:
  unit: family
  section: family-bodies
  stem: Forty cousins own a company. They elect six of their number to settle family matters and put the family's views to the Board. What is this body?
  answer: A family council
  explanation: The council is the family's elected working body, and its link with the Board.
  wrong:
    A family assembly: That is the gathering of all the family's members.
    A family office: That manages the family's wealth and affairs.
    An advisory board: That is a panel of outsiders who advise the business.

succession-gap:
  unit: family
  section: family-issues
  stem: A founder dies suddenly, and the business stalls while her three children each claim the right to lead it. Which practice would best have prevented this?
  answer: Succession planning
  explanation: Choosing and preparing the next leader in advance, by agreed criteria, prevents such a contest.
  wrong:
    Rotation of auditors: That protects the auditor's independence.
    A vigil mechanism: That brings wrongdoing to light.
    A dividend policy: That settles payouts, not leadership.

tunnelling:
  unit: family
  section: family-issues
  stem: A family holding 55% of a listed company makes it buy materials at inflated prices from a firm that the family wholly owns. What is this abuse called?
  answer: Tunnelling
  explanation: Tunnelling moves a company's wealth to its controlling owners, at the minority's expense.
  wrong:
    Insider trading: That is dealing in securities on unpublished information.
    Window dressing: That is making the accounts look better than they are.
    Greenmail: That is paying a hostile bidder a premium to go away.

social-spending-applies:
  unit: responsibility
  section: csr-duty
  source: companies 135(1)
  stem: Last year a company had net worth of ₹300 crore, turnover of ₹800 crore and net profit of ₹12 crore. Which figure brings it under section 135?
  answer: Its net profit
  explanation: Meeting any one test is enough. Its profit is above the threshold, though its net worth and turnover are not.
  wrong:
    Its net worth: The threshold is ₹500 crore.
    Its turnover: The threshold is ₹1,000 crore.
    None of these: It need not meet all three tests.

small-obligation-committee:
  unit: responsibility
  section: csr-duty
  source: companies 135(9)
  stem: A company must spend ₹35 lakh on social responsibility, and has nothing unspent from earlier years. Who may perform the functions of a CSR Committee?
  answer: The Board itself
  explanation: With an obligation this small, no committee is needed and the Board discharges its functions.
  wrong:
    The statutory auditor: An auditor cannot take on management's functions.
    The company secretary: The Act gives these functions to directors.
    An outside trust: A trust may carry out projects, but not oversee the policy.

eligible-activity:
  unit: responsibility
  section: csr-activities
  basis: Schedule VII to the Companies Act, 2013 and the CSR Policy Rules, 2014
  stem: A company lists four outlays as corporate social responsibility. Which one qualifies?
  answer: Safe drinking water for nearby villages
  explanation: Safe drinking water is a Schedule VII activity. Benefits for employees, political gifts and marketing sponsorships are excluded.
  wrong:
    A gymnasium for its own employees: Activities for the company's employees are excluded.
    A donation to a political party: Political contributions are excluded.
    Sponsoring a match to promote its brand: Sponsorship for marketing benefit is excluded.

unspent-ongoing-project:
  unit: responsibility
  section: csr-unspent
  source: companies 135(6)
  stem: At the year's end, ₹40 lakh set aside for an ongoing social responsibility project is unspent. Where must it go?
  answer: To a special bank account, to be spent within three financial years
  explanation: It goes to the Unspent Corporate Social Responsibility Account. Whatever is left after three financial years goes to a Schedule VII fund.
  wrong:
    To a special bank account, to be spent within seven years: The time allowed is three financial years.
    To a Schedule VII fund, within six months: That is for sums that relate to no ongoing project.
    To the Investor Education and Protection Fund: That fund takes unclaimed dividends and deposits.

unspent-penalty:
  unit: responsibility
  section: csr-unspent
  source: companies 135(7)
  stem: In 2025, a company fails to transfer ₹70 lakh of unspent social responsibility money as required. What penalty does the company face?
  answer: ₹1 crore
  explanation: The penalty is twice the amount, here ₹1.4 crore, or ₹1 crore, whichever is less.
  wrong:
    ₹2 lakh: That is the cap for an officer in default.
    ₹70 lakh: That is the sum to be transferred, not the penalty.
    ₹1.4 crore: That is twice the amount, but the lower figure applies.

administrative-overheads:
  unit: responsibility
  section: csr-activities
  basis: Companies (CSR Policy) Rules, 2014
  stem: What share of a year's total spending on corporate social responsibility may go on administrative overheads?
  answer: Up to 5%
  explanation: The Board must keep administrative overheads within 5% of the year's total spending.
  wrong:
    Up to 2%: Two per cent is the share of average net profit to be spent.
    Up to 10%: That is twice the cap.
    Up to 15%: That is three times the cap.

impact-assessment:
  unit: responsibility
  section: csr-evaluation
  basis: Companies (CSR Policy) Rules, 2014
  stem: A company's social responsibility obligation has averaged ₹14 crore over three years. Which project now needs an independent impact assessment?
  answer: One of ₹2 crore, completed 15 months ago
  explanation: With an average obligation of ₹10 crore or more, projects of ₹1 crore or more are assessed once they have been complete for a year.
  wrong:
    One of ₹60 lakh, completed 18 months ago: Its outlay is under ₹1 crore.
    One of ₹3 crore, completed 4 months ago: A year has not passed since completion.
    All of these: Both the outlay and the time since completion matter.

social-return:
  unit: responsibility
  section: csr-evaluation
  stem: An evaluator reports that each rupee spent on a skills project created benefits worth ₹3 for the community. Which measure is this?
  answer: Social return on investment
  explanation: It puts a money value on a project's social outcomes, and divides that by the sum invested.
  wrong:
    Return on capital employed: That measures the company's own profit.
    Economic value added: That is the company's profit after a charge for capital.
    Cost per beneficiary: That counts people reached, without valuing the benefits.

listed-sustainability-report:
  unit: sustainability
  section: sustainability-reporting
  basis: SEBI (LODR) Regulations, 2015
  stem: From 2022-23, which listed companies, by market capitalisation, must file a Business Responsibility and Sustainability Report?
  answer: The top 1,000
  explanation: The report became mandatory for the top 1,000 listed companies from 2022-23.
  wrong:
    The top 100: They were the first to file the older report, from 2012.
    The top 250: The duty reaches further.
    The top 500: That was an earlier stage of the older report.

responsible-conduct-principles:
  unit: sustainability
  section: sustainability-reporting
  basis: National Guidelines on Responsible Business Conduct, 2019
  stem: How many principles do India's National Guidelines on Responsible Business Conduct contain?
  answer: Nine
  explanation: The nine principles are also the frame of the Business Responsibility and Sustainability Report.
  wrong:
    Three: 'Three is the number of pillars: environmental, social and governance.'
    Ten: The United Nations Global Compact has ten.
    Seventeen: That is the number of Sustainable Development Goals.

life-cycle-assessment:
  unit: sustainability
  section: sustainability-practice
  stem: A company measures a bottle's environmental effects from raw material, through use, to disposal. What is this study called?
  answer: A life cycle assessment
  explanation: It traces one product's environmental effects from cradle to grave.
  wrong:
    A materiality assessment: That picks the topics that matter most for reporting.
    A social audit: That reviews an organisation's effects on people.
    An energy audit: That examines how a site uses energy.

emission-scope:
  unit: sustainability
  section: sustainability-practice
  basis: Greenhouse Gas Protocol
  stem: A factory runs on electricity bought from the grid. How does it report the emissions from generating that power?
  answer: As Scope 2 emissions
  explanation: Scope 2 covers indirect emissions from purchased electricity, steam, heating and cooling.
  wrong:
    As Scope 1 emissions: Those come from sources that the company owns or controls.
    As Scope 3 emissions: Those are the other indirect emissions in its value chain.
    As avoided emissions: Those are savings that its products bring to others.

circular-economy:
  unit: sustainability
  section: sustainability-practice
  stem: An appliance maker designs for repair, takes back old machines and rebuilds their parts into new ones. Which idea is it applying?
  answer: The circular economy
  explanation: A circular economy keeps products and materials in use instead of discarding them.
  wrong:
    The linear economy: That takes, makes and throws away.
    Planned obsolescence: That designs products to need early replacement.
    Emissions trading: That is buying and selling rights to emit.
