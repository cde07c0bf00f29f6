import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactElement } from 'react';
import { SignInCodeScreen } from '../modules/auth/screens/sign-in-code/sign-in-code.screen';
import { SignInScreen } from '../modules/auth/screens/sign-in/sign-in.screen';
import { selectUser } from '../modules/auth/store/session.selector';
import { CurrentJourneyScreen } from '../modules/journey/screens/current-journey/current-journey.screen';
import { JourneyDetailScreen } from '../modules/journey/screens/journey-detail/journey-detail.screen';
import { NewJourneyScreen } from '../modules/journey/screens/new-journey/new-journey.screen';
import { VehicleFormScreen } from '../modules/journey/screens/vehicle-form/vehicle-form.screen';
import { useOnboardingStatus } from '../modules/onboarding/hooks/use-onboarding-status.hook';
import { OnboardingScreen } from '../modules/onboarding/screens/onboarding/onboarding.screen';
import { HomePlaceScreen } from '../modules/settings/screens/home-place/home-place.screen';
import { NameFormScreen } from '../modules/settings/screens/name-form/name-form.screen';
import { PrivacyScreen } from '../modules/settings/screens/privacy/privacy.screen';
import { TrustedPersonFormScreen } from '../modules/trusted-people/screens/trusted-person-form/trusted-person-form.screen';
import { useAppSelector } from '../store/hooks';
import type { RootStackParamList } from './navigation.types';
import { TabsNavigator } from './tabs.navigator';

const Stack = createNativeStackNavigator<RootStackParamList>();

// On iOS, presentation 'modal' would cover the check-in, the sheets and the toasts.
// The swipe-back gesture would cancel a hold on "Alert my people" when the thumb moves.
const MODAL_OPTIONS = {
  animation: 'slide_from_bottom',
  gestureEnabled: false,
} as const;

export function RootNavigator(): ReactElement {
  const isSignedIn = useAppSelector(state => selectUser(state) !== null);
  const { onboardingStatus, finishOnboarding } = useOnboardingStatus();
  return (
    <Stack.Navigator screenOptions={{ headerShown: false }}>
      {!isSignedIn && (
        <>
          <Stack.Screen name="SignIn" component={SignInScreen} />
          <Stack.Screen name="SignInCode" component={SignInCodeScreen} />
        </>
      )}
      {isSignedIn && onboardingStatus === 'required' && (
        <Stack.Screen name="Onboarding">
          {() => <OnboardingScreen onFinish={finishOnboarding} />}
        </Stack.Screen>
      )}
      {isSignedIn && onboardingStatus !== 'required' && (
        <>
          <Stack.Screen
            name="Tabs"
            component={TabsNavigator}
            initialParams={
              onboardingStatus === 'finished'
                ? { screen: 'TrustedPeople' }
                : undefined
            }
          />
          <Stack.Screen name="JourneyDetail" component={JourneyDetailScreen} />
          <Stack.Screen name="Privacy" component={PrivacyScreen} />
          <Stack.Group screenOptions={MODAL_OPTIONS}>
            <Stack.Screen name="NewJourney" component={NewJourneyScreen} />
            <Stack.Screen
              name="CurrentJourney"
              component={CurrentJourneyScreen}
            />
            <Stack.Screen name="VehicleForm" component={VehicleFormScreen} />
            <Stack.Screen
              name="TrustedPersonForm"
              component={TrustedPersonFormScreen}
            />
            <Stack.Screen name="NameForm" component={NameFormScreen} />
            <Stack.Screen name="HomePlace" component={HomePlaceScreen} />
          </Stack.Group>
        </>
      )}
    </Stack.Navigator>
  );
}
