/** The native half of react-native-keychain, which answers false for "absent". */
export default function createKeychainModule(items = new Map()) {
  return {
    items,
    getGenericPasswordForOptions: jest.fn(
      async ({ service }) =>
        items.has(service) && { password: items.get(service) },
    ),
    setGenericPasswordForOptions: jest.fn(async ({ service }, _, password) => {
      items.set(service, password);
      return { service };
    }),
    resetGenericPasswordForOptions: async ({ service }) =>
      items.delete(service),
    getAllGenericPasswordServices: jest.fn(async () => [...items.keys()]),
    isPasscodeAuthAvailable: jest.fn(async () => true),
  };
}
