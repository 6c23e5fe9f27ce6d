import {render} from '@testing-library/react-native';
import {AccessibilityInfo} from 'react-native';
import {TextField} from '../../../components/inputs/TextField.js';
import {Notice} from '../../../components/states/Notice.js';

const {announceForAccessibility} = AccessibilityInfo;

beforeEach(() => announceForAccessibility.mockClear());

test('a field error is announced once', () => {
  const {rerender} = render(
    <TextField label="Name" value="a" error="Too short" />,
  );
  rerender(<TextField label="Name" value="ab" error="Too short" />);

  expect(announceForAccessibility.mock.calls).toEqual([['Too short']]);
});

test('an error notice is announced', () => {
  render(<Notice isError message="Not saved" />);

  expect(announceForAccessibility).toHaveBeenCalledWith('Not saved');
});

test('an informational notice is not announced', () => {
  render(<Notice message="No plans yet" />);

  expect(announceForAccessibility).not.toHaveBeenCalled();
});
