title: Value addition
level: final
aliases:
  - Innovation and Lean Start-up
units:
  innovation: Process of innovation
  design: Design thinking
  lean: Lean start-up and validation
  traction: Generating market traction
  positioning: Positioning and packaging
  models: Start-up models
families:
  worthOfNewSubscriber: { unit: traction, section: lifetime-value }
  monthsToRecoverAcquisition: { unit: traction, section: acquisition-payback }
  netRevenueRetention: { unit: traction, section: revenue-retention }
  usersAfterReferrals: { unit: traction, section: viral-growth }
