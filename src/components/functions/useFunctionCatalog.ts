import { useEffect, useState } from 'react';
import type { CatalogFunction } from '../../lib/functions/catalog';
import { createSearchIndex, type SearchIndex } from '../../lib/functions/searchFunctions';
import { createRequestId } from '../../services/engine/protocol';
import { useServices } from '../app/AppContext';

export type CatalogState =
  | { readonly status: 'loading' }
  | { readonly status: 'failed' }
  | {
      readonly status: 'ready';
      readonly catalog: readonly CatalogFunction[];
      readonly index: SearchIndex;
    };

export function useFunctionCatalog(): CatalogState {
  const { engine } = useServices();
  const [state, setState] = useState<CatalogState>({ status: 'loading' });
  useEffect(() => {
    const id = createRequestId();
    void engine
      .request({ id, op: 'listFunctions', args: {}, symbols: [], evaluate: true })
      .then((response) =>
        setState(
          response.ok
            ? {
                status: 'ready',
                catalog: response.result,
                index: createSearchIndex(response.result),
              }
            : { status: 'failed' },
        ),
      );
  }, [engine]);
  return state;
}
