import { LOGINS } from '../../dev/logins';
import { expect, latestCode, test } from './support/fixtures';
import { holdRequests, loseReplies, silenceSocket } from './support/network';

const { asha, kabir, imran } = LOGINS;

test('acceptance 11: deleting the account cancels its ride and removes the profile', async ({
  open,
  api,
  site,
}) => {
  const { user } = await site.stack.signIn(asha);
  const rideId = await api.postRide(asha);
  await api.join(kabir, rideId);
  const [phone, member] = await Promise.all([open(asha), open(kabir, { rideId })]);
  await phone.addAuthenticator();
  await phone.openTab('Profile');
  await phone.tap('Passkeys');
  await phone.tap('Add a passkey');
  await phone.sees('Passkey 1');
  await phone.tap('Back');

  await phone.tap('Delete my account and data');
  await expect(phone.control('Delete my account and data')).toBeDisabled();
  await phone.field('Type DELETE to confirm').fill('delete ');
  await phone.tap('Delete my account and data');
  await phone.sees('Your account and data were deleted', 'Continue with email');

  await member.sees('Cancelled');
  await member.seesNo('Asha Nair');
  expect(await site.stack.store.users.byId(user.id)).toBeNull();
  await phone.tap('Sign in with a passkey');
  await phone.sees('That passkey was not accepted.');
  expect(await phone.stored()).toBe('');
});

for (const how of ['signing out', 'a sign-in that the server ends']) {
  test(`${how} leaves nothing on the phone`, async ({ open, api, site }) => {
    await api.postRide(asha);
    const phone = await open(kabir, { prepare: (page) => page.clock.install() });
    await phone.searchCampusToAirport('9:00 AM');
    await expect.poll(() => phone.stored()).toContain('Asha Nair');

    await phone.openTab('Profile');
    if (how === 'signing out') await phone.tap('Sign out');
    else {
      const token = await phone.page.evaluate(() => sessionStorage.getItem('seatfolk.token'));
      await fetch(`${site.stack.url}/auth/sign-out`, {
        method: 'POST',
        headers: { authorization: `Bearer ${token}` },
      });
    }
    await phone.sees('Continue with email');
    await phone.page.clock.runFor(5000);
    expect(await phone.stored()).toBe('');
  });
}

test('a passenger becomes a driver, and switches notifications off', async ({ open, api }) => {
  const phone = await open(kabir);
  await phone.openTab('Profile');
  await phone.tap('Allow notifications on this phone');
  await phone.seesNo('Allow notifications on this phone');
  await phone.toggle('Notifications');
  await phone.tap('Edit profile');
  await phone.choose('Driver');
  await phone.tap('Save profile');
  await phone.sees('Enter your number plate.');

  await phone.field('Vehicle make').fill('Kia Carens');
  await phone.field('Number plate').fill('KA 00 AA 0001');
  await phone.choose('7 seats');
  await phone.tap('Save profile');
  await phone.openTab('Find');
  await phone.sees('Driver Board');
  expect((await api.call(kabir, 'GET', '/me')).profile).toMatchObject({
    pushEnabled: false,
    vehicle: { seats: 7 },
  });
});

test('a driver who holds a ride is told why their role cannot change', async ({ open, api }) => {
  await api.act(imran, await api.postRide(asha), 'driver/accept');
  const phone = await open(imran);
  await phone.openTab('Profile');
  await phone.tap('Edit profile');
  await phone.choose('Passenger');
  await phone.tap('Save profile');
  await phone.sees(/^Your role cannot change/);
});

test('only what was changed is sent, and a switch ends where it was left', async ({
  open,
  api,
}) => {
  const phone = await open({ ...kabir, profile: { ...kabir.profile, pushEnabled: false } });
  await phone.openTab('Profile');
  await phone.tap('Edit profile');
  await api.call(kabir, 'PATCH', '/me', { name: 'Kabir S.' });
  await phone.toggle('WhatsApp');
  await phone.tap('Save profile');
  await phone.sees('Profile saved');

  const held = await holdRequests(phone.page, '**/me');
  await phone.toggle('Notifications');
  await phone.toggle('Notifications');
  const lastSaved = phone.page.waitForResponse(
    (reply) => reply.request().postData() === '{"pushEnabled":false}',
  );
  held.release();
  await lastSaved;
  await expect(phone.control('Notifications', 'switch')).not.toBeChecked();
  expect((await api.call(kabir, 'GET', '/me')).profile).toMatchObject({
    name: 'Kabir S.',
    whatsapp: false,
    pushEnabled: false,
  });
});

test('a passkey and a deletion whose replies are lost are reported as done', async ({ open }) => {
  const phone = await open(asha, { prepare: silenceSocket });
  await phone.addAuthenticator();
  await phone.openTab('Profile');
  await phone.tap('Passkeys');
  await loseReplies(phone.page, '**/register/verify');
  await phone.tap('Add a passkey');
  await phone.sees('Passkey added', 'Passkey 1');
  await phone.tap('Back');

  await phone.tap('Delete my account and data');
  await phone.field('Type DELETE to confirm').fill('DELETE');
  await loseReplies(phone.page, '**/me', 'DELETE');
  await phone.tap('Delete my account and data');
  await phone.sees('Your account and data were deleted', 'Continue with email');
});

test('a sign-out with no connection reaches the server once there is one', async ({
  open,
  site,
}) => {
  const phone = await open(asha);
  await phone.openTab('Profile');
  const token = await phone.page.evaluate(() => sessionStorage.getItem('seatfolk.token'));
  await phone.page.route(`${site.stack.url}/**`, (route) => route.abort());
  await phone.tap('Sign out');
  await phone.sees('Continue with email');
  await site.stack.call(token, 'GET', '/me');

  await phone.page.unrouteAll();
  await phone.page.reload();
  await expect.poll(() => phone.stored()).toBe('');
  await expect(site.stack.call(token, 'GET', '/me')).rejects.toThrow('unauthenticated');
});

test('the web page deletes an account with no app', async ({ page, site }) => {
  const { user } = await site.stack.signIn(asha);
  await page.goto(`${site.stack.url}/delete-account`);
  await page.getByLabel('Email').fill(asha.email);
  await page.getByRole('button', { name: 'Send me a code' }).click();
  await page.getByLabel('Type DELETE to confirm').fill('delete');
  await page.getByLabel('Code').fill(latestCode(site));
  await page.getByRole('button', { name: 'Delete my account and data' }).click();
  await expect(page.getByRole('heading')).toHaveText('Account deleted');
  expect(await site.stack.store.users.byId(user.id)).toBeNull();
});
