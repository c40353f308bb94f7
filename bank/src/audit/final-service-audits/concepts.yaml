hospital-occupancy:
  unit: services
  section: hospitals
  stem: A 100-bed hospital's ward census shows 80% occupancy for a 30-day month. It billed 2,150 bed-days and approved 100 as free. How many bed-days should the auditor query?
  answer: 150
  explanation: The census gives 100 × 30 × 80% = 2,400 bed-days, of which 2,250 are accounted for.
  wrong:
    250: The approved free bed-days are explained.
    750: Empty beds earn nothing, so start from the beds occupied.
    350: The free bed-days reduce the gap, and are not added to it.

consigned-implants:
  unit: services
  section: hospitals
  stem: A supplier keeps its implants in a hospital's store, and bills each one when it is used. The hospital counts the unused ones as its inventory. What should the auditor say?
  answer: Exclude them, as they are still the supplier's
  explanation: Goods held on consignment do not belong to the hospital until they are used.
  wrong:
    Include them, as they are on the premises: Possession is not ownership.
    Include them at the price charged to patients: They are not the hospital's at any value.
    Write them off as medical supplies consumed: They have been neither bought nor used.

hotel-food-cost:
  unit: services
  section: hotels-colleges
  stem: A hotel's food cost has risen from 32% to 41% of food sales. Menu prices, purchase prices and the sales mix are unchanged. What should the auditor suspect?
  answer: Waste, theft or unbilled meals
  explanation: With prices and mix steady, more food is being used for each rupee that is billed.
  wrong:
    A rise in the wages of kitchen staff: Wages are not part of food cost.
    Overstated closing stocks of food: That would lower the recorded food cost.
    Purchase invoices left unrecorded: That too would lower the ratio.

college-advance-fees:
  unit: services
  section: hotels-colleges
  stem: In January a college collects ₹60 lakh for a course that runs evenly from January to June, and treats it all as income to 31 March. It uses the accrual basis. What should the auditor propose?
  answer: Carrying ₹30 lakh forward as a liability
  explanation: Half of the teaching is still to be given, so half of the fee is received in advance.
  wrong:
    Carrying all ₹60 lakh forward until June: Three months' fees have been earned.
    Moving ₹30 lakh to the corpus fund: Fees for teaching are not gifts to the corpus.
    No change, as the cash has been received: Receipt does not decide income on the accrual basis.

co-operative-investment:
  unit: voluntary
  section: co-operatives
  source: co-operative 32(1)
  stem: An auditor reviews the investments of a society under the Co-operative Societies Act, 1912. The rules permit no extra modes. Which one should be reported as irregular?
  answer: Shares in a member's private company
  explanation: The Act allows the Government Savings Bank, trust securities, other registered societies and approved banks.
  wrong:
    Shares in another registered society: These are expressly allowed.
    A deposit in a bank approved by the Registrar: This is expressly allowed.
    Securities allowed to trustees: Trust securities are a permitted investment.

shg-check:
  unit: voluntary
  section: self-help-groups
  stem: An auditor fears that a self-help group's book-keeper has not recorded all the savings collected. Which check serves best?
  answer: Confirming passbooks and ledger with members at a meeting
  explanation: Members know what they paid, so they are a source independent of the book-keeper.
  wrong:
    Agreeing the cash book with the ledger that he also keeps: An omitted sum would be missing from both.
    Reading the bank's letter sanctioning the group's loan: That says nothing about savings collected.
    Obtaining his certificate of the total collected: It comes from the person in doubt.

ngo-restricted-grant:
  unit: voluntary
  section: ngos
  stem: An NGO has ₹6 lakh left from a grant given for digging wells, and wants to spend it on its head office. What should the auditor look for?
  answer: The donor's written consent
  explanation: A restricted grant may be used for another purpose if the donor agrees.
  wrong:
    A resolution of its trustees: The trustees cannot lift the donor's condition.
    Three quotations for the work: A fair price does not cure a diversion.
    A note in its annual report: Disclosure does not authorise the use.

ngo-foreign-funds:
  unit: voluntary
  section: ngos
  basis: Foreign Contribution (Regulation) Act, 2010
  stem: Under which law must an NGO have registration or prior permission before it accepts a donation from a foreign source?
  answer: The Foreign Contribution (Regulation) Act
  explanation: It also requires a designated bank account and separate records for such money.
  wrong:
    The Foreign Exchange Management Act: That governs dealings in foreign exchange generally.
    The Prevention of Money-laundering Act: That deals with the proceeds of crime.
    The Societies Registration Act: That gives a society its legal form.

sanction-audit:
  unit: public
  section: government
  stem: An officer who may approve works up to ₹10 lakh approves one of ₹18 lakh. Funds were voted, and the price is fair. Which audit raises the objection?
  answer: Audit of sanctions
  explanation: It checks that spending was approved by an authority competent to approve it.
  wrong:
    Audit against provision of funds: The money had been voted for the purpose.
    Performance audit: That judges what a programme achieved.
    Audit of receipts: That covers revenue, not spending.

propriety-canon:
  unit: public
  section: government
  basis: General Financial Rules
  stem: Within her powers and budget, an officer sanctions a public road that serves just her own farmhouse. Which standard does this offend?
  answer: No authority should sanction spending for its own advantage
  explanation: This is one of the standards of financial propriety, which apply even when the rules are met.
  wrong:
    No money should be spent without a provision in the budget: The spending was within the budget.
    No work should begin without a competent authority's sanction: The amount was within her powers.
    No capital work should be charged to revenue: Nothing suggests a wrong classification.

municipal-demand:
  unit: public
  section: local-bodies
  stem: An auditor suspects that many new buildings are escaping a municipality's property tax. Which comparison tests this?
  answer: Completion certificates with the assessment register
  explanation: A record made outside the tax office reveals properties that were not assessed at all.
  wrong:
    Tax receipts with the deposits in the bank account: That tests whether collections were banked.
    The demand register with the list of tax arrears: Both cover properties that are already assessed.
    This year's tax collections with the budget estimate: A budget may omit the same buildings.

commercial-accounts:
  unit: public
  section: commercial
  source: cag 19(2)
  stem: What decides the CAG's part in auditing a corporation set up by an Act of Parliament?
  answer: The Act that set up the corporation
  explanation: Each statutory corporation is audited as its own law provides.
  wrong:
    The audit sections of the Companies Act: Those govern the audit of government companies.
    A resolution of the corporation's board: The body audited cannot decide the matter.
    None of these: The corporation's own statute settles it.
