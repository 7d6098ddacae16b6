/** The one hint at the top of an AR screen. */
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppIcon } from '@/components/ui/AppIcon';
import { ThemedText } from '@/components/ui/ThemedText';
import type { IconName } from '@/config/icons';
import type { AimProblem } from '@/domain/ar/aim';
import type { SnapKind } from '@/domain/ar/snap';
import type { ArSession } from '@/hooks/ar/useArSession';
import { useFrameValue } from '@/hooks/ar/useFrameValue';
import type { PlacementControls } from '@/hooks/ar/usePlacement';
import type { SnappedAim } from '@/hooks/ar/useSnappedAim';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { CAMERA_PALETTE, FIXED_COLORS } from '@/theme/palettes';
import { CORNER_RADIUS, MAX_FONT_SCALE, SPACING_SCALE } from '@/theme/tokens';

type Hint = { message: string; detail?: string; kind: keyof typeof HINT_ICONS };

const HINT_ICONS = {
  searching: { name: 'phone-portrait-outline', color: FIXED_COLORS.white },
  instruction: { name: 'locate-outline', color: FIXED_COLORS.white },
  confirmation: { name: 'checkmark-circle', color: CAMERA_PALETTE.success },
  warning: { name: 'warning', color: CAMERA_PALETTE.warning },
} satisfies Record<string, { name: IconName; color: string }>;

const PROBLEM_MESSAGES: Record<AimProblem, string> = {
  tooDark: 'Too dark. Turn on a light',
  tooFast: 'Too fast. Slow down',
  tooFar: 'Too far away. Move closer',
  tooShallow: 'Shallow angle. Move closer',
};

export type ArHintProps = {
  session: ArSession;
  /** What to do next. Shown when nothing more urgent applies. */
  instruction: string;
  /** Good news, shown in place of the instruction. */
  confirmation?: string | null;
  warning?: string | null;
  placement?: PlacementControls;
  /** Pass while the reticle is in use, for snap feedback and for distance and angle hints. */
  aim?: SnappedAim;
};

function selectHint(
  { session, instruction, confirmation, warning, placement, aim }: ArHintProps,
  snapKind: SnapKind | null,
): Hint {
  const { phase, problem } = session.status;
  const problemMessage = problem ? PROBLEM_MESSAGES[problem] : undefined;
  if (placement?.isStale)
    return {
      kind: 'warning',
      message: 'The camera restarted',
      detail: 'Save what you have, or clear it to start again',
    };
  if (phase === 'lost')
    return { kind: 'warning', message: 'Tracking lost — move slowly', detail: problemMessage };
  if (phase !== 'tracking')
    return {
      kind: 'searching',
      message: 'Move device slowly',
      detail: problemMessage ?? 'Point at the floor or a table',
    };
  if (warning) return { kind: 'warning', message: warning };
  if (placement?.hasSurfaceShifted)
    return { kind: 'warning', message: 'The surface shifted', detail: 'Measure again to be sure' };
  if (aim && problemMessage) return { kind: 'warning', message: problemMessage };
  if (placement?.spansPause)
    return {
      kind: 'warning',
      message: 'The camera was paused',
      detail: 'Check that the earlier points are still in place',
    };
  if (snapKind) return { kind: 'confirmation', message: `Snapped to ${snapKind}` };
  return confirmation
    ? { kind: 'confirmation', message: confirmation }
    : { kind: 'instruction', message: instruction };
}

export function ArHint(props: ArHintProps): ReactElement {
  const snapKind = useFrameValue(
    props.session.tracker,
    (frame) => props.aim?.getTarget(frame)?.snapKind ?? null,
  );
  const { kind, message, detail } = selectHint(props, snapKind);
  useAnnouncement(message);
  return (
    <View accessible style={styles.pill}>
      <AppIcon {...HINT_ICONS[kind]} size={18} />
      <View style={styles.text}>
        <ThemedText variant="label" maxFontSizeMultiplier={MAX_FONT_SCALE.display}>
          {message}
        </ThemedText>
        {detail !== undefined && (
          <ThemedText
            variant="caption"
            color="textMuted"
            maxFontSizeMultiplier={MAX_FONT_SCALE.display}
          >
            {detail}
          </ThemedText>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  pill: {
    alignSelf: 'center',
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING_SCALE.sm,
    marginHorizontal: SPACING_SCALE.lg,
    paddingHorizontal: SPACING_SCALE.lg,
    paddingVertical: SPACING_SCALE.sm,
    borderRadius: CORNER_RADIUS.lg,
    backgroundColor: FIXED_COLORS.cameraControl,
    pointerEvents: 'none',
  },
  text: { flexShrink: 1 },
});
