jest.mock('react-native/Libraries/TurboModule/TurboModuleRegistry', () => {
  const registry = jest.requireActual('react-native/Libraries/TurboModule/TurboModuleRegistry');
  const fakes = jest.requireActual('./nativeModules').nativeModules;
  return {
    get: (name: string) => fakes.get(name) ?? registry.get(name),
    getEnforcing: (name: string) => fakes.get(name) ?? registry.getEnforcing(name),
  };
});

// The preset's default font scale of 2 would select the compact editor.
const { Dimensions } = jest.requireActual('react-native');
Dimensions.set({ window: { width: 390, height: 844, scale: 3, fontScale: 1 } });
