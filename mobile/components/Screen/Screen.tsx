import { TitleBar } from "components/TitleBar";
import { ScreenContext } from "contexts/ScreenContext";
import { useColumn } from "hooks/useColumn";
import { useRefresh } from "hooks/useRefresh";
import type { PropsWithChildren, ReactNode } from "react";
import { KeyboardAvoidingView, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { layout } from "styles/layout";
import { useSurfaces } from "styles/surfaces";
import type { Remote } from "utils/remote";
import { ConnectionNotice } from "./ConnectionNotice";

export interface ScreenProps extends PropsWithChildren {
  title: string;
  /** The content on show, which a pull refreshes. */
  remotes?: readonly Remote<unknown>[];
}

interface Props extends ScreenProps {
  left?: ReactNode;
  right?: ReactNode;
  footer?: ReactNode;
  /** The height of whatever covers the bottom edge: the tab bar, or the system's own. */
  bottomBar: number;
}

export function Screen({
  title,
  remotes = [],
  left,
  right,
  footer,
  bottomBar,
  children,
}: Props) {
  const surfaces = useSurfaces();
  const insets = useSafeAreaInsets();
  const { gutter } = useColumn();
  const refresh = useRefresh(remotes);
  const stale = remotes.some(
    ({ data, problem }) => data && problem === "unreachable",
  );

  return (
    <KeyboardAvoidingView behavior="padding" style={surfaces.page}>
      <View style={{ paddingTop: insets.top, paddingHorizontal: gutter }}>
        <TitleBar title={title} left={left} right={right} />
      </View>
      <ConnectionNotice
        stale={stale}
        retrying={refresh.refreshing}
        onRetry={refresh.onRefresh}
      />
      <ScreenContext
        value={{
          clearance: footer ? 0 : bottomBar,
          ...(remotes.length > 0 && refresh),
        }}
      >
        <View style={layout.fill}>{children}</View>
      </ScreenContext>
      {footer && (
        <View style={[surfaces.ruleAbove, { paddingBottom: bottomBar }]}>
          {footer}
        </View>
      )}
    </KeyboardAvoidingView>
  );
}
