corporate-person:
  unit: definitions
  section: scope
  source: ibc 3(7)
  stem: Which of these is a "corporate person" under the Insolvency and Bankruptcy Code, 2016?
  answer: A limited liability partnership that trades in steel
  explanation: The term covers companies, limited liability partnerships and other limited liability bodies, but not financial service providers.
  wrong:
    A registered partnership firm: A firm is dealt with alongside individuals, in Part III.
    A licensed banking company: Financial service providers are left out of the definition.
    All of these: Firms and financial service providers are outside it.

homebuyer-status:
  unit: definitions
  section: creditors
  source: ibc 5(8)(f)
  stem: Asha paid a developer ₹60 lakh in advance for a flat that was never built. What kind of creditor is she in its insolvency?
  answer: A financial creditor
  explanation: Money raised from an allottee in a real estate project is deemed to have the commercial effect of a borrowing.
  wrong:
    An operational creditor: Her advance is deemed a borrowing, not a trade debt.
    A provider of interim finance: Interim finance is raised during the resolution process.
    Neither financial nor operational: Allottees have expressly been financial creditors since 2018.

operational-debt:
  unit: definitions
  section: creditors
  source: ibc 5(8) and 5(21)
  stem: Which of these is NOT an operational debt?
  answer: Interest due on debentures
  explanation: Debentures are financial debt. Operational debts arise from goods, services, employment and statutory dues.
  wrong:
    Salary due to an employee: Claims from employment are operational.
    Tax due to a State Government: Statutory dues are operational.
    The price of raw material: Claims for goods are operational.

commencement-date:
  unit: definitions
  section: scope
  source: ibc 5(12)
  stem: A company defaults on 2 January. Its bank applies on 5 March, the Tribunal admits the case on 18 March, and it is announced on 21 March. What is the insolvency commencement date?
  answer: 18 March
  explanation: The insolvency commencement date is the date on which the application is admitted.
  wrong:
    2 January: The default gives the right to apply.
    5 March: The date of the application is the initiation date.
    21 March: The public announcement follows commencement.

information-utility:
  unit: definitions
  section: institutions
  source: ibc 3(9) and 214
  stem: Which institution stores and authenticates electronic records of debts and defaults?
  answer: An information utility
  explanation: Its core services are to accept, record, authenticate and give access to financial information.
  wrong:
    An insolvency professional agency: That enrols and disciplines insolvency professionals.
    The committee of creditors: That takes the commercial decisions in one debtor's case.
    The Official Liquidator: That officer serves in windings up under company law.

corporate-forum:
  unit: definitions
  section: institutions
  source: ibc 60(1)
  stem: A company's registered office is in Chennai and its factory in Kochi. Where does its Mumbai lender apply to start insolvency resolution?
  answer: The National Company Law Tribunal at Chennai
  explanation: The adjudicating authority is the bench of the Tribunal with jurisdiction over the registered office.
  wrong:
    The National Company Law Tribunal at Mumbai: The creditor's location does not matter.
    The National Company Law Tribunal at Kochi: The location of the assets does not matter.
    The Debts Recovery Tribunal at Chennai: That is the forum for individuals and firms.

least-default:
  unit: resolution
  section: starting
  source: ibc 4
  stem: In 2025, a company owes a supplier ₹3 crore, of which ₹70 lakh is overdue and the rest not yet due. Can the supplier start insolvency resolution?
  answer: No, the default is under ₹1 crore
  explanation: The threshold of ₹1 crore applies to the amount in default, not to the whole debt.
  wrong:
    No, suppliers have no right to apply: Operational creditors may apply once the threshold is met.
    Yes, the total debt is over ₹1 crore: Sums not yet due are not in default.
    Yes, the default is over ₹1 lakh: That threshold was raised in March 2020.

demand-notice:
  unit: resolution
  section: starting
  source: ibc 8(2) and 9(1)
  stem: An unpaid supplier delivers a demand notice to a corporate debtor. How long has the debtor to pay or to point out an existing dispute?
  answer: 10 days
  explanation: If ten days pass with neither payment nor notice of a dispute, the operational creditor may apply to the Tribunal.
  wrong:
    7 days: That is the time allowed for mending a defective application.
    14 days: That is the Tribunal's time for deciding on admission.
    30 days: That is the time for an appeal.

homebuyers-threshold:
  unit: resolution
  section: starting
  source: ibc 7(1)
  stem: A stalled housing project has 1,400 allottees. How many, at least, must apply jointly against the developer?
  answer: 100
  explanation: The need is for 100 allottees or 10% of the project's allottees, whichever is less. Here 10% is 140.
  wrong:
    1: A single allottee can no longer apply.
    140: That is 10%, but the lower of the two figures applies.
    280: One-fifth is not a test for allottees.

moratorium-scope:
  unit: resolution
  section: moratorium
  source: ibc 14(1)
  stem: What does the moratorium in a corporate insolvency resolution process prohibit?
  answer: All of these
  explanation: It stops suits, the enforcement of security, the recovery of property by its owner, and the debtor's own disposal of assets.
  wrong:
    Continuing a recovery suit against the debtor: This is barred, but so are enforcing security and eviction.
    Enforcing a mortgage over the debtor's land: This is barred, but so are suits and eviction.
    A lessor's recovery of premises that the debtor occupies: This is barred, but so are suits and enforcing security.

