import {
  BottomSheetBackdrop,
  BottomSheetModal,
  BottomSheetScrollView,
  type BottomSheetBackdropProps,
  type BottomSheetBackgroundProps,
} from "@gorhom/bottom-sheet";
import { BAR_HEIGHT, RADIUS, SPACE } from "constants/theme";
import { useBackButton } from "hooks/useBackButton";
import { useColumn } from "hooks/useColumn";
import {
  useEffect,
  useState,
  type PropsWithChildren,
  type ReactNode,
} from "react";
import { Keyboard, StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { themed } from "styles/themed";
import { useCoverScreens } from "./BehindSheets";
import { Frost } from "./Frost";
import { IconButton } from "./IconButton";
import { TitleBar } from "./TitleBar";

interface Props {
  title: string;
  /** Called once the sheet has slid away, which is when to unmount it. */
  onClosed: () => void;
  children: (close: () => void) => ReactNode;
}

/** Slides up when mounted, as high as its content. */
export function Sheet({ title, onClosed, children }: Props) {
  const [sheet, setSheet] = useState<BottomSheetModal | null>(null);
  const insets = useSafeAreaInsets();
  const { gutter } = useColumn();
  const close = () => sheet?.dismiss();

  useBackButton(close);
  useCoverScreens();
  useEffect(() => {
    Keyboard.dismiss();
    sheet?.present();
  }, [sheet]);

  return (
    <BottomSheetModal
      ref={(handle) => setSheet((first) => first ?? handle)}
      onDismiss={onClosed}
      topInset={insets.top + BAR_HEIGHT}
      style={{ marginHorizontal: gutter - SPACE.gap }}
      containerComponent={ModalLayer}
      backdropComponent={Backdrop}
      backgroundComponent={Background}
      handleComponent={Handle}
      // By default the sheet is one adjustable element, which hides its rows from a screen reader.
      accessible={false}
      accessibilityRole={null}
      accessibilityLabel={null}
    >
      <BottomSheetScrollView>
        <View
          role="dialog"
          aria-label={title}
          style={{
            paddingHorizontal: SPACE.gap,
            paddingBottom: insets.bottom + SPACE.gap,
          }}
        >
          <TitleBar
            title={title}
            right={<IconButton icon="close" label="Close" onPress={close} />}
          />
          {children(close)}
        </View>
      </BottomSheetScrollView>
    </BottomSheetModal>
  );
}

function ModalLayer({ children }: PropsWithChildren) {
  return (
    <View accessibilityViewIsModal style={StyleSheet.absoluteFill}>
      {children}
    </View>
  );
}

function Backdrop(props: BottomSheetBackdropProps) {
  return (
    <BottomSheetBackdrop
      {...props}
      appearsOnIndex={0}
      disappearsOnIndex={-1}
      opacity={0.6}
      accessibilityLabel="Dismiss"
    />
  );
}

function Background({ style }: BottomSheetBackgroundProps) {
  return (
    <View style={[style, useStyles().background]}>
      <Frost />
    </View>
  );
}

function Handle() {
  return <View style={useStyles().handle} />;
}

const useStyles = themed((palette) => ({
  background: {
    overflow: "hidden",
    borderTopLeftRadius: RADIUS.sheet,
    borderTopRightRadius: RADIUS.sheet,
  },
  handle: {
    alignSelf: "center",
    width: 36,
    height: 4,
    marginTop: SPACE.inner,
    borderRadius: RADIUS.pill,
    backgroundColor: palette.outline,
  },
}));
