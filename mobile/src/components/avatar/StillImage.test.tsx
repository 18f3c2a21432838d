import { render } from '@testing-library/react-native';
import { StillImage } from './StillImage';

describe('StillImage', () => {
  it('draws once for images with the same cacheKey', () => {
    const draw = jest.fn(() => ({ shapes: [], bounds: { x: 0, y: 0, width: 1, height: 1 } }));

    render(<StillImage cacheKey="shared" draw={draw} style={{ width: 10 }} />);
    render(<StillImage cacheKey="shared" draw={draw} style={{ width: 20 }} />);

    expect(draw).toHaveBeenCalledTimes(1);
  });
});
