import AxeBuilder from '@axe-core/playwright';
import { LOGINS } from '../../dev/logins';
import { expect, latestCode, test } from './support/fixtures';
import { failRequests, holdRequests } from './support/network';
import type { Phone } from './support/phone';
import { AIRPORT, CAMPUS } from './support/trips';

const { asha, meera, kabir, imran } = LOGINS;

const long = (words: string, length: number) => words.repeat(20).slice(0, length).trim();
const LONG_RIDE = {
  pickup: { ...CAMPUS, label: long('The second gate behind the old library ', 200) },
  destination: { ...AIRPORT, label: long('Kempegowda', 200) },
  note: long('दो सूटकेस 🧳 and a guitar. ', 190),
  carSize: 7 as const,
};
const LONG_RIDE_CARD = /^The second gate/;

/** Checks the screen with axe, and at both widths for anything that sticks out. */
async function inspect({ page }: Phone, name: string) {
  await page.waitForFunction(() =>
    document
      .getAnimations()
      .every(
        (animation) =>
          animation.playState !== 'running' ||
          animation.effect?.getTiming().iterations === Infinity,
      ),
  );

  const { violations } = await new AxeBuilder({ page })
    .setLegacyMode()

    .analyze();
  const serious = violations.filter(({ impact }) => impact === 'serious' || impact === 'critical');
  expect
    .soft(
      serious.map(({ id, nodes }) => `${id}: ${nodes[0]?.html}`),
      name,
    )
    .toEqual([]);

  for (const size of [
    { width: 430, height: 932 },
    { width: 320, height: 640 },
  ]) {
    await page.setViewportSize(size);
    // Lists measure themselves again a moment after a resize.
    await page.evaluate(
      () => new Promise((settled) => requestAnimationFrame(() => requestIdleCallback(settled))),
    );
    const stickingOut = () =>
      page
        .locator('[dir=auto]:visible, input:visible, button:visible')
        .evaluateAll((elements) =>
          elements
            .filter((element) => element.getBoundingClientRect().right > innerWidth + 1)
            .map((element) => element.outerHTML),
        );
    await expect.poll(stickingOut, name).toEqual([]);
    if (test.info().project.name !== 'screenshots') continue;
    await page.screenshot({ path: test.info().outputPath(`${name} at ${size.width}.png`) });
  }
  await expect(page.locator('#root')).not.toContainText(
    /\b(demo|test|sample|undefined|NaN)\b|[a-z]_[a-z]/,
  );
}

test('the way in', async ({ open, site }) => {
  const phone = await open(null);
  await phone.sees('Seatfolk');
  await inspect(phone, 'Welcome');
  await phone.tap('Continue with email');
  await phone.tap('Send code');
  await inspect(phone, 'Email');
  await phone.field('Email').fill(`${long('someone', 60)}@example.com`);
  await phone.tap('Send code');
  await phone.sees('Check your email');
  await phone.field('Code').fill(latestCode(site));
  await inspect(phone, 'Code');
  await phone.tap('Sign in');
  await phone.sees('Set up your profile');
  await inspect(phone, 'Profile Setup');
  await phone.choose('Driver');
  await phone.tap('Save and continue');
  await inspect(phone, 'Profile Setup with errors');
  await phone.field('Name').fill(long('Venkatanarasimha Rajuvaripeta ', 80));
  await phone.field('Phone number').fill('+12025550199');
  await phone.choose('Other');
  await phone.choose('Passenger');
  await phone.tap('Save and continue');
  await phone.sees('Not now');
  await inspect(phone, 'Passkey offer');
  await phone.tap('Not now');

  await phone.openTab('Profile');
  await inspect(phone, 'Profile');
  for (const screen of [
    'Edit profile',
    'Passkeys',
    'Place data credits',
    'Delete my account and data',
  ]) {
    await phone.tap(screen);
    await inspect(phone, screen);
    await phone.tap('Back');
  }
});

