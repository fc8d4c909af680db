import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { PremiumGate } from '@/components/premium/PremiumGate';
import { ScriptForm } from '@/components/scripts/ScriptForm';
import { ScriptGate } from '@/components/scripts/ScriptGate';

export default function ScriptEditorRoute(): ReactElement {
  const { id } = useLocalSearchParams<{ id?: string }>();
  return (
    <PremiumGate feature="customScripts">
      {id ? (
        <ScriptGate scriptId={id}>{(script) => <ScriptForm script={script} />}</ScriptGate>
      ) : (
        <ScriptForm />
      )}
    </PremiumGate>
  );
}
