import { type ComponentProps, useEffect, useRef } from 'react';
import { AccessibilityInfo } from 'react-native';
import { Text } from './Text';

/** Reads each change of its text to a screen reader. iOS has no live regions. */
export function LiveText(props: ComponentProps<typeof Text> & { children: string }) {
  const text = props.children;
  const previousTextRef = useRef(text);
  useEffect(() => {
    if (text !== previousTextRef.current) {
      previousTextRef.current = text;
      AccessibilityInfo.announceForAccessibility(text);
    }
  }, [text]);
  return <Text {...props} />;
}
