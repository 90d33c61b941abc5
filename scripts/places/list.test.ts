import { describe, expect, it } from 'vitest';

import { decodeArea, decodePlace } from '../../mobile-app/services/places/listFormat';
import { mergeList } from './list';

const INDIA = { country: 'IN', timeZone: 'Asia/Kolkata' };
const NEPAL = { country: 'NP', timeZone: 'Asia/Kathmandu' };

function named(label, kind, lat, where = {}) {
  const place = { label, lat, lon: 84.85, sourceId: `${kind}:${label}-${lat}` };
  return { place, kind, area: 'Raxaul', areaAliases: '', importance: 0.5, aliases: [], ...where };
}

function merged(landmarks, openData) {
  const { areas, places } = JSON.parse(mergeList(landmarks, openData));
  const areaAt = (position) => decodeArea(areas.split('\n')[position]);
  return places.split('\n').map((row) => decodePlace(row, areaAt));
}

describe('mergeList', () => {
  const raxaul = named('Raxaul', 'city', 26.9, INDIA);
  const birgunj = named('Birgunj', 'city', 27, NEPAL);

  it('lets a neighbourhood stand for the town of the same name at the same spot', () => {
    const neighbourhood = named('Raxaul', 'locality', 26.9);
    const farNamesake = named('Raxaul', 'city', 25, INDIA);
    const places = merged([neighbourhood], [raxaul, farNamesake]).map(({ place }) => place);
    expect(places).toEqual([farNamesake.place, neighbourhood.place]);
  });

  it('keeps a town beside the station that is named after it', () => {
    expect(merged([named('Raxaul', 'railway', 26.9)], [raxaul])).toHaveLength(2);
  });

  it.each([
    ['its own city', 'Raxaul', INDIA],
    ['the nearest place, if its city is not listed', 'Alau', NEPAL],
  ])('gives a landmark the country and zone of %s', (_what, area, where) => {
    const stand = { ...named('Stand', 'bus', 26.99), area };
    expect(merged([stand], [raxaul, birgunj])[0]).toMatchObject({ kind: 'bus', ...where });
  });

  it('refuses a list that is too big to bundle', () => {
    const many = Array.from({ length: 20_000 }, (_, id) => named(`Stand ${id}`, 'bus', 26.9));
    expect(() => mergeList(many, [raxaul])).toThrow('over its limit of 750000');
  });
});
