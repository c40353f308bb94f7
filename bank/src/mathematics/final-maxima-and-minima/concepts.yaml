which-root:
  unit: conditions
  section: conditions
  stem: A firm's profit at output x is −x³ + 18x² − 60x − 20. Which output gives the greatest profit?
  answer: 10
  explanation: The slope, −3x² + 36x − 60, is zero at 2 and 10. The second derivative, 36 − 6x, is negative at 10.
  wrong:
    2: The second derivative is positive there, so profit is at a minimum.
    6: Profit is rising fastest there, and has not yet peaked.
    12: That ignores the term −60x in taking the slope.

two-products:
  unit: conditions
  section: several-variables
  stem: Profit from two products is 40x + 50y − x² − y² − xy. Which outputs maximise it?
  answer: x = 10, y = 20
  explanation: 'Both partial derivatives must be zero: 2x + y = 40 and x + 2y = 50.'
  wrong:
    x = 20, y = 25: This ignores the joint term, −xy.
    x = 20, y = 10: This swaps the two outputs.
    x = 20, y = 15: This fixes x as if y were nil, and then fits y to it.

lagrange-multiplier:
  unit: conditions
  section: several-variables
  stem: 'When profit is maximised subject to a limit on machine hours, the Lagrange multiplier measures:'
  answer: The extra profit from one more machine hour
  explanation: It is the shadow price of the constraint.
  wrong:
    The average profit of each machine hour: The multiplier is a marginal figure.
    The number of machine hours left unused: That is the slack.
    The running cost of one machine hour: That is already within the profit function.

revenue-peak:
  unit: profit
  section: revenue
  stem: A stadium has ample seats and no variable costs. It sells 12,000 − 20p tickets at a price of ₹p. Which price is best?
  answer: ₹300
  explanation: Profit peaks with revenue, 12,000p − 20p², whose slope is zero at 300.
  wrong:
    ₹600: At that price nobody comes.
    ₹150: Demand is inelastic there, so a higher price earns more.
    ₹6,000: That is the number of tickets sold at the best price.

fixed-cost-rise:
  unit: profit
  section: profit
  stem: A monopolist is at its most profitable price. Its rent then rises, but it stays in business. What should it do with its price?
  answer: Leave it where it is
  explanation: A fixed cost changes neither marginal cost nor marginal revenue.
  wrong:
    Raise it by the extra rent a unit: That would lose more contribution than it gained.
    Raise it by half the extra rent a unit: That treats rent as a variable cost.
    Cut it to spread the rent: Extra units would add less to revenue than to cost.

unit-tax:
  unit: profit
  section: profit
  stem: A monopolist faces the demand p = 200 − 2x and has a constant marginal cost of ₹40. It must now pay a tax of ₹20 a unit. By how much does its best price rise?
  answer: ₹10
  explanation: Output falls from 40 to 35, so the price goes from ₹120 to ₹130.
  wrong:
    ₹20: Passing on the whole tax loses too many sales.
    ₹5: That is the fall in output, in units.
    Nil: A tax on each unit raises marginal cost, unlike a lump sum.

price-taker:
  unit: profit
  section: profit
  stem: A firm can sell any quantity at ₹90. Its total cost is x² + 10x + 900. What is its greatest profit?
  answer: ₹700
  explanation: Marginal cost, 2x + 10, equals ₹90 at 40 units. Revenue is ₹3,600 and cost is ₹2,900.
  wrong:
    ₹600: That is the profit at 30 units, where average cost is least.
    ₹1,600: This leaves out the fixed cost.
    ₹3,600: That is the revenue.

least-cost-speed:
  unit: cost
  section: trade-offs
  stem: A lorry's fuel costs ₹v² ÷ 4 an hour at v km an hour, and its other costs are ₹900 an hour. Which speed makes a given journey cheapest?
  answer: 60 km an hour
  explanation: Cost for each km is v ÷ 4 + 900 ÷ v, whose slope is zero when v² = 3,600.
  wrong:
    30 km an hour: This takes the root of 900 and forgets the divisor of 4.
    15 km an hour: This divides 900 by 4 instead of multiplying.
    120 km an hour: This multiplies by 4 after taking the root.

least-average-variable-cost:
  unit: cost
  section: average-cost
  stem: A plant's total cost is x³ − 12x² + 60x + 500. At what output is its variable cost for each unit the lowest?
  answer: 6
  explanation: Average variable cost is x² − 12x + 60, whose slope, 2x − 12, is zero at 6.
  wrong:
    4: That is where marginal cost is least.
    12: This takes the slope of x² as x instead of 2x.
    24: That is the least average variable cost itself, not the output.
