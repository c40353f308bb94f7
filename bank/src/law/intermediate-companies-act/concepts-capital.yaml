red-herring:
  unit: prospectus
  section: prospectus
  source: companies 32
  stem: Before a book-built issue, a company files an offer document that leaves the final price open. What is it?
  answer: Red herring prospectus
  explanation: A red herring prospectus is filed at least three days before the offer opens, and the final price and quantity follow when it closes.
  wrong:
    Shelf prospectus: That covers several issues over a period.
    Abridged prospectus: That is a summary of a prospectus's main features.
    Deemed prospectus: That is an offer for sale by someone to whom securities were allotted.

shelf-prospectus:
  unit: prospectus
  section: prospectus
  source: companies 31(1)
  stem: For how long, at most, is a shelf prospectus valid?
  answer: One year
  explanation: It lasts up to a year from the opening of the first offer, and later offers in that time need only an information memorandum.
  wrong:
    Ninety days: That is how soon a prospectus must be issued after it is filed.
    Six months: The Act allows twice as long.
    Three years: A fresh prospectus is needed much sooner.

abridged-prospectus:
  unit: prospectus
  section: prospectus
  source: companies 33(1)
  stem: What must accompany every application form for securities offered to the public?
  answer: An abridged prospectus
  explanation: No application form may be issued without an abridged prospectus. The full prospectus is supplied on request.
  wrong:
    An information memorandum: That updates a shelf prospectus, and is filed with the Registrar.
    The articles of association: The articles need not be sent to applicants.
    The latest annual return: That is filed with the Registrar, not sent to applicants.

deemed-prospectus:
  unit: prospectus
  section: prospectus
  source: companies 25(1)
  stem: A company allots shares to an issuing house so that it can sell them to the public. What is the house's offer document?
  answer: A deemed prospectus
  explanation: The document by which such securities are offered for sale is treated for all purposes as a prospectus issued by the company.
  wrong:
    A shelf prospectus: That is filed by the company to cover a series of its own issues.
    A private placement offer: That goes only to identified persons, not to the public.
    A letter of rights: That goes to existing shareholders.

prospectus-validity:
  unit: prospectus
  section: prospectus
  source: companies 26(8)
  stem: Within how many days of its delivery to the Registrar must a prospectus be issued?
  answer: 90
  explanation: A prospectus issued more than ninety days after a copy was delivered to the Registrar is not valid.
  wrong:
    30: Thirty days is the time for receiving the minimum subscription.
    60: Sixty days is the time for allotting in a private placement.
    120: A prospectus issued as late as that is invalid.

misstatement:
  unit: prospectus
  section: prospectus
  source: companies 35(1)
  stem: Who may have to compensate an investor who subscribed on a misleading prospectus?
  answer: All of these
  explanation: The company, its directors and promoters, those who authorised the issue, and consenting experts are all liable, subject to their defences.
  wrong:
    A director at the time of issue: He is liable, but so are promoters and the company.
    A promoter of the company: He is liable, but so are directors and the company.
    The company itself: It is liable, but so are its directors and promoters.

application-money:
  unit: prospectus
  section: allotment
  source: companies 39(2)
  stem: Unless SEBI specifies otherwise, what is the least application money on a security?
  answer: 5% of its nominal amount
  explanation: The Act requires at least five per cent of the nominal amount on application.
  wrong:
    5% of its issue price: The Act's percentage is of the nominal amount, without the premium.
    25% of its nominal amount: A quarter is found in SEBI's regulations, and there it is of the issue price.
    10% of its issue price: The Act uses neither that rate nor that base.

minimum-subscription:
  unit: prospectus
  section: allotment
  source: companies 39(1) and 39(3)
  stem: A public issue fails to raise its stated minimum subscription in time. What must the company do?
  answer: Return all the application money
  explanation: No allotment may be made unless the minimum amount is subscribed. If it is not received in time, the money is returned.
  wrong:
    Allot to those who have applied: No allotment at all may be made.
    Lower the minimum by Board resolution: The figure stated in the prospectus binds the company.
    Hold the money for its next issue: The money cannot be kept.

private-company-issues:
  unit: prospectus
  section: allotment
  source: companies 23(2)
  stem: By which route may a private company NOT issue securities?
  answer: A public offer
  explanation: A private company may make a rights issue, a bonus issue or a private placement, but cannot invite the public by prospectus.
  wrong:
    A rights issue: It may offer further shares to its members.
    A bonus issue: It may capitalise its reserves.
    A private placement: It may offer securities to identified persons.

