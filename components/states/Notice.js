import {useAnnouncement} from '../../logic/app/useAnnouncement.js';
import {CORNER_RADIUS, SPACING} from '../../styles/metrics.js';
import {createThemedStyles} from '../../styles/theme.js';
import {Icon} from '../graphics/Icon.js';
import {Column, Row} from '../layout/Flex.js';
import {AppText} from '../text/AppText.js';

/** An inline message. Renders nothing without `message`. */
export function Notice({message, isError = false, icon, testID, children}) {
  const styles = useStyles();
  useAnnouncement(isError ? message : null);
  if (!message) {
    return null;
  }

  return (
    <Row
      role={isError ? 'alert' : undefined}
      aria-live={isError ? undefined : 'polite'}
      style={[styles.notice, isError && styles.error]}
      testID={testID}>
      <Icon
        name={icon ?? (isError ? 'error-outline' : 'info-outline')}
        size={20}
        color={isError ? 'error' : 'teal'}
      />
      <Column gap="sm" isFlexible>
        <AppText variant="caption" color={isError ? 'error' : 'text'}>
          {message}
        </AppText>
        {children && <Row>{children}</Row>}
      </Column>
    </Row>
  );
}

const useStyles = createThemedStyles((colors) => ({
  notice: {
    alignItems: 'flex-start',
    backgroundColor: colors.track,
    borderRadius: CORNER_RADIUS,
    padding: SPACING.md,
  },
  error: {backgroundColor: colors.errorFill},
}));
