effective-but-not-efficient:
  unit: introduction
  section: nature
  stem: A factory meets its output target on time, but at twice the necessary cost. How is its management best described?
  answer: Effective but not efficient
  explanation: Effectiveness is reaching the goal. Efficiency is doing so with the least resources.
  wrong:
    Efficient but not effective: That would be keeping costs low while missing the target.
    Both effective and efficient: The waste of resources rules out efficiency.
    Neither effective nor efficient: The target was met, so it was effective.
follett-definition:
  unit: introduction
  section: nature
  stem: Who is credited with calling management "the art of getting things done through people"?
  answer: Mary Parker Follett
  explanation: Her description stresses that managers achieve results through the work of others.
  wrong:
    Frederick Taylor: Taylor stressed knowing exactly what is to be done, in the best and cheapest way.
    Lillian Gilbreth: She is known for motion study and industrial psychology.
    Max Weber: Weber described bureaucracy.
posdcorb:
  unit: introduction
  section: nature
  stem: In Luther Gulick's POSDCORB, which function does the letter R stand for?
  answer: Reporting
  explanation: The list is planning, organising, staffing, directing, co-ordinating, reporting and budgeting.
  wrong:
    Recruiting: Recruitment falls under staffing.
    Reviewing: Review is a part of control, and is not in the list.
    Rewarding: Pay falls under staffing.
inexact-science:
  unit: introduction
  section: nature
  stem: Why is management called an inexact science?
  answer: It deals with human behaviour
  explanation: People do not respond uniformly, so its principles cannot predict results exactly.
  wrong:
    It has no organised body of knowledge: It has a large, systematic body of knowledge.
    It cannot be taught to anyone: It is widely taught and learned.
    It applies to business firms alone: It applies to every kind of organisation.
management-pervasive:
  unit: introduction
  section: nature
  stem: Which of these organisations needs management?
  answer: All of these
  explanation: 'Management is pervasive: any group that works towards a goal must plan, organise and control its efforts.'
  wrong:
    A public hospital: It does, and so do a charity and a factory.
    A charity: It does, and so do a hospital and a factory.
    A private factory: It does, and so do a hospital and a charity.
conceptual-skill:
  unit: introduction
  section: levels
  stem: According to Robert Katz, which skill grows most in importance as a manager rises to the top level?
  answer: Conceptual skill
  explanation: Top managers must see the organisation as a whole and relate it to its environment.
  wrong:
    Technical skill: This matters most for first-line supervisors.
    Human relations skill: This is needed at every level alike.
    Clerical skill: This is not among Katz's three skills.
middle-management:
  unit: introduction
  section: levels
  stem: Who belongs to middle management?
  answer: The head of the purchase department
  explanation: Departmental heads turn top management's policies into plans for supervisors.
  wrong:
    The chief executive officer: The chief executive is in top management.
    A foreman on the shop floor: A foreman is in supervisory management.
    The chairperson of the board: The board is at the top level.
figurehead-role:
  unit: introduction
  section: levels
  stem: A manager cuts the ribbon at the opening of a new branch. Which of Mintzberg's roles is this?
  answer: Figurehead
  explanation: The figurehead performs ceremonial duties as the symbol of the organisation.
  wrong:
    Monitor: That role gathers information.
    Resource allocator: That role decides who gets money, people and time.
    Disturbance handler: That role deals with crises and disputes.
who-known-father-scientific:
  unit: thinkers
  section: taylor
  stem: Who is known as the father of scientific management?
  answer: F. W. Taylor
  explanation: Taylor replaced rule of thumb with the systematic study of work, such as time study and standard methods.
  wrong:
    Henri Fayol: Fayol gave the fourteen principles of administrative management.
    Elton Mayo: Mayo is linked with the human relations school.
    Max Weber: Weber developed the theory of bureaucracy.
mental-revolution:
  unit: thinkers
  section: taylor
  stem: What did Taylor mean by a "mental revolution"?
  answer: A change of attitude in both workers and managers
  explanation: Each side should stop fighting over the surplus, and co-operate to increase it.
  wrong:
    A takeover of the factory by its workers: Taylor sought harmony, not a change of ownership.
    The replacement of manual work by machines: The change that he meant was in outlook.
    The testing of every recruit's intelligence: Scientific selection is a separate principle.
