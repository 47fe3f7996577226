// Stands in for expo-secure-store.

export const entries = new Map();

export const getItemAsync = async (key) => entries.get(key) ?? null;
export const setItemAsync = jest.fn(async (key, value) => entries.set(key, value));
export const deleteItemAsync = async (key) => entries.delete(key);
