import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { ban, liftBan } from '../../backend/src/services/bans';
import { DAY } from '../fakes/clock';
import { addPasskey } from '../support/authenticator';
import { requestCode, signInByCode } from '../support/codes';
import { badFieldsOf, ok, outcomeOf, tally } from '../support/http';
import { inTurn, times } from '../support/lists';
import { seatsOf } from '../support/person';
import { stage } from '../support/scene';
import { onBothStores } from '../support/world';

onBothStores('among strangers', (world) => {
  test('whoever sees a name can ask how long that person has been here, and their rides', async () => {
    const { ride, member, driver, stranger, removed, leaver } = await stage(world, 'completed');
    await ok(member.cancel(await member.newRide()));
    const ask = (asker, whom) => asker.call(`GET /rides/${ride.id}/members/${whom.id}`);
    for (const person of [member, driver])
      expect(await ok(ask(stranger, person))).toEqual({
        since: world.clock.in(0).slice(0, 7),
        completedRides: 1,
      });
    expect(
      await tally([ask(removed, member), ask(stranger, leaver), ask(member, stranger)]),
    ).toEqual({ '404 not_available': 3 });
  });

  test('blocks are listed for the one who made them, up to 200, and go with either account', async () => {
    const [person, ...others] = await Promise.all(times(203, world.woman));
    expect(await tally([person.block(person), person.block({ id: randomUUID() })])).toEqual({
      '403 not_allowed': 1,
      '404 not_available': 1,
    });
    for (const other of others.slice(0, 198)) await ok(person.block(other));
    expect(await tally(others.slice(198).map(person.block))).toEqual({
      204: 2,
      '409 block_limit': 2,
    });
    await ok(person.block(others[0]));

    const blocksOf = async (who) => (await ok(who.call('GET /me/blocks'))).blocks;
    expect(await blocksOf(person)).toContainEqual({
      userId: others[0].id,
      name: others[0].profile.name,
    });
    expect(await blocksOf(others[0])).toEqual([]);
    await ok(others[0].deleteAccount());
    expect(await blocksOf(person)).toHaveLength(199);
  });

  test('a report mails the operator the reason, the ride and both addresses, five times a day', async () => {
    const { ride, creator, stranger } = await stage(world, 'open');
    await ok(stranger.block(creator));
    const text = 'Rude <b>calls</b>\nBcc: x@example.com';
    const report = (changes?) =>
      stranger.call('POST /reports', { rideId: ride.id, userId: creator.id, text, ...changes });
    for (const bad of [' ', 'x'.repeat(1001)])
      expect(await badFieldsOf(report({ text: bad }))).toEqual(['text']);

    expect(await tally(times(7, () => report()))).toEqual({ 204: 5, '429 rate_limited': 2 });
    const mail = world.mailbox.mail.at(-1);
    expect(mail.to).toBe('support@example.com');
    for (const fact of [text, ride.id, 'Campus gate', creator.email, stranger.email])
      expect(mail.text).toContain(fact);
    world.clock.advance(DAY);
    await ok(report());
  });

  test('a report that cannot be mailed says so, and does not count', async () => {
    const mailer = { send: () => Promise.reject(new Error('Away.')), close() {} };
    const { ride, creator, member } = await stage(
      await world.anotherServer({ parts: { mailer } }),
      'open',
    );
    const report = () =>
      member.call('POST /reports', { rideId: ride.id, userId: creator.id, text: 'Rude' });
    expect(await tally(await inTurn(6, report))).toEqual({ '503 unavailable': 6 });
  });

  test('a ban ends sign-ins and waiting rides, and holds for the mailbox even after deletion', async () => {
    const [person, other] = await inTurn(2, world.woman);
    const key = await addPasskey(person);
    const rides = [
      await ok(other.join(await person.newRide())),
      await ok(person.join(await other.newRide())),
    ];
    expect(await ban({ store: world.store, clock: world.now, publish() {} }, person.email)).toBe(1);

    expect(await outcomeOf(person.call('GET /me'))).toBe('401 unauthenticated');
    expect((await Promise.all(rides.map(other.view))).map(seatsOf)).toEqual([
      '1/4 cancelled',
      '1/4 open',
    ]);
    const challenge = await ok(world.call('POST /auth/passkey/assert/options'));
    expect(
      await outcomeOf(world.call('POST /auth/passkey/assert/verify', key.assert(challenge))),
    ).toBe('403 banned');

    const email = person.email.replace('@', '+again@');
    const code = await requestCode(world, email);
    const verify = (typed) =>
      outcomeOf(world.call('POST /auth/code/verify', { email, code: typed }));
    expect(await verify(code === '000000' ? '000001' : '000000')).toBe('401 code_invalid');
    expect(await verify(code)).toBe('403 banned');
    await liftBan(world.store, email);
    expect((await signInByCode(world, person.email)).id).toBe(person.id);
  });
});
