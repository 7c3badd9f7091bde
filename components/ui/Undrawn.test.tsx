import { useEffect } from 'react';
import { Text } from 'react-native';
import { renderAsync, screen } from '@testing-library/react-native';
import { Undrawn } from './Undrawn';

test('undrawn content is rendered, but never shown, and its effects never run', async () => {
  const [rendered, effect, done] = [jest.fn(), jest.fn(), jest.fn()];
  function Content() {
    rendered();
    useEffect(() => effect(), []);
    return <Text>Bravo</Text>;
  }

  await renderAsync(
    <Undrawn onDone={done}>
      <Content />
    </Undrawn>,
  );

  expect(rendered).toHaveBeenCalled();
  expect(done).toHaveBeenCalledTimes(1);
  expect(effect).not.toHaveBeenCalled();
  expect(screen.toJSON()).toBeNull();
});
