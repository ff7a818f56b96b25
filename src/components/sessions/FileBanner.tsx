import type { ReactElement } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';
import { useFileStore } from '../app/AppContext';
import { Banner } from '../ui/Banner';

/** The progress or the result of opening a file or backing up. */
export function FileBanner({ style }: { style: StyleProp<ViewStyle> }): ReactElement | null {
  const isOpening = useFileStore((state) => state.task === 'opening');
  const notice = useFileStore((state) => state.notice);
  const dismissNotice = useFileStore((state) => state.dismissNotice);

  if (isOpening) return <Banner tone="info" message="Opening the file…" style={style} />;
  return notice && <Banner {...notice} onDismiss={dismissNotice} style={style} />;
}
