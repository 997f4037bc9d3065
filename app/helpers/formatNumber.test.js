import {
  DASH,
  energyText,
  fieldText,
  moneyText,
  numberText,
  percentText,
  powerText,
} from './formatNumber';

test.each([null, undefined, NaN])('%s is a dash with no unit, never 0', (unknown) => {
  expect([
    powerText(unknown),
    powerText(unknown, 'W'),
    energyText(unknown),
    percentText(unknown),
    fieldText('socPct', unknown),
    fieldText('voltageV', unknown),
    moneyText(unknown, 'EUR'),
  ]).toEqual(Array(7).fill(DASH));
});

test.each([
  [0, 'kW', '0.0 kW'],
  [0.04, 'kW', '0.04 kW'],
  [1.24, 'kW', '1.2 kW'],
  [-3.4, 'kW', '−3.4 kW'],
  [1234.5, 'kW', '1,235 kW'],
  [1.24, 'W', '1,240 W'],
])('%s kW in %s reads %s, and energy follows it', (kw, units, text) => {
  expect(powerText(kw, units)).toBe(text);
  expect(energyText(kw, units)).toBe(`${text}h`);
});

test('a reading near a threshold keeps its decimal', () => {
  expect(fieldText('socPct', 19.6)).toBe('19.6%');
  expect(fieldText('socPct', 19)).toBe('19%');
  expect(fieldText('tempC', -3.8)).toBe('−3.8 °C');
});

test('a value that rounds to zero has no sign', () => {
  expect(numberText(-0.004, 1)).toBe('0.0');
});

test('money follows its currency', () => {
  expect(moneyText(12.5, 'EUR')).toBe('€12.50');
  expect(moneyText(1250, 'JPY')).toBe('¥1,250');
});
