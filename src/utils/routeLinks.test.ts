import { Platform } from 'react-native';

import { buildRouteLinks } from './routeLinks';

const links = buildRouteLinks({ lat: 51.13, lng: 71.43 });
const urls = Object.fromEntries(links.map(({ appId, url }) => [appId, url]));

test('2GIS takes the longitude first', () => {
  expect(urls.twoGis).toMatch(/\/to\/71\.43,51\.13$/);
});

test("Google Maps uses the platform's scheme", () => {
  const prefix = Platform.OS === 'ios' ? 'comgooglemaps://?daddr=' : 'google.navigation:q=';
  expect(urls.googleMaps).toBe(`${prefix}51.13,71.43`);
});

test('Apple Maps is offered on iOS only', () => {
  expect('appleMaps' in urls).toBe(Platform.OS === 'ios');
});
