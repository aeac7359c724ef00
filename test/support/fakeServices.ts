/** In-memory implementations of the app's Services. */
export const createFakeServices = (overrides = {}) => {
  const storedItems = new Map();
  let storedTokens = null;
  return {
    apiUrl: '',
    connectivity: {subscribe: () => () => {}},
    documents: {pickDocument: async () => null},
    google: {requestIdToken: async () => 'id-token', signOut: async () => {}},
    sharing: {
      shareFile: jest.fn(async () => {}),
      shareText: jest.fn(async () => {}),
    },
    storage: {
      items: storedItems,
      getItem: async key => storedItems.get(key) ?? null,
      setItem: async (key, value) => storedItems.set(key, value),
      removeItem: async key => storedItems.delete(key),
    },
    tokenStore: {
      readTokens: async () => storedTokens,
      writeTokens: async tokens => {
        storedTokens = tokens;
      },
      clearTokens: async () => {
        storedTokens = null;
      },
    },
    hideSplash: () => {},
    ...overrides,
  };
};
