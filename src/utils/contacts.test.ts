import { formatPhone, formatWebsite } from './contacts';

test.each([
  ['+77172001122', '+7 7172 00 11 22'],
  ['+77011234567', '+7 701 123 45 67'],
  ['+78000801234', '+7 800 080 12 34'],
  ['1414', '1414'],
  ['+996312123456', '+996312123456'],
])('the phone %s is shown as %s', (phone, expected) => {
  expect(formatPhone(phone)).toBe(expected);
});

test.each([
  ['https://www.example.com/', 'example.com'],
  ['http://example.com/menu', 'example.com/menu'],
])('the website %s is shown as %s', (url, expected) => {
  expect(formatWebsite(url)).toBe(expected);
});
