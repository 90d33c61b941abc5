// Indian names have no one spelling in Latin letters: Yeshwanthpur, Yashwantpur, Yesvantapura.

const ALIKE: Record<string, string> = { b: 'v', w: 'v', c: 'k', q: 'k', x: 'ks', z: 'j', f: 'p' };

/** With this many consonants, a name is told from others without its vowels. */
const TELLING_CONSONANTS = 4;

function withoutDoubles(letters: string): string {
  return letters.replace(/(.)\1+/g, '$1');
}

/** What the usual spellings of a lower-case word have in common. */
export function soundOf(word: string): string {
  const folded = word
    .replace(/[bwcqxzf]/g, (letter) => ALIKE[letter] ?? letter)
    .replace(/\Bh/g, '')
    .replace(/[eiou]|\By/g, 'a');
  const consonants = withoutDoubles(folded.replace(/\Ba/g, ''));
  if (consonants.replace('a', '').length >= TELLING_CONSONANTS) return consonants;
  // A short name keeps the places of its vowels, and ends in a stop so that it starts no other.
  return withoutDoubles(folded).replace(/a?$/, '.');
}
