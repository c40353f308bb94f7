states-of-nature:
  unit: framework
  section: elements
  stem: 'In decision theory, future events that the decision maker cannot control are called:'
  answer: States of nature
  explanation: Examples are high or low demand. Just one of them will occur.
  wrong:
    Courses of action: These are what the decision maker chooses among.
    Conditional payoffs: These are the results of each action under each event.
    Decision criteria: These are rules for choosing.

payoff-table:
  unit: framework
  section: elements
  stem: What does each cell of a payoff table show?
  answer: The result of one action under one event
  explanation: The table has a payoff for every pairing of an action with a state of nature.
  wrong:
    The probability that one event will occur: Probabilities are listed apart from the payoffs.
    The average result of one action: That is an expected value, worked out from a whole row.
    The cost of getting more information: That is no part of the table.

conditional-payoff-case:
  unit: framework
  section: elements
  stem: A stall buys cakes at ₹30 and sells them at ₹50. Unsold cakes are worthless. What is the payoff from stocking 100 when demand is 80?
  answer: ₹1,000
  explanation: It sells 80 cakes for ₹4,000 and pays ₹3,000 for 100.
  wrong:
    ₹1,600: This ignores the cost of the 20 unsold cakes.
    ₹2,000: This assumes that all 100 are sold.
    ₹600: This is the loss on the unsold cakes alone.

dominated-action:
  unit: framework
  section: elements
  stem: 'One action pays less than another in every state of nature. It is said to be:'
  answer: Dominated
  explanation: It can be struck out before any criterion is applied.
  wrong:
    Risk-neutral: That describes a person who goes by expected values.
    Conditional: Every payoff is conditional on a state of nature.
    Mutually exclusive: That describes events which cannot occur together.

certainty:
  unit: framework
  section: environments
  stem: 'A manager knows exactly what result each choice will bring. The decision is made under:'
  answer: Certainty
  explanation: With one known outcome for each action, the manager simply picks the best payoff.
  wrong:
    Risk: There, several outcomes are possible, with known probabilities.
    Uncertainty: There, not even the probabilities are known.
    Conflict: There, the result depends on an opponent's choice.

risk-versus-uncertainty:
  unit: framework
  section: environments
  stem: What separates a decision under risk from one under uncertainty?
  answer: Probabilities can be given to the outcomes
  explanation: Under uncertainty the possible outcomes are known, but not their chances.
  wrong:
    The outcome is known in advance: That is certainty.
    There is more than one possible outcome: That is true of each of them.
    Some of the outcomes involve making a loss: Either may involve losses.

certainty-technique:
  unit: framework
  section: environments
  stem: Which technique assumes that all its data are known for certain?
  answer: Linear programming
  explanation: Its contributions, resource needs and limits are all taken as fixed and known.
  wrong:
    Monte Carlo simulation: This draws values from probability distributions.
    Expected value analysis: This weights outcomes by their probabilities.
    The minimax regret rule: This is for cases where the outcome is unknown.

emv-limitation:
  unit: risk
  section: expected-value
  stem: Which is a limitation of choosing by expected monetary value?
  answer: It ignores the spread of outcomes
  explanation: It is a long-run average, so it can hide the chance of a ruinous loss in a one-off decision.
  wrong:
    It ignores the chances of the outcomes: It uses them as weights.
    It looks at just the worst outcome: That is the maximin rule.
    It cannot deal with losses: Losses enter as negative payoffs.

risk-averse:
  unit: risk
  section: expected-value
  stem: 'A manager prefers a sure ₹45,000 to an even chance of ₹1,00,000 or nothing. The manager is:'
  answer: Risk-averse
  explanation: The gamble's expected value is ₹50,000, and the manager gives up ₹5,000 of it to be safe.
  wrong:
    Risk-neutral: Such a person would take the higher expected value.
    Risk-seeking: Such a person would prefer the gamble.
    Following maximax: That rule would go for the ₹1,00,000.

