import type { BottomArt, ShoeArt } from '../partFormats';

/** Returns `bottom` with its sock, the shoe and its trouser leg layered into `shin`. */
export function combineBottomAndShoes(bottom: BottomArt, { kind, shoe }: ShoeArt): BottomArt {
  const { shin, sock, trouserLeg } = bottom;
  const leg = kind === 'open' ? shin : { ...shin, ...sock };
  return {
    ...bottom,
    shin: kind === 'boot' ? { ...leg, ...trouserLeg, ...shoe } : { ...leg, ...shoe, ...trouserLeg },
  };
}
