/** The virtualized list of project headers and measurement rows. */
import { FlashList, type FlashListRef, type ListRenderItemInfo } from '@shopify/flash-list';
import { useCallback, useEffect, useRef, useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import type { SavedListItem } from '@/domain/library/savedList';
import { NO_PROJECT_NAME, type Project } from '@/domain/measurement/project';
import { useForegroundEffect } from '@/hooks/useForegroundEffect';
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
  const [nowMs, setNowMs] = useState(Date.now);

  useEffect(() => listRef.current?.scrollToTop({ animated: false }), [query]);

  // "Today" becomes "Yesterday" while the app is in the background.
  useForegroundEffect(() => setNowMs(Date.now()));

  // While this function is unchanged, a keystroke renders only the rows that it adds.
  const renderItem = useCallback(
    ({ item }: ListRenderItemInfo<SavedListItem>): ReactElement =>
      item.kind === 'header' ? (
        <ProjectHeader
          name={item.project?.name ?? NO_PROJECT_NAME}
          rowCount={item.rowCount}
          onOpenMenu={() => onOpenProjectMenu(item.project)}
        />
      ) : (
        <SwipeableRow
          measurement={item.measurement}
          nowMs={nowMs}
          isOpen={item.key === openRowKey}
          onOpen={() => setOpenRowKey(item.key)}
          onClose={() => setOpenRowKey((key) => (key === item.key ? null : key))}
        />
      ),
    [nowMs, openRowKey, onOpenProjectMenu],
  );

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
