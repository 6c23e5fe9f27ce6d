import {useNavigation} from '@react-navigation/native';
import {DIMENSIONS} from '@threefold/rules/dimensions.js';
import {ChipGroup} from '../../components/inputs/ChipGroup.js';
import {Column, Row} from '../../components/layout/Flex.js';
import {ShortcutTile} from '../../components/learn/ShortcutTile.js';
import {getText} from '../../logic/localization/index.js';
import {ALL_DIMENSIONS} from './useCatalogue.js';

const SHORTCUTS = [
  {id: 'finder', icon: 'explore', routeName: 'FindMyPlan'},
  {id: 'myPlans', icon: 'event-available', routeName: 'MyPlans'},
  {id: 'journal', icon: 'history-edu', routeName: 'Journal'},
];

export function CatalogueHeader({hasShortcuts, dimension, onDimensionChange}) {
  const navigation = useNavigation();

  return (
    <Column>
      {hasShortcuts && (
        <Row gap="sm" isWrapping>
          {SHORTCUTS.map(({id, icon, routeName}) => (
            <ShortcutTile
              key={id}
              icon={icon}
              title={getText(`learn.${id}.title`)}
              onPress={() => navigation.navigate(routeName)}
              testID={`catalogue.${id}`}
            />
          ))}
        </Row>
      )}
      <ChipGroup
        label={getText('learn.catalogue.dimension')}
        isLabelVisible={false}
        options={[
          {value: ALL_DIMENSIONS, label: getText('learn.catalogue.all')},
          ...DIMENSIONS.map((value) => ({
            value,
            label: getText(`common.dimensions.${value}`),
          })),
        ]}
        value={dimension}
        onChange={onDimensionChange}
        testID="catalogue.dimension"
      />
    </Column>
  );
}
