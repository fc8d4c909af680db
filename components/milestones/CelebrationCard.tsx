import { useEffect, type ReactElement } from 'react';
import Animated, { ZoomIn } from 'react-native-reanimated';

import { Card } from '@/components/ui/Card';
import { IconButton } from '@/components/ui/IconButton';
import { ListRow } from '@/components/ui/ListRow';
import { DURATION_MS } from '@/constants/motion';
import { commonStrings } from '@/constants/strings/common';
import { milestoneStrings } from '@/constants/strings/milestones';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useHaptics } from '@/hooks/useHaptics';

import { Medal } from './Medal';

export function CelebrationCard({
  days,
  onDismiss,
}: {
  days: number;
  onDismiss: () => void;
}): ReactElement {
  const playHaptic = useHaptics();
  const title = milestoneStrings.celebrationTitle(days);
  useAnnouncement(title);
  useEffect(() => playHaptic('success'), [playHaptic]);
  return (
    <Card isFlush tone="urge">
      <ListRow
        leading={
          <Animated.View entering={ZoomIn.duration(DURATION_MS.milestone)}>
            <Medal days={days} size={52} />
          </Animated.View>
        }
        title={title}
        subtitle={milestoneStrings.celebrationMessage}
        trailing={<IconButton icon="close" label={commonStrings.dismiss} onPress={onDismiss} />}
      />
    </Card>
  );
}