differential-piece-rate:
  unit: thinkers
  section: taylor
  stem: Which of Taylor's techniques pays a higher rate for each unit to workers who reach the standard output?
  answer: Differential piece rate
  explanation: Two rates are set, so that efficient workers earn markedly more than the rest.
  wrong:
    Functional foremanship: That divides supervision among specialists.
    Standardisation of tools: That makes equipment uniform, and does not set pay.
    Fatigue study: That fixes the length and frequency of rest breaks.
motion-study-pioneers:
  unit: thinkers
  section: taylor
  stem: Who are best known for developing motion study?
  answer: Frank and Lillian Gilbreth
  explanation: They analysed work such as bricklaying, so as to remove needless movements.
  wrong:
    Robert Blake and Jane Mouton: They devised the managerial grid.
    Mayo and Roethlisberger: They are known for the Hawthorne studies.
    Koontz and O'Donnell: They wrote on the functions of management.
unity-command:
  unit: thinkers
  section: fayol
  stem: A clerk gets conflicting orders from both the sales manager and the accounts manager. Which of Fayol's principles is broken?
  answer: Unity of command
  explanation: Each employee should take orders from only one superior.
  wrong:
    Unity of direction: That calls for one head and one plan for activities with the same objective.
    Stability of tenure: That warns against needless turnover of staff.
    Equity: That calls for kindness and justice in dealing with staff.
functional-foremanship:
  unit: thinkers
  section: fayol
  stem: Which of these is not one of Fayol's fourteen principles of management?
  answer: Functional foremanship
  explanation: Functional foremanship is Taylor's technique. It gives a worker eight supervisors, against Fayol's unity of command.
  wrong:
    Esprit de corps: This is Fayol's principle of team spirit.
    Stability of tenure of personnel: This is Fayol's principle against needless turnover of staff.
    Unity of direction: This is Fayol's principle of one head and one plan.
administrative-theory:
  unit: thinkers
  section: fayol
  stem: Who set out fourteen principles of management?
  answer: Henri Fayol
  explanation: Fayol drew them from his experience at the head of a French mining company.
  wrong:
    F. W. Taylor: Taylor studied work on the shop floor.
    Peter Drucker: Drucker popularised management by objectives.
    Chester Barnard: Barnard is known for the acceptance theory of authority.
gang-plank:
  unit: thinkers
  section: fayol
  stem: Fayol's "gang plank" is a permitted short cut in which principle?
  answer: Scalar chain
  explanation: It lets two people of the same rank communicate directly, instead of through all their superiors.
  wrong:
    Division of work: That concerns specialisation.
    Stability of tenure: That concerns keeping staff in their posts.
    Remuneration: That concerns fair pay.
esprit-de-corps:
  unit: thinkers
  section: fayol
  stem: What does Fayol's principle of esprit de corps call for?
  answer: Team spirit
  explanation: Managers should build unity and harmony among their staff.
  wrong:
    Fair wages: That is the principle of remuneration.
    Obedience to rules: That is the principle of discipline.
    A place for everything: That is the principle of order.
unity-of-direction:
  unit: thinkers
  section: fayol
  stem: '"One head and one plan for activities with the same objective" states which principle?'
  answer: Unity of direction
  explanation: It makes all the efforts towards one objective pull the same way.
  wrong:
    Unity of command: That says that each person should have one superior.
    Centralisation: That concerns how far authority is kept at the top.
    Authority and responsibility: That says that the two should go together.
social-group-factors-strongly:
  unit: thinkers
  section: schools
  stem: What was the main conclusion drawn from the Hawthorne studies?
  answer: Social and group factors strongly affect workers' output
  explanation: The studies found that attention, group norms and relationships mattered, and gave rise to the human relations school.
  wrong:
    Wage incentives are the main influence on workers' output: The work groups held output to their own norms in spite of incentives.
    Workers' output rises and falls with the level of lighting: Output rose even when the lighting was reduced.
    Each task has one best way of being done: That is Taylor's idea, from scientific management.
promotion-favour:
  unit: thinkers
  section: schools
  stem: Which of these is not a feature of Weber's bureaucracy?
  answer: Promotion by favour
  explanation: In Weber's model, people are selected and promoted impersonally, on competence and seniority.
  wrong:
    A clear hierarchy of authority: 'This is a feature: each office is supervised by a higher one.'
    Written rules and records: This is a feature, and makes decisions consistent.
    Division of work by specialisation: 'This is a feature: each office has a defined sphere.'
