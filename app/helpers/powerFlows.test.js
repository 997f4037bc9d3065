import { flowsOf, missingReadingsText, travelMs } from './powerFlows';

test.each([
  ['pv', { pvKw: 1.2 }, 1.2, 'feeds', 'Producing'],
  ['pv', { pvKw: -0.12 }, 0, null, 'Idle'],
  ['grid', { gridKw: 2 }, 2, 'feeds', 'Importing'],
  ['grid', { gridKw: -2 }, 2, 'draws', 'Exporting'],
  ['grid', { gridKw: 0.01 }, 0.01, null, 'Idle'],
  ['load', { loadKw: 3 }, 3, 'draws', 'Using'],
  ['load', { loadKw: -1 }, 0, null, 'Idle'],
  ['battery', { batteryKw: 2 }, 2, 'draws', 'Charging'],
  ['battery', { batteryKw: -2 }, 2, 'feeds', 'Discharging'],
  ['generator', { genKw: null }, null, null, 'Not reported'],
  ['generator', { genKw: null, partialFields: ['genKw'] }, null, null, 'No reading'],
])('%s at %j', (source, reading, kw, direction, state) => {
  expect(flowsOf(reading).find((flow) => flow.source === source)).toMatchObject({
    kw,
    direction,
    state,
  });
});

test('more power travels faster, within bounds', () => {
  const times = [0.02, 0.3, 1, 4.5, 20, 70].map(travelMs);
  times.slice(1).forEach((time, index) => expect(time).toBeLessThan(times[index]));
  expect([times[0], travelMs(5000)]).toEqual([3200, 800]);
});

test('a partial reading names the devices that it lacks', () => {
  const devices = ['A', 'B', 'C'].map((id) => ({ id, name: `Pack ${id}`, reports: ['socPct'] }));
  const reading = {
    partialFields: ['socPct'],
    devices: [
      { id: 'A', socPct: 0 },
      { id: 'B', tempC: 20 },
    ],
  };
  expect(missingReadingsText(reading, devices)).toBe(
    'Pack B sent no charge. Pack C sent no reading.',
  );
});
