// The list is a single string, so importing it builds nothing during start-up.
import list from '../../data/places.json';
import { decodePlace, type ListedPlace } from './listFormat';

const decoded: ListedPlace[] = [];
let everyPlace: ListedPlace[] | undefined;

/** Decodes each place when it is first reached, so that a caller can pause part-way. */
export function* eachPlace(): Generator<ListedPlace> {
  let position = 0;
  for (const line of list.split('\n')) yield (decoded[position++] ??= decodePlace(line));
}

/** Every bundled place, the most important first. */
export function allPlaces(): ListedPlace[] {
  return (everyPlace ??= Array.from(eachPlace()));
}
