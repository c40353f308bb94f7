premium-not-for-dividend:
  unit: issue
  section: securities-premium
  source: companies 52(2)
  stem: Securities premium cannot be used for which purpose?
  answer: Paying a dividend to members
  explanation: Securities premium is guarded like paid-up capital. Section 52 lists its uses, and a dividend is not among them.
  wrong:
    Issuing fully paid bonus shares: A bonus issue is one of the listed uses.
    Writing off preliminary expenses: Section 52(2) allows this write-off.
    Buying back the company's shares: It may fund a buy-back under section 68.

discount-exception:
  unit: issue
  section: share-issue
  source: companies 53 and 54
  stem: Which shares may a company lawfully issue below their face value?
  answer: Sweat equity shares
  explanation: Section 53 makes an issue at a discount void, but excepts sweat equity shares issued under section 54.
  wrong:
    Rights shares: They may be priced below market value, but not below face value.
    Redeemable preference shares: The ban on a discount covers preference shares too.
    None of these: The Act expressly excepts sweat equity shares.

least-application-money:
  unit: issue
  section: share-issue
  source: companies 39(2)
  stem: Unless SEBI specifies otherwise, application money must be at least what part of a share's nominal amount?
  answer: 5%
  explanation: The Companies Act sets a floor of 5% of the nominal amount, and lets SEBI specify another figure.
  wrong:
    10%: This is Table F's yearly interest on calls in arrears.
    25%: This figure comes from SEBI's regulations and is measured on the issue price.
    90%: This is SEBI's minimum subscription for the issue as a whole.

calls-in-advance-interest:
  unit: issue
  section: share-issue
  basis: Companies Act, 2013, Schedule I, Table F
  stem: Under Table F, what is the highest yearly interest that the Board may allow on calls in advance?
  answer: 12%
  explanation: Table F lets the Board pay up to 12% a year on calls in advance, unless the general meeting directs otherwise.
  wrong:
    10%: This is the rate charged on calls in arrears.
    6%: This was the rate on advances under Table A of the 1956 Act.
    5%: This was the rate on arrears under Table A of the 1956 Act.

pro-rata-excess:
  unit: issue
  section: share-issue
  stem: An applicant for 600 shares pays ₹3 each and is allotted 400 pro rata. Allotment money is ₹4 a share. After the excess is adjusted, how much is due on allotment?
  answer: ₹1,000
  explanation: Allotment money is 400 × ₹4 = ₹1,600. The excess application money of 200 × ₹3 = ₹600 is set against it.
  wrong:
    ₹1,600: This ignores the excess paid on application.
    ₹1,800: This charges allotment money on the 600 shares applied for.
    ₹800: This values the 200 excess applications at ₹4, though ₹3 was paid on each.

forfeiture-capital-debit:
  unit: issue
  section: forfeiture
  stem: When shares are forfeited, Share Capital Account is debited with which amount?
  answer: The face value called up
  explanation: Share capital was credited as each call was made, so the amount called up on the shares is what must be cancelled.
  wrong:
    The amount received: What was received towards capital is credited to Forfeited Shares Account.
    The calls left unpaid: These are credited to Calls in Arrears Account.
    The market value: Market value never enters the share capital account.

forfeiture-premium-received:
  unit: issue
  section: forfeiture
  stem: Shares are forfeited after the premium on them has been received. What happens to that premium?
  answer: It stays in Securities Premium Account
  explanation: Premium once collected can be used only as the law allows. It is reversed on forfeiture only if it was due but not received.
  wrong:
    It goes to Forfeited Shares Account: That account takes what was paid towards face value.
    It is moved to Capital Reserve: Capital reserve takes the gain on reissue, not the premium.
    It is refunded to the shareholder: A defaulter gets no refund on forfeiture.

