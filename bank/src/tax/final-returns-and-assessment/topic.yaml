title: Returns and assessment procedure
level: final
aliases:
  - Tax Management, Return and Assessment Procedure
  - Survey, search and seizure
  - Collection, recovery and refund of tax
statute: true
units:
  returns: Return of income
  assessment: Assessment and dispute resolution
  search: Survey, search and seizure
  recovery: Interest, recovery and refunds
families:
  updatedReturnExtraTax: { unit: returns, section: updated-return, source: income-tax 267(5) }
  defermentInterest: { unit: recovery, section: deferment, source: income-tax 425 }
  interestOnRefund: { unit: recovery, section: refunds, source: income-tax 437(1) }
