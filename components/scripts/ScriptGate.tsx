import type { ReactNode } from 'react';
import { useStore } from 'zustand';

import { PremiumGate } from '@/components/premium/PremiumGate';
import { NotFoundScreen } from '@/components/shell/NotFoundScreen';
import { CollectionGate } from '@/components/ui/CollectionGate';
import { Header } from '@/components/ui/Header';
import { Screen } from '@/components/ui/Screen';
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
  const { status, records } = useStore(scripts);

  const builtInScript = findBuiltInScript(scriptId);
  if (builtInScript?.premium) {
    return <PremiumGate feature="allScripts">{children(builtInScript)}</PremiumGate>;
  }
  if (builtInScript) return children(builtInScript);

  if (status !== 'ready') {
    return (
      <Screen header={<Header title={scriptStrings.title} />}>
        <CollectionGate store={scripts}>{null}</CollectionGate>
      </Screen>
    );
  }
  const ownScript = records.find(({ id }) => id === scriptId);
  if (!ownScript) return <NotFoundScreen />;
  return <PremiumGate feature="customScripts">{children(ownScript)}</PremiumGate>;
}
