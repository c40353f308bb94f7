what-is-covered:
  unit: scope
  section: scope
  source: black-money 4(1)
  stem: An ordinarily resident person has hidden each of these from the tax department. Which falls under the Black Money Act, 2015?
  answer: Rent from his flat in London
  explanation: The Act covers undisclosed income from a source outside India, and undisclosed assets located outside India.
  wrong:
    Dollar notes in his Mumbai locker: Foreign currency kept in India is not a foreign asset.
    Cash sales to tourists at his Goa shop: The source of this income is in India.
    All of these: Domestic income and assets are left to the ordinary income tax law.

beneficial-owner:
  unit: scope
  section: undisclosed-asset
  source: black-money 2(11)
  stem: 'A resident is the beneficial owner of foreign shares held in a nominee''s name. Under the Black Money Act, they are an undisclosed asset if:'
  answer: He cannot explain the source of the investment
  explanation: The test is an unexplained source, whether the asset is in his own name or held for him.
  wrong:
    They were bought without the Reserve Bank's permission: That is a matter for foreign exchange law.
    They are in a country that has no tax treaty with India: The asset may be in any foreign country.
    He has not brought their dividends home to India: Repatriation is not the test.

transfer-pricing-variation:
  unit: scope
  section: scope
  source: black-money 4(2)
  stem: 'A company disclosed its foreign income, but its income tax assessment raises that income by a transfer pricing adjustment. Under the Black Money Act, the increase is:'
  answer: Not undisclosed foreign income
  explanation: Variations made under the ordinary rules on business income, other sources or transfer pricing are left out.
  wrong:
    Taxed at 30%, with no penalty: It is outside this Act altogether.
    Taxed at 30%, with a penalty as well: It is not treated as undisclosed at all.
    Treated as an undisclosed asset: An adjustment to a price is not an asset.

no-double-charge:
  unit: scope
  section: scope
  source: black-money 4(3)
  stem: 'Foreign interest has been assessed as undisclosed income under the Black Money Act. For ordinary income tax, it is:'
  answer: Left out of total income
  explanation: Income charged under this Act does not form part of total income for income tax.
  wrong:
    Taxed again, with a credit: It is not brought into total income at all.
    Counted to fix the rate: That is how agricultural income is treated.
    Taxed again, with no credit: The Act prevents a double charge.

compliance-window:
  unit: scope
  section: background
  source: black-money 60 and 61
  stem: Under the Black Money Act's one-time window in 2015, what did a declarant pay in all, as a share of the asset's value?
  answer: 60%
  explanation: He paid tax of 30%, and a penalty equal to that tax.
  wrong:
    30%: That leaves out the penalty.
    45%: That was the cost under the Income Declaration Scheme of 2016.
    120%: That is the cost when the department finds the asset.

year-of-charge:
  unit: tax
  section: charge
  source: black-money 3
  stem: 'A resident bought an undisclosed foreign asset in 2018. It comes to the Assessing Officer''s notice in 2025. The Black Money Act taxes it on its:'
  answer: Fair market value, in the year of notice
  explanation: An undisclosed asset is charged on its value in the year in which it comes to the officer's notice.
  wrong:
    Cost, in the year of purchase: The year of purchase is not reopened.
    Indexed cost, in the year of notice: The Act uses no index.
    Sale price, in the year of its sale: The charge does not wait for a sale.

foreign-loss-set-off:
  unit: tax
  section: computation
  source: black-money 3(1) and 5(1)
  stem: A resident has undisclosed foreign rent of ₹20 lakh, and a loss of ₹8 lakh in a foreign business. What is the tax under the Black Money Act?
  answer: ₹6 lakh
  explanation: The rate is a flat 30%, and no loss may be set off.
  wrong:
    ₹3.6 lakh: That sets off the loss, which the Act forbids.
    ₹12 lakh: 60% is the rate in a block assessment under income tax law.
    ₹18 lakh: That is the penalty, not the tax.

assessment-time-limit:
  unit: tax
  section: procedure
  source: black-money 11(1)
  stem: A notice for assessment under the Black Money Act is issued in August 2026. By when must the assessment ordinarily be made?
  answer: 31 March 2029
  explanation: The limit is two years from the end of the financial year in which the notice was issued.
  wrong:
    31 March 2028: One year is the limit for an income tax reassessment.
    31 August 2028: The two years run from the end of the financial year.
    31 March 2031: The period is two years, not four.

first-appeal:
  unit: tax
  section: procedure
  source: black-money 15
  stem: 'A first appeal against an assessment under the Black Money Act lies to:'
  answer: The Commissioner (Appeals), within 30 days
  explanation: Time runs from service of the notice of demand. A delay of up to a year can be excused.
  wrong:
    The Appellate Tribunal, within 60 days: That is the next appeal.
    The High Court, within 120 days: It hears appeals from the Tribunal.
    The Special Court, within 30 days: A criminal court does not hear appeals on assessments.

unreported-asset-penalty:
  unit: sanctions
  section: reporting
  source: black-money 43
  stem: Neha, ordinarily resident, bought a flat abroad for ₹90 lakh out of taxed income, but leaves it out of her return. What penalty can the Black Money Act impose?
  answer: ₹10 lakh
  explanation: Failing to report a foreign asset brings a fixed penalty, even where its source is explained.
  wrong:
    ₹81 lakh: Three times the tax applies where the source is unexplained.
    ₹27 lakh: No tax of 30% arises, since the source is explained.
    None: An explained source does not excuse a failure to report.

small-assets-exception:
  unit: sanctions
  section: reporting
  source: black-money 43
  stem: In 2026 four residents each leave their sole foreign asset out of their returns. Which asset is too small for the Black Money Act's penalty for not reporting?
  answer: Shares worth ₹18 lakh
  explanation: The penalty does not apply to assets, other than immovable property, worth up to ₹20 lakh in all.
  wrong:
    A plot worth ₹12 lakh: Immovable property has no such exception.
    A deposit of ₹24 lakh: This is above the limit of ₹20 lakh.
    None of these: Movable assets of up to ₹20 lakh are excepted.

evasion-sentence:
  unit: sanctions
  section: prosecution
  source: black-money 51(1)
  stem: What rigorous imprisonment does the Black Money Act lay down for a wilful attempt to evade the tax chargeable under it?
  answer: Three years to ten years
  explanation: This is the Act's gravest offence, and a fine is added.
  wrong:
    Six months to seven years: That is for wilfully failing to file, or to report an asset.
    Three months to three years: That is for evading payment of a sum already due.
    One year to five years: Both the least and the greatest terms are longer.

laundering-link:
  unit: sanctions
  section: prosecution
  source: black-money 88
  stem: 'A wilful attempt to evade tax under the Black Money Act is a scheduled offence under the law on:'
  answer: Money-laundering
  explanation: The Act added this offence to the Schedule of the Prevention of Money-laundering Act, 2002.
  wrong:
    Foreign exchange: That law has its own contraventions, with no such schedule.
    Benami property: That law deals with property held in another's name.
    Corruption: That law deals with bribery of public servants.
