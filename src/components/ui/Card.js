import { Children, Fragment } from 'react';
import { View } from 'react-native';

import { RADII, SPACING } from '../../constants/theme';
import { Divider } from './Layout';
import { createThemedStyles } from './ThemeContext';
import { Touchable } from './Touchable';

/** A padded surface whose children are 12 px apart. It is a button when `onPress` is given. */
export function Card({ style, ...props }) {
  const styles = useStyles();
  const Container = props.onPress ? Touchable : View;
  return <Container style={[styles.card, style]} {...props} />;
}

/** A card of rows, with a divider between each pair. */
export function ListCard({ children, style, ...props }) {
  const styles = useStyles();
  return (
    <Card style={[styles.list, style]} {...props}>
      {Children.toArray(children).map((row, index) => (
        <Fragment key={row.key}>
          {index > 0 && <Divider />}
          {row}
        </Fragment>
      ))}
    </Card>
  );
}

const useStyles = createThemedStyles(({ colors, elevation }) => ({
  card: {
    gap: SPACING.md,
    padding: SPACING.lg,
    borderRadius: RADII.card,
    backgroundColor: colors.surface,
    ...elevation.card,
  },
  list: { gap: 0, paddingVertical: SPACING.xs },
}));