reissue-discount-limit:
  unit: issue
  section: reissue
  stem: A ₹10 share is forfeited after ₹7 has been paid. What is the lowest price at which it can be reissued as fully paid?
  answer: ₹3
  explanation: The discount on reissue cannot exceed the ₹7 forfeited, so at least ₹10 − ₹7 = ₹3 must be collected.
  wrong:
    ₹7: This is the greatest discount, not the lowest price.
    ₹10: A reissue may be below par, since the forfeited sum covers the gap.
    ₹9: The limit on the discount is the sum forfeited, not 10% of face value.

rights-offered-to:
  unit: rights-bonus
  section: rights-issue
  source: companies 62(1)(a)
  stem: To whom are rights shares offered?
  answer: Existing equity shareholders
  explanation: Further shares are offered to the equity holders in proportion to their paid-up capital, so that their stakes are not diluted.
  wrong:
    Directors and employees: They receive sweat equity or stock options.
    Existing debenture holders: Lenders have no pre-emptive right to new shares.
    Selected outside investors: An issue to chosen persons is a preferential allotment.

rights-offer-period:
  unit: rights-bonus
  section: rights-issue
  source: companies 62(1)(a)
  stem: For how long, at most, may a rights offer stay open?
  answer: 30 days
  explanation: The notice may allow no more than 30 days from the offer. An offer not accepted in time is treated as declined.
  wrong:
    15 days: This is the Act's general minimum, not its maximum.
    45 days: The offer must have closed 15 days before this.
    60 days: This is twice the longest period allowed.

bonus-barred-source:
  unit: rights-bonus
  section: bonus-issue
  source: companies 63(1)
  stem: Which reserve cannot be capitalised to issue bonus shares?
  answer: Revaluation reserve
  explanation: A reserve created by revaluing assets is an unrealised gain, and section 63 bars its use for a bonus issue.
  wrong:
    General reserve: This is a free reserve, and so a permitted source.
    Capital redemption reserve: The Act names this as a source of fully paid bonus shares.
    Securities premium: The Act allows the premium to be capitalised as bonus shares.

bonus-net-worth:
  unit: rights-bonus
  section: bonus-issue
  stem: What does a bonus issue leave unchanged?
  answer: Net worth
  explanation: A bonus issue moves an amount from reserves to share capital. No cash comes in, so their total is the same.
  wrong:
    Paid-up capital: It rises by the face value of the bonus shares.
    Reserves and surplus: They fall by the amount capitalised.
    Book value per share: It falls, as the same net assets are spread over more shares.

bonus-conditions:
  unit: rights-bonus
  section: bonus-issue
  source: companies 63(2)
  stem: Which of these stops a company from making a bonus issue?
  answer: A default in paying interest on its deposits
  explanation: Section 63 bars a bonus issue by a company that has defaulted on its deposits, its debt securities or its employees' statutory dues.
  wrong:
    A bank loan that is not yet due: A borrowing is no bar unless there is a default of the kind listed.
    A rights issue made in the previous year: An earlier issue does not limit the capitalising of reserves.
    None of these: A default on fixed deposits is an express bar.

sweat-equity-meaning:
  unit: employees
  section: sweat-equity
  source: companies 2(88)
  stem: Shares issued to directors or employees in return for their know-how are called what?
  answer: Sweat equity shares
  explanation: Sweat equity rewards know-how, intellectual property or value additions, at a discount or for non-cash consideration.
  wrong:
    Bonus shares: These go free to all members out of reserves.
    Rights shares: These are offered for cash to existing equity holders.
    Preference shares: These carry a prior right to dividend and capital.

sweat-equity-approval:
  unit: employees
  section: sweat-equity
  source: companies 54(1)
  stem: What authorises an issue of sweat equity shares?
  answer: A special resolution
  explanation: The members pass a special resolution giving the number of shares, market price, consideration and the class of recipients.
  wrong:
    An ordinary resolution: A simple majority is not enough for sweat equity.
    A resolution of the Board alone: The Board proposes the issue, but members must authorise it.
    An order of the Tribunal: The Tribunal has no part in the issue.

