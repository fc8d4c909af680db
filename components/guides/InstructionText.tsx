import type { ReactElement } from 'react';

import { AppText } from '@/components/ui/AppText';

/** Renders bundled guide text, with each menu label between asterisks in bold. */
export function InstructionText({ text }: { text: string }): ReactElement {
  return (
    <AppText>
      {text.split('*').map((segment, index) =>
        index % 2 === 1 ? (
          <AppText key={index} variant="bodyBold">
            {segment}
          </AppText>
        ) : (
          segment
        ),
      )}
    </AppText>
  );
}
