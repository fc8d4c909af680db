import * as Clipboard from 'expo-clipboard';

import { scriptStrings } from '@/constants/strings/scripts';
import { useHaptics } from '@/hooks/useHaptics';
import { useRunAction } from '@/hooks/useRunAction';
import { useStores } from '@/hooks/useStores';
import type { Script } from '@/lib/schemas/script';

/** Returns a function that puts `script.body` on the clipboard and shows the outcome. */
export function useCopyScript(script: Script): () => Promise<boolean> {
  const { toasts } = useStores();
  const runAction = useRunAction();
  const playHaptic = useHaptics();
  return () =>
    runAction(async () => {
      const isCopied = await Clipboard.setStringAsync(script.body);
      if (!isCopied) return toasts.show({ message: scriptStrings.copyFailed, isError: true });
      playHaptic('success');
      toasts.show({ message: scriptStrings.copied });
    });
}
