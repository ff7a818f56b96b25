import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { getCurrentStep } from '../../services/store/sessionStore';
import { useEditorStore, useSessionStore } from '../app/AppContext';
import { HistoryPane } from '../history/HistoryPane';
import { UnreadableStep } from '../history/UnreadableStep';
import { SaveErrorBanner } from '../sessions/SaveErrorBanner';
import { Screen } from '../ui/Screen';
import { spacing } from '../ui/tokens';
import { useIsTablet } from '../ui/useIsTablet';
import { EditorHeader } from './EditorHeader';
import { EditorWorkspace } from './EditorWorkspace';

function CurrentUnreadableStep(): ReactElement {
  const source = useSessionStore((state) => getCurrentStep(state)?.source ?? '');
  return (
    <View style={styles.unreadableStep}>
      <UnreadableStep source={source} />
    </View>
  );
}

export function EditorScreen(): ReactElement {
  const isReadable = useEditorStore((state) => state.expression !== null);
  const hasHistoryPane = useIsTablet();
  return (
    <Screen edges={['top', 'left', 'right']}>
      <View style={styles.panes}>
        <View style={styles.editorPane}>
          <EditorHeader />
          <SaveErrorBanner />
          {isReadable ? <EditorWorkspace /> : <CurrentUnreadableStep />}
        </View>
        {hasHistoryPane && <HistoryPane />}
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  panes: { flex: 1, flexDirection: 'row' },
  editorPane: { flex: 1 },
  unreadableStep: { flex: 1, justifyContent: 'center', padding: spacing.lg },
});
