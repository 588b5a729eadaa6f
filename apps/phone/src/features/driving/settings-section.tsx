import { inUnit, SPEED_UNITS } from '@carpool/rules/speed';
import { VEHICLE_KINDS } from '@carpool/rules/speed-limit';
import type { ReactNode } from 'react';
import { Board } from '../../ui/board';
import { Row } from '../../ui/row';
import { Section } from '../../ui/section';
import { Segmented } from '../../ui/segmented';
import { Rule } from '../../ui/stack';
import { Stepper } from '../../ui/stepper';
import { SwitchRow } from '../../ui/switch';
import { Text } from '../../ui/text';
import { raiseAlert } from './alert';
import { useDrivingSettings } from './settings';
import { useT } from './words';

const save = useDrivingSettings.setState;

export function SettingsSection(): ReactNode {
  const t = useT();
  const { unit, sound, vehicle, defaultLimitKmh } = useDrivingSettings();
  return (
    <Section title={t('settings')}>
      <Board flush>
        <SwitchRow
          icon={sound ? 'sound' : 'mute'}
          label={t('sound')}
          detail={t('soundHint')}
          value={sound}
          onChange={(sound) => save({ sound })}
        />
        <Rule />
        <Row
          icon="play"
          color="link"
          title={t('testAlert')}
          after={null}
          onPress={() => raiseAlert('red')}
        />
      </Board>
      <Segmented
        label={t('unit')}
        options={SPEED_UNITS.map((value) => ({ value, label: t(value) }))}
        value={unit}
        onChange={(unit) => save({ unit })}
      />
      <Segmented
        label={t('vehicle')}
        options={VEHICLE_KINDS.map((value) => ({ value, label: t(value) }))}
        value={vehicle}
        onChange={(vehicle) => save({ vehicle })}
      />
      {vehicle === 'motorcycle' && (
        <Text variant="caption" color="textMuted">
          {t('motorcycleHint')}
        </Text>
      )}
      <Stepper
        label={t('defaultLimit')}
        detail={t('defaultLimitHint', { unit: t(unit) })}
        value={defaultLimitKmh}
        display={String(inUnit(defaultLimitKmh, unit))}
        min={20}
        max={130}
        step={10}
        onChange={(defaultLimitKmh) => save({ defaultLimitKmh })}
      />
      <Text variant="caption" color="textMuted">
        {t('disclaimer')}
      </Text>
    </Section>
  );
}
