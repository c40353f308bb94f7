title: Capital budgeting
level: intermediate
aliases:
  - Investment Appraisal
  - Investment Decisions
units:
  introduction: Nature of capital budgeting
  cash-flows: Identifying cash flows
  cash-and-profit: Cash flow versus profit
  non-discounted: Payback and accounting return
  discounted: Discounted cash flow methods
  hurdle-rate: Hurdle rates and risk
families:
  salvageAfterTax: { unit: cash-flows, section: tax-effects }
  cashFlowAfterTax: { unit: cash-and-profit, section: cash-versus-profit }
  paybackPeriod: { unit: non-discounted, section: payback }
  unevenPayback: { unit: non-discounted, section: payback }
  accountingRateOfReturn: { unit: non-discounted, section: accounting-return }
  netPresentValue: { unit: discounted, section: npv }
  internalRateOfReturn: { unit: discounted, section: irr }
  profitabilityIndex: { unit: discounted, section: profitability-index }
  npvFromIndex: { unit: discounted, section: profitability-index }
