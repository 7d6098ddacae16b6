import type { ReactElement } from 'react';
import { View } from 'react-native';
import { ThemedText } from '@/components/ui/ThemedText';
import type { TvSizeTool } from '@/hooks/tv/useTvSize';
import { MAX_FONT_SCALE } from '@/theme/tokens';
import { TvInputTiles } from './TvInputTiles';
import { TvSizeChips } from './TvSizeChips';
import { TvSizeFacts } from './TvSizeReadout';

export function TvPanel({ tv }: { tv: TvSizeTool }): ReactElement {
  const { choice, selectDiagonal } = tv.selection;
  return (
    <>
      {choice ? (
        <>
          <TvSizeFacts tv={tv} choice={choice} />
          <TvSizeChips choice={choice} onSelect={selectDiagonal} />
        </>
      ) : (
        <View>
          <ThemedText variant="heading">Find your size</ThemedText>
          <ThemedText
            variant="caption"
            color="textMuted"
            maxFontSizeMultiplier={MAX_FONT_SCALE.display}
          >
            Two lengths decide which TV suits the room
          </ThemedText>
        </View>
      )}
      <TvInputTiles tv={tv} />
    </>
  );
}
