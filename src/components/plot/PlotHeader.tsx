import type { ReactElement, ReactNode } from 'react';
import { ScreenHeader } from '../ui/ScreenHeader';
import { useGoBack } from '../ui/useGoBack';

interface PlotHeaderProps {
  subtitle?: string;
  children?: ReactNode;
}

export function PlotHeader({ subtitle, children }: PlotHeaderProps): ReactElement {
  const returnToEditor = useGoBack();
  return (
    <ScreenHeader title="Plot" subtitle={subtitle} onBack={returnToEditor}>
      {children}
    </ScreenHeader>
  );
}
