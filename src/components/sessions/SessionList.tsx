import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement, Ref } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import type { SessionSummary } from '../../lib/document/sessionRecord';
import { Button } from '../ui/Button';
import { shadows, sizes, spacing } from '../ui/tokens';
import { SessionCard } from './SessionCard';
import { CARD_GAP, useCardGrid } from './useCardGrid';

interface SessionListProps {
  summaries: readonly SessionSummary[];
  now: number;
  onCreate: () => void;
  onOpen: (sessionId: string) => void;
  onShowMenu: (summary: SessionSummary) => void;
  ref: Ref<FlatList<SessionSummary>>;
}

export function SessionList({
  summaries,
  onCreate,
  ref,
  ...cardProps
}: SessionListProps): ReactElement {
  const insets = useSafeAreaInsets();
  const { columnCount, cardWidth } = useCardGrid();
  const buttonOffset = insets.bottom + spacing.lg;
  return (
    <View style={styles.container}>
      <FlatList
        ref={ref}
        // FlatList cannot change its column count once it is mounted.
        key={columnCount}
        numColumns={columnCount}
        data={summaries}
        initialNumToRender={6}
        windowSize={5}
        renderItem={({ item }) => <SessionCard summary={item} width={cardWidth} {...cardProps} />}
        columnWrapperStyle={columnCount > 1 ? styles.row : undefined}
        contentContainerStyle={[
          styles.content,
          { paddingBottom: buttonOffset + sizes.button + spacing.lg },
        ]}
      />
      <Button
        icon={Plus}
        label="New session"
        onPress={onCreate}
        style={[styles.button, { bottom: buttonOffset }]}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1 },
  content: { gap: CARD_GAP, paddingHorizontal: spacing.lg },
  row: { gap: CARD_GAP },
  button: { position: 'absolute', right: spacing.lg, boxShadow: shadows.floating },
});
