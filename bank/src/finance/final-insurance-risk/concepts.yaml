adverse-selection:
  unit: profile
  section: hazards
  stem: A health insurer charges everyone one premium and asks no medical questions. Mostly people who are already unwell buy the policy. What is this?
  answer: Adverse selection
  explanation: Those who know that they are worse risks find an average price attractive.
  wrong:
    Moral hazard: That concerns conduct caused by having the cover.
    Catastrophe risk: That is many losses from a single event.
    Risk pooling: That is the sharing of losses among many, not a bias in who buys.

deductible-for-carelessness:
  unit: profile
  section: hazards
  stem: A motor insurer finds that customers take less care over minor knocks once they are fully covered. Which change best counters this?
  answer: Making them bear the first part of each claim
  explanation: A deductible gives the insured a stake in avoiding losses.
  wrong:
    Raising every customer's premium equally: The cost of a knock would still fall wholly on the insurer.
    Reinsuring more of the motor account: That moves the losses, and leaves behaviour alone.
    Raising the sum insured on each car: More cover gives no reason for more care.

long-tail-line:
  unit: profile
  section: profile
  stem: Which line of general insurance has the longest tail of claims?
  answer: Motor third-party liability
  explanation: Injury claims are reported late and pass through tribunals for years.
  wrong:
    Motor own damage: Repairs are assessed and paid within weeks.
    Household fire and burglary: Such losses are known at once and soon settled.
    Hospital expenses: Bills are settled soon after treatment.

accumulation:
  unit: profile
  section: profile
  stem: Two insurers each cover 50,000 similar houses. One's are all in a single coastal city, and the other's are spread across India. Expected claims are equal. Why does the coastal insurer need more capital?
  answer: One event could strike most of its policies
  explanation: Its risks are not independent, so its worst year is far worse.
  wrong:
    Its average yearly claims are higher: Their expected claims are equal.
    It has too few policies to form a pool: It has as many as the other insurer.
    Its policyholders are more likely to be careless: Nothing suggests a difference in conduct.

soft-market:
  unit: profile
  section: profile
  stem: Capital has poured into insurance, and insurers are cutting premiums and loosening terms to win business. What is this phase called?
  answer: A soft market
  explanation: Ample capacity drives prices down, and stores up underwriting losses.
  wrong:
    A hard market: That has scarce capacity, high premiums and strict terms.
    A run-off: That is settling old claims while writing no new business.
    A tariff market: There prices are fixed by a central body.

reserve-risk:
  unit: kinds
  section: insurance-risks
  stem: An insurer set aside ₹400 crore for accidents of earlier years. Rising court awards now put their cost at ₹520 crore. Which risk has struck?
  answer: Reserve risk
  explanation: The provision for claims that had already occurred was too small.
  wrong:
    Lapse risk: That comes from policies ending early.
    Catastrophe risk: No single event caused the increase.
    Credit risk: Nobody has failed to pay the insurer.

longevity-risk:
  unit: kinds
  section: insurance-risks
  stem: A medical advance makes people of all ages live much longer than a life insurer assumed. Which of its products loses most?
  answer: Life annuities in payment
  explanation: It must pay the income for more years than it priced for.
  wrong:
    Level term insurance: Fewer deaths mean fewer claims.
    Group cover on borrowers' lives: This gains when fewer borrowers die.
    Whole life insurance: Claims come later, and premiums run for longer.

persistency:
  unit: kinds
  section: insurance-risks
  stem: A life insurer pays heavy first-year commission, and its 13th-month persistency falls from 85% to 60%. What is the main danger?
  answer: Initial costs will not be recovered
  explanation: Policies that lapse early never pay the later premiums which were to cover those costs.
  wrong:
    Death claims will rise by a quarter: Persistency measures renewals, not deaths.
    Its reinsurers will be unable to pay: Lapses do not weaken its reinsurers.
    Renewal commission will rise sharply: Fewer renewals mean less such commission.

guarantee-mismatch:
  unit: kinds
  section: financial-risks
  stem: A life insurer has guaranteed 6.5% a year for 30 years, and backs the promise with five-year government bonds. Which event threatens it most?
  answer: A lasting fall in interest rates
  explanation: Its bonds would have to be reinvested at less than the rate which it has guaranteed.
  wrong:
    A lasting rise in interest rates: It could then reinvest at better rates.
    A sharp fall in share prices: The promise is backed by bonds.
    A rise in corporate defaults: It holds government bonds.

