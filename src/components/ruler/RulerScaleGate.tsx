import type { ReactElement } from 'react';
import { ScreenLayout } from '@/components/ui/ScreenLayout';
import { StateMessage } from '@/components/ui/StateMessage';
import type { RulerScale } from '@/domain/ruler/displayScale';
import { useRulerScale } from '@/hooks/ruler/useRulerScale';

type Props = { title: string; children: (scale: RulerScale) => ReactElement };

/** Renders `children` once the display's scale is known. */
export function RulerScaleGate({ title, children }: Props): ReactElement {
  const { scale, hasFailed, reload } = useRulerScale();
  if (scale) return children(scale);
  return (
    <ScreenLayout title={title}>
      {hasFailed && (
        <StateMessage
          icon="tool:ruler"
          tone="warning"
          title="Could not read the screen size"
          message="The ruler needs it to draw a true scale."
          actions={[{ label: 'Retry', onPress: reload }]}
        />
      )}
    </ScreenLayout>
  );
}
