import {Chip} from '../buttons/Chip.js';
import {Column, Row} from '../layout/Flex.js';
import {AppText} from '../text/AppText.js';

/** A single choice among `options`, each `{value, label, icon?}`. */
export function ChipGroup({
  label,
  isLabelVisible = true,
  options,
  value,
  onChange,
  testID,
}) {
  return (
    <Column gap="sm">
      {isLabelVisible && <AppText variant="label">{label}</AppText>}
      <Row isWrapping gap="sm" role="radiogroup" aria-label={label}>
        {options.map((option) => (
          <Chip
            key={option.value}
            role="radio"
            aria-checked={option.value === value}
            isSelected={option.value === value}
            label={option.label}
            icon={option.icon}
            onPress={() => onChange(option.value)}
            testID={`${testID}.${option.value}`}
          />
        ))}
      </Row>
    </Column>
  );
}
