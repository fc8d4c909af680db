import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { FocusBanner } from '@/components/focusWindows/FocusBanner';
import { SafetyButton } from '@/components/safety/SafetyButton';
import { Header } from '@/components/ui/Header';
import { IconButton } from '@/components/ui/IconButton';
import { Screen, type ScreenProps } from '@/components/ui/Screen';
import { commonStrings } from '@/constants/strings/common';

interface TabScreenProps extends Omit<ScreenProps, 'header' | 'hasTabBar'> {
  tab: keyof typeof commonStrings.tabs;
}

/** A `Screen` above the tab bar, with Safety and Settings in its header and the focus banner. */
export function TabScreen({ tab, subheader, ...screenProps }: TabScreenProps): ReactElement {
  return (
    <Screen
      {...screenProps}
      hasTabBar
      header={
        <Header title={commonStrings.tabs[tab]} leftAction="none">
          <SafetyButton />
          <IconButton
            icon="settings-outline"
            label={commonStrings.settings}
            onPress={() => router.push('/settings')}
          />
        </Header>
      }
      subheader={
        <>
          <FocusBanner />
          {subheader}
        </>
      }
    />
  );
}
