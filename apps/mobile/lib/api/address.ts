import Constants from 'expo-constants';

/** The full address of a path on our server. The build's `API_URL` setting names the server. */
export function apiAddress(path = ''): string {
  const server: unknown = Constants.expoConfig?.extra?.apiUrl;
  if (typeof server !== 'string') throw new Error('Build the app with API_URL set');
  return server.replace(/\/$/, '') + path;
}
