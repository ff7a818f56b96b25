import CircleAlert from 'lucide-react-native/icons/circle-alert';
import { useDeferredValue, useMemo, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useStore, type StoreApi } from 'zustand';
import type { CatalogFunction } from '../../lib/functions/catalog';
import { searchFunctions } from '../../lib/functions/searchFunctions';
import { listSuggestedFunctions } from '../../lib/functions/suggestedFunctions';
import { getOperand, type OperationTarget } from '../../lib/operations/operation';
import { getValueType } from '../../lib/operations/valueType';
import { LoadingIndicator } from '../ui/LoadingIndicator';
import { ScrollableEmptyState } from '../ui/ScrollableEmptyState';
import { SearchField } from '../ui/SearchField';
import { spacing } from '../ui/tokens';
import { FunctionList, type FunctionListItem } from './FunctionList';
import type { CatalogState } from './useFunctionCatalog';

interface FunctionSearchProps {
  catalogState: CatalogState;
  target: OperationTarget;
  queryStore: StoreApi<string>;
  onChoose: (definition: CatalogFunction) => void;
}

function listItems(
  state: CatalogState,
  target: OperationTarget,
  query: string,
): FunctionListItem[] | null {
  if (state.status !== 'ready') return null;
  if (query.trim() !== '') {
    return searchFunctions(state.index, query, getValueType(getOperand(target), target.symbols));
  }
  return [
    'Suggested',
    ...listSuggestedFunctions(state.catalog, target),
    `All ${state.catalog.length} functions`,
    ...state.catalog,
  ];
}

export function FunctionSearch(props: FunctionSearchProps): ReactElement {
  const { catalogState, target, queryStore, onChoose } = props;
  const query = useStore(queryStore);
  const items = useMemo(
    () => listItems(catalogState, target, query),
    [catalogState, target, query],
  );
  // A typed character appears first, and its rows follow.
  const shownItems = useDeferredValue(items);

  function chooseBestMatch(): void {
    const firstItem = items?.[0];
    if (typeof firstItem === 'object') onChoose(firstItem);
  }

  return (
    <>
      <SearchField
        label="Search functions"
        placeholder="Name, or what it does"
        query={query}
        autoFocus
        returnKeyType="go"
        submitBehavior="submit"
        style={styles.field}
        onChange={queryStore.setState}
        onSubmitEditing={chooseBestMatch}
      />
      {shownItems && <FunctionList items={shownItems} onChoose={onChoose} />}
      {catalogState.status === 'loading' && <LoadingIndicator label="Loading functions" />}
      {catalogState.status === 'failed' && (
        <ScrollableEmptyState
          icon={CircleAlert}
          title="The functions couldn’t be loaded"
          message="Close Search and open it again."
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  field: { marginHorizontal: spacing.lg, marginBottom: spacing.xs },
});
