export function createMemorySecureStorage() {
  const items = new Map();
  return {
    findItem: async (key) => items.get(key),
    setItem: async (key, value) => void items.set(key, value),
    deleteItem: async (key) => void items.delete(key),
  };
}
