import { router, useNavigation } from 'expo-router';
import CircleQuestionMark from 'lucide-react-native/icons/circle-question-mark';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useEffect, useRef, useState, type ReactElement } from 'react';
import { StyleSheet, View, type FlatList } from 'react-native';
import { type Example } from '../../lib/document/examples';
import type { SessionSummary } from '../../lib/document/sessionRecord';
import type { SessionSeed } from '../../services/store/session/sessionState';
import { useStores } from '../app/AppContext';
import { Banner } from '../ui/Banner';
import { Button } from '../ui/Button';
import { IconButton } from '../ui/IconButton';
import { LoadingIndicator } from '../ui/LoadingIndicator';
import { Screen } from '../ui/Screen';
import { ScrollableEmptyState } from '../ui/ScrollableEmptyState';
import { Text } from '../ui/Text';
import { MAX_BAR_FONT_SCALE, spacing } from '../ui/tokens';
import { EmptySessionList } from './EmptySessionList';
import { SaveErrorBanner } from './SaveErrorBanner';
import { SessionList } from './SessionList';
import { SessionMenu } from './SessionMenu';
import { useFocusedSummaries } from './useFocusedSummaries';

export function SessionsScreen(): ReactElement {
  const { createSession, duplicateSession, loadSessions, openExample } =
    useStores().sessions.getState();
  const { summaries, listStatus, listError, now } = useFocusedSummaries();
  const navigation = useNavigation();
  const [menuSummary, setMenuSummary] = useState<SessionSummary | null>(null);
  const [duplicateError, setDuplicateError] = useState<string | null>(null);
  const list = useRef<FlatList<SessionSummary>>(null);

  // A session that was just edited or duplicated moves to the top; follow it there.
  const newestId = summaries[0]?.id;
  useEffect(() => list.current?.scrollToOffset({ offset: 0, animated: false }), [newestId]);

  // The focus checks make the second tap of a double tap do nothing.
  function showSession(sessionId: string): void {
    if (navigation.isFocused()) router.push(`/session/${sessionId}`);
  }

  function startSession(seed?: SessionSeed): void {
    if (navigation.isFocused()) showSession(createSession(seed));
  }

  function startExample(example: Example): void {
    if (navigation.isFocused()) showSession(openExample(example));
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
      return <EmptySessionList onCreate={() => startSession()} onOpenExample={startExample} />;
    }
    return (
      <SessionList
        ref={list}
        summaries={summaries}
        now={now}
        onCreate={() => startSession()}
        onOpen={showSession}
        onShowMenu={setMenuSummary}
      />
    );
  }

  return (
    <Screen edges={['top', 'left', 'right']}>
      <View style={styles.header}>
        <Text role="heading" variant="screenTitle" maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}>
          Sessions
        </Text>
        <IconButton icon={CircleQuestionMark} label="Help" onPress={() => router.push('/help')} />
      </View>
      <SaveErrorBanner />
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
    justifyContent: 'space-between',
    paddingTop: spacing.lg,
    paddingBottom: spacing.md,
    paddingHorizontal: spacing.lg + spacing.xs,
  },
  banner: { marginHorizontal: spacing.lg, marginBottom: spacing.sm },
});
