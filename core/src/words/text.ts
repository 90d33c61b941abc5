/** Characters that draw nothing. */
const INVISIBLE = /[\p{Default_Ignorable_Code_Point}\p{Cf}\u2800]/gu;

/** Letters and symbols by their class, and blanks to the eye. */
const FILLERS = /[\u2800\u3164\uFFA0]/g;

// Group 1 is a visible character with the invisible ones that shape it: the joiners of Persian and
// Indian scripts, the selectors of emoji, Mongolian and Chinese forms, and the tags of a flag.
const SHAPED_OR_STRAY =
  /(\u{1F3F4}[\u{E0020}-\u{E007F}]+|\p{Emoji}[\uFE0E\uFE0F]\u200D?|[^\0-\u052F\s\p{Default_Ignorable_Code_Point}](?:\p{Variation_Selector}|\u180E)?(?:\u200C|\u200D)?)|\p{Default_Ignorable_Code_Point}/gu;

const DIRECTION_CONTROLS = /[\u202A-\u202E\u2066-\u2069]/g;

/** For codes, numbers and addresses, in which no invisible character has a meaning. */
export function visibleOnly(text: string): string {
  return text.replace(INVISIBLE, '');
}

/** For names and notes: drops the invisible characters that shape nothing, and outer blanks. */
export function withoutStrayInvisibles(text: string): string {
  return text.replace(FILLERS, ' ').replace(SHAPED_OR_STRAY, '$1').trim();
}

/** Keeps what someone typed from reordering the sentence around it, whichever way it is written. */
export function isolated(text: string): string {
  return `\u2068${text.replace(DIRECTION_CONTROLS, '').replace(/[\n\u2029]+/g, ' ')}\u2069`;
}

export function routeInWords(route: Record<'pickup' | 'destination', { label: string }>): string {
  return `${isolated(route.pickup.label)} to ${isolated(route.destination.label)}`;
}

export function plural(count: number, noun: string): string {
  return `${count} ${noun}${count === 1 ? '' : 's'}`;
}

/** Rewrites the digits of any script as 0 to 9. */
export function asciiDigits(typed: string): string {
  return typed.normalize('NFKC').replace(/\p{Nd}/gu, (digit) => {
    const code = digit.codePointAt(0) ?? 0;
    // Digit blocks start at a multiple of 16, except India's, which start 6 later.
    const isIndic = code >= 0x0966 && code <= 0x0def;
    return String((code % 16) - (isIndic ? 6 : 0));
  });
}
