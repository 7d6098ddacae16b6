/** The tool, date, project and note of a measurement. */
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { ListRow } from '@/components/ui/ListRow';
import { RowGroup } from '@/components/ui/RowGroup';
import { ThemedText } from '@/components/ui/ThemedText';
import { TOOL_CATALOGUE } from '@/config/tools';
import { formatDayAndTime } from '@/domain/library/formatDate';
import { getMeasurementToolId } from '@/domain/measurement/describeMeasurement';
import type { Measurement } from '@/domain/measurement/measurement';
import { NO_PROJECT_NAME } from '@/domain/measurement/project';
import { useAppSelector } from '@/hooks/storeHooks';
import { selectProjects } from '@/store/library/librarySelectors';
import { SPACING_SCALE } from '@/theme/tokens';

// The navigation bar can truncate a longer name, so the card repeats it in full.
const MAX_TITLE_LENGTH = 16;

function LabelledText({ label, text }: { label: string; text: string }): ReactElement {
  return (
    <View accessible style={styles.field}>
      <ThemedText variant="caption" color="textMuted">
        {label}
      </ThemedText>
      <ThemedText selectable style={styles.text}>
        {text}
      </ThemedText>
    </View>
  );
}

export function DetailsCard({ measurement }: { measurement: Measurement }): ReactElement {
  const project = useAppSelector(selectProjects).find(({ id }) => id === measurement.projectId);
  const { icon, tone, title } = TOOL_CATALOGUE[getMeasurementToolId(measurement)];
  return (
    <RowGroup>
      <ListRow
        icon={icon}
        tone={tone}
        title={title}
        caption={formatDayAndTime(measurement.createdAt)}
      />
      {measurement.name.length > MAX_TITLE_LENGTH && (
        <LabelledText label="Name" text={measurement.name} />
      )}
      <LabelledText label="Project" text={project?.name ?? NO_PROJECT_NAME} />
      {measurement.note !== '' && <LabelledText label="Note" text={measurement.note} />}
    </RowGroup>
  );
}

const styles = StyleSheet.create({
  field: { paddingVertical: SPACING_SCALE.md },
  // Keeps right-to-left text beneath its label.
  text: { textAlign: 'left' },
});
