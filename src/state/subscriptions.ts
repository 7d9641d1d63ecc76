import { NavigationContext } from '@react-navigation/native';
import { use, useCallback, useSyncExternalStore } from 'react';
import type { Source } from '../storage/source';

export const useSource = <Value>({ subscribe, get }: Source<Value>) =>
  useSyncExternalStore(subscribe, get);

/** Renders again only when the part changes. `select` must not build a new object. */
export const useSelection = <Value, Part>(source: Source<Value>, select: (value: Value) => Part) =>
  useSyncExternalStore(source.subscribe, () => select(source.get()));

/**
 * The same source, silent while this screen is covered or in another tab, so that screens left
 * mounted cost a tap nothing. They catch up when they are shown again.
 */
export function useWhileFocused<Value>({ subscribe, get }: Source<Value>): Source<Value> {
  const navigation = use(NavigationContext);
  const subscribeWhileFocused = useCallback(
    (listener: () => void) => {
      if (!navigation) return subscribe(listener);
      const stopWatchingFocus = navigation.addListener('focus', listener);
      const unsubscribe = subscribe(() => {
        if (navigation.isFocused()) listener();
      });
      return () => {
        stopWatchingFocus();
        unsubscribe();
      };
    },
    [navigation, subscribe],
  );
  return { get, subscribe: subscribeWhileFocused };
}
