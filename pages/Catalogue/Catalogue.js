import {useNavigation} from '@react-navigation/native';
import {memo} from 'react';
import {FlatList, StyleSheet} from 'react-native';
import {Button} from '../../components/buttons/Button.js';
import {IconButton} from '../../components/buttons/IconButton.js';
import {SearchField} from '../../components/inputs/SearchField.js';
import {Page} from '../../components/layout/Page.js';
import {PlanCard} from '../../components/learn/PlanCard.js';
import {EmptyState} from '../../components/states/EmptyState.js';
import {QueryState} from '../../components/states/QueryState.js';
import {AppText} from '../../components/text/AppText.js';
import {
  findPlanEnrollment,
  useEnrollments,
} from '../../logic/learn/enrollments.js';
import {getText} from '../../logic/localization/index.js';
import {CONTENT_COLUMN, PAGE_CONTENT, SPACING} from '../../styles/metrics.js';
import {CatalogueHeader} from './CatalogueHeader.js';
import {useCatalogue} from './useCatalogue.js';

function NoMatches({onClearFilters}) {
  return (
    <EmptyState
      icon="search-off"
      title={getText('learn.catalogue.noMatchTitle')}
      message={getText('learn.catalogue.noMatchMessage')}>
      <Button
        variant="secondary"
        label={getText('learn.catalogue.showAll')}
        onPress={onClearFilters}
        testID="catalogue.showAll"
      />
    </EmptyState>
  );
}

function CataloguePlan({plan}) {
  const navigation = useNavigation();
  const enrollment = findPlanEnrollment(useEnrollments(), plan.id);

  return (
    <PlanCard
      plan={plan}
      enrollment={enrollment}
      onPress={() => navigation.navigate('PlanDetail', {planId: plan.id})}
      testID="catalogue.plan"
    />
  );
}

const MemoizedCataloguePlan = memo(CataloguePlan);

function renderRow({item: {season, plan}}) {
  return season ? (
    <AppText variant="title">{getText(`learn.seasons.${season}`)}</AppText>
  ) : (
    <MemoizedCataloguePlan plan={plan} />
  );
}

export function Catalogue() {
  const catalogue = useCatalogue();
  const enrollments = useEnrollments();
  const {isSearching} = catalogue;

  function renderPlans(plans) {
    if (plans.length === 0 && enrollments.length === 0) {
      return (
        <EmptyState icon="school" title={getText('learn.catalogue.empty')} />
      );
    }
    return (
      <FlatList
        data={catalogue.rows}
        renderItem={renderRow}
        ListHeaderComponent={
          <CatalogueHeader
            hasShortcuts={!isSearching}
            dimension={catalogue.dimension}
            onDimensionChange={catalogue.setDimension}
          />
        }
        ListEmptyComponent={
          <NoMatches onClearFilters={catalogue.clearFilters} />
        }
        contentContainerStyle={PAGE_CONTENT}
        initialNumToRender={7}
        windowSize={5}
        keyboardDismissMode="on-drag"
        keyboardShouldPersistTaps="handled"
      />
    );
  }

  return (
    <Page
      title={getText('common.tabs.learn')}
      leading="home"
      actions={
        <IconButton
          icon={isSearching ? 'search-off' : 'search'}
          label={getText(
            isSearching
              ? 'learn.catalogue.closeSearch'
              : 'learn.catalogue.search',
          )}
          onPress={catalogue.toggleSearch}
          testID="catalogue.toggleSearch"
        />
      }
      isScrollable={false}
      testID="catalogue">
      {isSearching && (
        <SearchField
          autoFocus
          label={getText('learn.catalogue.search')}
          value={catalogue.searchText}
          onChangeText={catalogue.setSearchText}
          style={styles.search}
          testID="catalogue.search"
        />
      )}
      <QueryState query={catalogue.query}>{renderPlans}</QueryState>
    </Page>
  );
}

const styles = StyleSheet.create({
  search: {
    ...CONTENT_COLUMN,
    paddingHorizontal: SPACING.lg,
    paddingTop: SPACING.md,
  },
});