guarantor-not-protected:
  unit: resolution
  section: moratorium
  source: ibc 14(3)
  stem: A company is under a section 14 moratorium. Its promoter, who faces no insolvency case himself, guaranteed its bank loan. May the bank sue him?
  answer: Yes, the moratorium does not cover a surety
  explanation: The moratorium protects the corporate debtor, and does not apply to a surety for its debts.
  wrong:
    Yes, once the committee of creditors agrees: The bank needs no such consent.
    No, until the moratorium has ended: The moratorium does not extend to him.
    No, admission discharged the guarantee: The guarantee survives admission.

board-suspended:
  unit: resolution
  section: management
  source: ibc 17(1)
  stem: An insolvency application against Luni Ltd has just been admitted. Who now exercises the powers of its Board?
  answer: The interim resolution professional
  explanation: From the professional's appointment, the Board's powers are suspended and management vests in the professional.
  wrong:
    The committee of creditors: It is formed later, and approves major acts without managing.
    The independent directors: The whole Board's powers are suspended.
    The creditor who applied: Applying gives no power to manage.

longest-extension:
  unit: resolution
  section: time-limit
  source: ibc 12(2) and 12(3)
  stem: A corporate insolvency resolution process cannot end within 180 days, and 70% of the voting share wants more time. What is the longest extension under section 12(3)?
  answer: 90 days
  explanation: On a vote of 66%, the Tribunal may extend the process once, by up to 90 days.
  wrong:
    45 days: The Tribunal may allow twice as long.
    150 days: That reaches the outer limit of 330 days, which includes time spent in litigation.
    180 days: The period cannot be doubled.

committee-voters:
  unit: resolution
  section: committee
  source: ibc 21(2) and 24(4)
  stem: A debtor owes money to banks and to these four creditors. Which of the four votes in its committee of creditors?
  answer: An unrelated finance company with an unsecured loan
  explanation: Every financial creditor, secured or not, is a voting member unless it is a related party.
  wrong:
    Its holding company, with a secured loan: A related party cannot attend or vote.
    A supplier owed 15% of the total debt: Such an operational creditor may attend, but cannot vote.
    The State Government, for unpaid tax: Tax is an operational debt, which carries no vote.

plan-vote:
  unit: resolution
  section: committee
  source: ibc 30(4)
  stem: What least voting share of the committee of creditors approves a resolution plan?
  answer: 66%
  explanation: A plan needs at least 66% of the financial creditors' voting share, and then the Tribunal's approval.
  wrong:
    51%: That is for routine decisions.
    75%: That was the figure until 2018.
    90%: That is for withdrawing an admitted application.

ineligible-applicant:
  unit: resolution
  section: plan
  source: ibc 29A
  stem: Four bidders want to submit resolution plans for a large steel company. Who is ineligible for the reason given?
  answer: One classed as a wilful defaulter
  explanation: Section 29A bars wilful defaulters, undischarged insolvents and certain others from submitting a plan.
  wrong:
    One that competes with the debtor: A competitor may bid.
    One incorporated outside India: A foreign bidder is not barred as such.
    One that is a lender to the debtor: A creditor may submit a plan.

plan-binds-government:
  unit: resolution
  section: plan
  source: ibc 31(1)
  stem: A resolution plan approved by the Tribunal pays 20% of a State's old tax claim. Can the State later recover the rest from the company?
  answer: No, the plan binds the State
  explanation: An approved plan binds all creditors, including governments that are owed statutory dues.
  wrong:
    No, unless the company returns to profit: Later profits do not revive the claim.
    Yes, since it had no vote on the plan: The plan binds creditors who did not vote.
    Yes, since a plan cannot cut taxes: Statutory dues are expressly covered.

decision-to-liquidate:
  unit: liquidation
  section: liquidation
  source: ibc 33(2)
  stem: Before any plan is invited, 70% of a committee of creditors' voting share resolves to liquidate the debtor. Is the decision within its power?
  answer: Yes, 66% may decide so at any time before a plan is confirmed
  explanation: Once constituted, the committee may choose liquidation by a vote of 66%, even before the information memorandum is prepared.
  wrong:
    No, plans must first be invited and rejected: The committee need not invite plans.
    No, the 180 days must first run out: It need not wait for the period to end.
    No, such a decision needs 90% of the voting share: Ninety per cent is for withdrawing the application.

liquidation-estate:
  unit: liquidation
  section: estate
  source: ibc 36(3) and 36(4)
  stem: Which of these forms part of a corporate debtor's liquidation estate?
  answer: Its shares in a subsidiary
  explanation: The debtor's shares in a subsidiary are its own assets, though the subsidiary's assets are not.
  wrong:
    Machinery owned by its subsidiary: A subsidiary's assets are excluded.
    Provident fund sums due to its workmen: These belong to the workmen, and are excluded.
    Goods that it holds as a bailee: Third parties' assets are excluded.

