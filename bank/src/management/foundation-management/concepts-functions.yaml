planning-premises:
  unit: planning
  section: planning
  stem: What are the assumptions about future conditions on which a plan is built called?
  answer: Planning premises
  explanation: Premises, such as forecasts of demand and prices, describe the setting in which the plan is expected to work.
  wrong:
    Planning objectives: Those are the results that the plan aims at.
    Derivative plans: Those are supporting plans drawn from the main one.
    Control standards: Those are the yardsticks against which results are measured.
jointly-employee-superior:
  unit: planning
  section: planning
  stem: Under management by objectives, how are an employee's goals set?
  answer: Jointly by the employee and the superior
  explanation: The two agree on measurable goals, and performance is later reviewed against them.
  wrong:
    By top management, in the form of fixed orders: Imposed targets lack the participation on which the method rests.
    By the employee, as a matter of private choice: Goals must fit those of the organisation, and are reviewed.
    By outside consultants, from industry norms: The goals come from those who must achieve them.
primacy-of-planning:
  unit: planning
  section: planning
  stem: Which function of management comes before, and lays the basis for, all the others?
  answer: Planning
  explanation: Organising, staffing, directing and controlling all serve the goals that planning sets.
  wrong:
    Organising: A structure is designed to carry out a plan.
    Directing: People are directed towards goals that are already set.
    Controlling: Control needs the standards that a plan supplies.
planning-first-step:
  unit: planning
  section: planning
  stem: Which of these steps in planning comes earliest?
  answer: Setting the objectives
  explanation: Alternatives can be sought and judged once it is known what is to be achieved.
  wrong:
    Evaluating the alternatives: They are judged against objectives that are already set.
    Framing derivative plans: Supporting plans follow the choice of the main plan.
    Selecting a course of action: The choice follows the evaluation of alternatives.
mbo-author:
  unit: planning
  section: planning
  stem: Who popularised management by objectives?
  answer: Peter Drucker
  explanation: He set out the idea in "The Practice of Management" in 1954.
  wrong:
    Henri Fayol: Fayol gave the fourteen principles.
    Herbert Simon: Simon studied decision-making.
    Abraham Maslow: Maslow gave the hierarchy of needs.
planning-limitation:
  unit: planning
  section: planning
  stem: Which of these is a limitation of planning?
  answer: It can make an organisation rigid
  explanation: Managers may keep to a plan after conditions have changed.
  wrong:
    It leaves staff without direction: Planning gives direction, by stating goals.
    All of these: Planning gives direction, and reduces overlap.
    It increases the overlap of activities: Planning reduces overlap and waste.
strategic-plan:
  unit: planning
  section: planning
  stem: What is a long-term plan for the whole organisation, made by top management, called?
  answer: A strategic plan
  explanation: It sets the organisation's overall direction for years ahead.
  wrong:
    A tactical plan: That is a department's medium-term plan.
    An operational plan: That covers day-to-day work.
    A derivative plan: That is a supporting plan drawn from the main one.
procedure:
  unit: planning
  section: plan-types
  stem: Which kind of plan lays down the exact sequence of steps for a recurring task?
  answer: A procedure
  explanation: A procedure lists the steps in the order in which they must be done, as in passing a bill for payment.
  wrong:
    A policy: That is a general guide to decisions, which leaves room for judgement.
    A budget: That states expected results in numbers.
    An objective: That is the end to be reached, not the steps to it.
rule:
  unit: planning
  section: plan-types
  stem: '"No smoking in the factory" is which type of plan?'
  answer: A rule
  explanation: It requires specific conduct, and leaves no room for discretion.
  wrong:
    A policy: That guides decisions, and leaves room for judgement.
    A procedure: That lays down a sequence of steps.
    A strategy: That is a broad plan for reaching long-term goals.
policy:
  unit: planning
  section: plan-types
  stem: '"We prefer to fill senior posts from within" guides managers but leaves them some judgement. Which type of plan is it?'
  answer: A policy
  explanation: A policy sets the bounds within which decisions are made.
  wrong:
    A rule: That would allow no discretion.
    A budget: That states expected results in numbers.
    A programme: That sets out the steps and resources for one undertaking.
