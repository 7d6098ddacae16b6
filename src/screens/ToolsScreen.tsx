import type { ReactElement } from 'react';
import { ToolSection } from '@/components/tools/ToolSection';
import { UnitToggle } from '@/components/tools/UnitToggle';
import { UnsavedDraftList } from '@/components/tools/UnsavedDraftList';
import { UnsupportedToolSheet } from '@/components/tools/UnsupportedToolSheet';
import { ScrollContent } from '@/components/ui/ScrollContent';
import { TabScreenLayout } from '@/components/ui/TabScreenLayout';
import { TOOL_SECTIONS } from '@/config/tools';
import { useToolLauncher } from '@/hooks/useToolLauncher';
import { SPACING_SCALE } from '@/theme/tokens';

export function ToolsScreen(): ReactElement {
  const { getAccess, openTool, unsupportedToolId, closeExplanation } = useToolLauncher();
  return (
    <TabScreenLayout title="Truespan" trailing={<UnitToggle />}>
      <ScrollContent gap={SPACING_SCALE.xl}>
        <UnsavedDraftList />
        {TOOL_SECTIONS.map((section, index) => (
          <ToolSection
            key={section.title}
            {...section}
            sectionIndex={index}
            getAccess={getAccess}
            onOpenTool={openTool}
          />
        ))}
      </ScrollContent>
      {unsupportedToolId && (
        <UnsupportedToolSheet toolId={unsupportedToolId} onClose={closeExplanation} />
      )}
    </TabScreenLayout>
  );
}
