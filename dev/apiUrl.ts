/** Each Playwright worker points the page at its own server through local storage. */
export const API_URL: string =
  localStorage.getItem('rehang.preview.apiUrl') ??
  import.meta.env.EXPO_PUBLIC_API_URL ??
  'http://localhost:4000';
