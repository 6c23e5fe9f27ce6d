import {useQuery} from '@tanstack/react-query';
import {useAccount} from '../app/session.js';

export function useTranslations() {
  const {api} = useAccount();
  return useQuery({
    queryKey: ['translations'],
    queryFn: async () => (await api.get('/scripture/translations')).items,
  });
}
