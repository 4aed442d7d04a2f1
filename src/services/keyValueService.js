import AsyncStorage from '@react-native-async-storage/async-storage';

export const keyValueService = {
  keys: () => AsyncStorage.getAllKeys(),
  // Unlike multiGet, this is never sent together with other reads, so their failure is not its own.
  get: async (key) => (await AsyncStorage.getItem(key)) ?? undefined,
  async getMany(keys) {
    // Android answers in its own order.
    const found = new Map(await AsyncStorage.multiGet(keys));
    return keys.map((key) => found.get(key) ?? undefined);
  },
  setMany: (entries) => AsyncStorage.multiSet(entries),
  removeMany: (keys) => AsyncStorage.multiRemove(keys),
  // A phone runs one copy of the app.
  claim: () => () => {},
};
