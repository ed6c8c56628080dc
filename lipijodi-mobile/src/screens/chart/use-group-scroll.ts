import { CATEGORIES, type Category } from 'lipijodi-content';
import { type RefObject, useRef, useState } from 'react';
import type {
  LayoutChangeEvent,
  NativeScrollEvent,
  NativeSyntheticEvent,
  ScrollView,
} from 'react-native';

/** A group counts as current a little before its title reaches the top. */
const LEAD_PX = 80;

interface GroupScroll {
  scrollRef: RefObject<ScrollView | null>;
  current: Category;
  jumpTo: (category: Category) => void;
  onScroll: (event: NativeSyntheticEvent<NativeScrollEvent>) => void;
  /** For what stands above the groups. The web reports its change of size, but not their move. */
  onIntroLayout: (event: LayoutChangeEvent) => void;
  /** `offset` counts from the first group. */
  onGroupLayout: (category: Category, offset: number) => void;
}

/** Keeps the chart's chips and its scroll position in step. */
export function useGroupScroll(): GroupScroll {
  const scrollRef = useRef<ScrollView>(null);
  const introHeight = useRef(0);
  const offsets = useRef(new Map<Category, number>());
  const chosenBeforeLayout = useRef<Category>(null);
  const [current, setCurrent] = useState<Category>(CATEGORIES[0]);

  const topOf = (category: Category): number =>
    introHeight.current + (offsets.current.get(category) ?? NaN);

  function jumpTo(category: Category): void {
    const isLaidOut = offsets.current.has(category);
    chosenBeforeLayout.current = isLaidOut ? null : category;
    if (isLaidOut) scrollRef.current?.scrollTo({ y: topOf(category), animated: false });
    setCurrent(category);
  }

  function onScroll({ nativeEvent }: NativeSyntheticEvent<NativeScrollEvent>): void {
    const { contentOffset, contentSize, layoutMeasurement } = nativeEvent;
    // The last group is too short ever to reach the top.
    const isAtEnd = contentOffset.y + layoutMeasurement.height >= contentSize.height - 1;
    const line = isAtEnd ? Infinity : contentOffset.y + LEAD_PX;
    setCurrent(CATEGORIES.filter((category) => topOf(category) <= line).at(-1) ?? CATEGORIES[0]);
  }

  function onIntroLayout({ nativeEvent }: LayoutChangeEvent): void {
    introHeight.current = nativeEvent.layout.y + nativeEvent.layout.height;
  }

  function onGroupLayout(category: Category, offset: number): void {
    offsets.current.set(category, offset);
    if (category === chosenBeforeLayout.current) jumpTo(category);
  }

  return { scrollRef, current, jumpTo, onScroll, onIntroLayout, onGroupLayout };
}
