import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { SafetyButton } from '@/components/safety/SafetyButton';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Footnote } from '@/components/ui/Footnote';
import { Header } from '@/components/ui/Header';
import { ListRow } from '@/components/ui/ListRow';
import { RowGroup } from '@/components/ui/RowGroup';
import { Screen } from '@/components/ui/Screen';
import { scriptStrings } from '@/constants/strings/scripts';
import { SPACING } from '@/constants/theme';
import type { Script } from '@/lib/schemas/script';
import { isBuiltInScript } from '@/lib/scripts';

import { ScriptActions } from './ScriptActions';
import { useCopyScript } from './useCopyScript';

/** A longer body is set in the regular text size. */
const QUOTE_MAX_LENGTH = 160;

export function ScriptScreen({ script }: { script: Script }): ReactElement {
  const copyScript = useCopyScript(script);
  return (
    <Screen
      header={
        <Header title={scriptStrings.detailTitle}>
          <SafetyButton />
        </Header>
      }
      footer={<Button label={scriptStrings.copy} icon="copy-outline" onPress={copyScript} />}
    >
      <Card tone="script" style={styles.quote}>
        <AppText role="heading" aria-level={2} variant="label" color="script">
          {script.title}
        </AppText>
        <AppText variant={script.body.length > QUOTE_MAX_LENGTH ? 'body' : 'quote'}>
          {script.body}
        </AppText>
      </Card>
      {isBuiltInScript(script) && (
        <RowGroup>
          <ListRow icon="time-outline" title={scriptStrings.usage} subtitle={script.usage} />
          <ListRow icon="leaf-outline" tone="success" {...scriptStrings.noReplyOwed} />
        </RowGroup>
      )}
      <ScriptActions script={script} />
      <Footnote text={scriptStrings.clipboardNote} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  quote: { gap: SPACING.sm, padding: SPACING.xl },
});
