import { StyleSheet, View } from 'react-native';

import { SPACING } from '../../constants/theme';
import { Icon } from './Icon';
import { IconTile } from './IconTile';
import { Column } from './Layout';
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
        <Text weight="medium" color={titleColor}>
          {title}
        </Text>
        {Boolean(subtitle) && (
          <Text variant="small" color="foregroundMuted">
            {subtitle}
          </Text>
        )}
      </Column>
      {Boolean(value) && (
        <Text color="foregroundMuted" align="right" style={styles.value}>
          {value}
        </Text>
      )}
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
  value: { maxWidth: '50%' },
});
