broker-for-client:
  unit: intermediaries
  section: distribution
  stem: A manufacturer wants someone to act on its own behalf, study its risks and negotiate terms with many insurers. Whom should it engage?
  answer: An insurance broker
  explanation: A broker represents the client, and can approach the whole market.
  wrong:
    An individual agent: An agent represents the insurer.
    A corporate agent: It too acts for the insurers to which it is tied.
    A loss assessor: That person measures losses after they occur.

agent-tie-limit:
  unit: intermediaries
  section: distribution
  source: insurance 42(2)
  stem: In 2024, an individual was the agent of one life insurer and no other. Which further agency could she also hold under the Insurance Act, 1938?
  answer: One general insurer and one health insurer
  explanation: An agent may act for one insurer of each kind.
  wrong:
    A second life insurer, with the consent of both: Consent does not lift the limit of one life insurer.
    Any two general insurers: The limit is one general insurer.
    None of these: She may act for insurers of other kinds.

composite-broker:
  unit: intermediaries
  section: distribution
  basis: IRDAI regulations on insurance brokers
  stem: Which business may a composite insurance broker place?
  answer: Both direct insurance and reinsurance
  explanation: A composite broker combines the work of a direct broker and a reinsurance broker.
  wrong:
    Direct life and general insurance alone: A direct broker can place these.
    Reinsurance alone: That is a reinsurance broker's business.
    The policies of one insurer alone: That describes a tied agent.

bancassurance-risk:
  unit: intermediaries
  section: distribution
  stem: A bank, as corporate agent, sells an insurer's home policies to its borrowers. A flood brings heavy claims. Who bears them?
  answer: The insurer alone
  explanation: In bancassurance, the bank distributes for a commission and takes no underwriting risk.
  wrong:
    The bank alone: It is an agent, and not a party to the cover.
    The bank, up to its commission: Commission is its pay for selling, and does not fund claims.
    Both of them equally: An agent does not share the risk.

surveyor-report:
  unit: intermediaries
  section: claims-services
  source: insurance 64UM(4)
  stem: A factory claims ₹2 crore under a fire policy. Whose report on the loss must the insurer ordinarily obtain before settling?
  answer: A licensed surveyor's
  explanation: Claims at or above the specified sum need the report of a surveyor and loss assessor.
  wrong:
    Its appointed actuary's: An actuary values liabilities as a whole, not single losses.
    The placing broker's: A broker acts for the client, and does not assess the loss.
    Its statutory auditor's: An auditor reports on the financial statements.

third-party-administrator:
  unit: intermediaries
  section: claims-services
  stem: What does a third party administrator do?
  answer: It processes health claims on an insurer's behalf
  explanation: It arranges cashless treatment and handles claim papers, for a fee.
  wrong:
    It pays accident victims out of its own funds: The motor insurer pays third-party claims.
    It takes over part of an insurer's risks: That is a reinsurer's role.
    It manages an insurer that has failed: That is an administrator appointed by the regulator.

general-average:
  unit: general-insurance
  section: marine
  source: marine-insurance 66
  stem: To save a ship in a storm, its master reasonably throws part of one trader's cargo overboard. The ship and the other cargo arrive safely. Who bears the loss, before any insurance?
  answer: All the interests in the voyage, rateably
  explanation: A deliberate sacrifice for the common safety is a general average loss.
  wrong:
    The trader whose cargo was thrown over: That is the rule for accidental damage, or particular average.
    The shipowner, whose master gave the order: The ship bears just its rateable share.
    The other cargo owners, in equal shares: The ship and the trader share too, and by value.

constructive-total-loss:
  unit: general-insurance
  section: marine
  source: marine-insurance 60
  stem: A ship stranded by an insured peril could be refloated and repaired for ₹50 crore, and would then be worth ₹35 crore. What kind of loss may its owner claim?
  answer: A constructive total loss
  explanation: The cost of repair would exceed the repaired value.
  wrong:
    An actual total loss: The ship still exists and could be recovered.
    A general average loss: Nothing was sacrificed for the common safety.
    A consequential loss: That is lost income, not loss of the ship.

declaration-policy:
  unit: general-insurance
  section: other-covers
  stem: A sugar trader's stock, kept in one godown, swings between ₹2 crore and ₹20 crore over the year. Which fire policy gives full cover without paying all year for the peak?
  answer: A declaration policy
  explanation: The premium is adjusted to the values that he declares through the year.
  wrong:
    A floater policy: That suits stock which is spread over several places.
    A reinstatement value policy: That pays new for old on buildings and machinery.
    A loss of profit policy: That covers lost earnings, not the stock.

