import { useState, type ReactElement } from 'react';
import { View } from 'react-native';

import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { ListRow } from '@/components/ui/ListRow';
import { RadioRow } from '@/components/ui/RadioRow';
import { RowGroup } from '@/components/ui/RowGroup';
import { Sheet } from '@/components/ui/Sheet';
import { safetyStrings } from '@/constants/strings/safety';
import { HELPLINE_COUNTRIES, type CountryHelplines } from '@/lib/helplines';

/** ZZ is the CLDR code for an unknown region. */
const OTHER_COUNTRY = { code: 'ZZ', name: safetyStrings.otherCountry };

interface CountryChooserProps {
  country: CountryHelplines | undefined;
  onSelect: (countryCode: string) => void;
}

export function CountryChooser({ country, onSelect }: CountryChooserProps): ReactElement {
  const [isOpen, setIsOpen] = useState(false);
  const selectedCountry = country ?? OTHER_COUNTRY;
  return (
    <Card isFlush>
      <ListRow
        icon="globe-outline"
        title={selectedCountry.name}
        subtitle={safetyStrings.country}
        trailing={<Icon name="chevron-down" size={18} color="textMuted" />}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <Sheet title={safetyStrings.countryTitle} onClose={() => setIsOpen(false)}>
          <View role="radiogroup" aria-label={safetyStrings.countryTitle}>
            <RowGroup>
              {[...HELPLINE_COUNTRIES, OTHER_COUNTRY].map(({ code, name }) => (
                <RadioRow
                  key={code}
                  title={name}
                  isSelected={code === selectedCountry.code}
                  onPress={() => {
                    setIsOpen(false);
                    onSelect(code);
                  }}
                />
              ))}
            </RowGroup>
          </View>
        </Sheet>
      )}
    </Card>
  );
}
