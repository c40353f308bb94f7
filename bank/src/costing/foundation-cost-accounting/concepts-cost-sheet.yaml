cost-sheet-meaning:
  unit: cost-sheet
  section: stages
  stem: What is a cost sheet?
  answer: A statement of the total and unit cost of output
  explanation: It builds up the cost for a period, element by element.
  wrong:
    A ledger account of the cash paid for production: It is a statement, outside the double entry.
    A list of the firm's assets at their cost: That is nearer to a balance sheet.
    A list of the prices charged to customers: That is a price list.
prime-cost-parts:
  unit: cost-sheet
  section: stages
  stem: What is the total of all the direct costs called?
  answer: Prime cost
  explanation: It is direct materials, direct wages and direct expenses together.
  wrong:
    Works cost: That adds factory overheads.
    Conversion cost: That leaves out materials, and includes factory overheads.
    Cost of sales: That includes all the overheads.
works-cost-parts:
  unit: cost-sheet
  section: stages
  stem: What is added to prime cost to reach works cost?
  answer: Factory overheads
  explanation: Works or factory cost is prime cost plus the indirect costs of the factory.
  wrong:
    Direct expenses: They are already in prime cost.
    Selling overheads: They are added last, to reach cost of sales.
    Opening finished goods: They are adjusted after cost of production.
in-prime-and-conversion:
  unit: cost-sheet
  section: stages
  stem: Prime cost and conversion cost overlap. Which item do they have in common?
  answer: Direct wages
  explanation: Labour is a direct cost, and is also a cost of converting materials.
  wrong:
    Direct materials: They are not part of conversion cost.
    Factory overheads: They are not part of prime cost.
    None of these: Direct wages belong to both.
cost-of-sales-parts:
  unit: cost-sheet
  section: stages
  stem: Selling and distribution overheads are added to the cost of goods sold. What is the result?
  answer: Cost of sales
  explanation: This is the total cost, which is deducted from sales to find the profit.
  wrong:
    Cost of production: That comes before selling costs.
    Gross works cost: That includes only factory costs.
    Sales value: That also includes the profit.
tender-statement:
  unit: cost-sheet
  section: stages
  stem: What is a cost sheet prepared in advance, to quote a price, based on?
  answer: Past costs, adjusted for expected changes
  explanation: An estimate starts from experience, and allows for new prices and conditions.
  wrong:
    Past costs, with no change of any kind: Prices and wage rates may have moved.
    The cash balance expected at the year end: Cash does not measure the cost of an order.
    The profit reported for the last year: Overall profit does not give the cost of an order.
cost-goods-sold:
  unit: cost-sheet
  section: stocks
  stem: In a cost sheet, stocks of finished goods are adjusted to cost of production. What does this give?
  answer: Cost of goods sold
  explanation: Cost of production plus opening finished goods, less closing finished goods, is the cost of goods sold.
  wrong:
    Cost of sales: Cost of sales is reached only after selling and distribution overheads are added.
    Net works cost: That comes from adjusting work-in-progress, at an earlier stage.
    Cost of materials consumed: That comes from adjusting stocks of raw materials.
work-in-progress-stage:
  unit: cost-sheet
  section: stocks
  stem: At which stage of a cost sheet is work-in-progress usually adjusted?
  answer: In arriving at works cost
  explanation: Unfinished goods have borne materials, wages and factory overheads.
  wrong:
    In arriving at materials consumed: Only stocks of raw materials are adjusted there.
    In arriving at cost of sales: That stage adds selling overheads.
    After profit has been found: All stocks are adjusted before profit.
finished-stock-valued-at:
  unit: cost-sheet
  section: stocks
  stem: At what is closing stock of finished goods valued in a cost sheet?
  answer: Cost of production
  explanation: The goods have been made, but have borne no selling costs.
  wrong:
    Prime cost: That leaves out the factory's overheads.
    Cost of sales: That includes selling costs, which unsold goods have not borne.
    Selling price: That includes unearned profit.
carriage-inward-in-cost-sheet:
  unit: cost-sheet
  section: stocks
  stem: Where does freight on raw materials bought go in a cost sheet?
  answer: Into the cost of materials
  explanation: It is a cost of bringing the materials to the factory.
  wrong:
    Into distribution overheads: They include freight on goods sold.
    Into administrative overheads: It is not a cost of general management.
    It is left out altogether: It is a true cost of the materials.
factory-scrap-deducted:
  unit: cost-sheet
  section: stocks
  stem: How is the sale value of normal factory scrap usually treated in a cost sheet?
  answer: Deducted from factory cost
  explanation: It recovers part of what was spent in the factory.
  wrong:
    Added to factory overheads: It is a recovery, not a cost.
    Deducted from selling overheads: The scrap arises in production.
    Added to direct materials: That would raise the cost.
income-tax-profits:
  unit: cost-sheet
  section: exclusions
  stem: Which of these payments or charges has no place in a manufacturer's cost sheet?
  answer: Income tax on profits
  explanation: Income tax is a purely financial item, and not a cost of making or selling the product.
  wrong:
    Depreciation of plant: It is a factory overhead.
    Salaries of sales staff: They are a selling overhead.
    Carriage on purchases: It is part of the cost of materials.
charged-costing-profit-loss:
  unit: cost-sheet
  section: exclusions
  stem: How is the cost of goods destroyed by an accidental fire treated in cost accounts?
  answer: Charged to the Costing Profit and Loss Account
  explanation: An abnormal loss is kept out of product cost, so that it does not distort the cost of a unit.
  wrong:
    Spread over the cost of the remaining good units: That is the treatment of a normal loss.
    Added to the factory overheads of the period: That would pass an abnormal loss into product cost.
    Added to the prime cost of the period: Prime cost holds only the normal direct costs of output.
financial-income-excluded:
  unit: cost-sheet
  section: exclusions
  stem: How are dividends received on investments treated in a cost sheet?
  answer: They are left out
  explanation: They are purely financial income, with no link to production.
  wrong:
    They reduce prime cost: They recover no direct cost.
    They reduce office overheads: They recover no cost of administration.
    They are added to sales: They do not come from selling the product.
trade-discount-on-materials:
  unit: cost-sheet
  section: stocks
  stem: How is a trade discount on raw materials bought treated in a cost sheet?
  answer: Deducted from the cost of materials
  explanation: Materials are costed at the price really charged, which is the list price less trade discount.
  wrong:
    Deducted from the factory overheads: It belongs to particular purchases, not to the running of the factory.
    Added to the sales of the period: It lowers a buying price, and is not revenue.
    Ignored, so that the list price is used: The firm never owes the list price.
