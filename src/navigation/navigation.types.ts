import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackNavigationProp } from '@react-navigation/native-stack';
import type { Place, TrustedPerson } from '../core/api/api.types';

export type TabParamList = {
  Home: undefined;
  TrustedPeople: undefined;
  Settings: undefined;
};

export type RootStackParamList = {
  SignIn: undefined;
  SignInCode: { phoneE164: string };
  Onboarding: undefined;
  Tabs: NavigatorScreenParams<TabParamList> | undefined;
  NewJourney: { destination?: Place } | undefined;
  CurrentJourney: undefined;
  VehicleForm: undefined;
  JourneyDetail: { journeyId: string };
  TrustedPersonForm: { trustedPerson: TrustedPerson } | undefined;
  NameForm: undefined;
  HomePlace: undefined;
  Privacy: undefined;
};

/** For `useNavigation`, when a screen needs `replace` or `popTo`. */
export type RootNavigation = NativeStackNavigationProp<RootStackParamList>;

declare global {
  namespace ReactNavigation {
    interface RootParamList extends RootStackParamList {}
  }
}
