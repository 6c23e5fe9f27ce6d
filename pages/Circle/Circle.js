import {useState} from 'react';
import {Button} from '../../components/buttons/Button.js';
import {IconButton} from '../../components/buttons/IconButton.js';
import {PersonConfirmPopup} from '../../components/circle/PersonConfirmPopup.js';
import {HelpIconButton} from '../../components/crisis/HelpButtons.js';
import {Page} from '../../components/layout/Page.js';
import {QueryState} from '../../components/states/QueryState.js';
import {getText} from '../../logic/localization/index.js';
import {AddContactSheet} from './AddContactSheet.js';
import {CircleList} from './CircleList.js';
import {CircleTabs} from './CircleTabs.js';
import {useCirclePage} from './useCirclePage.js';

export function Circle() {
  const page = useCirclePage();
  const [requestToBlock, setRequestToBlock] = useState(null);

  return (
    <Page
      title={getText('circle.title')}
      leading="home"
      actions={
        <>
          <IconButton
            icon="refresh"
            label={getText('circle.refresh')}
            disabled={page.isRefreshing}
            onPress={page.refreshCircle}
            testID="circle.refresh"
          />
          <HelpIconButton testID="circle.getHelp" />
        </>
      }
      banner={<CircleTabs selectedTab={page.tab} onSelect={page.selectTab} />}
      footer={
        <Button
          icon="person-add"
          label={getText('circle.add.title')}
          onPress={() => page.setIsAdding(true)}
          testID="circle.add"
        />
      }
      isScrollable={false}
      testID="circle">
      <QueryState query={page.query}>
        {(circle) => (
          <CircleList
            circle={circle}
            tab={page.tab}
            confirmation={page.confirmation}
            refreshError={page.query.error}
            isRefreshing={page.isRefreshing}
            onRefresh={page.refreshCircle}
            onBlock={setRequestToBlock}
          />
        )}
      </QueryState>
      {page.isAdding && (
        <AddContactSheet
          form={page.requestForm}
          onClose={() => page.setIsAdding(false)}
        />
      )}
      {requestToBlock && (
        <PersonConfirmPopup
          action="block"
          person={requestToBlock}
          onClose={() => setRequestToBlock(null)}
        />
      )}
    </Page>
  );
}
