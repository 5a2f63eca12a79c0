import { NavigationContainer } from '@react-navigation/native';

import { useProfile } from '../hooks/useProfile';
import { useSignedInDuties } from '../hooks/useSignedInDuties';
import { RegistrationScreen } from '../screens/account/RegistrationScreen';
import { TermsScreen } from '../screens/account/TermsScreen';
import { MainNavigator } from './MainNavigator';
import { Stack, useStackOptions } from './stack';

export function SignedInNavigator() {
  useSignedInDuties();
  const { data: profile } = useProfile();
  const options = useStackOptions();
  if (profile?.registered) return <MainNavigator />;

  return (
    <NavigationContainer>
      <Stack.Navigator screenOptions={options}>
        <Stack.Screen name="Registration" component={RegistrationScreen} />
        <Stack.Screen name="Terms" component={TermsScreen} />
      </Stack.Navigator>
    </NavigationContainer>
  );
}
