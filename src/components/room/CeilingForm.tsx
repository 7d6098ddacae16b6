import type { ReactElement } from 'react';
import { EditActions } from '@/components/ui/EditActions';
import { LengthField } from '@/components/ui/LengthField';
import { ThemedText } from '@/components/ui/ThemedText';
import { findCeilingProblem } from '@/domain/room/editPlan';
import { useLengthField } from '@/hooks/length/useLengthField';
import type { PlanFormProps } from './planForm';

type Props = PlanFormProps & { leadsToViewer: boolean };

export function CeilingForm({ plan, controls, onSubmit, leadsToViewer }: Props): ReactElement {
  const field = useLengthField(plan.ceilingMm, {
    imperialUnit: 'ft',
    findProblem: (ceilingMm) => findCeilingProblem(plan.openings, ceilingMm),
  });

  async function submitForm(): Promise<void> {
    const ceilingMm = field.resolveLength();
    if (ceilingMm !== null) await onSubmit(field.isEdited ? { ...plan, ceilingMm } : plan);
  }

  return (
    <>
      <ThemedText color="textMuted">
        The height gives the wall area, the paint to buy and the 3D view.
      </ThemedText>
      <LengthField
        label="Ceiling height"
        field={field}
        autoFocus
        onSubmitEditing={field.resolveLength}
      />
      <EditActions
        controls={controls}
        hasChanges={field.isEdited}
        submitLabel={leadsToViewer ? 'View in 3D' : 'Apply'}
        onSubmit={submitForm}
      />
    </>
  );
}
