rejected-candidate:
  unit: directors
  section: appointment
  source: companies 161(1)
  stem: Members reject Arun's appointment as a director. The articles allow additional directors. May the Board now appoint him as one?
  answer: No, since a general meeting rejected him
  explanation: The power to appoint additional directors excludes a person who failed to be appointed in a general meeting.
  wrong:
    Yes, until the next annual general meeting: That is the usual tenure, but he is not eligible.
    Yes, if all the directors agree: Unanimity cannot override the members' rejection.
    No, since the Board cannot add directors: It can, where the articles give it the power.

sitting-director-as-alternate:
  unit: directors
  section: appointment
  source: companies 161(2)
  stem: A non-independent director will be abroad for five months, and the articles allow alternates. Who, if otherwise qualified, may be his alternate?
  answer: A senior employee who is not on the Board
  explanation: An alternate must be neither a director of the same company nor already an alternate for another of its directors.
  wrong:
    Another director of the same company: A sitting director cannot also be an alternate.
    A person who is the alternate of another director there: One person cannot be the alternate for two directors.
    None of these: An employee who is not a director is eligible.

single-resolution:
  unit: directors
  section: appointment
  source: companies 162
  stem: A public company appoints three directors by one resolution, without first agreeing to take them together. Nobody objects. What is the resolution's status?
  answer: Void
  explanation: A combined motion must first be agreed to with no vote against. Otherwise the resolution is void, whether or not anyone objected.
  wrong:
    Valid: The absence of objection does not save it.
    Voidable by any member: It has no effect from the start.
    Valid for the first person named: The whole resolution fails.

unlisted-independent-directors:
  unit: directors
  section: independence
  basis: Companies (Appointment and Qualification of Directors) Rules, 2014
  stem: A stand-alone unlisted public company is checking whether it needs independent directors. Which figure would, by itself, require them?
  answer: Turnover of ₹120 crore
  explanation: At least two are needed with paid-up capital of ₹10 crore, turnover of ₹100 crore, or loans, debentures and deposits above ₹50 crore.
  wrong:
    Paid-up capital of ₹8 crore: The threshold for capital is ₹10 crore.
    Outstanding loans of ₹40 crore: Borrowings must exceed ₹50 crore.
    Net profit of ₹6 crore: Profit is not among the tests.

former-cost-auditor:
  unit: directors
  section: independence
  source: companies 149(6)(e)
  stem: Until the financial year before last, Leela was a partner in a company's firm of cost auditors. Can she be its independent director this year?
  answer: No, the look-back is three financial years
  explanation: A partner or employee of the company's auditors, cost auditors or practising company secretaries in any of the three preceding financial years is not independent.
  wrong:
    No, the look-back is five financial years: The period is three years.
    Yes, the look-back is one financial year: The Act looks further back than that.
    Yes, the bar does not extend to cost auditors: Cost auditors are expressly covered.

public-directorship-count:
  unit: directors
  section: disqualification
  source: companies 165(1)
  stem: Dev is a director of seven public companies and four private ones, two of which are subsidiaries of public companies. How many more public directorships may he take?
  answer: One
  explanation: Private companies that are holding or subsidiary companies of a public company count towards the limit of ten. He has 7 + 2 = 9.
  wrong:
    None: The two stand-alone private companies do not count towards the ten.
    Three: The two private subsidiaries count as public.
    Nine: That is his room under the overall limit of twenty.

default-vacates-other-offices:
  unit: directors
  section: disqualification
  source: companies 164(2) and 167(1)
  stem: Ravi has long been a director of three companies. One fails to file financial statements for three years running. Where does his office fall vacant?
  answer: In the two other companies
  explanation: This disqualification vacates his office in every company except the one in default.
  wrong:
    In the defaulting company: He stays there, so that someone can mend the default.
    In all three companies: The defaulting company is excepted.
    Nowhere, until his terms end: The vacancy arises when he incurs the disqualification.

