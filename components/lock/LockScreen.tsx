import { useEffect, useRef, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { StandaloneSafety } from '@/components/safety/StandaloneSafety';
import { Scene } from '@/components/scene/Scene';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Screen } from '@/components/ui/Screen';
import { commonStrings } from '@/constants/strings/common';
import { lockStrings } from '@/constants/strings/lock';
import { SPACING } from '@/constants/theme';
import { useIsCovered } from '@/hooks/useLock';
import { useRunAction } from '@/hooks/useRunAction';
import { useStores } from '@/hooks/useStores';

import { useInputBarrier } from './useInputBarrier';

export function LockScreen(): ReactElement {
  const { lock } = useStores();
  const runAction = useRunAction();
  const isCovered = useIsCovered();
  const [isSafetyOpen, setIsSafetyOpen] = useState(false);
  const hasPrompted = useRef(false);
  useInputBarrier();

  // A prompt itself makes the app inactive, so prompting on every return would loop.
  useEffect(() => {
    if (isCovered || hasPrompted.current) return;
    hasPrompted.current = true;
    void runAction(lock.unlock);
  }, [isCovered, lock, runAction]);

  if (isSafetyOpen) return <StandaloneSafety onClose={() => setIsSafetyOpen(false)} />;
  return (
    <Screen
      footer={
        <>
          <Button
            label={lockStrings.unlock}
            icon="finger-print"
            onPress={() => runAction(lock.unlock)}
          />
          <Button
            label={commonStrings.safety}
            variant="text"
            onPress={() => setIsSafetyOpen(true)}
          />
        </>
      }
    >
      <Card isFlush style={styles.scene}>
        <Scene />
      </Card>
      <View style={styles.text}>
        <AppText role="heading" aria-level={1} variant="title" isCentered>
          {lockStrings.title}
        </AppText>
        <AppText color="textMuted" isCentered>
          {lockStrings.message}
        </AppText>
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  scene: { flexGrow: 1, minHeight: 164 },
  text: { gap: SPACING.xs, paddingVertical: SPACING.xl },
});
