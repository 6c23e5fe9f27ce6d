import {screen} from '@testing-library/react-native';
import {
  GestureDetector,
  LegacyFlatList,
  LegacyScrollView,
} from 'react-native-gesture-handler';
import {CrisisPanel} from '../../../components/crisis/CrisisPanel.js';
import {CountryPickerSheet} from '../../../components/popups/CountryPickerSheet.js';
import {ReadingSettingsSheet} from '../../../components/popups/ReadingSettingsSheet.js';
import {renderScreens} from '../renderScreens.js';

test.each([
  ['the crisis panel', CrisisPanel, LegacyScrollView],
  ['a sheet with a list', CountryPickerSheet, LegacyFlatList],
  ['a plain sheet', ReadingSettingsSheet, LegacyScrollView],
])(
  'scrolling %s is simultaneous with its pan gesture',
  async (_, SheetComponent, ScrollComponent) => {
    await renderScreens({Host: () => <SheetComponent onClose={jest.fn()} />});

    const {gesture} = screen.UNSAFE_getByType(GestureDetector).props;
    const {simultaneousHandlers} =
      screen.UNSAFE_getByType(ScrollComponent).props;

    expect(simultaneousHandlers[0].current).toBe(gesture);
  },
);
