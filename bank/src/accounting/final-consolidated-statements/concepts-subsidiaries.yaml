control-elements:
  unit: control
  section: control
  basis: Ind AS 110
  stem: What must an investor have in order to control an investee under Ind AS 110?
  answer: All of these
  explanation: Control needs power, variable returns and the link between the two.
  wrong:
    Power over its relevant activities: This is needed, but an agent may have power without control.
    Exposure to variable returns from it: This is needed, but every shareholder has it.
    The ability to use power to affect returns: This is needed, and it rests on the other two elements.

de-facto-control:
  unit: control
  section: control
  basis: Ind AS 110
  stem: An investor holds 47% of a company's votes. Thousands of others hold under 1% each, seldom vote and have no arrangement among them. What is the company most likely to be?
  answer: Its subsidiary
  explanation: A holding so dominant gives the practical ability to direct the relevant activities alone. This is de facto control.
  wrong:
    Its associate: Control does not need a majority when the other holdings are so dispersed.
    Its joint venture: There is no agreement to share control.
    A passive investment: The investor can carry the votes at general meetings.

protective-rights:
  unit: control
  section: rights
  basis: Ind AS 110
  stem: A bank can veto a borrower's sale of major assets and any change in its line of business. What does this give the bank?
  answer: Protective rights, without power
  explanation: Rights that guard a lender against fundamental changes do not let it direct the relevant activities.
  wrong:
    Substantive rights, with control: The bank cannot direct the borrower's operations.
    Joint control with the owners: Its consent is not needed for ordinary decisions on relevant activities.
    Potential voting rights in the borrower: Those come from options or convertible instruments.

potential-votes:
  unit: control
  section: rights
  basis: Ind AS 110
  stem: An investor holds 40% of a company's votes. It can buy another 20% from the other holder at any time, at a favourable price and with no barrier. How does it account for the company?
  answer: It consolidates it now
  explanation: Substantive potential voting rights count towards power, even before they are exercised.
  wrong:
    It consolidates it once it buys: The present ability to obtain the votes is enough.
    It applies the equity method: The right to buy lifts it from influence to control.
    It treats it as a joint operation: No contract requires unanimous consent.

dissimilar-subsidiary:
  unit: control
  section: scope
  basis: Ind AS 110
  stem: A steel maker controls a hotel company, a loss-making mine and a trading company abroad. Which may it leave out of consolidation, if each is material?
  answer: None of these
  explanation: A parent consolidates every subsidiary, whatever its trade, results or country.
  wrong:
    The hotel company: Different activities are dealt with by segment reporting.
    The mine: Losses are no ground for exclusion.
    The trading company: A foreign subsidiary is translated and consolidated.

investment-entity:
  unit: control
  section: scope
  basis: Ind AS 110
  stem: A fund that qualifies as an investment entity holds 70% of a manufacturer, for capital appreciation. How does it report the holding?
  answer: At fair value through profit or loss
  explanation: An investment entity does not consolidate the subsidiaries that it holds as investments.
  wrong:
    By consolidating it line by line: That is kept for subsidiaries that serve the fund's investment activities.
    At cost less any impairment loss: Fair value is how such an entity judges its investments.
    By the equity method of accounting: That is for associates and joint ventures of ordinary investors.

intermediate-parent:
  unit: control
  section: scope
  basis: Ind AS 110
  stem: A wholly owned intermediate parent wants exemption from consolidating. Its own parent publishes Ind AS consolidated statements. Which fact would deny the exemption?
  answer: Its debentures are listed
  explanation: The exemption is lost if the entity's debt or equity is traded in a public market.
  wrong:
    It has a foreign subsidiary: Where its subsidiaries are does not matter.
    It has large loans from banks: Private borrowing is not traded in a public market.
    Its trade differs from its parent's: The nature of its business is not a condition.

full-line-by-line:
  unit: acquisition
  section: procedure
  basis: Ind AS 110
  stem: On acquisition, a 60% subsidiary's land has a book value of ₹50 lakh and a fair value of ₹80 lakh. At what amount does it enter the consolidated balance sheet?
  answer: ₹80 lakh
  explanation: The group controls the whole asset, and brings it in at its full acquisition-date fair value.
  wrong:
    ₹48 lakh: Assets are not consolidated in proportion to the holding.
    ₹68 lakh: The uplift is recognised in full, not just the parent's 60% of it.
    ₹50 lakh: The subsidiary's book value is not the group's cost.

group-share-capital:
  unit: acquisition
  section: procedure
  basis: Ind AS 110
  stem: A parent with share capital of ₹200 lakh buys, for cash, 75% of a company with share capital of ₹80 lakh. What is the consolidated share capital?
  answer: ₹200 lakh
  explanation: The subsidiary's capital is cancelled against the investment or included in the non-controlling interest.
  wrong:
    ₹280 lakh: The subsidiary's capital is eliminated, not added.
    ₹260 lakh: The parent's 75% is cancelled against its investment.
    ₹220 lakh: The outside 25% belongs in the non-controlling interest.

nci-presentation:
  unit: acquisition
  section: nci
  basis: Ind AS 110
  stem: Where is the non-controlling interest shown in an Ind AS consolidated balance sheet?
  answer: Within equity, apart from the owners' equity
  explanation: It is a residual interest in the group's net assets, not an obligation.
  wrong:
    Between equity and liabilities: That is how minority interest is shown under AS 21.
    Among the non-current financial liabilities: The group has no duty to pay it.
    Within the parent's retained earnings: It must be shown separately.

