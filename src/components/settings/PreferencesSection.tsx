import type { ReactElement } from 'react';
import { RowGroup } from '@/components/ui/RowGroup';
import { SwitchRow } from '@/components/ui/SwitchRow';
import { describePrecision } from '@/domain/settings/describePrecision';
import { useAppDispatch, useAppSelector } from '@/hooks/storeHooks';
import { selectSettings, settingsChanged } from '@/store/settingsSlice';
import { ChoiceRow } from './ChoiceRow';

const UNIT_OPTIONS = [
  { value: 'metric', label: 'Metric' },
  { value: 'imperial', label: 'Imperial' },
] as const;

const PRECISION_OPTIONS = ([0, 1, 2, 3] as const).map((value) => ({ value, label: `${value}` }));

const APPEARANCE_OPTIONS = [
  { value: 'system', label: 'System' },
  { value: 'light', label: 'Light' },
  { value: 'dark', label: 'Dark' },
] as const;

export function PreferencesSection(): ReactElement {
  const dispatch = useAppDispatch();
  const settings = useAppSelector(selectSettings);
  return (
    <RowGroup title="Preferences">
      <ChoiceRow
        icon="tool:ruler-square"
        title="Units"
        caption={settings.unit === 'metric' ? 'Centimetres and metres' : 'Inches and feet'}
        options={UNIT_OPTIONS}
        selectedValue={settings.unit}
        onChange={(unit) => dispatch(settingsChanged({ unit }))}
      />
      <ChoiceRow
        icon="tool:decimal"
        title="Decimal places"
        caption={describePrecision(settings)}
        options={PRECISION_OPTIONS}
        selectedValue={settings.precision}
        onChange={(precision) => dispatch(settingsChanged({ precision }))}
      />
      <SwitchRow
        icon="magnet-outline"
        title="Snap by default"
        caption="Points jump to nearby edges and corners"
        isOn={settings.snapDefault}
        onChange={(snapDefault) => dispatch(settingsChanged({ snapDefault }))}
      />
      <ChoiceRow
        icon="contrast-outline"
        tone="plan"
        title="Appearance"
        options={APPEARANCE_OPTIONS}
        selectedValue={settings.appearance}
        onChange={(appearance) => dispatch(settingsChanged({ appearance }))}
      />
    </RowGroup>
  );
}
