// A browser has no secure store, so the token lasts only as long as its tab.
export const tokenStorage = {
  read: async () => sessionStorage.getItem('token'),
  write: async (token) => sessionStorage.setItem('token', token),
  erase: async () => sessionStorage.removeItem('token'),
};