seven-year-sentence:
  unit: directors
  section: disqualification
  source: companies 164(1)(d)
  stem: Mohan was sentenced to eight years in prison and has served the term. When can he be appointed a director?
  answer: At no time
  explanation: A sentence of seven years or more disqualifies a person permanently.
  wrong:
    On his release: Even a six-month sentence disqualifies beyond release.
    Five years after the sentence ended: That applies to sentences from six months to under seven years.
    Eight years after the sentence ended: The bar does not match the sentence's length.

managing-director-of-two:
  unit: directors
  section: managerial-office
  source: companies 203(3)
  stem: A listed company wants as its managing director a woman who is already managing director of one unrelated company. What does section 203 require?
  answer: Consent of all directors present, after specific notice
  explanation: She may head a second company if its Board approves at a meeting, with the consent of all present, after specific notice to all directors then in India.
  wrong:
    Consent of a majority of the directors, by circulation: The resolution must be passed at a meeting, by all who are present.
    Approval of the Central Government: The section calls for no government approval.
    Her resignation from the other company: One other such office is allowed.

early-reappointment:
  unit: directors
  section: managerial-office
  source: companies 196(2)
  stem: A managing director's term ends on 31 March 2029. From about when may the company reappoint him?
  answer: April 2028
  explanation: A reappointment cannot be made earlier than one year before the term expires.
  wrong:
    April 2027: Two years ahead is too early.
    October 2028: The window is a year, not six months.
    January 2029: The window is a year, not three months.

excess-remuneration:
  unit: directors
  section: remuneration
  source: companies 197(9) and 197(10)
  stem: A public company with no defaults paid a director more than section 197 allows. How can it waive recovery?
  answer: By special resolution within two years
  explanation: He holds the excess in trust and must refund it, unless the members waive it by special resolution within two years of its becoming refundable.
  wrong:
    By ordinary resolution within two years: The resolution must be special.
    By a unanimous Board resolution: The Board cannot waive it.
    By permission of the Central Government: That was the rule before the 2017 amendment.

sitting-fee-ceiling:
  unit: directors
  section: remuneration
  basis: Companies (Appointment and Remuneration of Managerial Personnel) Rules, 2014
  stem: What is the highest sitting fee that a director may be paid for one Board or committee meeting?
  answer: ₹1,00,000
  explanation: The rules cap the fee at ₹1 lakh a meeting. It lies outside the percentage limits on managerial remuneration.
  wrong:
    ₹20,000: That was the ceiling under the 1956 Act's rules.
    ₹50,000: A company may choose this, but it is not the ceiling.
    ₹2,00,000: That is twice the ceiling.

urgent-meeting:
  unit: meetings
  section: notice-quorum
  source: companies 173(3)
  stem: A Board meets on two days' notice for urgent business. None of its three independent directors attends. When do its decisions become final?
  answer: When one independent director ratifies them
  explanation: The decisions are circulated to all directors, and become final on ratification by at least one independent director.
  wrong:
    When all the independent directors ratify them: Ratification by one is enough.
    When the members in general meeting ratify them: The members have no part in this.
    When the chairperson signs the minutes: Signing does not replace ratification.

video-quorum:
  unit: meetings
  section: notice-quorum
  source: companies 174(1)
  stem: Of nine directors, none interested, two attend a routine Board meeting in person and one by video conference. Is there a quorum?
  answer: Yes, since all three are counted
  explanation: The quorum is one-third of nine, which is three, and a director on video conference counts towards it.
  wrong:
    Yes, since two in person suffice: Two is the quorum where one-third comes to no more than that.
    No, since three must attend in person: Attendance by video conference counts.
    No, since five must take part: The quorum is one-third, not a majority.

