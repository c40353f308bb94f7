breakdown-suits:
  unit: types
  section: breakdown-preventive
  stem: For which of these is breakdown maintenance the most sensible policy?
  answer: A ceiling fan in a storeroom
  explanation: Its failure costs little and harms no one, so it can be run until it fails.
  wrong:
    A passenger lift in an office block: Failure puts people at risk, so it must be prevented.
    The main conveyor of an assembly line: Its failure would stop the whole line.
    The main boiler of a power station: Failure would be dangerous and very costly.
preventive-maintenance:
  unit: types
  section: breakdown-preventive
  stem: A plant replaces a pump's bearings every 4,000 running hours, whatever their state. Which policy is this?
  answer: Preventive maintenance
  explanation: Parts are changed at fixed intervals, so as to forestall failure.
  wrong:
    Breakdown maintenance: That would wait for the bearings to fail.
    Predictive maintenance: That would act on the measured state of the bearings.
    Emergency maintenance: That is unplanned work after a sudden failure.
optimum-maintenance:
  unit: types
  section: breakdown-preventive
  stem: What marks the best level of preventive maintenance?
  answer: Preventive and breakdown costs together are least
  explanation: More prevention pays so long as it saves more in breakdowns than it costs.
  wrong:
    Breakdowns have been removed altogether: The last few breakdowns cost more to prevent than to bear.
    Spending on preventive work is at its lowest: That leads to heavy breakdown costs.
    The maintenance crew has no idle time at all: A fully loaded crew leaves failed machines waiting.
breakdown-costs:
  unit: types
  section: breakdown-preventive
  stem: Which of these is a cost of a machine breakdown?
  answer: All of these
  explanation: A breakdown costs much more than its repair, since output and paid time are lost too.
  wrong:
    Lost output: It is one cost, along with idle wages and rush repairs.
    Idle wages: They are one cost, along with lost output and rush repairs.
    Rush repairs: They are one cost, along with lost output and idle wages.
routine-maintenance:
  unit: types
  section: other-types
  stem: Daily cleaning and oiling of machines is which kind of maintenance?
  answer: Routine
  explanation: Routine maintenance is simple upkeep, repeated at short, regular intervals.
  wrong:
    Corrective: That repairs a fault after it appears.
    Predictive: That acts on measurements of a machine's condition.
    Shutdown: That is major work, for which the plant is closed.
predictive-maintenance:
  unit: types
  section: other-types
  stem: Sensors track a turbine's vibration, and repair is ordered when the readings worsen. Which kind of maintenance is this?
  answer: Predictive maintenance
  explanation: The measured condition of the machine decides when work is done.
  wrong:
    Breakdown maintenance: That waits until the machine has failed.
    Time-based maintenance: That follows the calendar, whatever the machine's condition.
    Routine maintenance: That is regular cleaning, oiling and adjustment.
autonomous-maintenance:
  unit: types
  section: other-types
  stem: Under total productive maintenance, who does a machine's daily cleaning and checks?
  answer: Its own operator
  explanation: In autonomous maintenance, operators care for their machines and notice faults early.
  wrong:
    The maker's engineer: The maker is called for specialised repairs.
    The quality inspector: Inspectors check products, not the upkeep of machines.
    An outside contractor: TPM keeps daily care with those who run the machine.
mttr:
  unit: reliability
  section: reliability
  stem: Which measure shows how quickly a failed machine is restored to service?
  answer: MTTR
  explanation: Mean time to repair is the average time taken to put a failure right.
  wrong:
    MTBF: Mean time between failures shows how long it runs before failing.
    OEE: Overall equipment effectiveness combines availability, speed and quality.
    EBQ: Economic batch quantity is a lot size.
availability:
  unit: reliability
  section: reliability
  stem: A machine runs for 80 hours between failures, on average, and a repair then takes 20 hours. What is its availability?
  answer: 80%
  explanation: 'Availability is running time over running time plus repair time: 80 ÷ 100.'
  wrong:
    75%: That deducts the repair time from the running time, though it is additional to it.
    20%: That is the share of time for which the machine is down.
    25%: That is repair time divided by running time.
oee:
  unit: reliability
  section: reliability
  stem: Overall equipment effectiveness is the product of which three rates?
  answer: Availability, performance and quality
  explanation: OEE allows for time lost to stoppages, to slow running and to defective output.
  wrong:
    Capacity, demand and utilisation: These are used in capacity planning.
    Depreciation, interest and repairs: These are costs of owning a machine.
    Reliability, safety and durability: These are qualities of a design, not the terms of OEE.
