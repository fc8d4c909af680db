import { useLocales } from 'expo-localization';
import { useState, type ReactElement } from 'react';

import { Footnote } from '@/components/ui/Footnote';
import { Header } from '@/components/ui/Header';
import { HeaderPill } from '@/components/ui/HeaderPill';
import { Screen } from '@/components/ui/Screen';
import { commonStrings } from '@/constants/strings/common';
import { lockStrings } from '@/constants/strings/lock';
import { safetyStrings } from '@/constants/strings/safety';
import { useRunAction } from '@/hooks/useRunAction';
import { useSetting } from '@/hooks/useSetting';
import { useStores } from '@/hooks/useStores';
import { findCountryHelplines } from '@/lib/helplines';

import { CountryChooser } from './CountryChooser';
import { EmergencyCard } from './EmergencyCard';
import { HelplineSection } from './HelplineSection';

/** Shows nothing personal, so it can also open from the Lock Screen, which passes `onClose`. */
export function SafetyScreen({ onClose }: { onClose?: () => void }): ReactElement {
  const { settings, lock } = useStores();
  const runAction = useRunAction();
  const [{ regionCode }] = useLocales();
  // Local state shows the chosen country's numbers even when the choice cannot be saved.
  const [countryCode, setCountryCode] = useState(useSetting('safetyCountryCode') ?? regionCode);
  const country = findCountryHelplines(countryCode);

  function selectCountry(safetyCountryCode: string): void {
    setCountryCode(safetyCountryCode);
    void runAction(() => settings.update({ safetyCountryCode }));
  }

  return (
    <Screen
      header={
        <Header title={commonStrings.safety} onLeftAction={onClose}>
          <HeaderPill
            icon="exit-outline"
            label={lockStrings.quickExit}
            onPress={lock.startQuickExit}
          />
        </Header>
      }
    >
      <EmergencyCard helplines={country?.emergency ?? []} />
      <Footnote text={safetyStrings.callHistory} />
      <CountryChooser country={country} onSelect={selectCountry} />
      <HelplineSection
        title={safetyStrings.abuseHeading}
        helplines={country?.abuse ?? []}
        fallback={safetyStrings.abuseFallback}
      />
      {country?.abuseNote && <Footnote text={country.abuseNote} />}
      <HelplineSection
        title={safetyStrings.crisisHeading}
        helplines={country?.crisis ?? []}
        fallback={safetyStrings.crisisFallback}
      />
      <Footnote text={safetyStrings.numbersChange} />
      <Footnote text={commonStrings.disclaimer} />
    </Screen>
  );
}
