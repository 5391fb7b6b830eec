import { formatDistance, roundPosition, sortByDistance } from './distance';

test.each([
  [0, '10 м'],
  [654, '650 м'],
  [994, '990 м'],
  [995, '1 км'],
  [1249, '1,2 км'],
  [9960, '10 км'],
  [15_400, '15 км'],
])('%d metres read as "%s"', (meters, expected) => {
  expect(formatDistance(meters)).toBe(expected.replace(' ', '\u00A0'));
});

test('a position is rounded to three decimals', () => {
  expect(roundPosition({ lat: 51.12864, lng: 71.42549 })).toEqual({ lat: 51.129, lng: 71.425 });
});

test('a degree of longitude counts for less than a degree of latitude', () => {
  const north = { lat: 51.01, lng: 71 };
  const east = { lat: 51, lng: 71.012 };

  expect(sortByDistance([north, east], { lat: 51, lng: 71 })).toEqual([east, north]);
});
