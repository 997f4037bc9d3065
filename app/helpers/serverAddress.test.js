import { isLoopback, serverOrigin } from './serverAddress';

test.each([
  ['192.168.1.20:8080', 'http://192.168.1.20:8080'],
  ['raspberrypi.local:8080', 'http://raspberrypi.local:8080'],
  ['nas', 'http://nas'],
  ['[fd00::1]:8080', 'http://[fd00::1]:8080'],
  [' Solar.Example.com/ ', 'https://solar.example.com'],
  ['203.0.113.7:8080', 'http://203.0.113.7:8080'],
  ['http://solar.example.com/app/sites/1', 'http://solar.example.com'],
  ['https://192.168.1.20', 'https://192.168.1.20'],
  ['ftp://example.com', null],
  ['name@example.com', null],
  ['two words', null],
  ['', null],
])('"%s" means %s', (typed, origin) => expect(serverOrigin(typed)).toBe(origin));

test.each([
  ['http://127.0.0.1:8080', true],
  ['http://localhost', true],
  ['http://[::1]:8080', true],
  ['http://192.168.1.20:8080', false],
  ['https://localhost.example.com', false],
])('%s is loopback: %s', (origin, expected) => expect(isLoopback(origin)).toBe(expected));
