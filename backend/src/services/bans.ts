import { hash } from 'node:crypto';
import { isWaiting, mailboxOf, refusal, RefusalError, withoutPerson } from '@seatfolk/core';
import type { Store } from '../store';
import { announced, type AnnouncingContext } from './announcer';

// Not keyed, because a ban has to outlast a change of AUTH_SECRET.
const hashOf = (email: string): string => hash('sha256', mailboxOf(email), 'base64url');

export async function checkNotBanned(store: Store, email: string): Promise<void> {
  if (await store.bans.has(hashOf(email)))
    throw new RefusalError(refusal('banned', 'This email address has been banned from Seatfolk.'));
}

async function expel(context: AnnouncingContext, userId: string): Promise<void> {
  await context.store.sessions.deleteAllOf(userId);
  context.publish({ kind: 'signOut', userId });
  await announced(context, async (tx, announcer) => {
    const now = context.clock();
    const [, rides, alerts] = await Promise.all([
      tx.users.lock(userId),
      tx.rides.lockOf(userId, now),
      tx.alerts.ofUser(userId, now),
    ]);
    for (const before of rides.filter(({ status }) => isWaiting(status)))
      announcer.save({ before, after: withoutPerson(before, userId, now), actorId: userId });
    for (const { id } of alerts) tx.alerts.remove(userId, id);
  });
}

/** Bans the address with every `+tag`, and gives the number of accounts that it has. */
export async function ban(context: AnnouncingContext, email: string): Promise<number> {
  await context.store.bans.add(hashOf(email));
  const userIds = await context.store.users.idsOfMailbox(mailboxOf(email));
  for (const userId of userIds) await expel(context, userId);
  return userIds.length;
}

/** False if the address was not banned. */
export async function liftBan(store: Store, email: string): Promise<boolean> {
  const wasBanned = await store.bans.has(hashOf(email));
  await store.bans.remove(hashOf(email));
  return wasBanned;
}
