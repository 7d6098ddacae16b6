import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppIcon } from '@/components/ui/AppIcon';
import { PressableScale } from '@/components/ui/PressableScale';
import { ThemedText } from '@/components/ui/ThemedText';
import type { TabParamList } from '@/config/routes';
import { usePalette } from '@/hooks/usePalette';
import { BOX_SHADOWS, CORNER_RADIUS, MAX_FONT_SCALE } from '@/theme/tokens';

const TAB_ICONS = { Tools: 'grid', Saved: 'bookmark', Settings: 'settings' } as const;

export function TabBar({ state, navigation, insets }: BottomTabBarProps): ReactElement {
  const palette = usePalette();
  return (
    <View
      role="tablist"
      style={[styles.bar, { backgroundColor: palette.card, paddingBottom: insets.bottom }]}
    >
      {state.routes.map(({ key, name }, index) => {
        const isSelected = index === state.index;
        const icon = TAB_ICONS[name as keyof TabParamList];
        const color = isSelected ? 'accent' : 'textMuted';
        return (
          <PressableScale
            key={key}
            role="tab"
            aria-label={name}
            aria-selected={isSelected}
            onPress={() => navigation.navigate(name)}
            style={styles.tab}
          >
            <View style={[styles.iconFrame, isSelected && { backgroundColor: palette.accentTint }]}>
              <AppIcon name={isSelected ? icon : `${icon}-outline`} color={palette[color]} />
            </View>
            <ThemedText
              variant="micro"
              color={color}
              maxFontSizeMultiplier={MAX_FONT_SCALE.display}
            >
              {name}
            </ThemedText>
          </PressableScale>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', boxShadow: BOX_SHADOWS.tabBar },
  tab: { flex: 1, minHeight: 60, alignItems: 'center', justifyContent: 'center', gap: 2 },
  iconFrame: {
    width: 52,
    height: 32,
    borderRadius: CORNER_RADIUS.sm,
    overflow: 'hidden',
    alignItems: 'center',
    justifyContent: 'center',
  },
});
