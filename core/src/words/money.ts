import type { Fare } from '../contract/shapes';
import { asciiDigits, visibleOnly } from './text';

const formats = new Map<string, Intl.NumberFormat>();

export function formatMoney({ amount, currency }: Fare): string {
  const format =
    formats.get(currency) ??
    // Rupees are grouped in lakhs.
    new Intl.NumberFormat(currency === 'INR' ? 'en-IN' : 'en', {
      style: 'currency',
      currency,
      minimumFractionDigits: 0,
      maximumFractionDigits: 0,
    });
  formats.set(currency, format);
  return format.format(amount);
}

export function currencySign(currency: string): string {
  return formatMoney({ amount: 0, currency }).replace('0', '').trim();
}

// Plain or grouped digits, with any words or signs before and after them.
const AMOUNT = /^(\D*)(\d+|[1-9]\d{0,2}(?:[,. '’]\d{2,3})*[,. '’]\d{3})(?:\.00?)?(\D*)$/;
const RUPEE_WORDS = ['RS', 'RS.', 'RUPEES', 'रु', 'रु.'];

/** A whole amount as people write it, or null. `2k`, `20.50` and another currency's sign give null. */
export function readAmount(typed: string, currency: string): number | null {
  const spelled = visibleOnly(asciiDigits(typed))
    .toUpperCase()
    .replace(/\/-\s*$/, '');
  const [, before = '', digits, after = ''] = AMOUNT.exec(spelled) ?? [];
  const sign = currencySign(currency);
  const marks = ['', currency, sign, sign.replace(/[A-Z]/g, ''), ...RUPEE_WORDS];
  const isPlain = [before, after].every((mark) => marks.includes(mark.trim()));
  return digits && isPlain ? Number(digits.replace(/\D/g, '')) : null;
}
