unrelated-merger-method:
  unit: method
  section: acquisition-method
  basis: Ind AS 103
  stem: Two unrelated Ind AS companies of similar size merge by exchanging shares, and call it a merger of equals. Which method applies?
  answer: The acquisition method
  explanation: One party must be identified as the acquirer in every combination that is not under common control.
  wrong:
    The pooling of interests method: Under Ind AS, pooling is kept for combinations under common control.
    The equity method: That is for associates and joint ventures.
    Proportionate consolidation: That was a way of reporting joint ventures.

business-elements:
  unit: method
  section: business
  basis: Ind AS 103
  stem: What must an acquired set of activities and assets have, at the least, to be a business?
  answer: An input and a substantive process applied to it
  explanation: Together they must contribute significantly to the ability to create outputs. Outputs themselves are not required.
  wrong:
    An input and a stream of revenue: A business at an early stage may have no revenue yet.
    A process and a separate legal form: A division with no legal form of its own can be a business.
    A workforce and a record of profits: A loss-making operation can be a business.

asset-purchase:
  unit: method
  section: business
  basis: Ind AS 103
  stem: A company buys all the shares of another whose sole asset is vacant land, with no staff or processes. It pays a little over the land's fair value. How is the excess treated?
  answer: As part of the cost of the land
  explanation: No business was acquired. In an asset purchase the whole price is allocated to the assets, and no goodwill arises.
  wrong:
    As goodwill, tested each year: Goodwill arises when a business is acquired.
    As a deduction from capital reserve: Nothing is taken to equity on buying an asset.
    As goodwill, amortised over five years: That is the AS 14 treatment of an amalgamation.

acquisition-date:
  unit: method
  section: acquisition-method
  basis: Ind AS 103
  stem: A takeover is agreed on 1 May, to take effect from 1 April. An essential approval comes on 1 August, when the buyer takes over the board. It pays on 1 October. What is the acquisition date?
  answer: 1 August
  explanation: The acquisition date is the day on which the acquirer obtains control.
  wrong:
    1 April: A private agreement cannot backdate control.
    1 May: Signing gave no control while the approval was awaited.
    1 October: Payment may come before or after control passes.

measurement-period-limit:
  unit: method
  section: measurement-period
  basis: Ind AS 103
  stem: For how long, at most, may the provisional amounts of a business combination be adjusted against goodwill?
  answer: One year from the acquisition date
  explanation: The measurement period ends when the information is obtained, and cannot run beyond a year.
  wrong:
    One year from the next reporting date: The year runs from the acquisition date.
    Six months from the acquisition date: The limit is twice as long.
    Until the next accounts are approved: The period may run on after those accounts are issued.

measurement-adjustment:
  unit: method
  section: measurement-period
  basis: Ind AS 103
  stem: Five months after an acquisition, a final report shows that land provisionally valued at ₹70 lakh was worth ₹82 lakh on the acquisition date. Goodwill was ₹50 lakh. Ignoring tax, what follows?
  answer: Goodwill falls by ₹12 lakh
  explanation: New information about acquisition-date facts adjusts the provisional figures retrospectively.
  wrong:
    Goodwill rises by ₹12 lakh: Higher net assets leave a smaller residual.
    Profit rises by ₹12 lakh: A measurement period adjustment is not income.
    Revaluation surplus rises by ₹12 lakh: The value existed on the acquisition date, so it is no later revaluation.

combination-disclosures:
  unit: method
  section: disclosures
  basis: Ind AS 103
  stem: What must an acquirer disclose about a material business combination?
  answer: All of these
  explanation: Users need each of them to judge the nature and financial effect of the combination.
  wrong:
    The main reasons for it: This is required, but so are the other items.
    The factors that make up goodwill: This is required, along with the reasons and the results.
    The acquiree's revenue since the acquisition: This is required, but it is not the whole list.

acquisition-costs:
  unit: goodwill
  section: consideration
  basis: Ind AS 103
  stem: An acquirer pays ₹30 lakh for due diligence and legal advice on a takeover. How is this treated in its consolidated statements?
  answer: As an expense in profit or loss
  explanation: Acquisition-related costs buy services, and are not part of what is exchanged for the business.
  wrong:
    As part of the consideration: It is not paid to the sellers for the business.
    As a deduction from equity: That is for the costs of issuing shares.
    As a separate intangible asset: The services are used up as they are received.

earn-out-change:
  unit: goodwill
  section: contingent-consideration
  basis: Ind AS 103
  stem: A cash earn-out was valued at ₹40 lakh on acquisition. Unexpectedly good sales afterwards raise its fair value to ₹55 lakh. Where does the ₹15 lakh go?
  answer: Profit or loss
  explanation: The change comes from events after the acquisition, so the liability is remeasured through profit or loss.
  wrong:
    Goodwill: Goodwill is adjusted for new information about acquisition-date facts, not for later events.
    Capital reserve: That receives a bargain purchase gain.
    Other comprehensive income: Changes in such a liability go to profit or loss.

