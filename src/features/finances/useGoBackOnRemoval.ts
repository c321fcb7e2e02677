import { useIsFocused, useNavigation } from '@react-navigation/native';
import { useEffect, useRef } from 'react';

/** Leaves the screen once the row that it showed no longer exists. */
export function useGoBackOnRemoval(rowExists: boolean): void {
  const navigation = useNavigation();
  const isFocused = useIsFocused();
  const rowExisted = useRef(false);

  useEffect(() => {
    if (rowExists) {
      rowExisted.current = true;
    } else if (rowExisted.current && isFocused) {
      rowExisted.current = false;
      navigation.goBack();
    }
  }, [isFocused, navigation, rowExists]);
}
