capital-structure-meaning:
  unit: capital-structure
  section: meaning
  stem: "A firm's capital structure is:"
  answer: Its mix of long-term debt and owners' funds
  explanation: Capital structure is the proportion of equity, reserves, preference capital and long-term debt in the firm's finance.
  wrong:
    Its mix of fixed assets and current assets: That is its asset structure.
    The whole liabilities side of its balance sheet: With current liabilities included, that is its financial structure.
    Its authorised share capital: That is merely the ceiling on the shares that it may issue.

optimal-structure:
  unit: capital-structure
  section: meaning
  stem: 'At the optimal capital structure:'
  answer: The WACC is lowest and the firm's value is highest
  explanation: The firm's value is its earnings capitalised at the overall cost of capital, so the lowest cost gives the highest value.
  wrong:
    The WACC and the firm's value are both lowest: Value moves in the opposite direction to the cost of capital.
    The cost of equity is at its lowest: That is so with no debt, which forgoes a cheaper source.
    The proportion of debt is as high as possible: Too much debt raises the cost of every source.

capital-stack:
  unit: capital-structure
  section: meaning
  stem: Which layer of the capital stack has the first claim to repayment and the lowest expected return?
  answer: Senior debt
  explanation: Claims rank from senior debt, through mezzanine debt and preferred equity, to common equity. Risk and return rise in that order.
  wrong:
    Mezzanine debt: It ranks behind senior debt, and earns more.
    Preferred equity: It ranks behind all the debt.
    Common equity: It is paid last, and has the highest expected return.

net-income-approach:
  unit: capital-structure
  section: ni-and-noi
  stem: Which approach holds that more debt keeps raising the firm's value, because the costs of debt and equity stay constant?
  answer: Net income approach
  explanation: If cheap debt replaces equity and neither cost changes, the overall cost falls continuously and value rises.
  wrong:
    Net operating income approach: There the cost of equity rises, and value is unchanged.
    Traditional approach: There value rises up to a point and then falls.
    Trade-off theory: There the costs of distress limit the gain from debt.

noi-approach:
  unit: capital-structure
  section: ni-and-noi
  stem: Under the net operating income approach, what rises as the firm uses more debt?
  answer: The cost of equity
  explanation: Shareholders demand more for the added financial risk, which exactly cancels the benefit of cheaper debt.
  wrong:
    The overall cost of capital: It is constant at every level of debt.
    The total value of the firm: It depends on operating income alone.
    None of these: The cost of equity does rise.

traditional-approach:
  unit: capital-structure
  section: traditional
  stem: 'Under the traditional approach, as leverage increases the overall cost of capital:'
  answer: Falls at first and later rises
  explanation: Moderate debt lowers the average cost. Beyond a point, lenders and shareholders demand so much more that it rises.
  wrong:
    Falls without any limit: That is the net income approach.
    Stays the same throughout: That is the net operating income approach.
    Rises at first and later falls: The gain from cheap debt comes before the risk becomes serious.

mm-arbitrage:
  unit: capital-structure
  section: modigliani-miller
  stem: In Modigliani and Miller's theory without taxes, what keeps the values of similar levered and unlevered firms equal?
  answer: Arbitrage by investors
  explanation: Investors sell the overvalued firm and buy the other, using personal borrowing or lending, until the values are equal.
  wrong:
    Regulation of share prices: The theory assumes a free and perfect market.
    Equal dividend payouts: Payout has no bearing on value in this theory.
    The costs of bankruptcy: The theory assumes that there are none.

mm-assumptions:
  unit: capital-structure
  section: modigliani-miller
  stem: Which of these is not an assumption of Modigliani and Miller's original theory of capital structure?
  answer: Individuals pay more to borrow than firms do
  explanation: The theory needs personal borrowing to be a perfect substitute for corporate borrowing, at the same rate.
  wrong:
    Securities are traded without transaction costs: This is part of the assumption of perfect markets.
    There is no tax on corporate income: The basic proposition assumes this. Tax was dealt with afterwards.
    Firms can be grouped into classes of equal risk: This is assumed, so that like firms can be compared.

trade-off-theory:
  unit: capital-structure
  section: modern-theories
  stem: 'The trade-off theory balances the tax benefit of debt against:'
  answer: The costs of financial distress
  explanation: A firm should borrow until the tax saved on a further rupee of debt equals the added expected cost of distress.
  wrong:
    The flotation costs of equity: These favour debt, and do not limit it.
    The dilution of voting control: Debt carries no votes, so it causes no dilution.
    The tax shield on depreciation: That is available however the assets are financed.

pecking-order:
  unit: capital-structure
  section: modern-theories
  stem: Under the pecking order theory, in what order do firms prefer to raise funds?
  answer: Retained earnings, debt, new equity
  explanation: Managers know more than investors, who read a share issue as bad news. So firms use internal funds first and equity last.
  wrong:
    Debt, retained earnings, new equity: Internal funds come before any outside finance.
    Retained earnings, new equity, debt: Debt is preferred to a share issue.
    New equity, debt, retained earnings: This is the reverse of the order.

