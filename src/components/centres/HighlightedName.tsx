import { fontFamilies } from '../../theme/typography';
import { Text } from '../text/Text';

interface HighlightedNameProps {
  name: string;
  search: string;
}

/** Sets the part of `name` that equals `search`, in any case, in bold. */
export function HighlightedName({ name, search }: HighlightedNameProps) {
  const startIndex = name.toLowerCase().indexOf(search.toLowerCase());
  if (startIndex === -1) {
    return <Text>{name}</Text>;
  }
  const endIndex = startIndex + search.length;
  return (
    <Text>
      {name.slice(0, startIndex)}
      <Text style={{ fontFamily: fontFamilies.extraBold }}>{name.slice(startIndex, endIndex)}</Text>
      {name.slice(endIndex)}
    </Text>
  );
}
