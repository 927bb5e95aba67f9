// What a phone keeps between launches of the app. It lives on the global object, which resetting modules leaves alone.
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

const factoryFresh = () => ({
  storage: new Map<string, string>(),
  keychain: new Map<string, string>(),
  folder: mkdtempSync(join(tmpdir(), 'mens-social-phone-')),
  /** The file that the photo library hands over next. */
  libraryPhoto: undefined as { uri: string; width: number; height: number } | undefined,
  serverUrl: '',
  online: true,
  networkListeners: new Set<(state: object) => void>(),
  appStateListeners: new Set<(state: string) => void>(),
  /** Background tasks by name, as the app defined them. */
  tasks: new Map<string, () => Promise<unknown>>(),
});

export const hardware: ReturnType<typeof factoryFresh> = (globalThis.hardware ??= factoryFresh());

export function wipeHardware() {
  rmSync(hardware.folder, { recursive: true, force: true });
  Object.assign(hardware, factoryFresh());
}
