import type { ReactElement } from 'react';
import { ActivityIndicator } from 'react-native';
import { AppIcon } from '@/components/ui/AppIcon';
import { ListRow } from '@/components/ui/ListRow';
import { usePalette } from '@/hooks/usePalette';
import type { FileExportOption } from '@/services/export/exportOption';

type Props = {
  option: FileExportOption;
  isBusy: boolean;
  /** Progress from 0 to 1, or null when the option reports none. */
  fraction: number | null;
  isLocked: boolean;
  onPress: () => void;
};

export function ExportOptionRow({
  option: { icon, title, caption },
  isBusy,
  fraction,
  isLocked,
  onPress,
}: Props): ReactElement {
  const palette = usePalette();
  if (isBusy) {
    return (
      <ListRow
        icon={icon}
        title={title}
        caption={fraction === null ? 'Preparing…' : `Preparing… ${Math.round(fraction * 100)}%`}
        accessory={<ActivityIndicator color={palette.accent} />}
      />
    );
  }
  return (
    <ListRow
      icon={icon}
      title={title}
      caption={isLocked ? 'Needs PRO until next month' : caption}
      onPress={onPress}
      accessory={
        <AppIcon
          name={isLocked ? 'lock-closed' : 'share-outline'}
          color={isLocked ? palette.textMuted : palette.accent}
          size={20}
        />
      }
    />
  );
}
