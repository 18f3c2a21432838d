import { AppError, DEFAULT_AVATAR, defineAvatar, getOutfit, ITEMS_BY_KIND } from '@poppet/core';
import {
  act,
  fireEventAsync,
  isHiddenFromAccessibility,
  screen,
} from '@testing-library/react-native';
import { BackHandler, FlatList } from 'react-native';
import { ClosetItemImage } from '../../components/avatar/ClosetItemImage';
import { ClosetPreview } from '../../components/closet/ClosetPreview';
import { SoloAvatar } from '../../components/scene/SoloAvatar';
import { buildOwnership } from '../../state/testing/documents';
import { mockEndpoints } from '../../state/testing/fakeBackend';
import { holdNextCall } from '../../state/testing/holdNextCall';
import {
  getButton,
  pressButton,
  pressConfirmButton,
  pressControl,
  pressTab,
  queryButton,
} from '../../testing/controls';
import { advanceTime, installFakeTimers } from '../../testing/fakeTimers';
import { renderScreen } from '../../testing/renderScreen';
import { DOUBLE_TAP_INTERVAL_MS } from '../../theme/tokens';

mockEndpoints({ saveAvatar: null });

beforeEach(installFakeTimers);

const queryHeading = name => screen.queryByRole('heading', { name });
const getSavedAvatar = backend => backend.endpoints.saveAvatar.mock.lastCall[0].avatar;

function renderCloset({ tryOnItemId, ...options } = {}) {
  return renderScreen({
    route: { name: 'Closet', params: tryOnItemId && { tryOnItemId } },
    ...options,
  });
}

/** A grid mounts only its first row until it knows its size. */
async function mountGridRows(rowCount) {
  const grid = screen.root
    .findAllByType('RCTScrollView')
    .findLast(view => !isHiddenFromAccessibility(view));
  await fireEventAsync(grid, 'layout', { nativeEvent: { layout: { width: 390, height: 400 } } });
  await fireEventAsync(grid, 'contentSizeChange', 390, 130);
  for (let rowIndex = 1; rowIndex < rowCount; rowIndex++) {
    await advanceTime(50);
  }
}

afterEach(() => jest.restoreAllMocks());

describe('editing', () => {
  it('saves the chosen item and color', async () => {
    const { backend } = await renderCloset();
    await pressTab('Hair');
    await pressButton('Bob');
    await pressTab('Hair color');
    await pressControl('Teal', 'radio');

    await pressButton('Save');

    expect(getSavedAvatar(backend)).toMatchObject({
      slots: { hair: 'hair_bob' },
      colors: { hair: 'teal' },
    });
  });

  it('empties an optional slot with None', async () => {
    const { backend } = await renderCloset({ tryOnItemId: 'headwear_bow' });
    await pressButton('None');

    await pressButton('Save');

    expect(getSavedAvatar(backend).slots.headwear).toBeNull();
  });

  it('opens a grid at the row of the worn item', async () => {
    const avatar = defineAvatar({ slots: { hair: 'hair_bald' } });
    await renderCloset({ user: { avatar } });

    await pressTab('Hair');

    expect(getButton('Bald')).toBeSelected();
  });

  it('saves the color of the headwear apart from the top', async () => {
    const { backend } = await renderCloset({ tryOnItemId: 'headwear_hijab' });
    await pressControl('Maroon', 'radio');

    await pressButton('Save');

    expect(getSavedAvatar(backend).colors).toMatchObject({ headwear: 'maroon', top: 'violet' });
  });

  it('previews hair without the hat', async () => {
    await renderCloset({ tryOnItemId: 'headwear_beanie' });

    await pressTab('Hair');

    expect(
      screen.UNSAFE_getByType(ClosetPreview).findByType(SoloAvatar.type).props.avatar.slots
        .headwear,
    ).toBeNull();
  });

  it('undoes a shuffle', async () => {
    const { backend } = await renderCloset();
    await pressButton('Shuffle');

    await pressButton('Undo');
    await pressButton('Save');

    expect(getSavedAvatar(backend)).toEqual(DEFAULT_AVATAR);
  });

  it('does not render the other tiles when the selection changes', async () => {
    await renderCloset();
    await pressTab('Hair');
    const getFirstTileProps = () =>
      screen.UNSAFE_getAllByType(ClosetItemImage).find(({ props }) => props.itemId === 'hair_waves')
        .props;
    const previousProps = getFirstTileProps();

    await pressButton('Bob');

    expect(getFirstTileProps()).toBe(previousProps);
  });
});

