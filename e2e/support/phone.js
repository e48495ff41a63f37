import AxeBuilder from '@axe-core/playwright';
import { expect } from '@playwright/test';

const SHOWN = { visible: true };

/** The web app in a page. Screens beneath the top one stay in the document, so only what shows is found. */
export class Phone {
  constructor(page, server) {
    Object.assign(this, { page, server });
  }

  /** Opens a path of the app, signed in as `customer` if there is one. */
  async open(path = '', customer) {
    if (customer) {
      await this.page.goto(`${this.server.url}/app/metadata.json`);
      await this.page.evaluate((token) => {
        localStorage.clear();
        sessionStorage.setItem('token', token);
      }, customer.token);
    }
    await this.page.goto(`${this.server.url}/app/${path}`);
  }

  /** Opens it, and waits until alerts can reach it. */
  openForAlerts = (path, customer) =>
    Promise.all([this.page.waitForResponse(/\/devices$/), this.open(path, customer)]);

  role = (role, name) => this.page.getByRole(role, { name, exact: true });
  button = (name) => this.role('button', name);
  text = (text) => this.page.getByText(text).filter(SHOWN).first();
  field = (label) => this.page.getByLabel(label, { exact: true }).filter(SHOWN);

  /** The last match is the one on top, when a sheet covers a screen. */
  tap = (name) => this.button(name).last().click();
  choose = (name) => this.role('radio', name).last().click();
  goToTab = (name) => this.role('tab', name).click();
  type = (label, value) => this.field(label).fill(value);
  sees = (text) => expect(this.text(text)).toBeVisible();
  seesHeading = (name) => expect(this.role('heading', name)).toBeVisible();

  /** Fails on anything serious that axe finds on the screen as it is now. */
  async isAccessible() {
    await this.page.evaluate(() => {
      const ends = (animation) => animation.effect.getTiming().iterations !== Infinity;
      return Promise.allSettled(
        document
          .getAnimations()
          .filter(ends)
          .map(({ finished }) => finished),
      );
    });
    const { violations } = await new AxeBuilder({ page: this.page }).setLegacyMode().analyze();
    const serious = violations.filter(({ impact }) => ['serious', 'critical'].includes(impact));
    expect(serious.map(({ id, nodes }) => `${id}: ${nodes[0].html}`)).toEqual([]);
  }
}
