import { useNow } from '../../hooks/useNow.js';
import { text } from '../../i18n/index.js';
import { sleepCautions } from '../../rules/sleep.js';
import { Callout } from '../common/Callout.js';

export function SleepCautions({ sleep }) {
  return sleepCautions(sleep, useNow()).map((caution) => (
    <Callout key={caution} tone="alert" message={text.sleep.cautions[caution]} />
  ));
}
