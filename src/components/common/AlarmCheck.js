import { useState } from 'react';
import { text } from '../../i18n/index.js';
import { isSlowPhone } from '../../rules/camera/pace.js';
import { testAlarm } from '../../stores/announcements.js';
import { Action } from './Action.js';
import { Callout } from './Callout.js';
import { Hint } from './Hint.js';
import { Panel } from './Panel.js';

/** The card that tests the alarm. A test also shows `speed`, the times measured in calibration. */
export function AlarmCheck({ speed, children }) {
  const [wasTested, setTested] = useState(false);
  const isSlow = speed && isSlowPhone(speed.readMs, speed.captureMs + speed.readMs);

  function test() {
    testAlarm();
    setTested(true);
  }

  return (
    <Panel title={text.alarmCheck.title}>
      {children}
      <Hint>{text.alarmCheck.hint}</Hint>
      <Action mode="outlined" icon="bell-ring" label={text.alarmCheck.test} onPress={test} />
      {speed && (wasTested || isSlow) && (
        <Callout
          tone={isSlow ? 'warn' : 'ok'}
          title={isSlow ? text.alarmCheck.tooSlow : text.alarmCheck.fastEnough}
          message={text.alarmCheck.speed(speed)}
        />
      )}
    </Panel>
  );
}
