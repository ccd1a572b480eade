import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { PaperProvider } from 'react-native-paper';
import { TimeField } from '../../src/components/setup/TimeField';
import { THEMES } from '../../src/constants/theme.js';
import { timePicker } from './mocks/datetimepicker.js';

beforeEach(() => {
  // The clocks skip from 02:00 to 03:00 on this day.
  jest.useFakeTimers({ now: new Date(2027, 2, 28, 9, 15) });
  timePicker.props = null;
});

function show(value) {
  const onChange = jest.fn();
  render(
    <PaperProvider theme={THEMES.light}>
      <TimeField label="Bedtime" placeholder="Not set" value={value} onChange={onChange} />
    </PaperProvider>,
  );
  return onChange;
}

const press = (name) => fireEvent.press(screen.getByRole('button', { name }));

test.each([
  [{ hours: 6, minutes: 5 }, '06:05'],
  [null, 'Not set'],
])('shows %j as %s, with no picker open', (value, text) => {
  show(value);
  expect(screen.getByText(text)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Bedtime' })).toHaveAccessibilityValue({ text });
  expect(timePicker.props).toBeNull();
});

test('gives the time that is picked, even one that today lacks', () => {
  const onChange = show(null);
  press('Bedtime');
  expect(timePicker.props.value.getHours()).toBe(9);
  act(() => timePicker.choose({ hours: 2, minutes: 30 }));
  if (Platform.OS === 'ios') press('Done');
  expect(onChange.mock.calls).toEqual([[{ hours: 2, minutes: 30 }]]);
});

if (Platform.OS === 'ios') {
  test('Cancel keeps the time as it was', () => {
    const onChange = show({ hours: 23, minutes: 0 });
    press('Bedtime');
    act(() => timePicker.choose({ hours: 2, minutes: 30 }));
    press('Cancel');
    expect(onChange).not.toHaveBeenCalled();
    expect(screen.queryByText('Done')).toBeNull();
  });
}
