import type { ReactNode } from 'react';
import { useStore } from 'zustand';

import { PremiumGate } from '@/components/premium/PremiumGate';
import { NotFoundScreen } from '@/components/shell/NotFoundScreen';
import { CollectionScreenGate } from '@/components/ui/CollectionScreenGate';
import { scriptStrings } from '@/constants/strings/scripts';
import { useStores } from '@/hooks/useStores';
import type { Script } from '@/lib/schemas/script';
import { findBuiltInScript } from '@/lib/scripts';

interface ScriptGateProps {
  scriptId: string;
  children: (script: Script) => ReactNode;
}

/** Renders `children` once the built-in or stored script is found and the tier allows it. */
export function ScriptGate({ scriptId, children }: ScriptGateProps): ReactNode {
  const { scripts } = useStores();
  const { records } = useStore(scripts);

  const builtInScript = findBuiltInScript(scriptId);
  if (builtInScript?.premium) {
    return <PremiumGate feature="allScripts">{children(builtInScript)}</PremiumGate>;
  }
  if (builtInScript) return children(builtInScript);

  const ownScript = records.find(({ id }) => id === scriptId);
  return (
    <CollectionScreenGate store={scripts} title={scriptStrings.title}>
      {ownScript ? (
        <PremiumGate feature="customScripts">{children(ownScript)}</PremiumGate>
      ) : (
        <NotFoundScreen />
      )}
    </CollectionScreenGate>
  );
}
