two-step-decision:
  unit: events
  section: sovereign-risk
  stem: A foreign company with excellent finances seeks a dollar loan. Its country has almost no reserves, and is likely to ban payments abroad. How should the bank view the loan?
  answer: As high risk, since the country can block repayment
  explanation: Sovereign risk can override the credit quality of a private borrower.
  wrong:
    As low risk, since the borrower is not the government: A ban on remittances binds private borrowers too.
    As low risk, since the loan is made in dollars: Dollars are just what the borrower will be unable to send.
    As low risk, if it is secured on local property: The proceeds of the property could not be remitted either.

no-bankruptcy-court:
  unit: events
  section: sovereign-risk
  stem: Why are a lender's remedies weaker against a defaulting government than against a company?
  answer: No court can wind up a State and share out its assets
  explanation: There is no bankruptcy process for countries, so lenders must mostly negotiate.
  wrong:
    A State's debts lapse whenever its government changes: A new government inherits the State's debts.
    A State's loans are made without any written contract: They have contracts, which are hard to enforce.
    The World Bank must consent to any claim: It has no such role.

repudiation:
  unit: events
  section: repudiation
  stem: A new government declares that the foreign loans taken by its predecessor are illegitimate and will never be paid. What is this?
  answer: Repudiation
  explanation: The borrower disowns the debt altogether.
  wrong:
    Rescheduling: That keeps the debt alive on new, agreed terms.
    A moratorium: That is a temporary halt to payments.
    Refinancing: That repays old debt out of new borrowing.

cost-of-rescheduling:
  unit: events
  section: repudiation
  stem: A sovereign loan of $100 million, worth par on its old terms, is rescheduled. The new payments total $130 million and have a present value of $82 million. The bank also gets a $2 million fee now. What has it given up?
  answer: $16 million
  explanation: It exchanges a claim worth 100 for payments worth 82 and a fee of 2.
  wrong:
    $18 million: That leaves out the fee.
    $20 million: The fee is received, so it reduces the loss.
    $48 million: That compares the new payments with their own present value.

loans-easier-to-reschedule:
  unit: events
  section: repudiation
  stem: Why have sovereign bank loans been easier to reschedule than sovereign bonds?
  answer: Fewer lenders have to agree
  explanation: A syndicate of banks can negotiate together, while bondholders are many and scattered.
  wrong:
    Loans carry an IMF guarantee: The IMF does not guarantee banks' loans.
    Loans are secured on territory: Sovereign loans are generally unsecured.
    Bond terms cannot be altered: They can, with the holders' consent.

import-cover:
  unit: evaluation
  section: ratios
  stem: A country has reserves of $30 billion. Its yearly imports are $120 billion and its yearly exports $90 billion. What is its import cover?
  answer: 3 months
  explanation: Imports are $10 billion a month, and the reserves would pay for three months of them.
  wrong:
    4 months: That divides the reserves by monthly exports.
    12 months: That compares the reserves with the trade deficit.
    9 months: That compares exports with imports.

rescheduling-signs:
  unit: evaluation
  section: ratios
  stem: Which of these makes a country more likely to need its foreign debt rescheduled?
  answer: All of these
  explanation: Each makes a shortage of foreign currency more likely.
  wrong:
    Volatile export earnings: True, but heavy imports and fast money growth do so too.
    High imports relative to reserves: True, but volatile exports and fast money growth do so too.
    Rapid growth of its money supply: True, but volatile exports and heavy imports do so too.

sovereign-spread:
  unit: evaluation
  section: ratios
  stem: A country's ten-year bonds yield 14% in its own currency and 9% in dollars. Ten-year US Treasury bonds yield 4%. Which figure best measures the market's price for its default risk on dollar debt?
  answer: 9% less 4%
  explanation: Comparing bonds of one currency and maturity isolates the credit spread.
  wrong:
    14% less 4%: That mixes default risk with expected depreciation of the currency.
    The whole 9%: That includes the return on a safe bond.
    9% plus 4%: The safe yield is deducted, not added.

willingness-to-pay:
  unit: evaluation
  section: ratios
  stem: A country with ample reserves and low debt ratios stops paying foreign lenders after an election. Which limit of ratio-based models does this show?
  answer: They measure ability to pay, not willingness
  explanation: A sovereign default can be a political choice, which economic ratios do not capture.
  wrong:
    They measure willingness to pay, not ability: Reserves and debt ratios are measures of ability.
    They give too much weight to politics: They give it too little.
    They leave out the country's reserves: Reserves are among their main inputs.

