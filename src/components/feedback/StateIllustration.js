import { StyleSheet, View } from 'react-native';
import Svg, { Circle, G, Text as SvgText } from 'react-native-svg';

import { RADII } from '../../design/spacing';
import { FONTS } from '../../design/typography';
import { useColors } from '../../design/useColors';
import { useStyles } from '../../design/useStyles';
import { Icon } from '../primitives/Icon';
import { Pulse } from './Pulse';

const VIEW_BOX_SIZE = 180;
const CENTER = VIEW_BOX_SIZE / 2;
const PHRASE_RADIUS = 70;
// Each character is rotated into position, which closes the circle exactly on every platform.
const PHRASE_CHARACTERS = [...'PLACES WORTH KEEPING · '.repeat(2)];

const TONE_COLORS = { empty: 'textMuted', error: 'danger', success: 'accentIcon' };

/** The round illustration of empty, error and success states. It is decorative. */
export function StateIllustration({
  icon = 'location-outline',
  tone = 'empty',
  size = VIEW_BOX_SIZE,
  style,
}) {
  const styles = useStyles(createStyles);
  const color = useColors()[TONE_COLORS[tone]];
  const iconSize = Math.round(size * 0.32);

  return (
    <View
      aria-hidden
      style={[
        styles.frame,
        { width: size, height: size },
        tone === 'error' && styles.tilted,
        style,
      ]}
    >
      <Svg
        viewBox={`0 0 ${VIEW_BOX_SIZE} ${VIEW_BOX_SIZE}`}
        width={size}
        height={size}
        style={styles.rings}
      >
        <Circle cx={CENTER} cy={CENTER} r={89} fill="none" stroke={color} opacity={0.55} />
        <Circle cx={CENTER} cy={CENTER} r={85} fill="none" stroke={color} opacity={0.32} />
        <G fill={color} fontFamily={FONTS.mono} fontSize={10} textAnchor="middle">
          {PHRASE_CHARACTERS.map((character, index) => (
            <SvgText
              key={index}
              x={CENTER}
              y={CENTER - PHRASE_RADIUS}
              transform={`rotate(${(index * 360) / PHRASE_CHARACTERS.length - 74} ${CENTER} ${CENTER})`}
            >
              {character}
            </SvgText>
          ))}
        </G>
      </Svg>
      {tone === 'success' ? (
        <View style={[styles.disc, { width: size * 0.4, height: size * 0.4 }]}>
          <Icon name="checkmark" size={Math.round(size * 0.22)} color="onAccent" />
        </View>
      ) : (
        <Pulse variant="illustration">
          <Icon name={icon} size={iconSize} color={color} />
        </Pulse>
      )}
    </View>
  );
}

function createStyles(colors) {
  return StyleSheet.create({
    frame: { alignItems: 'center', justifyContent: 'center' },
    tilted: { transform: [{ rotate: '-6deg' }] },
    rings: { position: 'absolute' },
    disc: {
      alignItems: 'center',
      justifyContent: 'center',
      borderRadius: RADII.full,
      backgroundColor: colors.accent,
    },
  });
}
