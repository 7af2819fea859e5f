import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useAuth } from '@hooks/useAuth';
import { SetUpScreen } from '@screens/signIn/SetUpScreen';
import { SignInScreen } from '@screens/signIn/SignInScreen';
import type { SignedOutRoutes } from './routes';

const Stack = createNativeStackNavigator<SignedOutRoutes>();

export function SignedOutNavigator() {
  const { credentials } = useAuth();
  return (
    <Stack.Navigator screenOptions={{ headerShown: false }}>
      {credentials ? (
        <Stack.Screen name="SetUp" component={SetUpScreen} />
      ) : (
        <Stack.Screen name="SignIn" component={SignInScreen} />
      )}
    </Stack.Navigator>
  );
}
