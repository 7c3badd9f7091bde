import { serverAddress } from './httpAddress';

it.each([
  ['https://api.example.org', undefined, false, 'https://api.example.org'],
  [undefined, 'https://app.example.org', false, 'https://app.example.org'],
  ['', 'http://127.0.0.1:3000', false, 'http://127.0.0.1:3000'],
  ['http://192.168.1.20:3000', undefined, true, 'http://192.168.1.20:3000'],
  ['http://192.168.1.20:3000', undefined, false, null],
  ['http://localhost.example.org', 'https://app.example.org', false, null],
  [undefined, undefined, true, null],
])(
  'with the setting %s, the page %s and development %s, calls go to %s',
  (setting, origin, development, expected) => {
    expect(serverAddress(setting, origin, development)).toBe(expected);
  },
);
