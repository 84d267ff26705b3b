import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';

/** Navigates in an effect, after the render that turns the screen's DiscardGuard off. */
export function useGoBackWhen(isFinished: boolean): void {
  const navigation = useNavigation();
  useEffect(() => {
    if (isFinished) {
      navigation.goBack();
    }
  }, [isFinished, navigation]);
}
