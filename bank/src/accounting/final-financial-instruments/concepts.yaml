financial-asset:
  unit: presentation
  section: definitions
  basis: Ind AS 32
  stem: Which of these is a financial asset?
  answer: A trade receivable
  explanation: It is a contractual right to receive cash.
  wrong:
    Prepaid insurance: It will be settled by a service, not by cash.
    Gold bullion in a vault: Gold is a commodity, and gives no contractual right to cash.
    All of these: Prepayments and commodities carry no contractual right to cash.

redeemable-preference:
  unit: presentation
  section: liability-or-equity
  basis: Ind AS 32
  stem: A company issues preference shares that it must redeem in five years, with a compulsory 9% dividend. How does it present them and the dividend?
  answer: As a liability, with a finance cost
  explanation: The company cannot avoid paying either the principal or the dividend, so in substance this is a borrowing.
  wrong:
    As equity, with a distribution of profit: Legal form does not decide the matter.
    As a liability, with a distribution of profit: The return on a liability is an expense.
    As equity, with a finance cost: A duty to redeem in cash rules out equity.

variable-shares:
  unit: presentation
  section: liability-or-equity
  basis: Ind AS 32
  stem: A company must repay a lender with as many of its own shares as are worth ₹50 lakh on the day. What is this obligation?
  answer: A financial liability
  explanation: The number of shares varies to deliver a fixed value, so the shares are merely being used as currency.
  wrong:
    An equity instrument: That needs a fixed number of shares.
    A compound instrument: The holder has no stake in the share price, so there is no equity part.
    A contingent liability: The obligation is present and certain.

risk-disclosure-standard:
  unit: presentation
  section: definitions
  basis: Ind AS 107
  stem: Which standard requires disclosure of the credit, liquidity and market risks of financial instruments?
  answer: Ind AS 107
  explanation: It covers the significance of financial instruments and the risks that arise from them.
  wrong:
    Ind AS 109: That covers recognition, measurement, impairment and hedging.
    Ind AS 32: That covers presentation as liability or equity, and offsetting.
    Ind AS 113: That explains how fair value is measured.

collect-and-sell:
  unit: measurement
  section: classification
  basis: Ind AS 109
  stem: A company holds plain bonds in a portfolio managed both to collect interest and to sell for liquidity. With no special designation, how are they measured?
  answer: At fair value through other comprehensive income
  explanation: The cash flows are solely principal and interest, and the business model is both to collect and to sell.
  wrong:
    At amortised cost, less credit losses: That needs a model of holding to collect.
    At fair value through profit or loss: That is for trading and other residual models.
    At the lower of cost and fair value: That is the rule for current investments in AS 13.

convertible-holder:
  unit: measurement
  section: classification
  basis: Ind AS 109
  stem: An investor buys bonds convertible into a fixed number of the issuer's shares, and means to hold them to maturity. How does it measure them?
  answer: At fair value through profit or loss
  explanation: The return is linked to the share price, so the cash flows are not solely principal and interest.
  wrong:
    At amortised cost, as they are held to collect: The business model is not enough when the cash flow test fails.
    At fair value through other comprehensive income: For debt, that category has the same cash flow test.
    As separate debt and equity components: The issuer splits the bond. The holder classifies it as a whole.

equity-election-sale:
  unit: measurement
  section: classification
  basis: Ind AS 109
  stem: A company sells shares that it had elected to measure through other comprehensive income. What happens to the accumulated gain?
  answer: It stays within equity
  explanation: Gains on elected equity investments are not recycled, though they may be moved to retained earnings.
  wrong:
    It is reclassified to profit or loss: Recycling applies to debt instruments in that category.
    It is shown as dividend income: Dividends go to profit or loss, but a gain in value is no dividend.
    It is spread over later years' profits: The gain does not reach profit or loss in any year.

trading-transaction-cost:
  unit: measurement
  section: measurement
  basis: Ind AS 109
  stem: Shares are bought for trading at their fair value of ₹4,00,000, plus brokerage of ₹2,000. How is the brokerage treated?
  answer: Charged to profit or loss at once
  explanation: Transaction costs are expensed for assets at fair value through profit or loss.
  wrong:
    Added to the cost of the shares: That applies to the other measurement categories.
    Taken to other comprehensive income: Nothing on a trading asset goes there.
    Spread over the holding period: Costs are spread through the effective rate on debt, not on trading shares.

lifetime-losses:
  unit: risk
  section: credit-losses
  basis: Ind AS 109
  stem: A loan's credit risk has risen significantly since it was made, but it is not credit-impaired. What loss allowance and interest does the lender recognise?
  answer: Lifetime losses, with interest on the gross amount
  explanation: 'This is stage 2: the allowance grows to lifetime expected losses, while interest is unchanged.'
  wrong:
    Lifetime losses, with interest on the net amount: Interest moves to the net amount once the loan is credit-impaired.
    Twelve-month losses, with interest on the gross amount: That is stage 1, before any significant rise in risk.
    No losses until default, with interest on the gross amount: That is the incurred loss model, which Ind AS 109 does not use.

factoring-recourse:
  unit: risk
  section: derecognition
  basis: Ind AS 109
  stem: A company sells receivables to a factor for cash, but must make good every default. What does it record?
  answer: A borrowing, with the receivables still shown
  explanation: It retains substantially all the risks and rewards, so the receivables are not derecognised.
  wrong:
    A sale, with a contingent liability noted: Legal transfer is not enough while the credit risk stays.
    A sale, with a provision for defaults: Full recourse prevents derecognition altogether.
    A borrowing, netted off the receivables: A retained asset and its associated liability cannot be offset.

cash-flow-hedge:
  unit: risk
  section: hedges
  basis: Ind AS 109
  stem: A forward contract is a designated hedge of next year's highly probable export sales. Where does the effective part of this year's gain on it go?
  answer: Other comprehensive income
  explanation: In a cash flow hedge the effective part waits in a reserve until the hedged sales affect profit.
  wrong:
    This year's profit or loss: That is for the ineffective part, and for most fair value hedges.
    This year's export revenue: The sales have not yet been made.
    Deferred income: The gain is held in equity, not as a liability.

derivative-features:
  unit: risk
  section: hedges
  basis: Ind AS 109
  stem: Which feature is part of the definition of a derivative?
  answer: All of these
  explanation: A derivative has all three features.
  wrong:
    Its value moves with an underlying: True, but the other features are needed too.
    It needs little or no initial investment: True, but this is one feature of three.
    It is settled at a future date: True, but that alone would describe any loan.
