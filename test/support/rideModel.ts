import { DAY, HOUR, MINUTE } from '../fakes/clock';

// The ride rules once more, as plainly as they can be put and with nothing taken from core.

export interface ModelPerson {
  id: string;
  female: boolean;
  /** 0 for a passenger. */
  vehicleSeats: number;
}

export interface ModelPlan {
  destination: object;
  departAt: string;
  carSize: number;
  needsDriver: boolean;
  girlsOnly: boolean;
  note: string;
}

const [OK, INVALID, NO] = ['200', '400 invalid_input', '403 not_allowed'];
const [CLOSED, LOCKED, NO_ROOM] = ['409 ride_closed', '409 ride_locked', '409 seats_taken'];

const capacity = (plan: ModelPlan) => plan.carSize - (plan.needsDriver ? 1 : 0);
const isBookable = (departAt: string, now: number) =>
  Date.parse(departAt) >= now + 10 * MINUTE && Date.parse(departAt) <= now + 30 * DAY;

export function outcomeOfCreate(who: ModelPerson, plan: ModelPlan, party: number, now: number) {
  if (party > capacity(plan) || !isBookable(plan.departAt, now)) return INVALID;
  return plan.girlsOnly && !who.female ? NO : '201';
}

/** Each action gives the outcome that the API must give, and changes the model if it succeeds. */
export class ModelRide {
  stage: 'waiting' | 'in_progress' | 'completed' | 'cancelled' = 'waiting';
  driver: ModelPerson | null = null;
  parties = new Map<ModelPerson, number>();
  gone = new Map<ModelPerson, 'left' | 'removed'>();
  everJoined = false;
  endedAt = Infinity;

  constructor(
    readonly id: string,
    readonly creator: ModelPerson,
    public plan: ModelPlan,
    party: number,
    readonly now: () => number,
  ) {
    this.parties.set(creator, party);
  }

  get seats() {
    return [...this.parties.values()].reduce((sum, party) => sum + party, 0);
  }
  get waiting() {
    return this.stage === 'waiting';
  }
  get ended() {
    return this.stage === 'completed' || this.stage === 'cancelled';
  }
  get sinceDeparture() {
    return this.now() - Date.parse(this.plan.departAt);
  }
  get status() {
    if (!this.waiting) return this.stage;
    if (this.driver) return 'driver_assigned';
    return this.seats === capacity(this.plan) ? 'full' : 'open';
  }
  get abandoned() {
    return (
      this.parties.size + this.gone.size === 0 && !this.driver && this.now() > this.endedAt + DAY
    );
  }

  roleOf(who: ModelPerson) {
    if (who === this.driver) return 'driver';
    if (who === this.creator) return 'creator';
    return this.parties.has(who) ? 'joined' : (this.gone.get(who) ?? 'none');
  }

  isHiddenFrom(who: ModelPerson) {
    const couldDrive =
      this.waiting &&
      this.plan.needsDriver &&
      !this.driver &&
      who.vehicleSeats >= this.plan.carSize;
    return this.plan.girlsOnly && !who.female && who !== this.driver && !couldDrive;
  }

  private moveTo(stage: ModelRide['stage']) {
    this.stage = stage;
    if (this.ended) this.endedAt = Math.min(this.endedAt, this.now());
    return OK;
  }

  private seat(who: ModelPerson, party: number, joining: boolean) {
    const held = this.parties.get(who) ?? 0;
    if (held === party && this.stage !== 'cancelled') return OK;
    if (!this.waiting || this.sinceDeparture > 0) return CLOSED;
    if (joining && held > 0) return '409 already_joined';
    if (this.seats - held + party > capacity(this.plan)) return NO_ROOM;
    this.parties.set(who, party);
    this.gone.delete(who);
    this.everJoined ||= joining;
    return OK;
  }

  private unseat(who: ModelPerson, how: 'left' | 'removed') {
    this.parties.delete(who);
    this.gone.set(who, how);
    if (who === this.driver) this.driver = null;
    return OK;
  }

  join(who: ModelPerson, party: number) {
    if (['driver', 'removed'].includes(this.roleOf(who))) return NO;
    return this.plan.girlsOnly && !who.female ? NO : this.seat(who, party, true);
  }

  party(who: ModelPerson, party: number) {
    return this.parties.has(who) ? this.seat(who, party, false) : NO;
  }

  leave(who: ModelPerson) {
    if (this.roleOf(who) === 'left') return OK;
    if (this.roleOf(who) !== 'joined') return NO;
    return this.waiting ? this.unseat(who, 'left') : CLOSED;
  }

  remove(who: ModelPerson, whom: ModelPerson) {
    if (who !== this.creator) return NO;
    if (this.roleOf(whom) === 'removed') return OK;
    if (!this.waiting) return CLOSED;
    return ['creator', 'none'].includes(this.roleOf(whom)) ? NO : this.unseat(whom, 'removed');
  }

  edit(who: ModelPerson, wanted: Partial<ModelPlan>) {
    const next = { ...this.plan, ...wanted };
    const changes = (...fields: (keyof ModelPlan)[]) =>
      fields.some((field) => next[field] !== this.plan[field]);
    if (changes('departAt') && !isBookable(next.departAt, this.now())) return INVALID;
    if (who !== this.creator || (next.girlsOnly && !who.female)) return NO;
    if (!this.waiting) return CLOSED;
    if (changes('destination', 'departAt') && (this.parties.size > 1 || this.driver)) return LOCKED;
    if (changes('carSize', 'needsDriver') && (this.driver || this.seats > capacity(next)))
      return LOCKED;
    if (changes('girlsOnly') && this.everJoined) return LOCKED;
    this.plan = next;
    return OK;
  }

  cancel(who: ModelPerson) {
    if (who !== this.creator) return NO;
    return this.waiting || this.stage === 'cancelled' ? this.moveTo('cancelled') : CLOSED;
  }

  accept(who: ModelPerson, holdsARide: boolean) {
    if (who === this.driver && this.stage !== 'cancelled') return OK;
    if (
      who.vehicleSeats < this.plan.carSize ||
      this.parties.has(who) ||
      this.roleOf(who) === 'removed'
    )
      return NO;
    if (!this.waiting || !this.plan.needsDriver) return CLOSED;
    if (this.driver) return '409 driver_taken';
    if (holdsARide) return '409 driver_busy';
    this.driver = who;
    return OK;
  }

  withdraw(who: ModelPerson) {
    if (who !== this.driver) return NO;
    if (!this.waiting) return CLOSED;
    this.driver = null;
    return OK;
  }

  pickup(who: ModelPerson) {
    if (who !== this.driver) return NO;
    return this.ended || this.sinceDeparture < -HOUR ? CLOSED : this.moveTo('in_progress');
  }

  complete(who: ModelPerson) {
    if (who !== this.driver && who !== this.creator) return NO;
    if (this.stage === 'cancelled') return CLOSED;
    if (this.waiting && (who === this.driver || this.sinceDeparture < 0)) return CLOSED;
    return this.moveTo('completed');
  }

  lapse() {
    if (this.waiting && this.sinceDeparture >= 6 * HOUR) this.moveTo('cancelled');
    if (this.stage === 'in_progress' && this.sinceDeparture >= DAY) this.moveTo('completed');
  }

  forget(who: ModelPerson) {
    this.parties.delete(who);
    this.gone.delete(who);
    if (who === this.driver) this.driver = null;
    if (who !== this.creator) return;
    this.plan = { ...this.plan, note: '' };
    if (this.waiting) this.moveTo('cancelled');
  }
}
