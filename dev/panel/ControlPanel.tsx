/** A drawer over the app that changes the simulated phone. */
import { useState, type ReactElement } from 'react';
import { Pressable, ScrollView, StyleSheet, Text, View } from 'react-native';
import { CAMERA_PALETTE, FIXED_COLORS } from '@/theme/palettes';
import { CORNER_RADIUS, SPACING_SCALE, TEXT_STYLES } from '@/theme/tokens';
import type { SimulatedServices } from '@dev/simulatedServices';
import { ArSection } from './ArSection';
import { ExportSection } from './ExportSection';
import { PanelButton, PanelRow } from './PanelControls';
import { PhoneSection } from './PhoneSection';
import { SensorSection } from './SensorSection';
import { StoreSection } from './StoreSection';

type Props = { services: SimulatedServices; onRestartApp: () => void };

export function ControlPanel({ services, onRestartApp }: Props): ReactElement {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <View style={styles.drawer}>
      <Pressable
        role="button"
        aria-label="Simulator controls"
        aria-expanded={isOpen}
        onPress={() => setIsOpen(!isOpen)}
        hitSlop={SPACING_SCALE.md}
        style={styles.handle}
      >
        <Text style={styles.handleLabel}>{isOpen ? '›' : 'S\nI\nM'}</Text>
      </Pressable>
      {isOpen && (
        <ScrollView style={styles.panel} contentContainerStyle={styles.content}>
          <ArSection controls={services.ar.controls} />
          <SensorSection services={services} />
          <StoreSection services={services} />
          <ExportSection services={services} />
          <PhoneSection services={services} />
          <PanelRow title="App">
            <PanelButton label="Restart the app" onPress={onRestartApp} />
          </PanelRow>
        </ScrollView>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  drawer: {
    position: 'absolute',
    top: 0,
    right: 0,
    bottom: 0,
    flexDirection: 'row',
    alignItems: 'center',
    pointerEvents: 'box-none',
  },
  handle: {
    width: 16,
    height: 64,
    alignItems: 'center',
    justifyContent: 'center',
    borderTopLeftRadius: CORNER_RADIUS.sm,
    borderBottomLeftRadius: CORNER_RADIUS.sm,
    backgroundColor: FIXED_COLORS.cameraControl,
  },
  handleLabel: { ...TEXT_STYLES.micro, color: FIXED_COLORS.tape, textAlign: 'center' },
  panel: { width: 260, height: '100%', backgroundColor: CAMERA_PALETTE.page },
  content: { gap: SPACING_SCALE.md, padding: SPACING_SCALE.md, paddingVertical: 56 },
});
