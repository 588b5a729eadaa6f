import { Button, Group } from '@mantine/core';
import { IconArrowsMaximize, IconRotateClockwise } from '@tabler/icons-react';
import { useEffect, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import classes from './document-photo.module.css';

export function DocumentPhoto({ image, label }: { image: Blob; label: string }): ReactNode {
  const { t } = useTranslation('documents');
  const [url, setUrl] = useState<string>();
  const [quarterTurns, setQuarterTurns] = useState(0);

  useEffect(() => {
    const created = URL.createObjectURL(image);
    setUrl(created);
    return () => URL.revokeObjectURL(created);
  }, [image]);

  return (
    <div>
      <div className={classes.frame}>
        <img
          src={url}
          alt={label}
          data-sideways={quarterTurns % 2 === 1}
          style={{ rotate: `${quarterTurns * 90}deg` }}
        />
      </div>
      <Group gap={4} mt={4}>
        <Button
          variant="subtle"
          size="compact-sm"
          leftSection={<IconRotateClockwise size={18} />}
          onClick={() => setQuarterTurns(quarterTurns + 1)}
        >
          {t('rotate')}
        </Button>
        <Button
          component="a"
          href={url}
          target="_blank"
          variant="subtle"
          size="compact-sm"
          leftSection={<IconArrowsMaximize size={18} />}
        >
          {t('fullSize')}
        </Button>
      </Group>
    </div>
  );
}