cause-of-operating-leverage:
  unit: leverage
  section: operating-leverage
  stem: 'Operating leverage arises because a firm has:'
  answer: Fixed operating costs
  explanation: Fixed costs do not move with sales, so EBIT changes by a larger percentage than sales do.
  wrong:
    Fixed interest charges: They cause financial leverage.
    High variable costs: Costs that move in step with sales magnify nothing.
    A high rate of tax: Tax is charged after EBIT is struck.

business-risk:
  unit: leverage
  section: operating-leverage
  stem: 'The degree of operating leverage is a measure of:'
  answer: Business risk
  explanation: It shows how sharply operating profit varies with sales, however the firm is financed.
  wrong:
    Financial risk: That is measured by financial leverage.
    Total risk: That is measured by combined leverage.
    Exchange risk: That arises from dealings in foreign currencies.

leverage-and-margin-of-safety:
  unit: leverage
  section: operating-leverage
  stem: A firm's margin of safety is 25% of its sales. What is its degree of operating leverage?
  answer: 4
  explanation: 'The margin of safety ratio is EBIT ÷ contribution, so operating leverage is its reciprocal: 1 ÷ 0.25 = 4.'
  wrong:
    1.33: This is the reciprocal of the break-even share of 75%.
    1.25: This adds the margin to 1 instead of taking its reciprocal.
    3: This is break-even sales divided by the margin of safety.

financial-leverage-meaning:
  unit: leverage
  section: financial-leverage
  stem: 'The degree of financial leverage is the percentage change in:'
  answer: EPS for a 1% change in EBIT
  explanation: Fixed financial charges make earnings per share change by a larger percentage than operating profit.
  wrong:
    EBIT for a 1% change in sales: That is operating leverage.
    EPS for a 1% change in sales: That is combined leverage.
    Sales for a 1% change in price: That concerns the elasticity of demand.

unlevered-firm:
  unit: leverage
  section: financial-leverage
  stem: A firm has no debt and no preference shares. What is its degree of financial leverage?
  answer: One
  explanation: With no fixed financial charges, profit before tax equals EBIT, so EPS changes in the same proportion as EBIT.
  wrong:
    Zero: That would mean that EPS did not respond to EBIT at all.
    Infinite: That occurs when EBIT just equals the fixed financial charges.
    Negative: That occurs when EBIT is positive but below the fixed financial charges.

trading-on-equity:
  unit: leverage
  section: financial-leverage
  stem: 'Trading on equity raises the return to shareholders when:'
  answer: The return on investment exceeds the cost of debt
  explanation: Borrowed money then earns more than its interest, and the surplus goes to the equity shareholders.
  wrong:
    The cost of debt exceeds the return on investment: Then leverage is unfavourable, and lowers their return.
    The return on investment equals the cost of debt: Then borrowing leaves their return unchanged.
    The firm is financed wholly by its equity shareholders: With no fixed-cost funds there is no trading on equity.

riskiest-combination:
  unit: leverage
  section: combined-leverage
  stem: Which combination makes earnings per share most sensitive to a fall in sales?
  answer: High operating and high financial leverage
  explanation: Combined leverage is the product of the two, so it is greatest when both are high.
  wrong:
    High operating and low financial leverage: Low borrowing partly offsets the high fixed costs.
    Low operating and high financial leverage: Low fixed costs partly offset the heavy borrowing.
    Low operating and low financial leverage: This is the most cautious combination.

combined-leverage-formula:
  unit: leverage
  section: combined-leverage
  stem: 'For a firm with no preference shares, combined leverage equals:'
  answer: Contribution ÷ EBT
  explanation: Operating leverage is contribution ÷ EBIT and financial leverage is EBIT ÷ EBT. In their product, EBIT cancels out.
  wrong:
    Contribution ÷ EBIT: That is operating leverage.
    EBIT ÷ EBT: That is financial leverage.
    Contribution ÷ sales: That is the profit-volume ratio.

indifference-point:
  unit: leverage
  section: ebit-eps
  stem: 'The level of EBIT at which two financing plans give the same EPS is the:'
  answer: Indifference point
  explanation: Above this EBIT the plan with more debt gives the higher EPS. Below it the plan with more equity does.
  wrong:
    Financial break-even point: That is the EBIT at which one plan's EPS is zero.
    Operating break-even point: That is the level of sales at which EBIT is zero.
    Shut-down point: That is the level of sales below which closing is cheaper.

walter-growth-firm:
  unit: dividends
  section: walter
  stem: Under Walter's model, what is the best payout ratio for a firm whose return on investment exceeds its cost of equity?
  answer: 0%
  explanation: A growth firm earns more on retained profit than its shareholders could, so the price is highest when it retains everything.
  wrong:
    50%: Any payout gives up a return above the cost of equity.
    100%: That is best for a declining firm, which earns less than its cost of equity.
    Any ratio: Payout is irrelevant when the return equals the cost of equity.

