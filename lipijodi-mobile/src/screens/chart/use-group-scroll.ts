import { CATEGORIES, type Category } from 'lipijodi-content';
import { type RefObject, useRef, useState } from 'react';
import type { NativeScrollEvent, NativeSyntheticEvent, ScrollView } from 'react-native';

/** A group counts as current a little before its title reaches the top. */
const LEAD_PX = 80;

interface GroupScroll {
  scrollRef: RefObject<ScrollView | null>;
  current: Category;
  jumpTo: (category: Category) => void;
  onScroll: (event: NativeSyntheticEvent<NativeScrollEvent>) => void;
  onGroupLayout: (category: Category, top: number) => void;
}

/** Keeps the chart's chips and its scroll position in step. */
export function useGroupScroll(): GroupScroll {
  const scrollRef = useRef<ScrollView>(null);
  const tops = useRef(new Map<Category, number>());
  const [current, setCurrent] = useState<Category>(CATEGORIES[0]);

  function jumpTo(category: Category): void {
    scrollRef.current?.scrollTo({ y: tops.current.get(category), animated: false });
    setCurrent(category);
  }

  function onScroll({ nativeEvent }: NativeSyntheticEvent<NativeScrollEvent>): void {
    const { contentOffset, contentSize, layoutMeasurement } = nativeEvent;
    // The last group is too short ever to reach the top.
    const isAtEnd = contentOffset.y + layoutMeasurement.height >= contentSize.height - 1;
    const line = isAtEnd ? Infinity : contentOffset.y + LEAD_PX;
    const passed = CATEGORIES.filter((category) => (tops.current.get(category) ?? NaN) <= line);
    setCurrent(passed.at(-1) ?? CATEGORIES[0]);
  }

  function onGroupLayout(category: Category, top: number): void {
    const wasChosenEarly = !tops.current.has(category) && category === current;
    tops.current.set(category, top);
    if (wasChosenEarly && category !== CATEGORIES[0]) jumpTo(category);
  }

  return { scrollRef, current, jumpTo, onScroll, onGroupLayout };
}
