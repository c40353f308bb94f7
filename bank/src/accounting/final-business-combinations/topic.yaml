title: Business Combinations and Restructuring
level: final
aliases:
  - Ind AS 103
  - Amalgamation and Internal Reconstruction
units:
  method: The acquisition method
  goodwill: Consideration and goodwill
  net-assets: Assets and liabilities acquired
  ownership: Stages, reversals and disposals
  common-control: Common control and demergers
  amalgamation: Amalgamations and AS 14
  reconstruction: Internal reconstruction
families:
  considerationTransferred: { unit: goodwill, section: consideration, basis: Ind AS 103 }
  goodwillOnAcquisition: { unit: goodwill, section: goodwill, basis: Ind AS 103 }
  goodwillInStages: { unit: ownership, section: stages, basis: Ind AS 103 }
  gainOnLosingControl: { unit: ownership, section: loss-of-control, basis: Ind AS 110 }
  sharesForAbsorption: { unit: amalgamation, section: purchase-consideration }
  reconstructionSurplus: { unit: reconstruction, section: reduction-account }
