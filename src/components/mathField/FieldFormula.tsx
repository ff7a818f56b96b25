import { useEffect, useRef, useState, type ReactElement } from 'react';
import { Pressable, ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { getEdgeBox } from '../../lib/edits/caretGeometry';
import { typesetExpression } from '../../lib/typeset/typesetExpression';
import { listPreviewHighlights, type TypingPreview } from '../../lib/typing/preview';
import { clamp } from '../../utils/clamp';
import { CaretMark } from '../canvas/CaretMark';
import { FormulaSvg } from '../formula/FormulaSvg';
import { Text } from '../ui/Text';
import { MAX_BAR_FONT_SCALE, spacing } from '../ui/tokens';

const FONT_SIZE = 20;

/** In em. */
const EMPTY_CARET_BOX = { x: 0, y: 0.1, width: 0, height: 0.9 };

interface FieldFormulaProps {
  /** Null for an empty field. */
  preview: TypingPreview | null;
  placeholder?: string;
  isActive: boolean;
  onPress: () => void;
}

/** The content of a math field, on one line that scrolls to keep the cursor in view. */
export function FieldFormula({
  preview,
  placeholder = ' ',
  isActive,
  onPress,
}: FieldFormulaProps): ReactElement {
  const fontSize = FONT_SIZE * clamp(useWindowDimensions().fontScale, 1, MAX_BAR_FONT_SCALE);
  const scrollViewRef = useRef<ScrollView>(null);
  const [width, setWidth] = useState(0);
  const layout = preview && typesetExpression(preview.expression);
  const { cursor, selection } = (isActive && preview) || {};
  const caretBox = layout
    ? cursor && getEdgeBox(layout, cursor.path, cursor.side)
    : EMPTY_CARET_BOX;
  const editedBox =
    caretBox ?? (layout && selection && getEdgeBox(layout, selection.path, 'before'));
  const scrollOffset = Math.max((editedBox?.x ?? 0) * fontSize + spacing.xxl - width, 0);
  useEffect(() => {
    if (width > 0) scrollViewRef.current?.scrollTo({ x: scrollOffset, animated: false });
  }, [scrollOffset, width]);

  return (
    <ScrollView
      ref={scrollViewRef}
      aria-hidden
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="always"
      contentContainerStyle={styles.scrollContent}
      onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
    >
      <Pressable
        testID="math-field"
        accessible={false}
        tabIndex={-1}
        onPress={onPress}
        style={styles.target}
      >
        <View>
          {preview && layout ? (
            <FormulaSvg
              layout={layout}
              fontSize={fontSize}
              highlights={listPreviewHighlights({ ...preview, selection: selection ?? null })}
            />
          ) : (
            <Text color="textMuted">{placeholder}</Text>
          )}
          {isActive && caretBox && <CaretMark box={caretBox} fontSize={fontSize} />}
        </View>
      </Pressable>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  scrollContent: { flexGrow: 1 },
  target: {
    flexGrow: 1,
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    outlineWidth: 0,
    outlineStyle: 'solid',
  },
});
