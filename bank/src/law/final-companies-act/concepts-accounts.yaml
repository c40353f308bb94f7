distributable-profit:
  unit: dividends
  section: dividend-sources
  source: companies 123(1)
  stem: A company with no reserves earns ₹90 lakh after depreciation and tax, including an unrealised fair value gain of ₹20 lakh. Past losses are ₹30 lakh. How much may it distribute?
  answer: ₹40 lakh
  explanation: 'Unrealised gains are left out and past losses are set off: ₹90 lakh − ₹20 lakh − ₹30 lakh = ₹40 lakh.'
  wrong:
    ₹60 lakh: The unrealised gain must also be left out.
    ₹70 lakh: Past losses must also be set off.
    ₹90 lakh: Both the unrealised gain and the past losses come off first.

transfer-to-reserves:
  unit: dividends
  section: dividend-sources
  source: companies 123(1)
  stem: How much of the year's profit must a manufacturing company transfer to reserves before declaring a dividend?
  answer: Whatever it thinks fit
  explanation: The transfer is voluntary, and the company chooses the percentage.
  wrong:
    At least 2.5%: That was the lowest slab under the 1956 Act's rules.
    At least 10%: That was the highest slab under the 1956 Act's rules.
    At least 20%: That is the statutory transfer for a banking company.

interim-dividend-in-loss:
  unit: dividends
  section: dividend-declaration
  source: companies 123(3)
  stem: A company with ample surplus shows a loss for the year up to the last quarter. Its last three yearly dividends were 8%, 10% and 18%. What is the highest interim dividend?
  answer: 12%
  explanation: 'After such a loss, the interim rate cannot exceed the average of the three preceding years: (8 + 10 + 18) ÷ 3 = 12%.'
  wrong:
    8%: The cap is the average rate, not the lowest.
    14%: That averages two years instead of three.
    18%: The cap is the average rate, not the highest.

dividend-in-kind:
  unit: dividends
  section: dividend-declaration
  source: companies 123(5)
  stem: A textile company wants to pay its declared dividend in vouchers for its own cloth. May it?
  answer: No, a dividend is payable in cash
  explanation: A dividend must be paid in cash, which includes a cheque, a warrant or an electronic transfer.
  wrong:
    Yes, if its articles allow it: The articles cannot override the Act.
    Yes, by special resolution: No resolution can authorise a dividend in kind.
    Yes, if a registered valuer values them: Valuation does not turn goods into cash.

dividend-in-deposit-default:
  unit: dividends
  section: dividend-declaration
  source: companies 123(6)
  stem: A profitable company has failed to repay matured deposits as sections 73 and 74 require. Which equity dividend may it declare meanwhile?
  answer: None of these
  explanation: No dividend may be declared on equity shares for as long as the failure continues.
  wrong:
    An interim dividend: The bar covers interim dividends too.
    A final dividend out of the year's profit: Current profit does not lift the bar.
    A final dividend out of free reserves: The bar applies whatever the source.

unpaid-account-deadline:
  unit: dividends
  section: unpaid-dividend
  source: companies 124(1)
  stem: A dividend is declared on 10 September, and part stays unclaimed. By when must that part reach the Unpaid Dividend Account?
  answer: 17 October
  explanation: The 30 days for payment end on 10 October, and the company has seven more days to transfer the balance.
  wrong:
    15 September: Five days is the time for depositing the whole dividend in a separate account.
    10 October: That ends the time for payment, and seven more days follow.
    9 December: Ninety days is the time for publishing the list, and it runs from the transfer.

dividend-default-interest:
  unit: dividends
  section: late-dividend
  source: companies 124(3) and 127
  stem: What yearly interest does a company owe for late payment of a dividend, and for late transfer to the Unpaid Dividend Account, in that order?
  answer: 18% and 12%
  explanation: Failing to pay within 30 days costs 18% a year. Failing to transfer the unpaid balance costs 12% a year.
  wrong:
    12% and 18%: The higher rate is for failing to pay.
    12% and 12%: Failing to pay costs more than a late transfer.
    18% and 18%: A late transfer costs less than failing to pay.

shares-to-protection-fund:
  unit: dividends
  section: unpaid-dividend
  source: companies 124(6)
  stem: In seven consecutive years of dividends, Meera claimed just the fifth year's. What happens to her shares?
  answer: They stay in her name
  explanation: Shares go to the Investor Education and Protection Fund after seven consecutive unclaimed years. A claim for any one year prevents it.
  wrong:
    They go to the investor protection fund: Her one claim broke the run of seven years.
    They are forfeited: Forfeiture is for unpaid calls.
    They are sold and the price held for her: The Act gives the company no such power of sale.

dividend-pending-transfer:
  unit: dividends
  section: unpaid-dividend
  source: companies 126
  stem: A share transfer is lodged but not yet registered when a dividend is declared. The seller has given no instruction. Where does the dividend go?
  answer: To the Unpaid Dividend Account
  explanation: It goes to that account unless the registered holder authorises payment to the transferee in writing.
  wrong:
    To the buyer named in the transfer: That needs the registered holder's written authority.
    To the seller, as registered holder: Once a transfer is lodged, the dividend is held back.
    To the general reserve: A declared dividend is a debt, and cannot be taken back.

dividend-default-defences:
  unit: dividends
  section: late-dividend
  source: companies 127
  stem: In which case is it no offence to leave a declared dividend unpaid beyond 30 days?
  answer: The right to receive it is in dispute
  explanation: A dispute over title is a defence. So are the operation of law, a lawful adjustment against the member's dues, and a failure that is not the company's fault.
  wrong:
    The company has run short of cash: Lack of funds is no defence.
    The Board has deferred payment: The Board cannot extend the statutory period.
    All of these: Neither a cash shortage nor the Board's decision excuses it.

