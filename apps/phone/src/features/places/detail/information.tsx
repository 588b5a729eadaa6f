import { weekdayAt, WEEKDAYS, type Hours, type Interval, type Weekday } from '@carpool/rules/hours';
import { formatPhone } from '@carpool/rules/phone';
import type { Place } from '@carpool/rules/place';
import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useFormat } from '../../../i18n/format';
import { useCommon } from '../../../i18n/words';
import { callLink } from '../../../platform/links';
import { Board } from '../../../ui/board';
import { Row } from '../../../ui/row';
import { Section } from '../../../ui/section';
import { Rule, Stack } from '../../../ui/stack';
import { Text } from '../../../ui/text';
import { space } from '../../../ui/theme';
import { follow } from '../../../ui/toast';
import { Icon } from '../../../ui/icon';
import { useT as usePlacesT } from '../words';
import { useT } from './words';

function Week({ hours, today }: { hours: Hours; today: Weekday }): ReactNode {
  const t = useT();
  const days = usePlacesT();
  const describe = ([opens, closes]: Interval): string =>
    opens === '00:00' && ['00:00', '24:00'].includes(closes) ? t('allDay') : `${opens}–${closes}`;
  return (
    <Stack gap="xs" style={styles.week}>
      {WEEKDAYS.map((day) => {
        const variant = day === today ? 'label' : 'caption';
        return (
          <Stack key={day} row wrap gap="none" align="flex-start" justify="space-between">
            <Text variant={variant} style={styles.day}>
              {days(day)}
            </Text>
            <Text variant={variant}>
              {hours[day].map(describe).join('\n') || t('closedAllDay')}
            </Text>
          </Stack>
        );
      })}
    </Stack>
  );
}

/** Address, hours and telephone. */
export function Information({ place, nowMs }: { place: Place; nowMs: number }): ReactNode {
  const t = useT();
  const common = useCommon();
  const format = useFormat();
  const [weekShown, setWeekShown] = useState(false);
  const { address, locality, city, country, hours, phone } = place;
  const area = [...new Set([address && locality, city === locality ? '' : city, common(country)])]
    .filter(Boolean)
    .join(', ');
  return (
    <Section title={t('information')}>
      <Board flush>
        <Row icon="pin" title={address || t('near', { locality })} detail={area} />
        {hours && (
          <>
            <Rule />
            <Row
              icon="clock"
              title={t('hours')}
              detail={format.zone(country)}
              after={
                <Icon name={weekShown ? 'chevronUp' : 'chevronDown'} size={18} color="textMuted" />
              }
              onPress={() => setWeekShown(!weekShown)}
            />
            {weekShown && <Week hours={hours} today={weekdayAt(nowMs, country)} />}
          </>
        )}
        {phone && (
          <>
            <Rule />
            <Row
              icon="phone"
              color="link"
              title={t('call')}
              detail={formatPhone(phone)}
              onPress={() => follow(callLink(phone))}
            />
          </>
        )}
      </Board>
    </Section>
  );
}

const styles = StyleSheet.create({
  week: { paddingLeft: 2 * space.xl, paddingRight: space.lg, paddingBottom: space.md },
  day: { textTransform: 'capitalize' },
});
