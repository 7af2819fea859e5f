import { BackHandler } from 'react-native';
import type { BackButton } from './backButton';

export const phoneBackButton: BackButton = {
  intercept(onPress) {
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      onPress();
      return true;
    });
    return () => subscription.remove();
  },
};
