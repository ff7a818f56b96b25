import { useFocusEffect } from 'expo-router';
import { useCallback, type ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useDispatch } from '../app/AppContext';
import { HistoryPane } from '../history/HistoryPane';
import { SaveErrorBanner } from '../sessions/SaveErrorBanner';
import { Screen } from '../ui/Screen';
import { useIsTablet } from '../ui/useIsTablet';
import { EditorHeader } from './EditorHeader';
import { EditorWorkspace } from './EditorWorkspace';

export function EditorScreen(): ReactElement {
  const dispatch = useDispatch();
  const { width, height } = useWindowDimensions();
  const hasHistoryPane = useIsTablet() && width > height;

  useFocusEffect(
    useCallback(() => {
      dispatch({ type: 'enterPage' });
      return () => void dispatch({ type: 'leavePage' });
    }, [dispatch]),
  );

  return (
    <Screen edges={['top', 'left', 'right']}>
      <View style={styles.panes}>
        <View style={styles.editorPane}>
          <EditorHeader />
          <SaveErrorBanner />
          <EditorWorkspace />
        </View>
        {hasHistoryPane && <HistoryPane />}
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  panes: { flex: 1, flexDirection: 'row' },
  editorPane: { flex: 1 },
});
