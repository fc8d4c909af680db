import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import { Touchable } from '@/components/ui/Touchable';
import { contactStrings } from '@/constants/strings/contacts';
import { CHROME_MAX_FONT_SCALE, MIN_TOUCH_SIZE, RADIUS, SPACING } from '@/constants/theme';
import { useContacts } from '@/hooks/useContacts';
import { useTheme } from '@/hooks/useTheme';
import type { ContactRecord } from '@/lib/schemas/contact';

import { ContactSwitcherSheet } from './ContactSwitcherSheet';

/** A pill that names the selected contact and opens the list of contacts. */
export function ContactSwitcher({ contact }: { contact: ContactRecord }): ReactElement {
  const { colors } = useTheme();
  const [isOpen, setIsOpen] = useState(false);
  const label = contactStrings.switcher.label(contact.nickname);
  return (
    <>
      <Touchable
        aria-label={label}
        accessibilityHint={contactStrings.switcher.hint}
        onPress={() => setIsOpen(true)}
        style={styles.target}
      >
        <View style={[styles.pill, { backgroundColor: colors.surface }]}>
          <AppText
            variant="label"
            maxFontSizeMultiplier={CHROME_MAX_FONT_SCALE}
            style={styles.label}
          >
            {label}
          </AppText>
          <Icon name="chevron-down" size={16} />
        </View>
      </Touchable>
      {isOpen && (
        <ContactSwitcherSheet selectedContact={contact} onClose={() => setIsOpen(false)} />
      )}
    </>
  );
}

/** The switcher for tabs other than Home, where it only appears when there are several contacts. */
export function OptionalContactSwitcher({
  contact,
}: {
  contact: ContactRecord;
}): ReactElement | null {
  const hasSeveralContacts = useContacts().length > 1;
  if (!hasSeveralContacts) return null;
  return (
    <View style={styles.standalone}>
      <ContactSwitcher contact={contact} />
    </View>
  );
}

const styles = StyleSheet.create({
  target: {
    alignSelf: 'flex-start',
    maxWidth: '100%',
    minHeight: MIN_TOUCH_SIZE,
    justifyContent: 'center',
  },
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.sm,
    borderRadius: RADIUS.button,
  },
  label: { flexShrink: 1 },
  standalone: { marginVertical: -6 },
});
