import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { RulerScaleGate } from '@/components/ruler/RulerScaleGate';
import { RulerWorkspace } from '@/components/ruler/RulerWorkspace';
import { SaveSheet } from '@/components/save/SaveSheet';
import { UnitToggle } from '@/components/tools/UnitToggle';
import { NavigationBar } from '@/components/ui/NavigationBar';
import { createMeasurementValues } from '@/domain/measurement/measurement';
import { useSaveFlow } from '@/hooks/save/useSaveFlow';
import { usePalette } from '@/hooks/usePalette';

export function RulerScreen(): ReactElement {
  const palette = usePalette();
  const saveFlow = useSaveFlow();

  function openSaveSheet(lengthMm: number): void {
    void saveFlow.openSheet({
      values: createMeasurementValues('ruler', { valuesMm: [lengthMm], totalMm: lengthMm }),
    });
  }

  return (
    <>
      <RulerScaleGate title="Ruler">
        {(scale) => (
          <View style={[styles.screen, { backgroundColor: palette.page }]}>
            <NavigationBar title="Ruler" trailing={<UnitToggle />} />
            <RulerWorkspace scale={scale} onSave={openSaveSheet} />
          </View>
        )}
      </RulerScaleGate>
      <SaveSheet flow={saveFlow} />
    </>
  );
}

const styles = StyleSheet.create({ screen: { flex: 1 } });
