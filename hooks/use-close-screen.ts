import { StackActions, useNavigation, useRoute } from '@react-navigation/native';

/**
 * Returns a function that removes the calling screen from the stack. `goBack` removes whichever
 * screen is on top, so a double tap would close two.
 */
export function useCloseScreen(): () => void {
  const navigation = useNavigation();
  const { key } = useRoute();
  return () => {
    const state = navigation.getState();
    if (state?.routes.some((route) => route.key === key)) {
      navigation.dispatch({ ...StackActions.pop(), source: key, target: state.key });
    }
  };
}