single-use-plan:
  unit: planning
  section: plan-types
  stem: Which of these is a single-use plan?
  answer: This year's advertising budget
  explanation: A budget is drawn up for one period, and lapses when that ends.
  wrong:
    The policy on customer credit: A policy is a standing plan.
    The procedure for taking leave: A procedure is used again and again.
    All of these: Policies and procedures are standing plans.
span-control:
  unit: organising
  section: organising
  stem: What is the number of subordinates who report directly to one manager called?
  answer: Span of control
  explanation: The span of control is how many people a manager supervises directly. It decides how many levels an organisation needs.
  wrong:
    Scalar chain: That is the line of authority from the top to the lowest rank.
    Unity of command: That is the rule that each person has only one superior.
    Division of work: That is splitting work into specialised tasks.
flatter-structure-fewer-levels:
  unit: organising
  section: organising
  stem: With the number of employees unchanged, what does a wider span of control produce?
  answer: A flatter structure with fewer levels of managers
  explanation: When each manager supervises more people, fewer managers and fewer layers are needed.
  wrong:
    A taller structure with more levels: That results from a narrower span.
    A longer chain of command from the top: Fewer levels make the chain shorter.
    Closer supervision of each employee: Each manager has less time for each person.
arises-itself-social-contact:
  unit: organising
  section: organising
  stem: Which of these is a feature of an informal organisation, as distinct from a formal one?
  answer: It arises by itself from social contact among employees
  explanation: An informal organisation forms by itself out of friendships and shared interests.
  wrong:
    It is designed deliberately by top management: Deliberate design marks the formal organisation.
    It is shown on the organisation chart: The chart shows only formal positions.
    It works by written rules and procedures: Written rules belong to the formal organisation.
organising-function:
  unit: organising
  section: organising
  stem: Which function of management groups activities into departments and sets up reporting relationships?
  answer: Organising
  explanation: Organising builds the structure of tasks and authority through which plans are carried out.
  wrong:
    Staffing: That fills the positions once they have been created.
    Directing: That guides and motivates people in their work.
    Controlling: That compares results with standards.
departmentation-territory:
  unit: organising
  section: organising
  stem: A company has northern, southern, eastern and western divisions. What is its basis of departmentation?
  answer: Territory
  explanation: Activities are grouped by the geographical area served.
  wrong:
    Function: That would give departments such as production and finance.
    Product: That would give a division for each line of goods.
    Process: That would give departments such as spinning and weaving.
wide-span-condition:
  unit: organising
  section: organising
  stem: Which condition allows a manager a wider span of control?
  answer: The work is routine
  explanation: Standard work needs little guidance, so one manager can oversee more people.
  wrong:
    The staff are untrained: New staff need more of the manager's time.
    The tasks change daily: Changing work calls for frequent guidance.
    The plans are unclear: Unclear plans bring more questions to the manager.
matrix:
  unit: organising
  section: structures
  stem: An engineer reports to the head of design and also to the manager of a project, as a standing feature of the company. Which structure is this?
  answer: Matrix
  explanation: A matrix lays project teams across functional departments, so that members have two superiors.
  wrong:
    Line: There each person reports to only one superior.
    Divisional: That groups work into self-contained units by product or region.
    Line and staff: There specialists advise, and each person still has one line superior.
right-give-advice:
  unit: organising
  section: structures
  stem: How does staff authority differ from line authority?
  answer: It is the right to give advice
  explanation: Staff specialists advise and support. Line managers give orders down the chain of command.
  wrong:
    It is the right to give commands: The right to command is line authority.
    It belongs only to workers, not to managers: Staff here means specialist advisers, many of whom are managers.
    It arises from friendship, not from a post: That describes informal influence. Staff authority is formal.
line-organisation:
  unit: organising
  section: structures
  stem: Which is the oldest and simplest form of organisation structure?
  answer: Line
  explanation: Authority runs in one straight chain from the top to the bottom, with no specialist advisers.
  wrong:
    Matrix: That is a modern form, with two lines of authority.
    Line and staff: That adds specialist advisers to the simple chain.
    Divisional: That arose with large firms that had many products.
