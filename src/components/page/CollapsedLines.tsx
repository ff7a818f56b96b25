import UnfoldVertical from 'lucide-react-native/icons/unfold-vertical';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { formatCount } from '../../utils/formatCount';
import { Chip } from '../ui/Chip';
import { LINE_INDENT } from './pageMetrics';

interface CollapsedLinesProps {
  lineCount: number;
  onExpand: () => void;
}

/** Stands for a run of changes on purpose. */
export function CollapsedLines({ lineCount, onExpand }: CollapsedLinesProps): ReactElement {
  const label = formatCount(lineCount, 'change');
  return (
    <View style={styles.row}>
      <Chip icon={UnfoldVertical} label={label} aria-label={`Show ${label}`} onPress={onExpand} />
    </View>
  );
}

const styles = StyleSheet.create({ row: { alignItems: 'flex-start', paddingLeft: LINE_INDENT } });
