layering:
  unit: act
  section: offence
  basis: The Financial Action Task Force's description of money laundering
  stem: After banking his criminal cash, a smuggler moves it through a dozen shell companies to hide its trail. Which stage of laundering is this movement?
  answer: Layering
  explanation: Layering separates money from its source through a series of transactions.
  wrong:
    Placement: That was the first deposit of the cash.
    Integration: That is its return as apparently lawful wealth.
    Smurfing: That is splitting cash into small deposits at placement.

scheduled-offence-needed:
  unit: act
  section: offence
  source: pmla 2(1)(u) and 3
  stem: A trader hides gains from an offence that is unrelated to any in the Schedule to the Prevention of Money-laundering Act, 2002. Is this money-laundering under the Act?
  answer: No, the gains are not proceeds of crime
  explanation: Proceeds of crime must come from criminal activity relating to a scheduled offence.
  wrong:
    No, unless he sends the gains abroad: Sending them abroad does not make the offence a scheduled one.
    Yes, if the gains exceed ₹1 crore: No amount makes up for the lack of a scheduled offence.
    Yes, since he has concealed unlawful gains: Concealment counts where the property is proceeds of crime.

drug-money-sentence:
  unit: act
  section: punishment
  source: pmla 4
  stem: A person is convicted of laundering the proceeds of a scheduled narcotics offence. What is the range of imprisonment?
  answer: Three to ten years
  explanation: The usual range is three to seven years of rigorous imprisonment. For narcotics offences the maximum rises to ten.
  wrong:
    Three to seven years: That is the range for other scheduled offences.
    Seven to ten years: The minimum stays at three years.
    Ten years to life: Ten years is the maximum.

provisional-attachment:
  unit: act
  section: attachment
  source: pmla 5(1)
  stem: A Deputy Director provisionally attaches a flat as proceeds of crime. With no stay or confirmation, how long can the order last?
  answer: 180 days
  explanation: A provisional attachment lasts up to 180 days, within which the Adjudicating Authority must confirm it.
  wrong:
    30 days: That is the time for filing the complaint with the Adjudicating Authority.
    90 days: That was the period as first enacted.
    365 days: That is how long a confirmed attachment continues during investigation.

who-confiscates:
  unit: act
  section: attachment
  source: pmla 8(5)
  stem: Who orders laundered property to be confiscated to the Central Government?
  answer: The Special Court
  explanation: It orders confiscation on finding, at the end of the trial, that money-laundering was committed.
  wrong:
    The Adjudicating Authority: That confirms the attachment.
    The Director of Enforcement: The Director attaches property provisionally.
    The Reserve Bank: It has no part in confiscation.

reverse-burden:
  unit: act
  section: punishment
  source: pmla 24
  stem: Proceeds of crime are traced to a person charged with money-laundering. What must the court presume about them?
  answer: That they are involved in laundering, unless he disproves it
  explanation: For a person charged, the presumption is mandatory, but it can be rebutted.
  wrong:
    That they are involved in laundering, whatever he proves: He may prove the contrary.
    That they are untainted, until he is convicted: The Act reverses the usual burden.
    Nothing, as any presumption is at its discretion: The discretion applies to persons who are not charged.

appeal-to-high-court:
  unit: act
  section: appeals
  source: pmla 42
  stem: Where, and how soon, is an order of the Appellate Tribunal in a money-laundering case appealed?
  answer: The High Court, within 60 days
  explanation: The appeal lies to the High Court within 60 days, on a question of law or fact.
  wrong:
    The High Court, within 45 days: Forty-five days is for the appeal to the Appellate Tribunal.
    The Supreme Court, within 60 days: The appeal goes to the High Court.
    The Special Court, within 45 days: That tries the offence, and hears no appeals.

reporting-entity:
  unit: records
  section: records
  source: pmla 2(1)(wa)
  stem: Which of these is a reporting entity under the law against money-laundering?
  answer: All of these
  explanation: Reporting entities are banks, financial institutions, intermediaries and designated businesses such as casinos.
  wrong:
    A banking company: It is one, but so are intermediaries and casinos.
    A stockbroker: It is one, as an intermediary, but so are banks and casinos.
    A casino: It is one, as a designated business, but so are banks and intermediaries.

identity-records:
  unit: records
  section: records
  source: pmla 12(4)
  stem: A customer opened an account in 2016, last used it in 2022 and closed it in 2024, ending the relationship. Until when must the bank keep her identity records?
  answer: 2029
  explanation: Identity records are kept for five years after the relationship ends or the account is closed, whichever is later.
  wrong:
    2026: The period does not run from the account's opening.
    2027: Five years from a transaction is the rule for that transaction's record.
    2034: Ten years was the period before 2013.

connected-cash-deposits:
  unit: records
  section: reports
  basis: Prevention of Money-laundering (Maintenance of Records) Rules, 2005
  stem: In one month, a customer makes three connected cash deposits of ₹4 lakh each. Do they belong in the bank's cash transaction report?
  answer: Yes, together they exceed ₹10 lakh
  explanation: Connected cash transactions within a month are added, and reported if they exceed ₹10 lakh.
  wrong:
    Yes, each of them exceeds ₹2 lakh: That figure is an income tax limit on cash receipts.
    No, each of them is under ₹10 lakh: Connected deposits are added together.
    No, together they are under ₹50 lakh: The threshold is ₹10 lakh.

suspicious-report:
  unit: records
  section: reports
  basis: Prevention of Money-laundering (Maintenance of Records) Rules, 2005
  stem: A customer tries to remit ₹80,000 in a way that suggests criminal proceeds, and leaves when questioned. Must the bank report it as suspicious?
  answer: Yes, whatever the sum and though it was not completed
  explanation: A suspicious transaction includes an attempted one, has no threshold, and need not be in cash.
  wrong:
    Yes, once it has warned the customer of the report: The customer must not be tipped off.
    No, because the sum is less than ₹10 lakh: That threshold is for cash transaction reports.
    No, because the remittance was not completed: Attempts are reported too.

report-recipient:
  unit: records
  section: reports
  basis: Prevention of Money-laundering (Maintenance of Records) Rules, 2005
  stem: To whom does a bank's Principal Officer send its cash and suspicious transaction reports?
  answer: The Financial Intelligence Unit
  explanation: The reports go to the Director of the Financial Intelligence Unit, India, which analyses and shares them.
  wrong:
    The Enforcement Directorate: That investigates and prosecutes laundering.
    The Reserve Bank of India: That supervises the bank's compliance, but does not receive these reports.
    The Serious Fraud Investigation Office: That investigates frauds under company law.

walk-in-customer:
  unit: records
  section: due-diligence
  basis: Prevention of Money-laundering (Maintenance of Records) Rules, 2005
  stem: A person with no account asks a bank for a one-off domestic transaction. From what amount do the rules require it to verify his identity?
  answer: ₹50,000
  explanation: Identity is verified for an occasional transaction of ₹50,000 or more, whether single or connected.
  wrong:
    ₹20,000: That figure is an income tax limit on cash loans.
    ₹2,00,000: Verification starts well below this.
    ₹10,00,000: That is the threshold for reporting cash transactions.
