import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Scene } from '@/components/scene/Scene';
import { StorageNotice } from '@/components/shell/StorageNotice';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Footnote } from '@/components/ui/Footnote';
import { ListRow } from '@/components/ui/ListRow';
import { RowGroup } from '@/components/ui/RowGroup';
import { Screen } from '@/components/ui/Screen';
import { commonStrings } from '@/constants/strings/common';
import { welcomeStrings } from '@/constants/strings/welcome';
import { SPACING } from '@/constants/theme';

export function WelcomeScreen(): ReactElement {
  return (
    <Screen
      footer={
        <>
          <Button label={welcomeStrings.start} onPress={() => router.push('/first-contact')} />
          <Button
            label={commonStrings.safety}
            variant="text"
            onPress={() => router.push('/safety')}
          />
        </>
      }
    >
      <StorageNotice />
      <Card isFlush style={styles.scene}>
        <Scene />
      </Card>
      <View style={styles.introduction}>
        <AppText role="heading" aria-level={1} variant="display" maxFontSizeMultiplier={1.5}>
          {commonStrings.appName}
        </AppText>
        <AppText variant="lead">{welcomeStrings.tagline}</AppText>
      </View>
      <RowGroup>
        <ListRow icon="time-outline" {...welcomeStrings.count} />
        <ListRow icon="leaf-outline" tone="success" {...welcomeStrings.urge} />
        <ListRow icon="phone-portrait-outline" tone="script" {...welcomeStrings.privacy} />
      </RowGroup>
      <View style={styles.notes}>
        <AppText variant="captionBold" style={styles.introduction}>
          {welcomeStrings.saferPhone}
        </AppText>
        <Footnote text={commonStrings.disclaimer} />
      </View>
      <RowGroup>
        <ListRow
          {...welcomeStrings.beforeYouBlock}
          onPress={() => router.push('/before-you-block')}
        />
        <ListRow {...welcomeStrings.restore} onPress={() => router.push('/restore')} />
      </RowGroup>
    </Screen>
  );
}

const styles = StyleSheet.create({
  scene: { height: 164 },
  introduction: { paddingHorizontal: SPACING.xs },
  notes: { gap: SPACING.xs },
});
