import { getFocusedRouteNameFromRoute, StackActions } from '@react-navigation/native';
import { INITIAL_TAB_NAME, useStack, type TabRoutes } from './routes';

/** Returns to the screen beneath once a form is saved. Unlike Back, `LeaveGuard` lets it pass. */
export function useReturn() {
  const stack = useStack();
  return () => {
    const origin = stack.getState().routes.at(-2);
    if (origin) stack.dispatch(StackActions.popTo(origin.name, undefined, { merge: true }));
  };
}

/** For a screen of the root stack: closes all that covers the tabs, and opens `screen` in the tab. */
export function useReturnToTab() {
  const stack = useStack();
  return <Name extends keyof TabRoutes>(screen: Name, params: TabRoutes[Name]) => {
    const [tabsRoute = {}] = stack.getState().routes;
    const tabName = getFocusedRouteNameFromRoute(tabsRoute) ?? INITIAL_TAB_NAME;
    stack.dispatch(StackActions.popTo('Tabs', { screen: tabName, params: { screen, params } }));
  };
}
