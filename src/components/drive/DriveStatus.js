import { useState } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import { Icon, Text, useTheme } from 'react-native-paper';
import { GAP } from '../../constants/layout.js';
import { MINUTE } from '../../constants/time.js';
import { useDrive } from '../../hooks/useDrive.js';
import { duration } from '../../i18n/format.js';
import { text } from '../../i18n/index.js';
import { isDrowsy } from '../../rules/drive/breaks.js';
import { drivenMs } from '../../rules/drive/drive.js';
import { planDueAt } from '../../rules/drive/proposals.js';
import { carPoint, etaAfter } from '../../stores/route.js';
import { nextBreakM } from '../../stores/stops.js';
import { Hint } from '../common/Hint.js';
import { Panel } from '../common/Panel.js';
import { Gauge } from './Gauge.js';
import { LivePlan } from './LivePlan.js';

/** The two lines about the next break: when, and where. */
function nextBreakLines(drive, trip) {
  const { route, progressM, nextBreakPlace: place } = trip;
  const overdue = drive.plannedBreak.at <= drive.now && text.drive.breakDue;
  const pressing = overdue || (isDrowsy(drive) && text.drive.breakSoon);
  const when = overdue || text.drive.nextBreak(planDueAt(drive) + drive.clockShiftMs);
  if (!route) return { when };
  if (!carPoint(trip)) return { when, where: text.drive.needsPosition };

  const ahead = (metres) => [metres - progressM, etaAfter(trip, metres - progressM)];
  if (nextBreakM(trip) >= route.distanceM) {
    const where = text.drive.arrival(...ahead(route.distanceM));
    return { when: pressing || text.plan.noBreak, where };
  }
  const isAhead = place?.distanceAlongRouteM >= progressM;
  return {
    when,
    where: isAhead && text.drive.placeAhead(place.name, ...ahead(place.distanceAlongRouteM)),
  };
}

/** The gauge, the drive clock and the next break. A tap on the words shows the whole plan. */
export function DriveStatus({ isSmall }) {
  const { colors } = useTheme();
  const [showsPlan, setShowsPlan] = useState(false);
  const shown = useDrive((drive, trip) => ({
    driven: duration(Math.floor(drivenMs(drive) / MINUTE) * MINUTE),
    since: drive.breaks.length > 0 ? text.drive.sinceBreak : text.drive.sinceStart,
    ...nextBreakLines(drive, trip),
  }));
  if (!shown) return null;

  return (
    <Panel style={styles.panel}>
      <Gauge isSmall={isSmall} />
      <Pressable
        role="button"
        accessibilityHint={text.drive.showPlan}
        onPress={() => setShowsPlan(true)}
        style={({ pressed }) => [styles.words, pressed && styles.pressed]}
      >
        <Text variant="headlineMedium" maxFontSizeMultiplier={1.3}>
          {shown.driven} <Hint>{shown.since}</Hint>
        </Text>
        <View style={styles.next}>
          <Text variant="titleMedium">{shown.when}</Text>
          <Icon source="chevron-right" size={20} color={colors.onSurfaceVariant} />
        </View>
        {shown.where && !isSmall ? <Hint>{shown.where}</Hint> : null}
      </Pressable>
      {showsPlan && <LivePlan onClose={() => setShowsPlan(false)} />}
    </Panel>
  );
}

const styles = StyleSheet.create({
  panel: { flexDirection: 'row', alignItems: 'center', gap: GAP.md, paddingVertical: GAP.xs },
  words: { flex: 1, alignSelf: 'stretch', justifyContent: 'center' },
  next: { flexDirection: 'row', alignItems: 'center' },
  pressed: { opacity: 0.7 },
});