coefficient-of-variation:
  unit: risk
  section: expected-value
  stem: Which measure best compares the risk of projects whose expected values differ widely?
  answer: Coefficient of variation
  explanation: It is standard deviation ÷ expected value, and so gives the risk for each rupee of return.
  wrong:
    Standard deviation: It tends to be larger for a larger project.
    Range of the outcomes: It depends on size and ignores probabilities.
    Most likely outcome: It does not measure spread at all.

eol-same-choice:
  unit: risk
  section: information
  stem: 'The action with the highest expected monetary value also has the:'
  answer: Lowest expected opportunity loss
  explanation: For every action the two add up to the same total, so they give the same choice.
  wrong:
    Highest expected opportunity loss: Opportunity loss falls as expected value rises.
    Lowest standard deviation: A high average says nothing about spread.
    Highest minimum payoff: That is the maximin choice, which may differ.

evpi-meaning:
  unit: risk
  section: information
  stem: 'The expected value of perfect information is:'
  answer: The most that is worth paying for a flawless forecast
  explanation: It is the expected payoff with that forecast less the best expected payoff without it.
  wrong:
    The expected profit when a flawless forecast is used: The best expected value without the forecast must still be deducted.
    The largest payoff anywhere in the table: That arises in just one state of nature.
    The fee that a forecaster usually charges: The value does not depend on the fee.

evpi-from-eol:
  unit: risk
  section: information
  stem: Three actions have expected opportunity losses of ₹9,000, ₹14,000 and ₹22,000. What is the expected value of perfect information?
  answer: ₹9,000
  explanation: Perfect information removes the opportunity loss that remains under the best action, which is the lowest of the three.
  wrong:
    ₹22,000: This belongs to the worst action, which would not be chosen anyway.
    ₹15,000: The losses of different actions are not averaged.
    ₹5,000: This is just the best action's lead over its nearest rival.

maximin-outlook:
  unit: uncertainty
  section: optimist-pessimist
  stem: Which criterion would a pessimist use on a table of profits?
  answer: Maximin
  explanation: It assumes the worst for each action, and picks the action whose worst is best.
  wrong:
    Maximax: That is the optimist's rule.
    Laplace: That treats all events as equally likely.
    Expected value: That is neutral, and needs probabilities.

maximax-case:
  unit: uncertainty
  section: optimist-pessimist
  stem: 'Under weak and strong demand, plan P pays ₹20 or ₹60 lakh, Q pays ₹35 or ₹50 lakh, R pays ₹5 or ₹75 lakh, and S pays ₹30 or ₹62 lakh. Maximax chooses:'
  answer: Plan R
  explanation: Maximax picks the action with the highest possible payoff, here ₹75 lakh.
  wrong:
    Plan Q: This has the best worst payoff, so it is the maximin choice.
    Plan S: This has the best average, so it is the Laplace choice.
    Plan P: Its best payoff of ₹60 lakh is below ₹75 lakh.

minimax-costs:
  unit: uncertainty
  section: optimist-pessimist
  stem: 'A payoff table shows costs rather than profits. A cautious manager picks the action with the:'
  answer: Lowest of the highest costs
  explanation: The worst outcome is now the highest cost, so caution means minimax.
  wrong:
    Lowest of the lowest costs: That is the optimist's choice.
    Highest of the lowest costs: This applies the rule for profits to costs.
    Highest of the highest costs: That picks the worst result of all.

laplace-criterion:
  unit: uncertainty
  section: hurwicz-laplace
  stem: Which criterion treats all states of nature as equally likely?
  answer: Laplace
  explanation: With no reason to think one state likelier, it picks the best simple average.
  wrong:
    Hurwicz: That weights just the best and worst payoffs.
    Savage: That minimises the greatest regret.
    Maximin: That looks at just the worst payoffs.

