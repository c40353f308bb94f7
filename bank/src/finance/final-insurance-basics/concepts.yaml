large-numbers:
  unit: nature
  section: features
  stem: An insurer grows from 1,000 to 1,00,000 similar, independent motor policies. What does the law of large numbers lead it to expect?
  answer: An average claim cost nearer to its forecast
  explanation: With more independent risks, actual experience comes closer to the expected.
  wrong:
    A lower chance of an accident for each car: Numbers do not change any one car's risk.
    A smaller total amount of claims in the year: Total claims grow with the number of policies.
    A lower cost of repair for each accident: The law concerns predictability, not the size of losses.

uninsurable-wear:
  unit: nature
  section: features
  stem: A factory owner asks for cover against four kinds of loss. Which will an insurer refuse because it is not accidental?
  answer: Gradual wearing out of machines
  explanation: Wear and tear is certain, so it is a cost and not a risk.
  wrong:
    Sudden breakdown of a machine: That is accidental, and machinery policies cover it.
    Profit lost after a fire: That follows an accident, and can be insured.
    Embezzlement by one of his cashiers: That is unforeseen by the owner, and fidelity policies cover it.

ambiguous-wording:
  unit: nature
  section: features
  basis: Settled case law
  stem: An exclusion in an insurer's standard household policy can fairly be read in two ways. How will a court read it?
  answer: In the way that favours the insured
  explanation: An ambiguity is read against the party that drafted the contract.
  wrong:
    In the way that favours the insurer: The insurer chose the words, and bears the doubt.
    As making the whole policy void: One unclear clause does not undo the contract.
    As halving the amount of the claim: A court chooses a meaning, and does not split the loss.

penetration-and-density:
  unit: nature
  section: role
  stem: A country of 10 crore people has a GDP of ₹20,00,000 crore. Yearly premiums are ₹80,000 crore and claims ₹60,000 crore. What is its insurance penetration?
  answer: 4% of GDP
  explanation: Penetration is premiums ÷ GDP.
  wrong:
    ₹8,000 a head: That is insurance density.
    3% of GDP: That uses claims in place of premiums.
    75% of premiums: That is the claims ratio.

insurer-and-bank:
  unit: nature
  section: role
  stem: How do a general insurer's main liabilities differ from a bank's?
  answer: Their amount and timing depend on chance events
  explanation: Claims must be estimated, while deposits are known sums.
  wrong:
    They can be withdrawn by customers on demand: That describes a bank's deposits.
    They are fixed sums that carry stated interest: That describes a bank's term deposits.
    They serve the public as a means of payment: Bank deposits do so, and policies do not.

non-disclosure:
  unit: principles
  section: good-faith
  source: marine-insurance 19 and 20
  stem: A shipowner insures his vessel without revealing a serious crack in its hull, of which he knows. It is later damaged by an unrelated fire. What is the insurer's position?
  answer: It may avoid the policy for non-disclosure
  explanation: A material fact was withheld when the contract was made, whatever later caused the loss.
  wrong:
    It must pay, as the crack did not cause the fire: The duty concerns the acceptance of the risk, not the cause of the loss.
    It must pay, as it did not ask about the hull: Material facts must be volunteered.
    It must pay, less the cost of the crack: The remedy is avoidance, not a deduction.

need-not-disclose:
  unit: principles
  section: good-faith
  source: marine-insurance 20(3)
  stem: Unless he is asked, which fact need a proposer for marine insurance NOT disclose?
  answer: One that lessens the risk
  explanation: A circumstance that diminishes the risk need not be volunteered.
  wrong:
    One that would raise the premium: That is material, and must be disclosed.
    A material one that he thinks trivial: The test is the judgement of a prudent insurer, not his own.
    None of these: Facts that lessen the risk are excused.

marine-interest-time:
  unit: principles
  section: insurable-interest
  source: marine-insurance 8
  stem: In marine insurance, when must the assured ordinarily have an insurable interest?
  answer: At the time of the loss
  explanation: Cargo changes hands in transit, so no interest is needed when the policy is taken.
  wrong:
    When the policy is taken: That is the rule for life insurance.
    Both at the start and at the loss: That is the rule for fire insurance.
    When the claim is paid: The right to claim is fixed at the loss.

house-sold-before-fire:
  unit: principles
  section: insurable-interest
  basis: Settled principles of insurance
  stem: Ravi insures his house against fire, then sells it and is paid in full. The policy is not transferred. The house burns down within the policy year. Who can recover under it?
  answer: Neither Ravi nor the buyer
  explanation: Ravi has no interest at the time of the loss, and the buyer is not a party to the policy.
  wrong:
    Ravi, who paid the premium: He has lost nothing by the fire.
    The buyer, who owns the house: A fire policy is personal, and does not pass with the property.
    Each of them, for a half: Neither has both an interest and a contract.

