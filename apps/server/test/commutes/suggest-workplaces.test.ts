import { expect, it } from 'vitest';
import { suggestWorkplaces } from '../../src/modules/commutes/suggest-workplaces.ts';

it.each([
  ['Upper Hill', 'Upper Hill', 'area'],
  ['upperhill', 'Upper Hill', 'area'],
  ['Westlnds', 'Westlands', 'area'],
  ['Nyali', 'Nyali', 'area'],
  ['Kenyatta Hospital', 'Kenyatta National Hospital', 'stage'],
  ['KNH', 'Kenyatta National Hospital', 'stage'],
  ['Yaya', 'Yaya', 'stage'],
  ['brita', 'Britam', 'stage'],
  ['Britam Towers', 'Britam', 'stage'],
  ['Kencom stage', 'Kencom', 'stage'],
])('suggests for "%s" first the workplace %s', (text, name, kind) => {
  expect(suggestWorkplaces(text)[0]).toMatchObject({ name: expect.stringContaining(name), kind });
});

it('lists the stops of one stage once, with their area and a rounded position', () => {
  expect(suggestWorkplaces('Britam')).toEqual([
    { name: 'Britam', kind: 'stage', regionName: 'Upper Hill', lat: -1.298, lng: expect.closeTo(36.8135, 2) },
  ]);
});

it.each(['', ' % ', 'zzqqxx'])('suggests nothing for "%s"', (text) => {
  expect(suggestWorkplaces(text)).toEqual([]);
});
