import type { ReactNode } from 'react';
import { View, type DimensionValue } from 'react-native';
import { useCommon } from '../i18n/words';
import { Board } from './board';
import { Stack } from './stack';
import { shape, useTheme } from './theme';

/** A blank where a line or a picture is about to appear. */
export function Skeleton({
  width = '100%',
  height = 14,
}: {
  width?: DimensionValue;
  height?: number;
}): ReactNode {
  const backgroundColor = useTheme().colors.rule;
  return <View style={{ width, height, backgroundColor, borderRadius: shape.plateCorner }} />;
}

export function SkeletonCards({ count = 3 }: { count?: number }): ReactNode {
  const { colors } = useTheme();
  return (
    <Stack accessible role="progressbar" aria-label={useCommon()('loading')}>
      {Array.from({ length: count }, (_, index) => (
        <Board key={index} style={{ borderColor: colors.rule }}>
          <Stack row align="flex-start">
            <Skeleton width={44} height={44} />
            <Stack grow gap="sm">
              <Skeleton width="70%" height={18} />
              <Skeleton width="45%" />
              <Skeleton width="85%" />
            </Stack>
          </Stack>
        </Board>
      ))}
    </Stack>
  );
}
