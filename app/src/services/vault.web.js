const KEY = 'credentials';

export const vault = {
  read: async () => JSON.parse(localStorage.getItem(KEY)),
  write: async (credentials) => localStorage.setItem(KEY, JSON.stringify(credentials)),
  clear: async () => localStorage.removeItem(KEY),
};