describe('locked items', () => {
  it('lists an unowned item instead of saving it', async () => {
    const { backend } = await renderCloset({ tryOnItemId: 'headwear_crown' });

    await pressButton('Save');

    expect(getButton('Crown, Get in Store')).toBeOnTheScreen();
    expect(backend.endpoints.saveAvatar).not.toHaveBeenCalled();
  });

  it('saves the rest of the avatar on request', async () => {
    const { backend } = await renderCloset({ tryOnItemId: 'headwear_crown' });
    await pressTab('Hair');
    await pressButton('Bob');
    await pressButton('Save');

    await pressButton('Save without it');

    expect(getSavedAvatar(backend).slots).toMatchObject({ hair: 'hair_bob', headwear: null });
  });

  it('saves a purchased item', async () => {
    const { backend } = await renderCloset({
      tryOnItemId: 'headwear_crown',
      ownership: [buildOwnership({ itemId: 'headwear_crown' })],
    });

    await pressButton('Save');

    expect(getSavedAvatar(backend).slots.headwear).toBe('headwear_crown');
  });
});

describe('saved outfits', () => {
  const createOutfit = (top, colorId = 'red') =>
    getOutfit(defineAvatar({ slots: { top }, colors: { top: colorId } }));

  async function renderOutfits(outfits, options) {
    const result = await renderCloset({ user: { outfits }, ...options });
    await pressTab('Outfit');
    await pressTab('Saved');
    return result;
  }

  it('adds the worn outfit', async () => {
    const { backend } = await renderOutfits([]);

    await pressButton('Add this outfit');

    expect(backend.endpoints.saveOutfit).toHaveBeenCalledWith({
      outfit: getOutfit(DEFAULT_AVATAR),
    });
  });

  it('wears an outfit without changing the rest of the avatar', async () => {
    const { backend } = await renderOutfits([createOutfit('top_polo')], {
      tryOnItemId: 'hair_bob',
    });
    await pressButton('Polo');

    await pressButton('Save');

    expect(getSavedAvatar(backend)).toMatchObject({
      slots: { top: 'top_polo', hair: 'hair_bob' },
      colors: { top: 'red' },
    });
  });

  it('removes the selected outfit', async () => {
    const { backend } = await renderOutfits([createOutfit('top_polo')]);
    await pressButton('Polo');

    await pressButton('Remove outfit');

    expect(backend.endpoints.deleteOutfit).toHaveBeenCalledWith({
      outfit: createOutfit('top_polo'),
    });
  });

  it('offers no sixth outfit', async () => {
    await renderOutfits(
      ['red', 'navy', 'mint', 'pink', 'sand'].map(colorId => createOutfit('top_polo', colorId)),
    );

    expect(getButton('Add this outfit')).toBeDisabled();
  });

  it('names the locked item that prevents adding an outfit', async () => {
    await renderOutfits([], { tryOnItemId: 'headwear_crown' });

    expect(screen.getByText("You don't own Crown yet.")).toBeOnTheScreen();
    expect(getButton('Add this outfit')).toBeDisabled();
  });

  it('shows a failure to add an outfit', async () => {
    const { backend } = await renderOutfits([]);
    backend.endpoints.saveOutfit.mockRejectedValue(new AppError('timeout', 'no reply'));

    await pressButton('Add this outfit');

    expect(screen.getByText('That took too long. Try again.')).toBeOnTheScreen();
  });
});

describe('during a save', () => {
  it('does not offer to discard the look', async () => {
    const { backend } = await renderCloset({ tryOnItemId: 'hair_bob' });
    holdNextCall(backend.endpoints.saveAvatar);
    await pressButton('Save');

    await pressButton('Back');

    expect(queryHeading('Still saving')).toBeOnTheScreen();
    expect(queryButton('Discard')).toBeNull();
  });

  it('offers no edit', async () => {
    const { backend } = await renderCloset({ tryOnItemId: 'hair_bob' });
    holdNextCall(backend.endpoints.saveAvatar);

    await pressButton('Save');

    expect(screen.getByText('Saving your look…')).toBeOnTheScreen();
    expect(queryButton('Shuffle')).toBeNull();
  });

  it('allows edits again after a failure', async () => {
    const { backend } = await renderCloset();
    const saveCall = holdNextCall(backend.endpoints.saveAvatar);
    await pressButton('Save');

    await act(() => saveCall.reject(new AppError('timeout', 'no reply')));

    expect(getButton('Shuffle')).toBeEnabled();
  });

  it('stays open for an item that the user put on in the Store', async () => {
    const { backend } = await renderCloset({
      ownership: [buildOwnership({ itemId: 'headwear_star_boppers' })],
    });
    const saveCall = holdNextCall(backend.endpoints.saveAvatar);
    await pressButton('Save');
    await pressButton(/coins/);
    await act(saveCall.release);

    await pressButton(/^Star boppers/);
    await pressButton('Wear it');

    expect(getButton('Star boppers')).toBeSelected();
  });
});

