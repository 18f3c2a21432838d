import { AppError } from '@poppet/core';
import { act, renderHook } from '@testing-library/react-native';
import { useDebouncedQuery } from './useDebouncedQuery';

jest.useFakeTimers();

const advanceDebounce = () => act(() => jest.advanceTimersByTimeAsync(300));

function renderQuery(input, fetchData) {
  return renderHook(currentInput => useDebouncedQuery(currentInput, fetchData), {
    initialProps: input,
  });
}

describe('useDebouncedQuery', () => {
  it('fetches only the last of several quick inputs', async () => {
    const fetchData = jest.fn(async () => null);
    const { rerender } = renderQuery('an', fetchData);

    rerender('ann');
    await advanceDebounce();

    expect(fetchData.mock.calls).toEqual([['ann']]);
  });

  it('ignores a late response to an earlier input', async () => {
    const resolvers = {};
    const { result, rerender } = renderQuery(
      'an',
      input => new Promise(resolve => (resolvers[input] = resolve)),
    );
    await advanceDebounce();
    rerender('ann');
    await advanceDebounce();

    await act(async () => resolvers.ann('current'));
    await act(async () => resolvers.an('stale'));

    expect(result.current).toMatchObject({ status: 'ready', data: 'current' });
  });

  it('fetches again on retry', async () => {
    const fetchData = jest
      .fn(async () => 'data')
      .mockRejectedValueOnce(new AppError('timeout', 'no response'));
    const { result } = renderQuery('ann', fetchData);
    await advanceDebounce();

    act(() => result.current.retry());
    await advanceDebounce();

    expect(result.current).toMatchObject({ status: 'ready', data: 'data' });
  });
});
