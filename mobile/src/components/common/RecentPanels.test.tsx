import { render, screen } from '@testing-library/react-native';
import { Text } from 'react-native';
import { RecentPanels } from './RecentPanels';

function selectPanels(firstId, ...otherIds) {
  const createPanel = id => (
    <RecentPanels selectedId={id}>
      <Text>{id}</Text>
    </RecentPanels>
  );
  render(createPanel(firstId));
  for (const id of otherIds) screen.rerender(createPanel(id));
}

it('keeps the previous panel mounted and hidden', () => {
  selectPanels('hair', 'eyes');

  expect(screen.getByText('hair', { includeHiddenElements: true })).not.toBeVisible();
});

it('unmounts the least recently selected of five panels', () => {
  selectPanels('hair', 'eyes', 'nose', 'mouth', 'hair', 'top');

  const texts = screen.getAllByText(/./, { includeHiddenElements: true });
  expect(texts.map(({ props }) => props.children)).toEqual(['hair', 'mouth', 'nose', 'top']);
});
