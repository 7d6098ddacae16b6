/** Lists the ways to export something, and hands the chosen file to the system share sheet. */
import { useRef, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { ModalSheet } from '@/components/ui/ModalSheet';
import { RowGroup } from '@/components/ui/RowGroup';
import { StatusBanner } from '@/components/ui/StatusBanner';
import { useExport } from '@/hooks/export/useExport';
import { useAppSelector } from '@/hooks/storeHooks';
import { isLimitedExport, type FileExportOption } from '@/services/export/exportOption';
import { selectRemainingExportCount } from '@/store/exportUsageSlice';
import { SPACING_SCALE } from '@/theme/tokens';
import { ExportAllowance } from './ExportAllowance';
import { ExportOptionRow } from './ExportOptionRow';
import { ExportPreview } from './ExportPreview';

type Props = {
  title?: string;
  /** The user's name for what is exported. The file name is derived from it. */
  name: string;
  options: FileExportOption[];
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
      {preview !== undefined && <ExportPreview viewRef={previewRef}>{preview}</ExportPreview>}
      {remainingCount !== Infinity && options.some(isLimitedExport) && (
        <ExportAllowance remainingCount={remainingCount} />
      )}
      <RowGroup>
        {options.map((option) => {
          const isCurrent = status.kind !== 'idle' && status.option.title === option.title;
          const isRunning = isCurrent && status.kind === 'running';
          const startOption = (): void => void startExport(option);
          return (
            <View key={option.title}>
              <ExportOptionRow
                option={option}
                isBusy={isRunning || (isPreviewLoading && option.fileType === 'png')}
                fraction={isRunning ? status.fraction : null}
                isLocked={isLocked(option)}
                onPress={startOption}
              />
              {isCurrent && status.kind === 'failed' && (
                <View style={styles.failure}>
                  <StatusBanner
                    tone="danger"
                    message="Could not export"
                    detail="Check your free storage."
                    action={{ label: 'Retry', onPress: startOption }}
                  />
                </View>
              )}
            </View>
          );
        })}
      </RowGroup>
    </ModalSheet>
  );
}

const styles = StyleSheet.create({ failure: { marginBottom: SPACING_SCALE.md } });
