import { render, screen } from '@testing-library/react-native';
import { DeviceEventEmitter, ScrollView, TextInput } from 'react-native';
import { FormScrollView } from './FormScrollView';

test('opening the keyboard scrolls the focused input and its label to the top', async () => {
  await render(<FormScrollView testID="form" />);
  screen.getByTestId('form').props.innerViewRef.current = {};
  jest
    .spyOn(TextInput.State, 'currentlyFocusedInput')
    .mockReturnValue({ measureLayout: (_ancestor, onSuccess) => onSuccess(0, 300) });
  DeviceEventEmitter.emit('keyboardDidShow', {});
  expect(ScrollView.prototype.scrollTo.mock.calls).toEqual([[{ y: 268 }]]);
});