payment-tied-to-service:
  unit: goodwill
  section: contingent-consideration
  basis: Ind AS 103
  stem: The seller of a business stays on as its manager. She will get a further ₹2 crore after three years, but forfeits it if she leaves. What is this sum?
  answer: Pay for services after the combination
  explanation: A payment that is forfeited when employment ends is remuneration, and is expensed over the period of service.
  wrong:
    Contingent consideration for the business: Its link to continued employment takes it out of the consideration.
    Deferred consideration, at its present value: Deferred consideration is owed whether or not the seller stays.
    A liability of the acquiree that was assumed: The acquiree owed nothing at the acquisition date.

bargain-purchase:
  unit: goodwill
  section: bargain
  basis: Ind AS 103
  stem: In a forced sale, a company pays ₹80 crore for a business with net assets of ₹95 crore at fair value. A review confirms the figures and the reason. Where does the gain go?
  answer: To capital reserve, through other comprehensive income
  explanation: With clear evidence of why the purchase was a bargain, the gain is recognised in other comprehensive income and accumulated as capital reserve.
  wrong:
    To retained earnings, through profit or loss: That is the IFRS 3 treatment, which India did not adopt.
    To capital reserve, directly within equity: That applies when there is no clear evidence of the reason.
    Against the fair values of the non-current assets: The assets stay at their fair values.

nci-choice:
  unit: goodwill
  section: goodwill
  basis: Ind AS 103
  stem: Besides fair value, at what may an acquirer measure ordinary shares held by the non-controlling interest?
  answer: Its share of the identifiable net assets as recognised
  explanation: The choice is made for each combination. Under this basis no goodwill is attributed to the non-controlling interest.
  wrong:
    Its share of the net assets at the acquiree's book values: Book values are used under AS 21, not Ind AS 103.
    The paid-up value of the shares that it holds: That ignores reserves and fair values.
    The price that its holders first paid for them: Their own cost is irrelevant to the group.

acquiree-brand:
  unit: net-assets
  section: recognition
  basis: Ind AS 103
  stem: An acquiree built up a registered brand, which is not in its books. The brand's fair value is ₹6 crore. What does the acquirer do with it?
  answer: Recognises it separately, at ₹6 crore
  explanation: An intangible that is separable or arises from legal rights is recognised apart from goodwill.
  wrong:
    Leaves it within the figure for goodwill: Goodwill holds what cannot be separately identified.
    Recognises it at the acquiree's past spending: Acquired assets are measured at fair value.
    Discloses it, as it is internally generated: The acquirer has bought it, so that ban does not apply.

assembled-workforce:
  unit: net-assets
  section: recognition
  basis: Ind AS 103
  stem: Which of these stays within goodwill in a business combination?
  answer: An assembled workforce
  explanation: It is neither separable nor based on contractual or legal rights, so it is not identifiable.
  wrong:
    An order backlog: It arises from contracts, and is recognised separately.
    A saleable customer list: It is separable, and is recognised separately.
    Patented technology: It arises from legal rights, and is recognised separately.

acquired-contingency:
  unit: net-assets
  section: exceptions
  basis: Ind AS 103
  stem: An acquiree has a present obligation under a lawsuit. Payment of the ₹90 lakh claim is not probable, but the obligation has a reliable fair value of ₹20 lakh. What does the acquirer recognise?
  answer: A liability of ₹20 lakh
  explanation: In a combination, a present obligation with a reliable fair value is recognised even if an outflow is not probable.
  wrong:
    A liability of ₹90 lakh: It is measured at fair value, not at the amount claimed.
    Nothing, but it gives a note: That is the Ind AS 37 rule, which Ind AS 103 overrides.
    An expense of ₹20 lakh: It reduces the net assets acquired, and so affects goodwill rather than profit.

planned-restructuring:
  unit: net-assets
  section: recognition
  basis: Ind AS 103
  stem: An acquirer plans to close one of the acquiree's plants at a cost of ₹4 crore. The acquiree had no such plan. How is the cost treated?
  answer: As an expense after the combination
  explanation: The acquiree had no obligation at the acquisition date, so there is no liability to assume.
  wrong:
    As a liability assumed on acquisition: The acquirer's intention is not an obligation of the acquiree.
    As part of the consideration: It is not paid to the former owners.
    As a cut in the plant's fair value: Fair value reflects market participants, not this buyer's plans.

deferred-tax-on-uplift:
  unit: net-assets
  section: exceptions
  basis: Ind AS 103 and Ind AS 12
  stem: An acquiree's plant has a fair value of ₹50 lakh, and its tax base stays at ₹30 lakh. Tax is 25%, and all the shares are bought. How does the deferred tax affect goodwill?
  answer: It raises goodwill by ₹5 lakh
  explanation: A deferred tax liability of ₹20 lakh × 25% reduces the identifiable net assets, which increases the residual.
  wrong:
    It lowers goodwill by ₹5 lakh: The difference gives a liability, not an asset.
    It raises goodwill by ₹12.5 lakh: Tax applies to the temporary difference, not to the whole fair value.
    It leaves goodwill unchanged: The initial recognition exemption does not cover assets acquired in a combination.

