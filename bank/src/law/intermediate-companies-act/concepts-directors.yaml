least-directors:
  unit: directors
  section: board-size
  source: companies 149(1)
  stem: What are the fewest directors for a public, a private and a One Person Company, in that order?
  answer: Three, two and one
  explanation: A public company needs three directors, a private company two, and a One Person Company one.
  wrong:
    Seven, two and one: Those are the minimum numbers of members.
    Five, two and one: Five is the smallest quorum at a public company's general meeting.
    Three, two and two: A One Person Company needs only one director.

most-directors:
  unit: directors
  section: board-size
  source: companies 149(1)
  stem: What does a company need in order to appoint a sixteenth director?
  answer: A special resolution
  explanation: The maximum is fifteen directors, but a company may appoint more after passing a special resolution.
  wrong:
    An ordinary resolution: A simple majority cannot lift the limit of fifteen.
    The Central Government's approval: That was needed under the Act of 1956, but no longer.
    The Tribunal's sanction: The members decide this themselves.

only-individuals:
  unit: directors
  section: board-size
  source: companies 149(1)
  stem: Which body can itself be appointed a director of a company?
  answer: None of these
  explanation: A Board consists of individuals, so no body corporate, firm or association can be a director.
  wrong:
    Its holding company: A holding company may nominate individuals, but cannot sit itself.
    A limited liability partnership: It is a body corporate, not an individual.
    A bank that has lent to it: A lender may have a nominee director, who is an individual.

resident-director:
  unit: directors
  section: board-size
  source: companies 149(3)
  stem: For how many days of the financial year must at least one director stay in India?
  answer: 182
  explanation: Every company needs a director who stays in India for at least 182 days in all during the financial year.
  wrong:
    90: About three months abroad is what allows an alternate director.
    120: That is the test for an LLP's resident designated partner.
    240: That is more than the Act asks.

woman-director:
  unit: directors
  section: board-size
  basis: Companies (Appointment and Qualification of Directors) Rules, 2014
  stem: From what paid-up capital must an unlisted public company have a woman director?
  answer: ₹100 crore
  explanation: The rule covers listed companies, and other public companies with paid-up capital of ₹100 crore or turnover of ₹300 crore.
  wrong:
    ₹10 crore: That is the threshold for whole-time key managerial personnel.
    ₹50 crore: That is the threshold for a secretarial audit.
    ₹300 crore: That is the threshold of turnover, not of capital.

independent-number:
  unit: directors
  section: independent
  source: companies 149(4)
  stem: A listed public company has ten directors. How many must be independent under the Companies Act, 2013?
  answer: 4
  explanation: 'At least one-third must be independent, and any fraction is rounded up: 10 ÷ 3 gives 4.'
  wrong:
    2: Two is the number for large unlisted public companies.
    3: A fraction is rounded up, not to the nearest number.
    5: One-half comes from the listing regulations in some cases, not from the Act.

independent-tenure:
  unit: directors
  section: independent
  source: companies 149(10) and 149(11)
  stem: For how long can an independent director serve without a break?
  answer: Two terms of up to five years each
  explanation: A second term needs a special resolution. After two consecutive terms, he must stay away for three years.
  wrong:
    One term of up to five years: He may be reappointed once.
    Two terms of up to three years each: Three years is the cooling-off period, not the term.
    Three terms of up to five years each: A third consecutive term is barred.

independent-pay:
  unit: directors
  section: independent
  source: companies 149(9)
  stem: What may an independent director NOT receive from the company?
  answer: Stock options
  explanation: He may have sitting fees, his expenses and a commission approved by the members, but no stock option.
  wrong:
    Sitting fees: Fees for attending meetings are allowed.
    Profit-related commission: It is allowed if the members approve.
    All of these: Sitting fees and an approved commission are both allowed.

who-is-independent:
  unit: directors
  section: independent
  source: companies 149(6)
  stem: Who, if otherwise qualified, can be a company's independent director?
  answer: A holder, with relatives, of 1% of its votes
  explanation: A holding disqualifies only at two per cent or more of the voting power, counted with relatives.
  wrong:
    A director nominated by its lender: A nominee director is never independent.
    A promoter of its holding company: Promoters of the company or its group are excluded.
    Its Chief Financial Officer until the last year: Key managerial personnel of the last three financial years are excluded.

din-allotment:
  unit: directors
  section: appointment
  source: companies 153 and 154
  stem: Who allots a Director Identification Number, and how soon?
  answer: The Central Government, within one month
  explanation: An intending director applies to the Central Government, which allots the number within a month of receiving the application.
  wrong:
    The Central Government, within six months: The Act allows only one month.
    The company's Board, within one month: The company only passes the number on to the Registrar.
    The Tribunal, within fifteen days: The Tribunal has no part in allotting it.

