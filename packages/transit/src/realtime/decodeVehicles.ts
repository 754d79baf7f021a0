// Decodes a feed of vehicle positions, one vehicle at a time.
import { SECOND } from '@sydney-transit/shared';
import type { PbfReader } from 'pbf';
import {
  forEachEntity,
  readNested,
  readTripDescriptor,
  unnamedTrip,
  type TripDescriptor,
} from './feedMessage';

const TFNSW_EXTENSION = 1007;

export interface VehicleReport {
  trip: TripDescriptor;
  /** Empty where the feed gives none, like `plate`. */
  vehicleId: string;
  plate: string;
  /** Both zero where the feed gives no position. */
  lat: number;
  lon: number;
  bearing: number | null;
  timestamp: number | null;
  /** It is still finishing the trip before the one that it names. */
  onPriorTrip: boolean;
}

function readPositionField(
  field: number,
  report: VehicleReport,
  pbf: PbfReader
): void {
  if (field === 1) report.lat = pbf.readFloat();
  else if (field === 2) report.lon = pbf.readFloat();
  else if (field === 3) report.bearing = pbf.readFloat();
}

function readExtensionField(
  field: number,
  report: VehicleReport,
  pbf: PbfReader
): void {
  if (field === 4) report.onPriorTrip = pbf.readBoolean();
}

function readDescriptorField(
  field: number,
  report: VehicleReport,
  pbf: PbfReader
): void {
  if (field === 1) report.vehicleId = pbf.readString();
  else if (field === 3) report.plate = pbf.readString();
  else if (field === TFNSW_EXTENSION) {
    readNested(pbf, readExtensionField, report);
  }
}

function readReportField(
  field: number,
  report: VehicleReport,
  pbf: PbfReader
): void {
  if (field === 1) report.trip = readTripDescriptor(pbf);
  else if (field === 2) readNested(pbf, readPositionField, report);
  else if (field === 5) report.timestamp = pbf.readVarint() * SECOND || null;
  else if (field === 8) readNested(pbf, readDescriptorField, report);
}

function readReport(pbf: PbfReader): VehicleReport {
  return readNested(pbf, readReportField, {
    trip: unnamedTrip(),
    vehicleId: '',
    plate: '',
    lat: 0,
    lon: 0,
    bearing: null,
    timestamp: null,
    onPriorTrip: false,
  });
}

export function forEachVehicleReport(
  bytes: Uint8Array,
  visit: (report: VehicleReport) => void
): void {
  forEachEntity(bytes, 'vehicle', readReport, visit);
}