interested-directors-quorum:
  unit: meetings
  section: notice-quorum
  source: companies 174(3)
  stem: Nine of a public company's twelve directors are interested in a contract. How many of the others, at least, must be present to decide on it?
  answer: Two
  explanation: When two-thirds or more are interested, the disinterested directors present form the quorum, so long as there are at least two.
  wrong:
    One: A single director is not enough.
    Three: Not every disinterested director need attend.
    Four: The usual one-third gives way when two-thirds are interested.

meeting-without-quorum:
  unit: meetings
  section: notice-quorum
  source: companies 174(4)
  stem: If the articles are silent, what happens to a Board meeting that lacks a quorum?
  answer: It is adjourned by a week
  explanation: It stands adjourned to the same day, time and place in the next week, or to the following day if that is a national holiday.
  wrong:
    It is adjourned by a day: The adjournment is to the same day of the next week.
    It stands cancelled: That happens to a general meeting called by requisitionists.
    It goes ahead after half an hour: Waiting does not cure the lack of a quorum.

circulation-demand:
  unit: meetings
  section: board-decisions
  source: companies 175(1)
  stem: A draft resolution is circulated to a Board of twelve. How many directors, at least, can insist that it be decided at a meeting?
  answer: Four
  explanation: One-third of the total number of directors can require a meeting, and one-third of twelve is four.
  wrong:
    Two: Two is the least quorum, not the test here.
    Three: That is one-fourth of the Board.
    Seven: A majority is what passes the resolution.

defective-appointment:
  unit: meetings
  section: board-decisions
  source: companies 176
  stem: In June a company notices that a director's appointment was invalid. He acted as director in May and again in July. Which acts does section 176 protect?
  answer: Those of May
  explanation: A director's acts stand despite a defect noticed later, but not those done after the company has noticed it.
  wrong:
    Those of July: Acts after the defect is noticed are not protected.
    Both May's and July's: The protection ended in June.
    Neither month's: Acts before the defect was noticed stay valid.

political-contribution:
  unit: meetings
  section: board-decisions
  source: companies 182(1)
  stem: Which company is barred from contributing to a political party?
  answer: One in existence for two financial years
  explanation: Government companies, and companies in existence for less than three financial years, may not contribute.
  wrong:
    One whose shares are listed: Listing is no bar.
    One with paid-up capital under ₹1 crore: The section sets no test of capital.
    One that has borrowed from a bank: Borrowing is no bar.

interest-by-shareholding:
  unit: meetings
  section: related-parties
  source: companies 184(2)
  stem: A public company's Board is to discuss a contract with Ken Ltd, in which director Nisha holds 3% of the shares. What must she do?
  answer: Disclose her interest and take no part
  explanation: A holding above 2% makes her interested. She must disclose it at the meeting and not participate.
  wrong:
    Disclose her interest and then vote: An interested director of a public company may not participate.
    Nothing, as her holding is under 10%: The threshold is 2%.
    Sell the shares beforehand: She may keep them.

arms-length-exemption:
  unit: meetings
  section: related-parties
  source: companies 188(1)
  stem: A company sells its usual goods to a director's firm on the same terms as to any customer. Which approval does section 188 itself require?
  answer: None of these
  explanation: Section 188(1) does not apply to a transaction in the ordinary course of business and at arm's length. An Audit Committee's approval is a separate matter.
  wrong:
    A resolution at a Board meeting: That is needed if the sale is outside the ordinary course or not at arm's length.
    An ordinary resolution: That is for transactions that the section covers, above the prescribed sums.
    A special resolution: Section 188 no longer calls for one in any case.

related-party-ratification:
  unit: meetings
  section: related-parties
  source: companies 188(3)
  stem: A director makes a related party contract without the Board's required consent. Within what time must it be ratified, if it is not to be voidable?
  answer: Three months
  explanation: Unless ratified within three months of being made, the contract is voidable at the option of the Board.
  wrong:
    Thirty days: The Act allows longer.
    Six months: It has become voidable by then.
    Twelve months: Ratification cannot wait for a year.