waterfall-order:
  unit: liquidation
  section: waterfall
  source: ibc 53(1)
  stem: A liquidator has paid the costs, workmen, secured creditors and other employees. Which of these does he pay next?
  answer: Unsecured financial creditors
  explanation: Unsecured financial debts rank ahead of government dues, which rank ahead of the remaining debts.
  wrong:
    Unsecured tax dues of the last two years: These come just after unsecured financial debts.
    Unsecured trade suppliers: They fall among the remaining debts, after government dues.
    Preference shareholders: Shareholders come after all creditors.

workmen-period:
  unit: liquidation
  section: waterfall
  source: ibc 53(1)(b)
  stem: For how many months before liquidation do workmen's dues rank equally with secured creditors who gave up their security?
  answer: 24
  explanation: Workmen's dues for the 24 months before the liquidation commencement date share the rank just below the costs.
  wrong:
    6: The protected period is much longer.
    12: That is the period for other employees, who rank lower.
    36: Dues older than two years rank lower.

undervalued-transaction:
  unit: liquidation
  section: estate
  source: ibc 45(2)
  stem: Shortly before its insolvency, a manufacturer sold land worth ₹5 crore for ₹1 crore to a buyer who was not its creditor. What kind of transaction is this?
  answer: An undervalued transaction
  explanation: A gift, or a transfer for significantly less than its value outside the ordinary course of business, is undervalued and can be reversed.
  wrong:
    A preferential transaction: That favours a creditor or guarantor for an earlier debt.
    An extortionate credit transaction: That is borrowing on exorbitant terms.
    A transaction in the ordinary course: Selling land at a fifth of its worth is not a manufacturer's ordinary business.

voluntary-liquidation:
  unit: liquidation
  section: liquidation
  source: ibc 59(1)
  stem: A company is in default on a bank loan. Its members unanimously want a voluntary liquidation. Is that route open?
  answer: No, it is for those who have not defaulted
  explanation: Voluntary liquidation is for a corporate person that has committed no default, and whose directors declare it solvent.
  wrong:
    No, it is for limited liability partnerships: Companies may use it too.
    Yes, a special resolution suffices: The resolution does not cure a default.
    Yes, if the Registrar gives consent: The Registrar cannot waive the condition.

individual-forum:
  unit: personal
  section: personal-forum
  source: ibc 179(1)
  stem: Which forum does the Insolvency and Bankruptcy Code, 2016 name for the insolvency of an ordinary partnership firm?
  answer: The Debts Recovery Tribunal
  explanation: The Debts Recovery Tribunal is the adjudicating authority for individuals and firms.
  wrong:
    The National Company Law Tribunal: That is for corporate persons and their guarantors.
    The District Court: That is the forum under the older insolvency law.
    The Insolvency and Bankruptcy Board: The Board regulates, and does not adjudicate.

personal-guarantor-forum:
  unit: personal
  section: personal-forum
  source: ibc 60(2)
  stem: A company's resolution process is pending before the Tribunal's Delhi bench. Where is an insolvency application filed against its personal guarantor, who lives in Jaipur?
  answer: Before the same Delhi bench
  explanation: While the corporate debtor's case is pending, its personal guarantor's case goes to the same Tribunal.
  wrong:
    Before the Tribunal's Jaipur bench: The guarantor's residence does not decide it.
    Before the Debts Recovery Tribunal: That forum gives way while the company's case is pending.
    Before the High Court: The High Court is not an adjudicating authority.

fresh-start:
  unit: personal
  section: fresh-start
  source: ibc 80(2)
  stem: Gopal has a yearly income of ₹55,000, assets of ₹15,000, qualifying debts of ₹50,000 and no house. What bars him from a fresh start under section 80?
  answer: His debts
  explanation: The limits are income of ₹60,000, assets of ₹20,000 and qualifying debts of ₹35,000.
  wrong:
    His income: It is within the limit of ₹60,000.
    His assets: They are within the limit of ₹20,000.
    None of these: His debts exceed ₹35,000.

excluded-debt:
  unit: personal
  section: fresh-start
  source: ibc 79(15)
  stem: Which of an individual's liabilities is an "excluded debt" in personal insolvency?
  answer: A student loan
  explanation: Student loans, court fines, maintenance and damages for breach of a legal obligation are excluded debts.
  wrong:
    A credit card balance: That is ordinary unsecured borrowing, which can be discharged.
    A grocer's bill: A trade debt is not on the excluded list.
    A friend's loan: A personal tie to the lender does not exclude a debt.

repayment-plan-vote:
  unit: personal
  section: repayment-plan
  source: ibc 111
  stem: What majority of the creditors present and voting approves an individual debtor's repayment plan?
  answer: Over three-fourths in value
  explanation: A repayment plan needs more than three-fourths in value of the creditors present, in person or by proxy, and voting.
  wrong:
    Over one-half in value: A simple majority is not enough.
    At least 66% in value: That is for a corporate resolution plan.
    At least 90% in value: That is higher than the Code requires.
