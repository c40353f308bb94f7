autocratic:
  unit: leadership
  section: leadership-styles
  stem: A manager takes every decision alone and expects the team to obey without question. Which style of leadership is this?
  answer: Autocratic
  explanation: An autocratic leader keeps all authority and does not consult subordinates.
  wrong:
    Democratic: That leader involves the team in decisions.
    Laissez-faire: That leader leaves the team to decide for itself.
    Consultative: That leader asks for views before deciding.
directing-elements:
  unit: leadership
  section: leadership-styles
  stem: Which of these is NOT an element of directing?
  answer: Recruitment
  explanation: Recruitment belongs to staffing. Directing is supervision, motivation, leadership and communication.
  wrong:
    Supervision: Overseeing people at work is part of directing.
    Motivation: Arousing the will to work is part of directing.
    Communication: Passing on instructions and ideas is part of directing.
free-rein:
  unit: leadership
  section: leadership-styles
  stem: The head of a laboratory lets her scientists set their own goals and methods. Which style of leadership is this?
  answer: Laissez-faire
  explanation: A free-rein leader provides resources, and leaves decisions to the group.
  wrong:
    Autocratic: That leader takes every decision alone.
    Paternalistic: That leader decides for the staff, as a parent would.
    Bureaucratic: That leader insists on rules and procedures.
democratic-leader:
  unit: leadership
  section: leadership-styles
  stem: What marks a democratic leader?
  answer: Deciding after discussion with the group
  explanation: Subordinates share in decisions, which raises their commitment.
  wrong:
    Leaving the group wholly to itself: That is the laissez-faire style.
    Giving orders without any consultation: That is the autocratic style.
    Looking after staff as a parent would do: That is the paternalistic style.
transformational-leader:
  unit: leadership
  section: leadership-styles
  stem: Which kind of leader inspires followers with a vision, so that they rise above self-interest?
  answer: Transformational
  explanation: Such a leader changes what followers value and believe that they can do.
  wrong:
    Transactional: That leader exchanges rewards for agreed performance.
    Laissez-faire: That leader gives little direction of any kind.
    Bureaucratic: That leader relies on rules.
expert-power:
  unit: leadership
  section: leadership-styles
  stem: Colleagues follow a junior analyst's advice because she knows the tax system best. Which kind of power has she?
  answer: Expert power
  explanation: Her influence rests on knowledge that others need.
  wrong:
    Legitimate power: That comes from a formal position.
    Coercive power: That comes from the ability to punish.
    Referent power: That comes from personal admiration, not from knowledge.
trait-theory:
  unit: leadership
  section: leadership-theories
  stem: Which theory explains leadership by personal qualities, such as confidence and intelligence?
  answer: Trait theory
  explanation: It looks for the qualities that set leaders apart from other people.
  wrong:
    Situational theory: That explains leadership by the circumstances.
    Behavioural theory: That looks at what leaders do, not at what they are.
    Equity theory: That is a theory of motivation, about fairness.
managerial-grid:
  unit: leadership
  section: leadership-theories
  stem: In Blake and Mouton's grid, which style shows high concern for both people and production?
  answer: Team management
  explanation: This is the 9,9 style, which the authors held to be the best.
  wrong:
    Country club management: That has high concern for people, and low concern for production.
    Task management: That has high concern for production, and low concern for people.
    Impoverished management: That has low concern for both.
likert-systems:
  unit: leadership
  section: leadership-theories
  stem: Who described four systems of management, from exploitative-authoritative to participative?
  answer: Rensis Likert
  explanation: Likert found that the participative system gave the best results.
  wrong:
    Fred Fiedler: Fiedler gave the contingency model of leadership.
    Douglas McGregor: McGregor described two sets of assumptions about workers.
    Victor Vroom: Vroom gave the expectancy theory of motivation.
follower-readiness:
  unit: leadership
  section: leadership-theories
  stem: According to Hersey and Blanchard, on what should a leader's style depend?
  answer: The maturity of the followers
  explanation: A leader moves from telling to delegating as followers grow more able and willing.
  wrong:
    The inborn traits of the leader: That is the view of trait theory.
    The size of the organisation: Size is not a variable in their model.
    The age of the leader: Their model looks at the followers, not at the leader's age.
esteem-needs:
  unit: motivation
  section: needs
  stem: A well-paid employee with a secure job and good friends at work now seeks status and recognition. Which of Maslow's needs is this?
  answer: Esteem needs
  explanation: Status, recognition and respect are esteem needs, which come to the fore once social needs are met.
  wrong:
    Safety needs: The secure job already meets these.
    Social needs: Friendship and belonging are already present.
    Self-actualisation needs: These are about realising one's full potential, not about others' regard.
hierarchy-author:
  unit: motivation
  section: needs
  stem: Who proposed that human needs form a hierarchy of five levels?
  answer: Abraham Maslow
  explanation: Maslow held that each level comes to the fore once the one below is fairly well met.
  wrong:
    Frederick Herzberg: Herzberg gave the two-factor theory.
    William Ouchi: Ouchi described a Japanese-influenced style of management.
    Stacy Adams: Adams gave the equity theory.
