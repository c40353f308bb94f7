who-known-father-scientific:
  unit: general
  section: general
  stem: Who is known as the father of scientific management?
  answer: F. W. Taylor
  explanation: Taylor replaced rule of thumb with the systematic study of work, such as time study and standard methods.
  wrong:
    Henri Fayol: Fayol gave the fourteen principles of administrative management.
    Elton Mayo: Mayo is linked with the human relations school.
    Max Weber: Weber developed the theory of bureaucracy.
span-control:
  unit: general
  section: general
  stem: What is the number of subordinates who report directly to one manager called?
  answer: Span of control
  explanation: The span of control is how many people a manager supervises directly. It decides how many levels an organisation needs.
  wrong:
    Scalar chain: That is the line of authority from the top to the lowest rank.
    Unity of command: That is the rule that each person has only one superior.
    Division of work: That is splitting work into specialised tasks.
staffing:
  unit: general
  section: general
  stem: Which function of management covers recruiting, selecting, training and appraising people?
  answer: Staffing
  explanation: Staffing fills the positions in the organisation with suitable people and keeps them filled.
  wrong:
    Organising: That creates the positions and the relations between them.
    Directing: That guides and motivates people who are already in their jobs.
    Planning: That sets goals and decides how to reach them.
planning-premises:
  unit: general
  section: general
  stem: What are the assumptions about future conditions on which a plan is built called?
  answer: Planning premises
  explanation: Premises, such as forecasts of demand and prices, describe the setting in which the plan is expected to work.
  wrong:
    Planning objectives: Those are the results that the plan aims at.
    Derivative plans: Those are supporting plans drawn from the main one.
    Control standards: Those are the yardsticks against which results are measured.
grapevine:
  unit: general
  section: general
  stem: What is the informal network through which news and rumours spread in an organisation called?
  answer: The grapevine
  explanation: The grapevine grows out of social contact and ignores the official lines of authority.
  wrong:
    The gang plank: That is Fayol's authorised short cut between employees of the same rank.
    The scalar chain: That is the formal line of authority and communication.
    The feedback loop: That is the receiver's response returning to the sender.
settling-course-action-good:
  unit: general
  section: general
  stem: In Herbert Simon's account of decision-making, what is satisficing?
  answer: Settling for a course of action that is good enough
  explanation: With limited time and information, managers stop searching once an option meets their minimum standard.
  wrong:
    Picking the best after weighing every option: That is maximising, which assumes complete rationality.
    Picking the option that pleases the most people: That is seeking agreement, which is not Simon's idea.
    Putting more resources into a failing course: That is escalation of commitment.
jointly-employee-superior:
  unit: general
  section: general
  stem: Under management by objectives, how are an employee's goals set?
  answer: Jointly by the employee and the superior
  explanation: The two agree on measurable goals, and performance is later reviewed against them.
  wrong:
    Solely by top management, as fixed orders: Imposed targets lack the participation on which the method rests.
    Solely by the employee, without any review: Goals must fit those of the organisation, and are reviewed.
    By outside consultants, from industry norms: The goals come from those who must achieve them.
shareholders-principals-managers-agents:
  unit: general
  section: general
  stem: In agency theory as applied to a company, who are the principals and who are the agents?
  answer: Shareholders are principals and managers are agents
  explanation: The owners engage managers to run the company on their behalf, and the interests of the two may differ.
  wrong:
    Managers are principals and shareholders are agents: This is the reverse. Managers act on behalf of the owners.
    Auditors are principals and shareholders are agents: Auditors are appointed to check on managers for the shareholders.
    Customers are principals and suppliers are agents: These parties trade with the company, and neither runs it for the other.
unity-command:
  unit: general
  section: general
  stem: A clerk gets conflicting orders from both the sales manager and the accounts manager. Which of Fayol's principles is broken?
  answer: Unity of command
  explanation: Each employee should take orders from only one superior.
  wrong:
    Unity of direction: That calls for one head and one plan for activities with the same objective.
    Stability of tenure: That warns against needless turnover of staff.
    Equity: That calls for kindness and justice in dealing with staff.
controlling:
  unit: general
  section: general
  stem: A plant manager compares the month's output with the target, finds a shortfall and has a faulty machine repaired. Which function is this?
  answer: Controlling
  explanation: Controlling measures results against standards and corrects the deviations.
  wrong:
    Planning: Planning set the target. Checking and correcting come afterwards.
    Organising: That groups the work and assigns authority.
    Staffing: That finds and develops people for jobs.
