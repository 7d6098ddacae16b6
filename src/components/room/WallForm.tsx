/** Types a wall's true length, with a preview of the plan that results. */
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { EditActions } from '@/components/ui/EditActions';
import { LengthField } from '@/components/ui/LengthField';
import { SegmentedControl, type SegmentOption } from '@/components/ui/SegmentedControl';
import { SurfaceCard } from '@/components/ui/SurfaceCard';
import { ThemedText } from '@/components/ui/ThemedText';
import { changeWallLength, type WallEditMode } from '@/domain/room/editPlan';
import { getWallLengthsMm } from '@/domain/room/walls';
import { formatAreaMm2 } from '@/domain/units/formatting';
import { useLengthField } from '@/hooks/length/useLengthField';
import { useUnitFormat } from '@/hooks/storeHooks';
import { useIsScreenShort } from '@/hooks/useIsScreenShort';
import { SPACING_SCALE } from '@/theme/tokens';
import { FORM_PREVIEW_HEIGHT, type PlanFormProps } from './planForm';
import { RoomPlanPreview } from './RoomPlanPreview';

// Leaves the buttons in view on a short screen.
const SHORT_PREVIEW_HEIGHT = 140;

const MODE_OPTIONS: SegmentOption<WallEditMode>[] = [
  { value: 'wholePlan', label: 'Whole plan' },
  { value: 'singleWall', label: 'Only this wall' },
];

const MODE_CAPTIONS: Record<WallEditMode, string> = {
  wholePlan:
    'Every wall changes in proportion. One taped length makes the whole plan more accurate.',
  singleWall: 'One other wall adjusts to keep the room closed. The rest keep their lengths.',
};

type Props = PlanFormProps & { wallIndex: number };

export function WallForm({ plan, wallIndex, onSubmit, controls }: Props): ReactElement {
  const format = useUnitFormat();
  const previewHeight = useIsScreenShort() ? SHORT_PREVIEW_HEIGHT : FORM_PREVIEW_HEIGHT;
  const [mode, setMode] = useState<WallEditMode>('wholePlan');
  const field = useLengthField(getWallLengthsMm(plan.corners)[wallIndex], {
    imperialUnit: 'ft',
    findProblem(lengthMm) {
      const edit = changeWallLength(plan, wallIndex, lengthMm, mode);
      return 'problem' in edit ? edit.problem : null;
    },
  });

  const edit =
    field.isEdited && field.lengthMm !== null
      ? changeWallLength(plan, wallIndex, field.lengthMm, mode)
      : null;
  const editedPlan = edit && 'plan' in edit ? edit.plan : plan;
  const areaTexts = [
    ...new Set([plan, editedPlan].map(({ floorAreaMm2 }) => formatAreaMm2(floorAreaMm2, format))),
  ];

  async function submitForm(): Promise<void> {
    if (field.resolveLength() !== null) await onSubmit(editedPlan);
  }

  return (
    <>
      <LengthField label="Length" field={field} autoFocus onSubmitEditing={field.resolveLength} />
      <View style={styles.mode}>
        <SegmentedControl
          label="What changes"
          options={MODE_OPTIONS}
          selectedValue={mode}
          onChange={setMode}
        />
        <ThemedText variant="caption" color="textMuted" isCentered>
          {MODE_CAPTIONS[mode]}
        </ThemedText>
      </View>
      <SurfaceCard style={styles.preview}>
        <RoomPlanPreview plan={editedPlan} height={previewHeight} highlight={{ wallIndex }} />
        <ThemedText variant="label" isCentered>
          {`Floor area ${areaTexts.join(' → ')}`}
        </ThemedText>
      </SurfaceCard>
      <EditActions
        controls={controls}
        hasChanges={field.isEdited}
        submitLabel="Apply"
        onSubmit={submitForm}
      />
    </>
  );
}

const styles = StyleSheet.create({
  mode: { gap: SPACING_SCALE.sm },
  preview: { padding: SPACING_SCALE.md, gap: SPACING_SCALE.xs },
});
