import { useCalendars, useLocales } from 'expo-localization';
import { createContext, use, useMemo } from 'react';

import { createFormatter, type Formatter, type LocaleSettings } from '@/lib/formatter';

export const FormatterContext = createContext<Formatter | undefined>(undefined);

export function useLocaleSettings(): LocaleSettings {
  const [{ languageTag }] = useLocales();
  const [{ uses24hourClock, firstWeekday }] = useCalendars();
  return useMemo(
    () => ({
      languageTag,
      uses24HourClock: uses24hourClock ?? undefined,
      // expo-localization numbers Sunday as 1.
      firstWeekday: firstWeekday ? ((firstWeekday + 5) % 7) + 1 : 1,
    }),
    [languageTag, uses24hourClock, firstWeekday],
  );
}

/** Builds the value of `FormatterContext` from the phone's settings. */
export function useDeviceFormatter(): Formatter {
  const localeSettings = useLocaleSettings();
  return useMemo(() => createFormatter(localeSettings), [localeSettings]);
}

export function useFormatter(): Formatter {
  const formatter = use(FormatterContext);
  if (!formatter) throw new Error('useFormatter requires a FormatterContext provider');
  return formatter;
}
