import { createVerticalGradient } from './gradients';
import { renderSvg } from './renderSvg';

const bounds = { x: -5, y: -10, width: 20, height: 30 };

describe('renderSvg', () => {
  it('sizes the document to the bounds', () => {
    expect(renderSvg([], bounds)).toContain('viewBox="-5 -10 20 30" width="20" height="30"');
  });

  it('does not fill a shape that has no fill', () => {
    const markup = renderSvg([{ type: 'path', d: 'M0 0H5', stroke: '#FFFFFF' }], bounds);

    expect(markup).toContain('fill="none"');
  });

  it('replaces a group by its only child, with both transforms', () => {
    const circle = { type: 'circle', r: 1, transform: { y: 2 } };
    const group = { type: 'group', transform: { x: 1, scale: 3 }, children: [circle] };

    expect(renderSvg([group], bounds)).toContain(
      '<circle r="1" transform="translate(1 0) scale(3 3) translate(0 2)"/></svg>',
    );
  });

  it('defines equal gradients once', () => {
    const circles = [1, 2].map(r => ({
      type: 'circle',
      r,
      fill: createVerticalGradient('#000000', '#FFFFFF'),
    }));

    expect(renderSvg(circles, bounds).match(/<linearGradient/g)).toHaveLength(1);
  });

  it('prefixes gradient ids with idPrefix', () => {
    const circle = { type: 'circle', r: 1, fill: createVerticalGradient('#000000', '#FFFFFF') };

    expect(renderSvg([circle], bounds, 'left')).toContain('fill="url(#left-0)"');
  });
});
