import { nextManoeuvre } from '@carpool/rules/guidance-plan';
import type { RouteStep } from '@carpool/rules/route-step';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useFormat } from '../../i18n/format';
import { Icon, IconSquare, type IconSource } from '../../ui/icon';
import { Stack } from '../../ui/stack';
import { Text } from '../../ui/text';
import { makeStyles, PaintContext, shape, space, useTheme } from '../../ui/theme';
import { ARROWS } from './arrows';
import type { JourneyState } from './journey';
import { actionText } from './sentences';
import { t, useT } from './words';

interface Sign {
  icon: IconSource;
  title: string;
  detail?: string;
  distanceM?: number;
  then?: RouteStep;
  /** Something is not as planned. */
  notice?: boolean;
}

function signFor({ reading, plan, progress, pending, failed }: JourneyState): Sign {
  const locating: Sign = { icon: 'locate', title: t('locating'), detail: t('locatingHint') };
  if (!reading) return locating;
  if (!plan) return { icon: 'route', title: t('routing') };
  if (progress.status === 'arrived') return { icon: 'flag', title: t('arrived') };
  if (plan.route.kind === 'straight') {
    const detail = t(failed ? 'failedHint' : 'straightHint');
    return { icon: 'navigate', title: t('straightLine'), detail, notice: true };
  }
  if (progress.atMs === null) return locating;
  if (progress.status === 'off_course') {
    return pending
      ? { icon: 'refresh', title: t('rerouting'), notice: true }
      : { icon: 'warning', title: t('offCourse'), detail: t('offCourseHint'), notice: true };
  }
  if (progress.status === 'joining') {
    return { icon: 'road', title: t('joining'), detail: t('joiningHint') };
  }
  const { step, distanceM, then } = nextManoeuvre(plan, progress.alongM);
  const icon = ARROWS[step.manoeuvre];
  return { icon, title: actionText(step), detail: step.street, distanceM, then };
}

/** The one thing to do next, readable at a glance. */
export function Instruction({ state }: { state: JourneyState }): ReactNode {
  const t = useT();
  const format = useFormat();
  const styles = useStyles();
  const { colors } = useTheme();
  const { icon, title, detail, distanceM, then, notice } = signFor(state);
  const paint = notice ? 'sun' : 'board';
  return (
    <View style={[styles.panel, { backgroundColor: colors[paint] }]}>
      <PaintContext value={paint}>
        <IconSquare name={icon} paint={notice ? 'board' : 'lagoon'} size={72} />
        <Stack grow gap="none">
          {distanceM !== undefined && (
            <Stack row wrap gap="none" justify="space-between">
              <Text variant="display">{format.distance(distanceM)}</Text>
              {then && (
                <Stack
                  row
                  gap="xs"
                  accessible
                  role="img"
                  aria-label={`${t('then')} ${actionText(then)}`}
                >
                  <Text variant="label">{t('then')}</Text>
                  <Icon name={ARROWS[then.manoeuvre]} />
                </Stack>
              )}
            </Stack>
          )}
          <Text variant={distanceM === undefined ? 'figure' : 'title'} aria-live="polite">
            {title}
          </Text>
          {!!detail && (
            <Text
              variant="caption"
              color="textMuted"
              numberOfLines={distanceM === undefined ? 2 : 1}
            >
              {detail}
            </Text>
          )}
        </Stack>
      </PaintContext>
    </View>
  );
}

const useStyles = makeStyles((colors) => ({
  panel: {
    minHeight: 104,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingHorizontal: space.lg,
    paddingVertical: space.sm,
    borderBottomWidth: shape.outline,
    borderColor: colors.outline,
  },
}));
