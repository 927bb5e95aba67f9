import { fork, type ChildProcess } from 'node:child_process';
import { once } from 'node:events';
import { join } from 'node:path';
import { registeredTasks } from './background';
import { hardware, wipeHardware } from './hardware';
import { connectNetwork } from './network';

const REAL_TIMERS = [
  ...['hrtime', 'nextTick', 'performance', 'queueMicrotask', 'requestAnimationFrame', 'cancelAnimationFrame'],
  ...['setImmediate', 'clearImmediate', 'setInterval', 'clearInterval', 'setTimeout', 'clearTimeout'],
];

let server: ChildProcess | undefined;
let running: { library: typeof import('@testing-library/react-native'); close(): Promise<void> } | undefined;

async function tellServer(message: object) {
  server ??= fork(join(__dirname, 'server-process.mts'), { execArgv: ['--import', 'tsx'] });
  server.send(message);
  [hardware.serverUrl] = await once(server, 'message');
}

/** A real server and a factory-fresh phone in Berlin, both with their clocks at `now`. */
export async function startWorld(now = '2027-01-06T06:00:00Z') {
  jest.useFakeTimers({ now: Date.parse(now), advanceTimers: true, doNotFake: REAL_TIMERS });
  await tellServer({ fresh: true, now: Date.now() });
}

export async function travelTo(moment: string) {
  jest.setSystemTime(Date.parse(moment));
  await tellServer({ now: Date.now() });
}

export const restartServer = () => tellServer({ restart: true });

/** A man who uses the server directly, as a friend on another phone does. */
export async function signUpElsewhere(displayName: string) {
  const axios = require('axios');
  const form = { displayName, email: `${displayName.toLowerCase()}@example.com`, password: 'iron sharpens iron' };
  const options = { baseURL: hardware.serverUrl, adapter: 'http', proxy: false, headers: { connection: 'close' } };
  const { data } = await axios.post('/auth/signup', { ...form, timezone: process.env.TZ }, options);
  const api = axios.create({ ...options, headers: { ...options.headers, authorization: `Bearer ${data.token}` } });
  return { ...form, id: data.user.id, api };
}

export async function killApp() {
  await running?.close();
  running = undefined;
  hardware.networkListeners.clear();
  hardware.appStateListeners.clear();
  hardware.linkListeners.clear();
}

/** The system loads the bundle and runs the task, with no screen. */
export async function runInBackground() {
  await killApp();
  jest.resetModules();
  connectNetwork();
  require('@/start').startApp();
  for (const name of registeredTasks) await hardware.tasks.get(name)();
  await require('@/store/accounts/account').closeAccount('loading');
}

/** A cold start: every module is loaded afresh. Use the returned Testing Library, which belongs to this launch. */
export async function launchApp() {
  await killApp();
  jest.resetModules();
  const library = require('@testing-library/react-native/pure');
  // Answers come from a real server in their own time, outside any act().
  globalThis.IS_REACT_ACT_ENVIRONMENT = false;
  library.configure({ asyncUtilTimeout: 20_000 });
  connectNetwork();
  const { App } = require('../../../App');
  const { closeAccount } = require('@/store/accounts/account');
  require('@/start').startApp();
  library.render(require('react').createElement(App));
  running = {
    library,
    async close() {
      library.cleanup();
      await closeAccount('loading');
    },
  };
  const { screen, fireEvent, act } = library;
  const press = async (name: string | RegExp, role = 'button') =>
    fireEvent.press(await screen.findByRole(role, { name }));
  const fill = async (label: string, text: string) => fireEvent.changeText(await screen.findByLabelText(label), text);
  return {
    ...running.library,
    press,
    fill,
    async signIn({ email, password }) {
      await fill('Email', email);
      await fill('Password', password);
      await press('Sign in');
      await screen.findByText('Notebook');
    },
    async signOut() {
      await press('Sign out');
      await screen.findByRole('heading', { name: /^Sign out/ });
      await press(/^Sign out/);
    },
    foreground: () => act(async () => hardware.appStateListeners.forEach((listener) => listener('active'))),
    setOnline: (online: boolean) =>
      act(async () => {
        hardware.online = online;
        hardware.networkListeners.forEach((listener) => listener({ isConnected: online }));
      }),
  };
}

afterEach(async () => {
  await killApp();
  // The query cache's last save waits by the clock, and would spin for ever once that was set back.
  await new Promise((resolve) => setTimeout(resolve, 500));
  jest.useRealTimers();
  wipeHardware();
});

afterAll(() => server?.disconnect());
