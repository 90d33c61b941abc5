import { LOGINS } from '../../dev/logins';
import { expect, test } from './support/fixtures';
import { failRequests } from './support/network';

const { asha, meera, kabir } = LOGINS;

test('a newcomer to a girls-only ride gets the numbers once she is confirmed', async ({
  open,
  api,
}) => {
  const rideId = await api.postRide(asha, { girlsOnly: true });
  const [creator, joiner] = await Promise.all([open(asha, { rideId }), open(meera, { rideId })]);
  await joiner.tap('Join ride');
  await joiner.sees('Who gets your number', /^On Seatfolk since \w+ \d{4} · 0 rides$/);
  await joiner.tap('Join with 1 seat');
  await joiner.sees('Waiting to be confirmed');
  await expect(joiner.control('Call Asha Nair')).toHaveCount(0);

  await creator.confirm('Meera Rao, Party of 1, not confirmed yet', 'Share our numbers');
  await expect(joiner.control('Call Asha Nair')).toBeVisible();
  await joiner.seesNo('Waiting to be confirmed');
});

test('blocking offers to leave a shared ride, and is undone in Profile', async ({ open, api }) => {
  const rideId = await api.postRide(kabir);
  await api.join(asha, rideId);
  const phone = await open(asha, { rideId });
  await phone.tap(/^Kabir Shah, /);
  await phone.tap('Block');
  await phone.sees('Block Kabir Shah?');
  await phone.confirm('Block', 'Leave ride');
  await phone.sees('You cannot join this ride again.');

  await phone.tap('Back');
  await phone.openTab('Profile');
  await phone.tap('Blocked people');
  await phone.tap('Unblock');
  await phone.sees('Nobody is blocked');
});

test('someone who joined and left is reported from Updates, and a failure keeps the text', async ({
  open,
  api,
  site,
}) => {
  const rideId = await api.postRide(meera);
  for (const login of [asha, kabir]) await api.join(login, rideId);
  await api.act(kabir, rideId, 'leave');
  const phone = await open(asha);
  await phone.tap('Updates, 2 unread');
  await phone.tap('Block or report');
  await phone.tap('Report');
  await phone.field('What happened?').fill('He keeps calling.');
  await failRequests(phone.page, '**/reports');
  await phone.tap('Send report');
  await phone.sees(/^Something went wrong/);

  await phone.page.unrouteAll({ behavior: 'wait' });
  await phone.tap('Send report');
  await phone.sees('Report sent', 'Someone left your ride');
  expect(site.stack.mailbox.mail).toMatchObject([
    { text: expect.stringMatching(/kabir@example.com[^]*He keeps calling/) },
  ]);
});
