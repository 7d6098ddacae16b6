/** The sheet that is open over a plan. It stays open when its edit cannot be stored. */
import type { ReactElement } from 'react';
import { DraftExportSheet } from '@/components/export/DraftExportSheet';
import { MeasurementExportSheet } from '@/components/export/MeasurementExportSheet';
import { EditSheet } from '@/components/ui/EditSheet';
import { removeOpening } from '@/domain/room/editPlan';
import type { RoomPlan, WallOpening } from '@/domain/room/roomPlan';
import type { RoomPlanState } from '@/hooks/room/useRoomPlan';
import { AssumptionsForm } from './AssumptionsForm';
import { CeilingForm } from './CeilingForm';
import { OpeningForm } from './OpeningForm';
import type { PlanFormProps } from './planForm';
import { WallForm } from './WallForm';

type Props = { plan: RoomPlan; state: RoomPlanState };

export function PlanSheets({ plan, state }: Props): ReactElement | null {
  const { sheet, measurement, draft, applyPlan, closeSheet } = state;

  async function submitPlan(editedPlan: RoomPlan): Promise<void> {
    await applyPlan(editedPlan);
    closeSheet();
    if (sheet?.kind === 'ceiling' && sheet.leadsToViewer) state.openViewer();
  }

  function submitRemoval({ id }: WallOpening): void {
    closeSheet();
    state.applyEdit({ plan: removeOpening(plan, id) });
  }

  function renderFormSheet(
    title: string,
    renderForm: (props: PlanFormProps) => ReactElement,
  ): ReactElement {
    return (
      <EditSheet
        title={title}
        onClose={closeSheet}
        renderForm={(controls) => renderForm({ plan, controls, onSubmit: submitPlan })}
      />
    );
  }

  switch (sheet?.kind) {
    case undefined:
      return null;
    case 'wall':
      return renderFormSheet(`Wall ${sheet.wallIndex + 1}`, (props) => (
        <WallForm {...props} wallIndex={sheet.wallIndex} />
      ));
    case 'opening':
      return renderFormSheet(`${sheet.opening ? 'Edit' : 'New'} ${sheet.openingKind}`, (props) => (
        <OpeningForm
          {...props}
          kind={sheet.openingKind}
          existing={sheet.opening}
          onRemove={submitRemoval}
        />
      ));
    case 'assumptions':
      return renderFormSheet('Paint and flooring', (props) => <AssumptionsForm {...props} />);
    case 'ceiling':
      return renderFormSheet('Ceiling', (props) => (
        <CeilingForm {...props} leadsToViewer={sheet.leadsToViewer} />
      ));
    case 'export':
      if (measurement)
        return (
          <MeasurementExportSheet measurement={measurement} mode="export" onClose={closeSheet} />
        );
      return draft ? <DraftExportSheet draft={draft} onClose={closeSheet} /> : null;
  }
}
