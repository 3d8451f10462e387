import type { GeoLocation } from '@Types/records';

const TIMEOUT_MILLIS = 20_000;

export function getCurrentLocation(): Promise<GeoLocation | null> {
  return new Promise((resolve, reject) => {
    navigator.geolocation.getCurrentPosition(
      ({ coords }) => resolve({ lat: coords.latitude, lon: coords.longitude }),
      (error) => {
        if (error.code === error.PERMISSION_DENIED) resolve(null);
        else reject(new Error(`Geolocation failed with code ${error.code}.`));
      },
      { timeout: TIMEOUT_MILLIS },
    );
  });
}
