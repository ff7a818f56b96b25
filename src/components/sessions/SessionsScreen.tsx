import { router, useFocusEffect, useNavigation } from 'expo-router';
import CircleQuestionMark from 'lucide-react-native/icons/circle-question-mark';
import FolderOpen from 'lucide-react-native/icons/folder-open';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useCallback, useState, type ReactElement } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';
import type { SessionSummary } from '../../lib/document/sessionRecord';
import { useServices, useStores } from '../app/AppContext';
import { Banner } from '../ui/Banner';
import { Button } from '../ui/Button';
import { IconButton } from '../ui/IconButton';
import { LoadingIndicator } from '../ui/LoadingIndicator';
import { Screen } from '../ui/Screen';
import { ScrollableEmptyState } from '../ui/ScrollableEmptyState';
import { Text } from '../ui/Text';
import { MAX_BAR_FONT_SCALE, spacing } from '../ui/tokens';
import { EmptySessionList } from './EmptySessionList';
import { FileBanner } from './FileBanner';
import { SaveErrorBanner } from './SaveErrorBanner';
import { SessionList } from './SessionList';
import { SessionMenu } from './SessionMenu';
import { useFocusedSummaries } from './useFocusedSummaries';

export function SessionsScreen(): ReactElement {
  const { incomingFiles } = useServices();
  const { sessions, files } = useStores();
  const { createSession, duplicateSession, loadSessions, openSession } = sessions.getState();
  const { summaries, listStatus, listError, now } = useFocusedSummaries();
  const navigation = useNavigation();
  const [menuSummary, setMenuSummary] = useState<SessionSummary | null>(null);
  const [duplicateError, setDuplicateError] = useState<string | null>(null);

  // A notice about a file is dismissed when the user leaves the list.
  useFocusEffect(useCallback(() => files.getState().dismissNotice, [files]));

  // The focus checks make the second tap of a double tap do nothing.
  async function showSession(sessionId: string, stepIndex?: number): Promise<void> {
    Keyboard.dismiss();
    if (stepIndex !== undefined) await openSession(sessionId, stepIndex);
    if (navigation.isFocused()) router.push(`/session/${sessionId}`);
  }

  function startSession(): void {
    if (navigation.isFocused()) void showSession(createSession());
  }

  async function openFile(): Promise<void> {
    const file = await incomingFiles.pickFile();
    const sessionId = file && (await files.getState().openFile(file));
    if (sessionId !== null) await showSession(sessionId);
  }

  function renderContent(): ReactElement {
    if (listStatus === 'loading') return <LoadingIndicator label="Loading sessions" />;
    if (listError !== null) {
      return (
        <ScrollableEmptyState
          icon={TriangleAlert}
          title="Couldn’t load your sessions"
          message={listError}
        >
          <Button label="Try again" onPress={loadSessions} />
        </ScrollableEmptyState>
      );
    }
    if (summaries.length === 0) {
      return <EmptySessionList onCreate={startSession} onOpenFile={openFile} />;
    }
    return (
      <SessionList
        summaries={summaries}
        now={now}
        onCreate={startSession}
        onOpen={showSession}
        onShowMenu={setMenuSummary}
      />
    );
  }

  return (
    <Screen edges={['top', 'left', 'right']}>
      <View style={styles.header}>
        <Text
          role="heading"
          variant="screenTitle"
          maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
          style={styles.title}
        >
          Sessions
        </Text>
        {summaries.length > 0 && (
          <IconButton icon={FolderOpen} label="Open a file" onPress={openFile} />
        )}
        <IconButton icon={CircleQuestionMark} label="Help" onPress={() => router.push('/help')} />
      </View>
      <SaveErrorBanner />
      <FileBanner style={styles.banner} />
      {duplicateError !== null && (
        <Banner
          tone="error"
          message={duplicateError}
          onDismiss={() => setDuplicateError(null)}
          style={styles.banner}
        />
      )}
      {renderContent()}
      <SessionMenu
        summary={menuSummary}
        onDuplicate={async (sessionId) => setDuplicateError(await duplicateSession(sessionId))}
        onClose={() => setMenuSummary(null)}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingTop: spacing.lg,
    paddingBottom: spacing.md,
    paddingHorizontal: spacing.lg + spacing.xs,
  },
  title: { flex: 1 },
  banner: { marginHorizontal: spacing.lg, marginBottom: spacing.sm },
});
