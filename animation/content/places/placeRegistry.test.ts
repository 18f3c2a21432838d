import { ITEMS_BY_KIND } from '@poppet/core';
import { getPlaceArt, PLACE_ART } from './placeRegistry';

const places = ITEMS_BY_KIND.place;
const nightPlaces = places.filter(place => place.nightChance > 0);

describe('the place catalog', () => {
  it('has 24 places', () => {
    expect(places).toHaveLength(24);
  });

  it('prices Beach, Paris and Park at 0', () => {
    const freeIds = places.filter(place => place.price === 0).map(place => place.id);

    expect(freeIds).toEqual(['place_beach', 'place_paris', 'place_park']);
  });

  it('prices every other place from 40 to 150 coins', () => {
    const paidPlaces = places.filter(place => place.price !== 0);

    expect(paidPlaces.filter(place => place.price < 40 || place.price > 150)).toEqual([]);
  });

  it('has 21 places with a night variant', () => {
    expect(nightPlaces).toHaveLength(21);
  });

  it('keeps each nightChance between 0.2 and 0.5', () => {
    expect(nightPlaces.filter(({ nightChance }) => nightChance < 0.2 || nightChance > 0.5)).toEqual(
      [],
    );
  });
});

describe('PLACE_ART', () => {
  it('has exactly the ids of the catalog', () => {
    expect(Object.keys(PLACE_ART).sort()).toEqual(places.map(place => place.id).sort());
  });

  it('has a night palette for exactly the places with a nightChance', () => {
    expect(places.filter(place => getPlaceArt(place.id).hasNightPalette)).toEqual(nightPlaces);
  });
});

describe('getPlaceArt', () => {
  it.each(['place_atlantis', 'constructor', ''])('falls back to Beach for the id "%s"', placeId => {
    expect(getPlaceArt(placeId)).toBe(PLACE_ART.place_beach());
  });
});
