import { parseArgs } from 'node:util';
import { ITEMS_BY_KIND } from '@poppet/core';
import { renderSvg } from '../../mobile/src/art/renderSvg';
import { drawPlace } from '../../mobile/src/scene/places/drawPlace';
import { PLACE_BOUNDS } from '../../mobile/src/scene/places/placeArt';
import { saveContactSheet } from './saveContactSheet';

const { positionals } = parseArgs({ allowPositionals: true });
const cells = ITEMS_BY_KIND.place
  .filter(place => positionals.length === 0 || positionals.some(text => place.id.includes(text)))
  .flatMap(place =>
    (place.nightChance > 0 ? [false, true] : [false]).map(isNight => ({
      label: place.name,
      svg: renderSvg(drawPlace(place.id, isNight), PLACE_BOUNDS),
    })),
  );
void saveContactSheet('places', cells, { columnCount: 2, cellWidth: 780, cellHeight: 560 });