autocratic:
  unit: general
  section: general
  stem: A manager takes every decision alone and expects the team to obey without question. Which style of leadership is this?
  answer: Autocratic
  explanation: An autocratic leader keeps all authority and does not consult subordinates.
  wrong:
    Democratic: That leader involves the team in decisions.
    Laissez-faire: That leader leaves the team to decide for itself.
    Consultative: That leader asks for views before deciding.
esteem-needs:
  unit: general
  section: general
  stem: A well-paid employee with a secure job and good friends at work now seeks status and recognition. Which of Maslow's needs is this?
  answer: Esteem needs
  explanation: Status, recognition and respect are esteem needs, which come to the fore once social needs are met.
  wrong:
    Safety needs: The secure job already meets these.
    Social needs: Friendship and belonging are already present.
    Self-actualisation needs: These are about realising one's full potential, not about others' regard.
matrix:
  unit: general
  section: general
  stem: An engineer reports to the head of design and also to the manager of a project, as a standing feature of the company. Which structure is this?
  answer: Matrix
  explanation: A matrix lays project teams across functional departments, so that members have two superiors.
  wrong:
    Line: There each person reports to only one superior.
    Divisional: That groups work into self-contained units by product or region.
    Line and staff: There specialists advise, and each person still has one line superior.
management-exception:
  unit: general
  section: general
  stem: A director asks to be told only of costs that differ from budget by more than 5%. Which technique is this?
  answer: Management by exception
  explanation: Only significant deviations go up to senior managers, which saves their time for what matters.
  wrong:
    Management by objectives: That is the joint setting and review of goals.
    Zero-based budgeting: That makes each expense be justified afresh in every budget.
    Management by walking around: That is keeping in touch through informal visits to the workplace.
programmed:
  unit: general
  section: general
  stem: A storekeeper reorders packing material by a standing rule whenever stock falls to a set level. Which kind of decision is this?
  answer: Programmed
  explanation: A programmed decision is repetitive and is settled by an established rule or procedure.
  wrong:
    Non-programmed: That deals with a new problem for which no rule exists.
    Strategic: That shapes the long-term direction of the whole business.
    Intuitive: That rests on a hunch, not on a rule.
agency-cost:
  unit: general
  section: general
  stem: Shareholders pay for an extra audit to check that managers are not using company funds for themselves. What is this expense an example of?
  answer: An agency cost
  explanation: Agency costs include what principals spend on monitoring agents whose interests may differ from their own.
  wrong:
    A production cost: The audit plays no part in making goods.
    An implicit cost: The audit fee is actually paid, so it is explicit.
    A selling cost: The audit does nothing to promote sales.
semantic:
  unit: general
  section: general
  stem: An expert's instructions are misunderstood because they are full of technical jargon. Which kind of barrier to communication is this?
  answer: Semantic
  explanation: Semantic barriers arise from words and symbols whose meaning the receiver does not share.
  wrong:
    Physical: That comes from noise, distance or faulty equipment.
    Psychological: That comes from emotions, distrust or inattention.
    Organisational: That comes from rules, status or too many levels.
expectancy:
  unit: general
  section: general
  stem: A worker values the bonus on offer and trusts that it will be paid, but believes that no effort can reach the target. In Vroom's theory, which element is low?
  answer: Expectancy
  explanation: Expectancy is the belief that effort will lead to the required performance.
  wrong:
    Valence: That is the value placed on the reward, and the worker does value it.
    Instrumentality: That is the belief that performance will bring the reward, and the worker trusts this.
    Equity: That is fairness compared with others, and belongs to Adams's theory.
sees-them-loyal-owners:
  unit: general
  section: general
  stem: How does stewardship theory differ from agency theory in its view of managers?
  answer: It sees them as loyal to the owners
  explanation: Stewardship theory holds that managers find satisfaction in the organisation's success, so it favours trust over close control.
  wrong:
    It sees them as putting their own interests before the owners': That is the assumption of agency theory.
    It sees them as needing close watch by the owners: Close monitoring is the remedy that agency theory offers.
    It sees them as moved by financial rewards alone: Stewardship theory stresses inner rewards, such as achievement.
sense-achievement-job:
  unit: general
  section: general
  stem: In Herzberg's two-factor theory, which of these is a motivator rather than a hygiene factor?
  answer: A sense of achievement in the job
  explanation: 'Motivators come from the work itself: achievement, recognition, responsibility and growth.'
  wrong:
    Good working conditions: These prevent dissatisfaction, so they are a hygiene factor.
    Security of employment: Job security is a hygiene factor.
    Fair company policies: Policy and administration are hygiene factors.
