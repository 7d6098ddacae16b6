import type { ReactElement } from 'react';
import { AboutSection } from '@/components/settings/AboutSection';
import { PreferencesSection } from '@/components/settings/PreferencesSection';
import { ScrollContent } from '@/components/ui/ScrollContent';
import { TabScreenLayout } from '@/components/ui/TabScreenLayout';
import { SPACING_SCALE } from '@/theme/tokens';

export function SettingsScreen(): ReactElement {
  return (
    <TabScreenLayout title="Settings">
      <ScrollContent gap={SPACING_SCALE.xl}>
        <PreferencesSection />
        <AboutSection />
      </ScrollContent>
    </TabScreenLayout>
  );
}