compulsory-motor-cover:
  unit: general-insurance
  section: other-covers
  basis: Motor Vehicles Act, 1988
  stem: Which cover does the law require before a car is used in a public place in India?
  answer: Third-party liability
  explanation: The law protects those whom the car may injure, and leaves the owner's own property to his choice.
  wrong:
    Accidental damage to the car: Own damage cover is optional.
    Loss of the car by theft: This is part of the optional own damage cover.
    All of these: Cover for the car itself is a matter of choice.

no-claim-bonus:
  unit: general-insurance
  section: other-covers
  basis: Indian motor insurance practice
  stem: Before any bonus, a car's renewal premium is ₹12,000 for own damage and ₹4,000 for third-party liability. The owner has earned a 25% no-claim bonus. What does she pay, before tax?
  answer: ₹13,000
  explanation: 'The bonus applies to the own damage premium alone: 9,000 + 4,000.'
  wrong:
    ₹12,000: That takes the bonus off the third-party premium too.
    ₹15,000: That takes the bonus off the third-party premium alone.
    ₹9,000: That leaves out the third-party premium.

fidelity-guarantee:
  unit: general-insurance
  section: other-covers
  stem: A jeweller fears that its own cashier may embezzle the takings. Which policy covers this?
  answer: Fidelity guarantee
  explanation: It makes good an employer's loss from the dishonesty of employees.
  wrong:
    Burglary: That covers theft with forcible entry or exit.
    Professional indemnity: That covers liability for negligent advice or service.
    Public liability: That covers harm done to outsiders.

family-floater:
  unit: health
  section: health-policies
  stem: A family of four has a ₹10 lakh floater with no restoration benefit. The father's claim of ₹7 lakh is paid. In the same year, his daughter has an admissible bill of ₹5 lakh. How much of it is paid?
  answer: ₹3 lakh
  explanation: All members share one sum insured, of which ₹3 lakh is left.
  wrong:
    ₹5 lakh: That would need a separate sum for each member.
    ₹2.5 lakh: A floater is not divided equally among the members.
    Nothing: Further claims are met until the sum is used up.

super-top-up:
  unit: health
  section: health-policies
  stem: A super top-up policy of ₹20 lakh has a deductible of ₹5 lakh. Its holder has two unrelated admissible bills in the year, of ₹4 lakh and ₹7 lakh. What does it pay in all?
  answer: ₹6 lakh
  explanation: The deductible applies once, to the year's total of ₹11 lakh.
  wrong:
    ₹2 lakh: That applies the deductible to each claim, as an ordinary top-up does.
    ₹7 lakh: A bill that crosses the deductible is not paid in full.
    ₹11 lakh: That ignores the deductible.

critical-illness-benefit:
  unit: health
  section: health-policies
  stem: A woman meets all the conditions of her ₹15 lakh critical illness policy. Her treatment costs ₹6 lakh, which her employer's policy pays. What does her own policy pay?
  answer: ₹15 lakh
  explanation: It is a benefit policy, which pays its fixed sum whatever was spent or recovered.
  wrong:
    ₹9 lakh: Other recoveries are not deducted from a fixed benefit.
    ₹6 lakh: The payment does not depend on the bills.
    Nothing: That would be so under an indemnity policy.

portability-credit:
  unit: health
  section: health-terms
  basis: IRDAI rules on portability
  stem: After two unbroken years with one health insurer, Imran ports to another for the same sum insured. Its policy has a three-year wait for pre-existing diseases. How much longer must he wait?
  answer: One year
  explanation: Portability carries over the credit for the two years already served.
  wrong:
    Three years: That would apply to a fresh policy, without porting.
    Five years: The periods are set off, not added.
    No longer: Porting gives credit for time served, and does not waive the rest.

facultative-cover:
  unit: reinsurance
  section: reinsurance-forms
  stem: An insurer is asked to cover a satellite launch, which all its standing reinsurance arrangements exclude. What should it seek for this one risk?
  answer: Facultative reinsurance
  explanation: It is negotiated for a single risk, which the reinsurer is free to accept or refuse.
  wrong:
    A quota share treaty: That covers a whole class of business.
    A stop loss treaty: That protects a year's results for a whole account.
    A retrocession: That is bought by a reinsurer.

