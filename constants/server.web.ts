/** The built web app is served by its server. Only while developing does the bundler serve it. */
export const SERVER_URL: string | undefined = __DEV__
  ? process.env.EXPO_PUBLIC_API_URL
  : window.location.origin;