bathtub-curve:
  unit: reliability
  section: reliability
  stem: On the bathtub curve, how does the failure rate behave during a machine's useful life?
  answer: It stays low and steady
  explanation: Early faults have been cleared and wear has not set in, so failures are few and random.
  wrong:
    It starts high and falls: That is the early, infant mortality period.
    It climbs steeply: That is the wear-out period.
    It drops to zero: Random failures still occur in the useful life.
economic-life:
  unit: replacement
  section: replacement
  stem: Ignoring interest, at what age should a machine with rising running costs be replaced?
  answer: When its average annual cost is least
  explanation: Beyond that age, each further year costs more than the average, and pulls the average up.
  wrong:
    When its book value has fallen to zero: Book value follows the depreciation policy, not the economics of use.
    When its yearly running cost is least: That is its first year, before the price has been spread.
    When it first needs a major repair: One repair need not make replacement cheaper.
sunk-cost:
  unit: replacement
  section: replacement
  stem: Ignoring tax, which figure is irrelevant in deciding whether to replace an old machine?
  answer: Its original purchase price
  explanation: That money is already spent, and is the same whichever course is chosen.
  wrong:
    Its present resale value: That is received if the machine is replaced, so it matters.
    Its future running costs: Those are saved by replacing it, so they matter.
    The new machine's price: That is paid if the machine is replaced, so it matters.
obsolescence:
  unit: replacement
  section: replacement
  stem: A machine works as well as ever, but a new model does the job at half the cost. What is the ground for replacing it?
  answer: Obsolescence
  explanation: Better technology has made the machine uneconomic, though it is physically sound.
  wrong:
    Deterioration: That is a fall in performance through wear.
    Sudden failure: The machine has not stopped working.
    Inadequacy: That means that its capacity is too small for the demand.
group-replacement:
  unit: replacement
  section: group-replacement
  stem: For which items is a group replacement policy most suitable?
  answer: Street lamps across a town
  explanation: They are many, cheap and fail suddenly, and changing them together costs far less for each lamp.
  wrong:
    Lorries in a transport fleet: They are costly and wear gradually, so each is judged by its own costs.
    Turbines in a power station: They are few and costly, and are overhauled.
    Lathes in a factory's tool room: They wear gradually, and are replaced at their economic life.
insurance-spares:
  unit: spares
  section: spares-kinds
  stem: A costly rotor is unlikely ever to fail, but a spare is held because failure would close the plant for months. What kind of spare is it?
  answer: Insurance spare
  explanation: It is held against a rare failure whose cost would be very great.
  wrong:
    Regular spare: That is used often and reordered routinely.
    Overhaul spare: That is bought for a planned overhaul.
    Commissioning spare: That is held for the start-up of a new plant.
rotable-spares:
  unit: spares
  section: spares-kinds
  stem: What is special about rotable spares?
  answer: They are repaired and put back into stock
  explanation: A failed unit is swapped for a good one, reconditioned, and kept for the next failure.
  wrong:
    They are thrown away after a single use: That describes consumable spares.
    They are issued strictly in order of receipt: That is first in, first out, a rule of issue.
    They are parts that spin inside a machine: The name comes from their circulation between machine, workshop and store.
ved-analysis:
  unit: spares
  section: spares-classes
  stem: On what basis does VED analysis classify spare parts?
  answer: Criticality to production
  explanation: Parts are vital, essential or desirable, by the harm that running out would do.
  wrong:
    Yearly consumption value: That is the basis of ABC analysis.
    Ease of procurement: That is the basis of SDE analysis.
    Price of one unit: That is the basis of HML analysis.
fsn-analysis:
  unit: spares
  section: spares-classes
  stem: Which analysis best reveals spares that have lain unissued for years?
  answer: FSN
  explanation: It sorts items as fast-moving, slow-moving or non-moving, and so exposes dead stock.
  wrong:
    SDE: That sorts items by how hard they are to obtain.
    HML: That sorts items by unit price.
    None of these: FSN analysis is meant for exactly this.
spares-trade-off:
  unit: spares
  section: spares-kinds
  stem: In deciding how many spares to stock, the cost of holding them is mainly weighed against what?
  answer: The cost of downtime without them
  explanation: Too few spares leave machines idle, and too many tie up money.
  wrong:
    The book value of the machines: That is a sunk figure, which stocking does not change.
    The cost of advertising the product: That is unaffected by the stock of spares.
    The depreciation charged on the plant: That is charged whatever spares are held.
