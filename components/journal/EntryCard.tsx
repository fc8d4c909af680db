import { router } from 'expo-router';
import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { SPACING } from '@/constants/theme';
import { useContacts } from '@/hooks/useContacts';
import { useCurrentTime } from '@/hooks/useCurrentTime';
import { useFormatter } from '@/hooks/useFormatter';
import { getExcerpt } from '@/lib/journal';
import { findPrompt } from '@/lib/prompts';
import type { JournalDraft, JournalEntry } from '@/lib/schemas/journalEntry';

interface EntryCardProps {
  entry: JournalEntry | JournalDraft;
  /** Marks the card as unsaved, and leads its caption. */
  draftLabel?: string;
}

export const EntryCard = memo(function EntryCard({
  entry,
  draftLabel,
}: EntryCardProps): ReactElement {
  const dateTime = useFormatter().formatDateTime(entry.createdAt, useCurrentTime());
  const nickname = useContacts().find(({ id }) => id === entry.contactId)?.nickname;
  const captionParts = [draftLabel, dateTime, nickname].filter(Boolean);
  const promptText = findPrompt(entry.promptId)?.text;
  const excerpt = getExcerpt(entry.body);
  return (
    <Card
      tone={draftLabel ? 'urge' : undefined}
      aria-label={[...captionParts, promptText, excerpt].filter(Boolean).join(', ')}
      onPress={() => router.push({ pathname: '/journal/[id]', params: { id: entry.id } })}
      style={styles.card}
    >
      <View style={styles.captionLine}>
        <AppText
          variant="captionBold"
          color={draftLabel ? 'urge' : 'textMuted'}
          style={styles.caption}
        >
          {captionParts.join(' · ')}
        </AppText>
        <Icon name="chevron-forward" size={18} color="textMuted" />
      </View>
      {promptText && (
        <AppText variant="label" color={draftLabel ? 'text' : 'accent'} numberOfLines={2}>
          {promptText}
        </AppText>
      )}
      <AppText numberOfLines={3}>{excerpt}</AppText>
    </Card>
  );
});

const styles = StyleSheet.create({
  card: { gap: SPACING.xs, paddingVertical: 14 },
  captionLine: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  caption: { flex: 1 },
});