walter-assumptions:
  unit: dividends
  section: walter
  stem: Which of these does Walter's dividend model assume?
  answer: All of these
  explanation: The model assumes an all-equity firm with a very long life, financed by retention, whose return and cost of capital do not change.
  wrong:
    Investment is financed by retained earnings: It does, but it also assumes a constant return and cost of capital.
    The return on investment is constant: It does, but it also assumes internal finance and a constant cost of capital.
    The cost of capital is constant: It does, but it also assumes internal finance and a constant return.

bird-in-hand:
  unit: dividends
  section: gordon
  stem: 'The "bird in the hand" argument, that investors prefer dividends now to uncertain gains later, is linked with:'
  answer: Gordon
  explanation: Gordon argued that investors discount distant, uncertain returns more heavily, so dividend policy affects the share price.
  wrong:
    Modigliani: With Miller, he argued that dividends are irrelevant.
    Durand: He set out the net income and net operating income approaches.
    Baumol: His model concerns the best cash balance.

mm-dividend:
  unit: dividends
  section: irrelevance
  stem: "According to Modigliani and Miller's dividend theory, a firm's value depends on its:"
  answer: Earning power and investment policy
  explanation: In a perfect market, a dividend lowers the share price by the same amount. How earnings are split does not change wealth.
  wrong:
    Ratio of dividends to earnings: That matters in the models of Walter and Gordon.
    Record of steady dividend payments: In their theory the pattern of dividends is irrelevant.
    Choice between dividends and buy-backs: In a perfect market either leaves wealth the same.

mm-closing-price:
  unit: dividends
  section: irrelevance
  stem: A share is priced at ₹100, the cost of equity is 12% and a dividend of ₹5 is paid at the year's end. What is the closing price under the MM model?
  answer: ₹107
  explanation: Closing price = opening price × (1 + cost of equity) − dividend = ₹112 − ₹5.
  wrong:
    ₹112: This is the price if no dividend is paid.
    ₹117: The dividend is deducted, not added.
    ₹95: This leaves out the year's required return.

residual-policy:
  unit: dividends
  section: dividend-policies
  stem: 'A company pays out whatever profit is left after financing all its worthwhile projects. Its dividend policy is:'
  answer: Residual
  explanation: Investment comes first, so the dividend varies from year to year and may be nil.
  wrong:
    Constant payout: That pays a fixed percentage of earnings, whatever the projects.
    Stable dividend: That holds the rupee dividend steady.
    Regular plus extra: That pays a low fixed dividend, with more in good years.

constant-payout:
  unit: dividends
  section: dividend-policies
  stem: 'Under a constant payout ratio, the dividend per share:'
  answer: Rises and falls in step with earnings per share
  explanation: A fixed percentage of each year's earnings is paid, so the dividend is as variable as the earnings.
  wrong:
    Stays the same whatever the earnings: That is a constant dividend per share.
    Rises by a fixed percentage every year: That is a policy of steady growth in dividends.
    Is a fixed percentage of the market price: That would be a constant dividend yield.

lintner:
  unit: dividends
  section: dividend-policies
  stem: Whose model says that firms move their dividends only gradually towards a target payout?
  answer: Lintner's
  explanation: Lintner found that managers smooth dividends, closing part of the gap to the target each year, as they dislike having to cut them.
  wrong:
    Walter's: It compares the return on investment with the cost of equity.
    Gordon's: It values a share from its growing dividends.
    Miller and Orr's: It sets control limits for cash.

signalling:
  unit: dividends
  section: dividend-policies
  stem: "A share's price rises after an unexpected increase in dividend, because investors infer better prospects. This is the:"
  answer: Signalling effect
  explanation: Managers know more than outsiders, so a change in dividend carries information about future earnings.
  wrong:
    Clientele effect: That is investors choosing firms whose payout suits their needs and taxes.
    Dilution effect: That is the fall in EPS when more shares are issued.
    Leverage effect: That is the magnifying of returns by fixed charges.

clientele-effect:
  unit: dividends
  section: dividend-policies
  stem: 'Pensioners who need income choose firms with high payouts, while investors who want growth choose those with low payouts. This is the:'
  answer: Clientele effect
  explanation: Each payout policy attracts the group of investors whose needs it suits.
  wrong:
    Signalling effect: That is the market reading a change in dividend as news of future earnings.
    Leverage effect: That is fixed charges magnifying a change in earnings.
    Dilution effect: That is a fall in earnings per share or in control when new shares are issued.

stock-split:
  unit: dividends
  section: bonus-and-split
  stem: Which action reduces the face value of each share?
  answer: A stock split
  explanation: A split divides each share into several of a smaller face value. Share capital and reserves are unchanged.
  wrong:
    A bonus issue: That adds shares of the same face value.
    A buy-back: That cancels some shares and leaves the rest as they were.
    All of these: Bonus issues and buy-backs change the number of shares, not their face value.
