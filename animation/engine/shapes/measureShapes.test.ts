import { measureShapes } from './measureShapes';

describe('measureShapes', () => {
  it('has zero size for no shapes', () => {
    expect(measureShapes([])).toEqual({ x: 0, y: 0, width: 0, height: 0 });
  });

  it('contains every shape with a margin of 1', () => {
    const shapes = [
      { type: 'circle', r: 5 },
      { type: 'rect', x: 10, y: 10, width: 10, height: 20 },
    ];

    expect(measureShapes(shapes)).toEqual({ x: -6, y: -6, width: 27, height: 37 });
  });

  it('includes the width of a stroke', () => {
    const line = { type: 'path', d: 'M0 0H10', stroke: '#000000', strokeWidth: 4 };

    expect(measureShapes([line])).toEqual({ x: -3, y: -3, width: 16, height: 6 });
  });

  it('applies the transform of a group', () => {
    const group = {
      type: 'group',
      transform: { y: -60, scale: 2 },
      children: [{ type: 'rect', width: 10, height: 5 }],
    };

    expect(measureShapes([group])).toEqual({ x: -1, y: -61, width: 22, height: 12 });
  });
});