highest-need:
  unit: motivation
  section: needs
  stem: Which need stands at the top of Maslow's hierarchy?
  answer: Self-actualisation
  explanation: It is the need to become all that one is capable of being.
  wrong:
    Esteem and status: Esteem is the fourth of the five levels.
    Love and belonging: Social needs are the third level.
    Safety: Safety is the second level.
mcclelland-needs:
  unit: motivation
  section: needs
  stem: Which three needs did David McClelland study?
  answer: Achievement, affiliation and power
  explanation: He held that these are learned, and that one tends to dominate in each person.
  wrong:
    Existence, relatedness and growth: Those are the needs in Alderfer's theory.
    Valence, expectancy and instrumentality: Those are the terms of Vroom's theory.
    Food, clothing and shelter: Those are physiological needs in Maslow's hierarchy.
erg-theory:
  unit: motivation
  section: needs
  stem: Who condensed Maslow's five needs into the three of the ERG theory?
  answer: Clayton Alderfer
  explanation: His three groups are existence, relatedness and growth.
  wrong:
    Douglas McGregor: McGregor contrasted two views of human nature at work.
    Victor Vroom: Vroom gave the expectancy theory.
    Elton Mayo: Mayo is known for the Hawthorne studies.
sense-achievement-job:
  unit: motivation
  section: two-factor
  stem: In Herzberg's two-factor theory, which of these is a motivator rather than a hygiene factor?
  answer: A sense of achievement in the job
  explanation: 'Motivators come from the work itself: achievement, recognition, responsibility and growth.'
  wrong:
    Good working conditions: These prevent dissatisfaction, so they are a hygiene factor.
    Security of employment: Job security is a hygiene factor.
    Fair company policies: Policy and administration are hygiene factors.
people-can-direct-themselves:
  unit: motivation
  section: two-factor
  stem: Which assumption belongs to McGregor's Theory Y rather than Theory X?
  answer: People can direct themselves towards goals that they have accepted
  explanation: Theory Y holds that work is natural, and that committed people use self-control and seek responsibility.
  wrong:
    People dislike work and will avoid it whenever they can: This is the basic assumption of Theory X.
    People must be threatened before they make an effort: Coercion belongs to Theory X.
    People prefer to be led and avoid responsibility: This belongs to Theory X.
hygiene-effect:
  unit: motivation
  section: two-factor
  stem: According to Herzberg, what does improving hygiene factors achieve?
  answer: It prevents dissatisfaction
  explanation: Good pay and conditions remove complaints, but motivation comes from the work itself.
  wrong:
    It creates lasting motivation: That needs motivators, such as achievement.
    It makes the work more challenging: Challenge comes from the content of the job.
    It meets the need for growth: Growth is a motivator, not a hygiene factor.
theory-x-author:
  unit: motivation
  section: two-factor
  stem: Who put forward Theory X and Theory Y?
  answer: Douglas McGregor
  explanation: He set out the two views of workers in "The Human Side of Enterprise".
  wrong:
    David McClelland: McClelland studied the need for achievement.
    Abraham Maslow: Maslow gave the hierarchy of needs.
    Rensis Likert: Likert described four systems of management.
theory-z:
  unit: motivation
  section: two-factor
  stem: Which practice is typical of Ouchi's Theory Z?
  answer: Long-term employment
  explanation: Theory Z draws on Japanese firms, which built loyalty through secure jobs and shared decisions.
  wrong:
    Control through threats: That follows from Theory X.
    Rapid hiring and firing: Theory Z stresses lasting ties with employees.
    Decisions by one person: Theory Z favours decisions by consensus.
expectancy:
  unit: motivation
  section: incentives
  stem: A worker values the bonus on offer and trusts that it will be paid, but believes that no effort can reach the target. In Vroom's theory, which element is low?
  answer: Expectancy
  explanation: Expectancy is the belief that effort will lead to the required performance.
  wrong:
    Valence: That is the value placed on the reward, and the worker does value it.
    Instrumentality: That is the belief that performance will bring the reward, and the worker trusts this.
    Equity: That is fairness compared with others, and belongs to Adams's theory.
job-enrichment:
  unit: motivation
  section: incentives
  stem: Which of these is not a financial incentive?
  answer: Job enrichment
  explanation: Job enrichment motivates by adding challenge and responsibility to the work, not by paying more.
  wrong:
    Profit sharing: This pays employees a part of the profit.
    Sales commission: This is money linked to the sales made.
    Stock options: These give a monetary gain through the company's shares.
equity-theory:
  unit: motivation
  section: incentives
  stem: A clerk slackens on learning that a colleague is paid more for the same work. Which theory best explains this?
  answer: Adams's equity theory
  explanation: People compare their rewards and efforts with those of others, and act to restore fairness.
  wrong:
    Maslow's need hierarchy: That looks at a person's own needs, not at comparisons.
    Ouchi's Theory Z: That describes a style of management built on loyalty.
    McClelland's need theory: That concerns achievement, affiliation and power.
