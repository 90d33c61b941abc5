import {
  announcementOf,
  isLostRide,
  offerOf,
  type NoticeDraft,
  type RideChange,
} from '@seatfolk/core';
import type { Message } from '../realtime/messages';
import type { AddressedNotice, Transaction } from '../store';
import type { Context } from './context';

export type AnnouncingContext = Pick<Context, 'store' | 'clock' | 'publish'>;

export interface Announcer {
  /** Saves a change to a ride, with all that has to be told of it. */
  save(change: RideChange): void;
  tell(drafts: NoticeDraft[]): void;
  /** For notices that the store has addressed itself. */
  passOn(saving: Promise<AddressedNotice[]>): void;
}

function toMessages(saved: AddressedNotice[]): Message[] {
  return saved
    .filter(({ isWanted }) => isWanted)
    .map(({ recipientId, notice }) => ({ kind: 'notice', userId: recipientId, notice }));
}

/** A transaction whose notices are saved inside it, and whose events go out once it has committed. */
export async function announced<T>(
  { store, clock, publish }: AnnouncingContext,
  work: (tx: Transaction, announcer: Announcer) => Promise<T>,
): Promise<T> {
  const [result, pending] = await store.transaction(async (tx) => {
    const messages: (Message[] | Promise<Message[]>)[] = [];
    const drafts: NoticeDraft[] = [];
    const announcer: Announcer = {
      save(change) {
        if (change.after === change.before) return;
        const now = clock();
        tx.rides.save(change.before, change.after, now);
        const offer = offerOf(change);
        if (offer) tx.offers.add(offer);
        const { events, userIds, notices } = announcementOf(change, now);
        messages.push([{ kind: 'ride', rideId: change.after.id, events, userIds }]);
        announcer.tell(notices);
      },
      tell: (more) => void drafts.push(...more),
      // A failed save fails the transaction, which is where it is reported.
      passOn: (saving) => void messages.push(saving.then(toMessages, () => [])),
    };

    const outcome = await work(tx, announcer);
    for (const { kind, recipientId, rideId } of drafts) {
      if (isLostRide(kind)) tx.notices.dropUnsentMail(recipientId, rideId);
    }
    if (drafts.length > 0) announcer.passOn(tx.notices.save(drafts, clock()));
    return [outcome, messages] as const;
  });
  for (const messages of pending) (await messages).forEach(publish);
  return result;
}
