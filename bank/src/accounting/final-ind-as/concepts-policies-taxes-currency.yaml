cost-formula-change:
  unit: policies
  section: policies
  basis: Ind AS 8
  stem: A company moves from FIFO to weighted average for its inventory, as this gives more relevant information. How is the change applied?
  answer: Retrospectively, as a change of policy
  explanation: A cost formula is an accounting policy. A voluntary change is applied as if the new policy had been used all along, unless that is impracticable.
  wrong:
    Prospectively, as a change of estimate: The cost formula is a policy, not an estimate.
    Retrospectively, as the correction of an error: FIFO was permitted, so using it was no error.
    Prospectively, as a change of policy: Comparatives and opening equity must be adjusted where practicable.

revised-life:
  unit: policies
  section: estimates-errors
  basis: Ind AS 8
  stem: A machine costing ₹21 lakh is depreciated evenly over ten years, to nil. After four years its remaining life is put at three years. What is the depreciation for year 5?
  answer: ₹4.2 lakh
  explanation: A revised life is a change of estimate. The carrying amount of ₹12.6 lakh is spread over the three years left.
  wrong:
    ₹3 lakh: This applies a seven-year life from the start, as if the change were retrospective.
    ₹2.1 lakh: This keeps the old estimate.
    ₹7 lakh: This spreads the original cost, not the carrying amount, over three years.

prior-period-error:
  unit: policies
  section: estimates-errors
  basis: Ind AS 8
  stem: A company finds that last year's issued accounts materially overstated closing inventory, through double counting. What does Ind AS 8 require in this year's accounts?
  answer: Restating last year's comparative figures
  explanation: A material prior period error is corrected retrospectively, so that it stays out of the current year's profit.
  wrong:
    Charging this year's profit with a prior period item: That is the treatment under AS 5.
    Charging the amount to other comprehensive income: Errors are not items of other comprehensive income.
    Treating it as a change of estimate: The right figure was available at the time, so this is an error.

policy-or-estimate:
  unit: policies
  section: estimates-errors
  basis: Ind AS 8
  stem: When it is hard to tell whether a change is one of policy or of estimate, how is it treated?
  answer: As a change of estimate
  explanation: Ind AS 8 settles the doubt in favour of an estimate, so the change is applied prospectively.
  wrong:
    As a change of policy: The standard resolves the doubt the other way.
    As a prior period error: Nothing was omitted or misused in the earlier period.
    As management chooses: The standard leaves no choice here.

first-revaluation-policy:
  unit: policies
  section: policies
  basis: Ind AS 8
  stem: A company that has long followed Ind AS moves its buildings from the cost model to the revaluation model. How is the change dealt with?
  answer: As a revaluation of this year, without restatement
  explanation: It is a change of policy, but Ind AS 8 has it dealt with as a revaluation under Ind AS 16.
  wrong:
    By restating every period presented to fair value: This change is an exception to retrospective application.
    As an error in the earlier use of the cost model: The cost model is permitted, so there was no error.
    By crediting the whole uplift to opening retained earnings: The uplift goes through other comprehensive income to revaluation surplus.

no-standard-applies:
  unit: policies
  section: policies
  basis: Ind AS 8
  stem: No Ind AS covers a company's unusual transaction. To what must management refer first in developing a policy?
  answer: Ind AS on similar and related issues
  explanation: The order is Ind AS dealing with similar and related issues, and then the Conceptual Framework.
  wrong:
    The Conceptual Framework: It comes next, after standards on similar issues.
    Accepted industry practice: It may be considered, if it does not conflict with the higher sources.
    The treatment under tax law: Tax law is not a source of accounting policies.

temporary-difference:
  unit: taxes
  section: temporary-differences
  basis: Ind AS 12
  stem: Under Ind AS 12, deferred tax rests on the difference between which two amounts?
  answer: An item's carrying amount and its tax base
  explanation: Ind AS 12 takes a balance sheet approach, built on temporary differences.
  wrong:
    Accounting profit and taxable profit: That is the timing difference approach of AS 22.
    An item's fair value and its cost: Neither need be the amount that tax law attributes to the item.
    Advance tax paid and tax assessed: That gives current tax payable or refundable.

tax-base-receivable:
  unit: taxes
  section: temporary-differences
  basis: Ind AS 12
  stem: A company carries interest receivable of ₹5,00,000. Interest is taxed at 30% when it is received. What is the receivable's tax base?
  answer: Nil
  explanation: Nothing can be deducted for tax when the interest comes in, so the whole ₹5,00,000 is a taxable temporary difference.
  wrong:
    ₹5,00,000: That is the carrying amount. It would be the tax base if the interest had already been taxed.
    ₹1,50,000: That is the deferred tax liability.
    ₹3,50,000: That is the interest left after tax.

provision-deferred-tax:
  unit: taxes
  section: temporary-differences
  basis: Ind AS 12
  stem: A profitable company provides ₹8 lakh for warranty claims, which are deductible for tax when paid. The tax rate is 25%. What does it recognise?
  answer: A deferred tax asset of ₹2 lakh
  explanation: The liability's carrying amount exceeds its tax base of nil. That is a deductible temporary difference, worth ₹8 lakh × 25%.
  wrong:
    A deferred tax liability of ₹2 lakh: Paying the claims will reduce future tax, not add to it.
    A deferred tax asset of ₹6 lakh: That is the provision net of tax, not the tax saving.
    A current tax asset of ₹2 lakh: No deduction is allowed in the current year.

