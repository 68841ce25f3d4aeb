export const API_PORT = process.env.PECULE_E2E_API_PORT ?? '8001';
export const APP_PORT = process.env.PECULE_E2E_APP_PORT ?? '8082';

export const API_URL = `http://127.0.0.1:${API_PORT}`;
export const APP_URL = `http://localhost:${APP_PORT}`;
/** Matches the app's requests to the API, which go to the host name of the page. */
export const API_REQUESTS = `http://localhost:${API_PORT}/**`;