divisional-structure:
  unit: organising
  section: structures
  stem: A company wants a separate head to answer for the profit of each of its soap, food and paper businesses. Which structure suits it?
  answer: Divisional
  explanation: Each product gets a self-contained unit, whose results can be measured.
  wrong:
    Functional: Departments such as production serve all the products, so none answers for a product's profit.
    Informal: That arises from friendships, and fixes no responsibility.
    Committee-based: That spreads responsibility over a group.
spreads-authority-across-all:
  unit: organising
  section: delegation
  stem: How does decentralisation differ from delegation?
  answer: It spreads authority across all levels
  explanation: Delegation takes place between one superior and a subordinate. Decentralisation is a policy of extending it to all levels.
  wrong:
    It passes authority from one superior to one subordinate: That describes delegation.
    It gathers authority at the top of the organisation: That describes centralisation.
    It spreads factories over many different places: That is geographical dispersal, which need not move any authority.
parity-authority-responsibility:
  unit: organising
  section: delegation
  stem: A sales manager is held answerable for a target, but is given no power over the staff or budget needed. Which principle is broken?
  answer: Parity of authority and responsibility
  explanation: A person should be given enough authority to carry out the responsibility assigned.
  wrong:
    Subordination of individual interest: That puts the organisation's interest before personal interest.
    Fair remuneration of all the personnel: That concerns pay, which is not at issue here.
    Division of work by specialisation: That concerns how tasks are split, not the power to do them.
final-accountability-result-work:
  unit: organising
  section: delegation
  stem: Which of these can a manager not pass on to a subordinate by delegation?
  answer: Final accountability for the result of the work
  explanation: A manager may assign work and grant authority, but still answers to his or her own superior for the outcome.
  wrong:
    Authority to approve routine expenses: Authority is exactly what delegation passes on.
    The task of preparing a report: Assigning tasks is a part of delegation.
    The right to instruct junior staff: This is a form of authority, and can be delegated.
authority-meaning:
  unit: organising
  section: delegation
  stem: What is the formal right of a manager to give orders called?
  answer: Authority
  explanation: It attaches to the position, and lets its holder decide and command.
  wrong:
    Responsibility: That is the duty to perform an assigned task.
    Accountability: That is the obligation to answer for results.
    Charisma: That is personal appeal, which needs no position.
direction-of-flow:
  unit: organising
  section: delegation
  stem: In which directions do authority and accountability flow?
  answer: Authority downward, accountability upward
  explanation: A superior grants authority, and the subordinate answers to the superior for its use.
  wrong:
    Authority upward, accountability downward: Subordinates do not grant formal authority to their superiors.
    Both of them downward: A subordinate answers to the level above.
    Both of them sideways, between equals: Equals neither command nor answer to each other.
delegation-elements:
  unit: organising
  section: delegation
  stem: Which of these is an element of delegation?
  answer: All of these
  explanation: A manager assigns a duty, grants the authority for it and holds the subordinate to account.
  wrong:
    Assigning a duty: This is one element, with authority and accountability.
    Granting authority: This is one element, with the duty and accountability.
    Creating accountability: This is one element, with the duty and authority.
acceptance-theory:
  unit: organising
  section: delegation
  stem: Whose theory says that authority is real when subordinates accept it?
  answer: Chester Barnard
  explanation: Barnard held that an order has authority if the person who receives it consents to it.
  wrong:
    Henri Fayol: Fayol saw authority as the right to give orders, coming from above.
    F. W. Taylor: Taylor divided authority among specialist foremen.
    Luther Gulick: Gulick listed the functions of an administrator.
decentralisation-benefit:
  unit: organising
  section: delegation
  stem: Which of these is an advantage of decentralisation?
  answer: Quicker decisions on the spot
  explanation: Managers near the problem can act without referring it upward.
  wrong:
    Uniform decisions in all units: Uniformity is an advantage of centralisation.
    Tighter control from the top: Decentralisation loosens direct control.
    Less need for able managers: It needs more capable managers at the lower levels.
