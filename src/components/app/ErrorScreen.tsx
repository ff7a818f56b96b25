import type { ErrorBoundaryProps } from 'expo-router';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';
import { Button } from '../ui/Button';
import { EmptyState } from '../ui/EmptyState';
import { Screen } from '../ui/Screen';

export function ErrorScreen({ retry }: ErrorBoundaryProps): ReactElement {
  return (
    <Screen>
      <EmptyState
        icon={TriangleAlert}
        title="This screen couldn’t be shown"
        message="Your sessions and steps are still on this device."
      >
        <Button label="Try again" onPress={retry} />
      </EmptyState>
    </Screen>
  );
}
