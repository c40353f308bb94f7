export default {
  // A kilometre a minute for 150 minutes.
  distanceTravelled: [[{ speed: 60, hours: 2, minutes: 30 }, '150.0 km']],
  // On a road of 120 km, the van takes 3 + 2 hours for 240 km.
  roundTripSpeed: [[{ out: 40, back: 60 }, '48.0 km/h']],
  // 72 km an hour is 1,200 metres a minute, so 600 in half a minute, of which the train is 200.
  platformLength: [[{ train: 200, speed: 72, time: 30 }, '400 metres']],
};
