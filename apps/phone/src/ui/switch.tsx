import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Icon } from './icon';
import { Row, type RowProps } from './row';
import { makeStyles, shape } from './theme';

interface SwitchProps {
  label: string;
  value: boolean;
  onChange: (value: boolean) => void;
  disabled?: boolean;
}

/** The drawing alone: the target around it is the switch. */
function SwitchMark({ value }: { value: boolean }): ReactNode {
  const styles = useStyles();
  return (
    <View style={[styles.track, value && styles.trackOn]}>
      <View style={[styles.knob, value && styles.knobOn]}>
        {value && <Icon name="check" size={14} color="chalk" />}
      </View>
    </View>
  );
}

/** A row that is a switch from edge to edge. */
export function SwitchRow(
  props: SwitchProps & Pick<RowProps, 'detail' | 'icon' | 'before'>,
): ReactNode {
  const { label, value, onChange, ...rest } = props;
  return (
    <Row
      {...rest}
      title={label}
      role="switch"
      aria-label={label}
      aria-checked={value}
      onPress={() => onChange(!value)}
      after={<SwitchMark value={value} />}
    />
  );
}

const useStyles = makeStyles((colors) => ({
  track: {
    width: 54,
    height: 32,
    padding: 3,
    alignItems: 'flex-start',
    borderWidth: shape.outline,
    borderColor: colors.outline,
    borderRadius: shape.corner,
    backgroundColor: colors.wall,
  },
  trackOn: { alignItems: 'flex-end', backgroundColor: colors.lagoon },
  knob: {
    width: 22,
    height: 22,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: shape.plateCorner,
    backgroundColor: colors.textMuted,
  },
  knobOn: { backgroundColor: colors.onPaint },
}));
