amalgamation-continuity:
  unit: amalgamation
  section: amalgamation
  source: income-tax 2(6)
  stem: Godavari Ltd holds 20% of Beas Ltd and absorbs it. For this to be an amalgamation in tax law, outside holders of at least what part of Beas's whole capital must become Godavari's shareholders?
  answer: 60%
  explanation: 'The test is three quarters in value of the shares not already held by the amalgamated company: 75% of 80%.'
  wrong:
    75%: The shares that Godavari already holds are left out first.
    55%: Its own 20% is left out of the base, not counted towards the 75%.
    80%: Not every outside shareholder has to continue.

amalgamation-indian-company:
  unit: amalgamation
  section: amalgamation
  source: income-tax 70(1)(e)
  stem: 'In an amalgamation, an Indian company''s factory land passes to the amalgamated company. No capital gain is charged, provided that the amalgamated company is:'
  answer: An Indian company
  explanation: The transfer of a capital asset in an amalgamation is not charged if the amalgamated company is Indian.
  wrong:
    A listed company: Listing is not a condition.
    In the same trade: The two businesses need not be alike.
    Making a profit: Its results do not affect this exemption.

amalgamation-shareholder:
  unit: amalgamation
  section: amalgamation-shares
  source: income-tax 2(101), 70(1)(f) and 73(1)
  stem: Rekha paid ₹2 lakh for shares in 2021. On an amalgamation in June 2026 they are swapped for an Indian company's shares worth ₹5 lakh, which she sells that December for ₹6 lakh. What is her gain for the year?
  answer: ₹4 lakh, long-term
  explanation: The swap is not charged. The new shares take over both the cost and the holding period of the old.
  wrong:
    ₹4 lakh, short-term: The holding period runs from 2021.
    ₹1 lakh, short-term: The value at the swap is not her cost, and the holding period does not restart.
    ₹1 lakh, long-term: Her cost stays at the original ₹2 lakh.

amalgamation-loss-conditions:
  unit: amalgamation
  section: amalgamation-losses
  source: income-tax 116(4)
  stem: To keep an absorbed manufacturer's losses, the amalgamated company must hold what part of the fixed assets acquired, and for how long?
  answer: Three quarters, for five years
  explanation: It must hold three quarters of their book value, and continue the business, for five years.
  wrong:
    Three quarters, for two years: Two years is the test for the amalgamating company, before the merger.
    One half, for five years: One half is the voting power to be kept after a firm's conversion.
    One half, for three years: Three years is how long the loss-maker must have been in the business.

amalgamation-loss-life:
  unit: amalgamation
  section: amalgamation-losses
  source: income-tax 116(12)
  stem: A manufacturer's business loss arose in financial year 2022-23. It passes to the amalgamated company in a qualifying amalgamation in 2026-27. Which is the last year for setting it off?
  answer: 2030-31
  explanation: For amalgamations from 1 April 2025, the loss lasts eight years from the year in which it first arose.
  wrong:
    2034-35: The eight years no longer start afresh on amalgamation.
    2031-32: Five years from the merger is the period for continuing the business.
    2026-27: The successor may carry forward what it cannot use at once.

amalgamation-expenses:
  unit: amalgamation
  section: shared-deductions
  source: income-tax 52(1)
  stem: An Indian company spends ₹30 lakh wholly on an amalgamation that takes place in February. How much does it deduct for that tax year?
  answer: ₹6 lakh
  explanation: The cost of an amalgamation or demerger is deducted in five equal instalments, starting in that year.
  wrong:
    ₹30 lakh: The cost must be spread over five years.
    ₹3 lakh: The instalment is not halved for a late date.
    ₹1 lakh: The instalment is not cut down by months.

demerger-conditions:
  unit: demerger
  section: demerger
  source: income-tax 2(35)
  stem: Which feature would stop a scheme from being a demerger in tax law?
  answer: The resulting company pays wholly in cash
  explanation: The resulting company must issue its shares, proportionately, to the demerged company's shareholders.
  wrong:
    The undertaking passes at its book values: That is one of the conditions.
    The undertaking's liabilities pass with it: All its liabilities must pass.
    The demerged company keeps its other units: A demerger moves one or more undertakings, not necessarily all.

demerger-common-loss:
  unit: demerger
  section: demerger
  source: income-tax 116(6)
  stem: A demerged unit has 30% of a company's assets and 50% of its sales. Of the company's losses, ₹20 lakh relates directly to the unit and ₹40 lakh to no unit. What loss passes to the resulting company?
  answer: ₹32 lakh
  explanation: 'The unit''s own loss passes whole, and the common loss is split by assets: ₹20 lakh + 30% of ₹40 lakh.'
  wrong:
    ₹40 lakh: The common loss is split by assets, not by sales.
    ₹18 lakh: The directly related loss is not apportioned.
    ₹20 lakh: A share of the common loss passes too.

