gifts-to-doctors:
  unit: business
  section: barred-expenses
  source: income-tax 34(2) and (3)
  stem: A drug company pays for holidays for doctors who prescribe its brands. Their professional rules forbid them to accept. Its sales rise as a result. Is the cost deductible?
  answer: No, as the doctors may not lawfully accept it
  explanation: A benefit whose acceptance breaks the rules governing the recipient is treated as spending for a prohibited purpose.
  wrong:
    No, as it is capital expenditure on goodwill: It creates no asset. It fails for being prohibited.
    Yes, as it was spent to promote sales: A business motive does not save a prohibited expense.
    Yes, as those rules bind just the doctors: The Act disallows it in the giver's hands too.

interest-into-debentures:
  unit: business
  section: add-backs
  source: income-tax 37(4)
  stem: A company cannot pay ₹40 lakh of interest due to a scheduled bank, which accepts five-year debentures for it instead. When is the interest deductible?
  answer: When it is actually paid
  explanation: Turning bank interest into a debenture that defers the liability is not payment. The deduction waits until the debentures are paid off.
  wrong:
    When the debentures are issued: The Act says that such a conversion is not payment.
    When the interest accrued: Bank interest is deductible on payment, not on accrual.
    In five equal yearly parts: Nothing is deductible until it is paid.

creditor-written-back:
  unit: business
  section: write-backs
  source: income-tax 38(1)(a)
  stem: 'A company deducted a purchase of materials four years ago and never paid for it. It now writes the creditor back in its accounts, without the supplier''s agreement. The sum is:'
  answer: Business income of this year
  explanation: A trading liability that was deducted is taxed when it ceases, and a one-sided write-off counts as cessation.
  wrong:
    Income of the year of purchase: The earlier year is not reopened.
    A tax-free capital receipt: It was a trading liability, for which a deduction was given.
    Untaxed until the supplier agrees: The supplier's agreement is not needed.

cess-not-deductible:
  unit: business
  section: barred-expenses
  source: income-tax 35(a)
  stem: A company has paid these sums and charged them in its accounts. Which may it deduct in computing its business income?
  answer: None of these
  explanation: Tax on income is not deductible, and that includes surcharge, cess, and foreign tax that is eligible for relief.
  wrong:
    Surcharge on its income tax: Surcharge is part of the tax on income.
    Health and education cess: The Act treats cess as part of the tax.
    Foreign tax eligible for credit: It is relieved by credit, and cannot be deducted too.

order-of-set-off:
  unit: business
  section: set-off
  source: income-tax 33(11) and 112(3)
  stem: A company's sole income is business profit of ₹50 lakh, before this year's depreciation of ₹20 lakh. It brings forward an unexpired business loss of ₹25 lakh and unabsorbed depreciation of ₹15 lakh. What is carried forward?
  answer: Depreciation of ₹10 lakh
  explanation: This year's depreciation leaves ₹30 lakh. The business loss takes ₹25 lakh, and the old depreciation the last ₹5 lakh.
  wrong:
    Business loss of ₹10 lakh: The business loss is used before the old depreciation.
    ₹5 lakh of each: They are used in order, not side by side.
    Depreciation of ₹15 lakh: The remaining profit of ₹5 lakh absorbs part of it.

change-in-shareholding:
  unit: company
  section: shareholding
  source: income-tax 119(3) and (4)
  stem: A private company, not a start-up, has past business losses. Its founder held 70% of the votes when they arose. Which event this year stops it from setting them off?
  answer: He sells all his shares to a stranger
  explanation: Holders of at least 51% of the votes must be the same as in the year of loss. Death and gifts to relatives are excused.
  wrong:
    He gifts all his shares to his daughter: A gift to a relative is excused.
    He dies and his shares pass to a friend: A change caused by death is excused.
    He sells 15% of the company to an outsider: Holders of 85% of the votes are unchanged.

unexplained-share-capital:
  unit: company
  section: share-capital
  source: income-tax 102(3)
  stem: A closely held company receives share capital by bank transfer from a resident individual, who cannot explain where he got the money. How is the sum treated in the company's hands?
  answer: It is taxed as an unexplained credit
  explanation: The company's explanation is deemed unsatisfactory unless the resident subscriber also explains his own source.
  wrong:
    It is a tax-free capital receipt: It would be, if the subscriber's source were explained.
    It is accepted, as it came by bank: A bank transfer does not explain the source.
    It is taxed as a deemed dividend: A deemed dividend is a payment by a company, not to it.

