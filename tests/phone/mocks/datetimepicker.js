import { set } from 'date-fns';
import { useEffect } from 'react';

/** The picker now open: Android's dialog, or iOS's wheels, which still need Done pressed. */
export const timePicker = {
  props: null,
  choose(time) {
    const date = set(timePicker.props.value, time);
    timePicker.props.onValueChange({ nativeEvent: { timestamp: date.getTime() } }, date);
  },
};

function open(props) {
  if (!(props.value instanceof Date)) throw new Error('A time must be specified as `value` prop');
  timePicker.props = props;
}

export const DateTimePickerAndroid = { open };

export default function DateTimePicker(props) {
  useEffect(() => open(props));
  return null;
}
