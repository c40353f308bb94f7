error-principle:
  unit: errors
  section: kinds-of-error
  stem: Repairs to a building are debited to the Building Account. What type of error is this?
  answer: Error of principle
  explanation: Revenue expenditure has been treated as capital expenditure, which breaks an accounting principle.
  wrong:
    Error of omission: The transaction was recorded, so nothing was omitted.
    Error of commission: That is a clerical slip, such as a wrong amount or a wrong account of the same class.
    Compensating error: That needs two or more errors that cancel each other.
complete-omission:
  unit: errors
  section: kinds-of-error
  stem: An invoice is lost, and the sale is never entered anywhere. What type of error is this?
  answer: Complete omission
  explanation: Neither the debit nor the credit is recorded, so the trial balance still agrees.
  wrong:
    Partial omission: That leaves out only one side of an entry.
    Compensating error: That needs a second error to cancel it.
    Error of principle: No item has been wrongly classed as capital or revenue.
commission-wrong-person:
  unit: errors
  section: kinds-of-error
  stem: A payment to Anil is posted to the account of Sunil. What type of error is this?
  answer: Error of commission
  explanation: 'It is a clerical slip: the right side of a wrong account of the same class.'
  wrong:
    Error of principle: Both accounts are personal, so no principle is broken.
    Error of omission: The payment has been recorded and posted.
    Error of duplication: It has been entered only once.
compensating-errors:
  unit: errors
  section: kinds-of-error
  stem: The purchases book and the sales book are each overcast by ₹500. What are these errors together called?
  answer: Compensating errors
  explanation: One raises the debits and the other the credits, so the trial balance still agrees.
  wrong:
    Errors of principle: Capital and revenue have not been confused.
    Errors of omission: Nothing has been left out.
    Errors of transposition: No digits have been swapped.
rectify-furniture-in-purchases:
  unit: errors
  section: rectifying
  stem: Office furniture was debited to Purchases. Which entry corrects this?
  answer: Debit Furniture, credit Purchases
  explanation: The debit is moved from the wrong account to the right one.
  wrong:
    Debit Purchases, credit Furniture: That doubles the wrong debit.
    Debit Furniture, credit Suspense: The trial balance was not affected, so Suspense is not used.
    Debit Furniture, credit Cash: The credit side of the first entry was already right.
rectify-undercast-purchases:
  unit: errors
  section: rectifying
  stem: After a Suspense Account is opened, the purchases book is found to be undercast. Which entry corrects this?
  answer: Debit Purchases, credit Suspense
  explanation: Purchases had too small a debit, and no other account was wrong.
  wrong:
    Debit Suspense, credit Purchases: That corrects an overcast.
    Debit Purchases, credit Creditors: Each supplier was credited with the right amount.
    Debit Creditors, credit Suspense: The suppliers' accounts are not affected by a wrong total.
rectify-wrong-amount:
  unit: errors
  section: rectifying
  stem: A credit sale of ₹860 to Meena was entered in the sales book as ₹680. What is the correction?
  answer: Debit Meena and credit Sales with ₹180
  explanation: Both accounts were posted from the wrong figure, so both are short by ₹180.
  wrong:
    Debit Sales and credit Meena with ₹180: That would reduce the sale further.
    Debit Meena and credit Suspense with ₹180: Sales is short too, so the error is two-sided.
    Debit Meena and credit Sales with ₹860: ₹680 has already been recorded.
outstanding-wages-entry:
  unit: errors
  section: adjusting-entries
  stem: Wages for March are unpaid when the books close on 31 March. What is the adjusting entry?
  answer: Debit Wages, credit Outstanding Wages
  explanation: The expense belongs to this year, and the unpaid sum is a liability.
  wrong:
    Debit Outstanding Wages, credit Wages: That would reduce the expense.
    Debit Wages, credit Cash: Nothing has been paid.
    Debit Prepaid Wages, credit Wages: That is for wages paid in advance.
accrued-interest-entry:
  unit: errors
  section: adjusting-entries
  stem: Interest has been earned but not received by the year end. Which account is debited?
  answer: Accrued Interest
  explanation: The right to receive the money is an asset, and Interest is credited as income.
  wrong:
    Interest Received: That account is credited.
    Bank: No money has come in.
    Interest in Advance: That is for interest received before it is earned.
