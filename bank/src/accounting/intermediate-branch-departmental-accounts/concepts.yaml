branch-account-nature:
  unit: dependent
  section: debtors-system
  stem: Under the debtors system, what kind of account is the Branch Account?
  answer: Nominal
  explanation: It gathers the branch's costs and returns, and its balance is the profit or loss.
  wrong:
    Real: It does not record a single asset.
    Personal: That is its nature when the branch is independent and keeps its own books.
    Memorandum: It is a part of the head office's double entry.
not-in-branch-account:
  unit: dependent
  section: debtors-system
  stem: Under the debtors system, which item does not appear in the Branch Account?
  answer: Bad debts of the branch
  explanation: They are already reflected in a lower figure for closing debtors.
  wrong:
    Goods sent to the branch: They are debited to it.
    Cash remitted by the branch: It is credited to it.
    Opening branch stock: It is debited to it.
dependent-branch-books:
  unit: dependent
  section: debtors-system
  stem: Who keeps the main books of account for a dependent branch?
  answer: The head office
  explanation: A dependent branch keeps only memoranda, such as lists of stock and debtors.
  wrong:
    The branch itself: An independent branch keeps a full set of books.
    The nearest branch: Branches do not keep each other's books.
    Its bankers: A bank records only the money paid in and out.
branch-adjustment-account:
  unit: dependent
  section: stock-and-debtors
  stem: Under the stock and debtors system, with goods at invoice price, which account shows the gross profit?
  answer: Branch Adjustment Account
  explanation: It collects the loading, and what is left after the stock reserve is the loading earned on sales.
  wrong:
    Branch Stock Account: At invoice price, that reveals a shortage or surplus of stock.
    Branch Debtors Account: That shows what customers owe.
    Goods Sent to Branch Account: That is closed to the head office's purchases or Trading Account.
branch-theft-split:
  unit: dependent
  section: stock-and-debtors
  stem: Goods invoiced to a branch at ₹6,000, which is cost plus 20%, are stolen. How much is debited to the Branch Profit and Loss Account, after removing the loading?
  answer: ₹5,000
  explanation: The cost is the real loss. The loading of ₹1,000 goes to the Branch Adjustment Account.
  wrong:
    ₹6,000: That still includes the loading.
    ₹4,800: That takes 20% off the invoice price, but the rate is on cost.
    ₹1,000: That is the loading.
wholesale-branch-profit:
  unit: dependent
  section: stock-and-debtors
  stem: Goods cost ₹100, are invoiced to a retail branch at the wholesale price of ₹130, and sell for ₹150. What profit is credited to the branch?
  answer: ₹20
  explanation: The branch earns only the retail price less the wholesale price.
  wrong:
    ₹50: That is the profit of the whole business.
    ₹30: That is the head office's wholesale profit.
    ₹80: That counts the wholesale profit twice.
goods-in-transit-entry:
  unit: independent
  section: independent-branches
  stem: Goods sent by head office have not reached an independent branch by the year end. What does head office record to agree the accounts?
  answer: Debit Goods in Transit, credit Branch
  explanation: The branch has not yet recorded the goods, so they are moved out of its account and shown as an asset.
  wrong:
    Debit Branch, credit Goods in Transit: The branch was already debited on despatch.
    Debit Goods in Transit, credit Sales: A transfer to a branch is not a sale.
    Debit Purchases, credit Branch: The goods have not been returned.
branch-asset-depreciation:
  unit: independent
  section: independent-branches
  stem: Head office keeps the accounts of a branch's fixed assets. Which account does the branch credit for depreciation on them?
  answer: Head Office Account
  explanation: The branch bears the expense, but has no asset account to credit.
  wrong:
    Fixed Assets Account: That account is in the head office's books.
    Depreciation Account: That is debited.
    Branch Cash Account: Depreciation moves no cash.
inter-branch-transfer:
  unit: independent
  section: independent-branches
  stem: Pune branch sends goods to Agra branch. Branches deal through head office. What does head office record?
  answer: Debit Agra, credit Pune
  explanation: The receiving branch is debited, and the sending branch is credited.
  wrong:
    Debit Pune, credit Agra: That is the wrong way round.
    Debit Agra, credit Sales: Nothing has been sold to an outsider.
    No entry: Both branches record it against head office, which must match them.
integral-branch-fixed-assets:
  unit: independent
  section: foreign-branches
  basis: AS 11
  stem: At which rate are the fixed assets of an integral foreign branch, carried at cost, translated?
  answer: The rate when they were bought
  explanation: They are non-monetary items, so they and their depreciation stay at the historical rate.
  wrong:
    The closing rate of the year: That applies to monetary items, and to a non-integral branch.
    The average rate of the year: That may be used for sales and expenses.
    The opening rate of the year: That is used for opening stock.
foreign-branch-head-office-account:
  unit: independent
  section: foreign-branches
  stem: How is the Head Office Account in a foreign branch's trial balance converted into rupees?
  answer: At the Branch Account's figure in the head office books
  explanation: The two accounts mirror each other, so the actual rupee balance is used.
  wrong:
    At the closing rate on the date of the balance sheet: That would stop it from agreeing with the head office's books.
    At the average rate for the year: The average rate is for revenue items.
    At the rate when the branch opened: The balance has built up from dealings on many dates.
department-rent-basis:
  unit: departments
  section: apportionment
  stem: On what basis is the rent of a building best shared among its departments?
  answer: Floor area
  explanation: Rent is paid for space, so it follows the space that each department uses.
  wrong:
    Value of sales: Sales suit selling costs, such as commission.
    Value of purchases: Purchases suit carriage inward.
    Number of staff: That suits canteen and welfare costs.
shared-by-sales:
  unit: departments
  section: apportionment
  stem: Which of these is shared among departments in the ratio of their sales?
  answer: Carriage outward
  explanation: It arises from delivering what is sold.
  wrong:
    Carriage inward: That follows purchases.
    Insurance of plant: That follows the value of the plant.
    All of these: Carriage inward and insurance of plant have other bases.
not-apportioned-to-departments:
  unit: departments
  section: apportionment
  stem: Which expense usually goes to the General Profit and Loss Account, without being shared among departments?
  answer: Interest on a general loan
  explanation: It relates to the whole business, and has no fair departmental basis.
  wrong:
    Power for the machines: That is shared by horsepower and hours, or by meter.
    Canteen costs of the workforce: They are shared by the number of staff.
    Discount allowed to customers: That is shared by sales.
inter-department-transfer:
  unit: departments
  section: transfers
  stem: How is a transfer of goods between departments shown in their trading accounts?
  answer: Debit the receiver, credit the supplier
  explanation: It is like a purchase for one department and a sale for the other.
  wrong:
    Debit the supplier, credit the receiver: That is the wrong way round.
    Debit both of the departments: The supplying department has given up the goods.
    It is left out of both: Each department's profit would then be wrong.
departmental-reserve-need:
  unit: departments
  section: transfers
  stem: When is a stock reserve needed in departmental accounts?
  answer: Goods transferred above cost remain unsold
  explanation: The supplying department has recorded a profit that the business has not yet earned.
  wrong:
    Goods transferred at cost remain unsold: They hold no unrealised profit.
    Goods transferred above cost have all been sold: The profit has then been realised.
    Goods bought from outsiders remain unsold: They are already at cost to the business.
