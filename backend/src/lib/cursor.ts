import {
  BAD_CURSOR,
  instant,
  invalidFields,
  readUuid,
  RefusalError,
  type ListPosition,
} from '@seatfolk/core';

export function writeCursor({ time, id }: ListPosition): string {
  return Buffer.from(`${time} ${id}`).toString('base64url');
}

export function readCursor(cursor: string | undefined): ListPosition | null {
  if (!cursor) return null;
  const [typedTime, rideId] = Buffer.from(cursor, 'base64url').toString().split(' ');
  const time = instant.cast(typedTime, { assert: false });
  const id = readUuid(rideId);
  if (!time || !id) throw new RefusalError(invalidFields({ cursor: BAD_CURSOR }));
  return { time, id };
}
