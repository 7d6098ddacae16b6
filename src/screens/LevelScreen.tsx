/** Level, Bubble and Surface. */
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { LevelControls } from '@/components/level/LevelControls';
import { LevelInstrument } from '@/components/level/LevelInstrument';
import { SaveSheet } from '@/components/save/SaveSheet';
import { DisplayWakeLock } from '@/components/ui/DisplayWakeLock';
import { IconButton } from '@/components/ui/IconButton';
import { NavigationBar } from '@/components/ui/NavigationBar';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import type { LevelMode, RootScreenProps } from '@/config/routes';
import { TOOL_CATALOGUE } from '@/config/tools';
import { useLevel } from '@/hooks/level/useLevel';
import { PaletteContext, usePalette } from '@/hooks/usePalette';
import { LEVEL_REACHED_PALETTE } from '@/theme/levelColors';

const MODE_OPTIONS = (['level', 'bubble', 'surface'] as const).map((value) => ({
  value,
  label: TOOL_CATALOGUE[value].title,
}));

export function LevelScreen({ navigation, route }: RootScreenProps<'Level'>): ReactElement {
  const { mode } = route.params;
  const level = useLevel(mode);
  const appPalette = usePalette();
  const insets = useSafeAreaInsets();
  const palette = level.isLevel ? LEVEL_REACHED_PALETTE : appPalette;

  function changeMode(nextMode: LevelMode): void {
    level.setLocked(false);
    navigation.setParams({ mode: nextMode });
  }

  return (
    <PaletteContext value={palette}>
      <View
        testID="level-screen"
        style={[styles.screen, { backgroundColor: palette.page, paddingBottom: insets.bottom }]}
      >
        <View style={styles.bar}>
          <NavigationBar
            title={
              <SegmentedControl
                label="Tool"
                options={MODE_OPTIONS}
                selectedValue={mode}
                onChange={changeMode}
                isDense
                style={styles.modes}
              />
            }
            trailing={
              <IconButton
                icon="bookmark-outline"
                label="Save"
                isDisabled={!level.hasReading}
                onPress={level.openSaveSheet}
              />
            }
          />
        </View>
        <LevelInstrument level={level} mode={mode} onChangeMode={changeMode} />
        {level.sensor.problem === null && !level.isWrongPose && <LevelControls level={level} />}
      </View>
      {level.sensor.isRunning && <DisplayWakeLock />}
      <SaveSheet flow={level.saveFlow} />
    </PaletteContext>
  );
}

const styles = StyleSheet.create({
  // Level's horizon extends past its own layout: beneath the bar, and up to the screen's edges.
  screen: { flex: 1, overflow: 'hidden' },
  bar: { zIndex: 1 },
  modes: { flex: 1, maxWidth: 244 },
});
