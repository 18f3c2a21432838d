import { PLACE_BOUNDS } from '../../engine/places/placeArt';
import { renderSvg } from '../../engine/shapes/renderSvg';
import { composePlace, drawPlace } from './drawPlace';
import { PLACE_VARIANTS } from './testing/placeVariants';

const ARGUMENT_COUNTS = { m: 2, l: 2, h: 1, v: 1, c: 6, s: 4, q: 4, t: 2, a: 7, z: 0 };

function renderPlace(placeId, isNight) {
  return renderSvg(drawPlace(placeId, isNight), PLACE_BOUNDS);
}

function findAttributeValues(markup, namePattern) {
  return [...markup.matchAll(new RegExp(` (?:${namePattern})="([^"]*)"`, 'g'))].map(
    match => match[1],
  );
}

/** The decoder on iOS misparses arc flags that are not separated by spaces. */
function isPortableCommand(command) {
  const values = command.slice(1).split(' ').filter(Boolean);
  return (
    values.length === ARGUMENT_COUNTS[command[0].toLowerCase()] &&
    values.every(value => /^-?\d*\.?\d+$/.test(value))
  );
}

describe.each(PLACE_VARIANTS)('$placeId with isNight $isNight', ({ placeId, isNight }) => {
  const markup = renderPlace(placeId, isNight);

  it('gives every path command its arguments as space-separated decimals', () => {
    const commands = findAttributeValues(markup, 'd').flatMap(path => path.split(/(?=[a-z])/i));

    expect(commands.filter(command => !isPortableCommand(command))).toEqual([]);
  });

  it('contains only finite numbers', () => {
    expect(markup.match(/NaN|Infinity|undefined/g)).toBeNull();
  });

  it('paints only with opaque hex colors and gradients', () => {
    const paints = findAttributeValues(markup, 'fill|stroke|stop-color');

    expect(paints.filter(paint => !/^(#[0-9a-f]{6}|none|url\(#.+\))$/i.test(paint))).toEqual([]);
  });

  it('renders to less than 100 kB of markup', () => {
    expect(markup.length).toBeLessThan(100_000);
  });

  it('animates 1 to 4 views', () => {
    expect([1, 2, 3, 4]).toContain(composePlace(placeId, isNight).sprites.length);
  });
});

describe('drawPlace', () => {
  it('draws 45 different pictures', () => {
    const pictures = new Set(
      PLACE_VARIANTS.map(({ placeId, isNight }) => renderPlace(placeId, isNight)),
    );

    expect(pictures.size).toBe(45);
  });

  it('draws the day of a place that has no night palette', () => {
    expect(drawPlace('place_candy_land', true)).toEqual(drawPlace('place_candy_land', false));
  });
});
