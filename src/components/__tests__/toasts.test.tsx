import { fireEvent, screen } from '@testing-library/react-native';

import { pressButton } from '@test/actions';
import { buildSession } from '@test/factories/sessions';
import { renderApp } from '@test/renderApp';

const FOOTER_HEIGHT = 130;

async function showToastAboveFooter() {
  const session = buildSession();
  await renderApp({
    sessions: [session],
    route: { name: 'SessionDetail', params: { sessionId: session.id } },
  });
  await fireEvent(await screen.findByTestId('screen-footer'), 'layout', {
    nativeEvent: { layout: { height: FOOTER_HEIGHT } },
  });
  await pressButton('Confirm');
  await screen.findByTestId('toast');
}

it("floats above the screen's footer", async () => {
  await showToastAboveFooter();

  expect(screen.getByTestId('toast')).toHaveStyle({ bottom: FOOTER_HEIGHT + 8 });
});

it('ignores the footer of a screen that is covered by another', async () => {
  await showToastAboveFooter();

  await pressButton('Edit session');

  expect(screen.getByTestId('toast')).toHaveStyle({ bottom: 16 });
});

it('hides when a sheet opens', async () => {
  await showToastAboveFooter();
  await pressButton(/Marina/);

  await pressButton('More options');

  expect(screen.queryByTestId('toast')).not.toBeOnTheScreen();
});
