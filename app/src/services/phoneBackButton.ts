import { BackHandler } from 'react-native';
import type { BackButton } from './backButton';

export const phoneBackButton: BackButton = {
  take(onPress) {
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      onPress();
      return true;
    });
    return () => subscription.remove();
  },
};
