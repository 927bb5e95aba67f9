// What a phone keeps between launches of the app. It lives on the global object, which resetting modules leaves alone.
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

const factoryFresh = () => ({
  storage: new Map<string, string>(),
  keychain: new Map<string, string>(),
  folder: mkdtempSync(join(tmpdir(), 'mens-social-phone-')),
  allowsCamera: true,
  cameraPrompts: 0,
  /** Whether he picks something in the photo library, or closes it. */
  choosesPhoto: true,
  /** The link that the system starts the app with. */
  launchLink: null as string | null,
  linkListeners: new Set<(event: { url: string }) => void>(),
  timezone: process.env.TZ,
  reloads: 0,
  /** What was handed to the share and print sheets. */
  shared: [] as { uri: string; mimeType?: string }[],
  printed: [] as string[],
  /** Whether the face that the phone is shown is his. */
  faceMatches: true,
  hiddenFromSwitcher: false,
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
