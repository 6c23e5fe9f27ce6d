import {useNavigation} from '@react-navigation/native';
import {useState} from 'react';
import {ListGroup} from '../../components/layout/ListGroup.js';
import {ListRow} from '../../components/layout/ListRow.js';
import {Section} from '../../components/layout/Section.js';
import {ConfirmPopup} from '../../components/popups/ConfirmPopup.js';
import {getText} from '../../logic/localization/index.js';

export function PlanOptions({canPause, onPause, onLeave}) {
  const navigation = useNavigation();
  const [isConfirmingLeave, setIsConfirmingLeave] = useState(false);

  return (
    <Section title={getText('learn.plan.options')}>
      <ListGroup>
        <ListRow
          icon="notifications-none"
          title={getText('learn.reminders.title')}
          onPress={() => navigation.navigate('Reminders')}
          testID="planDetail.reminders"
        />
        {canPause && (
          <ListRow
            icon="pause"
            title={getText('learn.plan.pause')}
            trailing={false}
            onPress={onPause}
            testID="planDetail.pause"
          />
        )}
        <ListRow
          isDestructive
          icon="logout"
          title={getText('learn.plan.leave')}
          onPress={() => setIsConfirmingLeave(true)}
          testID="planDetail.leave"
        />
      </ListGroup>
      {isConfirmingLeave && (
        <ConfirmPopup
          title={getText('learn.plan.leaveTitle')}
          message={getText('learn.plan.leaveMessage')}
          confirmLabel={getText('learn.plan.leave')}
          onConfirm={() => {
            setIsConfirmingLeave(false);
            onLeave();
          }}
          onCancel={() => setIsConfirmingLeave(false)}
        />
      )}
    </Section>
  );
}
