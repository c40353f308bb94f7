time-booking:
  unit: employees
  section: time
  stem: 'Recording the time that a worker spends on each job is called:'
  answer: Time booking
  explanation: Time booking, on job cards or time sheets, lets wages be charged to jobs and reveals idle time.
  wrong:
    Time keeping: That records arrival and departure, for attendance and pay.
    Time study: That sets the standard time for a task.
    Motion study: That removes needless movements from a task.

job-evaluation:
  unit: employees
  section: time
  stem: 'Assessing the relative worth of different jobs, whoever holds them, is:'
  answer: Job evaluation
  explanation: It ranks jobs by skill, effort and responsibility, to build a fair wage structure.
  wrong:
    Merit rating: That assesses the worker, not the job.
    Job costing: That finds the cost of a customer's order.
    Work measurement: That finds how long a task should take.

normal-idle-time:
  unit: employees
  section: idle-overtime
  stem: Which of these is normal idle time?
  answer: Time spent resetting machines between jobs
  explanation: It is unavoidable in ordinary working, so its cost is part of the cost of production.
  wrong:
    Time lost in a transport strike: A strike is abnormal, and its cost is kept out of production.
    Time lost when a flood shuts the works: A flood is an abnormal event.
    All of these: Strikes and floods are not part of ordinary working.

abnormal-idle-time:
  unit: employees
  section: idle-overtime
  stem: 'Wages for hours lost in a long, unexpected power failure are charged to:'
  answer: Costing profit and loss
  explanation: Abnormal idle time is kept out of product cost and written off.
  wrong:
    Factory overhead: That may take the cost of normal idle time.
    The jobs in hand at the time: Those jobs did not cause the loss.
    Administrative overhead: An abnormal cost is not part of any overhead.

overtime-at-customer-request:
  unit: employees
  section: idle-overtime
  stem: 'Overtime is worked because a customer wants early delivery. The overtime premium is charged to:'
  answer: That customer's job
  explanation: The job that causes the extra payment bears it as a direct cost.
  wrong:
    Factory overhead: That suits overtime caused by general pressure of work.
    Costing profit and loss: That suits overtime caused by an abnormal event.
    Selling overhead: The premium is a cost of making the order, not of winning it.

flux-method:
  unit: employees
  section: turnover
  stem: Which measure of labour turnover counts both those who leave and those who join?
  answer: Flux method
  explanation: The flux rate sets separations and accessions together against the average number of workers.
  wrong:
    Separation method: This counts just those who leave.
    Replacement method: This counts just those hired to fill vacancies.
    None of these: The flux method counts movement in each direction.

preventive-cost-of-turnover:
  unit: employees
  section: turnover
  stem: Which of these is a preventive cost of labour turnover?
  answer: Medical and welfare services
  explanation: Preventive costs are spent to keep workers content so that they stay.
  wrong:
    Training of new recruits: This is a replacement cost, met after workers have left.
    Advertising for workers: Recruitment is a replacement cost.
    Scrap made by beginners: This follows from turnover, so it is a replacement cost.

avoidable-turnover:
  unit: employees
  section: turnover
  stem: Which cause of labour turnover is avoidable?
  answer: Poor working conditions
  explanation: Management can remove causes such as low pay, bad conditions and harsh supervision.
  wrong:
    Retirement on reaching the age limit: Workers retire however well they are treated.
    A family's move to another city: This is a personal cause beyond the employer's control.
    Lasting ill health unrelated to work: Illness unconnected with work is outside the employer's control.

time-rate-suits:
  unit: wages
  section: wage-systems
  stem: 'A time rate suits better than a piece rate where:'
  answer: Quality matters more than speed
  explanation: Pay by the hour gives no reason to rush, so it suits delicate work and work that is hard to measure.
  wrong:
    Output is standard and easy to count: That is where a piece rate works well.
    The aim is the largest possible output: A piece rate rewards output; a time rate does not.
    Close supervision is not possible: Time-rate workers need more supervision, not less.

