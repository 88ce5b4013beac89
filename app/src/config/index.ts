import Constants from 'expo-constants';
import { Platform } from 'react-native';
import { object, string } from 'yup';

const extra = object({ serverUrl: string().default('') }).validateSync(
  Constants.expoConfig?.extra ?? {}
);

/** The web build is served by its own server. Phones, and Metro's web page, must be told one. */
export const CAN_CHOOSE_SERVER = Platform.OS !== 'web' || __DEV__;

export const DEFAULT_SERVER_URL = CAN_CHOOSE_SERVER ? extra.serverUrl : window.location.origin;

/** Patient data crosses a network in the clear only in development. */
export const ALLOWS_PLAIN_HTTP = __DEV__;
