export default {
  monthlyRatedGratuity: [
    // A day's wage is 1,000, and 11 years earn 165 days.
    [{ wages: 26_000, dearness: 6000, rent: 5000, years: 10, months: 8 }, '₹1,65,000'],
    // A day's wage is 2,000, and 20 years earn 300 days.
    [{ wages: 52_000, dearness: 12_000, rent: 8000, years: 20, months: 3 }, '₹6,00,000'],
  ],
};
