/** The numbers of a plan: its size, what to buy, and every wall and opening. */
import type { ReactElement } from 'react';
import { RowGroup } from '@/components/ui/RowGroup';
import { SwitchRow } from '@/components/ui/SwitchRow';
import { describeQuantities } from '@/domain/room/describeQuantities';
import { formatOpeningSize } from '@/domain/room/describeRoom';
import { changeSquaring } from '@/domain/room/editPlan';
import { getOpeningNames } from '@/domain/room/openings';
import type { RoomPlan } from '@/domain/room/roomPlan';
import { getWallLengthsMm } from '@/domain/room/walls';
import { formatLengthMm } from '@/domain/units/formatting';
import type { RoomPlanState } from '@/hooks/room/useRoomPlan';
import { useUnitFormat } from '@/hooks/storeHooks';
import { PlanRow } from './PlanRow';
import { PlanStatistics } from './PlanStatistics';

type Props = { plan: RoomPlan; state: RoomPlanState };

function QuantityRows({ plan, state: { values, openSheet } }: Props): ReactElement {
  const format = useUnitFormat();
  return (
    <RowGroup>
      {values && <PlanStatistics values={values} />}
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
      <QuantityRows plan={plan} state={state} />
      {plan.openings.length > 0 && (
        <RowGroup title="Doors and windows">
          {plan.openings.map((opening, index) => (
            <PlanRow
              key={opening.id}
              title={openingNames[index]}
              caption={formatOpeningSize(opening, format)}
              valueText={`Wall ${opening.wallIndex + 1}`}
              onPress={() => state.editTarget({ opening })}
            />
          ))}
        </RowGroup>
      )}
      <RowGroup title="Wall lengths">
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
        {getWallLengthsMm(plan.corners).map((lengthMm, wallIndex) => (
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