human-relations-founder:
  unit: thinkers
  section: schools
  stem: Who is regarded as the founder of the human relations school?
  answer: Elton Mayo
  explanation: His work on the Hawthorne studies drew attention to workers' social needs.
  wrong:
    Max Weber: Weber belongs to the classical school.
    Henry Gantt: Gantt worked in scientific management.
    Luther Gulick: Gulick listed the functions of an administrator.
contingency-approach:
  unit: thinkers
  section: schools
  stem: Which approach holds that the best way to manage depends on the situation?
  answer: Contingency approach
  explanation: It rejects universal rules, and fits the method to the circumstances.
  wrong:
    Scientific management: That seeks the one best way to do each task.
    Bureaucratic approach: That relies on uniform rules for all cases.
    Classical approach: That looks for principles that hold everywhere.
systems-approach:
  unit: thinkers
  section: schools
  stem: Which approach sees an organisation as interrelated parts that exchange inputs and outputs with the environment?
  answer: Systems approach
  explanation: It stresses that a change in one part affects the others, and that the whole is open to its surroundings.
  wrong:
    Human relations approach: That centres on workers' social needs.
    Scientific management: That centres on the efficiency of single tasks.
    None of these: This is the view of the systems approach.
shareholders-principals-managers-agents:
  unit: agency
  section: agency
  stem: In agency theory as applied to a company, who are the principals and who are the agents?
  answer: Shareholders are principals and managers are agents
  explanation: The owners engage managers to run the company on their behalf, and the interests of the two may differ.
  wrong:
    Managers are principals and shareholders are agents: This is the reverse. Managers act on behalf of the owners.
    Auditors are principals and shareholders are agents: Auditors are appointed to check on managers for the shareholders.
    Customers are principals and suppliers are agents: These parties trade with the company, and neither runs it for the other.
agency-cost:
  unit: agency
  section: agency
  stem: Shareholders pay for an extra audit to check that managers are not using company funds for themselves. What is this expense an example of?
  answer: An agency cost
  explanation: Agency costs include what principals spend on monitoring agents whose interests may differ from their own.
  wrong:
    A production cost: The audit plays no part in making goods.
    An implicit cost: The audit fee is actually paid, so it is explicit.
    A selling cost: The audit does nothing to promote sales.
agency-problem-source:
  unit: agency
  section: agency
  stem: From what does the agency problem in a company arise?
  answer: The separation of ownership from control
  explanation: Those who run the company are not those who own it, and their interests may differ.
  wrong:
    The rivalry between it and other firms: Competition lies outside the relation of owner and manager.
    The limited life of its fixed assets: That gives rise to depreciation.
    The use of advertising agencies: The term refers to managers as agents of the owners.
information-asymmetry:
  unit: agency
  section: agency
  stem: Managers know much more about a company's affairs than its shareholders do. What is this called?
  answer: Information asymmetry
  explanation: One party has knowledge that the other lacks, which makes the agent hard to monitor.
  wrong:
    Information overload: That is having more information than one can use.
    Bounded rationality: That is the limit on anyone's ability to decide perfectly.
    Management by exception: That is reporting significant deviations alone.
aligning-agents:
  unit: agency
  section: agency
  stem: Which measure would agency theory recommend to bring managers' interests closer to the owners'?
  answer: Paying managers partly in shares
  explanation: Managers then gain and lose along with the shareholders.
  wrong:
    Paying managers a wholly fixed salary: Their pay would not depend on the owners' returns.
    Doing away with the outside audit: That weakens the monitoring of managers.
    Letting managers set their own pay: That gives more room for self-interest.
sees-them-loyal-owners:
  unit: agency
  section: stewardship
  stem: How does stewardship theory differ from agency theory in its view of managers?
  answer: It sees them as loyal to the owners
  explanation: Stewardship theory holds that managers find satisfaction in the organisation's success, so it favours trust over close control.
  wrong:
    It sees them as putting their own interests before the owners': That is the assumption of agency theory.
    It sees them as needing close watch by the owners: Close monitoring is the remedy that agency theory offers.
    It sees them as moved by financial rewards alone: Stewardship theory stresses inner rewards, such as achievement.
stewardship-governance:
  unit: agency
  section: stewardship
  stem: Which style of governance does stewardship theory favour?
  answer: Trusting and empowering managers
  explanation: Managers who identify with the organisation do best when given freedom to act.
  wrong:
    Checking each decision of managers: Close monitoring is the remedy of agency theory.
    Replacing managers at short intervals: That would destroy the loyalty on which the theory relies.
    Having shareholders run daily affairs: The theory leaves management to the managers.
