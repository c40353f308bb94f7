permanent-file-item:
  unit: files
  section: files
  stem: A cost audit senior is sorting papers between the permanent and current files. Which goes in the permanent file?
  answer: The plant's process flow chart
  explanation: It stays useful from one year's audit to the next.
  wrong:
    This year's reconciliation of profits: It concerns one year, so it is a current paper.
    The sample of March's stores issues tested: Test results belong to that year's file.
    This year's representation letter: A fresh one is obtained for each audit.

oral-explanation:
  unit: files
  section: recording
  stem: A reviewer finds no record of any test of power costs. The assistant says that he did it, and can describe it. What is the position?
  answer: His account does not replace a record of the work
  explanation: Oral explanation may clarify what is documented, but cannot by itself support the audit's conclusions.
  wrong:
    His account is enough if the partner believes him: Trust does not supply the missing evidence.
    A copy of the power ledger will fill the gap: The client's ledger does not show what was tested.
    No record is needed if no error was found: Work is documented whatever its result.

working-paper-contents:
  unit: files
  section: recording
  stem: Which of these need not be kept in a cost audit file?
  answer: Superseded drafts of schedules
  explanation: Drafts, duplicates and notes of early thinking add nothing to the final record.
  wrong:
    Details of the items tested: They let the test be traced and repeated.
    The reviewer's name and the date: The file must show who reviewed the work, and when.
    None of these: Not every paper made during the audit has to be kept.

best-power-evidence:
  unit: evidence
  section: evidence
  stem: A cost auditor is verifying the units of electricity that a plant bought. Which evidence is the most reliable?
  answer: The supplier's original bills
  explanation: Documents from an independent source are more reliable than those made within the entity.
  wrong:
    The plant's own monthly summary: It is internal, and drawn from other records.
    The chief engineer's explanation: Oral, internal evidence is the weakest kind.
    The approved power budget: A budget shows what was expected, not what happened.

completeness-direction:
  unit: evidence
  section: evidence
  stem: A cost auditor fears that some issues of material were not recorded in the cost ledger. Which test addresses this?
  answer: Tracing stores issue notes forward to the ledger
  explanation: A test of completeness starts from the source documents.
  wrong:
    Vouching ledger entries back to stores issue notes: Starting from the ledger cannot find what is missing from it.
    Recalculating the prices of the ledger's entries: That tests the accuracy of what was recorded.
    Adding up the columns of the ledger again: That tests arithmetic.

quantity-reconciliation:
  unit: evidence
  section: analysis
  stem: Opening stock was 400 tonnes, production 9,000 and sales 8,500. Captive use was 300, and the count shows 450. How much is unexplained?
  answer: 150 tonnes
  explanation: Stock should be 400 + 9,000 − 8,500 − 300 = 600 tonnes, against 450 counted, so 150 tonnes are unexplained.
  wrong:
    450 tonnes: This overlooks the captive use.
    250 tonnes: This overlooks the opening stock.
    600 tonnes: That is the stock that should be there.

unusual-fluctuation:
  unit: evidence
  section: analysis
  stem: Fuel used for each tonne has fallen by 20%, which management puts down to a new burner. What should the cost auditor do next?
  answer: Corroborate it from the installation and operating records
  explanation: An explanation for an unusual change is tested against other evidence.
  wrong:
    Accept it, since a fall in cost carries no audit risk: Understated cost is a misstatement too.
    Restate the fuel cost at last year's rate of usage: The saving may be real, and the records are management's.
    Treat the saving as an abnormal gain, outside cost: A lasting gain in efficiency lowers normal cost.

aggregate-misstatements:
  unit: completion
  section: evaluating
  stem: A cost auditor finds six uncorrected errors. Each is small, but all overstate the cost of one price-controlled product. How are they evaluated?
  answer: Together, and by their nature as well as size
  explanation: Small errors can add up to a material one, and a pattern in one direction may show bias.
  wrong:
    One by one, against the level of materiality: Their combined effect must be considered too.
    By the largest, as it stands for the rest: The errors accumulate.
    By their effect on the company's total profit: Cost shifted between products may leave total profit unchanged.

representation-limits:
  unit: completion
  section: representations
  stem: Management offers a written statement that its machine hours are correct, in place of the log books that the cost auditor asked for. How should it be regarded?
  answer: As no substitute for the log books
  explanation: Written representations support other evidence. They do not replace evidence that should be available.
  wrong:
    As enough, if a director has signed it: Seniority does not make it sufficient.
    As better evidence than the log books: An assertion is weaker than the original record.
    As passing the audit risk to management: The auditor remains responsible for the opinion.

process-order:
  unit: completion
  section: stages
  stem: Which is the usual order of work in a cost audit?
  answer: Understand, plan, test, report
  explanation: Knowledge of the business shapes the plan, which directs the tests on which the report rests.
  wrong:
    Plan, test, understand, report: Tests cannot be well designed without understanding.
    Test, understand, plan, report: Testing follows the plan.
    Understand, test, plan, report: A plan made after the tests would direct nothing.

exit-meeting:
  unit: completion
  section: stages
  stem: Why does a cost auditor discuss the draft findings with management before signing?
  answer: To confirm the facts and hear its explanations
  explanation: The discussion removes errors of fact, while the opinion stays the auditor's own.
  wrong:
    To obtain its consent to the audit opinion: The opinion needs no consent.
    To share responsibility for the report: That responsibility cannot be shared.
    To settle the fee in the light of the findings: A fee must not depend on findings.
