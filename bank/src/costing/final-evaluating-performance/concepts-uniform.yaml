uniform-meaning:
  unit: uniform
  section: uniform-costing
  stem: 'Twenty independent sugar mills agree to use the same cost unit, classification of costs and bases of apportionment. They have adopted:'
  answer: Uniform costing
  explanation: It is the use of the same costing principles and practices by several undertakings.
  wrong:
    Standard costing: That compares one firm's costs with predetermined ones.
    Joint costing: That shares one process's cost among its products.
    Integrated accounting: That keeps cost and financial accounts in one set of books.

uniform-requisite:
  unit: uniform
  section: uniform-costing
  stem: Which is essential to the success of uniform costing in an industry?
  answer: Members' willingness to share information
  explanation: It rests on mutual trust and a free exchange of cost data and methods.
  wrong:
    Members' plants being of the same size: Size may differ, though wide gaps make comparison harder.
    Members' charging the same selling prices: The methods are common, not the prices.
    Members' having a common owner: Independent firms can adopt it through an association.

uniform-manual:
  unit: uniform
  section: uniform-costing
  stem: What does a uniform cost manual lay down?
  answer: All of these
  explanation: The manual is the members' common guide to collecting, treating and reporting costs.
  wrong:
    How costs are classified: True, but it covers overheads and reports too.
    How overheads are absorbed: True, but it covers classification and reports too.
    How results are reported: True, but it covers classification and overheads too.

uniform-limitation:
  unit: uniform
  section: uniform-costing
  stem: A hand-operated unit and a large automated mill are asked to follow one costing scheme. Which limitation of uniform costing does this show?
  answer: One system may not suit firms that differ widely
  explanation: Differences in size and technology make common methods costly for some and misleading for others.
  wrong:
    It prevents members from comparing their costs: It exists to make comparison possible.
    It makes each firm design a system of its own: It spares them that.
    It cannot be used with process costing: It can be used with any method.

notional-rent:
  unit: uniform
  section: comparison
  stem: In an inter-firm comparison, one firm owns its fully depreciated factory and another rents a similar one. How are their operating costs best made comparable?
  answer: Charge the owner a notional rent
  explanation: Both then bear the cost of premises, so the remaining gap reflects efficiency.
  wrong:
    Compare the costs just as they are booked: The owner would look efficient merely because it owns.
    Charge the tenant notional depreciation: It would then bear the cost of its premises twice.
    Leave out all fixed costs: That would hide real differences in efficiency.

confidentiality:
  unit: uniform
  section: comparison
  stem: Firms hesitate to join an inter-firm comparison, fearing that rivals will learn their figures. What is the usual safeguard?
  answer: A neutral body reports ratios under code numbers
  explanation: Members see where they stand without seeing names or absolute amounts.
  wrong:
    Members exchange their full accounts: That is the disclosure that they fear.
    The largest member compiles all the results: It is a rival too.
    Members send in budgets in place of results: Budgets would not show performance.

ratio-pyramid:
  unit: uniform
  section: ratios
  stem: A firm earns 12% on capital employed, with a margin of 8% on sales. Its industry earns 20%, with the same margin. Where should it look first?
  answer: At idle plant, stock and receivables
  explanation: Its capital turns over 1.5 times against the industry's 2.5, so it has too many assets for its sales.
  wrong:
    At the prices paid for its raw materials: High costs would show in a lower margin.
    At its selling expenses: Those affect the margin, which matches the industry's.
    At the interest rate on its loans: Return on capital employed is measured before interest.

comparison-prerequisite:
  unit: uniform
  section: comparison
  stem: What should be in place before the costs of different firms are compared?
  answer: A system of uniform costing
  explanation: Without common methods, differences may reflect bookkeeping rather than efficiency.
  wrong:
    An agreement on market shares: That restricts competition and does nothing for comparison.
    A common statutory auditor: An auditor does not make costing methods alike.
    None of these: Costs worked out by different methods cannot fairly be compared.

comparison-limits:
  unit: uniform
  section: comparison
  stem: Even with uniform costing, what can make an inter-firm comparison misleading?
  answer: All of these
  explanation: Each makes costs differ for reasons other than how well a firm is run.
  wrong:
    Plants of different ages: True, but scale and product mix distort it too.
    Different scales of output: True, but the age of plant and product mix distort it too.
    Different mixes of products: True, but the age of plant and scale distort it too.
