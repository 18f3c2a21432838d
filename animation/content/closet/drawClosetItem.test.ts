import { measureShapes } from '../../engine/shapes/measureShapes';
import { drawClosetItem } from './drawClosetItem';
import { createAvatar } from './testing/avatarFixtures';

describe('drawClosetItem', () => {
  it('shows a hair style without the headwear that would hide it', () => {
    const drawing = drawClosetItem(
      createAvatar({ headwear: 'headwear_hijab' }),
      'hair',
      'hair_bob',
    );

    expect(drawing).toEqual(drawClosetItem(createAvatar(), 'hair', 'hair_bob'));
  });

  it.each(['bottom_shorts', 'bottom_kilt'])(
    'shows %s without the dress that would hide it',
    itemId => {
      const drawing = drawClosetItem(createAvatar({ top: 'top_sari' }), 'bottom', itemId);

      expect(drawing).toEqual(drawClosetItem(createAvatar(), 'bottom', itemId));
    },
  );

  it('shows a dress down to the feet', () => {
    const { y, height } = measureShapes(drawClosetItem(createAvatar(), 'top', 'top_sari').shapes);

    expect(y + height).toBeGreaterThan(340);
  });

  it('shows earwear without the hair that would hide it', () => {
    const drawStuds = hair => drawClosetItem(createAvatar({ hair }), 'earwear', 'earwear_studs');

    expect(drawStuds('hair_bob')).toEqual(drawStuds('hair_buzz'));
  });

  it('omits the legs from a crop of the head', () => {
    const { y, height } = measureShapes(drawClosetItem(createAvatar(), 'hair', 'hair_bob').shapes);

    expect(y + height).toBeLessThan(300);
  });

  it('omits the clothes from a close-up of the face', () => {
    const drawEyes = top =>
      drawClosetItem(createAvatar({ top }), 'eyes', createAvatar().slots.eyes);

    expect(drawEyes('top_sari')).toEqual(drawEyes(createAvatar().slots.top));
  });

  it('removes the equipped item for a null itemId', () => {
    const drawing = drawClosetItem(createAvatar({ glasses: 'glasses_round' }), 'glasses', null);

    expect(drawing).toEqual(drawClosetItem(createAvatar(), 'glasses', null));
  });
});
