import { execFileSync, spawn, type ChildProcess } from 'node:child_process';
import { existsSync, readdirSync, writeFileSync } from 'node:fs';
import { expect } from '@playwright/test';
import { Builder, By, type WebDriver, type WebElement } from 'selenium-webdriver';
import { freePort } from '../../scripts/free-port';

export const miniBrowser = () =>
  readdirSync('/usr/lib')
    .map((folder) => `/usr/lib/${folder}/webkit2gtk-4.1/MiniBrowser`)
    .find((path) => existsSync(path));

export const output = (program: string, ...args: string[]) => execFileSync(program, args, { encoding: 'utf8' }).trim();

/** WebKit, the engine of Safari, in a window of a phone's width. Its storage is that of a private session. */
export class WebKit {
  private constructor(
    readonly driver: WebDriver,
    private readonly service: ChildProcess,
  ) {}

  static async start() {
    const port = await freePort();
    const url = `http://127.0.0.1:${port}`;
    const service = spawn('WebKitWebDriver', [`--port=${port}`], {
      stdio: 'ignore',
      env: { ...process.env, TZ: 'UTC' },
    });
    await expect(() => fetch(`${url}/status`)).toPass({ intervals: [100] });
    const driver = await new Builder()
      .usingServer(url)
      .withCapabilities({
        browserName: 'MiniBrowser',
        'webkitgtk:browserOptions': { binary: miniBrowser(), args: ['--automation'] },
      })
      .build();
    // WebDriver cannot make the window this narrow.
    await expect(async () => {
      output('xdotool', 'search', '--onlyvisible', '--class', 'MiniBrowser', 'windowsize', '%@', '390', '880');
      expect(await driver.executeScript('return innerWidth')).toBe(390);
    }).toPass({ intervals: [200] });
    return new WebKit(driver, service);
  }

  async close() {
    await this.driver.quit().finally(() => this.service.kill());
  }

  /** Waits for the last element in sight that has this label, or else this text. */
  async find(name: string, within = '*'): Promise<WebElement> {
    const matches = By.xpath(`//*[@id="root" or @aria-modal]//${within}[@aria-label="${name}" or text()="${name}"]`);
    const inSight = async () => {
      for (const element of (await this.driver.findElements(matches)).reverse())
        if (await element.isDisplayed().catch(() => false)) return element;
    };
    return this.driver.wait(inSight, 20_000, `"${name}" did not appear`, 100);
  }

  /** Tries again while the target moves or is covered, as by the app's guard against a double tap. */
  async tap(name: string) {
    await expect(async () => (await this.find(name)).click()).toPass({ intervals: [100], timeout: 25_000 });
  }

  async type(label: string, words: string) {
    await (await this.find(label, '*[self::input or self::textarea]')).sendKeys(words);
  }

  /** Presses the target until `sign` appears. */
  async holdUntil(target: string, sign: string) {
    const origin = await this.find(target);
    await this.driver.actions({ async: true }).move({ origin }).press().perform();
    await this.find(sign);
    await this.driver.actions().clear();
  }

  run<Result>(script: (...args) => Result, ...args: unknown[]): Promise<Awaited<Result>> {
    return this.driver.executeScript(script, ...args);
  }

  async screenshot(path: string) {
    writeFileSync(path, await this.driver.takeScreenshot(), 'base64');
  }
}
