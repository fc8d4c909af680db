import type { ReactElement } from 'react';

import { ListRow } from '@/components/ui/ListRow';
import { RowGroup } from '@/components/ui/RowGroup';
import { scriptStrings } from '@/constants/strings/scripts';
import { openPremiumRoute, useIsFeatureAvailable } from '@/hooks/usePremium';
import { useRunAction } from '@/hooks/useRunAction';
import { useStores } from '@/hooks/useStores';
import type { Script } from '@/lib/schemas/script';
import { isBuiltInScript } from '@/lib/scripts';

import { returnToScriptList } from './scriptNavigation';

/** Offers to duplicate a built-in script, or to edit or delete one that the user wrote. */
export function ScriptActions({ script }: { script: Script }): ReactElement {
  const { scripts } = useStores();
  const runAction = useRunAction();
  const hasCustomScripts = useIsFeatureAvailable('customScripts');
  const isBuiltIn = isBuiltInScript(script);

  function deleteScript(): void {
    // Leaving first keeps this route from rendering Not found once the record is gone.
    returnToScriptList(script.category);
    void runAction(() => scripts.remove(script), {
      message: scriptStrings.deleted,
      onUndo: () => scripts.save(script),
    });
  }

  return (
    <RowGroup>
      <ListRow
        icon="create-outline"
        tone="script"
        title={isBuiltIn ? scriptStrings.customize : scriptStrings.edit}
        isLocked={!hasCustomScripts}
        onPress={() =>
          openPremiumRoute(`/scripts/editor?id=${encodeURIComponent(script.id)}`, hasCustomScripts)
        }
      />
      {!isBuiltIn && (
        <ListRow
          icon="trash-outline"
          tone="error"
          title={scriptStrings.delete}
          titleColor="error"
          trailing={null}
          onPress={deleteScript}
        />
      )}
    </RowGroup>
  );
}
