import type { ReactElement } from 'react';
import { useAlgebraStore } from '../app/AppContext';
import { Banner } from '../ui/Banner';

/** Says what the Unevaluated switch does, for as long as it is on. */
export function UnevaluatedNotice(): ReactElement | null {
  const isUnevaluated = useAlgebraStore((state) => state.isUnevaluated);
  if (!isUnevaluated) return null;
  return (
    <Banner
      tone="info"
      message="Unevaluated is on: the next operation is written out, not computed."
    />
  );
}
