import { render, screen } from '@testing-library/react-native';

import { ListCell } from '../data/ListCell';

async function renderCell() {
  const onLayout = jest.fn();
  await render(<ListCell testID="cell" onLayout={onLayout} />);
  return { onLayout, emitLayoutEvent: screen.getByTestId('cell').props.onLayout };
}

it('reports the layout of a mounted cell', async () => {
  const { onLayout, emitLayoutEvent } = await renderCell();

  emitLayoutEvent();

  expect(onLayout).toHaveBeenCalled();
});

it('drops a layout event that arrives after the cell was removed', async () => {
  const { onLayout, emitLayoutEvent } = await renderCell();

  await screen.unmount();
  emitLayoutEvent();

  expect(onLayout).not.toHaveBeenCalled();
});
