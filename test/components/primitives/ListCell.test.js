import { render, screen } from '@testing-library/react-native';

import { ListCell } from '../../../src/components/primitives/ListCell';

function renderCell(onLayout) {
  render(<ListCell testID="cell" onLayout={onLayout} />);
  return screen.getByTestId('cell').props.onLayout;
}

test('passes a late layout event to the handler of the current index', () => {
  const currentHandler = jest.fn();
  const emitLayout = renderCell(jest.fn());
  screen.rerender(<ListCell testID="cell" onLayout={currentHandler} />);

  emitLayout('event');

  expect(currentHandler).toHaveBeenCalledWith('event');
});

test('drops a layout event that arrives after unmounting', () => {
  const handler = jest.fn();
  const emitLayout = renderCell(handler);
  screen.unmount();

  emitLayout('event');

  expect(handler).not.toHaveBeenCalled();
});
