import { StackActions } from '@react-navigation/native';
import { useStack } from './routes';

/** Returns to the screen beneath once a form is saved. Unlike Back, `LeaveGuard` lets it pass. */
export function useReturn() {
  const stack = useStack();
  return () => {
    const origin = stack.getState().routes.at(-2);
    if (origin) stack.dispatch(StackActions.popTo(origin.name, origin.params));
  };
}
