incorporated-by-fraud:
  unit: formation
  section: incorporation
  source: companies 7(7)
  stem: Promoters got a company registered by suppressing material facts. What may the Tribunal order?
  answer: All of these
  explanation: After hearing the company, the Tribunal may regulate its management, make its members' liability unlimited, remove its name or wind it up.
  wrong:
    Unlimited liability for its members: It may order this, but it may also remove the name or wind the company up.
    Removal of its name from the register: It may order this, but also unlimited liability or winding up.
    Winding up of the company: It may order this, but also unlimited liability or removal of the name.

compliance-declaration:
  unit: formation
  section: incorporation
  source: companies 7(1)(b)
  stem: Besides an officer named in the articles, who may declare that a new company's registration requirements have been met?
  answer: A practising cost accountant engaged in forming it
  explanation: The declaration comes from an advocate, or a practising chartered accountant, cost accountant or company secretary, who is engaged in the formation.
  wrong:
    A registered valuer who valued its first assets: A valuer is not among the four professionals named.
    A manager of the bank that holds its account: The company's banker has no part in the declaration.
    A gazetted officer who knows its subscribers: Government rank is no qualification for it.

trade-mark-objection:
  unit: formation
  section: incorporation
  source: companies 16(1)(b)
  stem: A new company's name closely resembles a registered trade mark. Within what time of its incorporation must the mark's owner apply to the Central Government?
  answer: Three years
  explanation: The proprietor has three years from the incorporation or change of name. The company can then be directed to change its name by ordinary resolution.
  wrong:
    Three months: That is a period for obeying a direction to change a name.
    One year: The owner has longer than this.
    Five years: The right to apply under this section has lapsed by then.

firm-registers-as-company:
  unit: formation
  section: conversion
  source: companies 366(2)
  stem: A firm of four partners wants to register itself as a company, with the same members. What is open to it?
  answer: Registration as a private company
  explanation: An existing firm with two or more members may register. With fewer than seven, it must register as a private company.
  wrong:
    Registration as a public company: That needs at least seven members.
    Registration as either a private or a public company: The choice arises with seven or more members.
    Nothing until it admits three more partners: The old minimum of seven was lowered to two.

deemed-public-subsidiary:
  unit: formation
  section: private-status
  source: companies 2(71)
  stem: Tapti Ltd, a public company, buys 70% of the voting shares of Mahi Pvt Ltd, whose articles stay unchanged. How does the Act now treat Mahi?
  answer: As a public company
  explanation: A public company's subsidiary is deemed public, even if its articles keep a private company's restrictions.
  wrong:
    As a private company: Its articles cannot preserve that status once its parent is public.
    As Tapti's associate company: With over half the votes held, it is a subsidiary, which cannot be an associate.
    As a small company, if within the limits: A subsidiary cannot be a small company.

restrictions-dropped:
  unit: formation
  section: private-status
  source: companies 14(1)
  stem: By special resolution, a private company deletes the article that restricts transfer of its shares. What follows?
  answer: It ceases to be private from the date of the alteration
  explanation: A company stops being private as soon as its articles no longer hold the restrictions required of a private company.
  wrong:
    It stays private until it has over 200 members: Each of the restrictions is essential, whatever the number of members.
    It stays private until the Central Government approves: That approval is for turning a public company into a private one.
    The alteration is void and the article stands: The Act allows the alteration, and changes the company's status.

conversion-order-filing:
  unit: formation
  section: conversion
  source: companies 14(2)
  stem: A public company receives the order approving its conversion into a private company. How soon must it file the order and altered articles with the Registrar?
  answer: 15 days
  explanation: An alteration of articles, with the order approving it, is filed within fifteen days.
  wrong:
    30 days: That is the general period for filing resolutions.
    45 days: That is the period for appealing against the Tribunal's orders.
    60 days: That is the period for the annual return.

debts-survive-conversion:
  unit: formation
  section: conversion
  source: companies 18(3)
  stem: A private company owing a supplier ₹40 lakh becomes public and gets a fresh certificate of incorporation. What happens to the debt?
  answer: It stays enforceable against the company
  explanation: Conversion changes a company's class and leaves its debts, obligations and contracts as they were.
  wrong:
    It passes to the earlier directors: The debt was the company's, and conversion does not shift it.
    It binds once the new Board adopts it: No adoption is needed, as the company is the same person.
    It ends with the old registration: Closing the old registration discharges nothing.

one-person-company-growth:
  unit: formation
  section: special-companies
  basis: Companies (Incorporation) Rules, 2014, as amended in 2021
  stem: In 2025, a One Person Company's paid-up capital reaches ₹80 lakh and its average turnover ₹5 crore. Must it convert?
  answer: No, conversion is voluntary
  explanation: Compulsory conversion on passing ₹50 lakh of capital or ₹2 crore of turnover ended on 1 April 2021.
  wrong:
    Yes, because of its capital: The ceiling of ₹50 lakh was removed in 2021.
    Yes, because of its turnover: The ceiling of ₹2 crore was removed in 2021.
    No, it is barred from converting: It may become a private or public company when it chooses.

charitable-company-merger:
  unit: formation
  section: special-companies
  source: companies 8(10)
  stem: A section 8 company that runs schools wants to amalgamate. With which company may it do so?
  answer: A section 8 company promoting education
  explanation: The other company must be registered under section 8 and have similar objects.
  wrong:
    A section 8 company promoting exports: Its objects are not similar.
    A private company that runs schools: Similar activity is not enough without a section 8 licence.
    All of these: 'Both conditions must be met: a section 8 licence and similar objects.'

