import type { ReactElement } from 'react';

import { Scene } from '@/components/scene/Scene';

/** The sunrise at full screen, with no text and at a fixed stage that reveals no progress. */
export function PlainScene(): ReactElement {
  return <Scene progress={0.4} isFullScreen />;
}
