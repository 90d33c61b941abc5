import { randomUUID } from 'node:crypto';
import {
  DAY,
  departureInWords,
  isolated,
  LIMITS,
  NOT_AVAILABLE,
  refusal,
  RefusalError,
  routeInWords,
  type Report,
  type RideRecord,
  type User,
} from '@seatfolk/core';
import type { Context } from './context';
import { mailRefusal, promptly } from './promptMail';

const personInWords = ({ profile, email }: User): string =>
  `${isolated(profile?.name ?? '')} <${email}>`;

function rideInWords(ride: RideRecord | null, now: number): string {
  return ride ? `${departureInWords(ride, now)}, ${routeInWords(ride)}` : 'not stored';
}

async function reserve({ store, clock }: Context, userId: string, reportId: string): Promise<void> {
  await store.transaction(async (tx) => {
    const now = clock();
    const [, times] = await Promise.all([
      tx.users.lock(userId),
      tx.reports.timesSince(userId, now - DAY),
    ]);
    const oldest = times.at(-LIMITS.reportsPerDay);
    if (oldest !== undefined) {
      const message = `You can send ${LIMITS.reportsPerDay} reports a day. Try again later.`;
      throw new RefusalError(refusal('rate_limited', message), {
        retryAfterMs: oldest + DAY - now,
      });
    }
    tx.reports.add(userId, reportId, now);
  });
}

/** The ride need not be one that the reporter can open: blocking the person may have hidden it. */
export async function mailReport(context: Context, reporter: User, report: Report): Promise<void> {
  const { store, mailer, config, clock } = context;
  const [reported, ride] = await Promise.all([
    store.users.byId(report.userId),
    store.rides.byId(report.rideId),
  ]);
  if (!reported) throw new RefusalError(NOT_AVAILABLE);
  if (reported.user.id === reporter.id)
    throw new RefusalError(refusal('not_allowed', 'You cannot report yourself.'));

  const text = [
    `Reported: ${personInWords(reported.user)}`,
    `Reported by: ${personInWords(reporter)}`,
    `Ride ${report.rideId}: ${rideInWords(ride, clock())}`,
    '\nThe rest of this mail is in the reporter’s words.\n',
    report.text,
  ].join('\n');
  const reportId = randomUUID();
  await reserve(context, reporter.id, reportId);
  await promptly(
    mailer
      .send({ to: config.supportEmail, subject: 'A report from Seatfolk', text })
      .catch(async (cause: unknown) => {
        await store.transaction(async (tx) => tx.reports.remove(reporter.id, reportId));
        throw mailRefusal(cause, { toAsker: false });
      }),
  );
}
