fellow-subsidiaries:
  unit: common-control
  section: common-control
  basis: Ind AS 103, Appendix C
  stem: Two companies, long owned by the same parent, merge and remain under it. At what amounts does the transferee record the assets taken over?
  answer: Their carrying amounts
  explanation: A combination under common control uses the pooling of interests method.
  wrong:
    Their fair values on that date: Fair values belong to the acquisition method.
    Their written-down values for tax: Tax values have no place in the accounts.
    Their shares of the price paid: Allocating the price is for purchases of assets that are not a business.

common-control-test:
  unit: common-control
  section: common-control
  basis: Ind AS 103, Appendix C
  stem: What makes a business combination one under common control?
  answer: The same party has lasting control before and after
  explanation: All the combining entities must be ultimately controlled by the same party or parties, and that control must not be transitory.
  wrong:
    Each of the entities is wholly owned by one company: The size of any non-controlling interest is irrelevant, and individuals can be the controllers.
    The entities have some of their directors in common: Shared directors do not amount to control.
    The whole consideration is settled in equity shares: The form of payment is not the test.

pooling-difference:
  unit: common-control
  section: pooling-entries
  basis: Ind AS 103, Appendix C
  stem: In a common control merger, shares with a nominal value of ₹40 lakh and a fair value of ₹90 lakh are issued. The transferor's share capital was ₹50 lakh. What arises?
  answer: Capital reserve of ₹10 lakh
  explanation: The shares are recorded at nominal value, and the difference from the transferor's share capital goes to capital reserve.
  wrong:
    Goodwill of ₹40 lakh: Fair value is not used, and pooling creates no goodwill.
    Securities premium of ₹50 lakh: The shares issued are recorded at nominal value.
    A profit of ₹10 lakh: The difference stays in equity.

pooling-reserves:
  unit: common-control
  section: pooling-entries
  basis: Ind AS 103, Appendix C
  stem: The transferor in a common control merger has a general reserve of ₹25 lakh. How does it appear in the transferee's statements?
  answer: As general reserve
  explanation: Under pooling, each reserve keeps its identity, so what was distributable stays so.
  wrong:
    As capital reserve: That takes the difference on share capital, not existing reserves.
    As securities premium: No premium arises, as shares are recorded at nominal value.
    As a cut in goodwill: No goodwill arises under pooling.

pooling-comparatives:
  unit: common-control
  section: common-control
  basis: Ind AS 103, Appendix C
  stem: Companies under common control for ten years merge on 1 October 2025. From when do the statements for 2025-26, with comparatives, show them as combined?
  answer: 1 April 2024
  explanation: Prior periods are restated as if the combination had occurred at the start of the preceding period.
  wrong:
    1 April 2025: The comparative year is restated too.
    1 October 2025: The actual date is used under the acquisition method.
    31 March 2026: Pooling is not put off to the year end.

demerger:
  unit: common-control
  section: forms
  stem: A company moves its cement division into a new company, which issues shares to the old company's shareholders. The old company carries on its other businesses. What is this?
  answer: A demerger
  explanation: An undertaking passes from the demerged company to a resulting company, whose shares go to the same shareholders.
  wrong:
    A slump sale: There the selling company itself receives a lump sum.
    An absorption: There the transferor ceases to exist.
    A buy-back: The old company does not purchase any of its shares.

external-reconstruction:
  unit: amalgamation
  section: forms
  stem: A loss-making company is wound up, and a new company with largely the same shareholders is formed to take over its business. What is this?
  answer: External reconstruction
  explanation: One company is liquidated and one is formed to carry on the same business.
  wrong:
    Internal reconstruction: There the company survives, and reorganises its own capital.
    Absorption: There an existing company takes over the business.
    Reverse acquisition: There the legal subsidiary gains control of its legal parent.

as14-consideration:
  unit: amalgamation
  section: purchase-consideration
  basis: AS 14
  stem: A transferee gives shares worth ₹60 lakh to equity holders and ₹10 lakh in cash to preference holders. It also settles debentures of ₹15 lakh and liquidation costs of ₹1 lakh. What is the consideration under AS 14?
  answer: ₹70 lakh
  explanation: Consideration is what goes to the transferor's shareholders, both equity and preference.
  wrong:
    ₹85 lakh: Debentures are a liability taken over, not consideration.
    ₹86 lakh: Neither debentures nor liquidation costs are paid to shareholders.
    ₹60 lakh: Preference holders are shareholders too.

merger-condition:
  unit: amalgamation
  section: as14
  basis: AS 14
  stem: For an amalgamation in the nature of merger under AS 14, holders of what part of the transferor's equity must become the transferee's equity holders?
  answer: At least 90% by face value
  explanation: This is one of five conditions, all of which must be met.
  wrong:
    At least 75% by face value: Three-fourths in value is the majority that approves a scheme.
    At least 90% by head count: The test counts the face value of shares, not their holders.
    Over 50% by voting power: That gives control, but is not enough for a merger.

