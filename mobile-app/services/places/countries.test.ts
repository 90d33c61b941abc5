import { describe, expect, it } from 'vitest';

import { countryView } from './countries';

describe('countryView', () => {
  it.each(['IN', 'in'])('centres on the country %s', (region) => {
    expect(countryView(region)).toEqual({ lat: 20, lon: 77, span: expect.closeTo(28, 0) });
  });

  it('shows a small country closer', () => {
    expect(countryView('SG').span).toBeLessThan(1);
  });

  it.each([null, '', 'ZZ', '419'])('knows no country for %s', (region) => {
    expect(countryView(region)).toBeNull();
  });
});