mass-surrenders:
  unit: kinds
  section: financial-risks
  stem: A rumour leads many of a life insurer's customers to surrender at once. Its assets exceed its liabilities, but are mostly property and unlisted loans. Which risk threatens its payments?
  answer: Liquidity risk
  explanation: It is solvent, but cannot quickly turn its assets into cash.
  wrong:
    Mortality risk: Deaths have not increased.
    Longevity risk: That comes from annuitants living longer than assumed.
    Reinvestment risk: That arises when cash must be invested at lower rates.

reinsurance-credit-risk:
  unit: kinds
  section: financial-risks
  stem: By reinsuring heavily with one company, an insurer lowers its underwriting risk. Which risk does it raise?
  answer: Counterparty credit risk
  explanation: It now depends on that reinsurer's ability to pay.
  wrong:
    Catastrophe risk: Reinsurance lowers its share of a catastrophe.
    Policy lapse risk: Policyholders' renewals are not affected.
    Equity market risk: Its holdings of shares are not increased.

control-level:
  unit: capital
  section: solvency
  basis: IRDAI solvency regulations
  stem: In 2025, what least ratio of available to required solvency margin did Indian insurers have to keep?
  answer: 150%
  explanation: This is the control level of solvency, below which the regulator steps in.
  wrong:
    100%: The regulator requires half as much again.
    200%: Many insurers hold this much, but it is not required.
    9%: That is the minimum capital ratio of Indian banks.

below-control-level:
  unit: capital
  section: solvency
  source: insurance 64VA(4)
  stem: An insurer's solvency margin slips just below the control level. What does the Insurance Act, 1938 first require of it?
  answer: A plan to correct the shortfall within six months
  explanation: It must submit a financial plan to the regulator, for a period of no more than six months.
  wrong:
    A plan to correct the shortfall within three years: The period may not exceed six months.
    A rateable cut in all its unpaid claims: Policyholders' claims are not reduced.
    An immediate petition for winding up: It is first given a chance to restore its margin.

capital-follows-risk:
  unit: capital
  section: risk-based-capital
  stem: Two insurers have the same premiums and liabilities. One holds matching government bonds, and the other mostly shares and low-rated bonds. What does a risk-based capital regime require?
  answer: More capital from the one that holds shares
  explanation: Required capital rises with market and credit risk, not just with the volume of business.
  wrong:
    More capital from the one with matching bonds: Its lower yield does not make it riskier.
    Equal capital, as their premiums are equal: That is the result under a system based on volume alone.
    No capital from the one with matching bonds: It still bears insurance and operational risks.

asset-risk-charge:
  unit: capital
  section: risk-based-capital
  basis: US risk-based capital formula for life insurers
  stem: A life insurer swaps government bonds for low-rated corporate bonds of the same duration. Which of the four classic parts of its risk-based capital rises most?
  answer: Asset risk
  explanation: This part covers default on investments and falls in their value.
  wrong:
    Insurance risk: That covers claims which turn out worse than priced.
    Interest rate risk: The duration, and so the matching, is unchanged.
    Business risk: That covers general risks of management and operations.

solvency-two-confidence:
  unit: capital
  section: risk-based-capital
  basis: Solvency II
  stem: Under Solvency II, the solvency capital requirement is meant to withstand a year's loss that occurs how rarely?
  answer: Once in 200 years
  explanation: It is set at 99.5% confidence over one year.
  wrong:
    Once in 20 years: That is 95% confidence.
    Once in 100 years: That is 99% confidence.
    Once in 1,000 years: That is the 99.9% used for banks' credit risk.

substandard-life:
  unit: process
  section: underwriting
  stem: An applicant for term insurance has well-controlled diabetes, which raises his expected mortality by a moderate, measurable amount. What will an underwriter normally do?
  answer: Accept him at an extra premium
  explanation: A substandard risk that can be measured is priced by a loading.
  wrong:
    Accept him at the standard premium: Healthy policyholders would then subsidise him.
    Decline him as an uninsurable risk: That is for risks too great or uncertain to price.
    Accept him, and decide at the claim: Terms must be settled before the cover begins.

