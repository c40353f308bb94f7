first-agm:
  unit: meetings
  section: agm
  source: companies 96(1)
  stem: How soon after its first financial year closes must a company hold its first annual general meeting?
  answer: 9 months
  explanation: The first annual general meeting is due within nine months of the close of the first financial year.
  wrong:
    6 months: Six months applies to every later annual general meeting.
    15 months: That is the longest gap between two such meetings.
    18 months: Eighteen months from incorporation was the rule under the Act of 1956.

agm-gap:
  unit: meetings
  section: agm
  source: companies 96(1)
  stem: Without an extension, what is the longest gap allowed between two annual general meetings?
  answer: 15 months
  explanation: Not more than fifteen months may pass between one annual general meeting and the next.
  wrong:
    9 months: Nine months is the time for the first such meeting, counted from the year's close.
    12 months: One is held each year, but they need not be within twelve months of each other.
    18 months: That would need the Registrar's extension of three months.

agm-extension:
  unit: meetings
  section: agm
  source: companies 96(1)
  stem: What power has the Registrar to extend the time for an annual general meeting?
  answer: Up to three months, except for the first meeting
  explanation: For a special reason, the Registrar may allow up to three months more for any annual general meeting but the first.
  wrong:
    Up to three months, for any meeting: The first annual general meeting cannot be extended.
    Up to six months, except for the first meeting: The extension cannot exceed three months.
    None, as only the Tribunal can extend it: The Tribunal's power is to call a meeting after a default.

agm-exemption:
  unit: meetings
  section: agm
  source: companies 96(1)
  stem: Which company need not hold an annual general meeting?
  answer: A One Person Company
  explanation: Every company other than a One Person Company must hold one each year.
  wrong:
    A small company with two members: A small company may hold fewer Board meetings, but must hold this one.
    A section 8 company: Charitable objects give no exemption from it.
    None of these: The Act exempts a One Person Company by name.

agm-day:
  unit: meetings
  section: agm
  source: companies 96(2)
  stem: When can an annual general meeting validly be called?
  answer: At 10 a.m. on an ordinary Sunday
  explanation: It must be called between 9 a.m. and 6 p.m., on any day that is not a National Holiday. A Sunday is allowed.
  wrong:
    At 11 a.m. on Independence Day: That is a National Holiday.
    At 8 a.m. on a working Monday: Business hours begin at 9 a.m.
    At 7 p.m. on a working Friday: Business hours end at 6 p.m.

meeting-notice:
  unit: meetings
  section: notice-quorum
  source: companies 101(1)
  stem: How much notice does a public company's general meeting ordinarily need?
  answer: 21 clear days
  explanation: At least twenty-one clear days' notice is given, in writing or electronically.
  wrong:
    7 clear days: Seven days is the notice for a Board meeting.
    14 clear days: Fourteen days is the notice of a new candidate for director.
    30 clear days: That is more than the Act requires.

shorter-notice:
  unit: meetings
  section: notice-quorum
  source: companies 101(1)
  stem: What share of the members entitled to vote must agree to shorter notice of an annual general meeting?
  answer: 95%
  explanation: At least ninety-five per cent of them must consent, in writing or electronically.
  wrong:
    75%: Three-fourths passes a special resolution, but cannot shorten notice.
    90%: That is just short of what is required.
    100%: Unanimity was the rule under the Act of 1956.

special-business:
  unit: meetings
  section: agm
  source: companies 102(2)
  stem: Which item is special business at an annual general meeting?
  answer: Altering the articles
  explanation: 'Only four items are ordinary: the accounts, the dividend, directors in place of those retiring, and the auditors. All else is special.'
  wrong:
    Declaring a dividend: That is ordinary business.
    Fixing the auditors' pay: Appointing auditors and fixing their pay is ordinary business.
    Replacing a retiring director: Appointing directors in place of those retiring is ordinary business.

general-quorum:
  unit: meetings
  section: notice-quorum
  source: companies 103(1)
  stem: A public company has 3,200 members, and its articles are silent. How many must attend in person to form a quorum?
  answer: 15
  explanation: The quorum is fifteen where there are more than 1,000 members but not more than 5,000.
  wrong:
    2: Two is the quorum of a private company.
    5: Five applies up to 1,000 members.
    30: Thirty applies above 5,000 members.

requisitioned-no-quorum:
  unit: meetings
  section: notice-quorum
  source: companies 103(2)
  stem: A meeting called by requisitionists has no quorum after half an hour. What happens?
  answer: It stands cancelled
  explanation: Other meetings are adjourned for want of a quorum, but one called by requisitionists is cancelled.
  wrong:
    It is adjourned for a week: That is the rule for other general meetings.
    Those present form the quorum: That applies only at an adjourned meeting.
    The Tribunal fixes a new date: The Tribunal plays no part in it.

