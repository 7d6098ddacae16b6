/** Lists the ways to export something, and hands the chosen file to the system share sheet. */
import { useRef, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { ModalSheet } from '@/components/ui/ModalSheet';
import { RowGroup } from '@/components/ui/RowGroup';
import { StatusBanner } from '@/components/ui/StatusBanner';
import { useExport } from '@/hooks/export/useExport';
import { useAppSelector } from '@/hooks/storeHooks';
import { PaletteContext } from '@/hooks/usePalette';
import { isLimitedExport, type ExportOption } from '@/services/export/exportOption';
import { selectRemainingExportCount } from '@/store/exportUsageSlice';
import { LIGHT_PALETTE } from '@/theme/palettes';
import { CORNER_RADIUS } from '@/theme/tokens';
import { ExportAllowance } from './ExportAllowance';
import { ExportOptionRow } from './ExportOptionRow';

type Props = {
  title?: string;
  /** The user's name for what is exported. The file name is derived from it. */
  name: string;
  options: ExportOption[];
  /** What `capturePreview` captures. It is drawn on white with the light palette, like paper. */
  preview?: ReactNode;
  /** Holds back image options until the pictures in `preview` have been drawn. */
  isPreviewLoading?: boolean;
  onClose: () => void;
};

export function ExportSheet({
  title = 'Export',
  name,
  options,
  preview,
  isPreviewLoading = false,
  onClose,
}: Props): ReactElement {
  const previewRef = useRef<View>(null);
  const { status, startExport, isLocked } = useExport(name, previewRef);
  const remainingCount = useAppSelector(selectRemainingExportCount);

  return (
    <ModalSheet title={title} onClose={onClose}>
      {preview !== undefined && (
        <View style={styles.previewFrame}>
          <View ref={previewRef} collapsable={false} testID="export-preview" style={styles.preview}>
            <PaletteContext value={LIGHT_PALETTE}>{preview}</PaletteContext>
          </View>
        </View>
      )}
      {status.kind === 'failed' && (
        <StatusBanner
          tone="danger"
          message="Could not export"
          detail="Check that your phone has free storage."
          action={{ label: 'Retry', onPress: () => void startExport(status.option) }}
        />
      )}
      {remainingCount !== Infinity && options.some(isLimitedExport) && (
        <ExportAllowance remainingCount={remainingCount} />
      )}
      <RowGroup>
        {options.map((option) => {
          const isRunning = status.kind === 'running' && status.option.title === option.title;
          return (
            <ExportOptionRow
              key={option.title}
              option={option}
              isBusy={isRunning || (isPreviewLoading && option.fileType === 'png')}
              fraction={isRunning ? status.fraction : null}
              isLocked={isLocked(option)}
              onPress={() => void startExport(option)}
            />
          );
        })}
      </RowGroup>
    </ModalSheet>
  );
}

const styles = StyleSheet.create({
  // The corners are rounded outside the captured view, so that the image stays rectangular.
  previewFrame: { borderRadius: CORNER_RADIUS.lg, overflow: 'hidden' },
  preview: { backgroundColor: LIGHT_PALETTE.card },
});