delegation-barriers:
  unit: organising
  section: delegation
  stem: Whose fears can stand in the way of delegation?
  answer: Both the superior's and the subordinate's
  explanation: A superior may fear losing control, and a subordinate may fear being blamed for mistakes.
  wrong:
    The superior's, but not the subordinate's: Subordinates may also avoid authority, for fear of criticism.
    The subordinate's, but not the superior's: Superiors may also hold on to work, for fear of losing control.
    Neither the superior's nor the subordinate's: Such fears are among the commonest barriers to delegation.
staffing:
  unit: staffing
  section: staffing
  stem: Which function of management covers recruiting, selecting, training and appraising people?
  answer: Staffing
  explanation: Staffing fills the positions in the organisation with suitable people and keeps them filled.
  wrong:
    Organising: That creates the positions and the relations between them.
    Directing: That guides and motivates people who are already in their jobs.
    Planning: That sets goals and decides how to reach them.
campus-placement:
  unit: staffing
  section: staffing
  stem: Which of these is not an internal source of recruitment?
  answer: Campus placement
  explanation: Campus placement brings in people from outside the organisation.
  wrong:
    Promotion: This fills a post with an existing employee from a lower level.
    Transfer between branches: This fills a post with an existing employee at the same level.
    A staff-only job posting: This invites only existing employees to apply.
manpower-planning:
  unit: staffing
  section: staffing
  stem: With which step does staffing begin?
  answer: Estimating the people needed
  explanation: Manpower planning shows how many people, and of what kinds, must be found.
  wrong:
    Advertising the vacancies: Vacancies are known after needs have been estimated.
    Interviewing the candidates: That is part of selection, which follows recruitment.
    Training the new employees: Training follows selection and placement.
job-specification:
  unit: staffing
  section: staffing
  stem: Which document states the qualifications and skills that the holder of a job needs?
  answer: Job specification
  explanation: It describes the person required for the job.
  wrong:
    Job description: That lists the duties and conditions of the job itself.
    Organisation chart: That shows positions and reporting lines.
    Appraisal report: That records how well an employee has performed.
selection-negative:
  unit: staffing
  section: staffing
  stem: Why is selection called a negative process?
  answer: It rejects unsuitable applicants
  explanation: Recruitment builds up a pool of candidates, and selection narrows it down.
  wrong:
    It discourages people from applying: Selection begins after people have applied.
    It lowers the morale of existing staff: The term refers to elimination, not to morale.
    It dismisses surplus workers: That is retrenchment.
aptitude-test:
  unit: staffing
  section: staffing
  stem: Which selection test measures a candidate's potential to learn a new skill?
  answer: Aptitude test
  explanation: It looks at the capacity to learn, not at what is already known.
  wrong:
    Trade test: That measures the skill that a candidate already has.
    Interest test: That finds what kinds of work a candidate likes.
    Personality test: That probes emotions, values and temperament.
induction:
  unit: staffing
  section: staffing
  stem: What is introducing a new employee to the organisation, its people and its rules called?
  answer: Induction
  explanation: Induction, or orientation, helps the newcomer to settle in quickly.
  wrong:
    Recruitment: That is attracting people to apply.
    Promotion: That is moving an employee to a higher post.
    Deputation: That is sending an employee to serve elsewhere for a time.
external-recruitment-merit:
  unit: staffing
  section: staffing
  stem: Which of these is an advantage of recruiting from outside the organisation?
  answer: It brings in fresh talent
  explanation: Outsiders widen the choice, and bring new skills and ideas.
  wrong:
    It costs less than promotion: Advertising and screening make it the dearer source.
    It needs no induction: Newcomers must be introduced to the organisation.
    All of these: Outside recruitment costs more, and newcomers need induction.
classroom-case-study:
  unit: staffing
  section: training
  stem: Which of these is not an on-the-job method of training?
  answer: Classroom case study
  explanation: In a case study, trainees discuss a written account of a business problem away from their actual work, so it is an off-the-job method.
  wrong:
    Job rotation: The trainee moves through real jobs, so it is on the job.
    Coaching by a superior: The superior guides the trainee during actual work.
    Understudy assignment: The trainee learns by assisting the present holder of the post.
