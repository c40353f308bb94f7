culture-gap:
  unit: corporate
  section: objectives-culture
  stem: A company proclaims "safety first", but promotes the managers who skip safety checks to meet output targets. What should an audit of its culture report?
  answer: Its rewards contradict its values
  explanation: Culture is shown by what is rewarded in practice, not by what is proclaimed.
  wrong:
    Its stated values need wider publicity: Staff know the slogan, but follow the rewards.
    Its output targets are being set too low: Nothing suggests that, and higher ones would add to the pressure.
    Its culture is sound, as targets are being met: Results won by breaking its own values show a weak culture.

development-audit:
  unit: corporate
  section: corporate-audits
  stem: An auditor reviews how a company scans its environment, makes long-range plans and chooses new businesses. Which audit is this?
  answer: Corporate development audit
  explanation: It appraises corporate planning, and whether the company is equipped to grow and adapt.
  wrong:
    Corporate services audit: That appraises how the company serves its stakeholders.
    Personnel development audit: That appraises training, appraisal and succession.
    Productivity audit: That compares outputs with inputs.

consumer-services:
  unit: corporate
  section: corporate-audits
  stem: An auditor examines product safety, the honesty of labels, the supply of spares and the handling of complaints. Which audit is this?
  answer: Consumer services audit
  explanation: It appraises how well a business meets its responsibilities to those who buy its products.
  wrong:
    Corporate development audit: That concerns long-range planning and growth.
    Environmental audit: That concerns pollution and the use of resources.
    Propriety audit: That concerns the prudence of spending.

training-evaluation:
  unit: corporate
  section: personnel
  stem: A company trained its machinists in order to cut rejections. Which evidence best shows that the training worked?
  answer: Their rejections fell more than untrained workers' did
  explanation: Results on the job, set against a comparison group, show the effect of the training itself.
  wrong:
    They rated the course highly on the feedback forms: Liking a course does not show better work.
    They attended every one of the sessions arranged: Attendance is an input.
    The whole of the training budget was spent in the year: Spending says nothing of results.

energy-audit-meaning:
  unit: resources
  section: energy
  basis: Energy Conservation Act, 2001
  stem: Besides verifying and analysing the use of energy, what does an energy audit deliver?
  answer: Costed recommendations and an action plan
  explanation: Its report proposes ways to use less energy, with a cost-benefit analysis.
  wrong:
    An opinion on the financial statements: That comes from the financial audit.
    A fresh tariff for purchased power: Tariffs are set by the electricity regulators.
    A consent to discharge effluent: That comes from the pollution control board.

pollution-compliance:
  unit: resources
  section: environment
  stem: An auditor must judge whether a tannery's effluent is within the law. With what should its test results be compared?
  answer: The limits in the pollution control board's consent
  explanation: The consent to operate sets the standards that the plant's discharge must meet.
  wrong:
    The results that it recorded in the previous year: An improvement may still be unlawful.
    The average results of the other tanneries nearby: Others may be in breach too.
    The design capacity of its own treatment plant: That is an engineering figure, not a legal limit.

three-es:
  unit: resources
  section: efficiency
  stem: A unit buys its inputs cheaply and makes each pump with little waste, but the pumps do not meet the need for which it was set up. What does it lack?
  answer: Effectiveness
  explanation: Effectiveness is achieving the intended result.
  wrong:
    Efficiency: It turns inputs into output with little waste.
    Economy: It obtains its inputs at low cost.
    Both economy and efficiency: It has these two. It is the result that fails.

propriety-case:
  unit: society
  section: propriety
  stem: A director, acting within his powers, hires a luxury villa from a friend for meetings that the office could hold. The vouchers are in order. Which audit would object?
  answer: Propriety audit
  explanation: It looks beyond authority and paperwork to whether spending was prudent and free from favour.
  wrong:
    Compliance audit: No rule or limit was broken.
    Vouching audit: The payment is properly supported.
    Social audit: That weighs the company's effects on society.

csr-outcome:
  unit: society
  section: csr
  stem: A company's CSR project built ten classrooms to improve learning. Which finding of a CSR audit measures its outcome?
  answer: Pupils' reading scores have risen
  explanation: An outcome is the change in people's lives that the project was meant to bring.
  wrong:
    All ten classrooms were completed: That is an output.
    The budget of ₹2 crore was spent: That is an input.
    The Board approved the project: That is a matter of compliance.

shadow-prices:
  unit: society
  section: social-cost-benefit
  stem: At what prices does a social cost-benefit analysis value a project's inputs and outputs?
  answer: Shadow prices
  explanation: They reflect the opportunity cost to society, free of taxes, subsidies and other distortions.
  wrong:
    Market prices: Those are used in a commercial appraisal.
    Historical prices: Past prices do not show what society gives up now.
    Transfer prices: Those are set between parts of one group.

externality:
  unit: society
  section: social-cost-benefit
  stem: A new plant's smoke will cut nearby farmers' crops, and no compensation is payable. Which appraisal counts this loss?
  answer: The social appraisal, but not the commercial one
  explanation: 'It is an external cost: society bears it, while the company''s cash flows do not.'
  wrong:
    The commercial appraisal, but not the social one: The company pays nothing for it.
    Both the social and the commercial appraisal: It does not enter the company's cash flows.
    Neither appraisal, as no money changes hands: A social appraisal counts real losses, paid for or not.
