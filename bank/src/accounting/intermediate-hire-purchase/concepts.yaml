hire-purchase-ownership:
  unit: nature
  section: ownership
  stem: When does ownership pass to the buyer under hire purchase?
  answer: On paying the last instalment
  explanation: Until then the buyer is only a hirer, with an option to buy.
  wrong:
    On signing the agreement: That is so in an instalment sale.
    On making the down payment: That brings possession, not ownership.
    On taking delivery: Delivery passes possession alone.
instalment-sale-remedy:
  unit: nature
  section: ownership
  stem: A buyer under an unsecured instalment sale defaults. What may the seller do?
  answer: Sue for the price
  explanation: Ownership passed at the time of sale, so the seller has only a claim for money.
  wrong:
    Repossess the goods: That is the remedy of a hire vendor, who still owns them.
    Treat the sums paid as hire: They were part payments of the price.
    All of these: Repossession and forfeiture as hire belong to hire purchase.
hirer-may-return:
  unit: nature
  section: ownership
  stem: Which right does a hirer have before paying all the instalments?
  answer: To end the hire and return the goods
  explanation: A hirer has an option to buy, and is not bound to complete the purchase.
  wrong:
    To sell the goods on with a good title: The hirer does not yet own them.
    To pledge the goods as security for a loan: Only the owner may do that.
    To recover all the instalments already paid: They are kept by the owner as hire.
hire-purchase-price-parts:
  unit: nature
  section: prices
  stem: What is the hire purchase price made up of?
  answer: Cash price and total interest
  explanation: 'It is all that the hirer pays: the down payment and every instalment.'
  wrong:
    Cash price and down payment: The down payment is a part of the cash price.
    Down payment and total interest: That leaves out the rest of the cash price.
    Cost and the seller's margin: That gives only the cash price.
down-payment-interest:
  unit: nature
  section: prices
  stem: How much interest does a down payment made on signing contain?
  answer: None at all
  explanation: No time has passed, so all of it goes towards the cash price.
  wrong:
    One year's interest: Interest accrues only with time.
    An equal share of the total: Interest is spread over the later instalments.
    The largest share of the total: The largest share is in the first instalment after it.
interest-by-digits:
  unit: accounts
  section: interest
  stem: Total interest of ₹12,000 is spread over three equal yearly instalments in the ratio of the amounts outstanding. How much falls in the first year?
  answer: ₹6,000
  explanation: 'The amounts outstanding are in the ratio 3 : 2 : 1, so the first year bears half.'
  wrong:
    ₹4,000: That spreads the interest evenly.
    ₹2,000: That is the last year's interest.
    ₹12,000: That is the interest for all three years.
asset-recorded-at-cash-price:
  unit: accounts
  section: buyer-books
  stem: At what amount does a hire purchaser capitalise and depreciate the asset, under the full cash price method?
  answer: Its price without any interest
  explanation: Interest is a cost of finance, and is charged to profit as it accrues.
  wrong:
    The total payable under the agreement: That includes interest.
    The instalments paid so far: The whole asset is in use from the start.
    The down payment: That is only the first part of its cost.
asset-accrual-method:
  unit: accounts
  section: buyer-books
  stem: Under which method is the asset account debited only with the cash price contained in each payment?
  answer: Asset accrual method
  explanation: The asset is treated as being acquired bit by bit, as it is paid for.
  wrong:
    Full cash price method: That debits the whole cash price at the start.
    Interest suspense method: That also debits the whole cash price at the start.
    Stock and debtors method: That is a seller's method for goods of small value.
interest-suspense-opening:
  unit: accounts
  section: buyer-books
  stem: Under the interest suspense method, with what is the Interest Suspense Account debited at the start?
  answer: The interest for the whole term
  explanation: It is then transferred to the Interest Account year by year.
  wrong:
    The interest for the first year: That is only the first transfer out of it.
    The cash price of the asset: That is debited to the asset.
    The total of the instalments: They are credited to the seller.
hirer-interest-entry:
  unit: accounts
  section: buyer-books
  stem: No suspense account is kept. What is the hire purchaser's entry when interest falls due?
  answer: Debit Interest, credit Hire Vendor
  explanation: The interest is an expense, and adds to what is owed.
  wrong:
    Debit Hire Vendor, credit Interest: That treats it as income.
    Debit Asset, credit Hire Vendor: Interest is not part of the asset's cost.
    Debit Hire Vendor, credit Bank: That records the payment of an instalment.
hire-purchase-stock-reserve:
  unit: accounts
  section: small-goods
  stem: Goods are sold on hire purchase at cost plus 50%. Instalments not yet due are ₹90,000. What stock reserve is needed?
  answer: ₹30,000
  explanation: The loading is 50 parts in 150, or a third of the instalments not yet due.
  wrong:
    ₹45,000: That applies the rate on cost to the selling price.
    ₹60,000: That is the cost in those instalments.
    ₹90,000: Only the profit in them is held back.
hire-purchase-stock-meaning:
  unit: accounts
  section: small-goods
  stem: In a dealer's books, what does hire purchase stock represent?
  answer: Instalments that are not yet due
  explanation: They stand for the part of the goods with customers that is still treated as unsold.
  wrong:
    Instalments that are due but unpaid: Those are hire purchase debtors.
    Goods that are still in the shop: Those are shop stock.
    Goods taken back from defaulters: Those are goods repossessed.
partial-repossession-meaning:
  unit: repossession
  section: repossession
  stem: What is partial repossession?
  answer: The vendor takes back some of the assets
  explanation: The hirer keeps the rest, and is credited with an agreed value for those taken.
  wrong:
    The vendor refunds some instalments: Repossession concerns the goods, not a refund.
    The vendor waives some of the interest: That is a rebate.
    The hirer pays part of an instalment: That is only a part payment.
vendor-repossession-entry:
  unit: repossession
  section: repossession
  stem: What does a hire vendor record on repossessing goods?
  answer: Debit Goods Repossessed, credit the hirer
  explanation: The goods come back as an asset, and the hirer's debt is cancelled.
  wrong:
    Debit the hirer, credit Goods Repossessed: That would increase the hirer's debt.
    Debit Purchases, credit Bank: Nothing is bought or paid for.
    Debit Bank, credit the hirer: No money is received.
hirer-repossession-loss:
  unit: repossession
  section: repossession
  stem: Where does a hirer transfer the debit balance left on an asset account after complete repossession?
  answer: Profit and Loss Account
  explanation: It is the book value that was not covered by the debt cancelled, and so a loss.
  wrong:
    Hire Vendor's Account: That has already been closed against the asset.
    Goods Repossessed Account: That account is in the vendor's books.
    Capital Reserve Account: A loss is not a capital profit.
repossessed-goods-resale:
  unit: repossession
  section: repossession
  stem: Goods repossessed at a value of ₹18,000 are repaired for ₹2,500 and sold for ₹24,000. What is the profit on resale?
  answer: ₹3,500
  explanation: The Goods Repossessed Account bears both the value and the repairs, ₹20,500 in all.
  wrong:
    ₹6,000: That ignores the repairs.
    ₹8,500: That adds the repairs to the profit.
    ₹21,500: That ignores the value at which the goods came back.
