import Ellipsis from 'lucide-react-native/icons/ellipsis';
import moment from 'moment';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import type { SessionSummary } from '../../lib/document/sessionRecord';
import { formatCount } from '../../utils/formatCount';
import { Card } from '../ui/Card';
import { IconButton } from '../ui/IconButton';
import { Text } from '../ui/Text';
import { sizes, spacing } from '../ui/tokens';
import { Touchable } from '../ui/Touchable';
import { CardPreview } from './CardPreview';
import type { SessionItem } from './useSessionSearch';

interface SessionCardProps extends SessionItem {
  width: number;
  /** The time that "last edited" is relative to, in milliseconds since the epoch. */
  now: number;
  onOpen: (sessionId: string, stepIndex?: number) => void;
  onShowMenu: (summary: SessionSummary) => void;
}

function formatEditTime(updatedAt: string, now: number): string {
  const editTime = moment(updatedAt);
  if (moment(now).diff(editTime, 'minutes') < 1) return 'Just now';
  if (moment(now).diff(editTime, 'days') >= 7) return editTime.format('ll');
  return editTime.from(now).replace(/^a/, 'A');
}

export function SessionCard({
  summary,
  match,
  width,
  now,
  onOpen,
  onShowMenu,
}: SessionCardProps): ReactElement {
  const editTime = formatEditTime(summary.updatedAt, now);
  const stepCountText = formatCount(summary.lineCount, 'step');
  return (
    <Card style={[styles.card, { width }]}>
      <Touchable
        aria-label={`${summary.title}, ${editTime}, ${stepCountText}`}
        onPress={() => onOpen(summary.id, match?.kind === 'title' ? undefined : match?.stepIndex)}
        onLongPress={() => onShowMenu(summary)}
        style={styles.content}
      >
        <Text variant="heading" numberOfLines={2} style={styles.title}>
          {summary.title}
        </Text>
        <Text variant="caption" color="textMuted">
          {editTime} · {stepCountText}
        </Text>
        <CardPreview
          source={match?.kind === 'formula' ? match.source : summary.questionSource}
          excerpt={match?.kind === 'text' ? match.excerpt : null}
          width={width - 2 * (spacing.lg + sizes.border)}
        />
      </Touchable>
      <IconButton
        icon={Ellipsis}
        label={`Actions for ${summary.title}`}
        color="textMuted"
        onPress={() => onShowMenu(summary)}
        style={styles.menuButton}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: 0 },
  content: { flexGrow: 1, padding: spacing.lg, paddingBottom: spacing.md },
  title: { marginRight: spacing.xxl },
  menuButton: { position: 'absolute', top: spacing.xs, right: spacing.xs },
});
