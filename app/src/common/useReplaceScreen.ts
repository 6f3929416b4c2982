import { StackActions, useNavigation } from '@react-navigation/native';

type Routes = ReactNavigation.RootParamList;

/** The returned function does nothing once the user has left, because it would replace whichever screen is on top. */
export function useReplaceScreen(): <Name extends keyof Routes>(name: Name, params: Routes[Name]) => void {
  const navigation = useNavigation();

  return (name, params) => {
    if (navigation.isFocused()) navigation.dispatch(StackActions.replace(name, params));
  };
}
