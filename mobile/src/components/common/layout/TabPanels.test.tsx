import { render, screen } from '@testing-library/react-native';
import { Profiler } from 'react';
import { StyleSheet, Text, View } from 'react-native';
import { TabPanels } from './TabPanels';

const WITH_HIDDEN = { includeHiddenElements: true };

function selectPanels(firstId, ...otherIds) {
  const createPanel = id => (
    <TabPanels selectedId={id}>
      <Text>{id}</Text>
    </TabPanels>
  );
  render(createPanel(firstId));
  for (const id of otherIds) screen.rerender(createPanel(id));
}

it('keeps the previous panel mounted and hidden', () => {
  selectPanels('hair', 'eyes');

  expect(screen.getByText('hair', WITH_HIDDEN)).not.toBeVisible();
});

it('keeps the order of its panels, because a view that moves loses its scroll position', () => {
  selectPanels('hair', 'eyes', 'nose', 'mouth', 'hair', 'top');

  const texts = screen.getAllByText(/./, WITH_HIDDEN);
  const ids = texts.map(({ props }) => props.children);
  expect(ids).toEqual(['hair', 'eyes', 'nose', 'mouth', 'top']);
});

/** Returns the result of `readScreen` for each commit of a change of tab. */
function recordTabChange(readScreen) {
  const results = [];
  const createPanel = (id, onRender = () => {}) => (
    <Profiler id="panels" onRender={onRender}>
      <TabPanels selectedId={id}>
        <Text>{id}</Text>
      </TabPanels>
    </Profiler>
  );
  render(createPanel('hair'));
  screen.rerender(createPanel('eyes', () => results.push(readScreen())));
  return results;
}

it('shows the new panel one commit after its tab', () => {
  const isMountedByCommit = recordTabChange(() => screen.queryByText('eyes', WITH_HIDDEN) !== null);

  expect(isMountedByCommit).toEqual([false, true]);
});

it('moves the previous panel off screen only when the new one is shown', () => {
  const hasOffScreenPanel = () =>
    screen
      .UNSAFE_getAllByType(View)
      .some(({ props }) => StyleSheet.flatten(props.style)?.transform);

  expect(recordTabChange(hasOffScreenPanel)).toEqual([false, true]);
});

it('blocks taps on the previous panel until the new one is shown', () => {
  const isBlockedByCommit = recordTabChange(
    () => screen.queryByTestId('tapBlocker', WITH_HIDDEN) !== null,
  );

  expect(isBlockedByCommit).toEqual([true, false]);
});

it('never exposes the previous panel to a screen reader under the new tab', () => {
  const accessibleIds = recordTabChange(() => screen.queryByText(/./)?.props.children ?? null);

  expect(accessibleIds).toEqual([null, 'eyes']);
});
