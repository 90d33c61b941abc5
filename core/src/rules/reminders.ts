import type { NoticeKind } from '../contract/notices';
import { draftFor, noticeText, type NoticeDraft } from '../words/notices';
import { confirmingStep } from './confirming';
import { HOUR, TIMING } from './limits';
import { peopleIdsOf, type RideRecord } from './record';
import { isWaiting, wantsDriver } from './status';

interface Reminder {
  kind: NoticeKind;
  /** When it falls due and when it stops being true, counted from the departure. */
  from: number;
  until: number;
  recipientsOn(ride: RideRecord): string[];
}

/** The timed notices, in the order in which they fall due. */
export const REMINDERS: Reminder[] = [
  {
    kind: 'driver_wanted',
    from: -12 * HOUR,
    until: -HOUR,
    recipientsOn: (ride) => (wantsDriver(ride) ? peopleIdsOf(ride) : []),
  },
  { kind: 'reminder', from: -HOUR, until: 0, recipientsOn: peopleIdsOf },
  {
    kind: 'completion_due',
    from: 2 * HOUR,
    until: TIMING.autoCancelAfter,
    recipientsOn: ({ creatorId }) => (creatorId ? [creatorId] : []),
  },
];

export function remindersDueBy(departAt: string, now: number): number {
  return REMINDERS.filter(({ from }) => Date.parse(departAt) + from <= now).length;
}

/** The ride with its due reminders ticked off, and the notices of the one that still holds. */
export function remind(
  ride: RideRecord,
  now: number,
): { after: RideRecord; notices: NoticeDraft[] } {
  const remindersPassed = remindersDueBy(ride.departAt, now);
  const latest = REMINDERS[remindersPassed - 1];
  if (!latest || !isWaiting(ride.status) || remindersPassed <= ride.remindersPassed)
    return { after: ride, notices: [] };

  const { kind, from, until, recipientsOn } = latest;
  const departure = Date.parse(ride.departAt);
  const holds = Date.parse(ride.createdAt) < departure + from && now < departure + until;
  const text = noticeText(kind, ride, null, now);
  return {
    after: { ...ride, remindersPassed },
    notices: (holds ? recipientsOn(ride) : []).map((userId) =>
      draftFor(userId, text, kind === 'reminder' ? confirmingStep(ride, userId) : null),
    ),
  };
}