closing-entry-salaries:
  unit: errors
  section: adjusting-entries
  stem: Which entry closes the Salaries Account at the year end?
  answer: Debit Profit and Loss, credit Salaries
  explanation: The debit balance is transferred to the Profit and Loss Account.
  wrong:
    Debit Salaries, credit Profit and Loss: That would double the balance.
    Debit Salaries, credit Outstanding Salaries: That is an adjusting entry for unpaid salaries.
    Debit Salaries, credit Bank: That records a payment.
bad-debts-recovered-account:
  unit: bad-debts
  section: bad-debts
  stem: A customer whose debt was written off last year now pays ₹4,000 in cash. The firm records this in one entry. Which account is credited?
  answer: Bad Debts Recovered Account
  explanation: The debt is no longer in the books, so the receipt is a gain of this year.
  wrong:
    The customer's personal account: That account was closed by the write-off. Crediting it alone would show the customer as a creditor.
    Sales Account: The sale was recorded when it was made, and no new sale has taken place.
    Cash Account: Cash comes in, so it is debited.
bad-debt-entry:
  unit: bad-debts
  section: bad-debts
  stem: What is the entry for writing off a customer's debt?
  answer: Debit Bad Debts, credit the customer
  explanation: The loss is recorded, and the customer's account is closed.
  wrong:
    Debit the customer, credit Bad Debts: That would increase the debt.
    Debit Bad Debts, credit Cash: No cash is paid out.
    Debit Sales Returns, credit the customer: No goods have come back.
insolvent-customer-dividend:
  unit: bad-debts
  section: bad-debts
  stem: A customer who owes ₹12,000 is insolvent, and pays a final 35 paise in the rupee. What is the bad debt?
  answer: ₹7,800
  explanation: '65 paise in each rupee is lost: ₹12,000 × 65%.'
  wrong:
    ₹4,200: That is the amount received.
    ₹12,000: Part of the debt was recovered.
    ₹11,965: That deducts ₹35, and not 35% of the debt.
bad-debts-inside-trial-balance:
  unit: bad-debts
  section: bad-debts
  stem: Bad debts appear inside a trial balance. How do they affect the debtors figure listed there?
  answer: No further deduction is needed
  explanation: They have already been credited to the customers' accounts.
  wrong:
    They must be deducted from it: That is done only for further bad debts, given as an adjustment.
    They must be added back to it: The debts are lost, and are not an asset.
    They must be deducted, net of any provision: The whole amount has already been taken off debtors.
provision-creation-entry:
  unit: bad-debts
  section: doubtful-debts
  stem: Which account is credited when a firm first provides for doubtful debts?
  answer: Provision for Doubtful Debts
  explanation: Profit and Loss is debited. The customers' accounts are left alone, as no debt is yet known to be bad.
  wrong:
    Each doubtful customer's account: A customer is credited only when the debt is written off.
    Profit and Loss: That is debited with the charge.
    Bad Debts Recovered: Nothing has been recovered.
provision-in-balance-sheet:
  unit: bad-debts
  section: doubtful-debts
  stem: How is a provision for doubtful debts usually shown in the balance sheet?
  answer: Deducted from debtors
  explanation: Debtors are then shown at the amount expected to be collected.
  wrong:
    Added to debtors: That would overstate the asset.
    Deducted from creditors: It has nothing to do with suppliers.
    Added to the owner's capital: It is an expected loss, not a profit kept back.
provision-increase-effect:
  unit: bad-debts
  section: doubtful-debts
  stem: What is the effect of increasing the provision for doubtful debts?
  answer: Net profit falls
  explanation: The increase is charged in the Profit and Loss Account.
  wrong:
    Gross profit falls: The charge comes after gross profit.
    The cash balance falls: A provision moves no cash.
    Net assets rise: Net debtors fall, and so net assets fall.
prepaid-insurance-entry:
  unit: errors
  section: adjusting-entries
  stem: Part of the insurance premium already charged relates to next year. Which account does the adjusting entry credit?
  answer: Insurance Account
  explanation: The expense is reduced, and Prepaid Insurance is debited as an asset.
  wrong:
    Prepaid Insurance Account: That is debited.
    Bank Account: Bank was credited when the premium was paid.
    Outstanding Insurance Account: Nothing is owed.
