import {getCountryName} from '@threefold/rules/countries.js';
import {isAbuseCrisis} from '@threefold/rules/providers/ordering.js';
import {StyleSheet, View} from 'react-native';
import {useIsAppLocked} from '../../logic/accounts/appLock.js';
import {useAccount} from '../../logic/app/session.js';
import {getText} from '../../logic/localization/index.js';
import {SPACING} from '../../styles/metrics.js';
import {Button} from '../buttons/Button.js';
import {Row} from '../layout/Flex.js';
import {SheetScrollView} from '../popups/SheetScrollViews.js';
import {AppText} from '../text/AppText.js';
import {HelpLineList} from './HelpLineList.js';
import {PanelContacts} from './PanelContacts.js';

function HelpLinesHeading({country, onChangeCountry}) {
  const countryName = getCountryName(country);

  return (
    <Row gap="sm">
      <AppText
        variant="overline"
        color="muted"
        isHeading
        style={styles.heading}>
        {countryName
          ? getText('crisis.helpLinesInCountry', {country: countryName})
          : getText('crisis.helpLinesTitle')}
      </AppText>
      <Button
        isCompact
        variant="text"
        icon="place"
        label={getText('crisis.changeCountry')}
        aria-label={getText('crisis.changeCountryLabel')}
        onPress={onChangeCountry}
        style={styles.countryButton}
        testID="crisisPanel.changeCountry"
      />
    </Row>
  );
}

export function PanelContent({
  kind,
  country,
  helpLines,
  dialer,
  onChangeCountry,
}) {
  const account = useAccount();
  const isLocked = useIsAppLocked();
  // Whoever holds a locked phone learns neither the Circle nor the kind of crisis.
  const canShowContacts = account !== null && !isLocked;
  const crisisKind = isLocked ? null : kind;
  const wording = isAbuseCrisis(crisisKind) ? 'abuse' : 'general';

  return (
    <SheetScrollView contentContainerStyle={styles.content}>
      <AppText variant="display" aria-level={1} maxFontSizeMultiplier={1.3}>
        {getText(`crisis.${wording}.title`)}
      </AppText>
      <AppText color="muted">{getText(`crisis.${wording}.message`)}</AppText>
      <View>
        {canShowContacts && <PanelContacts dialer={dialer} />}
        <HelpLinesHeading country={country} onChangeCountry={onChangeCountry} />
        <HelpLineList
          helpLines={helpLines}
          crisisKind={crisisKind}
          dialer={dialer}
        />
      </View>
      <AppText variant="caption" color="muted" align="center">
        {getText('crisis.disclaimer')}
      </AppText>
    </SheetScrollView>
  );
}

const styles = StyleSheet.create({
  content: {gap: SPACING.sm, padding: SPACING.lg, paddingTop: 0},
  heading: {flex: 1},
  countryButton: {paddingHorizontal: SPACING.xs},
});
