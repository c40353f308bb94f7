export default {
  // Each year averages exports of 40, inputs of 12 and machinery of 4, which leaves 24.
  netForeignExchange: [[{ exported: 200, home: 30, inputs: 60, machinery: 40, wages: 16 }, '₹120 crore']],
};
