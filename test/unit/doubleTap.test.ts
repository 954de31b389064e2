import { isStrayTap } from '../../src/utils/doubleTap';

const here = { pageX: 100, pageY: 400 };

beforeAll(() => jest.useFakeTimers());
beforeEach(() => jest.advanceTimersByTime(1000));

test('only a quick second tap in the same place is stray', () => {
  expect(isStrayTap(here)).toBe(false);
  jest.advanceTimersByTime(180);
  expect(isStrayTap({ pageX: 108, pageY: 395 })).toBe(true);
  jest.advanceTimersByTime(180);
  expect(isStrayTap(here)).toBe(false);
  expect(isStrayTap({ ...here, pageY: 460 })).toBe(false);
});

test('a control for quick taps takes its own, but not those meant for another', () => {
  const stepper = {};
  expect([isStrayTap(here, stepper), isStrayTap(here, stepper)]).toEqual([false, false]);
  expect(isStrayTap(here, {})).toBe(true);
});

test('keys and screen readers are never stray', () => {
  const key = { pageX: 0, pageY: 0, detail: 0 };
  expect([key, key, {}, undefined].map(press => isStrayTap(press))).toEqual([
    false,
    false,
    false,
    false,
  ]);
});
