import { LOGINS } from '../../dev/logins';
import { expect, latestCode, test, WIDE_WINDOW } from './support/fixtures';
import type { Phone } from './support/phone';

const { asha, kabir } = LOGINS;

async function askForCode(phone: Phone, email: string) {
  await phone.tap('Continue with email');
  await phone.field('Email').fill(email);
  await phone.tap('Send code');
}

async function signIn(phone: Phone, site, email: string) {
  await askForCode(phone, email);
  await phone.sees('Check your email');
  await phone.field('Code').fill(latestCode(site).replace(/.../, ' $& '));
}

async function setUpProfile(phone: Phone) {
  await phone.field('Name').fill('  नंदिनी Iyer ');
  await phone.field('Phone number').fill('090000 00001');
  await phone.sees(/Will be saved as \+919000000001/);
  await phone.choose('Female');
  await phone.tap('Save and continue');
}

test('acceptance 1: a new user finds My Rides and History empty, each with Create', async ({
  open,
  site,
}) => {
  const phone = await open(null);
  await signIn(phone, site, '  Nandini@Example.COM ');
  await setUpProfile(phone);
  await phone.tap('Not now');
  await phone.sees('Create or search a ride');

  for (const [tab, heading] of [
    ['My Rides', 'No rides created'],
    ['History', 'No past rides yet'],
  ]) {
    await phone.openTab(tab);
    await phone.sees(heading);
    await phone.tap('Create ride');
    await phone.sees('3 seats to share');
    await phone.tap('Back');
  }
  await phone.openTab('Profile');
  await phone.sees('नंदिनी Iyer', 'nandini@example.com', '+919000000001');
});

test('a ride link opens its ride after sign-in and Profile Setup', async ({ open, api, site }) => {
  const phone = await open(null, { rideId: await api.postRide(asha, { partySize: 2 }) });
  await signIn(phone, site, 'new@example.com');
  await setUpProfile(phone);
  await phone.tap('Not now');
  await phone.sees('2/4 seats', 'Asha Nair');
  await phone.tap('Back');
  await phone.sees('Create or search a ride');
});

test('a wrong code is refused, and the right one then goes straight to Home', async ({
  open,
  site,
}) => {
  await site.stack.signIn(kabir);
  const phone = await open(null);
  await askForCode(phone, kabir.email);
  await phone.sees(/^Resend code in \d+ s$/);
  await phone.field('Code').fill(latestCode(site) === '000000' ? '000001' : '000000');
  await phone.sees('Code invalid or expired', /To get a new one, tap Resend code/);
  await phone.field('Code').fill(latestCode(site));
  await phone.sees('Where to?');
});

test('the form keeps the email while the server or its mail is down', async ({ open, site }) => {
  const phone = await open(null);
  await phone.page.route('**/auth/**', (route) => route.abort(), { times: 1 });
  await askForCode(phone, asha.email);
  await phone.sees(/^Could not reach Seatfolk/);

  await site.stack.mailbox.close();
  await phone.tap('Send code');
  await phone.sees(/^We could not send the email/);
  await expect(phone.field('Email')).toHaveValue(asha.email);
});

test('a passkey is offered after setup, signs in with nothing typed, and can be removed', async ({
  open,
  site,
}) => {
  const phone = await open(null);
  await phone.addAuthenticator();
  await signIn(phone, site, 'new@example.com');
  await setUpProfile(phone);
  await phone.tap('Add a passkey');
  await phone.openTab('Profile');
  await phone.tap('Sign out');

  const assertion = phone.page.waitForRequest('**/assert/verify');
  await phone.tap('Sign in with a passkey');
  await phone.openTab('Profile');
  await phone.sees('new@example.com');
  const replay = await phone.page.request.fetch(await assertion);
  expect(await replay.json()).toMatchObject({ code: 'passkey_invalid' });

  await phone.tap('Passkeys');
  await phone.confirm('Remove passkey 1', 'Remove');
  await phone.sees('No passkeys');
  await phone.tap('Back');
  await phone.tap('Sign out');
  await phone.tap('Sign in with a passkey');
  await phone.sees('That passkey was not accepted.');
});

test('a declined passkey prompt is no error', async ({ open }) => {
  const phone = await open(asha);
  await (await phone.addAuthenticator()).declinePrompts();
  await phone.openTab('Profile');
  await phone.tap('Passkeys');
  // The button works a second time only once the first prompt has ended.
  let prompts = 0;
  phone.page.on(
    'request',
    (request) => (prompts += Number(request.url().endsWith('/register/options'))),
  );
  await expect.poll(() => phone.tap('Add a passkey').then(() => prompts)).toBeGreaterThan(1);
  await expect(phone.page.locator('[role=progressbar]')).toHaveCount(0);
  await expect(phone.page.getByRole('alert')).toHaveCount(0);
});

test('without passkey support there is only email', async ({ open }) => {
  const phone = await open(null, {
    prepare: (page) => page.addInitScript('delete window.PublicKeyCredential'),
  });
  await phone.sees('Continue with email');
  await phone.seesNo('Sign in with a passkey');
});

test('the panel shows the mail, and signs each tab in as its own person', async ({
  open,
  site,
}) => {
  const first = await open(null, WIDE_WINDOW);
  await askForCode(first, 'new@example.com');
  await first.sees(/sign-in code is \d{6}/);
  await first.tap(/^Asha Nair/);
  await first.sees('Where to?');

  const second = await first.page.context().newPage();
  await second.goto(site.url);
  await second.getByRole('button', { name: 'Imran Sheikh' }).click();
  await expect(second.getByRole('heading', { name: 'Driver Board' })).toBeVisible();
  await first.page.reload();
  await first.sees('Where to?');
});

test('a code still works after the app was closed to read it', async ({ open, site }) => {
  const phone = await open(null);
  await askForCode(phone, 'new@example.com');
  await phone.sees('Check your email');
  await phone.page.reload();
  await phone.tap('Continue with email');
  await phone.field('Email').fill('new@example.com');
  await phone.tap('I already have a code');
  await phone.field('Code').fill(latestCode(site));
  await phone.sees('Set up your profile');
  expect(site.stack.mailbox.mail).toHaveLength(1);
});

test('the country code follows the time zone and can be changed, and the passkey offer outlasts a drop', async ({
  open,
  site,
}) => {
  const phone = await open(null, { locale: 'en-US' });
  await signIn(phone, site, 'new@example.com');
  await phone.field('Phone number').fill('74001 23456');
  await phone.sees(/Will be saved as \+917400123456/);
  for (const [shown, typed, country, saved] of [
    ['IN +91', 'kingdom', 'United Kingdom (+44)', /as \+447400123456/],
    ['GB +44', '+91', 'India (+91)', /as \+917400123456/],
  ]) {
    await phone.tap(shown);
    await phone.field('Search countries').fill(typed);
    await phone.tap(country);
    await phone.sees(saved);
  }

  await setUpProfile(phone);
  await phone.sees('Skip the code next time');
  await phone.page.context().setOffline(true);
  await phone.sees('Offline');
  const reread = phone.page.waitForResponse('**/me');
  await phone.page.context().setOffline(false);
  await reread;
  await phone.tap('Not now');
  await phone.sees('Where to?');
});
