import type { ReactElement } from 'react';
import { Text } from './Text';

/** The caption of a control. Screen readers skip it, so the control must carry the same name. */
export function FieldLabel({ children }: { children: string }): ReactElement {
  return (
    <Text aria-hidden variant="captionStrong" color="textMuted">
      {children}
    </Text>
  );
}