hurwicz-extreme:
  unit: uncertainty
  section: hurwicz-laplace
  stem: 'With a coefficient of optimism of 1, the Hurwicz criterion for profits is the same as:'
  answer: Maximax
  explanation: All the weight then falls on each action's best payoff.
  wrong:
    Maximin: That matches a coefficient of 0.
    Minimax regret: That works on regrets, not on weighted payoffs.
    The Laplace rule: That averages all the payoffs.

needs-probabilities:
  unit: uncertainty
  section: environments
  stem: Which criterion cannot be applied without estimates of the events' probabilities?
  answer: None of these
  explanation: Maximin, maximax and minimax regret all work from the payoffs alone, which is why they suit uncertainty.
  wrong:
    Maximin: It needs just each action's worst payoff.
    Maximax: It needs just each action's best payoff.
    Minimax regret: It needs just the regrets, which come from the payoffs.

regret-meaning:
  unit: uncertainty
  section: regret
  stem: 'In a table of profits, the regret for an action under a given event is:'
  answer: The best payoff for that event less the action's payoff
  explanation: It is the opportunity lost by not having chosen the best action for that event.
  wrong:
    The action's best payoff less its worst payoff: That is its range, across different events.
    The action's payoff times the event's probability: That is one term of an expected value.
    The table's largest payoff less the action's payoff: The comparison is made within the one event.

savage-criterion:
  unit: uncertainty
  section: regret
  stem: 'The Savage criterion chooses the action with the:'
  answer: Smallest maximum regret
  explanation: 'It is the minimax regret rule: find each action''s largest regret, and take the least of these.'
  wrong:
    Largest minimum payoff: That is Wald's maximin rule.
    Smallest minimum regret: Any action that is best for some event has a least regret of nil.
    Largest average payoff: That is the Laplace rule.

decision-node:
  unit: trees
  section: trees
  stem: 'In a decision tree, a square usually marks:'
  answer: A choice among actions
  explanation: The decision maker picks one of the branches that leave it.
  wrong:
    A chance event: That is marked by a circle.
    A final payoff: That is written at the end of a branch.
    A cost already incurred: Sunk costs are left out of the tree.

chance-branches:
  unit: trees
  section: trees
  stem: 'The probabilities on the branches leaving one chance node must:'
  answer: Add up to one
  explanation: The branches cover all the possible outcomes, and just one will occur.
  wrong:
    Be equal to each other: Outcomes may have different chances.
    Multiply to give one: Probabilities are multiplied along a path, not across a node.
    Each exceed one half: Two such branches would total more than one.

rollback:
  unit: trees
  section: trees
  stem: How is a decision tree evaluated?
  answer: From the final outcomes back to the start
  explanation: Rolling back takes expected values at chance nodes and the best branch at decision nodes.
  wrong:
    From the start forward to the final outcomes: That is how it is drawn.
    By following the likeliest branch each time: That ignores the other outcomes.
    By adding up all of its final payoffs: Payoffs must be weighted, and just one path will occur.

tree-suits:
  unit: trees
  section: trees
  stem: 'A decision tree is more useful than a payoff table when:'
  answer: Later choices depend on earlier outcomes
  explanation: A tree lays out a sequence of decisions and events in order.
  wrong:
    There is one choice and one known outcome: No analysis of chance is then needed.
    No probabilities can be estimated: Rolling back needs probabilities.
    All of these: A tree is for sequences of choices, with probabilities.

joint-probability:
  unit: trees
  section: trees
  stem: A trial has a 0.6 chance of success. If it succeeds, the launch has a 0.7 chance of success. What is the chance that both succeed?
  answer: 0.42
  explanation: 'Probabilities along one path of a tree are multiplied: 0.6 × 0.7.'
  wrong:
    0.65: This averages the two chances.
    0.88: This is the chance of at least one success in two independent tries.
    0.18: This is the chance that the trial succeeds and the launch fails.