people-can-direct-themselves:
  unit: general
  section: general
  stem: Which assumption belongs to McGregor's Theory Y rather than Theory X?
  answer: People can direct themselves towards goals that they have accepted
  explanation: Theory Y holds that work is natural, and that committed people use self-control and seek responsibility.
  wrong:
    People dislike work and will avoid it whenever they can: This is the basic assumption of Theory X.
    People must be threatened before they make an effort: Coercion belongs to Theory X.
    People prefer to be led and avoid responsibility: This belongs to Theory X.
effective-but-not-efficient:
  unit: general
  section: general
  stem: A factory meets its output target on time, but at twice the necessary cost. How is its management best described?
  answer: Effective but not efficient
  explanation: Effectiveness is reaching the goal. Efficiency is doing so with the least resources.
  wrong:
    Efficient but not effective: That would be keeping costs low while missing the target.
    Both effective and efficient: The waste of resources rules out efficiency.
    Neither effective nor efficient: The target was met, so it was effective.
procedure:
  unit: general
  section: general
  stem: Which kind of plan lays down the exact sequence of steps for a recurring task?
  answer: A procedure
  explanation: A procedure lists the steps in the order in which they must be done, as in passing a bill for payment.
  wrong:
    A policy: That is a general guide to decisions, which leaves room for judgement.
    A budget: That states expected results in numbers.
    An objective: That is the end to be reached, not the steps to it.
right-give-advice:
  unit: general
  section: general
  stem: How does staff authority differ from line authority?
  answer: It is the right to give advice
  explanation: Staff specialists advise and support. Line managers give orders down the chain of command.
  wrong:
    It is the right to give commands: The right to command is line authority.
    It belongs only to workers, not to managers: Staff here means specialist advisers, many of whom are managers.
    It arises from friendship, not from a post: That describes informal influence. Staff authority is formal.
spreads-authority-across-all:
  unit: general
  section: general
  stem: How does decentralisation differ from delegation?
  answer: It spreads authority across all levels
  explanation: Delegation takes place between one superior and a subordinate. Decentralisation is a policy of extending it to all levels.
  wrong:
    It passes authority from one superior to one subordinate: That describes delegation.
    It gathers authority at the top of the organisation: That describes centralisation.
    It spreads factories over many different places: That is geographical dispersal, which need not move any authority.
arises-itself-social-contact:
  unit: general
  section: general
  stem: Which of these is a feature of an informal organisation, as distinct from a formal one?
  answer: It arises by itself from social contact among employees
  explanation: An informal organisation forms by itself out of friendships and shared interests.
  wrong:
    It is designed deliberately by top management: Deliberate design marks the formal organisation.
    It is shown on the organisation chart: The chart shows only formal positions.
    It works by written rules and procedures: Written rules belong to the formal organisation.
inspecting-materials-before-use:
  unit: general
  section: general
  stem: Which of these is a feedforward control, rather than a concurrent or a feedback control?
  answer: Inspecting materials before use
  explanation: Feedforward control checks inputs, so that problems are prevented before the work begins.
  wrong:
    Watching machine gauges while production runs: That takes place during the work, so it is concurrent control.
    Studying cost variances after the month ends: That takes place after the work, so it is feedback control.
    Reviewing customers' complaints about goods sold: That looks at finished results, so it is feedback control.
identifying-problem:
  unit: general
  section: general
  stem: What is the first step in rational decision-making?
  answer: Identifying the problem
  explanation: Alternatives can be found and judged only after the problem has been defined.
  wrong:
    Listing the alternatives: This follows once the problem is known.
    Weighing the alternatives: This needs both a defined problem and a list of options.
    Obtaining feedback: This is the last step, after the decision has been carried out.
set-standards-measure-compare:
  unit: general
  section: general
  stem: What is the correct order of the steps in controlling?
  answer: Set standards, measure, compare, correct
  explanation: Standards come first. Performance is then measured and compared with them, and deviations are corrected.
  wrong:
    Measure, correct, set standards, compare: Nothing can be corrected before a comparison shows a deviation.
    Set standards, compare, correct, measure: Performance must be measured before it can be compared.
    Compare, set standards, measure, correct: A comparison needs both a standard and a measurement first.
parity-authority-responsibility:
  unit: general
  section: general
  stem: A sales manager is held answerable for a target, but is given no power over the staff or budget needed. Which principle is broken?
  answer: Parity of authority and responsibility
  explanation: A person should be given enough authority to carry out the responsibility assigned.
  wrong:
    Subordination of individual interest: That puts the organisation's interest before personal interest.
    Fair remuneration of all the personnel: That concerns pay, which is not at issue here.
    Division of work by specialisation: That concerns how tasks are split, not the power to do them.
