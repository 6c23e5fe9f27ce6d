import {screen} from '@testing-library/react-native';
import {Page} from '../../../components/layout/Page.js';
import {NOTCHED_PHONE_METRICS, renderScreens} from '../renderScreens.js';

test('a page without a header stays clear of the notch and home bar', async () => {
  const {top, bottom} = NOTCHED_PHONE_METRICS.insets;

  await renderScreens({Sample: () => <Page testID="sample" />});

  expect(await screen.findByTestId('sample')).toHaveStyle({
    paddingTop: top,
    paddingBottom: bottom,
  });
});
