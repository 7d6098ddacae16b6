/** The numbers of a plan: its size, what to buy, and every wall and opening. */
import type { ReactElement } from 'react';
import { RowGroup } from '@/components/ui/RowGroup';
import { SwitchRow } from '@/components/ui/SwitchRow';
import { getSideLengths } from '@/domain/geometry/floorPoint';
import { getSum } from '@/domain/geometry/scalar';
import { describeQuantities } from '@/domain/room/describeQuantities';
import { formatOpeningSize } from '@/domain/room/describeRoom';
import { changeSquaring } from '@/domain/room/editPlan';
import { getOpeningNames } from '@/domain/room/openings';
import type { RoomPlan } from '@/domain/room/roomPlan';
import { formatAreaMm2, formatLengthMm } from '@/domain/units/formatting';
import { formatUncertainty } from '@/domain/units/quantity';
import type { RoomPlanState } from '@/hooks/room/useRoomPlan';
import { useUnitFormat } from '@/hooks/storeHooks';
import { PlanRow } from './PlanRow';

type Props = { plan: RoomPlan; state: RoomPlanState };

function SizeRows({ plan, state }: Props): ReactElement {
  const format = useUnitFormat();
  const areaMm2 = state.values?.areaUncertaintyMm2 ?? null;
  const uncertaintyText =
    areaMm2 === null ? undefined : formatUncertainty({ kind: 'area', areaMm2 }, format);
  return (
    <RowGroup>
      <PlanRow
        title="Floor area"
        caption={uncertaintyText}
        valueText={formatAreaMm2(plan.floorAreaMm2, format)}
      />
      <PlanRow
        title="Perimeter"
        valueText={formatLengthMm(getSum(getSideLengths(plan.corners)), format)}
      />
      {plan.squaring && (
        <SwitchRow
          icon="tool:angle-right"
          tone="plan"
          title="Square corners"
          caption="Slanted walls stay slanted"
          isOn={plan.squaring.isEnabled}
          onChange={(isEnabled) => state.applyEdit(changeSquaring(plan, isEnabled))}
        />
      )}
    </RowGroup>
  );
}

function QuantityRows({ plan, state: { openSheet } }: Props): ReactElement {
  const format = useUnitFormat();
  return (
    <RowGroup title="Quantities">
      {describeQuantities(plan, format).map(({ title, caption, valueText, isAdjustable }) =>
        valueText === null ? (
          <PlanRow
            key={title}
            title={title}
            valueText="Add ceiling height"
            isPrompt
            onPress={() => openSheet({ kind: 'ceiling', leadsToViewer: false })}
          />
        ) : (
          <PlanRow
            key={title}
            title={title}
            caption={caption}
            valueText={valueText}
            onPress={isAdjustable ? () => openSheet({ kind: 'assumptions' }) : undefined}
          />
        ),
      )}
    </RowGroup>
  );
}

export function PlanDetails({ plan, state }: Props): ReactElement {
  const format = useUnitFormat();
  const openingNames = getOpeningNames(plan.openings);
  return (
    <>
      <SizeRows plan={plan} state={state} />
      <QuantityRows plan={plan} state={state} />
      {plan.openings.length > 0 && (
        <RowGroup title="Doors and windows">
          {plan.openings.map((opening, index) => (
            <PlanRow
              key={opening.id}
              title={openingNames[index]}
              caption={`On wall ${opening.wallIndex + 1}`}
              valueText={formatOpeningSize(opening, format)}
              onPress={() => state.editTarget({ opening })}
            />
          ))}
        </RowGroup>
      )}
      <RowGroup title="Wall lengths">
        {getSideLengths(plan.corners).map((lengthMm, wallIndex) => (
          <PlanRow
            key={wallIndex}
            title={`Wall ${wallIndex + 1}`}
            valueText={formatLengthMm(lengthMm, format)}
            onPress={() => state.editTarget({ wallIndex })}
          />
        ))}
      </RowGroup>
    </>
  );
}
