lease-standard:
  unit: classification
  section: kinds-of-lease
  basis: AS 19
  stem: Which Accounting Standard deals with leases?
  answer: AS 19
  explanation: AS 19 prescribes the accounting for finance and operating leases, for both lessee and lessor.
  wrong:
    AS 16: That deals with borrowing costs.
    AS 13: That deals with investments.
    AS 26: That deals with intangible assets.
finance-lease-test:
  unit: classification
  section: kinds-of-lease
  basis: AS 19
  stem: Which test decides that a lease is classified as a finance lease?
  answer: It transfers substantially all the risks and rewards of ownership
  explanation: The substance of the deal decides, whether or not title ever passes.
  wrong:
    It transfers the legal title to the asset on the first day: Title may or may not pass, even at the end.
    It is granted by a bank or a finance company: Who the lessor is does not decide the class.
    It can be cancelled by the lessee at short notice: That points to an operating lease.
finance-lease-indicator:
  unit: classification
  section: kinds-of-lease
  basis: AS 19
  stem: Which of these normally points to a finance lease?
  answer: All of these
  explanation: Each shows that the lessee will have nearly all the benefit of the asset.
  wrong:
    The term covers most of the asset's life: This is one indicator, and so are the others.
    The lessee has a bargain purchase option: This is an indicator, but not the sole one.
    The asset suits this lessee alone: A specialised asset is an indicator, like the others.
lease-scope-exclusion:
  unit: classification
  section: kinds-of-lease
  basis: AS 19
  stem: Which lease is outside the scope of AS 19?
  answer: A lease to use land
  explanation: AS 19 excludes leases of land, leases for natural resources, and licences of films, patents and the like.
  wrong:
    A lease of an aircraft: Leases of aircraft are covered.
    A lease of computers: Leases of equipment are covered.
    A lease of a lorry: Leases of vehicles are covered.
minimum-lease-payments-exclude:
  unit: classification
  section: lease-terms
  basis: AS 19
  stem: Which of these is left out of a lessee's minimum lease payments?
  answer: Rent that depends on future sales
  explanation: That is contingent rent, which is charged as an expense when it arises.
  wrong:
    Fixed rent for the lease term: That is the main part of the minimum payments.
    A residual value that the lessee guarantees: The lessee can be made to pay it, so it is included.
    The price under a bargain purchase option: It is included, since the option is reasonably certain to be used.
lease-inception-date:
  unit: classification
  section: lease-terms
  basis: AS 19
  stem: A lease is signed on 1 June. The parties committed to its main terms on 10 May, and use begins on 1 July. When is its inception?
  answer: 10 May
  explanation: Inception is the earlier of the date of the agreement and the date of commitment to its principal terms.
  wrong:
    1 June: The commitment came before the signing.
    1 July: That is when the lessee starts to use the asset.
    31 March: The year end has no bearing on it.
implicit-rate-meaning:
  unit: classification
  section: lease-terms
  basis: AS 19
  stem: The rate implicit in a lease discounts the lessor's minimum lease payments and unguaranteed residual value to what amount?
  answer: The asset's fair value
  explanation: It is the lessor's internal rate of return on the fair value at inception.
  wrong:
    The total of the rentals: That is an undiscounted amount.
    The asset's scrap value: That is a value at the end of the asset's life.
    The unearned finance income: That is the interest that discounting takes out.
lessee-initial-amount:
  unit: finance
  section: lessee
  basis: AS 19
  stem: An asset with a fair value of ₹10,00,000 is taken on finance lease. The minimum lease payments total ₹12,50,000, with a present value of ₹9,60,000. At what amount is it recorded?
  answer: ₹9,60,000
  explanation: The lessee records the lower of fair value and the present value of the minimum lease payments.
  wrong:
    ₹10,00,000: Fair value is used only if it does not exceed the present value.
    ₹12,50,000: That includes future finance charges.
    ₹2,90,000: That is the total finance charge.
leased-asset-depreciation:
  unit: finance
  section: lessee
  basis: AS 19
  stem: A machine with a life of eight years is on a seven-year finance lease, and will then be returned. Who depreciates it, and over what period?
  answer: The lessee, over seven years
  explanation: Without reasonable certainty of ownership, the lessee uses the shorter of the term and the useful life.
  wrong:
    The lessee, over eight years: The full life is used only when the lessee is expected to become the owner.
    The lessor, over seven years: A finance lessor shows a receivable, not the machine.
    The lessor, over eight years: That applies to an operating lease.