flatter-structure-fewer-levels:
  unit: general
  section: general
  stem: With the number of employees unchanged, what does a wider span of control produce?
  answer: A flatter structure with fewer levels of managers
  explanation: When each manager supervises more people, fewer managers and fewer layers are needed.
  wrong:
    A taller structure with more levels: That results from a narrower span.
    A longer chain of command from the top: Fewer levels make the chain shorter.
    Closer supervision of each employee: Each manager has less time for each person.
conceptual-skill:
  unit: general
  section: general
  stem: According to Robert Katz, which skill grows most in importance as a manager rises to the top level?
  answer: Conceptual skill
  explanation: Top managers must see the organisation as a whole and relate it to its environment.
  wrong:
    Technical skill: This matters most for first-line supervisors.
    Human relations skill: This is needed at every level alike.
    Clerical skill: This is not among Katz's three skills.
social-group-factors-strongly:
  unit: general
  section: general
  stem: What was the main conclusion drawn from the Hawthorne studies?
  answer: Social and group factors strongly affect workers' output
  explanation: The studies found that attention, group norms and relationships mattered, and gave rise to the human relations school.
  wrong:
    Wage incentives alone determine workers' output: The work groups held output to their own norms in spite of incentives.
    Brighter lighting always raises workers' output: Output rose even when the lighting was reduced.
    Each task has one best way of being done: That is Taylor's idea, from scientific management.
coordination:
  unit: general
  section: general
  stem: Which of these is called the essence of management, because it harmonises efforts in every function and at every level?
  answer: Coordination
  explanation: Coordination unites the efforts of people and departments, and runs through planning, organising, staffing, directing and controlling.
  wrong:
    Cooperation: That is willingness to help, which does not by itself bring efforts into step.
    Centralisation: That is keeping authority at the top.
    Supervision: That is overseeing subordinates at work, and is a part of directing.
final-accountability-result-work:
  unit: general
  section: general
  stem: Which of these can a manager not pass on to a subordinate by delegation?
  answer: Final accountability for the result of the work
  explanation: A manager may assign work and grant authority, but still answers to his or her own superior for the outcome.
  wrong:
    Authority to approve routine expenses: Authority is exactly what delegation passes on.
    The task of preparing a report: Assigning tasks is a part of delegation.
    The right to instruct junior staff: This is a form of authority, and can be delegated.
functional-foremanship:
  unit: general
  section: general
  stem: Which of these is not one of Fayol's fourteen principles of management?
  answer: Functional foremanship
  explanation: Functional foremanship is Taylor's technique. It gives a worker eight supervisors, against Fayol's unity of command.
  wrong:
    Esprit de corps: This is Fayol's principle of team spirit.
    Stability of tenure of personnel: This is Fayol's principle against needless turnover of staff.
    Unity of direction: This is Fayol's principle of one head and one plan.
campus-placement:
  unit: general
  section: general
  stem: Which of these is not an internal source of recruitment?
  answer: Campus placement
  explanation: Campus placement brings in people from outside the organisation.
  wrong:
    Promotion: This fills a post with an existing employee from a lower level.
    Transfer between branches: This fills a post with an existing employee at the same level.
    A staff-only job posting: This invites only existing employees to apply.
classroom-case-study:
  unit: general
  section: general
  stem: Which of these is not an on-the-job method of training?
  answer: Classroom case study
  explanation: In a case study, trainees discuss a written account of a business problem away from their actual work, so it is an off-the-job method.
  wrong:
    Job rotation: The trainee moves through real jobs, so it is on the job.
    Coaching by a superior: The superior guides the trainee during actual work.
    Understudy assignment: The trainee learns by assisting the present holder of the post.
promotion-favour:
  unit: general
  section: general
  stem: Which of these is not a feature of Weber's bureaucracy?
  answer: Promotion by favour
  explanation: In Weber's model, people are selected and promoted impersonally, on competence and seniority.
  wrong:
    A clear hierarchy of authority: 'This is a feature: each office is supervised by a higher one.'
    Written rules and records: This is a feature, and makes decisions consistent.
    Division of work by specialisation: 'This is a feature: each office has a defined sphere.'
job-enrichment:
  unit: general
  section: general
  stem: Which of these is not a financial incentive?
  answer: Job enrichment
  explanation: Job enrichment motivates by adding challenge and responsibility to the work, not by paying more.
  wrong:
    Profit sharing: This pays employees a part of the profit.
    Sales commission: This is money linked to the sales made.
    Stock options: These give a monetary gain through the company's shares.