one-din:
  unit: directors
  section: appointment
  source: companies 155
  stem: X is a director of two public companies and three private ones. How many Director Identification Numbers may he hold?
  answer: One
  explanation: The number belongs to the individual. Nobody who has one may apply for, obtain or possess another.
  wrong:
    Two: There is no separate number for each class of company.
    Three: Private companies do not each need a number.
    Five: The same number serves for every company.

first-directors:
  unit: directors
  section: appointment
  source: companies 152(1)
  stem: The articles make no provision for first directors. Who are deemed to hold that office?
  answer: The individuals who subscribed to the memorandum
  explanation: Subscribers who are individuals act as the first directors until directors are duly appointed.
  wrong:
    The persons whom the Registrar nominates: The Registrar does not choose directors.
    The professionals who filed the documents: Helping to form a company does not make one its director.
    The three members who hold the largest numbers of shares: The size of a holding does not matter.

new-candidate:
  unit: directors
  section: appointment
  source: companies 160(1)
  stem: A member proposes an outsider as a public company's director, without the Board's backing. What must he lodge?
  answer: 14 days' notice and ₹1,00,000
  explanation: The deposit is refunded if the candidate is elected or wins more than a quarter of the valid votes.
  wrong:
    14 days' notice and ₹20,000: The deposit is five times that.
    21 days' notice and ₹1,00,000: Twenty-one days is the notice of the meeting itself.
    7 days' notice and ₹5,00,000: Seven days is the notice of a Board meeting, and ₹5 lakh the holding for a poll.

rotation:
  unit: directors
  section: appointment
  source: companies 152(6)
  stem: A public company has nine directors, none independent. As few as the law allows are liable to rotation. How many retire at an annual general meeting?
  answer: 2
  explanation: Two-thirds of nine, or six, are liable to retire by rotation. One-third of those six retire each year.
  wrong:
    3: That is one-third of the whole Board, not of the rotational directors.
    6: Six are liable to rotation, but they do not all retire at once.
    1: That takes one-third as rotational, where the Act requires two-thirds.

additional-director:
  unit: directors
  section: board-appointees
  source: companies 161(1)
  stem: Until when does an additional director hold office?
  answer: The next annual general meeting
  explanation: He serves until the next annual general meeting, or the last date on which it should have been held, whichever is earlier.
  wrong:
    The next meeting of the Board: His appointment does not need renewing at each Board meeting.
    The end of the financial year: His term is tied to a meeting, not to the year's end.
    The end of a five-year term: Five years is the limit for a managing or independent director.

alternate-director:
  unit: directors
  section: board-appointees
  source: companies 161(2)
  stem: Which absence of a director allows an alternate to be appointed for him?
  answer: At least three months, from India
  explanation: If authorised, the Board may appoint an alternate during such an absence. The alternate leaves when the original director returns to India.
  wrong:
    At least three months, from the State: Absence from the State was the test under the Act of 1956.
    At least one month, from India: One month abroad is too short.
    Any three Board meetings in a row: The test is time abroad, not meetings missed.

casual-vacancy:
  unit: directors
  section: board-appointees
  source: companies 161(4)
  stem: A director elected by the members dies with two years of his term left. His successor is duly appointed and approved. How long does the successor serve?
  answer: For the remaining two years
  explanation: One who fills a casual vacancy holds office only for as long as the director whom he replaces would have done.
  wrong:
    For a fresh term of five years: He gets no new term of his own.
    Until the next Board meeting: The Board's appointment does not lapse so soon.
    Until the financial year ends: The year's end has no bearing on his term.

most-directorships:
  unit: directors
  section: disqualification
  source: companies 165(1)
  stem: How many directorships may one person hold at a time?
  answer: 20, of which 10 may be in public companies
  explanation: The limit of twenty includes alternate directorships, and no more than ten may be in public companies.
  wrong:
    15, of which 10 may be in public companies: Fifteen is the usual maximum size of a Board.
    20, of which 15 may be in public companies: The limit for public companies is ten.
    10, of which 5 may be in public companies: Ten is the limit for public companies alone.

default-in-filing:
  unit: directors
  section: disqualification
  source: companies 164(2)
  stem: A company files no annual returns for three years running. For how long are its directors disqualified?
  answer: 5 years
  explanation: They cannot be reappointed there, or appointed to any other company, for five years from the default.
  wrong:
    1 year: One year is how long a default on deposits or dividends must last to disqualify.
    3 years: Three years is the length of the default, not of the disqualification.
    For life: A lifelong bar follows a sentence of seven years or more.

