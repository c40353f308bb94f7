import { defineFamily } from '@cma/bank/family.ts';
import { annuityFactor, discountFactor, factorText, quoteAnnuity } from '@cma/bank/figures/discounting.ts';
import { sumOf, totalLine } from '@cma/bank/figures/statement.ts';
import { percent, rupees, wholeRupees } from '@cma/bank/units.ts';

export const plantWithRestoration = defineFamily({
  draw: (dice) => ({
    price: dice.between(3_000_000, 6_000_000, 500_000),
    installing: dice.between(200_000, 600_000, 100_000),
    ceremony: dice.between(150_000, 350_000, 100_000),
    restoring: dice.between(1_000_000, 2_000_000, 200_000),
    years: dice.oneOf([8, 10, 12]),
    rate: dice.oneOf([8, 10]),
  }),
  pose({ price, installing, ceremony, restoring, years, rate }) {
    const factor = discountFactor(rate, years);
    const provision = restoring * factor;
    const cost = price + installing + provision;
    return {
      stem: `Plant costs ${rupees(price)}, its installation ${rupees(installing)} and its opening ceremony ${rupees(ceremony)}. Installing it creates a duty to spend ${rupees(restoring)} on restoring the site after ${years} years (discount factor ${factorText(factor)}). At what is it first recognised?`,
      unit: wholeRupees,
      calculation: `${price} + ${installing} + ${restoring} * ${factor}`,
      working: [
        'Ind AS 16 includes installation and the present value of restoration. The ceremony is an expense.',
        `Restoration = ${rupees(restoring)} × ${factorText(factor)} = ${rupees(provision)}`,
        totalLine('Cost', [price, installing, provision], wholeRupees),
      ],
      mistakes: [
        [price + installing + restoring, 'You included the restoration without discounting it.'],
        [price + installing, 'You left out the restoration. Its present value is part of cost.'],
        [cost + ceremony, 'You capitalised the ceremony, which is not needed to make the plant work.'],
        [cost - installing, 'You expensed the installation, which is directly attributable.'],
      ],
    };
  },
});

export const generalBorrowingCost = defineFamily({
  draw(dice) {
    const cheap = dice.oneOf([2_000_000, 3_000_000, 7_000_000, 8_000_000]);
    return {
      cheap,
      dear: 10_000_000 - cheap,
      low: dice.between(8, 10),
      high: dice.between(12, 14),
      early: dice.between(1_000_000, 3_000_000, 500_000),
      late: dice.between(1_200_000, 3_600_000, 1_200_000),
      months: dice.oneOf([3, 4, 6]),
    };
  },
  pose({ cheap, dear, low, high, early, late, months }) {
    const interest = (cheap * low + dear * high) / 100;
    const rate = (interest / (cheap + dear)) * 100;
    const weighted = early + (late * months) / 12;
    return {
      stem: `A company's general loans all year are ${rupees(cheap)} at ${low}% and ${rupees(dear)} at ${high}%. From them it spends ${rupees(early)} on a qualifying asset on the year's first day, and ${rupees(late)} with ${months} months left. Work runs all year. What interest is capitalised?`,
      unit: wholeRupees,
      calculation: `(${early} + ${late} * ${months} / 12) * (${cheap} * ${low} + ${dear} * ${high}) / 100 / (${cheap} + ${dear})`,
      working: [
        `Interest incurred = ${rupees(cheap)} × ${low}% + ${rupees(dear)} × ${high}% = ${rupees(interest)}`,
        `Capitalisation rate = ${rupees(interest)} ÷ ${rupees(cheap + dear)} = ${percent(rate)}`,
        `Spending weighted by time = ${rupees(early)} + ${rupees(late)} × ${months} ÷ 12 = ${rupees(weighted)}`,
        `Capitalised = ${rupees(weighted)} × ${percent(rate)} = ${wholeRupees((weighted * rate) / 100)}`,
      ],
      mistakes: [
        [((early + late) * rate) / 100, 'You charged a full year on the later spending too.'],
        [(weighted * (low + high)) / 200, 'You took a simple average of the rates. Weight them by the loans.'],
        [interest, 'You capitalised all the interest, as if the loans were specific to the asset.'],
        [(weighted * low) / 100, "You used the cheaper loan's rate. General loans need their weighted average."],
        [(early * rate) / 100, 'You left out the later spending, which attracts interest from its own date.'],
      ],
    };
  },
});