debt-for-equity-gain:
  unit: mechanisms
  section: mechanisms
  stem: A company buys $50 million of a country's debt at 60% of face value. The central bank redeems it in local currency at 80% of face value, to be invested in a factory. What does the company save, against buying that currency at the market rate?
  answer: $10 million
  explanation: It pays $30 million and receives local currency worth $40 million.
  wrong:
    $20 million: That is the selling bank's loss on face value.
    $30 million: That is what the company pays for the debt.
    $40 million: That is the worth of the currency, before the cost of the debt.

clean-exit:
  unit: mechanisms
  section: mechanisms
  stem: A bank wants to end all its exposure to a troubled country at once, and will accept a loss to do so. Which course achieves this?
  answer: Selling the loans in the secondary market
  explanation: A sale without recourse brings cash now and leaves no claim on the country.
  wrong:
    Swapping the loans for local shares: It would still have an investment in that country.
    Joining a multi-year restructuring: It would remain a lender for longer.
    Exchanging the loans for the country's bonds: It would still hold that government's debt.

brady-bonds:
  unit: mechanisms
  section: mechanisms
  stem: What were Brady bonds?
  answer: Tradable bonds given in exchange for troubled sovereign loans
  explanation: Banks swapped their loans for bonds whose principal was often backed by US Treasury securities.
  wrong:
    Bonds sold by the IMF to finance its emergency lending: The debtor countries issued them.
    Bonds sold by failing banks to rebuild their own capital: Banks received them, and did not issue them.
    Bonds whose principal is cancelled by a natural disaster: Those are catastrophe bonds.

paris-club:
  unit: mechanisms
  section: mechanisms
  stem: In which forum do creditor governments reschedule the debts that other countries owe them?
  answer: The Paris Club
  explanation: It is the informal group of official bilateral creditors.
  wrong:
    The London Club: That is the forum of commercial bank creditors.
    The Basel Committee: That sets standards for supervising banks.
    The WTO: That deals with the rules of trade.

collective-action-clause:
  unit: mechanisms
  section: mechanisms
  stem: Holders of 85% of a sovereign bond accept a restructuring, and a fund that voted against it finds itself bound too. Which term of the bond has this effect?
  answer: A collective action clause
  explanation: It lets a stated majority change the terms for all holders.
  wrong:
    A cross-default clause: That makes a default on one debt a default on others.
    A negative pledge clause: That stops the borrower from giving security to others.
    A waiver of sovereign immunity: That lets the State be sued.

loss-to-insolvency:
  unit: capital
  section: capital
  stem: A bank has loans of ₹800 crore, cash of ₹200 crore and liabilities of ₹940 crore. What share of its loans, if wholly lost, would just wipe out its capital?
  answer: 7.5%
  explanation: Its capital is 1,000 − 940 = ₹60 crore, which is 7.5% of the loans.
  wrong:
    6%: That is capital as a share of all assets, but the cash is not at risk.
    25%: That compares cash with loans, and cash is not capital.
    6.4%: That compares capital with liabilities.

tier-two-item:
  unit: capital
  section: capital
  basis: Basel III capital standards
  stem: Under Basel III, which of these can count as a bank's Tier 2 capital?
  answer: Ten-year subordinated bonds
  explanation: Dated debt that ranks below depositors absorbs losses if the bank fails.
  wrong:
    Paid-up equity share capital: That is common equity Tier 1.
    Statutory reserves: These are common equity Tier 1.
    Ten-year fixed deposits: Deposits are not capital, however long their term.

conservation-buffer:
  unit: capital
  section: buffers
  basis: Basel III capital standards
  stem: A bank must hold capital of 9% of risk-weighted assets, and a conservation buffer of 2.5% on top. Losses take its ratio to 10.2%. What follows under Basel III?
  answer: Its dividends and bonuses are restricted
  explanation: The buffer may be used in bad times, but profit must then be kept to rebuild it.
  wrong:
    It must stop accepting any new deposits: A bank inside the buffer carries on its business.
    It is treated as insolvent and is wound up: It still has more than the minimum capital.
    Nothing, since it is still above 9%: Using the buffer brings limits on distributions.

leverage-ratio-unmoved:
  unit: capital
  section: buffers
  basis: Basel III capital standards
  stem: A bank sells corporate loans at book value and puts the money into government bonds with a zero risk weight. What happens to its capital adequacy ratio and its Basel leverage ratio?
  answer: Capital adequacy rises, and leverage is unchanged
  explanation: Risk-weighted assets fall, but capital and total exposure stay the same.
  wrong:
    Capital adequacy is unchanged, and leverage rises: It is capital adequacy that uses risk weights.
    Both of the ratios rise: The leverage ratio ignores risk weights.
    Neither of the ratios changes: Risk-weighted assets have fallen.
