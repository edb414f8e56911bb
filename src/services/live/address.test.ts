import { serverOrigin, socketUrl } from './address';

test.each([
  ['the setting comes first', 'https://quiz.example.com/', 'http://localhost:8081/', true, 'https://quiz.example.com'],
  ['a page uses its own origin', undefined, 'http://192.168.1.4:3000', false, 'http://192.168.1.4:3000'],
  ['development uses the host of Metro', undefined, 'http://10.0.2.2:8081/index.bundle', true, 'http://10.0.2.2:8080'],
  ['an IPv6 host stays whole', undefined, 'http://[::1]:8081/index.bundle', true, 'http://[::1]:8080'],
  ['a phone release build has none', undefined, '', false, null],
])('%s', (_, setting, loadedFrom, development, expected) => {
  expect(serverOrigin(setting, loadedFrom, development)).toBe(expected);
});

test('the socket is as secure as the origin', () => {
  expect(socketUrl('https://quiz.example.com')).toBe('wss://quiz.example.com/live');
  expect(socketUrl('http://localhost:8080')).toBe('ws://localhost:8080/live');
});
