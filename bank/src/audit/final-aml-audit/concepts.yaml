layering-case:
  unit: laundering
  section: stages
  stem: Criminal money, already in a bank, is wired through shell companies in four countries against false invoices. Which stage of laundering is this?
  answer: Layering
  explanation: Complex transfers are used to cut the trail between the money and its source.
  wrong:
    Placement: That was its first entry into the bank.
    Integration: That is its return as apparently lawful wealth.
    Structuring: That is splitting cash to stay below a reporting limit.

structuring-case:
  unit: laundering
  section: stages
  stem: An accountant sees that a client has several people deposit cash daily, each sum just below the reporting limit. What is this technique called?
  answer: Smurfing
  explanation: Large sums are broken into small deposits so that none is reported. It is also called structuring.
  wrong:
    Hawala: That moves value through brokers, outside the banks.
    Over-invoicing: That moves value by misstating trade prices.
    Tipping off: That is warning a client of a report.

lawful-source-terror:
  unit: laundering
  section: terror-proliferation
  basis: FATF Recommendations
  stem: A donor knowingly gives part of his lawful salary to a terrorist group. No attack follows. Is this terrorist financing under the FATF standards?
  answer: Yes, whatever the source of the funds
  explanation: The offence turns on where the money is meant to go. It needs neither a criminal source nor an actual attack.
  wrong:
    No, as the money was lawfully earned: A criminal source is needed for laundering, not for this offence.
    No, as no attack was carried out: The funds need not be used for, or linked to, an attack.
    Yes, if the money crossed a border: Domestic funding is covered too.

proliferation-financing:
  unit: laundering
  section: terror-proliferation
  basis: FATF Recommendations
  stem: In the FATF standards, proliferation financing is the funding of what?
  answer: Weapons of mass destruction
  explanation: Countries must apply the United Nations' targeted financial sanctions against it.
  wrong:
    Trafficking in narcotics: That is a predicate offence for laundering.
    Networks of shell companies: They are a tool of laundering.
    Counterfeit currency: Counterfeiting is a predicate offence.

fatf-origin:
  unit: standards
  section: fatf
  stem: Who set up the Financial Action Task Force in 1989?
  answer: The Group of Seven
  explanation: The G7 created it at its Paris summit, to set standards against money laundering.
  wrong:
    The United Nations: The FATF is a separate inter-governmental body.
    The World Bank: It is an observer, not the founder.
    The Group of Twenty: That group was formed ten years later.

grey-list:
  unit: standards
  section: fatf
  stem: A country has strategic gaps in its controls on laundering, and has agreed an action plan with the FATF. How is it listed?
  answer: As under increased monitoring
  explanation: This is the grey list, for countries that have committed to mend their deficiencies.
  wrong:
    As high-risk, with a call for action: That is the black list, for the gravest cases.
    As suspended from membership: Listing is not suspension, and non-members can be listed.
    As under Security Council sanctions: Those are imposed by the United Nations.

records-after-exit:
  unit: standards
  section: due-diligence
  source: pmla 12(4)
  stem: A reporting entity's ten-year relationship with a client ends, and the account is closed. For how long must it keep the identity records under India's money-laundering law?
  answer: Five years from the closure
  explanation: Identity records are kept for five years after the relationship ends or the account is closed, whichever is later.
  wrong:
    Five years from the opening: The period does not start while the relationship lasts.
    Eight years from the closure: Eight years is the period for a company's books of account.
    Ten years from the closure: The Act sets half of that.

foreign-pep:
  unit: accountants
  section: risk-based
  basis: FATF Recommendations
  stem: A serving foreign minister asks an accountant to set up a company and manage its funds. What do the FATF standards require?
  answer: Enhanced due diligence, with senior approval
  explanation: A foreign politically exposed person is high-risk, so the sources of wealth and funds must also be looked into.
  wrong:
    Simplified due diligence, as he is well known: Public office raises the risk.
    Refusal, as such clients are forbidden: They may be accepted, with extra measures.
    An immediate report of a suspicious transaction: His position alone is not a ground for suspicion.

beneficial-owner:
  unit: accountants
  section: due-diligence
  basis: FATF Recommendations
  stem: A new client is a company, owned by another company whose shares a nominee holds for Mrs Rao. She directs its affairs. Who is the beneficial owner?
  answer: Mrs Rao
  explanation: The beneficial owner is the natural person who ultimately owns or controls the client.
  wrong:
    The nominee: A nominee holds for someone else.
    The parent company: A beneficial owner must be a natural person.
    None of these: A natural person with ultimate control has been identified.

tipping-off:
  unit: accountants
  section: reporting
  basis: FATF Recommendations
  stem: An accountant has reported a client's suspicious transfer to the financial intelligence unit. The client asks whether any report was made. What should she do?
  answer: Keep the report confidential
  explanation: Tipping off is prohibited, since it could defeat an investigation.
  wrong:
    Confirm it, as the client has a right to know: The client has no such right.
    Confirm it, but withhold the details: The fact of the report must itself stay secret.
    Withdraw the report, and then answer: A client's question is no reason to withdraw it.

risk-categories:
  unit: accountants
  section: risk-based
  basis: FATF guidance for the accounting profession
  stem: Which kind of risk does an accountant weigh under the FATF's risk-based approach?
  answer: All of these
  explanation: The three are weighed together, and stronger measures go where the risk is higher.
  wrong:
    Country risk: It is weighed, with the other kinds.
    Client risk: It is one of three kinds.
    Service or transaction risk: It is weighed, along with country and client risk.

covered-activity:
  unit: accountants
  section: reporting
  basis: FATF Recommendations
  stem: An accountant takes on four jobs. Which one brings her under the FATF's due diligence duties for non-financial professions?
  answer: Managing a client's bank accounts
  explanation: The duties apply when accountants prepare or carry out specified transactions, such as managing a client's money.
  wrong:
    Training a client's staff in standard costing: Training involves no transaction for the client.
    Designing a client's monthly report on variances: This handles none of the client's assets.
    Reviewing the efficiency of a client's boiler house: An operational review is not a specified activity.
