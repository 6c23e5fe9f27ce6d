import {useNavigation} from '@react-navigation/native';
import {getText} from '../../logic/localization/index.js';
import {Button} from '../buttons/Button.js';

export function BrowsePlansButton(buttonProps) {
  const navigation = useNavigation();

  return (
    <Button
      label={getText('learn.browsePlans')}
      onPress={() =>
        navigation.navigate(
          'Tabs',
          {screen: 'LearnTab', params: {screen: 'Catalogue', pop: true}},
          {pop: true},
        )
      }
      {...buttonProps}
    />
  );
}
