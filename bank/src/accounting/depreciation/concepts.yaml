spreads-cost-over-useful:
  unit: meaning
  section: meaning
  stem: In accounting, what does charging depreciation on a machine do?
  answer: Spreads its cost over its useful life
  explanation: Depreciation allocates the depreciable amount to the years that use the asset. It is not a valuation.
  wrong:
    Brings its book value to its market price: Book value is the cost not yet written off. It need not match the market price.
    Sets cash aside to buy a new one: The entry moves no cash. Money is set aside only if it is separately invested.
    Records the cost of keeping it in repair: Repairs are a separate expense, charged as they are incurred.
freehold-land:
  unit: meaning
  section: meaning
  stem: Which of these assets is normally not depreciated?
  answer: Freehold land
  explanation: Freehold land normally has an unlimited useful life, so there is no period over which to spread its cost.
  wrong:
    Factory building: A building has a limited life, even when the land under it does not.
    Idle machinery: Machinery ages and becomes outdated even while it stands idle.
    Furniture: Furniture wears out over a limited life and is depreciated.
profit-assets-both-overstated:
  unit: meaning
  section: meaning
  stem: A firm omits the year's depreciation on its office furniture. What is the effect on its final accounts?
  answer: Profit and assets are both overstated
  explanation: An expense is missing, so profit is too high, and the furniture stays at too high a book value.
  wrong:
    Profit and assets are both understated: That would follow from charging too much depreciation.
    Profit is overstated and assets understated: Depreciation reduces the asset, so omitting it leaves the asset too high.
    Profit is understated and assets overstated: Leaving out an expense raises profit. It does not lower it.
charged-despite-loss:
  unit: meaning
  section: meaning
  stem: A firm makes a loss before depreciation. What should it do about the year's depreciation?
  answer: Charge it in full
  explanation: Depreciation is a cost of using the assets, whatever the year's result.
  wrong:
    Charge half of it: The charge does not depend on profit.
    Put it off to a profitable year: That would overstate the assets and hide part of the loss.
    Deduct it from drawings: Drawings have nothing to do with the use of assets.
depletion:
  unit: meaning
  section: causes
  stem: What is the name for writing off the cost of a mine as its ore is extracted?
  answer: Depletion
  explanation: Depletion is the using up of a natural resource, charged by the quantity taken out.
  wrong:
    Amortisation: Amortisation is the term for writing off intangible assets such as patents.
    Obsolescence: Obsolescence is a loss of usefulness through new technology or changed demand.
    Revaluation: Revaluation restates an asset at its current value. It does not follow extraction.
obsolescence:
  unit: meaning
  section: causes
  stem: A printing machine still works well, but is withdrawn because a new process has made it uneconomic. What caused its loss of value?
  answer: Obsolescence
  explanation: An asset becomes obsolete when better technology or changed demand ends its usefulness before it wears out.
  wrong:
    Wear and tear: Wear and tear is physical damage from use, and this machine still works well.
    Depletion: Depletion applies to natural resources such as mines and oil wells.
    Passage of time: Time alone uses up assets with a fixed term, such as a lease. Here a new process is the cause.
amortisation:
  unit: meaning
  section: causes
  stem: What is the gradual writing off of a copyright called?
  answer: Amortisation
  explanation: Amortisation is the term for spreading the cost of an intangible asset.
  wrong:
    Depletion: That is used for natural resources, such as mines.
    Appropriation: That is a division of profit.
    Capitalisation: That is recording a cost as an asset.
depreciable-amount:
  unit: methods
  section: straight-line
  stem: What is the depreciable amount of an asset?
  answer: Cost less residual value
  explanation: It is the part of the cost that will not be recovered at the end of the asset's life.
  wrong:
    Cost plus residual value: The residual value is recovered, so it is deducted.
    Cost less depreciation to date: That is the book value.
    Market value less selling costs: That is the net realisable value.
fixed-instalment-name:
  unit: methods
  section: straight-line
  stem: What is another name for the straight line method?
  answer: Fixed instalment method
  explanation: The same amount is written off in every year.
  wrong:
    Reducing balance method: That is the written down value method.
    Machine hour method: That charges by the hours worked.
    Revaluation method: That charges the fall in an appraised value.
