import type { SecureStorage } from "@/services/secure-storage";

export const previewSecureStorage: SecureStorage = {
  getItem: (key) => localStorage.getItem(key),
  setItem: async (key, value) => localStorage.setItem(key, value),
  removeItem: async (key) => localStorage.removeItem(key),
};
