import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { DAY, HOUR, MINUTE, SECOND } from '../fakes/clock';
import { AIRPORT, CAMPUS, moved, STATION } from '../support/geo';
import { badFieldsOf, ok, outcomeOf, tally } from '../support/http';
import { idsOf, inTurn, times } from '../support/lists';
import { seatsOf } from '../support/person';
import { onBothStores } from '../support/world';

onBothStores('creating a ride', (world) => {
  test('answers with the whole ride, and stores the same', async () => {
    const creator = await world.woman();
    const reply = await creator.create({ partySize: 2 });
    expect(reply.status).toBe(201);
    expect(reply.body).toEqual({
      id: expect.stringMatching(/^[0-9a-f-]{36}$/),
      pickup: CAMPUS,
      destination: AIRPORT,
      departAt: world.clock.in(30 * MINUTE),
      carSize: 5,
      needsDriver: true,
      girlsOnly: false,
      note: '',
      timeZone: null,
      fare: null,
      status: 'open',
      capacity: 4,
      seatsTaken: 2,
      members: [
        {
          userId: creator.id,
          name: creator.profile.name,
          partySize: 2,
          isCreator: true,
          confirmed: true,
          contact: { phone: creator.profile.phone, whatsapp: true },
        },
      ],
      leavers: [],
      othersEverJoined: false,
      driver: null,
      viewer: 'creator',
      viewerConfirmed: true,
      viewerBarred: false,
      endedAt: null,
      createdAt: world.clock.in(0),
      updatedAt: world.clock.in(0),
    });
    expect(await creator.view(reply.body)).toEqual(reply.body);
  });

  test.each([
    { carSize: 5, needsDriver: true, capacity: 4 },
    { carSize: 5, needsDriver: false, capacity: 5 },
    { carSize: 7, needsDriver: true, capacity: 6 },
    { carSize: 7, needsDriver: false, capacity: 7 },
  ])('every party in a $carSize-seater, needsDriver $needsDriver', async ({ capacity, ...car }) => {
    const [creator, joiner] = [await world.woman(), await world.man()];
    const seats = (taken) => `${taken}/${capacity} ${taken === capacity ? 'full' : 'open'}`;

    for (let own = 0; own <= 8; own++) {
      if (own === 0 || own > capacity) {
        expect(await badFieldsOf(creator.create({ ...car, partySize: own }))).toEqual([
          'partySize',
        ]);
        continue;
      }
      const ride = await creator.newRide({ ...car, partySize: own });
      expect(seatsOf(ride)).toBe(seats(own));
      for (let joining = 0; joining <= 8; joining++) {
        const reply = await joiner.join(ride, joining);
        if (joining === 0 || joining === 8) expect(reply.outcome).toBe('400 invalid_input');
        else if (own + joining > capacity) expect(reply.outcome).toBe('409 seats_taken');
        else {
          expect(seatsOf(reply.body)).toBe(seats(own + joining));
          expect(seatsOf(await ok(joiner.leave(ride)))).toBe(seats(own));
        }
      }
      expect(seatsOf(await creator.view(ride))).toBe(seats(own));
    }
  });

  test.each([
    ['an hour ago', -HOUR, '400 invalid_input'],
    ['in 9:59', 10 * MINUTE - SECOND, '400 invalid_input'],
    ['in 10:00', 10 * MINUTE, '201'],
    ['in 30 days', 30 * DAY, '201'],
    ['in 30 days and a second', 30 * DAY + SECOND, '400 invalid_input'],
  ])('a departure %s', async (_when, notice, outcome) => {
    const reply = await (await world.woman()).create({ departAt: world.clock.in(notice) });
    expect(reply.outcome).toBe(outcome);
    expect(Object.keys(reply.body.fields ?? {})).toEqual(outcome === '201' ? [] : ['departAt']);
  });

  test('a time needs its offset, and comes back in UTC', async () => {
    const creator = await world.woman();
    const day = world.clock.in(DAY).slice(0, 10);
    const ride = await creator.newRide({ departAt: `${day}T09:00:00+05:30` });
    expect(ride.departAt).toBe(`${day}T03:30:00.000Z`);
    for (const departAt of [`${day}T09:00:00`, day, `${day}T25:00:00Z`, world.now() + DAY]) {
      expect(await badFieldsOf(creator.create({ departAt }))).toEqual(['departAt']);
    }
  });

  test('the two ends are at least 200 m apart', async () => {
    const creator = await world.woman();
    const tooNear = creator.create({ destination: moved(CAMPUS, 199.99, 70) });
    expect(await badFieldsOf(tooNear)).toEqual(['destination']);
    expect(await outcomeOf(creator.create({ destination: moved(CAMPUS, 200, 70) }))).toBe('201');
  });

  test('one refusal names every bad field', async () => {
    const bad = { departAt: world.clock.in(0), carSize: 6, pickup: { ...CAMPUS, lat: 91 } };
    expect(await badFieldsOf((await world.woman()).create(bad))).toEqual([
      'carSize',
      'departAt',
      'pickup.lat',
    ]);
  });

  test('notes and labels are trimmed, counted in code points and kept as text', async () => {
    const creator = await world.woman();
    const texts = [
      '🚕'.repeat(200),
      'हवाई अड्डा مطار 空港',
      `'); DROP TABLE rides; -- <b>"\\ $1 {a,b}`,
    ];
    for (const text of texts) {
      const typed = ` ${text} `;
      const ride = await creator.newRide({ note: typed, pickup: { ...CAMPUS, label: typed } });
      expect(await creator.view(ride)).toMatchObject({ note: text, pickup: { label: text } });
    }
    const long = '🚕'.repeat(201);
    const tooLong = creator.create({ note: long, pickup: { ...CAMPUS, label: long } });
    expect(await badFieldsOf(tooLong)).toEqual(['note', 'pickup.label']);
  });

  test.each([
    ['female', '201'],
    ['male', '403 not_allowed'],
    ['other', '403 not_allowed'],
    ['prefer_not_to_say', '403 not_allowed'],
  ] as const)('girls-only, set by gender %s: %s', async (gender, outcome) => {
    const creator = await world.person({ gender });
    expect(await outcomeOf(creator.create({ girlsOnly: true }))).toBe(outcome);
  });

  test('several taps at once make one ride', async () => {
    const [creator, id] = [await world.woman(), randomUUID()];
    expect(await tally(times(5, () => creator.create({ id })))).toEqual({ 201: 1, 200: 4 });
    expect(idsOf(await creator.list('created'))).toEqual([id]);
  });

  test('a repeat is recognised once others have joined and its time is too near', async () => {
    const creator = await world.woman();
    const plan = creator.plan({ id: randomUUID().toUpperCase(), pickup: moved(CAMPUS, 77, 33) });
    const ride = await creator.newRide(plan);
    await ok((await world.man()).join(ride));
    const saved = await creator.view(ride);
    world.clock.advance(25 * MINUTE);
    expect(await creator.create(plan)).toMatchObject({ status: 200, body: saved });
  });

  test('a repeat with other contents is refused, and the saved ride stays', async () => {
    const creator = await world.woman();
    const ride = await creator.newRide({ id: randomUUID() });
    for (const change of [
      { pickup: STATION },
      { destination: STATION },
      { departAt: world.clock.in(HOUR) },
      { departAt: world.clock.in(MINUTE) },
      { carSize: 7 },
      { needsDriver: false },
      { partySize: 2 },
      { girlsOnly: true },
      { note: 'Two bags' },
    ]) {
      expect(await outcomeOf(creator.create({ id: ride.id, ...change }))).toBe(
        '409 already_created',
      );
    }
    expect(await creator.view(ride)).toEqual(ride);
  });

  test("someone else's id is refused, also when both send it at once", async () => {
    const [people, id] = [await inTurn(4, world.woman), randomUUID()];
    const everyoneCreates = () => tally(people.map((person) => person.create({ id })));
    expect(await everyoneCreates()).toEqual({ 201: 1, '400 invalid_input': 3 });
    expect(await everyoneCreates()).toEqual({ 200: 1, '400 invalid_input': 3 });
  });
});
