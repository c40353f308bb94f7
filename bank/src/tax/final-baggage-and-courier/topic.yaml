title: Baggage, courier and post
level: final
aliases:
  - Customs Procedures - Baggage & Courier / Post
  - Baggage Rules
statute: true
units:
  procedure: Clearing baggage
  allowances: Baggage allowances
  post: Post and courier
families:
  dutyOnBaggage: { unit: allowances, section: allowance, basis: 'Baggage Rules, 2016' }
