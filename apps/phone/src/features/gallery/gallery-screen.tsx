import { useState, type ReactNode } from 'react';
import { Badge } from '../../ui/badge';
import { Banner } from '../../ui/banner';
import { Board } from '../../ui/board';
import { Button } from '../../ui/button';
import { Chip } from '../../ui/chip';
import { confirm } from '../../ui/confirm';
import { Field } from '../../ui/field';
import { Icon } from '../../ui/icon';
import { ICONS, type IconName } from '../../ui/icons';
import { Row } from '../../ui/row';
import { Screen } from '../../ui/screen';
import { Tabs } from '../../ui/segmented';
import { SkeletonCards } from '../../ui/skeleton';
import { Rule, Stack } from '../../ui/stack';
import { Notice } from '../../ui/states';
import { Stepper } from '../../ui/stepper';
import { SwitchRow } from '../../ui/switch';
import { Text } from '../../ui/text';
import { SchemeContext } from '../../ui/theme';
import { toast } from '../../ui/toast';

const TEXTS = ['display', 'sign', 'figure', 'title', 'body', 'label', 'caption'] as const;
const BUTTONS = ['primary', 'accent', 'secondary', 'danger', 'link', 'dangerLink'] as const;
const BADGES = ['neutral', 'success', 'notice', 'accent', 'alarm'] as const;

function Parts(): ReactNode {
  const [count, setCount] = useState(1);
  const [on, setOn] = useState(true);
  const ask = (): void => void confirm({ title: 'Sure?', confirmLabel: 'Yes' }).then(setOn);
  return (
    <Board paint="wall">
      <Stack row wrap>
        {TEXTS.map((variant) => (
          <Text key={variant} variant={variant}>
            {variant}
          </Text>
        ))}
      </Stack>
      <Stack row wrap>
        {(Object.keys(ICONS) as IconName[]).map((name) => (
          <Icon key={name} name={name} />
        ))}
      </Stack>
      <Stack row wrap>
        {BUTTONS.map((variant) => (
          <Button
            key={variant}
            label={variant}
            variant={variant}
            compact
            onPress={() => toast.done(variant)}
          />
        ))}
        {BADGES.map((tone) => (
          <Badge key={tone} label={tone} tone={tone} />
        ))}
        <Chip role="checkbox" label="Chip" icon="fuel" selected={on} onPress={() => setOn(!on)} />
      </Stack>
      <Tabs
        label="Tabs"
        options={[1, 2, 3].map((value) => ({ value, label: `Tab ${value}` }))}
        value={count}
        onChange={setCount}
      />
      <Stepper label="Stepper" value={count} min={1} max={3} onChange={setCount} />
      <Field label="Field" placeholder="Placeholder" error={on ? undefined : 'Error'} hint="Hint" />
      <Board flush>
        <SwitchRow label="Switch" icon="sound" value={on} onChange={setOn} />
        <Rule />
        <Row title="Row" detail="Asks a question" icon="info" onPress={ask} />
      </Board>
      <Banner title="Banner" text="With its action" action={{ label: 'Ask', onPress: ask }} />
      <SkeletonCards count={1} />
      <Notice icon="search" title="Notice" body="What to do next" />
    </Board>
  );
}

/** Every shared part, in both themes. */
export function GalleryScreen(): ReactNode {
  return (
    <Screen title="Gallery">
      {(['light', 'dark'] as const).map((scheme) => (
        <SchemeContext key={scheme} value={scheme}>
          <Parts />
        </SchemeContext>
      ))}
    </Screen>
  );
}