loan-to-relatives-firm:
  unit: loans
  section: director-loans
  source: companies 185(1)
  stem: A public manufacturing company proposes a loan to a firm in which a director's wife is a partner. What is the position?
  answer: It is prohibited
  explanation: A company may not lend to a director, his partner or relative, or a firm in which he or his relative is a partner.
  wrong:
    It needs a special resolution: That route covers companies in which a director is interested, not firms.
    It needs a unanimous Board: The Board cannot lift the ban.
    It needs Central Government approval: The section has no such route.

loan-to-directors-company:
  unit: loans
  section: director-loans
  source: companies 185(2)
  stem: Kosi Ltd, a public manufacturer, wants to lend to an outside private company of which one of its directors is a member. What does section 185 require?
  answer: Both a special resolution and use in the borrower's principal business
  explanation: A loan to a company in which a director is interested needs a special resolution, and the borrower must use it for its principal business activities.
  wrong:
    A special resolution, with the borrower free to use the money as it likes: The money must go to the borrower's principal business.
    An ordinary resolution and use in the borrower's principal business: The resolution must be special.
    A Board resolution on which that director does not vote: The members must approve.

loan-to-managing-director:
  unit: loans
  section: director-loans
  source: companies 185(3)
  stem: A public company offers housing loans to all its employees as a condition of service. May its managing director take one on those terms?
  answer: Yes, it is exempt from section 185
  explanation: A loan to a managing or whole-time director is exempt if it is part of the service conditions of all employees, or under a scheme approved by special resolution.
  wrong:
    Yes, once a special resolution is passed: A scheme approved by special resolution is a separate exemption, not a further condition.
    Yes, once the Tribunal gives its leave: The Tribunal has no part in such loans.
    No, since he is a director: The ban has an exception for this very case.

investment-layers:
  unit: loans
  section: holding-investments
  source: companies 186(1)
  stem: Through how many layers of investment companies, at most, may a company ordinarily invest?
  answer: Two
  explanation: The limit is two layers, with exceptions for acquiring a foreign group and for layers that a law requires.
  wrong:
    One: A second layer is allowed.
    Three: A third layer needs one of the exceptions.
    Four: That is twice the limit.

loan-to-wholly-owned-subsidiary:
  unit: loans
  section: lending-limit
  source: companies 186(3)
  stem: A company has used up its limit under section 186. To which of these may it still lend without a special resolution?
  answer: Its wholly owned subsidiary
  explanation: Loans, guarantees and security for a wholly owned subsidiary or a joint venture company need no special resolution, though they must be disclosed.
  wrong:
    Its 75% subsidiary, which is no joint venture: A partly owned subsidiary is not exempt.
    Its holding company: The exemption does not cover loans to a parent.
    None of these: A wholly owned subsidiary is exempt.

loan-board-consent:
  unit: loans
  section: lending-conditions
  source: companies 186(5)
  stem: Seven of a company's nine directors attend a Board meeting on an inter-corporate loan. None is interested. How many must consent?
  answer: Seven
  explanation: The resolution must be passed at a Board meeting with the consent of all the directors present.
  wrong:
    Four: A majority of those present is not enough.
    Six: Neither two-thirds of the Board nor three-fourths of those present is the test.
    Nine: Absent directors need not consent.

institution-approval:
  unit: loans
  section: lending-conditions
  source: companies 186(5)
  stem: A company has missed instalments of a public financial institution's term loan. It plans an investment within its section 186 limit. What is needed besides the Board's consent?
  answer: The institution's prior approval
  explanation: The institution's approval is excused when the company is both within the limit and free of default to it. This company is in default.
  wrong:
    A special resolution: That is needed when the limit is crossed.
    The Registrar's prior approval: The Registrar does not approve investments.
    Nothing further: That would be so if there were no default.

least-loan-interest:
  unit: loans
  section: lending-conditions
  source: companies 186(7)
  stem: Government securities of 1, 3, 5 and 10 years yield 6.2%, 6.5%, 6.8% and 7.1%. What is the least interest on a manufacturer's six-year inter-corporate loan?
  answer: 6.8%
  explanation: The floor is the yield of the Government security closest to the loan's tenor. Six years is closest to five.
  wrong:
    6.2%: The lowest yield applies to loans of about a year.
    6.5%: The three-year security is not the closest in tenor.
    7.1%: The test is the closest tenor, not the next longer one.

lending-in-deposit-default:
  unit: loans
  section: lending-conditions
  source: companies 186(8)
  stem: A manufacturer has not paid the interest due on its deposits. When may it guarantee another company's loan?
  answer: Once the default is made good
  explanation: While a default on deposits or their interest lasts, a company may give no loan, guarantee or security, and make no acquisition.
  wrong:
    Once a special resolution is passed: The members cannot lift this bar.
    At once, if it is within its limit: The bar applies whatever the amount.
    At once, as no cash goes out: Guarantees are barred just as loans are.

shares-in-nominee-names:
  unit: loans
  section: holding-investments
  source: companies 187(1)
  stem: Beas Ltd owns all of a public subsidiary, and puts one share each in six nominees' names to keep seven members. Is this lawful?
  answer: Yes, as it preserves the minimum membership
  explanation: Investments must be held in the company's own name, but nominees may hold a subsidiary's shares so that its members do not fall below the statutory minimum.
  wrong:
    Yes, as nominees may hold any investment: The general rule is that it holds them in its own name.
    No, unless the Tribunal has approved: No approval is needed for this purpose.
    No, as each share must be in its own name: The rule has an exception for this purpose.
