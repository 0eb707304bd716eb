import { act, renderAsync, screen } from '@testing-library/react-native';
import { Text } from 'react-native';
import { RecyclingList } from '../../Components/RecyclingList';

const RESIZE_EVENT = { nativeEvent: { layout: { x: 0, y: 0, width: 400, height: 250 } } };

const renderItem = ({ item }) => <Text>{item}</Text>;

/** Returns the `onLayout` of the cell that shows `text`. */
function getLayoutHandler(text) {
  let element = screen.getByText(text);
  while (!element.props.onLayout) element = element.parent;
  return element.props.onLayout;
}

test('a layout event of a removed cell is ignored', async () => {
  await renderAsync(<RecyclingList data={['Osh', 'Somsa']} renderItem={renderItem} />);
  const handleLayout = getLayoutHandler('Somsa');

  await screen.rerenderAsync(<RecyclingList data={['Osh']} renderItem={renderItem} />);

  expect(() => handleLayout(RESIZE_EVENT)).not.toThrow();
});

test('a resized cell makes the list lay out again', async () => {
  const onCommitLayoutEffect = jest.fn();
  await renderAsync(
    <RecyclingList
      data={['Osh']}
      renderItem={renderItem}
      onCommitLayoutEffect={onCommitLayoutEffect}
    />,
  );
  onCommitLayoutEffect.mockClear();

  await act(async () => getLayoutHandler('Osh')(RESIZE_EVENT));

  expect(onCommitLayoutEffect).toHaveBeenCalled();
});