sweat-equity-lock-in:
  unit: employees
  section: sweat-equity
  basis: Companies (Share Capital and Debentures) Rules, 2014, rule 8
  stem: For how long after allotment are an unlisted company's sweat equity shares locked in?
  answer: Three years
  explanation: The shares cannot be transferred for three years from the date of allotment.
  wrong:
    One year: This is the least gap between the grant and vesting of stock options.
    Five years: The shares are free two years before this.
    Six months: This is the bar on a fresh issue after a buy-back.

vesting-period:
  unit: employees
  section: stock-options
  basis: Ind AS 102
  stem: What is the period in which an employee must meet the conditions for earning stock options?
  answer: Vesting period
  explanation: The vesting period runs from the grant until the conditions are met. The cost of the options is spread over it.
  wrong:
    Exercise period: This follows vesting, and is the time allowed for applying for the shares.
    Lock-in period: This restricts the sale of shares already allotted.
    Offer period: This is the time for which an issue stays open.

stock-purchase-scheme:
  unit: employees
  section: stock-options
  stem: Under which scheme are employees offered shares to buy at once, rather than a right to buy later?
  answer: Employee stock purchase scheme
  explanation: A purchase scheme offers the shares themselves, as part of a public issue or otherwise, often below market price.
  wrong:
    Employee stock option scheme: An option is a right to buy at a future date at a price fixed now.
    Stock appreciation rights scheme: This pays employees the rise in the share price.
    Employee profit-sharing scheme: This pays a part of the profit, with no shares to buy.

buy-back-sources:
  unit: buy-back
  section: buy-back-limits
  source: companies 68(1)
  stem: Equity shares may be bought back out of which source?
  answer: All of these
  explanation: Section 68 allows free reserves, securities premium and the proceeds of an issue of a different kind of shares.
  wrong:
    Free reserves: These may be used, but they are not the sole source.
    Securities premium: This may be used, as may the other sources.
    Proceeds of a preference issue: These may be used, along with reserves and premium.

buy-back-board-limit:
  unit: buy-back
  section: buy-back-limits
  source: companies 68(2)(b)
  stem: The Board alone may authorise a buy-back of up to what part of paid-up equity capital and free reserves?
  answer: 10%
  explanation: Up to 10% needs only a resolution at a Board meeting. A larger buy-back needs a special resolution.
  wrong:
    25%: This is the overall ceiling, which needs a special resolution.
    15%: A buy-back of this size must go to the members.
    5%: The Board's own power goes to twice this.

buy-back-debt-ratio:
  unit: buy-back
  section: buy-back-limits
  source: companies 68(2)(d)
  stem: After a buy-back, the ratio of debt to paid-up capital and free reserves must ordinarily not exceed what?
  answer: 2:1
  explanation: Secured and unsecured debts together may be at most twice the paid-up capital and free reserves left after the buy-back.
  wrong:
    1:1: The Act allows debt to be double the owners' funds.
    1:2: This turns the ratio upside down.
    3:1: A higher ratio applies just to classes that the Government notifies.

buy-back-destroy-shares:
  unit: buy-back
  section: after-buy-back
  source: companies 68(7)
  stem: Within how many days of completing a buy-back must the shares be extinguished and destroyed?
  answer: 7 days
  explanation: A company cannot hold or resell the shares. It must destroy them within seven days of completing the buy-back.
  wrong:
    15 days: The Act allows just a week.
    30 days: This is the time for filing the return of the buy-back.
    180 days: Six months is the bar on a fresh issue of the same kind of shares.

buy-back-reserve:
  unit: buy-back
  section: after-buy-back
  source: companies 69(1)
  stem: Shares are bought back out of free reserves. What sum goes to the capital redemption reserve?
  answer: Their nominal value
  explanation: The reserve replaces the share capital that was cancelled, so it equals the nominal value of the shares bought.
  wrong:
    The price paid: The price includes any premium, which is not capital cancelled.
    The premium paid: The premium is written off against securities premium or free reserves.
    Their market value: Market value has no bearing on the capital cancelled.

