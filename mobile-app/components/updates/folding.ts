import type { Notice } from '@seatfolk/core';

export interface NoticeRow {
  id: string;
  /** The newest of those that it stands for. */
  notice: Notice;
  count: number;
}

/** Repeats of one kind for one ride make one row. Each person keeps theirs, to be blocked from. */
export function foldRepeats(newestFirst: Notice[]): NoticeRow[] {
  const rows = new Map<string, NoticeRow>();
  for (const notice of newestFirst) {
    const id = [notice.kind, notice.rideId, notice.userId].join();
    const row = rows.get(id) ?? { id, notice, count: 0 };
    rows.set(id, { ...row, count: row.count + 1 });
  }
  return [...rows.values()];
}
