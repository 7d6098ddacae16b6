/** Adds, changes or removes a door or a window. */
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { ActionButton } from '@/components/ui/ActionButton';
import { EditActions } from '@/components/ui/EditActions';
import { LengthField } from '@/components/ui/LengthField';
import { SurfaceCard } from '@/components/ui/SurfaceCard';
import { putOpening } from '@/domain/room/editPlan';
import type { OpeningKind } from '@/domain/room/openings';
import type { WallOpening } from '@/domain/room/roomPlan';
import { formatLengthMm } from '@/domain/units/formatting';
import { useOpeningForm } from '@/hooks/room/useOpeningForm';
import { useUnitFormat } from '@/hooks/storeHooks';
import { useIsTextLarge } from '@/hooks/useIsTextLarge';
import { SPACING_SCALE } from '@/theme/tokens';
import { FORM_PREVIEW_HEIGHT, type PlanFormProps } from './planForm';
import { RoomPlanPreview } from './RoomPlanPreview';
import { StepperRow } from './StepperRow';

type Props = PlanFormProps & {
  kind: OpeningKind;
  existing: WallOpening | null;
  onRemove: (opening: WallOpening) => void;
};

export function OpeningForm({
  plan,
  kind,
  existing,
  onSubmit,
  controls,
  onRemove,
}: Props): ReactElement {
  const format = useUnitFormat();
  const isTextLarge = useIsTextLarge();
  const rowStyle = isTextLarge ? styles.stack : styles.row;
  const columnStyle = !isTextLarge && styles.column;
  const form = useOpeningForm(plan, kind, existing);
  const { wallIndex, opening, fields } = form;

  async function submitForm(): Promise<void> {
    const resolvedOpening = form.resolveOpening();
    if (resolvedOpening) await onSubmit(putOpening(plan, resolvedOpening));
  }

  return (
    <>
      <SurfaceCard style={styles.preview}>
        <RoomPlanPreview
          plan={opening ? putOpening(plan, opening) : plan}
          height={FORM_PREVIEW_HEIGHT}
          highlight={opening ? { opening } : { wallIndex }}
        />
        <StepperRow
          title={`On wall ${wallIndex + 1} of ${plan.corners.length}`}
          valueText={`${formatLengthMm(form.wallLengthMm, format)} long`}
          buttons={[
            { icon: 'chevron-back', label: 'Previous wall', onPress: () => form.stepWall(-1) },
            { icon: 'chevron-forward', label: 'Next wall', onPress: () => form.stepWall(1) },
          ]}
        />
      </SurfaceCard>
      <View style={rowStyle}>
        <View style={columnStyle}>
          <LengthField label="Width" field={fields.width} />
        </View>
        <View style={columnStyle}>
          <LengthField label="Height" field={fields.height} />
        </View>
      </View>
      <View style={rowStyle}>
        <View style={columnStyle}>
          <LengthField label="From left corner" field={fields.leftOffset} />
        </View>
        {kind === 'window' && (
          <View style={columnStyle}>
            <LengthField label="Above floor" field={fields.sill} />
          </View>
        )}
      </View>
      <EditActions
        controls={controls}
        hasChanges={form.isEdited}
        submitLabel={existing ? 'Apply' : `Add ${kind}`}
        onSubmit={submitForm}
      />
      {existing && (
        <ActionButton
          label={`Remove ${kind}`}
          variant="plainDestructive"
          isCompact
          onPress={() => onRemove(existing)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  preview: { paddingTop: SPACING_SCALE.md, paddingBottom: SPACING_SCALE.xs },
  row: { flexDirection: 'row', gap: SPACING_SCALE.md },
  stack: { gap: SPACING_SCALE.md },
  column: { flex: 1 },
});
