/** Adjusts what the paint and flooring quantities assume, and shows the result at once. */
import { useState, type ReactElement } from 'react';
import { EditActions } from '@/components/ui/EditActions';
import { RowGroup } from '@/components/ui/RowGroup';
import { stepAssumption, type AssumptionName } from '@/domain/room/assumptionSteps';
import { describeQuantities, formatCoverage } from '@/domain/room/describeQuantities';
import { useUnitFormat } from '@/hooks/storeHooks';
import type { PlanFormProps } from './planForm';
import { PlanRow } from './PlanRow';
import { StepperRow, type StepButton } from './StepperRow';

export function AssumptionsForm({ plan, onSubmit, controls }: PlanFormProps): ReactElement {
  const format = useUnitFormat();
  const [editedPlan, setEditedPlan] = useState(plan);
  const { assumptions } = editedPlan;

  function createStepAction(name: AssumptionName, direction: 1 | -1): StepButton['onPress'] {
    const value = stepAssumption(name, assumptions[name], direction, format.unit);
    return value === null
      ? null
      : () => setEditedPlan({ ...plan, assumptions: { ...assumptions, [name]: value } });
  }

  function renderStepper(name: AssumptionName, title: string, valueText: string): ReactElement {
    const buttons: StepButton[] = [
      {
        icon: 'remove',
        label: `Decrease ${title.toLowerCase()}`,
        onPress: createStepAction(name, -1),
      },
      { icon: 'add', label: `Increase ${title.toLowerCase()}`, onPress: createStepAction(name, 1) },
    ];
    return <StepperRow title={title} valueText={valueText} buttons={buttons} />;
  }

  return (
    <>
      <RowGroup>
        {renderStepper('paintCoatCount', 'Coats of paint', String(assumptions.paintCoatCount))}
        {renderStepper(
          'paintCoverageM2PerLitre',
          'Paint coverage',
          formatCoverage(assumptions.paintCoverageM2PerLitre, format.unit),
        )}
        {renderStepper(
          'flooringExtraPercent',
          'Extra flooring',
          `${assumptions.flooringExtraPercent}%`,
        )}
      </RowGroup>
      <RowGroup>
        {describeQuantities(editedPlan, format).map(
          ({ title, valueText, isAdjustable }) =>
            isAdjustable &&
            valueText !== null && (
              <PlanRow key={title} title={`${title} to buy`} valueText={valueText} />
            ),
        )}
      </RowGroup>
      <EditActions
        controls={controls}
        hasChanges={editedPlan !== plan}
        submitLabel="Apply"
        onSubmit={() => onSubmit(editedPlan)}
      />
    </>
  );
}
