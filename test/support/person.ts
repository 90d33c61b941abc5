import type { Notice, Point, Profile, Ride, SignIn } from '@seatfolk/core';
import { MINUTE } from '../fakes/clock';
import { AIRPORT, CAMPUS } from './geo';
import { ok, send } from './http';

export interface Server {
  url: string;
  now(): number;
}

type Id = { id: string };
type Search = { pickup?: Point; destination?: Point; time?: string; seats?: number };

/** Near enough that a driver may already mark the pickup. */
const USUAL_NOTICE = 30 * MINUTE;

function query(values: object): string {
  const given = Object.entries(values).filter(([, value]) => value !== undefined);
  return new URLSearchParams(given).toString();
}

function searchQuery({ pickup, destination, time, seats }: Required<Search>): string {
  const from = { pickupLat: pickup.lat, pickupLon: pickup.lon };
  return query({ ...from, destLat: destination.lat, destLon: destination.lon, time, seats });
}

/** A signed-in user of the API. */
export class Person {
  readonly id: string;
  readonly email: string;
  readonly token: string;
  readonly profile: Profile;

  constructor(
    readonly server: Server,
    private readonly signIn: SignIn,
  ) {
    this.id = signIn.user.id;
    this.email = signIn.user.email;
    this.token = signIn.token;
    this.profile = signIn.user.profile as Profile;
  }

  /** The same sign-in, talking to another server. */
  via = (server: Server) => new Person(server, this.signIn);

  call = (route: string, body?: unknown) =>
    send(this.server.url, route, { token: this.token, body });

  saveProfile = (changes: object) => this.call('PUT /me', { ...this.profile, ...changes });
  deleteAccount = () => this.call('DELETE /me');

  /** By default a 5-seater that needs a driver, for a party of one: 1 of 4 seats. */
  plan = (changes: object = {}) => ({
    pickup: CAMPUS,
    destination: AIRPORT,
    departAt: new Date(this.server.now() + USUAL_NOTICE).toISOString(),
    carSize: 5,
    needsDriver: true,
    partySize: 1,
    ...changes,
  });

  create = (changes?: object) => this.call('POST /rides', this.plan(changes));
  newRide = (changes?: object): Promise<Ride> => ok(this.create(changes));
  read = ({ id }: Id) => this.call(`GET /rides/${id}`);
  view = (ride: Id): Promise<Ride> => ok(this.read(ride));
  edit = ({ id }: Id, changes: object) => this.call(`PATCH /rides/${id}`, changes);
  join = ({ id }: Id, partySize = 1) => this.call(`POST /rides/${id}/join`, { partySize });
  party = ({ id }: Id, partySize: number) => this.call(`POST /rides/${id}/party`, { partySize });
  leave = ({ id }: Id) => this.call(`POST /rides/${id}/leave`);
  cancel = ({ id }: Id) => this.call(`POST /rides/${id}/cancel`);
  remove = ({ id }: Id, whom: Id) => this.call(`POST /rides/${id}/members/${whom.id}/remove`);
  confirm = ({ id }: Id, whom: Id) => this.call(`POST /rides/${id}/members/${whom.id}/confirm`);
  move = ({ id }: Id, own: Id, partySize = 1) =>
    this.call(`POST /rides/${id}/join`, { partySize, replaces: own.id });
  accept = ({ id }: Id) => this.call(`POST /rides/${id}/driver/accept`);
  withdraw = ({ id }: Id) => this.call(`POST /rides/${id}/driver/withdraw`);
  pickup = ({ id }: Id) => this.call(`POST /rides/${id}/pickup`);
  complete = ({ id }: Id) => this.call(`POST /rides/${id}/complete`);

  block = ({ id }: Id) => this.call(`PUT /me/blocks/${id}`);
  unblock = ({ id }: Id) => this.call(`DELETE /me/blocks/${id}`);
  notices = async (): Promise<Notice[]> => (await ok(this.call('GET /me/notices'))).notices;

  page = (segment: string, cursor?: string) =>
    this.call(`GET /me/rides?${query({ segment, cursor })}`);
  list = async (segment: string): Promise<Ride[]> => (await ok(this.page(segment))).rides;

  board = (near?: Point, cursor?: string) =>
    this.call(`GET /rides/driver-board?${query({ lat: near?.lat, lon: near?.lon, cursor })}`);

  /** By default these look for the default plan. */
  search = (search?: Search) => this.call(`GET /rides/search?${searchQuery(this.trip(search))}`);
  nearby = (search?: Search) => this.call(`GET /rides/nearby?${searchQuery(this.trip(search))}`);
  setAlert = (search?: Search) => this.call('POST /me/alerts', this.trip(search));
  alerts = async () => (await ok(this.call('GET /me/alerts'))).alerts;

  private trip({
    pickup = CAMPUS,
    destination = AIRPORT,
    time = this.plan().departAt,
    seats = 1,
  }: Search = {}) {
    return { pickup, destination, time, seats };
  }

  /** The segments of My Rides and History that list the ride. */
  async segmentsWith(ride: Id): Promise<string[]> {
    const found = [];
    for (const segment of ['created', 'joined', 'left', 'history']) {
      if ((await this.list(segment)).some(({ id }) => id === ride.id)) found.push(segment);
    }
    return found;
  }
}

/** Such as `3/4 open`. */
export function seatsOf(ride: Ride): string {
  return `${ride.seatsTaken}/${ride.capacity} ${ride.status}`;
}
