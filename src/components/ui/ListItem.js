import { StyleSheet, View } from 'react-native';

import { SPACING } from '../../constants/theme';
import { Icon } from './Icon';
import { IconTile } from './IconTile';
import { Column, Row } from './Layout';
import { Text } from './Text';
import { Touchable } from './Touchable';

/**
 * A row of a `ListCard`. With `onPress` it is one button, so `leading` and `trailing` must not be
 * interactive; it then ends in a chevron unless `trailing` is given (`null` for nothing).
 */
export function ListItem({
  title,
  subtitle,
  value,
  icon,
  tone,
  titleColor,
  leading,
  trailing,
  style,
  ...props
}) {
  const Container = props.onPress ? Touchable : View;
  const hasChevron = props.onPress && trailing === undefined;
  return (
    <Container style={[styles.row, style]} {...props}>
      {icon ? <IconTile icon={icon} tone={tone} /> : leading}
      <Column fill gap="none">
        <Row spread wrap gap="none" style={styles.titleLine}>
          <Text weight="medium" color={titleColor} style={styles.text}>
            {title}
          </Text>
          {Boolean(value) && (
            <Text weight="semibold" color="accent" style={styles.text}>
              {value}
            </Text>
          )}
        </Row>
        {Boolean(subtitle) && (
          <Text variant="small" color="foregroundMuted">
            {subtitle}
          </Text>
        )}
      </Column>
      {hasChevron ? <Icon name="chevron-forward" size={18} color="outline" /> : trailing}
    </Container>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: 52,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingVertical: 10,
  },
  // A value that does not fit beside the title wraps below it, so that neither breaks mid-word.
  titleLine: { columnGap: SPACING.md },
  text: { maxWidth: '100%' },
});
