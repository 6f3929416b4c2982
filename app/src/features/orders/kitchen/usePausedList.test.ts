import { act, renderHook } from '@testing-library/react-native';
import { usePausedList } from './usePausedList';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

/** Presses `soup`, which the live list then loses. */
function renderPressedList() {
  const { result, rerender } = renderHook(usePausedList, { initialProps: ['soup', 'plov'] });
  act(() => result.current.handlePress('soup'));
  rerender(['plov']);
  return result;
}

test('keeps the pressed row during the interval of a double tap', () => {
  const result = renderPressedList();

  act(() => jest.advanceTimersByTime(500));

  expect(result.current).toMatchObject({ items: ['soup', 'plov'], pressedIds: ['soup'] });
});

test('applies the withheld update once the pause ends', () => {
  const result = renderPressedList();

  act(() => jest.advanceTimersByTime(600));

  expect(result.current).toMatchObject({ items: ['plov'], pressedIds: [] });
});

test('extends the pause on another press', () => {
  const result = renderPressedList();
  act(() => jest.advanceTimersByTime(500));

  act(() => result.current.handlePress('plov'));
  act(() => jest.advanceTimersByTime(500));

  expect(result.current.items).toEqual(['soup', 'plov']);
});
