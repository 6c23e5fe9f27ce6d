import {CORNER_RADIUS, MIN_TARGET_SIZE, SPACING} from '../../styles/metrics.js';
import {useTheme} from '../../styles/theme.js';
import {TYPE_SCALE} from '../../styles/typography.js';

function padNumber(number) {
  return String(number).padStart(2, '0');
}

export function TimePicker({hour, minute, onChange, label, testID}) {
  const {name, colors} = useTheme();
  const style = {
    background: colors.card,
    border: `1px solid ${colors.line}`,
    borderRadius: CORNER_RADIUS,
    color: colors.text,
    colorScheme: name,
    fontFamily: TYPE_SCALE.strong.fontFamily,
    fontSize: TYPE_SCALE.strong.fontSize,
    minHeight: MIN_TARGET_SIZE,
    paddingInline: SPACING.md,
  };

  function handleChange({target}) {
    if (target.value) {
      const [nextHour, nextMinute] = target.value.split(':').map(Number);
      onChange({hour: nextHour, minute: nextMinute});
    }
  }

  return (
    <input
      type="time"
      aria-label={label}
      data-testid={testID}
      style={style}
      value={`${padNumber(hour)}:${padNumber(minute)}`}
      onChange={handleChange}
    />
  );
}
