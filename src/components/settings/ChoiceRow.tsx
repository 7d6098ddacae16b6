import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { ListRow } from '@/components/ui/ListRow';
import { SegmentedControl, type SegmentOption } from '@/components/ui/SegmentedControl';
import type { IconName } from '@/config/icons';
import type { Tone } from '@/theme/palettes';
import { SPACING_SCALE } from '@/theme/tokens';

type Props<Value> = {
  icon: IconName;
  tone?: Tone;
  title: string;
  caption?: string;
  options: readonly SegmentOption<Value>[];
  selectedValue: Value;
  onChange: (value: Value) => void;
};

/** A settings row above a full-width segmented control. */
export function ChoiceRow<Value extends string | number>({
  options,
  selectedValue,
  onChange,
  ...rowProps
}: Props<Value>): ReactElement {
  return (
    <View style={styles.row}>
      <ListRow {...rowProps} />
      <SegmentedControl
        label={rowProps.title}
        options={options}
        selectedValue={selectedValue}
        onChange={onChange}
      />
    </View>
  );
}

const styles = StyleSheet.create({ row: { paddingBottom: SPACING_SCALE.md } });
