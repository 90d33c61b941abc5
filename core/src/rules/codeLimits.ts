import { refusal, RefusalError } from '../contract/refusals';
import { spanInWords } from '../words/times';
import { DAY, HOUR } from './limits';

/** The narrow limits bound a stranger's guesses. The wide one is out of one network's reach. */
const CODE_LIMITS = [
  { codes: 5, within: HOUR, isPerNetwork: true },
  { codes: 10, within: DAY, isPerNetwork: true },
  { codes: 40, within: DAY, isPerNetwork: false },
];

/** An address without its `+tag`: all of them reach one inbox. */
export function mailboxOf(email: string): string {
  return email.replace(/\+[^@]*@/, '@');
}

export interface PastRequest {
  network: string;
  at: number;
}

/** Throws unless `network` may ask for one more code. `past` is the mailbox's, oldest first. */
export function checkCodeLimits(past: PastRequest[], network: string, now: number): void {
  const waits = CODE_LIMITS.map(({ codes, within, isPerNetwork }) => {
    const counted = past.filter((request) => !isPerNetwork || request.network === network);
    return (counted[counted.length - codes]?.at ?? -Infinity) + within - now;
  });
  const retryAfterMs = Math.max(...waits);
  if (retryAfterMs <= 0) return;
  const message = `Too many codes for this email. Use a passkey or another network, or try again in ${spanInWords(retryAfterMs)}.`;
  throw new RefusalError(refusal('rate_limited', message), { retryAfterMs });
}
