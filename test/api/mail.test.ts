import { afterEach, expect, test } from 'vitest';
import { MailError } from '../../backend/src/lib/mailer';
import { DAY, HOUR, MINUTE, SECOND } from '../fakes/clock';
import { ok } from '../support/http';
import { inTurn } from '../support/lists';
import { onBothStores } from '../support/world';

const tries = [];
let answer;
afterEach(() => void (answer = undefined));

const pushGateway = {
  async send(userId, title, body) {
    tries.push({ userId, title, body });
    await answer?.(userId);
  },
};

function mailTests(world) {
  async function mailTo(person, afterMs = 0) {
    world.clock.advance(afterMs);
    await world.runJobs();
    return tries.filter(({ userId }) => userId === person.id);
  }

  async function sharedRide() {
    const [creator, member] = [await world.person({ pushEnabled: false }), await world.woman()];
    const ride = await creator.newRide({ departAt: world.clock.in(2 * DAY) });
    await ok(member.join(ride));
    return { creator, member, ride };
  }

  test('a flurry of changes gives a first mail at once and one summary, each with the link', async () => {
    const { creator, member, ride } = await sharedRide();
    await inTurn(40, (flip) => ok(creator.edit(ride, { needsDriver: flip % 2 === 1 })));
    expect(await mailTo(member, 5 * MINUTE - 1)).toMatchObject([{ title: 'Your ride changed' }]);

    const [first, summary] = await mailTo(member, 1);
    expect(summary.body.match(/needs \w+ driver/g)).toEqual(['needs no driver', 'needs a driver']);
    for (const { body } of [first, summary])
      expect(body).toMatch(new RegExp(`\nhttp://localhost/r/${ride.id}$`));
    expect(await mailTo(member, HOUR)).toHaveLength(2);
  });

  test.each(['cancel', 'remove'])(
    'a %s never waits, and drops the unsent mail about that ride',
    async (action) => {
      const { creator, member, ride } = await sharedRide();
      await inTurn(2, (index) => ok(creator.edit(ride, { note: `${index}` })));
      await mailTo(member);
      await ok(creator[action](ride, member));
      const titles = ['The note changed', expect.stringMatching(/cancelled|removed/)];
      expect((await mailTo(member)).map(({ title }) => title)).toEqual(titles);
      expect(await mailTo(member, HOUR)).toHaveLength(2);
    },
  );

  test('a cancellation goes ahead of a backlog, which holds up no reply', async () => {
    const [urgent, ...others] = await inTurn(13, sharedRide);
    await world.runJobs();
    const held = [];
    answer = () => new Promise((release) => held.push(release));
    for (const { creator, ride } of others) await ok(creator.edit(ride, { note: 'Back gate' }));
    await expect.poll(() => held).toHaveLength(5);
    await ok(urgent.creator.cancel(urgent.ride));

    held[0]();
    await expect.poll(() => held).toHaveLength(6);
    expect(tries.at(-1).userId).toBe(urgent.member.id);
    answer = undefined;
    for (const release of held) release();
    for (const { member } of others) expect(await mailTo(member)).toHaveLength(1);
  });

  test('a failed send is tried again after 30 seconds, and then dropped', async () => {
    const { creator, member, ride } = await sharedRide();
    answer = () => Promise.reject(new MailError({ code: 'EMESSAGE', responseCode: 451 }));
    await ok(creator.cancel(ride));
    expect(await mailTo(member)).toHaveLength(1);
    expect(await mailTo(member, 30 * SECOND - 1)).toHaveLength(1);
    expect(await mailTo(member, 1)).toHaveLength(2);
    expect(await mailTo(member, HOUR)).toHaveLength(2);
  });

  test('a mail server that is away, or says 421, uses up no try', async () => {
    const { creator, member, ride } = await sharedRide();
    const failures = [{ code: 'ESOCKET' }, { code: 'EENVELOPE', responseCode: 421 }];
    answer = (userId) =>
      userId === member.id && failures[0] && Promise.reject(new MailError(failures.shift()));
    await ok(creator.cancel(ride));
    await expect.poll(() => mailTo(member)).toHaveLength(3);
    expect(await mailTo(member, HOUR)).toHaveLength(3);
  });

  test('mail that waits is kept without a deleted person’s name, and skipped a day after the ride', async () => {
    const [kept, stale] = await inTurn(2, sharedRide);
    async function visit({ ride, member }) {
      const visitor = await world.woman();
      await ok(visitor.join(ride));
      await mailTo(member);
      await ok(visitor.leave(ride));
      return visitor;
    }
    await ok((await visit(kept)).deleteAccount());
    expect((await mailTo(kept.member, 5 * MINUTE))[1].body).toMatch(/^Someone left/);
    await visit(stale);
    expect(await mailTo(stale.member, 3 * DAY)).toHaveLength(1);
  });

  test('new rides give at most one mail an hour, without those that have gone meanwhile', async () => {
    const [looker, departAt] = [await world.woman(), world.clock.in(2 * DAY)];
    await ok(looker.setAlert({ time: departAt }));
    const posts = await inTurn(4, async () => {
      const creator = await world.woman();
      const ride = await creator.newRide({ departAt });
      await world.runJobs();
      return { creator, ride };
    });
    await ok(posts[1].creator.cancel(posts[1].ride));
    expect(await mailTo(looker, HOUR - 1)).toHaveLength(1);
    const [, second] = await mailTo(looker, 1);
    expect(posts.map(({ ride }) => second.body.includes(ride.id))).toEqual([
      false,
      false,
      true,
      true,
    ]);
  });
}

onBothStores('mail', mailTests, { parts: { pushGateway } });
