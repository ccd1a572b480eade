import { StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';
import { COLUMN_WIDTH, GAP } from '../../constants/layout.js';
import { text } from '../../i18n/index.js';
import { Header } from '../common/Header.js';
import { Hint } from '../common/Hint.js';
import { Screen } from '../common/Screen.js';

const STEPS = [1, 2, 3, 4];

function Progress({ step }) {
  const { colors } = useTheme();
  return (
    <View style={styles.progress}>
      {STEPS.map((each) => {
        const backgroundColor = each <= step ? colors.primary : colors.outlineVariant;
        return <View key={each} style={[styles.segment, { backgroundColor }]} />;
      })}
      <Hint variant="labelMedium">{text.steps.progress(step, STEPS.length)}</Hint>
    </View>
  );
}

/** One of the four set-up screens. With no `step` it stands alone, as in mid-drive. */
export function SetupStep({ step, title, footer, children }) {
  const header = (
    <>
      <Header title={title} hasBack={step !== 1} />
      {step && <Progress step={step} />}
    </>
  );
  return (
    <Screen header={header} footer={footer}>
      {children}
    </Screen>
  );
}

const styles = StyleSheet.create({
  progress: {
    flexDirection: 'row',
    alignItems: 'center',
    alignSelf: 'center',
    width: '100%',
    maxWidth: COLUMN_WIDTH,
    gap: GAP.xs,
    paddingHorizontal: GAP.md,
    paddingBottom: GAP.sm,
  },
  segment: { flex: 1, height: GAP.xs, borderRadius: GAP.xs, marginRight: GAP.xs },
});
