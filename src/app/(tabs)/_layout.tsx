import Ionicons from '@expo/vector-icons/Ionicons';
import { Tabs } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { TabBar } from '@/components/layout/TabBar';

const TABS = [
  { route: 'index', titleKey: 'news', icon: 'newspaper' },
  { route: 'events', titleKey: 'events', icon: 'calendar' },
  { route: 'rates', titleKey: 'rates', icon: 'trending-up' },
  { route: 'directory', titleKey: 'directory', icon: 'search' },
  { route: 'profile', titleKey: 'profile', icon: 'person-circle' },
] as const;

export default function TabsLayout(): ReactNode {
  const { t } = useTranslation();
  return (
    <Tabs screenOptions={{ headerShown: false }} tabBar={(props) => <TabBar {...props} />}>
      {TABS.map(({ route, titleKey, icon }) => (
        <Tabs.Screen
          key={route}
          name={route}
          options={{
            title: t(`common.tabs.${titleKey}`),
            tabBarIcon: ({ focused, color, size }) => (
              <Ionicons
                name={focused ? icon : `${icon}-outline`}
                color={color}
                size={size}
                aria-hidden
              />
            ),
          }}
        />
      ))}
    </Tabs>
  );
}
