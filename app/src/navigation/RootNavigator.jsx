import { NavigationContainer } from '@react-navigation/native';

import { useSession } from '../hooks/useServices';
import { CodeScreen } from '../screens/account/CodeScreen';
import { EmailScreen } from '../screens/account/EmailScreen';
import { WelcomeScreen } from '../screens/account/WelcomeScreen';
import { SignedInNavigator } from './SignedInNavigator';
import { Stack, useStackOptions } from './stack';

export function RootNavigator() {
  const isSignedIn = useSession((session) => session.status === 'signedIn');
  const options = useStackOptions();
  if (isSignedIn) return <SignedInNavigator />;

  return (
    <NavigationContainer>
      <Stack.Navigator screenOptions={options}>
        <Stack.Screen name="Welcome" component={WelcomeScreen} />
        <Stack.Screen name="Email" component={EmailScreen} />
        <Stack.Screen name="Code" component={CodeScreen} />
      </Stack.Navigator>
    </NavigationContainer>
  );
}
