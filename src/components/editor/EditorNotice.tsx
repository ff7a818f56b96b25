import { useEffect, type ReactElement } from 'react';
import { useDispatch, useEditorStore } from '../app/AppContext';
import { Banner } from '../ui/Banner';

const BASE_DURATION_MS = 2000;
const READING_MS_PER_CHARACTER = 70;

/** An error or a notice with an action stays until it is dismissed or the step changes. */
export function EditorNotice(): ReactElement | null {
  const notice = useEditorStore((state) => state.notice);
  const dispatch = useDispatch();
  const action = notice?.action;

  useEffect(() => {
    if (notice?.tone !== 'info' || action) return;
    const durationMs = BASE_DURATION_MS + READING_MS_PER_CHARACTER * notice.message.length;
    const timer = setTimeout(() => dispatch({ type: 'dismissNotice' }), durationMs);
    return () => clearTimeout(timer);
  }, [notice, action, dispatch]);

  return (
    notice && (
      <Banner
        tone={notice.tone}
        message={notice.message}
        action={action}
        onDismiss={() => dispatch({ type: 'dismissNotice' })}
      />
    )
  );
}
