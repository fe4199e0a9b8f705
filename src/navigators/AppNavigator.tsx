import {
  DefaultTheme,
  NavigationContainer,
  type Theme as NavigationTheme,
} from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactElement } from 'react';

import { useSession } from '@/hooks/common/useSession';
import { PasswordResetScreen } from '@/screens/auth/PasswordResetScreen';
import { SignInScreen } from '@/screens/auth/SignInScreen';
import { SignUpScreen } from '@/screens/auth/SignUpScreen';
import { WelcomeScreen } from '@/screens/auth/WelcomeScreen';
import { CoverageScreen } from '@/screens/coverage/CoverageScreen';
import { LiveDriveScreen } from '@/screens/liveDrive/LiveDriveScreen';
import { PermissionsScreen } from '@/screens/permissions/PermissionsScreen';
import { DirectionsScreen } from '@/screens/plan/DirectionsScreen';
import { PlaceSearchScreen } from '@/screens/plan/PlaceSearchScreen';
import { QuoteRequestScreen } from '@/screens/quotes/QuoteRequestScreen';
import { QuotesScreen } from '@/screens/quotes/QuotesScreen';
import { HotspotScreen } from '@/screens/scoreDetails/HotspotScreen';
import { ScoreDetailsScreen } from '@/screens/scoreDetails/ScoreDetailsScreen';
import { AboutScreen } from '@/screens/settings/AboutScreen';
import { DeleteAccountScreen } from '@/screens/settings/DeleteAccountScreen';
import { TripScreen } from '@/screens/trips/TripScreen';
import { useTheme } from '@/theme';

import type { StackParams } from './routes';
import { TabNavigator } from './TabNavigator';

const Stack = createNativeStackNavigator<StackParams>();
const SCREEN_OPTIONS = { headerShown: false };

function SignedOutStack({ isExpired }: { isExpired: boolean }): ReactElement {
  return (
    <Stack.Navigator
      initialRouteName={isExpired ? 'SignIn' : 'Welcome'}
      screenOptions={SCREEN_OPTIONS}
    >
      <Stack.Screen name='Welcome' component={WelcomeScreen} />
      <Stack.Screen name='SignIn' component={SignInScreen} />
      <Stack.Screen name='SignUp' component={SignUpScreen} />
      <Stack.Screen name='PasswordReset' component={PasswordResetScreen} />
    </Stack.Navigator>
  );
}

function SignedInStack({
  hasFinishedOnboarding,
}: {
  hasFinishedOnboarding: boolean;
}): ReactElement {
  return (
    <Stack.Navigator
      initialRouteName={hasFinishedOnboarding ? 'Tabs' : 'Permissions'}
      screenOptions={SCREEN_OPTIONS}
    >
      <Stack.Screen name='Tabs' component={TabNavigator} />
      <Stack.Screen name='Permissions' component={PermissionsScreen} />
      <Stack.Screen
        name='PlaceSearch'
        component={PlaceSearchScreen}
        options={{ animation: 'fade' }}
      />
      <Stack.Screen name='Directions' component={DirectionsScreen} />
      <Stack.Screen name='ScoreDetails' component={ScoreDetailsScreen} />
      <Stack.Screen name='Hotspot' component={HotspotScreen} />
      <Stack.Screen name='Trip' component={TripScreen} />
      <Stack.Screen name='LiveDrive' component={LiveDriveScreen} />
      <Stack.Screen name='Quotes' component={QuotesScreen} />
      <Stack.Screen name='QuoteRequest' component={QuoteRequestScreen} />
      <Stack.Screen name='Coverage' component={CoverageScreen} />
      <Stack.Screen name='About' component={AboutScreen} />
      <Stack.Screen name='DeleteAccount' component={DeleteAccountScreen} />
    </Stack.Navigator>
  );
}

function useNavigationTheme(): NavigationTheme {
  const { colors, isDark } = useTheme();
  return {
    ...DefaultTheme,
    dark: isDark,
    colors: {
      primary: colors.primary.text,
      background: colors.background,
      card: colors.surface,
      text: colors.text,
      border: colors.border,
      notification: colors.high.line,
    },
  };
}

export function AppNavigator(): ReactElement {
  const { session, hasFinishedOnboarding } = useSession();
  const isSignedIn = session !== null && !session.isExpired;
  return (
    // `key` resets the navigation state when the user or the sign-in state changes.
    <NavigationContainer
      key={`${session?.userId}-${isSignedIn}`}
      theme={useNavigationTheme()}
    >
      {isSignedIn ? (
        <SignedInStack hasFinishedOnboarding={hasFinishedOnboarding} />
      ) : (
        <SignedOutStack isExpired={session !== null} />
      )}
    </NavigationContainer>
  );
}
