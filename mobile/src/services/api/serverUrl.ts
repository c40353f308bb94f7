/** Set when the app is built. `npm run phone` points it at the computer that it runs on. */
export const serverUrl = (process.env.EXPO_PUBLIC_API_URL ?? 'http://localhost:3000').replace(/\/+$/, '');
