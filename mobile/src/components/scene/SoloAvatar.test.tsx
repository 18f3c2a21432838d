import { DEFAULT_AVATAR } from '@poppet/core';
import { act, render, screen } from '@testing-library/react-native';
import { createRef } from 'react';
import { SpriteView } from './live/SpriteView';
import { SoloAvatar } from './SoloAvatar';

jest.useFakeTimers();

function renderSoloAvatar(props = {}) {
  const ref = createRef();
  render(<SoloAvatar ref={ref} avatar={DEFAULT_AVATAR} height={300} isActive={false} {...props} />);
  return ref.current;
}

function listSpriteArt() {
  return screen.UNSAFE_queryAllByType(SpriteView.type).map(view => view.props.sprite.art);
}

it('shows the held image instead of the sprites of the mood', () => {
  renderSoloAvatar({ heldImage: 42, moodId: 'mood_unhappy' });

  expect(listSpriteArt()).toEqual([42]);
});

it('shows the particles of a reaction when it starts', () => {
  const soloAvatar = renderSoloAvatar();

  act(() => soloAvatar.playReaction('cheer'));

  expect(listSpriteArt()).toHaveLength(10);
});

it('removes the particles after the reaction', async () => {
  const soloAvatar = renderSoloAvatar();
  act(() => soloAvatar.playReaction('cheer'));

  await act(() => jest.advanceTimersByTimeAsync(1500));

  expect(listSpriteArt()).toEqual([]);
});
