horizontal-analysis:
  unit: statements
  section: comparative-and-trend
  stem: "Comparing each item of a firm's statements across several years is called:"
  answer: Horizontal analysis
  explanation: Horizontal, or dynamic, analysis reads across the years. Comparative statements and trend percentages are its tools.
  wrong:
    Vertical analysis: That relates items to a total within one year's statement.
    Static analysis: That is another name for vertical analysis.
    Variance analysis: That compares actual results with standards or budgets.

trend-percentage:
  unit: statements
  section: comparative-and-trend
  stem: Sales were ₹40 lakh in the base year, then ₹50 lakh, then ₹60 lakh. What is the latest trend percentage?
  answer: 150
  explanation: "A trend percentage states each year's figure against the base year's: 60 ÷ 40 × 100 = 150."
  wrong:
    120: This takes the previous year as the base.
    125: This is the trend percentage of the middle year.
    50: This is the percentage increase. The base year stands at 100.

common-size-income:
  unit: statements
  section: common-size
  stem: 'In a common-size income statement, each item is shown as a percentage of:'
  answer: Revenue from operations
  explanation: Net sales, or revenue from operations, is taken as 100, so that firms of different sizes can be compared.
  wrong:
    Profit after tax: Profit is itself shown as a percentage of revenue.
    Total assets: That is the base of a common-size balance sheet.
    Its base-year amount: That gives a trend percentage.

common-size-balance-sheet:
  unit: statements
  section: common-size
  stem: Inventory is ₹2 lakh, current assets ₹5 lakh, total assets ₹20 lakh and sales ₹25 lakh. How does a common-size balance sheet show inventory?
  answer: 10%
  explanation: 'A common-size balance sheet states each item as a percentage of total assets: 2 ÷ 20 = 10%.'
  wrong:
    40%: This takes current assets as the base.
    8%: This takes sales, which is the base for the income statement.
    25%: This is the share of all the current assets.

acid-test:
  unit: liquidity-solvency
  section: liquidity
  stem: Which current asset is left out in computing the acid-test ratio?
  answer: Inventory
  explanation: The acid-test, or quick, ratio counts assets that turn into cash quickly. Inventory must first be sold, so it is excluded.
  wrong:
    Trade receivables: They are one step from cash, and count as quick assets.
    Marketable securities: They can be sold at once, and count as quick assets.
    All of these: Receivables and marketable securities are both included.

current-ratio-norm:
  unit: liquidity-solvency
  section: liquidity
  stem: What is the conventional standard for the current ratio?
  answer: '2 : 1'
  explanation: 'At 2 : 1, current liabilities could still be met if current assets fetched half their book value.'
  wrong:
    '1 : 1': That is the convention for the quick ratio.
    '1 : 2': That is the convention for the absolute liquid, or cash, ratio.
    '4 : 1': So high a ratio suggests idle current assets.

paying-creditors:
  unit: liquidity-solvency
  section: effect-of-transactions
  stem: "A firm's current ratio is 2 : 1. Which transaction will raise it?"
  answer: Paying trade creditors in cash
  explanation: 'When the ratio is above 1, an equal fall in both terms raises it: 200 : 100 becomes 150 : 50, or 3 : 1.'
  wrong:
    Buying goods on credit: An equal rise in both terms pulls the ratio down towards 1.
    Collecting cash from debtors: One current asset replaces another, so nothing changes.
    Buying a machine for cash: Current assets fall and current liabilities do not, so the ratio drops.

stock-bought-for-cash:
  unit: liquidity-solvency
  section: effect-of-transactions
  stem: A firm buys inventory for cash. Which ratio falls?
  answer: The quick ratio
  explanation: Cash is a quick asset and inventory is not, so quick assets fall. Total current assets stay the same.
  wrong:
    The current ratio: One current asset replaces another, so it is unchanged.
    The proprietary ratio: Neither owners' funds nor total assets change.
    None of these: Quick assets fall, and so does the quick ratio.

long-term-solvency:
  unit: liquidity-solvency
  section: solvency
  stem: Which ratio tests a firm's long-term solvency?
  answer: Debt-equity ratio
  explanation: It compares lenders' funds with owners' funds, and so shows the cushion that protects long-term creditors.
  wrong:
    Quick ratio: That tests short-term liquidity.
    Stock turnover: That tests how efficiently inventory is used.
    Net profit ratio: That tests profitability.

proprietary-ratio:
  unit: liquidity-solvency
  section: solvency
  stem: "The proprietary ratio relates shareholders' funds to:"
  answer: Total assets
  explanation: It shows what share of the assets the owners have financed. The higher it is, the safer the creditors are.
  wrong:
    Long-term debt: That pair makes the debt-equity ratio.
    Net sales: That pair makes a turnover ratio.
    Net profit: That pair makes the return on net worth.

high-gearing:
  unit: liquidity-solvency
  section: solvency
  stem: 'A company is highly geared when it has a high proportion of:'
  answer: Debt and preference capital to equity
  explanation: Capital gearing compares funds that carry a fixed return with equity shareholders' funds.
  wrong:
    Equity to debt and preference capital: That is low gearing.
    Current assets to current liabilities: That shows liquidity, not gearing.
    Sales to capital employed: That shows how fast capital turns over.

debt-service-coverage:
  unit: liquidity-solvency
  section: coverage
  stem: Which ratio shows a borrower's ability to pay both interest and instalments of principal?
  answer: Debt service coverage ratio
  explanation: DSCR = (profit after tax + depreciation + interest) ÷ (interest + principal due). Term lenders rely on it.
  wrong:
    Interest coverage ratio: That leaves out repayments of principal.
    Dividend coverage ratio: That compares profit with dividends.
    Debt to total assets ratio: That shows how much is owed, not the earnings that will pay it.