straight-line-rate:
  unit: methods
  section: straight-line
  stem: An asset costs ₹1,00,000, lasts five years and will then fetch ₹10,000. What is the straight-line rate on cost?
  answer: 18%
  explanation: The yearly charge is ₹90,000 ÷ 5 = ₹18,000, which is 18% of cost.
  wrong:
    20%: That ignores the residual value.
    22%: That adds the residual value to cost.
    10%: That is the residual value as a share of cost.
falls-each-year-next:
  unit: methods
  section: written-down-value
  stem: How does the yearly depreciation on an asset behave under the written down value method?
  answer: It falls from each year to the next
  explanation: A fixed rate is applied to a book value that shrinks every year, so the charge shrinks too.
  wrong:
    It stays the same in every year: That is the straight line method.
    It rises as the asset grows older: Repairs tend to rise with age. The depreciation falls.
    It moves with the hours worked: That is the machine hour method.
book-value-start-year:
  unit: methods
  section: written-down-value
  stem: On which amount is the yearly percentage applied under the diminishing balance method?
  answer: The book value at the start of the year
  explanation: The rate is applied to what is left of the cost after earlier years' depreciation.
  wrong:
    The original cost of the asset: A fixed percentage of original cost is the straight line method.
    The market value at the end of the year: Market value plays no part in this method.
    The depreciation charged so far: That is the part already written off. The rate applies to what remains.
never-reaches-zero:
  unit: methods
  section: written-down-value
  stem: Under which method does depreciation alone never bring the book value to nil?
  answer: Diminishing balance
  explanation: Each year takes only a fraction of what is left, so something always remains.
  wrong:
    Straight line: With no residual value, this writes off the whole cost.
    Sum of the years' digits: With no residual value, the fractions add up to the whole cost.
    None of these: The diminishing balance method always leaves a balance.
evens-out-with-repairs:
  unit: methods
  section: written-down-value
  stem: Which method tends to keep the yearly total of depreciation and repairs even?
  answer: Written down value
  explanation: Depreciation falls over the years, just as repairs rise.
  wrong:
    Straight line: A level charge and rising repairs give a rising total.
    Machine hour rate: That follows use, and takes no account of rising repairs.
    Units of production: That follows output, whatever the asset's age.
loose-tools-revaluation:
  unit: methods
  section: other-methods
  stem: Which method of depreciation is commonly used for loose tools?
  answer: Revaluation
  explanation: The tools are too many and too small to track, so the fall in their total value is charged.
  wrong:
    Depletion: That is for mines and quarries.
    Sinking fund: That builds up money to replace a large asset.
    Machine hour rate: That needs a record of each machine's hours.
provision-depreciation-account:
  unit: recording
  section: recording
  stem: A firm keeps a Provision for Depreciation Account. Which account is credited with the year's depreciation on machinery?
  answer: Provision for Depreciation Account
  explanation: The provision collects the depreciation, and the Machinery Account stays at original cost.
  wrong:
    Machinery Account: The asset account is credited only when no provision account is kept.
    Depreciation Expense Account: This account is debited, because depreciation is an expense.
    Profit and Loss Account: The charge ends up as a debit against profit, not as a credit.
loss-on-sale-condition:
  unit: recording
  section: disposal
  stem: When does the sale of a fixed asset give a loss?
  answer: When the price is below its book value
  explanation: The loss is the part of the cost that has been neither depreciated nor recovered.
  wrong:
    Whenever the price is below its original cost: A price below cost may still be above the book value.
    When the price is above its book value: That gives a profit.
    Whenever it is sold before its life ends: An early sale may give either a profit or a loss.
provision-moved-on-disposal:
  unit: recording
  section: disposal
  stem: On the sale of an asset, where is its accumulated depreciation transferred?
  answer: To the credit of the Asset Disposal Account
  explanation: It is set against the cost there, which leaves the book value to compare with the price.
  wrong:
    To the debit of the Asset Disposal Account: The cost goes on the debit side.
    To the credit of the Sales Account: That account is for trading goods.
    To the debit of the Bank Account: Accumulated depreciation is not money.
