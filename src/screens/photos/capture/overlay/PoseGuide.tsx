import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Ellipse, G, Path } from 'react-native-svg';
import type { Pose } from '../../../../domain/photos/photoSet';
import { colors, opacities } from '../../../../theme';

interface PoseGuideProps {
  /** Omit to draw only the floor mark. */
  outlinedPose?: Pose;
}

// Coordinates are in a 3:4 frame whose x origin is the centre line.
const VIEW_BOX = '-450 0 900 1200';
const HALF_FRONT_OUTLINE =
  'M0 92C40 92 62 122 62 165C62 200 50 225 36 240L38 268C70 288 130 290 150 330C170 380 172 440 186 500' +
  'C200 560 200 630 192 690C172 700 158 670 156 630C146 560 128 490 116 420C104 480 98 520 108 580' +
  'C124 680 112 780 98 860C104 940 86 1010 76 1080C100 1110 104 1138 70 1138L22 1138' +
  'C18 1050 20 950 20 860C16 800 10 740 0 700';
const SIDE_OUTLINE =
  'M0 92C44 92 66 126 66 165C66 205 60 236 30 244L30 274C70 310 88 360 80 420C70 490 66 540 68 600' +
  'C76 690 64 780 46 860C40 940 30 1020 32 1085C70 1105 118 1115 114 1138L-44 1138C-40 1060 -64 980 -52 900' +
  'C-40 840 -52 760 -66 700C-94 650 -78 590 -54 540C-56 470 -92 400 -76 330C-66 296 -42 276 -38 232' +
  'C-58 212 -64 190 -64 165C-64 122 -40 92 0 92Z';

/** Covers its parent as the camera preview does, so the guide has a fixed position in the photo. */
export function PoseGuide({ outlinedPose }: PoseGuideProps): ReactElement {
  return (
    <View
      accessible
      role="img"
      aria-label={outlinedPose ? 'Body outline and floor mark' : 'Floor mark'}
      style={StyleSheet.absoluteFill}
    >
      <Svg width="100%" height="100%" viewBox={VIEW_BOX} preserveAspectRatio="xMidYMid slice">
        <Ellipse
          cx={0}
          cy={1125}
          rx={185}
          ry={42}
          fill={colors.action}
          fillOpacity={opacities.tintFill}
          stroke={colors.action}
          strokeWidth={5}
          strokeDasharray={[14, 10]}
        />
        {outlinedPose && (
          <G fill="none" stroke={colors.textPrimary} strokeWidth={5} strokeLinejoin="round">
            {outlinedPose === 'side' ? (
              <Path d={SIDE_OUTLINE} />
            ) : (
              <>
                <Path d={HALF_FRONT_OUTLINE} />
                <Path d={HALF_FRONT_OUTLINE} transform="scale(-1 1)" />
              </>
            )}
          </G>
        )}
      </Svg>
    </View>
  );
}
