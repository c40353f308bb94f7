gross-working-capital:
  unit: introduction
  section: concepts
  stem: 'Gross working capital means:'
  answer: Total current assets
  explanation: The gross concept looks at the whole investment in current assets, however it is financed.
  wrong:
    Current assets less current liabilities: That is net working capital.
    Total current liabilities: They are a source of finance for current assets.
    Total assets less current liabilities: That is capital employed.

negative-working-capital:
  unit: introduction
  section: concepts
  stem: 'Negative net working capital shows that:'
  answer: Short-term funds are financing some fixed assets
  explanation: Current liabilities exceed current assets, so the excess must have gone into non-current assets.
  wrong:
    Long-term funds are financing some current assets: That is what positive net working capital shows.
    The firm has made a loss during the year: A profitable firm can have negative working capital.
    The firm's liabilities exceed its total assets: That is negative net worth.

permanent-working-capital:
  unit: introduction
  section: concepts
  stem: 'The minimum level of current assets that a firm needs at all times is its:'
  answer: Permanent working capital
  explanation: Permanent, or core, working capital stays invested as long as the business runs.
  wrong:
    Temporary working capital: That is the extra needed at seasonal or other peaks.
    Net working capital: That is current assets less current liabilities.
    Gross working capital: That is all the current assets, including seasonal ones.

determinants:
  unit: introduction
  section: needs-and-policy
  stem: Which change increases a firm's need for working capital?
  answer: A longer production process
  explanation: Money stays tied up in work in progress for longer, so the operating cycle lengthens.
  wrong:
    Longer credit from suppliers: Suppliers then finance more of the cycle.
    A shift to cash sales: That reduces debtors.
    All of these: Longer credit from suppliers and cash sales each reduce the need.

liquidity-and-profitability:
  unit: introduction
  section: needs-and-policy
  stem: 'Holding more current assets for the same sales generally leads to:'
  answer: Higher liquidity and lower profitability
  explanation: Extra cash and stock make shortages less likely, but earn little. This is the trade-off between risk and return in working capital.
  wrong:
    Higher liquidity and higher profitability: Idle current assets lower the return on investment.
    Lower liquidity and higher profitability: That comes from holding fewer current assets.
    Lower liquidity and lower profitability: More current assets make the firm more liquid.

overtrading:
  unit: introduction
  section: needs-and-policy
  stem: 'A firm expands its sales far beyond what its working capital can support. This is:'
  answer: Overtrading
  explanation: Overtrading shows in fast turnover, a falling current ratio and a constant shortage of cash.
  wrong:
    Undertrading: That is doing too little business for the funds available.
    Over-capitalisation: That is having more capital than earnings justify.
    Trading on equity: That is using debt to raise the return to shareholders.

operating-cycle:
  unit: introduction
  section: operating-cycle
  stem: 'The time from buying raw materials to collecting cash from customers is the:'
  answer: Gross operating cycle
  explanation: It is the sum of the periods for raw materials, work in progress, finished goods and debtors.
  wrong:
    Cash conversion cycle: That starts when suppliers are paid, not when materials are bought.
    Production cycle: That covers only the conversion of materials into goods.
    Collection period: That starts when the goods are sold.

cash-cost-basis:
  unit: introduction
  section: estimating
  stem: Which item is excluded when working capital is estimated on the cash cost basis?
  answer: Both depreciation and profit
  explanation: Neither needs any cash to be laid out, so stocks and debtors are valued without them.
  wrong:
    Depreciation but not profit: The profit in debtors needs no funding either.
    Profit but not depreciation: Depreciation is not paid in cash either.
    Neither depreciation nor profit: Including them is the total basis, not the cash cost basis.

matching-approach:
  unit: financing
  section: financing-approaches
  stem: 'Financing permanent needs with long-term funds, and seasonal needs with short-term funds, is the:'
  answer: Hedging approach
  explanation: The hedging, or matching, approach pairs the maturity of each source with the life of the asset that it finances.
  wrong:
    Conservative approach: That uses long-term funds for part of the seasonal needs too.
    Aggressive approach: That uses short-term funds for part of the permanent needs too.
    Residual approach: That is a dividend policy.

aggressive-financing:
  unit: financing
  section: financing-approaches
  stem: 'Compared with a conservative policy, an aggressive policy of financing working capital normally has:'
  answer: Lower cost and higher risk
  explanation: It relies on short-term funds, which are usually cheaper but must be renewed often.
  wrong:
    Lower cost and lower risk: Frequent renewal raises the risk of a shortage of funds.
    Higher cost and lower risk: That describes the conservative policy.
    Higher cost and higher risk: Short-term funds usually cost less than long-term funds.

