lease-discount-rate:
  unit: lease-or-buy
  section: lease-or-buy
  stem: A firm borrows at 12%, has a WACC of 15% and pays tax at 25%. It has decided to acquire a machine. At what rate should it compare the after-tax flows of leasing with those of borrowing to buy?
  answer: 9%
  explanation: 'Rentals are fixed commitments that displace debt, so use the after-tax cost of debt: 12% × 0.75.'
  wrong:
    12%: After-tax flows need an after-tax rate.
    15%: The WACC suits the decision to invest, not the choice of finance.
    11.25%: This takes tax off the WACC, which is the wrong rate and is already after tax.

irrelevant-flow:
  unit: lease-or-buy
  section: lease-or-buy
  stem: A printer will either lease a press or buy it. It will pay for power and operators either way. Which item can be left out of the comparison?
  answer: The cost of running the press
  explanation: It is the same under both courses, so it cannot affect the choice.
  wrong:
    The tax saved by depreciation: The owner alone gets it.
    The resale value of the press: It is given up by leasing.
    The tax saved on the lease rentals: It arises under leasing alone.

operating-lease:
  unit: lease-or-buy
  section: kinds
  stem: A laboratory needs a scanner for two years of its ten-year life, fears obsolescence, and wants the owner to maintain it. What suits it best?
  answer: An operating lease
  explanation: It is short and often cancellable, and leaves maintenance and obsolescence with the lessor.
  wrong:
    A finance lease: It covers most of the asset's life and passes the risks to the lessee.
    A hire purchase agreement: It ends in ownership, with the risk of obsolescence.
    A sale and leaseback: That needs an asset that the laboratory already owns.

bargaining-range:
  unit: rentals
  section: break-even-rental
  stem: A lessee's break-even rental is ₹5.4 lakh a year and the lessor's is ₹5.0 lakh. Which yearly rental benefits both?
  answer: ₹5.2 lakh
  explanation: The lessee gains below its break-even rental, and the lessor gains above its own.
  wrong:
    ₹4.8 lakh: The lessor would not earn its required return.
    ₹5.6 lakh: The lessee would do better to borrow and buy.
    None of these: There is room for a deal, as the lessee's ceiling exceeds the lessor's floor.

implicit-rate:
  unit: rentals
  section: implicit-rate
  stem: An asset worth ₹8,34,000 is leased for five yearly rentals of ₹2,00,000 in advance, with no residual value. Annuity factors for 4 years are 3.312 at 8%, 3.170 at 10% and 3.037 at 12%. What rate does the lessor earn before tax?
  answer: 10%
  explanation: The opening rental cuts the sum financed to ₹6,34,000, which is 3.170 times each of the other four.
  wrong:
    8%: At 8% the rentals are worth ₹8,62,400, more than the asset.
    12%: At 12% the rentals are worth ₹8,07,400, less than the asset.
    4%: That is the flat rate on the original value, which ignores repayments.

leveraged-lease:
  unit: forms
  section: kinds
  stem: What marks a leveraged lease?
  answer: The lessor borrows most of the asset's cost
  explanation: A lender, secured on the asset and the rentals, joins the lessor and lessee as a third party.
  wrong:
    The lessee borrows in order to pay the rentals: It is the lessor's purchase that is financed by debt.
    The rentals rise with the lessee's sales: Those are variable rentals.
    The lessee lets the asset to another user: That is a sub-lease.

double-dip:
  unit: forms
  section: cross-border
  stem: 'An aircraft is leased across a border. One country gives tax depreciation to the legal owner, and the other to the economic owner, so lessor and lessee both claim it. This is called a:'
  answer: Double-dip lease
  explanation: Different tests of ownership let one asset earn depreciation in two countries.
  wrong:
    Wet lease: That is an aircraft supplied with crew and maintenance.
    Leveraged lease: That is one in which the lessor borrows most of the cost.
    Sale and leaseback: That is selling one's own asset and hiring it back.

leaseback-effect:
  unit: forms
  section: leaseback
  stem: A hotel company sells its building to an insurer at market value, and leases it back for 15 years with no right to repurchase. What does it give up?
  answer: The building's value at the end of the lease
  explanation: It gains cash and keeps the use, but the residual value now belongs to the buyer.
  wrong:
    The use of the building during the lease term: It stays in occupation as the lessee.
    The profit from running the hotel: The business remains its own. It merely pays rent.
    All of these: It keeps both the use of the building and the hotel's profit.

cross-border-risks:
  unit: forms
  section: cross-border
  stem: Which matter needs extra care when a lease is taken from a lessor abroad rather than at home?
  answer: All of these
  explanation: Two currencies, two tax systems and two legal systems are involved.
  wrong:
    The currency of the rentals: True, but withholding tax and repossession need care too.
    Withholding tax on the rentals: True, but currency and repossession need care too.
    The law on repossession: True, but currency and withholding tax need care too.
