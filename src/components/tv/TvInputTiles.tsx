/** The wall width and the viewing distance, each of which opens a sheet to type or measure it. */
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { ActionButton } from '@/components/ui/ActionButton';
import { LengthSheet } from '@/components/ui/LengthSheet';
import { PressableScale } from '@/components/ui/PressableScale';
import { ThemedText } from '@/components/ui/ThemedText';
import type { InputLength, TvInputs } from '@/domain/tv/tvValues';
import { formatLengthMm, formatUncertaintyMm } from '@/domain/units/formatting';
import { useUnitFormat } from '@/hooks/storeHooks';
import type { TvSizeTool } from '@/hooks/tv/useTvSize';
import { usePalette } from '@/hooks/usePalette';
import { CORNER_RADIUS, MAX_FONT_SCALE, SPACING_SCALE } from '@/theme/tokens';

const INPUT_TEXTS: Record<keyof TvInputs, { title: string; fieldLabel: string }> = {
  wallWidth: { title: 'Wall width', fieldLabel: 'Space for the TV, from end to end' },
  viewingDistance: { title: 'Viewing distance', fieldLabel: 'From your seat to the wall' },
};

type TileProps = { title: string; length: InputLength | undefined; onPress: () => void };

function InputTile({ title, length, onPress }: TileProps): ReactElement {
  const palette = usePalette();
  const format = useUnitFormat();
  const valueText = length ? formatLengthMm(length.lengthMm, format) : 'Add';
  const uncertaintyMm = length?.uncertaintyMm ?? null;
  return (
    <PressableScale
      aria-label={`${title}: ${valueText}`}
      onPress={onPress}
      style={[styles.tile, { backgroundColor: palette.fill }]}
    >
      <ThemedText
        variant="caption"
        color="textMuted"
        maxFontSizeMultiplier={MAX_FONT_SCALE.display}
      >
        {title}
      </ThemedText>
      <View style={styles.valueRow}>
        <ThemedText variant="value" color={length ? 'text' : 'accent'}>
          {valueText}
        </ThemedText>
        {uncertaintyMm !== null && (
          <ThemedText
            variant="micro"
            color="textMuted"
            maxFontSizeMultiplier={MAX_FONT_SCALE.display}
          >
            {formatUncertaintyMm(uncertaintyMm, format)}
          </ThemedText>
        )}
      </View>
    </PressableScale>
  );
}

export function TvInputTiles({ tv }: { tv: TvSizeTool }): ReactElement {
  return (
    <View style={styles.row}>
      {(['wallWidth', 'viewingDistance'] as const).map((name) => (
        <InputTile
          key={name}
          title={INPUT_TEXTS[name].title}
          length={tv.selection.inputs[name]}
          onPress={() => tv.editInput(name)}
        />
      ))}
    </View>
  );
}

export function TvInputSheet({ tv }: { tv: TvSizeTool }): ReactElement | null {
  const name = tv.editedInput;
  if (!name) return null;
  return (
    <LengthSheet
      title={INPUT_TEXTS[name].title}
      label={INPUT_TEXTS[name].fieldLabel}
      initialLengthMm={tv.selection.inputs[name]?.lengthMm ?? null}
      imperialUnit="ft"
      onSubmit={(lengthMm) => tv.typeInput(name, lengthMm)}
      onClose={() => tv.editInput(null)}
    >
      <ActionButton
        label="Measure with the camera"
        icon="tool:tape-measure"
        variant="tinted"
        onPress={() => tv.measureInput(name)}
      />
    </LengthSheet>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: SPACING_SCALE.sm },
  tile: {
    flex: 1,
    paddingHorizontal: SPACING_SCALE.md,
    paddingVertical: SPACING_SCALE.sm,
    borderRadius: CORNER_RADIUS.md,
  },
  valueRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    columnGap: SPACING_SCALE.xs,
  },
});
