import { defineFamily, type Dice } from '@cma/bank/family.ts';
import { fixed, type Unit } from '@cma/bank/units.ts';

const customers: Unit = (value) => `${fixed(2)(value)} customers`;
const minutes: Unit = (value) => `${fixed(1)(value)} minutes`;

/** Both rates are for an hour. */
interface Counter {
  arrivals: number;
  service: number;
}

function drawCounter(dice: Dice): Counter | null {
  const service = dice.oneOf([10, 12, 15, 16, 18, 20, 24, 25, 30, 36, 40]);
  const arrivals = service - dice.oneOf([2, 3, 4, 5, 6, 8, 10]);
  return arrivals > service / 2 ? { arrivals, service } : null;
}

const facts = ({ arrivals, service }: Counter) =>
  `A single counter has Poisson arrivals of ${arrivals} customers an hour, and exponential service at ${service} an hour.`;

export const queueLength = defineFamily({
  draw: drawCounter,
  pose(counter) {
    const { arrivals, service } = counter;
    const spare = service - arrivals;
    const inSystem = arrivals / spare;
    const busy = arrivals / service;
    return {
      stem: `${facts(counter)} What is the average number of customers in the system?`,
      unit: customers,
      calculation: `${arrivals} / (${service} - ${arrivals})`,
      working: [
        'The system holds those waiting and the one being served. Divide the arrival rate by the gap between the rates.',
        `Number in the system = ${arrivals} ÷ (${service} − ${arrivals}) = ${customers(inSystem)}`,
      ],
      mistakes: [
        [inSystem - busy, 'You found the number in the queue. The system includes the customer being served.'],
        [busy, 'You found the utilisation of the counter. Divide arrivals by the gap between the rates.'],
        [service / spare, 'You put the service rate on top. The arrival rate goes there.'],
        [60 / spare, 'You found the minutes that a customer spends in the system, not the number of customers.'],
        [inSystem + busy, 'You added the customer in service to a formula that already includes that customer.'],
      ],
    };
  },
});

export const queueWait = defineFamily({
  draw: drawCounter,
  pose(counter) {
    const { arrivals, service } = counter;
    const inSystem = 60 / (service - arrivals);
    const wait = (inSystem * arrivals) / service;
    return {
      stem: `${facts(counter)} On average, how long does a customer wait before service begins?`,
      unit: minutes,
      calculation: `${arrivals} / (${service} * (${service} - ${arrivals})) * 60`,
      working: [
        'The wait in hours is the arrival rate, divided by the service rate times the gap between the rates.',
        `Wait in the queue = ${arrivals} ÷ (${service} × (${service} − ${arrivals})) × 60 = ${minutes(wait)}`,
      ],
      mistakes: [
        [inSystem, 'You found the time in the system, which includes the service itself.'],
        [60 / service, 'You found the average service time, not the wait before it.'],
        [(wait * arrivals) / 60, 'You found the number of customers in the queue, not their wait.'],
        [(inSystem * service) / arrivals, 'You swapped the rates. The arrival rate goes on top.'],
        [(60 * arrivals) / service, 'You found the minutes in an hour for which the counter is busy.'],
      ],
    };
  },
});
