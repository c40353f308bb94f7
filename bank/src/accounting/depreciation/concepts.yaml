spreads-cost-over-useful:
  unit: general
  section: general
  stem: In accounting, what does charging depreciation on a machine do?
  answer: Spreads its cost over its useful life
  explanation: Depreciation allocates the depreciable amount to the years that use the asset. It is not a valuation.
  wrong:
    Brings its book value to its market price: Book value is the cost not yet written off. It need not match the market price.
    Sets cash aside to buy a new one: The entry moves no cash. Money is set aside only if it is separately invested.
    Records the cost of keeping it in repair: Repairs are a separate expense, charged as they are incurred.
freehold-land:
  unit: general
  section: general
  stem: Which of these assets is normally not depreciated?
  answer: Freehold land
  explanation: Freehold land normally has an unlimited useful life, so there is no period over which to spread its cost.
  wrong:
    Factory building: A building has a limited life, even when the land under it does not.
    Idle machinery: Machinery ages and becomes outdated even while it stands idle.
    Furniture: Furniture wears out over a limited life and is depreciated.
falls-each-year-next:
  unit: general
  section: general
  stem: How does the yearly depreciation on an asset behave under the written down value method?
  answer: It falls from each year to the next
  explanation: A fixed rate is applied to a book value that shrinks every year, so the charge shrinks too.
  wrong:
    It stays the same in every year: That is the straight line method.
    It rises as the asset grows older: Repairs tend to rise with age. The depreciation falls.
    It moves with the hours worked: That is the machine hour method.
provision-depreciation-account:
  unit: general
  section: general
  stem: A firm keeps a Provision for Depreciation Account. Which account is credited with the year's depreciation on machinery?
  answer: Provision for Depreciation Account
  explanation: The provision collects the depreciation, and the Machinery Account stays at original cost.
  wrong:
    Machinery Account: The asset account is credited only when no provision account is kept.
    Depreciation Expense Account: This account is debited, because depreciation is an expense.
    Profit and Loss Account: The charge ends up as a debit against profit, not as a credit.
depletion:
  unit: general
  section: general
  stem: What is the name for writing off the cost of a mine as its ore is extracted?
  answer: Depletion
  explanation: Depletion is the using up of a natural resource, charged by the quantity taken out.
  wrong:
    Amortisation: Amortisation is the term for writing off intangible assets such as patents.
    Obsolescence: Obsolescence is a loss of usefulness through new technology or changed demand.
    Revaluation: Revaluation restates an asset at its current value. It does not follow extraction.
obsolescence:
  unit: general
  section: general
  stem: A printing machine still works well, but is withdrawn because a new process has made it uneconomic. What caused its loss of value?
  answer: Obsolescence
  explanation: An asset becomes obsolete when better technology or changed demand ends its usefulness before it wears out.
  wrong:
    Wear and tear: Wear and tear is physical damage from use, and this machine still works well.
    Depletion: Depletion applies to natural resources such as mines and oil wells.
    Passage of time: Time alone uses up assets with a fixed term, such as a lease. Here a new process is the cause.
profit-assets-both-overstated:
  unit: general
  section: general
  stem: A firm omits the year's depreciation on its office furniture. What is the effect on its final accounts?
  answer: Profit and assets are both overstated
  explanation: An expense is missing, so profit is too high, and the furniture stays at too high a book value.
  wrong:
    Profit and assets are both understated: That would follow from charging too much depreciation.
    Profit is overstated and assets understated: Depreciation reduces the asset, so omitting it leaves the asset too high.
    Profit is understated and assets overstated: Leaving out an expense raises profit. It does not lower it.
book-value-start-year:
  unit: general
  section: general
  stem: On which amount is the yearly percentage applied under the diminishing balance method?
  answer: The book value at the start of the year
  explanation: The rate is applied to what is left of the cost after earlier years' depreciation.
  wrong:
    The original cost of the asset: A fixed percentage of original cost is the straight line method.
    The market value at the end of the year: Market value plays no part in this method.
    The depreciation charged so far: That is the part already written off. The rate applies to what remains.
