import { findGiftArt } from '@poppet/animation/content/clipLibrary';
import { MASCOT_AVATAR } from '@poppet/animation/content/mascot';
import { DEFAULT_AVATAR, ITEMS_BY_KIND } from '@poppet/core';
import { render } from '@testing-library/react-native';
import { Image } from 'expo-image';
import { ItemThumbnail } from './ItemThumbnail';

function renderImageSources(itemId, props = {}) {
  const thumbnail = render(
    <ItemThumbnail
      itemId={itemId}
      avatar={DEFAULT_AVATAR}
      partnerAvatar={MASCOT_AVATAR}
      width={100}
      height={90}
      {...props}
    />,
  );
  return thumbnail.UNSAFE_queryAllByType(Image).map(image => image.props.source);
}

it.each(['action_high_five', 'gift_kitten'])('draws %s as a single image', itemId => {
  expect(renderImageSources(itemId)).toHaveLength(1);
});

it.each(ITEMS_BY_KIND.place)('shows $id as a bundled image', ({ id }) => {
  expect(renderImageSources(id)).toEqual([expect.not.stringContaining('image/svg+xml')]);
});

it('draws a pet with the art of its clips', () => {
  expect(renderImageSources('gift_puppy')).toEqual([expect.stringContaining('image/svg+xml')]);
});

it('shows the egg instead of the chick that hatches from it', () => {
  expect(renderImageSources('gift_egg')).toEqual([findGiftArt('gift_egg').image]);
});

it('draws nothing for an unknown item', () => {
  expect(renderImageSources('action_from_the_future')).toEqual([]);
});

it('redraws a cached action for another partner', () => {
  const firstSources = renderImageSources('action_hug');

  expect(renderImageSources('action_hug', { partnerAvatar: DEFAULT_AVATAR })).not.toEqual(
    firstSources,
  );
});

it('redraws a cached action when it is received', () => {
  const sentSources = renderImageSources('action_poke');

  expect(renderImageSources('action_poke', { isReceived: true })).not.toEqual(sentSources);
});
