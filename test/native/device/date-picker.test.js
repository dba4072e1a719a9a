import { render, screen } from '@testing-library/react-native';

import { LIGHT_COLORS } from '../../../app/constants/colors.js';
import DatePicker from '../../../app/services/device/DatePicker.js';

jest.mock('@react-native-community/datetimepicker', () => 'DateTimePicker');

function createPicker(props) {
  return <DatePicker dateKey="2027-01-10" theme={{ colors: LIGHT_COLORS }} {...props} />;
}

function getNativeProps() {
  return screen.UNSAFE_getByType('DateTimePicker').props;
}

test("opens on its date in the phone's time zone", () => {
  render(createPicker());

  expect(getNativeProps().value).toEqual(new Date(2027, 0, 10));
});

test.each([0, 23])('reports the local date of a choice at hour %i', (hour) => {
  const onSelect = jest.fn();
  render(createPicker({ onSelect }));

  getNativeProps().onValueChange({}, new Date(2027, 0, 5, hour, 30));

  expect(onSelect).toHaveBeenCalledWith('2027-01-05');
});

test('reports a dismissal', () => {
  const onCancel = jest.fn();
  render(createPicker({ onCancel }));

  getNativeProps().onDismiss();

  expect(onCancel).toHaveBeenCalledTimes(1);
});

test("keeps its handlers across renders, since a change reopens Android's dialog", () => {
  render(createPicker({ onSelect: jest.fn(), onCancel: jest.fn() }));
  const { onValueChange, onDismiss } = getNativeProps();

  screen.rerender(createPicker({ onSelect: jest.fn(), onCancel: jest.fn() }));

  expect(getNativeProps()).toMatchObject({ onValueChange, onDismiss });
});
