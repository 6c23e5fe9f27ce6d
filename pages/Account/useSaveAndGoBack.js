import {useNavigation} from '@react-navigation/native';
import {useToast} from '../../logic/app/toasts.js';

/** Returns a function that runs `save`, shows `successMessage` and leaves the screen. */
export function useSaveAndGoBack(save, successMessage) {
  const navigation = useNavigation();
  const {showToast} = useToast();

  return async (values) => {
    await save(values);
    showToast(successMessage);
    // The member may have gone back during the request.
    if (navigation.isFocused()) {
      navigation.goBack();
    }
  };
}
