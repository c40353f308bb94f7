seizure-order:
  unit: investigation
  section: inspection
  source: companies 209(1)
  stem: The Registrar has good reason to believe that a company's books are about to be destroyed. Whose order does he need to seize them?
  answer: The Special Court's
  explanation: The Registrar or inspector may search and seize after obtaining an order from the Special Court.
  wrong:
    The Tribunal's: The Tribunal can freeze assets, but does not order this seizure.
    The Regional Director's: The order must come from a court.
    The Central Government's: It receives his report, but does not authorise the seizure.

return-of-seized-books:
  unit: investigation
  section: inspection
  source: companies 209(2)
  stem: Within how many days must the Registrar return the books that he has seized?
  answer: 180
  explanation: They go back by the 180th day after seizure, and may be called for again for a further 180 days.
  wrong:
    30: He may keep them longer.
    90: That is half the period.
    365: The first period is about half a year.

mandatory-investigation:
  unit: investigation
  section: ordering-investigation
  source: companies 210
  stem: On which of these is the Central Government bound to order an investigation of a company's affairs?
  answer: An order of a court or the Tribunal
  explanation: It must act when a court or the Tribunal orders that the affairs ought to be investigated. On the other grounds it has a discretion.
  wrong:
    A special resolution of the company: It may act on this, but need not.
    A report of the Registrar after inspection: The report recommends, and the Government decides.
    All of these: A resolution or a report leaves it a discretion.

members-seek-investigation:
  unit: investigation
  section: ordering-investigation
  source: companies 213
  stem: A company with share capital has 700 members. Which group has the numbers to apply, as members, for an investigation under section 213?
  answer: 20 members with 12% of the votes
  explanation: The application needs at least 100 members, or members with at least one-tenth of the voting power.
  wrong:
    70 members with 4% of the votes: One-tenth of the members by number is the test for oppression, not investigation.
    90 members with 8% of the votes: They fall short of both 100 members and one-tenth of the votes.
    None of these: One-tenth of the voting power is enough, however few hold it.

who-may-inspect:
  unit: investigation
  section: ordering-investigation
  source: companies 215
  stem: Who can be appointed an inspector to investigate a company's affairs?
  answer: An individual cost accountant
  explanation: No firm, body corporate or other association may be an inspector, so it must be an individual.
  wrong:
    A firm of chartered accountants: A firm cannot be an inspector.
    A forensic audit company: A body corporate cannot be an inspector.
    All of these: Firms and bodies corporate are barred.

fraud-office-takes-over:
  unit: investigation
  section: serious-fraud
  source: companies 212(2)
  stem: State police are investigating an offence under the Companies Act when the case is assigned to the Serious Fraud Investigation Office. What must the police do about that offence?
  answer: Stop and hand over their records
  explanation: Once the case is assigned, no other agency may proceed on offences under the Act, and it must transfer its documents and records.
  wrong:
    Finish their own investigation first: An investigation already begun must stop.
    Carry on and share their findings: Parallel investigation of that offence is barred.
    Ask the Tribunal who should proceed: The Act itself settles the priority.

fraud-office-assignment:
  unit: investigation
  section: serious-fraud
  source: companies 212(1)
  stem: Who assigns a company's affairs to the Serious Fraud Investigation Office?
  answer: The Central Government
  explanation: It does so on a Registrar's report, a company's special resolution, a government's request, or in the public interest.
  wrong:
    The Registrar: His report can be a ground, but he cannot assign the case.
    A State Government: It can make a request, but not the assignment.
    The Special Court: It tries the prosecution that follows.

public-interest-fraud:
  unit: investigation
  section: serious-fraud
  source: companies 447
  stem: A director is convicted under section 447 of a ₹5 crore fraud that involves public interest. What is the least prison term?
  answer: Three years
  explanation: Such a fraud ordinarily carries six months to ten years. Where public interest is involved, the minimum is three years.
  wrong:
    Six months: That is the minimum where public interest is not involved.
    Five years: That is the maximum for a small fraud.
    Ten years: That is the maximum.

