/** The virtualized list of project headers and measurement rows. */
import { FlashList, type FlashListRef, type ListRenderItemInfo } from '@shopify/flash-list';
import { useEffect, useRef, useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import type { SavedListItem } from '@/domain/library/savedList';
import { NO_PROJECT_NAME, type Project } from '@/domain/measurement/project';
import { ProjectHeader } from './ProjectHeader';
import { SwipeableRow } from './SwipeableRow';

// Lets the last row scroll clear of the Undo bar.
const BOTTOM_PADDING = 72;

type Props = {
  items: SavedListItem[];
  query: string;
  header: ReactElement;
  footer: ReactElement | null;
  onOpenProjectMenu: (project: Project | null) => void;
};

export function MeasurementList({
  items,
  query,
  header,
  footer,
  onOpenProjectMenu,
}: Props): ReactElement {
  const listRef = useRef<FlashListRef<SavedListItem>>(null);
  const [openRowKey, setOpenRowKey] = useState<string | null>(null);

  useEffect(() => listRef.current?.scrollToTop({ animated: false }), [query]);

  function changeOpenRow(key: string, isOpen: boolean): void {
    if (isOpen) setOpenRowKey(key);
    else setOpenRowKey((currentKey) => (currentKey === key ? null : currentKey));
  }

  function renderItem({ item }: ListRenderItemInfo<SavedListItem>): ReactElement {
    return item.kind === 'header' ? (
      <ProjectHeader
        name={item.project?.name ?? NO_PROJECT_NAME}
        rowCount={item.rowCount}
        onOpenMenu={() => onOpenProjectMenu(item.project)}
      />
    ) : (
      <SwipeableRow
        measurement={item.measurement}
        isOpen={item.key === openRowKey}
        onOpenChange={(isOpen) => changeOpenRow(item.key, isOpen)}
      />
    );
  }

  return (
    <FlashList
      ref={listRef}
      data={items}
      renderItem={renderItem}
      keyExtractor={(item) => item.key}
      getItemType={(item) => item.kind}
      // With the default, a new measurement would be inserted above the visible area.
      maintainVisibleContentPosition={{ disabled: true }}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      onScrollBeginDrag={() => setOpenRowKey(null)}
      ListHeaderComponent={header}
      ListFooterComponent={footer}
      contentContainerStyle={styles.content}
    />
  );
}

const styles = StyleSheet.create({ content: { paddingBottom: BOTTOM_PADDING } });
