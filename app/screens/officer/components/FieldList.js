import { Children, useImperativeHandle, useRef } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '../../../constants/theme.js';
import { useTheme } from '../../../hooks/useTheme.js';

/**
 * The first child of the scroll view `scrollRef`. Its `ref` has `scrollToField(name)`, which shows
 * the child with that `name`: unlike a text input, a choice cannot be shown by focusing it.
 */
export default function FieldList({ ref, scrollRef, children }) {
  const { isMotionReduced } = useTheme();
  const listRef = useRef(null);
  const viewsByNameRef = useRef({});

  useImperativeHandle(ref, () => ({
    scrollToField(name) {
      viewsByNameRef.current[name]?.measureLayout(listRef.current, (x, y) =>
        scrollRef.current.scrollTo({ y, animated: !isMotionReduced }),
      );
    },
  }));

  return (
    <View ref={listRef} collapsable={false} style={styles.list}>
      {Children.toArray(children).map((child) => (
        <View
          key={child.key}
          collapsable={false}
          ref={(view) => {
            viewsByNameRef.current[child.props.name] = view;
          }}
        >
          {child}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { gap: SPACING.md },
});
