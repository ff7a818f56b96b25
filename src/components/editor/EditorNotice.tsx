import { router } from 'expo-router';
import { useEffect, type ReactElement } from 'react';
import { useEditorStore } from '../app/AppContext';
import { Banner } from '../ui/Banner';

const BASE_DURATION_MS = 2000;
const READING_MS_PER_CHARACTER = 70;

const HISTORY_ACTION = {
  label: 'Read the steps',
  onPress: () => router.navigate('./history', { relativeToDirectory: true }),
};

/** An error or a notice with an action stays until it is dismissed or the step changes. */
export function EditorNotice(): ReactElement | null {
  const notice = useEditorStore((state) => state.notice);
  const dismissNotice = useEditorStore((state) => state.dismissNotice);
  const action = notice?.linksToHistory ? HISTORY_ACTION : notice?.action;

  useEffect(() => {
    if (notice?.tone !== 'info' || action) return;
    const durationMs = BASE_DURATION_MS + READING_MS_PER_CHARACTER * notice.message.length;
    const timer = setTimeout(dismissNotice, durationMs);
    return () => clearTimeout(timer);
  }, [notice, action, dismissNotice]);

  return (
    notice && (
      <Banner
        tone={notice.tone}
        message={notice.message}
        action={action}
        onDismiss={dismissNotice}
      />
    )
  );
}
