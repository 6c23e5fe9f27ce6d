import {StyleSheet} from 'react-native';
import {CORNER_RADIUS, SPACING} from '../../styles/metrics.js';
import {Chip} from '../buttons/Chip.js';
import {Column, Row} from '../layout/Flex.js';
import {AppText} from '../text/AppText.js';

/**
 * A single choice among `options`, each `{value, label, icon?}`. With
 * `isSegmented`, a few short options share the full width of one line.
 */
export function ChipGroup({
  label,
  isLabelVisible = true,
  isSegmented = false,
  options,
  value,
  onChange,
  testID,
}) {
  return (
    <Column gap="sm">
      {isLabelVisible && <AppText variant="label">{label}</AppText>}
      <Row
        isWrapping
        gap={isSegmented ? 'xs' : 'sm'}
        role="radiogroup"
        aria-label={label}>
        {options.map((option) => (
          <Chip
            key={option.value}
            role="radio"
            aria-checked={option.value === value}
            isSelected={option.value === value}
            label={option.label}
            icon={option.icon}
            onPress={() => onChange(option.value)}
            style={isSegmented && styles.segment}
            testID={`${testID}.${option.value}`}
          />
        ))}
      </Row>
    </Column>
  );
}

const styles = StyleSheet.create({
  segment: {
    borderRadius: CORNER_RADIUS,
    flexGrow: 1,
    paddingHorizontal: SPACING.xs,
  },
});