life-not-indemnity:
  unit: principles
  section: indemnity
  basis: Settled principles of insurance
  stem: A man with valid life policies of ₹30 lakh and ₹20 lakh from two insurers is killed by a careless driver. His family wins damages of ₹15 lakh. What do the insurers pay in all?
  answer: ₹50 lakh
  explanation: Life insurance is not an indemnity, so neither contribution nor subrogation applies.
  wrong:
    ₹35 lakh: The damages are not deducted from a life policy.
    ₹30 lakh: Each policy pays in full, not just the larger.
    ₹15 lakh: The damages do not measure what life policies pay.

subrogation:
  unit: principles
  section: subrogation
  source: marine-insurance 79
  stem: An insurer pays a cargo owner in full for damage caused by a carrier's negligence, and then pursues the owner's claim against the carrier. Which principle allows this?
  answer: Subrogation
  explanation: On paying, the insurer takes over the insured's rights against the wrongdoer.
  wrong:
    Contribution: That shares a loss among insurers.
    Average: That reduces a claim for under-insurance.
    Reinstatement: That settles a claim by repair or replacement.

water-damage-from-fire:
  unit: principles
  section: proximate-cause
  basis: Settled principles of insurance
  stem: A shop is insured against fire alone. Firemen putting out an accidental blaze in it soak stock that the flames never reach. Is the soaked stock covered?
  answer: Yes, since fire was the damage's proximate cause
  explanation: The fire set off an unbroken chain of events that led to the damage.
  wrong:
    No, since water was the last cause in time: The dominant cause counts, not the latest.
    No, since that stock was never alight: Damage from fighting a fire is a fire loss.
    Yes, since the policy covers every accident: It covers just the losses caused by fire.

loss-minimisation:
  unit: principles
  section: proximate-cause
  basis: Settled principles of insurance
  stem: After a storm tears off his warehouse roof, a trader leaves sound goods in the rain for a week, saying that they are insured anyway. Which duty has he broken?
  answer: The duty to minimise the loss
  explanation: An insured must take the care that a prudent uninsured owner would.
  wrong:
    The duty to disclose material facts: That applies when the contract is made or renewed.
    The duty to insure for full value: Under-insurance is not in question.
    The duty to preserve rights of recovery: No third party caused this loss.

malhotra-committee:
  unit: regulator
  section: irdai
  stem: Which committee's report led to private entry into Indian insurance and to an independent regulator?
  answer: The Malhotra Committee
  explanation: It reported in 1994, and the regulator's Act followed in 1999.
  wrong:
    The Narasimham Committee: That dealt with reform of banking.
    The Tandon Committee: That dealt with bank finance for working capital.
    The Kelkar Committee: That dealt with reform of taxes.

authority-appointment:
  unit: regulator
  section: irdai
  source: irda 4
  stem: Who appoints the Chairperson and members of India's insurance regulator?
  answer: The Central Government
  explanation: It chooses them from persons with knowledge of insurance, actuarial science, finance, law and like fields.
  wrong:
    The Reserve Bank of India: That regulates banks, and has no part in these appointments.
    The Life Insurance Council: That is an industry body of those who are regulated.
    A committee of Parliament: Parliament made the Act, but does not make the appointments.

authority-powers:
  unit: regulator
  section: irdai
  source: irda 14(2)
  stem: Which of these does the IRDA Act, 1999 empower the Authority to do?
  answer: All of these
  explanation: Section 14 lists each among its powers and functions.
  wrong:
    Regulate insurers' investments: True, but it also regulates solvency and decides such disputes.
    Regulate margins of solvency: True, but it also regulates investments and decides such disputes.
    Decide insurers' disputes with intermediaries: True, but it also regulates investments and solvency.

ombudsman:
  unit: regulator
  section: irdai
  basis: Insurance Ombudsman Rules, 2017
  stem: An insurer rejects Lata's ₹3 lakh health claim, and then her written complaint. Which forum is set up to decide such a grievance free of charge?
  answer: The Insurance Ombudsman
  explanation: It hears individuals' complaints about claims, once the insurer has been approached.
  wrong:
    The Securities Appellate Tribunal: That hears appeals against the regulator's orders.
    The General Insurance Council: That is the insurers' own industry body.
    The Reserve Bank: That does not oversee insurance claims.
