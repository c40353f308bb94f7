image-or-identity:
  unit: image
  section: image
  stem: A company adopts a new logo and calls itself "the caring insurer", but customers still think it slow to pay claims. What has it changed?
  answer: Its identity, but not its image
  explanation: Identity is how a company presents itself. Image is how others actually see it.
  wrong:
    Its image, but not its identity: Customers' perception has not moved.
    Both its identity and its image: A new presentation has not changed what people think.
    Its culture, but not its identity: Nothing shows that behaviour inside it has changed.

measuring-image:
  unit: image
  section: evaluating-image
  stem: A management auditor is asked to evaluate a company's image. Which source gives the most direct evidence?
  answer: An independent survey of its stakeholders
  explanation: Image is perception, so it is best learnt from those who hold it.
  wrong:
    The size of its advertising budget: That measures effort, not the result.
    Its own statement of mission and values: That shows how it wishes to be seen.
    Interviews with its press officers: They present the company, and are not its audience.

employer-image:
  unit: image
  section: evaluating-image
  stem: An auditor wants an indicator of a company's standing as an employer. Which serves best?
  answer: The share of job offers that are accepted
  explanation: Candidates' choices show how the company is seen in the labour market.
  wrong:
    The share of customers who order again: That shows its standing with customers.
    The credit period that suppliers allow: That shows its standing with suppliers.
    Its price-earnings ratio: That shows its standing with investors.

split-orders:
  unit: checks
  section: purchasing-stores
  stem: Purchases above ₹5 lakh need tenders. An auditor finds many same-day orders of ₹4.9 lakh on one supplier. What do they suggest?
  answer: Orders are being split to avoid tendering
  explanation: A cluster just below an approval limit is a classic sign that the control is being bypassed.
  wrong:
    The economic order quantity is being followed: That would not give several orders on one day.
    Bulk discounts are being secured: Splitting orders tends to lose them.
    Supply risk is being spread: The orders all go to one supplier.

sales-incentive:
  unit: checks
  section: marketing-production
  stem: Sales staff earn commission on orders booked. Sales are up, but so are returns and bad debts. What should the auditor recommend?
  answer: Basing commission on net sales collected
  explanation: The incentive should reward sales that stay sold and are paid for.
  wrong:
    Raising the rate of commission on orders booked: That strengthens the faulty incentive.
    Letting sales staff approve their customers' credit: That removes an independent check.
    Making a larger provision for bad debts each year: That records the loss without curing it.

stores-check:
  unit: checks
  section: purchasing-stores
  stem: An auditor suspects that money is locked up in spares that are no longer used. Which analysis tests this most directly?
  answer: Fast, slow and non-moving analysis
  explanation: It sorts items by how recently and how often they were issued.
  wrong:
    Vital, essential and desirable analysis: That sorts spares by how critical they are.
    Analysis of purchase price variances: That looks at prices paid, not at movement.
    Analysis of suppliers' lead times: That helps to set reorder levels.

production-check:
  unit: checks
  section: marketing-production
  stem: Which question belongs in an audit of the production function?
  answer: Are rejections and rework traced to their causes?
  explanation: Quality, scheduling, capacity and maintenance are the main concerns in production.
  wrong:
    Are customers' credit limits reviewed regularly?: That belongs to credit control.
    Is the return on each advertising campaign measured?: That belongs to marketing.
    Is surplus cash invested without delay?: That belongs to treasury.

greenwashing:
  unit: esg
  section: esg-audit
  stem: A company advertises "zero waste to landfill", but the ESG auditor finds that its contractor dumps most of the waste. What is such a claim called?
  answer: Greenwashing
  explanation: It gives a false or unsupported impression of good environmental performance.
  wrong:
    Carbon offsetting: That is paying for cuts in emissions elsewhere.
    Green financing: That is raising money for environmental projects.
    Carbon leakage: That is the shift of emissions to places with looser rules.

emission-scope:
  unit: esg
  section: emissions
  basis: Greenhouse Gas Protocol
  stem: An ESG auditor is checking the emissions from generating the grid electricity that a factory buys and uses. Under which head should the factory report them?
  answer: Scope 2
  explanation: It covers indirect emissions from purchased electricity, steam, heating and cooling.
  wrong:
    Scope 1: That covers sources that the company owns or controls, such as its boilers.
    Scope 3: That covers the rest of the value chain, such as suppliers and travel.
    None of these: Purchased power is reported, though it is generated elsewhere.

social-evidence:
  unit: esg
  section: esg-audit
  stem: A company reports no injuries in the year. Which step best tests whether that figure is complete?
  answer: Comparing it with the clinic's records
  explanation: Records kept for other purposes can reveal injuries that were left out of the safety register.
  wrong:
    Agreeing it with the total in the safety officer's register: The register is the source that may be incomplete.
    Reading the safety policy approved by the Board: A policy does not show what happened.
    Comparing it with the target set for the year: Meeting a target is no evidence of completeness.

limited-assurance:
  unit: esg
  section: esg-audit
  stem: An ESG report's reviewer concludes that "nothing has come to our attention" to suggest a material misstatement. What does this give?
  answer: Limited assurance
  explanation: A conclusion in negative form rests on less work, mainly inquiry and analysis.
  wrong:
    Reasonable assurance: That is given as a positive opinion, after fuller testing.
    Absolute assurance: No engagement gives that.
    No assurance: A negative conclusion still gives some assurance.
