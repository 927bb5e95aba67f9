import {
  expect,
  type Browser,
  type BrowserContext,
  type Locator,
  type Page,
  type WebSocketRoute,
} from '@playwright/test';

export interface PhoneOptions {
  timezone?: string;
  locale?: string;
  viewport?: { width: number; height: number };
  permissions?: string[];
  reducedMotion?: 'reduce' | 'no-preference';
  deviceScaleFactor?: number;
  userAgent?: string;
  serviceWorkers?: 'allow';
}

type Point = { x: number; y: number };

const pause = (ms: number) => new Promise((resolve) => setTimeout(resolve, ms));

/** Runs in an offline page: it sends nothing more, and a last request fails only after those before it. */
async function stopRequests() {
  const last = fetch('/health');
  XMLHttpRequest.prototype.send = () => {};
  window.fetch = () => new Promise(() => {});
  await last.catch(() => {});
}

/** A touch-screen browser with storage of its own, running the built app. */
export class Phone {
  /** A new page after each `launch`. */
  page: Page;
  /** Uncaught errors, and requests to any other host. */
  readonly faults: string[] = [];
  private online = true;
  private readonly sockets = new Set<WebSocketRoute>();

  private constructor(
    readonly context: BrowserContext,
    private readonly url: string,
  ) {}

  /** With no `now` the browser keeps its real clock and timers. */
  static async create(browser: Browser, url: string, now?: number, { timezone, ...options }: PhoneOptions = {}) {
    const context = await browser.newContext({
      viewport: { width: 390, height: 844 },
      hasTouch: true,
      isMobile: true,
      locale: 'en-US',
      serviceWorkers: 'block',
      timezoneId: timezone ?? 'UTC',
      ...options,
    });
    context.setDefaultTimeout(20_000);
    const phone = new Phone(context, url);
    if (now !== undefined) await context.clock.install({ time: now });
    context.on('weberror', (failure) => phone.faults.push(failure.error().stack));
    context.on('request', (request) => {
      if (request.url().startsWith('http') && !request.url().startsWith(url)) phone.faults.push(request.url());
    });
    await context.routeWebSocket(/socket\.io/, (socket) => {
      if (!phone.online) return socket.close();
      socket.connectToServer();
      phone.sockets.add(socket);
    });
    return phone;
  }

  /** Kills the app if it is running, and starts it. */
  async launch(path = '/') {
    // Closing a page releases the requests that a route was about to drop, so it must have none left.
    if (!this.online && this.page && !this.page.isClosed()) await this.page.evaluate(stopRequests);
    await this.page?.close();
    this.page = await this.context.newPage();
    await this.page.goto(this.url + path);
  }

  async signIn({ email, password }: { email: string; password: string }) {
    await this.field('Email').fill(email);
    await this.field('Password').fill(password);
    await this.button('Sign in').tap();
    await expect(this.page.getByRole('tab', { name: 'Today' })).toBeVisible();
  }

  async signUp({ displayName, email, password }: { displayName: string; email: string; password: string }) {
    await this.openTab('Sign up');
    await this.field('Display name').fill(displayName);
    await this.field('Email').fill(email);
    await this.field('Password').fill(password);
    await this.button('Create account').tap();
  }

  button(name: string | RegExp) {
    return this.page.getByRole('button', { name, exact: true });
  }

  field(name: string) {
    return this.page.getByRole('textbox', { name, exact: true });
  }

  /** Visible text only: screens underneath stay in the page. */
  text(text: string | RegExp) {
    return this.page.getByText(text, { exact: true }).filter({ visible: true });
  }

  openTab(name: string) {
    return this.page.getByRole('tab', { name, exact: true }).tap();
  }

  /** All that the app has stored, as JSON. Poll it before killing the app over a write that shows no sign of ending. */
  async stored() {
    return JSON.stringify(await this.context.storageState({ indexedDB: true }));
  }

  /** Cuts off the API and the socket. The app itself still loads, as an installed one would. */
  async goOffline() {
    this.online = false;
    await this.context.route('**', this.dropApiCalls);
    await Promise.allSettled([...this.sockets].map((socket) => socket.close()));
    this.sockets.clear();
    await this.announceNetwork('offline');
  }

  async goOnline() {
    this.online = true;
    await this.context.unroute('**', this.dropApiCalls);
    await this.announceNetwork('online');
  }

  /** Puts a finger on the target, and returns the function that lifts it. */
  async press(target: Locator) {
    const finger = await this.finger();
    await finger.down(await this.centreOf(target));
    return finger.up;
  }

  async hold(target: Locator, ms: number) {
    const lift = await this.press(target);
    await pause(ms);
    await lift();
  }

  /** Holds for exactly `ms` by the phone's clock, however slow the machine is. */
  async holdExactly(target: Locator, ms: number) {
    const { clock } = this.context;
    await target.tap({ trial: true });
    await clock.pauseAt((await this.page.evaluate(() => Date.now())) + 5000);
    const lift = await this.press(target);
    await clock.runFor(ms);
    await lift();
    await clock.resume();
  }

  /** Holds the coffee card until the verse shows. */
  async serveCoffee() {
    const lift = await this.press(this.page.getByTestId('coffee-card'));
    await expect(this.button('Write in notebook')).toBeAttached();
    await lift();
  }

  async doubleTap(target: Locator) {
    const finger = await this.finger();
    const point = await this.centreOf(target);
    await Promise.all([finger.down(point), finger.up(), finger.down(point), finger.up()]);
  }

  /** A double tap slow enough for the screen to change between its halves. */
  async tapTwice(target: Locator) {
    const { x, y } = await this.centreOf(target);
    await this.page.touchscreen.tap(x, y);
    await pause(80);
    await this.page.touchscreen.tap(x + 3, y - 3);
  }

  async swipe(target: Locator, { x: across = 0, y: down = 0 }: Partial<Point>) {
    const finger = await this.finger();
    const { x, y } = await this.centreOf(target);
    await finger.down({ x, y });
    for (let step = 1; step <= 10; step += 1) {
      await finger.move({ x: x + (across * step) / 10, y: y + (down * step) / 10 });
      await pause(16);
    }
    // A finger that rests before it lifts leaves no fling, which would swallow the next tap.
    await pause(300);
    await finger.up();
  }

  private async centreOf(target: Locator): Promise<Point> {
    // A trial waits until the target has stopped moving and nothing covers it.
    await target.tap({ trial: true });
    const { x, y, width, height } = await target.boundingBox();
    return { x: x + width / 2, y: y + height / 2 };
  }

  private async finger() {
    const devTools = await this.context.newCDPSession(this.page);
    const touch = (type, ...touchPoints: Point[]) => devTools.send('Input.dispatchTouchEvent', { type, touchPoints });
    return {
      down: (point: Point) => touch('touchStart', point),
      move: (point: Point) => touch('touchMove', point),
      up: () => touch('touchEnd'),
    };
  }

  private readonly dropApiCalls = (route) =>
    ['xhr', 'fetch'].includes(route.request().resourceType()) ? route.abort('internetdisconnected') : route.fallback();

  private async announceNetwork(event: 'online' | 'offline') {
    if (this.page && !this.page.isClosed()) await this.page.evaluate((name) => dispatchEvent(new Event(name)), event);
  }
}
