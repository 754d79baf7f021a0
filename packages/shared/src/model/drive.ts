// Fuel, car parks and rest areas.
export {};