employee-during-investigation:
  unit: investigation
  section: investigation-safeguards
  source: companies 218(1)
  stem: While inspectors are investigating it, a company proposes to dismiss its accountant. Whose approval must it seek?
  answer: The Tribunal's
  explanation: During an investigation, dismissing, suspending or demoting an employee needs an application for the Tribunal's approval.
  wrong:
    The inspector's: The inspector investigates, and does not rule on employment.
    The Registrar's: The Registrar has no such power.
    The Central Government's: It appoints the inspectors, but this approval is not its to give.

freezing-assets:
  unit: investigation
  section: investigation-safeguards
  source: companies 221(1)
  stem: For how long, at most, may the Tribunal freeze a company's assets in connection with an investigation?
  answer: Three years
  explanation: The Tribunal may forbid their transfer, removal or disposal for up to three years.
  wrong:
    Six months: About six months is the time for returning seized books.
    Twelve months: The Tribunal may fix a longer period.
    Eighteen months: The ceiling is twice this.

scheme-majority:
  unit: schemes
  section: scheme-approval
  source: companies 230(6)
  stem: At a meeting ordered by the Tribunal, 60 of the 100 creditors who vote support a compromise. They hold 70% of the value voted. Is it approved?
  answer: No, it falls short in value
  explanation: A scheme needs a majority of the persons voting, who represent three-fourths in value. Sixty is a majority, but 70% is under 75%.
  wrong:
    No, it falls short in number: A simple majority in number is enough.
    Yes, it has over half by both tests: The test of value is three-fourths.
    Yes, it has two-thirds in value: Two-thirds is the test for shareholders in a bank amalgamation.

scheme-objector:
  unit: schemes
  section: scheme-approval
  source: companies 230(4)
  stem: Four people dislike a company's proposed arrangement. Which of them, acting alone, is entitled to object?
  answer: A creditor owed 6% of the total debt
  explanation: An objector must hold at least 10% of the shares or be owed at least 5% of the total outstanding debt.
  wrong:
    A member holding 6% of the shares: The 5% test is for creditors, and members need 10%.
    A creditor owed 3% of the total debt: A creditor needs at least 5%.
    A director holding 9% of the shares: His office does not lower the test of 10%.

dispensing-with-meeting:
  unit: schemes
  section: scheme-approval
  source: companies 230(9)
  stem: Creditors of what value must agree by affidavit before the Tribunal may dispense with their meeting on a scheme?
  answer: 90%
  explanation: The meeting may be dispensed with where creditors with at least 90% in value confirm their agreement by affidavit.
  wrong:
    66%: That is the vote for a resolution plan in insolvency.
    75%: That is the value needed at a meeting.
    100%: Unanimity is not needed.

regulator-silence:
  unit: schemes
  section: scheme-sanction
  source: companies 230(5)
  stem: The income-tax authorities received notice of a scheme 40 days ago, and have not replied. What follows?
  answer: They are presumed to have nothing to say
  explanation: Authorities have 30 days from receiving the notice, after which they are presumed to have no representation.
  wrong:
    They are presumed to oppose the scheme: Silence is not taken as objection.
    They have 20 more days in which to reply: The period is 30 days, not 60.
    They must be served with a second notice: The Act requires no reminder.

accounting-certificate:
  unit: schemes
  section: scheme-sanction
  source: companies 230(7)
  stem: Who must certify that a scheme's accounting treatment conforms to the accounting standards?
  answer: The company's auditor
  explanation: The Tribunal cannot sanction a scheme until the auditor's certificate has been filed.
  wrong:
    A registered valuer: A valuer reports on values and the exchange ratio.
    The Official Liquidator: He receives notice of the scheme, but gives no such certificate.
    The Chief Financial Officer: Management's own certificate is not enough.

listed-into-unlisted:
  unit: schemes
  section: merger-effects
  source: companies 232(3)(h)
  stem: The Tribunal sanctions the merger of a listed company into an unlisted one. What is the result?
  answer: The transferee stays unlisted, and members who opt out are paid
  explanation: The transferee remains unlisted until it gets its own listing, and the transferor's shareholders who opt out are paid the value of their shares.
  wrong:
    The transferee stays unlisted, and members have no exit: Those who opt out must be paid for their shares.
    The transferee becomes listed from the appointed date: A merger does not pass on a listing.
    The transferee must get itself listed within a year: The Act sets no such duty.