private-placement-limit:
  unit: prospectus
  section: allotment
  basis: Companies (Prospectus and Allotment of Securities) Rules, 2014
  stem: Under the rules, to how many persons may one kind of security be privately placed in a financial year?
  answer: 200
  explanation: The limit is two hundred, not counting qualified institutional buyers and employees under a stock option scheme.
  wrong:
    100: The rules allow twice as many.
    500: An offer to so many would be deemed a public offer.
    1,000: That is the number of security holders above which a Stakeholders Relationship Committee is needed.

private-placement-allotment:
  unit: prospectus
  section: allotment
  source: companies 42(6)
  stem: How soon after receiving the money must privately placed securities be allotted?
  answer: 60 days
  explanation: The company must allot within sixty days, or else repay within the next fifteen.
  wrong:
    15 days: Fifteen days is the further time for repaying if it does not allot.
    30 days: The Act allows twice as long.
    90 days: By then the money should have been repaid.

authorised-capital:
  unit: capital
  section: shares
  source: companies 2(8)
  stem: What is the maximum share capital stated in the memorandum called?
  answer: Nominal capital
  explanation: Authorised or nominal capital is the most that the memorandum allows the company to issue.
  wrong:
    Issued capital: That is the part offered for subscription.
    Subscribed capital: That is the part that members have taken.
    Called-up capital: That is the part that has been called for payment.

shares-at-discount:
  unit: capital
  section: shares
  source: companies 53 and 54
  stem: Which shares may lawfully be issued at a discount to their nominal value?
  answer: Sweat equity shares
  explanation: An issue at a discount is void, except for sweat equity shares and shares given to creditors under a statutory restructuring.
  wrong:
    Rights shares: They may be priced below the market, but not below nominal value.
    Preference shares: The bar applies to both kinds of share capital.
    None of these: Sweat equity is an express exception.

securities-premium:
  unit: capital
  section: premium-bonus
  source: companies 52(2)
  stem: For what may the securities premium account NOT be used?
  answer: Paying a dividend
  explanation: It may fund bonus shares, buy-back, a premium on redemption, and the writing off of preliminary or issue expenses. It is not distributable profit.
  wrong:
    Issuing fully paid bonus shares: That is a permitted use.
    Writing off share issue expenses: Expenses, commission and discount on an issue may be written off against it.
    Buying back the company's shares: It is one of the three sources for a buy-back.

bonus-sources:
  unit: capital
  section: premium-bonus
  source: companies 63(1)
  stem: Out of which reserve can bonus shares NOT be issued?
  answer: Revaluation reserve
  explanation: Bonus shares may come from free reserves, securities premium or the capital redemption reserve, but never from a revaluation of assets.
  wrong:
    General reserve: It is a free reserve, and may be capitalised.
    Capital redemption reserve: Bonus shares are the very use allowed for it.
    Securities premium: It is one of the three permitted sources.

preference-term:
  unit: capital
  section: shares
  source: companies 55(2)
  stem: Outside infrastructure projects, within how long must preference shares be redeemable?
  answer: 20 years
  explanation: Irredeemable preference shares are barred, and the term may not exceed twenty years from issue.
  wrong:
    5 years: A company may choose so short a term, but need not.
    10 years: Ten years is the usual limit for secured debentures.
    30 years: Thirty years is allowed only for infrastructure projects.

redemption-reserve:
  unit: capital
  section: premium-bonus
  source: companies 55(2)
  stem: Preference shares are redeemed out of profits. Where must a sum equal to their nominal amount go?
  answer: Capital redemption reserve
  explanation: The transfer replaces the capital that was repaid, and so protects the creditors.
  wrong:
    Capital reserve: That holds capital profits. The Act names a special reserve for this.
    Securities premium account: That receives only premiums on the issue of securities.
    General reserve: A free reserve could be paid out as dividend, defeating the purpose.

share-certificates:
  unit: capital
  section: shares
  source: companies 56(4)
  stem: How soon after allotting shares must a company deliver the certificates?
  answer: Two months
  explanation: Certificates are due within two months of an allotment of shares.
  wrong:
    One month: One month applies to a transfer or transmission.
    Three months: That was the period under the Act of 1956.
    Six months: Six months applies to an allotment of debentures.

transmission:
  unit: capital
  section: shares
  source: companies 56(2)
  stem: On a member's death, his shares pass to his heir by operation of law. What is this called?
  answer: Transmission
  explanation: Transmission happens by law, as on death or insolvency, and needs no instrument of transfer.
  wrong:
    Transfer: A transfer is a voluntary act, made by a stamped instrument.
    Surrender: That is a member's giving up of shares to the company.
    Forfeiture: That is the company's taking back of shares for unpaid calls.

