import { router, type Href } from 'expo-router';

/** A screen opened by a link or a reload has nothing to go back to. */
export function goBack(fallback: Href): void {
  if (router.canGoBack()) router.back();
  else router.replace(fallback);
}

export const goHome = (): void => router.dismissTo('/home');

export const openLesson = (id: string): void =>
  router.navigate({ pathname: '/lesson/[id]', params: { id } });
