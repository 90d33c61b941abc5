import { expect, test } from '@jest/globals';
import { renderAsync, screen } from '@testing-library/react-native';
import { Text } from 'react-native';
import { LiveList } from '../../../mobile-app/components/common/LiveList';

const listOf = (...ids: string[]) => (
  <LiveList
    rows={ids.map((id) => ({ id }))}
    renderRow={({ id }) => <Text>{id}</Text>}
    query={{ isError: false, refetch: async () => {} }}
    empty={null}
  />
);

test('a row may report its size after the list has lost it', async () => {
  await renderAsync(listOf('first', 'second', 'third'));
  let row = await screen.findByText('third');
  while (!row.props.onLayout) row = row.parent;
  const { onLayout } = row.props;

  await screen.rerenderAsync(listOf('first'));
  expect(() => onLayout({ nativeEvent: { layout: { width: 390, height: 120 } } })).not.toThrow();
  expect(screen.getByText('first')).toBeOnTheScreen();
});
