import { act, render, screen } from '@testing-library/react-native';
import { RefreshControl } from 'react-native';
import { Scroll } from '../src/components/kit/Screen';

test('the refresh spinner answers a pull, and no refresh in the background', () => {
  const refetch = jest.fn();
  const list = (isRefetching) => <Scroll query={{ isRefetching, refetch }}>{null}</Scroll>;
  const control = () => screen.UNSAFE_getByType(RefreshControl).props;
  const spinsWhile = (isRefetching) => {
    screen.rerender(list(isRefetching));
    return control().refreshing;
  };
  render(list(false));
  expect([true, false].map(spinsWhile)).toEqual([false, false]);
  act(() => control().onRefresh());
  expect(refetch).toHaveBeenCalledTimes(1);
  expect([true, false, true].map(spinsWhile)).toEqual([true, false, false]);
});
