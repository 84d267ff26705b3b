import type { AuthParamList, MemberParamList } from './paramLists';

// Types useNavigation() everywhere.
declare global {
  namespace ReactNavigation {
    interface RootParamList extends AuthParamList, MemberParamList {}
  }
}
