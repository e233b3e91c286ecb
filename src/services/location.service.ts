import Geolocation, {
  type GeolocationResponse,
} from '@react-native-community/geolocation';
import { accountRoutes } from '../../contract/accounts/routes';
import { callApi } from './api.service';

// About a kilometre, which is all that a country needs.
const coarse = (degrees: number): number => Number(degrees.toFixed(2));

/** Rejects when the permission is denied or no position comes. */
export const locateCountry = async (): Promise<string | null> => {
  const { coords } = await new Promise<GeolocationResponse>((resolve, reject) =>
    Geolocation.getCurrentPosition(resolve, reject, {
      enableHighAccuracy: false,
      timeout: 15_000,
      maximumAge: 3_600_000,
    }),
  );
  const { country } = await callApi(accountRoutes.locate, {
    body: {
      latitude: coarse(coords.latitude),
      longitude: coarse(coords.longitude),
    },
  });
  return country;
};
