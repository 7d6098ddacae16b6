/** A drawer over the app that holds development controls. */
import { useState, type ReactElement, type ReactNode } from 'react';
import { Pressable, ScrollView, StyleSheet, Text, View } from 'react-native';
import { CAMERA_PALETTE, FIXED_COLORS } from '@/theme/palettes';
import { CORNER_RADIUS, SPACING_SCALE, TEXT_STYLES } from '@/theme/tokens';

export function PanelDrawer({ children }: { children: ReactNode }): ReactElement {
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
          {children}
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