officers-after-merger:
  unit: schemes
  section: merger-effects
  source: companies 240
  stem: A transferor company's officer committed an offence under the Companies Act before its merger. What becomes of his liability?
  answer: It continues as before
  explanation: The liability of the transferor's officers in default for earlier offences survives the merger.
  wrong:
    It ends with the transferor's dissolution: The company's dissolution does not absolve its officers.
    It passes to the transferee's directors: They do not inherit another person's offence.
    It ends unless the scheme preserves it: The Act preserves it, whatever the scheme says.

fast-track-merger:
  unit: schemes
  section: special-mergers
  source: companies 233(1) and 233(3)
  stem: Two small companies merge by the fast-track route, and nobody objects. Who confirms the scheme?
  answer: The Central Government
  explanation: Under section 233 the Central Government, acting through the Regional Director, registers and confirms the scheme.
  wrong:
    The Tribunal: It comes in where the scheme is objected to.
    The Official Liquidator: He may send objections, but does not confirm.
    The High Court: It sanctioned schemes under the 1956 Act.

cross-border-merger:
  unit: schemes
  section: special-mergers
  source: companies 234(2)
  stem: A Singapore company is to merge into an unlisted Indian company. Whose prior approval does section 234 require?
  answer: The Reserve Bank's
  explanation: A merger with a foreign company, in either direction, needs the prior approval of the Reserve Bank of India.
  wrong:
    The Registrar's: The Registrar gets notice and registers the order.
    The Enforcement Directorate's: It investigates contraventions, and approves nothing.
    The Foreign Ministry's: The section gives it no part.

public-interest-amalgamation:
  unit: schemes
  section: special-mergers
  source: companies 237(1)
  stem: Who may order two companies to amalgamate because the public interest makes it essential?
  answer: The Central Government
  explanation: It does so by an order in the Official Gazette. Members and creditors whose rights are reduced get compensation.
  wrong:
    The Tribunal: It hears appeals on the compensation.
    The Competition Commission: It reviews combinations, and cannot compel one.
    The State Government: The power is not given to the States.

buying-out-minority:
  unit: schemes
  section: buy-out
  source: companies 236
  stem: After a share exchange, an acquirer holds 92% of an unlisted company's equity. At what price must it offer to buy the rest?
  answer: A price based on a registered valuer's valuation
  explanation: A holder of 90% or more notifies the company, and offers the minority a price determined on a registered valuer's valuation.
  wrong:
    The book value in the last audited balance sheet: Book value does not replace a valuation.
    A price fixed by ordinary resolution: The majority cannot vote its own price.
    The amount paid up on the shares: That ignores what the shares are worth.

dissenting-shareholders:
  unit: schemes
  section: buy-out
  source: companies 235(1)
  stem: Holders of what value of the shares bid for must accept, and how soon, before the bidder can acquire the dissenters' shares?
  answer: Nine-tenths, within four months
  explanation: On acceptance by nine-tenths in value within four months, the transferee has two more months to give the dissenters notice.
  wrong:
    Nine-tenths, within two months: Two months is the later period for giving notice.
    Three-fourths, within four months: Three-fourths is the majority for a scheme at a meeting.
    Three-fourths, within two months: Both the majority and the period are too small.

single-large-holder:
  unit: oppression
  section: right-to-apply
  source: companies 244(1)
  stem: Farah, one of a company's 2,000 members, holds 12% of its issued capital, fully paid. Can she apply alone for relief from oppression?
  answer: Yes, by virtue of her holding
  explanation: A member with at least one-tenth of the issued capital, and no calls due, may apply. The tests of number are alternatives.
  wrong:
    No, she needs 99 other members: One hundred members is another route, not a further condition.
    No, she needs 199 other members: One-tenth by number is not needed where the capital test is met.
    No, she needs a 25% holding: One-tenth is enough.

no-share-capital:
  unit: oppression
  section: right-to-apply
  source: companies 244(1)
  stem: A guarantee company without share capital has 800 members. Without a waiver, how many must join in alleging oppression?
  answer: 160
  explanation: 'Where there is no share capital, one-fifth of the members must apply: 800 ÷ 5 = 160.'
  wrong:
    80: One-tenth is the test where there is share capital.
    100: That figure applies where there is share capital.
    200: That is one-fourth of the members.