who-is-disqualified:
  unit: directors
  section: disqualification
  source: companies 164(1)
  stem: Who is disqualified from appointment as a director?
  answer: One whose calls are unpaid for eight months
  explanation: A person is disqualified once calls on his shares have stayed unpaid for six months from the last day fixed.
  wrong:
    One who holds no shares in the company: The Act requires no share qualification.
    One who is not a citizen of India: Foreign nationals may be directors.
    One who was jailed for a month for assault: A sentence disqualifies only if it is for six months or more.

absence-from-meetings:
  unit: directors
  section: leaving
  source: companies 167(1)
  stem: Which absence from Board meetings makes a director's office vacant?
  answer: All meetings for twelve months, even with leave
  explanation: The office is vacated if he misses every Board meeting in a period of twelve months, whether or not he sought leave.
  wrong:
    Three meetings in a row, without leave: That was the test under the Act of 1956.
    All meetings for six months, without leave: The period is twelve months, and leave makes no difference.
    Half of a year's meetings, even with leave: Attending a single meeting in the twelve months saves his office.

resignation:
  unit: directors
  section: leaving
  source: companies 168(2)
  stem: A director's letter of 1 June resigns from 5 June. The company receives it on 8 June, and the Board notes it on 20 June. When does it take effect?
  answer: 8 June
  explanation: A resignation takes effect when the company receives the notice, or on the date that it specifies, whichever is later.
  wrong:
    1 June: The date of writing does not count.
    5 June: The specified date counts only if it is later than receipt.
    20 June: A resignation does not need the Board's acceptance.

removal:
  unit: directors
  section: leaving
  source: companies 169
  stem: How do members ordinarily remove a director before his term ends?
  answer: By ordinary resolution, after special notice
  explanation: An ordinary resolution is enough, but it needs special notice, and the director must have a chance to be heard.
  wrong:
    By special resolution, after ordinary notice: It is the notice that is special, not the majority.
    By ordinary resolution, with the Registrar's consent: The Registrar's consent is not needed.
    By special resolution, with the Tribunal's consent: Neither a special majority nor the Tribunal is needed.

irremovable-director:
  unit: directors
  section: leaving
  source: companies 169(1)
  stem: Which director can the members NOT remove under section 169?
  answer: One appointed by the Tribunal
  explanation: The power does not reach a director whom the Tribunal appointed to end oppression or mismanagement.
  wrong:
    An additional director: The members may remove a director whom the Board appointed.
    An independent director: He can be removed, though in a second term only by special resolution.
    A director who is a promoter: Being a promoter gives no protection.

first-board-meeting:
  unit: board
  section: board-meetings
  source: companies 173(1)
  stem: How soon after incorporation must the Board first meet?
  answer: 30 days
  explanation: The first Board meeting is held within thirty days of the date of incorporation.
  wrong:
    60 days: That is twice the time allowed.
    120 days: That is the longest gap between later meetings.
    180 days: That is the time for the declaration on commencing business.

board-meeting-frequency:
  unit: board
  section: board-meetings
  source: companies 173(1)
  stem: How often must an ordinary public company's Board meet?
  answer: Four times a year, at most 120 days apart
  explanation: There must be at least four meetings every year, with not more than 120 days between two consecutive ones.
  wrong:
    Four times a year, at most 90 days apart: The gap may be as long as 120 days.
    Twice a year, at least 90 days apart: That concession is for small, dormant and One Person Companies.
    Six times a year, at most 60 days apart: The Act asks for only four meetings.

board-notice:
  unit: board
  section: board-meetings
  source: companies 173(3)
  stem: How much written notice does a Board meeting ordinarily need?
  answer: 7 days
  explanation: Every director gets at least seven days' notice, by hand, post or electronic means. Urgent business allows less, on conditions.
  wrong:
    3 days: Three days is the notice of an adjourned general meeting.
    14 days: That is twice what the Act requires.
    21 days: Twenty-one clear days is for a general meeting.

board-quorum:
  unit: board
  section: board-meetings
  source: companies 174
  stem: A Board has 14 seats, of which three are vacant. No director is interested. What is its quorum?
  answer: 4
  explanation: The quorum is one-third of the total strength, or two if that is higher. Vacancies are ignored, and one-third of 11 is rounded up to 4.
  wrong:
    2: Two applies only where it is higher than one-third.
    3: A fraction is rounded up, not dropped.
    5: That counts the vacant seats.

