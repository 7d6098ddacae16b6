import type { ReactElement } from 'react';
import { StyleSheet, Switch, View } from 'react-native';
import type { IconName } from '@/config/icons';
import { usePalette } from '@/hooks/usePalette';
import { FIXED_COLORS, type Tone } from '@/theme/palettes';
import { ListRow } from './ListRow';

type Props = {
  icon: IconName;
  tone?: Tone;
  title: string;
  caption?: string;
  isOn: boolean;
  onChange: (isOn: boolean) => void;
};

/** The whole row is the control, so the switch inside it is only its indicator. */
export function SwitchRow({ isOn, onChange, ...rowProps }: Props): ReactElement {
  const palette = usePalette();
  return (
    <ListRow
      {...rowProps}
      role="switch"
      aria-checked={isOn}
      onPress={() => onChange(!isOn)}
      accessory={
        <View aria-hidden style={styles.indicator}>
          <Switch
            value={isOn}
            thumbColor={FIXED_COLORS.white}
            trackColor={{ true: palette.accentFill, false: palette.outline }}
          />
        </View>
      }
    />
  );
}

const styles = StyleSheet.create({ indicator: { pointerEvents: 'none' } });
