import {
  isLostRide,
  isoAt,
  mailRuleOf,
  mailSlot,
  withName,
  type NoticeDraft,
} from '@seatfolk/core';
import type {
  AddressedNotice,
  MailQueries,
  NoticeQueries,
  NoticeWrites,
} from '../../../backend/src/store';
import { rowsOf, type AtCommit, type NoticeRow, type Tables } from './tables';

const threadOf = (row: NoticeRow): string => row.userId + mailRuleOf(row).thread;

function addressed(tables: Tables, row: NoticeRow): AddressedNotice {
  const { kind, rideId, title, timeZone, read } = row;
  const about = tables.users.get(row.aboutId ?? '');
  return {
    recipientId: row.userId,
    isWanted: tables.actor(row.userId).profile.pushEnabled,
    notice: {
      id: String(row.id),
      kind,
      rideId,
      title,
      body: withName(row.body, about?.profile?.name ?? null),
      createdAt: isoAt(row.at),
      read,
      userId: about?.id ?? null,
      timeZone,
    },
  };
}

export function addNotice(
  tables: Tables,
  { recipientId: userId, ...text }: NoticeDraft,
  now: number,
  tripId: string | null = null,
): AddressedNotice {
  const rule = mailRuleOf(text);
  const slots = rowsOf(tables.notices, userId)
    .filter((row) => mailRuleOf(row).thread === rule.thread)
    .flatMap((row) => row.mailSlot ?? []);
  const slot = tables.actor(userId).profile.pushEnabled
    ? mailSlot(rule, Math.max(...slots), now)
    : null;
  const row = {
    ...text,
    id: ++tables.lastNoticeId,
    userId,
    tripId,
    at: now,
    read: false,
    mailSlot: slot,
    mailDueAt: slot,
    hasFailed: false,
  };
  tables.notices.set(String(row.id), row);
  return addressed(tables, row);
}

export function noticeQueries(tables: Tables): NoticeQueries {
  return {
    page: async (userId, upTo, limit) =>
      rowsOf(tables.notices, userId)
        .filter(({ id }) => !upTo || id <= Number(upTo))
        .reverse()
        .slice(0, limit)
        .map((row) => addressed(tables, row).notice),
    async unread(userId) {
      const unread = rowsOf(tables.notices, userId).filter(({ read }) => !read);
      const lostRide = unread.findLast(({ kind }) => isLostRide(kind));
      return { count: unread.length, newestLostRideId: lostRide ? String(lostRide.id) : null };
    },
  };
}

export function noticeWrites(tables: Tables, atCommit: AtCommit): NoticeWrites {
  function update(
    userId: string,
    wanted: (row: NoticeRow) => boolean,
    changes: Partial<NoticeRow>,
  ): void {
    void atCommit(() =>
      rowsOf(tables.notices, userId)
        .filter(wanted)
        .forEach((row) => Object.assign(row, changes)),
    );
  }
  return {
    save: (drafts, now) => atCommit(() => drafts.map((draft) => addNotice(tables, draft, now))),
    dropUnsentMail: (userId, rideId) =>
      update(userId, (row) => mailRuleOf(row).thread === rideId, { mailDueAt: null }),
    markRead(userId, { from, upTo }) {
      if (tables.notices.get(upTo)?.userId === userId)
        update(userId, ({ id }) => id >= Number(from) && id <= Number(upTo), { read: true });
    },
  };
}

export function mailQueries(tables: Tables): MailQueries {
  return {
    async take(count, now, until) {
      const due = [...tables.notices.values()].filter(
        ({ mailDueAt }) => mailDueAt !== null && mailDueAt <= now,
      );
      const inOrder = due.toSorted(
        (a, b) =>
          mailRuleOf(a).rank - mailRuleOf(b).rank || Number(a.mailDueAt) - Number(b.mailDueAt),
      );
      const threads = [...new Set(inOrder.map(threadOf))].slice(0, count);
      return due
        .filter((row) => threads.includes(threadOf(row)))
        .map((row) => {
          row.mailDueAt = until;
          return {
            ...addressed(tables, row),
            thread: threadOf(row),
            hasFailed: row.hasFailed,
            ride: tables.ride(row.rideId),
          };
        });
    },
    async settle(thread, { dueAt, hasFailed }) {
      for (const row of thread.flatMap(({ notice }) => tables.notices.get(notice.id) ?? [])) {
        if (row.mailDueAt !== null) row.mailDueAt = dueAt;
        row.hasFailed ||= hasFailed;
      }
    },
  };
}