revaluation-tax:
  unit: taxes
  section: deferred-tax
  basis: Ind AS 12
  stem: Plant is revalued upwards for the first time, and its tax base is unchanged. Where is the deferred tax on the uplift recognised?
  answer: In other comprehensive income
  explanation: Tax follows the item that causes it, and the uplift is in other comprehensive income.
  wrong:
    In profit or loss, as tax expense: That is for tax on items recognised in profit or loss.
    In the cost of the plant: Deferred tax is not part of an asset's cost.
    Nowhere, until the plant is sold: The difference also reverses through use, so a liability arises now.

goodwill-exception:
  unit: taxes
  section: deferred-tax
  basis: Ind AS 12
  stem: For which taxable temporary difference does Ind AS 12 forbid a deferred tax liability?
  answer: One arising on the initial recognition of goodwill
  explanation: Goodwill is a residual, so recognising the liability would merely increase it.
  wrong:
    One arising from faster depreciation for tax: This is the commonest source of a deferred tax liability.
    One arising on fair valuing plant in a business combination: That liability is recognised, and affects goodwill.
    All of these: The exception covers goodwill, not the other differences listed.

unused-losses:
  unit: taxes
  section: deferred-tax
  basis: Ind AS 12
  stem: An Ind AS company has unused tax losses. Convincing evidence makes enough future taxable profit probable, though not virtually certain. What does it do?
  answer: Recognises a deferred tax asset, undiscounted
  explanation: The test in Ind AS 12 is probable taxable profit. Deferred tax is not discounted.
  wrong:
    Recognises a deferred tax asset at its present value: Discounting deferred tax is forbidden.
    Waits until the profit becomes virtually certain: Virtual certainty is the test in AS 22.
    Discloses a contingent asset in the notes instead: The test for recognition has been met.

functional-currency:
  unit: currency
  section: functional-currency
  basis: Ind AS 21
  stem: A company registered in India prices its sales and pays most costs in US dollars. It has a small yen loan, and its parent reports in euros. What is its functional currency?
  answer: The US dollar
  explanation: The primary indicators are the currencies that mainly drive selling prices and operating costs.
  wrong:
    The Indian rupee: The place of registration does not decide it.
    The euro: That is the parent's presentation currency.
    The Japanese yen: Financing is a secondary indicator.

functional-change:
  unit: currency
  section: functional-currency
  basis: Ind AS 21
  stem: A lasting shift in a company's markets and costs changes its functional currency. How are its balances translated into the new currency?
  answer: Prospectively, at the rate on the date of change
  explanation: Every item is translated at that day's rate. For non-monetary items the result becomes their historical cost.
  wrong:
    Retrospectively, at each transaction's own rate: It is a change in facts, not of policy, so nothing is reworked.
    Prospectively, at the average rate for the year: Average rates approximate income and expenses, not balances.
    Retrospectively, at last year's closing rate: The new currency applies from the date of change.

advance-non-monetary:
  unit: currency
  section: foreign-items
  basis: Ind AS 21
  stem: A company pays a non-refundable advance of $10,000 for a machine, at ₹82 a dollar. The closing rate is ₹85 and the year's average ₹83. At what is the advance carried?
  answer: ₹8,20,000, with no exchange difference
  explanation: The advance will be settled by a machine, not by money. It is non-monetary and stays at the rate of its date.
  wrong:
    ₹8,50,000, with a gain in profit or loss: The closing rate is for monetary items.
    ₹8,50,000, with a gain in other comprehensive income: A non-monetary item held at cost is not retranslated.
    ₹8,30,000, with a gain in profit or loss: An average rate is not used to restate balances.

revalued-foreign-land:
  unit: currency
  section: foreign-items
  basis: Ind AS 21
  stem: A rupee company directly owns land abroad and revalues it upwards for the first time, in dollars. Where does the exchange part of the gain go?
  answer: Other comprehensive income
  explanation: On a non-monetary item, the exchange component goes wherever the gain itself goes.
  wrong:
    Profit or loss for the year: That is for monetary items, and for gains that are themselves in profit or loss.
    Deferred income, until the land is sold: Ind AS 21 does not defer exchange gains as liabilities.
    Opening retained earnings: It is a gain of this year, not a restatement.

foreign-goodwill:
  unit: currency
  section: foreign-operations
  basis: Ind AS 21
  stem: At which rate is goodwill on acquiring a foreign subsidiary translated in later consolidated balance sheets?
  answer: The closing rate
  explanation: Goodwill is treated as an asset of the foreign operation, so it is retranslated with the other assets.
  wrong:
    The acquisition-date rate: That would treat it as the parent's own rupee asset.
    The average rate for the year: An average may be used for income and expenses.
    The opening rate for the year: Balances are translated at the rate on the balance sheet date.

foreign-disposal:
  unit: currency
  section: foreign-operations
  basis: Ind AS 21
  stem: A group sells its wholly owned foreign subsidiary. What happens to the translation gains accumulated in equity for it?
  answer: They are reclassified to profit or loss
  explanation: Translation differences wait in equity until disposal, and then form part of the gain or loss on it.
  wrong:
    They move directly to retained earnings: That is allowed for a revaluation surplus, but translation differences are recycled.
    They are transferred to capital reserve: Ind AS 21 sends them through profit or loss.
    They stay in the translation reserve: The reserve for that operation is cleared on disposal.
