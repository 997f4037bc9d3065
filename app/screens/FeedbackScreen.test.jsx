import { estimateSolar } from '@solar-monitor/domain/calculator.js';
import { screen } from '@testing-library/react-native';
import { launchImageLibraryAsync } from 'expo-image-picker';

import { press, type } from '../testing/interact';
import { UNREACHABLE } from '../testing/memoryServer';
import { renderScreen } from '../testing/renderScreen';
import { FeedbackScreen } from './FeedbackScreen';

jest.mock('expo-image-picker', () => ({
  ...jest.requireActual('expo-image-picker'),
  launchImageLibraryAsync: jest.fn(),
}));

const INPUTS = { consumptionKwh: 10, pvKwp: 5, sunHours: 4, batteryKwh: 4, tariffPerKwh: 0.25 };

function open(params) {
  const thread = [];
  function receive({ body: { body = 'A form', attachment } }) {
    thread.push({
      id: String(thread.length),
      from: 'user',
      sentAt: new Date().toISOString(),
      body,
      attachment: attachment && { ...attachment, result: estimateSolar(attachment.inputs) },
    });
  }
  const routes = { 'GET /feedback': () => [...thread], 'POST /feedback': receive };
  return renderScreen(FeedbackScreen, { params, routes });
}

beforeEach(() => jest.useFakeTimers());

test('a calculator result is attached once, and shows in the thread', async () => {
  const { server } = await open(INPUTS);
  expect(screen.getByText('No messages yet')).toBeOnTheScreen();
  await press('Send');
  expect(screen.getByLabelText('Yearly savings 730')).toBeOnTheScreen();
  expect(screen.getByLabelText('Message')).toHaveDisplayValue('');

  await type('Message', 'Thanks');
  await press('Send');
  expect(server.callsTo('POST /feedback').map(({ body }) => body.attachment)).toEqual([
    { type: 'calculator', inputs: INPUTS },
    null,
  ]);
});

test('a message that could not be sent stays in the box with its attachment', async () => {
  const { server } = await open(INPUTS);
  server.routes['POST /feedback'] = UNREACHABLE;
  await type('Message', 'Is this right?');
  await press('Send');
  expect(screen.getByText('The server cannot be reached.')).toBeOnTheScreen();
  expect(screen.getByLabelText('Message')).toHaveDisplayValue('Is this right?');
  expect(screen.getByText('Calculator result')).toBeOnTheScreen();
});

test('a screenshot goes as a form, unless it is too large', async () => {
  const { server } = await open();
  const image = { uri: 'file:///shot.png', fileName: 'shot.png', mimeType: 'image/png' };
  launchImageLibraryAsync.mockResolvedValueOnce({ assets: [{ ...image, fileSize: 30e6 }] });
  await press('Attach a screenshot');
  expect(screen.getByText(/at most 25 MB/)).toBeOnTheScreen();

  launchImageLibraryAsync.mockResolvedValueOnce({ assets: [image] });
  await press('Attach a screenshot');
  expect(screen.getByText('shot.png')).toBeOnTheScreen();
  await type('Message', 'Look');
  await press('Send');
  expect([...server.callsTo('POST /feedback')[0].body.keys()]).toEqual(['body', 'screenshot']);
});
