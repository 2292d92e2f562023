import { expect, type Locator, type Page } from '@playwright/test';
import { DEMO_PASSWORD } from '../../../dev/demo/logins';
import { PORTS } from '../../emulators/address';

type Name = string | RegExp;

const isEmulator = (url: URL) => Object.values(PORTS).includes(Number(url.port));

/** One device, with storage of its own. Names are exact, and only what is on screen is found. */
export class Phone {
  constructor(readonly page: Page) {}

  role(role: Parameters<Page['getByRole']>[0], name?: Name) {
    return this.page.getByRole(role, { name, exact: true });
  }

  button(name: Name) {
    return this.role('button', name);
  }

  text(text: Name) {
    return this.page.getByText(text, { exact: true }).filter({ visible: true });
  }

  /** The open sheet or question. */
  get dialog() {
    return this.page.getByRole('dialog').last();
  }

  async tap(...names: Name[]) {
    for (const name of names) await this.button(name).click();
  }

  async tapInDialog(name: Name) {
    await this.dialog.getByRole('button', { name, exact: true }).click();
  }

  async choose(name: Name) {
    await this.role('radio', name).click();
  }

  async fill(label: string, value: string) {
    await this.page.getByLabel(label, { exact: true }).filter({ visible: true }).fill(value);
  }

  async tab(name: string) {
    await this.role('tab', name).click();
  }

  /** Launches the app at a link. */
  async open(path: string) {
    await this.page.goto(path);
  }

  async signIn(email: string, password = DEMO_PASSWORD) {
    await this.fill('E-mail', email);
    await this.fill('Password', password);
    await this.tap('Sign in');
    await expect(this.role('heading', 'Teams')).toBeVisible();
  }

  /** Airplane mode. The app cannot be launched in it, since it is served over the network. */
  async setOffline(isOffline: boolean) {
    await this.page.context().setOffline(isOffline);
  }

  /** Cuts off only the backend, from the next launch on. */
  async blockBackend() {
    await this.page.context().route(isEmulator, (route) => route.abort());
  }

  async unblockBackend() {
    await this.page.context().unroute(isEmulator);
  }

  /** Drags a real touch across an element. */
  async swipe(target: Locator, direction: 'left' | 'right') {
    const box = await target.boundingBox();
    const y = box.y + Math.min(box.height / 2, 100);
    const [from, to] = (direction === 'left' ? [0.9, 0.1] : [0.1, 0.9]).map(
      (share) => box.x + box.width * share,
    );
    const cdp = await this.page.context().newCDPSession(this.page);
    await cdp.send('Input.dispatchTouchEvent', { type: 'touchStart', touchPoints: [{ x: from, y }] });
    for (let step = 1; step <= 10; step += 1) {
      await cdp.send('Input.dispatchTouchEvent', {
        type: 'touchMove',
        touchPoints: [{ x: from + ((to - from) * step) / 10, y }],
      });
    }
    await cdp.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
    await cdp.detach();
  }
}
