import { View } from 'react-native';
import type { Schema } from '../../services/apiTypes';
import { Chip } from '../inputs/Chip';
import { SegmentedControl } from '../inputs/SegmentedControl';

const MAX_SEGMENT_COUNT = 2;

interface PathwayChoiceProps {
  pathways: Schema<'PathwayProgress'>[];
  selectedId: string;
  onSelect: (pathwayId: string) => void;
}

export function PathwayChoice({ pathways, selectedId, onSelect }: PathwayChoiceProps) {
  if (pathways.length <= MAX_SEGMENT_COUNT) {
    const options = pathways.map(({ id, name }) => ({ value: id, label: name }));
    return <SegmentedControl options={options} value={selectedId} onChange={onSelect} />;
  }
  return (
    <View role="radiogroup" className="flex-row flex-wrap gap-2">
      {pathways.map(({ id, name }) => (
        <Chip key={id} label={name} isSelected={id === selectedId} onPress={() => onSelect(id)} />
      ))}
    </View>
  );
}