proxy-rights:
  unit: meetings
  section: voting
  source: companies 105(1)
  stem: What may a proxy do at a public company's general meeting?
  answer: Vote on a poll
  explanation: A proxy, who need not be a member, may attend and vote on a poll, but has no right to speak.
  wrong:
    Speak on a resolution: A proxy has no right to speak.
    Vote on a show of hands: A proxy may vote only on a poll.
    All of these: He can neither speak nor vote on a show of hands.

proxy-deposit:
  unit: meetings
  section: voting
  source: companies 105(4)
  stem: A public company's articles require proxies 72 hours before a meeting. One is lodged 50 hours before. Is it in time?
  answer: Yes, as the articles are read as saying 48 hours
  explanation: Articles that require more than forty-eight hours take effect as if they had said forty-eight.
  wrong:
    Yes, as the articles are read as saying 24 hours: The longest period that articles may require is 48 hours.
    No, as the articles bind every member: The Act overrides the articles here.
    No, unless the chairman excuses the delay: There is no delay to excuse.

special-resolution:
  unit: meetings
  section: voting
  source: companies 114(2)
  stem: On a poll, 200 votes are cast against a special resolution. How many in favour, at least, will carry it?
  answer: 600
  explanation: The votes in favour must be at least three times the votes against.
  wrong:
    201: That would carry an ordinary resolution.
    400: Twice the votes against is only a two-thirds majority.
    800: Four times the votes against is more than is needed.

postal-ballot:
  unit: meetings
  section: voting
  source: companies 110(1)
  stem: Which business can NOT be transacted by postal ballot?
  answer: Adopting the annual financial statements
  explanation: A postal ballot cannot be used for ordinary business, or where directors or auditors have a right to be heard.
  wrong:
    Altering the objects clause of the memorandum: That is special business, well suited to a postal ballot.
    Approving a buy-back of shares: A buy-back may be approved by postal ballot.
    Selling the whole undertaking: Such a sale may be approved by postal ballot.

minutes:
  unit: meetings
  section: returns
  source: companies 118(1)
  stem: Within what time of a meeting must its minutes be entered in the minute book?
  answer: 30 days
  explanation: Minutes of general, Board and committee meetings are kept within thirty days, in books with consecutively numbered pages.
  wrong:
    7 days: Seven working days is the time for giving a member a copy.
    15 days: The Act allows twice as long.
    60 days: Sixty days is the time for filing the annual return.

annual-return:
  unit: meetings
  section: returns
  source: companies 92(4)
  stem: When is a company's annual return due with the Registrar?
  answer: Within 60 days of the annual general meeting
  explanation: The sixty days run from the meeting, or from the date by which it should have been held.
  wrong:
    Within 30 days of the annual general meeting: That is the time for filing the financial statements.
    Within 60 days of the financial year's close: That is the rule for an LLP.
    Within 6 months of the financial year's close: That is the time for holding the meeting itself.

closing-the-register:
  unit: meetings
  section: returns
  source: companies 91(1)
  stem: For how long may a company close its register of members?
  answer: 45 days a year, and 30 at a time
  explanation: Closures may total forty-five days in a year, and none may exceed thirty days.
  wrong:
    30 days a year, and 15 at a time: Thirty days is the limit for a single closure.
    60 days a year, and 30 at a time: The yearly total is only forty-five days.
    90 days a year, and 45 at a time: Forty-five days is the total for the whole year.

votes-on-a-poll:
  unit: shareholders
  section: voting-rights
  source: companies 47(1)
  stem: What decides an equity shareholder's voting power on a poll?
  answer: His share of the paid-up equity capital
  explanation: On a poll, votes are in proportion to the member's share in the paid-up equity share capital.
  wrong:
    The rule of one vote for each member: That applies on a show of hands.
    The price that he paid for his shares: A premium or market price brings no extra votes.
    The length of his membership: Old and new members vote alike.

preference-votes:
  unit: shareholders
  section: voting-rights
  source: companies 47(2)
  stem: After how long without their dividend may preference shareholders vote on every resolution?
  answer: 2 years
  explanation: They ordinarily vote only on matters that affect them, but gain full voting rights once their dividend is unpaid for two years or more.
  wrong:
    1 year: One missed year is not enough.
    3 years: The right arises a year sooner.
    7 years: Seven years is when an unclaimed dividend goes to the investors' fund.

