import type { Vehicle } from '../../../core/api/api.types';
import { isolateName, normalizeText } from '../../../core/domain';

export const EMPTY_VEHICLE: Vehicle = {
  plate: '',
  description: '',
  driverName: '',
};

export function normalizeVehicle({
  plate,
  description,
  driverName,
}: Vehicle): Vehicle {
  return {
    plate: normalizeText(plate).toUpperCase(),
    description: normalizeText(description),
    driverName: normalizeText(driverName),
  };
}

export function hasVehicleDetails(vehicle: Vehicle): boolean {
  return Object.values(vehicle).some(Boolean);
}

/** The filled fields in display order, each isolated from the others' text direction. */
export function listVehicleDetails({
  plate,
  description,
  driverName,
}: Vehicle): string[] {
  return [plate, description, driverName].filter(Boolean).map(isolateName);
}
