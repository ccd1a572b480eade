import { useState } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import { Text, useTheme } from 'react-native-paper';
import Svg, { Circle } from 'react-native-svg';
import { useDrive } from '../../hooks/useDrive.js';
import { text } from '../../i18n/index.js';
import { gaugeTone } from '../../rules/drive/carWarning.js';
import { ScoreDetails } from './ScoreDetails.js';

const SIZE = 96;
const SMALL_SIZE = 64;
const STROKE = 10;
const RADIUS = (SIZE - STROKE) / 2;
const ROUND = 2 * Math.PI * RADIUS;
/** The dial is three quarters of a circle, open at the bottom. */
const SWEEP = 0.75 * ROUND;

function Arc({ share, color }) {
  const centre = SIZE / 2;
  return (
    <Circle
      cx={centre}
      cy={centre}
      r={RADIUS}
      fill="none"
      stroke={color}
      strokeWidth={STROKE}
      strokeLinecap="round"
      strokeDasharray={[Math.max(0.1, share * SWEEP), ROUND]}
      transform={`rotate(135 ${centre} ${centre})`}
    />
  );
}

export function Gauge({ isSmall }) {
  const { colors } = useTheme();
  const [isOpen, setOpen] = useState(false);
  const shown = useDrive((drive) => ({ score: drive.fatigue.score, tone: gaugeTone(drive) }));
  if (!shown) return null;

  const { score, tone } = shown;
  const size = isSmall ? SMALL_SIZE : SIZE;
  return (
    <>
      <Pressable
        role="button"
        aria-label={text.gauge.label(score, text.gauge.levels[tone])}
        onPress={() => setOpen(true)}
        style={({ pressed }) => pressed && styles.pressed}
      >
        <Svg viewBox={`0 0 ${SIZE} ${SIZE}`} width={size} height={size}>
          <Arc share={1} color={colors.outlineVariant} />
          <Arc share={score / 100} color={colors[tone]} />
        </Svg>
        <View style={styles.reading}>
          <Text variant={isSmall ? 'titleMedium' : 'headlineLarge'} maxFontSizeMultiplier={1.1}>
            {score}
          </Text>
          <Text variant={isSmall ? 'labelSmall' : 'labelLarge'} maxFontSizeMultiplier={1.1}>
            {text.gauge.levels[tone]}
          </Text>
        </View>
      </Pressable>
      {isOpen && <ScoreDetails onClose={() => setOpen(false)} />}
    </>
  );
}

const styles = StyleSheet.create({
  pressed: { opacity: 0.7 },
  reading: {
    position: 'absolute',
    inset: 0,
    top: 12,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
