import { useState, type ReactElement } from 'react';
import { View, type ViewProps } from 'react-native';
import { KeyRollover, KeyRolloverContext } from './keyRollover';

/** A view whose keys accept concurrent touches. */
export function KeyRolloverArea(props: Pick<ViewProps, 'style' | 'children'>): ReactElement {
  const [rollover] = useState(() => new KeyRollover());
  return (
    <KeyRolloverContext value={rollover}>
      <View
        {...props}
        onTouchStart={rollover.handleTouchStart}
        onTouchEnd={rollover.handleTouchEnd}
        onTouchCancel={rollover.handleTouchEnd}
      />
    </KeyRolloverContext>
  );
}
