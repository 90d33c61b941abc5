import { afterAll, beforeAll, beforeEach, describe, onTestFinished } from 'vitest';
import { createLogger } from '../../backend/src/lib/logger';
import type { ThrowawayDatabase } from '../../dev/database';
import { startStack, type Stack, type StackOptions } from '../../dev/stack';
import { createFakeClock, DAY, type FakeClock } from '../fakes/clock';
import { send } from './http';
import { peopleFrom } from './people';
import { Person } from './person';
import { createTestDatabase } from './sql';

const FIRST_MORNING = '2031-03-03T10:00:00.000Z';

type Options = Omit<StackOptions, 'storage'>;
type StoreName = 'postgres' | 'memory';

function start(storage: StackOptions['storage'], clock: FakeClock, options: Options = {}) {
  return startStack({
    storage,
    config: { requestsPerMinute: 1e6, joinsPerDay: 1e6, ...options.config },
    parts: { clock: clock.now, logger: createLogger('error'), ...options.parts },
  });
}

function inhabit(stack: Stack, clock: FakeClock) {
  const server = { url: stack.url, now: clock.now };
  return {
    ...stack,
    ...server,
    ...peopleFrom(async (login) => new Person(server, await stack.signIn(login))),
    clock,
    /** Calls with no token. */
    call: (route: string, body?: unknown) => send(stack.url, route, { body }),
  };
}

export type TestServer = ReturnType<typeof inhabit>;

export interface World extends TestServer {
  /** Empty on the in-memory store. */
  databaseUrl: string;
  /** One more server on this clock, until the test ends. On PostgreSQL it shares the database. */
  anotherServer(options?: Partial<StackOptions>): Promise<TestServer>;
}

/** A server in this process for the tests of one `describe`. It is filled in before they run. */
export function setUpWorld(storeName: StoreName, options?: Options): World {
  const world = {} as World;
  const clock = createFakeClock(FIRST_MORNING);
  let database: ThrowawayDatabase | undefined;
  let testsStarted = 0;

  beforeAll(async () => {
    if (storeName === 'postgres') database = await createTestDatabase();
    const storage = database ? { databaseUrl: database.url } : 'memory';
    Object.assign(world, inhabit(await start(storage, clock, options), clock));
    world.databaseUrl = database?.url ?? '';
    world.anotherServer = async (own) => {
      const stack = await start(own?.storage ?? storage, clock, own);
      let stopping: Promise<void> | undefined;
      const stop = () => (stopping ??= stack.stop());
      onTestFinished(stop);
      return inhabit({ ...stack, stop }, clock);
    };
  });

  // Each test starts at 10:00:00, after every earlier test's rides have departed.
  beforeEach(() => clock.set(FIRST_MORNING, ++testsStarted * 40 * DAY));

  afterAll(async () => {
    await world.stop?.();
    await database?.drop();
  });
  return world;
}

export function onBothStores(title: string, tests: (world: World) => void, options?: Options) {
  describe.each(['postgres', 'memory'] as const)(`${title}, on %s`, (storeName) =>
    tests(setUpWorld(storeName, options)),
  );
}
