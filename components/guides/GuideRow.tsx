import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon, type IconName } from '@/components/ui/Icon';
import { ListRow } from '@/components/ui/ListRow';
import { Touchable } from '@/components/ui/Touchable';
import { guideStrings } from '@/constants/strings/guides';
import { MIN_TOUCH_SIZE, SPACING } from '@/constants/theme';
import { useIsContactWritable } from '@/hooks/useContacts';
import { getGuideStatus } from '@/lib/guideProgress';
import type { Guide } from '@/lib/guides';
import type { ContactRecord } from '@/lib/schemas/contact';

import { CheckMark } from './CheckMark';
import { useSetGuideStatus } from './useSetGuideStatus';

const CHECKED_STATES = { notStarted: false, done: true, na: 'mixed' } as const;

/** Opens `guide`. With a `contact`, it also holds that contact's checkbox. */
export function GuideRow({
  guide,
  contact,
}: {
  guide: Guide;
  contact: ContactRecord | undefined;
}): ReactElement {
  const isNotApplicable = contact && getGuideStatus(contact, guide.id) === 'na';
  return (
    <View style={styles.row}>
      <View style={styles.link}>
        <ListRow
          title={guide.name}
          titleColor={isNotApplicable ? 'textMuted' : 'text'}
          subtitle={isNotApplicable ? guideStrings.statuses.na : undefined}
          leading={<Icon name={guide.icon as IconName} size={24} color="textMuted" />}
          trailing={contact ? null : undefined}
          onPress={() => router.push(`/guides/${guide.id}`)}
        />
      </View>
      {contact && <GuideCheckbox guide={guide} contact={contact} />}
    </View>
  );
}

function GuideCheckbox({ guide, contact }: { guide: Guide; contact: ContactRecord }): ReactElement {
  const status = getGuideStatus(contact, guide.id);
  const setStatus = useSetGuideStatus(contact, guide.id);
  const isWritable = useIsContactWritable(contact.id);
  return (
    <Touchable
      role="checkbox"
      aria-label={guideStrings.doneCheckbox(guide.name)}
      aria-checked={CHECKED_STATES[status]}
      disabled={!isWritable}
      onPress={() => setStatus(status === 'notStarted' ? 'done' : 'notStarted')}
      style={[styles.checkbox, !isWritable && styles.disabled]}
    >
      <CheckMark status={status} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row' },
  link: { flex: 1 },
  checkbox: { width: MIN_TOUCH_SIZE + SPACING.md, alignItems: 'center', justifyContent: 'center' },
  disabled: { opacity: 0.5 },
});
