import type { ReactElement } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import { ArticleCard } from '@/components/settings/ArticleCard';
import { ScreenLayout } from '@/components/ui/ScreenLayout';
import { ScrollContent } from '@/components/ui/ScrollContent';
import { ThemedText } from '@/components/ui/ThemedText';
import { ARTICLES } from '@/config/articles';
import type { RootScreenProps } from '@/config/routes';
import { SPACING_SCALE } from '@/theme/tokens';

export function ArticleScreen({ route }: RootScreenProps<'Article'>): ReactElement {
  const { title, headline, summary, tone, sections } = ARTICLES[route.params.articleId];
  const visibleSections = sections.filter(({ platform }) => !platform || platform === Platform.OS);
  return (
    <ScreenLayout title={title}>
      <ScrollContent>
        <View style={styles.introduction}>
          <ThemedText variant="title">{headline}</ThemedText>
          <ThemedText color="textMuted">{summary}</ThemedText>
        </View>
        {visibleSections.map((section) => (
          <ArticleCard key={section.heading} section={section} tone={tone} />
        ))}
      </ScrollContent>
    </ScreenLayout>
  );
}

const styles = StyleSheet.create({
  introduction: { gap: SPACING_SCALE.xs, paddingVertical: SPACING_SCALE.sm },
});
