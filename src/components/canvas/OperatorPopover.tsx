import Trash2 from 'lucide-react-native/icons/trash-2';
import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import {
  changeOperator,
  deleteOperator,
  formatOperator,
  isRelationOperator,
} from '../../lib/edits/changeOperator';
import type { EditResult } from '../../lib/edits/editResult';
import { getOperator, type Operator, type OperatorPosition } from '../../lib/edits/operators';
import type { Expression } from '../../lib/expression/expression';
import { clamp } from '../../utils/clamp';
import { getBoxCenter, growBox, type Box } from '../../utils/geometry';
import { Card } from '../ui/Card';
import { IconButton } from '../ui/IconButton';
import { Overlay } from '../ui/Overlay';
import { Text } from '../ui/Text';
import { fonts, radii, shadows, sizes, spacing } from '../ui/tokens';
import { Touchable } from '../ui/Touchable';
import { useTheme } from '../ui/useTheme';
import { getBoxStyle } from './boxStyle';

export interface PopoverTarget {
  readonly root: Expression;
  readonly position: OperatorPosition;
  /** The operator's box in the window. */
  readonly anchor: Box;
  /** The y coordinate of the formula's bottom edge in the window. */
  readonly formulaBottom: number;
}

interface OperatorPopoverProps {
  target: PopoverTarget;
  isVisible: boolean;
  onEdit: (result: EditResult) => void;
  onClose: () => void;
}

type OperatorChoice = readonly [operator: Operator, name: string];

const MAIN_CHOICES: readonly OperatorChoice[] = [
  ['+', 'Add'],
  ['*', 'Multiply'],
  ['-', 'Subtract'],
  ['/', 'Divide'],
  ['=', 'Equals'],
  ['^', 'Power'],
];

const RELATION_CHOICES: readonly OperatorChoice[] = [
  ['!=', 'Not equal to'],
  ['<', 'Less than'],
  ['<=', 'Less than or equal to'],
  ['>', 'Greater than'],
  ['>=', 'Greater than or equal to'],
];

const POPOVER_WIDTH = (MAIN_CHOICES.length + 1) * sizes.touchTarget + 2 * spacing.xs;
const MIN_RING_SIZE = 20;
const SYMBOL_FONT_SIZE = 26;

export function OperatorPopover({
  target: { root, position, anchor, formulaBottom },
  isVisible,
  onEdit,
  onClose,
}: OperatorPopoverProps): ReactElement {
  const { colors } = useTheme();
  const { width: windowWidth } = useWindowDimensions();
  const currentOperator = getOperator(root, position);
  const ring = growBox(anchor, Math.max(MIN_RING_SIZE, anchor.height + spacing.sm));
  const margin = Math.min(spacing.lg, (windowWidth - POPOVER_WIDTH) / 2);
  const centeredLeft = getBoxCenter(anchor).x - POPOVER_WIDTH / 2;
  const left = clamp(centeredLeft, margin, windowWidth - POPOVER_WIDTH - margin);
  // The popover stays near its operator, and clear of the formula unless that is tall.
  const ringBottom = ring.y + ring.height;
  const top = clamp(formulaBottom, ringBottom, ringBottom + sizes.touchTarget) + spacing.md;

  function applyEdit(result: EditResult): void {
    onClose();
    onEdit(result);
  }

  function renderChoice([operator, name]: OperatorChoice): ReactElement {
    const isCurrent = operator === currentOperator;
    return (
      <Touchable
        key={operator}
        aria-label={name}
        aria-selected={isCurrent}
        disabled={position.index === 0 && operator !== '+' && operator !== '-'}
        onPress={() => applyEdit(changeOperator(root, position, operator))}
        style={[styles.choice, isCurrent && { backgroundColor: colors.accentBackground }]}
      >
        <Text variant="title" color={isCurrent ? 'accent' : 'text'} style={styles.symbol}>
          {formatOperator(operator)}
        </Text>
      </Touchable>
    );
  }

  return (
    <Overlay isVisible={isVisible} onClose={onClose} animation="fade" isBackdropClear>
      <View style={[styles.ring, getBoxStyle(ring), { borderColor: colors.accent }]} />
      <Card role="toolbar" aria-label="Change operator" style={[styles.popover, { left, top }]}>
        <View style={styles.row}>
          {MAIN_CHOICES.map(renderChoice)}
          <IconButton
            icon={Trash2}
            label="Delete operator"
            color="removed"
            onPress={() => applyEdit(deleteOperator(root, position))}
          />
        </View>
        {currentOperator && isRelationOperator(currentOperator) && (
          <View style={styles.row}>{RELATION_CHOICES.map(renderChoice)}</View>
        )}
      </Card>
    </Overlay>
  );
}

const styles = StyleSheet.create({
  ring: { borderWidth: sizes.focusBorder, borderRadius: radii.highlight, pointerEvents: 'none' },
  popover: {
    position: 'absolute',
    width: POPOVER_WIDTH,
    padding: spacing.xs - sizes.border,
    boxShadow: shadows.floating,
  },
  row: { flexDirection: 'row', justifyContent: 'center' },
  choice: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.field,
  },
  symbol: { fontFamily: fonts.medium, fontSize: SYMBOL_FONT_SIZE, lineHeight: spacing.xxl },
});