activity-ratios:
  unit: performance
  section: turnover
  stem: 'Turnover ratios, which show how efficiently assets are used, are also called:'
  answer: Activity ratios
  explanation: Inventory, debtors and asset turnover ratios measure how much activity each rupee of assets supports.
  wrong:
    Leverage ratios: Those show how far the firm relies on debt.
    Coverage ratios: Those compare earnings with fixed charges.
    Liquidity ratios: Those test the ability to meet short-term debts.

rising-debtors-turnover:
  unit: performance
  section: turnover
  stem: 'A rise in the debtors turnover ratio shows that:'
  answer: Customers are paying more quickly
  explanation: Debtors turnover = credit sales ÷ average receivables. A higher turnover means a shorter collection period.
  wrong:
    Customers are paying more slowly: Slower payment swells receivables and lowers the turnover.
    Suppliers are being paid sooner: That raises the creditors turnover ratio.
    The margin on sales has risen: Turnover measures speed, not margin.

operating-ratio:
  unit: performance
  section: profitability
  stem: A firm's operating ratio is 82%. What does the remaining 18% of sales represent?
  answer: Operating profit
  explanation: The operating ratio is cost of goods sold plus operating expenses, as a share of sales. What is left is operating profit.
  wrong:
    Gross profit: Gross profit is struck before operating expenses.
    Profit after tax: Interest, tax and non-operating items are still to be allowed for.
    Operating expenses: They are part of the 82%.

return-on-capital-employed:
  unit: performance
  section: profitability
  stem: Which profit is used for the pre-tax return on capital employed?
  answer: Profit before interest and tax
  explanation: Capital employed includes long-term debt, so the return on it must be measured before the lenders' interest.
  wrong:
    Profit after interest but before tax: That leaves out the lenders' return, though their funds are in the base.
    Profit available to equity holders: That is used for the return on equity.
    Gross profit on trading: That ignores operating expenses.

dupont-return-on-assets:
  unit: performance
  section: dupont
  stem: Net profit margin is 6% and total asset turnover is 3 times. What is the return on assets?
  answer: 18%
  explanation: In DuPont analysis, return on assets = net profit margin × asset turnover = 6% × 3 = 18%.
  wrong:
    2%: The margin is multiplied by the turnover, not divided by it.
    9%: The two figures are multiplied, not added.
    50%: This divides the turnover by the margin.

dupont-components:
  unit: performance
  section: dupont
  stem: In DuPont analysis, return on equity equals net profit margin × asset turnover × what?
  answer: Equity multiplier
  explanation: The equity multiplier, total assets ÷ equity, brings in leverage. Sales and assets cancel out, leaving profit ÷ equity.
  wrong:
    Current ratio: Liquidity is no part of the DuPont identity.
    Payout ratio: How profit is distributed does not change the return earned.
    Retention ratio: Return on equity times this ratio gives the growth rate.

dividend-yield:
  unit: performance
  section: market-ratios
  stem: 'Dividend per share divided by market price per share is the:'
  answer: Dividend yield
  explanation: Dividend yield is the cash return to someone who buys the share at its market price.
  wrong:
    Dividend payout ratio: That divides the dividend by earnings per share.
    Rate of dividend: That divides the dividend by face value.
    Earnings yield: That divides earnings per share by market price.

retention-ratio:
  unit: performance
  section: market-ratios
  stem: Earnings per share are ₹20 and the dividend per share is ₹8. What is the retention ratio?
  answer: 60%
  explanation: The firm keeps ₹12 of each ₹20 earned. Retention ratio = 1 − payout ratio = 60%.
  wrong:
    40%: This is the payout ratio.
    150%: This divides retained earnings by the dividend, not by earnings.
    250%: This is the dividend cover of 2.5 times.

altman-purpose:
  unit: scores
  section: altman
  stem: "Altman's Z-score is used to predict:"
  answer: Corporate bankruptcy
  explanation: The score combines five ratios, by multiple discriminant analysis, to separate firms likely to fail from sound ones.
  wrong:
    Earnings manipulation: That is the purpose of Beneish's M-score.
    Share price movements: The score takes market value as an input, and does not forecast it.
    Working capital needs: Those are estimated from the operating cycle.

altman-zones:
  unit: scores
  section: altman
  stem: A listed manufacturer has a Z-score of 1.5 under Altman's original model. Where does it stand?
  answer: In the distress zone
  explanation: A score below 1.81 signals a high risk of failure.
  wrong:
    In the grey zone: That runs from 1.81 to 2.99.
    In the safe zone: That needs a score above 2.99.
    Outside the model's scope: The original model was built for listed manufacturers.

beneish-purpose:
  unit: scores
  section: beneish-and-piotroski
  stem: Which model uses eight indices to detect manipulation of earnings?
  answer: Beneish M-score
  explanation: The M-score combines eight measures, such as changes in receivables, margins and accruals. A higher score suggests manipulation.
  wrong:
    Altman Z-score: It uses five ratios to predict bankruptcy.
    Piotroski F-score: It uses nine tests to grade financial strength.
    DuPont model: It splits return on equity into three drivers.

piotroski-range:
  unit: scores
  section: beneish-and-piotroski
  stem: What is the highest possible Piotroski F-score?
  answer: 9
  explanation: A firm earns one point for each of nine tests of profitability, leverage and liquidity, and operating efficiency.
  wrong:
    5: Five is the number of ratios in Altman's score.
    8: Eight is the number of indices in Beneish's score.
    100: The score is a count of tests passed, not a percentage.
