import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { parseSource } from '../../lib/expression/parseSource';
import { typesetExpression } from '../../lib/typeset/typesetExpression';
import { clamp } from '../../utils/clamp';
import { FormulaSvg } from '../formula/FormulaSvg';
import { Text } from '../ui/Text';
import { spacing } from '../ui/tokens';
import { KeyButton } from './KeyButton';
import type { KeyDefinition, KeyFace } from './keyDefinition';
import { KEY_GAP, useKeypadMetrics } from './keypadMetrics';
import { isNumeralKey } from './mathKeys';

const FACE_FONT_SIZE = 20;
const WORD_FONT_SIZE = 15;
/** A wider typeset face shrinks in proportion, down to the size of a word. */
const MAX_SYMBOL_WIDTH_EM = 1.4;
/** The width of the longest word, cos⁻¹. */
const MAX_WORD_WIDTH_EM = 2.5;

interface MathKeyProps {
  definition: KeyDefinition;
  /** The key's width, if its face may have to shrink to fit it. */
  width?: number;
  onPress: (definition: KeyDefinition) => void;
}

function Face({ face, maxWidth }: { face: KeyFace; maxWidth: number }): ReactElement {
  const { rowHeight } = useKeypadMetrics();
  if ('text' in face) {
    const fontSize =
      face.isWord || face.text.length > 1
        ? Math.min(WORD_FONT_SIZE, maxWidth / MAX_WORD_WIDTH_EM)
        : FACE_FONT_SIZE;
    return (
      <Text allowFontScaling={false} numberOfLines={1} style={[styles.text, { fontSize }]}>
        {face.text}
      </Text>
    );
  }
  const layout = typesetExpression(parseSource(face.source));
  const maxFontSize = clamp(
    (FACE_FONT_SIZE * MAX_SYMBOL_WIDTH_EM) / layout.width,
    WORD_FONT_SIZE,
    FACE_FONT_SIZE,
  );
  const fontSize = Math.min(
    maxFontSize,
    (rowHeight - spacing.sm) / layout.height,
    maxWidth / layout.width,
  );
  return <FormulaSvg layout={layout} fontSize={fontSize} />;
}

export function MathKey({ definition, width = Infinity, onPress }: MathKeyProps): ReactElement {
  return (
    <KeyButton
      label={definition.label}
      tone={isNumeralKey(definition) ? 'bright' : 'plain'}
      onPress={() => onPress(definition)}
    >
      <Face face={definition.face} maxWidth={width - 2 * KEY_GAP} />
    </KeyButton>
  );
}

const styles = StyleSheet.create({ text: { lineHeight: FACE_FONT_SIZE + spacing.sm } });
