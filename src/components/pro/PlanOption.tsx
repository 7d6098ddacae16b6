import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppIcon } from '@/components/ui/AppIcon';
import { PressableScale } from '@/components/ui/PressableScale';
import { ThemedText } from '@/components/ui/ThemedText';
import { describePlan } from '@/domain/entitlement/describePlan';
import type { SubscriptionPlan } from '@/domain/entitlement/subscriptionPlan';
import { usePalette } from '@/hooks/usePalette';
import { CORNER_RADIUS, SPACING_SCALE } from '@/theme/tokens';

export const PLAN_OPTION_HEIGHT = 68;

type Props = {
  plan: SubscriptionPlan;
  savingPercent: number;
  isSelected: boolean;
  isDisabled: boolean;
  onSelect: () => void;
};

export function PlanOption({
  plan,
  savingPercent,
  isSelected,
  isDisabled,
  onSelect,
}: Props): ReactElement {
  const palette = usePalette();
  const { name, price, trial } = describePlan(plan);
  return (
    <PressableScale
      role="radio"
      aria-checked={isSelected}
      aria-label={`${name}, ${price}, ${trial}`}
      disabled={isDisabled}
      pressedScale={0.98}
      onPress={onSelect}
      style={[
        styles.option,
        { backgroundColor: palette.card, borderColor: isSelected ? palette.accent : palette.card },
      ]}
    >
      <AppIcon
        name={isSelected ? 'checkmark-circle' : 'ellipse-outline'}
        color={isSelected ? palette.accent : palette.outline}
        size={24}
      />
      <View style={styles.text}>
        <View style={styles.line}>
          <ThemedText variant="subheading">{name}</ThemedText>
          <ThemedText variant="value">{price}</ThemedText>
        </View>
        <View style={styles.line}>
          <ThemedText variant="caption" color="textMuted">
            {trial}
          </ThemedText>
          {plan.introductoryPrice && (
            <ThemedText variant="caption" color="warning">
              Offer applies
            </ThemedText>
          )}
          {!plan.introductoryPrice && savingPercent > 0 && (
            <ThemedText variant="caption" color="success">
              Save {savingPercent}%
            </ThemedText>
          )}
        </View>
      </View>
    </PressableScale>
  );
}

const styles = StyleSheet.create({
  option: {
    minHeight: PLAN_OPTION_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING_SCALE.md,
    paddingHorizontal: SPACING_SCALE.lg,
    paddingVertical: SPACING_SCALE.sm,
    borderWidth: 2,
    borderRadius: CORNER_RADIUS.lg,
  },
  text: { flex: 1 },
  line: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: SPACING_SCALE.sm,
  },
});
