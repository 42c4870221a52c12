import { SPACE } from "constants/theme";
import { useColumn } from "hooks/useColumn";
import { Fragment, type PropsWithChildren } from "react";
import { StyleSheet, View } from "react-native";
import { layout } from "styles/layout";
import { Bone, Skeleton } from "./Skeleton";

function Repeated({ count, children }: PropsWithChildren<{ count: number }>) {
  return (
    <Skeleton>
      {Array.from({ length: count }, (_, index) => (
        <Fragment key={index}>{children}</Fragment>
      ))}
    </Skeleton>
  );
}

export function BlocksSkeleton({
  height,
  count = 1,
}: {
  height: number;
  count?: number;
}) {
  return (
    <Repeated count={count}>
      <Bone height={height} />
    </Repeated>
  );
}

export function MatchesSkeleton({ count = 6 }) {
  return <BlocksSkeleton height={80} count={count} />;
}

export function RowsSkeleton({ count = 8 }) {
  return (
    <Repeated count={count}>
      <View style={layout.columns}>
        <Bone height={44} round />
        <View style={styles.lines}>
          <Bone height={14} width="55%" />
          <Bone height={10} width="35%" />
        </View>
      </View>
    </Repeated>
  );
}

export function BarsSkeleton({ count = 8 }) {
  return (
    <Repeated count={count}>
      <View style={styles.spread}>
        <Bone height={14} width={28} />
        <Bone height={14} width={72} />
        <Bone height={14} width={28} />
      </View>
      <Bone height={8} />
    </Repeated>
  );
}

export function HighlightsSkeleton({ count = 3 }) {
  const { width } = useColumn();
  return (
    <Repeated count={count}>
      <Bone height={(width * 9) / 16} />
      <Bone height={16} width="80%" />
      <Bone height={12} width="45%" />
    </Repeated>
  );
}

export function ProfileSkeleton() {
  return (
    <Skeleton>
      <View style={[layout.centred, layout.stack]}>
        <Bone height={140} round />
        <Bone height={28} width="60%" />
      </View>
      <Bone height={160} />
      <Bone height={160} />
    </Skeleton>
  );
}

const styles = StyleSheet.create({
  lines: { flex: 1, justifyContent: "center", gap: SPACE.inner },
  spread: { flexDirection: "row", justifyContent: "space-between" },
});
