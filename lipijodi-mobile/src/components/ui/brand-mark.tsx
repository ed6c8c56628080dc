import type { ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { G, Path } from 'react-native-svg';

import { MARK_SIZE, MARK_TILES, TILE_PATH } from '@/lib/brand-mark';

export function BrandMark({ width }: { width: number }): ReactElement {
  const height = (width * MARK_SIZE.height) / MARK_SIZE.width;

  // View, unlike Svg, turns aria-hidden into the props that iOS and Android read.
  return (
    <View aria-hidden>
      <Svg width={width} height={height} viewBox={`0 0 ${MARK_SIZE.width} ${MARK_SIZE.height}`}>
        {MARK_TILES.map((tile) => (
          <G key={tile.fill} transform={tile.transform}>
            <Path d={TILE_PATH} fill={tile.fill} />
            <Path d={tile.letterPath} fill={tile.letterFill} />
          </G>
        ))}
      </Svg>
    </View>
  );
}
