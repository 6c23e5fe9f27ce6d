import {Page} from '../../components/layout/Page.js';
import {QueryState} from '../../components/states/QueryState.js';
import {AppText} from '../../components/text/AppText.js';
import {getText} from '../../logic/localization/index.js';
import {useTranslations} from '../../logic/reader/useTranslations.js';
import {DownloadCard} from './DownloadCard.js';

export function Downloads() {
  const query = useTranslations();

  return (
    <Page title={getText('reader.downloads.title')} testID="downloads">
      <AppText color="muted">{getText('reader.downloads.intro')}</AppText>
      <QueryState query={query}>
        {(translations) =>
          translations.map((translation) => (
            <DownloadCard key={translation.id} translation={translation} />
          ))
        }
      </QueryState>
    </Page>
  );
}
