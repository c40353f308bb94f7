internal-source:
  unit: sources
  section: shares-and-reserves
  stem: Which of these is an internal source of finance?
  answer: Retained earnings
  explanation: Ploughing back profit uses funds that the business has generated itself, with no issue costs and no dilution of control.
  wrong:
    Deposits from the public: They are borrowed from outsiders.
    A rights issue: It brings in fresh money from shareholders, so it is external.
    All of these: Deposits and rights issues bring in money from outside the business.

residual-claim:
  unit: sources
  section: shares-and-reserves
  stem: Who has the residual claim on a company's income and assets?
  answer: Equity shareholders
  explanation: They receive whatever is left after every other claim is met, so they bear the most risk.
  wrong:
    Preference shareholders: They rank ahead of equity for dividend and capital.
    Debenture holders: They are creditors with a fixed, prior claim.
    Unsecured creditors: They are paid before any shareholder.

hybrid-security:
  unit: sources
  section: shares-and-reserves
  stem: Which source is called a hybrid, since it has features of both equity and debt?
  answer: Preference shares
  explanation: Like debt, they carry a fixed return and rank ahead of equity. Like equity, their dividend is paid out of taxed profit.
  wrong:
    Term loans: They are pure debt.
    Sweat equity: It is ordinary equity, issued for know-how or value added.
    Public deposits: They are pure debt, usually unsecured.

preference-redemption:
  unit: sources
  section: shares-and-reserves
  source: companies 55(2)
  stem: "Infrastructure projects apart, an Indian company's preference shares must be redeemable within:"
  answer: 20 years
  explanation: A company may not issue irredeemable preference shares. The limit is twenty years from issue, with longer allowed for infrastructure projects.
  wrong:
    5 years: A company may choose so short a term, but the law allows longer.
    10 years: That is the usual limit for secured debentures.
    30 years: So long a term is allowed for infrastructure projects alone.

debenture-feature:
  unit: sources
  section: debt-finance
  source: companies 71(2)
  stem: Which right can an Indian company not attach to its debentures?
  answer: A right to vote at general meetings
  explanation: No company may issue debentures that carry voting rights. Debt therefore leaves the shareholders' control undiluted.
  wrong:
    A right to convert into shares: Convertible debentures are allowed, by special resolution.
    A charge on the company's assets: Secured debentures are allowed.
    A right to interest in a loss year: Interest is due whether or not there is a profit.

bridge-finance:
  unit: sources
  section: debt-finance
  stem: 'A short loan taken while a sanctioned term loan awaits disbursement is called:'
  answer: Bridge finance
  explanation: Bridge finance fills the gap until long-term funds arrive, and is repaid out of them.
  wrong:
    Mezzanine finance: That is subordinated long-term debt with an equity feature.
    Seed capital: That pays for proving a new business idea.
    Export finance: That funds goods before or after their shipment abroad.

securitisation:
  unit: sources
  section: debt-finance
  stem: 'Pooling loans and selling marketable securities that are backed by their repayments is:'
  answer: Securitisation
  explanation: The lender transfers illiquid loans to a special purpose vehicle, which pays for them by issuing securities to investors.
  wrong:
    Hypothecation: That is a charge on movables which stay with the borrower.
    Loan syndication: That is several banks sharing one large loan.
    Dematerialisation: That turns paper certificates into electronic holdings.

finance-lease:
  unit: sources
  section: leasing
  basis: AS 19
  stem: 'A lease that transfers substantially all the risks and rewards of ownership to the lessee is:'
  answer: A finance lease
  explanation: A finance lease runs for most of the asset's life and normally cannot be cancelled. It is in substance a loan to buy the asset.
  wrong:
    An operating lease: There the lessor keeps the risks, including obsolescence.
    A service lease: That is a short lease under which the lessor maintains the asset.
    A cancellable lease: A right to return the asset freely leaves the risk with the lessor.

sale-and-leaseback:
  unit: sources
  section: leasing
  stem: A firm wants cash from the warehouse that it owns, but must go on using it. Which arrangement suits it?
  answer: Sale and leaseback
  explanation: The firm sells the asset to a lessor and at once takes it on lease, so it gets the price and keeps the use.
  wrong:
    Hire purchase: That is a way of acquiring an asset by instalments.
    Factoring: That raises cash from receivables, not property.
    Forfaiting: That raises cash from export bills.

fccb:
  unit: sources
  section: international-sources
  stem: Which instrument is debt in a foreign currency that the holder may exchange for the issuer's own shares?
  answer: FCCB
  explanation: A foreign currency convertible bond pays interest in foreign currency until it is redeemed or converted into equity.
  wrong:
    GDR: A global depository receipt represents shares from the start.
    ADR: An American depository receipt is equity traded in the United States.
    Masala bond: That is denominated in rupees.

