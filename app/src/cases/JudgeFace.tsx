import type { Mode } from '@couple-verdict/contract';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { SvgXml } from 'react-native-svg';
import { judgeArt } from './judgeArt';

/** Decoration only: the judge's name stands beside it. */
export function JudgeFace({ tone, size }: { tone: Mode; size: number }): ReactNode {
  return (
    <View aria-hidden testID={`judge-${tone}`} style={{ width: size, height: size }}>
      <SvgXml xml={judgeArt(tone)} width={size} height={size} />
    </View>
  );
}