mid-year-acquisition:
  unit: acquisition
  section: group-reserves
  basis: Ind AS 110
  stem: A parent buys 80% of a company on 1 January. The company earns ₹40 lakh evenly over the year to 31 March. How much of this reaches the parent's share of group retained earnings?
  answer: ₹8 lakh
  explanation: 'Three months are post-acquisition: ₹40 lakh × 3 ÷ 12 × 80%.'
  wrong:
    ₹32 lakh: Profit earned before control is part of the net assets acquired.
    ₹24 lakh: That is the share of the nine months before the acquisition.
    ₹10 lakh: A fifth of that belongs to the non-controlling interest.

chain-holding:
  unit: acquisition
  section: chain
  basis: Ind AS 110
  stem: Hira Ltd holds 80% of Sona Ltd, which holds 60% of Rupa Ltd. How does Rupa appear in Hira's consolidated statements?
  answer: As a subsidiary, with 52% non-controlling interest
  explanation: Hira controls Rupa through Sona. Its effective share is 80% × 60% = 48%, which leaves 52% to others.
  wrong:
    As a subsidiary, with 40% non-controlling interest: This omits the 12% held indirectly by Sona's outside shareholders.
    As an associate, with a 48% share of its profit or loss: Control passes down the chain, whatever the effective share.
    As a subsidiary, with 20% non-controlling interest: That is the outside interest in Sona.

uniform-policies:
  unit: acquisition
  section: alignment
  basis: Ind AS 110
  stem: A group carries buildings at cost, but a new subsidiary revalues its own each year. The effect is material. What is done on consolidation?
  answer: The subsidiary's figures are adjusted to the group's policy
  explanation: Consolidated statements use uniform policies for like transactions.
  wrong:
    The two policies are kept, and the difference is disclosed: Ind AS 110 does not accept disclosure in place of adjustment.
    The group's figures are adjusted to the subsidiary's policy: It is the group's policy that governs.
    The subsidiary is reported by the equity method instead: A subsidiary is consolidated, whatever its policies.

reporting-date-gap:
  unit: acquisition
  section: alignment
  basis: Ind AS 110
  stem: Under Ind AS 110, by how much at most may a subsidiary's reporting date differ from the group's?
  answer: Three months
  explanation: A gap is allowed where alignment is impracticable, with adjustments for significant events in between.
  wrong:
    Six months: That is the limit in AS 21.
    One month: The standard allows longer.
    Twelve months: That is the limit of the measurement period in Ind AS 103.

nci-deficit:
  unit: later
  section: nci
  basis: Ind AS 110
  stem: A 25% non-controlling interest stands at ₹4 lakh. The subsidiary then loses ₹28 lakh. At what is that interest now shown?
  answer: A deficit of ₹3 lakh
  explanation: It bears its ₹7 lakh share of the loss, even though that makes its balance negative.
  wrong:
    Nil, with the parent bearing the rest: That is the AS 21 treatment.
    A deficit of ₹7 lakh: That is its share of the loss, before the opening balance.
    A credit of ₹4 lakh: Losses are shared, just as profits are.

cash-in-transit:
  unit: later
  section: intragroup
  basis: Ind AS 110
  stem: A parent shows ₹9 lakh due from its subsidiary. The subsidiary shows ₹7 lakh, having sent ₹2 lakh that has not yet arrived. What remains in the consolidated balance sheet?
  answer: Cash in transit of ₹2 lakh
  explanation: The remittance is recorded first, and the matching balances of ₹7 lakh then cancel.
  wrong:
    A trade receivable of ₹2 lakh: A group cannot owe money to itself.
    A trade payable of ₹7 lakh: It cancels against the parent's receivable.
    Extra goodwill of ₹2 lakh: A timing difference has nothing to do with goodwill.

intragroup-dividend:
  unit: later
  section: intragroup
  basis: Ind AS 110
  stem: A 70% subsidiary pays a dividend of ₹10 lakh. What dividend income appears in consolidated profit or loss?
  answer: Nil
  explanation: The parent's ₹7 lakh is eliminated, and the other ₹3 lakh reduces the non-controlling interest.
  wrong:
    ₹7 lakh: That is income in the parent's separate statements.
    ₹3 lakh: That is paid out of the group, and is no income.
    ₹10 lakh: The subsidiary's profit is already included, so this would count it twice.

intragroup-plant:
  unit: later
  section: unrealised-profit
  basis: Ind AS 110
  stem: At the start of the year a parent sells plant carried at ₹20 lakh to its subsidiary for ₹30 lakh. It has five years of even use left. By how much is plant reduced on consolidation at the year end?
  answer: ₹8 lakh
  explanation: The ₹10 lakh profit is removed, and the ₹2 lakh of extra depreciation on it is written back.
  wrong:
    ₹10 lakh: One year's use has realised a fifth of the profit.
    ₹12 lakh: The extra depreciation is written back, not deducted again.
    ₹2 lakh: That is the extra depreciation alone.

subsidiary-bonus:
  unit: later
  section: group-reserves
  basis: Ind AS 110
  stem: After its acquisition, a subsidiary issues bonus shares to all holders out of its pre-acquisition reserves. What happens to consolidated goodwill?
  answer: It is unchanged
  explanation: The issue moves a sum within the subsidiary's equity. Net assets, holdings and consideration stay the same.
  wrong:
    It rises, as the reserves are smaller: Share capital rises by the same amount.
    It falls, as the parent has more shares: The parent's percentage is the same.
    It is remeasured at fair value: Goodwill is not remeasured after the acquisition.
