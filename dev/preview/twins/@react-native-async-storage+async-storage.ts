// In sessionStorage, so that each browser tab is a phone of its own.
export const createAsyncStorage = (name: string): object => ({
  getItem: async (key: string) => sessionStorage.getItem(`${name}/${key}`),
  setItem: async (key: string, value: string) =>
    sessionStorage.setItem(`${name}/${key}`, value),
  removeItem: async (key: string) =>
    sessionStorage.removeItem(`${name}/${key}`),
  clear: async () =>
    Object.keys(sessionStorage)
      .filter(key => key.startsWith(`${name}/`))
      .forEach(key => sessionStorage.removeItem(key)),
});
