import fc from 'fast-check';
import { afterEach, beforeEach, describe, expect, it, vi } from 'vitest';

import { createPlaceService } from './bundledPlaces';
import { allPlaces } from './catalogue';
import { countryView } from './countries';
import { MOST_SUGGESTIONS } from './ranking';

const DELHI = { lat: 28.61, lon: 77.21 };
const BENGALURU = { lat: 12.97, lon: 77.59 };
const CHENNAI = { lat: 13.06, lon: 80.25 };
const MANIPAL = { lat: 13.35, lon: 74.79 };
const PILANI = { lat: 28.36, lon: 75.59 };
const NAIROBI = { lat: -1.29, lon: 36.82 };

const places = createPlaceService();

async function labels(text, near = countryView('IN')) {
  return (await places.suggest(text, near)).map(({ place }) => place.label);
}

describe('suggest', () => {
  it.each([
    ['a prefix', 'koram', 'Koramangala'],
    ['an airport code', 'BLR', 'Bengaluru Airport (BLR)'],
    ['a station code', 'ndls', 'New Delhi Railway Station'],
    ['a short name', 'jnu', 'Jawaharlal Nehru University'],
    ['a name in full', 'indian institute of technology kanpur', 'IIT Kanpur'],
    ['a former name', 'Bombay', 'Mumbai'],
    ['any case and spacing', '  hSr   LAYOUT ', 'HSR Layout'],
    ['missing accents', 'sao paulo', 'São Paulo'],
    ['added accents', 'Thāne', 'Thane'],
    ['dotted initials', 'i.i.t. madras', 'IIT Madras'],
    ['a missing dot', 't nagar', 'T. Nagar'],
    ['a missing space', 'annanagar', 'Anna Nagar'],
    ['an extra space', 'white field', 'Whitefield'],
    ['a kind', 'howrah station', 'Howrah Junction'],
    ['a kind of two words', 'majestic bus stand', 'Kempegowda Bus Station'],
    ['an abbreviation', 'kanpur rly stn', 'Kanpur Central'],
    ['a former city and a kind', 'bangalore airport', 'Bengaluru Airport (BLR)'],
    ['a terminal', 'delhi airport t3', 'Delhi Airport (DEL)'],
    ['a missing letter', 'kormangala', 'Koramangala'],
    ['an extra letter', 'velacherry', 'Velachery'],
    ['a wrong letter', 'gachibowly', 'Gachibowli'],
    ['swapped letters', 'whitefeild', 'Whitefield'],
    ['a typo in an unfinished word', 'koramn', 'Koramangala'],
    ['words that the list lacks', 'iit bombay main gate', 'IIT Bombay'],
    ['an address', 'Mumbai, India', 'Mumbai'],
    ['another romanisation', 'Vishakapatnam', 'Visakhapatnam'],
    ['another romanisation, with a kind', 'Yashwantpur station', 'Yesvantpur Junction'],
    ['another romanisation, spaced out', 'kora mangla', 'Koramangala'],
    ['another romanisation of short words', 'nim ka thana', 'Neem ka Thana'],
    ['a present name', 'Chikkamagaluru', 'Chikkamagaluru'],
    ['a new official name', 'Chhatrapati Sambhajinagar', 'Aurangabad'],
    ['Devanagari', 'दिल्ली', 'Delhi'],
    ['Devanagari with a nasal dot', 'मुंबई', 'Mumbai'],
    ['Devanagari with a joiner', 'दिल्\u200dली', 'Delhi'],
    ['Kannada', 'ಬೆಂಗಳೂರು', 'Bengaluru'],
    ['unfinished Tamil', 'சென்', 'Chennai'],
    ['a small town', 'Manali', 'Manali'],
    ['a town that has an airport', 'shirdi', 'Shirdi'],
    ['a small airport', 'Kalaburagi Airport', 'Kalaburagi Airport (GBI)'],
    ['a small airport’s code', 'HDO', 'Hindon Airport (HDO)'],
    ['an airport in full', 'Chaudhary Charan Singh International Airport', 'Lucknow Airport (LKO)'],
    ['one of a city’s airports', 'gatwick', 'London Gatwick Airport (LGW)'],
    ['an airport outside its city', 'zaventem', 'Brussels Airport (BRU)'],
    ['initials', 'RGIA', 'Hyderabad Airport (HYD)'],
    ['initials abroad', 'JKIA', 'Nairobi Airport (NBO)'],
    ['initials and a kind', 'igi airport', 'Delhi Airport (DEL)'],
    ['a city abroad', 'paris france', 'Paris'],
  ])('takes %s: %s', async (_what, text, label) => {
    expect((await labels(text))[0]).toBe(label);
  });

  it('gives the place with its kind and area', async () => {
    const [first] = await places.suggest('jnu', DELHI);
    expect(first).toEqual({
      place: {
        label: 'Jawaharlal Nehru University',
        lat: expect.closeTo(28.54),
        lon: expect.closeTo(77.166),
        sourceId: 'landmark:jawaharlal-nehru-university-delhi',
      },
      kind: 'campus',
      area: 'Delhi',
    });
  });

  it.each([
    ['mg road', BENGALURU, 'Bengaluru'],
    ['mg road', DELHI, 'Gurugram'],
    ['airport', DELHI, 'Delhi'],
    ['airport', CHENNAI, 'Chennai'],
    ['airp', MANIPAL, 'Mangaluru'],
    ['railway station', MANIPAL, 'Udupi'],
    ['T2', CHENNAI, 'Chennai'],
    ['hsr', BENGALURU, 'Bengaluru'],
    ['iit', CHENNAI, 'Chennai'],
    ['k', BENGALURU, 'Bengaluru'],
  ])('puts the near one first: %s at %o', async (text, near, area) => {
    expect((await places.suggest(text, near))[0].area).toBe(area);
  });

  it('lists a kind from the nearest outwards', async () => {
    expect((await labels('airport', PILANI)).slice(0, 3)).toEqual([
      'Hisar Airport (HSS)',
      'Delhi Airport (DEL)',
      'Jaipur Airport (JAI)',
    ]);
  });

  it.each([
    ['JKIA', NAIROBI, ['Nairobi Airport (NBO)']],
    ['RGIA', CHENNAI, ['Hyderabad Airport (HYD)']],
    ['blr airport', DELHI, ['Bengaluru Airport (BLR)']],
    ['Kilimani', NAIROBI, []],
    ['Kullu', CHENNAI, ['Kullu', 'Kullu Airport (KUU)']],
  ])('makes no far-off guess at %s', async (text, near, expected) => {
    expect(await labels(text, near)).toEqual(expected);
  });

  it('puts the more important namesake first when it has no position', async () => {
    const [first] = await places.suggest('hyderabad');
    expect(first.area).toBe('Telangana, India');
  });

  it('offers every listed place to someone there who types its name', async () => {
    const missed = [];
    for (const { place } of allPlaces())
      if (!(await labels(place.label, place)).includes(place.label)) missed.push(place.label);
    expect(missed).toEqual([]);
  });

  it.each(['', '   ', '.*[(', '🚕', '\ud800', 'qzxqzx', 'x'.repeat(100_000)])(
    'offers nothing for text that names nothing (%#)',
    async (text) => {
      expect(await labels(text)).toEqual([]);
    },
  );

  it('answers any text with a few different places', async () => {
    const anyText = fc.oneof(fc.string(), fc.string({ unit: 'binary' }), fc.lorem());
    await fc.assert(
      fc.asyncProperty(anyText, async (text) => {
        const ids = (await places.suggest(text, DELHI)).map(({ place }) => place.sourceId);
        expect(ids.length).toBeLessThanOrEqual(MOST_SUGGESTIONS);
        expect(new Set(ids).size).toBe(ids.length);
      }),
      { seed: 1, examples: [['constructor'], ['__proto__'], ['new delhi '.repeat(5_000)]] },
    );
  });
});

describe('prepare', () => {
  // Every slice then runs out of time, as on a slow phone.
  beforeEach(() => {
    let now = 0;
    vi.useFakeTimers({ toFake: ['setTimeout'] });
    vi.spyOn(Date, 'now').mockImplementation(() => (now += 0.1));
  });
  afterEach(() => {
    vi.restoreAllMocks();
    vi.useRealTimers();
  });

  it('pauses for other work, and holds up no search meanwhile', async () => {
    const fresh = createPlaceService();
    const onReady = vi.fn();
    fresh.prepare().then(onReady);
    const early = await fresh.suggest('pa', DELHI);
    expect(early).toHaveLength(MOST_SUGGESTIONS);
    expect(onReady).not.toHaveBeenCalled();

    await vi.runAllTimersAsync();
    expect(onReady).toHaveBeenCalled();
    expect(await fresh.suggest('pa', DELHI)).toEqual(early);
  });
});

describe('nearest', () => {
  it('names the closest listed place', async () => {
    expect((await places.nearest({ lat: 12.936, lon: 77.626 })).place.label).toBe('Koramangala');
  });

  it('names nothing in the middle of an ocean', async () => {
    expect(await places.nearest({ lat: -30, lon: 80 })).toBeNull();
  });
});
