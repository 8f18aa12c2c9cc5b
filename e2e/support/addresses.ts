/** The tests use this port and the next, with a database and Redis keys named after it. */
export const API_PORT = Number(process.env.E2E_API_PORT ?? 8100);
export const API_URL = `http://127.0.0.1:${API_PORT}`;