assignment-of-office:
  unit: board
  section: duties
  source: companies 166(6)
  stem: A director assigns his office to his son. What is the assignment's status?
  answer: It is void
  explanation: A director's office is personal. He may not assign it, and any assignment is void.
  wrong:
    It is valid if the Board agrees: The Board cannot validate it.
    It is voidable by the company: It has no effect at all, so there is nothing to avoid.
    It is valid until the next general meeting: That is roughly an additional director's term, and needs an appointment.

duty-of-good-faith:
  unit: board
  section: duties
  source: companies 166(2)
  stem: In whose best interests must a director act, under section 166?
  answer: All of these
  explanation: He must act in good faith in the best interests of the company, its employees, its shareholders and the community, and to protect the environment.
  wrong:
    The employees': They are named, but so are the shareholders and the community.
    The shareholders': They are named, but so are the employees and the community.
    The community's: It is named, but so are the employees and the shareholders.

undisclosed-interest:
  unit: board
  section: duties
  source: companies 184(3)
  stem: A company contracts with a firm in which a director is a partner. He does not disclose this. What is the contract's status?
  answer: Voidable by the company
  explanation: A contract made without the director's disclosure of interest is voidable at the company's option.
  wrong:
    Voidable by the firm: The rule protects the company, so the choice is the company's.
    Void from the start: It stands unless the company chooses to avoid it.
    Fully binding on both sides: The concealment gives the company a way out.

delegable-powers:
  unit: board
  section: board-powers
  source: companies 179(3)
  stem: Which power may the Board delegate to a committee or to the managing director?
  answer: Investing the company's funds
  explanation: Of the powers reserved for Board meetings, only borrowing, investing, and giving loans, guarantees or security may be delegated.
  wrong:
    Making calls on shares: Calls must be made by the Board at a meeting.
    Authorising a buy-back: A buy-back must be authorised by the Board itself.
    All of these: Calls and buy-backs cannot be delegated.

members-consent:
  unit: board
  section: board-powers
  source: companies 180(1)
  stem: For which act does a public company's Board need a special resolution of the members?
  answer: Remitting a debt due from a director
  explanation: Section 180 covers remitting or giving time for a director's debt, disposing of an undertaking, and borrowing beyond the limit.
  wrong:
    Declaring an interim dividend: The Board declares that by itself.
    Appointing a company secretary: A Board resolution appoints key managerial personnel.
    Making a call on partly paid shares: The Board makes calls at its own meeting.

charitable-contributions:
  unit: board
  section: board-powers
  source: companies 181
  stem: Above what share of three years' average net profits do a year's charitable donations need the members' prior permission?
  answer: 5%
  explanation: The Board may give to genuine charitable funds on its own, up to five per cent of the average net profits of the three preceding years.
  wrong:
    2%: Two per cent is the minimum spending on corporate social responsibility.
    10%: The Board's own limit is half of that.
    11%: Eleven per cent is the overall limit on managerial remuneration.

overall-remuneration:
  unit: board
  section: remuneration
  source: companies 197(1)
  stem: Without the members' approval, what share of net profits may a public company's total managerial remuneration reach?
  answer: 11%
  explanation: Remuneration of all directors and the manager together is limited to eleven per cent of the year's net profits.
  wrong:
    3%: That limits non-executive directors where there is no managing or whole-time director or manager.
    5%: That limits one managing or whole-time director.
    10%: That limits several managing and whole-time directors together.

managing-director-pay:
  unit: board
  section: remuneration
  source: companies 197(1)
  stem: A public company's net profit for managerial remuneration is ₹8 crore. Without a special resolution, what may its sole managing director get, at most?
  answer: ₹40 lakh
  explanation: One managing director, whole-time director or manager may get up to 5% of net profits, and 5% of ₹8 crore is ₹40 lakh.
  wrong:
    ₹24 lakh: Three per cent is a limit for non-executive directors.
    ₹80 lakh: Ten per cent is for two or more such directors together.
    ₹88 lakh: Eleven per cent is the overall limit for all directors.

non-executive-pay:
  unit: board
  section: remuneration
  source: companies 197(1) and 197(2)
  stem: A public company has a managing director. What share of net profits may its non-executive directors ordinarily get?
  answer: 1%, besides sitting fees
  explanation: Their limit is one per cent where there is a managing or whole-time director or manager. Sitting fees are outside the percentages.
  wrong:
    1%, including sitting fees: Sitting fees do not count towards the limit.
    3%, besides sitting fees: Three per cent applies where there is no managing or whole-time director or manager.
    5%, including sitting fees: Five per cent is the managing director's own limit.