test('loading, failed, empty and offline', async ({ open }) => {
  const phone = await open(asha);
  await phone.sees('Create or search a ride');
  await inspect(phone, 'Find before a search');
  await phone.openTab('My Rides');
  await phone.sees('No rides created');
  await inspect(phone, 'My Rides empty');

  await failRequests(phone.page, '**/me/rides?segment=history');
  const held = await holdRequests(phone.page, '**/me/rides?segment=history');
  await phone.openTab('History');
  await expect(phone.control('Loading', 'progressbar')).toBeVisible();
  await inspect(phone, 'History loading');
  held.release();
  await phone.sees('That did not load');
  await inspect(phone, 'History failed');

  await phone.page.unrouteAll({ behavior: 'wait' });
  await phone.tap('Retry');
  await phone.sees('No past rides yet');
  await inspect(phone, 'History empty');

  await phone.page.context().setOffline(true);
  await phone.openTab('My Rides');
  await phone.openTab('Left');
  await phone.sees('No connection');
  await inspect(phone, 'My Rides offline');
});

test('searching and creating', async ({ open, api }) => {
  await api.postRide(meera, { ...LONG_RIDE, girlsOnly: true });
  await api.postRide(kabir);
  const phone = await open(asha);
  await phone.searchCampusToAirport('9:10 AM');
  await phone.sees('2 rides match');
  await inspect(phone, 'Find');
  await phone.tap(/^Change search/);
  await inspect(phone, 'Search');
  await phone.tap(/^Pickup:/);
  await inspect(phone, 'Recent places');
  await phone.field('Search for a place').fill('bangalore');
  await phone.sees('Suggestions');
  await inspect(phone, 'Suggestions');
  await phone.tap('Choose on map');
  await phone.control('Map', 'img').click();
  await inspect(phone, 'Choose on map');
  for (let screens = 3; screens > 0; screens--) await phone.tap('Back');

  await phone.tap('Create ride');
  await inspect(phone, 'Create Ride');
  for (const part of ['Date', 'Time']) {
    await phone.tap(new RegExp(`^${part}:`));
    await inspect(phone, part);
    await phone.tap('Close');
  }
  await phone.tap('Create ride');
  await phone.sees('Join instead');
  await inspect(phone, 'Join instead');
  await phone.tap('Close');
  await phone.choose(/^7-seater/);
  await phone.choose('6 seats');
  await phone.choose(/^5-seater/);
  await phone.control('6 seats', 'radio').scrollIntoViewIfNeeded();
  await inspect(phone, 'Party too big');
});

test('a ride full of long text', async ({ open, api }) => {
  const name = long('Venkatanarasimha Rajuvaripeta ', 80);
  await api.call(kabir, 'PUT', '/me', { ...kabir.profile, name });
  await api.call(imran, 'PUT', '/me', {
    ...imran.profile,
    vehicle: { make: long('Toyota Innova Hycross ', 80), plate: long('W', 20), seats: 7 },
  });
  const rideId = await api.postRide(asha, LONG_RIDE);
  await api.join(kabir, rideId, 3);

  const driver = await open(imran);
  await driver.sees('Need a driver');
  await inspect(driver, 'Driver Board');
  await driver.tap(LONG_RIDE_CARD);
  await inspect(driver, 'Ride Detail for a driver');
  await driver.tap('Join ride');
  await inspect(driver, 'Join sheet');
  await driver.tap('Close');
  await driver.confirm('Accept as driver', 'Accept ride');
  await inspect(driver, 'Ride Detail accepted');

  const creator = await open(asha);
  await creator.openTab('My Rides');
  await creator.sees('Driver assigned');
  await inspect(creator, 'My Rides');
  await creator.tap(LONG_RIDE_CARD);
  await creator.control(`Call ${name}`).scrollIntoViewIfNeeded();
  await inspect(creator, 'Ride Detail people');
  await creator.tap(`Remove ${name}`);
  await inspect(creator, 'Confirmation');
  await creator.tap('Keep');
  await creator.tap('Edit ride');
  await inspect(creator, 'Edit Ride');
  await creator.tap('Back');
  await creator.page.context().setOffline(true);
  await creator.sees('Offline');
  await inspect(creator, 'Ride Detail offline');

  await api.act(asha, rideId, 'cancel');
  const member = await open(kabir, { rideId: crypto.randomUUID() });
  await member.sees('Not available');
  await inspect(member, 'Not available');
  await member.tap('Find another ride');
  await member.openTab('History');
  await member.sees('Cancelled');
  await inspect(member, 'History');
});
