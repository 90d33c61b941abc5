import {
  NavigationContainer,
  StackActions,
  useNavigationContainerRef,
} from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useEffect, useState, type ReactNode } from 'react';
import { useDevice } from '../context/DeviceContext';
import { useAccount } from '../context/SessionContext';
import { navigationTheme } from '../design-system/theme';
import { AlertsScreen } from '../screens/AlertsScreen';
import { BlockedScreen } from '../screens/BlockedScreen';
import { CodeScreen } from '../screens/CodeScreen';
import { CreateRideScreen } from '../screens/CreateRideScreen';
import { CreditsScreen } from '../screens/CreditsScreen';
import { DeleteAccountScreen } from '../screens/DeleteAccountScreen';
import { EditProfileScreen } from '../screens/EditProfileScreen';
import { EditRideScreen } from '../screens/EditRideScreen';
import { EmailScreen } from '../screens/EmailScreen';
import { MapPickerScreen } from '../screens/MapPickerScreen';
import { NearRidesScreen } from '../screens/NearRidesScreen';
import { PasskeysScreen } from '../screens/PasskeysScreen';
import { PlacePickerScreen } from '../screens/PlacePickerScreen';
import { ProfileSetupScreen } from '../screens/ProfileSetupScreen';
import { ReportScreen } from '../screens/ReportScreen';
import { RideDetailScreen } from '../screens/RideDetailScreen';
import { SearchScreen } from '../screens/SearchScreen';
import { UpdatesScreen } from '../screens/UpdatesScreen';
import { WelcomeScreen } from '../screens/WelcomeScreen';
import { HomeTabs } from './HomeTabs';
import type { StackRoutes } from './routes';
import { screenLayout } from './screenLayout';

const Stack = createNativeStackNavigator<StackRoutes>();

const CONTAINER = { theme: navigationTheme, documentTitle: { enabled: false } };
const NAVIGATOR = { screenOptions: { headerShown: false }, screenLayout };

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

interface Props {
  linkedRideId: string | null;
  onLinkOpened(): void;
}

export function SignedInStack({ linkedRideId, onLinkOpened }: Props): ReactNode {
  const hasProfile = useAccount().user.profile !== null;
  const { passkeys } = useDevice();
  const [owesPasskeyOffer, setOwesPasskeyOffer] = useState(!hasProfile && passkeys !== null);
  const isSetUp = hasProfile && !owesPasskeyOffer;
  const navigation = useNavigationContainerRef<StackRoutes>();

  useEffect(() => {
    if (!linkedRideId || !isSetUp) return;
    const shown = navigation.getCurrentRoute();
    if (shown?.name !== 'RideDetail' || shown.params.rideId !== linkedRideId)
      navigation.dispatch(StackActions.push('RideDetail', { rideId: linkedRideId }));
    onLinkOpened();
  }, [linkedRideId, onLinkOpened, isSetUp, navigation]);

  return (
    <NavigationContainer key={String(isSetUp)} ref={navigation} {...CONTAINER}>
      <Stack.Navigator {...NAVIGATOR}>
        {isSetUp ? (
          <>
            <Stack.Screen name="Home" component={HomeTabs} />
            <Stack.Screen name="Search" component={SearchScreen} />
            <Stack.Screen name="CreateRide" component={CreateRideScreen} />
            <Stack.Screen name="EditRide" component={EditRideScreen} />
            <Stack.Screen name="RideDetail" component={RideDetailScreen} />
            <Stack.Screen name="NearRides" component={NearRidesScreen} />
            <Stack.Screen name="Updates" component={UpdatesScreen} />
            <Stack.Screen name="Report" component={ReportScreen} />
            <Stack.Screen name="Alerts" component={AlertsScreen} />
            <Stack.Screen name="Blocked" component={BlockedScreen} />
            <Stack.Screen name="PlacePicker" component={PlacePickerScreen} />
            <Stack.Screen name="MapPicker" component={MapPickerScreen} />
            <Stack.Screen name="EditProfile" component={EditProfileScreen} />
            <Stack.Screen name="Passkeys" component={PasskeysScreen} />
            <Stack.Screen name="Credits" component={CreditsScreen} />
            <Stack.Screen name="DeleteAccount" component={DeleteAccountScreen} />
          </>
        ) : (
          <Stack.Screen name="ProfileSetup">
            {() => <ProfileSetupScreen onFinished={() => setOwesPasskeyOffer(false)} />}
          </Stack.Screen>
        )}
      </Stack.Navigator>
    </NavigationContainer>
  );
}