vestibule-training:
  unit: staffing
  section: training
  stem: New operators practise on machines like the factory's, set up in a separate room. Which method of training is this?
  answer: Vestibule training
  explanation: Real working conditions are copied away from the shop floor, so mistakes do not disturb production.
  wrong:
    Job rotation: That moves the trainee through actual jobs.
    Sensitivity training: That builds awareness of one's effect on other people.
    Understudy: That has the trainee assist the present holder of a post.
apprenticeship:
  unit: staffing
  section: training
  stem: By which method does a future electrician usually learn, working for a long period under a skilled worker?
  answer: Apprenticeship
  explanation: Skilled trades are learned by long practice under a master.
  wrong:
    Role play: That acts out situations, to build skill with people.
    Refresher training: That updates people who are already trained.
    Case study: That analyses a written business problem.
job-rotation:
  unit: staffing
  section: training
  stem: A trainee spends three months each in purchasing, sales and accounts. Which method of training is this?
  answer: Job rotation
  explanation: Moving through several jobs gives a broad view of the business.
  wrong:
    Job enrichment: That adds responsibility to one job.
    Vestibule training: That takes place on practice equipment, away from real work.
    Programmed instruction: That is self-study in small, graded steps.
development-versus-training:
  unit: staffing
  section: training
  stem: How does development differ from training?
  answer: It prepares people for wider future roles
  explanation: Training teaches the skills of the present job, while development aims at long-term growth.
  wrong:
    It teaches the skills of one present job: That describes training.
    It is meant mainly for manual workers: It is most often aimed at managers.
    It is finished in a much shorter time: Development is a long, continuing process.
all-round-appraisal:
  unit: staffing
  section: training
  stem: In 360-degree appraisal, who gives a view of an employee's performance?
  answer: All of these
  explanation: Feedback is gathered from everyone around the employee.
  wrong:
    Superiors: They do, but so do peers and subordinates.
    Peers: They do, but so do superiors and subordinates.
    Subordinates: They do, but so do superiors and peers.
grapevine:
  unit: control
  section: communication
  stem: What is the informal network through which news and rumours spread in an organisation called?
  answer: The grapevine
  explanation: The grapevine grows out of social contact and ignores the official lines of authority.
  wrong:
    The gang plank: That is Fayol's authorised short cut between employees of the same rank.
    The scalar chain: That is the formal line of authority and communication.
    The feedback loop: That is the receiver's response returning to the sender.
semantic:
  unit: control
  section: communication
  stem: An expert's instructions are misunderstood because they are full of technical jargon. Which kind of barrier to communication is this?
  answer: Semantic
  explanation: Semantic barriers arise from words and symbols whose meaning the receiver does not share.
  wrong:
    Physical: That comes from noise, distance or faulty equipment.
    Psychological: That comes from emotions, distrust or inattention.
    Organisational: That comes from rules, status or too many levels.
horizontal-communication:
  unit: control
  section: communication
  stem: The production manager discusses delivery dates with the sales manager, who is of equal rank. Which flow of communication is this?
  answer: Horizontal
  explanation: It passes between people at the same level, and helps to co-ordinate departments.
  wrong:
    Upward: That goes from a subordinate to a superior.
    Downward: That goes from a superior to a subordinate.
    Diagonal: That links people at different levels in different departments.
decoding:
  unit: control
  section: communication
  stem: In the process of communication, what is the receiver's interpreting of the message called?
  answer: Decoding
  explanation: The receiver turns the words or symbols back into meaning.
  wrong:
    Encoding: That is the sender's putting an idea into words or symbols.
    Feedback: That is the receiver's response to the sender.
    Transmission: That is the carrying of the message through a channel.
coordination:
  unit: control
  section: coordination
  stem: Which of these is called the essence of management, because it harmonises efforts in every function and at every level?
  answer: Coordination
  explanation: Coordination unites the efforts of people and departments, and runs through planning, organising, staffing, directing and controlling.
  wrong:
    Cooperation: That is willingness to help, which does not by itself bring efforts into step.
    Centralisation: That is keeping authority at the top.
    Supervision: That is overseeing subordinates at work, and is a part of directing.
