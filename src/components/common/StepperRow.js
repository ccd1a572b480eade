import { text } from '../../i18n/index.js';
import { clamp } from '../../utils/clamp.js';
import { IconAction } from './IconAction.js';
import { Row } from './Row.js';

/** Buttons rather than a slider, which is hard to set on a bumpy road. */
export function StepperRow({ value, least, most, step, onChange, ...row }) {
  const button = (icon, label, change) => (
    <IconAction
      mode="outlined"
      icon={icon}
      label={label(row.title)}
      disabled={clamp(value + change, least, most) === value}
      onPress={() => onChange(clamp(value + change, least, most))}
    />
  );
  return (
    <Row {...row}>
      {button('minus', text.settings.less, -step)}
      {button('plus', text.settings.more, step)}
    </Row>
  );
}
