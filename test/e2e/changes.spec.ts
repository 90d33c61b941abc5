import { LOGINS } from '../../dev/logins';
import { expect, test } from './support/fixtures';
import { loseReplies, silenceSocket } from './support/network';
import { inMinutes, tomorrowAt } from './support/trips';

const { asha, meera, kabir, imran } = LOGINS;

test('a member changes their party size', async ({ open, api }) => {
  const rideId = await api.postRide(asha);
  await api.join(kabir, rideId);
  const phone = await open(kabir, { rideId });
  await phone.tap('Change seats');
  await phone.choose('3 seats');
  await phone.tap('Change to 3 seats');
  await phone.sees('4/4 seats', 'Party of 3');
});

test('a full 5-seater reopens as a 7-seater, and locked fields say why', async ({ open, api }) => {
  const rideId = await api.postRide(asha, { partySize: 2 });
  await api.join(kabir, rideId, 2);
  const phone = await open(asha, { rideId });
  await phone.sees('Full');
  await phone.tap('Edit ride');
  await phone.sees(
    /^The route cannot change/,
    /^The time cannot change/,
    /^Girls only cannot change/,
  );
  await expect(phone.control(/^Destination:/)).toBeDisabled();

  await phone.choose(/^7-seater/);
  await phone.tap('Save changes');
  await phone.sees('4/6 seats', 'Open');
});

test('the route and time can be edited until someone joins, even in mid-edit', async ({
  open,
  api,
}) => {
  const rideId = await api.postRide(asha);
  const phone = await open(asha, { rideId });
  await phone.tap('Edit ride');
  await phone.pickPlace('Destination', 'mysuru', /^Mysuru/);
  await phone.pickTomorrowAt('6:15 PM');
  await phone.tap('Save changes');
  await phone.sees('1/4 seats', '6:15 PM', /^Mysuru/);

  await phone.tap('Edit ride');
  await phone.pickTomorrowAt('7:00 PM');
  await phone.field('Note (optional)').fill('Bring a coat');
  await api.join(kabir, rideId);
  await phone.sees(/That change was undone/);
  await phone.tap('Save changes');
  await phone.sees('2/4 seats', '6:15 PM', '“Bring a coat”');
});

test('the creator removes a member and a leaver, and then cancels', async ({ open, api }) => {
  const rideId = await api.postRide(asha);
  await api.join(meera, rideId);
  await api.act(meera, rideId, 'leave');
  await api.join(kabir, rideId, 2);
  const [creator, member] = await Promise.all([open(asha, { rideId }), open(kabir, { rideId })]);
  await member.sees('Asha Nair');

  await creator.remove('Kabir Shah');
  await member.sees('The creator removed you from this ride.', '1/4 seats');
  await member.seesNo('Asha Nair');
  await creator.remove('Meera Rao');
  await creator.seesNo('Left this ride');

  await creator.confirm('Cancel ride');
  await member.sees('Cancelled');
  await expect(creator.control('Edit ride')).toHaveCount(0);
});

test('going back to the old time after a lost reply saves the old time', async ({ open, api }) => {
  const rideId = await api.postRide(asha);
  const phone = await open(asha, { rideId, prepare: silenceSocket });
  await phone.tap('Edit ride');
  await phone.pickTime('10:00 AM');
  await loseReplies(phone.page, `**/rides/${rideId}`);
  await phone.tap('Save changes');
  await phone.sees(/^We could not confirm/);

  await phone.page.unrouteAll({ behavior: 'wait' });
  await phone.pickTime('9:00 AM');
  await phone.tap('Save changes');
  await phone.sees('Ride updated', '9:00 AM');
  expect(await api.ridesCreatedBy(asha)).toMatchObject([{ departAt: tomorrowAt('09:00') }]);
});

test('after departure, leaving and withdrawing promise no way back', async ({
  open,
  api,
  clock,
}) => {
  const rideId = await api.postRide(asha, { departAt: inMinutes(15) });
  await api.join(kabir, rideId);
  await api.act(imran, rideId, 'driver/accept');
  clock.set(inMinutes(50));
  const [member, driver] = await Promise.all([open(kabir, { rideId }), open(imran, { rideId })]);
  await member.tap('Leave');
  await member.sees(/you cannot join it again/);
  await driver.tap('Withdraw');
  await driver.sees(/too late for other drivers/);
});
