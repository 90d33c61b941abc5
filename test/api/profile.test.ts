import { expect, test } from 'vitest';
import { signInByCode } from '../support/codes';
import { badFieldsOf, ok, outcomeOf } from '../support/http';
import { driving, newLogin } from '../support/people';
import { stage } from '../support/scene';
import { onBothStores } from '../support/world';

async function stored(person, changes) {
  const saved = await ok(person.saveProfile(changes));
  expect(await ok(person.call('GET /me'))).toEqual(saved);
  return saved.profile;
}

onBothStores('the profile', (world) => {
  test('Profile Setup opens the ride routes, with notifications on', async () => {
    const person = await signInByCode(world);
    const { pushEnabled, ...typed } = newLogin().profile;
    expect(await outcomeOf(person.create())).toBe('403 profile_required');
    expect(await badFieldsOf(person.saveProfile({}))).toEqual([
      'gender',
      'name',
      'phone',
      'role',
      'whatsapp',
    ]);
    expect(await stored(person, typed)).toEqual({ ...typed, pushEnabled: true });
    expect(await outcomeOf(person.create())).toBe('201');
  });

  test('an edit that leaves pushEnabled out keeps it, and cannot touch the id or email', async () => {
    const person = await world.person({ pushEnabled: false });
    const edit = { pushEnabled: undefined, id: 'mine', email: 'other@example.com' };
    expect(await stored(person, edit)).toEqual(person.profile);
    expect(await ok(person.call('GET /me'))).toMatchObject({ id: person.id, email: person.email });
  });

  test('a phone number is stored as E.164, however it was spelled', async () => {
    const person = await world.woman();
    for (const phone of [
      '+91 090000 00001',
      ' +91-90000-00001 ',
      '+91 (90000) 00001',
      '+९१ ९०००० ००००१',
      '\u202a+91 90000 00001\u202c',
    ]) {
      expect((await stored(person, { phone })).phone, phone).toBe('+919000000001');
    }
    for (const phone of [
      '',
      '9000000001',
      '+91 9000',
      '+999 9000000001',
      'call me',
      919000000001,
    ]) {
      expect(await badFieldsOf(person.saveProfile({ phone }))).toEqual(['phone']);
    }
  });

  test('a name takes any script, trimmed, up to 80 code points', async () => {
    const person = await world.woman();
    const ride = await person.newRide();
    for (const name of ['आशा नायर', '李', '🙂'.repeat(80), `D'Souza "DJ" \\ <i>, {x}`, 'NULL']) {
      expect((await stored(person, { name: `  ${name} ` })).name).toBe(name);
      expect((await person.view(ride)).members[0].name).toBe(name);
    }
    for (const name of ['', '   ', '\u200b', '🙂'.repeat(81), 'a\0b', '\ud83d']) {
      expect(await badFieldsOf(person.saveProfile({ name }))).toEqual(['name']);
    }
  });

  test('a driver needs a whole vehicle, and a passenger keeps none', async () => {
    const driver = await world.driver();
    const longest = { make: 'm'.repeat(80), plate: 'P'.repeat(20), seats: 5 };
    const wrong = { make: 'm'.repeat(81), plate: 'P'.repeat(21), seats: 6 };
    expect((await stored(driver, { vehicle: longest })).vehicle).toEqual(longest);
    expect(await badFieldsOf(driver.saveProfile({ vehicle: null }))).toEqual(['vehicle']);
    expect(await badFieldsOf(driver.saveProfile({ vehicle: wrong }))).toEqual([
      'vehicle.make',
      'vehicle.plate',
      'vehicle.seats',
    ]);
    expect((await stored(driver, { role: 'passenger' })).vehicle).toBeNull();
  });

  test('a new name, number and WhatsApp choice show on the rides at once', async () => {
    const { ride, creator, member, driver } = await stage(world, 'driver_assigned');
    const contact = { phone: '+919000000001', whatsapp: false };
    for (const person of [member, driver])
      await ok(person.saveProfile({ name: 'Kiran', ...contact }));
    const seen = await creator.view(ride);
    for (const card of [seen.members[1], seen.driver])
      expect(card).toMatchObject({ name: 'Kiran', contact });
  });

  const WHILE_NOT_ENDED = [
    ['driver_assigned', '409 profile_locked'],
    ['in_progress', '409 profile_locked'],
    ['completed', '200'],
    ['cancelled', '200'],
  ] as const;

  test.each(WHILE_NOT_ENDED)(
    "the driver's role and seat count, when his ride is %s: %s",
    async (status, outcome) => {
      const { driver } = await stage(world, status);
      expect(await outcomeOf(driver.saveProfile(driving(7)))).toBe('200');
      expect(await outcomeOf(driver.saveProfile(driving(5)))).toBe(outcome);
      expect(await outcomeOf(driver.saveProfile({ role: 'passenger', vehicle: null }))).toBe(
        outcome,
      );
    },
  );

  test.each(WHILE_NOT_ENDED)(
    "a member's gender, when her girls-only ride is %s: %s",
    async (status, outcome) => {
      const { creator, member, leaver, driver } = await stage(world, status, { girlsOnly: true });
      expect(await outcomeOf(member.saveProfile({ name: 'Meera' }))).toBe('200');
      expect(await outcomeOf(creator.saveProfile({ gender: 'prefer_not_to_say' }))).toBe(outcome);
      expect(await outcomeOf(member.saveProfile({ gender: 'male' }))).toBe(outcome);
      for (const free of [leaver, driver])
        expect(await outcomeOf(free.saveProfile({ gender: 'other' }))).toBe('200');
    },
  );

  test('the gender lock follows girls-only being switched on and off', async () => {
    const creator = await world.woman();
    const ride = await creator.newRide();
    await ok(creator.edit(ride, { girlsOnly: true }));
    expect(await outcomeOf(creator.saveProfile({ gender: 'other' }))).toBe('409 profile_locked');
    await ok(creator.edit(ride, { girlsOnly: false }));
    expect(await outcomeOf(creator.saveProfile({ gender: 'other' }))).toBe('200');
  });
});
