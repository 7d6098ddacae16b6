import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppIcon } from '@/components/ui/AppIcon';
import { PressableScale } from '@/components/ui/PressableScale';
import { ThemedText } from '@/components/ui/ThemedText';
import { useIsTextLarge } from '@/hooks/useIsTextLarge';
import { usePalette } from '@/hooks/usePalette';
import { MIN_TOUCH_SIZE, SPACING_SCALE } from '@/theme/tokens';

type Props = {
  title: string;
  caption?: string;
  valueText: string;
  /** `valueText` asks for something, instead of stating a value. */
  isPrompt?: boolean;
  onPress?: () => void;
};

/** A named value of a plan, which opens its editor if it has one. */
export function PlanRow({
  title,
  caption,
  valueText,
  isPrompt = false,
  onPress,
}: Props): ReactElement {
  const palette = usePalette();
  const isStacked = useIsTextLarge() && caption !== undefined;
  const label = `${title}: ${valueText}`;
  const content = (
    <>
      <View style={[styles.content, !isStacked && styles.columns]}>
        <View style={!isStacked && styles.text}>
          <ThemedText style={styles.title}>{title}</ThemedText>
          {caption !== undefined && (
            <ThemedText variant="caption" color="textMuted">
              {caption}
            </ThemedText>
          )}
        </View>
        <ThemedText
          variant={isPrompt ? 'label' : 'value'}
          color={isPrompt ? 'accent' : 'text'}
          style={!isStacked && styles.value}
        >
          {valueText}
        </ThemedText>
      </View>
      <View style={styles.accessory}>
        {onPress && <AppIcon name="chevron-forward" color={palette.outline} size={16} />}
      </View>
    </>
  );
  const rowProps = { 'aria-label': label, accessibilityHint: caption, style: styles.row };
  return onPress ? (
    <PressableScale {...rowProps} pressedScale={0.98} onPress={onPress}>
      {content}
    </PressableScale>
  ) : (
    <View accessible {...rowProps}>
      {content}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    paddingVertical: SPACING_SCALE.md,
  },
  content: { flex: 1 },
  columns: { flexDirection: 'row', alignItems: 'center', gap: SPACING_SCALE.sm },
  text: { flex: 1 },
  title: { fontWeight: '500' },
  value: { maxWidth: '55%', textAlign: 'right' },
  accessory: { width: 20, alignItems: 'flex-end' },
});
