const mix = {
  quick: { hours: 2, margin: 100, demand: 3000 },
  slow: { hours: 4, margin: 160, demand: 2000 },
  available: 12_000,
  promised: 200,
  fixedCost: 150_000,
  research: 30_000,
};

export default {
  // Full demand would contribute 6,20,000. The 2,000 hours short cost least, 80,000, if taken from the slow product.
  bestProductMix: [true, false].map((quickIsX) => [{ ...mix, quickIsX }, '₹3,90,000']),
  // Making costs 6,00,000. Buying at 99 costs 4,95,000 + 25,000 + 1,40,000 of overhead − 60,000 of rent: the same.
  makeOrBuyPrice: [
    [{ quantity: 5000, variableCost: 80, fixedEach: 40, avoidable: 30, rent: 60_000, inspection: 5 }, '₹99'],
  ],
  // Open, 8,000 units lose 6,00,000 − 3,20,000. Shut, the plant loses 2,80,000 too.
  shutDownPoint: [
    [
      {
        variableCost: 60,
        margin: 40,
        fixedCost: 600_000,
        continuing: 200_000,
        security: 30_000,
        reopening: 50_000,
        bookValue: 2_000_000,
      },
      '8,000 units',
    ],
  ],
};
