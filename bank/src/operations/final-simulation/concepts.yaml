when-to-simulate:
  unit: method
  section: method
  stem: For which problem is simulation the most suitable tool?
  answer: A port with irregular arrivals, tides and crane breakdowns
  explanation: Several random influences interact, and no formula gives the answer.
  wrong:
    A product mix with known margins and three scarce resources: Linear programming solves that exactly.
    An order size with steady demand and fixed lead time: The economic order quantity gives that directly.
    A pairing of five clerks with five tasks of known cost: The Hungarian method solves that exactly.

short-run-gap:
  unit: method
  section: runs
  stem: A correct model simulates ten days and gives a mean demand of 27 units. The distribution's expected value is 24. What best explains the gap?
  answer: Sampling error, which more trials would tend to shrink
  explanation: A short run is a small sample. Its mean approaches the expected value as the run grows.
  wrong:
    A rising trend in demand, which the trials reveal: The model draws each day from the same distribution.
    An upward bias that is found in any simulation: A correct model is as likely to fall short.
    An error in working out the expected value: The two need not agree over ten days.

common-numbers:
  unit: method
  section: runs
  stem: An analyst simulates two reorder policies. How can she best ensure that the gap in their costs is due to the policies rather than to luck?
  answer: Run both on the same long series of random demands
  explanation: With common random numbers, both policies face the same events.
  wrong:
    Run each on its own short series of random demands: One may then meet easier demand by chance.
    Replace the random demand with its average each day: That removes the stock-outs that she needs to study.
    Drop the trials in which either policy does badly: That biases the result.

pseudo-random:
  unit: numbers
  section: numbers
  stem: Why are the random numbers that a spreadsheet generates called pseudo-random?
  answer: A formula produces them from a starting seed
  explanation: They pass tests of randomness, yet the same seed gives the same series again.
  wrong:
    They cluster around the middle of their range: They are spread evenly.
    They never take the same value twice: Values can recur.
    They are drawn from the firm's past records: They come from an algorithm, not from data.

ranges-from-records:
  unit: numbers
  section: numbers
  stem: Of 200 past repairs, 30 took one hour, 60 took two, 70 took three and 40 took four. A model shares out 00 to 99 from the shortest time up. What do draws of 45 and 80 give?
  answer: Three hours and four hours
  explanation: The shares are 15%, 30%, 35% and 20%, so the ranges start at 00, 15, 45 and 80.
  wrong:
    Two hours and three hours: This ends each range on its cumulative figure, but counting starts at 00.
    Two hours and two hours: This uses the counts as ranges, without turning them into percentages.
    Three hours and three hours: The range for three hours ends at 79.

separate-draws:
  unit: numbers
  section: numbers
  stem: A model uses one random number in each trial to set both demand and lead time, which are really independent. What is the effect?
  answer: The two are made to move together
  explanation: A high number gives high values of both, so each needs its own random number.
  wrong:
    The mean of each is made too high: Each still follows its own distribution.
    Each is made to vary less than it should: The spread of each, taken alone, is unchanged.
    There is none, as the number is random: The link between them is false, and distorts stock-outs.

queue-wait:
  unit: applications
  section: queues
  stem: In a simulation of one counter, customers arrive at minutes 2, 5 and 7, and need 6, 4 and 3 minutes of service. The counter is free at the start. How long does the third customer wait to be served?
  answer: 5 minutes
  explanation: Service of the first ends at minute 8 and of the second at 12. The third has waited since minute 7.
  wrong:
    2 minutes: This starts the second service on arrival, while the counter is still busy.
    8 minutes: That includes the customer's own service.
    3 minutes: This starts the first service at minute 0, before anyone has come.

perishable-profit:
  unit: applications
  section: stock
  stem: A baker makes 30 cakes a day at ₹40 each and sells them at ₹70. Leftovers are thrown away. Simulated demand on three days is 20, 40 and 30. What is the total profit?
  answer: ₹2,000
  explanation: Sales are 20, 30 and 30 cakes, or ₹5,600, and the 90 cakes cost ₹3,600.
  wrong:
    ₹2,700: This uses average demand, as if leftovers could meet the next day's excess.
    ₹2,400: This ignores the cost of the ten cakes thrown away.
    ₹1,700: This also deducts the margin on unmet demand, which was never earned or paid.

stock-trace:
  unit: applications
  section: stock
  stem: A simulation opens with 25 units. A delivery of 30 arrives at the start of day 3. Demand on days 1 to 3 is 14, 16 and 12, and unmet demand is lost. What is the closing stock on day 3?
  answer: 18 units
  explanation: Stock falls to 11 and then to nil, with 5 units of demand lost. Day 3 leaves 30 − 12.
  wrong:
    13 units: That would be right if the unmet demand were supplied later.
    30 units: This leaves out the demand of day 3.
    29 units: This keeps the 11 units, but they are sold on day 2.
