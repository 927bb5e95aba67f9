// Replaces the native side of each library. Everything in app/src runs as it would on a phone.
const mockHardware = () => require('./hardware').hardware;
const mockSubscription = (listeners, listener) => (
  listeners.add(listener),
  { remove: () => listeners.delete(listener) }
);

jest.mock('@/platform/address', () => ({ serverAddress: () => mockHardware().serverUrl }));

jest.mock('@react-native-async-storage/async-storage', () => ({
  getAllKeys: async () => [...mockHardware().storage.keys()],
  multiGet: async (keys) => keys.map((key) => [key, mockHardware().storage.get(key) ?? null]),
  multiSet: async (entries) => entries.forEach(([key, value]) => mockHardware().storage.set(key, value)),
  multiRemove: async (keys) => keys.forEach((key) => mockHardware().storage.delete(key)),
}));

jest.mock('expo-secure-store', () => ({
  getItemAsync: async (key) => mockHardware().keychain.get(key) ?? null,
  setItemAsync: async (key, value) => void mockHardware().keychain.set(key, value),
  deleteItemAsync: async (key) => void mockHardware().keychain.delete(key),
}));

jest.mock('expo-crypto', () => ({ getRandomValues: (bytes) => require('node:crypto').randomFillSync(bytes) }));
jest.mock('expo-file-system', () => require('./file-system'));
jest.mock('expo-notifications', () => require('./notifications'));
jest.mock('expo-font', () => ({ useFonts: () => [true, null] }));
jest.mock('expo-localization', () => ({
  getCalendars: () => [{ timeZone: mockHardware().timezone, firstWeekday: 2 }],
}));
jest.mock('expo', () => ({ ...jest.requireActual('expo'), reloadAppAsync: async () => void mockHardware().reloads++ }));
jest.mock('expo-linking', () => ({
  getInitialURL: async () => mockHardware().launchLink,
  addEventListener: (_, listener) => mockSubscription(mockHardware().linkListeners, listener),
}));
jest.mock('expo-sharing', () => ({
  shareAsync: async (uri, options) => void mockHardware().shared.push({ uri, ...options }),
}));
jest.mock('expo-print', () => ({ printAsync: async ({ html }) => void mockHardware().printed.push(html) }));
jest.mock('expo-local-authentication', () => ({
  isEnrolledAsync: async () => true,
  authenticateAsync: async () => ({ success: mockHardware().faceMatches }),
}));
jest.mock('expo-screen-capture', () => {
  const hide = (hidden) => async () => void (mockHardware().hiddenFromSwitcher = hidden);
  return require('react-native').Platform.OS === 'ios'
    ? { enableAppSwitcherProtectionAsync: hide(true), disableAppSwitcherProtectionAsync: hide(false) }
    : { preventScreenCaptureAsync: hide(true), allowScreenCaptureAsync: hide(false) };
});
jest.mock('expo-image', () => ({
  Image: Object.assign((props) => require('react').createElement('ExpoImage', props), {
    clearDiskCache: async () => true,
    clearMemoryCache: async () => true,
  }),
}));
jest.mock('expo-network', () => ({
  addNetworkStateListener: (listener) => mockSubscription(mockHardware().networkListeners, listener),
}));
jest.mock('react-native/Libraries/AppState/AppState', () => ({
  __esModule: true,
  default: {
    currentState: 'active',
    addEventListener: (event, listener) =>
      mockSubscription(event === 'change' ? mockHardware().appStateListeners : new Set(), listener),
  },
}));

jest.mock('expo-task-manager', () => ({ defineTask: (name, task) => mockHardware().tasks.set(name, task) }));
jest.mock('expo-background-task', () => require('./background'));

jest.mock('expo-camera', () => require('./photos').camera);
jest.mock('expo-image-picker', () => require('./photos').picker);
jest.mock('expo-image-manipulator', () => require('./photos').manipulator);

jest.mock('react-native-modal-datetime-picker', () => 'DateTimePickerModal');
jest.mock('react-native-safe-area-context', () => require('react-native-safe-area-context/jest/mock').default);
jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => {
  const box = (height) => () => ({ x: 0, y: 0, width: 390, height });
  return {
    ...jest.requireActual('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
    measureParentSize: box(844),
    measureFirstChildLayout: box(844),
    measureItemLayout: box(100),
  };
});
