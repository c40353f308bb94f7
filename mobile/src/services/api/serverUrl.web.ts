/** The web app is served by the API's own server. */
export const serverUrl = window.location.origin;
