effort-follows-risk:
  unit: planning
  section: planning-factors
  stem: In a smelter, power is 45% of cost and is poorly metered. Wages are 6% and packing 1%, both well controlled. Where should the cost audit plan put most effort?
  answer: On power
  explanation: Effort follows materiality and risk, and power is high on both.
  wrong:
    On wages: They are small and well controlled.
    On packing: It is too small to be a likely source of material error.
    Equally on each: Equal effort would under-audit the risky area.

first-year-audit:
  unit: planning
  section: first-audit
  stem: A firm is planning its first cost audit of a company that was audited by others before. Which step is needed now, but not in a recurring audit?
  answer: Contacting the previous cost auditor
  explanation: A new auditor communicates with the predecessor, and must build up knowledge of the client from the start.
  wrong:
    Setting a level of materiality: That is done in every audit.
    Confirming the firm's own independence: That is confirmed every year.
    Agreeing a timetable with management: Each year's audit needs one.

planning-factors:
  unit: planning
  section: planning-factors
  stem: Which of these has the least bearing on the plan for a cost audit?
  answer: The number of shareholders
  explanation: How widely the shares are held does not affect the cost records or the work needed on them.
  wrong:
    The number of plants and products: It decides the scope and the staff needed.
    The state of internal control: It decides how much detailed testing is needed.
    Last year's qualifications: They point to areas of risk.

weak-controls-plan:
  unit: planning
  section: planning-factors
  stem: While planning, a cost auditor finds that stores are often issued without requisitions. How should the plan respond?
  answer: With more substantive tests of usage
  explanation: Where a control cannot be relied on, more direct evidence of the figures is needed.
  wrong:
    With more reliance on the stores controls: Those controls have just been found weak.
    With a higher materiality level for materials: That would reduce the testing where risk is greatest.
    With a decision to give an adverse opinion: No misstatement has yet been found.

revising-programme:
  unit: programme
  section: programme
  stem: Midway through a cost audit, the team learns that a new product line began in January. The programme does not mention it. What should be done?
  answer: Revise the programme, and record the reason
  explanation: A programme is updated whenever new facts change the scope or the risks.
  wrong:
    Keep to it, and cover the line next year: This year's cost statements include the new line.
    Qualify the report for a limit on scope: Nothing prevents the team from auditing the line.
    Ask management to rewrite the programme: The programme is the auditor's own responsibility.

programme-drawback:
  unit: programme
  section: programme
  stem: What is the chief danger of using one fixed cost audit programme year after year?
  answer: The work becomes mechanical
  explanation: Staff tick off the listed steps and miss new risks, while the client learns what will be checked.
  wrong:
    Responsibility cannot be traced: Signing off each step makes it easy to trace.
    Progress cannot be measured: A programme makes progress easy to see.
    Juniors are left unguided: Guidance for juniors is one of its strengths.

handover:
  unit: programme
  section: programme
  stem: An assistant leaves halfway through a cost audit. Which record best shows her successor which steps are done and which remain?
  answer: The signed-off audit programme
  explanation: Each step is initialled and dated as it is completed.
  wrong:
    The letter of engagement: That gives the terms of the audit, not its progress.
    The permanent audit file: That holds background of lasting use.
    The company's cost accounting manual: That describes the client's system.

material-consumption-check:
  unit: areas
  section: materials-labour
  stem: A cost auditor wants to know whether a paper mill's recorded use of pulp is reasonable. Which step serves best?
  answer: Comparing its input-output ratio with norms and past years
  explanation: Consumption should move with output, so a change in the ratio points to waste or error.
  wrong:
    Agreeing the suppliers' invoices with the purchase orders: That tests purchases, not what was used.
    Confirming the balances owed to the pulp suppliers: That tests payables.
    Checking the additions in the purchase register: Arithmetic says nothing about whether usage is reasonable.

idle-time-check:
  unit: areas
  section: materials-labour
  stem: A programme aims to uncover idle time that has not been reported. Which two records should be reconciled?
  answer: Attendance records and job time bookings
  explanation: Hours paid for but not booked to any job are idle time.
  wrong:
    The payroll and the bank statement: That shows that wages were paid, not how time was used.
    Wage rates and the union agreement: That tests rates, not hours.
    The payroll and provident fund returns: That tests statutory deductions.

overhead-basis-check:
  unit: areas
  section: overheads
  stem: A company spreads its machine shop's power and depreciation over products by their sales value. What should the cost auditor question?
  answer: Whether the basis reflects the use of the machines
  explanation: Overheads are assigned by cause or benefit. Machine hours would show that, while selling prices do not.
  wrong:
    Whether the selling prices were properly approved: Approved prices would still be the wrong basis.
    Whether these costs should be selling overheads: They are costs of production.
    Whether the products should bear equal amounts: Equal shares would ignore usage too.

work-in-progress-check:
  unit: areas
  section: overheads
  stem: What should a cost audit programme check about closing work-in-progress?
  answer: All of these
  explanation: Its value depends on the quantity, the stage reached and the costs attached.
  wrong:
    The physical quantity: This is checked, but it does not give a value by itself.
    The stage of completion: This is checked, with the quantity and the method.
    A consistent valuation: This is checked, as are the quantity and the stage.