intrinsic-motivation:
  unit: motivation
  section: incentives
  stem: Which of these is an intrinsic reward?
  answer: The pleasure of solving a hard problem
  explanation: It comes from doing the work itself, and is not given by anyone else.
  wrong:
    A bonus at the end of the year: That is given by the employer, so it is extrinsic.
    A larger office with a window: That is an outside reward of status.
    A certificate from the chairperson: That is non-financial, but still comes from outside the work.
programmed:
  unit: decisions
  section: decision-types
  stem: A storekeeper reorders packing material by a standing rule whenever stock falls to a set level. Which kind of decision is this?
  answer: Programmed
  explanation: A programmed decision is repetitive and is settled by an established rule or procedure.
  wrong:
    Non-programmed: That deals with a new problem for which no rule exists.
    Strategic: That shapes the long-term direction of the whole business.
    Intuitive: That rests on a hunch, not on a rule.
decision-under-risk:
  unit: decisions
  section: decision-types
  stem: A manager knows the possible outcomes of each choice, and their probabilities. Under which condition is the decision made?
  answer: Risk
  explanation: The result is not sure, but its chances can be stated.
  wrong:
    Certainty: The outcome of each choice would then be known for sure.
    Uncertainty: The probabilities would then be unknown.
    None of these: Known probabilities are the mark of a decision under risk.
identifying-problem:
  unit: decisions
  section: decision-process
  stem: What is the first step in rational decision-making?
  answer: Identifying the problem
  explanation: Alternatives can be found and judged only after the problem has been defined.
  wrong:
    Listing the alternatives: This follows once the problem is known.
    Weighing the alternatives: This needs both a defined problem and a list of options.
    Obtaining feedback: This is the last step, after the decision has been carried out.
settling-course-action-good:
  unit: decisions
  section: decision-process
  stem: In Herbert Simon's account of decision-making, what is satisficing?
  answer: Settling for a course of action that is good enough
  explanation: With limited time and information, managers stop searching once an option meets their minimum standard.
  wrong:
    Picking the best after weighing every option: That is maximising, which assumes complete rationality.
    Picking the option that pleases the most people: That is seeking agreement, which is not Simon's idea.
    Putting more resources into a failing course: That is escalation of commitment.
bounded-rationality:
  unit: decisions
  section: decision-process
  stem: What did Herbert Simon call the limits that information, time and mental capacity place on a decision-maker?
  answer: Bounded rationality
  explanation: Managers try to be rational, but within the limits of what they can know and work out.
  wrong:
    Span of control: That is the number of a manager's direct subordinates.
    Escalation of commitment: That is persisting with a failing course.
    Unity of command: That is the rule of one superior for each person.
decision-last-step:
  unit: decisions
  section: decision-process
  stem: Which step completes the process of decision-making?
  answer: Following up the results
  explanation: Feedback shows whether the problem was solved, or a fresh decision is needed.
  wrong:
    Choosing among the alternatives: The choice must still be carried out and reviewed.
    Putting the choice into effect: Its results must still be checked.
    Diagnosing the problem: That comes near the start.
brainstorming:
  unit: decisions
  section: group-decisions
  stem: Which rule is followed while ideas are being offered in brainstorming?
  answer: No idea is criticised
  explanation: Judgement is put off, so that members speak freely and ideas multiply.
  wrong:
    Seniors must speak first: Rank is set aside, since it would inhibit the others.
    Each idea must be costed: Evaluation comes afterwards.
    Members must not meet: That is a feature of the Delphi technique.
delphi-technique:
  unit: decisions
  section: group-decisions
  stem: Experts who never meet answer several rounds of questionnaires, seeing a summary after each. Which technique is this?
  answer: Delphi technique
  explanation: The experts revise their views round by round, and no one can dominate as in a meeting.
  wrong:
    Nominal group technique: Its members write ideas separately, but then meet to discuss and rank them.
    Brainstorming: Its members come together and offer ideas freely.
    Quality circle: That is a small group of workers who meet regularly to solve problems in their work.
groupthink:
  unit: decisions
  section: group-decisions
  stem: Members of a close-knit committee hide their doubts so as to keep its unity. What is this called?
  answer: Groupthink
  explanation: The wish for agreement overrides a realistic look at the alternatives.
  wrong:
    Satisficing: That is settling for a course that is good enough.
    Brainstorming: That encourages members to voice every idea.
    Synergy: That is a group's achieving more than its members could apart.
group-decision-drawback:
  unit: decisions
  section: group-decisions
  stem: Compared with a decision by one manager, what is a usual drawback of a group decision?
  answer: It takes more time
  explanation: Members must meet, exchange views and reach agreement.
  wrong:
    It draws on less knowledge: A group pools more knowledge than one person has.
    It wins less acceptance: People accept more readily what they helped to decide.
    All of these: Groups bring more knowledge and win more acceptance.
