import CircleAlert from 'lucide-react-native/icons/circle-alert';
import { useMemo, type ReactElement } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';
import type { CatalogFunction } from '../../lib/functions/catalog';
import { searchFunctions } from '../../lib/functions/searchFunctions';
import { listSuggestedFunctions } from '../../lib/functions/suggestedFunctions';
import { getOperand, type OperationTarget } from '../../lib/operations/operation';
import { getValueType } from '../../lib/operations/valueType';
import { describeTarget } from '../algebra/operationMenu';
import { EmptyState } from '../ui/EmptyState';
import { SheetPanel } from '../ui/Sheet';
import { spacing } from '../ui/tokens';
import { useTheme } from '../ui/useTheme';
import { FunctionList, type FunctionListItem } from './FunctionList';
import { SearchField } from './SearchField';
import type { CatalogState } from './useFunctionCatalog';

interface SearchPageProps {
  catalogState: CatalogState;
  target: OperationTarget;
  query: string;
  onChangeQuery: (query: string) => void;
  onChoose: (definition: CatalogFunction) => void;
  onClose: () => void;
}

function listItems(
  state: CatalogState,
  target: OperationTarget,
  query: string,
): FunctionListItem[] {
  if (state.status !== 'ready') return [];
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

export function SearchPage(props: SearchPageProps): ReactElement {
  const { catalogState, target, query, onChangeQuery, onChoose, onClose } = props;
  const { colors } = useTheme();
  const items = useMemo(
    () => listItems(catalogState, target, query),
    [catalogState, target, query],
  );

  function chooseBestMatch(): void {
    const [firstItem] = items;
    if (typeof firstItem === 'object') onChoose(firstItem);
  }

  return (
    <SheetPanel
      title="Search"
      subtitle={describeTarget(target)}
      height="full"
      isScrollable={false}
      onClose={onClose}
    >
      <SearchField query={query} onChange={onChangeQuery} onSubmit={chooseBestMatch} />
      {catalogState.status === 'ready' && <FunctionList items={items} onChoose={onChoose} />}
      {catalogState.status === 'loading' && (
        <ActivityIndicator
          aria-label="Loading functions"
          color={colors.textMuted}
          style={styles.spinner}
        />
      )}
      {catalogState.status === 'failed' && (
        <EmptyState
          icon={CircleAlert}
          title="The functions couldn’t be loaded"
          message="Close Search and open it again."
        />
      )}
    </SheetPanel>
  );
}

const styles = StyleSheet.create({ spinner: { marginTop: spacing.xxl } });
