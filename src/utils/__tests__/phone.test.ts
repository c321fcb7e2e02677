import { formatPhone, parsePhone } from '../phone';

it.each([
  ['(11) 98765-4321', '+5511987654321'],
  ['011 98765 4321', '+5511987654321'],
  ['\u202A+55 11 98765‑4321\u202C', '+5511987654321'],
  ['+351 912 345 678', '+351912345678'],
  ['98765-4321', undefined],
])('parses %s as %s', (text, expectedPhone) => {
  expect(parsePhone(formatPhone(text))).toBe(expectedPhone);
});

it.each([
  ['+5511987654321', '(11) 98765-4321'],
  ['+351912345678', '+351 912 345 678'],
  ['11987', '(11) 987'],
])('formats %s as %s', (text, expectedText) => {
  expect(formatPhone(text)).toBe(expectedText);
});
