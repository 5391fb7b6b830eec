import { Platform } from 'react-native';

import navigationApps from './navigationApps.json';
import type { Coordinates } from './region';

const WEB_ROUTE_TEMPLATE = 'https://www.google.com/maps/dir/?api=1&destination={lat},{lng}';

export type NavigationAppId = keyof typeof navigationApps;

export interface RouteLink {
  appId: NavigationAppId;
  url: string;
}

function fillTemplate(template: string, { lat, lng }: Coordinates): string {
  return template.replace('{lat}', String(lat)).replace('{lng}', String(lng));
}

/** A link for each navigation app of this platform, installed or not. */
export function buildRouteLinks(destination: Coordinates): RouteLink[] {
  const apps: [string, { ios: string; android?: string }][] = Object.entries(navigationApps);
  return apps.flatMap(([appId, templates]) => {
    const template = Platform.OS === 'ios' ? templates.ios : templates.android;
    if (!template) return [];
    return { appId: appId as NavigationAppId, url: fillTemplate(template, destination) };
  });
}

export function buildWebRouteUrl(destination: Coordinates): string {
  return fillTemplate(WEB_ROUTE_TEMPLATE, destination);
}
