title: Final accounts and incomplete records
level: intermediate
aliases:
  - Accounts from Incomplete Records
  - Single Entry System
units:
  statements: Manufacturing and trading results
  adjustments: Year-end adjustments
  not-for-profit: Not-for-profit organisations
  net-worth: Single entry and net worth
  conversion: Conversion to double entry
families:
  costOfManufacture: { unit: statements, section: manufacturing }
  stockWithApprovalGoods: { unit: adjustments, section: goods-adjustments }
  subscriptionsCollected: { unit: not-for-profit, section: subscriptions }
  adjustedNetWorthProfit: { unit: net-worth, section: net-worth }
  missingCreditSales: { unit: conversion, section: total-accounts }
  missingTotalPurchases: { unit: conversion, section: total-accounts }
  salesFromMargin: { unit: conversion, section: missing-figures }