class-rights:
  unit: shareholders
  section: voting-rights
  source: companies 48(1)
  stem: Holders of what share of a class must consent in writing to vary its rights?
  answer: Three-fourths
  explanation: A variation needs the written consent of holders of three-fourths of the issued shares of the class, or a special resolution of the class.
  wrong:
    One-tenth: That is the share of dissenters who may ask the Tribunal to cancel it.
    One-half: Half of the class is not enough.
    Two-thirds: That is the share of directors liable to retire by rotation.

rights-issue:
  unit: shareholders
  section: money-rights
  source: companies 62(1)
  stem: Without a special resolution, to whom must a public company first offer further shares?
  answer: Its existing equity shareholders
  explanation: They have a right of pre-emption, in proportion to the capital paid up on their shares.
  wrong:
    Its permanent employees: A stock option scheme needs a special resolution.
    Its promoters and directors: A preferential offer needs a special resolution.
    Its preference shareholders: The right of pre-emption belongs to equity holders.

dividend-payment:
  unit: shareholders
  section: money-rights
  source: companies 127
  stem: Within what time of its declaration must a dividend be paid to shareholders?
  answer: 30 days
  explanation: The dividend must be paid, or the warrant posted, within thirty days. Default carries interest at 18% a year.
  wrong:
    5 days: Five days is the time for placing the money in a separate bank account.
    7 days: Seven further days are allowed for moving what is unpaid to a special account.
    60 days: That is twice the time allowed.

unclaimed-dividend:
  unit: shareholders
  section: money-rights
  source: companies 124(5)
  stem: Where does a dividend go after lying for seven years in the Unpaid Dividend Account?
  answer: The Investor Education and Protection Fund
  explanation: The company transfers it to that Fund with any interest, and the shareholder may still claim it from there.
  wrong:
    The company's general reserve: The company can never take the money back.
    The Consolidated Fund of India: The Act names a fund of its own for the purpose.
    The other shareholders, in proportion: It is not shared among the other members.

requisition:
  unit: shareholders
  section: minority-rights
  source: companies 100(2)
  stem: What share of the voting paid-up capital must members hold to requisition an extraordinary general meeting?
  answer: One-tenth
  explanation: On a requisition by holders of at least one-tenth, the Board must act within 21 days to call a meeting within 45 days.
  wrong:
    One-twentieth: Five per cent is half of what is needed.
    One-fifth: One-fifth of members may complain of oppression in a company without share capital.
    One-fourth: The Act does not ask for so large a holding.

demand-for-poll:
  unit: shareholders
  section: voting-rights
  source: companies 109(1)
  stem: Members with under a tenth of the votes want a poll. How much must be paid up on their shares?
  answer: ₹5,00,000
  explanation: A poll must be ordered on the demand of members with one-tenth of the voting power, or with at least ₹5 lakh paid up.
  wrong:
    ₹20,000: That is the most that a small shareholder holds.
    ₹50,000: That was the figure under the Act of 1956.
    ₹1,00,000: That is the deposit for a new candidate for director.

small-shareholder:
  unit: shareholders
  section: minority-rights
  source: companies 151
  stem: Who is a "small shareholder", for electing a listed company's director?
  answer: A holder of up to ₹20,000 in nominal value
  explanation: A listed company may have one director elected by those whose shares have a nominal value of not more than ₹20,000.
  wrong:
    A holder of up to ₹20,000 in market value: The test is nominal value, which does not move with the market.
    A holder of up to ₹2,00,000 in nominal value: That is ten times the limit.
    A holder of up to 2% of the paid-up capital: The test is an amount, not a percentage.

oppression:
  unit: shareholders
  section: minority-rights
  source: companies 244(1)
  stem: A company with share capital has 600 members. By number alone, what is the fewest who can apply for relief from oppression?
  answer: 60
  explanation: The test is 100 members or one-tenth of all members, whichever is less. Holders of one-tenth of the issued capital also qualify.
  wrong:
    100: One hundred applies only if it is less than a tenth of the members.
    120: One-fifth is the test for a company without share capital.
    301: The remedy protects a minority, and needs no majority.

inspection:
  unit: shareholders
  section: minority-rights
  source: companies 119(1) and 128(3)
  stem: Which records does the Companies Act, 2013 entitle every member to inspect?
  answer: Minutes of general meetings
  explanation: Any member may inspect the minutes of general meetings at the registered office, without charge.
  wrong:
    Minutes of Board meetings: Members have no right to see the Board's minutes.
    The books of account: The Act opens those to directors, not to members.
    All of these: Board minutes and books of account are not open to members as of right.
