import { useEffect, type ReactElement } from 'react';

import { commonStrings } from '@/constants/strings/common';
import { useHaptics } from '@/hooks/useHaptics';

import { AppText } from './AppText';
import { Button } from './Button';
import { Sheet } from './Sheet';

interface ConfirmSheetProps {
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
  /** Called after `onClose`. */
  onConfirm: () => void;
  onClose: () => void;
}

export function ConfirmSheet(props: ConfirmSheetProps): ReactElement {
  const {
    title,
    message,
    confirmLabel,
    cancelLabel = commonStrings.cancel,
    isDestructive,
    onConfirm,
    onClose,
  } = props;
  const playHaptic = useHaptics();
  useEffect(() => {
    if (isDestructive) playHaptic('warning');
  }, [isDestructive, playHaptic]);

  return (
    <Sheet title={title} onClose={onClose}>
      <AppText>{message}</AppText>
      <Button
        label={confirmLabel}
        tone={isDestructive ? 'error' : 'accent'}
        onPress={() => {
          onClose();
          onConfirm();
        }}
      />
      <Button label={cancelLabel} variant="text" onPress={onClose} />
    </Sheet>
  );
}
