import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import type { OperationTarget } from '../../lib/operations/operation';
import { getOpenWalkthrough } from '../../services/store/editor/walkthrough';
import { EngineStatus } from '../algebra/EngineStatus';
import { SuggestionRow } from '../algebra/SuggestionRow';
import { UnevaluatedNotice } from '../algebra/UnevaluatedNotice';
import { useAlgebraStore, useEditorStore } from '../app/AppContext';
import { MAX_PAGE_WIDTH, PAGE_MARGIN } from '../page/pageMetrics';
import { MaxFontScaleContext } from '../ui/Text';
import { MAX_BAR_FONT_SCALE, sizes, spacing } from '../ui/tokens';
import { EditorNotice } from './EditorNotice';

/** Messages, or else suggestions, under the page. `target` is null while the user types. */
export function PageFooter({ target }: { target: OperationTarget | null }): ReactElement {
  const { height } = useWindowDimensions();
  const hasNotice = useEditorStore((state) => state.notice !== null);
  const isRunning = useAlgebraStore((state) => state.runningTask !== null);
  const hasUnsavedText = useEditorStore((state) => state.typing !== null);
  // A suggestion would give away what a hint holds back.
  const hasWalkthrough = useEditorStore((state) => getOpenWalkthrough(state) !== null);
  const isUnevaluated = useAlgebraStore((state) => state.isUnevaluated);
  const hasBanner = hasNotice || (isUnevaluated && target !== null);
  const isBusy = hasBanner || isRunning || hasUnsavedText || hasWalkthrough;
  const canSuggest = height >= sizes.shortHeight && !isBusy;
  // Typing does not wait for the engine, and on a small phone it needs the room.
  const showsEngineStatus = target !== null || height >= sizes.compactHeight;
  return (
    <MaxFontScaleContext value={MAX_BAR_FONT_SCALE}>
      <View style={styles.footer}>
        <View style={[styles.messages, hasBanner && styles.spacedMessages]}>
          {showsEngineStatus && <EngineStatus />}
          <EditorNotice />
          {target && !hasNotice && <UnevaluatedNotice />}
        </View>
        {target && canSuggest && <SuggestionRow target={target} />}
      </View>
    </MaxFontScaleContext>
  );
}

const styles = StyleSheet.create({
  footer: { alignSelf: 'center', width: '100%', maxWidth: MAX_PAGE_WIDTH },
  messages: { gap: spacing.sm, paddingHorizontal: PAGE_MARGIN },
  spacedMessages: { paddingTop: spacing.sm },
});