reinsurer-fails:
  unit: reinsurance
  section: reinsurance-forms
  basis: Settled principles of insurance
  stem: An insurer has reinsured 70% of a factory's cover. A valid claim of ₹10 crore arises after the reinsurer has become insolvent. How much does the insurer owe the factory?
  answer: ₹10 crore
  explanation: Reinsurance is a separate contract, and leaves the insurer fully liable to its policyholder.
  wrong:
    ₹3 crore: Its retention matters just between it and the reinsurer.
    ₹7 crore: That is its own claim against the reinsurer.
    ₹6.5 crore: The policyholder does not share the reinsurer's default.

retrocession:
  unit: reinsurance
  section: reinsurance-forms
  stem: What is it called when a reinsurer passes on part of the risks that it has accepted?
  answer: Retrocession
  explanation: It is the reinsurance of reinsurance.
  wrong:
    Co-insurance: There several insurers cover the original client directly.
    Double insurance: There the insured takes two policies on one risk.
    Subrogation: That is taking over the insured's rights of recovery.

stop-loss-treaty:
  unit: reinsurance
  section: treaties
  stem: A crop insurer wants a reinsurer to step in once the whole year's claims pass 110% of its premium, whatever their cause. Which treaty does this?
  answer: Stop loss
  explanation: It responds to the total loss ratio for a period.
  wrong:
    Quota share: That shares every claim from the first rupee.
    Surplus: That shares large risks by their sums insured.
    Catastrophe cover: That responds to the losses from one event.

term-cover:
  unit: life
  section: life-products
  stem: A 30-year-old with young children and a small budget wants the largest possible payment if he dies in the next 25 years. Which policy suits?
  answer: Term insurance
  explanation: With no savings element, it gives the most cover for each rupee of premium.
  wrong:
    Endowment assurance: Much of its premium goes to savings.
    A money-back policy: Its survival payments make cover costly.
    A life annuity: That protects against living long, not dying early.

money-back-policy:
  unit: life
  section: life-products
  stem: A 20-year policy pays a fifth of its sum assured after each of years 5, 10 and 15, and the rest at maturity. Death at any time in the term brings the full sum. What kind is it?
  answer: Money-back
  explanation: It is an endowment that pays part of the sum at intervals, without reducing the death cover.
  wrong:
    Pure endowment: That pays once, on survival to the end of the term.
    Whole life: That pays on death, with no fixed term.
    Decreasing term: That pays a falling sum on death, and nothing on survival.

unit-linked-risk:
  unit: life
  section: life-products
  stem: The equity fund in a unit-linked policy with no guarantee falls 30% just before maturity. Who bears the fall?
  answer: The policyholder
  explanation: The maturity benefit is the value of the units, so the investment risk is hers.
  wrong:
    The insurer's shareholders: They would bear it under a guaranteed benefit.
    The insurer's reinsurer: It shares the risk of death, not of the fund.
    The fund manager: The manager earns a charge, and guarantees nothing.

nomination-after-policy-loan:
  unit: life
  section: life-rights
  source: insurance 39(4)
  stem: Arun names his wife as nominee of a ₹20 lakh policy. He then assigns it to the insurer for a loan within its surrender value, and dies owing ₹3 lakh. What can she claim as nominee?
  answer: ₹17 lakh
  explanation: Such an assignment leaves the nomination standing, subject to the insurer's interest.
  wrong:
    ₹20 lakh: The insurer first recovers its loan.
    ₹3 lakh: That is the insurer's interest, not hers.
    Nothing: Most assignments cancel a nomination, but one for a policy loan does not.

paid-up-value:
  unit: life
  section: life-rights
  stem: Premiums stop after 8 of the 20 years of a ₹10 lakh endowment policy, which has vested bonuses of ₹2 lakh. It becomes paid-up in proportion to the premiums paid. What is due at maturity?
  answer: ₹6 lakh
  explanation: The paid-up sum is 8 ÷ 20 of ₹10 lakh, and the vested bonuses stay attached in full.
  wrong:
    ₹4 lakh: That leaves out the vested bonuses.
    ₹4.8 lakh: Bonuses already vested are not scaled down.
    ₹8 lakh: That uses the 12 unpaid years in place of the 8 paid.
