import { StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';
import Svg, { Path } from 'react-native-svg';
import { GAP } from '../../constants/layout.js';
import { MapFrame } from './MapFrame.js';
import { Pin, PIN_BOX } from './Pin.js';
import { NAME_BOX, PinName } from './PinName.js';
import { fitProjection, roundDistance } from './projection.js';
import { ScaleBar } from './ScaleBar.js';
import { isNameBelow, LINE_WIDTH, lineOf, pinsOf, pointsInView } from './scene.js';

/** In dp. A square of the grid is as long as the scale bar. */
const GRID = { widestSquare: 88, idleSquare: 56 };
const GRID_OPACITY = 0.55;

function Ground({ size, square, through, line }) {
  const { colors } = useTheme();
  const rules = (length, at) =>
    Array.from(
      { length: Math.ceil(length / square) + 2 },
      (_, index) => (at % square) + (index - 1) * square,
    );
  const grid = [
    ...rules(size.width, through.x).map((x) => `M${x} 0V${size.height}`),
    ...rules(size.height, through.y).map((y) => `M0 ${y}H${size.width}`),
  ];
  const route = {
    d: `M${line.map(({ x, y }) => `${x.toFixed(1)} ${y.toFixed(1)}`).join('L')}`,
    fill: 'none',
    strokeLinecap: 'round',
    strokeLinejoin: 'round',
  };
  return (
    <Svg {...size}>
      <Path d={grid.join('')} stroke={colors.outlineVariant} strokeOpacity={GRID_OPACITY} />
      {line.length > 0 && (
        <>
          <Path {...route} stroke={colors.secondaryContainer} strokeWidth={LINE_WIDTH.casing} />
          <Path
            {...route}
            stroke={colors.primary}
            strokeWidth={LINE_WIDTH.route}
            testID="route-line"
          />
        </>
      )}
    </Svg>
  );
}

/** Keeps the name inside the clear part of the map, and as near its pin as that allows. */
function TargetName({ name, at, clear, below }) {
  const centred = at.x - NAME_BOX.width / 2;
  const [least, most] = [clear.left + GAP.sm, clear.left + clear.width - GAP.sm - NAME_BOX.width];
  const beside = PIN_BOX / 2;
  let placing = { left: centred, align: 'center' };
  if (centred < least) placing = { left: Math.min(at.x - beside, most), align: 'flex-start' };
  if (centred > most)
    placing = { left: Math.max(at.x + beside - NAME_BOX.width, least), align: 'flex-end' };
  return (
    <View style={[styles.placed, { left: placing.left, top: at.y - NAME_BOX.height / 2 }]}>
      <PinName name={name} below={below} align={placing.align} />
    </View>
  );
}

function Drawing({ size, inset, clear, margin, ...scene }) {
  const { routeLine, target } = scene;
  const line = lineOf(routeLine);
  const inView = pointsInView(scene);
  if (inView.length === 0) {
    return <Ground size={size} square={GRID.idleSquare} through={{ x: 0, y: 0 }} line={line} />;
  }

  const { centre, metresPerDp, project } = fitProjection(inView, clear, margin);
  const squareM = roundDistance(GRID.widestSquare * metresPerDp);
  const square = squareM / metresPerDp;
  // Tied to a spot on the ground, the grid slides by as the car moves.
  const through = project({ lat: Math.round(centre.lat), lon: Math.round(centre.lon) });
  const lowest = inView.map(project).reduce((low, at) => (at.y > low.y ? at : low));
  const freeSide = lowest.x < clear.left + clear.width / 2 ? 'right' : 'left';
  return (
    <>
      <Ground size={size} square={square} through={through} line={line.map(project)} />
      <ScaleBar
        distanceM={squareM}
        width={square}
        style={{ bottom: inset.bottom, [freeSide]: inset[freeSide] }}
      />
      {pinsOf(scene).map(({ key, kind, icon, point }) => {
        const { x, y } = project(point);
        return (
          <View key={key} style={[styles.placed, { left: x - PIN_BOX / 2, top: y - PIN_BOX / 2 }]}>
            <Pin kind={kind} icon={icon} />
          </View>
        );
      })}
      {target && (
        <TargetName
          name={target.name}
          at={project(target)}
          clear={clear}
          below={isNameBelow(scene)}
        />
      )}
    </>
  );
}

/** A schematic map, for where there are no map tiles. */
export function SvgMap({ label, style, inset, ...scene }) {
  return (
    <MapFrame label={label} style={style} inset={inset} target={scene.target}>
      {(room) => <Drawing {...scene} {...room} />}
    </MapFrame>
  );
}

const styles = StyleSheet.create({
  placed: { position: 'absolute' },
});
