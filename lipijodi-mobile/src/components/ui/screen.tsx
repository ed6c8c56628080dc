import type { ReactNode, Ref } from 'react';
import { ScrollView, type ScrollViewProps, View, type ViewStyle } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { COLUMN_MAX_PX, GUTTER_PX } from '@/hooks/use-layout';
import { usePageTitle } from '@/web/use-page-title';

const EDGE_PX = 12;

const COLUMN: ViewStyle = {
  width: '100%',
  maxWidth: COLUMN_MAX_PX,
  alignSelf: 'center',
  paddingHorizontal: GUTTER_PX,
  gap: 12,
};
const BODY: ViewStyle = { ...COLUMN, flexGrow: 1, paddingVertical: 4 };

interface ScreenProps {
  /** The browser tab's title. */
  title: string;
  header?: ReactNode;
  /** Stays under the thumb, whatever scrolls. */
  footer?: ReactNode;
  /** A `ScrollBody` or a `FixedBody`. */
  children: ReactNode;
}

/** The frame of every screen: safe areas and one centred column. */
export function Screen({ title, header, footer, children }: ScreenProps): ReactNode {
  const { top, bottom, left, right } = useSafeAreaInsets();
  usePageTitle(title);
  return (
    <View
      role="main"
      className="flex-1 gap-2 bg-background"
      style={{
        paddingTop: top + EDGE_PX,
        paddingBottom: bottom + (footer ? EDGE_PX : 0),
        paddingLeft: left,
        paddingRight: right,
      }}
    >
      {header && <View style={COLUMN}>{header}</View>}
      {children}
      {footer && <View style={COLUMN}>{footer}</View>}
    </View>
  );
}

interface ScrollBodyProps extends ScrollViewProps {
  ref?: Ref<ScrollView>;
}

export function ScrollBody(props: ScrollBodyProps): ReactNode {
  return (
    <ScrollView
      tabIndex={0}
      contentContainerStyle={[BODY, { paddingBottom: EDGE_PX }]}
      {...props}
    />
  );
}

export function FixedBody({ children }: { children: ReactNode }): ReactNode {
  return <View style={[BODY, { flex: 1, overflow: 'hidden' }]}>{children}</View>;
}
