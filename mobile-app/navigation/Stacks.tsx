import { NavigationContainer, useNavigationContainerRef } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useEffect, type ReactNode } from 'react';
import { withErrorBoundary } from '../components/common/ScreenBoundary';
import { useAccount } from '../context/SessionContext';
import { navigationTheme } from '../design-system/theme';
import type { RideLink } from '../hooks/useRideLink';
import { CodeScreen } from '../screens/CodeScreen';
import { CreateRideScreen } from '../screens/CreateRideScreen';
import { CreditsScreen } from '../screens/CreditsScreen';
import { DeleteAccountScreen } from '../screens/DeleteAccountScreen';
import { EditProfileScreen } from '../screens/EditProfileScreen';
import { EditRideScreen } from '../screens/EditRideScreen';
import { EmailScreen } from '../screens/EmailScreen';
import { MapPickerScreen } from '../screens/MapPickerScreen';
import { PasskeysScreen } from '../screens/PasskeysScreen';
import { PlacePickerScreen } from '../screens/PlacePickerScreen';
import { ProfileSetupScreen } from '../screens/ProfileSetupScreen';
import { RideDetailScreen } from '../screens/RideDetailScreen';
import { SearchScreen } from '../screens/SearchScreen';
import { WelcomeScreen } from '../screens/WelcomeScreen';
import { HomeTabs } from './HomeTabs';
import type { StackRoutes } from './routes';

const Stack = createNativeStackNavigator<StackRoutes>();

const CONTAINER = { theme: navigationTheme, documentTitle: { enabled: false } };
const NAVIGATOR = { screenOptions: { headerShown: false }, screenLayout: withErrorBoundary };

export function SignInStack(): ReactNode {
  return (
    <NavigationContainer {...CONTAINER}>
      <Stack.Navigator {...NAVIGATOR}>
        <Stack.Screen name="Welcome" component={WelcomeScreen} />
        <Stack.Screen name="Email" component={EmailScreen} />
        <Stack.Screen name="Code" component={CodeScreen} />
      </Stack.Navigator>
    </NavigationContainer>
  );
}

export function SignedInStack({ link }: { link: RideLink | null }): ReactNode {
  const hasProfile = useAccount().user.profile !== null;
  const navigation = useNavigationContainerRef<StackRoutes>();

  useEffect(() => {
    if (!link || !hasProfile) return;
    navigation.navigate('RideDetail', { rideId: link.rideId });
    link.markOpened();
  }, [link, hasProfile, navigation]);

  return (
    <NavigationContainer key={String(hasProfile)} ref={navigation} {...CONTAINER}>
      <Stack.Navigator {...NAVIGATOR}>
        {hasProfile ? (
          <>
            <Stack.Screen name="Home" component={HomeTabs} />
            <Stack.Screen name="Search" component={SearchScreen} />
            <Stack.Screen name="CreateRide" component={CreateRideScreen} />
            <Stack.Screen name="EditRide" component={EditRideScreen} />
            <Stack.Screen name="RideDetail" component={RideDetailScreen} />
            <Stack.Screen name="PlacePicker" component={PlacePickerScreen} />
            <Stack.Screen name="MapPicker" component={MapPickerScreen} />
            <Stack.Screen name="EditProfile" component={EditProfileScreen} />
            <Stack.Screen name="Passkeys" component={PasskeysScreen} />
            <Stack.Screen name="Credits" component={CreditsScreen} />
            <Stack.Screen name="DeleteAccount" component={DeleteAccountScreen} />
          </>
        ) : (
          <Stack.Screen name="ProfileSetup" component={ProfileSetupScreen} />
        )}
      </Stack.Navigator>
    </NavigationContainer>
  );
}