preference-longest-term:
  unit: preference
  section: preference-redemption
  source: companies 55(2)
  stem: Infrastructure projects aside, preference shares must be redeemable within how many years of issue?
  answer: 20 years
  explanation: Irredeemable preference shares are barred, and the term may exceed twenty years only for infrastructure projects.
  wrong:
    10 years: This is the usual limit for secured debentures.
    30 years: This longer term is for infrastructure projects.
    15 years: A company may choose this term, but the limit is longer.

preference-fully-paid:
  unit: preference
  section: preference-redemption
  source: companies 55(2)
  stem: Which preference shares cannot be redeemed as they stand?
  answer: Partly paid shares
  explanation: Preference shares can be redeemed only when fully paid, so the final call must be collected beforehand.
  wrong:
    Cumulative shares: The right to arrears of dividend does not bar redemption.
    Shares issued at a premium: The issue price does not affect redemption.
    Participating shares: A right to share in surplus profit does not bar redemption.

preference-redemption-source:
  unit: preference
  section: preference-redemption
  source: companies 55(2)
  stem: Apart from divisible profits, what may provide for the face value of preference shares redeemed?
  answer: Proceeds of a fresh issue of shares
  explanation: The capital redeemed must be replaced, either by new share capital or by profits that could have been paid as dividend.
  wrong:
    Proceeds of an issue of debentures: Borrowing brings cash but does not replace share capital.
    Proceeds of selling investments: A sale brings cash but is not a source that the Act allows.
    Securities premium: It can at most provide for the premium on redemption.

redemption-reserve-use:
  unit: preference
  section: redemption-reserve
  source: companies 55(4)
  stem: For what may the capital redemption reserve be used?
  answer: Issuing fully paid bonus shares
  explanation: The reserve is treated as paid-up capital, and the Act lets it be applied in issuing fully paid bonus shares.
  wrong:
    Making partly paid shares fully paid: It may pay up unissued shares, not calls on existing ones.
    Writing off preliminary expenses: That is a use of securities premium.
    Paying preference dividends: It is not a free reserve, so it cannot be distributed.

debenture-no-votes:
  unit: debentures
  section: debenture-issue
  source: companies 71(2)
  stem: Which debentures is a company forbidden to issue?
  answer: Those carrying voting rights
  explanation: Debenture holders are creditors, and section 71 bars any debenture that carries voting rights.
  wrong:
    Those issued at a discount: The ban on a discount applies to shares, not debentures.
    Those convertible into shares: These are allowed with a special resolution.
    Those redeemable at a premium: The terms of issue may provide for a premium.

debenture-loss-on-issue:
  unit: debentures
  section: debenture-issue
  stem: Debentures of ₹5,00,000 are issued at a 4% discount and are redeemable at a 6% premium. What total loss must be written off over their life?
  answer: ₹50,000
  explanation: The company receives ₹4,80,000 and must repay ₹5,30,000. The loss is the discount of ₹20,000 plus the premium of ₹30,000.
  wrong:
    ₹20,000: This is the discount alone, without the premium promised.
    ₹30,000: This is the premium alone, without the discount.
    ₹10,000: This nets the two, though each is a cost to the company.

debenture-collateral:
  unit: debentures
  section: debenture-issue
  stem: A company gives its bank debentures as collateral security for a loan. On what is interest payable while there is no default?
  answer: The loan alone
  explanation: Collateral debentures lie dormant. The lender can enforce them only if the loan is not repaid.
  wrong:
    The debentures alone: They earn nothing while they are merely held as security.
    Both the loan and the debentures: There is a single debt, so interest is not paid twice.
    The larger of the two amounts: The face value of the security does not affect the interest.

