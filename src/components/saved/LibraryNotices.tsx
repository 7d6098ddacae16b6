import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { FreeSaveUsage } from '@/components/pro/FreeSaveUsage';
import { StatusBanner } from '@/components/ui/StatusBanner';
import { formatCount } from '@/domain/export/formatCount';
import { SPACING_SCALE } from '@/theme/tokens';

type Props = { unreadableCount: number; showsUsage: boolean };

export function LibraryNotices({ unreadableCount, showsUsage }: Props): ReactElement {
  return (
    <View style={styles.notices}>
      {unreadableCount > 0 && (
        <StatusBanner
          message={`${formatCount(unreadableCount, 'saved item')} could not be read`}
          detail="Nothing was deleted. Update Truespan, or restore a backup in Settings."
        />
      )}
      {showsUsage && <FreeSaveUsage />}
    </View>
  );
}

const styles = StyleSheet.create({
  notices: { paddingHorizontal: SPACING_SCALE.lg, gap: SPACING_SCALE.sm },
});
