import { isoAt, MAIL_RANKS, type RideStatus } from '@seatfolk/core';
import { sql, type Run } from '../database/statement';
import type { DueNotice, MailQueries } from '../store';
import { ADDRESSED_COLUMNS, toAddressedNotice, type AddressedRow } from './notices';

interface DueRow extends AddressedRow {
  mail_thread: string;
  mail_has_failed: boolean;
  depart_at: Date | null;
  status: RideStatus;
}

// IS TRUE keeps a look-up by thread off the index of the whole queue.
const IS_DUE = '(mail_due_at <= $now) IS TRUE';

// A thread is taken by locking its oldest due notice, so two servers never split one mail.
const TAKE = sql<DueRow>(`
  WITH oldest AS (
    SELECT mail_thread FROM notices n
    WHERE mail_rank IN (${Object.values(MAIL_RANKS).join()}) AND mail_due_at <= $now
      AND id <= ALL (SELECT id FROM notices WHERE mail_thread = n.mail_thread AND ${IS_DUE})
    ORDER BY mail_rank, mail_due_at LIMIT $threads FOR UPDATE SKIP LOCKED
  ), taken AS (
    UPDATE notices SET mail_due_at = $until
    WHERE ctid = ANY (ARRAY(
      SELECT ctid FROM notices WHERE mail_thread = ANY (ARRAY(TABLE oldest)) AND ${IS_DUE}
      FOR UPDATE SKIP LOCKED
    ))
    RETURNING *
  )
  SELECT ${ADDRESSED_COLUMNS}, n.mail_thread, n.mail_has_failed, r.depart_at, r.status
  FROM taken n LEFT JOIN LATERAL (SELECT * FROM rides WHERE id = n.ride_id LIMIT 1) r ON true
  ORDER BY n.id`);

const SETTLE = sql(`
  UPDATE notices SET mail_due_at = $dueAt, mail_has_failed = mail_has_failed OR $hasFailed
  WHERE user_id = $userId AND id = ANY ($ids) AND (mail_due_at IS NOT NULL) IS TRUE`);

function toDueNotice(row: DueRow): DueNotice {
  return {
    ...toAddressedNotice(row),
    thread: row.mail_thread,
    hasFailed: row.mail_has_failed,
    ride: row.depart_at && { departAt: row.depart_at.toISOString(), status: row.status },
  };
}

export function mailQueries(run: Run): MailQueries {
  return {
    take: async (threads, now, until) =>
      (await run(TAKE, { threads, now: isoAt(now), until: isoAt(until) })).map(toDueNotice),
    async settle(thread, { dueAt, hasFailed }) {
      await run(SETTLE, {
        userId: thread[0]?.recipientId,
        ids: thread.map(({ notice }) => notice.id),
        dueAt: dueAt === null ? null : isoAt(dueAt),
        hasFailed,
      });
    },
  };
}
