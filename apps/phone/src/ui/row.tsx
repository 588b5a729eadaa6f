import type { ColorRole } from '@carpool/contract/palette';
import type { ReactNode } from 'react';
import { Pressable, View, type PressableProps } from 'react-native';
import { Icon, type IconSource } from './icon';
import { Stack } from './stack';
import { Text } from './text';
import { makeStyles, shape, space } from './theme';
import { useLargeText } from './use-large-text';

export interface RowProps extends Pick<
  PressableProps,
  'role' | 'aria-checked' | 'aria-label' | 'disabled'
> {
  title: string;
  detail?: string;
  icon?: IconSource;
  /** Instead of `icon`: an `IconSquare`, a picture. Large text takes its room. */
  before?: ReactNode;
  /** Replaces the chevron of a row that can be pressed. */
  after?: ReactNode;
  color?: ColorRole;
  onPress?: () => void;
}

/** One line of a flush board or a sheet. */
export function Row({
  title,
  detail,
  icon,
  before,
  after,
  color,
  onPress,
  ...rest
}: RowProps): ReactNode {
  const styles = useStyles();
  const large = useLargeText();
  const content = (
    <>
      {icon ? <Icon name={icon} color={color} /> : !large && before}
      <Stack grow gap="none">
        <Text variant="title" color={color} style={styles.title}>
          {title}
        </Text>
        {!!detail && (
          <Text variant="caption" color="textMuted">
            {detail}
          </Text>
        )}
      </Stack>
      {after === undefined && onPress ? (
        <Icon name="chevronRight" size={18} color="textMuted" />
      ) : (
        after
      )}
    </>
  );
  if (!onPress) return <View style={styles.row}>{content}</View>;
  return (
    <Pressable
      role="button"
      onPress={() => onPress()}
      style={({ pressed }) => [styles.row, pressed && styles.pressed]}
      {...rest}
    >
      {content}
    </Pressable>
  );
}

const useStyles = makeStyles((colors) => ({
  row: {
    minHeight: shape.button,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingHorizontal: space.md,
    paddingVertical: space.sm,
  },
  title: { fontSize: 16, lineHeight: 22 },
  pressed: { backgroundColor: colors.rule },
}));
