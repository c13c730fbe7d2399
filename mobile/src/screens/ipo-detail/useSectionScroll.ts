import { useCallback, useRef, useState, type RefObject } from 'react';
import type { NativeScrollEvent, NativeSyntheticEvent } from 'react-native';
import type { KeyboardAwareScrollViewRef } from 'react-native-keyboard-controller';
import { useReducedMotion } from 'react-native-reanimated';

export const SECTION_NAMES = ['Schedule', 'Demand', 'Company', 'Lots', 'Links'] as const;
export type SectionName = (typeof SECTION_NAMES)[number];
type BlockName = SectionName | 'Summary';

/** A section becomes active when its top is this close to the section bar. */
const ACTIVATION_DISTANCE = 64;
/** The scroll offset at which the first line of the name has left the screen. */
const NAME_HIDDEN_OFFSET = 32;
const END_TOLERANCE = 2;

interface SectionScroll {
  scrollViewRef: RefObject<KeyboardAwareScrollViewRef | null>;
  activeSection: SectionName;
  isNameHidden: boolean;
  recordHeight: (blockName: BlockName, height: number) => void;
  scrollToSection: (section: SectionName) => void;
  trackScroll: (event: NativeSyntheticEvent<NativeScrollEvent>) => void;
}

/** Synchronises the sticky section bar and the scroll position, in both directions. */
export function useSectionScroll(): SectionScroll {
  const isMotionReduced = useReducedMotion();
  const scrollViewRef = useRef<KeyboardAwareScrollViewRef>(null);
  const heightsRef = useRef(new Map<BlockName, number>());
  const jumpRef = useRef<{ targetOffset: number; distance: number } | null>(null);
  const [activeSection, setActiveSection] = useState<SectionName>('Schedule');
  const [isNameHidden, setIsNameHidden] = useState(false);

  const recordHeight = useCallback((blockName: BlockName, height: number) => {
    heightsRef.current.set(blockName, height);
  }, []);

  function getSectionOffset(section: SectionName): number {
    const blocksAbove: BlockName[] = [
      'Summary',
      ...SECTION_NAMES.slice(0, SECTION_NAMES.indexOf(section)),
    ];
    return blocksAbove.reduce((sum, name) => sum + (heightsRef.current.get(name) ?? 0), 0);
  }

  function findActiveSection(scroll: NativeScrollEvent): SectionName {
    const offset = scroll.contentOffset.y;
    const maxOffset = scroll.contentSize.height - scroll.layoutMeasurement.height;
    // The last section is too short to reach the bar.
    if (offset > 0 && offset >= maxOffset - END_TOLERANCE) return 'Links';
    const reachedSections = SECTION_NAMES.filter(
      (section) => getSectionOffset(section) <= offset + ACTIVATION_DISTANCE,
    );
    return reachedSections.at(-1) ?? 'Schedule';
  }

  function scrollToSection(section: SectionName): void {
    const targetOffset = getSectionOffset(section);
    jumpRef.current = { targetOffset, distance: Infinity };
    setActiveSection(section);
    scrollViewRef.current?.scrollTo({ y: targetOffset, animated: !isMotionReduced });
  }

  function trackScroll({ nativeEvent }: NativeSyntheticEvent<NativeScrollEvent>): void {
    const offset = nativeEvent.contentOffset.y;
    setIsNameHidden(offset > NAME_HIDDEN_OFFSET);

    // A tapped tab stays selected until the page moves away from its section.
    const jump = jumpRef.current;
    if (jump !== null) {
      const distance = Math.abs(jump.targetOffset - offset);
      jumpRef.current = distance <= jump.distance ? { ...jump, distance } : null;
    }
    if (jumpRef.current === null) setActiveSection(findActiveSection(nativeEvent));
  }

  return { scrollViewRef, activeSection, isNameHidden, recordHeight, scrollToSection, trackScroll };
}