books-kept-elsewhere:
  unit: accounts
  section: statements
  source: companies 128(1)
  stem: The Board of a company registered in Pune decides to keep the books of account at its Nashik factory. What must follow?
  answer: Notice to the Registrar within 7 days
  explanation: The Board may choose any other place in India, and the company files its full address within seven days.
  wrong:
    Notice to the Registrar within 30 days: The period for this notice is shorter.
    A special resolution of the members: The Board's decision is enough.
    Approval by the Regional Director: No approval is needed.

departure-from-standard:
  unit: accounts
  section: statements
  source: companies 129(5)
  stem: A company's financial statements value inventory in a way that departs from the accounting standard. What must they disclose?
  answer: All of these
  explanation: Statements that do not comply with a standard must disclose the deviation, the reasons for it and its financial effects.
  wrong:
    The deviation itself: They must, along with its reasons and financial effects.
    The reasons for the deviation: They must, along with the deviation and its financial effects.
    The financial effects of the deviation: They must, along with the deviation and its reasons.

consolidated-statements:
  unit: accounts
  section: statements
  source: companies 129(3)
  stem: A listed company has one Indian and one foreign subsidiary. What must it lay before its annual general meeting?
  answer: Its own statements, and a consolidation with both
  explanation: A holding company lays its own statements together with consolidated statements that cover all its subsidiaries.
  wrong:
    Its own statements, and a consolidation with the Indian one: Foreign subsidiaries are consolidated too.
    A consolidation with both, in place of its own statements: The consolidation is in addition to its own.
    Its own statements, with a summary of each subsidiary: The summary is attached, but does not replace consolidation.

reopening-period:
  unit: accounts
  section: reopening
  source: companies 130(3)
  stem: The Tribunal finds that a company's old accounts were fraudulent. No longer retention of books was directed. How many preceding financial years may it reopen?
  answer: Eight
  explanation: Reopening can reach the eight financial years before the current one, the period for which books must be kept.
  wrong:
    Three: That is the reach of a voluntary revision.
    Five: The Tribunal can go further back.
    Twelve: Going beyond eight needs an earlier direction to keep the books longer.

voluntary-revision:
  unit: accounts
  section: reopening
  source: companies 131(1)
  stem: Directors find that the financial statements filed two years ago breach an accounting standard. Whose approval do they need to revise them?
  answer: The Tribunal's
  explanation: With the Tribunal's approval, the statements or Board's report of any of the three preceding financial years may be revised.
  wrong:
    The Registrar's: The Registrar just receives a copy of the order.
    The Central Government's: It is given notice and heard, but does not decide.
    The auditor's: The auditor reports on the revision, and cannot authorise it.

unadopted-statements:
  unit: accounts
  section: filing
  source: companies 137(1)
  stem: An annual general meeting is adjourned without adopting the financial statements. What must the company do with them?
  answer: File them within 30 days, as provisional
  explanation: Unadopted statements are filed within 30 days of the meeting, and stay provisional until the adopted ones are filed.
  wrong:
    File them within 30 days, as final: They cannot be final until they are adopted.
    Hold them back until they are adopted: Filing does not wait for adoption.
    Send them to the Tribunal for adoption: Adoption is the members' business.

one-person-company-filing:
  unit: accounts
  section: filing
  source: companies 137(1)
  stem: Within what time of the close of its financial year must a One Person Company file its financial statements?
  answer: 180 days
  explanation: It holds no annual general meeting, so its period of 180 days runs from the year's close.
  wrong:
    30 days: That is other companies' period, counted from the annual general meeting.
    60 days: That is the period for the annual return, counted from the meeting.
    270 days: Nine months is the time for another company's first annual general meeting.

auditor-indirect-service:
  unit: accounts
  section: audit
  source: companies 144
  stem: An entity controlled by a partner of Sone Ltd's audit firm is offered the internal audit of Sone's subsidiary. May the work be taken while the firm stays auditor?
  answer: No, it is a barred service given indirectly
  explanation: An auditor may not give internal audit to the company, its holding company or its subsidiary, directly or through an entity that a partner controls.
  wrong:
    Yes, as the entity is separate from the firm: A service through an entity that a partner controls counts as the firm's.
    Yes, as the subsidiary is a separate company: The bar extends to holding and subsidiary companies.
    Yes, if the Audit Committee gives its approval: The committee cannot approve a barred service.

cost-auditor-remuneration:
  unit: accounts
  section: audit
  source: companies 148(3)
  stem: Who has the final say on a cost auditor's remuneration?
  answer: The members
  explanation: The Board appoints the cost auditor, but the remuneration is determined by the members, who ratify the Board's figure.
  wrong:
    The Board: It appoints the cost auditor, but its figure needs the members' ratification.
    The Audit Committee: It recommends the figure.
    The Central Government: It orders the audit and receives the report.

reporting-authority-priority:
  unit: accounts
  section: audit
  source: companies 132(4)
  stem: The National Financial Reporting Authority starts investigating an auditor's misconduct, on which his institute has already begun proceedings. What becomes of the institute's case?
  answer: It cannot be continued
  explanation: Once the Authority has begun investigating, no other institute or body may start or continue proceedings on that misconduct.
  wrong:
    It runs side by side: Parallel proceedings are barred.
    It prevails, having begun earlier: The Authority has priority, whichever began earlier.
    It moves to the Tribunal: The Tribunal does not take over disciplinary cases.
