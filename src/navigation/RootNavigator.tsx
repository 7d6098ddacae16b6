import { DarkTheme, DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactElement } from 'react';
import { useReducedMotion } from 'react-native-reanimated';
import { SheetHost } from '@/components/ui/SheetHost';
import type { RootParamList } from '@/config/routes';
import { useEntitlementSync } from '@/hooks/entitlement/useEntitlementSync';
import { usePalette } from '@/hooks/usePalette';
import { TabNavigator } from './TabNavigator';

const Stack = createNativeStackNavigator<RootParamList>();

/** A stacked screen's module is evaluated on its first visit, which keeps three out of the launch. */
export function RootNavigator(): ReactElement {
  const palette = usePalette();
  const baseTheme = palette.isDark ? DarkTheme : DefaultTheme;
  const reducesMotion = useReducedMotion();
  useEntitlementSync();

  return (
    <NavigationContainer
      theme={{ ...baseTheme, colors: { ...baseTheme.colors, background: palette.page } }}
    >
      <Stack.Navigator
        screenOptions={{ headerShown: false, animation: reducesMotion ? 'fade' : 'default' }}
        screenLayout={({ children }) => <SheetHost>{children}</SheetHost>}
      >
        <Stack.Screen name="Tabs" component={TabNavigator} options={{ title: 'Truespan' }} />
        {/* On iOS 26 a back swipe starts anywhere on the screen, which would take over these drags. */}
        <Stack.Group screenOptions={{ fullScreenGestureEnabled: false }}>
          <Stack.Screen
            name="Tape"
            getComponent={() => require('@/screens/TapeScreen').TapeScreen}
          />
          <Stack.Screen
            name="Ruler"
            getComponent={() => require('@/screens/RulerScreen').RulerScreen}
          />
          <Stack.Screen
            name="RulerCalibration"
            getComponent={() => require('@/screens/RulerCalibrationScreen').RulerCalibrationScreen}
          />
          <Stack.Screen
            name="Height"
            getComponent={() => require('@/screens/HeightScreen').HeightScreen}
          />
          <Stack.Screen
            name="Area"
            getComponent={() => require('@/screens/AreaScreen').AreaScreen}
          />
          <Stack.Screen
            name="Level"
            getComponent={() => require('@/screens/LevelScreen').LevelScreen}
          />
          <Stack.Screen
            name="LevelCalibration"
            getComponent={() => require('@/screens/LevelCalibrationScreen').LevelCalibrationScreen}
          />
          <Stack.Screen
            name="Flashlight"
            getComponent={() => require('@/screens/FlashlightScreen').FlashlightScreen}
          />
          <Stack.Screen
            name="RoomCapture"
            getComponent={() => require('@/screens/RoomCaptureScreen').RoomCaptureScreen}
          />
          <Stack.Screen
            name="RoomPlan"
            getComponent={() => require('@/screens/RoomPlanScreen').RoomPlanScreen}
          />
          <Stack.Screen
            name="TvSize"
            getComponent={() => require('@/screens/TvSizeScreen').TvSizeScreen}
          />
          <Stack.Screen
            name="Scan"
            getComponent={() => require('@/screens/ScanScreen').ScanScreen}
          />
          <Stack.Screen
            name="DepthCheck"
            getComponent={() => require('@/screens/DepthCheckScreen').DepthCheckScreen}
          />
          <Stack.Screen
            name="ModelViewer"
            getComponent={() => require('@/screens/ModelViewerScreen').ModelViewerScreen}
          />
          <Stack.Screen
            name="MeasurementDetail"
            getComponent={() =>
              require('@/screens/MeasurementDetailScreen').MeasurementDetailScreen
            }
          />
        </Stack.Group>
        <Stack.Screen
          name="Article"
          getComponent={() => require('@/screens/ArticleScreen').ArticleScreen}
        />
        <Stack.Screen
          name="Paywall"
          getComponent={() => require('@/screens/PaywallScreen').PaywallScreen}
          options={{ animation: reducesMotion ? 'fade' : 'slide_from_bottom' }}
        />
      </Stack.Navigator>
    </NavigationContainer>
  );
}
