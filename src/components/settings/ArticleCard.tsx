import type { ReactElement } from 'react';
import { Linking, StyleSheet, View } from 'react-native';
import { ActionButton } from '@/components/ui/ActionButton';
import { SurfaceCard } from '@/components/ui/SurfaceCard';
import { ThemedText } from '@/components/ui/ThemedText';
import { TintedIcon } from '@/components/ui/TintedIcon';
import type { ArticleSection } from '@/config/articles';
import { useAppDispatch } from '@/hooks/storeHooks';
import { toastShown } from '@/store/toastSlice';
import type { Tone } from '@/theme/palettes';
import { SPACING_SCALE } from '@/theme/tokens';

type Props = { section: ArticleSection; tone: Tone };

export function ArticleCard({ section, tone }: Props): ReactElement {
  const dispatch = useAppDispatch();

  function openLink(url: string): void {
    Linking.openURL(url).catch(() =>
      dispatch(toastShown({ message: 'Could not open the link', isError: true })),
    );
  }

  return (
    <SurfaceCard style={styles.card}>
      <View style={styles.header}>
        <TintedIcon icon={section.icon} tone={tone} size={40} />
        <ThemedText role="heading" variant="subheading" style={styles.heading}>
          {section.heading}
        </ThemedText>
      </View>
      <ThemedText color="textMuted">{section.text}</ThemedText>
      {section.links?.map(({ label, url }) => (
        <ActionButton
          key={url}
          label={label}
          icon="open-outline"
          variant="tinted"
          isCompact
          onPress={() => openLink(url)}
        />
      ))}
    </SurfaceCard>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING_SCALE.sm },
  header: { flexDirection: 'row', alignItems: 'center', gap: SPACING_SCALE.md },
  heading: { flex: 1 },
});
