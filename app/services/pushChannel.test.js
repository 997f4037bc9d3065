import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';

const { pushChannel } = jest.requireActual('./pushChannel');

jest.mock('expo-notifications', () => ({
  AndroidImportance: { DEFAULT: 5, MAX: 7 },
  setNotificationHandler: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  getPermissionsAsync: jest.fn(),
  requestPermissionsAsync: jest.fn(async () => ({ status: 'granted' })),
  scheduleNotificationAsync: jest.fn(),
  addNotificationResponseReceivedListener: jest.fn(() => ({ remove() {} })),
  getLastNotificationResponse: jest.fn(),
  clearLastNotificationResponse: jest.fn(),
}));

const isAndroid = Platform.OS === 'android';
const tapOn = (data) => ({ notification: { request: { content: { data } } } });

beforeEach(jest.clearAllMocks);

test('each severity has its own channel on Android', async () => {
  Notifications.getPermissionsAsync.mockResolvedValue({ granted: false, canAskAgain: true });
  expect(await pushChannel.register()).toBe('granted');
  await pushChannel.show({ id: 'a', title: 'T', body: 'B', severity: 'warning', target: {} });

  const channels = Notifications.setNotificationChannelAsync.mock.calls.map(([id]) => id);
  expect(channels).toEqual(isAndroid ? ['critical', 'warning'] : []);
  expect(Notifications.scheduleNotificationAsync.mock.calls[0][0]).toMatchObject({
    identifier: 'a',
    trigger: isAndroid ? { channelId: 'warning' } : null,
  });
});

test('a refusal is not asked about again', async () => {
  Notifications.getPermissionsAsync.mockResolvedValue({ granted: false, canAskAgain: false });
  expect(await pushChannel.register()).toBe('denied');
  expect(Notifications.requestPermissionsAsync).not.toHaveBeenCalled();
});

test('the tap that opened the app is handled, and later ones too', () => {
  Notifications.getLastNotificationResponse.mockReturnValue(tapOn({ alertId: 'first' }));
  const handler = jest.fn();
  pushChannel.onAlert(handler);
  Notifications.addNotificationResponseReceivedListener.mock.calls[0][0](
    tapOn({ alertId: 'next' }),
  );
  expect(handler.mock.calls).toEqual([[{ alertId: 'first' }], [{ alertId: 'next' }]]);
});
