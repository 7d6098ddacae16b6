import { Children, Fragment, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { usePalette } from '@/hooks/usePalette';
import { SPACING_SCALE } from '@/theme/tokens';
import { SurfaceCard } from './SurfaceCard';
import { ThemedText } from './ThemedText';

type Props = { title?: string; children: ReactNode };

/** A card of rows separated by dividers, under an optional heading. */
export function RowGroup({ title, children }: Props): ReactElement {
  const palette = usePalette();
  return (
    <View style={styles.group}>
      {title !== undefined && (
        <ThemedText role="heading" variant="heading">
          {title}
        </ThemedText>
      )}
      <SurfaceCard style={styles.card}>
        {Children.toArray(children).map((row, index) => (
          <Fragment key={index}>
            {index > 0 && <View style={[styles.divider, { backgroundColor: palette.border }]} />}
            {row}
          </Fragment>
        ))}
      </SurfaceCard>
    </View>
  );
}

const styles = StyleSheet.create({
  group: { gap: SPACING_SCALE.md },
  card: { paddingVertical: SPACING_SCALE.xs },
  divider: { height: 1 },
});
