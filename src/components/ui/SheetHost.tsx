/** Hosts one route's sheets, so that they cover its tab bar and stay beneath the next route. */
import { PortalProvider } from '@gorhom/portal';
import { createContext, useReducer, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

export const SheetCountContext = createContext<(change: 1 | -1) => void>(() => undefined);

export function SheetHost({ children }: { children: ReactNode }): ReactElement {
  const [sheetCount, changeSheetCount] = useReducer(
    (count: number, change: 1 | -1) => count + change,
    0,
  );
  return (
    <SheetCountContext value={changeSheetCount}>
      <PortalProvider>
        {/* Not collapsable: re-parenting the native views would restart an AR session. */}
        <View aria-hidden={sheetCount > 0} collapsable={false} style={styles.route}>
          {children}
        </View>
      </PortalProvider>
    </SheetCountContext>
  );
}

const styles = StyleSheet.create({ route: { flex: 1 } });