venture-capital:
  unit: sources
  section: start-up-finance
  stem: 'Venture capital is mainly:'
  answer: Equity for young, high-risk businesses
  explanation: Venture capitalists take shares in untried firms with high growth prospects, and look for a capital gain on exit.
  wrong:
    Secured lending to established businesses: That is ordinary term lending by banks.
    Short-term credit against inventory: That is working capital finance.
    A government grant for research: Venture capital is an investment that seeks a return.

angel-investor:
  unit: sources
  section: start-up-finance
  stem: 'A wealthy individual who puts her own money into a very young start-up is:'
  answer: An angel investor
  explanation: Angels invest personal funds at an early stage, often with advice, in return for equity.
  wrong:
    A venture capital fund: That invests money pooled from others.
    An anchor investor: That is an institution which subscribes just before a public issue opens.
    A merchant banker: That manages issues of securities for a fee.

seed-stage:
  unit: sources
  section: start-up-finance
  stem: Which stage of venture finance pays for proving an idea, before commercial production?
  answer: Seed finance
  explanation: Seed money funds research and a prototype. It is the earliest and riskiest stage.
  wrong:
    Expansion finance: That scales up a business which is already selling.
    Mezzanine finance: That comes late, often shortly before a public issue.
    Buy-out finance: That pays for acquiring an established business.

crowdfunding:
  unit: sources
  section: start-up-finance
  stem: 'Raising small sums from a large number of people through an online platform is:'
  answer: Crowdfunding
  explanation: Crowdfunding gathers many small contributions, as donations, for rewards, as loans or for equity.
  wrong:
    Bootstrapping: That is building a business on the founders' own savings and its revenue.
    Private equity: That is large investment by a few funds in unlisted companies.
    Private placement: That is an offer to a small group of identified persons.

meaning-of-cost-of-capital:
  unit: specific-costs
  section: meaning-of-cost
  stem: "A firm's cost of capital is:"
  answer: The minimum return that keeps its value unchanged
  explanation: It is the return that suppliers of funds require. Earning less lowers the firm's market value, so it is the cut-off rate for projects.
  wrong:
    The rate of interest charged on its bank loans: That is the cost of one source, before tax.
    The expense of issuing its shares and debentures: Those are flotation costs.
    The average return that it earned on its past projects: That is what it achieved, not what investors require.

implicit-cost:
  unit: specific-costs
  section: meaning-of-cost
  stem: Which source of finance has an implicit cost but no explicit cost?
  answer: Retained earnings
  explanation: No payment is promised on retained profit, but shareholders lose what they could have earned on it. That opportunity cost is implicit.
  wrong:
    Debentures: Their interest is an explicit cost.
    Preference shares: Their dividend is an explicit cost.
    None of these: Retained earnings do have an opportunity cost, with no promised payment.

flotation-costs:
  unit: specific-costs
  section: meaning-of-cost
  stem: How do flotation costs affect a new issue of securities?
  answer: They lower the net proceeds and raise the cost
  explanation: Underwriting, brokerage and legal fees leave the firm less money, on which it must pay the same return.
  wrong:
    They lower both the net proceeds and the cost: The same payments on smaller proceeds mean a higher cost.
    They raise both the net proceeds and the cost: They are paid out of the issue, so proceeds fall.
    They raise the net proceeds and lower the cost: That is the effect of issuing at a premium.

costliest-source:
  unit: specific-costs
  section: meaning-of-cost
  stem: Which source of long-term finance normally costs the most?
  answer: New equity shares
  explanation: Equity holders bear the most risk, their dividends save no tax, and a new issue adds flotation costs.
  wrong:
    Retained earnings: They cost a little less, as they carry no flotation costs.
    Preference shares: Their prior claim makes them cheaper than equity.
    Secured debentures: Low risk and deductible interest make them the cheapest.

tax-shield:
  unit: specific-costs
  section: cost-of-debt
  stem: The cost of which source is multiplied by (1 − tax rate)?
  answer: Debentures
  explanation: Interest is deducted in computing taxable profit, so part of it is recovered as tax saved.
  wrong:
    Preference shares: Their dividend is paid out of taxed profit.
    Equity shares: Equity dividends are not deductible.
    All of these: Dividends of either kind save the company no tax.

tax-rate-and-debt:
  unit: specific-costs
  section: cost-of-debt
  stem: 'The tax rate of a profitable company rises. Other things being equal, its after-tax cost of debt:'
  answer: Falls
  explanation: After-tax cost = interest rate × (1 − tax rate). A higher tax rate makes the deduction for interest worth more.
  wrong:
    Rises: The company pays more tax overall, but each rupee of interest saves more.
    Stays the same: It is the cost before tax that is unchanged.
    Equals the coupon rate: That holds for debt at par when there is no tax.

