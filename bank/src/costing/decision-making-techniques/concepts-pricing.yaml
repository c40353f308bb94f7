skimming:
  unit: pricing
  section: strategies
  stem: A patented gadget has eager early buyers who care little about price, a short expected life, and limited production capacity. Which launch policy suits it?
  answer: Skimming
  explanation: A high opening price, lowered later, recovers the investment quickly from those who will pay most.
  wrong:
    Penetration: A low price would create demand that cannot be met.
    Going-rate pricing: A unique product has no going rate.
    Marginal cost pricing: That gives away the margin that the patent protects.

penetration:
  unit: pricing
  section: strategies
  stem: Which condition favours a low, penetration price for a new product?
  answer: All of these
  explanation: A low price pays when it wins much more volume, cuts unit cost and keeps rivals out.
  wrong:
    Demand is highly elastic: True, but economies of scale and easy entry favour it too.
    Unit cost falls with volume: True, but elastic demand and easy entry favour it too.
    Rivals could enter easily: True, but elastic demand and economies of scale favour it too.

captive-product:
  unit: pricing
  section: tactics
  stem: 'A firm sells water purifiers near cost, and earns its profit on the filters that alone fit them. This is:'
  answer: Captive product pricing
  explanation: The main product is priced low to tie buyers to supplies with a high margin.
  wrong:
    Product bundle pricing: That sells several items together for one price.
    Peak-load pricing: That charges more when demand is highest.
    Psychological pricing: That uses figures such as ₹999.

discrimination:
  unit: pricing
  section: tactics
  stem: 'A railway can keep business and leisure travellers apart, and its cost of carrying them is the same. To maximise profit it should charge more to the group whose:'
  answer: Demand is less elastic
  explanation: Those who respond least to price can bear the higher fare with the least loss of volume.
  wrong:
    Demand is more elastic: A high fare would drive that group away.
    Numbers are larger: The size of a group does not settle its best price.
    Share of fixed cost is larger: Allocated fixed cost has no bearing on the best price.

value-to-customer:
  unit: pricing
  section: tactics
  stem: A rival's motor sells at ₹50,000. A new motor costs ₹38,000 to make, saves its user power worth ₹15,000 in present value, and costs ₹4,000 more to install. At what price is a buyer indifferent?
  answer: ₹61,000
  explanation: "Its economic value is the rival's price plus the net benefit: 50,000 + 15,000 − 4,000."
  wrong:
    ₹65,000: This leaves out the extra installation.
    ₹49,000: This starts from the maker's cost, which does not concern the buyer.
    ₹69,000: Extra installation lowers the value. It is not added.

best-of-prices:
  unit: pricing
  section: cost-based-prices
  stem: At prices of ₹100, ₹90, ₹80 and ₹70, a firm can sell 1,000, 1,400, 1,800 and 2,000 units. Variable cost is ₹50 a unit. Which price gives the most profit?
  answer: ₹90
  explanation: Its total contribution of ₹56,000 is the highest.
  wrong:
    ₹100: It has the best margin a unit, but contributes ₹50,000 in all.
    ₹80: It gives the most revenue, but contributes ₹54,000.
    ₹70: It gives the most volume, but contributes ₹40,000.

scarce-hours-transfer:
  unit: transfer
  section: transfer-range
  stem: A division's machines are fully used on a product that contributes ₹90 in 3 hours. A sister division wants a special part with a variable cost of ₹70, which takes 2 hours. What is the lowest fair transfer price?
  answer: ₹130
  explanation: Each hour diverted loses ₹30, so the price is ₹70 + 2 × ₹30.
  wrong:
    ₹160: This adds the contribution of a whole unit, which takes three hours.
    ₹70: That is right only with idle capacity.
    ₹100: This charges for one hour instead of two.

no-transfer:
  unit: transfer
  section: transfer-range
  stem: Division S can sell all its output outside at ₹200, with a variable cost of ₹120. Division R would spend ₹90 more on each unit and sell it for ₹270. What does each transfer do to company profit?
  answer: Lowers it by ₹20
  explanation: R nets ₹180 from a unit that could have been sold for ₹200.
  wrong:
    Raises it by ₹60: This ignores the outside sale given up.
    Raises it by ₹70: This ignores R's own costs.
    Lowers it by ₹80: This counts the contribution lost, but not the ₹60 earned instead.

tax-shift:
  unit: transfer
  section: international
  stem: "A unit taxed at 20% sells 10,000 parts to a foreign sister taxed at 35%. Both are profitable. Within the arm's length range, the price is raised by ₹50. With no duty, the group's tax:"
  answer: Falls by ₹75,000
  explanation: Profit of ₹5,00,000 moves to the seller, where it bears 15 points less tax.
  wrong:
    Rises by ₹75,000: The profit moves to the lower rate, not the higher.
    Falls by ₹1,75,000: This counts the buyer's saving but not the seller's extra tax.
    Stays the same: Profit before tax is unchanged, but the rates differ.

dual-price-elimination:
  unit: transfer
  section: resolving-conflict
  stem: For 2,000 units, all since sold outside, a supplying division is credited ₹150 each and the receiver is charged the variable cost of ₹90. How do the divisions' total profits compare with the company's?
  answer: They are ₹1,20,000 higher
  explanation: Under dual pricing, ₹60 a unit is credited to one division and charged to neither, so head office must remove it.
  wrong:
    They are ₹1,20,000 lower: The credit exceeds the charge, which inflates the total.
    They are ₹3,00,000 higher: The receiver's charge offsets ₹1,80,000 of the credit.
    They are exactly the same: That holds when both divisions record one price.

two-part-remedy:
  unit: transfer
  section: resolving-conflict
  stem: A division with spare capacity supplies a sister division alone. Which price lets it recover its fixed costs while leading the buyer to order the quantity that is best for the company?
  answer: Variable cost a unit, plus a fixed yearly fee
  explanation: The buyer sees the true marginal cost of each unit, and the fee covers the fixed costs.
  wrong:
    Full cost a unit, plus a profit mark-up: The buyer would treat fixed cost as variable, and order too little.
    Variable cost a unit, with no other charge: The quantity is right, but fixed costs are not recovered.
    Actual full cost a unit, with no mark-up: This still overstates the cost of an extra unit.
