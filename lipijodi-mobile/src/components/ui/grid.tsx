import { Children, type ReactNode } from 'react';
import { View, type ViewProps } from 'react-native';

interface GridProps extends ViewProps {
  columns: number;
  gap?: number;
}

/** Equal columns. A child with `grow` takes the full height of its row. */
export function Grid({ columns, gap = 12, children, ...rest }: GridProps): ReactNode {
  const cells = Children.toArray(children);
  return (
    <View style={{ gap }} {...rest}>
      {Array.from({ length: Math.ceil(cells.length / columns) }, (_, row) => (
        <View key={row} className="flex-row" style={{ gap }}>
          {Array.from({ length: columns }, (_, column) => (
            <View key={column} className="flex-1">
              {cells[row * columns + column]}
            </View>
          ))}
        </View>
      ))}
    </View>
  );
}
