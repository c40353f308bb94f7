knight-uncertainty:
  unit: nature
  section: risk
  stem: A bank's board reviews four concerns. Which is an uncertainty in Frank Knight's sense, rather than a risk?
  answer: The effect of a technology never seen before
  explanation: With no comparable experience, no reliable probabilities can be given to the outcomes.
  wrong:
    Next year's defaults on its many home loans: Long records let these be estimated.
    Daily withdrawals from its cash machines: These follow a measurable pattern.
    Deaths among its insured borrowers: Mortality tables give their probabilities.

peril-and-hazard:
  unit: nature
  section: risk
  stem: Oily rags are left beside a boiler in a warehouse full of cotton, and a fire later destroys the stock. In the language of risk, what were the rags?
  answer: A hazard
  explanation: They were a condition that made a loss more likely.
  wrong:
    A peril: The peril was the fire itself.
    The exposure: The exposure was the cotton and the building.
    An indirect loss: That would be the profit lost afterwards.

relative-risk:
  unit: nature
  section: measuring
  stem: Four loan books have these expected yearly losses and standard deviations (SD), in ₹ crore. Whose losses are least predictable, relative to their expected size?
  answer: Expected 10, SD 6
  explanation: Its coefficient of variation, 6 ÷ 10 = 0.6, is the highest.
  wrong:
    Expected 80, SD 16: It has the largest spread, but that is just 0.2 of its mean.
    Expected 100, SD 5: It has the largest loss, but the most predictable, at 0.05.
    Expected 5, SD 2: Its coefficient of variation is 0.4.

speculative-risk:
  unit: types
  section: classes
  stem: A bank lists four exposures. Which is a speculative risk, rather than a pure one?
  answer: An open position in dollars
  explanation: The exchange rate may bring a gain as well as a loss.
  wrong:
    A fire in its main data centre: This can bring loss or no loss, but never gain.
    A robbery of cash in transit: This offers no chance of gain.
    A customer's fall in a branch: A liability claim can bring nothing but loss.

fundamental-risk:
  unit: types
  section: classes
  stem: A drought ruins crops and incomes across several States at once. How is this risk classed?
  answer: Fundamental and pure
  explanation: It strikes a whole community, and offers those exposed no chance of gain.
  wrong:
    Particular and pure: A particular risk strikes individuals, as a house fire does.
    Fundamental and speculative: A speculative risk is taken in the hope of gain.
    Particular and speculative: That describes one person's business venture.

dynamic-risk:
  unit: types
  section: classes
  stem: Which of these is a dynamic risk?
  answer: A shift in customers' tastes
  explanation: Dynamic risks arise from change in the economy or society.
  wrong:
    A lightning strike: That would occur in an unchanging economy, so it is static.
    Theft by a cashier: Dishonesty is a static risk.
    All of these: Lightning and theft do not depend on economic change.

process-order:
  unit: managing
  section: process
  stem: In what order are the steps of risk management taken?
  answer: Identify, assess, treat, monitor
  explanation: A risk must be found and sized before a response is chosen and followed up.
  wrong:
    Assess, identify, treat, monitor: A risk cannot be assessed until it has been identified.
    Identify, treat, assess, monitor: The treatment depends on the assessment.
    Treat, monitor, identify, assess: Treatment cannot come before the risk is known.

loss-reduction:
  unit: managing
  section: process
  stem: A bank fits automatic sprinklers in its record room. Which technique of risk management is this?
  answer: Loss reduction
  explanation: Sprinklers do not stop a fire from starting, but limit its damage.
  wrong:
    Loss prevention: That lowers the chance of a fire, as safe wiring does.
    Risk avoidance: That would mean keeping no such records.
    Risk transfer: That passes the cost to someone else.

rare-and-severe:
  unit: managing
  section: strategies
  stem: An earthquake is very unlikely to strike a firm's sole factory, but would bankrupt it. The factory is well built and cannot be moved. Which strategy fits best?
  answer: Transferring the risk by insurance
  explanation: Rare, severe losses are cheap to insure and too large to bear.
  wrong:
    Meeting any loss out of income: That suits small losses.
    Avoiding the risk by closing down: Avoidance suits losses that are both frequent and severe.
    Building up a small reserve: A small fund cannot meet a ruinous loss.

passive-retention:
  unit: managing
  section: strategies
  stem: After a cyber attack, a firm finds that nobody had thought of the risk and that none of its policies covers it. How had the risk been handled?
  answer: By passive retention
  explanation: The firm kept the risk without knowing it.
  wrong:
    By active retention: That is a deliberate choice to bear a known risk.
    By self-insurance: That is a planned fund for retained losses.
    By avoidance: An avoided risk could not have caused a loss.
