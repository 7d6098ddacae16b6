import type { ReactElement } from 'react';
import { ListRow } from '@/components/ui/ListRow';
import { RowGroup } from '@/components/ui/RowGroup';
import { ThemedText } from '@/components/ui/ThemedText';
import { ARTICLES } from '@/config/articles';
import { APP_VERSION } from '@/config/version';
import { useRootNavigation } from '@/hooks/useRootNavigation';

const ARTICLE_ROWS = [
  { articleId: 'tips', icon: 'bulb-outline' },
  { articleId: 'privacy', icon: 'shield-checkmark-outline' },
  { articleId: 'terms', icon: 'document-text-outline' },
] as const;

export function AboutSection(): ReactElement {
  const navigation = useRootNavigation();
  return (
    <RowGroup title="About">
      {ARTICLE_ROWS.map(({ articleId, icon }) => (
        <ListRow
          key={articleId}
          icon={icon}
          tone={ARTICLES[articleId].tone}
          title={ARTICLES[articleId].title}
          onPress={() => navigation.navigate('Article', { articleId })}
        />
      ))}
      <ListRow
        icon="information-circle-outline"
        title="Version"
        accessory={<ThemedText color="textMuted">{APP_VERSION}</ThemedText>}
      />
    </RowGroup>
  );
}
