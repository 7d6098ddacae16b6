import type { ReactElement } from 'react';
import { SegmentedControl, type SegmentOption } from '@/components/ui/SegmentedControl';
import type { UnitSystem } from '@/domain/units/units';
import { useAppDispatch, useUnitFormat } from '@/hooks/storeHooks';
import { settingsChanged } from '@/store/settingsSlice';

const UNIT_OPTIONS: SegmentOption<UnitSystem>[] = [
  { value: 'metric', label: 'cm/m' },
  { value: 'imperial', label: 'in/ft' },
];

export function UnitToggle(): ReactElement {
  const dispatch = useAppDispatch();
  const { unit } = useUnitFormat();
  return (
    <SegmentedControl
      label="Unit"
      options={UNIT_OPTIONS}
      selectedValue={unit}
      onChange={(value) => dispatch(settingsChanged({ unit: value }))}
    />
  );
}
