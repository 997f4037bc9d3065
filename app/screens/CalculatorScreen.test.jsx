import { screen } from '@testing-library/react-native';

import { aUser } from '../testing/fixtures';
import { press, type } from '../testing/interact';
import { renderScreen } from '../testing/renderScreen';
import { CalculatorScreen } from './CalculatorScreen';

async function fillIn() {
  await type('Daily consumption', '10');
  await type('PV size', '5');
  await type('Peak sun hours', '4');
  await type('Battery size', '4');
  await type('Tariff', '0,25');
}

beforeEach(() => jest.useFakeTimers());

test('the estimate follows the fields, and goes to Feedback', async () => {
  const { navigation } = await renderScreen(CalculatorScreen);
  expect(screen.getByLabelText('Daily yield unknown')).toBeOnTheScreen();
  await fillIn();
  for (const figure of ['Daily yield 16.0 kWh', 'Self-use 50%', 'Yearly savings 730']) {
    expect(screen.getByLabelText(figure)).toBeOnTheScreen();
  }
  await press('Send via Feedback');
  expect(navigation.getCurrentRoute()).toMatchObject({
    name: 'Feedback',
    params: { consumptionKwh: 10, pvKwp: 5, sunHours: 4, batteryKwh: 4, tariffPerKwh: 0.25 },
  });
});

test("no PV gives zeros, in the user's units", async () => {
  await renderScreen(CalculatorScreen, { routes: { 'GET /me': aUser({ units: 'W' }) } });
  await fillIn();
  await type('PV size', '0');
  for (const figure of ['Daily yield 0 Wh', 'Self-use 0%', 'Yearly savings 0']) {
    expect(screen.getByLabelText(figure)).toBeOnTheScreen();
  }
});

test('an empty field is named, and nothing is sent', async () => {
  const { navigation } = await renderScreen(CalculatorScreen);
  await press('Send via Feedback');
  expect(screen.getByText('Tariff is required')).toBeOnTheScreen();
  expect(navigation.getCurrentRoute().name).not.toBe('Feedback');
});
