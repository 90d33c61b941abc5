import { describe, expect, it } from 'vitest';

import { readLandmarks } from './landmarks';

const HEADER = 'name,aliases,kind,city,lat,lon,importance';
const ROW = 'Lake Park,LP|Old Mill,tech_park,Mysuru,12.35,76.61,4';

const LAKE_PARK = {
  place: { label: 'Lake Park', lat: 12.35, lon: 76.61, sourceId: 'landmark:lake-park-mysuru' },
  kind: 'tech_park',
  area: 'Mysuru',
  areaAliases: 'Mysore',
  importance: 0.7,
  aliases: ['LP', 'Old Mill'],
};

describe('readLandmarks', () => {
  const plain = `${HEADER}\n${ROW}\n`;

  it.each([
    ['plain CSV', plain],
    ['a byte-order mark and Windows line ends', `\ufeff${plain.replaceAll('\n', '\r\n')}`],
    ['semicolons and decimal commas', plain.replaceAll(',', ';').replaceAll('.', ',')],
    ['tabs', plain.replaceAll(',', '\t')],
    ['quotes everywhere', `\ufeff${plain.replace(/[^,\n]+/g, '"$&"')}`],
    ['spaces around cells', plain.replace(/[,|]/g, ' $& ')],
    ['a title and empty rows', `Our town,,\n\n${HEADER}\n,,,,,,\n${ROW}\n\n`],
    ['a header in capitals', `${HEADER.toUpperCase()}\n${ROW}`],
    ['a column of notes', `notes,${HEADER}\nby the gate,${ROW}`],
    ['a kind in words', plain.replace('tech_park', 'Tech Park')],
    ["the city's former name", plain.replace('Mysuru', 'mysore')],
  ])('reads %s', (_what, csv) => {
    expect(readLandmarks(csv)).toEqual([LAKE_PARK]);
  });

  it('keeps empty cells between tabs', () => {
    const csv = plain.replace('LP|Old Mill', '').replaceAll(',', '\t');
    expect(readLandmarks(csv)).toEqual([{ ...LAKE_PARK, aliases: [] }]);
  });

  it('needs neither aliases nor importance, nor an order of columns', () => {
    const csv = 'lon,lat,city,kind,name\n76.61,12.35,Mysuru,tech_park,Lake Park';
    expect(readLandmarks(csv)).toEqual([{ ...LAKE_PARK, aliases: [], importance: 0.55 }]);
  });

  it.each([
    [',,bus,Udupi,13.3,74.7,3', 'name is empty.'],
    ['???,,bus,Udupi,13.3,74.7,3', 'name "???" has no letter or digit.'],
    ['Stand|Depot,,bus,Udupi,13.3,74.7,3', 'name "Stand|Depot" has a |.'],
    ['Stand\u001b,,bus,Udupi,13.3,74.7,3', 'name has a hidden control character.'],
    [`${'a'.repeat(201)},,bus,Udupi,13.3,74.7,3`, 'name is longer than 200 characters.'],
    ['Stand,,ferry,Udupi,13.3,74.7,3', 'kind "ferry" is not one of airport, city'],
    ['Stand,,bus,,13.3,74.7,3', 'city is empty.'],
    ['Stand,,bus,Udupi,13.3', 'lon is empty.'],
    ['Stand,,bus,Udupi,13°20′N,74.7,3', 'lat "13°20′N" is not in decimal degrees'],
    ['Stand,,bus,Udupi,133,74.7,3', 'lat 133 is not between -90 and 90.'],
    ['Stand,,bus,Udupi,13.3,-181,3', 'lon -181 is not between -180 and 180.'],
    ['Stand,,bus,Udupi,13.3,74.7,2.5', 'importance "2.5" is not a whole number from 1 to 5.'],
    ['Stand,,bus,Udupi,13,3,74,7,3', 'it has more cells than the header.'],
    ['"Stand,,bus,Udupi,13.3,74.7,3', 'a quotation mark is unclosed'],
    ['Caf\ufffd,,bus,Udupi,13.3,74.7,3', 'the text is not UTF-8.'],
    ['LAKE PARK,,bus,Mysore,12.3,76.6,3', 'LAKE PARK in Mysuru is already on line 2.'],
  ])('refuses %s', (row, cause) => {
    expect(() => readLandmarks(plain + row)).toThrow(`Line 3: ${cause}`);
  });

  it('names every bad row by its line in the file', () => {
    const csv = `Title\n${HEADER}\n"Two\nlines",,bus,Udupi,,74,3\n\nStand,,bus,,13,74,3`;
    expect(() => readLandmarks(csv)).toThrow('Line 3: lat is empty.\nLine 6: city is empty.');
  });

  it.each([
    ['', 'Line 1: the header lacks name, kind, city, lat, lon.'],
    ['Title\nname,kind,city,lat', 'Line 2: the header lacks lon.'],
    [`${HEADER}\n,,,,,,\n`, 'There are no places under the header.'],
    [`${HEADER},lat`, 'Line 1: the header has lat twice.'],
  ])('refuses the header %j', (csv, problem) => {
    expect(() => readLandmarks(csv)).toThrow(problem);
  });
});
