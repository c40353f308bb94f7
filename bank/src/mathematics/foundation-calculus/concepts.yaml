function-value:
  unit: derivatives
  section: limits
  stem: If f(x) = x² − 3x + 4, what is f(−2)?
  answer: 14
  explanation: Put −2 in place of x, giving 4 + 6 + 4.
  wrong:
    2: You took −3 × −2 as −6.
    6: You took the square of −2 as −4.
    10: You left out the constant.
limit-by-factors:
  unit: derivatives
  section: limits
  stem: What is the limit of (x² − 9) ÷ (x − 3) as x tends to 3?
  answer: 6
  explanation: Cancel the common factor x − 3 to leave x + 3, which tends to 6.
  wrong:
    0: The numerator tends to 0, but so does the denominator.
    1: The form 0 ÷ 0 is not 1. Factorise and cancel.
    None of these: The limit exists and is 6, although the expression is undefined at 3.
derivative-meaning:
  unit: derivatives
  section: derivatives
  stem: What does the derivative dy/dx measure?
  answer: The rate at which y changes with x
  explanation: It is the slope of the graph of y at a point.
  wrong:
    The average of y for each unit of x: That is y ÷ x.
    The area under the graph of y: That is found by integration.
    The value of y when x is zero: That is the intercept.
derivative-of-log:
  unit: derivatives
  section: derivatives
  stem: What is the derivative of the natural logarithm of x?
  answer: 1/x
  explanation: For positive x, the natural logarithm changes at the rate 1/x.
  wrong:
    eˣ: That is the derivative of eˣ.
    x: That is the derivative of x² ÷ 2.
    −1/x²: That is the derivative of 1/x.
product-rule:
  unit: derivatives
  section: derivatives
  stem: If u and v are functions of x, with derivatives u′ and v′, what is the derivative of uv?
  answer: uv′ + vu′
  explanation: Differentiate each factor in turn, keeping the other as it is, and add.
  wrong:
    u′v′: The derivative of a product is not the product of the derivatives.
    u′ + v′: That is the derivative of u + v.
    vu′ − uv′: That is the numerator in the rule for u ÷ v.
second-derivative:
  unit: derivatives
  section: derivatives
  stem: What is the second derivative of 2x³ + 5x?
  answer: 12x
  explanation: Differentiating once gives 6x² + 5, and again gives 12x.
  wrong:
    6x² + 5: You differentiated once.
    12x + 5: The constant 5 drops out on differentiating again.
    12: You differentiated three times.
fixed-cost-in-function:
  unit: functions
  section: cost
  stem: Total cost in rupees is 3x² + 40x + 900 for x units. What is the fixed cost?
  answer: ₹900
  explanation: Fixed cost is the cost when output is zero, which is the constant term.
  wrong:
    ₹40: This multiplies x, so it is part of the variable cost.
    ₹943: That is the total cost of one unit.
    ₹43: That is the variable cost of one unit.
break-even-output:
  unit: functions
  section: revenue
  stem: Revenue from x units is 50x and total cost is 30x + 6,000. What is the break-even output?
  answer: 300 units
  explanation: Revenue equals cost when 20x is 6,000.
  wrong:
    120 units: You divided the fixed cost by the price, ignoring the variable cost.
    200 units: You divided the fixed cost by the variable cost a unit.
    75 units: You added the price and the variable cost instead of subtracting.
revenue-greatest:
  unit: functions
  section: revenue
  stem: What is marginal revenue at the output where a smooth total revenue curve reaches its peak?
  answer: Zero
  explanation: Marginal revenue is the slope of total revenue, and the slope at a peak is zero.
  wrong:
    At its highest: Marginal revenue has been falling on the way to the peak.
    Equal to the price: The price is average revenue, which is still positive there.
    Negative: It turns negative after the peak.
conditions-for-maximum:
  unit: optimisation
  section: turning-points
  stem: Which conditions at a point ensure that f(x) has a local maximum there?
  answer: f′(x) = 0 and f″(x) < 0
  explanation: The slope is zero, and it is falling, so the curve turns downwards.
  wrong:
    f′(x) = 0 and f″(x) > 0: These give a local minimum.
    f′(x) > 0 and f″(x) = 0: The function is still rising there.
    f′(x) < 0 and f″(x) < 0: The function is already falling there.
increasing-function:
  unit: optimisation
  section: turning-points
  stem: What does a positive derivative throughout an interval show about a function there?
  answer: It is increasing
  explanation: A positive slope means that the function rises as x rises.
  wrong:
    It is decreasing: That needs a negative derivative.
    It is constant: That needs a derivative of zero.
    It is positive: A function can rise while its values are still negative.
profit-rule:
  unit: optimisation
  section: best-output
  stem: At the output where profit peaks, what does marginal revenue equal?
  answer: Marginal cost
  explanation: Profit is revenue less cost, so its derivative is zero when their derivatives are equal.
  wrong:
    Average cost: This equals marginal cost where average cost is least.
    Fixed cost: Fixed cost does not affect the best output.
    Total cost: Total cost equals total revenue at break-even.