waiver-of-numbers:
  unit: oppression
  section: right-to-apply
  source: companies 244(1)
  stem: Five of a company's 400 members, holding 6% of its capital, allege oppression. How can their own application be heard?
  answer: By the Tribunal's waiver of the requirements
  explanation: They meet neither the test of number nor that of capital, but the Tribunal may waive those requirements on application.
  wrong:
    By the Central Government's authorisation: That was the route under the 1956 Act.
    By the Registrar's certificate of a fit case: The Registrar has no such power.
    By the independent directors' consent: Directors cannot relax the requirements.

government-applies:
  unit: oppression
  section: oppression-grounds
  source: companies 241(2)
  stem: Besides members, who may apply under section 241 when a company's affairs are run against the public interest?
  answer: The Central Government
  explanation: The Central Government may itself apply to the Tribunal on that ground.
  wrong:
    A secured creditor: Creditors have no standing under this section.
    A recognised trade union: Employees have no standing under this section.
    The statutory auditor: An auditor reports fraud, but cannot apply.

what-is-oppression:
  unit: oppression
  section: oppression-grounds
  basis: Settled case law
  stem: A member of a family company makes four complaints. Which is most likely to amount to oppression?
  answer: Shares were secretly issued to dilute his holding
  explanation: Oppression is harsh and unfair conduct, lacking probity, towards a person as a member. An allotment made just to shift control is the classic case.
  wrong:
    Profits were kept for expansion instead of being paid out: An honest decision to pay no dividend is not oppression.
    An honest but unwise project made a heavy loss: Poor judgement is not oppression.
    His bill for goods supplied to the company is overdue: That wrong is done to him as a creditor.

majority-rule:
  unit: oppression
  section: oppression-grounds
  basis: Settled case law
  stem: Which case laid down that the company itself is the proper plaintiff for a wrong done to it?
  answer: Foss v Harbottle
  explanation: This is the rule of majority. Relief from oppression and class actions are statutory exceptions to it.
  wrong:
    Salomon v Salomon & Co: That established separate legal personality.
    Royal British Bank v Turquand: That laid down the doctrine of indoor management.
    Derry v Peek: That concerns fraud in a prospectus.

tribunal-reliefs:
  unit: oppression
  section: relief
  source: companies 242(2)
  stem: What may the Tribunal order to bring oppression to an end?
  answer: All of these
  explanation: It may make any order that it thinks fit, including a buy-out, the removal of directors and the recovery of undue gains.
  wrong:
    Purchase of a member's shares by the company: It may, but it may also remove directors and recover undue gains.
    Removal of the managing director: It may, but it may also order a buy-out and recover undue gains.
    Recovery of a director's undue gains: It may, but it may also order a buy-out and remove directors.

terminated-managing-director:
  unit: oppression
  section: relief
  source: companies 243(1)
  stem: In an oppression case, the Tribunal terminates a managing director's agreement. Without its leave, where does he stand with that company?
  answer: No compensation, and a five-year bar
  explanation: He can claim nothing for loss of office, and cannot be its director or manager for five years without the Tribunal's leave.
  wrong:
    No compensation, and a three-year bar: The bar lasts five years.
    Compensation, but a five-year bar: The order gives rise to no claim for compensation.
    Compensation, and no bar: He gets nothing, and is barred as well.

class-action-bank:
  unit: oppression
  section: class-action
  source: companies 245(9)
  stem: Five hundred depositors of a banking company want to bring a class action under section 245. Can they?
  answer: No, banking companies are excluded
  explanation: Members and depositors may bring class actions, but the section does not apply to a banking company.
  wrong:
    No, depositors have no such remedy: Depositors of other companies do have it.
    Yes, since they number over 100: Their number would suffice against another kind of company.
    Yes, with the Reserve Bank's consent: No consent can extend the section to a bank.

class-action-audit-firm:
  unit: oppression
  section: class-action
  source: companies 245(2)
  stem: Members win a class action over an audit firm's misleading report. Whom does section 245 make liable?
  answer: Both the firm and each partner involved
  explanation: Liability falls on the firm and on each partner who took part in the misleading statement or the wrongful act.
  wrong:
    The signing partner, but not the firm: The firm is liable too.
    The firm, but none of its partners: Partners who were involved are liable too.
    The company, in place of its auditors: Damages can be claimed from the auditors directly.
