import type { TokenStorage } from '../../src/services/TokenStorage';

const STORAGE_KEY = 'rehang.preview.token';

export const tokenStorage: TokenStorage = {
  async getToken(): Promise<string | null> {
    return localStorage.getItem(STORAGE_KEY);
  },

  async setToken(token: string): Promise<void> {
    localStorage.setItem(STORAGE_KEY, token);
  },

  async clearToken(): Promise<void> {
    localStorage.removeItem(STORAGE_KEY);
  },
};
