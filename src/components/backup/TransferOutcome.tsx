import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { SurfaceCard } from '@/components/ui/SurfaceCard';
import { ThemedText } from '@/components/ui/ThemedText';
import { TintedIcon } from '@/components/ui/TintedIcon';
import type { IconName } from '@/config/icons';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import type { Tone } from '@/theme/palettes';
import { SPACING_SCALE } from '@/theme/tokens';

export type OutcomeText = { title: string; message: string };

const TONE_ICONS = {
  accent: 'information-circle',
  success: 'checkmark-circle',
  danger: 'alert-circle',
} satisfies Partial<Record<Tone, IconName>>;

type Props = OutcomeText & { tone: keyof typeof TONE_ICONS };

/** How a backup or restore ended. */
export function TransferOutcome({ tone, title, message }: Props): ReactElement {
  useAnnouncement(`${title}. ${message}`);
  return (
    <SurfaceCard accessible style={styles.card}>
      <TintedIcon icon={TONE_ICONS[tone]} tone={tone} />
      <View style={styles.text}>
        <ThemedText variant="subheading">{title}</ThemedText>
        <ThemedText color="textMuted">{message}</ThemedText>
      </View>
    </SurfaceCard>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', gap: SPACING_SCALE.md },
  text: { flex: 1, gap: SPACING_SCALE.xs },
});
