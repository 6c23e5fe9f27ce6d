import {useState} from 'react';
import {useServices} from '../../logic/app/dataLayerContext.js';
import {useHelpLines, useHomeCountry} from '../../logic/crisis/helpLines.js';
import {useDialer} from '../../logic/crisis/useDialer.js';
import {useQuickExit} from '../../logic/crisis/useQuickExit.js';
import {getText} from '../../logic/localization/index.js';
import {CONTENT_COLUMN, SPACING} from '../../styles/metrics.js';
import {createThemedStyles, useTheme} from '../../styles/theme.js';
import {Chip} from '../buttons/Chip.js';
import {IconButton} from '../buttons/IconButton.js';
import {Column, Row} from '../layout/Flex.js';
import {CountryPickerSheet} from '../popups/CountryPickerSheet.js';
import {SheetFrame} from '../popups/Sheet.js';
import {Notice} from '../states/Notice.js';
import {EmergencyCall} from './EmergencyCall.js';
import {PanelContent} from './PanelContent.js';

// The backdrop only extends the panel behind the status bar and across a tablet.
const BACKDROP_PROPS = {'aria-hidden': true, disabled: true};

function PanelLayout({kind, onClose, onLeaveQuickly}) {
  const styles = useStyles();
  const [country, setCountry] = useState(useHomeCountry());
  const [isChoosingCountry, setIsChoosingCountry] = useState(false);
  const {items, emergencyNumber} = useHelpLines(country);
  const dialer = useDialer(useServices().dialer);

  return (
    <>
      <Row justify="space-between" style={styles.header}>
        <IconButton
          icon="close"
          label={getText('common.close')}
          onPress={onClose}
          testID="crisisPanel.close"
        />
        <Chip
          icon="logout"
          label={getText('crisis.leaveQuickly')}
          onPress={onLeaveQuickly}
          testID="crisisPanel.leaveQuickly"
        />
      </Row>
      <PanelContent
        kind={kind}
        country={country}
        helpLines={items}
        dialer={dialer}
        onChangeCountry={() => setIsChoosingCountry(true)}
      />
      <Column gap="sm" style={styles.footer}>
        <Notice isError message={dialer.errorMessage} />
        <EmergencyCall emergencyNumber={emergencyNumber} dialer={dialer} />
      </Column>
      {isChoosingCountry && (
        <CountryPickerSheet
          value={country}
          onSelect={setCountry}
          onClose={() => setIsChoosingCountry(false)}
        />
      )}
    </>
  );
}

/** `kind` is the detected kind of crisis, or null if the member opened the panel. */
export function CrisisPanel({kind, onClose, onQuickExit}) {
  const styles = useStyles();
  const {colors} = useTheme();
  const {isLeaving, leaveQuickly} = useQuickExit(onQuickExit);

  return (
    <SheetFrame
      isUrgent
      containerStyle={styles.panel}
      overlayColor={colors.card}
      defaultOverlayOpacity={1}
      backdropProps={BACKDROP_PROPS}
      onClose={onClose}
      testID="crisisPanel">
      {!isLeaving && (
        <PanelLayout
          kind={kind}
          onClose={onClose}
          onLeaveQuickly={leaveQuickly}
        />
      )}
    </SheetFrame>
  );
}

const useStyles = createThemedStyles((colors) => ({
  panel: {
    backgroundColor: colors.card,
    height: '100%',
    maxWidth: CONTENT_COLUMN.maxWidth,
  },
  header: {
    paddingLeft: SPACING.xs,
    paddingRight: SPACING.lg,
    paddingVertical: SPACING.sm,
  },
  footer: {
    borderTopColor: colors.track,
    borderTopWidth: 1,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.md,
  },
}));
