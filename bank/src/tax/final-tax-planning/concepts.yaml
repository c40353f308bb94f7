evasion-case:
  unit: concepts
  section: three-ways
  basis: Settled principles of tax planning
  stem: Four traders each cut their tax. Which of them is evading it?
  answer: One who books a family holiday as business travel
  explanation: Evasion reduces tax by falsehood or concealment, and is illegal.
  wrong:
    One who chooses the regime with the lower tax: Using an option that the law offers is planning.
    One who buys a needed machine before October: Timing a real purchase is planning.
    One who puts a gain on land into specified bonds: Claiming an exemption as intended is planning.

avoidance-case:
  unit: concepts
  section: three-ways
  basis: Settled principles of tax planning
  stem: 'A company hides nothing, but routes a deal through artificial steps that keep to the letter of the law and defeat its purpose. This is tax:'
  answer: Avoidance
  explanation: Avoidance exploits gaps in the wording against the law's intent. Anti-avoidance rules can undo it.
  wrong:
    Evasion: Evasion involves concealment or falsehood.
    Planning: Planning keeps to the spirit of the law as well.
    Management: Management is compliance with the law's procedures.

tax-management-case:
  unit: concepts
  section: management
  basis: Settled principles of tax planning
  stem: Which of these is tax management rather than tax planning?
  answer: Depositing tax deducted at source on time
  explanation: Tax management is compliance, and its aim is to avoid interest, penalty and prosecution.
  wrong:
    Choosing between a firm and a company: The choice of form is planning.
    Raising debt instead of share capital: Choosing finance for its tax effect is planning.
    Deciding whether to lease or buy a plant: Comparing costs after tax is planning.

short-range-planning:
  unit: concepts
  section: kinds
  basis: Settled principles of tax planning
  stem: In March, Uma finds her income higher than expected and makes a one-off deductible deposit, with no future commitment. What kind of tax planning is this?
  answer: Short-range
  explanation: Short-range planning is done near the year's end for a limited aim, and binds no later year.
  wrong:
    Long-range: That is laid out in advance and pays off over years.
    Cross-border: No other country's tax is involved.
    Locational: That concerns where a business is set up.

colourable-devices:
  unit: concepts
  section: three-ways
  basis: Settled case law
  stem: In which case did the Supreme Court say that colourable devices cannot be part of tax planning?
  answer: McDowell and Co.
  explanation: McDowell (1985) accepted planning within the law, but condemned colourable devices and dubious methods.
  wrong:
    Apollo Tyres: That case concerns book profit for minimum alternate tax.
    Bangalore Club: That case concerns mutuality and bank interest.
    Sitaldas Tirathdas: That case concerns diversion of income by overriding title.

llp-against-company:
  unit: setting-up
  section: form
  source: income-tax 2(40), 35(e) and Schedule III
  stem: Two founders plan to draw out all their profits each year. Which tax advantage does an LLP give them over a company?
  answer: Their shares of its profit are not taxed again
  explanation: A partner's share of profit is exempt, while a company's dividend is taxed on the shareholder.
  wrong:
    It can opt for the concessional 22% rate: That option is for domestic companies.
    It enjoys a basic exemption and slab rates: An LLP pays a flat rate from the first rupee.
    It can deduct their pay without any ceiling: Partners' pay is deductible within limits set by book profit.

start-up-holiday:
  unit: setting-up
  section: incentives
  source: income-tax 140(1) and (2)
  stem: An eligible start-up expects losses at first. For which years may it choose to deduct all its eligible profits?
  answer: Any three consecutive years of its first ten
  explanation: The choice lets it place the holiday in its most profitable run of three years.
  wrong:
    Any three separate years of its first ten: The three years must be consecutive.
    Any five consecutive years of its first ten: The holiday lasts three years.
    The first three years after its incorporation: It need not waste the holiday on its early losses.

specified-business-write-off:
  unit: setting-up
  section: incentives
  source: income-tax 46
  stem: A company under the normal regime starts a cold chain facility, paying by bank ₹2 crore for land, ₹3 crore for buildings and ₹4 crore for new plant. How much can it deduct in the first year as a specified business?
  answer: ₹7 crore
  explanation: All capital expenditure of a specified business is deductible at once, except on land, goodwill and financial instruments.
  wrong:
    ₹9 crore: The cost of land is excluded.
    ₹4 crore: Buildings qualify as well as plant.
    ₹1.4 crore: The deduction is not spread over five years.

bonus-shares-not-dividend:
  unit: decisions
  section: distributions
  source: income-tax 2(40)
  stem: A company with large accumulated profits wants to reward its shareholders. Which free issue is not taxed on them as a dividend?
  answer: Bonus shares to equity shareholders
  explanation: Such an issue releases none of the company's assets, and is not within the definition of dividend.
  wrong:
    Bonus shares to preference holders: The definition of dividend expressly includes these.
    Debentures to equity shareholders: A distribution of debentures is a dividend.
    None of these: One of these issues is outside the definition.

purchase-timing:
  unit: decisions
  section: own-or-lease
  source: income-tax 33(4)
  stem: A trader will buy a machine and use it at once. Which is the latest of these dates that still earns a full year's depreciation?
  answer: 1 October
  explanation: From 1 October to 31 March is 182 days. The allowance is halved for use of under 180 days.
  wrong:
    1 September: This earns the full allowance, but so does a later date.
    15 October: That leaves 168 days, so the allowance is halved.
    31 December: That leaves about three months of use.

lessee-deduction:
  unit: decisions
  section: own-or-lease
  source: income-tax 33(1) and 34(1)
  stem: A company takes a machine on an operating lease instead of buying it. What does it deduct for tax?
  answer: The lease rent
  explanation: The rent is a business expense. Depreciation belongs to the lessor, who owns the machine.
  wrong:
    Depreciation: Depreciation needs ownership.
    Both rent and depreciation: A lessee under an operating lease is not the owner.
    Notional interest: Interest that is not incurred cannot be deducted.

closed-business-loss:
  unit: decisions
  section: shut-down
  source: income-tax 112(1)
  stem: A company shuts its textile business, which has an ordinary loss duly carried forward from two years ago. Can that loss be set off against this year's profit from its chemicals business?
  answer: Yes, though the textile business has ceased
  explanation: A business loss brought forward meets the profit of any business. The business that made it need not continue.
  wrong:
    No, as the loss lapsed when the unit closed: Closure does not end the loss.
    No, as it can meet just textile profits: That kind of limit applies to speculation and specified businesses.
    Yes, if it reopens the unit in three years: No revival is needed.