coordination-versus-cooperation:
  unit: control
  section: coordination
  stem: How does co-ordination differ from co-operation?
  answer: It is a deliberate arrangement of efforts
  explanation: Willing people can still work at cross purposes, unless their efforts are timed and fitted together.
  wrong:
    It is a voluntary willingness to help: That describes co-operation.
    It arises by itself from friendly relations: Co-ordination has to be planned by managers.
    It is the concern of top managers alone: Managers at every level must co-ordinate.
collaboration:
  unit: control
  section: coordination
  stem: Designers and engineers pool their knowledge and work jointly to create one product. What is this best called?
  answer: Collaboration
  explanation: They share ideas and effort, and own the result together.
  wrong:
    Delegation: That is a superior's passing work and authority to a subordinate.
    Centralisation: That is keeping decisions at the top.
    Arbitration: That is the settling of a dispute by an outsider.
controlling:
  unit: control
  section: controlling
  stem: A plant manager compares the month's output with the target, finds a shortfall and has a faulty machine repaired. Which function is this?
  answer: Controlling
  explanation: Controlling measures results against standards and corrects the deviations.
  wrong:
    Planning: Planning set the target. Checking and correcting come afterwards.
    Organising: That groups the work and assigns authority.
    Staffing: That finds and develops people for jobs.
management-exception:
  unit: control
  section: controlling
  stem: A director asks to be told only of costs that differ from budget by more than 5%. Which technique is this?
  answer: Management by exception
  explanation: Only significant deviations go up to senior managers, which saves their time for what matters.
  wrong:
    Management by objectives: That is the joint setting and review of goals.
    Zero-based budgeting: That makes each expense be justified afresh in every budget.
    Management by walking around: That is keeping in touch through informal visits to the workplace.
inspecting-materials-before-use:
  unit: control
  section: controlling
  stem: Which of these is a feedforward control, rather than a concurrent or a feedback control?
  answer: Inspecting materials before use
  explanation: Feedforward control checks inputs, so that problems are prevented before the work begins.
  wrong:
    Watching machine gauges while production runs: That takes place during the work, so it is concurrent control.
    Studying cost variances after the month ends: That takes place after the work, so it is feedback control.
    Reviewing customers' complaints about goods sold: That looks at finished results, so it is feedback control.
set-standards-measure-compare:
  unit: control
  section: controlling
  stem: What is the correct order of the steps in controlling?
  answer: Set standards, measure, compare, correct
  explanation: Standards come first. Performance is then measured and compared with them, and deviations are corrected.
  wrong:
    Measure, correct, set standards, compare: Nothing can be corrected before a comparison shows a deviation.
    Set standards, compare, correct, measure: Performance must be measured before it can be compared.
    Compare, set standards, measure, correct: A comparison needs both a standard and a measurement first.
control-needs-plans:
  unit: control
  section: controlling
  stem: Which function supplies the standards against which control measures performance?
  answer: Planning
  explanation: Plans set the targets, and control checks that they are met, so the two are inseparable.
  wrong:
    Staffing: That supplies people, not standards.
    Directing: That guides people while they work.
    Organising: That supplies the structure of tasks and authority.
budgetary-control:
  unit: control
  section: controlling
  stem: Which technique of control compares each department's actual income and spending with figures planned in advance?
  answer: Budgetary control
  explanation: Budgets serve as the standards, and variances from them prompt action.
  wrong:
    Break-even analysis: That finds the sales at which there is no profit or loss.
    Personal observation: That is watching work at first hand.
    Network analysis: That schedules the activities of a project.
critical-point-control:
  unit: control
  section: controlling
  stem: What is concentrating control on the few areas that decide an organisation's success called?
  answer: Critical point control
  explanation: Checking everything is too costly, so standards are set and watched in the key result areas.
  wrong:
    Concurrent control: That is control while an activity is going on.
    Span of control: That is the number of a manager's direct subordinates.
    Feedback control: That is control after the results are known.
