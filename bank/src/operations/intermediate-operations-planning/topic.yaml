title: Operations planning
level: intermediate
aliases:
  - Operation Planning
  - Forecasting and Capacity Planning
units:
  forecasting: Demand forecasting
  capacity: Capacity and aggregate planning
  location-layout: Facility location and layout
  materials: MRP and batch quantity
families:
  exponentialSmoothing: { unit: forecasting, section: smoothing }
  machinesRequired: { unit: capacity, section: capacity }
  economicBatchQuantity: { unit: materials, section: ebq }
