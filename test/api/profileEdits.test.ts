import { expect, test } from 'vitest';
import { signInByCode } from '../support/codes';
import { badFieldsOf, ok, outcomeOf } from '../support/http';
import { onBothStores } from '../support/world';

const edit = (person, changes) => person.call('PATCH /me', changes);

onBothStores('changing part of a profile', (world) => {
  test('keeps the other fields, also when two phones save at once', async () => {
    const person = await world.driver();
    await Promise.all([
      ok(edit(person, { name: 'Ravi' })),
      ok(edit(person, { pushEnabled: false })),
    ]);
    expect((await ok(edit(person, {}))).profile).toEqual({
      ...person.profile,
      name: 'Ravi',
      pushEnabled: false,
    });
  });

  test('keeps the role and the vehicle in step, and respects the locks', async () => {
    const [driver, holder] = [await world.driver(), await world.driver()];
    expect(await badFieldsOf(edit(driver, { vehicle: null }))).toEqual(['vehicle']);
    expect((await ok(edit(driver, { role: 'passenger' }))).profile.vehicle).toBeNull();
    expect(await badFieldsOf(edit(driver, { role: 'driver' }))).toEqual(['vehicle']);
    await ok(holder.accept(await driver.newRide()));
    expect(await outcomeOf(edit(holder, { role: 'passenger' }))).toBe('409 profile_locked');
    expect(await outcomeOf(edit(await signInByCode(world), { name: 'Ravi' }))).toBe(
      '403 profile_required',
    );
  });

  test.each([
    { phone: '+91 1234 5678' },
    { phone: null },
    ...['\u3164', '\u2800 \uFFA0', '\u115F\u1160', '\uFE0F\u034F', '\u{E0041}'].map((name) => ({
      name,
    })),
  ])('%j is refused', async (changes) => {
    expect(await badFieldsOf(edit(await world.woman(), changes))).toEqual(Object.keys(changes));
  });

  test.each([
    [{ phone: '\u202A+91 98450\uFE0D 12345\u3164\u202C' }, { phone: '+919845012345' }],
    [{ name: '\u200F\u3164As\u00ADha\u200D\u202E Rao\u2069' }, { name: 'Asha Rao' }],
    ...[
      'علی\u200Cرضا',
      'ශ්\u200Dරී',
      'അവന്\u200D',
      '葛\u{E0100}城',
      '👩\u200D❤\uFE0F\u200D👩',
      '🏴\u{E0067}\u{E0062}\u{E0073}\u{E0063}\u{E0074}\u{E007F}',
    ].map((name) => [{ name }, { name }]),
  ])('%j is saved as %j', async (changes, saved) => {
    expect((await ok(edit(await world.woman(), changes))).profile).toMatchObject(saved);
  });
});
