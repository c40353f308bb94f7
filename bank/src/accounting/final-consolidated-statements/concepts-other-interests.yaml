influence-below-twenty:
  unit: associates
  section: influence
  basis: Ind AS 28
  stem: An investor holds 16% of a company's votes, appoints two of its seven directors and takes part in its policy decisions. What is the company to the investor?
  answer: An associate
  explanation: Board seats and a part in policy-making show significant influence, even below 20%.
  wrong:
    A subsidiary: Two directors of seven cannot direct its activities.
    A joint venture: No contract requires unanimous consent.
    A plain investment: The 20% mark is a presumption, which this evidence rebuts.

associate-goodwill:
  unit: associates
  section: associate-cost
  basis: Ind AS 28
  stem: An investor pays ₹50 lakh for 30% of an associate whose net assets have a fair value of ₹140 lakh. How is the ₹8 lakh excess shown?
  answer: Within the carrying amount of the investment
  explanation: Goodwill on an associate is not shown, amortised or tested separately.
  wrong:
    As goodwill, on a line of its own: Separate goodwill arises on subsidiaries.
    As an expense in the year of the purchase: It is part of the investment's cost.
    As a deduction from capital reserve: Capital reserve is credited when the share of net assets exceeds cost.

associate-losses:
  unit: associates
  section: equity-method
  basis: Ind AS 28
  stem: A 40% associate, carried at ₹10 lakh, loses ₹35 lakh. The investor has no other interest in it and no duty to fund it. What loss does the investor recognise?
  answer: ₹10 lakh
  explanation: Its share is ₹14 lakh, but recognition stops when the investment reaches nil.
  wrong:
    ₹14 lakh: Going below nil needs a legal or constructive obligation.
    ₹4 lakh: That is the part left unrecognised.
    ₹35 lakh: An investor takes its share, not the whole loss.

associate-unrealised:
  unit: associates
  section: associate-adjustments
  basis: Ind AS 28
  stem: An investor sells goods to its 25% associate at a profit of ₹8 lakh. Half are unsold at the year end. How much profit is eliminated?
  answer: ₹1 lakh
  explanation: The unrealised profit is ₹4 lakh, and the investor eliminates its own 25% of that.
  wrong:
    ₹4 lakh: Full elimination is for subsidiaries.
    ₹2 lakh: Profit on the half that was sold on is realised.
    ₹3 lakh: That is the unrelated investors' share, which is recognised.

associate-oci:
  unit: associates
  section: associate-adjustments
  basis: Ind AS 28
  stem: A 30% associate reports a revaluation gain of ₹20 lakh, in line with group policy. What does the investor's consolidated statement show?
  answer: ₹6 lakh in other comprehensive income
  explanation: The investor's share of an associate's other comprehensive income keeps that character.
  wrong:
    ₹6 lakh in its share of the associate's profit: The gain was not in the associate's profit.
    ₹20 lakh in other comprehensive income: The investor takes its 30% share.
    Nothing until the associate sells the asset: The equity method follows every change in net assets.

associate-to-venture:
  unit: associates
  section: associate-cost
  basis: Ind AS 28
  stem: A new shareholders' agreement turns an associate into a joint venture. What does the investor do with its existing stake?
  answer: Continues the equity method, without remeasuring the stake
  explanation: Both kinds of investment use the equity method, so nothing is treated as sold.
  wrong:
    Continues the equity method, from a new fair value: The stake is not remeasured on this change.
    Moves to proportionate consolidation from that date: Ind AS does not allow that for joint ventures.
    Moves to fair value through profit or loss: Ind AS 109 takes over when both influence and joint control are absent.

implicit-joint-control:
  unit: joint
  section: joint-control
  basis: Ind AS 111
  stem: Three parties hold 50%, 30% and 20% of an arrangement. Their contract requires 75% of the votes for decisions on relevant activities. Who has joint control?
  answer: The holders of 50% and 30%
  explanation: No decision can reach 75% unless both of them agree, and together they need nobody else.
  wrong:
    All three of the holders: The holder of 20% cannot block a decision.
    The holders of 50% and 20%: Together they have 70%, which is not enough.
    Nobody, as the largest has control: The holder of 50% can block, but cannot decide alone.

joint-venture-class:
  unit: joint
  section: joint-types
  basis: Ind AS 111
  stem: Two firms jointly control a company that owns its assets, owes its debts and sells to the public. They share its profits. What is it, and how is it reported in their consolidated statements?
  answer: A joint venture, by the equity method
  explanation: The parties have rights to the net assets of a separate vehicle.
  wrong:
    A joint venture, by proportionate consolidation: That was the AS 27 method.
    A joint operation, by shares of each item: The firms have no direct rights to its assets or duty for its debts.
    An associate, by the equity method: Joint control is more than significant influence.

