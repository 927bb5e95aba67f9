// WebDriver ends its session when WebKit's storage process ends, so here a script in the page does the typing.
import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { appendFileSync, cpSync } from 'node:fs';
import { expect, ok, test as base } from '../support/fixtures';
import { ENTRY_FIELD } from '../support/notebook';
import { miniBrowser, output } from './webkit';

const test = base.extend({
  now: new Date().toISOString(),
  webRoot: async ({ webRoot }, provide, info) => {
    cpSync(webRoot, info.outputPath('web'), { recursive: true, filter: (file) => !/\.(br|gz)$/.test(file) });
    await provide(info.outputPath('web'));
  },
});

/** Runs at each load: signs in, then types across the cut and reloads, then saves the draft that came back. */
async function inThePage({ email, password }, entryField) {
  const until = async (look) => {
    for (;;) {
      const found = await look();
      if (found) return found;
      await new Promise((resolve) => setTimeout(resolve, 100));
    }
  };
  const find = (label) => until(() => document.querySelector(`[aria-label="${label}"]`));
  const press = (text) =>
    [...document.querySelectorAll('button')].findLast((each) => each.textContent === text).click();
  const type = async (label, text) => (await find(label)).focus() ?? document.execCommand('insertText', false, text);
  const answer = (request) =>
    new Promise((resolve) => (request.onsuccess = request.onerror = () => resolve(request.result)));

  if (location.pathname !== '/app/notebook/entry') {
    await type('Email', email);
    await type('Password', password);
    press('Sign in');
    await find('serve the coffee');
    return location.assign('/app/notebook/entry');
  }
  if ((await find(entryField)).value) return press('Save');
  await type(entryField, 'Call ');
  console.log('ready for the cut');
  await until(async () => !(await answer(indexedDB.open('mens-social'))));
  await type(entryField, 'Dad');
  const frame = document.body.appendChild(document.createElement('iframe'));
  const database = await answer(frame.contentWindow.indexedDB.open('mens-social'));
  const stored = () => answer(database.transaction('entries').objectStore('entries').getAll());
  await until(async () => (await stored()).join().includes('Call Dad'));
  location.reload();
}

test('what he types after the connection to storage is lost is kept', async ({ server, webRoot }, info) => {
  const sam = await server.signUp();
  const given = JSON.stringify([{ email: sam.email, password: sam.password }, ENTRY_FIELD]);
  appendFileSync(`${webRoot}/browser-check.js`, `(${inThePage})(...${given});`);
  const home = info.outputPath('home');
  const browser = spawn(miniBrowser(), ['--enable-write-console-messages-to-stdout=true', server.url], {
    env: { ...process.env, XDG_DATA_HOME: home, XDG_CACHE_HOME: home },
  });
  let log = '';
  for (const stream of [browser.stdout, browser.stderr]) stream.on('data', (chunk) => (log += chunk));
  try {
    await expect.poll(() => log, { timeout: 40_000 }).toContain('ready for the cut');
    process.kill(Number(output('pgrep', '--parent', String(browser.pid), 'WebKitNetwork')), 'SIGKILL');
    await expect
      .poll(async () => (await ok(sam.get('/notes'))).items, { timeout: 30_000 })
      .toMatchObject([{ text: 'Call Dad' }]);
  } finally {
    browser.kill();
    await once(browser, 'exit');
  }
});
