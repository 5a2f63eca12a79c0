import { NavigationContainer, useNavigationContainerRef } from '@react-navigation/native';
import { useEffect, useState } from 'react';

import { useRental, useServices, useShell } from '../hooks/useServices';
import { DeleteDataScreen } from '../screens/account/DeleteDataScreen';
import { EditProfileScreen } from '../screens/account/EditProfileScreen';
import { PaymentsScreen } from '../screens/account/PaymentsScreen';
import { TermsScreen } from '../screens/account/TermsScreen';
import { BookingDetailScreen } from '../screens/bookings/BookingDetailScreen';
import { ReportScreen } from '../screens/bookings/ReportScreen';
import { BookingConfirmScreen } from '../screens/checkout/BookingConfirmScreen';
import { LockerDetailScreen } from '../screens/checkout/LockerDetailScreen';
import { AlertsScreen } from '../screens/operator/AlertsScreen';
import { BeachFormScreen } from '../screens/operator/BeachFormScreen';
import { BeachScreen } from '../screens/operator/BeachScreen';
import { LockerFormScreen } from '../screens/operator/LockerFormScreen';
import { LockerScreen } from '../screens/operator/LockerScreen';
import { RentalScreen } from '../screens/operator/RentalScreen';
import { RentalSearchScreen } from '../screens/operator/RentalSearchScreen';
import { BriefingScreen } from '../screens/rental/BriefingScreen';
import { CollectScreen } from '../screens/rental/CollectScreen';
import { DoorScreen } from '../screens/rental/DoorScreen';
import { OnWaterScreen } from '../screens/rental/OnWaterScreen';
import { ReturnDoorScreen } from '../screens/rental/ReturnDoorScreen';
import { ReturnScreen } from '../screens/rental/ReturnScreen';
import { UnlockScreen } from '../screens/rental/UnlockScreen';
import { overBookings } from './destinations';
import { Stack, useStackOptions } from './stack';
import { TabNavigator } from './TabNavigator';

export function MainNavigator() {
  const { shell } = useServices();
  const navigation = useNavigationContainerRef();
  const options = useStackOptions();
  const isAfloat = useRental((rental) => Boolean(rental.booking));
  const destination = useShell((state) => state.destination);
  const [isReady, setIsReady] = useState(false);

  useEffect(() => {
    if (!isReady || !destination) return;
    navigation.navigate(destination.screen, destination.params, { pop: true });
    shell.headFor(null);
  }, [isReady, destination, navigation, shell]);

  return (
    <NavigationContainer
      ref={navigation}
      initialState={isAfloat ? overBookings('OnWater') : undefined}
      onReady={() => setIsReady(true)}>
      <Stack.Navigator screenOptions={options}>
        <Stack.Screen name="Tabs" component={TabNavigator} />
        <Stack.Screen name="LockerDetail" component={LockerDetailScreen} />
        <Stack.Screen name="BookingConfirm" component={BookingConfirmScreen} />
        <Stack.Screen name="BookingDetail" component={BookingDetailScreen} />
        <Stack.Screen name="Report" component={ReportScreen} />

        <Stack.Screen name="Unlock" component={UnlockScreen} />
        <Stack.Screen name="Collect" component={CollectScreen} />
        <Stack.Screen name="Door" component={DoorScreen} />
        <Stack.Screen name="Briefing" component={BriefingScreen} />
        <Stack.Screen name="OnWater" component={OnWaterScreen} />
        <Stack.Screen name="Return" component={ReturnScreen} />
        <Stack.Screen name="ReturnDoor" component={ReturnDoorScreen} />

        <Stack.Screen name="EditProfile" component={EditProfileScreen} />
        <Stack.Screen name="Terms" component={TermsScreen} />
        <Stack.Screen name="Payments" component={PaymentsScreen} />
        <Stack.Screen name="DeleteData" component={DeleteDataScreen} />

        <Stack.Screen name="Alerts" component={AlertsScreen} />
        <Stack.Screen name="RentalSearch" component={RentalSearchScreen} />
        <Stack.Screen name="Rental" component={RentalScreen} />
        <Stack.Screen name="Beach" component={BeachScreen} />
        <Stack.Screen name="BeachForm" component={BeachFormScreen} />
        <Stack.Screen name="Locker" component={LockerScreen} />
        <Stack.Screen name="LockerForm" component={LockerFormScreen} />
      </Stack.Navigator>
    </NavigationContainer>
  );
}
