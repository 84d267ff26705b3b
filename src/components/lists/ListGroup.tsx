import { Children, Fragment, isValidElement, type PropsWithChildren } from 'react';
import { View } from 'react-native';
import { Text } from '../text/Text';

/** Rows on one card, with a divider between each pair. */
export function ListGroup({ title, children }: PropsWithChildren<{ title?: string }>) {
  const rows = Children.toArray(children).filter(isValidElement);
  return (
    <View className="gap-2">
      {title !== undefined && (
        <Text variant="captionStrong" color="textMuted" role="heading" className="mt-1 px-1">
          {title}
        </Text>
      )}
      <View className="overflow-hidden rounded-card bg-surface">
        {rows.map((row, index) => (
          <Fragment key={row.key}>
            {index > 0 && <View className="mx-4 h-px bg-border" />}
            {row}
          </Fragment>
        ))}
      </View>
    </View>
  );
}