goodwill-contrast:
  unit: amalgamation
  section: as14
  basis: AS 14 and Ind AS 103
  stem: How does the later treatment of goodwill under Ind AS 103 differ from that under AS 14?
  answer: It is tested yearly for impairment, and not amortised
  explanation: AS 14 amortises goodwill, normally within five years. Under Ind AS it is carried at cost less impairment.
  wrong:
    It is amortised over ten years, instead of over five: Ind AS allows no amortisation of goodwill.
    It is written off against reserves at once: It remains an asset until impaired or disposed of.
    It is revalued to fair value every year: Goodwill cannot be revalued upwards.

statutory-reserve:
  unit: amalgamation
  section: as14
  basis: AS 14
  stem: In an amalgamation in the nature of purchase, the transferee must keep up a statutory reserve of the transferor. What does it debit under AS 14?
  answer: Amalgamation Adjustment Reserve
  explanation: The debit is shown as a separate line in reserves, and reversed when the statutory reserve is no longer needed.
  wrong:
    Goodwill arising on amalgamation: Goodwill depends on the consideration and the net assets alone.
    Business Purchase Account: That records the consideration due.
    Realisation Account: That is opened in the transferor's books.

realisation-profit:
  unit: amalgamation
  section: purchase-consideration
  stem: An absorbed company's Realisation Account closes with a profit of ₹9 lakh. To which account is it transferred?
  answer: Equity Shareholders Account
  explanation: The gain on closing the business belongs to the equity shareholders.
  wrong:
    Preference Shareholders Account: They receive their agreed claim, not the residual gain.
    The transferee company's account: That is debited with the consideration due.
    Capital Reduction Account: That is used in an internal reconstruction.

deposit-arrears:
  unit: reconstruction
  section: reduction-law
  source: companies 66(1)
  stem: A company wants to write off lost capital, but is in arrears with interest on its deposits. What is its position under the Companies Act, 2013?
  answer: It cannot reduce its capital until the arrears are cleared
  explanation: No reduction may be made by a company in arrears with deposits or the interest on them.
  wrong:
    It may reduce capital by a unanimous resolution: No majority of members can lift the bar.
    It may reduce capital, as no cash is being paid out: The bar covers every form of reduction.
    It may reduce capital with the Registrar's consent: The Registrar has no power to waive the bar.

reduced-to:
  unit: reconstruction
  section: reduction-account
  stem: Under a scheme, 50,000 fully paid shares of ₹10 are reduced to shares of ₹3, fully paid. What is the entry in the Capital Reduction Account?
  answer: A credit of ₹3,50,000
  explanation: Shareholders give up ₹7 on each of 50,000 shares, and sacrifices are credited.
  wrong:
    A credit of ₹1,50,000: That would be a reduction by ₹3, not to ₹3.
    A debit of ₹3,50,000: It is share capital that is debited.
    A credit of ₹5,00,000: ₹3 a share remains as capital.

unrecorded-arrears:
  unit: reconstruction
  section: reduction-account
  stem: In a reconstruction, preference holders waive ₹4 lakh of dividend arrears that were neither declared nor recorded. What is entered in the Capital Reduction Account?
  answer: Nothing
  explanation: The arrears were not in the books, so waiving them releases no balance.
  wrong:
    A credit of ₹4 lakh: A credit arises when a recorded claim is given up.
    A debit of ₹4 lakh: A debit would arise if the arrears were paid.
    Both a debit and a credit of ₹4 lakh: No liability is raised for a dividend that was not declared.

reduction-balance:
  unit: reconstruction
  section: reduction-account
  stem: Where does a credit balance left in the Capital Reduction Account go?
  answer: Capital reserve
  explanation: The surplus comes from sacrifices of capital, so it is not a distributable profit.
  wrong:
    General reserve: That would make it available for dividends.
    Securities premium: That arises on issuing shares above par.
    Capital redemption reserve: That arises on redemption or buy-back out of profits.

sub-division:
  unit: reconstruction
  section: reduction-law
  source: companies 61(1)(d)
  stem: A company splits each ₹100 share, ₹80 paid, into ten shares of ₹10. How much is paid up on each new share?
  answer: ₹8
  explanation: On a sub-division, the proportion of paid to unpaid amounts must stay the same.
  wrong:
    ₹10: Cancelling the unpaid part would be a reduction of capital.
    ₹2: That is the amount still unpaid on each share.
    ₹0.80: The ₹80 is spread over ten shares, not a hundred.
