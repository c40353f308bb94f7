title: Introduction to performance management
level: final
aliases:
  - Performance Management
  - Customer Profitability Analysis
units:
  performance: Performance and credit rating
  supply: Procurement and supply chain
  customers: Customers and market data
families:
  debtServiceCover: { unit: performance, section: credit-rating }
  customerLifetimeValue: { unit: customers, section: crm }
  profitFromCustomer: { unit: customers, section: customer-profitability }
