export default {
  // By Little's law: 8 arrive in an hour, and each stays for half an hour.
  queueLength: [[{ arrivals: 8, service: 10 }, '4.00 customers']],
  // A newcomer finds 4 customers ahead on average, and each takes 6 minutes.
  queueWait: [[{ arrivals: 8, service: 10 }, '24.0 minutes']],
};
