/** Hosts one route's sheets, so that they cover its tab bar and stay beneath the next route. */
import { PortalProvider } from '@gorhom/portal';
import {
  createContext,
  use,
  useEffect,
  useId,
  useMemo,
  useState,
  type Dispatch,
  type ReactElement,
  type ReactNode,
  type SetStateAction,
} from 'react';
import { StyleSheet, View } from 'react-native';
import { useRootNavigation } from '@/hooks/useRootNavigation';

type SheetStack = { sheetIds: string[]; setSheetIds: Dispatch<SetStateAction<string[]>> };

const SheetStackContext = createContext<SheetStack>({ sheetIds: [], setSheetIds: () => undefined });

/** Keeps the calling sheet on its route's stack, and returns whether a later sheet covers it. */
export function useIsSheetCovered(): boolean {
  const sheetId = useId();
  const { sheetIds, setSheetIds } = use(SheetStackContext);

  useEffect(() => {
    setSheetIds((ids) => [...ids, sheetId]);
    return () => setSheetIds((ids) => ids.filter((id) => id !== sheetId));
  }, [sheetId, setSheetIds]);

  return sheetIds.slice(0, -1).includes(sheetId);
}

export function SheetHost({ children }: { children: ReactNode }): ReactElement {
  const [sheetIds, setSheetIds] = useState<string[]>([]);
  const stack = useMemo(() => ({ sheetIds, setSheetIds }), [sheetIds]);
  const navigation = useRootNavigation();
  const hasOpenSheet = sheetIds.length > 0;

  // The back swipe of iOS would remove the route together with the text typed in its sheet.
  useEffect(
    () => navigation.setOptions({ gestureEnabled: !hasOpenSheet }),
    [navigation, hasOpenSheet],
  );

  return (
    <SheetStackContext value={stack}>
      <PortalProvider>
        {/* Not collapsable: re-parenting the native views would restart an AR session. */}
        <View aria-hidden={hasOpenSheet} collapsable={false} style={styles.route}>
          {children}
        </View>
      </PortalProvider>
    </SheetStackContext>
  );
}

const styles = StyleSheet.create({ route: { flex: 1 } });
