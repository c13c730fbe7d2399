import { act, renderHook } from '@testing-library/react-native';

import { SECTION_NAMES, useSectionScroll } from './useSectionScroll';

/** Lays out sections at the offsets 200, 700, 1200, 1700 and 2200, in a page that ends at 2000. */
function renderSectionScroll() {
  const { result } = renderHook(useSectionScroll);
  result.current.scrollViewRef.current = { scrollTo: jest.fn() };
  result.current.recordHeight('Summary', 200);
  for (const section of SECTION_NAMES) result.current.recordHeight(section, 500);
  return result;
}

function emitScrollEvents(result, offsets) {
  const sizes = { contentSize: { height: 2700 }, layoutMeasurement: { height: 700 } };
  for (const y of offsets) {
    act(() => result.current.trackScroll({ nativeEvent: { ...sizes, contentOffset: { y } } }));
  }
}

it.each([
  [-40, 'Schedule'],
  [700, 'Demand'],
  [1500, 'Company'],
  [2000, 'Links'],
])('at offset %d the active section is %s', (offset, expected) => {
  const result = renderSectionScroll();

  emitScrollEvents(result, [offset]);

  expect(result.current.activeSection).toBe(expected);
});

it('scrolls to the top of the tapped section', () => {
  const result = renderSectionScroll();

  act(() => result.current.scrollToSection('Company'));

  expect(result.current.scrollViewRef.current.scrollTo).toHaveBeenCalledWith({
    y: 1200,
    animated: true,
  });
});

it.each([
  ['towards it', [300, 900], 'Lots'],
  ['away from it', [900, 1700, 1400], 'Company'],
])('after a tap on Lots and a scroll %s through %j, %s is active', (_, offsets, expected) => {
  const result = renderSectionScroll();
  act(() => result.current.scrollToSection('Lots'));

  emitScrollEvents(result, offsets);

  expect(result.current.activeSection).toBe(expected);
});
