import { differenceInCalendarDays } from 'date-fns';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';
import { GAP } from '../../constants/layout.js';
import { clockTime } from '../../i18n/format.js';
import { text } from '../../i18n/index.js';
import { isShortSleep, legLengthMs } from '../../rules/schedule.js';
import { clamp } from '../../utils/clamp.js';
import { Action } from './Action.js';
import { Hint } from './Hint.js';
import { Row } from './Row.js';

const FIRST_SHOWN = 4;
const MARK = 14;

function Bar({ from, to, breaks, riskWindows }) {
  const { colors } = useTheme();
  const share = (instant) => clamp((instant - from) / (to - from || 1), 0, 1) * 100;
  const shade = { backgroundColor: colors.warnContainer, borderColor: colors.warn };
  const mark = { backgroundColor: colors.surface, borderColor: colors.primary };
  return (
    <View aria-hidden>
      <View style={styles.bar}>
        {riskWindows.map((window) => {
          const edges = { left: `${share(window.from)}%`, right: `${100 - share(window.to)}%` };
          return <View key={window.from} style={[styles.window, shade, edges]} />;
        })}
        <View style={[styles.road, { backgroundColor: colors.primary }]} />
        {breaks.map(({ at }) => (
          <View key={at} style={[styles.mark, mark, { left: `${share(at)}%` }]} />
        ))}
      </View>
      <View style={styles.ends}>
        <Hint>{clockTime(from)}</Hint>
        <Hint>{clockTime(to)}</Hint>
      </View>
    </View>
  );
}

function reasonLine(reason, driver) {
  const key = reason === 'schedule' && isShortSleep(driver.sleepHours) ? 'shortSleep' : reason;
  const line = text.plan.reasons[key];
  return key === 'riskWindow' ? line : line(legLengthMs(driver));
}

/** A plan from `planBreaks`, for the `driver` that it was made for. */
export function Timeline({ plan, driver }) {
  const [showsAll, setShowsAll] = useState(false);
  const { from, to, breaks, riskWindows, isOpenEnded } = plan;
  const shown = showsAll ? breaks : breaks.slice(0, FIRST_SHOWN);

  function dated(line, instant) {
    const days = differenceInCalendarDays(instant, from);
    return days > 0 ? `${line}, ${text.plan.daysLater(days)}` : line;
  }

  return (
    <>
      {isOpenEnded && <Hint>{text.plan.openEnded}</Hint>}
      <Bar {...plan} />
      {riskWindows.length > 0 && <Hint>{text.plan.riskWindows}</Hint>}
      {breaks.length === 0 && <Row icon="check-circle-outline" title={text.plan.noBreak} />}
      {shown.map(({ at, reason }) => (
        <Row
          key={at}
          icon="coffee-outline"
          title={dated(text.plan.breakAt(at), at)}
          detail={reasonLine(reason, driver)}
        />
      ))}
      {shown.length < breaks.length && (
        <Action
          mode="text"
          label={text.plan.showAll(breaks.length)}
          onPress={() => setShowsAll(true)}
        />
      )}
      {!isOpenEnded && <Row icon="flag-checkered" title={dated(text.plan.arrival(to), to)} />}
    </>
  );
}

const styles = StyleSheet.create({
  bar: { height: GAP.xl, justifyContent: 'center' },
  window: { position: 'absolute', top: 0, bottom: 0, borderRadius: GAP.xs, borderWidth: 1 },
  road: { height: GAP.xs, borderRadius: GAP.xs },
  mark: {
    position: 'absolute',
    width: MARK,
    height: MARK,
    marginLeft: -MARK / 2,
    borderRadius: MARK,
    borderWidth: 3,
  },
  ends: { flexDirection: 'row', justifyContent: 'space-between' },
});
