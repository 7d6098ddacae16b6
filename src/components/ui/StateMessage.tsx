/** An empty, denied, unsupported or error state, with the next step as a button. */
import type { ComponentProps, ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import type { IconName } from '@/config/icons';
import type { Tone } from '@/theme/palettes';
import { SPACING_SCALE } from '@/theme/tokens';
import { ActionButton } from './ActionButton';
import { ThemedText } from './ThemedText';
import { TintedIcon } from './TintedIcon';

type Props = {
  icon: IconName;
  tone?: Tone | 'muted';
  title: string;
  message: string;
  actions?: ComponentProps<typeof ActionButton>[];
};

export function StateMessage({
  icon,
  tone = 'accent',
  title,
  message,
  actions = [],
}: Props): ReactElement {
  return (
    <ScrollView
      alwaysBounceVertical={false}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.content}
    >
      <TintedIcon icon={icon} tone={tone} size={80} />
      <View style={styles.block}>
        <ThemedText role="heading" variant="heading" isCentered>
          {title}
        </ThemedText>
        <ThemedText color="textMuted" isCentered>
          {message}
        </ThemedText>
      </View>
      <View style={styles.block}>
        {actions.map((action) => (
          <ActionButton key={action.label} {...action} />
        ))}
      </View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING_SCALE.xl,
    padding: SPACING_SCALE.xl,
  },
  block: { width: '100%', maxWidth: 340, gap: SPACING_SCALE.sm },
});
