import { LOGINS } from '../../dev/logins';
import { test } from './support/fixtures';
import type { Phone } from './support/phone';
import { tomorrowAt } from './support/trips';

const { asha, meera, kabir } = LOGINS;

async function save({ page }: Phone, name: string) {
  await page.mouse.move(0, 0);
  await page.screenshot({ path: `docs/screenshots/${name}.png`, animations: 'disabled' });
}

test('the README’s pictures', async ({ open, api }) => {
  const rideId = await api.postRide(asha, {
    carSize: 7,
    partySize: 2,
    fare: { amount: 1800, currency: 'INR' },
    note: 'Flight at 7. Two suitcases.',
    departAt: tomorrowAt('04:30'),
  });
  const pickup = { label: 'Malleshwaram', lat: 13.0035, lon: 77.5709, sourceId: 'malleshwaram' };
  await api.postRide(kabir, { pickup, partySize: 3, departAt: tomorrowAt('04:50') });

  const phone = await open(meera);
  await phone.searchCampusToAirport('4:30 AM');
  await phone.sees('2 rides match');
  await save(phone, 'find');

  await phone.tap('Create ride');
  await phone.choose(/^7-seater/);
  await phone.choose('2 seats');
  await phone.sees('4 seats to share');
  await save(phone, 'create');
  await phone.confirm('Back', 'Discard');

  await phone.tap(/2 of 6 seats taken/);
  await phone.tap('Join ride');
  await phone.choose('3 seats');
  await api.join(kabir, rideId, 2);
  await phone.sees('Seats just taken');
  await save(phone, 'join');

  await phone.choose('1 seat');
  await phone.tap('Join with 1 seat');
  await phone.sees('5/6 seats', /^You’re in/);
  await phone.seesNo(/^You’re in/);
  await save(phone, 'ride');
});