subsidiary-exemption-withdrawn:
  unit: company
  section: group-transfers
  source: income-tax 70(1)(c) and 71(1)
  stem: A company transfers land, at a gain, to its wholly owned Indian subsidiary. Six years later it sells 10% of the subsidiary's shares. What happens to the gain on the land?
  answer: All of it is taxed for the year of the transfer
  explanation: The exemption is withdrawn if the parent ceases to hold the whole share capital within eight years.
  wrong:
    All of it is taxed for the year of the share sale: The charge goes back to the year in which the land was transferred.
    A tenth of it is taxed, matching the shares sold: The exemption is lost altogether.
    It stays exempt, as five years have passed: The period here is eight years.

buy-back:
  unit: company
  section: buy-back
  source: income-tax 69(1)
  stem: In July 2026 a company buys back for ₹9 lakh shares that had cost an investor ₹4 lakh. She is not a promoter. What is taxed in her hands?
  answer: A capital gain of ₹5 lakh
  explanation: From 1 April 2026 a buy-back gives the shareholder a capital gain of the price less her cost.
  wrong:
    A dividend of ₹9 lakh: That was the rule from October 2024 to March 2026.
    A dividend of ₹5 lakh: A buy-back is no longer within the definition of dividend.
    Nothing at all: The company bore the tax until September 2024, but no longer does.

buying-office:
  unit: cross-border
  section: business-connection
  source: income-tax 9(9)(c) and (e)
  stem: A foreign retailer's Delhi office does nothing but buy garments for export to its shops abroad. How much of its profit on them is deemed to accrue in India?
  answer: No part of it
  explanation: Operations confined to buying goods in India for export give rise to no deemed income.
  wrong:
    The part due to buying: Attribution is the usual rule, but buying for export is excepted.
    The whole of it: The goods are sold abroad, and the buying is excepted.
    A tenth of it: No presumptive rate applies to buying.

fees-for-foreign-business:
  unit: cross-border
  section: fees-royalty
  source: income-tax 9(7) and (11)
  stem: An Indian company pays two non-resident engineers abroad, for advice given abroad. One advises its Chennai factory, and the other its factory in Kenya. Treaties apart, which fee is deemed to accrue in India?
  answer: The fee for the Chennai factory
  explanation: A resident's technical fees accrue in India wherever the work is done, unless the services are used in its business abroad.
  wrong:
    The fee for the Kenya factory: Services used in a business outside India are excepted.
    Both fees, as a resident pays: The payer's residence is not enough when the services are used abroad.
    No fee, as the work is done abroad: The place of use decides, not the place of work.

royalty-through-establishment:
  unit: cross-border
  section: fees-royalty
  source: income-tax 59(1)
  stem: 'A foreign company earns royalty from an Indian company under a contract that is effectively connected with its own permanent establishment in India. The royalty is taxed:'
  answer: As business income, net of costs
  explanation: Royalty connected with a permanent establishment is computed on a net basis, as business profit.
  wrong:
    At a flat rate, on the gross amount: That applies where there is no such connection.
    As a capital gain, after deducting cost: No capital asset is transferred.
    On a presumed profit of 10% of it: That rate is for turnkey power projects and mineral oil services.

rubber-stamp-board:
  unit: cross-border
  section: effective-management
  source: income-tax 6(10)
  stem: 'A large investment company is incorporated in Mauritius. Its board meets there, but merely signs key decisions that its owners make in Mumbai. Under Indian income tax law it is:'
  answer: Resident, as it is managed from India
  explanation: The place of effective management is where the key decisions are in substance made.
  wrong:
    Resident, as its owners are living in India: The shareholders' residence is not the test.
    Non-resident, as its board meets abroad: Formal meetings do not count if the decisions are made elsewhere.
    Non-resident, as it is incorporated abroad: A foreign company can be resident.

gain-in-foreign-currency:
  unit: cross-border
  section: currency-gains
  source: income-tax 72(6)
  stem: A non-resident put $10,000 into an Indian company's unlisted shares at ₹80 a dollar. Ten months later he sells them for ₹10,20,000, when every relevant rate is ₹85. What is his capital gain?
  answer: ₹1,70,000
  explanation: The price is $12,000, so the gain is $2,000, which is reconverted at ₹85.
  wrong:
    ₹2,20,000: That works in rupees, and so taxes the rupee's fall.
    ₹1,60,000: The gain is reconverted at the rate on sale, not on purchase.
    ₹50,000: That is the effect of the exchange rate, which is left out.
