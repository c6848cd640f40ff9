import { useIsFocused } from "@react-navigation/native";
import { StatusBar } from "expo-status-bar";
import { Modal, StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { colors, spacing } from "../../constants/theme";
import { useZoom } from "../../hooks/photos/useZoom";
import { MAX_SCALE, MIN_SCALE } from "../../util/photos/zoom";
import IconButton from "../kit/IconButton";
import Photo from "../kit/Photo";

interface PhotoViewerProps {
  url: string;
  label?: string;
  onClose: () => void;
}

const ZOOM_STEP = 2;

/** A full-screen photo that zooms by pinch or by button. It is open while it is mounted. */
export default function PhotoViewer({ url, label = "Full-size photo", onClose }: PhotoViewerProps) {
  const insets = useSafeAreaInsets();
  const isFocused = useIsFocused();
  const { zoom, gestureProps, multiplyScale } = useZoom();
  const transform = [{ translateX: zoom.x }, { translateY: zoom.y }, { scale: zoom.scale }];

  return (
    <Modal
      aria-label={label}
      visible={isFocused}
      statusBarTranslucent
      navigationBarTranslucent
      onRequestClose={onClose}
    >
      <StatusBar style="light" />
      <View style={styles.viewport} {...gestureProps}>
        <View style={[styles.content, { transform }]}>
          <Photo url={url} label={label} contentFit="contain" style={styles.photo} />
        </View>
      </View>
      <View style={[styles.controls, { top: insets.top + spacing.lg }]}>
        <IconButton icon="close" label="Close" background="page" onPress={onClose} />
      </View>
      <View style={[styles.controls, { bottom: insets.bottom + spacing.lg }]}>
        <IconButton
          icon="remove"
          label="Zoom out"
          background="page"
          isDisabled={zoom.scale === MIN_SCALE}
          onPress={() => multiplyScale(1 / ZOOM_STEP)}
        />
        <IconButton
          icon="add"
          label="Zoom in"
          background="page"
          isDisabled={zoom.scale === MAX_SCALE}
          onPress={() => multiplyScale(ZOOM_STEP)}
        />
      </View>
    </Modal>
  );
}

const styles = StyleSheet.create({
  viewport: { flex: 1, overflow: "hidden", backgroundColor: colors.text },
  content: { flex: 1, pointerEvents: "none" },
  photo: { flex: 1, backgroundColor: colors.text },
  controls: { position: "absolute", right: spacing.gutter, flexDirection: "row", gap: spacing.md },
});