export const rightOfUseAsset = defineFamily({
  draw: (dice) => ({
    rent: dice.between(200_000, 400_000, 50_000),
    years: dice.between(4, 6),
    rate: dice.oneOf([8, 9, 10, 12]),
    commission: dice.between(40_000, 100_000, 20_000),
    incentive: dice.between(30_000, 130_000, 20_000),
  }),
  pose({ rent, years, rate, commission, incentive }) {
    const factor = annuityFactor(rate, years);
    const liability = rent * factor;
    const extras = commission - incentive;
    return {
      stem: `An office is leased for ${years} years at ${rupees(rent)} a year, payable at each year end. At the start the lessee pays a broker ${rupees(commission)} and receives a ${rupees(incentive)} incentive from the lessor. ${quoteAnnuity(rate, years)} What asset does the lessee first recognise?`,
      unit: wholeRupees,
      calculation: `${rent} * ${factor} + ${commission} - ${incentive}`,
      working: [
        `Lease liability = ${rupees(rent)} × ${factorText(factor)} = ${rupees(liability)}`,
        'Ind AS 116 adds initial direct costs and deducts incentives received.',
        totalLine('Right-of-use asset', [liability, commission, -incentive], wholeRupees),
      ],
      mistakes: [
        [liability, 'That is the lease liability. The asset also reflects the brokerage and the incentive.'],
        [rent * years + extras, 'You added up the rents without discounting them.'],
        [liability - incentive, 'You expensed the brokerage. It is an initial direct cost.'],
        [liability + commission, 'You took the incentive as income. It reduces the asset.'],
        [
          rent * years * discountFactor(rate, years) + extras,
          'You discounted every rent as if it fell due at the end.',
        ],
      ],
    };
  },
});

export const impairmentLoss = defineFamily({
  draw(dice) {
    const fair = dice.between(3_000_000, 5_000_000, 200_000);
    const selling = dice.between(100_000, 300_000, 50_000);
    const inUse = fair + dice.oneOf([-800_000, -600_000, -500_000, 200_000, 300_000, 500_000]);
    const flows = inUse + dice.between(1_000_000, 1_400_000, 100_000);
    return { carrying: flows + dice.between(200_000, 800_000, 100_000), fair, selling, inUse, flows };
  },
  pose({ carrying, fair, selling, inUse, flows }) {
    const onSale = fair - selling;
    const recoverable = Math.max(onSale, inUse);
    return {
      stem: `A machine is carried at ${rupees(carrying)}. It could be sold for ${rupees(fair)}, before disposal costs of ${rupees(selling)}. If kept, it will bring net cash flows of ${rupees(flows)}, with a present value of ${rupees(inUse)}. By how much is it written down?`,
      unit: wholeRupees,
      calculation: sumOf([carrying, -recoverable]),
      working: [
        totalLine('Fair value less costs of disposal', [fair, -selling]),
        `Value in use is ${rupees(inUse)}. The recoverable amount is the higher of the two, ${rupees(recoverable)}.`,
        totalLine('Impairment loss', [carrying, -recoverable]),
      ],
      mistakes: [
        [carrying - Math.min(onSale, inUse), 'You took the lower of the two values. Recoverable amount is the higher.'],
        [carrying - flows, 'You used the cash flows without discounting them.'],
        [carrying - fair, 'You wrote it down to its gross sale price, which is not its recoverable amount.'],
        [carrying - (onSale + inUse) / 2, 'You averaged the net sale price and value in use. Take the higher.'],
        [recoverable, 'That is the recoverable amount, not the loss.'],
      ],
    };
  },
});

export const unitImpairmentShare = defineFamily({
  draw(dice) {
    const assets = dice.between(4_000_000, 8_000_000, 1_000_000);
    const plant = (assets * dice.oneOf([30, 40, 60, 70, 75])) / 100;
    const goodwill = dice.between(500_000, 1_000_000, 100_000);
    return {
      goodwill,
      plant,
      building: assets - plant,
      recoverable: assets - dice.between(600_000, 1_600_000, 200_000),
    };
  },
  pose({ goodwill, plant, building, recoverable }) {
    const assets = plant + building;
    const loss = goodwill + assets - recoverable;
    const rest = loss - goodwill;
    return {
      stem: `A cash-generating unit has goodwill of ${rupees(goodwill)}, plant of ${rupees(plant)} and a building of ${rupees(building)}. Its recoverable amount is ${rupees(recoverable)}, and those of its single assets cannot be found. What impairment loss falls on the plant?`,
      unit: wholeRupees,
      calculation: `(${plant} + ${building} - ${recoverable}) * ${plant} / (${plant} + ${building})`,
      working: [
        totalLine('Loss of the unit', [goodwill, plant, building, -recoverable]),
        totalLine('Left after writing off goodwill', [loss, -goodwill]),
        `Plant's share = ${rupees(rest)} × ${rupees(plant)} ÷ ${rupees(assets)} = ${wholeRupees((rest * plant) / assets)}`,
      ],
      mistakes: [
        [(loss * plant) / (assets + goodwill), 'You shared the loss over all three assets. Goodwill absorbs it first.'],
        [(loss * plant) / assets, 'You put none of the loss on goodwill.'],
        [rest / 2, 'You split the remainder equally. Share it by carrying amounts.'],
        [rest, 'You put the whole remainder on the plant. The building shares it.'],
        [
          ((rest - goodwill) * plant) / assets,
          "You left goodwill out of the unit's carrying amount when finding its loss.",
        ],
      ],
    };
  },
});
