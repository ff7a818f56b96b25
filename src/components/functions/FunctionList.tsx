import SearchX from 'lucide-react-native/icons/search-x';
import { memo, useEffect, useRef, type ReactElement } from 'react';
import type { CatalogFunction } from '../../lib/functions/catalog';
import { ScrollableEmptyState } from '../ui/ScrollableEmptyState';
import { SectionTitle } from '../ui/SectionTitle';
import { spacing } from '../ui/tokens';
import { useSheetLayout } from '../ui/useSheetLayout';
import { VirtualList, type VirtualListRef } from '../ui/VirtualList';
import { FunctionRow } from './FunctionRow';

/** About two rows: each query renders every row within this distance of the visible ones. */
const DRAW_DISTANCE = 120;

/** A string is the title of a section. */
export type FunctionListItem = CatalogFunction | string;

interface FunctionListProps {
  items: readonly FunctionListItem[];
  onChoose: (definition: CatalogFunction) => void;
}

export const FunctionList = memo(function FunctionList({
  items,
  onChoose,
}: FunctionListProps): ReactElement {
  const { bottomInset } = useSheetLayout();
  const list = useRef<VirtualListRef<FunctionListItem>>(null);
  useEffect(() => list.current?.scrollToOffset({ offset: 0, animated: false }), [items]);

  if (items.length === 0) {
    return (
      <ScrollableEmptyState
        icon={SearchX}
        title="No function matches"
        message="Check the spelling, or say what it does, such as “derivative” or “prime”."
      />
    );
  }
  return (
    <VirtualList
      ref={list}
      data={items}
      drawDistance={DRAW_DISTANCE}
      getItemType={(item) => typeof item}
      maintainVisibleContentPosition={{ disabled: true }}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={{
        paddingHorizontal: spacing.lg,
        paddingBottom: bottomInset + spacing.lg,
      }}
      renderItem={({ item }) =>
        typeof item === 'string' ? (
          <SectionTitle>{item}</SectionTitle>
        ) : (
          <FunctionRow definition={item} onChoose={onChoose} />
        )
      }
    />
  );
});