debenture-reserve-rate:
  unit: debentures
  section: debenture-redemption
  basis: Companies (Share Capital and Debentures) Rules, 2014, rule 18
  stem: Since August 2019, an unlisted manufacturing company needs a debenture redemption reserve of what part of its outstanding debentures?
  answer: 10%
  explanation: Unlisted companies, other than banks and finance companies, keep a reserve of 10% of outstanding debentures.
  wrong:
    25%: This was the rate before the 2019 amendment.
    15%: This is the part of the year's maturing debentures that must be invested.
    50%: This was a requirement under much older guidelines.

debenture-reserve-after:
  unit: debentures
  section: debenture-redemption
  stem: Once all the debentures are redeemed, where is the debenture redemption reserve transferred?
  answer: General reserve
  explanation: The reserve was set aside from divisible profits, so it becomes a free reserve again when its purpose is served.
  wrong:
    Capital reserve: That holds capital profits, while this reserve came from revenue profits.
    Capital redemption reserve: That arises when shares, not debentures, are redeemed or bought back.
    Share capital: No shares are issued when debentures are repaid in cash.

cum-interest-purchase:
  unit: debentures
  section: own-debentures
  stem: A company buys its own ₹100 debenture at ₹97 cum-interest and cancels it. Accrued interest is ₹2. What is the profit on cancellation?
  answer: ₹5
  explanation: A cum-interest price includes the interest, so the debenture cost ₹97 − ₹2 = ₹95. The profit is ₹100 − ₹95.
  wrong:
    ₹3: This treats the price as ex-interest.
    ₹1: This adds the interest to a price that already includes it.
    ₹2: This is the accrued interest, which is an expense.

commission-on-shares:
  unit: underwriting
  section: underwriting-terms
  basis: Companies (Prospectus and Allotment of Securities) Rules, 2014, rule 13
  stem: What is the legal ceiling on underwriting commission for shares?
  answer: 5% of the issue price
  explanation: Commission on shares may not exceed 5% of the issue price, or the rate in the articles if that is lower.
  wrong:
    5% of the face value: The base is the issue price, which includes any premium.
    2.5% of the issue price: This is the ceiling for debentures.
    2.5% of the face value: This rate is for debentures, and the base is the issue price.

commission-on-debentures:
  unit: underwriting
  section: underwriting-terms
  basis: Companies (Prospectus and Allotment of Securities) Rules, 2014, rule 13
  stem: Debentures of ₹40 lakh, issued at par, are fully underwritten. The public takes ₹30 lakh. What is the highest commission that the law allows?
  answer: ₹1,00,000
  explanation: "Commission is earned on the whole amount underwritten, and the ceiling for debentures is 2.5%: ₹40,00,000 × 2.5%."
  wrong:
    ₹2,00,000: This uses 5%, the ceiling for shares.
    ₹25,000: This counts just the debentures left to the underwriter.
    ₹75,000: This counts just the debentures that the public took.

marked-applications:
  unit: underwriting
  section: underwriting-terms
  stem: What are applications that bear an underwriter's stamp called?
  answer: Marked applications
  explanation: The stamp shows who brought in the application, so that underwriter gets the credit for it.
  wrong:
    Unmarked applications: These reach the company directly, with no stamp.
    Firm applications: These are for shares that an underwriter agreed to take in any event.
    Pro rata applications: Pro rata describes a proportionate allotment on oversubscription.

firm-underwriting:
  unit: underwriting
  section: underwriting-terms
  stem: An underwriter agrees to take a fixed number of shares even if the issue is oversubscribed. What is this called?
  answer: Firm underwriting
  explanation: Firm underwriting is a definite promise to take shares, whatever the public's response.
  wrong:
    Partial underwriting: This means that just a part of the issue is underwritten.
    Sub-underwriting: This passes some of an underwriter's risk to another person.
    Joint underwriting: This means that several underwriters share one issue.
