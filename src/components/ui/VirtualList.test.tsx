import { render, screen } from '@testing-library/react-native';
import { Text, View } from 'react-native';
import { VirtualList } from './VirtualList';

jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => {
  const getLayout = () => ({ x: 0, y: 0, width: 400, height: 100 });
  return {
    ...jest.requireActual('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
    measureParentSize: getLayout,
    measureFirstChildLayout: getLayout,
    measureItemLayout: getLayout,
  };
});

function createList(items: string[]) {
  return <VirtualList data={items} renderItem={({ item }) => <Text>{item}</Text>} />;
}

it('ignores the layout event of a cell whose item has been removed', () => {
  render(createList(['first', 'second']));
  const cells = screen.UNSAFE_getAllByType(View).filter(({ props }) => props.onLayout);
  const { onLayout } = cells.at(-1)!.props;

  screen.rerender(createList(['first']));

  const layout = { x: 0, y: 0, width: 10, height: 10 };
  expect(() => onLayout({ nativeEvent: { layout } })).not.toThrow();
});