catastrophe-bond:
  unit: process
  section: underwriting
  stem: An insurer sponsors a catastrophe bond, and the cyclone defined in its terms then occurs. What happens?
  answer: Investors lose principal, which meets the claims
  explanation: The bond passes the risk of the disaster to the capital market.
  wrong:
    The insurer must repay the investors at once: That would add to its need for cash.
    Investors start to receive a higher coupon: The high coupon was their reward for bearing this risk beforehand.
    The government repays the investors: No State guarantee is involved.

own-risk-assessment:
  unit: process
  section: underwriting
  stem: What is an insurer's own forward-looking review of whether its capital can support its risks and business plan called?
  answer: ORSA
  explanation: It is the own risk and solvency assessment.
  wrong:
    IBNR: That is the reserve for claims incurred but not reported.
    ULIP: That is a unit-linked insurance plan.
    CRAR: That is a bank's ratio of capital to risk-weighted assets.

combined-ratio-meaning:
  unit: process
  section: ratios
  stem: A general insurer has a combined ratio of 108%, and investment income equal to 14% of its premium. How has it done?
  answer: An underwriting loss, but an overall profit
  explanation: Claims and expenses exceed premium by 8%, which investment income more than covers.
  wrong:
    An underwriting profit, and an overall profit: A ratio above 100% is an underwriting loss.
    An underwriting loss, and an overall loss: The 14% earned on investments exceeds the 8% lost.
    An underwriting profit, but an overall loss: This reverses both results.

appointed-actuary-duties:
  unit: actuary
  section: actuary
  basis: IRDAI regulations on appointed actuaries
  stem: Which of these is a duty of an insurer's appointed actuary?
  answer: All of these
  explanation: The appointed actuary is responsible for sound pricing, adequate reserves and watching solvency.
  wrong:
    Advising on the pricing of products: True, but reserves and solvency are duties too.
    Valuing liabilities under policies: True, but pricing and solvency are duties too.
    Monitoring the solvency margin: True, but pricing and reserves are duties too.

valuation-rate-cut:
  unit: actuary
  section: actuary
  stem: An actuary lowers the interest rate used to value a life insurer's annuities in payment. The value placed on its assets does not change. What is the effect?
  answer: Liabilities rise, and surplus falls
  explanation: Future payments discounted at a lower rate have a higher present value.
  wrong:
    Liabilities fall, and surplus rises: That follows from a higher rate.
    Both liabilities and surplus rise: With assets unchanged, a larger liability leaves less surplus.
    Neither of them changes: The payments are the same, but their present value is not.

incurred-not-reported:
  unit: actuary
  section: reserves
  stem: An insured lorry injures a cyclist on 25 March, but the insurer hears of it in August. Which of its reserves at 31 March should allow for this claim?
  answer: Incurred but not reported
  explanation: The loss had happened by the year end, though the insurer did not know of it.
  wrong:
    Reported claims outstanding: That is for claims already notified.
    Unearned premium: That is for cover after the year end.
    Premium deficiency: That is for a shortfall on unexpired cover.

premium-deficiency:
  unit: actuary
  section: reserves
  stem: An insurer holds unearned premium of ₹200 crore. On the unexpired cover, it now expects claims of ₹205 crore and related costs of ₹25 crore. What further reserve does it need?
  answer: ₹30 crore
  explanation: The premium deficiency is expected claims and costs of ₹230 crore, less the ₹200 crore already held.
  wrong:
    ₹5 crore: That leaves out the related costs.
    ₹230 crore: The unearned premium already covers ₹200 crore of this.
    ₹205 crore: That is the expected claims, before costs and the reserve already held.

chain-ladder:
  unit: actuary
  section: reserves
  stem: Claims paid so far for an accident year are ₹100 crore. The remaining chain ladder development factors are 1.5 and then 1.2. What reserve is needed for that year?
  answer: ₹80 crore
  explanation: The ultimate cost is 100 × 1.5 × 1.2 = ₹180 crore, of which ₹100 crore is paid. The other ₹80 crore is reserved.
  wrong:
    ₹180 crore: That is the ultimate cost, including what has been paid.
    ₹70 crore: The factors multiply, and their increases are not simply added.
    ₹50 crore: That allows for just one more year's development.
