title: Idea to action
level: final
aliases:
  - Start-up Funding and Revenue Models
units:
  ideas: Monetising ideas and bootstrapping
  report: The project report
  funding: Funding and crowdfunding
  analytics: Using data analytics
  revenue: Revenue models and plans
  growth: Impact and going global
families:
  monthsOfRunway: { unit: funding, section: runway }
  crowdfundingTarget: { unit: funding, section: campaign-target }
  coverForLoanPayments: { unit: report, section: debt-service }
  recurringRevenue: { unit: revenue, section: recurring-revenue }
