export const API_PORT = process.env.SCREENSHOT_API_PORT ?? '4183';
export const API_URL = `http://localhost:${API_PORT}`;
