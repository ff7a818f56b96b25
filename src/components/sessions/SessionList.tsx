import Plus from 'lucide-react-native/icons/plus';
import SearchX from 'lucide-react-native/icons/search-x';
import { useEffect, useRef, useState, type ReactElement } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import type { SessionSummary } from '../../lib/document/sessionRecord';
import { Banner } from '../ui/Banner';
import { Button } from '../ui/Button';
import { EmptyState } from '../ui/EmptyState';
import { LoadingIndicator } from '../ui/LoadingIndicator';
import { SearchField } from '../ui/SearchField';
import { shadows, sizes, spacing } from '../ui/tokens';
import { BackupRow } from './BackupRow';
import { SessionCard } from './SessionCard';
import { CARD_GAP, useCardGrid } from './useCardGrid';
import { useSessionSearch, type SessionItem } from './useSessionSearch';

interface SessionListProps {
  summaries: readonly SessionSummary[];
  now: number;
  onCreate: () => void;
  onOpen: (sessionId: string, stepIndex?: number) => void;
  onShowMenu: (summary: SessionSummary) => void;
}

export function SessionList({ summaries, onCreate, ...cardProps }: SessionListProps): ReactElement {
  const insets = useSafeAreaInsets();
  const { columnCount, cardWidth } = useCardGrid();
  const [query, setQuery] = useState('');
  const { items, coversOnlyTitles } = useSessionSearch(summaries, query);
  const list = useRef<FlatList<SessionItem>>(null);
  const buttonOffset = insets.bottom + spacing.lg;

  // A session that was just edited or duplicated moves to the top; follow it there.
  const newestId = summaries[0]?.id;
  useEffect(() => list.current?.scrollToOffset({ offset: 0, animated: false }), [newestId]);

  const header = (
    <View style={query === '' && styles.headerAboveBackup}>
      <SearchField
        label="Search sessions"
        placeholder="Title, note or formula"
        query={query}
        onChange={setQuery}
      />
      {query === '' && <BackupRow />}
      {coversOnlyTitles && (
        <Banner
          tone="warning"
          message="Only titles were searched, because this device’s storage couldn’t be read."
          style={styles.banner}
        />
      )}
    </View>
  );

  const emptyContent = items ? (
    <EmptyState
      icon={SearchX}
      title="No matching sessions"
      message="Try a word from a title or a note, or part of a formula, such as x^2."
    />
  ) : (
    <LoadingIndicator label="Searching" />
  );

  return (
    <View style={styles.container}>
      <FlatList
        ref={list}
        // FlatList cannot change its column count once it is mounted.
        key={columnCount}
        numColumns={columnCount}
        data={items}
        keyExtractor={({ summary }) => summary.id}
        initialNumToRender={6}
        windowSize={5}
        keyboardDismissMode="on-drag"
        keyboardShouldPersistTaps="handled"
        ListHeaderComponent={header}
        ListEmptyComponent={emptyContent}
        renderItem={({ item }) => <SessionCard {...item} width={cardWidth} {...cardProps} />}
        columnWrapperStyle={columnCount > 1 ? styles.row : undefined}
        contentContainerStyle={[
          styles.content,
          { paddingBottom: buttonOffset + sizes.button + spacing.lg },
        ]}
      />
      {query === '' && (
        <Button
          icon={Plus}
          label="New session"
          onPress={onCreate}
          style={[styles.button, { bottom: buttonOffset }]}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1 },
  content: { gap: CARD_GAP, paddingHorizontal: spacing.lg },
  // The backup button's touch target is gap enough.
  headerAboveBackup: { marginBottom: -CARD_GAP },
  banner: { marginTop: spacing.sm },
  row: { gap: CARD_GAP },
  button: { position: 'absolute', right: spacing.lg, boxShadow: shadows.floating },
});