yield-to-maturity:
  unit: specific-costs
  section: cost-of-debt
  stem: "The rate that equates a bond's price with the present value of its interest and redemption value is its:"
  answer: Yield to maturity
  explanation: Yield to maturity is the bond's internal rate of return, and is the exact pre-tax cost of redeemable debt.
  wrong:
    Coupon rate: That is the interest as a percentage of face value.
    Current yield: That is interest ÷ price, and ignores redemption.
    Risk premium: That is the excess of its yield over a risk-free rate.

earnings-price-approach:
  unit: specific-costs
  section: cost-of-equity
  stem: A share's price-earnings ratio is 8. What is the cost of equity by the earnings-price approach, with no growth?
  answer: 12.5%
  explanation: 'Cost of equity = EPS ÷ market price, which is the reciprocal of the P/E ratio: 1 ÷ 8 = 12.5%.'
  wrong:
    8%: The P/E ratio is a multiple, not a percentage.
    9%: 72 ÷ 8 belongs to the Rule of 72, on doubling.
    87.5%: This is 1 less the reciprocal. The reciprocal itself is the cost.

realised-yield-approach:
  unit: specific-costs
  section: cost-of-equity
  stem: Which approach estimates the cost of equity from the returns that shareholders actually earned in the past?
  answer: Realised yield approach
  explanation: It assumes that investors expect their past dividends and capital gains to continue, and that the firm's risk is unchanged.
  wrong:
    Dividend growth approach: That uses the next expected dividend and its growth.
    Earnings-price approach: That uses earnings per share and the current price.
    Dividend-price approach: That uses a constant dividend and the current price.

market-risk-premium:
  unit: specific-costs
  section: capm
  stem: "In the CAPM, the market's return less the risk-free rate is called the:"
  answer: Market risk premium
  explanation: It is the extra return required for bearing average market risk. Multiplied by beta, it gives a share's own premium.
  wrong:
    Beta coefficient: Beta is the multiplier applied to this difference.
    Real rate of return: That is a return after allowing for inflation.
    Default premium: That is the extra yield on a bond that may not be repaid.

overall-cost:
  unit: overall-cost
  section: wacc
  stem: "A firm's overall, or composite, cost of capital is:"
  answer: The weighted average of the costs of its sources
  explanation: Each source's after-tax cost is weighted by its share of the capital. The result is the WACC.
  wrong:
    The simple average of the costs of its sources: That ignores how much of each source is used.
    The sum of the costs of all its sources: Rates are averaged, not added.
    The cost of the source that it raised last: Projects draw on the whole pool of funds.

market-value-weights:
  unit: overall-cost
  section: wacc
  stem: Why are market value weights preferred to book value weights for the WACC?
  answer: They show what investors' claims are now worth
  explanation: Investors require a return on the current value of their holdings, and each specific cost is itself measured at market prices.
  wrong:
    They stay steady from one year to the next: Stability is a merit of book values.
    They can be read directly from the balance sheet: That convenience belongs to book values.
    They give a lower overall cost of capital: They often give a higher one, as equity gains weight.

reserves-in-market-weights:
  unit: overall-cost
  section: wacc
  stem: 'When market value weights are used for the WACC, retained earnings are:'
  answer: Covered by the market value of the equity shares
  explanation: The share price reflects both share capital and reserves, so adding reserves again would count them twice.
  wrong:
    Added at book value to the market value of equity: That counts them twice.
    Included in the total as a source that has no cost: They have an opportunity cost, and are already in the share price.
    Deducted from the market value of the debentures: Reserves belong to shareholders and have no link with debt.

marginal-cost-of-capital:
  unit: overall-cost
  section: marginal-cost
  stem: 'The cost of raising one more rupee of new funds is the:'
  answer: Marginal cost of capital
  explanation: It is the weighted cost of additional funds, in the proportions in which they will be raised. It is the rate relevant to new investment.
  wrong:
    Historical cost of capital: That is what funds raised in the past cost.
    Average cost of capital: That covers all the funds in use, old and new.
    Implicit cost of capital: That is the return forgone on another use of funds.

break-point:
  unit: overall-cost
  section: marginal-cost
  stem: A firm finances 60% of its investment by equity and has retained earnings of ₹12 lakh. How much can it invest before it must issue shares?
  answer: ₹20 lakh
  explanation: Break point = retained earnings ÷ equity proportion = ₹12 lakh ÷ 0.60. Beyond it the marginal cost of capital rises.
  wrong:
    ₹7.2 lakh: Retained earnings are divided by the equity proportion, not multiplied.
    ₹30 lakh: This divides by the debt proportion.
    ₹12 lakh: This leaves out the debt raised alongside the retained earnings.
