import {countrySchema} from '@threefold/rules/countries.js';
import {useState} from 'react';
import {CodeEntryPage} from '../../components/accounts/CodeEntryPage.js';
import {
  useAuthRequests,
  useIsSmsOffered,
} from '../../logic/accounts/requests.js';
import {useCodeForm} from '../../logic/accounts/useCodeForm.js';
import {useServices} from '../../logic/app/dataLayerContext.js';
import {getText} from '../../logic/localization/index.js';
import {CodeRequestPage} from './CodeRequestPage.js';

function SignInCodeEntry({recipient, onChangeAddress}) {
  const {requestSignInCode, signInWithCode} = useAuthRequests();
  const form = useCodeForm(({code}) => signInWithCode({...recipient, code}));

  return (
    <CodeEntryPage
      form={form}
      title={getText('accounts.codeSignIn.title')}
      address={recipient.email ?? recipient.phone}
      submitLabel={getText('accounts.welcome.signIn')}
      onResend={() => requestSignInCode(recipient)}
      onChangeAddress={onChangeAddress}
      testID="codeSignIn"
    />
  );
}

export function CodeSignIn({route}) {
  const {locale} = useServices();
  const {requestSignInCode} = useAuthRequests();
  const isSmsOffered = useIsSmsOffered();
  const [recipient, setRecipient] = useState(null);

  async function sendCode(values) {
    // A phone's region can be a continent, which the server would refuse.
    const {data: country} = countrySchema.safeParse(locale.getCountry());
    const nextRecipient = {...values, country};
    await requestSignInCode(nextRecipient);
    setRecipient(nextRecipient);
  }

  if (recipient) {
    return (
      <SignInCodeEntry
        recipient={recipient}
        onChangeAddress={() => setRecipient(null)}
      />
    );
  }
  return (
    <CodeRequestPage
      title={getText('accounts.codeSignIn.title')}
      introduction={getText('accounts.codeSignIn.introduction')}
      defaultEmail={route.params.email}
      isSmsOffered={isSmsOffered}
      onSubmit={sendCode}
      testID="codeSignIn"
    />
  );
}