finance-charge-pattern:
  unit: finance
  section: lessee
  basis: AS 19
  stem: How does a lessee spread the finance charge over a finance lease?
  answer: At a constant rate on the outstanding liability
  explanation: The charge is largest at first, and falls as the liability is repaid.
  wrong:
    In equal amounts over each year of the lease term: That is how operating lease rent is spread.
    In proportion to depreciation: The charge follows the liability, not the asset.
    Wholly in the final year: Interest accrues throughout the term.
lessor-shows-receivable:
  unit: finance
  section: lessor
  basis: AS 19
  stem: What does a lessor show in its balance sheet for an asset given on finance lease?
  answer: A receivable equal to the net investment
  explanation: In substance the lessor has lent money, so it shows a receivable net of unearned income.
  wrong:
    A receivable equal to the gross investment: That would include income not yet earned.
    The asset, at cost less depreciation: That applies to an operating lease.
    The asset, at its residual value: The asset itself leaves the lessor's books.
gross-investment-parts:
  unit: finance
  section: lessor
  basis: AS 19
  stem: A lessor's gross investment in a lease is the minimum lease payments plus what?
  answer: The unguaranteed residual value
  explanation: Together they are everything that the lessor expects to get from the lease.
  wrong:
    The guaranteed residual value: That is already within the minimum lease payments.
    The unearned finance income: That is a part of the gross investment, not an addition.
    The expected contingent rent: Contingent rent is left out.
operating-lease-asset:
  unit: operating
  section: operating-leases
  basis: AS 19
  stem: Under AS 19, who shows an asset that is on operating lease as a fixed asset?
  answer: The lessor
  explanation: The lessor keeps the risks and rewards, and so carries and depreciates the asset.
  wrong:
    The lessee: The lessee records only the rent.
    Both lessor and lessee: One asset is not shown in two balance sheets.
    Neither of them: The asset exists, and its owner must show it.
operating-rent-basis:
  unit: operating
  section: operating-leases
  basis: AS 19
  stem: How does a lessor normally recognise operating lease rent that rises in fixed steps?
  answer: Evenly over the lease term
  explanation: The straight-line basis is used, unless another basis better reflects how the asset's benefit is used up.
  wrong:
    As each instalment is received: The timing of cash does not decide income.
    In full when the lease is signed: Rent is earned over the term.
    At its present value on signing: Discounting belongs to finance leases.
leaseback-meaning:
  unit: operating
  section: leaseback
  basis: AS 19
  stem: In a sale and leaseback, what does the seller of the asset become?
  answer: The lessee
  explanation: The seller raises cash from the asset, and goes on using it under a lease from the buyer.
  wrong:
    The lessor: The buyer becomes the lessor.
    The guarantor: The seller pays the rent itself, and guarantees no one else's.
    The consignor: A consignor sends goods to an agent for sale.
finance-leaseback-profit:
  unit: operating
  section: leaseback
  basis: AS 19
  stem: An asset is sold at a profit and taken back on finance lease. How does the seller treat the profit?
  answer: Defers it, and amortises it in line with depreciation
  explanation: The deal is really a borrowing, so the excess is spread over the lease term.
  wrong:
    Credits all of it to Profit and Loss at once: That applies to an operating leaseback at fair value.
    Credits it permanently to a capital reserve: The profit is released to income over the term.
    Holds it back until the lease has ended: It is released year by year.
operating-leaseback-excess:
  unit: operating
  section: leaseback
  basis: AS 19
  stem: An asset carried at ₹40 lakh, with a fair value of ₹46 lakh, is sold for ₹50 lakh and taken back on operating lease. What profit is recognised at once?
  answer: ₹6 lakh
  explanation: Profit up to fair value is recognised at once. The ₹4 lakh above it is deferred.
  wrong:
    ₹10 lakh: The part above fair value must be deferred.
    ₹4 lakh: That is the part that is deferred.
    Nil: Deferring the whole profit is the rule for a finance leaseback.
