import { CommonActions, useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';

/** Removes `routeNames` from the stack, so that going back skips them. Pass a constant array. */
export function useRemoveRoutes(routeNames: string[]): void {
  const navigation = useNavigation();

  useEffect(() => {
    navigation.dispatch((state) => {
      const routes = state.routes.filter(({ name }) => !routeNames.includes(name));
      return CommonActions.reset({ ...state, routes, index: routes.length - 1 });
    });
  }, [navigation, routeNames]);
}
