import { useRef } from 'react';
import { ScrollView, useWindowDimensions, View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import Svg, { Path } from 'react-native-svg';
import type { Schema } from '../../services/apiTypes';
import { useColors } from '../../theme/ColorSchemeContext';
import { MAX_FONT_SCALE } from '../../theme/MaxFontScaleContext';
import { PAGE_MARGIN } from '../layout/Screen';
import { LevelNode } from './LevelNode';
import { getConnectorPath, getNodeCenterY, TRACK_HEIGHT } from './pathwayLayout';

const MIN_COLUMN_WIDTH = 76;

interface PathwayTrackProps {
  levels: Schema<'LevelProgress'>[];
  /** The level that the student has reached, which is drawn on the upper row. */
  anchorIndex: number;
  selectedIndex: number;
  onSelect: (index: number) => void;
}

export function PathwayTrack({ levels, anchorIndex, selectedIndex, onSelect }: PathwayTrackProps) {
  const colors = useColors();
  const isMotionReduced = useReducedMotion();
  const scrollViewRef = useRef<ScrollView>(null);
  const { width: windowWidth, fontScale } = useWindowDimensions();
  const viewportWidth = windowWidth - 2 * PAGE_MARGIN;
  const textScale = Math.min(Math.max(fontScale, 1), MAX_FONT_SCALE);
  const columnWidth = Math.max(MIN_COLUMN_WIDTH * textScale, viewportWidth / levels.length);

  function scrollToLevel(index: number, animated: boolean) {
    const centeredOffset = (index + 0.5) * columnWidth - viewportWidth / 2;
    const maxOffset = levels.length * columnWidth - viewportWidth;
    scrollViewRef.current?.scrollTo({
      x: Math.max(0, Math.min(centeredOffset, maxOffset)),
      animated,
    });
  }

  function selectLevel(index: number) {
    scrollToLevel(index, !isMotionReduced);
    onSelect(index);
  }

  return (
    <ScrollView
      ref={scrollViewRef}
      horizontal
      showsHorizontalScrollIndicator={false}
      onContentSizeChange={() => scrollToLevel(selectedIndex, false)}
    >
      <View role="tablist" className="flex-row">
        {levels.map(
          (level, index) =>
            index > 0 && (
              <View
                key={level.id}
                aria-hidden
                className="absolute top-0"
                style={{ left: (index - 0.5) * columnWidth }}
              >
                <Svg width={columnWidth} height={TRACK_HEIGHT}>
                  <Path
                    d={getConnectorPath(index, anchorIndex, columnWidth)}
                    fill="none"
                    stroke={level.state === 'locked' ? colors.border : colors.primary}
                    strokeWidth={4}
                    strokeLinecap="round"
                    strokeDasharray={level.state === 'locked' ? '1 8' : undefined}
                  />
                </Svg>
              </View>
            ),
        )}
        {levels.map((level, index) => (
          <LevelNode
            key={level.id}
            level={level}
            width={columnWidth}
            centerY={getNodeCenterY(index, anchorIndex)}
            isSelected={index === selectedIndex}
            onPress={() => selectLevel(index)}
          />
        ))}
      </View>
    </ScrollView>
  );
}
