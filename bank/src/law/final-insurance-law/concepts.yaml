reinsurer-capital:
  unit: insurance-act
  section: insurers
  source: insurance 6(1)
  stem: Promoters are forming an Indian company to carry on reinsurance alone. What least paid-up equity capital does it need?
  answer: ₹200 crore
  explanation: An exclusive reinsurer needs ₹200 crore, which is twice the sum for a life, general or health insurer.
  wrong:
    ₹50 crore: That is below the sum for any of these insurers.
    ₹100 crore: That is for a life, general or health insurer.
    ₹500 crore: The Act does not ask for so much.

incontestable-policy:
  unit: insurance-act
  section: questioning-policy
  source: insurance 45(1)
  stem: Four years into an unbroken life policy with no riders, the insurer finds that the holder fraudulently hid an illness. Can it repudiate the policy?
  answer: No, three years have passed
  explanation: After three years a life policy cannot be questioned on any ground, even fraud.
  wrong:
    No, concealment is no ground at any time: It is a ground within the first three years.
    Yes, fraud has no time limit: The bar covers fraud too.
    Yes, five years have not passed: The period is three years.

gift-cancels-nomination:
  unit: insurance-act
  section: nomination
  source: insurance 39(4)
  stem: Rohan names his sister as nominee of his life policy. He later assigns the policy outright to his son, as a gift. What happens to the nomination?
  answer: It is cancelled automatically
  explanation: An assignment cancels a nomination, unless it is made for a loan.
  wrong:
    It prevails over the assignment: The assignee takes the policy.
    It holds good for half the sum: The money is not divided.
    It stands until the sister consents: A nominee's consent is not needed.

priority-of-assignees:
  unit: insurance-act
  section: nomination
  source: insurance 38(6)
  stem: A policyholder assigns the same life policy to two lenders in turn. What decides their priority?
  answer: The order in which the insurer received notice
  explanation: Claims under assignments rank by the dates on which the notices were delivered to the insurer.
  wrong:
    The order in which the assignments were signed: An earlier assignment loses to one notified sooner.
    The order in which the loans were paid out: The date of the loan does not matter.
    The size of the sum owed to each lender: They do not rank by amount.

premium-in-advance:
  unit: insurance-act
  section: premiums
  source: insurance 64VB
  stem: A fire policy is proposed on 1 June. The premium cheque is posted on 3 June, received on 6 June and cleared on 8 June. From when, at the earliest, may the insurer assume the risk?
  answer: 3 June
  explanation: No risk may be assumed before the premium is paid, but a cheque sent by post counts from the day of posting.
  wrong:
    1 June: No premium had been paid by then.
    6 June: Cover need not wait for the cheque to arrive.
    8 June: Cover need not wait for the cheque to clear.

agent-rebate:
  unit: insurance-act
  section: premiums
  source: insurance 41(1)
  stem: To win a sale, an agent gives a customer part of his commission, which the insurer's prospectus does not provide for. Who has broken the law?
  answer: Both the agent and the customer
  explanation: No one may offer or accept a rebate of commission or premium, unless the insurer's published prospectus or tables allow it.
  wrong:
    The agent, but not the customer: Accepting a rebate is forbidden too.
    The customer, but not the agent: Offering a rebate is forbidden too.
    Neither, as it was his own money: The ban covers a rebate of commission.

insurer-appeal:
  unit: authority
  section: oversight
  source: insurance 110
  stem: An insurer is aggrieved by a penalty imposed by the insurance regulator. Where does its appeal lie?
  answer: To the Securities Appellate Tribunal
  explanation: Appeals from the Authority's orders go to the Securities Appellate Tribunal within 45 days.
  wrong:
    To the Insurance Ombudsman: The Ombudsman hears policyholders' complaints.
    To the Central Government: The Government does not hear these appeals.
    To the National Company Law Tribunal: That hears company and insolvency cases.

authority-composition:
  unit: authority
  section: authority
  source: irda 4
  stem: Besides its Chairperson, how many members may the insurance regulator have, at most?
  answer: Five whole-time and four part-time
  explanation: The Central Government appoints a Chairperson, up to five whole-time members and up to four part-time members.
  wrong:
    Four whole-time and five part-time: The two figures are reversed.
    Six whole-time and no part-time: That is the Competition Commission's limit.
    Three whole-time and two part-time: The Act allows more of each.

cooling-off:
  unit: authority
  section: authority
  source: irda 8
  stem: A whole-time member left the insurance regulator 14 months ago. An insurer now offers her a post. May she accept?
  answer: Yes, with the Central Government's prior approval
  explanation: For two years after leaving, she needs that approval to join a government or a company in the insurance sector.
  wrong:
    Yes, with the regulator's prior approval: The approval must be the Central Government's.
    Yes, freely, since a year has passed: The restriction lasts two years.
    No, she is barred from insurers for life: The restriction ends after two years, and can be relaxed.

authority-functions:
  unit: authority
  section: authority-functions
  source: irda 14(2)
  stem: Which of these is NOT a function of the Insurance Regulatory and Development Authority?
  answer: Reinsuring the risks of Indian insurers
  explanation: The Authority regulates insurers and reinsurers, and carries no risk itself.
  wrong:
    Regulating insurers' margin of solvency: That is among its listed functions.
    Setting a code of conduct for surveyors: It sets the code for surveyors and loss assessors.
    Deciding insurers' disputes with intermediaries: It adjudicates these disputes.

superseding-the-authority:
  unit: authority
  section: oversight
  source: irda 19(1)
  stem: The insurance regulator persistently ignores the Central Government's directions, and its administration suffers. For how long may the Government's notification supersede it?
  answer: Up to six months
  explanation: After hearing the Authority, the Government may supersede it for up to six months and appoint a Controller of Insurance.
  wrong:
    Up to three months: The Act allows longer.
    Up to one year: That is twice the limit.
    Up to five years: That is a member's term of office.

rural-obligation:
  unit: insurance-act
  section: insurers
  source: insurance 32B
  stem: In which sectors must every life or general insurer do a specified share of its business?
  answer: Rural and social sectors
  explanation: The regulator specifies the business that insurers must undertake in the rural and social sectors.
  wrong:
    Export and shipping sectors: The Act sets no quota for these.
    Housing and infrastructure: These figure in the rules on insurers' investments.
    Defence and railways: No share of business is reserved for government departments.
