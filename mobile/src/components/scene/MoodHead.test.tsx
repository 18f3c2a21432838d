import { DEFAULT_AVATAR } from '@poppet/core';
import { render, screen } from '@testing-library/react-native';
import { AvatarHead } from '../avatar/AvatarHead';
import { MoodHead } from './MoodHead';

it.each([
  ['mood_unhappy', 'sad'],
  ['mood_from_the_future', undefined],
  [null, undefined],
])('gives a head in %s the expression %s', (moodId, expected) => {
  render(<MoodHead avatar={DEFAULT_AVATAR} moodId={moodId} size={58} hasBadge />);

  expect(screen.UNSAFE_getByType(AvatarHead).props.expression).toBe(expected);
});
