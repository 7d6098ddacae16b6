/** The selected diagonal with its stepper, and what that size means in the room. */
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { ActionButton } from '@/components/ui/ActionButton';
import { IconButton } from '@/components/ui/IconButton';
import { ThemedText } from '@/components/ui/ThemedText';
import { getCenterHeightMm } from '@/domain/tv/tvMount';
import { formatDiagonalIn, getViewingAngleDeg, MIN_DIAGONAL_IN } from '@/domain/tv/tvSize';
import { formatDecimal, formatLengthMm } from '@/domain/units/formatting';
import { useUnitFormat } from '@/hooks/storeHooks';
import type { TvChoice } from '@/hooks/tv/useTvSelection';
import type { TvSizeTool } from '@/hooks/tv/useTvSize';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { usePalette } from '@/hooks/usePalette';
import { CORNER_RADIUS, MAX_FONT_SCALE, SPACING_SCALE } from '@/theme/tokens';

type Props = { tv: TvSizeTool; choice: TvChoice };

export function TvSizeFacts({ tv, choice: { size, recommendation, inputs } }: Props): ReactElement {
  const format = useUnitFormat();
  const { mount } = tv.mountControls;
  const centerHeightMm = mount && getCenterHeightMm(mount);
  const angleDeg = getViewingAngleDeg(size.widthMm, inputs.viewingDistance.lengthMm);
  return (
    <View accessible>
      <ThemedText
        variant="caption"
        color="textMuted"
        maxFontSizeMultiplier={MAX_FONT_SCALE.display}
      >
        Recommended {formatDiagonalIn(recommendation.diagonalIn)}
        {recommendation.isCapped && ', limited by the wall'} · this size fills{' '}
        {formatDecimal(angleDeg, 0)}° of your view
      </ThemedText>
      <ThemedText
        variant="caption"
        color="textMuted"
        maxFontSizeMultiplier={MAX_FONT_SCALE.display}
      >
        {formatLengthMm(size.widthMm, format)} × {formatLengthMm(size.heightMm, format)}
        {centerHeightMm !== null && ` · centre ${formatLengthMm(centerHeightMm, format)} high`}
      </ThemedText>
    </View>
  );
}

export function TvSizeReadout({ tv, choice }: Props): ReactElement {
  const palette = usePalette();
  const { diagonalIn } = choice.size;
  const { save, selection } = tv;
  const spokenSize = `${diagonalIn} inch screen`;
  useAnnouncement(spokenSize);
  return (
    <View style={styles.row}>
      <IconButton
        icon="remove"
        label="1 inch smaller"
        backgroundColor={palette.fill}
        isDisabled={diagonalIn <= MIN_DIAGONAL_IN}
        onPress={() => selection.selectDiagonal(diagonalIn - 1)}
      />
      <ThemedText aria-label={spokenSize} variant="reading" isCentered style={styles.diagonal}>
        {formatDiagonalIn(diagonalIn)}
      </ThemedText>
      <IconButton
        icon="add"
        label="1 inch larger"
        backgroundColor={palette.fill}
        onPress={() => selection.selectDiagonal(diagonalIn + 1)}
      />
      <ActionButton
        label="Save"
        isCompact
        isBusy={save.flow.isOpening}
        onPress={save.openSheet}
        style={styles.save}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: SPACING_SCALE.xs },
  // Wide enough for three digits, so the plus button stays under the finger from 99″ to 100″.
  diagonal: { minWidth: 92 },
  save: {
    marginLeft: 'auto',
    paddingHorizontal: SPACING_SCALE.xl,
    borderRadius: CORNER_RADIUS.full,
  },
});