cash-credit:
  unit: financing
  section: bank-finance
  stem: 'Under a cash credit arrangement, a bank charges interest on:'
  answer: The amount actually drawn
  explanation: The borrower draws and repays freely within a limit, and pays interest on the daily balance used.
  wrong:
    The whole limit sanctioned: The unused part bears at most a commitment charge.
    The value of the stock charged: That fixes the drawing power, not the interest.
    The undrawn part of the limit: No money has been lent on that part.

hypothecation:
  unit: financing
  section: bank-finance
  stem: "A bank lends against inventory that stays in the borrower's possession. This charge is a:"
  answer: Hypothecation
  explanation: Hypothecation is a charge on movable goods without delivery, so the borrower can go on using and selling them.
  wrong:
    Pledge: In a pledge the goods are delivered to the lender.
    Mortgage: A mortgage is of immovable property.
    Lien: A lien is a right to keep goods that the lender already holds.

non-fund-facility:
  unit: financing
  section: bank-finance
  stem: Which of these is a non-fund-based bank facility?
  answer: Letter of credit
  explanation: The bank promises to pay the supplier against documents. It lends its name, and pays out no money when the letter is opened.
  wrong:
    Bank overdraft: The bank pays out money beyond the account's balance.
    Bill discounting: The bank advances money before the bill falls due.
    Packing credit: The bank advances money to an exporter before shipment.

tandon-committee:
  unit: financing
  section: tandon
  stem: Which committee laid down three methods for finding the maximum permissible bank finance?
  answer: Tandon Committee
  explanation: The Tandon study group, which reported in 1975, set norms for inventory and receivables and three methods of lending.
  wrong:
    Chore Committee: It reviewed the cash credit system in 1979, and built on those methods.
    Dehejia Committee: It reported in 1969 on the diversion of short-term credit.
    Narasimham Committee: It dealt with reform of the financial system in the 1990s.

tandon-current-ratio:
  unit: financing
  section: tandon
  stem: "The Tandon Committee's second method of lending implies a minimum current ratio of:"
  answer: '1.33 : 1'
  explanation: 'Long-term funds must cover 25% of current assets, so current liabilities are at most 75% of them: 100 ÷ 75 = 1.33.'
  wrong:
    '1.25 : 1': The 25% margin is a share of current assets, not of current liabilities.
    '2 : 1': That is the textbook convention, not the lending norm.
    '1 : 1': That would leave no margin from long-term funds.

spontaneous-source:
  unit: payables
  section: trade-credit
  stem: Which of these is a spontaneous source of finance?
  answer: Trade credit
  explanation: Trade credit and accrued expenses arise by themselves in the course of business, and grow as it grows.
  wrong:
    Cash credit: It must be negotiated with a bank.
    Commercial paper: It must be rated and issued to investors.
    All of these: Cash credit and commercial paper have to be arranged.

accruals:
  unit: payables
  section: trade-credit
  stem: Which source of short-term finance normally carries no interest or lost discount?
  answer: Accrued wages
  explanation: Employees are paid after they have worked, and charge nothing for the wait.
  wrong:
    Bank overdraft: Interest runs on the overdrawn balance.
    Discounted bills: The bank's discount is interest taken in advance.
    Inter-corporate deposits: They carry interest, often at a high rate.

stretching-payables:
  unit: payables
  section: trade-credit
  stem: What is the chief cost of regularly paying suppliers after the due date?
  answer: Damage to the firm's credit standing
  explanation: Stretching payables gives extra finance, but suppliers may raise prices, tighten terms or stop supplies.
  wrong:
    A longer cash conversion cycle: Paying later shortens the cash cycle.
    A larger investment in debtors: Debtors depend on the credit given, not the credit taken.
    A greater need for bank finance: Suppliers' money replaces bank finance.

credit-terms:
  unit: payables
  section: cash-discount
  stem: What do the credit terms "2/10, net 30" mean?
  answer: 2% off if paid in 10 days, or the full sum in 30 days
  explanation: The terms give the cash discount, the discount period and the credit period, in that order.
  wrong:
    10% off if paid in 2 days, or the full sum in 30 days: The discount is written before the stroke and the days after it.
    2% interest after 10 days, with payment due in 30 days: The 2% is a discount for early payment, not a charge.
    Two tenths paid at once, and the rest in 30 days: The figures are not a fraction of the invoice.

taking-the-discount:
  unit: payables
  section: cash-discount
  stem: Forgoing a supplier's cash discount costs 24% a year, and the bank will lend at 14%. What should the buyer do?
  answer: Borrow, and pay on the last day of the discount period
  explanation: Bank money is cheaper than the supplier's extra credit. Paying on the last discount day also uses all the free credit.
  wrong:
    Borrow, and pay on the day that the invoice arrives: That earns the discount but wastes the free days of credit.
    Forgo the discount, and pay on the final due date: That takes credit at 24% when 14% is on offer.
    Forgo the discount, and pay soon after it has lapsed: That loses the discount and gains hardly any credit.
