export const REFUSAL_STATUS = {
  invalid_input: 400,
  unauthenticated: 401,
  code_invalid: 401,
  passkey_invalid: 401,
  profile_required: 403,
  not_allowed: 403,
  banned: 403,
  not_available: 404,
  seats_taken: 409,
  already_joined: 409,
  already_created: 409,
  ride_closed: 409,
  ride_changed: 409,
  ride_locked: 409,
  profile_locked: 409,
  driver_taken: 409,
  driver_busy: 409,
  ride_limit: 409,
  alert_limit: 409,
  block_limit: 409,
  too_large: 413,
  rate_limited: 429,
  internal: 500,
  unavailable: 503,
} as const;

export type RefusalCode = keyof typeof REFUSAL_STATUS;

export interface Refusal {
  code: RefusalCode;
  message: string;
  fields?: Record<string, string>;
}

export class RefusalError extends Error {
  readonly refusal: Refusal;
  readonly retryAfterMs: number | undefined;

  constructor(refusal: Refusal, details: { retryAfterMs?: number; cause?: unknown } = {}) {
    super(refusal.message, { cause: details.cause });
    this.refusal = refusal;
    this.retryAfterMs = details.retryAfterMs;
  }
}

export function refusal(code: RefusalCode, message: string): Refusal {
  return { code, message };
}

export function invalidFields(fields: Record<string, string>): Refusal {
  return { code: 'invalid_input', message: Object.values(fields).join(' '), fields };
}

/** Throws what a rule refused, and lets `null` pass. */
export function enforce(verdict: Refusal | null): void {
  if (verdict) throw new RefusalError(verdict);
}

export const NOT_AVAILABLE = refusal('not_available', 'Not available');
export const SEATS_TAKEN = refusal('seats_taken', 'Seats just taken');
export const CODE_INVALID = refusal('code_invalid', 'Code invalid or expired');
export const UNAUTHENTICATED = refusal('unauthenticated', 'Sign in to continue.');
export const TOO_MANY_REQUESTS = refusal(
  'rate_limited',
  'Too many requests. Try again in a minute.',
);
export const RIDE_ID_TAKEN = invalidFields({ id: 'That ride id is already in use.' });
export const UNAVAILABLE = refusal(
  'unavailable',
  'Seatfolk is unavailable right now. Try again in a moment.',
);
