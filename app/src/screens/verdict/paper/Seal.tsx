import type { ReactNode } from 'react';
import { Text, View } from 'react-native';
import { SvgXml } from 'react-native-svg';
import { fontFace } from '../../../constants/fonts';
import { SEAL_ART, SEAL_TILT, SEAL_WORD } from './sealArt';

export function Seal({
  word,
  size,
  color,
}: {
  word: string;
  size: number;
  color: string;
}): ReactNode {
  return (
    <View aria-hidden style={{ width: size, height: size, transform: [{ rotate: SEAL_TILT }] }}>
      <SvgXml xml={SEAL_ART} width={size} height={size} color={color} />
      <Text
        allowFontScaling={false}
        style={{
          ...fontFace('bold', true),
          position: 'absolute',
          top: size * SEAL_WORD.top,
          width: size,
          fontSize: size * SEAL_WORD.size,
          lineHeight: size * SEAL_WORD.lineHeight,
          textAlign: 'center',
          color,
        }}
      >
        {word}
      </Text>
    </View>
  );
}
