import { NOT_AVAILABLE, readUuid, RefusalError } from '@seatfolk/core';
import type { Request } from 'express';

/** A UUID in the path. Anything else names nothing that exists. */
export function idIn({ params }: Request, name = 'id'): string {
  const id = readUuid(params[name]);
  if (!id) throw new RefusalError(NOT_AVAILABLE);
  return id;
}
