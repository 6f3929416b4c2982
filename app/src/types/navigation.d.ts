import type { RootStackParamList } from '../navigation/RootStack';

// Gives `useNavigation` the routes and their parameters everywhere, without an import of `navigation/`.
declare global {
  namespace ReactNavigation {
    interface RootParamList extends RootStackParamList {}
  }
}
