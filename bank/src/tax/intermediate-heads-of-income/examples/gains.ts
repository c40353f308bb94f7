const sale = { price: 5_000_000, cost: 4_000_000, brokerage: 50_000 };

export default {
  // The real profit is 9,50,000. A stamp value 8% higher is ignored, and one 20% higher adds 10 lakh.
  gainOnStampValue: [
    [{ ...sale, stamp: 5_400_000 }, '₹9,50,000'],
    [{ ...sale, stamp: 6_000_000 }, '₹19,50,000'],
  ],
  // An eighth of the gain is 65,625, less an eighth of the free slice, 15,625.
  listedShareTax: [[{ gain: 525_000 }, '₹50,000']],
  // Each rupee of the proceeds holds 60 paise of gain, and 20 lakh rupees went into the house.
  gainReinvestedInHouse: [[{ proceeds: 5_000_000, gain: 3_000_000, house: 2_000_000 }, '₹12,00,000']],
};
