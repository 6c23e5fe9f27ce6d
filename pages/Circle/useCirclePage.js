import {useFocusEffect} from '@react-navigation/native';
import {circleRequestSchema} from '@threefold/rules/circle/schemas.js';
import {useCallback, useEffect, useState} from 'react';
import {useValidatedForm} from '../../logic/app/useValidatedForm.js';
import {
  useCircleActions,
  useCircleQuery,
} from '../../logic/circle/useCircle.js';

export function useCirclePage() {
  const query = useCircleQuery();
  const {refetch} = query;
  const {sendRequest} = useCircleActions();
  const [view, setView] = useState({tab: 'connections', confirmation: null});
  const [isAdding, setIsAdding] = useState(false);
  const [isRefreshing, setIsRefreshing] = useState(false);

  // The form outlives its sheet, so closing the sheet keeps the typed username.
  const requestForm = useValidatedForm({
    schema: circleRequestSchema,
    defaultValues: {username: ''},
    async onSubmit({username}) {
      setView({tab: 'sent', confirmation: await sendRequest(username)});
      setIsAdding(false);
    },
  });

  const {reset: resetForm, formState} = requestForm;
  useEffect(() => {
    if (formState.isSubmitSuccessful) {
      resetForm();
    }
  }, [formState.isSubmitSuccessful, resetForm]);

  useFocusEffect(
    useCallback(() => {
      refetch();
    }, [refetch]),
  );

  return {
    ...view,
    query,
    requestForm,
    isAdding,
    setIsAdding,
    isRefreshing,
    selectTab: (tab) => setView({tab, confirmation: null}),
    async refreshCircle() {
      setIsRefreshing(true);
      await refetch();
      setIsRefreshing(false);
    },
  };
}
