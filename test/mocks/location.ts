const DEFAULT_LOCATION = {
  status: 'undetermined',
  canAskAgain: false,
  /** The user's answer to the permission prompt. */
  promptResult: 'granted',
  hasServicesEnabled: true,
  /** Null makes the request hang. */
  currentCoords: { latitude: 43.94, longitude: -90.81 },
  lastKnownCoords: null,
};

/** The phone's location state, for tests to change. */
export const deviceLocation = { ...DEFAULT_LOCATION };

export function resetLocation() {
  Object.assign(deviceLocation, DEFAULT_LOCATION);
}

export const Accuracy = { Balanced: 3, High: 4 };

export const hasServicesEnabledAsync = async () => deviceLocation.hasServicesEnabled;

export async function getForegroundPermissionsAsync() {
  const { status, canAskAgain } = deviceLocation;
  return { status, canAskAgain, granted: status === 'granted' };
}

export async function requestForegroundPermissionsAsync() {
  if (deviceLocation.status === 'undetermined') deviceLocation.status = deviceLocation.promptResult;
  return getForegroundPermissionsAsync();
}

export function getCurrentPositionAsync() {
  return new Promise((resolve) => deviceLocation.currentCoords && resolve({ coords: deviceLocation.currentCoords }));
}

export async function getLastKnownPositionAsync() {
  return deviceLocation.lastKnownCoords && { coords: deviceLocation.lastKnownCoords };
}
