import type { ReactElement } from 'react';
import { UnsupportedToolSheet } from '@/components/tools/UnsupportedToolSheet';
import { StateMessage } from '@/components/ui/StateMessage';
import { TOOL_CATALOGUE } from '@/config/tools';
import { useToolLauncher } from '@/hooks/useToolLauncher';

export function EmptyLibraryMessage(): ReactElement {
  const { openTool, unsupportedToolId, closeExplanation } = useToolLauncher();
  return (
    <>
      <StateMessage
        icon="bookmark-outline"
        title="No measurements yet"
        message="Measure something and tap Save. It will be kept here, with its picture and your notes."
        actions={[
          { label: 'Open Tape', icon: TOOL_CATALOGUE.tape.icon, onPress: () => openTool('tape') },
        ]}
      />
      {unsupportedToolId && (
        <UnsupportedToolSheet toolId={unsupportedToolId} onClose={closeExplanation} />
      )}
    </>
  );
}
