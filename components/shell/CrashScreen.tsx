import type { ErrorBoundaryProps } from 'expo-router';
import * as SplashScreen from 'expo-splash-screen';
import { useEffect, type ReactElement } from 'react';

import { errorStrings } from '@/constants/strings/errors';

import { FailureScreen } from './FailureScreen';

export function CrashScreen({ retry }: ErrorBoundaryProps): ReactElement {
  useEffect(() => SplashScreen.hide(), []);
  return <FailureScreen {...errorStrings.crash} onRetry={retry} />;
}
