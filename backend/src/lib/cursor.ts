import { BAD_CURSOR, instant, invalidFields, readUuid, RefusalError } from '@seatfolk/core';
import type { PageWindow } from '../store';

type Position = NonNullable<PageWindow['after']>;

export function writeCursor({ departAt, id }: Position): string {
  return Buffer.from(`${departAt} ${id}`).toString('base64url');
}

export function readCursor(cursor: string | undefined): Position | null {
  if (!cursor) return null;
  const [time, rideId] = Buffer.from(cursor, 'base64url').toString().split(' ');
  const departAt = instant.cast(time, { assert: false });
  const id = readUuid(rideId);
  if (!departAt || !id) throw new RefusalError(invalidFields({ cursor: BAD_CURSOR }));
  return { departAt, id };
}
