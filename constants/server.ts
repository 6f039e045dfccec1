/** Unset in a build that has no sync server. */
export const SERVER_URL: string | undefined = process.env.EXPO_PUBLIC_API_URL || undefined;
