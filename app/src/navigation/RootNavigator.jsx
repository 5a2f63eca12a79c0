import { NavigationContainer, useNavigationContainerRef } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useState } from 'react';

import { useSessionSync } from '../hooks/useSessionSync';
import { useReducedMotion } from '../queries/device';
import { useIsOperator, useProfile } from '../queries/profile';
import { CodeScreen } from '../screens/account/CodeScreen';
import { DeleteDataScreen } from '../screens/account/DeleteDataScreen';
import { EditProfileScreen } from '../screens/account/EditProfileScreen';
import { EmailScreen } from '../screens/account/EmailScreen';
import { PaymentsScreen } from '../screens/account/PaymentsScreen';
import { RegistrationScreen } from '../screens/account/RegistrationScreen';
import { SavedCardsScreen } from '../screens/account/SavedCardsScreen';
import { TermsScreen } from '../screens/account/TermsScreen';
import { WelcomeScreen } from '../screens/account/WelcomeScreen';
import { BookingDetailScreen } from '../screens/bookings/BookingDetailScreen';
import { ReportScreen } from '../screens/bookings/ReportScreen';
import { BookingConfirmScreen } from '../screens/checkout/BookingConfirmScreen';
import { LockerDetailScreen } from '../screens/checkout/LockerDetailScreen';
import { PaymentScreen } from '../screens/checkout/PaymentScreen';
import { DoorScreen } from '../screens/map/DoorScreen';
import { ScanScreen } from '../screens/map/ScanScreen';
import { AlertsScreen } from '../screens/operator/AlertsScreen';
import { BeachFormScreen } from '../screens/operator/BeachFormScreen';
import { BeachScreen } from '../screens/operator/BeachScreen';
import { ClosureScreen } from '../screens/operator/ClosureScreen';
import { FiledReportScreen } from '../screens/operator/FiledReportScreen';
import { LockerFormScreen } from '../screens/operator/LockerFormScreen';
import { LockerScreen } from '../screens/operator/LockerScreen';
import { PastRentalsScreen } from '../screens/operator/PastRentalsScreen';
import { RentalScreen } from '../screens/operator/RentalScreen';
import { RentalSearchScreen } from '../screens/operator/RentalSearchScreen';
import { TakingsScreen } from '../screens/operator/TakingsScreen';
import { ActiveRentalScreen } from '../screens/rental/ActiveRentalScreen';
import { KitProblemScreen } from '../screens/rental/KitProblemScreen';
import { LessonScreen } from '../screens/rental/LessonScreen';
import { ReturnScreen } from '../screens/rental/ReturnScreen';
import { UnlockScreen } from '../screens/unlock/UnlockScreen';
import { useServices, useSession } from '../stores/services';
import { overBookings } from '../utils/routes';
import { createLinking } from './linking';
import { TabNavigator } from './TabNavigator';

const Stack = createNativeStackNavigator();

function whereTheRenterWas({ tracker, checkout }) {
  if (tracker.store.getState().booking) return overBookings('ActiveRental');
  return checkout.store.getState().payment ? overBookings('Payment') : undefined;
}

export function RootNavigator() {
  const services = useServices();
  const [linking] = useState(() => createLinking(services));
  const isSignedIn = useSession((session) => session.status === 'signedIn');
  const isRegistered = Boolean(useProfile().data?.registered);
  const isOperator = useIsOperator();
  const [initialState] = useState(() => whereTheRenterWas(services));
  const animation = useReducedMotion() ? 'none' : 'default';

  const container = useNavigationContainerRef();
  const followWaitingLink = () =>
    linking.setCanFollow(container.getRootState().routeNames.includes('Tabs'));

  return (
    <NavigationContainer
      ref={container}
      linking={linking.options}
      onReady={followWaitingLink}
      onStateChange={followWaitingLink}
      initialState={initialState}>
      {isSignedIn && <SessionSync />}
      <Stack.Navigator screenOptions={{ headerShown: false, animation }}>
        {!isSignedIn && (
          <Stack.Group>
            <Stack.Screen name="Welcome" component={WelcomeScreen} />
            <Stack.Screen name="Email" component={EmailScreen} />
            <Stack.Screen name="Code" component={CodeScreen} />
          </Stack.Group>
        )}

        {isSignedIn && !isRegistered && (
          <Stack.Group>
            <Stack.Screen name="Registration" component={RegistrationScreen} />
            <Stack.Screen name="RegistrationTerms" component={TermsScreen} />
          </Stack.Group>
        )}

        {isSignedIn && isRegistered && (
          <Stack.Group>
            <Stack.Screen name="Tabs" component={TabNavigator} />
            <Stack.Screen name="Scan" component={ScanScreen} />
            <Stack.Screen name="Door" component={DoorScreen} />
            <Stack.Screen name="LockerDetail" component={LockerDetailScreen} />
            <Stack.Screen name="BookingConfirm" component={BookingConfirmScreen} />
            <Stack.Screen name="Payment" component={PaymentScreen} />
            <Stack.Screen name="BookingDetail" component={BookingDetailScreen} />
            <Stack.Screen name="Report" component={ReportScreen} />

            <Stack.Screen name="Unlock" component={UnlockScreen} />
            <Stack.Screen name="ActiveRental" component={ActiveRentalScreen} />
            <Stack.Screen name="KitProblem" component={KitProblemScreen} />
            <Stack.Screen name="Lesson" component={LessonScreen} />
            <Stack.Screen name="Return" component={ReturnScreen} />

            <Stack.Screen name="EditProfile" component={EditProfileScreen} />
            <Stack.Screen name="Terms" component={TermsScreen} />
            <Stack.Screen name="Payments" component={PaymentsScreen} />
            <Stack.Screen name="SavedCards" component={SavedCardsScreen} />
            <Stack.Screen name="DeleteData" component={DeleteDataScreen} />
          </Stack.Group>
        )}

        {isOperator && isRegistered && (
          <Stack.Group>
            <Stack.Screen name="Takings" component={TakingsScreen} />
            <Stack.Screen name="FiledReport" component={FiledReportScreen} />
            <Stack.Screen name="PastRentals" component={PastRentalsScreen} />
            <Stack.Screen name="Closure" component={ClosureScreen} />
            <Stack.Screen name="Alerts" component={AlertsScreen} />
            <Stack.Screen name="RentalSearch" component={RentalSearchScreen} />
            <Stack.Screen name="Rental" component={RentalScreen} />
            <Stack.Screen name="Beach" component={BeachScreen} />
            <Stack.Screen name="BeachForm" component={BeachFormScreen} />
            <Stack.Screen name="Locker" component={LockerScreen} />
            <Stack.Screen name="LockerForm" component={LockerFormScreen} />
          </Stack.Group>
        )}
      </Stack.Navigator>
    </NavigationContainer>
  );
}

function SessionSync() {
  useSessionSync();
  return null;
}
