import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { getCurrentStep } from '../../services/store/sessionStore';
import { useEditorStore, useSessionStore } from '../app/AppContext';
import { HistoryList } from '../history/HistoryList';
import { UnreadableStep } from '../history/UnreadableStep';
import { SaveErrorBanner } from '../sessions/SaveErrorBanner';
import { Screen } from '../ui/Screen';
import { sizes, spacing } from '../ui/tokens';
import { useTheme } from '../ui/useTheme';
import { EditorHeader } from './EditorHeader';
import { EditorWorkspace } from './EditorWorkspace';

const HISTORY_PANE_WIDTH = 340;

function CurrentUnreadableStep(): ReactElement {
  const source = useSessionStore((state) => getCurrentStep(state)?.source ?? '');
  return (
    <View style={styles.unreadableStep}>
      <UnreadableStep source={source} />
    </View>
  );
}

export function EditorScreen(): ReactElement {
  const { colors } = useTheme();
  const { width, height } = useWindowDimensions();
  const isReadable = useEditorStore((state) => state.expression !== null);
  const hasHistoryPane = width >= sizes.twoPaneWidth && height >= sizes.compactHeight;
  return (
    <Screen edges={['top', 'left', 'right']}>
      <View style={styles.panes}>
        <View style={styles.editorPane}>
          <EditorHeader />
          <SaveErrorBanner />
          {isReadable ? <EditorWorkspace /> : <CurrentUnreadableStep />}
        </View>
        {hasHistoryPane && (
          <View style={[styles.historyPane, { borderLeftColor: colors.border }]}>
            <HistoryList />
          </View>
        )}
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  panes: { flex: 1, flexDirection: 'row' },
  editorPane: { flex: 1 },
  historyPane: { width: HISTORY_PANE_WIDTH, paddingTop: spacing.md, borderLeftWidth: sizes.border },
  unreadableStep: { flex: 1, justifyContent: 'center', padding: spacing.lg },
});