describe('leaving', () => {
  it('returns to the previous screen after saving', async () => {
    await renderCloset({ tryOnItemId: 'hair_bob' });

    await pressButton('Save');

    expect(queryHeading('Closet')).toBeNull();
  });

  it('keeps the changes when saving fails', async () => {
    const { backend } = await renderCloset({ tryOnItemId: 'hair_bob' });
    backend.endpoints.saveAvatar.mockRejectedValue(new AppError('timeout', 'no reply'));

    await pressButton('Save');

    expect(screen.getByText('That took too long. Try again.')).toBeOnTheScreen();
    expect(getButton('Bob')).toBeSelected();
  });

  it('leaves at once without changes', async () => {
    await renderCloset();

    await pressButton('Back');

    expect(queryHeading('Closet')).toBeNull();
  });

  it('leaves with changes after Discard', async () => {
    await renderCloset({ tryOnItemId: 'hair_bob' });
    await pressButton('Back');

    await pressConfirmButton('Discard');

    expect(queryHeading('Closet')).toBeNull();
  });

  it("asks before Android's Back discards changes", async () => {
    const addBackListener = jest.spyOn(BackHandler, 'addEventListener');
    await renderCloset({ tryOnItemId: 'hair_bob' });
    const [, pressBack] = addBackListener.mock.lastCall;

    await act(async () => pressBack());

    expect(queryHeading('Discard this look?')).toBeOnTheScreen();
  });
});

describe('AvatarSetupScreen', () => {
  async function renderEditingStep() {
    const result = await renderScreen({ user: { avatar: null } });
    await pressButton(/long box braids/);
    return result;
  }

  it('saves the closest avatar in two taps', async () => {
    const { backend } = await renderEditingStep();

    await pressButton('Save');

    expect(getSavedAvatar(backend).slots.hair).toBe('hair_box_braids');
  });

  it('does not offer Sign out beside Save', async () => {
    await renderEditingStep();

    expect(queryButton('Sign out')).toBeNull();
  });

  it('returns to the starting points with Back', async () => {
    await renderEditingStep();

    await pressButton('Back');

    expect(queryHeading('Which is closest?')).toBeOnTheScreen();
  });

  it('keeps the unsaved avatar during a purchase', async () => {
    const { backend } = await renderEditingStep();
    await pressControl('Ivory', 'radio');
    await pressTab('Outfit');
    await pressTab('Headwear');
    await mountGridRows(4);
    await pressButton(/^Star boppers, locked/);
    await pressButton('Get in Store');
    await act(async () =>
      backend.update({ ownership: [buildOwnership({ itemId: 'headwear_star_boppers' })] }),
    );

    await pressButton('Wear it');
    await pressButton('Save');

    expect(getSavedAvatar(backend).slots).toMatchObject({
      skin: 'skin_ivory',
      headwear: 'headwear_star_boppers',
    });
  });

  it('offers no edit between a save and the arrival of the saved avatar', async () => {
    const { backend } = await renderEditingStep();
    backend.endpoints.saveAvatar.mockResolvedValue({});

    await pressButton('Save');

    expect(screen.getByText('Saving your look…')).toBeOnTheScreen();
    expect(queryButton('Shuffle')).toBeNull();
  });

  it('signs out after a confirmation', async () => {
    const { services } = await renderScreen({ user: { avatar: null } });
    await pressButton('Sign out');

    await advanceTime(DOUBLE_TAP_INTERVAL_MS);
    await fireEventAsync.press(screen.getAllByRole('button', { name: 'Sign out' }).at(-1));

    expect(services.firebaseClient.auth.signOut).toHaveBeenCalledTimes(1);
  });
});

describe('a grid that opens far down, at the worn item', () => {
  const listDrawnItemIds = () =>
    screen.UNSAFE_getAllByType(ClosetItemImage).map(image => image.props.itemId);
  const hairIds = ITEMS_BY_KIND.closet
    .filter(({ slot, price }) => slot === 'hair' && price === 0)
    .map(({ id }) => id);
  const wornId = hairIds[15];

  it('draws the worn item, and not the first row', async () => {
    await renderCloset({ tryOnItemId: wornId });

    expect(listDrawnItemIds()).toContain(wornId);
    expect(listDrawnItemIds()).not.toContain(hairIds[0]);
  });

  it('draws the first row when the user scrolls toward it', async () => {
    await renderCloset({ tryOnItemId: wornId });
    const grid = screen.UNSAFE_getByType(FlatList);
    await fireEventAsync(grid, 'contentSizeChange', 390, 900);

    await fireEventAsync(grid, 'scroll', { nativeEvent: { contentOffset: { y: 250 } } });

    expect(listDrawnItemIds()).toContain(hairIds[0]);
  });
});
