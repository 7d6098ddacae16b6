import type { ReactElement } from 'react';
import { BackupRow } from '@/components/backup/BackupRow';
import { RestoreRow } from '@/components/backup/RestoreRow';
import { LevelCalibrationRow } from '@/components/level/LevelCalibrationRow';
import { SubscriptionSection } from '@/components/pro/SubscriptionSection';
import { RulerCalibrationRow } from '@/components/ruler/RulerCalibrationRow';
import { AboutSection } from '@/components/settings/AboutSection';
import { PreferencesSection } from '@/components/settings/PreferencesSection';
import { RowGroup } from '@/components/ui/RowGroup';
import { ScrollContent } from '@/components/ui/ScrollContent';
import { TabScreenLayout } from '@/components/ui/TabScreenLayout';
import { SPACING_SCALE } from '@/theme/tokens';

export function SettingsScreen(): ReactElement {
  return (
    <TabScreenLayout title="Settings">
      <ScrollContent gap={SPACING_SCALE.xl}>
        <PreferencesSection />
        <RowGroup title="Calibration">
          <LevelCalibrationRow />
          <RulerCalibrationRow />
        </RowGroup>
        <SubscriptionSection />
        <RowGroup title="Your data">
          <BackupRow />
          <RestoreRow />
        </RowGroup>
        <AboutSection />
      </ScrollContent>
    </TabScreenLayout>
  );
}
