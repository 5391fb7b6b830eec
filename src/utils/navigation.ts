import { router } from 'expo-router';

/** Goes back, or to the first tab when a link opened the screen directly. */
export function goBack(): void {
  if (router.canGoBack()) router.back();
  else router.replace('/');
}
