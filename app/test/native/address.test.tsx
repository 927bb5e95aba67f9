import Constants from 'expo-constants';
import { TurboModuleRegistry } from 'react-native';

const { serverAddress } = jest.requireActual('@/platform/address');

function launch(scriptURL: string, hostUri?: string) {
  Constants.expoConfig = { hostUri };
  jest.spyOn(TurboModuleRegistry, 'getEnforcing').mockReturnValue({ getConstants: () => ({ scriptURL }) });
}

jest.mock('expo-constants', () => ({ __esModule: true, default: {} }));

afterEach(() => {
  jest.restoreAllMocks();
  delete process.env.EXPO_PUBLIC_API_URL;
  delete process.env.EXPO_PUBLIC_API_PORT;
});

test('Expo Go finds the server on the machine that its manifest names', () => {
  launch('file:///cached/bundle.js', '192.168.1.20:8081');
  process.env.EXPO_PUBLIC_API_PORT = '4100';
  expect(serverAddress()).toBe('http://192.168.1.20:4100');
});

test('a debug build, which has no manifest, finds the server on the machine that served its code', () => {
  launch('http://192.168.1.20:8081/app/index.bundle?platform=ios&dev=true');
  expect(serverAddress()).toBe('http://192.168.1.20:3000');
});

test('a release build uses the address that it was given, and guesses none', () => {
  launch('assets://index.android.bundle');
  expect(serverAddress).toThrow('EXPO_PUBLIC_API_URL');
  process.env.EXPO_PUBLIC_API_URL = 'https://men.example.org/';
  expect(serverAddress()).toBe('https://men.example.org');
});
