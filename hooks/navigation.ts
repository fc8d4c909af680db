import { router } from 'expo-router';

/** Goes back, or to the first screen when there is no history. */
export function navigateBack(): void {
  if (router.canGoBack()) router.back();
  else router.replace('/');
}

/** Closes every pushed screen and shows the Home tab. */
export function navigateHome(): void {
  router.dismissTo('/');
}
