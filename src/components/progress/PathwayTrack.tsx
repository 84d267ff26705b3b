import { useRef } from 'react';
import { ScrollView, useWindowDimensions, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import type { Schema } from '../../services/apiTypes';
import { useColors } from '../../theme/ColorSchemeContext';
import { PAGE_MARGIN } from '../layout/Screen';
import { LevelNode } from './LevelNode';
import { getConnectorPath, getNodeCenterY, TRACK_HEIGHT } from './pathwayLayout';

const MIN_COLUMN_WIDTH = 76;
const MAX_FONT_SCALE = 2;

interface PathwayTrackProps {
  levels: Schema<'LevelProgress'>[];
  /** The level that the track centres when it opens. */
  anchorIndex: number;
  selectedIndex: number;
  onSelect: (index: number) => void;
}

export function PathwayTrack({ levels, anchorIndex, selectedIndex, onSelect }: PathwayTrackProps) {
  const colors = useColors();
  const scrollViewRef = useRef<ScrollView>(null);
  const { width: windowWidth, fontScale } = useWindowDimensions();
  const viewportWidth = windowWidth - 2 * PAGE_MARGIN;
  const textScale = Math.min(Math.max(fontScale, 1), MAX_FONT_SCALE);
  const columnWidth = Math.max(MIN_COLUMN_WIDTH * textScale, viewportWidth / levels.length);

  function scrollToAnchor(contentWidth: number) {
    const centredOffset = (anchorIndex + 0.5) * columnWidth - viewportWidth / 2;
    const x = Math.max(0, Math.min(centredOffset, contentWidth - viewportWidth));
    scrollViewRef.current?.scrollTo({ x, animated: false });
  }

  return (
    <ScrollView
      ref={scrollViewRef}
      horizontal
      showsHorizontalScrollIndicator={false}
      onContentSizeChange={scrollToAnchor}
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
            onPress={() => onSelect(index)}
          />
        ))}
      </View>
    </ScrollView>
  );
}
