import NativeDateTimePicker, {
  DateTimePickerAndroid,
} from '@react-native-community/datetimepicker';
import { render } from '@testing-library/react-native';
import { AppState } from 'react-native';

import { AndroidDateTimePicker } from '@/services/device/AndroidDateTimePicker';
import { IosDateTimePicker } from '@/services/device/IosDateTimePicker';

jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: jest.fn(() => null),
  DateTimePickerAndroid: { open: jest.fn(), dismiss: jest.fn() },
}));

const props = {
  label: 'Date and time',
  mode: 'datetime',
  value: new Date(2027, 0, 11),
  onChange: jest.fn(),
  onClose: jest.fn(),
};
const getOpenDialog = () => DateTimePickerAndroid.open.mock.lastCall[0];

describe('AndroidDateTimePicker', () => {
  test('asks for the date, then for the time on that date', () => {
    render(<AndroidDateTimePicker {...props} />);
    getOpenDialog().onValueChange({}, new Date(2027, 0, 5));
    expect(getOpenDialog()).toMatchObject({ mode: 'time', value: new Date(2027, 0, 5) });
    getOpenDialog().onValueChange({}, new Date(2027, 0, 5, 21, 30));
    expect(props.onChange.mock.calls).toEqual([[new Date(2027, 0, 5, 21, 30)]]);
  });

  test('does not reopen when its callbacks change', () => {
    const view = render(<AndroidDateTimePicker {...props} />);
    view.rerender(<AndroidDateTimePicker {...props} onChange={jest.fn()} />);
    expect(DateTimePickerAndroid.open).toHaveBeenCalledTimes(1);
  });

  test('closes when the app enters the background', () => {
    render(<AndroidDateTimePicker {...props} />);
    AppState.addEventListener.mock.lastCall[1]('background');
    expect(props.onClose).toHaveBeenCalled();
  });

  test('dismisses its dialogs when it unmounts', () => {
    render(<AndroidDateTimePicker {...props} />).unmount();
    expect(DateTimePickerAndroid.dismiss.mock.calls).toEqual(
      expect.arrayContaining([['date'], ['time']]),
    );
  });
});

test('IosDateTimePicker clamps a minimum that lies after the maximum', () => {
  const maximumDate = new Date(2027, 0, 11);
  render(
    <IosDateTimePicker {...props} minimumDate={new Date(2027, 0, 12)} maximumDate={maximumDate} />,
  );
  expect(NativeDateTimePicker.mock.lastCall[0].minimumDate).toEqual(maximumDate);
});
