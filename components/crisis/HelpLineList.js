import {sortProviders} from '@threefold/rules/providers/ordering.js';
import {INTERNATIONAL_ENTRY} from '../../logic/crisis/helpLines.js';
import {getText} from '../../logic/localization/index.js';
import {Button} from '../buttons/Button.js';
import {IconButton} from '../buttons/IconButton.js';
import {ActionRow} from '../layout/ActionRow.js';
import {Column} from '../layout/Flex.js';
import {CallButton} from './CallButton.js';
import {PanelTile} from './PanelTile.js';

function describeHelpLine({phone, hours, kind, topic}) {
  const tags = [
    topic === 'children' && getText('crisis.tags.children'),
    kind !== 'hotline' && getText(`crisis.tags.${kind}`),
  ];
  return [[phone, hours], tags]
    .map((parts) => parts.filter(Boolean).join(' · '))
    .filter(Boolean)
    .join('\n');
}

function HelpLine({helpLine, dialer}) {
  const {name, phone, url} = helpLine;

  return (
    <PanelTile testID="helpLine">
      <ActionRow title={name} subtitle={describeHelpLine(helpLine)}>
        {Boolean(url) && (
          <IconButton
            role="link"
            icon="language"
            color="teal"
            label={getText('crisis.openLabel', {name})}
            onPress={() => dialer.openUrl(url)}
            testID="helpLine.website"
          />
        )}
        <CallButton
          isCompact
          name={name}
          number={phone}
          dialer={dialer}
          testID="helpLine.call"
        />
      </ActionRow>
    </PanelTile>
  );
}

function InternationalEntry({entry: {name, url}, dialer}) {
  return (
    <PanelTile testID="helpLine.international">
      <ActionRow title={name} subtitle={getText('crisis.noLocalLines')}>
        <Button
          isCompact
          role="link"
          label={getText('crisis.open')}
          aria-label={getText('crisis.openLabel', {name})}
          onPress={() => dialer.openUrl(url)}
        />
      </ActionRow>
    </PanelTile>
  );
}

/** `helpLines` holds a country's lines, or only the international entry. */
export function HelpLineList({helpLines, crisisKind = null, dialer}) {
  const internationalEntry = helpLines.find(({country}) => country === null);
  if (internationalEntry) {
    return <InternationalEntry entry={internationalEntry} dialer={dialer} />;
  }

  return (
    <Column gap="sm">
      {sortProviders(helpLines, crisisKind).map((helpLine) => (
        <HelpLine
          key={`${helpLine.name}:${helpLine.phone}`}
          helpLine={helpLine}
          dialer={dialer}
        />
      ))}
      <Button
        isCompact
        role="link"
        variant="text"
        icon="open-in-new"
        label={getText('crisis.findMoreLines')}
        onPress={() => dialer.openUrl(INTERNATIONAL_ENTRY.url)}
        testID="helpLine.findMore"
      />
    </Column>
  );
}
