import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Path, Pattern, Rect } from 'react-native-svg';

const LIGHT_PALETTE = { land: '#E9ECE8', street: '#FFFFFF', avenue: '#FFF5DA' };
const DARK_PALETTE = { land: '#151C22', street: '#212B33', avenue: '#2E3A44' };

export function MapGrid({ isDark }: { isDark: boolean }) {
  const { land, street, avenue } = isDark ? DARK_PALETTE : LIGHT_PALETTE;
  return (
    <View style={styles.grid}>
      <Svg width="100%" height="100%">
        <Pattern
          id="blocks"
          width={210}
          height={210}
          patternUnits="userSpaceOnUse"
          patternTransform="rotate(-7)"
        >
          <Rect width={210} height={210} fill={land} />
          <Path d="M35 0V210M175 0V210M0 35H210M0 175H210" stroke={street} strokeWidth={4} />
          <Path d="M105 0V210M0 105H210" stroke={avenue} strokeWidth={9} />
        </Pattern>
        <Rect width="100%" height="100%" fill="url(#blocks)" />
      </Svg>
    </View>
  );
}

export function UserDot() {
  return (
    <View testID="user-position" style={styles.dot}>
      <Svg width={44} height={44}>
        <Circle cx={22} cy={22} r={22} fill="#2F6FDE" opacity={0.2} />
        <Circle cx={22} cy={22} r={8} fill="#2F6FDE" stroke="#FFFFFF" strokeWidth={2.5} />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { ...StyleSheet.absoluteFillObject, pointerEvents: 'none' },
  dot: { pointerEvents: 'none' },
});
