mission-drift:
  unit: mission
  section: mission-driven
  stem: A lender founded to serve the poorest turns, under pressure for returns, more and more to salaried borrowers. Its stated purpose is unchanged. What is this called?
  answer: Mission drift
  explanation: Commercial pressure has gradually drawn the venture away from the purpose for which it exists.
  wrong:
    Market penetration: That is selling more to the existing market.
    Goal congruence: That is agreement between personal and organisational aims.
    Moral hazard: That is taking more risk because another bears the loss.
servant-leader:
  unit: mission
  section: leadership-styles
  stem: A founder sees her main job as listening to her staff, removing their obstacles and helping them to grow. Which kind of leadership is this?
  answer: Servant
  explanation: In Robert Greenleaf's idea, the leader puts the needs and growth of the team first.
  wrong:
    Transactional: That trades rewards and penalties for performance.
    Laissez-faire: That leaves the team alone, without active support.
    Charismatic: That rests on the leader's personal magnetism.
level-five:
  unit: mission
  section: leadership-styles
  stem: Which two qualities mark Jim Collins's "Level 5" leader?
  answer: Personal humility and professional will
  explanation: Such leaders are modest about themselves, and fiercely determined for the organisation.
  wrong:
    Public charisma and personal ambition: Their ambition is for the firm, and many are quiet people.
    Technical mastery and close control: Individual skill marks the lowest of his five levels.
    Formal authority and generous rewards: Those are the tools of a transactional manager.
vision-statement:
  unit: mission
  section: vision-and-goals
  stem: A solar start-up has drafted four statements. Which is its vision?
  answer: An India with no dark homes
  explanation: A vision pictures the future that the venture hopes to bring about.
  wrong:
    We rent solar kits to rural families: That says what it does and for whom, which is a mission.
    Install 50,000 kits by next March: That is a measurable objective.
    We are honest with every customer: That is a core value.
key-result:
  unit: mission
  section: vision-and-goals
  stem: A start-up uses OKRs, and its objective is "Delight our customers". Which of these is a well-framed key result?
  answer: Cut complaints from 6% to 2% of orders this quarter
  explanation: A key result is a measurable outcome, with a deadline, that shows progress towards the objective.
  wrong:
    Become the best-loved brand in our whole industry: That is another objective, with no measure.
    Hold regular meetings on the quality of service: That is an activity, not an outcome.
    Try harder to answer calls during this quarter: It has a period, but nothing to measure.
audacious-goal:
  unit: mission
  section: vision-and-goals
  stem: What do Collins and Porras mean by a BHAG?
  answer: A bold goal for decades ahead
  explanation: A "big hairy audacious goal" is a clear, daring aim that takes 10 to 30 years, and unites people's effort.
  wrong:
    A safe target for the next quarter: A BHAG is neither safe nor short-term.
    A benchmark set by the best rival: A BHAG comes from the firm's own ambition.
    A budget agreed by heads of groups: It is an aim, and not a financial plan.
misleading-metric:
  unit: mission
  section: ethics
  stem: A day before a funding deal closes, a founder finds that her deck counted free users as paying customers. What should she do?
  answer: Tell the investors before it closes
  explanation: Investors are relying on a material misstatement, so honesty requires correcting it before they commit.
  wrong:
    Close the deal, and correct the next report: They would have invested on figures that she knew to be false.
    Say nothing, as checking is the investors' job: Their due diligence does not excuse her misstatement.
    Replace the file quietly in the data room: A change that nobody notices leaves them misled.
delphi:
  unit: planning
  section: forecasting
  stem: With no sales history to go on, a founder has experts forecast demand anonymously, shows them the group's results and repeats this until they converge. Which method is this?
  answer: Delphi technique
  explanation: Anonymous rounds with feedback draw out a consensus that no dominant voice has shaped.
  wrong:
    Jury of executive opinion: There, managers discuss the forecast face to face.
    Exponential smoothing: That needs a series of past figures.
    Test marketing: That sells the product for real in a small area.
bottom-up-forecast:
  unit: planning
  section: forecasting
  stem: Four founders explain their sales forecasts. Which has forecast from the bottom up?
  answer: Five salespeople will each close four deals a month
  explanation: A bottom-up forecast is built from the firm's own capacity and rates of conversion.
  wrong:
    We will take 1% of a ₹5,000 crore national market: Taking a share of the whole market is top-down.
    We will grow as fast as the industry is growing: That starts from the industry, and so is top-down.
    We must sell ₹10 crore to justify our valuation: That is a wish worked backwards, not a forecast.
vrio-organisation:
  unit: planning
  section: advantage
  stem: A start-up's process could halve its costs. No rival has it, or could cheaply copy it, but the firm has no systems or staff to exploit it. Which part of the VRIO test does it fail?
  answer: Organisation
  explanation: The resource passes the other three tests, but a sustained advantage also needs a firm that is organised to capture its value.
  wrong:
    Value: A process that can halve costs is valuable.
    Rarity: No rival has the process, so it is rare.
    Imitability: Rivals cannot copy it cheaply, so it passes this test.
errc-grid:
  unit: planning
  section: advantage
  stem: Which four actions does blue ocean strategy use to reshape what an industry offers?
  answer: Eliminate, reduce, raise, create
  explanation: Eliminating and reducing cut cost, while raising and creating add value for buyers.
  wrong:
    Build, hold, harvest, divest: Those are the strategies of the BCG matrix.
    Avoid, reduce, share, accept: Those are responses to risk.
    Plan, organise, direct, control: Those are functions of management.
