import {StyleSheet} from 'react-native';
import {getText} from '../../logic/localization/index.js';
import {SPACING} from '../../styles/metrics.js';
import {IconButton} from '../buttons/IconButton.js';
import {Icon} from '../graphics/Icon.js';
import {TextField} from './TextField.js';

export function SearchField({label, value, onChangeText, ...textFieldProps}) {
  return (
    <TextField
      label={label}
      isLabelVisible={false}
      placeholder={label}
      value={value}
      onChangeText={onChangeText}
      autoCapitalize="none"
      autoCorrect={false}
      enterKeyHint="search"
      leading={<Icon name="search" color="muted" style={styles.icon} />}
      trailing={
        value.length > 0 && (
          <IconButton
            icon="close"
            label={getText('common.clear')}
            color="muted"
            onPress={() => onChangeText('')}
          />
        )
      }
      {...textFieldProps}
    />
  );
}

const styles = StyleSheet.create({icon: {marginLeft: SPACING.md}});
