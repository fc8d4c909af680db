import type { ReactElement, ReactNode } from 'react';
import { useColorScheme } from 'react-native';
import { useStore } from 'zustand';

import { PrivacyLayer } from '@/components/lock/PrivacyLayer';
import { FormatterContext, useDeviceFormatter } from '@/hooks/useFormatter';
import { StoresContext } from '@/hooks/useStores';
import { DARK_THEME, LIGHT_THEME, ThemeContext } from '@/hooks/useTheme';
import type { Stores } from '@/store/createStores';

export function AppProviders({
  stores,
  children,
}: {
  stores: Stores;
  children: ReactNode;
}): ReactElement {
  const formatter = useDeviceFormatter();
  const systemScheme = useColorScheme();
  const preference = useStore(stores.settings, (settings) => settings.theme);
  const scheme = preference === 'system' ? systemScheme : preference;
  return (
    <StoresContext value={stores}>
      <ThemeContext value={scheme === 'dark' ? DARK_THEME : LIGHT_THEME}>
        <FormatterContext value={formatter}>
          <PrivacyLayer>{children}</PrivacyLayer>
        </FormatterContext>
      </ThemeContext>
    </StoresContext>
  );
}
