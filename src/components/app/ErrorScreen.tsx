import type { ErrorBoundaryProps } from 'expo-router';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';
import { Button } from '../ui/Button';
import { ScrollableEmptyState } from '../ui/ScrollableEmptyState';
import { Screen } from '../ui/Screen';

export function ErrorScreen({ retry }: ErrorBoundaryProps): ReactElement {
  return (
    <Screen>
      <ScrollableEmptyState
        icon={TriangleAlert}
        title="This screen couldn’t be shown"
        message="Your sessions and steps are still on this device."
      >
        <Button label="Try again" onPress={retry} />
      </ScrollableEmptyState>
    </Screen>
  );
}
