import { Children, isValidElement, type ReactNode } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';

import { radius, space, themedStyles } from '@/theme';

import { SectionHeading } from './SectionHeading';
import { Tappable } from './Tappable';

interface PanelProps {
  title?: string;
  action?: ReactNode;
  /** A `list` draws a hairline between its children. */
  variant?: 'padded' | 'list';
  onPress?: () => unknown;
  label?: string;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

export function Panel(props: PanelProps) {
  const { title, action, variant = 'padded', onPress, label, style, children } = props;
  const styles = useStyles();
  const look = [styles.panel, styles[variant], style];
  const content = (
    <>
      {title !== undefined && (
        <View style={variant === 'list' && styles.listHeading}>
          <SectionHeading title={title} action={action} />
        </View>
      )}
      {variant === 'list'
        ? Children.toArray(children).map((row, index) => (
            <View key={isValidElement(row) ? row.key : index} style={index > 0 && styles.divided}>
              {row}
            </View>
          ))
        : children}
    </>
  );
  return onPress ? (
    <Tappable role="button" label={label} onPress={onPress} style={look}>
      {content}
    </Tappable>
  ) : (
    <View {...(label !== undefined && { role: 'group', 'aria-label': label })} style={look}>
      {content}
    </View>
  );
}

const useStyles = themedStyles(palette => ({
  panel: {
    backgroundColor: palette.panel,
    borderWidth: 1,
    borderColor: palette.border,
    borderRadius: radius.panel,
    boxShadow: palette.shadow,
  },
  padded: { padding: space.md, gap: space.sm },
  list: { paddingHorizontal: space.md },
  listHeading: { paddingTop: space.md, paddingBottom: space.xs },
  divided: { borderTopWidth: 1, borderTopColor: palette.border },
}));
