import { useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { ReadingHint } from '../../lib/input/parseInput';
import type { TypingError } from '../../lib/typing/typingRun';
import { useDispatch, useEditorStore } from '../app/AppContext';
import { Text } from '../ui/Text';
import { MAX_BAR_FONT_SCALE, sizes, spacing } from '../ui/tokens';
import { Touchable } from '../ui/Touchable';
import { useAnnouncement } from '../ui/useAnnouncement';
import { MarkedSource } from './MarkedSource';

/** What the narrowest phone fits beside the Discard button. */
const EXCERPT_COLUMN_COUNT = 20;

interface NoteButtonProps {
  title: string;
  label?: string;
  onPress: () => void;
}

function NoteButton({ title, label = title, onPress }: NoteButtonProps): ReactElement {
  return (
    <Touchable aria-label={label} onPress={onPress} style={styles.button}>
      <Text variant="captionStrong" color="accent" maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}>
        {title}
      </Text>
    </Touchable>
  );
}

function NoteText({
  color,
  children,
}: {
  color: 'removed' | 'textMuted';
  children: ReactNode;
}): ReactElement {
  return (
    <Text variant="caption" color={color} maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}>
      {children}
    </Text>
  );
}

function ErrorNote({ error }: { error: TypingError }): ReactElement {
  const dispatch = useDispatch();
  const description = `${error.message}, at character ${error.start + 1}`;
  useAnnouncement(description);
  return (
    <View style={styles.note}>
      <View accessible role="alert" aria-label={description} style={styles.message}>
        <NoteText color="removed">{error.message}</NoteText>
        <MarkedSource
          text={error.text}
          mark={error}
          tone="removed"
          columnCount={EXCERPT_COLUMN_COUNT}
        />
      </View>
      <NoteButton title="Discard" onPress={() => dispatch({ type: 'discardTyping' })} />
    </View>
  );
}

function UnconfirmedNote(): ReactElement {
  const dispatch = useDispatch();
  return (
    <View style={styles.note}>
      <View role="status" style={styles.message}>
        <NoteText color="textMuted">This change isn’t saved yet</NoteText>
      </View>
      <NoteButton title="Discard" onPress={() => dispatch({ type: 'discardTyping' })} />
      <NoteButton title="Save" onPress={() => dispatch({ type: 'submitTyping' })} />
    </View>
  );
}

function HintNote({ hints }: { hints: readonly ReadingHint[] }): ReactElement | null {
  const dispatch = useDispatch();
  const [advanceCount, setAdvanceCount] = useState(0);
  const hintIndex = advanceCount % hints.length;
  const hint = hints[hintIndex];
  useAnnouncement(hint?.message);

  function showNextHint(): void {
    setAdvanceCount(hintIndex + 1);
    dispatch({ type: 'requestFocus' });
  }

  if (!hint) return null;
  return (
    <View testID="reading-hint" style={styles.note}>
      <View role="status" style={styles.message}>
        <NoteText color="textMuted">{hint.message}</NoteText>
      </View>
      <NoteButton
        title={hint.alternativeLabel}
        onPress={() => dispatch({ type: 'applyHint', hint })}
      />
      {hints.length > 1 && (
        <NoteButton
          title={`${hintIndex + 1}/${hints.length} ›`}
          label="Next hint"
          onPress={showNextHint}
        />
      )}
    </View>
  );
}

/** The line under the field: why its text is not saved, or how it was read. */
export function SourceNote(): ReactElement | null {
  const error = useEditorStore((state) => state.typing?.error);
  const isUnconfirmed = useEditorStore(({ mode, typing }) => mode === 'off' && typing !== null);
  const hints = useEditorStore((state) => state.hints);
  if (error) return <ErrorNote error={error} />;
  if (isUnconfirmed) return <UnconfirmedNote />;
  return hints.length > 0 ? <HintNote hints={hints} /> : null;
}

const styles = StyleSheet.create({
  note: { flexDirection: 'row', alignItems: 'center', paddingLeft: spacing.md },
  message: { flex: 1, paddingVertical: spacing.xs },
  button: {
    minHeight: sizes.touchTarget,
    minWidth: sizes.touchTarget,
    maxWidth: '55%',
    justifyContent: 'center',
    paddingHorizontal: spacing.sm,
  },
});
