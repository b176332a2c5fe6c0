/** The permission is granted, but the phone has no position. */
export class LocationUnavailableError extends Error {
  constructor() {
    super('DeviceLocation.getCoordinates returned null');
  }
}
