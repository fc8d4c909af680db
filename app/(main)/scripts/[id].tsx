import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { ScriptGate } from '@/components/scripts/ScriptGate';
import { ScriptScreen } from '@/components/scripts/ScriptScreen';

export default function ScriptRoute(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <ScriptGate scriptId={id}>{(script) => <ScriptScreen script={script} />}</ScriptGate>;
}