slump-sale-stamp-values:
  unit: demerger
  section: slump-sale
  source: income-tax 2(103)
  stem: A division is sold whole for one lump sum. Its land is valued separately, solely for stamp duty. How is the deal taxed?
  answer: As a slump sale of the whole division
  explanation: Fixing a value just for stamp duty or registration fees is not an assignment of values to individual assets.
  wrong:
    As a separate sale of each asset: That needs the price to be assigned to the assets.
    As a slump sale, except for the land: The stamp valuation does not take the land out.
    As a demerger, with no gain charged: A demerger needs a scheme and an issue of shares.

slump-sale-holding:
  unit: demerger
  section: slump-sale
  source: income-tax 77(1) and (2)
  stem: 'A company makes a slump sale of a unit that it set up 30 months ago, on land that it has owned for ten years. The gain is:'
  answer: Wholly short-term
  explanation: The undertaking is one asset, and it is short-term if held for 36 months or less.
  wrong:
    Wholly long-term: The usual 24 months does not apply to a slump sale.
    Long-term for the land: The gain is not split among the assets.
    Business income: A slump sale gives a capital gain.

proprietor-conversion:
  unit: conversion
  section: proprietor
  source: income-tax 70(1)(zf)
  stem: A company takes over all the assets and liabilities of Vimal's sole business. Which term would make his capital gain taxable?
  answer: He is paid partly in debentures
  explanation: The proprietor may receive nothing but shares, and must keep at least half the voting power for five years.
  wrong:
    He gets just 55% of the votes: Half of the voting power is enough.
    He sells out after six years: The holding must last five years, and it does.
    The company is a private one: The company may be private or public.

firm-conversion-ratio:
  unit: conversion
  section: firm
  source: income-tax 70(1)(zd)
  stem: Two partners share profits equally, and their capitals are ₹30 lakh and ₹10 lakh. For a tax-free conversion of the firm into a company, in what ratio must they get shares?
  answer: '3 : 1'
  explanation: All the partners must become shareholders in the proportion of their capital accounts on the date of succession.
  wrong:
    '1 : 1': The profit-sharing ratio is not the test.
    '5 : 3': The two ratios are not averaged.
    Any ratio: The Act fixes the proportion.

conversion-breach:
  unit: conversion
  section: firm
  source: income-tax 71(2)
  stem: 'A firm became a company free of tax. In the third year its former partners'' voting power falls to 40%. The gain that was spared is now taxed on:'
  answer: The company, for the year of the breach
  explanation: When a condition fails, the gain is deemed to be the successor company's, in the year of failure.
  wrong:
    The firm, for the year of conversion: The earlier year is not reopened.
    The partners, for the year of the breach: The charge falls on the successor.
    No one, as two years have passed: The 50% holding must last five years.

llp-conversion-limits:
  unit: conversion
  section: llp
  source: income-tax 70(1)(ze)
  stem: These private companies become LLPs in tax year 2026-27. Going by its highest figures for the three preceding years, which can convert free of capital gains tax?
  answer: Turnover ₹55 lakh, assets ₹4 crore
  explanation: Turnover must not have exceeded ₹60 lakh, nor the book value of assets ₹5 crore, in any of the three years.
  wrong:
    Turnover ₹90 lakh, assets ₹2 crore: Its turnover is above ₹60 lakh.
    Turnover ₹40 lakh, assets ₹6 crore: Its assets are above ₹5 crore.
    All of these: Each of the two limits must be met.

llp-accumulated-profits:
  unit: conversion
  section: llp
  source: income-tax 70(1)(ze)
  stem: After a company's tax-free conversion into an LLP, for how long may partners not be paid out of the company's accumulated profits?
  answer: Three years
  explanation: Nothing may be paid from the profits accumulated at conversion for three years from that date.
  wrong:
    Five years: That is how long the former shareholders must keep half of the profit shares.
    Eight years: That is the life of a business loss.
    One year: The bar lasts longer.

llp-inherits:
  unit: conversion
  section: llp
  source: income-tax 116(10) and (13), and 206(3)
  stem: On a qualifying conversion of a company into an LLP, which of the company's tax balances passes to the LLP?
  answer: Unabsorbed depreciation
  explanation: The LLP takes over the unabsorbed depreciation and the ordinary business loss.
  wrong:
    Credit for MAT paid: Credit for minimum alternate tax lapses on conversion.
    Speculation loss: The loss that passes excludes speculation loss.
    All of these: Tax credit and speculation loss do not pass.
