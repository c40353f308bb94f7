maintainable-profit:
  unit: goodwill
  section: maintainable-profit
  stem: Profit of ₹40 lakh is after a one-off fire loss of ₹6 lakh, and includes ₹2 lakh from non-trade investments. Ignoring tax, what profit is used to value goodwill?
  answer: ₹44 lakh
  explanation: 'Future maintainable profit leaves out both abnormal and non-trading items: 40 + 6 − 2.'
  wrong:
    ₹46 lakh: Income from non-trade investments must also come out.
    ₹38 lakh: The fire loss will not recur, so it is added back.
    ₹36 lakh: This makes each adjustment in the wrong direction.

trading-capital:
  unit: goodwill
  section: maintainable-profit
  stem: Which asset is left out of capital employed when goodwill is valued?
  answer: Non-trade investments
  explanation: Capital employed covers the assets that earn the trading profit. Outside investments and their income are both excluded.
  wrong:
    Plant that is fully depreciated but in use: It earns trading profit, so it comes in at its current value.
    Patents used in production: Identifiable intangibles used in the trade are included.
    Trade receivables: They are part of the working capital of the trade.

annuity-goodwill:
  unit: goodwill
  section: goodwill-methods
  stem: A firm's super profit of ₹2,00,000 will arise at each year end for four years and then stop. At 10%, the annuity factor is 3.17 and the year-4 factor is 0.683. What is it worth today?
  answer: ₹6,34,000
  explanation: 'A level super profit with a limited life is valued as an annuity: ₹2,00,000 × 3.17.'
  wrong:
    ₹8,00,000: Four years' purchase ignores the time value of money.
    ₹20,00,000: Capitalising assumes that the super profit lasts for ever.
    ₹5,46,400: This discounts all four years as if they came in year 4.

royalty-relief:
  unit: goodwill
  section: intangibles
  stem: A valuer prices a brand at the present value of the licence fees that its owner would otherwise have to pay. Which method is this?
  answer: Relief from royalty
  explanation: Owning the brand saves a royalty, and the saving after tax is discounted.
  wrong:
    Multi-period excess earnings: That takes the profit left after charges for all the other assets used.
    Replacement cost: That estimates the spending needed to build a like brand.
    Comparable transactions: That uses the prices at which similar brands were sold.

method-for-winding-up:
  unit: assets
  section: net-assets
  stem: A company has no prospect of profits and is about to be wound up. Which basis best values its shares?
  answer: Net assets at their realisable values
  explanation: Shareholders will receive what the assets fetch, less the liabilities and the costs of winding up.
  wrong:
    Net assets at their book values: Book values do not show what a sale will bring.
    Capitalised past earnings: The earnings will not continue.
    Net assets at replacement cost: That suits a business that will carry on.

asset-backing:
  unit: assets
  section: net-assets
  stem: Assets are worth ₹90 lakh and outside liabilities are ₹30 lakh. Preference capital is ₹10 lakh, with ₹2 lakh of unrecorded arrears payable. What is the intrinsic value of each of one lakh equity shares?
  answer: ₹48
  explanation: 'Equity holders get what is left after liabilities and all preference claims: 90 − 30 − 10 − 2.'
  wrong:
    ₹50: The arrears of preference dividend also rank ahead of equity.
    ₹60: Preference claims must be deducted.
    ₹78: Outside liabilities must be deducted.

valuer-appointment:
  unit: assets
  section: registered-valuer
  source: companies 247(1)
  stem: The Companies Act, 2013 requires a valuation of a listed company's shares. Who appoints the registered valuer?
  answer: Its audit committee
  explanation: The audit committee appoints the valuer. The Board does so where there is no such committee.
  wrong:
    Its statutory auditor: The auditor has no power to appoint a valuer.
    Its members: No resolution of the general meeting is needed.
    The Registrar: The appointment is made within the company.

fair-value-average:
  unit: earnings
  section: yield
  stem: A share has a face value of ₹100, an intrinsic value of ₹180 and a yield value of ₹140. What is its fair value by the traditional dual method?
  answer: ₹160
  explanation: The dual method takes the simple average of intrinsic value and yield value.
  wrong:
    ₹140: The lower value is not chosen. The two are averaged.
    ₹180: That ignores the company's earning power.
    ₹120: This averages yield value with face value.

higher-normal-rate:
  unit: earnings
  section: yield
  stem: An unlisted company's shares are hard to transfer, and its dividend is thinly covered. How should a valuer adjust the normal return taken from listed peers?
  answer: Raise it, which lowers the value
  explanation: Investors want more for extra risk and poor marketability, and value moves inversely with the rate.
  wrong:
    Raise it, which raises the value: The normal rate is the divisor, so a higher one lowers value.
    Lower it, which lowers the value: A lower rate would raise the value, and suits a safer share.
    Leave it, as the industry is the same: The rate must reflect this company's own risks.

enterprise-to-equity:
  unit: earnings
  section: cash-flow-and-multiples
  stem: Discounting free cash flows to the firm gives ₹500 crore. Debt is ₹120 crore and surplus cash is ₹20 crore. What is the equity worth?
  answer: ₹400 crore
  explanation: 'Add assets outside the forecast and deduct the lenders'' claim: 500 + 20 − 120.'
  wrong:
    ₹500 crore: That is the value of the operations to lenders and shareholders together.
    ₹360 crore: Surplus cash is added, not deducted.
    ₹600 crore: Net debt is deducted, not added.

relative-valuation:
  unit: earnings
  section: cash-flow-and-multiples
  stem: Which method of valuing shares belongs to the market approach?
  answer: Applying the price-earnings ratio of listed peers
  explanation: The market approach values a company from the prices of comparable ones.
  wrong:
    Discounting free cash flows to equity: That belongs to the income approach.
    Restating net assets at replacement cost: That belongs to the asset or cost approach.
    All of these: Discounting and restating assets do not use peers' prices.
