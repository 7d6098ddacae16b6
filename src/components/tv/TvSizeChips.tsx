import type { ReactElement } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { ChoiceChip } from '@/components/ui/ChoiceChip';
import {
  formatDiagonalIn,
  getRelaxedDiagonalIn,
  listRetailDiagonalsIn,
  RELAXED_VIEWING_ANGLE_DEG,
} from '@/domain/tv/tvSize';
import type { TvChoice, TvSelection } from '@/hooks/tv/useTvSelection';
import { SPACING_SCALE } from '@/theme/tokens';

type Props = { choice: TvChoice; onSelect: TvSelection['selectDiagonal'] };

/** The recommended size, the 30° size, and the nearest sizes that shops sell. */
export function TvSizeChips({ choice, onSelect }: Props): ReactElement {
  const selectedIn = choice.size.diagonalIn;
  const recommendedIn = choice.recommendation.diagonalIn;
  const relaxedIn = getRelaxedDiagonalIn(choice.inputs.viewingDistance.lengthMm);
  const retailDiagonalsIn = listRetailDiagonalsIn(recommendedIn).filter(
    (diagonalIn) => diagonalIn !== recommendedIn && diagonalIn !== relaxedIn,
  );
  return (
    <ScrollView
      role="radiogroup"
      aria-label="Screen size"
      horizontal
      showsHorizontalScrollIndicator={false}
      contentContainerStyle={styles.chips}
    >
      <ChoiceChip
        icon="star"
        label={formatDiagonalIn(recommendedIn)}
        isSelected={selectedIn === recommendedIn}
        onPress={() => onSelect(null)}
        style={styles.chip}
      />
      {retailDiagonalsIn.map((diagonalIn) => (
        <ChoiceChip
          key={diagonalIn}
          label={formatDiagonalIn(diagonalIn)}
          isSelected={selectedIn === diagonalIn}
          onPress={() => onSelect(diagonalIn)}
          style={styles.chip}
        />
      ))}
      <ChoiceChip
        label={`${RELAXED_VIEWING_ANGLE_DEG}° · ${formatDiagonalIn(relaxedIn)}`}
        isSelected={selectedIn === relaxedIn}
        onPress={() => onSelect(relaxedIn)}
        style={styles.chip}
      />
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  chips: { flexGrow: 1, gap: SPACING_SCALE.xs },
  chip: { flexGrow: 1, paddingHorizontal: SPACING_SCALE.sm },
});
