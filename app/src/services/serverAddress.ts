import Constants from 'expo-constants';

// Expo writes the value into the bundle.
declare const process: { env: { EXPO_PUBLIC_API_URL?: string } };

const SERVER_PORT = 8787;
const developmentHost = Constants.expoConfig?.hostUri?.replace(/:\d+$/, '') ?? '127.0.0.1';

/** Unless it is set, the server is taken to run on the computer that serves the bundle. */
export const SERVER_URL =
  process.env.EXPO_PUBLIC_API_URL?.replace(/\/+$/, '') ||
  `http://${developmentHost}:${SERVER_PORT}`;
