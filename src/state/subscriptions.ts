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
      let isFocused = navigation.isFocused();
      const removeBlurListener = navigation.addListener('blur', () => {
        isFocused = false;
      });
      const removeFocusListener = navigation.addListener('focus', () => {
        isFocused = true;
        listener();
      });
      const unsubscribe = subscribe(() => {
        if (isFocused) listener();
      });
      return () => {
        removeBlurListener();
        removeFocusListener();
        unsubscribe();
      };
    },
    [navigation, subscribe],
  );
  return { get, subscribe: subscribeWhileFocused };
}