indemnification:
  unit: net-assets
  section: exceptions
  basis: Ind AS 103
  stem: A seller agrees to reimburse the acquirer for a disputed claim, which is recognised as a liability on acquisition. When is the right to reimbursement recognised?
  answer: At the same time as the liability
  explanation: An indemnification asset mirrors the indemnified item in timing and measurement, subject to collectability.
  wrong:
    When recovery is virtually certain: That is the Ind AS 37 test for reimbursements outside a combination.
    When the claim is finally decided: Waiting would leave the liability unmatched.
    When the seller pays the money: The contractual right exists from the acquisition date.

earlier-stake:
  unit: ownership
  section: stages
  basis: Ind AS 103
  stem: A 30% associate is carried at ₹45 lakh by the equity method. The stake is worth ₹60 lakh when the investor buys control. What happens to the ₹15 lakh difference?
  answer: It is reported as a gain in profit or loss
  explanation: The earlier stake is treated as if sold and bought back at its acquisition-date fair value.
  wrong:
    It is credited to capital reserve: That is for bargain purchases.
    It is not recognised until a sale: Gaining control triggers remeasurement.
    It is deducted from goodwill: The stake's full fair value enters the goodwill calculation.

reverse-acquirer:
  unit: ownership
  section: reverse
  basis: Ind AS 103
  stem: Small, listed Tara Ltd issues so many shares to buy unlisted Meru Ltd that Meru's owners get 75% of Tara and run its board. Both are businesses. Whose net assets are fair valued?
  answer: Tara's, as it is the acquiree for accounting
  explanation: This is a reverse acquisition. Meru is the acquirer in substance, so its own net assets stay at carrying amounts.
  wrong:
    Meru's, as the legal subsidiary: Legal form does not identify the acquirer.
    Both Tara's and Meru's, as a new group: The acquirer's own net assets are not remeasured.
    Neither company's, as no cash is paid: A share exchange is still an acquisition.

reverse-consideration:
  unit: ownership
  section: reverse
  basis: Ind AS 103
  stem: In a reverse acquisition, the owners of the legal subsidiary get 80% of the group. That subsidiary has 60,000 shares worth ₹50 each. What is the deemed consideration?
  answer: ₹7,50,000
  explanation: To leave its owners with 80%, it would have issued 60,000 × 20 ÷ 80 = 15,000 shares, worth ₹50 each.
  wrong:
    ₹6,00,000: The 20% is of the enlarged capital, not of the existing 60,000 shares.
    ₹24,00,000: That is 80% of the accounting acquirer's own value.
    ₹30,00,000: That is the whole value of the accounting acquirer.

buying-from-nci:
  unit: ownership
  section: control-kept
  basis: Ind AS 110
  stem: A parent with 70% buys another 10% of its subsidiary for ₹26 lakh. The whole non-controlling interest stood at ₹60 lakh. What does the group record, besides reducing that interest?
  answer: A debit of ₹6 lakh to equity
  explanation: One third of the interest, ₹20 lakh, is bought for ₹26 lakh. It is a transaction between owners.
  wrong:
    Further goodwill of ₹6 lakh: Goodwill is fixed when control is obtained.
    An expense of ₹6 lakh: Dealings with owners do not pass through profit or loss.
    A debit of ₹20 lakh to equity: The interest falls by one third of ₹60 lakh, not by one tenth.

sale-keeping-control:
  unit: ownership
  section: control-kept
  basis: Ind AS 110
  stem: A parent cuts its holding from 90% to 65%, at a price well above carrying amount, and keeps control. What is the effect on the consolidated statements?
  answer: Equity rises, and no gain is shown in profit or loss
  explanation: The non-controlling interest is increased, and the excess of the price is credited to the parent's equity.
  wrong:
    A gain on the 25% sold is shown in profit or loss: A gain is reported when control is lost.
    The 65% that is kept is remeasured to fair value: Remeasurement follows a loss of control.
    A quarter of each asset is derecognised: A subsidiary is still consolidated in full.

retained-stake:
  unit: ownership
  section: loss-of-control
  basis: Ind AS 110
  stem: A parent sells most of a subsidiary and keeps 25%, with significant influence. At what amount does the associate start in the consolidated statements?
  answer: Its fair value when control is lost
  explanation: The retained stake is remeasured, and that value becomes its cost for the equity method.
  wrong:
    Its share of the original purchase cost: The old cost ends with the parent-subsidiary relationship.
    Its share of the net assets' book value: The net assets are derecognised in full.
    The face value of the shares retained: Face value is not a measurement basis.
