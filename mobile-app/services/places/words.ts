const BEYOND_ASCII = /[^ -~]/;
const ACCENTS = /[\u0300-\u036f]/g;
/** Joiners and the dot under a letter, which one Indian keyboard types and another does not. */
const OPTIONAL_MARKS = /\u200c|\u200d|\u093c|\u09bc|\u0a3c|\u0abc|\u0b3c/g;
const APOSTROPHES = /['`‘’ʻʼ]/g;
const ASCII_WORDS = /[a-z]+|\d+/g;
const ANY_WORDS = /[\p{L}\p{M}]+|\p{N}+/gu;

/** Letters that Unicode does not split into a base and an accent. */
const PLAIN_LETTERS: Record<string, string> = { ß: 'ss', æ: 'ae', ø: 'o', đ: 'd', ł: 'l', ı: 'i' };

function split(text: string): string[] {
  const lower = text.toLowerCase().replace(APOSTROPHES, '');
  // Most names are ASCII, and normalising is slow on Hermes.
  if (!BEYOND_ASCII.test(lower)) return lower.match(ASCII_WORDS) ?? [];
  const plain = lower
    .normalize('NFKD')
    .toLowerCase()
    .replace(ACCENTS, '')
    .replace(OPTIONAL_MARKS, '')
    .replace(/[ßæøđłı]/g, (letter) => PLAIN_LETTERS[letter] ?? letter);
  return plain.match(ANY_WORDS) ?? [];
}

/** Lower-case words without accents or punctuation. Initials close up: "M. G. Road" is mg, road. */
export function wordsOf(text: string): string[] {
  const words: string[] = [];
  let afterInitial = false;
  for (const word of split(text)) {
    const isInitial = word.length === 1 && word >= 'a' && word <= 'z';
    words.push(isInitial && afterInitial ? `${words.pop()}${word}` : word);
    afterInitial = isInitial;
  }
  return words;
}