taylor-plan:
  unit: wages
  section: wage-systems
  stem: Which plan has two piece rates and guarantees no time wage?
  answer: Taylor's differential plan
  explanation: Taylor pays a low piece rate below standard and a high one at or above it.
  wrong:
    Merrick's differential plan: Merrick has three piece rates.
    Gantt's task and bonus plan: Gantt guarantees time wages below standard.
    Emerson's efficiency plan: Emerson guarantees time wages and adds a graded bonus.

emerson-plan:
  unit: wages
  section: wage-systems
  stem: 'Under Emerson''s plan, a bonus begins when efficiency reaches about:'
  answer: 66.67%
  explanation: Time wages are guaranteed. The bonus starts at two-thirds efficiency and rises to 20% at full efficiency.
  wrong:
    50%: This is the share of time saved that the Halsey plan pays.
    83.33%: About here Merrick's plan moves to its middle piece rate.
    100%: By this point the Emerson bonus has already reached 20%.

halsey-rowan-equal:
  unit: wages
  section: premium-plans
  stem: 'The Halsey (50%) and Rowan plans give the same bonus when the time saved is:'
  answer: Half of the time allowed
  explanation: Rowan pays time saved × time taken ÷ time allowed. That equals half of the time saved when time taken is half of time allowed.
  wrong:
    Half of the time taken: The saving is then a third of the time allowed, and Rowan pays more.
    A quarter of the time allowed: Rowan pays more for any saving under a half.
    Two-thirds of the time allowed: Halsey pays more for any saving over a half.

direct-expense-example:
  unit: expenses
  section: direct-expenses
  stem: Which of these is a direct expense?
  answer: Royalty paid on each unit produced
  explanation: It is neither material nor wages, and it can be traced to the product.
  wrong:
    Rent of the factory building: Rent is shared by all products, so it is overhead.
    Wages of machine operators: These are direct wages, a separate element.
    Insurance of the general plant: It serves all output, so it is overhead.

chargeable-expenses:
  unit: expenses
  section: direct-expenses
  stem: 'Direct expenses are also known as:'
  answer: Chargeable expenses
  explanation: They can be charged straight to a job or product, and form part of prime cost.
  wrong:
    Standing charges: These are fixed overheads of a machine or vehicle.
    Supplementary costs: This is an old name for overhead.
    Preliminary expenses: These are the costs of forming a company.

special-equipment-hire:
  unit: expenses
  section: direct-expenses
  stem: 'A crane is hired for one job alone. In that job''s cost, the hire is part of:'
  answer: Prime cost
  explanation: Hire of equipment for a particular job is a direct expense, and all direct costs make up prime cost.
  wrong:
    Factory overhead: That would be right for a crane used on many jobs.
    Material cost: A hired service is not a material.
    Distribution overhead: The crane is used to do the job, not to deliver goods.

lump-sum-direct-expense:
  unit: expenses
  section: direct-expenses
  basis: CAS 10
  stem: 'A lump sum is paid for a design that will be used for a product''s expected run of four years. It is:'
  answer: Spread over the output that benefits
  explanation: A lump-sum direct expense is amortised on the estimated output or benefit from it.
  wrong:
    Charged in full to the opening year's output: That overstates early cost and understates later cost.
    Written off to costing profit and loss: It is a normal cost of the product, not an abnormal loss.
    Shared among all the firm's products: It is traceable to one product.

direct-expense-exclusion:
  unit: expenses
  section: direct-expenses
  basis: CAS 10
  stem: A firm pays a job worker for plating one order. Which related payment is not a direct expense of the order?
  answer: Interest on a loan taken to pay the bill
  explanation: Finance costs are kept out of direct expenses, even when they relate to one.
  wrong:
    The job worker's charge for the plating: This is a service traceable to the order.
    The fee for a special drawing for the plating: A design made for one order is a direct expense.
    Hire of a special jig for the plating: Hire of a tool for one order is a direct expense.
