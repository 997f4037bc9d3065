import { siteRows } from './siteList';

test('names sort by their numbers, whatever their case or accents', () => {
  const sorted = ['Écluse', 'farm 9', 'Farm 10', 'Farm 10b', 'Zed'];
  const sites = [...sorted].reverse().map((name) => ({ id: name, name, status: 'online' }));
  expect(siteRows(sites, []).map(({ site }) => site.name)).toEqual(sorted);
});
