import { LOGINS } from '../../dev/logins';
import { expect, test } from './support/fixtures';

const { asha, meera, kabir } = LOGINS;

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

  await creator.confirm('Remove Kabir Shah', 'Remove');
  await member.sees('The creator removed you from this ride.', '1/4 seats');
  await member.seesNo('Asha Nair');
  await creator.confirm('Remove Meera Rao', 'Remove');
  await creator.seesNo('Left this ride');

  await creator.confirm('Cancel ride');
  await member.sees('Cancelled');
  await expect(creator.control('Edit ride')).toHaveCount(0);
});
