import { render, screen } from '@testing-library/react-native';
import { Text } from 'react-native';

import { pressButton } from '@test/actions';

import { RenderErrorBoundary } from '../RenderErrorBoundary';

it('renders its children again on a retry', async () => {
  jest.spyOn(console, 'error').mockImplementation(() => undefined);
  const Content = jest.fn().mockImplementation(() => {
    throw new Error('Render failed');
  });
  await render(
    <RenderErrorBoundary>
      <Content />
    </RenderErrorBoundary>,
  );

  Content.mockImplementation(() => <Text>Agenda</Text>);
  await pressButton('Try again');

  expect(screen.getByText('Agenda')).toBeOnTheScreen();
});
