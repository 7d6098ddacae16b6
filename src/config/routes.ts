/** Route names and their parameters. */
import type { NavigatorScreenParams } from '@react-navigation/native';
import type {
  NativeStackNavigationProp,
  NativeStackScreenProps,
} from '@react-navigation/native-stack';

export type ToolId =
  | 'tape'
  | 'ruler'
  | 'height'
  | 'area'
  | 'level'
  | 'bubble'
  | 'surface'
  | 'flashlight'
  | 'roomPlan'
  | 'tvSize'
  | 'room3d'
  | 'scanner';

export type LevelMode = 'level' | 'bubble' | 'surface';
export type ScanMode = 'room' | 'mesh';
export type ArticleId = 'tips' | 'privacy' | 'terms';

export type PaywallReason =
  | { kind: 'tool'; toolId: ToolId }
  | { kind: 'saveLimit' }
  | { kind: 'exportLimit' }
  | { kind: 'upgrade' };

/** Identifies a saved measurement or an unsaved draft. */
export type MeasurementSource = { measurementId: string } | { draftId: string };

export type TabParamList = { Tools: undefined; Saved: undefined; Settings: undefined };

export type RootParamList = {
  Tabs: NavigatorScreenParams<TabParamList> | undefined;
  Tape: undefined;
  Ruler: undefined;
  RulerCalibration: undefined;
  Height: undefined;
  Area: undefined;
  Level: { mode: LevelMode };
  LevelCalibration: undefined;
  Flashlight: undefined;
  RoomCapture: undefined;
  RoomPlan: MeasurementSource;
  TvSize: undefined;
  Scan: { mode: ScanMode };
  DepthCheck: undefined;
  ModelViewer: MeasurementSource;
  MeasurementDetail: { measurementId: string };
  Paywall: { reason: PaywallReason };
  Article: { articleId: ArticleId };
};

export type RootRoute = {
  [Name in keyof RootParamList]: { name: Name; params?: RootParamList[Name] };
}[keyof RootParamList];

export type RootNavigation = NativeStackNavigationProp<RootParamList>;
export type RootScreenProps<Name extends keyof RootParamList> = NativeStackScreenProps<
  RootParamList,
  Name
>;
