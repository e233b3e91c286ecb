export default { hide: async (): Promise<void> => {} };
