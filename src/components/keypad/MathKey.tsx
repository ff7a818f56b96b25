import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { parseSource } from '../../lib/expression/parseSource';
import { typesetExpression } from '../../lib/typeset/typesetExpression';
import { FormulaSvg } from '../formula/FormulaSvg';
import { Text } from '../ui/Text';
import { spacing } from '../ui/tokens';
import { KeyButton } from './KeyButton';
import type { KeyDefinition, KeyFace } from './keyDefinition';
import { useKeypadMetrics } from './keypadMetrics';
import { isNumeralKey } from './mathKeys';

const FACE_FONT_SIZE = 20;
const WORD_FONT_SIZE = 15;
/** A wider typeset face is set at the size of a word. */
const MAX_SYMBOL_WIDTH_EM = 1.4;

interface MathKeyProps {
  definition: KeyDefinition;
  onPress: (definition: KeyDefinition) => void;
}

function Face({ face }: { face: KeyFace }): ReactElement {
  const { rowHeight } = useKeypadMetrics();
  if ('text' in face) {
    const fontSize = face.text.length > 1 ? WORD_FONT_SIZE : FACE_FONT_SIZE;
    return (
      <Text allowFontScaling={false} numberOfLines={1} style={[styles.text, { fontSize }]}>
        {face.text}
      </Text>
    );
  }
  const layout = typesetExpression(parseSource(face.source));
  const maxFontSize = layout.width > MAX_SYMBOL_WIDTH_EM ? WORD_FONT_SIZE : FACE_FONT_SIZE;
  const fontSize = Math.min(maxFontSize, (rowHeight - spacing.sm) / layout.height);
  return <FormulaSvg layout={layout} fontSize={fontSize} />;
}

export function MathKey({ definition, onPress }: MathKeyProps): ReactElement {
  return (
    <KeyButton
      label={definition.label}
      tone={isNumeralKey(definition) ? 'bright' : 'plain'}
      onPress={() => onPress(definition)}
    >
      <Face face={definition.face} />
    </KeyButton>
  );
}

const styles = StyleSheet.create({ text: { lineHeight: FACE_FONT_SIZE + spacing.sm } });
