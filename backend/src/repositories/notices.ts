import {
  isoAt,
  MAIL_RANKS,
  mailRuleOf,
  withName,
  type Notice,
  type NoticeKind,
} from '@seatfolk/core';
import { sql, type Run, type Statement } from '../database/statement';
import type { AddressedNotice, NoticeQueries, NoticeWrites } from '../store';

interface NoticeRow {
  id: string;
  kind: NoticeKind;
  ride_id: string;
  title: string;
  body: string;
  time_zone: string | null;
  created_at: Date;
  read: boolean;
  about_id: string | null;
  about_name: string | null;
}

export type AddressedRow = NoticeRow & { user_id: string; is_wanted: boolean };

const NOTICE_COLUMNS = `
  n.id, n.kind, n.ride_id, n.title, n.body, n.time_zone, n.created_at, n.read, n.about_id,
  (SELECT name FROM users WHERE id = n.about_id) AS about_name`;

const wants = (userId: string): string => `(SELECT push_enabled FROM users WHERE id = ${userId})`;

export const ADDRESSED_COLUMNS = `${NOTICE_COLUMNS}, n.user_id, ${wants('n.user_id')} AS is_wanted`;

function toNotice(row: NoticeRow): Notice {
  return {
    id: row.id,
    kind: row.kind,
    rideId: row.ride_id,
    title: row.title,
    body: withName(row.body, row.about_name),
    createdAt: row.created_at.toISOString(),
    read: row.read,
    userId: row.about_id,
    timeZone: row.time_zone,
  };
}

export function toAddressedNotice(row: AddressedRow): AddressedNotice {
  return { recipientId: row.user_id, isWanted: row.is_wanted, notice: toNotice(row) };
}

/** The `mail_thread` of one person's thread. */
export function threadOf(userId: string, thread: string): string {
  return `md5(${userId}::text || ${thread})::uuid`;
}

/** Saves the rows of `drafts`, which hold a `NoticeDraft`, its `MailRule` and a `tripId`. */
export function saveNoticesFrom(drafts: string): Statement<AddressedRow> {
  return sql(`
    INSERT INTO notices AS n (
      user_id, ride_id, about_id, trip_id, kind, title, body, time_zone, created_at,
      mail_thread, mail_rank, mail_slot, mail_due_at
    )
    SELECT "recipientId", "rideId", (SELECT id FROM users WHERE id = "aboutId"), "tripId",
      kind, title, body, "timeZone", $now, ${threadOf('"recipientId"', 'thread')}, rank, slot, slot
    FROM ${drafts}, LATERAL (
      -- core's mailSlot.
      SELECT CASE
        WHEN gap IS NULL OR NOT ${wants('"recipientId"')} THEN NULL
        WHEN gap = 0 THEN $now::timestamptz
        WHEN max(mail_slot) > $now THEN max(mail_slot)
        ELSE greatest($now, max(mail_slot) + gap * interval '1 ms')
      END AS slot
      FROM notices WHERE mail_thread = ${threadOf('"recipientId"', 'thread')}
    ) mail
    RETURNING ${ADDRESSED_COLUMNS}`);
}

const SAVE = saveNoticesFrom(`
  json_to_recordset($drafts) AS draft (
    "recipientId" uuid, "rideId" uuid, "aboutId" uuid, "tripId" uuid,
    kind text, title text, body text, "timeZone" text, thread text, rank int, gap int
  )`);

const DROP_UNSENT = sql(`
  UPDATE notices SET mail_due_at = NULL
  WHERE mail_thread = ${threadOf('$userId', '$rideId')} AND (mail_due_at IS NOT NULL) IS TRUE`);

const MARK_READ = sql(`
  UPDATE notices SET read = true
  WHERE user_id = $userId AND NOT read
    AND id BETWEEN $from AND (SELECT id FROM notices WHERE user_id = $userId AND id = $upTo)`);

const PAGE = sql<NoticeRow>(`
  SELECT ${NOTICE_COLUMNS} FROM notices n WHERE user_id = $userId AND id <= $upTo ORDER BY id DESC LIMIT $limit`);

type Unread = Awaited<ReturnType<NoticeQueries['unread']>>;

const UNREAD = sql<Unread>(`
  SELECT count(*)::int, max(id) FILTER (WHERE mail_rank = ${MAIL_RANKS.lostRide}) AS "newestLostRideId"
  FROM notices WHERE user_id = $userId AND NOT read`);

export function noticeQueries(run: Run): NoticeQueries {
  return {
    page: async (userId, upTo, limit) =>
      (await run(PAGE, { userId, upTo: upTo ?? Number.MAX_SAFE_INTEGER, limit })).map(toNotice),
    unread: async (userId) => (await run(UNREAD, { userId }))[0] as Unread,
  };
}

export function noticeWrites(run: Run): NoticeWrites {
  return {
    save(wanted, now) {
      const drafts = JSON.stringify(wanted.map((draft) => Object.assign(mailRuleOf(draft), draft)));
      return run(SAVE, { drafts, now: isoAt(now) }).then((rows) => rows.map(toAddressedNotice));
    },
    dropUnsentMail: (userId, rideId) => void run(DROP_UNSENT, { userId, rideId }),
    markRead: (userId, ids) => void run(MARK_READ, { userId, ...ids }),
  };
}
