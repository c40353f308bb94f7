provisional-registration:
  unit: carry
  section: migration
  source: cgst 139(1)
  stem: What did a dealer registered under VAT need in order to get a provisional GST registration?
  answer: A valid PAN
  explanation: Every person registered under an earlier law and having a valid PAN was given a provisional certificate.
  wrong:
    A tax clearance: Old dues did not hold up migration.
    A bank guarantee: No security was required.
    A stock audit: No audit was required.

transition-form:
  unit: carry
  section: migration
  basis: CGST Rules, 2017, rule 117
  stem: In which form was the closing balance of CENVAT credit claimed under GST?
  answer: TRAN-1
  explanation: Transitional credit was claimed by a declaration in TRAN-1.
  wrong:
    TRAN-2: That reported sales of stock held without duty-paying documents.
    ITC-01: That claims credit on stock on a new registration under GST.
    ITC-02: That transfers credit on a sale or merger of a business.

composition-loses-balance:
  unit: carry
  section: balances
  source: cgst 140(1)
  stem: A manufacturer had CENVAT credit of ₹2 lakh in his return for June 2017, and chose composition under GST. How much could he carry forward?
  answer: Nothing
  explanation: A person who opts for composition cannot bring old credit into GST.
  wrong:
    ₹2 lakh: The full balance passed to regular taxpayers.
    ₹1.2 lakh: 60% was a rate of deemed credit for traders without invoices.
    ₹1 lakh: No rule carried half of the balance.

six-months-of-returns:
  unit: carry
  section: balances
  source: cgst 140(1)
  stem: To carry CENVAT credit into GST, all old returns had to be filed for what period before the appointed day?
  answer: Six months
  explanation: Credit was denied to one who had not filed all returns for the preceding six months.
  wrong:
    Three months: The Act looks further back.
    Twelve months: That is the age limit of invoices for credit on stock.
    Five years: The Act does not look so far back.

unavailed-capital-credit:
  unit: carry
  section: balances
  source: cgst 140(2)
  stem: A machine bought in May 2017 bore excise duty of ₹3,00,000, eligible under both laws. CENVAT credit of ₹1,20,000 was taken and used. What could a regular taxpayer claim under GST?
  answer: ₹1,80,000
  explanation: The unavailed credit is the whole entitlement less what was already taken.
  wrong:
    ₹3,00,000: That would give ₹1,20,000 twice.
    ₹1,20,000: That part was already taken and used.
    ₹1,50,000: The claim is the actual balance, not a fixed half.

age-of-stock-invoices:
  unit: stock
  section: stock
  source: cgst 140(3)
  stem: On 1 July 2017, a dealer held stock with excise invoices of March 2016 (duty ₹30,000), October 2016 (₹50,000) and May 2017 (₹20,000). What credit did these invoices support?
  answer: ₹70,000
  explanation: Invoices issued within the twelve months before the appointed day qualify.
  wrong:
    ₹1,00,000: The invoice of March 2016 was over twelve months old.
    ₹20,000: The limit is twelve months, not six.
    ₹60,000: 60% is a rate for stock without invoices.

eligible-duties:
  unit: stock
  section: stock
  source: cgst 140
  stem: Which duty on an importer's opening stock gave no transitional credit under GST?
  answer: Basic customs duty
  explanation: Basic customs duty was not subsumed in GST, and is not an eligible duty.
  wrong:
    Additional duty equal to excise: This duty, known as CVD, is listed as eligible.
    Special additional duty: This duty, known as SAD, is listed as eligible.
    All of these: The two additional duties were eligible.

goods-in-transit:
  unit: stock
  section: stock
  source: cgst 140(5)
  stem: 'Excise-paid inputs left the supplier on 28 June 2017 and arrived on 4 July. Without an extension, credit needed the invoice to be booked within:'
  answer: 30 days of 1 July 2017
  explanation: The invoice had to be recorded within thirty days from the appointed day.
  wrong:
    30 days of 4 July 2017: Time ran from the appointed day, not from arrival.
    90 days of 1 July 2017: That was the original time for filing TRAN-1.
    180 days of 28 June 2017: That is the time for paying a supplier under GST.

deemed-credit-for-whom:
  unit: stock
  section: deemed-credit
  source: cgst 140(3)
  stem: Who could get transitional credit on stock without any document showing payment of excise duty?
  answer: A trader
  explanation: The deemed credit was for registered persons other than manufacturers and suppliers of services.
  wrong:
    A manufacturer: Manufacturers needed duty-paying documents.
    A service provider: Suppliers of services needed duty-paying documents.
    All of these: Manufacturers and service providers were excluded.

old-job-work-return:
  unit: pending
  section: straddling
  source: cgst 141(1)
  stem: Declared inputs lay with a job worker on 1 July 2017. With the longest extension, within how long could they return free of tax?
  answer: Eight months
  explanation: The period was six months from the appointed day, and the Commissioner could add two.
  wrong:
    Six months: That is the period before any extension.
    Twelve months: One year is the period for inputs sent under GST.
    Three months: The basic period alone was twice as long.

return-by-registered-buyer:
  unit: pending
  section: straddling
  source: cgst 142(1)
  stem: 'Duty-paid goods sold in May 2017 were sent back in August 2017 by a buyer registered under GST. The return was:'
  answer: A supply by the buyer
  explanation: A return by a registered person after the appointed day is deemed to be a supply.
  wrong:
    A ground for an excise refund: The refund was for returns by unregistered buyers.
    A cancellation of the sale: The earlier sale and its duty stood.
    Outside both the old and new laws: The Act expressly deems it a supply.

later-price-rise:
  unit: pending
  section: straddling
  source: cgst 142(2)
  stem: 'Goods were removed in April 2017. Under the contract, their price was raised in September 2017. The increase bore:'
  answer: GST
  explanation: The supplementary invoice or debit note is deemed to be for an outward supply under GST.
  wrong:
    Excise duty: The old duty applied to the original price.
    Both excise duty and GST: The increase is taxed once.
    No tax: The Act brings the increase into tax.

old-refund-in-cash:
  unit: pending
  section: old-claims
  source: cgst 142(3)
  stem: 'A claim for refund of excise duty, pending on 1 July 2017, succeeds in 2019. It is decided and paid:'
  answer: Under the old law, in cash
  explanation: Old refund claims are disposed of under the earlier law, and the amount is paid in cash.
  wrong:
    Under the old law, as GST credit: The amount does not enter the credit ledger.
    Under GST law, in cash: The earlier law governs the claim.
    Under GST law, as GST credit: Neither the law nor the mode is right.

old-demand-recovered:
  unit: pending
  section: old-claims
  source: cgst 142(8)
  stem: 'A service tax demand for 2015 is confirmed in 2020, and is not recovered under the old law. It is:'
  answer: Recovered as GST arrears, with no credit
  explanation: The sum is recovered as an arrear of tax under GST, and is not admissible as input tax credit.
  wrong:
    Recovered as GST arrears, with full credit: The Act denies credit for the sum recovered.
    Dropped, since service tax has been repealed: Repeal does not wipe out old liabilities.
    Assessed afresh at the GST rate for the service: The amount is fixed under the old law.
