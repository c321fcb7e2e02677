import { render, screen } from '@testing-library/react-native';

import { LongText } from '../ui/LongText';

it.each([
  ['lines', 'Uma linha do relato.\n', '\n'],
  ['a single paragraph', 'Sem pausa 🙂 ', ''],
])('loses nothing of a long text made of %s', async (_, sentence, separator) => {
  const text = sentence.repeat(1000).trim();

  await render(<LongText text={text} />);

  const blocks = screen.getAllByText(/./).map((element) => element.props.children);
  expect(blocks.length).toBeGreaterThan(1);
  expect(blocks.join(separator)).toBe(text);
});
