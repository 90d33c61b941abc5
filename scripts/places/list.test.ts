import { describe, expect, it } from 'vitest';

import { decodeArea, decodePlace } from '../../mobile-app/services/places/listFormat';
import { mergeList } from './list';

function listed(id, kind, lat = 13) {
  const place = { label: 'Malpe', lat, lon: 74.7, sourceId: `test:${id}` };
  return {
    place,
    kind,
    area: 'Udupi',
    areaAliases: 'Odipu',
    country: 'IN',
    timeZone: 'Asia/Kolkata',
    importance: 0.5,
    aliases: ['MLP'],
  };
}

function merged(landmarks, openData) {
  const { areas, places } = JSON.parse(mergeList(landmarks, openData));
  const areaAt = (position) => decodeArea(areas.split('\n')[position]);
  return places.split('\n').map((row) => decodePlace(row, areaAt));
}

describe('mergeList', () => {
  it('lets a neighbourhood stand for the town of the same name at the same spot', () => {
    const [neighbourhood, farNamesake] = [listed('a', 'locality'), listed('c', 'city', 14)];
    expect(merged([neighbourhood], [listed('b', 'city'), farNamesake])).toEqual([
      neighbourhood,
      farNamesake,
    ]);
  });

  it('keeps a town beside the station that is named after it', () => {
    expect(merged([listed('a', 'railway')], [listed('b', 'city')])).toHaveLength(2);
  });

  it('refuses a list that is too big to bundle', () => {
    const many = Array.from({ length: 20_000 }, (_, id) => listed(String(id), 'bus'));
    expect(() => mergeList(many, [listed('town', 'city')])).toThrow('over its limit of 600000');
  });
});
