export default {
  // The whole outlay is 39,30,000, of which 3,70,000 is for work in India.
  valueWithAssists: [
    [{ price: 3_000_000, abroad: 400_000, inIndia: 260_000, royalty: 160_000, erection: 110_000 }, '₹35,60,000'],
  ],
  // 121.125% of the FOB value by air, and 126.125% by sea, where the freight is a quarter of it.
  valueFromExFactoryPrice: [
    [{ fob: 800_000, toPort: 80_000, freight: 200_000, inland: 20_000, byAir: true }, '₹9,69,000'],
    [{ fob: 800_000, toPort: 80_000, freight: 200_000, inland: 20_000, byAir: false }, '₹10,09,000'],
  ],
};
