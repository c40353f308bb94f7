non-cash-notice:
  unit: companies
  section: non-cash
  source: companies 192(2)
  stem: A company proposes to give a director one of its flats in exchange for his plot. What must the notice of the general meeting contain, besides the particulars?
  answer: The assets' value, as calculated by a registered valuer
  explanation: Members approve a non-cash deal with a director on the strength of a registered valuer's figure.
  wrong:
    The assets' book value, as certified by the auditor: The Act asks for a registered valuer's calculation.
    The assets' value, as estimated by the Board: The Board's own estimate does not satisfy the Act.
    The Tribunal's order permitting the exchange: The members approve it, and no order is needed.

debt-restructuring-consent:
  unit: companies
  section: schemes
  source: companies 230(2)(c)
  stem: 'An applicant for a compromise must disclose a debt restructuring scheme, with a registered valuer''s report, if it has the consent of at least:'
  answer: 75% of the secured creditors in value
  explanation: The affidavit to the Tribunal covers such a scheme, with a valuation of the shares and all assets.
  wrong:
    75% of the secured creditors in number: The test is the value of their debts.
    66% of the financial creditors by vote: That approves a resolution plan in insolvency.
    60% of the secured creditors in value: That is the consent for joint enforcement of security.

supplementary-statement:
  unit: companies
  section: schemes
  source: companies 232(2)(e)
  stem: A merging company's last annual accounts are for the year to 31 March. The first meeting to approve the scheme is on 20 November. What extra paper must be circulated because of this gap?
  answer: A supplementary accounting statement
  explanation: It is needed when the last accounts ended more than six months before the first meeting.
  wrong:
    A second valuer's report on the ratio: The age of the accounts does not call for a second valuer.
    A declaration of solvency: That belongs to fast-track mergers and voluntary liquidation.
    None, as a year has not passed: The limit is six months.

unworkable-scheme:
  unit: companies
  section: schemes
  source: companies 231(2)
  stem: The Tribunal finds that a compromise which it sanctioned cannot work even if modified, and that the company cannot pay its debts under it. What does section 231 let it order?
  answer: The winding up of the company
  explanation: Where a scheme cannot be implemented and the debts cannot be paid, the Tribunal may wind the company up.
  wrong:
    Payment of the debts by the directors: The section puts no personal liability on them.
    A takeover by the Central Government: The section gives no such power.
    The cancellation of all the debts: The creditors keep their claims.

liquidator-report-time:
  unit: companies
  section: liquidator
  source: companies 281(1)
  stem: Within how long of a winding-up order must the Company Liquidator report the assets, as valued by registered valuers, to the Tribunal?
  answer: 60 days
  explanation: The report is due within sixty days from the order.
  wrong:
    30 days: The Act allows twice as long.
    90 days: The report is due a month sooner.
    180 days: That is the normal length of an insolvency resolution process.

valuer-past-interest:
  unit: valuers
  section: registered-valuers
  source: companies 247(2)(d)
  stem: A registered valuer sold her share in a warehouse two years ago. A company that now owns it wants her to value it under the Companies Act, 2013. May she?
  answer: No, she had an interest within the last three years
  explanation: A valuer may not value assets in which she was interested in the three years before her appointment.
  wrong:
    No, a former owner is barred from valuing it for life: The bar reaches back three years.
    Yes, since more than one year has passed: The period is three years.
    Yes, if she discloses her former interest: Disclosure does not lift the bar.

valuer-authority:
  unit: valuers
  section: registered-valuers
  basis: Companies (Registered Valuers and Valuation) Rules, 2017
  stem: Which body was made the authority for registering valuers under the Companies (Registered Valuers and Valuation) Rules, 2017?
  answer: Insolvency and Bankruptcy Board of India
  explanation: The Central Government delegated its powers over valuers to this Board.
  wrong:
    Securities and Exchange Board of India: That regulates the securities market.
    National Company Law Tribunal: That decides company cases, and registers no professionals.
    Reserve Bank of India: That regulates banks and the currency.

valuer-asset-class:
  unit: valuers
  section: registered-valuers
  basis: Companies (Registered Valuers and Valuation) Rules, 2017
  stem: A cost accountant is a registered valuer for the class "securities or financial assets" alone. Which of these may she value in that capacity?
  answer: Unlisted debentures
  explanation: A valuer acts within the asset class of her registration, and debentures are securities.
  wrong:
    A factory building: That needs registration for land and building.
    A gas turbine: That needs registration for plant and machinery.
    All of these: Registration is granted separately for each asset class.

ivs-market-value:
  unit: valuers
  section: ivs
  basis: International Valuation Standards
  stem: Which assumption is part of market value under the International Valuation Standards?
  answer: The asset has been properly marketed
  explanation: Market value assumes an arm's length deal between willing, informed parties after proper marketing.
  wrong:
    The seller is compelled to sell quickly: Both parties act without compulsion.
    The buyer has synergies that others lack: That belongs to synergistic or investment value.
    The parties are related to each other: The deal is assumed to be at arm's length.

liquidation-value-date:
  unit: insolvency
  section: insolvency
  basis: IBBI regulations on corporate insolvency resolution
  stem: In a corporate insolvency resolution process, as on which date do the valuers estimate liquidation value?
  answer: The insolvency commencement date
  explanation: It is what the assets would realise if the debtor were liquidated on that date.
  wrong:
    The date of the first default: Default permits an application, but does not fix the valuation date.
    The last audited balance sheet date: The accounts are an input, not the valuation date.
    The date of approval of the plan: The creditors need the value before they vote.

operational-creditors-floor:
  unit: insolvency
  section: insolvency
  source: ibc 30(2)(b)
  stem: Operational creditors who claim ₹20 crore would get ₹2 crore in a liquidation, or ₹5 crore if a resolution plan's money were shared in the order of liquidation. What is the least that the plan must give them?
  answer: ₹5 crore
  explanation: They are entitled to the higher of the two amounts.
  wrong:
    ₹2 crore: That is the lower of the two tests, and the higher applies.
    ₹7 crore: The two amounts are alternatives, and are not added.
    ₹20 crore: A plan need not pay them in full.

reserve-price-valuation:
  unit: insolvency
  section: sarfaesi
  basis: Security Interest (Enforcement) Rules, 2002
  stem: A bank has taken possession of a defaulter's factory under the SARFAESI Act, 2002. What must its authorised officer obtain before fixing the reserve price?
  answer: A valuation by an approved valuer
  explanation: The officer has the property valued, and then fixes the reserve price in consultation with the bank.
  wrong:
    An order of the Debts Recovery Tribunal: The Act lets the bank sell without any tribunal's order.
    A certificate from the borrower's auditor: The borrower's books do not set the price.
    The approval of the Reserve Bank of India: The Reserve Bank does not approve individual sales.