reduction-of-capital:
  unit: capital
  section: buy-back
  source: companies 66(1)
  stem: What does a reduction of share capital need, besides a special resolution?
  answer: Confirmation by the Tribunal
  explanation: The Tribunal confirms a reduction once it is satisfied that the creditors are paid, secured or consenting.
  wrong:
    Approval by the Registrar: The Registrar may make representations, but does not approve it.
    The consent of every member: A special resolution is enough on the members' side.
    A licence from the Central Government: The Government gets notice, but the decision is not its own.

not-a-reduction:
  unit: capital
  section: buy-back
  source: companies 61 and 66(1)
  stem: Which step is NOT a reduction of share capital?
  answer: Cancelling shares that nobody has agreed to take
  explanation: Cancelling unissued shares only diminishes the authorised capital. The Act treats it as an alteration, not a reduction.
  wrong:
    Cancelling paid-up capital that has been lost: Writing off lost capital is a reduction.
    Repaying capital that the company does not need: Paying off surplus capital is a reduction.
    Releasing members from their uncalled liability: Extinguishing unpaid liability is a reduction.

buy-back-by-board:
  unit: capital
  section: buy-back
  source: companies 68(2)
  stem: Directors want to buy back shares without a members' resolution. How much of equity capital plus free reserves can they spend?
  answer: 10%
  explanation: A Board resolution is enough up to ten per cent. A larger buy-back needs a special resolution.
  wrong:
    5%: The Board may go twice as far.
    15%: That would need a special resolution.
    25%: That is the overall ceiling, and needs a special resolution.

buy-back-debt:
  unit: capital
  section: buy-back
  source: companies 68(2)
  stem: What debt-equity ratio may a company ordinarily have, at most, once it has bought back shares?
  answer: 2:1
  explanation: Secured and unsecured debts together may not be more than twice the paid-up capital and free reserves.
  wrong:
    1:1: The Act allows twice as much debt.
    1:2: That turns the ratio upside down.
    3:1: A higher ratio needs a notification for that class of company.

debenture-votes:
  unit: capital
  section: borrowings
  source: companies 71(2)
  stem: Which debentures can a company NOT issue?
  answer: Those with voting rights
  explanation: Debenture holders are creditors, and no debenture may carry voting rights.
  wrong:
    Those convertible into shares: They may be issued with a special resolution.
    Those secured on its assets: Secured debentures are allowed on the prescribed terms.
    Those issued at a discount: The bar on a discount applies to shares.

debenture-trustee:
  unit: capital
  section: borrowings
  source: companies 71(5)
  stem: A debenture trustee must be appointed before debentures are offered to more than how many members?
  answer: 500
  explanation: A trustee is needed before any prospectus or public offer of debentures, and before an offer to more than five hundred members.
  wrong:
    50: Fifty is the most members for whom one proxy may act.
    200: Two hundred is the limit on a private company's members.
    1,000: The duty arises at half that number.

deposit-reserve:
  unit: capital
  section: borrowings
  source: companies 73(2)
  stem: What share of deposits maturing in the following financial year must be kept in the deposit repayment reserve account?
  answer: 20%
  explanation: By 30 April each year, at least twenty per cent must be placed in a separate account with a scheduled bank.
  wrong:
    10%: The Act asks for twice that.
    15%: Fifteen per cent was the rate before the amendment of 2017.
    25%: A quarter is the ceiling for a buy-back.

charge-registration:
  unit: capital
  section: charges
  source: companies 77(1)
  stem: Without an extension, how soon after creating a charge must a company register it?
  answer: 30 days
  explanation: Particulars of a charge are filed with the Registrar within thirty days, wherever the property lies.
  wrong:
    15 days: The Act allows twice as long.
    60 days: Sixty days needs the Registrar's leave and additional fees.
    300 days: That extension applied only to charges created before the amendment of 2019.

unregistered-charge:
  unit: capital
  section: charges
  source: companies 77(3) and 77(4)
  stem: A bank's charge was never registered, and the company is now being wound up. Where does the bank stand?
  answer: It can claim as an unsecured creditor
  explanation: The liquidator and other creditors ignore an unregistered charge, but the obligation to repay the money remains.
  wrong:
    It loses both its security and its debt: The debt survives, although the security is ignored.
    It keeps its place as a secured creditor: The liquidator cannot take the charge into account.
    It is paid only after the shareholders: Every creditor ranks ahead of the members.

floating-charge:
  unit: capital
  section: charges
  basis: Settled case law
  stem: A charge covers a company's changing stock, which it may go on selling until default. What kind is it?
  answer: A floating charge
  explanation: A floating charge hovers over a class of changing assets, and crystallises into a fixed charge on winding up or enforcement.
  wrong:
    A fixed charge: That attaches to specific assets, which cannot be sold freely.
    A possessory lien: A lien needs the creditor to hold the goods.
    A legal mortgage: A mortgage transfers an interest in specific property.
