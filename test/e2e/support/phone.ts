import { setTimeout as sleep } from 'node:timers/promises';
import { expect, type Page } from '@playwright/test';

type Role = Parameters<Page['getByRole']>[0];
type Words = string | RegExp;

/** The whole text, with or without the invisible marks that isolate what people typed. */
function exactly(words: Words) {
  if (typeof words !== 'string') return words;
  const characters = [...words].map((character) => character.replace(/[\\^$.*+?()[\]{}|]/, '\\$&'));
  return new RegExp(['^', ...characters, '$'].join('[\u2068\u2069]*'));
}

/** One person's app, driven as they would drive it: by what the screen says. */
export class Phone {
  readonly page: Page;

  constructor(page: Page) {
    this.page = page;
  }

  /** The last match, because a sheet comes after the screen that it covers. */
  control(name: Words, role: Role = 'button') {
    return this.page.getByRole(role, { name, exact: true }).last();
  }

  field(label: string) {
    return this.control(label, 'textbox');
  }

  text(words: Words) {
    return this.page.getByText(exactly(words)).filter({ visible: true });
  }

  tap(name: Words) {
    return this.control(name).click();
  }

  choose(name: Words) {
    return this.control(name, 'radio').click();
  }

  toggle(name: string) {
    return this.control(name, 'switch').click();
  }

  openTab(name: string) {
    return this.control(name, 'tab').click();
  }

  /** Taps a button, and then `yes` in the sheet that asks about it. */
  async confirm(name: Words, yes: Words = name) {
    await this.tap(name);
    await this.page.getByRole('dialog').getByRole('button', { name: yes, exact: true }).click();
    await expect(this.page.getByRole('dialog')).toHaveCount(0);
  }

  async sees(...all: Words[]) {
    for (const words of all) await expect(this.text(words).first()).toBeVisible();
  }

  async seesNo(words: Words) {
    await expect(this.text(words)).toHaveCount(0);
  }

  async pickPlace(end: 'Pickup' | 'Destination', typed: string, name: RegExp) {
    await this.tap(new RegExp(`^${end}:`));
    await this.field('Search for a place').fill(typed);
    await this.sees('Suggestions');
    await this.page.getByRole('button', { name }).first().click();
  }

  async pickCampusToAirport() {
    await this.pickPlace('Pickup', 'iisc', /^Indian Institute of Science/);
    await this.pickPlace('Destination', 'blr airport', /^Bengaluru Airport/);
  }

  /** Sets tomorrow, at a time such as 9:20 AM. */
  async pickTomorrowAt(time: string) {
    await this.tap(/^Date:/);
    await this.page.getByRole('dialog').getByRole('radio').nth(1).click();
    await this.pickTime(time);
  }

  async pickTime(time: string) {
    const [hour, minute, half] = time.split(/[: ]/);
    await this.tap(/^Time:/);
    for (const [group, name] of [
      ['AM or PM', half],
      ['Hour', hour],
      ['Minute', minute],
    ]) {
      await this.page
        .getByRole('radiogroup', { name: group })
        .getByRole('radio', { name, exact: true })
        .click();
    }
    await this.tap(`Set ${time}`);
  }

  async searchCampusToAirport(time: string) {
    await this.tap('Search rides');
    await this.pickCampusToAirport();
    await this.pickTomorrowAt(time);
    await this.tap('Find rides');
  }

  async remove(name: string) {
    await this.tap(new RegExp(`^${name}, `));
    await this.confirm('Remove from this ride', 'Remove');
  }

  /** Two taps on one spot, as a thumb makes them: on whatever is there by the second. */
  async doubleTap(name: Words) {
    await this.control(name).click({ trial: true });
    const { x, y, width, height } = await this.control(name).boundingBox();
    const tap = () => this.page.mouse.click(x + width / 2, y + height / 2);
    // A finger does not wait for a busy page.
    await Promise.all([tap(), sleep(200).then(tap)]);
  }

  clipboard() {
    return this.page.evaluate(async () =>
      (await navigator.clipboard.readText()).replace(/[\u2068\u2069]/g, ''),
    );
  }

  /** All that the app has stored on the device. */
  stored() {
    return this.page.evaluate(() =>
      Object.entries(sessionStorage)
        .filter(([key]) => key.startsWith('seatfolk.'))
        .flat()
        .join('\n'),
    );
  }

  /** Gives the browser a fingerprint reader that accepts every prompt. */
  async addAuthenticator() {
    const devtools = await this.page.context().newCDPSession(this.page);
    await devtools.send('WebAuthn.enable');
    const { authenticatorId } = await devtools.send('WebAuthn.addVirtualAuthenticator', {
      options: {
        protocol: 'ctap2',
        transport: 'internal',
        hasResidentKey: true,
        hasUserVerification: true,
        isUserVerified: true,
      },
    });
    return {
      declinePrompts: () =>
        devtools.send('WebAuthn.setUserVerified', { authenticatorId, isUserVerified: false }),
    };
  }
}
