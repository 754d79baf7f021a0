// Which vehicles may load, and for how long (Road Rules 2014, rule 179).

export const VEHICLES = [
  'goodsVehicle',
  'stationWagon',
  'passengerVehicle',
] as const;
export type Vehicle = (typeof VEHICLES)[number];

export const LOADING_VEHICLES: Vehicle[] = ['goodsVehicle', 'stationWagon'];

/** A goods vehicle's limit where the sign gives none. */
export const USUAL_STAY_MIN = 30;
const STATION_WAGON_STAY_MIN = 15;

export const VEHICLE_LABELS: Record<
  Vehicle,
  { name: string; examples: string; rule: string }
> = {
  goodsVehicle: {
    name: 'Goods vehicle',
    examples: 'Truck, van or ute',
    rule: `${USUAL_STAY_MIN} min, unless the sign gives a time`,
  },
  stationWagon: {
    name: 'Station wagon',
    examples: 'Or a three-wheeled goods vehicle',
    rule: `${STATION_WAGON_STAY_MIN} min, or the sign's time if shorter`,
  },
  passengerVehicle: {
    name: 'Passenger vehicle',
    examples: 'Sedan, hatch, SUV, people mover or motorcycle',
    rule: 'May only set down or pick up passengers',
  },
};

/** In minutes; 0 for a vehicle that may not load. */
export function stayLimitMin(
  { maxStayMin }: { maxStayMin: number },
  vehicle: Vehicle
): number {
  if (vehicle === 'passengerVehicle') return 0;
  return vehicle === 'stationWagon'
    ? Math.min(STATION_WAGON_STAY_MIN, maxStayMin)
    : maxStayMin;
}
