import { safetyStrings } from '@/constants/strings/safety';
import { useOpenUrl } from '@/hooks/useOpenUrl';
import { getCallUrl, type Helpline } from '@/lib/helplines';

export function useCallHelpline(): (helpline: Helpline) => Promise<void> {
  const openUrl = useOpenUrl();
  return (helpline) => openUrl(getCallUrl(helpline), safetyStrings.callFailed(helpline.number));
}