niche-against-giant:
  unit: planning
  section: strategy-fit
  stem: A small start-up faces a giant with far lower costs and a standard product, which serves left-handed surgeons badly. Which strategy suits the start-up best?
  answer: Tailor a product to that neglected group
  explanation: Focusing on a niche puts its few resources where the giant's scale counts for least.
  wrong:
    Undercut the giant's prices in every segment: The firm with lower costs would win a price war.
    Match the giant's whole range of products: That spreads its resources, and gives buyers no reason to switch.
    Outspend the giant on mass advertising: A small firm cannot sustain that contest.
dynamic-capabilities:
  unit: planning
  section: strategy-fit
  stem: What is a firm's ability to sense change, seize opportunities and reshape its resources called?
  answer: Dynamic capability
  explanation: David Teece's term describes how a firm renews its advantage as its environment shifts.
  wrong:
    Operating leverage: That is the effect of fixed costs on profit.
    Path dependence: That is being bound by one's past choices.
    Economy of scope: That is a saving from making several products together.
lewin-refreeze:
  unit: change
  section: change-models
  stem: Staff accepted the need for a new sales system and began to use it. Targets and rewards were left as before, and they slid back to spreadsheets. Which of Lewin's stages was neglected?
  answer: Refreezing
  explanation: A change lasts when it is fixed in place by rewards, rules and routines.
  wrong:
    Unfreezing: The staff did accept the need for change.
    Changing: They did move to the new system.
    Both unfreezing and changing: Each of those took place. It was the reinforcement that was missing.
kotter-first-step:
  unit: change
  section: change-models
  stem: With what does Kotter's eight-step model of leading change begin?
  answer: Creating a sense of urgency
  explanation: People will not leave their present ways until they see why change cannot wait.
  wrong:
    Forming a guiding coalition: That follows once the urgency is felt.
    Communicating the vision: A vision must be formed before it is spread.
    Winning short-term gains: Early wins come after people have begun to act.
force-field:
  unit: change
  section: resistance
  stem: What does a force field analysis weigh against each other?
  answer: Drivers and restraints of a change
  explanation: In Lewin's tool, change happens when the forces for it outweigh those against it.
  wrong:
    The five forces of rivalry in an industry: That is Porter's analysis of an industry.
    The power and interest of stakeholders: That is a stakeholder map.
    The likelihood and impact of each risk: That is a risk matrix.
resistance-from-fear:
  unit: change
  section: resistance
  stem: Packers understand why a new stock app is needed, but resist it for fear that they cannot learn it. Which of Kotter and Schlesinger's approaches fits best?
  answer: Facilitation and support
  explanation: Training and time to adjust suit resistance that comes from anxiety.
  wrong:
    Negotiation and agreement: That suits a powerful group which stands to lose something.
    Manipulation and co-optation: That risks their trust, and builds no skill.
    Explicit coercion: Threats would deepen the fear.
leading-in-downturn:
  unit: change
  section: ups-and-downs
  stem: A start-up has lost its largest client, and rumours are spreading among its staff. Which response by the founder is most likely to keep their trust?
  answer: Sharing the hard facts and a plan
  explanation: People trust a leader who faces reality openly, and gives grounds for confidence.
  wrong:
    Assuring them that nothing at all has changed: False comfort destroys trust once the truth is out.
    Staying silent until a new client is found: Silence leaves the rumours to grow.
    Naming the manager who lost the client: Public blame teaches people to hide bad news.
storming:
  unit: team
  section: team-building
  stem: A month after a polite start, the members of a founding team are quarrelling over roles and who decides what. Which of Tuckman's stages is this?
  answer: Storming
  explanation: Conflict over roles and influence follows the first, guarded stage, and comes before agreed ways of working.
  wrong:
    Forming: That was the polite start.
    Norming: That is when rules and roles become accepted.
    Performing: That is when the team works smoothly towards its goal.
psychological-safety:
  unit: team
  section: team-building
  stem: In one start-up, juniors freely admit mistakes and question the founder's ideas, with no fear of ridicule. What does the team have?
  answer: Psychological safety
  explanation: It is a shared belief that speaking up will not be punished, and it helps a team to learn.
  wrong:
    Groupthink: That suppresses doubts for the sake of agreement.
    High power distance: That makes juniors defer to their seniors.
    Social loafing: That is making less effort when in a group.
complementary-co-founder:
  unit: team
  section: team-building
  stem: Two engineers have built a product, but neither has ever sold anything. Whom do they most need as a third co-founder?
  answer: A seller who shares their values
  explanation: A strong founding team has different skills and common values.
  wrong:
    A third engineer who thinks as they do: That adds to a strength, and leaves the gap.
    A star seller who rejects their mission: The skill fits, but a clash of purpose splits teams.
    A rich friend who wants no active role: That is an investor, who would do no selling.
options-for-retention:
  unit: team
  section: motivation
  stem: A start-up cannot match market salaries. It wants key staff to stay for years, and to gain as its value grows. Which reward fits best?
  answer: Stock options that vest over four years
  explanation: Options cost little cash, gain with the share price, and are earned by staying.
  wrong:
    A large bonus that is paid on joining: That uses scarce cash, and is not tied to the firm's value.
    A commission on each month's sales: That rewards short-term results.
    Free shares that can be sold at once: With no vesting, they give no reason to stay.
intrinsic-motivators:
  unit: team
  section: motivation
  stem: According to Daniel Pink, what motivates people in creative work, once they are fairly paid?
  answer: All of these
  explanation: His three inner motives are autonomy, mastery and purpose.
  wrong:
    Autonomy in their work: This is one of three, with mastery and purpose.
    Mastery of a skill: This is one of three, with autonomy and purpose.
    A sense of purpose: This is one of three, with autonomy and mastery.