output-taken:
  unit: joint
  section: joint-types
  basis: Ind AS 111
  stem: Two car makers jointly control a parts company. They must buy all its output, at prices that just cover its costs and debts. How is it classified?
  answer: A joint operation
  explanation: They take substantially all the benefits of its assets and are the source of cash for its liabilities. These facts override its legal form.
  wrong:
    A joint venture: A separate vehicle is needed for a joint venture, but is not enough.
    An associate of each: They share control, which is more than influence.
    A subsidiary of each: Neither can direct it alone.

joint-control-mark:
  unit: joint
  section: joint-control
  basis: Ind AS 111
  stem: What is essential to joint control?
  answer: Unanimous consent of those sharing control
  explanation: A contract must require their unanimous consent for decisions on the relevant activities.
  wrong:
    Equal shareholdings for all of the parties: Holdings may be unequal.
    A separate legal entity to carry on the activity: A joint operation may have no separate vehicle.
    All of these: Neither equal holdings nor a separate entity is needed.

operator-statements:
  unit: joint
  section: joint-accounting
  basis: Ind AS 111
  stem: In which statements does a joint operator recognise its share of the operation's assets and liabilities?
  answer: Both separate and consolidated statements
  explanation: The rights and obligations are the operator's own, so they appear in each set.
  wrong:
    Consolidated statements, with cost in the separate ones: Cost in separate statements is for joint ventures.
    Separate statements, with the equity method for the group: The equity method is not used for joint operations.
    Neither set, as they are disclosed in the notes: They are recognised, not merely disclosed.

separate-measurement:
  unit: separate
  section: separate
  basis: Ind AS 27
  stem: How may a parent carry its subsidiaries in its separate financial statements under Ind AS 27?
  answer: At cost, or as Ind AS 109 requires
  explanation: The choice is made for each category of investment.
  wrong:
    At cost, or by the equity method: IAS 27 allows the equity method, but Ind AS 27 does not.
    At its share of their net assets: That is not a permitted basis.
    At the lower of cost and par: Par value is not a measurement basis.

separate-dividend:
  unit: separate
  section: separate
  basis: Ind AS 27
  stem: A parent carries a subsidiary at cost, and receives a dividend paid from pre-acquisition profits. How is it treated in the parent's separate Ind AS statements?
  answer: As income in profit or loss
  explanation: Ind AS 27 makes no distinction between pre- and post-acquisition dividends, though a large one may signal impairment.
  wrong:
    As a cut in the cost of the investment: That is the AS 13 treatment.
    As a credit to capital reserve: A dividend received is not taken directly to reserves.
    As a deduction from goodwill: No goodwill on the subsidiary appears in separate statements.

interests-disclosure-standard:
  unit: separate
  section: disclosures
  basis: Ind AS 112
  stem: Which standard sets out the disclosures on subsidiaries, joint arrangements, associates and structured entities?
  answer: Ind AS 112
  explanation: It gathers all the disclosures of interests in other entities.
  wrong:
    Ind AS 110: That defines control and sets the consolidation procedure.
    Ind AS 111: That classifies joint arrangements.
    Ind AS 108: That deals with operating segments.

judgement-disclosure:
  unit: separate
  section: disclosures
  basis: Ind AS 112
  stem: A company holds 55% of an entity's votes, but rightly concludes that it does not control it. What must it do?
  answer: Disclose the judgements behind that conclusion
  explanation: Significant judgements about control, joint control and influence must be explained.
  wrong:
    Consolidate the entity despite that conclusion: Consolidation follows control, not the bare percentage.
    Have the Tribunal approve that conclusion: No approval is needed for an accounting judgement.
    Report the entity as a discontinued operation: Nothing has been disposed of or held for sale.

salient-features:
  unit: separate
  section: disclosures
  source: companies 129(3)
  stem: Under the Companies Act, 2013, what must a parent attach to its financial statements about its subsidiaries?
  answer: A statement of the salient features of their accounts
  explanation: This statement is required in addition to the consolidated financial statements.
  wrong:
    The minutes of their annual general meetings: Minutes are not attached to financial statements.
    A registered valuer's report on their shares: No yearly valuation is required.
    A list of all their non-controlling shareholders: Each subsidiary keeps its own register of members.
