import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { journalStrings } from '@/constants/strings/journal';
import { SPACING } from '@/constants/theme';
import type { FieldProps } from '@/hooks/useForm';
import { findPrompt, UNSENT_LETTER_PROMPT_ID } from '@/lib/prompts';

import { PromptSheet } from './PromptSheet';

/** Shows the prompt with id `value`. An unknown id shows as no prompt, and stays as it is. */
export function PromptField({ value, onChange }: FieldProps<string | undefined>): ReactElement {
  const strings = journalStrings.prompts;
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const prompt = findPrompt(value);
  const openSheet = (): void => setIsSheetOpen(true);
  return (
    <>
      {prompt ? (
        <Card tone="accent" style={styles.card}>
          <AppText variant="heading">{prompt.text}</AppText>
          {prompt.id === UNSENT_LETTER_PROMPT_ID && (
            <AppText variant="detail">{strings.letterNote}</AppText>
          )}
          <View style={styles.actions}>
            <Button label={strings.change} variant="text" isSmall onPress={openSheet} />
            <Button
              label={strings.remove}
              accessibilityLabel={strings.removeLabel}
              variant="text"
              isSmall
              onPress={() => onChange(undefined)}
            />
          </View>
        </Card>
      ) : (
        <Button
          label={strings.title}
          icon="bulb-outline"
          variant="tonal"
          isSmall
          onPress={openSheet}
        />
      )}
      {isSheetOpen && <PromptSheet onSelect={onChange} onClose={() => setIsSheetOpen(false)} />}
    </>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.xs, paddingBottom: 0 },
  actions: { flexDirection: 'row', flexWrap: 'wrap', marginHorizontal: -SPACING.lg },
});
