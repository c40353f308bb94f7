export default {
  // Net profit is 2,40,000. Adding back the 1,10,000 that the manager cannot control gives the key.
  controllableProfit: [
    [{ contribution: 500_000, fixedCost: 200_000, imposed: 50_000, headOffice: 60_000 }, '₹3,50,000'],
  ],
};
